import { loadAsync } from 'expo-font';
import { loadAddresses } from '../platform/addresses';
import type { Addresses } from '../platform/addresses-type.ts';
import { openStorage, type Storage } from '../platform/storage.ts';
import { fontFiles } from '../ui/fonts.ts';

type DeviceParts = [Addresses, Storage, unknown];

let early: Promise<DeviceParts> | undefined;

/** What the app waits for before its first screen. */
export function loadDeviceParts(): Promise<DeviceParts> {
  const loading = early ?? Promise.all([loadAddresses(), openStorage(), loadAsync(fontFiles)]);
  early = undefined;
  return loading;
}

/** Sets that going while the rest of the app loads. A failure is shown when the app asks for the parts. */
export function preloadDeviceParts(): void {
  early = loadDeviceParts();
  early.catch(() => undefined);
}

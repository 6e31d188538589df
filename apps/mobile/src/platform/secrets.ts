import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Readable behind the lock screen, where stops may be running, and never restored onto another phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key: string): Promise<string | null> {
  return getItemAsync(key, options);
}

export function writeSecret(key: string, value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(key, options) : setItemAsync(key, value, options);
}

import { requireOptionalNativeModule } from 'expo';

interface DevicePower {
  /** Milliseconds since boot, sleep included. */
  uptime(): number;
  /** Android only. A foreground service keeps the process, but not the processor, and timers stop with that. */
  keepProcessorAwake?(awake: boolean): void;
}

/** The app's own native module, in `modules/device-power`. A browser and Expo Go lack it. */
export const devicePower = requireOptionalNativeModule<DevicePower>('DevicePower') ?? undefined;

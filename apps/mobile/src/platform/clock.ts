import { type Clock, createSteadyClock } from '@greenbook/engine';
import { AppState } from 'react-native';
import { devicePower } from './power.ts';

/** For durations. The time of day is the exchange's: see `PriceFeed.timeOfDay`. */
export const systemClock: Clock = createSteadyClock({
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  uptime: devicePower?.uptime,
  mayBeAsleep: devicePower ? undefined : () => AppState.currentState === 'background',
});

// A reading at each change notices a sleep at once, and tells the clock which stretches were spent out of sight.
AppState.addEventListener('change', () => void systemClock.now());

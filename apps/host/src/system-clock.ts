import { uptime } from 'node:os';
import { type Clock, createSteadyClock } from '@greenbook/engine';

export const systemClock: Clock = createSteadyClock({
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  uptime: () => uptime() * 1000,
});

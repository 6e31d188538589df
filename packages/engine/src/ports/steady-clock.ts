import type { Clock, Unsubscribe } from './clock.ts';

/** What a device offers for telling the time, all in milliseconds. */
export interface DeviceClocks {
  /** `Date.now`: it runs through a sleep, but steps when it is set. */
  wall(): number;
  /** `performance.now`: it never steps, but may stand still through a sleep. */
  monotonic(): number;
  /** Time since boot, sleep included. It may be coarse or costly: it is read only when the other two disagree. */
  uptime?(): number;
  /** For a device with no `uptime`. While this holds, a jump forward of the wall clock counts as a sleep. */
  mayBeAsleep?(): boolean;
  /** By default `setTimeout`. */
  after?(delayMs: number, run: () => void): Unsubscribe;
}

interface Pending {
  at: number;
  run: () => void;
  cancel?: Unsubscribe;
}

/** Less disagreement than this is drift or rounding. */
const JUMP_MS = 1000;
/** Platform timers overflow after 24 days. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

function afterTimeout(delayMs: number, run: () => void): Unsubscribe {
  // eslint-disable-next-line no-restricted-globals -- this is the clock that is passed in
  const timeout = setTimeout(run, delayMs);
  return () => clearTimeout(timeout);
}

/** A clock that starts at the device's time, counts a sleep, and takes no notice when the device's clock is set. */
export function createSteadyClock(device: DeviceClocks): Clock {
  const after = device.after?.bind(device) ?? afterTimeout;
  const pending = new Set<Pending>();
  let wall = device.wall();
  let monotonic = device.monotonic();
  let time = wall;
  let drowsy = device.mayBeAsleep?.() ?? false;
  const bootedAt = device.uptime && time - device.uptime();

  function sleptMs(jumpMs: number, mayHaveSlept: boolean): number {
    if (bootedAt === undefined) return mayHaveSlept ? Math.max(0, jumpMs) : 0;
    const missedMs = bootedAt + (device.uptime?.() as number) - time;
    return missedMs > JUMP_MS ? missedMs : 0;
  }

  function now(): number {
    const wallBefore = wall;
    const monotonicBefore = monotonic;
    const wasDrowsy = drowsy;
    wall = device.wall();
    monotonic = device.monotonic();
    drowsy = device.mayBeAsleep?.() ?? false;
    const passedMs = monotonic > monotonicBefore ? monotonic - monotonicBefore : 0;
    const jumpMs = wall - wallBefore - passedMs;
    time += passedMs;
    if (jumpMs > JUMP_MS || jumpMs < -JUMP_MS) {
      time += sleptMs(jumpMs, wasDrowsy || drowsy);
      // Timers stand still through a sleep, and an iPhone's go by its wall clock.
      for (const timer of pending) arm(timer);
    }
    return Math.floor(time);
  }

  function arm(timer: Pending): void {
    timer.cancel?.();
    timer.cancel = after(Math.min(Math.max(0, timer.at - Math.floor(time)), LONGEST_TIMEOUT_MS), () => {
      if (now() < timer.at) return arm(timer);
      end(timer);
      timer.run();
    });
  }

  function end(timer: Pending): void {
    pending.delete(timer);
    timer.cancel?.();
  }

  return {
    now,
    after(delayMs, run) {
      const timer = { at: now() + delayMs, run };
      pending.add(timer);
      arm(timer);
      return () => end(timer);
    },
  };
}

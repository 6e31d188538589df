import type { Clock, Unsubscribe } from '@greenbook/engine';

/** Longer than any chain of promises in the engine or the paper exchange that touches no port. */
const QUIET_TURNS = 40;

interface Timer {
  at: number;
  run: () => void;
}

/**
 * A recording's own time. It lets promises finish by counting turns, and not by waiting on the platform, so a run takes
 * the same course in Node, in a browser and on a phone.
 */
export class RecordingClock implements Clock {
  /** Something has begun that may go on in a promise. The ports set it, and `settle` clears it. */
  busy = false;
  /** When the next timer is due. */
  nextAt = Infinity;
  private time: number;
  /** Latest first, so that the next one pops off the end. */
  private timers: Timer[] = [];

  constructor(start: number) {
    this.time = start;
  }

  now(): number {
    return this.time;
  }

  after(delayMs: number, run: () => void): Unsubscribe {
    const timer = { at: this.time + Math.max(0, delayMs), run };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at > timer.at) + 1, 0, timer);
    this.findNext();
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
      this.findNext();
    };
  }

  async settle(): Promise<void> {
    for (let quiet = 0; quiet < QUIET_TURNS; quiet = this.busy ? 0 : quiet + 1) {
      this.busy = false;
      await Promise.resolve();
    }
  }

  /** Moves on with no timer due before then. */
  skipTo(time: number): void {
    if (time > this.time) this.time = time;
  }

  /** A timer that is due at that very time waits, so that it comes after the message of that time. */
  async runUntil(time: number): Promise<void> {
    while (this.nextAt < time) {
      const timer = this.timers.pop() as Timer;
      this.findNext();
      this.time = timer.at;
      timer.run();
      await this.settle();
    }
    this.skipTo(time);
  }

  private findNext(): void {
    this.nextAt = this.timers.at(-1)?.at ?? Infinity;
  }
}

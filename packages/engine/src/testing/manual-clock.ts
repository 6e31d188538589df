import type { Clock, Unsubscribe } from '../ports/index.ts';

interface Timer {
  at: number;
  run: () => void;
}

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  private time: number;
  /** Latest first, so that the next one pops off the end. */
  private readonly timers: Timer[] = [];
  private readonly settle: () => Promise<void>;

  /** `settle` lets pending promises run; in Node, pass `setImmediate` from `node:timers/promises`. */
  constructor(start: number, settle: () => Promise<void>) {
    this.time = start;
    this.settle = settle;
  }

  now(): number {
    return this.time;
  }

  after(delayMs: number, run: () => void): Unsubscribe {
    const timer = { at: this.time + Math.max(0, delayMs), run };
    this.timers.splice(this.timers.findLastIndex((other) => other.at > timer.at) + 1, 0, timer);
    return () => {
      const index = this.timers.lastIndexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  /** Runs each timer that falls due, in order, and lets promises settle after each. */
  async advance(ms: number): Promise<void> {
    const end = this.time + ms;
    await this.settle();
    for (let next = this.timers.at(-1); next && next.at <= end; next = this.timers.at(-1)) {
      this.timers.pop();
      this.time = next.at;
      next.run();
      await this.settle();
    }
    this.time = end;
  }
}

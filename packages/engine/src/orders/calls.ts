import type { Context } from '../runtime/context.ts';

const SLOW_MS = 3000;

/** The order calls that are out, so that a slow one can be shown. */
export class Calls {
  private readonly context: Context;
  private slowCalls = 0;
  private count = 0;

  constructor(context: Context) {
    this.context = context;
  }

  get slow(): boolean {
    return this.slowCalls > 0;
  }

  /** A bet delay is expected, and has its own countdown. */
  async track<T>(call: Promise<T>, delayMs = 0): Promise<T> {
    const name = `call:${this.count++}`;
    let slow = false;
    this.context.timers.after(name, SLOW_MS + delayMs, () => {
      slow = true;
      this.countSlow(1);
    });
    try {
      return await call;
    } finally {
      this.context.timers.clear(name);
      if (slow) this.countSlow(-1);
    }
  }

  private countSlow(change: number): void {
    this.slowCalls += change;
    this.context.queue.changed();
  }
}

import type { Clock } from '../ports/index.ts';

/** Turns that follow each other keep the thread, and prices that went unread for long would be stale. */
const LONGEST_BURST_MS = 50;

export interface Turn {
  /** Undefined if it has begun. */
  begins: Promise<void> | undefined;
  end(): void;
}

/** A slow phone that stored many closes at once would hold them until they were dropped, so they leave one by one. */
export class Turns {
  private readonly clock: Clock;
  private last: Promise<void> | undefined;
  private burstBeganAt = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  take(): Turn {
    const ahead = this.last;
    let end = (): void => {};
    const ended = new Promise<void>((resolve) => {
      end = () => {
        if (this.last === ended) this.last = undefined;
        resolve();
      };
    });
    this.last = ended;
    if (!ahead) this.burstBeganAt = this.clock.now();
    return { begins: ahead?.then(() => this.giveWay()), end };
  }

  private async giveWay(): Promise<void> {
    if (this.clock.now() - this.burstBeganAt < LONGEST_BURST_MS) return;
    await new Promise<void>((resolve) => this.clock.after(0, resolve));
    this.burstBeganAt = this.clock.now();
  }
}

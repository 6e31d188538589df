import type { Clock, Unsubscribe } from './clock.ts';

/** One pending run at most: setting it again replaces the last. */
export class Timer {
  private readonly clock: Clock;
  private cancel: Unsubscribe | undefined;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get pending(): boolean {
    return this.cancel !== undefined;
  }

  set(delayMs: number, run: () => void): void {
    this.clear();
    this.cancel = this.clock.after(Math.max(0, delayMs), () => {
      this.cancel = undefined;
      run();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}

import { setImmediate } from 'node:timers/promises';
import type { Clock, Unsubscribe } from '@greenbook/simulator';
import { firstBy } from 'remeda';

interface Timer {
  at: number;
  run: () => void;
  timeout?: NodeJS.Timeout;
}

const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** Real time, which a test can also push forward. */
export class MovableClock implements Clock {
  private readonly timers = new Set<Timer>();
  private offset = 0;

  now(): number {
    return Date.now() + this.offset;
  }

  after(delayMs: number, run: () => void): Unsubscribe {
    const timer = { at: this.now() + delayMs, run };
    this.timers.add(timer);
    this.arm(timer);
    return () => this.cancel(timer);
  }

  /** Runs each timer that falls due, in order. */
  async advance(ms: number): Promise<void> {
    const offset = this.offset + ms;
    const end = this.now() + ms;
    for (let next = this.next(); next && next.at <= end; next = this.next()) {
      this.offset = Math.max(this.offset, next.at - Date.now());
      this.fire(next);
      await setImmediate();
    }
    this.offset = offset;
    for (const timer of this.timers) this.arm(timer);
  }

  stop(): void {
    for (const timer of this.timers) this.cancel(timer);
  }

  private next(): Timer | undefined {
    return firstBy([...this.timers], ({ at }) => at);
  }

  private arm(timer: Timer): void {
    clearTimeout(timer.timeout);
    const delayMs = Math.max(0, Math.min(LONGEST_TIMEOUT_MS, timer.at - this.now()));
    // Node's timers can be a millisecond ahead of its dates.
    timer.timeout = setTimeout(() => (this.now() < timer.at ? this.arm(timer) : this.fire(timer)), delayMs).unref();
  }

  private fire(timer: Timer): void {
    this.cancel(timer);
    timer.run();
  }

  private cancel(timer: Timer): void {
    clearTimeout(timer.timeout);
    this.timers.delete(timer);
  }
}

import type { Clock, Unsubscribe } from '../ports/index.ts';

/** Named wake-ups. Of two under one name the earlier stands, so whatever wakes must look again for itself. */
export class Timers {
  private readonly clock: Clock;
  private readonly due = new Map<string, { at: number; cancel: Unsubscribe }>();
  private readonly take: (run: () => void) => void;
  private stopped = false;

  constructor(clock: Clock, take: (run: () => void) => void) {
    this.take = take;
    this.clock = clock;
  }

  at(name: string, at: number, run: () => void): void {
    const standing = this.due.get(name);
    if (this.stopped || (standing && standing.at <= at)) return;
    standing?.cancel();
    // Platform timers overflow after 24 days.
    const delayMs = Math.min(at - this.clock.now(), 2 ** 31 - 1);
    const cancel = this.clock.after(delayMs, () => {
      this.due.delete(name);
      this.take(run);
    });
    this.due.set(name, { at, cancel });
  }

  after(name: string, delayMs: number, run: () => void): void {
    this.at(name, this.clock.now() + delayMs, run);
  }

  clear(name: string): void {
    this.due.get(name)?.cancel();
    this.due.delete(name);
  }

  stop(): void {
    this.stopped = true;
    for (const name of this.due.keys()) this.clear(name);
  }
}

import type { Clock } from '@greenbook/engine';

/** A poll's interval, with room for its reply. */
const POLL_MS = 3000;
/** A close reads the orders just before it sends, and a read can take this long to come back. */
const SLOWEST_READ_MS = 17_000;
/** A fault's timeouts and retries go on for this long after it. */
const AFTERMATH_MS = 20_000;

/** Notes each fault that keeps news from the engine, so that it is held only to what it could have known. */
export class Delays {
  private readonly clock: Clock;
  private readonly streams: boolean;
  private readonly last = { calls: -Infinity, stream: -Infinity };

  constructor(clock: Clock, streams: boolean) {
    this.clock = clock;
    this.streams = streams;
  }

  note(what: 'calls' | 'stream', forMs = 0): void {
    this.last[what] = Math.max(this.last[what], this.clock.now() + forMs);
  }

  lately(what: 'calls' | 'stream'): boolean {
    return this.clock.now() < this.last[what] + AFTERMATH_MS;
  }

  /** Whether the engine has heard of everything as it happened. */
  get none(): boolean {
    return this.streams && this.last.calls === -Infinity && this.last.stream === -Infinity;
  }

  /** The oldest truth that the engine may still believe. */
  horizon(): number {
    if (this.none) return this.clock.now();
    return this.clock.now() - (this.lately('calls') || this.lately('stream') ? SLOWEST_READ_MS : POLL_MS);
  }
}

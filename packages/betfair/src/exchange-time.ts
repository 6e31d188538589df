import type { Clock } from '@greenbook/engine/ports';

/** A `Date` header is cut to the second. */
const HEADER_STEP_MS = 1000;

/** The exchange's time of day, kept as a distance from the steady clock. The device's own stands until it is refuted. */
export class ExchangeTime {
  aheadMs = 0;
  /** Whether a reply or a stream message has told the time. */
  known = false;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  now(): number {
    return this.clock.now() + this.aheadMs;
  }

  /** The header was written at some moment between the sending and now, which bounds the distance on both sides. */
  learnFromReply(date: number, sentAt: number): void {
    const leastMs = date - this.clock.now();
    if (this.aheadMs < leastMs) this.aheadMs = leastMs;
    else if (this.aheadMs >= date + HEADER_STEP_MS - sentAt) this.aheadMs = date - sentAt;
    this.known = true;
  }

  /** How long ago a stream message was published. One that comes late says nothing of the time; one from the future does. */
  lagMs(publishedAt: number, now: number): number {
    const leastMs = publishedAt - now;
    if (leastMs > this.aheadMs || !this.known) this.aheadMs = leastMs;
    this.known = true;
    return this.aheadMs - leastMs;
  }
}

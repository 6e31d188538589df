import type { Clock } from '@greenbook/engine';

/** How fast two clocks may part: a millisecond a second. */
const DRIFT = 0.001;
/** The host corrects its time by less than this, except when it first hears from the exchange. */
const LEAST_STEP_MS = 1000;

/**
 * The exchange's time as the host tells it. A frame's delay is unknown, so the time is known only to lie in a range.
 * Each use takes the end that is safe: a command expires early, and a price turns stale early.
 */
export class HostTime {
  /** Rises each time that the host's time turns out to have gone back, which makes every earlier expiry too late. */
  setbacks = 0;
  private readonly clock: Clock;
  /** The bounds of the exchange's time less this device's. */
  private least = 0;
  private most = 0;
  private boundedAt: number | undefined;
  /** The earliest, on this device's clock, that the last frame can have left the host. */
  private lastSentAt = -Infinity;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** It is no earlier than this. */
  now(): number {
    return this.clock.now() + this.least;
  }

  /** The earliest moment, on this device's clock, that a time could be. */
  toLocal(time: number): number {
    return time - this.most;
  }

  /** The host read `time` at some moment since `askedAt`. */
  answered(time: number, askedAt: number): void {
    const now = this.clock.now();
    const drift = (now - (this.boundedAt ?? -Infinity)) * DRIFT;
    const least = Math.max(time - now, this.least - drift);
    const most = Math.min(time - askedAt, this.most + drift);
    if (time - askedAt < this.least - drift) this.setbacks++;
    // Ranges that do not meet mean that a clock has stepped, as when a phone has slept.
    [this.least, this.most] = least <= most ? [least, most] : [time - now, time - askedAt];
    this.boundedAt = now;
    this.lastSentAt = askedAt;
  }

  /** The host read `time` at some moment before now. */
  told(time: number): void {
    const least = time - this.clock.now();
    // After a step the frame's delay is anything up to the time since the one before.
    if (least > this.most + LEAST_STEP_MS && this.lastSentAt > -Infinity) this.most = time - this.lastSentAt;
    else if (least > this.most) this.most = least + this.most - this.least;
    this.least = Math.max(this.least, least);
    this.lastSentAt = Math.max(this.lastSentAt, this.toLocal(time));
  }
}

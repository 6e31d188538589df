import type { MarketStatus } from '@greenbook/domain';

/** Following waits this long after a finger has left the screen. */
const FINGER_GONE_MS = 2000;
/** Each recentring takes no touch for a moment, so the rows rest in between. */
const REST_MS = 1200;

/** The first offers after a goal can be far from where the market settles. */
const FORMING_MS = 3000;

interface Sight {
  now: number;
  status: MarketStatus | undefined;
  /** How many rows the market is from the nearer edge: negative beyond it, and undefined with no offers. */
  rowsFromEdge: number | undefined;
  following: boolean;
  /** When a finger last landed, and when one was last on the screen, which is infinite while it stays. */
  landedAt: number;
  touchedAt: number;
}

/** Says when the rows may move by themselves: after a reopening, and to follow the market while no finger is near. */
export class Centring {
  private suspended = false;
  private reopening: { at: number; offeredAt?: number } | undefined;
  private centredAt = -Infinity;

  isDue(sight: Sight): boolean {
    const due = this.isDueAfterReopening(sight) || this.isDueToFollow(sight);
    if (due) this.centredAt = sight.now;
    return due;
  }

  private isDueAfterReopening({ now, status, rowsFromEdge, landedAt, touchedAt }: Sight): boolean {
    if (status === 'OPEN' && this.suspended) this.reopening = { at: now };
    this.suspended = status === 'SUSPENDED';
    const { reopening } = this;
    if (!reopening) return false;
    // A trader who has touched the screen since has chosen the view.
    const touched = landedAt > reopening.at;
    if (touched || now - (reopening.offeredAt ?? now) > FORMING_MS) this.reopening = undefined;
    if (!this.reopening || rowsFromEdge === undefined || touchedAt === Infinity) return false;
    const first = reopening.offeredAt === undefined;
    reopening.offeredAt ??= now;
    return first || rowsFromEdge < 0;
  }

  private isDueToFollow({ now, rowsFromEdge = Infinity, following, touchedAt }: Sight): boolean {
    return following && rowsFromEdge < 1 && now - touchedAt >= FINGER_GONE_MS && now - this.centredAt >= REST_MS;
  }
}

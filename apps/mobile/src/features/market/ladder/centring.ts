import type { MarketStatus } from '@greenbook/domain';

/** Following waits this long after a finger has left the screen. */
const FINGER_GONE_MS = 2000;
/** Each recentring takes no touch for a moment, so the rows rest in between. */
const REST_MS = 1200;

interface Sight {
  now: number;
  status: MarketStatus | undefined;
  /** How many rows the market is from the nearer edge: negative beyond it, and undefined with no offers. */
  rowsFromEdge: number | undefined;
  following: boolean;
  touchedAt: number;
}

/** Says when the rows may move by themselves: after a reopening, and to follow the market while no finger is near. */
export class Centring {
  private suspended = false;
  private reopenedAt: number | undefined;
  private centredAt = -Infinity;

  isDue({ now, status, rowsFromEdge, following, touchedAt }: Sight): boolean {
    if (status === 'OPEN' && this.suspended) this.reopenedAt = now;
    this.suspended = status === 'SUSPENDED';
    // After a goal the offers come back a little later. A trader who has touched the screen since has chosen the view.
    if (this.reopenedAt !== undefined && this.reopenedAt < now && touchedAt > this.reopenedAt)
      this.reopenedAt = undefined;
    if (rowsFromEdge === undefined) return false;
    const strays =
      following && rowsFromEdge < 1 && now - touchedAt >= FINGER_GONE_MS && now - this.centredAt >= REST_MS;
    if (!strays && this.reopenedAt === undefined) return false;
    [this.reopenedAt, this.centredAt] = [undefined, now];
    return true;
  }
}

import type { Desk } from '@greenbook/desk';
import type { Freshness } from '@greenbook/engine';
import { type Fresh, type MarketChange, SentBook } from '@greenbook/host-link';

/** A later `staleAt` waits until the one that the device holds is this near, which spares a word of it in every frame. */
const RENEW_WITHIN_MS = 3500;

function isNews(sent: Freshness | undefined, latest: Freshness | undefined, now: number): boolean {
  if (!sent || !latest) return sent !== latest;
  if (sent.delayed !== latest.delayed || sent.source !== latest.source || latest.staleAt < sent.staleAt) return true;
  return latest.staleAt > sent.staleAt && sent.staleAt - now <= RENEW_WITHIN_MS;
}

/** What one device holds of one market. */
export class SentMarket {
  readonly slot: number;
  /** When it was last brought up to date. */
  sentAt = -Infinity;
  private readonly marketId: string;
  private readonly book = new SentBook();
  private freshness: Freshness | undefined;
  private named = false;

  constructor(marketId: string, slot: number) {
    this.marketId = marketId;
    this.slot = slot;
  }

  /** The changes from what it holds to the latest, however much it has missed. */
  catchUp(feed: Desk['feed'], now: number): MarketChange[] {
    const { marketId } = this;
    const changes: MarketChange[] = this.book.catchUp(feed.book(marketId));
    if (!this.named) changes.unshift({ marketId });
    this.named = true;
    const freshness = feed.freshness(marketId);
    if (isNews(this.freshness, freshness, now)) {
      this.freshness = freshness;
      changes.push({ fresh: freshness ? describe(freshness, now) : null });
    }
    if (changes.length > 0) this.sentAt = now;
    return changes;
  }
}

function describe({ confirmedAt, staleAt, delayed, source }: Freshness, now: number): Fresh {
  const times = [Math.floor(confirmedAt - now), Math.floor(staleAt - now)] as const;
  return delayed || source !== 'stream' ? [...times, delayed, source] : [...times];
}

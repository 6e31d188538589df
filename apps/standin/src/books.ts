import type { MarketBook } from '@greenbook/domain';
import type { Clock, MarketSource, PriceFeed, Unsubscribe } from '@greenbook/simulator';

/** How long a market goes on being watched after a poll, so that the next poll finds it running. */
const LEASE_MS = 60_000;
const SNAPSHOT_MS = 1000;

/** Shares the feed's one watched set among polls and stream subscriptions. */
export class Books {
  private readonly feed: PriceFeed;
  private readonly source: MarketSource;
  private readonly clock: Clock;
  private readonly held = new Map<object, readonly string[]>();
  private readonly leases = new Map<string, { polledAt: number; snapshot?: { at: number; book: MarketBook } }>();
  private cancelSweep: Unsubscribe | undefined;

  constructor(feed: PriceFeed, source: MarketSource, clock: Clock) {
    this.feed = feed;
    this.source = source;
    this.clock = clock;
  }

  /** Replaces what one holder watches. */
  hold(holder: object, marketIds: readonly string[]): void {
    if (marketIds.length > 0) this.held.set(holder, marketIds);
    else this.held.delete(holder);
    this.rewatch();
  }

  /** The books of those markets that exist. */
  poll(marketIds: readonly string[]): MarketBook[] {
    const known = [...new Set(marketIds)].filter((marketId) => this.source.market(marketId));
    const leased = this.leases.size;
    for (const marketId of known)
      this.leases.set(marketId, { ...this.leases.get(marketId), polledAt: this.clock.now() });
    if (this.leases.size > leased) this.rewatch();
    this.sweepLater();
    return known.flatMap((marketId) => this.feed.book(marketId) ?? []);
  }

  /** The same as a delayed key sees them: copies, taken at most once a second. */
  pollSnapshots(marketIds: readonly string[]): MarketBook[] {
    const now = this.clock.now();
    return this.poll(marketIds).map((book) => {
      const kept = this.leases.get(book.marketId)?.snapshot;
      const snapshot = kept && now - kept.at < SNAPSHOT_MS ? kept : { at: now, book: structuredClone(book) };
      this.leases.set(book.marketId, { polledAt: now, snapshot });
      return snapshot.book;
    });
  }

  stop(): void {
    this.cancelSweep?.();
  }

  private sweepLater(): void {
    this.cancelSweep ??= this.clock.after(LEASE_MS, () => {
      this.cancelSweep = undefined;
      for (const [marketId, { polledAt }] of this.leases) {
        if (this.clock.now() - polledAt >= LEASE_MS) this.leases.delete(marketId);
      }
      this.rewatch();
      if (this.leases.size > 0) this.sweepLater();
    });
  }

  private rewatch(): void {
    this.feed.watch([...new Set([...[...this.held.values()].flat(), ...this.leases.keys()])]);
  }
}

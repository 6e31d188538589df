import type { Market } from '@greenbook/domain';
import type { Clock, PriceFeed, Prices, Unsubscribe } from '@greenbook/engine';

interface Audience {
  listeners: Set<() => void>;
  cancelStaleTimer: Unsubscribe | undefined;
}

/** Tells screens that a market moved, or turned stale, at most once a frame however fast its prices change. */
export class PriceFrames {
  private readonly feed: Omit<PriceFeed, 'watch'>;
  private readonly clock: Clock;
  private readonly audiences = new Map<string, Audience>();
  private readonly moved = new Set<string>();
  /** Rises with each frame. */
  frame = 0;

  constructor(feed: Omit<PriceFeed, 'watch'>, clock: Clock) {
    this.feed = feed;
    this.clock = clock;
    feed.subscribe((marketId) => this.mark(marketId));
  }

  /** What the engine judges a market by, as it is now. */
  prices(market: Market): Prices {
    const { marketId } = market;
    return { market, book: this.feed.book(marketId), freshness: this.feed.freshness(marketId), now: this.clock.now() };
  }

  isStale(marketId: string): boolean {
    return this.clock.now() >= (this.feed.freshness(marketId)?.staleAt ?? 0);
  }

  subscribe(marketId: string, listener: () => void): Unsubscribe {
    const audience = this.audiences.get(marketId) ?? { listeners: new Set(), cancelStaleTimer: undefined };
    this.audiences.set(marketId, audience);
    audience.listeners.add(listener);
    // The book may have moved between the subscriber's render and now.
    this.mark(marketId);
    return () => {
      audience.listeners.delete(listener);
      if (audience.listeners.size > 0) return;
      audience.cancelStaleTimer?.();
      this.audiences.delete(marketId);
    };
  }

  private mark(marketId: string): void {
    if (!this.audiences.has(marketId)) return;
    if (this.moved.size === 0) requestAnimationFrame(() => this.flush());
    this.moved.add(marketId);
  }

  private flush(): void {
    this.frame++;
    const marketIds = [...this.moved];
    this.moved.clear();
    for (const marketId of marketIds) {
      const audience = this.audiences.get(marketId);
      if (!audience) continue;
      this.awaitStale(marketId, audience);
      for (const listener of audience.listeners) listener();
    }
  }

  private awaitStale(marketId: string, audience: Audience): void {
    const freshForMs = (this.feed.freshness(marketId)?.staleAt ?? 0) - this.clock.now();
    if (audience.cancelStaleTimer || freshForMs <= 0 || freshForMs === Infinity) return;
    audience.cancelStaleTimer = this.clock.after(freshForMs, () => {
      audience.cancelStaleTimer = undefined;
      if (this.isStale(marketId)) this.mark(marketId);
      else this.awaitStale(marketId, audience);
    });
  }
}

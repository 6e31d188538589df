import type { MarketBook } from '@greenbook/domain';
import { type Freshness, type PriceFeed, Signal, type Unsubscribe } from '@greenbook/engine';
import { applyBookChange } from './book-changes.ts';
import { HEARTBEAT_MS, type MarketChange, type PriceFrame } from './frames.ts';
import type { HostTime } from './host-time.ts';

interface Quote {
  book: MarketBook | undefined;
  freshness: Freshness | undefined;
}

/** The books that a host sends. While it is out of reach they stay, and age. */
export class RemoteFeed implements Omit<PriceFeed, 'watch'> {
  private readonly time: HostTime;
  private readonly changed = new Signal<[string]>();
  private readonly quotes = new Map<string, Quote>();
  private readonly slots = new Map<number, string>();
  private frameTime = 0;
  private revision = 0;
  /** By then a new connection has sent the markets that are still wanted. */
  private resumedAt = Infinity;

  constructor(time: HostTime) {
    this.time = time;
  }

  book(marketId: string): MarketBook | undefined {
    return this.quotes.get(marketId)?.book;
  }

  freshness(marketId: string): Freshness | undefined {
    return this.quotes.get(marketId)?.freshness;
  }

  timeOfDay(): number {
    return this.time.now();
  }

  subscribe(listener: (marketId: string) => void): Unsubscribe {
    return this.changed.on(listener);
  }

  /** A new connection numbers its markets afresh. */
  restart(time: number): void {
    this.frameTime = time;
    this.slots.clear();
    this.resumedAt = time + HEARTBEAT_MS;
  }

  apply([timeStep, ...markets]: PriceFrame): void {
    this.frameTime += timeStep;
    this.time.told(this.frameTime);
    this.revision++;
    const moved = new Set<string>();
    for (const [slot, ...changes] of markets) for (const change of changes) this.change(slot, change, moved);
    if (this.frameTime >= this.resumedAt) {
      this.resumedAt = Infinity;
      const sent = new Set(this.slots.values());
      for (const marketId of this.quotes.keys()) if (!sent.has(marketId)) this.drop(marketId, moved);
    }
    for (const marketId of moved) this.changed.emit(marketId);
  }

  private drop(marketId: string, moved: Set<string>): void {
    this.quotes.delete(marketId);
    moved.add(marketId);
  }

  private change(slot: number, change: MarketChange, moved: Set<string>): void {
    if ('marketId' in change && change.marketId !== null) {
      this.slots.set(slot, change.marketId);
      this.quotes.set(change.marketId, { book: undefined, freshness: undefined });
      moved.add(change.marketId);
      return;
    }
    const marketId = this.slots.get(slot) as string;
    const quote = this.quotes.get(marketId) as Quote;
    if ('marketId' in change) {
      this.slots.delete(slot);
      return this.drop(marketId, moved);
    }
    moved.add(marketId);
    if (!('fresh' in change)) quote.book = applyBookChange(quote.book, change, this.revision);
    else if (change.fresh === null) quote.freshness = undefined;
    else {
      const [confirmed, stale, delayed = false, source = 'stream'] = change.fresh;
      const sentAt = this.time.toLocal(this.frameTime);
      quote.freshness = { confirmedAt: sentAt + confirmed, staleAt: sentAt + stale, delayed, source };
    }
  }
}

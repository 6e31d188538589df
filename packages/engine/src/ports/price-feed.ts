import type { MarketBook } from '@greenbook/domain';
import type { Unsubscribe } from './clock.ts';

export interface Freshness {
  /** When the book was last known to be current: the last reply or heartbeat. */
  confirmedAt: number;
  /** When it turns stale if nothing more is heard. It allows for the heartbeat or refresh interval. */
  staleAt: number;
  /** A delayed key's prices, which are never fresh. */
  delayed: boolean;
  source: 'stream' | 'poll' | 'simulated';
}

/** Live books, with sizes in the account's currency. */
export interface PriceFeed {
  /** Replaces the watched set. Most important first: those past the stream's limit are polled. */
  watch(marketIds: readonly string[]): void;
  /** Undefined until the first whole image, and after a fault until the next. A new image may be a new object. */
  book(marketId: string): MarketBook | undefined;
  freshness(marketId: string): Freshness | undefined;
  /** The exchange's time, in epoch milliseconds. It rules countdowns, timed rules and the trader's day. */
  timeOfDay(): number;
  /** Called at once when a book changes, appears or is dropped, or its freshness changes other than by time passing. */
  subscribe(listener: (marketId: string) => void): Unsubscribe;
}

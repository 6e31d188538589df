import { type Clock, type PriceFeed, Signal } from '@greenbook/engine/ports';

/** A book made on the device is always current. This is only far enough off never to be reached between reads. */
const FRESH_FOR_MS = 24 * 3_600_000;

export interface LocalFeed extends PriceFeed {
  notify(marketId: string): void;
}

/** The parts of a feed that every source on the device shares. */
export function localFeed(clock: Clock, books: Pick<PriceFeed, 'watch' | 'book'>): LocalFeed {
  const changed = new Signal<[marketId: string]>();
  return {
    watch: books.watch,
    book: books.book,
    freshness(marketId) {
      if (!books.book(marketId)) return undefined;
      const now = clock.now();
      return { confirmedAt: now, staleAt: now + FRESH_FOR_MS, delayed: false, source: 'simulated' };
    },
    timeOfDay: () => clock.now(),
    subscribe(listener) {
      return changed.on(listener);
    },
    notify(marketId) {
      changed.emit(marketId);
    },
  };
}

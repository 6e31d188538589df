import type { MarketBook } from '@greenbook/domain';
import type { Account, Freshness, PriceFeed } from '@greenbook/engine/ports';
import { Signal } from '@greenbook/engine/ports';
import type { BetfairLink } from '../link.ts';
import { isMarketId } from '../rpc/fields.ts';
import { BookPoller } from './book-poller.ts';
import type { Quote } from './freshness.ts';
import { revise } from './market-book.ts';
import { StreamedBooks } from './streamed-books.ts';

/** How long a market waits for the stream's image before it is polled. */
const HOLD_OFF_MS = 1000;

/** Each watched market comes from the stream while the stream holds it, and from polling otherwise. */
export function createPriceFeed(link: BetfairLink, account: Account): PriceFeed {
  const { currency } = account.stakeRules;
  const changed = new Signal<[string]>();
  const quotes = new Map<string, Quote>();
  let watched = new Set<string>();

  const poller = new BookPoller(link, currency, onPolled);
  const stream = new StreamedBooks(link, currency, {
    onBook: onStreamed,
    onCoverage: () => share([...watched]),
    onCorrupt: () => drop((_, quote) => quote.freshness.source === 'stream'),
  });
  link.betDelaySeconds = (marketId) => {
    const book = quotes.get(marketId)?.book;
    return book?.betDelayModels?.includes('DYNAMIC') ? undefined : book?.betDelaySeconds;
  };

  function onStreamed(book: MarketBook, freshness: Freshness): void {
    const { marketId } = book;
    const held = quotes.get(marketId);
    // Nearly every message changes, in place, a book that is held already.
    if (held !== undefined && held.book === book && held.freshness === freshness) return changed.emit(marketId);
    const quote = stream.quote(marketId);
    if (quote === undefined || !watched.has(marketId)) return;
    if (held?.freshness !== freshness) return share([marketId]);
    quotes.set(marketId, quote);
    changed.emit(marketId);
  }

  function onPolled(polled: MarketBook, freshness: Freshness): void {
    const before = quotes.get(polled.marketId);
    const book = revise(before?.book, polled);
    quotes.set(book.marketId, { book, freshness });
    const asFresh =
      before?.freshness.source === 'poll' &&
      before.freshness.delayed === freshness.delayed &&
      before.freshness.staleAt > freshness.confirmedAt;
    if (book !== before?.book || !asFresh) changed.emit(book.marketId);
    if (before?.freshness.delayed && !freshness.delayed) stream.undelayed();
  }

  /** Takes these markets from the stream where it holds them, and leaves every other watched one to the poller. */
  function share(marketIds: string[]): void {
    const streamed = marketIds.filter((marketId) => {
      const quote = stream.quote(marketId);
      if (quote) quotes.set(marketId, quote);
      return quote !== undefined;
    });
    const polled = [...watched].filter((marketId) => stream.quote(marketId) === undefined);
    poller.poll(polled, stream.expected ? HOLD_OFF_MS : 0);
    for (const marketId of streamed) changed.emit(marketId);
  }

  function drop(unwanted: (marketId: string, quote: Quote) => boolean): void {
    const dropped = [...quotes].filter((entry) => unwanted(...entry)).map(([marketId]) => marketId);
    for (const marketId of dropped) quotes.delete(marketId);
    for (const marketId of dropped) changed.emit(marketId);
  }

  return {
    watch(marketIds) {
      const before = watched;
      watched = new Set(marketIds.filter(isMarketId));
      stream.watch([...watched]);
      share([...watched].filter((marketId) => !before.has(marketId)));
      drop((marketId) => !watched.has(marketId));
    },
    book: (marketId) => quotes.get(marketId)?.book,
    timeOfDay: () => link.time.now(),
    freshness(marketId) {
      const freshness = quotes.get(marketId)?.freshness;
      return freshness && { ...freshness };
    },
    subscribe: (listener) => changed.on(listener),
  };
}

import type { MarketSource } from './market-source.ts';

/** Several sources as one. A market belongs to the first source that knows it. */
export function mergeSources(sources: readonly MarketSource[]): MarketSource {
  const ownerOf = (marketId: string): MarketSource | undefined => sources.find((source) => source.market(marketId));
  /** The owners of watched markets, so that reading a book costs no search. */
  let owners = new Map<string, MarketSource | undefined>();
  // A source may gain a market after it was watched, so every source is told of those that nobody knows yet.
  const feedOf = (marketId: string): MarketSource['feed'] | undefined =>
    (owners.get(marketId) ?? ownerOf(marketId))?.feed;

  return {
    list: () =>
      sources.flatMap((source, index) =>
        source
          .list()
          .filter(({ market }) => !sources.slice(0, index).some((earlier) => earlier.market(market.marketId))),
      ),
    market: (marketId) => ownerOf(marketId)?.market(marketId),
    tiedRunners: (marketId) => ownerOf(marketId)?.tiedRunners?.(marketId),
    lineResult: (marketId) => ownerOf(marketId)?.lineResult?.(marketId),
    feed: {
      watch(marketIds) {
        owners = new Map(marketIds.map((marketId) => [marketId, ownerOf(marketId)]));
        for (const source of sources) {
          // Read afresh for each source: a listener may have called `watch` again meanwhile.
          source.feed.watch(
            [...owners].filter(([, owner]) => (owner ?? source) === source).map(([marketId]) => marketId),
          );
        }
      },
      book: (marketId) => feedOf(marketId)?.book(marketId),
      freshness: (marketId) => feedOf(marketId)?.freshness(marketId),
      timeOfDay: () => (sources[0] as MarketSource).feed.timeOfDay(),
      subscribe(listener) {
        const stops = sources.map((source) => source.feed.subscribe(listener));
        return () => {
          for (const stop of stops) stop();
        };
      },
    },
    stop() {
      for (const source of sources) source.stop();
    },
  };
}

import type { Catalogue, Choice, MarketQuery } from '@greenbook/engine/ports';
import { eventSearch } from '@greenbook/text';
import { sortBy } from 'remeda';
import type { Listing, MarketSource } from './market-source.ts';

function allows(choices: string[] | undefined, value: string | undefined): boolean {
  return !choices?.length || (value !== undefined && choices.includes(value));
}

function answers({ market, summary }: Listing, query: MarketQuery): boolean {
  return (
    allows(query.sportIds, market.sportId) &&
    allows(query.countries, market.event.countryCode) &&
    allows(query.marketTypes, market.marketType) &&
    allows(query.eventIds, market.event.id) &&
    (!query.inPlayOnly || summary.inPlay) &&
    market.startTime >= (query.startsFrom ?? -Infinity) &&
    market.startTime <= (query.startsBy ?? Infinity) &&
    summary.totalMatched >= (query.minMatched ?? 0)
  );
}

/** Finds a source's markets as the exchange's catalogue would. It never cuts a list. */
export function catalogueOf(source: MarketSource): Catalogue {
  function find(query: MarketQuery): Listing[] {
    const isWanted = eventSearch(query.text ?? '');
    return source.list().filter((each) => answers(each, query) && (!query.text || isWanted(each.market.event.name)));
  }

  const choices =
    (choiceOf: (market: Listing['market']) => { id: string | undefined; name?: string }) =>
    (query: MarketQuery): Promise<Choice[]> => {
      const found = new Map<string, Choice>();
      for (const { market } of find(query)) {
        const { id, name } = choiceOf(market);
        if (id) found.set(id, { id, name: name ?? id, marketCount: (found.get(id)?.marketCount ?? 0) + 1 });
      }
      return Promise.resolve(sortBy([...found.values()], [(choice) => choice.marketCount, 'desc']));
    };

  return {
    listMarkets(query, { sort }) {
      const summaries = find(query).map(({ summary }) => summary);
      const markets = sortBy(summaries, (summary) => (sort === 'volume' ? -summary.totalMatched : summary.startTime));
      return Promise.resolve({ markets, cut: false });
    },
    countMarkets: (query) => Promise.resolve(find(query).length),
    getMarkets(marketIds) {
      const open = new Map(source.list().map(({ market }) => [market.marketId, market]));
      return Promise.resolve(marketIds.flatMap((marketId) => open.get(marketId) ?? []));
    },
    listSports: choices((market) => ({ id: market.sportId, name: market.sportName })),
    listCountries: choices((market) => ({ id: market.event.countryCode })),
    listMarketTypes: choices((market) => ({ id: market.marketType })),
  };
}

import type { Filter } from '@greenbook/contract';
import type { Choice, MarketPage, MarketQuery, MarketSort } from '@greenbook/engine';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { deskApi, fromDesk } from '../../state/desk-api.ts';

const HOUR = 3_600_000;

/** A query whose times count from the moment that it is sent, so that its cache key holds still. */
export interface MarketSearch extends Omit<MarketQuery, 'startsFrom' | 'startsBy'> {
  within?: 'today' | { hours: number };
}

export function searchOf(filter: Omit<Filter, 'id' | 'name' | 'sortOrder'>): MarketSearch {
  return {
    sportIds: filter.sports,
    countries: filter.countries,
    marketTypes: filter.marketTypes,
    inPlayOnly: filter.inPlayOnly,
    minMatched: filter.minMatched,
    within: filter.startWithinHours === null ? undefined : { hours: filter.startWithinHours },
  };
}

function queryOf({ within, ...query }: MarketSearch, now: number): MarketQuery {
  if (within === undefined) return query;
  // A market that has started is still wanted while it runs, but not one that opened months ago.
  const startsFrom = Math.min(startOfDay(now).getTime(), now - 12 * HOUR);
  // Late at night, today runs on into the small hours.
  const startsBy = within === 'today' ? Math.max(endOfDay(now).getTime(), now + 6 * HOUR) : now + within.hours * HOUR;
  return { ...query, startsFrom, startsBy };
}

export const { useMarketsQuery, useMarketCountQuery, useChoicesQuery, useNextRaceQuery } = deskApi.injectEndpoints({
  endpoints: (build) => ({
    markets: build.query<MarketPage, { search: MarketSearch; sort: MarketSort; all?: boolean }>({
      queryFn: fromDesk(({ catalogue, feed }, { search, ...options }) =>
        catalogue.listMarkets(queryOf(search, feed.timeOfDay()), options),
      ),
      // Comparing thousands of rows costs more than drawing the dozen that show.
      structuralSharing: false,
    }),
    marketCount: build.query<number, MarketSearch>({
      queryFn: fromDesk(({ catalogue, feed }, search) => catalogue.countMarkets(queryOf(search, feed.timeOfDay()))),
      keepUnusedDataFor: 30,
    }),
    choices: build.query<Choice[], { of: 'listSports' | 'listCountries' | 'listMarketTypes'; search: MarketSearch }>({
      queryFn: fromDesk(({ catalogue, feed }, { of, search }) => catalogue[of](queryOf(search, feed.timeOfDay()))),
    }),
    nextRace: build.query<MarketPage['markets'][number] | null, { marketId: string; sportId: string; after: number }>({
      queryFn: fromDesk(async ({ catalogue, feed }, { marketId, sportId, after }) => {
        const startsFrom = Math.max(after, feed.timeOfDay() - 60_000);
        const query = { sportIds: [sportId], marketTypes: ['WIN'], startsFrom, startsBy: startsFrom + 18 * HOUR };
        const { markets } = await catalogue.listMarkets(query, { sort: 'startTime' });
        return markets.find((race) => race.marketId !== marketId && race.startTime > after && !race.inPlay) ?? null;
      }),
      keepUnusedDataFor: 30,
    }),
  }),
});

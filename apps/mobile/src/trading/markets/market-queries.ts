import type { Filter } from '@greenbook/contract';
import type { Choice, MarketPage, MarketQuery, MarketSort } from '@greenbook/engine';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { groupBy, sum, sumBy } from 'remeda';
import { deskApi, fromDesk } from '../../state/desk-api.ts';
import type { Desk } from '../desk.ts';

const HOUR = 3_600_000;
/** A Test match or a golf tournament. A season's outrights are in play for months, and would head every list. */
const LONGEST_IN_PLAY_MS = 7 * 24 * HOUR;
const RACES_AHEAD = 3;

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

/** The queries that between them cover a search, with no market in two. */
function queriesOf({ within, ...query }: MarketSearch, now: number): MarketQuery[] {
  if (within === undefined) return [query];
  // Late at night, today runs on into the small hours.
  const startsBy = within === 'today' ? Math.max(endOfDay(now).getTime(), now + 6 * HOUR) : now + within.hours * HOUR;
  if (query.inPlayOnly) return [{ ...query, startsBy }];
  const startsFrom = Math.min(startOfDay(now).getTime(), now - 12 * HOUR);
  return [
    { ...query, inPlayOnly: true, startsFrom: now - LONGEST_IN_PLAY_MS, startsBy: startsFrom - 1 },
    { ...query, startsFrom, startsBy },
  ];
}

function ask<Answer>(
  feed: Desk['feed'],
  search: MarketSearch,
  call: (query: MarketQuery) => Promise<Answer>,
): Promise<Answer[]> {
  return Promise.all(queriesOf(search, feed.timeOfDay()).map(call));
}

export const { useMarketsQuery, useMarketCountQuery, useChoicesQuery, useNextRacesQuery } = deskApi.injectEndpoints({
  endpoints: (build) => ({
    markets: build.query<MarketPage, { search: MarketSearch; sort: MarketSort; all?: boolean }>({
      queryFn: fromDesk(async ({ catalogue, feed }, { search, ...options }) => {
        const pages = await ask(feed, search, (query) => catalogue.listMarkets(query, options));
        const markets = pages.flatMap((page) => page.markets);
        if (options.sort === 'volume') markets.sort((a, b) => b.totalMatched - a.totalMatched);
        return { markets, cut: pages.some(({ cut }) => cut) };
      }),
      // Comparing thousands of rows costs more than drawing the dozen that show.
      structuralSharing: false,
    }),
    marketCount: build.query<number, MarketSearch>({
      queryFn: fromDesk(
        async ({ catalogue, feed }, search): Promise<number> =>
          sum(await ask(feed, search, (query) => catalogue.countMarkets(query))),
      ),
      keepUnusedDataFor: 30,
    }),
    choices: build.query<Choice[], { of: 'listSports' | 'listCountries' | 'listMarketTypes'; search: MarketSearch }>({
      queryFn: fromDesk(async ({ catalogue, feed }, { of, search }) => {
        const choices = (await ask(feed, search, (query) => catalogue[of](query))).flat();
        return Object.values(groupBy(choices, ({ id }) => id)).map((same) => ({
          ...same[0],
          marketCount: sumBy(same, ({ marketCount }) => marketCount),
        }));
      }),
    }),
    nextRaces: build.query<MarketPage['markets'], { sportId: string; after: number }>({
      queryFn: fromDesk(async ({ catalogue, feed }, { sportId, after }) => {
        const startsFrom = Math.max(after, feed.timeOfDay() - 60_000);
        const query = { sportIds: [sportId], marketTypes: ['WIN'], startsFrom, startsBy: startsFrom + 18 * HOUR };
        const { markets } = await catalogue.listMarkets(query, { sort: 'startTime' });
        return markets.filter((race) => race.startTime > after && !race.inPlay).slice(0, RACES_AHEAD);
      }),
      keepUnusedDataFor: 30,
    }),
  }),
});

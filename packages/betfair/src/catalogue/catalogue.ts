import { type Market, type MarketSummary } from '@greenbook/domain';
import type { Catalogue, Choice, MarketQuery, MarketSort } from '@greenbook/engine/ports';
import { eventSearch, foldText } from '@greenbook/text';
import { chunk, groupBy, sortBy, sumBy, unique, uniqueBy } from 'remeda';
import { z } from 'zod';
import type { BetfairLink } from '../link.ts';
import { isMarketId } from '../rpc/fields.ts';
import { type ChoiceMethod, listChoices } from './choices.ts';
import { CommissionRates } from './commission.ts';
import { describedEntry, HEADING_PROJECTION, toMarket } from './entries.ts';
import { type MarketFilter, toFilter } from './market-filter.ts';
import { everyPage, firstPage, joinPages, PAGE_SIZE } from './pages.ts';

/** A market's description and its runners' metadata each weigh 1 of a request's 200 points. */
const DESCRIPTIONS_A_CALL = 100;
const EVENTS_A_FILTER = 500;
/** Long enough for the keystrokes of one search to share one list of events. */
const EVENTS_KEPT_MS = 10_000;

const describedEntries = z.array(describedEntry);

const ORDERINGS: Record<MarketSort, (market: MarketSummary) => number> = {
  startTime: (market) => market.startTime,
  volume: (market) => -market.totalMatched,
};

export async function listDescribed(
  link: BetfairLink,
  filter: object,
  maxResults: number,
  sort?: string,
): Promise<Market[]> {
  const marketProjection = [...HEADING_PROJECTION, 'MARKET_DESCRIPTION', 'RUNNER_DESCRIPTION', 'RUNNER_METADATA'];
  const params = { filter, marketProjection, maxResults, sort };
  return (await link.read('lookUp', { method: 'listMarketCatalogue', params, result: describedEntries })).map(toMarket);
}

export async function getMarkets(link: BetfairLink, marketIds: string[]): Promise<Market[]> {
  const wanted = unique(marketIds).filter(isMarketId);
  const replies = await Promise.all(
    chunk(wanted, DESCRIPTIONS_A_CALL).map((some) => listDescribed(link, { marketIds: some }, some.length)),
  );
  const markets = new Map(replies.flat().map((market) => [market.marketId, market]));
  for (const { marketId, bettingType } of markets.values()) link.lineMarkets.set(marketId, bettingType === 'LINE');
  for (const { marketId, bspMarket } of markets.values()) if (bspMarket) link.startingPriceMarkets.add(marketId);
  return wanted.flatMap((marketId) => markets.get(marketId) ?? []);
}

export function createCatalogue(link: BetfairLink): Catalogue {
  const commission = new CommissionRates(link);
  let kept: { sports: string; at: number; events: Promise<Choice[]> } | undefined;

  function eventsOf(eventTypeIds: string[] | undefined): Promise<Choice[]> {
    const now = link.parts.clock.now();
    const sports = eventTypeIds?.join() ?? '';
    if (kept?.sports !== sports || now - kept.at >= EVENTS_KEPT_MS) {
      kept = { sports, at: now, events: listChoices(link, 'listEvents', { eventTypeIds }) };
      kept.events.catch(() => (kept = undefined));
    }
    return kept.events;
  }

  /**
   * Text is matched here against the events' names. The exchange's `textQuery` refuses some characters, and how it
   * treats accents, punctuation and part-words is not documented, so it could miss an event.
   */
  async function filtersFor(query: MarketQuery): Promise<MarketFilter[]> {
    const filter = toFilter(query);
    const { text = '' } = query;
    if (foldText(text) === '') return [filter];
    const isWanted = eventSearch(text);
    const matching = (await eventsOf(filter.eventTypeIds))
      .filter(({ id, name }) => isWanted(name) && (filter.eventIds?.includes(id) ?? true))
      .map(({ id }) => id);
    return chunk(matching, EVENTS_A_FILTER).map((eventIds) => ({ ...filter, eventIds }));
  }

  async function choices(method: ChoiceMethod, query: MarketQuery): Promise<Choice[]> {
    const lists = await Promise.all((await filtersFor(query)).map((filter) => listChoices(link, method, filter)));
    const totals = Object.values(groupBy(lists.flat(), ({ id }) => id)).map((same) => ({
      ...same[0],
      marketCount: sumBy(same, ({ marketCount }) => marketCount),
    }));
    return sortBy(totals, ({ marketCount }) => -marketCount);
  }

  const listMarkets: Catalogue['listMarkets'] = async (query, { sort, all }) => {
    const listing = {
      sort: sort === 'volume' ? 'MAXIMUM_TRADED' : 'FIRST_TO_START',
      minMatched: query.minMatched ?? 0,
    } as const;
    const filters = await filtersFor(query);
    const page = joinPages(
      await Promise.all(filters.map((filter) => (all ? everyPage : firstPage)(link, filter, listing))),
    );
    const distinct = uniqueBy(page.markets, ({ marketId }) => marketId);
    const markets = sortBy(distinct, ORDERINGS[sort]);
    const shown = all ? markets : markets.slice(0, PAGE_SIZE);
    return { markets: shown, cut: page.cut || shown.length < markets.length };
  };

  return {
    listMarkets,
    async countMarkets(query) {
      if (query.minMatched) return (await listMarkets(query, { sort: 'volume', all: true })).markets.length;
      return sumBy(await choices('listEventTypes', query), ({ marketCount }) => marketCount);
    },
    getMarkets: async (marketIds) =>
      commission.apply(await getMarkets(link, marketIds), ({ event }) =>
        listDescribed(link, { eventIds: [event.id], marketBettingTypes: ['ODDS'] }, 1),
      ),
    listSports: (query) => choices('listEventTypes', query),
    listCountries: (query) => choices('listCountries', query),
    listMarketTypes: (query) => choices('listMarketTypes', query),
  };
}

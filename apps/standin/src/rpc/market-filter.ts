import type { Market, MarketSummary } from '@greenbook/domain';
import { z } from 'zod';
import { hasEnded } from '../bet-records.ts';
import type { Exchange } from '../exchange.ts';
import { agrees, among, countryOf, flag, ids } from '../wire.ts';
import { ApiError, checkMarketIds, timeRange, within } from './operation.ts';
import { orderStatus } from './order-fields.ts';

export interface Listed {
  market: Market;
  summary: MarketSummary;
}

const BETTING_TYPES = [
  'ODDS',
  'LINE',
  'RANGE',
  'ASIAN_HANDICAP_DOUBLE_LINE',
  'ASIAN_HANDICAP_SINGLE_LINE',
  'FIXED_ODDS',
];

export const marketFilter = z.object({
  textQuery: z.string().optional(),
  eventTypeIds: ids,
  eventIds: ids,
  competitionIds: ids,
  marketIds: ids,
  venues: ids,
  bspOnly: flag,
  turnInPlayEnabled: flag,
  inPlayOnly: flag,
  marketBettingTypes: z.array(z.enum(BETTING_TYPES)).optional(),
  marketCountries: ids,
  marketTypeCodes: ids,
  marketStartTime: timeRange,
  withOrders: z.array(z.enum(['EXECUTABLE', 'EXECUTION_COMPLETE'])).optional(),
  raceTypes: ids,
  betDelayModels: ids,
});

/** A market names its competition and no more, so the id is made from the name. */
export function competitionId({ competition }: Market): string | undefined {
  return competition && String([...competition].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1e8, 0));
}

const wordsOf = (text: string) => text.toLowerCase().match(/[\p{L}\p{N}*]+/gu) ?? [];

function fitsPattern(word: string, [start = '', ...rest]: string[]): boolean {
  const end = rest.at(-1);
  if (end === undefined) return word === start;
  let at = word.startsWith(start) ? start.length : Infinity;
  for (const part of rest.slice(0, -1)) at = word.includes(part, at) ? word.indexOf(part, at) + part.length : Infinity;
  return at <= word.length - end.length && word.endsWith(end);
}

/** The strictest reading of the documentation: whole words unless there is a `*`, and no punctuation. */
function textMatcher(query = ''): (eventName: string) => boolean {
  if (/^\s*\*|[^\p{L}\p{N}\s*]/u.test(query)) throw new ApiError('INVALID_INPUT_DATA', 'The text query is invalid');
  const patterns = wordsOf(query).map((word) => word.split('*'));
  return (name) => patterns.every((pattern) => wordsOf(name).some((word) => fitsPattern(word, pattern)));
}

function withOrdersMatcher(statuses: string[] | undefined, { betRecords }: Exchange): (marketId: string) => boolean {
  if (!statuses?.length) return () => true;
  const bets = betRecords.current().filter((bet) => !hasEnded(bet) && statuses.includes(orderStatus(bet)));
  const marketIds = new Set(bets.map(({ marketId }) => marketId));
  return (marketId) => marketIds.has(marketId);
}

export function selectMarkets(filter: z.output<typeof marketFilter>, exchange: Exchange): Listed[] {
  checkMarketIds(filter.marketIds);
  if (filter.marketCountries?.some((code) => !/^[A-Z]{2}$/.test(code))) {
    throw new ApiError('INVALID_INPUT_DATA', 'A country code is invalid');
  }
  const marketId = among(filter.marketIds);
  const sport = among(filter.eventTypeIds);
  const event = among(filter.eventIds);
  const competition = among(filter.competitionIds);
  const venue = among(filter.venues);
  const bettingType = among(filter.marketBettingTypes);
  const country = among(filter.marketCountries);
  const marketType = among(filter.marketTypeCodes);
  const text = textMatcher(filter.textQuery);
  const withOrders = withOrdersMatcher(filter.withOrders, exchange);
  // No market here has a race type or a delay model.
  if (filter.raceTypes?.length || filter.betDelayModels?.length) return [];
  return exchange.source
    .list()
    .filter(
      ({ market, summary }) =>
        marketId(market.marketId) &&
        sport(market.sportId) &&
        event(market.event.id) &&
        venue(market.event.venue) &&
        bettingType(market.bettingType) &&
        country(countryOf(market)) &&
        marketType(market.marketType) &&
        agrees(filter.bspOnly, market.bspMarket) &&
        agrees(filter.turnInPlayEnabled, market.turnsInPlay) &&
        agrees(filter.inPlayOnly, summary.inPlay) &&
        within(filter.marketStartTime, summary.startTime) &&
        withOrders(market.marketId) &&
        (!filter.competitionIds || competition(competitionId(market))) &&
        text(market.event.name),
    );
}

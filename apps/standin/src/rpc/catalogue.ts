import { type Market, PAYOFFS, toDecimal } from '@greenbook/domain';
import { sortBy } from 'remeda';
import { z } from 'zod';
import { countryOf, integer, isoDate, REGULATOR } from '../wire.ts';
import { competitionId, type Listed, marketFilter, selectMarkets } from './market-filter.ts';
import { ApiError, checkWeight, type Operation, operation } from './operation.ts';

const MAX_RESULTS = 1000;

const eventTypeOf = (market: Market) => ({ id: market.sportId, name: market.sportName });
const competitionOf = (market: Market) =>
  market.competition ? { id: competitionId(market), name: market.competition } : undefined;

function eventOf({ event: { id, name, countryCode, venue }, startTime }: Market): object {
  return { id, name, countryCode, timezone: 'GMT', venue, openDate: isoDate(startTime) };
}

/** Counts markets by a key, and describes each group by its first. A market with no key is left out. */
function counting(keyOf: (market: Market) => string | undefined, describe: (market: Market) => object): Operation {
  return operation(z.object({ filter: marketFilter }), ({ filter }, call) =>
    [...Map.groupBy(selectMarkets(filter, call), ({ market }) => keyOf(market))].flatMap(([key, group]) =>
      key ? [{ ...describe((group[0] as Listed).market), marketCount: group.length }] : [],
    ),
  );
}

function descriptionOf(market: Market): object {
  const { ladder } = market;
  return {
    persistenceEnabled: market.persistenceEnabled,
    bspMarket: market.bspMarket,
    marketTime: isoDate(market.startTime),
    suspendTime: isoDate(market.startTime),
    bettingType: market.bettingType,
    turnInPlayEnabled: market.turnsInPlay,
    marketType: market.marketType,
    regulator: REGULATOR,
    marketBaseRate: market.commissionPercent,
    discountAllowed: market.discountAllowed,
    wallet: 'UK wallet',
    rules: '<b>A simulated market.</b><br>No real money is staked.',
    rulesHasDate: false,
    eachWayDivisor: PAYOFFS[market.kind].placeDivisor,
    priceLadderDescription: { type: ladder.type },
    lineRangeInfo:
      ladder.type === 'LINE_RANGE'
        ? {
            minUnitValue: toDecimal(ladder.min),
            maxUnitValue: toDecimal(ladder.max),
            interval: toDecimal(ladder.interval),
            marketUnit: 'Runs',
          }
        : undefined,
  };
}

function runnersOf(market: Market, withMetadata: boolean): object[] {
  return market.runners.map(({ selectionId, name, handicap, card }, index) => ({
    selectionId,
    runnerName: name,
    handicap,
    sortPriority: index + 1,
    metadata: withMetadata
      ? { runnerId: String(selectionId), CLOTH_NUMBER: card?.cloth, STALL_DRAW: card?.draw, JOCKEY_NAME: card?.jockey }
      : undefined,
  }));
}

const projection = z.enum([
  'COMPETITION',
  'EVENT',
  'EVENT_TYPE',
  'MARKET_START_TIME',
  'MARKET_DESCRIPTION',
  'RUNNER_DESCRIPTION',
  'RUNNER_METADATA',
]);

function entryOf({ market, summary }: Listed, wanted: Set<z.output<typeof projection>>): object {
  const withMetadata = wanted.has('RUNNER_METADATA');
  return {
    marketId: market.marketId,
    marketName: market.name,
    marketStartTime: wanted.has('MARKET_START_TIME') ? isoDate(summary.startTime) : undefined,
    description: wanted.has('MARKET_DESCRIPTION') ? descriptionOf(market) : undefined,
    totalMatched: toDecimal(summary.totalMatched),
    runners: wanted.has('RUNNER_DESCRIPTION') || withMetadata ? runnersOf(market, withMetadata) : undefined,
    eventType: wanted.has('EVENT_TYPE') ? eventTypeOf(market) : undefined,
    competition: wanted.has('COMPETITION') ? competitionOf(market) : undefined,
    event: wanted.has('EVENT') ? eventOf(market) : undefined,
  };
}

/** Money on offer is known only for a running book, so those two orders go by money matched. */
const SORTS = {
  FIRST_TO_START: ({ summary }: Listed) => summary.startTime,
  LAST_TO_START: ({ summary }: Listed) => -summary.startTime,
  MINIMUM_TRADED: ({ summary }: Listed) => summary.totalMatched,
  MAXIMUM_TRADED: ({ summary }: Listed) => -summary.totalMatched,
  MINIMUM_AVAILABLE: ({ summary }: Listed) => summary.totalMatched,
  MAXIMUM_AVAILABLE: ({ summary }: Listed) => -summary.totalMatched,
};

const listMarketCatalogue = operation(
  z.object({
    filter: marketFilter,
    marketProjection: z.array(projection).optional(),
    sort: z.enum(Object.keys(SORTS) as (keyof typeof SORTS)[]).optional(),
    maxResults: integer,
  }),
  ({ filter, marketProjection, sort, maxResults }, call) => {
    if (maxResults < 1) throw new ApiError('INVALID_INPUT_DATA', 'maxResults must be at least 1');
    if (maxResults > MAX_RESULTS) throw new ApiError('TOO_MUCH_DATA', `maxResults must be at most ${MAX_RESULTS}`);
    const wanted = new Set(marketProjection);
    checkWeight(Number(wanted.has('MARKET_DESCRIPTION')) + Number(wanted.has('RUNNER_METADATA')), maxResults);
    const listed = selectMarkets(filter, call);
    return (sort ? sortBy(listed, SORTS[sort]) : listed).slice(0, maxResults).map((each) => entryOf(each, wanted));
  },
);

const GRAIN_MS = { DAYS: 86_400_000, HOURS: 3_600_000, MINUTES: 60_000 };

const listTimeRanges = operation(
  z.object({ filter: marketFilter, granularity: z.enum(['DAYS', 'HOURS', 'MINUTES']) }),
  ({ filter, granularity }, call) => {
    const grainMs = GRAIN_MS[granularity];
    const starts = sortBy(selectMarkets(filter, call), SORTS.FIRST_TO_START).map(({ summary }) => summary.startTime);
    return [...Map.groupBy(starts, (at) => at - (at % grainMs))].map(([from, group]) => ({
      timeRange: { from: isoDate(from), to: isoDate(from + grainMs) },
      marketCount: group.length,
    }));
  },
);

export const catalogueOperations = {
  listEventTypes: counting(
    (market) => market.sportId,
    (market) => ({ eventType: eventTypeOf(market) }),
  ),
  listCompetitions: counting(
    (market) => market.competition,
    (market) => ({ competition: competitionOf(market), competitionRegion: countryOf(market) }),
  ),
  listCountries: counting(countryOf, (market) => ({ countryCode: countryOf(market) })),
  listMarketTypes: counting(
    (market) => market.marketType,
    ({ marketType }) => ({ marketType }),
  ),
  listEvents: counting(
    (market) => market.event.id,
    (market) => ({ event: eventOf(market) }),
  ),
  listVenues: counting(
    (market) => market.event.venue,
    (market) => ({ venue: market.event.venue }),
  ),
  listTimeRanges,
  listMarketCatalogue,
};

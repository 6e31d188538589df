import { type Market, type Money, PAYOFFS, runnerKey, toDecimal } from '@greenbook/domain';
import { firstBy, sortBy, sumBy, unique } from 'remeda';
import { z } from 'zod';
import type { Bet } from '../bet-records.ts';
import { among, flag, ids, integer, isoDate } from '../wire.ts';
import { betFilter, betMatcher } from './current-orders.ts';
import { type Call, operation, pageOf, paging, side, timeRange, within } from './operation.ts';
import { betFields } from './order-fields.ts';

const DEFAULT_SPAN_MS = 90 * 86_400_000;

const ENDINGS = {
  VOIDED: ['sizeVoided', 'voidedAt'],
  LAPSED: ['sizeLapsed', 'lapsedAt'],
  CANCELLED: ['sizeCancelled', 'cancelledAt'],
} as const;

const request = betFilter.extend({
  betStatus: z.enum(['SETTLED', 'VOIDED', 'LAPSED', 'CANCELLED']),
  eventTypeIds: ids,
  eventIds: ids,
  runnerIds: z.array(integer).optional(),
  side: side.optional(),
  settledDateRange: timeRange,
  groupBy: z.enum(['EVENT_TYPE', 'EVENT', 'MARKET', 'SIDE', 'BET']).default('BET'),
  includeItemDescription: flag,
  ...paging,
});

type Request = z.output<typeof request>;

/** The part of a bet that ended in the way asked for. */
interface Row {
  bet: Bet;
  market: Market;
  size: Money;
  profit: Money;
  at: number;
}

function rowsOf(status: Request['betStatus'], { betRecords, source, clock, settings }: Call): Row[] {
  const row = (bet: Bet, size: Money, at: number, profit = 0) =>
    size > 0 ? [{ bet, market: source.market(bet.marketId) as Market, size, profit, at }] : [];
  if (status === 'SETTLED')
    return betRecords.cleared().flatMap((bet) => row(bet, bet.sizeMatched, bet.settledAt, bet.profit));
  const [size, date] = ENDINGS[status];
  return [...betRecords.cleared(), ...betRecords.current()]
    .flatMap((bet) => row(bet, bet[size], bet[date] as number))
    .filter(({ at }) => at + settings.clearingMs <= clock.now());
}

function selectRows(params: Request, call: Call): Row[] {
  const matches = betMatcher(params);
  const sport = among(params.eventTypeIds);
  const event = among(params.eventIds);
  const runner = among(params.runnerIds);
  const range = { from: call.clock.now() - DEFAULT_SPAN_MS, ...params.settledDateRange };
  const rows = rowsOf(params.betStatus, call).filter(
    ({ bet, market, at }) =>
      matches(bet) &&
      sport(market.sportId) &&
      event(market.event.id) &&
      runner(bet.selectionId) &&
      (params.side ?? bet.side) === bet.side &&
      within(range, at),
  );
  return sortBy(rows, [({ at }) => at, 'desc']);
}

/** Coarsest first. Every page groups every bet again, so a key must be cheap. */
const GROUP_KEYS: Record<Request['groupBy'], (row: Row) => string> = {
  EVENT_TYPE: ({ market }) => market.sportId,
  EVENT: ({ market }) => market.event.id,
  MARKET: ({ bet }) => bet.marketId,
  SIDE: ({ bet }) => `${bet.marketId} ${runnerKey(bet)} ${bet.side}`,
  BET: ({ bet }) => bet.betId,
};

const LEVELS = Object.keys(GROUP_KEYS);

/** The ids and names that all the rows of a group at this level share. */
function placeOf({ bet, market }: Row, level: string): { ids: object; names: object } {
  const from = <T>(coarsest: string, fields: T) => (LEVELS.indexOf(level) >= LEVELS.indexOf(coarsest) ? fields : {});
  const runner = market.runners.find((each) => runnerKey(each) === runnerKey(bet));
  return {
    ids: {
      eventTypeId: market.sportId,
      ...from('EVENT', { eventId: market.event.id }),
      ...from('MARKET', { marketId: market.marketId }),
      ...from('SIDE', { selectionId: bet.selectionId, handicap: bet.handicap, side: bet.side }),
      ...from('BET', { betId: bet.betId }),
    },
    names: {
      eventTypeDesc: market.sportName,
      ...from('EVENT', { eventDesc: market.event.name }),
      ...from('MARKET', {
        marketDesc: market.name,
        marketType: market.marketType,
        marketStartTime: isoDate(market.startTime),
      }),
      ...from('SIDE', { runnerDesc: runner?.name }),
      ...from('BET', { eachWayDivisor: PAYOFFS[market.kind].placeDivisor }),
    },
  };
}

function betDetail({ bet, size, profit }: Row, status: Request['betStatus']): object {
  const shared = {
    ...betFields(bet),
    ...(bet.atTheOff && { persistenceType: '' }),
    priceRequested: toDecimal(bet.price),
    lastMatchedDate: isoDate(bet.matchedAt),
  };
  if (status !== 'SETTLED') return { ...shared, sizeCancelled: toDecimal(size) };
  return {
    ...shared,
    betOutcome: 'placedOnly' in bet && bet.placedOnly ? 'PLACE' : profit < 0 ? 'LOST' : 'WON',
    priceMatched: toDecimal(bet.averagePriceMatched),
    priceReduced: bet.side === 'BACK' && bet.averagePriceMatched < bet.price,
    sizeSettled: toDecimal(size),
  };
}

export const listClearedOrders = operation(request, async (params, call) => {
  const settled = params.betStatus === 'SETTLED';
  const level = settled ? params.groupBy : 'BET';
  const charged = level !== 'BET' && level !== 'SIDE';
  const markets = charged ? await call.paper.venue.listSettledMarkets({ from: 0, to: Infinity }) : [];
  const commissions = new Map(markets.map(({ marketId, commission }) => [marketId, commission]));
  const groups = Map.groupBy(selectRows(params, call), GROUP_KEYS[level]);
  const { rows, moreAvailable } = pageOf([...groups.values()], params);
  const clearedOrders = rows.map((group) => {
    const latest = group[0] as Row;
    const { ids, names } = placeOf(latest, level);
    const marketIds = unique(group.map(({ bet }) => bet.marketId));
    return {
      ...ids,
      placedDate: isoDate(firstBy(group, [({ bet }) => bet.placedAt, 'desc'])?.bet.placedAt),
      ...(level === 'BET' && betDetail(latest, params.betStatus)),
      settledDate: isoDate(latest.at),
      betCount: group.length,
      profit: settled ? toDecimal(sumBy(group, ({ profit }) => profit)) : undefined,
      commission: charged ? toDecimal(sumBy(marketIds, (marketId) => commissions.get(marketId) ?? 0)) : undefined,
      itemDescription: params.includeItemDescription ? names : undefined,
    };
  });
  return { clearedOrders, moreAvailable };
});

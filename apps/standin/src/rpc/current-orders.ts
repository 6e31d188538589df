import {
  afterCommission,
  commissionRate,
  isEachWay,
  type Market,
  type MarketBook,
  type Money,
  runnerPositions,
  toDecimal,
} from '@greenbook/domain';
import { sortBy, sumBy } from 'remeda';
import { z } from 'zod';
import type { Bet } from '../bet-records.ts';
import { onAccountTerms } from '../settings.ts';
import { activeRunners, among, flag, id, ids, isoDate, REGULATOR } from '../wire.ts';
import { ApiError, checkMarketIds, checkWeight, operation, pageOf, paging, timeRange, within } from './operation.ts';
import { averagePrice, currentFields, listedBets, orderStatus } from './order-fields.ts';

const MAX_IDS = 250;
const PROFIT_AND_LOSS_WEIGHT = 4;

/** The date that each order of listing sorts by and tests. A bet that lacks it is left out. */
const DATES = {
  BY_BET: (bet: Bet) => bet.placedAt,
  BY_PLACE_TIME: (bet: Bet) => bet.placedAt,
  BY_MARKET: (bet: Bet) => bet.placedAt,
  BY_MATCH_TIME: (bet: Bet) => bet.matchedAt,
  BY_VOID_TIME: (bet: Bet) => bet.voidedAt,
  BY_SETTLED_TIME: () => undefined,
};

export const betFilter = z.object({ betIds: ids, marketIds: ids, customerOrderRefs: ids, customerStrategyRefs: ids });

export function betMatcher(filter: z.output<typeof betFilter>): (bet: Bet) => boolean {
  checkMarketIds(filter.marketIds);
  const betId = among(filter.betIds);
  const marketId = among(filter.marketIds);
  const orderRef = among(filter.customerOrderRefs);
  const strategyRef = among(filter.customerStrategyRefs);
  return (bet) => betId(bet.betId) && marketId(bet.marketId) && orderRef(bet.shownRef) && strategyRef(bet.strategyRef);
}

export const listCurrentOrders = operation(
  betFilter.extend({
    orderProjection: z.enum(['ALL', 'EXECUTABLE', 'EXECUTION_COMPLETE']).default('ALL'),
    dateRange: timeRange,
    placedDateRange: timeRange,
    orderBy: z.enum(Object.keys(DATES) as (keyof typeof DATES)[]).default('BY_PLACE_TIME'),
    sortDir: z.enum(['EARLIEST_TO_LATEST', 'LATEST_TO_EARLIEST']).optional(),
    includeItemDescription: flag,
    ...paging,
  }),
  (params, call) => {
    const { betIds = [], marketIds = [], orderProjection, orderBy } = params;
    if (betIds.length + marketIds.length > MAX_IDS) throw new ApiError('REQUEST_SIZE_EXCEEDS_LIMIT');
    const matches = betMatcher(params);
    const dateOf: (bet: Bet) => number | undefined = DATES[orderBy];
    const chosen = listedBets(call).filter(
      (bet) =>
        matches(bet) &&
        (orderProjection === 'ALL' || orderProjection === orderStatus(bet)) &&
        within(params.placedDateRange, bet.placedAt) &&
        within(params.dateRange, dateOf(bet) ?? Number.NaN),
    );
    const sorted = sortBy(
      chosen,
      (bet) => (orderBy === 'BY_MARKET' ? bet.marketId : ''),
      (bet) => dateOf(bet) as number,
    );
    const { rows, moreAvailable } = pageOf(params.sortDir === 'LATEST_TO_EARLIEST' ? sorted.reverse() : sorted, params);
    const currentOrders = rows.map((bet) => ({
      ...currentFields(bet),
      marketId: bet.marketId,
      selectionId: bet.selectionId,
      handicap: bet.handicap,
      priceSize: { price: toDecimal(bet.price), size: toDecimal(bet.size) },
      matchedDate: isoDate(bet.matchedAt),
      averagePriceMatched: averagePrice(bet, call),
      regulatorCode: REGULATOR,
      currentItemDescription: params.includeItemDescription
        ? { marketVersion: { version: call.books.poll([bet.marketId])[0]?.version } }
        : undefined,
    }));
    return { currentOrders, moreAvailable };
  },
);

function profitsOf({ kind }: Market, book: MarketBook, bets: Bet[], commissionPercent: number): object[] {
  const net = (profit: Money) => toDecimal(afterCommission(profit, commissionPercent));
  const positions = runnerPositions(kind, bets);
  const ifAllLose = sumBy([...positions.values()], ({ ifLoses }) => ifLoses);
  return activeRunners(book).map(({ selectionId, key }) => {
    const { ifWins = 0, ifLoses = 0, ifPlaced = 0 } = positions.get(key) ?? {};
    if (isEachWay(kind)) return { selectionId, ifWin: net(ifWins), ifPlace: net(ifPlaced), ifLose: net(ifLoses) };
    return book.numberOfWinners === 1
      ? { selectionId, ifWin: net(ifAllLose - ifLoses + ifWins) }
      : { selectionId, ifWin: net(ifWins), ifLose: net(ifLoses) };
  });
}

export const listMarketProfitAndLoss = operation(
  z.object({ marketIds: z.array(id), netOfCommission: flag }),
  ({ marketIds, netOfCommission }, call) => {
    checkMarketIds(marketIds);
    checkWeight(PROFIT_AND_LOSS_WEIGHT, marketIds.length);
    const bets = Map.groupBy(call.betRecords.current(), ({ marketId }) => marketId);
    return call.books.poll(marketIds).flatMap((book) => {
      const market = onAccountTerms(call.source.market(book.marketId) as Market, call.settings);
      if (market.bettingType !== 'ODDS' || book.status === 'CLOSED') return [];
      const commissionApplied = netOfCommission ? commissionRate(market, call.settings.discountPercent) : undefined;
      const profitAndLosses = profitsOf(market, book, bets.get(book.marketId) ?? [], commissionApplied ?? 0);
      return [{ marketId: book.marketId, commissionApplied, profitAndLosses }];
    });
  },
);

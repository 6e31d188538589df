import { type Market, type MarketBook, type Money, type RunnerBook, runnerKey, toDecimal } from '@greenbook/domain';
import { sum, sumBy } from 'remeda';
import { z } from 'zod';
import type { Bet } from '../bet-records.ts';
import { activeRunners, among, decimal, flag, id, ids, integer, isoDate, keyLine, optionalDecimal } from '../wire.ts';
import { ApiError, type Call, checkMarketIds, checkWeight, instant, operation } from './operation.ts';
import { averagePrice, currentFields, listedBets, orderStatus } from './order-fields.ts';
import { type PriceView, priceProjection, pricesOf, weightOf } from './price-projection.ts';

const projections = z.object({
  priceProjection,
  orderProjection: z.enum(['ALL', 'EXECUTABLE', 'EXECUTION_COMPLETE']).optional(),
  matchProjection: z.enum(['NO_ROLLUP', 'ROLLED_UP_BY_PRICE', 'ROLLED_UP_BY_AVG_PRICE']).optional(),
  includeOverallPosition: flag,
  partitionMatchedByStrategyRef: flag,
  customerStrategyRefs: ids,
  currencyCode: z.string().optional(),
  matchedSince: instant.optional(),
  betIds: ids,
});

type Projections = z.output<typeof projections>;

function matchesOf(bets: Bet[], { matchProjection }: Projections, call: Call): object[] {
  if (matchProjection === 'NO_ROLLUP') {
    return bets.map((bet) => ({
      betId: bet.betId,
      matchId: bet.betId,
      side: bet.side,
      price: averagePrice(bet, call),
      size: toDecimal(bet.sizeMatched),
      matchDate: isoDate(bet.matchedAt),
    }));
  }
  const byPrice = matchProjection === 'ROLLED_UP_BY_PRICE';
  const groups = Map.groupBy(bets, (bet) => bet.side + (byPrice ? averagePrice(bet, call) : ''));
  return [...groups.values()].map((group) => {
    const size = sumBy(group, (bet) => bet.sizeMatched);
    const price = sumBy(group, (bet) => averagePrice(bet, call) * bet.sizeMatched) / size;
    return { side: group[0]?.side, price, size: toDecimal(size) };
  });
}

function positionOf(bets: Bet[], asked: Projections, call: Call): object {
  const { orderProjection, matchProjection, matchedSince = -Infinity } = asked;
  const strategy = among(asked.customerStrategyRefs);
  const betId = among(asked.betIds);
  const chosen = bets.filter((bet) => strategy(bet.strategyRef) && betId(bet.betId));
  const orders = chosen.filter((bet) => orderProjection === 'ALL' || orderProjection === orderStatus(bet));
  const isMatch = (bet: Bet) => !!matchProjection && bet.sizeMatched > 0 && (bet.matchedAt ?? 0) >= matchedSince;
  const overall = asked.includeOverallPosition === false ? [] : bets.filter((bet) => betId(bet.betId) && isMatch(bet));
  const byStrategy = Map.groupBy(
    asked.partitionMatchedByStrategyRef ? chosen.filter(isMatch) : [],
    (bet) => bet.strategyRef ?? '',
  );
  return {
    orders: orders.length
      ? orders.map((bet) => ({
          ...currentFields(bet),
          price: toDecimal(bet.price),
          size: toDecimal(bet.size),
          avgPriceMatched: averagePrice(bet, call),
        }))
      : undefined,
    matches: overall.length ? matchesOf(overall, asked, call) : undefined,
    matchesByStrategy: byStrategy.size
      ? Object.fromEntries([...byStrategy].map(([ref, group]) => [ref, { matches: matchesOf(group, asked, call) }]))
      : undefined,
  };
}

function amountIn(currency: string | undefined, { settings }: Call): (money: Money) => number {
  if (currency === undefined || currency === settings.currency) return toDecimal;
  if (currency !== 'GBP') throw new ApiError('INVALID_INPUT_DATA', 'There is no rate for that currency');
  return (money) => toDecimal(Math.round(money / settings.rate));
}

function headerOf(market: Market, book: MarketBook, view: PriceView): object {
  const line = keyLine(market, book);
  const available = sumBy(book.runners, (each) => sum(each.availableToBack.sizes) + sum(each.availableToLay.sizes));
  return {
    marketId: book.marketId,
    isMarketDataDelayed: view.delayed,
    status: book.status,
    suspendReason: book.suspendReason,
    betDelay: book.betDelaySeconds,
    bspReconciled: market.bspMarket && book.inPlay,
    complete: book.complete,
    inplay: book.inPlay,
    numberOfWinners: book.numberOfWinners,
    numberOfRunners: book.runners.length,
    numberOfActiveRunners: activeRunners(book).length,
    totalMatched: view.amount(book.totalMatched),
    totalAvailable: view.amount(available),
    crossMatching: book.crossMatching,
    runnersVoidable: book.runnersVoidable,
    version: book.version,
    keyLineDescription: line && { keyLine: line },
  };
}

function listBooks(
  marketIds: string[],
  asked: Projections,
  call: Call,
  shown: (runner: RunnerBook) => boolean,
): object[] {
  checkMarketIds(marketIds);
  checkWeight(weightOf(asked.priceProjection), marketIds.length);
  const { delayed, books, source } = call;
  const amount = amountIn(asked.currencyCode, call);
  const view = { projection: asked.priceProjection, delayed, minStake: call.rules.minStake, amount };
  const found = delayed ? books.pollSnapshots(marketIds) : books.poll(marketIds);
  const open = found.filter(({ status }) => status !== 'CLOSED');
  const withBets = asked.orderProjection ?? asked.matchProjection;
  const bets = Map.groupBy(withBets ? listedBets(call) : [], (bet) => `${bet.marketId} ${runnerKey(bet)}`);
  return (open.length > 0 ? open : found).map((book) => ({
    ...headerOf(source.market(book.marketId) as Market, book, view),
    runners: book.runners.filter(shown).map((runner) => {
      const own = bets.get(`${book.marketId} ${runner.key}`);
      return {
        selectionId: runner.selectionId,
        handicap: runner.handicap,
        status: runner.status,
        adjustmentFactor: runner.adjustmentFactor,
        lastPriceTraded: optionalDecimal(runner.lastTraded),
        totalMatched: delayed ? 0 : amount(runner.totalMatched),
        ...pricesOf(runner, view),
        ...(own && positionOf(own, asked, call)),
      };
    }),
  }));
}

export const listMarketBook = operation(projections.extend({ marketIds: z.array(id) }), (params, call) =>
  listBooks(params.marketIds, params, call, () => true),
);

export const listRunnerBook = operation(
  projections.extend({ marketId: id, selectionId: integer, handicap: decimal.default(0) }),
  (params, call) => listBooks([params.marketId], params, call, ({ key }) => key === runnerKey(params)),
);

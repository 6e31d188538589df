import { findRunner, isOnLadder, type Market, type MarketBook } from '@greenbook/domain';
import type { PlaceOutcome, StartingPriceBet } from '@greenbook/simulator';
import type { Call } from './operation.ts';
import { hundredths } from './order-report.ts';
import type { Instruction } from './place-orders.ts';

function termsOf(each: Instruction): Omit<StartingPriceBet, 'orderRef'> {
  const limited = each.orderType === 'LIMIT_ON_CLOSE';
  return {
    selectionId: each.selectionId,
    handicap: each.handicap ?? 0,
    side: each.side,
    liability: hundredths((limited ? each.limitOnCloseOrder : each.marketOnCloseOrder)?.liability),
    limit: limited ? hundredths(each.limitOnCloseOrder?.price) : undefined,
  };
}

export function startingPriceFault(
  each: Instruction,
  marketId: string,
  { source, books, rules }: Call,
): string | undefined {
  const market = source.market(marketId) as Market;
  const [book] = books.poll([marketId]);
  if (!market.bspMarket || market.kind !== 'ODDS' || book?.status !== 'OPEN' || book.inPlay) {
    return 'MARKET_NOT_OPEN_FOR_BSP_BETTING';
  }
  if (!(each.orderType === 'LIMIT_ON_CLOSE' ? each.limitOnCloseOrder : each.marketOnCloseOrder))
    return 'INVALID_ORDER_TYPE';
  const terms = termsOf(each);
  const status = findRunner(book, terms)?.status;
  if (status !== 'ACTIVE') return status === 'REMOVED' ? 'RUNNER_REMOVED' : 'INVALID_RUNNER';
  if (terms.limit !== undefined && !isOnLadder(market.ladder, terms.limit)) return 'INVALID_ODDS';
  return terms.liability >= (each.side === 'BACK' ? rules.minStake : rules.minBspLiability)
    ? undefined
    : 'INVALID_BET_SIZE';
}

/** For an instruction that has no fault. */
export function placeAtTheOff(
  each: Instruction,
  marketId: string,
  strategyRef: string | undefined,
  { source, books, ledger, paper }: Call,
): Promise<PlaceOutcome> {
  const terms = termsOf(each);
  const orderType = terms.limit === undefined ? 'MARKET_ON_CLOSE' : 'LIMIT_ON_CLOSE';
  const atTheOff = { orderType, liability: terms.liability } as const;
  const orderRef = ledger.register({ orderRef: each.customerOrderRef || undefined, strategyRef, atTheOff });
  const [book] = books.poll([marketId]);
  return paper.betAtTheOff(source.market(marketId) as Market, book as MarketBook, { ...terms, orderRef });
}

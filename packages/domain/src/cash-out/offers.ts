import { type RunnerId, sameRunner } from '../markets/market.ts';
import { stakeFault } from '../money/currency.ts';
import type { Money, Price, Side } from '../money/units.ts';
import { displayedOffers, emptyLevels, findRunner, type Levels, realOffers } from '../prices/book.ts';
import { fillStake, offersWithin, othersOffers } from '../prices/depth.ts';
import { addTicks } from '../prices/ladder.ts';
import type { CashOutInput, CashOutLeg } from './types.ts';

/** The money that one closing leg may take. */
export interface Reach {
  runner: RunnerId;
  side: Side;
  offers: Levels;
  /** A limit fixed beforehand, in place of slippage from the quote. */
  limit: Price | undefined;
}

function worseBy({ market }: CashOutInput, side: Side, price: Price, ticks: number): Price {
  return addTicks(market.ladder, price, side === 'BACK' ? -ticks : ticks);
}

/**
 * Priced afresh, a plan may not slip past its limits by way of a bet that was never quoted. The exception is a runner
 * whose unmatched bets may have matched since.
 */
function wasQuoted({ within = [], resting = [] }: CashOutInput, runner: RunnerId, side: Side): boolean {
  if (within.length === 0 || within.some((leg) => leg.side === side && sameRunner(leg, runner))) return true;
  return resting.some((order) => sameRunner(order, runner));
}

/**
 * Cross-matched money is other runners' money, so it counts only for a leg that goes `alone`, with none of the
 * trader's own bets behind it, or where there are no real offers.
 */
export function reachOf(input: CashOutInput, runner: RunnerId, side: Side, alone: boolean): Reach {
  const book = findRunner(input.book, runner);
  if (book?.status !== 'ACTIVE' || !wasQuoted(input, runner, side))
    return { runner, side, offers: emptyLevels(), limit: undefined };
  const resting = (input.resting ?? input.orders).filter((order) => order.sizeRemaining > 0);
  let offers = othersOffers(realOffers(book, side), runner, side, resting);
  const mayCross = offers.prices.length === 0 || (alone && resting.every((order) => sameRunner(order, runner)));
  if (mayCross && (side === 'BACK' ? book.virtualToBack : book.virtualToLay).prices.length > 0) {
    offers = othersOffers(displayedOffers(book, side), runner, side, resting);
  }

  const best = offers.prices[0];
  let limit = input.within?.findLast((leg) => leg.side === side && sameRunner(leg, runner))?.price;
  if (best !== undefined && input.maxTicksFromBest !== undefined)
    limit ??= worseBy(input, side, best, input.maxTicksFromBest);
  return { runner, side, offers: limit === undefined ? offers : offersWithin(offers, side, limit), limit };
}

/**
 * The order for a stake. The exchange judges a stake at its limit, so slippage is given up where that makes it valid.
 * Undefined if it would be refused, or would not match in full.
 */
export function legFor(
  input: CashOutInput,
  { runner, side, offers, limit }: Reach,
  size: Money,
): CashOutLeg | undefined {
  const { size: matched, payout, deepest } = fillStake(offers, size);
  if (deepest === undefined || matched < size) return undefined;
  const slippage = input.slippageTicks ?? 0;
  let price = limit ?? (slippage === 0 ? deepest : worseBy(input, side, deepest, slippage));
  while (stakeFault(input.rules, input.market.kind, size, price) !== undefined) {
    if (side === 'BACK' ? price >= deepest : price <= deepest) return undefined;
    const nearer = worseBy(input, side, price, -1);
    if (nearer === price) return undefined;
    price = nearer;
  }
  const { selectionId, handicap } = runner;
  return { selectionId, handicap, side, price, size, averagePrice: payout / size, deepestPrice: deepest };
}

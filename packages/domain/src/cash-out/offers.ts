import { type RunnerId } from '../markets/market.ts';
import { stakeFault } from '../money/currency.ts';
import type { Money, Price, Side } from '../money/units.ts';
import { emptyLevels, findRunner, type Levels, takes } from '../prices/book.ts';
import { fillStake, offersWithin, othersMoney } from '../prices/depth.ts';
import { addTicks } from '../prices/ladder.ts';
import type { CashOutInput, CashOutLeg, PriceLimit } from './types.ts';

/** The money that one closing leg may take. */
export interface Reach {
  runner: RunnerId;
  side: Side;
  offers: Levels;
  /** A limit fixed beforehand, which slippage may not pass. */
  limit: Price | undefined;
}

function worseBy({ market }: CashOutInput, side: Side, price: Price, ticks: number): Price {
  return addTicks(market.ladder, price, side === 'BACK' ? -ticks : ticks);
}

/** More than any stake. */
export const PLENTY: Money = 100_000_000_000;

function limited(offers: Levels, side: Side, { price, rests }: PriceLimit): Levels {
  const { prices, sizes } = offersWithin(offers, side, price);
  return rests ? { prices: [...prices, price], sizes: [...sizes, PLENTY] } : { prices, sizes };
}

/** `alone` says that no other leg goes with this one. */
export function reachOf(input: CashOutInput, runner: RunnerId, side: Side, alone: boolean): Reach {
  const book = findRunner(input.book, runner);
  const given = input.limitFor?.(runner, side);
  if (book?.status !== 'ACTIVE' || (input.limitFor && !given))
    return { runner, side, offers: emptyLevels(), limit: undefined };
  const resting = (input.resting ?? input.orders).filter((order) => order.sizeRemaining > 0);
  const offers = othersMoney(book, side, resting, alone);
  return { runner, side, offers: given ? limited(offers, side, given) : offers, limit: given?.price };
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
  let price = slippage === 0 ? deepest : worseBy(input, side, deepest, slippage);
  if (limit !== undefined && !takes(side, limit, price)) price = limit;
  while (stakeFault(input.rules, input.market.kind, size, price, side) !== undefined) {
    if (side === 'BACK' ? price >= deepest : price <= deepest) return undefined;
    const nearer = worseBy(input, side, price, -1);
    if (nearer === price) return undefined;
    price = nearer;
  }
  const { selectionId, handicap } = runner;
  return { selectionId, handicap, side, price, size, averagePrice: payout / size, deepestPrice: deepest };
}

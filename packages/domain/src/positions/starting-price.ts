import type { BetResult } from '../markets/payoff.ts';
import type { StakeRules } from '../money/currency.ts';
import { liability, stakeFor } from '../money/staking.ts';
import type { Money, Price, Side } from '../money/units.ts';
import { bestPrice, findRunner, type MarketBook, type RunnerBook, takes } from '../prices/book.ts';
import type { Stake } from './order.ts';
import type { PositionOrder } from './runner-position.ts';

const LOWEST_ODDS = 101;
const HIGHEST_ODDS = 100_000;

/** A starting-price bet that has no size yet. */
export function awaitsStartingPrice(order: Pick<PositionOrder, 'bspLiability'>): boolean {
  return (order.bspLiability ?? 0) > 0;
}

/** The least that a starting-price back may stake, or a lay stand to lose. */
export function leastAtStartingPrice(rules: StakeRules, side: Side): Money {
  return side === 'BACK' ? rules.sides.BACK.least : rules.minBspLiability;
}

/** A Take SP lay whose liability is under the minimum is accepted, and then cancelled at the off. */
export function tooSmallToTakeSp(
  rules: StakeRules,
  { side, price, size }: Pick<Stake, 'side' | 'price' | 'size'>,
): boolean {
  return side === 'LAY' && size > 0 && liability({ kind: 'ODDS', side, price }, size) < rules.minBspLiability;
}

/** A back keeps its stake and a lay its liability. Zero where the price is beyond the limit, which is 0 for none. */
export function stakeAtStartingPrice(side: Side, bspLiability: Money, limit: Price, price: Price): Money {
  if (limit !== 0 && !takes(side, limit, price)) return 0;
  return stakeFor({ mode: 'liabilityFixed', amount: bspLiability }, { kind: 'ODDS', side, price }, 0);
}

/** The starting price, or failing that the exchange's projection, or failing that the market's price. */
export function expectedStartingPrice(runner: RunnerBook, side: Side): Price | undefined {
  return runner.startingPrice ?? runner.projectedPrice ?? bestPrice(runner, side) ?? runner.lastTraded;
}

/** A waiting bet as if it were struck at the expected price. Until the real one is known it stays marked as waiting. */
function asProjected(order: PositionOrder, book: MarketBook | undefined): PositionOrder {
  const runner = book && order.bspLiability ? findRunner(book, order) : undefined;
  const price = runner && expectedStartingPrice(runner, order.side);
  if (!runner || price === undefined || !order.bspLiability) return order;
  return {
    ...order,
    sizeMatched: stakeAtStartingPrice(order.side, order.bspLiability, order.price, price),
    averagePriceMatched: price,
    bspLiability: runner.startingPrice === undefined ? order.bspLiability : undefined,
  };
}

/** The same list, unless a starting-price bet waits in it. */
export function withProjected<Orders extends readonly PositionOrder[]>(
  orders: Orders,
  book: MarketBook | undefined,
): Orders | PositionOrder[] {
  return orders.some(awaitsStartingPrice) ? orders.map((order) => asProjected(order, book)) : orders;
}

/** The least and the most that a waiting bet can make on this result, at any starting price or none. */
export function startingPriceBounds(
  { side, price, bspLiability = 0 }: PositionOrder,
  result: BetResult,
): [Money, Money] {
  if (result === (side === 'BACK' ? 'LOST' : 'WON')) return [-bspLiability, price === 0 ? -bspLiability : 0];
  return [
    0,
    side === 'BACK' ? (bspLiability * (HIGHEST_ODDS - 100)) / 100 : (bspLiability * 100) / (LOWEST_ODDS - 100),
  ];
}

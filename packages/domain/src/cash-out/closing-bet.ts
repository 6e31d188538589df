import type { MarketKind } from '../markets/market.ts';
import { isEachWay, priceIsLine, swingPerStake } from '../markets/payoff.ts';
import { minimumStake, type StakeRules, stakeFault } from '../money/currency.ts';
import type { Money, Price, Side } from '../money/units.ts';
import { lowestResult, netPosition, type RunnerPosition } from '../positions/runner-position.ts';
import { bestStake, type Holding, plentyAt, withBet } from './each-way.ts';

/** The bet that closes a runner at one price, and what the runner's bets then make. */
export interface ClosingBet extends RunnerPosition {
  side: Side;
  /** Zero where no valid stake is better than none. */
  size: Money;
  /** The lowest of its results. Undefined on a line market, where a close locks no one figure. */
  profit: Money | undefined;
}

/** The stakes that the exchange would accept on either side of the exact one. Zero stands for no bet. */
export function validStakesAround(
  exact: number,
  kind: MarketKind,
  price: Price,
  rules: StakeRules | undefined,
  side: Side,
): [Money, Money] {
  let below = Math.floor(exact);
  let above = Math.ceil(exact);
  if (rules === undefined) return [below, above];
  const least = minimumStake(rules, kind, price, side);
  while (below >= least && stakeFault(rules, kind, below, price, side) !== undefined) below--;
  above = Math.max(above, least);
  while (stakeFault(rules, kind, above, price, side) !== undefined) above++;
  return [below < least ? 0 : below, above];
}

/**
 * Rounded to the penny that leaves the better worst result. With `rules` the stake is one that the exchange accepts,
 * or zero. Undefined where the runner has nothing to close.
 */
export function closingBet(
  kind: MarketKind,
  held: RunnerPosition,
  price: Price,
  rules?: StakeRules,
): ClosingBet | undefined {
  const net = netPosition(held);
  if (net === 0) return undefined;
  const side = net > 0 ? 'LAY' : 'BACK';
  const holding: Holding = { kind, held, results: ['WON', 'LOST', isEachWay(kind) ? 'PLACED' : undefined] };
  const closedWith = (size: Money): ClosingBet => {
    const after = withBet(holding, side, size, price);
    return { side, size, ...after, profit: priceIsLine(kind) ? undefined : lowestResult(after) };
  };
  const exact = isEachWay(kind)
    ? bestStake(holding, side, plentyAt(price))
    : Math.abs(net) / swingPerStake(kind, price);
  const [below, above] = validStakesAround(exact, kind, price, rules, side);
  const [less, more] = [closedWith(below), closedWith(above)];
  const gain = lowestResult(more) - lowestResult(less);
  return gain > 0 || (gain === 0 && above - exact <= exact - below) ? more : less;
}

import {
  addTicks,
  type Market,
  type Money,
  opposite,
  othersMoney,
  type PositionOrder,
  type Price,
  priceAt,
  type RunnerBook,
  type Side,
  ticksBetween,
} from '@greenbook/domain';
import { clamp } from 'remeda';
import type { Context } from '../runtime/context.ts';

export interface FairTerms {
  minStake: Money;
  maxSpreadTicks: number;
}

export function fairTerms({ ports, policy }: Pick<Context, 'ports' | 'policy'>): FairTerms {
  return { minStake: ports.account.stakeRules.minStake, maxSpreadTicks: policy.stopMaxSpreadTicks };
}

export interface FairPrice {
  price: Price;
  /** The spread is narrow enough to trade at, and `price` is the one on offer. */
  firm: boolean;
  /** Where other people's money for this side first adds up to a minimum stake. */
  offered: Price | undefined;
}

function offeredPrice(runner: RunnerBook, side: Side, own: readonly PositionOrder[], least: Money): Price | undefined {
  const { prices, sizes } = othersMoney(runner, side, own, true);
  let total = 0;
  return prices.find((_, level) => (total += sizes[level] as Money) >= least);
}

/**
 * What a bet on this side is fairly worth, judged on other people's money in amounts that matter. Across a wide spread
 * the offer says little. The price is then the last traded, held within the allowed spread of the other side's money.
 * Undefined where that side has none.
 */
export function fairPrice(
  { ladder }: Pick<Market, 'ladder'>,
  runner: RunnerBook,
  side: Side,
  own: readonly PositionOrder[],
  { minStake, maxSpreadTicks }: FairTerms,
): FairPrice | undefined {
  const offered = offeredPrice(runner, side, own, minStake);
  const worse = side === 'LAY' ? 1 : -1;
  const across = offeredPrice(runner, opposite(side), own, minStake);
  // At 1.01 or 1000 the other side has nowhere to stand.
  const from = across ?? priceAt(ladder, -worse * Infinity);
  if (offered !== undefined && worse * ticksBetween(ladder, from, offered) <= maxSpreadTicks)
    return { price: offered, firm: true, offered };
  if (across === undefined) return undefined;
  const furthest = addTicks(ladder, across, worse * maxSpreadTicks);
  const range = { min: Math.min(across, furthest), max: Math.max(across, furthest) };
  // A non-runner leaves traded prices between ticks.
  return { price: addTicks(ladder, clamp(runner.lastTraded ?? across, range), 0), firm: false, offered };
}

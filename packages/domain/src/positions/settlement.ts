import type { MarketKind } from '../markets/market.ts';
import { type BetResult, stakeProfit, toPenny } from '../markets/payoff.ts';
import type { Line, Money } from '../money/units.ts';
import type { Order } from './order.ts';

/** What the matched part of a bet makes, before commission. */
export function settledProfit(
  kind: MarketKind,
  bet: Pick<Order, 'side' | 'sizeMatched' | 'averagePriceMatched'>,
  result: BetResult,
): Money {
  return stakeProfit(kind, bet.side, bet.sizeMatched, bet.averagePriceMatched, result);
}

/** `lead` is how far the runner ends ahead with its handicap added. A quarter line is half a bet on each line beside it. */
export function handicapResult(lead: number): BetResult {
  if (lead === 0) return 'VOID';
  if (lead > 0) return lead === 0.25 ? 'HALF_WON' : 'WON';
  return lead === -0.25 ? 'HALF_LOST' : 'LOST';
}

/** A back is Under. `runs` is a plain count, and a total equal to the line returns the stake. */
export function lineResult(line: Line, runs: number): BetResult {
  if (runs * 100 === line) return 'VOID';
  return runs * 100 < line ? 'WON' : 'LOST';
}

/** Charged on a market's net winnings, to the nearest penny, and never on a loss. */
export function commission(profit: Money, percent: number): Money {
  return profit > 0 ? toPenny((profit * percent) / 100) : 0;
}

export function afterCommission(profit: Money, percent: number): Money {
  return profit - commission(profit, percent);
}

/** The market's base rate, less the account's discount where the market allows one. */
export function commissionRate(
  market: { commissionPercent: number; discountAllowed: boolean },
  discountPercent = 0,
): number {
  return market.discountAllowed ? (market.commissionPercent * (100 - discountPercent)) / 100 : market.commissionPercent;
}

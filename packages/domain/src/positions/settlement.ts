import type { MarketKind } from '../markets/market.ts';
import type { Line, Money, Side } from '../money/units.ts';
import type { Order } from './order.ts';

export const PLAIN_RESULTS = ['WON', 'HALF_WON', 'VOID', 'HALF_LOST', 'LOST'] as const;

export type PlainResult = (typeof PLAIN_RESULTS)[number];

/** How a bet ends for its backer. In a dead heat, that share of the stake wins at full odds and the rest loses. */
export type BetResult = PlainResult | { deadHeatShare: number };

/** To the nearest penny, halves away from zero. The nudge absorbs the float noise of an average price. */
function toPenny(amount: number): Money {
  const pennies = Math.round(Math.abs(amount) + 1e-6);
  return amount < 0 ? 0 - pennies : pennies;
}

function backersProfit(size: Money, winnings: number, result: BetResult): number {
  switch (result) {
    case 'WON':
      return winnings;
    case 'HALF_WON':
      return winnings / 2;
    case 'VOID':
      return 0;
    case 'HALF_LOST':
      return -size / 2;
    case 'LOST':
      return -size;
    default:
      return (size + winnings) * result.deadHeatShare - size;
  }
}

/** What a stake makes, before commission. Each bet is rounded once, as the exchange settles it. */
export function stakeProfit(kind: MarketKind, side: Side, size: Money, price: number, result: BetResult): Money {
  const profit = backersProfit(size, kind === 'LINE' ? size : (size * (price - 100)) / 100, result);
  return toPenny(side === 'BACK' ? profit : -profit);
}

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

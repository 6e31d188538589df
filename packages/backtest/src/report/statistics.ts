import type { Money } from '@greenbook/domain';
import { sum, sumBy } from 'remeda';
import { afterCommission, type Trade } from '../results.ts';

/** With fewer markets than this, no result is called more than luck. */
export const FEWEST_MARKETS = 30;

export interface Statistics {
  /** Markets with a matched bet and a result. */
  traded: number;
  /** After commission, as are the rest. */
  profit: Money;
  commission: Money;
  /** The deepest fall of the running profit from its highest point so far. */
  drawdown: Money;
  /** The share of traded markets that made a profit, from 0 to 1. */
  strikeRate: number | null;
  /** 95%, for the profit to be expected from as many markets again. It needs two. */
  interval: [low: Money, high: Money] | null;
  mayBeLuck: boolean;
}

/** Student's t at 97.5%. From five degrees of freedom the series is right to within 1%. */
function tValue(degrees: number): number {
  return [12.706, 4.303, 3.182, 2.776][degrees - 1] ?? 1.96 + 2.4 / degrees + 3.3 / degrees ** 2;
}

/**
 * Laying outsiders wins the same small sum again and again, and until one of them wins, the results alone show no risk.
 * So the variance is never taken to be less than that of fair bets with the same worst and best outcomes.
 */
function variance(trades: readonly Trade[], profits: Money[]): number {
  const mean = sum(profits) / profits.length;
  const seen = sumBy(profits, (profit) => (profit - mean) ** 2) / (profits.length - 1);
  return Math.max(seen, sumBy(trades, ({ worst, best }) => Math.max(0, -worst * best)) / trades.length);
}

/** The trades are in order of time. */
export function statisticsOf(trades: readonly Trade[]): Statistics {
  const profits = trades.map(afterCommission);
  const traded = profits.length;
  let profit = 0;
  let peak = 0;
  let drawdown = 0;
  for (const each of profits) {
    profit += each;
    peak = Math.max(peak, profit);
    drawdown = Math.max(drawdown, peak - profit);
  }
  const margin = traded < 2 ? null : Math.ceil(tValue(traded - 1) * Math.sqrt(traded * variance(trades, profits)));
  return {
    traded,
    profit,
    commission: sumBy(trades, ({ commission }) => commission),
    drawdown,
    strikeRate: traded === 0 ? null : profits.filter((each) => each > 0).length / traded,
    interval: margin === null ? null : [profit - margin, profit + margin],
    mayBeLuck: margin === null || traded < FEWEST_MARKETS || Math.abs(profit) <= margin,
  };
}

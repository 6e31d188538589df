import type { MarketKind } from '../markets/market.ts';
import type { Money, Price } from './units.ts';

/** Minimum stake, payout and starting-price liability in whole units. No call of the exchange returns them. */
const MINIMUMS: Record<string, readonly [number, number, number]> = {
  GBP: [1, 10, 10],
  EUR: [1, 20, 10],
  USD: [1, 20, 20],
  AUD: [1, 30, 30],
  CAD: [2, 30, 30],
  NZD: [2, 10, 10],
  SGD: [2, 30, 30],
  HKD: [10, 125, 125],
  DKK: [15, 150, 150],
  NOK: [10, 150, 150],
  SEK: [15, 150, 150],
  RON: [5, 50, 50],
  BRL: [5, 50, 50],
  MXN: [30, 300, 300],
  PEN: [5, 50, 50],
  HUF: [400, 4000, 4000],
  ISK: [350, 1750, 1750],
  ARS: [100, 500, 500],
  GEL: [10, 50, 50],
};

/** What an account may stake. */
export interface StakeRules {
  currency: string;
  minStake: Money;
  /** A smaller stake is valid if it pays this much. Undefined where the account lacks that route. */
  minPayout: Money | undefined;
  minBspLiability: Money;
}

/**
 * `payoutRoute` is false for Italian, Spanish, Danish and Swedish accounts.
 * In a currency that the table lacks, the exchange is left to judge.
 */
export function stakeRules(currency: string, payoutRoute = true): StakeRules {
  const [stake, payout, bspLiability] = MINIMUMS[currency] ?? [1, 1, 1];
  return {
    currency,
    minStake: stake * 100,
    minPayout: payoutRoute ? payout * 100 : undefined,
    minBspLiability: bspLiability * 100,
  };
}

/** The smallest stake that meets the minimum at this price. */
export function minimumStake(rules: StakeRules, kind: MarketKind, price: Price): Money {
  if (kind === 'LINE' || rules.minPayout === undefined) return rules.minStake;
  return Math.min(rules.minStake, Math.ceil((rules.minPayout * 100) / price));
}

/** The exchange refuses a bet whose winnings, rounded to the penny, are under 80% or over 125% of the exact figure. */
export function hasFairRounding(size: Money, price: Price): boolean {
  const exact = size * (price - 100);
  const rounded = Math.round(exact / 100) * 100;
  return rounded * 5 >= exact * 4 && rounded * 4 <= exact * 5;
}

/** Why the exchange would refuse this stake, in its own code. */
export function stakeFault(
  rules: StakeRules,
  kind: MarketKind,
  size: Money,
  price: Price,
): 'INVALID_BET_SIZE' | 'INVALID_PROFIT_RATIO' | undefined {
  if (!Number.isSafeInteger(size) || size < minimumStake(rules, kind, price)) return 'INVALID_BET_SIZE';
  return kind === 'LINE' || hasFairRounding(size, price) ? undefined : 'INVALID_PROFIT_RATIO';
}

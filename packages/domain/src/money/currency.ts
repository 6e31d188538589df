import type { MarketKind } from '../markets/market.ts';
import { priceIsLine } from '../markets/payoff.ts';
import type { Money, Price, Side } from './units.ts';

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
  /** The currency's minimum. `sides` has the account's own. */
  minStake: Money;
  /** Each side's smallest stake, and what every stake must be a multiple of. */
  sides: Record<Side, { least: Money; step: Money }>;
  /** A smaller stake is valid if it pays this much. Undefined where the account lacks that route. */
  minPayout: Money | undefined;
  minBspLiability: Money;
}

const WITHOUT_PAYOUT_ROUTE = ['IT', 'ES', 'DK', 'SE'];
const ITALY: StakeRules['sides'] = { BACK: { least: 200, step: 50 }, LAY: { least: 50, step: 1 } };

/** `country` is the one whose rules the account is under. In a currency that the table lacks, the exchange is left to judge. */
export function stakeRules(currency: string, country = 'GB'): StakeRules {
  const [stake, payout, bspLiability] = MINIMUMS[currency] ?? [1, 1, 1];
  const either = { least: stake * 100, step: 1 };
  return {
    currency,
    minStake: stake * 100,
    sides: country === 'IT' ? ITALY : { BACK: either, LAY: either },
    minPayout: WITHOUT_PAYOUT_ROUTE.includes(country) ? undefined : payout * 100,
    minBspLiability: bspLiability * 100,
  };
}

/** The smallest stake that meets the minimum at this price. With no `side`, the smaller of the two sides'. */
export function minimumStake({ sides, minPayout }: StakeRules, kind: MarketKind, price: Price, side?: Side): Money {
  const least = side ? sides[side].least : Math.min(sides.BACK.least, sides.LAY.least);
  return priceIsLine(kind) || minPayout === undefined ? least : Math.min(least, Math.ceil((minPayout * 100) / price));
}

/** The exchange refuses a bet whose winnings, rounded to the penny, are under 80% or over 125% of the exact figure. */
export function hasFairRounding(size: Money, price: Price): boolean {
  const exact = size * (price - 100);
  const rounded = Math.round(exact / 100) * 100;
  return rounded * 5 >= exact * 4 && rounded * 4 <= exact * 5;
}

/**
 * Why the exchange would refuse this stake, in its own code. With no `side`, only what it would refuse on both: Italy's
 * exchange is reported to take backs that its rules forbid, so it is left to judge a stake that the trader typed.
 */
export function stakeFault(
  rules: StakeRules,
  kind: MarketKind,
  size: Money,
  price: Price,
  side?: Side,
): 'INVALID_BET_SIZE' | 'INVALID_PROFIT_RATIO' | undefined {
  if (!Number.isSafeInteger(size) || size < minimumStake(rules, kind, price, side)) return 'INVALID_BET_SIZE';
  if (side && size % rules.sides[side].step !== 0) return 'INVALID_BET_SIZE';
  return priceIsLine(kind) || hasFairRounding(size, price) ? undefined : 'INVALID_PROFIT_RATIO';
}

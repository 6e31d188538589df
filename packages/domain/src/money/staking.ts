import type { MarketKind } from '../markets/market.ts';
import { exactProfit, stakeProfit } from '../markets/payoff.ts';
import type { Money, Price, Side } from './units.ts';

export type StakingMode = 'fixed' | 'liabilityFixed' | 'percentBalance';

/** `amount` is money, or under percentBalance hundredths of a percent: 250 is 2.5%. */
export interface Sizing {
  mode: StakingMode;
  amount: number;
}

/** A bet's side and price, with the kind of market that gives the price its meaning. */
export interface Terms {
  kind: MarketKind;
  side: Side;
  price: Price;
}

/** What the bet loses if it loses. */
export function liability({ kind, side, price }: Terms, size: Money): Money {
  return 0 - stakeProfit(kind, side, size, price, side === 'BACK' ? 'LOST' : 'WON');
}

/** What the bet wins if it wins, before commission. */
export function winnings({ kind, side, price }: Terms, size: Money): Money {
  return stakeProfit(kind, side, size, price, side === 'BACK' ? 'WON' : 'LOST');
}

/** The stake for a sizing, rounded down so that it never risks more than was asked. */
export function stakeFor({ mode, amount }: Sizing, terms: Terms, balance: Money): Money {
  if (mode === 'fixed') return amount;
  const atRisk = mode === 'percentBalance' ? Math.floor((Math.max(0, balance) * amount) / 10_000) : amount;
  const { kind, side, price } = terms;
  const riskPerHundred = -exactProfit(kind, side, 100, price, side === 'BACK' ? 'LOST' : 'WON');
  return Math.floor((atRisk * 100) / riskPerHundred);
}

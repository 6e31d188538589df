import type { MarketKind } from '../markets/market.ts';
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

/** What a backer wins for each 100 staked. A line is struck at evens whatever its number. */
function winningsPerHundred({ kind, price }: Terms): number {
  return kind === 'LINE' ? 100 : price - 100;
}

function backersWinnings(terms: Terms, size: Money): Money {
  return Math.round((size * winningsPerHundred(terms)) / 100);
}

/** What the bet loses if it loses. */
export function liability(terms: Terms, size: Money): Money {
  return terms.side === 'BACK' ? size : backersWinnings(terms, size);
}

/** What the bet wins if it wins, before commission. */
export function winnings(terms: Terms, size: Money): Money {
  return terms.side === 'BACK' ? backersWinnings(terms, size) : size;
}

/** The stake for a sizing, rounded down so that it never risks more than was asked. */
export function stakeFor({ mode, amount }: Sizing, terms: Terms, balance: Money): Money {
  if (mode === 'fixed') return amount;
  const atRisk = mode === 'percentBalance' ? Math.floor((Math.max(0, balance) * amount) / 10_000) : amount;
  return terms.side === 'BACK' ? atRisk : Math.floor((atRisk * 100) / winningsPerHundred(terms));
}

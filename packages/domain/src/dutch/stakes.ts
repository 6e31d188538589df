import { firstBy, sum, sumBy } from 'remeda';
import type { Money, Price, Side } from '../money/units.ts';

/** The first two back the runners. The other three lay them, which is making a book. */
export type DutchMode = 'totalStake' | 'targetProfit' | 'splitLiability' | 'layStake' | 'worstLoss';

export function dutchSide(mode: DutchMode): Side {
  return mode === 'totalStake' || mode === 'targetProfit' ? 'BACK' : 'LAY';
}

/** The sum of 1 / price, as a percentage to one decimal place. */
export function bookPercent(prices: readonly Price[]): number {
  return Math.round(impliedChance(prices) * 1000) / 10;
}

function impliedChance(prices: readonly Price[]): number {
  return sumBy(prices, (price) => 100 / price);
}

/** Keeps float noise from pushing a whole number of pennies over or under. */
const NOISE = 1e-6;

/** Shares a total by 1 / price. Each spare penny goes where it most helps the worst result. */
function share(total: Money, prices: readonly Price[], side: Side): Money[] {
  const payout = (total * 100) / impliedChance(prices);
  const parts = prices.map((price) => ({ price, size: Math.floor(payout / price + NOISE) }));
  for (let spare = total - sumBy(parts, (part) => part.size); spare > 0; spare--) {
    const lowest = firstBy(parts, ({ price, size }) => (side === 'BACK' ? size : size + 1) * price);
    if (lowest !== undefined) lowest.size++;
  }
  return parts.map((part) => part.size);
}

/**
 * Stakes whose payout is `margin` more than their total. Rounding a stake moves the total, and so the payout needed,
 * so the two are adjusted in turn until they agree.
 */
function stakesForMargin(margin: Money, prices: readonly Price[], round: (stake: number) => Money): Money[] {
  let payout = round(margin / (1 - impliedChance(prices)));
  for (;;) {
    const stakes = prices.map((price) => round((payout * 100) / price));
    const needed = margin + sum(stakes);
    if (needed === payout) return stakes;
    payout = needed;
  }
}

/** Undefined where a profit or a loss is asked of a book at or over 100%. */
export function dutchStakes(mode: DutchMode, amount: Money, prices: readonly Price[]): Money[] | undefined {
  if (prices.length === 0) return [];
  switch (mode) {
    case 'totalStake':
    case 'layStake':
      return share(amount, prices, dutchSide(mode));
    case 'splitLiability':
      return share(amount, prices, 'BACK').map((part, i) => Math.floor((part * 100) / ((prices[i] as Price) - 100)));
    case 'targetProfit':
      return bookPercent(prices) < 100
        ? stakesForMargin(amount, prices, (stake) => Math.ceil(stake - NOISE))
        : undefined;
    case 'worstLoss':
      return bookPercent(prices) < 100
        ? stakesForMargin(amount, prices, (stake) => Math.floor(stake + NOISE))
        : undefined;
  }
}

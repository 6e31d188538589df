import type { Stake } from '@greenbook/domain';
import type { BetIntent } from '@greenbook/engine';

/** One request, for exactly the stakes on screen. */
export function dutchIntent(marketId: string, marketVersion: number, stakes: readonly Stake[]): BetIntent {
  const legs = stakes.map(({ selectionId, handicap, side, price, size }) => ({
    selectionId,
    handicap,
    side,
    price,
    sizing: { mode: 'fixed' as const, amount: size },
  }));
  return { marketId, marketVersion, origin: 'dutch', legs };
}

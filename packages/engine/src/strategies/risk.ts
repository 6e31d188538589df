import {
  exposure,
  type MarketShape,
  type Money,
  opposite,
  type PositionOrder,
  priceIsLine,
  runnerKey,
} from '@greenbook/domain';
import { groupBy, sumBy } from 'remeda';
import type { Bet } from '../api/state.ts';

export type RiskedBet = PositionOrder & Pick<Bet, 'purpose'>;

export function isEntry({ purpose }: Pick<Bet, 'purpose'>): boolean {
  return purpose === 'entry' || purpose === 'dutch';
}

/**
 * The most that a strategy's bets in one market can lose. The backs and the lays of each runner count apart, each less
 * what has closed them. None excuses another, because an offset, a close or a non-runner can take either away.
 */
export function riskOf(shape: MarketShape, bets: readonly RiskedBet[]): Money {
  const sides = groupBy(bets, (bet) => `${runnerKey(bet)} ${isEntry(bet) ? bet.side : opposite(bet.side)}`);
  return sumBy(Object.values(sides), (side) => {
    const counted = side.map((bet) => (isEntry(bet) ? bet : { ...bet, sizeRemaining: 0 }));
    const unclosed = sumBy(counted, (bet) => (isEntry(bet) ? bet.sizeMatched + bet.sizeRemaining : -bet.sizeMatched));
    // Between an entry's line and the worse one at which it is closed, both bets lose.
    return exposure(shape, counted) + (priceIsLine(shape.kind) ? Math.max(0, unclosed) : 0);
  });
}

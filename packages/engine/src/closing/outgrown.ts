import {
  type MarketKind,
  type Money,
  type PositionOrder,
  type RunnerId,
  runnerPosition,
  swingPerStake,
} from '@greenbook/domain';
import { type BetRecord, isCloser, isResting } from '../bets/bet.ts';
import { ROUNDING } from '../exits/holdings.ts';

/** Unlike an each-way net position, it adds up from bet to bet. */
export function swingOn(kind: MarketKind, orders: readonly PositionOrder[], runner: RunnerId): Money {
  const { ifWins, ifLoses } = runnerPosition(kind, orders, runner);
  return ifWins - ifLoses;
}

/**
 * The waiting bets of cash-outs and hedges that would now go past level, because some of the position that they were
 * sized for has been closed another way, voided, or cut by a non-runner.
 */
export function outgrownClosers(
  kind: MarketKind,
  matched: PositionOrder[],
  unmatched: BetRecord[],
  betsOfClose: (closeId: string) => BetRecord[],
): BetRecord[] {
  return unmatched.filter((bet) => {
    if (!bet.close || !isCloser(bet) || !isResting(bet) || bet.changing) return false;
    const change = swingOn(kind, matched, bet) - swingOn(kind, betsOfClose(bet.close.id), bet) - bet.close.net;
    return (bet.side === 'LAY' ? -change : change) > ROUNDING * swingPerStake(kind, bet.price);
  });
}

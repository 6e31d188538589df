import {
  type MarketKind,
  type Money,
  type PositionOrder,
  type RunnerId,
  runnerPosition,
  swingPerStake,
} from '@greenbook/domain';
import { type BetRecord, isCloser, isResting, type NewBet } from '../bets/bet.ts';
import { ROUNDING } from '../exits/holdings.ts';

/** Unlike an each-way net position, it adds up from bet to bet. */
export function swingOn(kind: MarketKind, orders: readonly PositionOrder[], runner: RunnerId): Money {
  const { ifWins, ifLoses } = runnerPosition(kind, orders, runner);
  return ifWins - ifLoses;
}

/**
 * Whether a closing bet would now go past level, because some of the position that it was sized for has been closed
 * another way, voided, or cut by a non-runner. `betsOfClose` are those of its own close.
 */
export function isOutgrown(
  kind: MarketKind,
  matched: PositionOrder[],
  bet: NewBet,
  betsOfClose: readonly PositionOrder[],
): boolean {
  if (!bet.close) return false;
  const change = swingOn(kind, matched, bet) - swingOn(kind, betsOfClose, bet) - bet.close.net;
  return (bet.side === 'LAY' ? -change : change) > ROUNDING * swingPerStake(kind, bet.price);
}

/** The waiting bets of cash-outs and hedges that are outgrown. */
export function outgrownClosers(
  kind: MarketKind,
  matched: PositionOrder[],
  unmatched: BetRecord[],
  betsOfClose: (closeId: string) => BetRecord[],
): BetRecord[] {
  return unmatched.filter(
    (bet) =>
      bet.close &&
      isCloser(bet) &&
      isResting(bet) &&
      !bet.changing &&
      isOutgrown(kind, matched, bet, betsOfClose(bet.close.id)),
  );
}

import { type MarketKind, netPosition, type PositionOrder, runnerPosition } from '@greenbook/domain';
import { type BetRecord, isCloser, isResting } from '../bets/bet.ts';
import { ROUNDING } from '../exits/holdings.ts';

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
    const netOf = (orders: PositionOrder[]): number => netPosition(runnerPosition(kind, orders, bet));
    const change = netOf(matched) - netOf(betsOfClose(bet.close.id)) - bet.close.net;
    return (bet.side === 'LAY' ? -change : change) * 100 > ROUNDING * (kind === 'LINE' ? 200 : bet.price);
  });
}

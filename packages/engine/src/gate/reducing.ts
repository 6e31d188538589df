import { asMatched, type MarketKind, netPosition, runnerPosition, type Stake, sameRunner } from '@greenbook/domain';
import type { MarketTrading } from '../api/state.ts';
import { isExit } from '../bets/bet.ts';

/** Closing with the entry's own stake at a worse price turns a position over by a little, and is still a close. */
const MOST_OVERSHOOT = 0.25;

/**
 * Whether a bet only takes a runner's position towards level, after the trader's own bets that already wait to do so.
 * Such a bet gets no offset or stop, which would open the position again.
 */
export function reducesPosition(
  kind: MarketKind,
  trading: Pick<MarketTrading, 'matched' | 'unmatched'> | undefined,
  stake: Stake,
): boolean {
  if (!trading) return false;
  const net = netPosition(runnerPosition(kind, trading.matched, stake));
  const waiting = trading.unmatched
    .filter((bet) => bet.side === stake.side && sameRunner(bet, stake) && !isExit(bet))
    .map((bet) => asMatched({ ...bet, size: bet.sizeRemaining }));
  const change = netPosition(runnerPosition(kind, [...waiting, asMatched(stake)], stake));
  return net * change < 0 && Math.abs(change) <= Math.abs(net) * (1 + MOST_OVERSHOOT);
}

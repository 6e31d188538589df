import type { Price } from '@greenbook/domain';
import type { Bet } from '@greenbook/engine';
import { useDesk } from './desk.ts';
import { useSend } from './use-send.ts';

/** Moves a bet to a price that the trader has chosen deliberately, so with no one-click limit. */
export function useMoveBet(): (bet: Bet, price: Price, marketVersion?: number) => void {
  const { feed } = useDesk();
  const send = useSend();
  return (bet, price, marketVersion = feed.book(bet.marketId)?.version ?? 0) =>
    void send({ type: 'move', bet: bet.id, price, marketVersion, origin: 'slip' });
}

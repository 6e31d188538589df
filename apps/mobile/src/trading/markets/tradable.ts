import type { Market } from '@greenbook/domain';
import { type BetIntent, checkBet, type Reason, type Verdict, whyNotTradable } from '@greenbook/engine';
import { useAppSelector, useAppStore } from '../../state/store.ts';
import { useDesk } from '../desk.ts';
import { useBook, useGlance } from '../prices/use-book.ts';

const LABELS: Partial<Record<Reason, string>> = {
  OFFLINE: 'Offline',
  RECOVERING: 'Reconnecting',
  UNSUPPORTED_MARKET: 'View only',
  MARKET_CLOSED: 'Closed',
  NO_PRICES: 'No prices yet',
  STALE_PRICES: 'Stale prices',
  MARKET_SUSPENDED: 'Suspended',
  MARKET_NOT_OPEN_FOR_BETTING: 'Not open yet',
};

/** A reason in a word or two, for a button. */
export function reasonLabel(reason: Reason): string {
  return LABELS[reason] ?? 'Not just now';
}

/** Why the market cannot be traded just now, as the engine would answer. It renders only when that changes. */
export function useWhyNotTradable(market: Market, purpose: 'bet' | 'close'): Reason | undefined {
  const { frames } = useDesk();
  const store = useAppStore();
  const reason = (): Reason | undefined => whyNotTradable(store.getState().trading, frames.prices(market), purpose);
  // The state and the prices can each change it.
  useAppSelector(reason);
  return useGlance(market.marketId, reason);
}

/** What the engine would say to these bets, kept current. */
export function useVerdict(market: Market, intent: BetIntent | undefined): Verdict | undefined {
  const { account, format, frames } = useDesk();
  const state = useAppSelector(({ trading }) => trading);
  return useBook(market.marketId, () => intent && checkBet({ state, account, format }, frames.prices(market), intent));
}

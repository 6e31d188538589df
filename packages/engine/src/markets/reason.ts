import type { Market, MarketBook } from '@greenbook/domain';
import type { EngineState, Reason } from '../api/state.ts';
import type { Freshness } from '../ports/index.ts';

/** One market, as the feed has it at this moment. */
export interface Prices {
  market: Market | undefined;
  book: MarketBook | undefined;
  freshness: Freshness | undefined;
  /** The clock's `now`. */
  now: number;
}

export interface Tradable {
  market: Market;
  book: MarketBook;
}

/** A close needs only its own market, so it does not wait for the rest of the account to be read. */
export type Purpose = 'bet' | 'close';

const WORDS: Record<Reason, string> = {
  STOPPED: 'the session has ended',
  OFFLINE: 'there is no connection',
  RECOVERING: 'your bets are being checked',
  UNSUPPORTED_MARKET: 'this kind of market cannot be traded',
  MARKET_CLOSED: 'the market has closed',
  NO_PRICES: 'there are no live prices',
  STALE_PRICES: 'there are no live prices',
  MARKET_SUSPENDED: 'the market is suspended',
  MARKET_NOT_OPEN_FOR_BETTING: 'the market is not open',
  DELAYED_PRICES: 'the prices are delayed',
  JUST_REOPENED: 'the market has only just reopened',
  STORAGE_FAILING: 'bets cannot be saved',
  ORDERS_UNREAD: 'your bets cannot be confirmed with the exchange',
  BET_UNKNOWN: 'the outcome of a bet is not known yet',
  THIN_MARKET: 'the market is too thin to close in',
  CLOSE_UNFILLED: 'it is due, and has not been able to close',
  MARKET_FAULT: 'the app has a fault in this market',
};

/** A few words that follow "Unguarded:" or "waiting:". */
export function describeReason(reason: Reason): string {
  return WORDS[reason];
}

/** For these the market can still be seen, and so a stop or a rule can tell that it is not due. */
const SEEING: Reason[] = ['MARKET_SUSPENDED', 'JUST_REOPENED', 'THIN_MARKET'];

export function isBlind(reason: Reason | undefined): boolean {
  return reason !== undefined && !SEEING.includes(reason);
}

export function phaseReason(phase: EngineState['phase'], purpose: Purpose): Reason | undefined {
  if (phase === 'recovering') return purpose === 'bet' ? 'RECOVERING' : undefined;
  return phase === 'ready' ? undefined : phase === 'offline' ? 'OFFLINE' : 'STOPPED';
}

export function marketReason({ market, book, freshness, now }: Prices, settled: boolean): Reason | undefined {
  if (market?.kind === 'UNSUPPORTED') return 'UNSUPPORTED_MARKET';
  if (settled || book?.status === 'CLOSED') return 'MARKET_CLOSED';
  if (!market || !book) return 'NO_PRICES';
  if (now >= (freshness?.staleAt ?? -Infinity)) return 'STALE_PRICES';
  if (book.status === 'OPEN') return undefined;
  return book.status === 'SUSPENDED' ? 'MARKET_SUSPENDED' : 'MARKET_NOT_OPEN_FOR_BETTING';
}

/** Why the trader cannot bet, or close, in this market now. Screens and the engine both ask here. */
export function whyNotTradable(
  { phase, trading }: Pick<EngineState, 'phase' | 'trading'>,
  prices: Prices,
  purpose: Purpose,
): Reason | undefined {
  const settled = trading[prices.market?.marketId ?? '']?.settled === true;
  return phaseReason(phase, purpose) ?? marketReason(prices, settled);
}

import {
  type Market,
  type MarketBook,
  type MarketStatus,
  marketShape,
  type Position,
  positionOf,
} from '@greenbook/domain';
import type { Bet, Stop } from '@greenbook/engine';
import { useMemo } from 'react';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { useWhyNotTradable } from '../../trading/markets/tradable.ts';
import { useMatched } from '../../trading/markets/use-market.ts';
import { useGlance } from '../../trading/prices/use-book.ts';

export interface MarketState {
  inPlay: boolean;
  /** Real money on a delayed key, where every bet needs the slip and no stop can be armed. */
  delayed: boolean;
  /** Undefined while there is no book. */
  status: MarketStatus | undefined;
  stale: boolean;
  /** Whether a price can be tapped. */
  canBet: boolean;
  /** Whether prices are greyed: they are old, or cannot be had. */
  grey: boolean;
}

/** What holds for the whole market. It does not render with prices. */
export function useMarketState(market: Market): MarketState {
  const { marketId } = market;
  const { feed, mode } = useDesk();
  const reason = useWhyNotTradable(market, 'bet');
  const offline = useAppSelector(({ trading }) => trading.phase === 'offline');
  const live = useGlance(marketId, (book, stale) => ({
    status: book?.status,
    inPlay: book?.inPlay ?? false,
    delayed: mode === 'live' && feed.freshness(marketId)?.delayed === true,
    stale,
  }));
  const open = live.status === 'OPEN';
  return {
    ...live,
    // A tap on an old price is told why it was refused.
    canBet: reason === undefined || (open && reason === 'STALE_PRICES'),
    grey: !open || live.stale || offline,
  };
}

/** The book, as of its last change of runners or status. Prices do not render it, so read none from it. */
export function useDefinition(marketId: string): { book: MarketBook | undefined } {
  return useGlance(
    marketId,
    (book) => ({ book, version: book?.version, status: book?.status }),
    // Each poll brings a new book, so it is the version that counts.
    (a, b) => a.version === b.version && a.status === b.status,
  );
}

/** What the matched bets make. Undefined with none. */
export function usePosition(market: Market): Position | undefined {
  const matched = useMatched(market.marketId);
  const definition = useDefinition(market.marketId);
  return useMemo(
    () =>
      matched.some((order) => order.sizeMatched > 0)
        ? positionOf(marketShape(market, definition.book), matched)
        : undefined,
    [market, matched, definition],
  );
}

const NO_STOPS: Stop[] = [];

export function useStops(marketId: string): Stop[] {
  return useAppSelector(({ trading }) => trading.trading[marketId]?.stops ?? NO_STOPS);
}

/** Unmatched, or on its way to the exchange. */
export function isWorking({ state }: Bet): boolean {
  return state === 'EXECUTABLE' || state === 'PENDING' || state === 'UNKNOWN';
}

import type { Market, PositionOrder } from '@greenbook/domain';
import type { Bet, MarketTrading } from '@greenbook/engine';
import { useEffect } from 'react';
import { deskApi, fromDesk } from '../../state/desk-api.ts';
import type { Fault } from '../../state/fault.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../desk.ts';

const { useMarketExistsQuery } = deskApi.injectEndpoints({
  endpoints: (build) => ({
    marketExists: build.query<boolean, string>({
      queryFn: fromDesk(async ({ engine }, marketId) => (await engine.loadMarket(marketId)) !== undefined),
      keepUnusedDataFor: 0,
    }),
  }),
});

export type MarketLoad =
  | { status: 'ready'; market: Market }
  | { status: 'loading' | 'gone' }
  | { status: 'failed'; fault: Fault; retry(): void };

/** Loads a market's catalogue entry, and has its prices watched while the caller is mounted. */
export function useOpenMarket(marketId: string): MarketLoad {
  const { engine } = useDesk();
  useEffect(() => engine.watch(marketId, 'open'), [engine, marketId]);
  const market = useAppSelector(({ trading }) => trading.markets[marketId]);
  const {
    currentData: exists,
    error,
    isFetching,
    refetch,
  } = useMarketExistsQuery(marketId, { skip: market !== undefined });
  if (market) return { status: 'ready', market };
  if (error && !isFetching) return { status: 'failed', fault: error as Fault, retry: () => void refetch() };
  return { status: exists === false ? 'gone' : 'loading' };
}

const NO_BETS: Bet[] = [];

export function useMarketTrading(marketId: string): MarketTrading | undefined {
  return useAppSelector(({ trading }) => trading.trading[marketId]);
}

/** The matched bets, added up by runner and side. */
export function useMatched(marketId: string): PositionOrder[] {
  return useAppSelector(({ trading }) => trading.trading[marketId]?.matched ?? NO_BETS);
}

/** The bets that are unmatched, or on their way to the exchange. */
export function useUnmatched(marketId: string): Bet[] {
  return useAppSelector(({ trading }) => trading.trading[marketId]?.unmatched ?? NO_BETS);
}

/** Every bet in a market, finished ones included. There can be thousands, so sums use `useMatched`. */
export function useBets(marketId: string): Bet[] {
  return useAppSelector(({ trading }) => trading.trading[marketId]?.bets ?? NO_BETS);
}

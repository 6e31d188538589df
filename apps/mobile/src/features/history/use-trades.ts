import { type SettledMarket, type Trade, tradesOf } from '@greenbook/domain';
import { useEffect, useMemo, useState } from 'react';
import { chunk } from 'remeda';
import { type Fault } from '../../state/fault.ts';
import { type AppDispatch, useAppDispatch } from '../../state/store.ts';
import { settledBets } from './history-api.ts';

/** Betfair gives bets market by market, so they are read a page at a time. */
const MARKETS_A_PAGE = 50;
const MARKETS_A_RENDER = 10;

export interface MarketTrade extends Trade {
  key: string;
  result: SettledMarket;
}

interface Trades {
  /** Newest first. */
  trades: MarketTrade[];
  /** How many of the markets they come from. */
  read: number;
  reading: boolean;
  fault: Fault | undefined;
  readMore(): void;
}

async function tradesIn(dispatch: AppDispatch, result: SettledMarket): Promise<MarketTrade[]> {
  const { marketId, settledAt, profit } = result;
  const bets = await dispatch(settledBets.initiate({ marketId, settledAt, profit }, { subscribe: false })).unwrap();
  return tradesOf(bets, result.startTime)
    .map((trade, index) => ({ ...trade, result, key: `${marketId} ${index}` }))
    .reverse();
}

/** The trades of the newest of these markets, which come newest first. With none given, nothing is read. */
export function useTrades(results: SettledMarket[] | undefined): Trades {
  const dispatch = useAppDispatch();
  const [asked, setAsked] = useState({ count: MARKETS_A_PAGE });
  const wanted = useMemo(() => results?.slice(0, asked.count) ?? [], [results, asked]);
  const [progress, setProgress] = useState<{ wanted: SettledMarket[]; markets: MarketTrade[][]; fault?: Fault }>();

  useEffect(() => {
    let current = true;
    const markets: MarketTrade[][] = [];
    const read = async (): Promise<void> => {
      for (const some of chunk(wanted, MARKETS_A_RENDER)) {
        for (const result of some) if (current) markets.push(await tradesIn(dispatch, result));
        if (current) setProgress({ wanted, markets: [...markets] });
      }
    };
    read().catch((fault: Fault) => current && setProgress({ wanted, markets, fault }));
    return () => {
      current = false;
    };
  }, [dispatch, wanted]);

  const { markets, fault } = progress?.wanted === wanted ? progress : {};
  const read = markets?.length ?? 0;
  return {
    trades: useMemo(() => markets?.flat() ?? [], [markets]),
    read,
    reading: read < wanted.length && !fault,
    fault,
    readMore: () => setAsked({ count: asked.count + (fault ? 0 : MARKETS_A_PAGE) }),
  };
}

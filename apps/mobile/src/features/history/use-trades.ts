import { type SettledMarket, type Trade, tradesOf } from '@greenbook/domain';
import { useEffect, useMemo, useState } from 'react';
import { chunk } from 'remeda';
import { type Fault, faultOf } from '../../state/fault.ts';
import { type Desk, useDesk } from '../../trading/desk.ts';

/** Betfair gives bets market by market, so they are read a page at a time. */
export const MARKETS_A_PAGE = 50;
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

const caches = new WeakMap<Desk, Map<string, MarketTrade[]>>();

function cacheOf(desk: Desk): Map<string, MarketTrade[]> {
  const cache = caches.get(desk) ?? new Map<string, MarketTrade[]>();
  caches.set(desk, cache);
  return cache;
}

/** A market that is settled again, or in stages, is read again. */
const keyOf = ({ marketId, settledAt, profit }: SettledMarket): string => `${marketId} ${settledAt} ${profit}`;

async function tradesIn(desk: Desk, result: SettledMarket): Promise<MarketTrade[]> {
  const cache = cacheOf(desk);
  const known = cache.get(keyOf(result));
  if (known) return known;
  const trades = tradesOf(await desk.ledger.listSettledBets(result.marketId), result.startTime)
    .map((trade, index) => ({ ...trade, result, key: `${result.marketId} ${index}` }))
    .reverse();
  cache.set(keyOf(result), trades);
  return trades;
}

/** The trades of the newest of these markets, which come newest first. With none given, nothing is read. */
export function useTrades(results: SettledMarket[] | undefined): Trades {
  const desk = useDesk();
  const [asked, setAsked] = useState({ count: MARKETS_A_PAGE });
  const wanted = useMemo(() => results?.slice(0, asked.count) ?? [], [results, asked]);
  const [progress, setProgress] = useState<{ wanted: SettledMarket[]; markets: MarketTrade[][]; fault?: Fault }>();

  useEffect(() => {
    let current = true;
    const markets: MarketTrade[][] = [];
    const read = async (): Promise<void> => {
      for (const some of chunk(wanted, MARKETS_A_RENDER)) {
        for (const result of some) if (current) markets.push(await tradesIn(desk, result));
        if (current) setProgress({ wanted, markets: [...markets] });
      }
    };
    read().catch((error: unknown) => current && setProgress({ wanted, markets, fault: faultOf(error) }));
    return () => {
      current = false;
    };
  }, [desk, wanted]);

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

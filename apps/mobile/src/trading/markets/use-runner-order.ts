import { isRace, type Market, type MarketBook, runnerKey } from '@greenbook/domain';
import { useMemo, useState } from 'react';
import { sortBy } from 'remeda';
import { runnersByPrice } from './my-runner.ts';

/** A race with its runners in order of price as its book first shows them. From then on they hold still. */
export function useRunnerOrder(market: Market, book: MarketBook | undefined): Market {
  const [order, setOrder] = useState<string[]>();
  if (order === undefined && book && isRace(market)) setOrder(runnersByPrice(market, book).map(runnerKey));
  return useMemo(() => {
    if (order === undefined) return market;
    const places = new Map(order.map((key, place) => [key, place]));
    return { ...market, runners: sortBy(market.runners, (runner) => places.get(runnerKey(runner)) ?? Infinity) };
  }, [market, order]);
}

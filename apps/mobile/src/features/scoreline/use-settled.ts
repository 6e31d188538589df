import type { Market, SettledMarket } from '@greenbook/domain';
import { useMemo } from 'react';
import { deskApi, fromDesk } from '../../state/desk-api.ts';
import { useAppSelector } from '../../state/store.ts';

/** `profitToday` is there only so that each new result asks again. */
interface Asked {
  eventName: string;
  from: number;
  profitToday: number;
}

const { useSettledInEventQuery } = deskApi.injectEndpoints({
  endpoints: (build) => ({
    settledInEvent: build.query<SettledMarket[], Asked>({
      queryFn: fromDesk(async ({ ledger, feed }, { eventName, from }: Asked) => {
        const results = await ledger.listSettledMarkets({ from, to: Math.max(from, feed.timeOfDay()) });
        return results.filter((result) => result.eventName === eventName);
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** The match's markets that have settled already, as Under 0.5 does at the first goal. They count at every score. */
export function useSettled(markets: Market[]): { settled: SettledMarket[]; failed: boolean } {
  const profitToday = useAppSelector(({ trading }) => trading.lossLimit.profitToday);
  const from = Math.min(...markets.map(({ startTime }) => startTime));
  const { data, isError } = useSettledInEventQuery({ eventName: markets[0]?.event.name ?? '', from, profitToday });
  const settled = useMemo(
    () => data?.filter(({ marketId }) => !markets.some((market) => market.marketId === marketId)) ?? [],
    [data, markets],
  );
  return { settled, failed: isError };
}

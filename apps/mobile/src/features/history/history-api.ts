import type { SettledBet, SettledMarket } from '@greenbook/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { deskApi, fromDesk } from '../../state/desk-api.ts';

export const { useSettledMarketsQuery, useSettledBetsQuery } = deskApi.injectEndpoints({
  endpoints: (build) => ({
    /** Those settled since a time, newest first. */
    settledMarkets: build.query<SettledMarket[], number>({
      queryFn: fromDesk(async ({ ledger, feed }, from: number) => {
        const results = await ledger.listSettledMarkets({ from, to: endOfDay(feed.timeOfDay()).getTime() });
        return results.sort((a, b) => b.settledAt - a.settledAt);
      }),
      structuralSharing: false,
    }),
    settledBets: build.query<SettledBet[], string>({
      queryFn: fromDesk(async ({ ledger }, marketId: string) =>
        (await ledger.listSettledBets(marketId)).sort((a, b) => a.placedAt - b.placedAt),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});

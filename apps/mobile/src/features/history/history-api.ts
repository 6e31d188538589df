import type { NotedBet, SettledMarket } from '@greenbook/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { deskApi, fromDesk } from '../../state/desk-api.ts';

/** With its time and profit, so that a market that is settled again, or in stages, is read again. */
type Settlement = Pick<SettledMarket, 'marketId' | 'settledAt' | 'profit'>;

const historyApi = deskApi.injectEndpoints({
  endpoints: (build) => ({
    /** Those settled since a time, newest first. */
    settledMarkets: build.query<SettledMarket[], number>({
      queryFn: fromDesk(async ({ ledger, feed }, from: number) => {
        const results = await ledger.listSettledMarkets({ from, to: endOfDay(feed.timeOfDay()).getTime() });
        return results.sort((a, b) => b.settledAt - a.settledAt);
      }),
      structuralSharing: false,
    }),
    settledBets: build.query<NotedBet[], Settlement>({
      queryFn: fromDesk(async ({ ledger }, { marketId }: Settlement) =>
        (await ledger.listSettledBets(marketId)).sort((a, b) => a.placedAt - b.placedAt),
      ),
    }),
  }),
});

export const { useSettledMarketsQuery, useSettledBetsQuery } = historyApi;
export const { settledBets } = historyApi.endpoints;

import type { MarketSummary } from '@greenbook/domain';
import { actsInPlay, type Strategy, watchLeadMs } from '@greenbook/strategy';
import { sortBy, uniqueBy } from 'remeda';
import type { Catalogue } from '../ports/index.ts';

/** A market can go off this late and still be found before it does. */
const LATE_MS = 3_600_000;

/** The markets that a strategy's filter takes and that are due, nearest to their off first. Rejects with an ExchangeError. */
export async function findMarkets(catalogue: Catalogue, strategy: Strategy, now: number): Promise<MarketSummary[]> {
  const { sports: sportIds, countries, marketTypes } = strategy.markets;
  const filter = { sportIds, countries, marketTypes };
  const list = async (query: object): Promise<MarketSummary[]> =>
    (await catalogue.listMarkets({ ...filter, ...query }, { sort: 'startTime' })).markets;
  // Asked for apart, or the many that have started would fill the one page.
  const lists = await Promise.all([
    list({ startsFrom: now, startsBy: now + watchLeadMs(strategy) }),
    list({ startsFrom: now - LATE_MS, startsBy: now }),
    actsInPlay(strategy) ? list({ inPlayOnly: true }) : [],
  ]);
  const due = uniqueBy(lists.flat(), ({ marketId }) => marketId).filter(
    ({ inPlay }) => !inPlay || actsInPlay(strategy),
  );
  return sortBy(due, ({ startTime }) => Math.abs(startTime - now));
}

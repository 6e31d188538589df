import type { MarketSummary, SportEvent } from '@greenbook/domain';
import type { MarketSort } from '@greenbook/engine';

export type ListItem = { key: string } & (
  | { type: 'event'; event: SportEvent }
  | { type: 'market'; market: MarketSummary }
);

const byVolume = (a: MarketSummary, b: MarketSummary): number => b.totalMatched - a.totalMatched;

/** Of the markets that start together the busiest comes first, which is each match's main one. */
const ORDERS: Record<MarketSort, typeof byVolume> = {
  startTime: (a, b) => a.startTime - b.startTime || byVolume(a, b),
  volume: byVolume,
};

/** When grouped, an event takes the place of its first market. */
export function listItems(markets: readonly MarketSummary[], sort: MarketSort, grouped: boolean): ListItem[] {
  const rows = [...markets]
    .sort(ORDERS[sort])
    .map((market) => ({ key: market.marketId, type: 'market' as const, market }));
  if (!grouped) return rows;
  const groups = new Map<string, ListItem[]>();
  for (const row of rows) {
    const { event } = row.market;
    const group = groups.get(event.id) ?? [{ key: `event-${event.id}`, type: 'event', event }];
    groups.set(event.id, group);
    group.push(row);
  }
  return [...groups.values()].flat();
}

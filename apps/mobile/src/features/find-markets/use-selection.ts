import type { Filter } from '@greenbook/contract';
import { SPORT } from '@greenbook/domain';
import type { Choice } from '@greenbook/engine';
import { useState } from 'react';
import { sortBy } from 'remeda';
import { type DeviceSettings, deviceChanged } from '../../state/device.ts';
import { useServices } from '../../state/services.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { selectFilters } from '../../state/synced.ts';
import { useDesk } from '../../trading/desk.ts';
import { type MarketSearch, searchOf, useChoicesQuery } from '../../trading/markets/market-queries.ts';

const LEADING: string[] = [SPORT.soccer, SPORT.horseRacing, SPORT.tennis, SPORT.cricket, SPORT.greyhounds];

export type Chosen = { kind: 'replayed' } | { kind: 'filter'; id: string } | { kind: 'sport'; id: string };

export interface Selection {
  filters: Filter[];
  /** The sports with markets today. */
  sports: Choice[];
  hasReplayed: boolean;
  chosen: Chosen;
  search: MarketSearch;
  choose(chosen: Chosen): void;
}

/** What finds every recorded market, however far off its start. Undefined where none is playing. */
function useReplayedSearch(): MarketSearch | undefined {
  const { prices } = useDesk();
  const eventIds = useServices().addresses.standIn?.replayedEventIds;
  if (prices === 'replay') return {};
  return prices === 'exchange' && eventIds?.length ? { eventIds } : undefined;
}

function useSports(): Choice[] {
  const skip = useDesk().prices === 'replay';
  const { data = [] } = useChoicesQuery(
    { of: 'listSports', search: { within: 'today' } },
    { refetchOnMountOrArgChange: 60, skip },
  );
  return sortBy(
    data,
    ({ id }) => (LEADING.includes(id) ? LEADING.indexOf(id) : LEADING.length),
    ({ name }) => name,
  );
}

/** The list opens on the recorded markets if there are any, and otherwise where the trader left it. */
export function useSelection(): Selection {
  const dispatch = useAppDispatch();
  const filters = useAppSelector(selectFilters);
  const filterId = useAppSelector(({ device }) => device.filterId);
  const wanted = useAppSelector(({ device }) => device.sportId);
  const sports = useSports();
  const replayed = useReplayedSearch();
  // Saving a filter chooses it too, which takes the list off the recorded markets.
  const [replayedUnder, setReplayedUnder] = useState<DeviceSettings['filterId'] | undefined>(filterId);

  function choose(chosen: Chosen): void {
    setReplayedUnder(chosen.kind === 'replayed' ? filterId : undefined);
    if (chosen.kind === 'filter') dispatch(deviceChanged({ filterId: chosen.id }));
    if (chosen.kind === 'sport') dispatch(deviceChanged({ filterId: null, sportId: chosen.id }));
  }

  const options = { filters, sports, hasReplayed: replayed !== undefined, choose };
  const filter = filters.find(({ id }) => id === filterId);
  if (replayed && (replayedUnder === filterId || (!filter && sports.length === 0)))
    return { ...options, chosen: { kind: 'replayed' }, search: replayed };
  if (filter) return { ...options, chosen: { kind: 'filter', id: filter.id }, search: searchOf(filter) };
  const id = sports.some((sport) => sport.id === wanted) ? wanted : (sports[0]?.id ?? wanted);
  return { ...options, chosen: { kind: 'sport', id }, search: { sportIds: [id], within: 'today' } };
}

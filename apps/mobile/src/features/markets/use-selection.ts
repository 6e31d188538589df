import type { Filter } from '@greenbook/contract';
import { SPORT } from '@greenbook/domain';
import type { Choice } from '@greenbook/engine';
import { sortBy } from 'remeda';
import { useChoicesQuery } from '../../state/market-queries.ts';
import { useAppSelector } from '../../state/store.ts';
import { selectFilters } from '../../state/synced.ts';

const LEADING: string[] = [SPORT.soccer, SPORT.horseRacing, SPORT.tennis, SPORT.cricket, SPORT.greyhounds];

export interface Selection {
  filters: Filter[];
  /** The sports with markets today. */
  sports: Choice[];
  /** With no filter chosen, the list shows the sport. */
  filter: Filter | undefined;
  sportId: string;
}

export function useSelection(): Selection {
  const filters = useAppSelector(selectFilters);
  const filterId = useAppSelector(({ device }) => device.filterId);
  const wanted = useAppSelector(({ device }) => device.sportId);
  const { data = [] } = useChoicesQuery(
    { of: 'listSports', search: { within: 'today' } },
    { refetchOnMountOrArgChange: 60 },
  );
  const sports = sortBy(
    data,
    ({ id }) => (LEADING.includes(id) ? LEADING.indexOf(id) : LEADING.length),
    ({ name }) => name,
  );
  // A replay holds only its own sports.
  const sportId = sports.some(({ id }) => id === wanted) ? wanted : (sports[0]?.id ?? wanted);
  return { filters, sports, filter: filters.find(({ id }) => id === filterId), sportId };
}

import type { SettledMarket } from '@greenbook/domain';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useMemo, useRef } from 'react';
import type { Fault } from '../../state/fault.ts';
import { type AppState, useAppSelector } from '../../state/store.ts';
import { useTimeOfDay } from '../../trading/use-time-of-day.ts';
import { useSettledMarketsQuery } from './history-api.ts';

const MINUTE_MS = 60_000;

/** Calendar days, today included. */
export type Period = number | 'all';

export interface Narrowing {
  /** The start of one day. */
  day?: number;
  sport?: { id: string; name: string };
}

interface History {
  /** Newest first. Undefined until the period has been read. */
  results: SettledMarket[] | undefined;
  fault: Fault | undefined;
  readAgain(): void;
}

/** Changes when a market closes, and again when its money arrives, which can be minutes later. */
function selectSettlementMark({ trading: { alerts, funds } }: AppState): string {
  return `${alerts.find(({ kind }) => kind === 'settled')?.id} ${funds && funds.available + funds.exposure}`;
}

/** A period's settled markets, read again whenever another is settled. */
export function useHistory(period: Period, { day, sport }: Narrowing): History {
  const now = useTimeOfDay(MINUTE_MS);
  const from = period === 'all' ? 0 : addDays(startOfDay(now), 1 - period).getTime();
  const { currentData, error, isFetching, refetch } = useSettledMarketsQuery(from, { refetchOnMountOrArgChange: true });

  const lastSettled = useAppSelector(selectSettlementMark);
  const seen = useRef(lastSettled);
  useEffect(() => {
    // A read under way may have missed it, and would swallow the request for another.
    if (isFetching || seen.current === lastSettled) return;
    seen.current = lastSettled;
    void refetch();
  }, [isFetching, lastSettled, refetch]);

  const results = useMemo(() => {
    const [start, end] = day === undefined ? [0, Infinity] : [day, addDays(day, 1).getTime()];
    return currentData?.filter(
      ({ settledAt, sportId }) => settledAt >= start && settledAt < end && (!sport || sportId === sport.id),
    );
  }, [currentData, day, sport]);

  return { results, fault: isFetching ? undefined : (error as Fault | undefined), readAgain: () => void refetch() };
}

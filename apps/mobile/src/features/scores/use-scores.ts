import { useCallback, useEffect, useMemo } from 'react';
import { systemClock } from '../../platform/clock.ts';
import { backendAt } from '../../state/backend.ts';
import { deskApi } from '../../state/desk-api.ts';
import { useServices } from '../../state/services.ts';
import { type AppState, useAppDispatch, useAppSelector } from '../../state/store.ts';
import { useNow } from '../../state/use-now.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { type Desk, useDesk } from '../../trading/desk.ts';
import { readScores, type ScoresReading, type ScoresState } from './read-scores.ts';

const GENERATED_STEP_MS = 2000;

const now = (): number => systemClock.now();

/** The tab and every market's strip share one reading, by the backend's address. */
const scoresApi = deskApi.injectEndpoints({
  endpoints: (build) => ({
    scores: build.query<ScoresReading, string>({
      async queryFn(backend, { getState }): Promise<{ data: ScoresReading }> {
        const before = scoresApi.endpoints.scores.select(backend)(getState() as AppState).data;
        return { data: await readScores(backendAt(backend), now, before) };
      },
      // It carries the time of the next try.
      structuralSharing: false,
    }),
  }),
});

export type ScoresOrigin = { day: NonNullable<Desk['day']> } | { backend: string } | undefined;

/** Generated markets have their own scores, which need no server. Undefined where scores are not set up. */
export function useScoresOrigin(): ScoresOrigin {
  const { day } = useDesk();
  const { backend } = useServices().addresses;
  if (day) return { day };
  return backend === undefined ? undefined : { backend };
}

export function useBackendScores(backend: string): ScoresState & { refresh(): Promise<void> } {
  const online = useAppSelector(({ session }) => session.online);
  const wanted = useOnScreen() && online;
  const dispatch = useAppDispatch();
  const { data } = scoresApi.endpoints.scores.useQueryState(backend);
  scoresApi.endpoints.scores.useQuerySubscription(backend, { skip: !wanted });
  const refresh = useCallback(async () => {
    await dispatch(scoresApi.endpoints.scores.initiate(backend, { subscribe: false, forceRefetch: true }));
  }, [dispatch, backend]);
  // RTK Query's own polling has no back-off, and starts its wait again as screens come and go.
  useEffect(
    () => (wanted && data ? systemClock.after(Math.max(0, data.dueAt - now()), () => void refresh()) : undefined),
    [wanted, data, refresh],
  );
  return { scores: data?.scores, delayed: data?.delayed === true || !online, refresh };
}

export function useGeneratedScores(day: NonNullable<Desk['day']>): NonNullable<ScoresState['scores']> {
  const asOf = useNow(GENERATED_STEP_MS);
  return useMemo(() => ({ matches: day.scores(), source: 'generated', asOf }), [day, asOf]);
}

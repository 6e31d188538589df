import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { systemClock } from '../../platform/clock.ts';
import { backendAt } from '../../state/backend.ts';
import { type Services, useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { useNow } from '../../state/use-now.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { type Desk, useDesk } from '../../trading/desk.ts';
import { ScoresPoller, type ScoresState } from './scores-poller.ts';

const GENERATED_STEP_MS = 2000;

/** The tab and every market's strip share one. */
const pollers = new WeakMap<Services, ScoresPoller>();

function pollerOf(services: Services, backend: string): ScoresPoller {
  const poller = pollers.get(services) ?? new ScoresPoller(backendAt(backend), systemClock);
  pollers.set(services, poller);
  return poller;
}

export type ScoresOrigin = { day: NonNullable<Desk['day']> } | { backend: string } | undefined;

/** Generated markets have their own scores, which need no server. Undefined where scores are not set up. */
export function useScoresOrigin(): ScoresOrigin {
  const { day } = useDesk();
  const { backend } = useServices().addresses;
  if (day) return { day };
  return backend === undefined ? undefined : { backend };
}

export function useBackendScores(backend: string): ScoresState & { refresh(): Promise<void> } {
  const poller = pollerOf(useServices(), backend);
  const online = useAppSelector(({ session }) => session.online);
  const wanted = useOnScreen() && online;
  useEffect(() => (wanted ? poller.want() : undefined), [poller, wanted]);
  const { scores, delayed } = useSyncExternalStore(poller.state.subscribe, poller.state.get);
  return { scores, delayed: delayed || !online, refresh: () => poller.refresh() };
}

export function useGeneratedScores(day: NonNullable<Desk['day']>): NonNullable<ScoresState['scores']> {
  const asOf = useNow(GENERATED_STEP_MS);
  return useMemo(() => ({ matches: day.scores(), source: 'generated', asOf }), [day, asOf]);
}

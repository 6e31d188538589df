import type { AppState, AppStore } from '../state/store.ts';
import { policyOf, selectSettings } from '../state/synced.ts';
import { tradingChanged } from '../state/trading.ts';
import type { OpenDesk } from './open-desk.ts';

/** Calls back each time that a part of the state changes. */
function onChange<T>(store: AppStore, select: (state: AppState) => T, changed: (value: T) => void): () => void {
  let value = select(store.getState());
  return store.subscribe(() => {
    const next = select(store.getState());
    if (next === value) return;
    value = next;
    changed(next);
  });
}

/** Keeps the store and an open desk in step, and starts the engine. The result ends that. */
export function followDesk(store: AppStore, { desk, link }: OpenDesk): () => void {
  const { engine, account } = desk;
  const mirror = (): void => void store.dispatch(tradingChanged(engine.state()));

  // Simulated markets need no network.
  function setOnline(online: boolean): void {
    if (online) link?.wake();
    engine.setOnline(online || !link);
  }

  const stops = [
    engine.subscribe(mirror),
    onChange(store, ({ session }) => session.online, setOnline),
    onChange(
      store,
      ({ session }) => session.foreground,
      (foreground) => {
        if (!foreground) return;
        link?.wake();
        void engine.recover();
      },
    ),
    onChange(store, selectSettings, (settings) => {
      engine.setPolicy(policyOf(settings, account.stakeRules.currency));
      link?.setRefreshMs(settings.refreshMs);
    }),
  ];

  mirror();
  if (!store.getState().session.online) setOnline(false);
  void engine.recover();
  return () => {
    for (const stop of stops) stop();
  };
}

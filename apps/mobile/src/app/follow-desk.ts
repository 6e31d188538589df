import { keepWatch } from '../features/protection/keep-watch.ts';
import type { Notifier } from '../platform/notifier-type.ts';
import { onChange } from '../state/on-change.ts';
import type { AppStore } from '../state/store.ts';
import { policyOf, selectSettings } from '../state/synced.ts';
import { tradingChanged } from '../state/trading.ts';
import { followStream } from './follow-stream.ts';
import type { DeviceDesk } from './open-desk.ts';

/** Keeps the store and an open desk in step, and starts the engine. The result ends that. */
export function followDesk(
  store: AppStore,
  { desk, engine, link }: DeviceDesk,
  notifier: Notifier | undefined,
): () => void {
  const { account } = desk;
  // A render in the tap's own turn would hold up the bet, and many changes need only one. A hidden app has no frames.
  const mirror = (): void => void store.dispatch(tradingChanged(engine.state(), store.getState().session.foreground));

  // Simulated markets need no network.
  function setOnline(online: boolean): void {
    if (online) link?.wake();
    engine.setOnline(online || !link);
  }

  mirror();
  const stops = [
    engine.subscribe(mirror),
    followStream(store, link),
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
    // Last, so that on a return to the foreground it finds the recovery begun.
    keepWatch(store, { mode: desk.mode, engine }, notifier),
  ];

  if (!store.getState().session.online) setOnline(false);
  void engine.recover();
  return () => {
    for (const stop of stops) stop();
  };
}

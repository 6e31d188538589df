import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { onNetworkChange } from '../platform/network';
import { damageFound } from '../state/damage.ts';
import { deskApi } from '../state/desk-api.ts';
import { keepPreferencesSaved, loadPreferences } from '../state/preferences.ts';
import type { Services } from '../state/services.ts';
import { sessionChanged } from '../state/session.ts';
import { type AppStore, createAppStore } from '../state/store.ts';
import { loadDeviceParts } from './device-parts.ts';
import { SessionController } from './session-controller.ts';

export interface RunningApp extends Services {
  store: AppStore;
  session: SessionController;
  stop(): void;
}

/** Starts everything that lives outside React, so that a screen which crashes takes no stop down with it. */
export async function boot(): Promise<RunningApp> {
  const [addresses, storage] = await loadDeviceParts();
  const preferences = storage.store('preferences');
  const { state: saved, lost } = await loadPreferences(preferences, storage.repaired);
  const store: AppStore = createAppStore(saved, { desk: () => session.desk });
  const session = new SessionController(store, storage, addresses);

  // iOS is "inactive" under a call banner or the app switcher, where the app still runs.
  const appState = AppState.addEventListener('change', (state) =>
    store.dispatch(sessionChanged({ foreground: state !== 'background' })),
  );
  const stops = [
    keepPreferencesSaved(store, preferences),
    setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) =>
      onNetworkChange((online) => {
        if (online === store.getState().session.online) return;
        dispatch(sessionChanged({ online }));
        dispatch(online ? onOnline() : onOffline());
      }),
    ),
    () => appState.remove(),
    () => session.stop(),
    // Ends the cache's timers.
    () => store.dispatch(deskApi.util.resetApiState()),
  ];
  await session.start();
  if (storage.repaired) lost.unshift('part of the file of bets and settings (check your stops and limits)');
  if (lost.length > 0) store.dispatch(damageFound(lost));
  return {
    addresses,
    storage,
    store,
    session,
    stop() {
      for (const stop of stops) stop();
    },
  };
}

import { useSyncExternalStore } from 'react';
import { systemClock } from '../../platform/clock.ts';
import { readSecret, writeSecret } from '../../platform/secrets';
import { backendAt } from '../../state/backend.ts';
import { type Services, useServices } from '../../state/services.ts';
import { type AppStore, useAppStore } from '../../state/store.ts';
import { documentReplaced, selectDocument } from '../../state/synced.ts';
import { toastShown } from '../../state/toasts.ts';
import { type AccountState, SyncAccount } from './sync-account.ts';

const TOKEN = 'backend-token-v1';

const accounts = new WeakMap<AppStore, SyncAccount>();

function openAccount(store: AppStore, { storage }: Services, backend: string): SyncAccount {
  const account = new SyncAccount({
    call: backendAt(backend),
    clock: systemClock,
    records: storage.store('sync'),
    copy: {
      get: () => selectDocument(store.getState()),
      replace: (document) => store.dispatch(documentReplaced(document)),
      subscribe: (changed) => store.subscribe(changed),
    },
    token: { read: () => readSecret(TOKEN), write: (token) => writeSecret(TOKEN, token) },
    tell: (message) => store.dispatch(toastShown({ tone: 'neutral', message })),
    warn: (message) => store.dispatch(toastShown({ tone: 'warning', urgent: true, message })),
  });
  accounts.set(store, account);
  void account.restore();
  return account;
}

/** One for the life of the app. Undefined where the build has no backend. */
export function useSyncAccount(): SyncAccount | undefined {
  const services = useServices();
  const store = useAppStore();
  const { backend } = services.addresses;
  return backend === undefined ? undefined : (accounts.get(store) ?? openAccount(store, services, backend));
}

export function useAccountState({ state }: SyncAccount): AccountState {
  return useSyncExternalStore(state.subscribe, state.get);
}

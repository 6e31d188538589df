import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { type AppStore, useAppStore } from './store.ts';

const DormantContext = createContext(false);

export function useDormant(): boolean {
  return use(DormantContext);
}

/** The same store, whose listeners can be kept from hearing of changes. They are told as soon as that ends. */
function muffled(store: AppStore): { store: AppStore; mute(muted: boolean): void } {
  const listeners = new Set<() => void>();
  let muted = false;
  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    const unsubscribe = store.subscribe(() => muted || listener());
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }
  function mute(now: boolean): void {
    const waking = muted && !now;
    muted = now;
    if (waking) for (const listener of listeners) listener();
  }
  return { store: { ...store, subscribe }, mute };
}

/** For what stays mounted out of sight. Meanwhile no bet or price renders it, and it catches up before it is drawn again. */
export function Dormant({ when, children }: { when: boolean; children: ReactNode }): ReactElement {
  const outer = useAppStore();
  const [{ store, mute }] = useState(() => muffled(outer));
  useLayoutEffect(() => mute(when), [mute, when]);
  return (
    <Provider store={store}>
      <DormantContext value={when}>{children}</DormantContext>
    </Provider>
  );
}

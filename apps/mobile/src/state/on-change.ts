import type { AppState, AppStore } from './store.ts';

/** Calls back each time that a part of the state changes. The result ends that. */
export function onChange<T>(store: AppStore, select: (state: AppState) => T, changed: (value: T) => void): () => void {
  let value = select(store.getState());
  return store.subscribe(() => {
    const next = select(store.getState());
    if (next === value) return;
    value = next;
    changed(next);
  });
}

import type { Journal } from '@greenbook/engine';
import { deviceSlice } from './device.ts';
import { recentSlice } from './recent.ts';
import type { AppState, AppStore } from './store.ts';
import { syncedSlice } from './synced.ts';
import { toastShown } from './toasts.ts';

const VERSION = 1;
const SAVED = [syncedSlice, deviceSlice, recentSlice];

/** A setting that is newer than the saved copy takes its default. */
export async function loadPreferences(saved: Journal): Promise<Partial<AppState>> {
  const records = await saved.load();
  return Object.fromEntries(
    SAVED.map((slice) => {
      const { version = VERSION, state } = JSON.parse(records.get(slice.name) ?? '{}') as {
        version?: number;
        state?: object;
      };
      if (version > VERSION) throw new Error('These settings were saved by a newer Greenbook. Update the app.');
      return [slice.name, { ...slice.getInitialState(), ...state }];
    }),
  );
}

export function keepPreferencesSaved(store: AppStore, saved: Journal): () => void {
  let before = store.getState();
  // A slice whose write failed goes again with the next change.
  const unsaved = new Set<(typeof SAVED)[number]['name']>();
  return store.subscribe(() => {
    const state = store.getState();
    const changed = SAVED.map(({ name }) => name).filter((name) => state[name] !== before[name]);
    before = state;
    if (changed.length === 0) return;
    const names = [...new Set([...changed, ...unsaved])];
    unsaved.clear();
    saved.write(names.map((name) => [name, JSON.stringify({ version: VERSION, state: state[name] })])).catch(() => {
      for (const name of names) unsaved.add(name);
      store.dispatch(toastShown({ tone: 'bad', message: 'That change could not be saved. Free some storage.' }));
    });
  });
}

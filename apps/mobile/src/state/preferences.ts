import type { Journal, JournalWrite } from '@greenbook/engine';
import { z } from 'zod';
import { faultOf } from './fault.ts';
import { SAVED_SLICES } from './saved-slices.ts';
import type { AppState, AppStore } from './store.ts';
import { toastShown } from './toasts.ts';

type SavedName = keyof typeof SAVED_SLICES;

const VERSION = 1;
const SAVED = Object.keys(SAVED_SLICES) as SavedName[];
const recordSchema = z.object({ version: z.int(), state: z.unknown() });

function stateIn(text: string): unknown {
  let record: z.infer<typeof recordSchema>;
  try {
    record = recordSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
  if (record.version > VERSION) throw new Error('These settings were saved by a newer Greenbook. Update the app.');
  return record.state;
}

function recordOf(name: SavedName, state: unknown): JournalWrite {
  return [name, JSON.stringify({ version: VERSION, state })];
}

/**
 * A damaged record is kept under another key, and what is sound in it goes on. `lost` names the rest. In a file that
 * has been `repaired`, a record that is absent counts as damaged.
 */
export async function loadPreferences(
  saved: Journal,
  repaired: boolean,
): Promise<{ state: Partial<AppState>; lost: string[] }> {
  const records = await saved.load();
  const state: Partial<AppState> = {};
  const lost: string[] = [];
  const repairs: JournalWrite[] = [];
  for (const name of SAVED) {
    const text = records.get(name);
    if (text === undefined && !repaired) continue;
    const salvaged = SAVED_SLICES[name](stateIn(text ?? ''));
    Object.assign(state, { [name]: salvaged.state });
    lost.push(...salvaged.lost);
    if (salvaged.lost.length > 0) repairs.push([`damaged/${name}`, text ?? null], recordOf(name, salvaged.state));
  }
  // If this fails, the next start finds the same damage and says so again.
  if (repairs.length > 0) await saved.write(repairs).catch(() => undefined);
  return { state, lost };
}

export function keepPreferencesSaved(store: AppStore, saved: Journal): () => void {
  let before = store.getState();
  // A slice whose write failed goes again with the next change.
  const unsaved = new Set<SavedName>();
  return store.subscribe(() => {
    const state = store.getState();
    const changed = SAVED.filter((name) => state[name] !== before[name]);
    before = state;
    if (changed.length === 0) return;
    const names = [...new Set([...changed, ...unsaved])];
    unsaved.clear();
    saved.write(names.map((name) => recordOf(name, state[name]))).catch((error: unknown) => {
      for (const name of names) unsaved.add(name);
      store.dispatch(toastShown({ tone: 'bad', message: `That change could not be saved. ${faultOf(error).message}` }));
    });
  });
}

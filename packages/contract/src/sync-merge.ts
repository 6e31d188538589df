import {
  KEYED_SETTINGS,
  MAX_REMEMBERED_DELETIONS,
  type Stamped,
  type StampedPresets,
  SYNC_GROUPS,
  type SyncDocument,
} from './sync-document.ts';
import { presetsIn, slotsOf, withAmounts } from './sync-presets.ts';

type Fields = Record<string, Stamped | undefined>;
type Choice = (a: Stamped | undefined, b: Stamped | undefined) => Stamped | undefined;

function own<Value>(entries: Record<string, Value> | undefined, key: string): Value | undefined {
  return entries && Object.hasOwn(entries, key) ? entries[key] : undefined;
}

function zip<Value>(
  a: Record<string, Value | undefined> | undefined,
  b: Record<string, Value | undefined> | undefined,
  choose: (a: Value | undefined, b: Value | undefined) => Value | undefined,
): Record<string, Value> {
  const chosen: Record<string, Value> = {};
  for (const key of Object.keys({ ...a, ...b })) {
    const value = choose(own(a, key), own(b, key));
    if (value !== undefined) chosen[key] = value;
  }
  return chosen;
}

function combinePresets(
  a: StampedPresets | undefined,
  b: StampedPresets | undefined,
  choose: Choice,
): StampedPresets | undefined {
  const slots = zip<Stamped>(a && slotsOf(a), b && slotsOf(b), choose);
  if (Object.keys(slots).length === 0) return undefined;
  return presetsIn(slots as Parameters<typeof presetsIn>[0]);
}

/** Visits each stamped value of two documents side by side. */
function combine(a: SyncDocument, b: SyncDocument, choose: Choice): SyncDocument {
  const groups = SYNC_GROUPS.map((group) => {
    if (group === 'filters')
      return [group, zip<Fields>(a.filters, b.filters, (ours, theirs) => zip(ours, theirs, choose))];
    if (group !== 'stakePresets') return [group, zip<Stamped>(a[group], b[group], choose)];
    return [group, zip(a.stakePresets, b.stakePresets, (ours, theirs) => combinePresets(ours, theirs, choose))];
  });
  return { version: 1, ...Object.fromEntries(groups) } as SyncDocument;
}

function same(a: Stamped | undefined, b: Stamped | undefined): boolean {
  return a === b || (a?.at === b?.at && JSON.stringify(a?.value) === JSON.stringify(b?.value));
}

/** Equal stamps are settled by value, so that both sides choose alike. */
const later: Choice = (a, b) => {
  if (a === undefined || b === undefined) return a ?? b;
  if (a.at !== b.at) return a.at > b.at ? a : b;
  return JSON.stringify(a.value) >= JSON.stringify(b.value) ? a : b;
};

const onlyOurs: Choice = (ours, theirs) => (theirs ? undefined : ours);

/** A deletion beats any edit of that filter, earlier or later. */
export function withoutDeleted(document: SyncDocument): SyncDocument {
  const filters = Object.entries(document.filters).filter(([id]) => !(id in document.deletedFilters));
  const deletions = Object.entries(document.deletedFilters)
    .sort(([idA, a], [idB, b]) => b.at - a.at || (idA < idB ? -1 : 1))
    .slice(0, MAX_REMEMBERED_DELETIONS);
  return { ...document, filters: Object.fromEntries(filters), deletedFilters: Object.fromEntries(deletions) };
}

/** The later edit of each value wins. Order and repetition make no difference to the result. */
export function mergeDocuments(a: SyncDocument, b: SyncDocument): SyncDocument {
  const merged = combine(a, b, later);
  for (const [key, { value, at }] of Object.entries(merged.stakePresets)) {
    // Between them, two devices can remove every preset. The later list then stands.
    if (value.length > 0) continue;
    const list = later(a.stakePresets[key], b.stakePresets[key]) as StampedPresets;
    merged.stakePresets[key] = presetsIn(slotsOf({ value: list.value, at: at + 1 }));
  }
  return withoutDeleted(merged);
}

export function sameDocuments(a: SyncDocument, b: SyncDocument): boolean {
  let equal = true;
  combine(a, b, (ours, theirs) => {
    equal &&= same(ours, theirs);
    return undefined;
  });
  return equal;
}

/** 0.1.0 stamps a list of presets as one. A newer list is an edit of the stored one, and any other is its echo. */
function withSlots(upload: SyncDocument, stored: SyncDocument): SyncDocument {
  const stakePresets = zip(upload.stakePresets, stored.stakePresets, (sent, held) => {
    if (!sent || !held || sent.slots) return sent;
    return sent.at > held.at ? withAmounts(held, sent.value, sent.at) : held;
  });
  return { ...upload, stakePresets };
}

/** The backend's step. A stamp from the future is brought back to now, so a fast clock cannot pin a value. */
export function acceptUpload(stored: SyncDocument, upload: SyncDocument, now: number): SyncDocument {
  const dated = combine(withSlots(upload, stored), stored, (sent, held) => {
    const latest = Math.max(now, (held?.at ?? 0) + 1);
    return sent && sent.at > latest ? { value: sent.value, at: latest } : sent;
  });
  return mergeDocuments(stored, dated);
}

/** The device's step. The reply's stamps replace those that were sent; edits made since then are kept. */
export function acceptReply(current: SyncDocument, sent: SyncDocument, reply: SyncDocument): SyncDocument {
  const editedSince = combine(current, sent, (now, before) => (same(now, before) ? undefined : now));
  // A filter that was sent and did not come back is deleted, even if its deletion is too old to be remembered.
  const kept = Object.entries(editedSince.filters).filter(([id]) => id in reply.filters || !(id in sent.filters));
  // An older backend leaves out the settings that it does not know.
  const unknown = combine(current, reply, onlyOurs);
  const known = mergeDocuments(reply, { ...unknown, filters: {}, deletedFilters: {} });
  const merged = mergeDocuments(known, { ...editedSince, filters: Object.fromEntries(kept) });
  return sameDocuments(merged, current) ? current : merged;
}

/** The settings of a document that was sent which the reply lacks, because the backend is older than the app. */
export function leftOut(sent: SyncDocument, reply: SyncDocument): string[] {
  const lacking = combine(sent, reply, onlyOurs);
  return [...Object.keys(lacking.settings), ...KEYED_SETTINGS.filter((name) => Object.keys(lacking[name]).length > 0)];
}

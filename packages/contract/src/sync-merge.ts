import { MAX_REMEMBERED_DELETIONS, type Stamped, type SyncDocument } from './sync-document.ts';

type Fields = Record<string, Stamped | undefined>;
type Choice = (a: Stamped | undefined, b: Stamped | undefined) => Stamped | undefined;

function zip<Value>(
  a: Record<string, Value | undefined> | undefined,
  b: Record<string, Value | undefined> | undefined,
  choose: (a: Value | undefined, b: Value | undefined) => Value | undefined,
): Record<string, Value> {
  const chosen: Record<string, Value> = {};
  for (const key of Object.keys({ ...a, ...b })) {
    const value = choose(a?.[key], b?.[key]);
    if (value !== undefined) chosen[key] = value;
  }
  return chosen;
}

/** Visits each stamped value of two documents side by side. */
function combine(a: SyncDocument, b: SyncDocument, choose: Choice): SyncDocument {
  return {
    version: 1,
    settings: zip<Stamped>(a.settings, b.settings, choose),
    stakePresets: zip<Stamped>(a.stakePresets, b.stakePresets, choose),
    marketCaps: zip<Stamped>(a.marketCaps, b.marketCaps, choose),
    filters: zip<Fields>(a.filters, b.filters, (ours, theirs) => zip(ours, theirs, choose)),
    deletedFilters: zip<Stamped>(a.deletedFilters, b.deletedFilters, choose),
  } as SyncDocument;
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
  return withoutDeleted(combine(a, b, later));
}

export function sameDocuments(a: SyncDocument, b: SyncDocument): boolean {
  let equal = true;
  combine(a, b, (ours, theirs) => {
    equal &&= same(ours, theirs);
    return undefined;
  });
  return equal;
}

/** The backend's step. A stamp from the future is brought back to now, so a fast clock cannot pin a value. */
export function acceptUpload(stored: SyncDocument, upload: SyncDocument, now: number): SyncDocument {
  const dated = combine(upload, stored, (sent, held) => {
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
  const merged = mergeDocuments(reply, { ...editedSince, filters: Object.fromEntries(kept) });
  return sameDocuments(merged, current) ? current : merged;
}

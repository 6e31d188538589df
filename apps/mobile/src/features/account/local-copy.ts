import {
  EMPTY_SYNC_DOCUMENT,
  mergeDocuments,
  type SyncDocument,
  salvageDocument,
  sameDocuments,
} from '@greenbook/contract';
import type { Journal } from '@greenbook/engine';

/** The settings and filters that the app is working from. */
export interface LocalCopy {
  get(): SyncDocument;
  replace(document: SyncDocument): void;
  subscribe(changed: () => void): () => void;
}

const OWNER = 'v1/owner';
/** Present while the owner's account is deleted. */
const ORPHANED = 'v1/orphaned';
const parkedKey = (email: string): string => `v1/parked/${email}`;
/** Matches no address, so whoever signs in next is asked. */
const NOBODY = '';

/** The address of the account that the local copy belongs to. */
export async function readOwner(records: Journal): Promise<string | undefined> {
  const held = await records.load();
  return held.has(ORPHANED) ? undefined : held.get(OWNER) || undefined;
}

/** Whose settings signing in as this user would replace. Undefined if they would replace nobody's. */
export async function rivalOwner(
  records: Journal,
  copy: LocalCopy,
  email: string,
  isNew: boolean,
): Promise<string | undefined> {
  const held = await records.load();
  const owner = held.get(OWNER);
  // Deleting an account and making another is how a trader changes address.
  const inherits = isNew && held.has(ORPHANED);
  return owner === email || inherits || sameDocuments(copy.get(), EMPTY_SYNC_DOCUMENT) ? undefined : owner;
}

function readParked(text: string | undefined): ReturnType<typeof salvageDocument> {
  try {
    return salvageDocument(text === undefined ? EMPTY_SYNC_DOCUMENT : JSON.parse(text));
  } catch {
    return salvageDocument(undefined);
  }
}

/**
 * Makes the local copy this user's, with what they left here before. With `keep`, what is on the device joins it.
 * Another user's copy is also set aside, unsynced edits and all, until they come back. Resolves with whether what this
 * user left was whole.
 */
export async function claimLocalCopy(
  records: Journal,
  copy: LocalCopy,
  email: string,
  keep: boolean,
): Promise<boolean> {
  const held = await records.load();
  const owner = held.get(OWNER);
  const parked = readParked(held.get(parkedKey(email)));
  // Disowned first: a crash before the last write must not leave one user's copy under the other's name.
  if (owner && owner !== email) {
    await records.write([
      [OWNER, NOBODY],
      [ORPHANED, null],
      [parkedKey(owner), JSON.stringify(copy.get())],
    ]);
  }
  copy.replace(keep ? mergeDocuments(copy.get(), parked.document) : parked.document);
  await records.write([
    [OWNER, email],
    [ORPHANED, null],
    [parkedKey(email), null],
  ]);
  return parked.damaged.length === 0;
}

export function orphanLocalCopy(records: Journal): Promise<void> {
  return records.write([[ORPHANED, 'true']]);
}

import { EMPTY_SYNC_DOCUMENT, type SyncDocument } from '@greenbook/contract';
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
/** Matches no address, so whoever signs in next starts from their own copy. */
const NOBODY = '';

/** The address of the account that the local copy belongs to. */
export async function readOwner(records: Journal): Promise<string | undefined> {
  const held = await records.load();
  return held.has(ORPHANED) ? undefined : held.get(OWNER) || undefined;
}

/**
 * Makes the local copy this user's. Another user's copy is set aside, unsynced edits and all, until they come back.
 * Resolves with whether that happened.
 */
export async function claimLocalCopy(
  records: Journal,
  copy: LocalCopy,
  email: string,
  isNew: boolean,
): Promise<boolean> {
  const held = await records.load();
  const owner = held.get(OWNER);
  const parked = held.get(parkedKey(email));
  // Deleting an account and making another is how a trader changes address.
  const inherits = isNew && held.has(ORPHANED) && parked === undefined;
  const switching = owner !== undefined && owner !== email && !inherits;
  if (switching) {
    // Disowned first: a crash before the last write must not leave one user's copy under the other's name.
    if (owner !== NOBODY)
      await records.write([
        [OWNER, NOBODY],
        [ORPHANED, null],
        [parkedKey(owner), JSON.stringify(copy.get())],
      ]);
    copy.replace(parked === undefined ? EMPTY_SYNC_DOCUMENT : (JSON.parse(parked) as SyncDocument));
  }
  await records.write([
    [OWNER, email],
    [ORPHANED, null],
    [parkedKey(email), null],
  ]);
  return switching;
}

export function orphanLocalCopy(records: Journal): Promise<void> {
  return records.write([[ORPHANED, 'true']]);
}

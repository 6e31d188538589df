import { EMPTY_SYNC_DOCUMENT, type SyncDocument } from '@greenbook/contract';
import type { Journal } from '@greenbook/engine';

/** The settings and filters that the app is working from. */
export interface LocalCopy {
  get(): SyncDocument;
  replace(document: SyncDocument): void;
  subscribe(changed: () => void): () => void;
}

const OWNER = 'v1/owner';
const parkedKey = (email: string): string => `v1/parked/${email}`;
/** Matches no address, so whoever signs in next starts from their own copy. */
const NOBODY = '';

/** The address of the account that the local copy belongs to. With none, the next account to sign in adopts it. */
export async function readOwner(records: Journal): Promise<string | undefined> {
  return (await records.load()).get(OWNER) || undefined;
}

/**
 * Makes the local copy this user's. Another user's copy is set aside, unsynced edits and all, until they come back.
 * Resolves with whether that happened.
 */
export async function claimLocalCopy(records: Journal, copy: LocalCopy, email: string): Promise<boolean> {
  const held = await records.load();
  const owner = held.get(OWNER);
  const switching = owner !== undefined && owner !== email;
  if (switching) {
    // Disowned first: a crash before the last write must not leave one user's copy under the other's name.
    if (owner !== NOBODY)
      await records.write([
        [OWNER, NOBODY],
        [parkedKey(owner), JSON.stringify(copy.get())],
      ]);
    const parked = held.get(parkedKey(email));
    copy.replace(parked === undefined ? EMPTY_SYNC_DOCUMENT : (JSON.parse(parked) as SyncDocument));
  }
  await records.write([
    [OWNER, email],
    [parkedKey(email), null],
  ]);
  return switching;
}

export function disownLocalCopy(records: Journal): Promise<void> {
  return records.write([[OWNER, null]]);
}

import { deleteDatabaseAsync } from 'expo-sqlite';
import { StorageError } from './storage-error.ts';

/** A page that is being reloaded lets go well within this. */
const WAIT_MS = 3000;
const NO_FILES =
  'This browser keeps no files for this page. Leave private browsing, and open it over HTTPS or on 127.0.0.1.';
const OTHER_TAB = 'Greenbook is open in another tab or window. Close that one, then try again.';

let claimed: Promise<void> | undefined;

async function claim(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch (cause) {
    throw new StorageError(NO_FILES, { cause });
  }
  await new Promise<void>((granted, refused) => {
    const holdForGood = (): Promise<never> => new Promise(() => granted());
    const giveUp = new AbortController();
    setTimeout(() => giveUp.abort(), WAIT_MS);
    navigator.locks
      .request('greenbook-files', { signal: giveUp.signal }, holdForGood)
      .catch((cause: unknown) => refused(new StorageError(OTHER_TAB, { cause })));
  });
}

/** Two tabs would be two engines on one journal, so the files are one page's for as long as it lives. */
export function claimDatabaseFiles(): Promise<void> {
  return (claimed ??= claim().catch((error: unknown) => {
    claimed = undefined;
    throw error;
  }));
}

/** SQLite's files in a browser cannot be renamed, so a damaged one is deleted. */
export async function setDatabaseAside(name: string): Promise<void> {
  await deleteDatabaseAsync(`${name}-wal`);
  await deleteDatabaseAsync(name);
}

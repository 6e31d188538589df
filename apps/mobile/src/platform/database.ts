import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { claimDatabaseFiles, setDatabaseAside } from './database-files';
import { isDamage, StorageError, storageError } from './storage-error.ts';

/** Reads what it can of a damaged database, and gives the means to put that into the new one. */
export type Rescue = (damaged: SQLiteDatabase) => Promise<(fresh: SQLiteDatabase) => Promise<unknown>>;

// The web build's SQLite offers a write-ahead log only with an exclusive lock.
const SET_UP = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;';

async function isSound(database: SQLiteDatabase): Promise<boolean> {
  try {
    await database.execAsync(SET_UP);
    return (await database.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)'))?.quick_check === 'ok';
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

/** A database's version is the number of migrations that it has had. */
async function migrate(database: SQLiteDatabase, migrations: readonly string[]): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new StorageError('This data was saved by a newer Greenbook. Update the app.');
  for (const [index, migration] of migrations.entries()) {
    if (index >= version) await database.execAsync(`BEGIN; ${migration}; PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}

/** Opens a database and brings it up to date. A damaged one is set aside for a new one. Rejects with a StorageError. */
export async function openDatabase(
  name: string,
  migrations: readonly string[],
  rescue?: Rescue,
): Promise<SQLiteDatabase> {
  try {
    await claimDatabaseFiles();
    let database = await openDatabaseAsync(name);
    let restore: Awaited<ReturnType<Rescue>> | undefined;
    if (!(await isSound(database))) {
      restore = await rescue?.(database);
      await database.closeAsync();
      await setDatabaseAside(name);
      database = await openDatabaseAsync(name);
      await database.execAsync(SET_UP);
    }
    await migrate(database, migrations);
    await restore?.(database);
    return database;
  } catch (error) {
    throw storageError(error);
  }
}

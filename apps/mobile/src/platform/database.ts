import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

/** Opens a database, and runs the migrations that it has not had. Its version is the number that it has. */
export async function openDatabase(name: string, migrations: readonly string[]): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name);
  // The web build's SQLite offers a write-ahead log only with an exclusive lock.
  await database.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;');
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new Error('This data was saved by a newer Greenbook. Update the app.');
  for (const [index, migration] of migrations.entries()) {
    if (index >= version) await database.execAsync(`BEGIN; ${migration}; PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
  return database;
}

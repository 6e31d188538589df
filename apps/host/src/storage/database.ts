import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import Libsql from 'libsql';

export type Database = Libsql.Database;

const MIGRATIONS = [
  `CREATE TABLE records (store TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (store, key)) WITHOUT ROWID;
   CREATE TABLE devices (
     id INTEGER PRIMARY KEY AUTOINCREMENT, key_hash TEXT NOT NULL UNIQUE, name TEXT NOT NULL, read_only INTEGER NOT NULL,
     paired_at INTEGER NOT NULL);
   CREATE TABLE pairing_codes (code_hash TEXT PRIMARY KEY, read_only INTEGER NOT NULL, expires_at INTEGER NOT NULL)`,
];
/** The commands that pair and revoke write beside the running host, for a moment. */
const BUSY_MS = 5000;

/** SQLite gives its log the permissions of the file, so that is made first, for its owner alone. */
function privateFile(folder: string, name: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = join(folder, name);
  try {
    // Never an existing file: closing it would drop this process's locks on it.
    closeSync(openSync(file, 'wx', 0o600));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
  return file;
}

/** Opens the folder's database, and runs the migrations that it has not had. */
export function openDatabase(folder: string): Database {
  const database = new Libsql(privateFile(folder, 'host.db'));
  database.exec(`PRAGMA busy_timeout = ${BUSY_MS}; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL`);
  const migrate = database.transaction(() => {
    const { user_version: version } = database.prepare('PRAGMA user_version').get() as { user_version: number };
    if (version > MIGRATIONS.length) throw new Error(`${folder} was written by a newer Greenbook. Update this one.`);
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index >= version) database.exec(`${migration}; PRAGMA user_version = ${index + 1}`);
    }
  });
  migrate.immediate();
  return database;
}

/** Two engines on one journal would fire one stop twice. The system holds this lock, so it ends with the process. */
export function lockFolder(folder: string): () => void {
  const lock = new Libsql(privateFile(folder, 'host.lock'));
  try {
    lock.exec('PRAGMA busy_timeout = 0; PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    throw (error as { code?: string }).code === 'SQLITE_BUSY' ? new Error(`Another host is using ${folder}.`) : error;
  }
  return () => void lock.close();
}

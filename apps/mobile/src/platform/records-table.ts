import type { SQLiteDatabase } from 'expo-sqlite';

/** A null value deletes the record. */
export type RecordRow = readonly [store: string, key: string, value: string | null];

// The trigger lets one statement both write and delete, so a batch is atomic in a single trip to SQLite.
export const RECORDS_MIGRATIONS = [
  `CREATE TABLE records (store TEXT NOT NULL, key TEXT NOT NULL, value TEXT, PRIMARY KEY (store, key)) WITHOUT ROWID;
   CREATE TRIGGER null_deletes AFTER INSERT ON records WHEN new.value IS NULL
   BEGIN DELETE FROM records WHERE store = new.store AND key = new.key; END`,
];

/** Takes rows as one JSON array. */
export const PUT_ROWS = 'INSERT OR REPLACE INTO records SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)';

export interface RecordsTable {
  read(store: string): Promise<Map<string, string>>;
  /** All or nothing. */
  put(rows: readonly RecordRow[]): Promise<unknown>;
  /** The same, holding up the thread. A browser cannot do this. */
  putBlocking(rows: readonly RecordRow[]): void;
}

/** Reads and writes take effect in the order of the calls. */
export interface Records {
  read: RecordsTable['read'];
  write(rows: readonly RecordRow[], urgent: boolean): Promise<unknown>;
}

export async function recordsTable(database: SQLiteDatabase): Promise<RecordsTable> {
  await database.execAsync('PRAGMA synchronous = FULL');
  const put = await database.prepareAsync(PUT_ROWS);
  return {
    async read(store) {
      const rows = await database.getAllAsync<{ key: string; value: string }>(
        'SELECT key, value FROM records WHERE store = ?',
        store,
      );
      return new Map(rows.map(({ key, value }) => [key, value]));
    },
    put: (rows) => put.executeAsync(JSON.stringify(rows)),
    putBlocking: (rows) => void put.executeSync(JSON.stringify(rows)),
  };
}

/** Runs jobs one after another, and at once when none is waiting. SQLite's calls may overtake each other on a phone. */
export function oneAtATime(): <T>(job: () => T | Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  return <T>(job: () => T | Promise<T>) => {
    const run = async (): Promise<T> => job();
    const result = (waiting++ === 0 ? run() : last.then(run, run)).finally(() => waiting--);
    last = result;
    return result;
  };
}

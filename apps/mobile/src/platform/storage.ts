import type { Journal } from '@greenbook/engine';
import { openDatabase } from './database.ts';

// The trigger lets one statement both write and delete, so a batch is atomic in a single trip to SQLite.
const MIGRATIONS = [
  `CREATE TABLE records (store TEXT NOT NULL, key TEXT NOT NULL, value TEXT, PRIMARY KEY (store, key)) WITHOUT ROWID;
   CREATE TRIGGER null_deletes AFTER INSERT ON records WHEN new.value IS NULL
   BEGIN DELETE FROM records WHERE store = new.store AND key = new.key; END`,
];

/** Writes closer together than this do not block, so that prices and replies get through a burst such as Cash out all. */
const BURST_MS = 50;

export interface Storage {
  /** Durable keyed records, apart from those of every other name. */
  store(name: string): Journal;
}

export async function openStorage(): Promise<Storage> {
  const database = await openDatabase('greenbook.db', MIGRATIONS);
  await database.execAsync('PRAGMA synchronous = FULL');
  const put = await database.prepareAsync(
    'INSERT OR REPLACE INTO records SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)',
  );

  // SQLite's calls may overtake each other on a phone.
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  function inTurn<T>(job: () => T | Promise<T>): Promise<T> {
    const run = async (): Promise<T> => job();
    const result = (waiting++ === 0 ? run() : last.then(run, run)).finally(() => waiting--);
    last = result;
    return result;
  }

  let blockedAt = -Infinity;
  /** It blocks, since the answer to an asynchronous write would queue behind the render and the frame that show the bet. */
  function putUrgently(name: string, batch: string): unknown {
    if (performance.now() - blockedAt < BURST_MS) return put.executeAsync(name, batch);
    put.executeSync(name, batch);
    blockedAt = performance.now();
    return undefined;
  }

  return {
    store: (name) => ({
      async load() {
        const rows = await inTurn(() =>
          database.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM records WHERE store = ?', name),
        );
        return new Map(rows.map(({ key, value }) => [key, value]));
      },
      async write(writes, options) {
        const batch = JSON.stringify(writes);
        await inTurn(() => (options?.urgent ? putUrgently(name, batch) : put.executeAsync(name, batch)));
      },
    }),
  };
}

import type { Journal, JournalWrite } from '@greenbook/engine';
import { type Database, openDatabase } from './database.ts';

/** Durable keyed records, each name apart from the others. A write is on the disk when it returns. */
export function journalsIn(database: Database): (name: string) => Journal {
  const all = database.prepare('SELECT key, value FROM records WHERE store = ?');
  const put = database.prepare('INSERT OR REPLACE INTO records VALUES (?, ?, ?)');
  const remove = database.prepare('DELETE FROM records WHERE store = ? AND key = ?');
  const writeAll = database.transaction((name: string, writes: readonly JournalWrite[]) => {
    for (const [key, value] of writes) {
      if (value === null) remove.run(name, key);
      else put.run(name, key, value);
    }
  });

  return (name) => ({
    load: () =>
      new Promise((resolve) => {
        const rows = all.all(name) as { key: string; value: string }[];
        resolve(new Map(rows.map(({ key, value }) => [key, value])));
      }),
    write: (writes) => new Promise((resolve) => resolve(writeAll.immediate(name, writes))),
  });
}

export function forgetJournals(folder: string): void {
  const database = openDatabase(folder);
  database.exec('DELETE FROM records');
  database.close();
}

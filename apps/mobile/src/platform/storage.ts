import type { Journal } from '@greenbook/engine';
import { openDatabase } from './database.ts';
import { openRecords } from './records';
import { PUT_ROWS, RECORDS_MIGRATIONS, recordsTable } from './records-table.ts';
import { rescueRecords } from './rescue-records.ts';
import { storageError } from './storage-error.ts';

export interface Storage {
  /** Durable keyed records, apart from those of every other name. Its calls reject with a StorageError. */
  store(name: string): Journal;
  /** The file was damaged, and this is a new one with the records that could be read from it. */
  repaired: boolean;
}

function fail(error: unknown): never {
  throw storageError(error);
}

export async function openStorage(): Promise<Storage> {
  let repaired = false;
  const database = await openDatabase('greenbook.db', RECORDS_MIGRATIONS, async (damaged) => {
    const rows = await rescueRecords(damaged);
    repaired = true;
    return (fresh) => fresh.runAsync(PUT_ROWS, JSON.stringify(rows));
  });
  const records = await recordsTable(database).then(openRecords).catch(fail);

  return {
    repaired,
    store: (name) => ({
      load: () => records.read(name).catch(fail),
      async write(writes, options) {
        const rows = writes.map(([key, value]) => [name, key, value] as const);
        await records.write(rows, options?.urgent ?? false).catch(fail);
      },
    }),
  };
}

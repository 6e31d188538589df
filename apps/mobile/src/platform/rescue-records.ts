import type { SQLiteDatabase } from 'expo-sqlite';
import type { RecordRow } from './records-table.ts';

const PAGE = 200;
/** A scan stops at the first damaged page, so scans start from many places and go both ways. */
const STARTS = [...'abcdefghijklmnopqrstuvwxyz~'];

interface Row {
  store: unknown;
  key: unknown;
  value: unknown;
}

/** Every record that can still be reached in a damaged file. */
export async function rescueRecords(database: SQLiteDatabase): Promise<RecordRow[]> {
  const found = new Map<string, RecordRow>();
  // Without this, SQLite refuses the whole of a file that is shorter than its header says.
  await database.execAsync('PRAGMA writable_schema = ON').catch(() => undefined);

  async function scan(start: string, sign: '>' | '<', order: 'ASC' | 'DESC'): Promise<void> {
    let after = [start, ''];
    for (let limit = PAGE; limit >= 1; ) {
      const rows = await database
        .getAllAsync<Row>(
          `SELECT store, key, value FROM records WHERE (store, key) ${sign} (?, ?) ORDER BY store ${order}, key ${order} LIMIT ${limit}`,
          after,
        )
        .catch(() => undefined);
      if (!rows) limit >>= 1;
      else if (rows.length === 0) return;
      for (const { store, key, value } of rows ?? []) {
        if (typeof store !== 'string' || typeof key !== 'string' || typeof value !== 'string') return;
        after = [store, key];
        if (found.has(JSON.stringify(after))) return;
        found.set(JSON.stringify(after), [store, key, value]);
      }
    }
  }

  for (const start of STARTS) {
    await scan(start, '>', 'ASC');
    await scan(start, '<', 'DESC');
  }
  return [...found.values()];
}

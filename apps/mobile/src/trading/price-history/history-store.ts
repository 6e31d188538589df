import type { RunnerKey } from '@greenbook/domain';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Stretch } from './stretch.ts';

const HISTORY_LIMIT_BYTES = 20 * 1024 * 1024;
/** What a row and its two index entries take beside their prices. */
const ROW_BYTES = 160;
export const REPLAY_SCOPE = 'replay:';

export const HISTORY_MIGRATIONS = [
  `CREATE TABLE stretches (
     scope TEXT NOT NULL, market TEXT NOT NULL, starts INTEGER NOT NULL, ends INTEGER NOT NULL, bytes INTEGER NOT NULL,
     matched_at TEXT NOT NULL, prices TEXT NOT NULL, PRIMARY KEY (scope, market, starts));
   CREATE INDEX stretches_by_age ON stretches (starts, bytes)`,
];

export type MarketStretch = readonly [marketId: string, stretch: Stretch];

/** The saved record of one source of prices. All sources share the size limit. */
export interface HistoryStore {
  /** Oldest first, with only this runner's prices. */
  read(marketId: string, runner: RunnerKey): Promise<Stretch[]>;
  /** Saves them over any earlier copies, and drops the oldest of all past the limit. */
  save(stretches: MarketStretch[]): Promise<void>;
}

type Database = Pick<SQLiteDatabase, 'getAllAsync' | 'runAsync'>;

export function historyStore(open: () => Promise<Database>, scope: string, limit = HISTORY_LIMIT_BYTES): HistoryStore {
  /** Finding the oldest means a pass over the index, so it waits until a hundredth of the limit has been written. */
  const slack = limit / 100;
  let writtenSinceTrim = Infinity;

  async function trim(database: Database): Promise<void> {
    writtenSinceTrim = 0;
    await database.runAsync('DELETE FROM stretches WHERE scope GLOB ? AND scope != ?', `${REPLAY_SCOPE}*`, scope);
    await database.runAsync(
      `DELETE FROM stretches WHERE rowid IN (SELECT id FROM
         (SELECT rowid AS id, SUM(bytes) OVER (ORDER BY starts DESC ROWS UNBOUNDED PRECEDING) AS newer FROM stretches)
       WHERE newer > ?)`,
      limit - slack,
    );
  }

  return {
    async read(marketId, runner) {
      const rows = await (await open()).getAllAsync<{
        starts: number;
        ends: number;
        matched_at: string;
        points: string | null;
      }>(
        // A damaged row shows as a gap in the record.
        `SELECT starts, ends, matched_at, prices -> ? AS points FROM stretches
         WHERE scope = ? AND market = ? AND json_valid(prices) AND json_valid(matched_at) ORDER BY starts`,
        `$."${runner}"`,
        scope,
        marketId,
      );
      return rows.map((row) => ({
        from: row.starts,
        to: row.ends,
        prices: { [runner]: JSON.parse(row.points ?? '[]') as number[] },
        matchedAt: JSON.parse(row.matched_at) as Stretch['matchedAt'],
      }));
    },
    async save(stretches) {
      const rows = JSON.stringify(
        stretches.map(([marketId, each]) => [marketId, each.from, each.to, each.matchedAt, each.prices]),
      );
      const database = await open();
      await database.runAsync(
        `INSERT OR REPLACE INTO stretches
         SELECT ?, value ->> 0, value ->> 1, value ->> 2, length(value) + ${ROW_BYTES}, value -> 3, value -> 4 FROM json_each(?)`,
        scope,
        rows,
      );
      writtenSinceTrim += rows.length + ROW_BYTES * stretches.length;
      if (writtenSinceTrim >= slack) await trim(database);
    },
  };
}

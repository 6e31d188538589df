import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../database/tables.ts';

const SWEEP_EVERY_MS = 60_000;

export interface Count {
  /** Hits in this window, this one included. */
  current: number;
  /** Milliseconds until the window ends. */
  ttl: number;
}

interface Tally {
  key: string;
  hits: number;
  resets_at: number;
}

/** Rows are taken in key order, so that two copies' batches cannot deadlock. */
async function addTallies(db: Database, tallies: Tally[]): Promise<Map<string, Tally>> {
  const now = Date.now();
  const { rows } = await sql<Tally>`
    insert into rate_limit as held
    select * from json_populate_recordset(null::rate_limit, ${JSON.stringify(tallies)}::text::json) order by key
    on conflict (key) do update set
      hits = excluded.hits + case when held.resets_at > ${now} then held.hits else 0 end,
      resets_at = case when held.resets_at > ${now} then held.resets_at else excluded.resets_at end
    returning key, hits, resets_at`.execute(db);
  return new Map(rows.map((row) => [row.key, row]));
}

async function sweep(db: Database): Promise<void> {
  await sql`
    delete from rate_limit
    where key in (select key from rate_limit where resets_at <= ${Date.now()} for update skip locked)`.execute(db);
}

/**
 * Counts in the database, so that every copy of the backend spends from the same allowance. Requests that arrive
 * together share one statement, and each still gets its own exact count.
 */
export function createCounter(db: Database): (key: string, windowMs: number) => Promise<Count> {
  let sweptAt = 0;
  let open: { tallies: Map<string, Tally>; totals: Promise<Map<string, Tally>> } | undefined;

  async function flush(tallies: Map<string, Tally>): Promise<Map<string, Tally>> {
    await setImmediate();
    open = undefined;
    if (Date.now() - sweptAt > SWEEP_EVERY_MS) {
      sweptAt = Date.now();
      await sweep(db);
    }
    return addTallies(db, [...tallies.values()]);
  }

  return async (key, windowMs) => {
    if (open === undefined) {
      const tallies = new Map<string, Tally>();
      open = { tallies, totals: flush(tallies) };
    }
    const tally = open.tallies.get(key) ?? { key, hits: 0, resets_at: Date.now() + windowMs };
    open.tallies.set(key, tally);
    const place = ++tally.hits;
    const total = (await open.totals).get(key) as Tally;
    return { current: total.hits - tally.hits + place, ttl: Math.max(1, total.resets_at - Date.now()) };
  };
}

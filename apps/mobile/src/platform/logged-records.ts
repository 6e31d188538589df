import { z } from 'zod';
import { oneAtATime, type RecordRow, type Records, type RecordsTable } from './records-table.ts';

/** One piece of text, written without waiting, that outlives the page. */
export interface Log {
  read(): string | null;
  write(text: string | null): void;
}

interface Batch {
  number: number;
  rows: readonly RecordRow[];
}

const logSchema = z.array(
  z.object({ number: z.int(), rows: z.array(z.tuple([z.string(), z.string(), z.string().nullable()])) }),
);
/** The number of the last batch in the table. A log that was not cleared must not undo later writes. */
const [STORE, WRITTEN] = ['storage', 'v1/written'];

/** For this long after a bet every write is logged, since the next bet would wait behind one that was not. */
const BETTING_MS = 10_000;

function batchesIn(log: Log): Batch[] {
  try {
    return logSchema.parse(JSON.parse(log.read() ?? '[]'));
  } catch {
    return [];
  }
}

/** An urgent write is done once it is in the log, with every write before it. The table follows straight after. */
export async function openLoggedRecords(table: Pick<RecordsTable, 'read' | 'put'>, log: Log): Promise<Records> {
  const inTurn = oneAtATime();
  let written = Number((await table.read(STORE)).get(WRITTEN)) || 0;
  let unwritten = batchesIn(log).filter(({ number }) => number > written);
  let last = unwritten.at(-1)?.number ?? written;
  let logged = last;
  let failing = false;
  let readsWaiting = 0;
  let urgentAt = -Infinity;

  function keepLog(batches: Batch[]): boolean {
    try {
      log.write(batches.length > 0 ? JSON.stringify(batches) : null);
      return true;
    } catch {
      return false;
    }
  }

  /** Puts a batch in the table, with the logged ones before it that the table refused. */
  async function put(upTo: number): Promise<void> {
    const rows = unwritten.filter(({ number }) => number <= upTo).flatMap((batch) => batch.rows);
    try {
      await table.put([...rows, [STORE, WRITTEN, String(upTo)]]);
    } catch (error) {
      failing = true;
      if (upTo <= logged) return;
      unwritten = unwritten.filter(({ number }) => number !== upTo);
      throw error;
    }
    failing = false;
    const wasLogging = logged > written;
    written = upTo;
    unwritten = unwritten.filter(({ number }) => number > upTo);
    if (wasLogging && logged <= written) keepLog([]);
  }

  /** A burst of bets, as in Cash out all, costs the table one write and not one each. A read must not see a later one. */
  async function putWithLogged(number: number): Promise<void> {
    if (number > written) await put(readsWaiting > 0 ? number : Math.max(number, logged));
  }

  if (unwritten.length > 0) await put(last);

  return {
    read(store) {
      const upTo = last;
      readsWaiting++;
      return inTurn(async () => {
        readsWaiting--;
        const records = await table.read(store);
        for (const [name, key, value] of unwritten.filter(({ number }) => number <= upTo).flatMap(({ rows }) => rows)) {
          if (name === store && value === null) records.delete(key);
          else if (name === store && value !== null) records.set(key, value);
        }
        return records;
      });
    },
    write(rows, urgent) {
      const number = ++last;
      unwritten.push({ number, rows });
      const now = performance.now();
      if (urgent) urgentAt = now;
      // While the table refuses writes, a bet must hear of that.
      if (now - urgentAt < BETTING_MS && !failing && keepLog(unwritten)) logged = number;
      const inTable = inTurn(() => putWithLogged(number));
      return logged === number ? Promise.resolve() : inTable;
    },
  };
}

import { sortBy, takeLastWhile } from 'remeda';
import { z } from 'zod';
import { oneAtATime, type RecordRow, type Records, type RecordsTable } from './records-table.ts';

/** Numbered pieces of text, written without waiting, that outlive the page. */
export interface Log {
  read(): string[];
  write(number: number, text: string): void;
  remove(number: number): void;
}

interface Batch {
  number: number;
  rows: readonly RecordRow[];
}

const batchSchema = z.object({
  number: z.int(),
  rows: z.array(z.tuple([z.string(), z.string(), z.string().nullable()])),
});
/** The number of the last batch in the table. A log that was not cleared must not undo later writes. */
const [STORE, WRITTEN] = ['storage', 'v1/written'];

/** For this long after a bet every write is logged, since the next bet would wait behind one that was not. */
const BETTING_MS = 10_000;

function batchIn(text: string): Batch[] {
  try {
    return [batchSchema.parse(JSON.parse(text))];
  } catch {
    return [];
  }
}

/** An urgent write is done once it is in the log, with every write before it. The table follows straight after. */
export async function openLoggedRecords(table: Pick<RecordsTable, 'read' | 'put'>, log: Log): Promise<Records> {
  const inTurn = oneAtATime();
  let written = Number((await table.read(STORE)).get(WRITTEN)) || 0;
  const found = sortBy(log.read().flatMap(batchIn), ({ number }) => number);
  for (const { number } of found) if (number <= written) log.remove(number);
  let unwritten = found.filter(({ number }) => number > written);
  let last = unwritten.at(-1)?.number ?? written;
  let logged = last;
  let failing = false;
  let readsWaiting = 0;
  let urgentAt = -Infinity;

  /** In order, so that a batch is never in the log without those before it. */
  function keepLog(): void {
    try {
      for (const batch of takeLastWhile(unwritten, ({ number }) => number > logged)) {
        log.write(batch.number, JSON.stringify(batch));
        logged = batch.number;
      }
    } catch {
      // The log is full, so the rest wait for the table.
    }
  }

  /** Puts a batch in the table, with the logged ones before it that the table refused. */
  async function put(upTo: number): Promise<void> {
    const batches = unwritten.filter(({ number }) => number <= upTo);
    try {
      await table.put([...batches.flatMap(({ rows }) => rows), [STORE, WRITTEN, String(upTo)]]);
    } catch (error) {
      failing = true;
      if (upTo <= logged) return;
      unwritten = unwritten.filter(({ number }) => number !== upTo);
      throw error;
    }
    failing = false;
    written = upTo;
    unwritten = unwritten.filter(({ number }) => number > upTo);
    for (const { number } of batches) if (number <= logged) log.remove(number);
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
      if (now - urgentAt < BETTING_MS && !failing) keepLog();
      const inTable = inTurn(() => putWithLogged(number));
      return logged === number ? Promise.resolve() : inTable;
    },
  };
}

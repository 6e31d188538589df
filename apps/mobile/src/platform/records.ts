import { oneAtATime, type RecordRow, type Records, type RecordsTable } from './records-table.ts';

/** Writes closer together than this do not block, so that prices and replies get through a burst such as Cash out all. */
const BURST_MS = 50;

export function openRecords(table: RecordsTable): Promise<Records> {
  const inTurn = oneAtATime();
  let blockedAt = -Infinity;

  /** It blocks, since the answer to an asynchronous write would queue behind the render and the frame that show the bet. */
  function putUrgently(rows: readonly RecordRow[]): unknown {
    if (performance.now() - blockedAt < BURST_MS) return table.put(rows);
    table.putBlocking(rows);
    blockedAt = performance.now();
    return undefined;
  }

  return Promise.resolve({
    read: (store) => inTurn(() => table.read(store)),
    write: (rows, urgent) => inTurn(() => (urgent ? putUrgently(rows) : table.put(rows))),
  });
}

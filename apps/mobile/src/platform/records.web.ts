import { openLoggedRecords } from './logged-records.ts';
import type { Records, RecordsTable } from './records-table.ts';

const KEY = 'greenbook-unwritten-v1';

/** A page cannot wait for SQLite's worker without giving way to a frame, but it can write to localStorage at once. */
export function openRecords(table: RecordsTable): Promise<Records> {
  return openLoggedRecords(table, {
    read: () => localStorage.getItem(KEY),
    write: (text) => (text === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, text)),
  });
}

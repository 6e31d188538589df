import { openLoggedRecords } from './logged-records.ts';
import type { Records, RecordsTable } from './records-table.ts';

const PREFIX = 'greenbook-unwritten-v1/';

/** A page cannot wait for SQLite's worker without giving way to a frame, but it can write to localStorage at once. */
export function openRecords(table: RecordsTable): Promise<Records> {
  return openLoggedRecords(table, {
    read: () => Object.entries<string>(localStorage).flatMap(([key, text]) => (key.startsWith(PREFIX) ? text : [])),
    write: (number, text) => localStorage.setItem(PREFIX + number, text),
    remove: (number) => localStorage.removeItem(PREFIX + number),
  });
}

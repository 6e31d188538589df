import type { JournalWrite } from '../ports/index.ts';
import { VERSION_KEY } from './read.ts';

const LIMIT_KEY = 'limit:daily';

function limitIn(text: string): number {
  try {
    return (JSON.parse(text) as { limit?: number }).limit ?? Infinity;
  } catch {
    return Infinity;
  }
}

/** What to write to one journal so that it also holds another of the same account. No engine may have either open. */
export function mergeJournals(kept: ReadonlyMap<string, string>, other: ReadonlyMap<string, string>): JournalWrite[] {
  return [...other].filter(([key, text]) => {
    const held = kept.get(key);
    if (held === undefined) return true;
    // The earlier version stands, so that its records are brought up to date. Today's pass through that unchanged.
    if (key === VERSION_KEY) return Number(text) < Number(held);
    return key === LIMIT_KEY && limitIn(text) < limitIn(held);
  });
}

import { mapValues } from 'remeda';
import { dutchesOfVersion1, fromVersion1 } from './from-version-1.ts';
import { type RecordKind, type Saved, SCHEMAS } from './records.ts';

export const VERSION_KEY = 'version';
export const JOURNAL_VERSION = 2;

/** A record that cannot be read is kept under this kind, in case someone can mend it. */
const SET_ASIDE = 'damaged';

interface ReadJournal {
  saved: Saved;
  /** The kind of each record that could not be read. */
  damaged: string[];
  /** What must be stored to bring the journal to this version. Null deletes. */
  rewrites: Map<string, unknown>;
}

const kindOf = (key: string): string => key.split(':', 1)[0] as string;

function parse(key: string, text: string, isVersion1: boolean): [key: string, record: unknown] | undefined {
  try {
    const stored = JSON.parse(text) as Record<string, unknown>;
    const [newKey, record] = isVersion1 ? fromVersion1(key, stored) : [key, stored];
    return [newKey, SCHEMAS[kindOf(newKey) as RecordKind].parse(record)];
  } catch {
    return undefined;
  }
}

export function readJournal(texts: Map<string, string>): ReadJournal {
  const saved: Saved = mapValues(SCHEMAS, () => []);
  const damaged: string[] = [];
  const rewrites = new Map<string, unknown>();
  const isVersion1 = texts.get(VERSION_KEY) !== String(JOURNAL_VERSION);
  for (const [key, text] of texts) {
    if (key === VERSION_KEY || kindOf(key) === SET_ASIDE) continue;
    const parsed = parse(key, text, isVersion1);
    if (parsed) (saved[kindOf(parsed[0]) as RecordKind] as unknown[]).push(parsed[1]);
    else damaged.push(kindOf(key));
    if (!parsed || isVersion1) rewrites.set(key, null).set(...(parsed ?? [`${SET_ASIDE}:${key}`, text]));
  }
  if (isVersion1) {
    if (saved.dutch.length === 0) saved.dutch = dutchesOfVersion1(saved.bet);
    for (const dutch of saved.dutch) rewrites.set(`dutch:${dutch.id}`, dutch);
    rewrites.set(VERSION_KEY, JOURNAL_VERSION);
  }
  return { saved, damaged, rewrites };
}

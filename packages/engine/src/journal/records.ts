import type { Market } from '@greenbook/domain';
import type { StoredLimit } from '../account/loss-limit.ts';
import type { Alert } from '../api/state.ts';
import type { BetRecord } from '../bets/bet.ts';
import type { StoredRule } from '../closing/rules.ts';
import type { ExitPlan } from '../exits/plan.ts';

export const VERSION_KEY = 'version';
export const JOURNAL_VERSION = 1;

/** Each kind of record, stored as JSON under the key `kind:id`. */
export interface Records {
  bet: BetRecord;
  plan: ExitPlan;
  rule: StoredRule;
  alert: Alert;
  market: Market;
  settled: { marketId: string; at: number };
  limit: StoredLimit;
}

export type RecordKind = keyof Records;

export type Saved = { [Kind in RecordKind]: Records[Kind][] };

/** Without this field a record cannot be put back in its place. */
const KEY_FIELDS: { [Kind in RecordKind]: keyof Records[Kind] } = {
  bet: 'marketId',
  plan: 'marketId',
  rule: 'marketId',
  alert: 'id',
  market: 'marketId',
  settled: 'marketId',
  limit: 'id',
};

function parseRecord(kind: string, text: string): object | undefined {
  try {
    const record = JSON.parse(text) as Record<string, unknown>;
    return typeof record[KEY_FIELDS[kind as RecordKind]] === 'string' ? record : undefined;
  } catch {
    return undefined;
  }
}

/** `damaged` holds the keys of records that could not be read. */
export function parseRecords(texts: Map<string, string>): { saved: Saved; damaged: string[] } {
  const saved: Saved = { bet: [], plan: [], rule: [], alert: [], market: [], settled: [], limit: [] };
  const damaged: string[] = [];
  for (const [key, text] of texts) {
    if (key === VERSION_KEY) continue;
    const kind = key.slice(0, key.indexOf(':'));
    const record = parseRecord(kind, text);
    if (record) (saved[kind as RecordKind] as object[]).push(record);
    else damaged.push(key);
  }
  return { saved, damaged };
}

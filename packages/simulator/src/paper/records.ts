import type { Market, Money, Price, RunnerKey, StakeRules } from '@greenbook/domain';
import type { Journal, JournalWrite } from '@greenbook/engine/ports';
import type { Bet } from './bet.ts';
import type { LastSeen } from './last-seen.ts';
import { PaperMarket } from './paper-market.ts';
import type { MarketResult } from './settlement.ts';
import type { Taken } from './side-queue.ts';

const VERSION = 1;
const PREFIX = 'paper/';

/** One record for each thing that changes by itself, so that a write never grows with history. */
export type RecordKind = 'account' | 'market' | 'desk' | 'bet' | 'result' | 'cleared';

export interface AccountRecord {
  balance: Money;
  lastBetId: number;
}

/** Stored under `desk`. The stored names are part of the version. */
interface MatchingRecord {
  sighting: LastSeen;
  taken: [RunnerKey, back: [Price, Taken][], lay: [Price, Taken][]][];
}

export interface Saved {
  account: AccountRecord | undefined;
  markets: PaperMarket[];
  results: MarketResult[];
  /** Each settled market's orders, left as text until they are asked for. */
  cleared: Map<string, string>;
}

export function matchingRecord({ lastSeen, matchers }: PaperMarket): MatchingRecord {
  const taken: MatchingRecord['taken'] = [];
  for (const [key, { queues }] of matchers) {
    if (queues.BACK.taken.size + queues.LAY.taken.size > 0)
      taken.push([key, [...queues.BACK.taken], [...queues.LAY.taken]]);
  }
  return { sighting: lastSeen, taken };
}

function restoreMarket(market: Market, { sighting: lastSeen, taken }: MatchingRecord, rules: StakeRules): PaperMarket {
  const paperMarket = new PaperMarket(market, { ...lastSeen, interrupted: true }, rules);
  paperMarket.saved = true;
  for (const [key, back, lay] of taken) {
    const { queues } = paperMarket.matcher(key);
    for (const [price, used] of back) queues.BACK.taken.set(price, used);
    for (const [price, used] of lay) queues.LAY.taken.set(price, used);
  }
  return paperMarket;
}

function parse<T>(text: string | undefined, what: string): T {
  try {
    return JSON.parse(text ?? '') as T;
  } catch (cause) {
    throw new Error(`The saved practice ${what} cannot be read.`, { cause });
  }
}

export async function loadSaved(journal: Journal, rules: StakeRules): Promise<Saved> {
  const records = await journal.load();
  const ofKind = (kind: RecordKind) => {
    const prefix = `${PREFIX}${kind}/`;
    const found = new Map<string, string>();
    for (const [key, text] of records) if (key.startsWith(prefix)) found.set(key.slice(prefix.length), text);
    return found;
  };
  const accountText = ofKind('account').get('');
  const account =
    accountText === undefined ? undefined : parse<AccountRecord & { version: number }>(accountText, 'balance');
  if (account && account.version !== VERSION) {
    throw new Error('The practice bets were saved by a newer version of the app. Update it to open them.');
  }
  const matchingTexts = ofKind('desk');
  const markets = new Map<string, PaperMarket>();
  for (const [id, text] of ofKind('market')) {
    markets.set(id, restoreMarket(parse(text, `market ${id}`), parse(matchingTexts.get(id), `market ${id}`), rules));
  }
  const bets = [...ofKind('bet')].map(([id, text]) => parse<Bet>(text, `bet ${id}`));
  bets.sort((a, b) => Number(a.order.betId) - Number(b.order.betId));
  for (const bet of bets) markets.get(bet.order.marketId)?.restore(bet);
  const results = [...ofKind('result')].map(([id, text]) => parse<MarketResult>(text, `result of ${id}`));
  results.sort((a, b) => a.settledAt - b.settledAt);
  return { account, markets: [...markets.values()], results, cleared: ofKind('cleared') };
}

/**
 * Gathers changes into one write. Each carries all that the journal has yet to confirm, so that a balance is never saved
 * without the result that made it.
 */
export class RecordWriter {
  failing = false;
  private readonly journal: Journal;
  /** Each key's newest value, until the journal has it. */
  private readonly pending = new Map<string, JournalWrite>();

  constructor(journal: Journal) {
    this.journal = journal;
  }

  put(kind: RecordKind, id: string, text: string | null): void {
    const key = `${PREFIX}${kind}/${id}`;
    this.pending.set(key, [key, text]);
  }

  putAccount(account: AccountRecord): void {
    this.put('account', '', JSON.stringify({ ...account, version: VERSION }));
  }

  /** Never rejects. */
  async flush(): Promise<void> {
    const writes = [...this.pending.values()];
    if (writes.length === 0) return;
    try {
      await this.journal.write(writes);
      for (const write of writes) if (this.pending.get(write[0]) === write) this.pending.delete(write[0]);
      this.failing = false;
    } catch {
      this.failing = this.pending.size > 0;
    }
  }
}

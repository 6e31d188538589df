import { type Market, type Money, type Price, type RunnerKey, SIDES, type StakeRules } from '@greenbook/domain';
import type { Journal, JournalWrite } from '@greenbook/engine/ports';
import { sortBy, sumBy } from 'remeda';
import { z } from 'zod';
import type { PaperParts } from './api.ts';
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
  /** What was set aside, in the trader's words. */
  damaged: string[];
}

const numbers = (...names: string[]): Record<string, z.ZodNumber> =>
  Object.fromEntries(names.map((name) => [name, z.number()]));

/** As much of each record as sums and look-ups rest on. */
const SHAPES: Record<RecordKind, z.ZodType> = {
  account: z.union([
    z.looseObject({ version: z.int().gt(VERSION) }),
    z.looseObject(numbers('version', 'balance', 'lastBetId')),
  ]),
  market: z.looseObject({
    marketId: z.string(),
    kind: z.string(),
    event: z.looseObject({}),
    ladder: z.looseObject({}),
    runners: z.array(z.looseObject(numbers('selectionId', 'handicap'))),
  }),
  desk: z.looseObject({ sighting: z.looseObject({}), taken: z.array(z.unknown()) }),
  bet: z.looseObject({
    order: z.looseObject({
      betId: z.string(),
      marketId: z.string(),
      side: z.enum(SIDES),
      ...numbers('selectionId', 'price', 'size', 'sizeMatched', 'sizeRemaining'),
    }),
    fills: z.array(z.looseObject(numbers('price', 'size'))),
  }),
  result: z.looseObject({ marketId: z.string(), ...numbers('settledAt', 'profit', 'commission') }),
  cleared: z.array(z.custom(Array.isArray)),
};

const BALANCE = 'the practice balance (it was worked out again from your results)';
const OPEN_MARKET = 'the practice bets in one market';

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

/** A damaged record is moved to another key and named, and the rest open. */
export async function loadSaved({ journal, account: { stakeRules }, startingBalance }: PaperParts): Promise<Saved> {
  const records = await journal.load();
  const setAside: JournalWrite[] = [];
  const damaged: string[] = [];

  function read<T>(kind: RecordKind, what: string, open: (value: never, id: string) => T): Map<string, T> {
    const prefix = `${PREFIX}${kind}/`;
    const found = new Map<string, T>();
    for (const [key, text] of records) {
      if (!key.startsWith(prefix)) continue;
      const id = key.slice(prefix.length);
      try {
        found.set(id, open(SHAPES[kind].parse(JSON.parse(text)) as never, id));
      } catch {
        setAside.push([key, null], [`damaged/${key}`, text]);
        damaged.push(what);
      }
    }
    return found;
  }

  const accounts = read('account', BALANCE, (record: AccountRecord & { version: number }) => record);
  let account: AccountRecord | undefined = accounts.get('');
  if ((accounts.get('')?.version ?? VERSION) !== VERSION) {
    throw new Error('The practice bets were saved by a newer version of the app. Update it to open them.');
  }
  const matching = read('desk', OPEN_MARKET, (record: MatchingRecord) => record);
  const markets = read('market', OPEN_MARKET, (market: Market, id) =>
    restoreMarket(market, matching.get(id) as MatchingRecord, stakeRules),
  );
  const bets = read('bet', 'a practice bet', (bet: Bet) => ({ bet, market: markets.get(bet.order.marketId) }));
  for (const { bet, market } of sortBy([...bets.values()], (each) => Number(each.bet.order.betId)))
    market?.restore(bet);
  const results = sortBy(
    [...read('result', 'a practice result', (result: MarketResult) => result).values()],
    ({ settledAt }) => settledAt,
  );
  const cleared = read(
    'cleared',
    'the bets of a settled practice market',
    (_, id) => records.get(`${PREFIX}cleared/${id}`) as string,
  );

  if (damaged.includes(BALANCE)) {
    account = {
      balance: startingBalance + sumBy(results, ({ profit, commission }) => profit - commission),
      lastBetId: 0,
    };
    setAside.push([`${PREFIX}account/`, JSON.stringify({ ...account, version: VERSION })]);
  }
  // If this fails, the next start finds the same damage and says so again.
  if (setAside.length > 0) await journal.write(setAside).catch(() => undefined);
  return { account, markets: [...markets.values()], results, cleared, damaged };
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

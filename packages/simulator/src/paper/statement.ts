import type { MarketKind, Money } from '@greenbook/domain';
import type { ClearedOrder } from './api.ts';
import { readCleared, searchCleared, writeCleared } from './cleared-text.ts';
import type { RecordWriter, Saved } from './records.ts';
import type { MarketResult, Settlement } from './settlement.ts';

/** The balance, and every settled market. */
export class Statement {
  balance: Money;
  private lastBetId: number;
  private readonly results: Map<string, MarketResult>;
  private readonly cleared: Map<string, string>;
  private readonly writer: RecordWriter;

  constructor(saved: Saved, startingBalance: Money, writer: RecordWriter) {
    this.balance = saved.account?.balance ?? startingBalance;
    this.lastBetId = saved.account?.lastBetId ?? 0;
    this.results = new Map(saved.results.map((result) => [result.marketId, result]));
    this.cleared = saved.cleared;
    this.writer = writer;
  }

  /** Starting from the time keeps ids apart even from those of a journal that has been lost. */
  nextBetId(now: number): string {
    this.lastBetId = Math.max(this.lastBetId + 1, Math.floor(now));
    this.setBalance(this.balance);
    return String(this.lastBetId);
  }

  setBalance(balance: Money): void {
    this.balance = balance;
    this.writer.putAccount({ balance, lastBetId: this.lastBetId });
  }

  /** A recording can be traded more than once: its results then add up. */
  post({ summary, orders }: Settlement): void {
    const { marketId } = summary;
    const text = writeCleared([...this.clearedOrders(marketId), ...orders]);
    this.cleared.set(marketId, text);
    this.writer.put('cleared', marketId, text);
    if (summary.betCount === 0) return;
    const earlier = this.results.get(marketId);
    const total = {
      ...summary,
      betCount: summary.betCount + (earlier?.betCount ?? 0),
      profit: summary.profit + (earlier?.profit ?? 0),
      commission: summary.commission + (earlier?.commission ?? 0),
    };
    this.results.set(marketId, total);
    this.writer.put('result', marketId, JSON.stringify(total));
    this.setBalance(this.balance + summary.profit - summary.commission);
  }

  settledMarkets(from: number, to: number): MarketResult[] {
    return [...this.results.values()].filter(({ settledAt }) => settledAt >= from && settledAt <= to);
  }

  kindOf(marketId: string): MarketKind | undefined {
    return this.results.get(marketId)?.kind;
  }

  clearedOrders(marketId?: string): ClearedOrder[] {
    const marketIds = marketId === undefined ? [...this.cleared.keys()] : [marketId];
    return marketIds.flatMap((id) => readCleared(id, this.cleared.get(id) ?? '[]'));
  }

  /** Newest markets first, since it is nearly always a bet that has just been settled. */
  findCleared(field: 'betId' | 'orderRef', values: ReadonlySet<string>): ClearedOrder[] {
    const missing = new Set(values);
    const found: ClearedOrder[] = [];
    for (const [marketId, text] of [...this.cleared].reverse()) {
      if (missing.size === 0) break;
      for (const order of searchCleared(marketId, text, field, missing)) {
        found.push(order);
        missing.delete(order[field] ?? '');
      }
    }
    return found;
  }

  clear(balance: Money): void {
    for (const marketId of this.results.keys()) this.writer.put('result', marketId, null);
    for (const marketId of this.cleared.keys()) this.writer.put('cleared', marketId, null);
    this.results.clear();
    this.cleared.clear();
    this.setBalance(balance);
  }
}

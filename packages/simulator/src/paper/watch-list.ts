import type { PriceFeed } from '@greenbook/engine/ports';

/** Tells the source what to watch: the markets asked for, then those with bets, then those that a call is about. */
export class WatchList {
  private readonly source: PriceFeed;
  private readonly onDropped: (marketId: string) => void;
  private asked: readonly string[] = [];
  private readonly kept = new Set<string>();
  private readonly calls: string[] = [];
  private watched: string[] = [];

  constructor(source: PriceFeed, onDropped: (marketId: string) => void) {
    this.source = source;
    this.onDropped = onDropped;
  }

  ask(marketIds: readonly string[]): void {
    this.asked = [...marketIds];
    this.apply();
  }

  keep(marketIds: string[]): void {
    const before = this.kept.size;
    for (const marketId of marketIds) this.kept.add(marketId);
    if (this.kept.size > before) this.apply();
  }

  release(marketId: string): void {
    if (this.kept.delete(marketId)) this.apply();
  }

  async during<T>(marketId: string, call: () => Promise<T>): Promise<T> {
    this.calls.push(marketId);
    try {
      this.apply();
      return await call();
    } finally {
      this.calls.splice(this.calls.indexOf(marketId), 1);
      this.apply();
    }
  }

  private apply(): void {
    const before = this.watched;
    const wanted = new Set([...this.asked, ...this.kept, ...this.calls]);
    const next = [...wanted];
    if (next.length === before.length && next.every((marketId, index) => marketId === before[index])) return;
    this.watched = next;
    for (const marketId of before) if (!wanted.has(marketId)) this.onDropped(marketId);
    this.source.watch(next);
  }
}

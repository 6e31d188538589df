import type { Stake } from '@greenbook/domain';
import { pick } from 'remeda';
import type { Dutch } from '../api/state.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';

const NONE: Dutch[] = [];

/** Each dutch as it was meant, so that it can be completed whatever became of its legs. */
export class Dutches {
  private readonly context: Context;
  private readonly directory: Directory;
  /** Each list is replaced on a change. */
  private readonly byMarket = new Map<string, Dutch[]>();

  constructor(context: Context, directory: Directory) {
    this.context = context;
    this.directory = directory;
  }

  restore(dutches: Dutch[]): void {
    for (const dutch of dutches) this.byMarket.set(dutch.marketId, [...this.inMarket(dutch.marketId), dutch]);
  }

  inMarket(marketId: string): Dutch[] {
    return this.byMarket.get(marketId) ?? NONE;
  }

  open(marketId: string, bets: (Stake & { id: string })[]): void {
    const dutch: Dutch = {
      id: this.context.ports.newId(),
      marketId,
      legs: bets.map(pick(['selectionId', 'handicap', 'side', 'price', 'size'])),
      orderRefs: bets.map(({ id }) => id),
      removed: [...this.directory.shape(marketId).removed],
    };
    this.restore([dutch]);
    this.context.store.put('dutch', dutch.id, dutch);
  }

  addBets(marketId: string, dutchId: string, orderRefs: string[]): void {
    const dutches = this.inMarket(marketId).map((dutch) => {
      if (dutch.id !== dutchId) return dutch;
      const next = { ...dutch, orderRefs: [...dutch.orderRefs, ...orderRefs] };
      this.context.store.put('dutch', dutchId, next);
      return next;
    });
    this.byMarket.set(marketId, dutches);
  }

  dropWhere(isDone: (dutch: Dutch) => boolean): void {
    for (const [marketId, dutches] of this.byMarket) {
      const done = dutches.filter(isDone);
      if (done.length === 0) continue;
      for (const { id } of done) this.context.store.put('dutch', id, null);
      const kept = dutches.filter((dutch) => !done.includes(dutch));
      if (kept.length > 0) this.byMarket.set(marketId, kept);
      else this.byMarket.delete(marketId);
      this.context.queue.changed(marketId);
    }
  }
}

import {
  findRunner,
  type MarketBook,
  type Money,
  opposite,
  type PositionOrder,
  realOffers,
  runnerKey,
} from '@greenbook/domain';
import { type BetRecord, isInDoubt, isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Context } from '../runtime/context.ts';

/** By then the book has caught up with a cancel. */
const LINGER_MS = 2000;

interface Leaving {
  bet: BetRecord;
  /** The money at its price when it was cancelled. */
  level: Money;
  /** The least that has been there since. Money that joins the level later is not this bet's. */
  lowest: Money;
  at: number;
}

function sizeAtLevel(book: MarketBook | undefined, order: PositionOrder): Money {
  const runner = book && findRunner(book, order);
  const offers = runner && realOffers(runner, opposite(order.side));
  return offers?.sizes[offers.prices.indexOf(order.price)] ?? 0;
}

/** How much of a book is the trader's own money. A book can drop a cancelled bet before its reply comes, or after. */
export class OwnOffers {
  private readonly context: Context;
  private readonly blotter: Blotter;
  private readonly leaving = new Map<string, Map<string, Leaving>>();
  /** By market, what has matched of resting bets, and when we heard. */
  private readonly filled = new Map<string, { order: PositionOrder; at: number }[]>();

  constructor(context: Context, blotter: Blotter) {
    this.context = context;
    this.blotter = blotter;
    blotter.betChanged.on((bet, before) => {
      if (before && isResting(before) && bet.sizeMatched > before.sizeMatched) {
        const order = { ...before, sizeRemaining: bet.sizeMatched - before.sizeMatched };
        this.filled.set(bet.marketId, [...this.filledSinceBook(bet.marketId), { order, at: context.now() }]);
      }
      if (before?.changing || (bet.changing !== 'cancel' && bet.changing !== 'move')) return;
      const level = sizeAtLevel(context.ports.feed.book(bet.marketId), bet);
      const inMarket = this.leaving.get(bet.marketId) ?? new Map<string, Leaving>();
      this.leaving.set(bet.marketId, inMarket.set(bet.id, { bet, level, lowest: level, at: context.now() }));
    });
  }

  observe(book: MarketBook): void {
    for (const each of this.stillLeaving(book.marketId)?.values() ?? [])
      each.lowest = Math.min(each.lowest, sizeAtLevel(book, each.bet));
  }

  /** A bet that is still on its way may be in the book already, and a fill that is newer than the book may still be. */
  doubtful(marketId: string): PositionOrder[] {
    const unanswered = this.blotter.unmatched(marketId).filter(isInDoubt);
    return [...unanswered, ...this.filledSinceBook(marketId).map(({ order }) => order)];
  }

  /** The resting bets, and of those being cancelled, whatever their levels have not yet fallen by. */
  in(book: MarketBook): PositionOrder[] {
    const leaving = this.stillLeaving(book.marketId);
    const staying = this.blotter.unmatched(book.marketId).filter((bet) => isResting(bet) && !leaving?.has(bet.id));
    if (!leaving) return staying;
    const explained = new Map<string, Money>();
    const lingering = [...leaving.values()].map(({ bet, level, lowest }) => {
      const key = `${runnerKey(bet)} ${bet.side} ${bet.price}`;
      const byOthers = explained.get(key) ?? 0;
      const gone = Math.min(
        bet.sizeRemaining,
        Math.max(0, level - byOthers - Math.min(lowest, sizeAtLevel(book, bet))),
      );
      explained.set(key, byOthers + gone);
      return { ...bet, sizeRemaining: bet.sizeRemaining - gone };
    });
    return [...staying, ...lingering.filter(({ sizeRemaining }) => sizeRemaining > 0)];
  }

  forget(marketId: string): void {
    this.leaving.delete(marketId);
    this.filled.delete(marketId);
  }

  private filledSinceBook(marketId: string): { order: PositionOrder; at: number }[] {
    const filled = this.filled.get(marketId) ?? [];
    if (filled.length === 0) return filled;
    const confirmedAt = this.context.ports.feed.freshness(marketId)?.confirmedAt ?? Infinity;
    const newer = filled.filter(({ at }) => at > confirmedAt);
    this.filled.set(marketId, newer);
    return newer;
  }

  private stillLeaving(marketId: string): Map<string, Leaving> | undefined {
    const leaving = this.leaving.get(marketId);
    for (const [id, { at }] of leaving ?? []) {
      const bet = this.blotter.get(id);
      if (bet?.changing) continue;
      if (!bet || isResting(bet) || this.context.now() >= at + LINGER_MS) leaving?.delete(id);
    }
    if (leaving?.size === 0) this.leaving.delete(marketId);
    return this.leaving.get(marketId);
  }
}

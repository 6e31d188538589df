import {
  findRunner,
  type MarketBook,
  type Money,
  opposite,
  type PositionOrder,
  realOffers,
  runnerKey,
} from '@greenbook/domain';
import { groupBy, sumBy } from 'remeda';
import { type BetRecord, isInDoubt, isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Context } from '../runtime/context.ts';

/** A book that is this much newer than a cancel has caught up with it. */
const LINGER_MS = 2000;
/** A new bet reaches the book this long after its reply, at most, while other messages come. */
const ARRIVAL_MS = 250;
/** A heartbeat confirms a book without a word to the engine. */
const LOOK_AGAIN_MS = 500;

/** The trader's own money, as one book may have it. */
export interface OwnMoney {
  /** What a close must not count on taking. */
  resting: PositionOrder[];
  /** The part of it that the book surely shows. */
  inBook: PositionOrder[];
  /** More of our money, which the book may or may not show. */
  doubtful: PositionOrder[];
}

interface Leaving {
  /** Its `sizeRemaining` is what its level has yet to fall by. */
  bet: BetRecord;
  /** The money at its price when last seen. */
  level: Money;
  /** When the bet last changed. */
  at: number;
}

/** A change to our own money, and when we heard of it. */
interface News {
  type: 'rested' | 'left';
  bet: BetRecord;
  at: number;
}

function sizeAtLevel(book: MarketBook | undefined, order: PositionOrder): Money {
  const runner = book && findRunner(book, order);
  const offers = runner && realOffers(runner, opposite(order.side));
  return offers?.sizes[offers.prices.indexOf(order.price)] ?? 0;
}

function levelOf(order: PositionOrder): string {
  return `${runnerKey(order)} ${order.side} ${order.price}`;
}

/** A level that holds less than our bets there is of another moment than they are. */
function fitting(book: MarketBook, bets: BetRecord[]): Set<BetRecord> {
  const levels = Object.values(groupBy(bets, levelOf));
  return new Set(levels.filter((own) => sumBy(own, (bet) => bet.sizeRemaining) <= sizeAtLevel(book, own[0])).flat());
}

/** How much of a book is the trader's own money. A book can tell of a bet, or of its end, before its report or after. */
export class OwnOffers {
  private readonly context: Context;
  private readonly blotter: Blotter;
  private readonly leaving = new Map<string, Map<string, Leaving>>();
  private readonly news = new Map<string, News[]>();

  constructor(context: Context, blotter: Blotter) {
    this.context = context;
    this.blotter = blotter;
    blotter.betChanged.on((bet, before) => {
      const leaving = this.leaving.get(bet.marketId)?.get(bet.id);
      if (before && isResting(before)) {
        // What we cancel is followed by its level instead.
        const gone =
          leaving && before.changing ? bet.sizeMatched - before.sizeMatched : before.sizeRemaining - bet.sizeRemaining;
        if (gone > 0) this.hear('left', { ...before, sizeRemaining: gone });
      } else if (isResting(bet)) this.hear('rested', bet);
      if (leaving) leaving.at = context.now();
      if (!before?.changing && (bet.changing === 'cancel' || bet.changing === 'move')) this.leave(bet);
    });
  }

  /** Each fall of a level is put down to the bets that are leaving it. Money that joins it later is not theirs. */
  observe(book: MarketBook): void {
    const leaving = this.stillLeaving(book.marketId);
    if (!leaving) return;
    const explained = new Map<string, Money>();
    for (const each of leaving.values()) {
      const { bet } = each;
      const key = levelOf(bet);
      const level = sizeAtLevel(book, bet);
      const byOthers = explained.get(key) ?? 0;
      const gone = Math.min(bet.sizeRemaining, Math.max(0, each.level - level - byOthers));
      explained.set(key, byOthers + gone);
      Object.assign(each, { level, bet: { ...bet, sizeRemaining: bet.sizeRemaining - gone } });
    }
  }

  in(book: MarketBook): OwnMoney {
    const { marketId } = book;
    this.observe(book);
    const leaving = this.leaving.get(marketId);
    const unmatched = this.blotter.unmatched(marketId);
    const news = this.newerThanBook(marketId);
    if (!leaving && unmatched.length + news.length === 0) return { resting: [], inBook: [], doubtful: [] };
    const resting = unmatched.filter((bet) => isResting(bet) && !leaving?.has(bet.id));
    for (const { bet } of leaving?.values() ?? []) if (bet.sizeRemaining > 0) resting.push(bet);
    if (news.length > 0) this.context.wake(marketId, this.context.now() + LOOK_AGAIN_MS);
    const newer = new Set(news.flatMap(({ type, bet }) => (type === 'rested' ? bet.id : [])));
    const left = news.flatMap(({ type, bet }) => (type === 'left' ? bet : []));
    const inBook = fitting(
      book,
      resting.filter(({ id }) => !newer.has(id)),
    );
    const unsure = resting.filter((bet) => !inBook.has(bet));
    // Until its cancel is confirmed, the fall of its level may have been other people's.
    for (const bet of leaving ? unmatched : []) {
      const fallen = bet.sizeRemaining - (leaving?.get(bet.id)?.bet.sizeRemaining ?? Infinity);
      if (fallen > 0) unsure.push({ ...bet, sizeRemaining: fallen });
    }
    return { resting, inBook: [...inBook], doubtful: [...unmatched.filter(isInDoubt), ...left, ...unsure] };
  }

  forget(marketId: string): void {
    this.leaving.delete(marketId);
    this.news.delete(marketId);
  }

  private hear(type: News['type'], bet: BetRecord): void {
    const at = this.context.now();
    const earlier = this.news.get(bet.marketId) ?? [];
    // A burst of bets sifts the list once, not once each.
    const news = earlier.at(-1)?.at === at ? earlier : this.newerThanBook(bet.marketId);
    news.push({ type, bet, at });
    this.news.set(bet.marketId, news);
  }

  private leave(bet: BetRecord): void {
    const book = this.context.ports.feed.book(bet.marketId);
    const inMarket = this.leaving.get(bet.marketId) ?? new Map<string, Leaving>();
    inMarket.set(bet.id, { bet, level: sizeAtLevel(book, bet), at: this.context.now() });
    this.leaving.set(bet.marketId, inMarket);
  }

  private confirmedAt(marketId: string): number {
    return this.context.ports.feed.freshness(marketId)?.confirmedAt ?? Infinity;
  }

  private newerThanBook(marketId: string): News[] {
    const news = this.news.get(marketId) ?? [];
    if (news.length === 0) return news;
    const { confirmedAt = Infinity, source } = this.context.ports.feed.freshness(marketId) ?? {};
    // A stream brings a change unasked, and a poll only with its next reply.
    const arrivedBy = (source === 'poll' ? confirmedAt : this.context.now()) - ARRIVAL_MS;
    const newer = news.filter(({ type, at }) => at > confirmedAt || (type === 'rested' && at > arrivedBy));
    this.news.set(marketId, newer);
    return newer;
  }

  private stillLeaving(marketId: string): Map<string, Leaving> | undefined {
    const leaving = this.leaving.get(marketId);
    for (const [id, { at }] of leaving ?? []) {
      const bet = this.blotter.get(id);
      if (bet?.changing) continue;
      if (!bet || isResting(bet) || this.confirmedAt(marketId) >= at + LINGER_MS) leaving?.delete(id);
    }
    if (leaving?.size === 0) this.leaving.delete(marketId);
    return this.leaving.get(marketId);
  }
}

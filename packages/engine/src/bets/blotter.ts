import { type MarketKind, type Order, type PositionOrder, withProjected } from '@greenbook/domain';
import { sortBy } from 'remeda';
import type { Saved, SettledRecord } from '../journal/records.ts';
import { ORDER_TIMEOUT_MS, Signal } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import { type BetRecord, holdsMoney, isInDoubt, lineageOf, pendingBet, sameTerms, unknownBet } from './bet.ts';
import { MarketBets } from './market-bets.ts';
import { merge } from './merge.ts';

const NO_BETS = new MarketBets();

interface Entry {
  bet: BetRecord;
  /** The blotter's revision when this bet last changed. */
  revision: number;
}

function isSame(a: BetRecord, b: BetRecord): boolean {
  for (const key in b) if (a[key as keyof BetRecord] !== b[key as keyof BetRecord]) return false;
  return true;
}

function addTo(index: Map<string, Set<string>>, key: string, id: string): void {
  index.set(key, (index.get(key) ?? new Set<string>()).add(id));
}

function removeFrom(index: Map<string, Set<string>>, key: string, id: string): void {
  const ids = index.get(key);
  if (ids?.delete(id) && ids.size === 0) index.delete(key);
}

/** Every bet that the engine knows, ours or adopted, and the only place where one changes. */
export class Blotter {
  /** Rises with each change. */
  revision = 0;
  readonly betChanged = new Signal<[bet: BetRecord, before: BetRecord | undefined]>();
  readonly betRemoved = new Signal<[bet: BetRecord]>();
  readonly marketSettled = new Signal<[marketId: string]>();
  /** The markets that have been found closed. */
  readonly settled = new Map<string, SettledRecord>();
  private readonly context: Context;
  private readonly kindOf: (marketId: string) => MarketKind;
  private readonly entries = new Map<string, Entry>();
  private readonly byBetId = new Map<string, string>();
  private readonly byOrderRef = new Map<string, Set<string>>();
  private readonly byBracket = new Map<string, Set<string>>();
  private readonly byClose = new Map<string, Set<string>>();
  private readonly byMarket = new Map<string, MarketBets>();

  constructor(context: Context, kindOf: (marketId: string) => MarketKind) {
    this.context = context;
    this.kindOf = kindOf;
  }

  /** The device's clock may have been changed since, so no stored time may shorten or stretch a wait. */
  restore(saved: Saved): void {
    const now = this.context.now();
    for (const record of saved.settled) this.settled.set(record.marketId, { ...record, at: Math.min(record.at, now) });
    for (const stored of sortBy(saved.bet, ({ sentAt }) => sentAt)) {
      const bet = { ...stored, sentAt: Math.min(stored.sentAt, now), changing: undefined };
      // A request can outlive the app that sent it.
      const timedOutBy = now + ORDER_TIMEOUT_MS + bet.delayMs;
      this.index(isInDoubt(bet) ? unknownBet(bet, bet.errorCode ?? 'INTERRUPTED', timedOutBy) : bet);
    }
  }

  get(id: string): BetRecord | undefined {
    return this.entries.get(id)?.bet;
  }

  marketIds(): string[] {
    return [...this.byMarket.keys()];
  }

  hasBets(marketId: string): boolean {
    return this.byMarket.has(marketId);
  }

  /** Oldest first. This and the next three keep their identity until they change. */
  inMarket(marketId: string): BetRecord[] {
    return this.market(marketId).all;
  }

  unmatched(marketId: string): BetRecord[] {
    return this.market(marketId).unmatched;
  }

  awaitingSp(marketId: string): BetRecord[] {
    return this.market(marketId).awaitingSp;
  }

  /** The bets that await a starting price are among them, with nothing matched. */
  matched(marketId: string): PositionOrder[] {
    return this.market(marketId).matched(this.kindOf(marketId));
  }

  /** The same, with those bets struck at the price now expected. It is what there is to close. */
  projected(marketId: string): PositionOrder[] {
    return withProjected(this.matched(marketId), this.context.ports.feed.book(marketId));
  }

  unansweredMoves(marketId: string): BetRecord[] {
    return [...this.market(marketId).unansweredMoves.values()];
  }

  /** An order and whatever it became by being moved. */
  withOrderRef(orderRef: string): BetRecord[] {
    return this.all(this.byOrderRef.get(orderRef));
  }

  /** The offsets and stop bets that close some of this bracket. */
  exitsOf(bracketId: string): BetRecord[] {
    return this.all(this.byBracket.get(bracketId));
  }

  ofClose(closeId: string): BetRecord[] {
    return this.all(this.byClose.get(closeId));
  }

  /** Notes that a market with bets has closed. True the first time. */
  settle(marketId: string): boolean {
    if (!this.hasBets(marketId) || this.settled.has(marketId)) return false;
    const { store, queue, ports } = this.context;
    const record = { marketId, at: this.context.now(), version: ports.feed.book(marketId)?.version };
    this.settled.set(marketId, record);
    store.put('settled', marketId, record);
    this.marketSettled.emit(marketId);
    queue.changed(marketId);
    return true;
  }

  /** The market is open again, or is being forgotten. */
  unsettle(marketId: string): void {
    if (!this.settled.delete(marketId)) return;
    this.context.store.put('settled', marketId, null);
    for (const bet of this.inMarket(marketId)) if (bet.final) this.put({ ...bet, final: false });
    this.context.queue.changed(marketId);
  }

  put(next: BetRecord): void {
    const before = this.get(next.id);
    if (!before || !isSame(before, next)) this.write(next, before);
  }

  /** Changes a bet as it stands now, which after an await is not as it was. */
  update(id: string, change: (bet: BetRecord) => BetRecord): void {
    const bet = this.get(id);
    if (bet) this.put(change(bet));
  }

  remove(bet: BetRecord): void {
    this.entries.delete(bet.id);
    if (bet.betId !== undefined) this.byBetId.delete(bet.betId);
    removeFrom(this.byOrderRef, bet.orderRef ?? '', bet.id);
    removeFrom(this.byClose, bet.close?.id ?? '', bet.id);
    for (const bracketId in bet.covers) removeFrom(this.byBracket, bracketId, bet.id);
    if (this.market(bet.marketId).remove(bet.id) === 0) this.byMarket.delete(bet.marketId);
    this.context.store.put('bet', bet.id, null);
    this.betRemoved.emit(bet);
    this.context.queue.changed(bet.marketId);
  }

  /** The bet that an order of the exchange is, or was sent as. */
  find(order: Order): BetRecord | undefined {
    const id = this.byBetId.get(order.betId);
    if (id !== undefined) return this.get(id);
    if (order.orderRef === undefined) return this.findMoved(order);
    const unanswered = this.withOrderRef(order.orderRef).filter(({ betId }) => betId === undefined);
    return (
      unanswered.findLast((bet) => bet.price === order.price && isInDoubt(bet)) ??
      unanswered.findLast((bet) => bet.price === order.price) ??
      unanswered.find((bet) => bet.id === order.orderRef)
    );
  }

  /** Takes in a report. For a read, `askedAt` is the blotter's revision when the read began. */
  report(order: Order, askedAt = -1): BetRecord {
    const known = this.find(order);
    const current = known !== undefined && (this.entries.get(known.id) as Entry).revision <= askedAt;
    const bet = merge(known ?? this.adopt(order), order, current);
    this.put(bet);
    return this.get(bet.id) as BetRecord;
  }

  /** An order that was adopted turns out to be this unanswered bet, so the two become one. */
  claim(bet: BetRecord, adopted: BetRecord): void {
    const { cancelledBy, presumed, sizeMatched, averagePriceMatched, sizeVoided } = adopted;
    this.remove(adopted);
    // Its fills and voids are not news a second time.
    this.write(
      { ...merge(bet, adopted as Order, true), cancelledBy, presumed },
      { ...bet, sizeMatched, averagePriceMatched, sizeVoided },
    );
  }

  private write(next: BetRecord, before: BetRecord | undefined): void {
    const bet = holdsMoney(next) || (before && !holdsMoney(before)) ? next : { ...next, endedAt: this.context.now() };
    this.index(bet);
    this.context.store.put('bet', bet.id, bet);
    this.betChanged.emit(bet, before);
  }

  /** A bet from the exchange's own site has no reference, so when we move one, only its terms tell the new bet. */
  private findMoved(order: Order): BetRecord | undefined {
    return this.unansweredMoves(order.marketId).find(
      (bet) => bet.orderRef === undefined && isInDoubt(bet) && sameTerms(bet, order),
    );
  }

  /** A bet placed elsewhere, or one of ours that was moved elsewhere and so keeps its part. */
  private adopt(order: Order): BetRecord {
    const [original = { purpose: 'external' as const }] = this.withOrderRef(order.orderRef ?? '');
    return pendingBet({ ...order, id: `bet-${order.betId}`, ...lineageOf(original) }, this.context, 0);
  }

  private index(bet: BetRecord): void {
    if (!this.entries.has(bet.id)) {
      if (bet.orderRef) addTo(this.byOrderRef, bet.orderRef, bet.id);
      if (bet.close) addTo(this.byClose, bet.close.id, bet.id);
      for (const bracketId in bet.covers) addTo(this.byBracket, bracketId, bet.id);
      if (!this.hasBets(bet.marketId)) this.byMarket.set(bet.marketId, new MarketBets());
    }
    this.entries.set(bet.id, { bet, revision: ++this.revision });
    if (bet.betId !== undefined) this.byBetId.set(bet.betId, bet.id);
    this.market(bet.marketId).put(bet);
    this.context.queue.changed(bet.marketId);
  }

  private market(marketId: string): MarketBets {
    return this.byMarket.get(marketId) ?? NO_BETS;
  }

  private all(ids: Iterable<string> = []): BetRecord[] {
    return Array.from(ids, (id) => (this.entries.get(id) as Entry).bet);
  }
}

import type { Order } from '@greenbook/domain';
import { sortBy } from 'remeda';
import type { Core } from '../core.ts';
import type { Saved } from '../journal/records.ts';
import { ORDER_TIMEOUT_MS, Signal } from '../ports/index.ts';
import { type BetRecord, holdsMoney, isInDoubt, LONGEST_HOLD_MS, pendingBet, sameTerms, unknownBet } from './bet.ts';
import { merge } from './merge.ts';

/** Where moves of bets that have no reference are indexed. */
const NO_REF = '';
const NO_BETS: BetRecord[] = [];

interface Entry {
  bet: BetRecord;
  /** The ledger's revision when this bet last changed. */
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
export class Ledger {
  /** Rises with each change. */
  revision = 0;
  readonly betChanged = new Signal<[bet: BetRecord, before: BetRecord | undefined]>();
  readonly marketSettled = new Signal<[marketId: string]>();
  /** When each settled market was found closed. */
  readonly settledAt = new Map<string, number>();
  private readonly core: Core;
  private readonly entries = new Map<string, Entry>();
  private readonly byBetId = new Map<string, string>();
  private readonly byOrderRef = new Map<string, Set<string>>();
  private readonly byMarket = new Map<string, Set<string>>();
  private readonly lists = new Map<string, BetRecord[]>();

  constructor(core: Core) {
    this.core = core;
  }

  restore(saved: Saved): void {
    for (const { marketId, at } of saved.settled) this.settledAt.set(marketId, at);
    for (const bet of sortBy(saved.bet, ({ sentAt }) => sentAt)) {
      // The app died between the write and the reply, so it may have been sent.
      const interrupted = bet.state === 'PENDING';
      const sentBy = bet.sentAt + LONGEST_HOLD_MS;
      // A request can outlive the app that sent it.
      const timedOutBy = sentBy + ORDER_TIMEOUT_MS + bet.delayMs;
      this.index(interrupted ? unknownBet(bet, 'INTERRUPTED', sentBy, timedOutBy) : { ...bet, changing: undefined });
    }
  }

  get(id: string): BetRecord | undefined {
    return this.entries.get(id)?.bet;
  }

  marketIds(): string[] {
    return [...this.byMarket.keys()];
  }

  /** Oldest first. The array keeps its identity until one of the market's bets changes. */
  inMarket(marketId: string): BetRecord[] {
    if (!this.byMarket.has(marketId)) return NO_BETS;
    let bets = this.lists.get(marketId);
    if (!bets) {
      bets = this.all(this.byMarket.get(marketId)).sort((a, b) => a.placedAt - b.placedAt);
      this.lists.set(marketId, bets);
    }
    return bets;
  }

  /** An order and whatever it became by being moved. */
  withOrderRef(orderRef: string): BetRecord[] {
    return this.all(this.byOrderRef.get(orderRef));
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
    removeFrom(this.byOrderRef, bet.orderRef ?? NO_REF, bet.id);
    removeFrom(this.byMarket, bet.marketId, bet.id);
    this.lists.delete(bet.marketId);
    this.core.store.put('bet', bet.id, null);
    this.core.changed.emit(bet.marketId);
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

  /** Takes in a report. For a read, `askedAt` is the ledger's revision when the read began. */
  report(order: Order, askedAt = -1): BetRecord {
    const known = this.find(order);
    const current = known !== undefined && (this.entries.get(known.id) as Entry).revision <= askedAt;
    const bet = merge(known ?? this.adopt(order), order, current);
    this.put(bet);
    return this.get(bet.id) as BetRecord;
  }

  /** An order that was adopted turns out to be this unanswered bet, so the two become one. */
  claim(bet: BetRecord, adopted: BetRecord): void {
    const { cancelledBy, presumed, sizeMatched, sizeVoided } = adopted;
    this.remove(adopted);
    // Its fills and voids are not news a second time.
    this.write({ ...merge(bet, adopted as Order, true), cancelledBy, presumed }, { ...bet, sizeMatched, sizeVoided });
  }

  private write(next: BetRecord, before: BetRecord | undefined): void {
    const bet = holdsMoney(next) || (before && !holdsMoney(before)) ? next : { ...next, endedAt: this.core.now() };
    this.index(bet);
    this.core.store.put('bet', bet.id, bet);
    this.betChanged.emit(bet, before);
  }

  /** A bet from the exchange's own site has no reference, so when we move one, only its terms tell the new bet. */
  private findMoved(order: Order): BetRecord | undefined {
    return this.all(this.byOrderRef.get(NO_REF)).find((bet) => isInDoubt(bet) && sameTerms(bet, order));
  }

  /** A bet placed elsewhere, or one of ours that was moved elsewhere and so keeps its part. */
  private adopt(order: Order): BetRecord {
    const [original] = order.orderRef === undefined ? [] : this.withOrderRef(order.orderRef);
    const { purpose = 'external', parentId, coverRatio } = original ?? {};
    return pendingBet({ ...order, id: `bet-${order.betId}`, purpose, parentId, coverRatio }, this.core.now(), 0);
  }

  private index(bet: BetRecord): void {
    if (!this.entries.has(bet.id)) {
      addTo(this.byMarket, bet.marketId, bet.id);
      if (bet.orderRef !== undefined || isInDoubt(bet)) addTo(this.byOrderRef, bet.orderRef ?? NO_REF, bet.id);
    }
    this.entries.set(bet.id, { bet, revision: ++this.revision });
    if (bet.betId !== undefined) this.byBetId.set(bet.betId, bet.id);
    this.lists.delete(bet.marketId);
    this.core.changed.emit(bet.marketId);
  }

  private all(ids: Iterable<string> = []): BetRecord[] {
    return Array.from(ids, (id) => (this.entries.get(id) as Entry).bet);
  }
}

import type { Market, MarketBook, Money } from '@greenbook/domain';
import { type PlaceInstruction, Signal, type VenueEvent } from '@greenbook/engine/ports';
import type { PaperParts } from './api.ts';
import type { Bet } from './bet.ts';
import { Ledger } from './ledger.ts';
import { MarketDesk } from './market-desk.ts';
import { deskRecord, RecordWriter, type Saved } from './records.ts';
import { bookResult, decides, type Result, runsResult, settle, VOID_RESULT } from './settlement.ts';
import { noteTime, resight, type Sighting, sight } from './sighting.ts';
import { WatchList } from './watch-list.ts';

const KEEP_ENDED_BETS_MS = 86_400_000;

/** The exchange's state. It follows the source, and every change leaves through `commit`. */
export class Floor {
  readonly desks = new Map<string, MarketDesk>();
  readonly ledger: Ledger;
  readonly writer: RecordWriter;
  readonly watchList: WatchList;
  readonly bookChanged = new Signal<[marketId: string]>();
  readonly reported = new Signal<[VenueEvent]>();
  readonly accountChanged = new Signal();
  private readonly parts: PaperParts;
  /** Of markets without bets too: a goal before the first bet makes an older version stale. */
  private readonly sightings = new Map<string, Sighting>();

  constructor(parts: PaperParts, saved: Saved) {
    this.parts = parts;
    this.writer = new RecordWriter(parts.journal);
    this.ledger = new Ledger(saved, parts.startingBalance, this.writer);
    this.watchList = new WatchList(parts.source, (marketId) => this.loseSight(marketId));
    for (const desk of saved.desks) {
      this.desks.set(desk.market.marketId, desk);
      this.sightings.set(desk.market.marketId, desk.sighting);
    }
  }

  /** Picks up the saved markets. One with only ended bets is not watched to its close, so it is cleared by age. */
  resume(): void {
    const keepFrom = this.parts.clock.now() - KEEP_ENDED_BETS_MS;
    const live = [...this.desks.values()].filter((desk) => desk.isLive());
    for (const desk of this.desks.values()) {
      const stale = !desk.isLive() && [...desk.bets.values()].every(({ order }) => order.placedAt < keepFrom);
      if (stale) this.drop(desk);
    }
    this.watchList.keep(live.map(({ market }) => market.marketId));
    for (const { market } of live) this.follow(market.marketId);
  }

  /** Applies the source's present book. Doing so twice changes nothing. */
  follow(marketId: string): void {
    const { source, clock } = this.parts;
    const book = source.book(marketId);
    if (!book) return this.loseSight(marketId);
    const last = this.sightings.get(marketId);
    // A whole suspension can fall between two polls.
    if (last?.version !== book.version && source.freshness(marketId)?.source === 'poll') this.loseSight(marketId);
    const desk = this.desks.get(marketId);
    if (desk) noteTime(desk.sighting, desk.market, book, clock.now());
    const happenings = last && resight(last, book);
    if (!last) this.sightings.set(marketId, sight(book));
    if (!desk) {
      if (book.status === 'CLOSED') this.sightings.delete(marketId);
      return;
    }
    desk.update(book, happenings);
    if (book.status === 'CLOSED') return this.close(desk, book);
    const bets = desk.takeChanges();
    if (happenings || bets.length > 0) void this.save(desk, bets);
  }

  openDesk(market: Market, book: MarketBook): MarketDesk {
    const { marketId } = market;
    const sighting = this.sightings.get(marketId) ?? sight(book);
    this.sightings.set(marketId, sighting);
    noteTime(sighting, market, book, this.parts.clock.now());
    const desk = this.desks.get(marketId) ?? new MarketDesk(market, sighting, this.parts.account.stakeRules);
    this.desks.set(marketId, desk);
    return desk;
  }

  findBet(betId: string): { desk: MarketDesk; bet: Bet } | undefined {
    for (const desk of this.desks.values()) {
      const bet = desk.bets.get(betId);
      if (bet) return { desk, bet };
    }
    return undefined;
  }

  exposure(): Money {
    let total = 0;
    for (const desk of this.desks.values()) total += desk.exposure();
    return total;
  }

  affords(desk: MarketDesk, instructions: PlaceInstruction[]): boolean {
    const rise = desk.exposureWith(instructions) - desk.exposure();
    return rise <= 0 || rise <= this.ledger.balance - this.exposure();
  }

  /** Shows, saves and reports what a call has done to a desk. */
  commit(desk: MarketDesk): Promise<void> {
    const bets = desk.takeChanges();
    if (bets.length === 0) return Promise.resolve();
    const saved = this.save(desk, bets);
    this.bookChanged.emit(desk.market.marketId);
    return saved;
  }

  async settle(desk: MarketDesk, result: Result): Promise<void> {
    const { marketId } = desk.market;
    const bets = [...desk.bets.values()];
    for (const bet of bets) desk.end(bet, 'sizeLapsed');
    if (result === VOID_RESULT) for (const bet of bets) desk.void(bet);
    const orders = desk.takeChanges().map(({ order }) => ({ ...order }));
    const closedAt = this.parts.closesAt?.(marketId) ?? desk.sighting.closedAt ?? Infinity;
    const settledAt = Math.min(this.parts.clock.now(), closedAt);
    if (bets.length > 0) this.ledger.post(settle(desk.market, bets, result, this.parts.account, settledAt));
    this.drop(desk);
    await this.flush();
    if (orders.length > 0) this.reported.emit({ type: 'orders', orders });
    if (bets.length > 0) this.reported.emit({ type: 'marketClosed', marketId });
    this.accountChanged.emit();
  }

  drop(desk: MarketDesk): void {
    const { marketId } = desk.market;
    for (const betId of desk.bets.keys()) this.writer.put('bet', betId, null);
    if (desk.saved) for (const kind of ['market', 'desk'] as const) this.writer.put(kind, marketId, null);
    this.desks.delete(marketId);
    this.watchList.release(marketId);
  }

  async flush(): Promise<void> {
    const wasFailing = this.writer.failing;
    await this.writer.flush();
    if (this.writer.failing !== wasFailing) this.accountChanged.emit();
  }

  private close(desk: MarketDesk, book: MarketBook): void {
    const { market } = desk;
    const runs = market.kind === 'LINE' ? this.parts.lineResult?.(market.marketId) : undefined;
    const result = runs === undefined ? bookResult(market, book, desk.sighting.numberOfWinners) : runsResult(runs);
    const bets = [...desk.bets.values()];
    if (decides(result, bets)) {
      this.sightings.delete(market.marketId);
      return void this.settle(desk, result);
    }
    for (const bet of bets) desk.end(bet, 'sizeLapsed');
    void this.commit(desk);
    if (market.kind !== 'LINE' || desk.awaitsResult) return;
    desk.awaitsResult = true;
    void this.save(desk, []);
    this.accountChanged.emit();
  }

  /** A report waits for the journal, so that nobody hears of a bet that a restart would forget. */
  private async save(desk: MarketDesk, bets: Bet[]): Promise<void> {
    if (desk.bets.size === 0) return;
    const { marketId } = desk.market;
    if (!desk.saved) this.writer.put('market', marketId, JSON.stringify(desk.market));
    desk.saved = true;
    this.writer.put('desk', marketId, JSON.stringify(deskRecord(desk)));
    for (const bet of bets) this.writer.put('bet', bet.order.betId, JSON.stringify(bet));
    const orders = bets.map(({ order }) => ({ ...order }));
    const flushed = this.flush().then(() => {
      if (orders.length > 0) this.reported.emit({ type: 'orders', orders });
    });
    if (desk.isLive()) this.watchList.keep([marketId]);
    else this.watchList.release(marketId);
    await flushed;
  }

  private loseSight(marketId: string): void {
    const sighting = this.sightings.get(marketId);
    if (sighting) sighting.interrupted = true;
  }
}

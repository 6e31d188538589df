import type { Market, MarketBook, Money } from '@greenbook/domain';
import { type PlaceInstruction, Signal, type VenueEvent } from '@greenbook/engine/ports';
import type { PaperParts } from './api.ts';
import type { Bet } from './bet.ts';
import { type LastSeen, lastSeenOf, noteTime, updateLastSeen } from './last-seen.ts';
import { PaperMarket } from './paper-market.ts';
import { matchingRecord, RecordWriter, type Saved } from './records.ts';
import { decides, type Result, resultOf, settle, VOID_RESULT } from './settlement.ts';
import { Statement } from './statement.ts';
import { WatchList } from './watch-list.ts';

const KEEP_ENDED_BETS_MS = 86_400_000;

/** The exchange's state. It follows the source, and every change leaves through `commit`. */
export class ExchangeState {
  readonly markets = new Map<string, PaperMarket>();
  readonly statement: Statement;
  readonly writer: RecordWriter;
  readonly watchList: WatchList;
  readonly bookChanged = new Signal<[marketId: string]>();
  readonly reported = new Signal<[VenueEvent]>();
  readonly accountChanged = new Signal();
  private readonly parts: PaperParts;
  /** Of markets without bets too: a goal before the first bet makes an older version stale. */
  private readonly lastSeen = new Map<string, LastSeen>();

  constructor(parts: PaperParts, saved: Saved) {
    this.parts = parts;
    this.writer = new RecordWriter(parts.journal);
    this.statement = new Statement(saved, parts.startingBalance, this.writer);
    this.watchList = new WatchList(parts.source, (marketId) => this.markInterrupted(marketId));
    for (const paperMarket of saved.markets) {
      this.markets.set(paperMarket.market.marketId, paperMarket);
      this.lastSeen.set(paperMarket.market.marketId, paperMarket.lastSeen);
    }
  }

  /** Picks up the saved markets. One with only ended bets is not watched to its close, so it is cleared by age. */
  resume(): void {
    const keepFrom = this.parts.clock.now() - KEEP_ENDED_BETS_MS;
    const live = [...this.markets.values()].filter((paperMarket) => paperMarket.isLive());
    for (const paperMarket of this.markets.values()) {
      const stale =
        !paperMarket.isLive() && [...paperMarket.bets.values()].every(({ order }) => order.placedAt < keepFrom);
      if (stale) this.drop(paperMarket);
    }
    this.watchList.keep(live.map(({ market }) => market.marketId));
    for (const { market } of live) this.follow(market.marketId);
  }

  /** Applies the source's present book. Doing so twice changes nothing. */
  follow(marketId: string): void {
    const { source, clock } = this.parts;
    const book = source.book(marketId);
    if (!book) return this.markInterrupted(marketId);
    const last = this.lastSeen.get(marketId);
    // A whole suspension can fall between two polls.
    if (last?.version !== book.version && source.freshness(marketId)?.source === 'poll') this.markInterrupted(marketId);
    const paperMarket = this.markets.get(marketId);
    if (paperMarket) noteTime(paperMarket.lastSeen, paperMarket.market, book, clock.now());
    const events = last && updateLastSeen(last, book);
    if (!last) this.lastSeen.set(marketId, lastSeenOf(book));
    if (!paperMarket) {
      if (book.status === 'CLOSED') this.lastSeen.delete(marketId);
      return;
    }
    paperMarket.update(book, events);
    if (book.status === 'CLOSED') return this.close(paperMarket, book);
    // A market can open again after it has closed.
    if (paperMarket.awaited) {
      paperMarket.awaited = undefined;
      this.accountChanged.emit();
    }
    const bets = paperMarket.takeChanges();
    if (events || bets.length > 0) void this.save(paperMarket, bets);
  }

  openMarket(market: Market, book: MarketBook): PaperMarket {
    const { marketId } = market;
    const lastSeen = this.lastSeen.get(marketId) ?? lastSeenOf(book);
    this.lastSeen.set(marketId, lastSeen);
    noteTime(lastSeen, market, book, this.parts.clock.now());
    const paperMarket = this.markets.get(marketId) ?? new PaperMarket(market, lastSeen, this.parts.account.stakeRules);
    this.markets.set(marketId, paperMarket);
    return paperMarket;
  }

  findBet(betId: string): { paperMarket: PaperMarket; bet: Bet } | undefined {
    for (const paperMarket of this.markets.values()) {
      const bet = paperMarket.bets.get(betId);
      if (bet) return { paperMarket, bet };
    }
    return undefined;
  }

  exposure(): Money {
    let total = 0;
    for (const paperMarket of this.markets.values()) total += paperMarket.exposure();
    return total;
  }

  affords(paperMarket: PaperMarket, instructions: PlaceInstruction[]): boolean {
    const rise = paperMarket.exposureWith(instructions) - paperMarket.exposure();
    return rise <= 0 || rise <= this.statement.balance - this.exposure();
  }

  /** Shows, saves and reports what a call has done to a market. */
  commit(paperMarket: PaperMarket): Promise<void> {
    const bets = paperMarket.takeChanges();
    if (bets.length === 0) return Promise.resolve();
    const saved = this.save(paperMarket, bets);
    this.bookChanged.emit(paperMarket.market.marketId);
    return saved;
  }

  async settle(paperMarket: PaperMarket, result: Result): Promise<void> {
    const { marketId } = paperMarket.market;
    const bets = [...paperMarket.bets.values()];
    for (const bet of bets) paperMarket.lapse(bet);
    if (result === VOID_RESULT) for (const bet of bets) paperMarket.void(bet);
    const orders = paperMarket.takeChanges().map(({ order }) => ({ ...order }));
    const closedAt = this.parts.closesAt?.(marketId) ?? paperMarket.lastSeen.closedAt ?? Infinity;
    const settledAt = Math.min(this.parts.clock.now(), closedAt);
    if (bets.length > 0) this.statement.post(settle(paperMarket.market, bets, result, this.parts.account, settledAt));
    this.drop(paperMarket);
    await this.flush();
    if (orders.length > 0) this.reported.emit({ type: 'orders', orders });
    if (bets.length > 0) this.reported.emit({ type: 'marketClosed', marketId });
    this.accountChanged.emit();
  }

  drop(paperMarket: PaperMarket): void {
    const { marketId } = paperMarket.market;
    for (const betId of paperMarket.bets.keys()) this.writer.put('bet', betId, null);
    if (paperMarket.saved) for (const kind of ['market', 'desk'] as const) this.writer.put(kind, marketId, null);
    this.markets.delete(marketId);
    this.watchList.release(marketId);
  }

  async flush(): Promise<void> {
    const wasFailing = this.writer.failing;
    await this.writer.flush();
    if (this.writer.failing !== wasFailing) this.accountChanged.emit();
  }

  private close(paperMarket: PaperMarket, book: MarketBook): void {
    const { market } = paperMarket;
    const { result, awaited } = resultOf(market, book, paperMarket.lastSeen.numberOfWinners, this.parts);
    const bets = [...paperMarket.bets.values()];
    if (decides(result, bets)) {
      this.lastSeen.delete(market.marketId);
      return void this.settle(paperMarket, result);
    }
    for (const bet of bets) paperMarket.lapse(bet);
    void this.commit(paperMarket);
    const asked = paperMarket.awaited !== undefined;
    paperMarket.awaited = awaited;
    if (!awaited || asked) return;
    void this.save(paperMarket, []);
    this.accountChanged.emit();
  }

  /** A report waits for the journal, so that nobody hears of a bet that a restart would forget. */
  private async save(paperMarket: PaperMarket, bets: Bet[]): Promise<void> {
    if (paperMarket.bets.size === 0) return;
    const { marketId } = paperMarket.market;
    if (!paperMarket.saved) this.writer.put('market', marketId, JSON.stringify(paperMarket.market));
    paperMarket.saved = true;
    this.writer.put('desk', marketId, JSON.stringify(matchingRecord(paperMarket)));
    for (const bet of bets) this.writer.put('bet', bet.order.betId, JSON.stringify(bet));
    const orders = bets.map(({ order }) => ({ ...order }));
    const flushed = this.flush().then(() => {
      if (orders.length > 0) this.reported.emit({ type: 'orders', orders });
    });
    if (paperMarket.isLive()) this.watchList.keep([marketId]);
    else this.watchList.release(marketId);
    await flushed;
  }

  private markInterrupted(marketId: string): void {
    const lastSeen = this.lastSeen.get(marketId);
    if (lastSeen) lastSeen.interrupted = true;
  }
}

import type { MarketBook } from '@greenbook/domain';
import type { Freshness } from '@greenbook/engine/ports';
import { Timer } from '@greenbook/engine/ports';
import { currencyRates } from '../account.ts';
import type { CachedMarket } from '../decoder/cached-market.ts';
import { MarketCache } from '../decoder/market-cache.ts';
import type { ChangeMessage } from '../decoder/messages.ts';
import { nextRevision } from '../decoder/revision.ts';
import type { BetfairLink } from '../link.ts';
import type { Reader, Subscription } from '../stream/subscription.ts';
import { type Quote, staleAfter } from './freshness.ts';
import { CROSS_MATCHED_LEVELS } from './market-book.ts';

const MARKET_LIMIT = 200;
/** Two missed heartbeats hand over to polling before a price turns stale. */
const HEARTBEAT_MS = 2000;
/** A new request ends the old one's heartbeats. Books unconfirmed for this long are polled until its image is whole. */
const IMAGE_OVERDUE_MS = 3000;
const RATE_REFRESH_MS = 3_600_000;
const RATE_RETRY_MS = 10_000;

/** Volumes are summed from the traded ladder, which spares the bytes of EX_TRADED_VOL. */
const REAL_OFFERS = { fields: ['EX_MARKET_DEF', 'EX_ALL_OFFERS', 'EX_TRADED', 'EX_LTP', 'SP_PROJECTED'] };
const WITH_VIRTUAL = { fields: [...REAL_OFFERS.fields, 'EX_BEST_OFFERS_DISP'], ladderLevels: CROSS_MATCHED_LEVELS };

export interface StreamEvents {
  onBook(book: MarketBook, freshness: Freshness): void;
  /** The set of markets that the stream holds, or their freshness, has changed. */
  onCoverage(): void;
  /** No book from the stream can be trusted. */
  onCorrupt(): void;
}

/** The market subscription, and the books that it keeps. */
export class StreamedBooks implements Reader {
  private readonly link: BetfairLink;
  private readonly currency: string;
  private readonly events: StreamEvents;
  private readonly subscription: Subscription;
  private readonly rateTimer: Timer;
  private readonly imageTimer: Timer;
  private imageOverdue = false;
  private rate: number | undefined;
  private limit = MARKET_LIMIT;
  private watched: readonly string[] = [];
  private requested = '';
  /** A delayed key's stream moves once in three minutes, where a poll can be a second old. */
  private conflated = false;
  /** Markets that are not cross-matched. Their virtual levels only repeat the real ones, at a third of the data. */
  private unvirtual = new Set<string>();
  private cache = new MarketCache();
  /** A new object each time the stream catches up, so that a book left behind goes on ageing. */
  private freshness: Freshness = { confirmedAt: 0, staleAt: 0, delayed: false, source: 'stream' };

  constructor(link: BetfairLink, currency: string, events: StreamEvents) {
    this.link = link;
    this.currency = currency;
    this.events = events;
    this.subscription = link.stream.add('mcm', this);
    this.rateTimer = new Timer(link.parts.clock);
    this.imageTimer = new Timer(link.parts.clock);
    link.stirred.on(() => {
      if (link.closed) for (const timer of [this.rateTimer, this.imageTimer]) timer.clear();
    });
    if (currency === 'GBP') this.rate = 1;
    else if (link.parts.openSocket) void this.readRate();
  }

  /** Whether an image is on its way, so that a poll now would be wasted. */
  get expected(): boolean {
    return !this.conflated && !this.imageOverdue && this.link.stream.promising && !this.subscription.settled;
  }

  watch(marketIds: readonly string[]): void {
    this.watched = marketIds;
    const wanted = this.rate === undefined || this.conflated ? [] : marketIds.slice(0, this.limit).sort();
    const virtual = wanted.some((marketId) => !this.unvirtual.has(marketId));
    const requested = `${this.rate} ${virtual} ${wanted.join()}`;
    if (requested === this.requested) return;
    this.requested = requested;
    this.subscription.request =
      wanted.length === 0
        ? undefined
        : {
            op: 'marketSubscription',
            marketFilter: { marketIds: wanted },
            marketDataFilter: virtual ? WITH_VIRTUAL : REAL_OFFERS,
            heartbeatMs: HEARTBEAT_MS,
          };
    if (this.subscription.live) this.awaitImage();
    this.link.stream.sync();
  }

  /** Undefined unless the stream is live and has defined the market. */
  quote(marketId: string): Quote | undefined {
    const market = this.cache.markets.get(marketId);
    const live = this.subscription.live && !this.subscription.delayed && !this.imageOverdue;
    return live && market?.definition ? { book: market.book, freshness: this.freshness } : undefined;
  }

  /** The exchange has stopped delaying prices, as it does once an account is funded. */
  undelayed(): void {
    this.conflated = false;
    this.watch(this.watched);
  }

  clear(): void {
    this.cache = new MarketCache(this.rate);
  }

  apply(message: ChangeMessage, live: boolean): void {
    const changed = this.cache.apply(message);
    if (!live) return;
    if (this.confirm()) this.events.onCoverage();
    for (let i = 0; i < changed.length; i++) {
      const { book } = changed[i] as CachedMarket;
      this.events.onBook(book, this.freshness);
      if (book.crossMatching && this.unvirtual.size > 0 && this.unvirtual.delete(book.marketId))
        this.watch(this.watched);
    }
  }

  caughtUp(): void {
    this.imageOverdue = false;
    this.conflated = this.subscription.delayed;
    this.unvirtual = new Set();
    this.freshness = { ...this.freshness };
    this.confirm();
    // Polls may have shown other books meanwhile.
    const revision = nextRevision();
    for (const { book } of this.cache.markets.values()) {
      book.revision = revision;
      for (const runner of book.runners) runner.revision = revision;
      if (!book.crossMatching) this.unvirtual.add(book.marketId);
    }
    this.watch(this.watched);
    this.events.onCoverage();
  }

  lost(corrupt: boolean): void {
    if (corrupt) this.events.onCorrupt();
    this.events.onCoverage();
  }

  overLimit(): void {
    this.limit = Math.floor(Math.min(this.limit, this.watched.length) / 2);
    this.watch(this.watched);
    this.events.onCoverage();
  }

  private awaitImage(): void {
    const leftMs = (): number => this.freshness.confirmedAt + IMAGE_OVERDUE_MS - this.link.parts.clock.now();
    this.imageTimer.set(leftMs(), () => {
      if (this.subscription.settled || this.subscription.request === undefined) return;
      if (leftMs() > 0) return this.awaitImage();
      this.imageOverdue = true;
      this.events.onCoverage();
    });
  }

  /** True if the books have turned stale, or fresh again. */
  private confirm(): boolean {
    const { freshness, subscription } = this;
    const { heardAt, lagMs, heartbeatMs, late } = subscription;
    const wasStale = freshness.staleAt <= heardAt;
    if (!late) freshness.confirmedAt = heardAt - lagMs;
    freshness.staleAt = late ? freshness.confirmedAt : staleAfter(freshness.confirmedAt, heartbeatMs);
    return wasStale !== late;
  }

  /** The stream's sizes are in pounds, so without a rate it is left to polling. */
  private async readRate(): Promise<void> {
    const rates = await this.link.read('lookUp', currencyRates).catch(() => []);
    if (this.link.closed) return;
    const rate = rates.find(({ currencyCode, rate }) => currencyCode === this.currency && rate > 0)?.rate;
    this.rateTimer.set(rate === undefined ? RATE_RETRY_MS : RATE_REFRESH_MS, () => void this.readRate());
    this.rate = rate ?? this.rate;
    this.watch(this.watched);
  }
}

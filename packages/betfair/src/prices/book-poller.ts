import type { MarketBook } from '@greenbook/domain';
import type { Freshness } from '@greenbook/engine/ports';
import { backOffMs, Timer } from '@greenbook/engine/ports';
import { sortBy } from 'remeda';
import type { BetfairLink } from '../link.ts';
import { staleAfter } from './freshness.ts';
import { CROSS_MATCHED_LEVELS, listMarketBook, type PolledBook, toBook } from './market-book.ts';

/** Full depth with traded volume weighs 32 of a request's 200 points. */
const MARKETS_A_CALL = 6;
/** The exchange allows five calls a second for one market. */
const CALL_GAP_MS = 200;
const LONGEST_BACK_OFF_MS = 4000;
/** For a market that is settled, or that the exchange does not know. */
const IDLE_GAP_MS = 30_000;

/** The exchange works out a projected starting price about once a minute. */
const PROJECTION_GAP_MS = 30_000;

export const FULL_DEPTH = { priceData: ['EX_ALL_OFFERS', 'EX_TRADED'], virtualise: false };
export const CROSS_MATCHED = {
  priceData: ['EX_BEST_OFFERS'],
  exBestOffersOverrides: { bestPricesDepth: CROSS_MATCHED_LEVELS },
  virtualise: true,
};
/** A delayed key gets three levels and no more. */
export const DELAYED_DEPTH = { priceData: ['EX_BEST_OFFERS', 'EX_TRADED'], virtualise: false };
export const STARTING_PRICES = { priceData: ['SP_AVAILABLE', 'SP_TRADED'] };

interface Polled {
  marketId: string;
  /** No sooner than this, while the stream is given its chance. */
  notBefore: number;
  askedAt: number;
  inFlight: boolean;
  failures: number;
  crossMatching: boolean;
  idle: boolean;
  /** The reply that holds its starting prices, or until the off their projections. */
  atTheOff?: PolledBook;
  projectedAt?: number;
}

/** Polls the markets that the stream does not hold. The first few have their own loop, so a long list cannot slow them. */
export class BookPoller {
  private readonly link: BetfairLink;
  private readonly currencyCode: string;
  private readonly onBook: (book: MarketBook, freshness: Freshness) => void;
  private readonly loops: { from: number; to: number; busy: boolean; timer: Timer }[];
  private markets = new Map<string, Polled>();
  private delayed = false;

  constructor(link: BetfairLink, currencyCode: string, onBook: (book: MarketBook, freshness: Freshness) => void) {
    this.link = link;
    this.currencyCode = currencyCode;
    this.onBook = onBook;
    this.loops = [
      { from: 0, to: MARKETS_A_CALL, busy: false, timer: new Timer(link.parts.clock) },
      { from: MARKETS_A_CALL, to: Infinity, busy: false, timer: new Timer(link.parts.clock) },
    ];
    link.stirred.on(() => {
      for (const market of this.markets.values()) market.failures = 0;
      this.run();
    });
  }

  /** Most important first. A market that is new to the list waits `holdOffMs` for its first poll. */
  poll(marketIds: string[], holdOffMs: number): void {
    const notBefore = this.link.parts.clock.now() + holdOffMs;
    const fresh = { notBefore, askedAt: -Infinity, inFlight: false, failures: 0, crossMatching: true, idle: false };
    this.markets = new Map(
      marketIds.map((marketId) => [marketId, this.markets.get(marketId) ?? { marketId, ...fresh }]),
    );
    for (const market of this.markets.values()) market.notBefore = Math.min(market.notBefore, notBefore);
    this.run();
  }

  private gapMs({ crossMatching, idle }: Polled): number {
    return idle ? IDLE_GAP_MS : Math.max(this.link.refreshMs, CALL_GAP_MS * (crossMatching ? 2 : 1));
  }

  private dueAt(market: Polled): number {
    const gapMs = Math.max(this.gapMs(market), backOffMs(market.failures, LONGEST_BACK_OFF_MS));
    return Math.max(market.notBefore, market.askedAt + gapMs);
  }

  private run(): void {
    const now = this.link.parts.clock.now();
    for (const loop of this.loops) {
      loop.timer.clear();
      if (loop.busy || this.link.closed) continue;
      const waiting = [...this.markets.values()].slice(loop.from, loop.to).filter(({ inFlight }) => !inFlight);
      const next = sortBy(waiting, (market) => this.dueAt(market)).slice(0, MARKETS_A_CALL);
      const due = next.filter((market) => this.dueAt(market) <= now);
      if (due.length > 0) {
        loop.busy = true;
        void this.ask(due, now).finally(() => {
          loop.busy = false;
          this.run();
        });
      } else if (next[0]) {
        loop.timer.set(this.dueAt(next[0]) - now, () => this.run());
      }
    }
  }

  private async list(markets: Polled[], priceProjection: object): Promise<Map<string, PolledBook>> {
    const marketIds = markets.map(({ marketId }) => marketId);
    const params = { priceProjection, currencyCode: this.currencyCode };
    const books = marketIds.length === 0 ? [] : await listMarketBook(this.link, 'prices', marketIds, params);
    return new Map(books.map((book) => [book.marketId, book]));
  }

  /** Real offers, then virtual ones. Starting prices never change, so once struck they are read no more. */
  private async read(markets: Polled[]): Promise<[Map<string, PolledBook>, Map<string, PolledBook>]> {
    const crossMatched = markets.filter(({ crossMatching }) => crossMatching);
    const replies = await Promise.all([
      this.list(markets, this.delayed ? DELAYED_DEPTH : FULL_DEPTH),
      this.list(crossMatched, CROSS_MATCHED),
    ]);
    const now = this.link.parts.clock.now();
    const due = markets.filter(({ marketId, atTheOff, projectedAt = -Infinity }) => {
      const book = replies[0].get(marketId);
      if (book?.bspReconciled) return !atTheOff?.bspReconciled;
      return (
        book?.status === 'OPEN' &&
        this.link.startingPriceMarkets.has(marketId) &&
        now - projectedAt >= PROJECTION_GAP_MS
      );
    });
    const books = await this.list(due, STARTING_PRICES).catch(() => undefined);
    for (const market of due)
      Object.assign(market, { projectedAt: now, atTheOff: books?.get(market.marketId) ?? market.atTheOff });
    return replies;
  }

  private async ask(markets: Polled[], now: number): Promise<void> {
    for (const market of markets) Object.assign(market, { askedAt: now, inFlight: true });
    const replies = await this.read(markets).catch(() => undefined);
    for (const market of markets)
      Object.assign(market, { inFlight: false, failures: replies ? 0 : market.failures + 1 });
    if (replies === undefined) return;
    const confirmedAt = this.link.parts.clock.now();
    for (const market of markets) {
      const [real, virtual] = replies.map((books) => books.get(market.marketId));
      market.idle = !real || (real.status === 'CLOSED' && real.runners.every(({ status }) => status !== 'ACTIVE'));
      if (real === undefined || this.markets.get(market.marketId) !== market) continue;
      market.crossMatching = real.crossMatching;
      this.delayed = real.isMarketDataDelayed;
      const staleAt = staleAfter(confirmedAt, this.gapMs(market));
      const freshness: Freshness = { confirmedAt, staleAt, delayed: this.delayed, source: 'poll' };
      this.onBook(toBook(real, virtual, market.atTheOff), freshness);
    }
  }
}

import {
  eventTitle,
  type Market,
  type MarketBook,
  type MarketKind,
  type MarketShape,
  marketShape,
  type RunnerId,
  runnerKey,
  type ShapeMarket,
} from '@greenbook/domain';
import { backOffMs, ExchangeError } from '../ports/index.ts';
import { codeOf } from '../results.ts';
import { batched } from '../runtime/batched.ts';
import type { Context } from '../runtime/context.ts';
import { runnerName } from './runner-name.ts';

/** Until a market's entry arrives, any number of its runners may win, which cannot understate a loss. */
const UNLISTED: ShapeMarket = { kind: 'ODDS', bettingType: 'ODDS', marketType: '', runners: [] };
/** The catalogue can trail the book, so an entry that lacks a runner is asked for again, over about a minute. */
const RELIST_WAITS_MS = [0, 2000, 10_000, 60_000];

/** Catalogue entries. Those of traded markets are journaled, since the exchange stops naming a market once it closes. */
export class Directory {
  /** Replaced on each change. */
  markets: Record<string, Market> = {};
  private readonly context: Context;
  private readonly fetchWanted = batched(() => this.fetch());
  private readonly wanted = new Set<string>();
  /** Asked for in the background: on the way, or unknown to the catalogue. */
  private readonly asked = new Set<string>();
  private readonly kept = new Set<string>();
  private readonly usedAt = new Map<string, number>();
  /** How many runners each market's book had when it was last held against its entry. */
  private readonly compared = new Map<string, number>();
  private failures = 0;

  constructor(context: Context) {
    this.context = context;
  }

  restore(markets: Market[]): void {
    for (const { marketId } of markets) this.kept.add(marketId);
    this.add(markets);
  }

  get(marketId: string): Market | undefined {
    return this.markets[marketId];
  }

  /** Rejects with an ExchangeError. */
  async load(marketId: string): Promise<Market | undefined> {
    this.usedAt.set(marketId, this.context.now());
    if (this.get(marketId)) return this.get(marketId);
    this.wanted.add(marketId);
    await Promise.resolve();
    const fault = await this.fetchWanted();
    if (fault && !this.get(marketId)) throw new ExchangeError(fault);
    return this.get(marketId);
  }

  /** Fetches the entry in the background, with the others of this turn, until it has an answer. */
  need(marketId: string): void {
    this.usedAt.set(marketId, this.context.now());
    if (this.get(marketId) || this.asked.has(marketId)) return;
    this.asked.add(marketId);
    this.wanted.add(marketId);
    void Promise.resolve().then(this.fetchWanted);
  }

  /** Resolves once everything needed so far has been asked for. */
  async catchUp(): Promise<void> {
    await this.fetchWanted();
  }

  keep(marketId: string): void {
    const market = this.get(marketId);
    if (!market) return this.need(marketId);
    if (this.kept.has(marketId)) return;
    this.kept.add(marketId);
    this.context.store.put('market', marketId, market);
  }

  /** Runners can join a market after its entry was fetched. This is on the price path: mostly one look-up. */
  compare({ marketId, runners }: MarketBook): void {
    if (this.compared.get(marketId) === runners.length || !this.get(marketId)) return;
    this.compared.set(marketId, runners.length);
    this.relist(marketId, 0);
  }

  /** Drops the entries that nothing uses, and that nothing has asked for since `before`. */
  prune(isUsed: (marketId: string) => boolean, before: number): void {
    const dropped = [...this.usedAt].filter(([marketId, at]) => at <= before && !isUsed(marketId));
    if (dropped.length === 0) return;
    this.markets = { ...this.markets };
    for (const [marketId] of dropped) {
      delete this.markets[marketId];
      for (const index of [this.usedAt, this.asked, this.wanted, this.compared]) index.delete(marketId);
      if (this.kept.delete(marketId)) this.context.store.put('market', marketId, null);
    }
    this.context.queue.changed();
  }

  kind(marketId: string): MarketKind {
    return (this.get(marketId) ?? UNLISTED).kind;
  }

  shape(marketId: string): MarketShape {
    return marketShape(this.get(marketId) ?? UNLISTED, this.context.ports.feed.book(marketId));
  }

  marketName(marketId: string): string {
    const market = this.get(marketId);
    return market ? `${eventTitle(market, this.context.ports.format)}, ${market.name}` : `Market ${marketId}`;
  }

  runnerName(marketId: string, id: RunnerId): string {
    return runnerName(this.get(marketId), id);
  }

  private add(markets: Market[]): void {
    if (markets.length === 0) return;
    this.markets = { ...this.markets, ...Object.fromEntries(markets.map((market) => [market.marketId, market])) };
    for (const { marketId } of markets) {
      this.usedAt.set(marketId, this.context.now());
      this.context.queue.changed(marketId);
      const book = this.context.ports.feed.book(marketId);
      if (book) this.compare(book);
    }
  }

  private relist(marketId: string, tries: number): void {
    const { ports, timers, store } = this.context;
    const listed = new Set(this.get(marketId)?.runners.map(runnerKey));
    const lacking = ports.feed
      .book(marketId)
      ?.runners.some(({ key, status }) => status === 'ACTIVE' && !listed.has(key));
    const waitMs = RELIST_WAITS_MS[tries];
    if (!lacking || waitMs === undefined) return;
    const ask = async (): Promise<void> => {
      const [market] = await ports.catalogue.getMarkets([marketId]).catch(() => []);
      if (!this.get(marketId) || this.context.phase === 'stopped') return;
      if (market) this.add([market]);
      if (market && this.kept.has(marketId)) store.put('market', marketId, market);
      this.relist(marketId, tries + 1);
    };
    timers.after(`relist:${marketId}`, waitMs, () => void ask());
  }

  private async fetch(): Promise<string | undefined> {
    const marketIds = [...this.wanted].filter((marketId) => !this.get(marketId));
    this.wanted.clear();
    if (marketIds.length === 0) return undefined;
    try {
      this.add(await this.context.ports.catalogue.getMarkets(marketIds));
      this.failures = 0;
      return undefined;
    } catch (error) {
      for (const marketId of marketIds) if (this.asked.has(marketId)) this.wanted.add(marketId);
      this.context.timers.after('catalogue', backOffMs(++this.failures), () => void this.fetchWanted());
      return codeOf(error);
    }
  }
}

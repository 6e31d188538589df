import { type CachedMarket, MarketCache, type MarketDefinition } from '@greenbook/betfair/decoder';
import { bestPrice, type Market } from '@greenbook/domain';
import { recordedMarket, type TimedMessage } from '@greenbook/simulator';
import { tradesMarket, watchLeadMs } from '@greenbook/strategy';
import { sortBy } from 'remeda';
import type { MarketResult } from '../results.ts';
import type { BacktestSettings } from './settings.ts';
import { StrategyRun } from './strategy-run.ts';

/** An engine starts this long before it is needed, to read its account and find the market. */
const START_UP_MS = 5000;

const DECIDED = ['WINNER', 'LOSER', 'PLACED', 'REMOVED', 'REMOVED_VACANT', 'HIDDEN'];

/** One recorded market, decoded once for all the strategies. Their engines start when they would first watch it. */
export class MarketBacktest {
  /** It has closed, with every runner decided. */
  hasResult = false;
  private readonly marketId: string;
  private readonly settings: BacktestSettings;
  private readonly cache = new MarketCache();
  private readonly leadMs: number;
  private cached: CachedMarket | undefined;
  private definition: MarketDefinition | undefined;
  private market: Market | undefined;
  private wanted = false;
  private startAt = Infinity;
  private runs: StrategyRun[] | undefined;
  private hasFullDepth = false;
  private hasOffers = false;
  private time = 0;
  private messages = 0;

  constructor(marketId: string, settings: BacktestSettings) {
    this.marketId = marketId;
    this.settings = settings;
    this.leadMs = Math.max(...settings.strategies.map(watchLeadMs));
  }

  /** Most messages start nothing that has to be waited for, and then there is no promise. Throws MalformedMessage. */
  play(message: TimedMessage): Promise<void> | undefined {
    // A message stamped earlier than the one before it plays straight after that one.
    const time = Math.max(this.time, message.pt);
    if (this.runs ? this.runs.some((run) => run.clock.nextAt < time) : this.startAt <= time) {
      return this.catchUp(time).then(() => this.apply(message, time));
    }
    return this.apply(message, time);
  }

  async finish(): Promise<MarketResult | 'filteredOut' | 'undefined'> {
    const { market, marketId, messages, hasOffers } = this;
    if (!market) return 'undefined';
    if (!this.wanted) return 'filteredOut';
    const trades: MarketResult['trades'] = this.settings.strategies.map(() => null);
    let settled = this.hasResult;
    for (const [index, run] of (this.runs ?? []).entries()) {
      const ended = await run.finish(market);
      trades[index] = ended.trade;
      settled &&= ended.settled;
    }
    const { startTime, name: marketName } = market;
    return { marketId, eventName: market.event.name, marketName, startTime, messages, settled, hasOffers, trades };
  }

  private async catchUp(time: number): Promise<void> {
    if (!this.runs) await this.start(Math.max(this.startAt, this.time), this.cached);
    for (const run of this.runs ?? []) await run.clock.runUntil(time);
  }

  private apply(message: TimedMessage, time: number): Promise<void> | undefined {
    this.messages++;
    this.time = time;
    const cached = (this.cached = this.cache.apply(message)[0] as CachedMarket);
    if (!this.hasFullDepth) this.useBestOffers(cached);
    if (cached.definition !== this.definition) this.define(cached, time);
    if (this.runs) return this.show(cached, time);
    // This message is what makes the market due, so the engines must not see it before its time.
    return this.startAt <= time ? this.start(time, undefined).then(() => this.show(cached, time)) : undefined;
  }

  private show(cached: CachedMarket, time: number): Promise<void> | undefined {
    let busy = false;
    for (const run of this.runs ?? []) {
      run.show(this.market as Market, cached.book, time);
      busy ||= run.clock.busy;
    }
    return busy ? this.settle() : undefined;
  }

  private async settle(): Promise<void> {
    for (const { clock } of this.runs ?? []) if (clock.busy) await clock.settle();
  }

  private async start(time: number, cached: CachedMarket | undefined): Promise<void> {
    this.runs = [];
    for (const strategy of this.settings.strategies) {
      const run = new StrategyRun(this.market as Market, this.settings, time - START_UP_MS);
      await run.start(strategy, time);
      this.runs.push(run);
    }
    if (cached) await this.show(cached, time);
  }

  private define({ definition, book }: CachedMarket, time: number): void {
    if (!definition) return;
    this.definition = definition;
    const runners = sortBy(definition.runners ?? [], (runner) => runner.sortPriority ?? 0);
    const market = recordedMarket(this.marketId, definition, runners, book.startTime ?? time);
    market.commissionPercent = this.settings.commissionPercent ?? market.commissionPercent;
    this.market = market;
    this.wanted ||= this.settings.strategies.some((strategy) => tradesMarket(strategy, market));
    this.hasResult = book.status === 'CLOSED' && book.runners.every(({ status }) => DECIDED.includes(status));
    if (!this.wanted || book.status === 'CLOSED') this.startAt = Infinity;
    else this.startAt = book.inPlay ? time : market.startTime - this.leadMs;
  }

  /** Some recordings hold only the best few offers, which then stand in for the whole ladder. */
  private useBestOffers({ book }: CachedMarket): void {
    for (const runner of book.runners) {
      this.hasOffers ||= bestPrice(runner, 'BACK') !== undefined || runner.bestToBack.prices.length > 0;
      if (runner.availableToBack === runner.bestToBack) continue;
      if (runner.availableToBack.prices.length + runner.availableToLay.prices.length > 0)
        this.hasFullDepth = this.hasOffers = true;
      else if (runner.bestToBack.prices.length + runner.bestToLay.prices.length > 0) {
        runner.availableToBack = runner.bestToBack;
        runner.availableToLay = runner.bestToLay;
      }
    }
  }
}

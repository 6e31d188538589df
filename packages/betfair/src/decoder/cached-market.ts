import {
  emptyMarketBook,
  emptyRunnerBook,
  fromDecimal,
  type MarketBook,
  type Money,
  type RunnerBook,
  runnerKey,
} from '@greenbook/domain';
import { checkDefinition } from './definition.ts';
import { applyByLevel, applyByPrice, emptyLevelLadder, type LevelLadder, TOO_LARGE, Units } from './ladders.ts';
import {
  MalformedMessage,
  type MarketChange,
  type MarketDefinition,
  type PriceSize,
  type RunnerChange,
} from './messages.ts';

const LOWEST_ODDS = 100;

export interface StreamRunner extends RunnerBook {
  /** `batb` and `batl`: the best real offers, which are all that some recordings hold. */
  bestToBack: LevelLadder;
  bestToLay: LevelLadder;
  virtualToBack: LevelLadder;
  virtualToLay: LevelLadder;
  /** The sum of `traded`. */
  tradedSum: Money;
}

export interface StreamBook extends MarketBook {
  runners: StreamRunner[];
}

/** One market of the stream: its book, changed in place, and the definition last sent for it. */
export class CachedMarket {
  readonly book: StreamBook;
  definition: MarketDefinition | undefined = undefined;
  /** Whether the stream gives the market's volume. Otherwise it is the sum of the runners'. */
  statesVolume = false;
  private readonly units: Units;
  /** By selection id alone where there is no handicap, which saves making a key for each change. */
  private readonly runners = new Map<number | string, StreamRunner>();

  constructor(marketId: string, perPound: number) {
    this.book = { ...emptyMarketBook(marketId), runners: [] };
    this.units = new Units(perPound);
  }

  /** The book and each runner that changed take `revision`. */
  apply(change: MarketChange, revision: number): void {
    const { marketDefinition, rc, tv } = change;
    this.book.revision = revision;
    if (marketDefinition != null) this.define(marketDefinition, revision);
    if (tv != null) {
      this.statesVolume = true;
      this.book.totalMatched = this.units.money(tv);
    }
    if (rc == null) return;
    const { units, runners } = this;
    for (let i = 0; i !== rc.length; i++) {
      const { id, hc, atb, atl, trd, bdatb, bdatl, batb, batl, tv: volume, ltp, spn } = rc[i] as RunnerChange;
      const runner = (hc === undefined && runners.get(id)) || this.runner(id, hc ?? 0);
      runner.revision = revision;
      if (atb != null) applyByPrice(runner.availableToBack, atb, true, units);
      if (atl != null) applyByPrice(runner.availableToLay, atl, false, units);
      if (bdatb != null) applyByLevel(runner.virtualToBack, bdatb, units);
      if (bdatl != null) applyByLevel(runner.virtualToLay, bdatl, units);
      if (batb != null) applyByLevel(runner.bestToBack, batb, units);
      if (batl != null) applyByLevel(runner.bestToLay, batl, units);
      if (trd != null || volume != null) this.trade(runner, trd, volume);
      if (ltp != null) runner.lastTraded = ltp === 0 ? undefined : units.price(ltp);
      if (spn != null)
        runner.projectedPrice = typeof spn === 'number' && spn > 1 && spn <= 1000 ? fromDecimal(spn) : undefined;
    }
  }

  /**
   * A runner's volume is the sum of its traded ladder, unless `tv` states more, as in a recording with no such ladder.
   * In the exchange's historic files it states less: only the prices in its own message.
   */
  private trade(runner: StreamRunner, trd: PriceSize[] | undefined, tv: number | undefined): void {
    const { traded } = runner;
    // Alone among the ladders, an empty `trd` clears.
    if (trd?.length === 0) runner.tradedSum = traded.prices.length = traded.sizes.length = 0;
    else if (trd != null) runner.tradedSum += applyByPrice(traded, trd, false, this.units);
    const matched = tv == null ? runner.tradedSum : Math.max(this.units.money(tv), runner.tradedSum);
    if (!this.statesVolume) this.book.totalMatched += matched - runner.totalMatched;
    runner.totalMatched = matched;
  }

  private runner(id: number | string, handicap: number): StreamRunner {
    const selectionId = typeof id === 'string' && /^\d+$/.test(id) ? Number(id) : (id as number);
    if (!Number.isInteger(selectionId) || !Number.isFinite(handicap)) throw new MalformedMessage('runner id');
    const key = handicap === 0 ? selectionId : runnerKey({ selectionId, handicap });
    let runner = this.runners.get(key);
    if (runner === undefined) {
      runner = Object.assign(emptyRunnerBook({ selectionId, handicap }), {
        virtualToBack: emptyLevelLadder(),
        virtualToLay: emptyLevelLadder(),
        bestToBack: emptyLevelLadder(),
        bestToLay: emptyLevelLadder(),
        tradedSum: 0,
      });
      this.runners.set(key, runner);
      this.book.runners.push(runner);
    }
    return runner;
  }

  private define(definition: MarketDefinition, revision: number): void {
    checkDefinition(definition);
    const { book } = this;
    this.definition = definition;
    this.units.lowestPrice = definition.bettingType === 'LINE' ? -TOO_LARGE : LOWEST_ODDS;
    book.status = definition.status;
    book.suspendReason = definition.suspendReason ?? undefined;
    book.inPlay = definition.inPlay ?? false;
    book.betDelaySeconds = definition.betDelay ?? 0;
    book.betDelayModels = definition.betDelayModels ?? undefined;
    book.version = definition.version ?? 0;
    book.numberOfWinners = definition.numberOfWinners ?? 1;
    book.complete = definition.complete ?? true;
    book.runnersVoidable = definition.runnersVoidable ?? false;
    book.crossMatching = definition.crossMatching ?? false;
    book.startTime = Date.parse(definition.marketTime ?? '') || undefined;
    for (const { id, hc, status, adjustmentFactor, bsp } of definition.runners ?? []) {
      const runner = this.runner(id, hc ?? 0);
      const factor = adjustmentFactor ?? undefined;
      const startingPrice = typeof bsp === 'number' && bsp > 0 ? fromDecimal(bsp) : undefined;
      const same =
        runner.status === status && runner.adjustmentFactor === factor && runner.startingPrice === startingPrice;
      if (same && runner.revision > 0) continue;
      runner.status = status;
      runner.adjustmentFactor = factor;
      runner.startingPrice = startingPrice;
      runner.revision = revision;
    }
  }
}

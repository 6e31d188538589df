import {
  emptyMarketBook,
  emptyRunnerBook,
  isEachWay,
  type Levels,
  type Line,
  type Market,
  type MarketBook,
  type MarketSummary,
  type Money,
  type Price,
  type RunnerBook,
  type RunnerId,
} from '@greenbook/domain';
import type { Freshness } from '@greenbook/engine/ports';
import type { MarketScript, Offer, Offers } from './market-script.ts';

function toLevels(offers: readonly Offer[], direction: 1 | -1): Levels {
  const sorted = offers.filter(([, size]) => size > 0).sort((a, b) => (a[0] - b[0]) * direction);
  return { prices: sorted.map(([price]) => price), sizes: sorted.map(([, size]) => size) };
}

function applyOffers(runner: RunnerBook, { back, lay, virtualBack, virtualLay }: Offers): void {
  if (back) runner.availableToBack = toLevels(back, -1);
  if (lay) runner.availableToLay = toLevels(lay, 1);
  if (virtualBack) runner.virtualToBack = toLevels(virtualBack, -1);
  if (virtualLay) runner.virtualToLay = toLevels(virtualLay, 1);
  runner.revision++;
}

function addVolume({ prices, sizes }: Levels, price: Price, volume: Money): void {
  const at = prices.findLastIndex((other) => other < price) + 1;
  if (prices[at] === price) {
    sizes[at] = (sizes[at] as Money) + volume;
  } else {
    prices.splice(at, 0, price);
    sizes.splice(at, 0, volume);
  }
}

const NO_OFFERS: Offers = { back: [], lay: [], virtualBack: [], virtualLay: [] };

/** One market under a test's control. A runner is named by its index. Each call is one update of the book. */
export class ScriptedMarket {
  readonly marketId: string;
  market: Market;
  readonly book: MarketBook;
  lineResult: Line | undefined;
  /** Set before `close`, for a dead heat that the book cannot show. */
  tiedRunners: RunnerId[] | undefined;
  /** What the feed reports in place of "fresh now". */
  freshness: Partial<Freshness> = {};
  private readonly publish: () => void;

  constructor(market: Market, script: MarketScript, publish: () => void) {
    this.marketId = market.marketId;
    this.market = market;
    this.publish = publish;
    this.book = {
      ...emptyMarketBook(market.marketId),
      status: 'OPEN',
      version: 1,
      inPlay: script.inPlay ?? false,
      betDelaySeconds: script.betDelaySeconds ?? 0,
      numberOfWinners: script.numberOfWinners ?? (isEachWay(market.kind) ? 2 : 1),
      runnersVoidable: script.runnersVoidable ?? false,
      startTime: market.startTime,
      totalMatched: script.totalMatched ?? 0,
      runners: market.runners.map(emptyRunnerBook),
    };
    script.offers?.forEach((offers, index) => applyOffers(this.runnerBook(index), offers));
  }

  runner(index: number): RunnerId {
    const { selectionId, handicap } = this.runnerBook(index);
    return { selectionId, handicap };
  }

  summary(): MarketSummary {
    const { marketId, name, event, sportId, sportName, competition, startTime } = this.market;
    const { inPlay, totalMatched } = this.book;
    return { marketId, name, event, sportId, sportName, competition, startTime, inPlay, totalMatched };
  }

  /** Any other change, as one update. */
  update(change: (book: MarketBook) => void): void {
    change(this.book);
    this.book.revision++;
    this.publish();
  }

  setOffers(index: number, offers: Offers): void {
    this.update(() => applyOffers(this.runnerBook(index), offers));
  }

  /** One level on each side: the best back price and the best lay price. */
  setPrices(index: number, back: Price, lay: Price, size: Money = 100_000): void {
    this.setOffers(index, { back: [[back, size]], lay: [[lay, size]] });
  }

  /** `volume` counts both sides, as the exchange's does: a match of 10 adds 20. `offers` change in the same update. */
  trade(index: number, price: Price, volume: Money, offers: Offers = {}): void {
    this.update((book) => {
      const runner = this.runnerBook(index);
      addVolume(runner.traded, price, volume);
      runner.lastTraded = price;
      runner.totalMatched += volume;
      book.totalMatched += volume;
      applyOffers(runner, offers);
    });
  }

  suspend(reason?: string): void {
    this.redefine({ status: 'SUSPENDED', suspendReason: reason });
  }

  /** After a close, it takes the result back. */
  reopen(): void {
    for (const runner of this.book.status === 'CLOSED' ? this.book.runners : [])
      if (runner.status !== 'REMOVED') runner.status = 'ACTIVE';
    this.redefine({ status: 'OPEN', suspendReason: undefined });
  }

  /** Suspends for a goal. Call `reopen` to carry on. */
  goal(): void {
    this.suspend('Goal');
  }

  turnInPlay(betDelaySeconds = 0): void {
    this.redefine({ status: 'OPEN', suspendReason: undefined, inPlay: true, betDelaySeconds });
  }

  /** The off of a race: each runner's starting price, in runner order. */
  goOff(startingPrices: readonly Price[]): void {
    startingPrices.forEach((price, index) => (this.runnerBook(index).startingPrice = price));
    this.turnInPlay();
  }

  project(index: number, price: Price): void {
    this.update(() => applyOffers(Object.assign(this.runnerBook(index), { projectedPrice: price }), {}));
  }

  /** It takes the next selection id. Readers keep the list that they were given, as they would a catalogue's reply. */
  addRunner(name: string): void {
    const runner = { selectionId: (this.market.runners.at(-1)?.selectionId ?? 0) + 1, handicap: 0, name };
    this.market = { ...this.market, runners: [...this.market.runners, runner] };
    this.book.runners.push(emptyRunnerBook(runner));
    this.redefine({});
  }

  /** `adjustmentFactor` is the percentage that comes off earlier matched prices. */
  removeRunner(index: number, adjustmentFactor = 0): void {
    const runner = Object.assign(this.runnerBook(index), { status: 'REMOVED', adjustmentFactor });
    applyOffers(runner, NO_OFFERS);
    this.redefine({});
  }

  /** Takes the winners' indexes and, each way, those placed; or a line market's runs in hundredths; or returns every stake. */
  close(result: readonly number[] | { line: Line } | 'void', placed: readonly number[] = []): void {
    if (result !== 'void' && 'line' in result) this.lineResult = result.line;
    this.book.runners.forEach((runner, index) => {
      if (result === 'void') runner.status = 'REMOVED';
      else if (placed.includes(index)) runner.status = 'PLACED';
      else if (runner.status === 'ACTIVE')
        runner.status = 'line' in result || result.includes(index) ? 'WINNER' : 'LOSER';
      applyOffers(runner, NO_OFFERS);
    });
    this.redefine({ status: 'CLOSED', suspendReason: undefined });
  }

  /** For a reader of the feed itself: `{ staleAt: now }` or `{ delayed: true }`, and `{}` to be fresh again. */
  setFreshness(freshness: Partial<Freshness>): void {
    this.freshness = freshness;
    this.publish();
  }

  private redefine(change: Partial<MarketBook>): void {
    this.update((book) => Object.assign(book, change, { version: book.version + 1 }));
  }

  private runnerBook(index: number): RunnerBook {
    const runner = this.book.runners[index];
    if (!runner) throw new RangeError(`Market ${this.marketId} has no runner at index ${index}.`);
    return runner;
  }
}

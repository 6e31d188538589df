import { type Price, priceAt, type Side, tickOf } from '@greenbook/domain';
import type { Clock } from '@greenbook/engine';
import type { Offer, ScriptedMarket, ScriptedMarkets } from '@greenbook/simulator';
import type { StandIn } from '@greenbook/standin';
import { matchedOf, swingOf } from './audit/auditor.ts';
import { MarketHistory } from './audit/market-history.ts';
import type { Dice } from './dice.ts';
import type { OtherKind } from './market-kinds.ts';

const OPENING_PRICES: [Price[], ...Price[][]] = [
  [198, 200],
  [150, 295],
  [300, 240, 390],
  [210, 400, 600, 1200],
  [23_350],
];

/** One side of a book: each level's ticks from the market's price, and its size. */
type Depth = readonly (readonly [ticks: number, size: number])[];

const PLENTY = 20_000;
const levels = (size: number, from = 0): Depth => [0, 1].map((ticks) => [from + ticks, size]);
const DEEP = levels(PLENTY);
const POOR_DEPTHS = {
  shallow: levels(400),
  scraps: levels(130),
  /** Room for our own offers inside the spread. */
  roomy: levels(PLENTY, 4),
  gapped: levels(PLENTY, 15),
  thin: [[0, 150], ...levels(PLENTY, 25)],
  pennies: [[0, 3], ...levels(PLENTY, 7)],
  penniesNearby: [[0, 3], ...levels(PLENTY, 4)],
  penniesThenGap: [[0, 3], ...levels(PLENTY, 18)],
  empty: [],
} satisfies Record<string, Depth>;

interface Surroundings {
  dice: Dice;
  clock: Clock;
  exchange: StandIn;
  note(line: () => string): void;
}

/** A scripted market whose books the dice move. */
export class MovingMarket {
  readonly script: ScriptedMarket;
  readonly marketId: string;
  readonly history: MarketHistory;
  private readonly around: Surroundings;
  /** Each runner's best back price in a full book, as a tick. */
  private readonly ticks: number[];
  /** How often a side of a book is poor, as a percentage. */
  private readonly poorness: number;

  constructor(around: Surroundings, source: ScriptedMarkets, other?: OtherKind) {
    const { dice, clock, exchange } = around;
    const prices = other?.prices ?? dice.pick(OPENING_PRICES);
    const inPlay = !other?.script.bspMarket && dice.chance(20);
    this.around = around;
    this.poorness = dice.pick([10, 25, 50]);
    this.script = source.add({
      kind: prices.length === 1 ? 'LINE' : 'ODDS',
      runners: prices.length,
      startTime: clock.now() + (inPlay ? -60_000 : 60_000),
      inPlay,
      betDelaySeconds: inPlay ? dice.pick([1, 5]) : 0,
      ...other?.script,
    });
    this.marketId = this.script.marketId;
    this.ticks = prices.map((price) => tickOf(this.script.market.ladder, price));
    for (const runner of this.ticks.keys()) this.quote(runner, DEEP, DEEP);
    this.history = new MarketHistory(clock, exchange, this.script);
  }

  get isClosed(): boolean {
    return this.script.book.status === 'CLOSED';
  }

  activeRunners(): number[] {
    return [...this.ticks.keys()].filter((runner) => this.script.book.runners[runner]?.status === 'ACTIVE');
  }

  /** Mostly the first, so that bets meet each other. */
  someRunner(): number {
    const { dice } = this.around;
    const active = this.activeRunners();
    return (dice.chance(70) ? active[0] : dice.pick(active)) ?? 0;
  }

  /** The price for a bet this many ticks short of matching in a full book. Zero matches at once. */
  priceFor(runner: number, side: Side, ticksShort: number): Price {
    const tick = this.ticks[runner] as number;
    return priceAt(this.script.market.ladder, side === 'BACK' ? tick + ticksShort : tick + 1 - ticksShort);
  }

  move(): void {
    const { dice } = this.around;
    const reach = dice.pick([0, 1, 2, 4, 12, 12]);
    this.shift(this.someRunner(), dice.int(-reach, reach));
  }

  /** The way that fires stops and rules. */
  moveAgainstPosition(): void {
    const runner = this.someRunner();
    const now = this.history.latest();
    const swing = swingOf(now, matchedOf(now.bets), this.script.runner(runner).selectionId);
    this.shift(runner, Math.sign(swing) * this.around.dice.int(1, 12));
  }

  private shift(runner: number, ticks: number): void {
    const { dice } = this.around;
    if (this.script.book.status !== 'OPEN') return;
    const depth = () => (dice.chance(this.poorness) ? (dice.pick(Object.values(POOR_DEPTHS)) as Depth) : DEEP);
    this.ticks[runner] = Math.max(30, (this.ticks[runner] as number) + ticks);
    this.quote(runner, depth(), depth());
  }

  /** A starting price can lie between ticks, and far from the last price. */
  goInPlay(betDelaySeconds: number): void {
    const { dice } = this.around;
    const { market, book } = this.script;
    for (const runner of market.bspMarket ? this.activeRunners() : []) {
      const startingPrice = this.priceFor(runner, 'BACK', dice.pick([0, 0, 2, -2, 25, -25])) + dice.int(0, 3);
      Object.assign(book.runners[runner] ?? {}, { startingPrice });
    }
    this.script.turnInPlay(betDelaySeconds);
  }

  private quote(runner: number, back: Depth, lay: Depth): void {
    const { dice, note } = this.around;
    const offersTo = (side: Side, depth: Depth) =>
      depth.map(([ticks, size]): Offer => [this.priceFor(runner, side, -ticks), size]);
    const offers = { back: offersTo('BACK', back), lay: offersTo('LAY', lay) };
    const traded = this.priceFor(runner, 'BACK', 0);
    note(() => `book ${this.marketId} ${this.script.runner(runner).selectionId} ${traded} ${JSON.stringify(offers)}`);
    this.script.trade(runner, traded, 2 * dice.int(50, 600), offers);
  }
}

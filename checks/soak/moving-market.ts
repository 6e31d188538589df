import { type Price, priceAt, type Side, tickOf } from '@greenbook/domain';
import type { Offer, ScriptedMarket, ScriptedMarkets } from '@greenbook/simulator';
import type { Dice } from './dice.ts';

const OPENING_PRICES: [Price[], ...Price[][]] = [
  [198, 200],
  [150, 295],
  [300, 240, 390],
  [210, 400, 600, 1200],
  [23_350],
];

/** A scripted market whose books the dice move. */
export class MovingMarket {
  readonly script: ScriptedMarket;
  readonly marketId: string;
  private readonly dice: Dice;
  /** Each runner's best back price, as a tick. */
  private readonly ticks: number[];

  constructor(dice: Dice, source: ScriptedMarkets, now: number) {
    const prices = dice.pick(OPENING_PRICES);
    const inPlay = dice.chance(20);
    this.dice = dice;
    this.script = source.add({
      kind: prices.length === 1 ? 'LINE' : 'ODDS',
      runners: prices.length,
      startTime: now + (inPlay ? -60_000 : 60_000),
      inPlay,
      betDelaySeconds: inPlay ? dice.pick([1, 5]) : 0,
    });
    this.marketId = this.script.marketId;
    this.ticks = prices.map((price) => tickOf(this.script.market.ladder, price));
    for (const runner of this.ticks.keys()) this.quote(runner, 1, 20_000);
  }

  get isClosed(): boolean {
    return this.script.book.status === 'CLOSED';
  }

  activeRunners(): number[] {
    return [...this.ticks.keys()].filter((runner) => this.script.book.runners[runner]?.status === 'ACTIVE');
  }

  /** Mostly the first, so that bets meet each other. */
  someRunner(): number {
    const active = this.activeRunners();
    return (this.dice.chance(70) ? active[0] : this.dice.pick(active)) ?? 0;
  }

  /** The price for a bet this many ticks short of matching. Zero matches at once. */
  priceFor(runner: number, side: Side, ticksShort: number): Price {
    const tick = this.ticks[runner] as number;
    return priceAt(this.script.market.ladder, side === 'BACK' ? tick + ticksShort : tick + 1 - ticksShort);
  }

  move(): void {
    const { dice } = this;
    const runner = this.someRunner();
    const reach = dice.pick([1, 2, 4, 12]);
    this.ticks[runner] = Math.max(20, (this.ticks[runner] as number) + dice.int(-reach, reach));
    this.quote(runner, dice.chance(8) ? 15 : 1, dice.pick([20_000, 20_000, 20_000, 400, 130]));
  }

  private quote(runner: number, spread: number, size: number): void {
    const tick = this.ticks[runner] as number;
    const offer = (at: number): Offer => [priceAt(this.script.market.ladder, at), size];
    const offers = {
      back: [0, 1].map((depth) => offer(tick - depth)),
      lay: [0, 1].map((depth) => offer(tick + spread + depth)),
    };
    this.script.trade(runner, offer(tick)[0], 2 * this.dice.int(50, 600), offers);
  }
}

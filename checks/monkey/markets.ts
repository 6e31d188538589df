import { addTicks, CLASSIC, SPORT } from '@greenbook/domain';
import type { ScriptedMarket, ScriptedMarkets } from '@greenbook/simulator';
import type { Dice } from '../soak/dice.ts';

const OPENING = [300, 500, 800, 1000, 1200, 1500, 2000, 2000, 3000, 3000, 5000, 5000];

/** A race and a match, whose prices wander. */
export class WanderingMarkets {
  readonly race: ScriptedMarket;
  private readonly all: { market: ScriptedMarket; prices: number[] }[];
  private readonly dice: Dice;

  constructor(markets: ScriptedMarkets, dice: Dice) {
    this.dice = dice;
    this.race = markets.add({
      sportId: SPORT.horseRacing,
      marketType: 'WIN',
      event: 'Fenwick',
      runners: OPENING.length,
    });
    this.all = [
      { market: this.race, prices: [...OPENING] },
      { market: markets.add(), prices: [200, 400, 400] },
    ];
    for (const { market, prices } of this.all) prices.forEach((price, index) => quote(market, index, price));
  }

  /** One of the leading runners of each market trades a tick or two away. */
  move(): void {
    for (const { market, prices } of this.all) {
      const index = this.dice.int(0, 2);
      const price = Math.max(120, addTicks(CLASSIC, prices[index] as number, this.dice.int(-2, 2)));
      prices[index] = price;
      quote(market, index, price);
    }
  }
}

function quote(market: ScriptedMarket, index: number, price: number): void {
  const offers = (ticks: number[]) => ticks.map((away) => [addTicks(CLASSIC, price, away), 50_000] as const);
  market.trade(index, price, 2000, { back: offers([0, -1, -2]), lay: offers([1, 2, 3]) });
}

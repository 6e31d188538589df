import type { Levels, Money, Price, RunnerBook, Side } from '@greenbook/domain';

const byPrice = ({ prices, sizes }: Levels): Map<Price, Money> =>
  new Map(prices.map((price, level) => [price, sizes[level] as Money]));

/**
 * The most that one bet can have matched: what was on offer to its price as it arrived, what has been offered to it
 * since, and what has traded at it or beyond. It shares no arithmetic with the paper exchange.
 */
export class FillCeiling {
  most: Money = 0;
  private readonly side: Side;
  private offers = new Map<Price, Money>();
  private traded: Map<Price, Money> | undefined;

  constructor(side: Side) {
    this.side = side;
  }

  /** First with the book that the bet meets, then with each one after it. */
  see(runner: RunnerBook, betPrice: Price): void {
    const offers = byPrice(this.side === 'BACK' ? runner.availableToBack : runner.availableToLay);
    const traded = byPrice(runner.traded);
    const gain = (before: Map<Price, Money>, now: Map<Price, Money>): Money =>
      [...now]
        .filter(([price]) => (this.side === 'BACK' ? price >= betPrice : price <= betPrice))
        .reduce((sum, [price, size]) => sum + Math.max(0, size - (before.get(price) ?? 0)), 0);
    // Volume counts both sides of each match.
    this.most += gain(this.offers, offers) + gain(this.traded ?? traded, traded) / 2;
    this.offers = offers;
    this.traded = traded;
  }
}

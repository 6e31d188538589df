import type { Levels, Money, Price } from '@greenbook/domain';
import { sizeAt } from './queue.ts';

const SECONDS = 5;

/** The money that has traded at each price in the last few seconds. */
export class RecentTrades {
  private earlier: Levels[] = [];

  /** Call it once a second. With nothing, it starts again: for another runner, or after a break in the prices. */
  sample(traded: Levels | undefined): void {
    this.earlier = traded
      ? [...this.earlier.slice(1 - SECONDS), { prices: [...traded.prices], sizes: [...traded.sizes] }]
      : [];
  }

  at(price: Price, tradedNow: Money): Money {
    const [oldest] = this.earlier;
    return oldest ? Math.max(0, tradedNow - sizeAt(oldest, price)) : 0;
  }
}

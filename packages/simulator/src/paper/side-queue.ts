import { type Levels, type Money, type Price, type Side, takes } from '@greenbook/domain';
import type { Bet } from './bet.ts';
import { levelIndex, sizeAt } from './levels.ts';

/** Displayed money that our bets have used. The source never hears of them, so it goes on showing it. */
export interface Taken {
  size: Money;
  /** The part that has been reported as traded, though it is still displayed. */
  traded: Money;
}

export type Match = (bet: Bet, price: Price, size: Money) => void;

/** The trader's unmatched bets on one side of one runner, and the offers that bets on that side have used. */
export class SideQueue {
  readonly side: Side;
  /** In priority: the most generous price first, then the oldest. */
  resting: Bet[] = [];
  readonly taken = new Map<Price, Taken>();

  constructor(side: Side) {
    this.side = side;
  }

  get idle(): boolean {
    return this.resting.length === 0 && this.taken.size === 0;
  }

  join(bet: Bet): void {
    const place = this.resting.indexOf(bet);
    if (place >= 0) this.resting.splice(place, 1);
    const last = this.resting.findLastIndex(({ order }) => takes(this.side, order.price, bet.order.price));
    this.resting.splice(last + 1, 0, bet);
  }

  dropFinished(): void {
    this.resting = this.resting.filter(({ order }) => order.sizeRemaining > 0);
  }

  unused(offers: Levels, index: number): Money {
    const taken = this.taken.get(offers.prices[index] as Price);
    return Math.max(0, (offers.sizes[index] as Money) - (taken?.size ?? 0));
  }

  take(price: Price, size: Money): void {
    const taken = this.taken.get(price) ?? { size: 0, traded: 0 };
    taken.size += size;
    this.taken.set(price, taken);
  }

  /**
   * The rises in volume less the trades of money that our bets have used already, which must not fill them again.
   * `offers` is given where it moves in step with the trades: only money that has left it can then have traded.
   */
  unusedVolume(rises: Levels, offers: Levels | undefined): Levels {
    if (this.taken.size === 0) return rises;
    const sizes = rises.prices.map((price, index) => {
      const rise = rises.sizes[index] as Money;
      const taken = this.taken.get(price);
      if (!taken) return rise;
      const stillThere = offers ? sizeAt(offers, this.side, price) : 0;
      const spent = Math.max(0, Math.min(Math.floor(rise / 2), taken.size - taken.traded - stillThere));
      taken.traded += spent;
      return rise - 2 * spent;
    });
    return { prices: rises.prices, sizes };
  }

  /** Forgets used money that has left the display. */
  release(offers: Levels): void {
    for (const [price, taken] of this.taken) {
      const gone = Math.max(0, taken.size - sizeAt(offers, this.side, price));
      taken.size -= gone;
      taken.traded = Math.max(0, taken.traded - gone);
      if (taken.size === 0) this.taken.delete(price);
    }
  }

  /** Volume at a bet's price or beyond clears the money ahead of it, then fills it. Each pound fills one bet. */
  workThrough(rises: Levels, match: Match): void {
    const count = rises.prices.length;
    for (let step = 0; step < count; step++) {
      const index = this.side === 'BACK' ? step : count - 1 - step;
      let volume = rises.sizes[index] as Money;
      for (const bet of this.resting) {
        const { price, sizeRemaining } = bet.order;
        if (volume <= 0 || !takes(this.side, price, rises.prices[index] as Price)) break;
        const size = Math.max(0, Math.min(sizeRemaining, Math.floor((volume - bet.volumeAhead) / 2)));
        // An odd penny of volume leaves -1 ahead, which counts towards the next fill.
        bet.volumeAhead = Math.max(-1, bet.volumeAhead - volume + 2 * size);
        volume -= 2 * size;
        if (size > 0) match(bet, price, size);
      }
    }
  }

  /** No more can be ahead of a bet than is still shown at its price. Past the last level shown, nothing is known. */
  moveUp(rivals: Levels, rivalsSide: Side): void {
    for (const bet of this.resting) {
      if (bet.volumeAhead <= 0 || levelIndex(rivals, rivalsSide, bet.order.price) === rivals.prices.length) continue;
      bet.volumeAhead = Math.min(bet.volumeAhead, 2 * sizeAt(rivals, rivalsSide, bet.order.price));
    }
  }

  /** An offer that reaches a resting bet matches at the bet's price, as the later of the two would. */
  meet(offers: Levels, match: Match): void {
    let index = 0;
    for (const bet of this.resting) {
      const { order } = bet;
      while (order.sizeRemaining > 0) {
        const offered = offers.prices[index];
        if (offered === undefined || !takes(this.side, order.price, offered)) return;
        const size = Math.min(order.sizeRemaining, this.unused(offers, index));
        if (size === 0) {
          index++;
          continue;
        }
        this.take(offered, size);
        bet.volumeAhead = Math.min(bet.volumeAhead, 0);
        match(bet, order.price, size);
      }
    }
  }
}

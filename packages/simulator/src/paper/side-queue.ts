import { type Levels, type Money, type Price, type Side, takes } from '@greenbook/domain';
import type { Bet } from './bet.ts';
import { levelIndex, sizeAt } from './levels.ts';

/** Displayed money that our bets have used. The source never hears of them, so it goes on showing it. */
export interface Taken {
  size: Money;
  /** The part that came to a bet while it rested, and so must not fill it again when it trades. */
  whileResting: Money;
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

  take(price: Price, size: Money, whileResting: boolean): void {
    const taken = this.taken.get(price) ?? { size: 0, whileResting: 0 };
    taken.size += size;
    if (whileResting) taken.whileResting += size;
    this.taken.set(price, taken);
  }

  /** Forgets used money that has left the display. Where it left by trading, that volume is struck from `rises`. */
  release(offers: Levels, rises: Levels): void {
    for (const [price, taken] of this.taken) {
      const gone = taken.size - sizeAt(offers, this.side, price);
      if (gone <= 0) continue;
      taken.size -= gone;
      const spent = Math.max(0, taken.whileResting - taken.size);
      taken.whileResting -= spent;
      const rise = rises.prices.indexOf(price);
      if (rise >= 0) rises.sizes[rise] = Math.max(0, (rises.sizes[rise] as Money) - 2 * spent);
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
        this.take(offered, size, true);
        bet.volumeAhead = Math.min(bet.volumeAhead, 0);
        match(bet, order.price, size);
      }
    }
  }
}

import { type RunnerId, sameRunner } from '../markets/market.ts';
import type { Money, Price, Side } from '../money/units.ts';
import type { PositionOrder } from '../positions/runner-position.ts';
import { displayedOffers, type Levels, type RunnerBook, realOffers, takes } from './book.ts';

/** What a stake takes from the offers, best price first. */
export interface DepthFill {
  size: Money;
  /** Each part's stake times its price, so in hundredths of a penny. */
  payout: number;
  /** The last price reached. Undefined if nothing matches. */
  deepest: Price | undefined;
}

export function fillStake(offers: Levels, stake: Money): DepthFill {
  const fill: DepthFill = { size: 0, payout: 0, deepest: undefined };
  for (let i = 0; i < offers.prices.length && fill.size < stake; i++) {
    const taken = Math.min(stake - fill.size, offers.sizes[i] as Money);
    const price = offers.prices[i] as Price;
    fill.deepest = price;
    fill.size += taken;
    fill.payout += taken * price;
  }
  return fill;
}

/** The unrounded stake whose fills pay out this much, or all that is on offer if that is `short`. */
export function stakeForPayout(offers: Levels, payout: Money): { stake: number; short: boolean } {
  let wanted = payout * 100;
  let stake = 0;
  for (let i = 0; i < offers.prices.length; i++) {
    const price = offers.prices[i] as Price;
    const size = offers.sizes[i] as Money;
    if (size * price >= wanted) return { stake: stake + wanted / price, short: false };
    wanted -= size * price;
    stake += size;
  }
  return { stake, short: true };
}

/** The offers that a bet at `limit` would take. */
export function offersWithin(offers: Levels, side: Side, limit: Price): Levels {
  const end = offers.prices.findIndex((price) => !takes(side, limit, price));
  return end < 0 ? offers : { prices: offers.prices.slice(0, end), sizes: offers.sizes.slice(0, end) };
}

/** The offers for a bet on this side, less the trader's own unmatched bets among them. */
export function othersOffers(offers: Levels, runner: RunnerId, side: Side, resting: readonly PositionOrder[]): Levels {
  const own = new Map<Price, Money>();
  for (const order of resting) {
    if (order.side === side || !sameRunner(order, runner)) continue;
    own.set(order.price, (own.get(order.price) ?? 0) + order.sizeRemaining);
  }
  if (own.size === 0) return offers;
  const others: Levels = { prices: [], sizes: [] };
  offers.prices.forEach((price, i) => {
    const size = (offers.sizes[i] as Money) - (own.get(price) ?? 0);
    if (size <= 0) return;
    others.prices.push(price);
    others.sizes.push(size);
  });
  return others;
}

/**
 * Other people's money for a bet on this side. Cross-matched money is other runners' money, so it counts only for a bet
 * that goes `alone`, with none of the trader's own bets behind it, or where there are no real offers.
 */
export function othersMoney(runner: RunnerBook, side: Side, resting: readonly PositionOrder[], alone: boolean): Levels {
  const real = othersOffers(realOffers(runner, side), runner, side, resting);
  const virtual = side === 'BACK' ? runner.virtualToBack : runner.virtualToLay;
  if (virtual.prices.length === 0) return real;
  const mayCross = real.prices.length === 0 || (alone && resting.every((order) => sameRunner(order, runner)));
  return mayCross ? othersOffers(displayedOffers(runner, side), runner, side, resting) : real;
}

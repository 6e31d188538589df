import type { Line, Price, Side } from '../money/units.ts';

/** The prices at which a market takes bets. */
export type Ladder =
  { type: 'CLASSIC' } | { type: 'FINEST' } | { type: 'LINE_RANGE'; min: Line; max: Line; interval: number };

export const CLASSIC: Ladder = { type: 'CLASSIC' };
export const FINEST: Ladder = { type: 'FINEST' };

const MIN_ODDS = 101;
const MAX_ODDS = 100_000;

/** Each band's highest odds, and its step. */
const CLASSIC_BANDS = [
  [200, 1],
  [300, 2],
  [400, 5],
  [600, 10],
  [1000, 20],
  [2000, 50],
  [3000, 100],
  [5000, 200],
  [10_000, 500],
  [MAX_ODDS, 1000],
] as const;

const CLASSIC_PRICES: number[] = [MIN_ODDS];
for (const [top, step] of CLASSIC_BANDS) {
  for (let price = (CLASSIC_PRICES.at(-1) as number) + step; price <= top; price += step) CLASSIC_PRICES.push(price);
}
const CLASSIC_TICKS = new Map(CLASSIC_PRICES.map((price, tick) => [price, tick]));

export function tickCount(ladder: Ladder): number {
  if (ladder.type === 'CLASSIC') return CLASSIC_PRICES.length;
  if (ladder.type === 'FINEST') return MAX_ODDS - MIN_ODDS + 1;
  return Math.floor((ladder.max - ladder.min) / ladder.interval) + 1;
}

/** The price of a tick, counted from 0 at the lowest. A tick past either end gives that end. */
export function priceAt(ladder: Ladder, tick: number): Price {
  const within = Math.max(0, Math.min(tickCount(ladder) - 1, tick));
  if (ladder.type === 'CLASSIC') return CLASSIC_PRICES[within] as number;
  return ladder.type === 'FINEST' ? MIN_ODDS + within : ladder.min + within * ladder.interval;
}

/** The highest tick at or below a price, which may lie off the ladder; 0 for a price below it. */
export function tickOf(ladder: Ladder, price: Price): number {
  if (ladder.type === 'CLASSIC') {
    return (
      CLASSIC_TICKS.get(price) ??
      Math.max(
        0,
        CLASSIC_PRICES.findLastIndex((tickPrice) => tickPrice <= price),
      )
    );
  }
  const tick = ladder.type === 'FINEST' ? price - MIN_ODDS : (price - ladder.min) / ladder.interval;
  return Math.max(0, Math.min(tickCount(ladder) - 1, Math.floor(tick)));
}

export function isOnLadder(ladder: Ladder, price: Price): boolean {
  return priceAt(ladder, tickOf(ladder, price)) === price;
}

/** The nearest valid price. A tie goes to the trader: up for a back, down for a lay. */
export function snap(ladder: Ladder, price: Price, side: Side): Price {
  const tick = tickOf(ladder, price);
  const below = priceAt(ladder, tick);
  const above = priceAt(ladder, tick + 1);
  const lean = price - below - (above - price);
  return lean > 0 || (lean === 0 && side === 'BACK') ? above : below;
}

/** The price some ticks higher (or lower, if negative), stopping at the ladder's ends. */
export function addTicks(ladder: Ladder, price: Price, ticks: number): Price {
  return priceAt(ladder, tickOf(ladder, price) + ticks);
}

/** Positive when `to` is the higher price. */
export function ticksBetween(ladder: Ladder, from: Price, to: Price): number {
  return tickOf(ladder, to) - tickOf(ladder, from);
}

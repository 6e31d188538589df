import type { Levels, Money } from '@greenbook/domain';
import { type LevelPriceSize, MalformedMessage, type PriceSize } from './messages.ts';

// This is the price path's inner loop, and phones interpret it, where a call costs more than the work on an entry. So
// each loop handles only the commonest change in line, a new size for an offer that is there, and calls out for the
// rest. `(x + 0.5) | 0` rounds as Math.round does for the positive 31-bit numbers that it is given. Odds have
// two decimals, so a factor just over 100 makes them whole in one step.
// Anything but a list of lists throws a TypeError, which the cache reports as malformed.

/** Beyond any real price or size, and small enough to stay a safe integer once scaled. */
export const TOO_LARGE = 1e10;

/** How a market's decimals become integers. */
export class Units {
  /** Minor units of the account's currency to the pound. */
  readonly perPound: number;
  /** A size under this fits 31 bits once scaled. */
  readonly smallSize: number;
  /** In hundredths. Odds start above evens, but a line can be negative. */
  lowestPrice = -TOO_LARGE;

  constructor(perPound: number) {
    this.perPound = perPound;
    this.smallSize = Math.floor(2 ** 30 / perPound);
  }

  price(decimal: number): number {
    const price = typeof decimal === 'number' ? Math.round(decimal * 100) : Number.NaN;
    if (price >= this.lowestPrice && price <= TOO_LARGE) return price;
    throw new MalformedMessage('price');
  }

  money(pounds: number): number {
    if (typeof pounds === 'number' && pounds >= 0 && pounds <= TOO_LARGE) return Math.round(pounds * this.perPound);
    throw new MalformedMessage('size');
  }
}

/** A ladder keyed by depth. `levels` holds each entry's key, since a level can be missing for a moment. */
export interface LevelLadder extends Levels {
  levels: number[];
}

export function emptyLevelLadder(): LevelLadder {
  return { prices: [], sizes: [], levels: [] };
}

function insert(prices: number[], sizes: number[], price: number, size: number, descending: boolean): void {
  let high = prices.length;
  // Most new offers are the new best.
  if (high === 0 || price > (prices[0] as number) === descending) {
    prices.unshift(price);
    sizes.unshift(size);
    return;
  }
  let low = 1;
  if (high > 4 && price > (prices[4] as number) === descending) high = 4;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (price > (prices[middle] as number) === descending) high = middle;
    else low = middle + 1;
  }
  prices.splice(low, 0, price);
  sizes.splice(low, 0, size);
}

/** Gives what the ladder has gained in all. */
export function applyByPrice(ladder: Levels, entries: PriceSize[], descending: boolean, units: Units): Money {
  const { prices, sizes } = ladder;
  let gained = 0;
  for (let i = 0; i !== entries.length; i++) {
    const entry = entries[i] as PriceSize;
    const decimal = entry[0];
    const pounds = entry[1];
    const price =
      typeof decimal === 'number' && decimal > 1 && decimal <= 1000
        ? (decimal * 100.0000001) | 0
        : units.price(decimal);
    const at = prices.indexOf(price);
    if (pounds !== 0) {
      const size =
        typeof pounds === 'number' && pounds > 0 && pounds < units.smallSize
          ? (pounds * units.perPound + 0.5) | 0
          : units.money(pounds);
      if (at !== -1) {
        gained += size - (sizes[at] as Money);
        sizes[at] = size;
      } else {
        gained += size;
        insert(prices, sizes, price, size, descending);
      }
    } else if (at === 0) {
      prices.shift();
      gained -= sizes.shift() as Money;
    } else if (at !== -1) {
      gained -= sizes[at] as Money;
      prices.splice(at, 1);
      sizes.splice(at, 1);
    }
  }
  return gained;
}

export function applyByLevel(ladder: LevelLadder, entries: LevelPriceSize[], units: Units): void {
  const { prices, sizes, levels } = ladder;
  for (let i = 0; i !== entries.length; i++) {
    const entry = entries[i] as LevelPriceSize;
    const level = entry[0];
    // In a list of decimals the level is a float too, and makes a slow index.
    const at = level | 0;
    const decimal = entry[1];
    const pounds = entry[2];
    if (
      levels[at] === level &&
      typeof decimal === 'number' &&
      decimal > 1 &&
      decimal <= 1000 &&
      typeof pounds === 'number' &&
      pounds > 0 &&
      pounds < units.smallSize
    ) {
      prices[at] = (decimal * 100.0000001) | 0;
      sizes[at] = (pounds * units.perPound + 0.5) | 0;
    } else {
      setLevel(ladder, level, decimal, pounds, units);
    }
  }
}

function setLevel(
  { prices, sizes, levels }: LevelLadder,
  level: number,
  decimal: number,
  pounds: number,
  units: Units,
): void {
  if (!Number.isInteger(level) || level < 0) throw new MalformedMessage('level');
  const at = levels.findLastIndex((other) => other < level) + 1;
  const held = levels[at] === level ? 1 : 0;
  if (pounds === 0) {
    for (const column of [levels, prices, sizes]) column.splice(at, held);
  } else {
    levels.splice(at, held, level);
    prices.splice(at, held, units.price(decimal));
    sizes.splice(at, held, units.money(pounds));
  }
}

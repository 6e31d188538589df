import type { Levels } from '@greenbook/domain';
import { type LevelPriceSize, MalformedMessage, type PriceSize } from './messages.ts';

// This is the price path's inner loop, and phones interpret it. So it leans on the engine's native indexOf and splice,
// and spells out its checks and rounding where a call for each entry would cost more than the work itself.

const { round } = Math;
const { isArray } = Array;

/** How a market's decimals become integers. */
export interface Units {
  /** Minor units of the account's currency to the pound. */
  perPound: number;
  /** In hundredths. Odds start above evens, but a line can be negative. */
  lowestPrice: number;
}

/** Beyond any real price or size, and small enough to stay a safe integer once scaled. */
export const TOO_LARGE = 1e10;

/** A ladder keyed by depth. `levels` holds each entry's key, since a level can be missing for a moment. */
export interface LevelLadder extends Levels {
  levels: number[];
}

export function emptyLevelLadder(): LevelLadder {
  return { prices: [], sizes: [], levels: [] };
}

export function toPrice(decimal: number, { lowestPrice }: Units): number {
  const price = typeof decimal === 'number' ? round(decimal * 100) : Number.NaN;
  if (!(price >= lowestPrice && price <= TOO_LARGE)) throw new MalformedMessage('price');
  return price;
}

function placeOf(keys: number[], key: number, descending: boolean): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (descending ? (keys[middle] as number) > key : (keys[middle] as number) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function applyByPrice(ladder: Levels, entries: PriceSize[], descending: boolean, units: Units): void {
  if (!isArray(entries)) throw new MalformedMessage('ladder');
  const { prices, sizes } = ladder;
  for (let i = 0, count = entries.length; i < count; i++) {
    const entry = entries[i] as PriceSize;
    const decimal = entry[0];
    const size = entry[1];
    if (typeof decimal !== 'number' || typeof size !== 'number') throw new MalformedMessage('ladder entry');
    const price = round(decimal * 100);
    const at = prices.indexOf(price);
    if (size === 0) {
      if (at < 0) continue;
      prices.splice(at, 1);
      sizes.splice(at, 1);
    } else if (size < 0 || size > TOO_LARGE) {
      throw new MalformedMessage('size');
    } else if (at >= 0) {
      sizes[at] = round(size * units.perPound);
    } else {
      if (price < units.lowestPrice || price > TOO_LARGE) throw new MalformedMessage('price');
      const place = placeOf(prices, price, descending);
      prices.splice(place, 0, price);
      sizes.splice(place, 0, round(size * units.perPound));
    }
  }
}

export function applyByLevel(ladder: LevelLadder, entries: LevelPriceSize[], units: Units): void {
  if (!isArray(entries)) throw new MalformedMessage('ladder');
  const { prices, sizes, levels } = ladder;
  const { perPound, lowestPrice } = units;
  for (let i = 0, count = entries.length; i < count; i++) {
    const entry = entries[i] as LevelPriceSize;
    const level = entry[0];
    const decimal = entry[1];
    const size = entry[2];
    if (typeof decimal !== 'number' || typeof size !== 'number') throw new MalformedMessage('ladder entry');
    const at = levels[level] === level ? level : findLevel(levels, level);
    if (size === 0) {
      if (at < 0) continue;
      levels.splice(at, 1);
      prices.splice(at, 1);
      sizes.splice(at, 1);
      continue;
    }
    const price = round(decimal * 100);
    if (size < 0 || size > TOO_LARGE || price < lowestPrice || price > TOO_LARGE) throw new MalformedMessage('offer');
    if (at >= 0) {
      prices[at] = price;
      sizes[at] = round(size * perPound);
    } else {
      const place = placeOf(levels, level, false);
      levels.splice(place, 0, level);
      prices.splice(place, 0, price);
      sizes.splice(place, 0, round(size * perPound));
    }
  }
}

function findLevel(levels: number[], level: number): number {
  if (!Number.isInteger(level) || level < 0) throw new MalformedMessage('level');
  return levels.indexOf(level);
}

/**
 * Randomness with no state: each draw is a function of a key and an index, so any moment of the day can be worked out
 * without the moments before it. A sequential generator could not do that.
 */

export type Key = number;

/** A key of its own for a part of what `key` stands for. */
export function subKey(key: Key, part: number): Key {
  let bits = Math.imul(key ^ (key >>> 15), 0x85ebca6b) + Math.imul(part + 1, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return bits ^ (bits >>> 16);
}

/** Between 0 and 1, and never either. */
export function uniform(key: Key, index: number): number {
  return ((subKey(key, index) >>> 0) + 0.5) / 0x1_0000_0000;
}

export function between(key: Key, index: number, low: number, high: number): number {
  return low + (high - low) * uniform(key, index);
}

export function pick<T>(key: Key, index: number, choices: readonly T[]): T {
  return choices[Math.floor(uniform(key, index) * choices.length)] as T;
}

const TABLE_SIZE = 1024;
const TABLE_MASK = TABLE_SIZE - 1;

/** Bell-shaped, with variance 1. A table, because a logarithm for each draw is slow without a JIT. */
const BELL = Array.from({ length: TABLE_SIZE }, (_, i) => 0.5513 * Math.log((i + 0.5) / (TABLE_SIZE - i - 0.5)));

export function bell(key: Key, index: number): number {
  return BELL[subKey(key, index) & TABLE_MASK] as number;
}

const SKEWED = BELL.map((value) => Math.exp(Math.min(value, 2.6)));
const SKEWED_MEAN = SKEWED.reduce((sum, value) => sum + value) / TABLE_SIZE;

/** A multiplier with mean 1 that is mostly small and now and then large, as stakes are. Takes any bits. */
export function lump(bits: number): number {
  return (SKEWED[bits & TABLE_MASK] as number) / SKEWED_MEAN;
}

const OCTAVES = 4;

/** A path that moves like a random walk, by about 1 in the first unit of `x` and 8 in 64, and then stays within reach. */
export function wander(key: Key, x: number): number {
  let sum = 0;
  for (let octave = 0, scaled = x, height = 0.6; octave < OCTAVES; octave++, scaled /= 4, height *= 2) {
    const knot = Math.floor(scaled);
    const from = bell(key + octave, knot);
    sum += height * (from + (bell(key + octave, knot + 1) - from) * (scaled - knot));
  }
  return sum;
}

/** The chance that a bell-shaped quantity falls below this many standard deviations. */
export function chanceBelow(deviations: number): number {
  return 1 / (1 + Math.exp(-1.702 * deviations));
}

import { bell, type Key, subKey, uniform, wander } from './chance.ts';
import { SECOND } from './script.ts';

/** How much each of the first three shows its hand as the race is run. */
const SHOWING = [1, 0.62, 0.38];
/** How much is known by the line: enough to make the winner a 1.01 shot. */
const FINAL_EVIDENCE = 22;
/** Keeps the divisions below away from zero. */
const LEAST_CHANCE = 1e-7;

export interface Field {
  key: Key;
  size: number;
  /** How far prices move in a second before the off, as a share of the odds. */
  restlessness: number;
  off: number;
  finish: number;
  nonRunner: { index: number; at: number } | undefined;
}

function normalise(weights: number[]): number[] {
  let total = 0;
  for (const weight of weights) total += weight;
  return weights.map((weight) => weight / total);
}

/** Each runner's chance of winning as the money steams and drifts. */
export function chancesBeforeOff({ key, size, restlessness, off, nonRunner }: Field, time: number): number[] {
  const seconds = (Math.min(time, off) - off) / SECOND;
  const weights: number[] = [];
  for (let index = 0; index < size; index++) {
    const gone = index === nonRunner?.index && time >= nonRunner.at;
    const form = 0.7 * bell(key, index) + 2.5 * restlessness * wander(subKey(key, 100 + index), seconds / 6);
    weights.push(gone ? 0 : Math.exp(form));
  }
  return normalise(weights);
}

/** Runners by index, winner first. Each wins as often as its price at the off says. */
export function finishingOrder(field: Field): number[] {
  return chancesBeforeOff(field, field.off)
    .map((chance, index) => ({ index, time: -Math.log(uniform(field.key, 200 + index)) / chance }))
    .filter(({ time }) => Number.isFinite(time))
    .sort((a, b) => a.time - b.time)
    .map(({ index }) => index);
}

/** The chances at the off, updated by noisy evidence of the result that grows towards the line. */
export function chancesInRunning(field: Field, atOff: number[], order: number[], time: number): number[] {
  const run = (time - field.off) / (field.finish - field.off);
  const evidence = 0.6 * run + FINAL_EVIDENCE * run ** 7;
  const weights = atOff.map((chance, index) => {
    const key = subKey(field.key, 300 + index);
    const noise = (wander(key, evidence * 16) - wander(key, 0)) / 4;
    return chance * Math.exp(evidence * (SHOWING[order.indexOf(index)] ?? 0) + noise);
  });
  return normalise(weights);
}

/** Harville's chances of finishing in the first two or three. */
export function placeChances(winChances: number[], places: 2 | 3): number[] {
  const wins = normalise(winChances.map((chance) => (chance === 0 ? 0 : Math.max(chance, LEAST_CHANCE))));
  const placed = [...wins];
  // For third: the weight of every first-and-second pair, less the pairs that a runner is part of.
  const ownPairs = wins.map(() => 0);
  let allPairs = 0;
  for (let first = 0; first < wins.length; first++) {
    const a = wins[first] as number;
    for (let second = 0; second < wins.length; second++) {
      if (second === first) continue;
      const b = wins[second] as number;
      const pair = (a * b) / (1 - a);
      const weight = pair / (1 - a - b);
      placed[second] = (placed[second] as number) + pair;
      ownPairs[first] = (ownPairs[first] as number) + weight;
      ownPairs[second] = (ownPairs[second] as number) + weight;
      allPairs += weight;
    }
  }
  if (places === 2) return placed;
  return placed.map((chance, index) => chance + (wins[index] as number) * (allPairs - (ownPairs[index] as number)));
}

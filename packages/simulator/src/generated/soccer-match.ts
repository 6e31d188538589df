import { between, type Key, subKey, uniform, wander } from './chance.ts';
import { MINUTE, SECOND } from './script.ts';

export const HALF_MS = 47 * MINUTE;
export const HALF_TIME_MS = 15 * MINUTE;
export const MATCH_MS = 2 * HALF_MS + HALF_TIME_MS;
/** Further goals a side beyond which the chance is too small to price. */
const MOST_GOALS = 9;

type Pair = [home: number, away: number];

export interface Goal {
  at: number;
  side: 0 | 1;
}

export interface SoccerMatch {
  key: Key;
  kickoff: number;
  /** Goals expected over the whole match. */
  strengths: Pair;
  goals: Goal[];
}

export function playMatch(key: Key, kickoff: number): SoccerMatch {
  const strengths: Pair = [between(key, 1, 0.9, 2.1), between(key, 2, 0.7, 1.6)];
  const rate = strengths[0] + strengths[1];
  const goals: Goal[] = [];
  const wait = (): number => -Math.log(uniform(key, 100 + goals.length)) / rate;
  for (let played = wait(); played < 1; played += wait()) {
    const sinceKickoff = played * 2 * HALF_MS + (played < 0.5 ? 0 : HALF_TIME_MS);
    const side = uniform(key, 200 + goals.length) < strengths[0] / rate ? 0 : 1;
    goals.push({ at: kickoff + Math.floor(sinceKickoff / SECOND) * SECOND, side });
  }
  return { key, kickoff, strengths, goals };
}

export function scoreAt({ goals }: SoccerMatch, time: number): Pair {
  const score: Pair = [0, 0];
  for (const goal of goals) if (goal.at <= time) score[goal.side]++;
  return score;
}

/** Playing time so far, without the interval. */
export function playedMs({ kickoff }: SoccerMatch, time: number): number {
  const since = Math.max(0, Math.min(MATCH_MS, time - kickoff));
  return since - Math.max(0, Math.min(HALF_TIME_MS, since - HALF_MS));
}

/** The score, and for each side the chance of each number of further goals. Every market is priced from this. */
export interface Outlook {
  score: Pair;
  home: number[];
  away: number[];
}

export function outlookAt(match: SoccerMatch, time: number): Outlook {
  const left = 1 - playedMs(match, time) / (2 * HALF_MS);
  const further = (side: 0 | 1): number[] => {
    const opinion = 0.004 * wander(subKey(match.key, 10 + side), (time - match.kickoff) / (20 * SECOND));
    return poisson(match.strengths[side] * left * (1 + opinion));
  };
  return { score: scoreAt(match, time), home: further(0), away: further(1) };
}

function poisson(mean: number): number[] {
  const chances: number[] = [];
  for (let count = 0, chance = Math.exp(-mean); count <= MOST_GOALS && chance > 1e-5; chance *= mean / ++count) {
    chances.push(chance);
  }
  return chances;
}

/** The chance of each outcome, where `outcomeOf` names the one that a final score brings about. */
export function outcomeChances(
  { score, home, away }: Outlook,
  outcomeCount: number,
  outcomeOf: (home: number, away: number) => number,
): number[] {
  const chances = new Array<number>(outcomeCount).fill(0);
  for (let h = 0; h < home.length; h++) {
    for (let a = 0; a < away.length; a++) {
      const outcome = outcomeOf(score[0] + h, score[1] + a);
      chances[outcome] = (chances[outcome] as number) + (home[h] as number) * (away[a] as number);
    }
  }
  return chances;
}

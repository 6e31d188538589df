import { SPORT } from '@greenbook/domain';
import { once } from 'remeda';
import { between, type Key, subKey, uniform, wander } from './chance.ts';
import { MOODS } from './moods.ts';
import { namedRunner, placeName, playerName } from './names.ts';
import { type Billing, type GeneratedMarket, listMarkets, oddsOf, SECOND, winnerAt } from './script.ts';

const POINT_MS = 25 * SECOND;
/** No match may outlast its place in the schedule: after this many points the next one decides it. */
const MOST_POINTS = 300;
export const LONGEST_TENNIS_MS = (MOST_POINTS + 2) * POINT_MS;

type Pair = readonly [number, number];

/** A best-of-three match between games. Pairs give the first player first. */
interface Standing {
  sets: Pair;
  games: Pair;
  firstServes: boolean;
}

interface Point {
  standing: Standing;
  points: Pair;
}

const START: Standing = { sets: [0, 0], games: [0, 0], firstServes: true };

const add = ([a, b]: Pair, toFirst: boolean): Pair => (toFirst ? [a + 1, b] : [a, b + 1]);
const isWon = ([a, b]: Pair, target: number): boolean => Math.max(a, b) >= target && Math.abs(a - b) >= 2;
const isOver = ({ sets }: Standing): boolean => sets.includes(2);
const isTieBreak = ({ games }: Standing): boolean => games[0] === 6 && games[1] === 6;
const pointsToWin = (standing: Standing): number => (isTieBreak(standing) ? 7 : 4);

function afterGame(standing: Standing, firstWon: boolean): Standing {
  const games = add(standing.games, firstWon);
  const firstServes = !standing.firstServes;
  if (isWon(games, 6) || isTieBreak(standing))
    return { sets: add(standing.sets, firstWon), games: [0, 0], firstServes };
  return { sets: standing.sets, games, firstServes };
}

/** The first player's chance of a point, from their chance when serving and when receiving. */
function pointChance([serving, receiving]: Pair, standing: Standing): number {
  if (isTieBreak(standing)) return (serving + receiving) / 2;
  return standing.firstServes ? serving : receiving;
}

function gameChance(point: number, a: number, b: number, target: number): number {
  if (a === b && a >= target - 2) return point ** 2 / (point ** 2 + (1 - point) ** 2);
  if (a >= target && a - b >= 2) return 1;
  if (b >= target && b - a >= 2) return 0;
  return point * gameChance(point, a + 1, b, target) + (1 - point) * gameChance(point, a, b + 1, target);
}

function playPoints(key: Key, skill: Pair): { played: Point[]; firstWon: boolean } {
  const played: Point[] = [];
  let standing = START;
  let points: Pair = [0, 0];
  let firstWon = true;
  while (!isOver(standing) && played.length < MOST_POINTS) {
    played.push({ standing, points });
    firstWon = uniform(key, 100 + played.length) < pointChance(skill, standing);
    points = add(points, firstWon);
    if (isWon(points, pointsToWin(standing))) [standing, points] = [afterGame(standing, firstWon), [0, 0]];
  }
  return { played, firstWon };
}

/** The first player's exact chance of the match from any point. */
function matchChances(skill: Pair): (point: Point) => number {
  const games = new Map<number, number>();
  const standings = new Map<number, number>();
  const remember = (known: Map<number, number>, id: number, work: () => number): number =>
    known.get(id) ?? (known.set(id, work()).get(id) as number);

  function fromStanding(standing: Standing): number {
    const { sets, games, firstServes } = standing;
    if (isOver(standing)) return sets[0] === 2 ? 1 : 0;
    const id = ((sets[0] * 2 + sets[1]) * 64 + games[0] * 8 + games[1]) * 2 + Number(firstServes);
    return remember(standings, id, () => fromPoint({ standing, points: [0, 0] }));
  }

  function fromPoint({ standing, points: [a, b] }: Point): number {
    const point = pointChance(skill, standing);
    const game = remember(games, point + a * 1000 + b, () => gameChance(point, a, b, pointsToWin(standing)));
    return game * fromStanding(afterGame(standing, true)) + (1 - game) * fromStanding(afterGame(standing, false));
  }
  return fromPoint;
}

export function tennisMatch(billing: Billing): GeneratedMarket[] {
  const { key, startTime } = billing;
  const edge = between(key, 1, -0.03, 0.03);
  const skill: Pair = [0.63 + edge, 0.37 + edge];
  const { played, firstWon } = playPoints(key, skill);
  const chances = once(() => played.map(matchChances(skill)));
  const end = startTime + played.length * POINT_MS;
  const players = [0, 1].map((index) => playerName(subKey(billing.dayKey, 2), 2 * billing.slot + index));
  const heading = {
    event: { id: billing.eventId(billing.slot), name: players.join(' v '), countryCode: 'GB' },
    competition: `${placeName(billing.dayKey, 0)} Open`,
    sportId: SPORT.tennis,
    sportName: 'Tennis',
  };
  const script = {
    phases: [
      { from: billing.opensAt, inPlay: false, mood: MOODS.tennisBefore },
      { from: startTime, inPlay: false },
      { from: startTime + 2 * SECOND, inPlay: true, mood: MOODS.tennisInPlay },
      { from: end, inPlay: true },
    ],
    closesAt: end + POINT_MS,
    betDelaySeconds: 3,
    numberOfWinners: 1,
    fairPrices(time: number): number[] {
      const chance = chances()[Math.max(0, Math.floor((time - startTime) / POINT_MS))] as number;
      const opinion = Math.exp(0.006 * wander(subKey(key, 2), (time - startTime) / (10 * SECOND)));
      const first = (chance * opinion) / (chance * opinion + 1 - chance);
      return [oddsOf(first), oddsOf(1 - first)];
    },
    results: () => winnerAt(firstWon ? 0 : 1, 2),
  };
  return listMarkets(billing, heading, [
    { name: 'Match Odds', marketType: 'MATCH_ODDS', runners: players.map(namedRunner), script },
  ]);
}

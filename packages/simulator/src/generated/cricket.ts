import { SPORT } from '@greenbook/domain';
import { between, chanceBelow, type Key, pick, subKey, uniform, wander } from './chance.ts';
import { MOODS } from './moods.ts';
import { CRICKET_ENDINGS, namedRunner, placeName } from './names.ts';
import {
  type Billing,
  endingAt,
  type GeneratedMarket,
  listMarkets,
  MINUTE,
  type Mood,
  type Offering,
  oddsOf,
  type Phase,
  SECOND,
  winnerAt,
} from './script.ts';

const BALLS = 120;
const BALL_MS = 20 * SECOND;
const INNINGS_MS = BALLS * BALL_MS;
const INTERVAL_MS = 5 * MINUTE;
const SETTLING_MS = 20 * SECOND;
export const LONGEST_CRICKET_MS = 2 * INNINGS_MS + INTERVAL_MS + SETTLING_MS;

/** The runs from a scoring shot, each as likely as the next. */
const SHOTS = [1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 4, 4, 4, 6];
const SHOT_MEAN = SHOTS.reduce((sum, runs) => sum + runs) / SHOTS.length;
const BALL_VARIANCE = 2.6;
/** A side scores up to this share faster or slower than it was expected to. */
const FORM = 0.27;
/** The expected rate weighs as much as this many balls seen, which follows from the two figures above. */
const EXPECTATION_BALLS = 54;

interface Innings {
  start: number;
  /** As expected before the first ball. */
  runsABall: number;
  /** The total after each ball, from none bowled. */
  totals: number[];
}

function bat(key: Key, start: number): Innings {
  const scoring = between(key, 0, 0.63, 0.73);
  const onTheDay = scoring * between(key, 2 * BALLS + 1, 1 - FORM, 1 + FORM);
  const totals = [0];
  for (let ball = 1, total = 0; ball <= BALLS; ball++) {
    if (uniform(key, ball) < onTheDay) total += pick(key, BALLS + ball, SHOTS);
    totals.push(total);
  }
  return { start, runsABall: scoring * SHOT_MEAN, totals };
}

interface Forecast {
  runs: number;
  variance: number;
  /** Balls still to be bowled. */
  left: number;
}

/** The total after `balls`, judged from what has been bowled so far. */
function forecast({ start, runsABall, totals }: Innings, balls: number, time: number): Forecast {
  const bowled = Math.max(0, Math.min(balls, Math.floor((time - start) / BALL_MS)));
  const [made, left, evidence] = [totals[bowled] as number, balls - bowled, EXPECTATION_BALLS + bowled];
  const rate = (EXPECTATION_BALLS * runsABall + made) / evidence;
  return { runs: made + left * rate, variance: left * BALL_VARIANCE * (1 + left / evidence), left };
}

function runsLine(key: Key, innings: Innings, phases: Phase[], overs: number, marketType: string): Offering {
  const balls = 6 * overs;
  const end = innings.start + balls * BALL_MS;
  return {
    name: `1st Innings ${overs} Overs Line`,
    marketType,
    bettingType: 'LINE',
    ladder: { type: 'LINE_RANGE', min: 50, max: 99_950, interval: 100 },
    runners: [{ selectionId: 15316, handicap: 0, name: 'Total Runs' }],
    script: {
      phases: endingAt(phases, end),
      closesAt: end + SETTLING_MS,
      betDelaySeconds: 3,
      numberOfWinners: 1,
      fairPrices(time) {
        const { runs, left } = forecast(innings, balls, time);
        return [100 * runs + left * 0.1 * wander(key, (time - innings.start) / BALL_MS)];
      },
      results: () => ['WINNER'],
      line: 100 * (innings.totals[balls] as number),
    },
  };
}

/** The side that bats second must pass the other's total; a tie goes to the side that batted first. */
function matchOdds(key: Key, teams: string[], [first, second]: [Innings, Innings], phases: Phase[]): Offering {
  const winningBall = second.totals.findIndex((total) => total > (first.totals[BALLS] as number));
  const end = second.start + (winningBall < 0 ? BALLS : winningBall) * BALL_MS;
  return {
    name: 'Match Odds',
    marketType: 'MATCH_ODDS',
    runners: teams.map(namedRunner),
    script: {
      phases: endingAt(phases, end),
      closesAt: end + SETTLING_MS,
      betDelaySeconds: 5,
      numberOfWinners: 1,
      fairPrices(time) {
        const [set, chase] = [forecast(first, BALLS, time), forecast(second, BALLS, time)];
        const lead = (set.runs + 0.5 - chase.runs) / Math.sqrt(set.variance + chase.variance);
        const chance = chanceBelow(lead + 0.004 * wander(key, (time - first.start) / (10 * SECOND)));
        return [oddsOf(chance), oddsOf(1 - chance)];
      },
      results: () => winnerAt(winningBall < 0 ? 0 : 1, 2),
    },
  };
}

export function cricketMatch(billing: Billing): GeneratedMarket[] {
  const { key, startTime } = billing;
  const first = bat(subKey(key, 1), startTime);
  const second = bat(subKey(key, 2), startTime + INNINGS_MS + INTERVAL_MS);
  const teams = [2 * billing.slot, 2 * billing.slot + 1].map(
    (number) => `${placeName(subKey(billing.dayKey, 4), number)} ${CRICKET_ENDINGS[number % CRICKET_ENDINGS.length]}`,
  );
  const phases = (before: Mood, inPlay: Mood): Phase[] => [
    { from: billing.opensAt, inPlay: false, mood: before },
    { from: startTime, inPlay: false },
    { from: startTime + 2 * SECOND, inPlay: true, mood: inPlay },
  ];
  const linePhases = phases(MOODS.runsBefore, MOODS.runsInPlay);
  const event = { id: billing.eventId(billing.slot), name: teams.join(' v '), countryCode: 'GB' };
  return listMarkets(billing, { event, competition: 'Shires Twenty20', sportId: SPORT.cricket, sportName: 'Cricket' }, [
    matchOdds(subKey(key, 3), teams, [first, second], phases(MOODS.cricketBefore, MOODS.cricketInPlay)),
    runsLine(subKey(key, 4), first, linePhases, 6, '1_INNING_6_OVR_LINE'),
    runsLine(subKey(key, 5), first, linePhases, 20, '1ST_INNINGS_RUNS'),
  ]);
}

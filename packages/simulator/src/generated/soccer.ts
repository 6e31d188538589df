import { FINEST, type Runner, SPORT } from '@greenbook/domain';
import { handicapPrices, handicapResults, handicapRunners } from './asian-handicap.ts';
import { type Key, pick } from './chance.ts';
import { MOODS } from './moods.ts';
import { CLUB_ENDINGS, LEAGUES, namedRunner, placeName } from './names.ts';
import {
  type Billing,
  endingAt,
  type GeneratedMarket,
  listMarkets,
  MINUTE,
  type Offering,
  oddsOf,
  type Phase,
  SECOND,
  scaleMoney,
  winnerAt,
  withSuspension,
} from './script.ts';
import {
  HALF_MS,
  HALF_TIME_MS,
  MATCH_MS,
  outcomeChances,
  outlookAt,
  playedMs,
  playMatch,
  type SoccerMatch,
  scoreAt,
} from './soccer-match.ts';

export interface Fixture {
  competition: string;
  home: string;
  away: string;
}

/** A row of the Scores tab. */
export interface GeneratedScore extends Fixture {
  matchId: number;
  homeScore: number | null;
  awayScore: number | null;
  status: 'SCHEDULED' | 'IN_PLAY' | 'PAUSED' | 'FINISHED';
  minute: number | null;
  /** ISO 8601. */
  kickoff: string;
}

const GOAL_SUSPENSION_MS = 30 * SECOND;
const SETTLING_MS = 30 * SECOND;

/** Adds invented fixtures up to `least`, so that no team need play twice at once. */
export function fixtureList(key: Key, given: readonly Fixture[], least: number): Fixture[] {
  const club = (index: number): string => `${placeName(key, index)} ${pick(key, index, CLUB_ENDINGS)}`;
  const invented = Array.from({ length: Math.max(0, least - given.length) }, (_, index) => ({
    competition: pick(key, 100 + index, LEAGUES),
    home: club(2 * index),
    away: club(2 * index + 1),
  }));
  return [...given, ...invented];
}

/** A market with one winner, which the final score picks. */
interface ScoreMarket {
  name: string;
  marketType: string;
  runners: Runner[];
  /** Its money, against the match odds'. */
  share: number;
  winnerOf(home: number, away: number): number;
  /** The runner that, once it is winning, cannot be caught: the market then settles early. */
  certain?: number;
}

const runner = (selectionId: number, name: string): Runner => ({ selectionId, handicap: 0, name });

/** The exchange's selection ids for 0 - 0, 0 - 1 and so on to 3 - 3. */
const SCORE_IDS = [1, 4, 9, 16, 2, 3, 8, 15, 5, 6, 7, 14, 10, 11, 12, 13];

function homeAwayOrDraw(home: number, away: number): number {
  if (home === away) return 2;
  return home > away ? 0 : 1;
}

function overUnder(goals: number, underId: number, share: number): ScoreMarket {
  return {
    name: `Over/Under ${goals}.5 Goals`,
    marketType: `OVER_UNDER_${goals}5`,
    runners: [runner(underId, `Under ${goals}.5 Goals`), runner(underId + 1, `Over ${goals}.5 Goals`)],
    share,
    winnerOf: (home, away) => (home + away > goals ? 1 : 0),
    certain: 1,
  };
}

const GOAL_MARKETS: ScoreMarket[] = [
  overUnder(1, 1221385, 0.12),
  overUnder(2, 47972, 0.35),
  overUnder(3, 1222344, 0.12),
  {
    name: 'Both teams to Score?',
    marketType: 'BOTH_TEAMS_TO_SCORE',
    runners: [runner(30246, 'Yes'), runner(110503, 'No')],
    share: 0.06,
    winnerOf: (home, away) => (home > 0 && away > 0 ? 0 : 1),
    certain: 0,
  },
  {
    name: 'Correct Score',
    marketType: 'CORRECT_SCORE',
    runners: [
      ...SCORE_IDS.map((id, index) => runner(id, `${index >> 2} - ${index & 3}`)),
      runner(9063254, 'Any Other Home Win'),
      runner(9063255, 'Any Other Away Win'),
      runner(9063256, 'Any Other Draw'),
    ],
    share: 0.2,
    winnerOf: (home, away) => (home > 3 || away > 3 ? SCORE_IDS.length + homeAwayOrDraw(home, away) : 4 * home + away),
  },
];

function matchPhases({ opensAt }: Billing, { kickoff, goals }: SoccerMatch): Phase[] {
  const phases: Phase[] = [
    { from: opensAt, inPlay: false, mood: MOODS.soccerBefore },
    { from: kickoff, inPlay: false },
    { from: kickoff + 2 * SECOND, inPlay: true, mood: MOODS.soccerInPlay },
    { from: kickoff + HALF_MS, inPlay: true, mood: MOODS.soccerHalfTime },
    { from: kickoff + HALF_MS + HALF_TIME_MS, inPlay: true, mood: MOODS.soccerInPlay },
  ];
  return goals.reduce((sofar, { at }) => withSuspension(sofar, at, at + GOAL_SUSPENSION_MS, 'Goal'), phases);
}

function lifeOf(
  phases: Phase[],
  share: number,
  end: number,
): { phases: Phase[]; closesAt: number; betDelaySeconds: number } {
  return { phases: endingAt(scaleMoney(phases, share), end), closesAt: end + SETTLING_MS, betDelaySeconds: 5 };
}

function offer(match: SoccerMatch, phases: Phase[], { share, winnerOf, certain, ...terms }: ScoreMarket): Offering {
  const decider = match.goals.find(({ at }) => winnerOf(...scoreAt(match, at)) === certain);
  const count = terms.runners.length;
  return {
    ...terms,
    script: {
      ...lifeOf(phases, share, decider?.at ?? match.kickoff + MATCH_MS),
      numberOfWinners: 1,
      fairPrices: (time) => outcomeChances(outlookAt(match, time), count, winnerOf).map(oddsOf),
      results: () => winnerAt(winnerOf(...scoreAt(match, Infinity)), count),
    },
  };
}

function drawNoBet(match: SoccerMatch, phases: Phase[], teams: Runner[]): Offering {
  const result = (): number => homeAwayOrDraw(...scoreAt(match, Infinity));
  return {
    name: 'Draw no Bet',
    marketType: 'DRAW_NO_BET',
    runners: teams,
    script: {
      ...lifeOf(phases, 0.05, match.kickoff + MATCH_MS),
      numberOfWinners: 1,
      fairPrices(time) {
        const [home = 0, away = 0] = outcomeChances(outlookAt(match, time), 3, homeAwayOrDraw);
        return [home, away].map((chance) => oddsOf(home + away > 0 ? chance / (home + away) : 0.5));
      },
      results: () => (result() === 2 ? ['REMOVED', 'REMOVED'] : winnerAt(result(), 2)),
    },
  };
}

export function soccerMarkets(billing: Billing, { competition, home, away }: Fixture): GeneratedMarket[] {
  const match = playMatch(billing.key, billing.startTime);
  const phases = matchPhases(billing, match);
  const matchOdds: ScoreMarket = {
    name: 'Match Odds',
    marketType: 'MATCH_ODDS',
    runners: [namedRunner(home), namedRunner(away), runner(58805, 'The Draw')],
    share: 1,
    winnerOf: homeAwayOrDraw,
  };
  const handicap: Offering = {
    name: 'Asian Handicap',
    marketType: 'ASIAN_HANDICAP',
    bettingType: 'ASIAN_HANDICAP_DOUBLE_LINE',
    ladder: FINEST,
    runners: handicapRunners(home, away),
    script: {
      ...lifeOf(phases, 0.15, match.kickoff + MATCH_MS),
      numberOfWinners: 0,
      fairPrices: (time) => handicapPrices(outlookAt(match, time)),
      results: () => handicapResults(scoreAt(match, Infinity)),
    },
  };
  const event = { id: billing.eventId(billing.slot), name: `${home} v ${away}`, countryCode: 'GB' };
  return listMarkets(billing, { event, competition, sportId: SPORT.soccer, sportName: 'Soccer' }, [
    ...[matchOdds, ...GOAL_MARKETS].map((market) => offer(match, phases, market)),
    handicap,
    drawNoBet(match, phases, matchOdds.runners.slice(0, 2)),
  ]);
}

function statusAt(sinceKickoff: number): GeneratedScore['status'] {
  if (sinceKickoff < 0) return 'SCHEDULED';
  if (sinceKickoff >= MATCH_MS) return 'FINISHED';
  return sinceKickoff >= HALF_MS && sinceKickoff < HALF_MS + HALF_TIME_MS ? 'PAUSED' : 'IN_PLAY';
}

export function soccerScore(billing: Billing, { competition, home, away }: Fixture, time: number): GeneratedScore {
  const match = playMatch(billing.key, billing.startTime);
  const status = statusAt(time - match.kickoff);
  const [homeScore, awayScore] = status === 'SCHEDULED' ? [null, null] : scoreAt(match, time);
  const played = playedMs(match, time);
  // Each half's clock stops at 45 for its added time.
  const minute = (played < HALF_MS ? 0 : 45) + Math.min(45, 1 + Math.floor((played % HALF_MS) / MINUTE));
  return {
    matchId: Number(billing.eventId(billing.slot)),
    competition,
    home,
    away,
    homeScore,
    awayScore,
    status,
    minute: status === 'IN_PLAY' ? minute : status === 'PAUSED' ? 45 : null,
    kickoff: new Date(match.kickoff).toISOString(),
  };
}

import { teamLikeness } from './likeness.ts';
import { readTeamName, type Squad, searchWords, squadOf, type TeamName } from './words.ts';

/** A soccer match as a scores feed spells it. */
export interface FeedMatch {
  home: string;
  away: string;
  kickoff: number;
  /** Some feeds mark a women's or youth match only here. */
  competition?: string;
}

/** An event as the exchange spells it: "Man Utd v Brighton". */
export interface ExchangeEvent {
  eventName: string;
  startTime: number;
}

/** Feed and exchange can differ by a delayed start. No side plays twice within this. */
export const KICKOFF_TOLERANCE_MS = 30 * 60_000;

/** Two candidates nearer than this cannot be told apart. */
const CLEAR_LEAD = 0.2;

type Sides = [home: TeamName, away: TeamName];

function readSides(home: string, away: string, competition = ''): Sides {
  const sides = [readTeamName(home), readTeamName(away)];
  const level = squadOf(competition);
  const women = level.women || sides.some((side) => side.women);
  return sides.map((side) => ({
    ...side,
    women,
    junior: side.junior || level.junior,
    age: side.age ?? level.age,
  })) as Sides;
}

function sameSquad(a: Squad, b: Squad): boolean {
  return a.women === b.women && a.junior === b.junior && (a.age ?? b.age) === (b.age ?? a.age);
}

/** Both names must agree, and one of them in whole: sharing a town with each side proves nothing. */
function agreement(match: FeedMatch, event: ExchangeEvent): number | undefined {
  if (!(Math.abs(match.kickoff - event.startTime) <= KICKOFF_TOLERANCE_MS)) return undefined;
  const [homeName, awayName, extra] = event.eventName.split(/ vs? /);
  if (homeName === undefined || awayName === undefined || extra !== undefined) return undefined;
  const fed = readSides(match.home, match.away, match.competition);
  const listed = readSides(homeName, awayName);
  if (!sameSquad(fed[0], listed[0]) || !sameSquad(fed[1], listed[1])) return undefined;
  const home = teamLikeness(fed[0], listed[0]);
  const away = home && teamLikeness(fed[1], listed[1]);
  return home && away && (home.whole || away.whole) ? home.score + away.score : undefined;
}

/** The one best candidate. A wrong match is worse than none, so a near tie gives none. */
function clearBest<Candidate>(
  candidates: readonly Candidate[],
  scoreOf: (candidate: Candidate) => number | undefined,
  nameOf: (candidate: Candidate) => string,
): Candidate | undefined {
  const ranked = candidates
    .flatMap((candidate) => {
      const score = scoreOf(candidate);
      return score === undefined ? [] : [{ candidate, score }];
    })
    .sort((a, b) => b.score - a.score);
  const best = ranked[0];
  if (best === undefined) return undefined;
  const rival = ranked.find(({ candidate }) => nameOf(candidate) !== nameOf(best.candidate));
  return rival === undefined || best.score - rival.score >= CLEAR_LEAD ? best.candidate : undefined;
}

/** The list may name an event many times, once for each of its markets. */
export function findEventOfMatch<Event extends ExchangeEvent>(
  match: FeedMatch,
  events: readonly Event[],
): Event | undefined {
  return clearBest(
    events,
    (event) => agreement(match, event),
    ({ eventName }) => eventName,
  );
}

export function findMatchOfEvent<Match extends FeedMatch>(
  event: ExchangeEvent,
  matches: readonly Match[],
): Match | undefined {
  return clearBest(
    matches,
    (match) => agreement(match, event),
    ({ home, away }) => `${home} v ${away}`,
  );
}

/** What to search for when no event is found, narrowest first: both teams, then each alone. */
export function teamSearches({ home, away }: Pick<FeedMatch, 'home' | 'away'>): string[] {
  const teams = [home, away].flatMap((name) => searchWords(name)[0] ?? []);
  const capitalised = teams.map((word) => word.replace(/^./, (letter) => letter.toUpperCase()));
  return [...new Set([capitalised.join(' '), ...capitalised])];
}

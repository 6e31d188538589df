import { type LiveMatch, liveMatchSchema } from '@greenbook/contract';
import { z } from 'zod';

export interface ProviderReply {
  matches: LiveMatch[];
  /** How long the provider asks us to stay away. */
  waitMs: number;
}

export type ScoresProvider = (now: number, signal: AbortSignal) => Promise<ProviderReply>;

export class ProviderError extends Error {
  readonly waitMs: number;

  constructor(message: string, waitMs = 0) {
    super(message);
    this.waitMs = waitMs;
  }
}

const HOUR_MS = 3_600_000;

/** Postponed and cancelled matches have no entry, and are left out. */
const STATUSES = new Map<string, LiveMatch['status']>([
  ['SCHEDULED', 'SCHEDULED'],
  ['TIMED', 'SCHEDULED'],
  ['IN_PLAY', 'IN_PLAY'],
  ['EXTRA_TIME', 'IN_PLAY'],
  ['PENALTY_SHOOTOUT', 'IN_PLAY'],
  ['PAUSED', 'PAUSED'],
  ['SUSPENDED', 'PAUSED'],
  ['FINISHED', 'FINISHED'],
  ['AWARDED', 'FINISHED'],
]);

const goals = z.object({ home: z.int().nullish(), away: z.int().nullish() });
const named = z.object({ name: z.string().nullish() });
const replySchema = z.object({ matches: z.array(z.unknown()) });
const matchSchema = z.object({
  id: z.int(),
  utcDate: z.iso.datetime(),
  status: z.string(),
  minute: z
    .union([z.int(), z.string().regex(/^\d+$/).transform(Number)])
    .nullable()
    .catch(null),
  competition: named,
  homeTeam: named,
  awayTeam: named,
  score: z.object({
    fullTime: goals,
    regularTime: goals.nullish(),
    extraTime: goals.nullish(),
    duration: z.string().nullish(),
  }),
});

type ProviderMatch = z.infer<typeof matchSchema>;

/** After a shoot-out `fullTime` counts the penalties too, which no soccer market does. */
function goalsOf({ score }: ProviderMatch, side: 'home' | 'away'): number | null {
  const regular = score.regularTime?.[side];
  if (score.duration === 'PENALTY_SHOOTOUT' && regular != null) return regular + (score.extraTime?.[side] ?? 0);
  return score.fullTime[side] ?? null;
}

function toLiveMatch(match: ProviderMatch): LiveMatch | undefined {
  const status = STATUSES.get(match.status);
  return liveMatchSchema.safeParse({
    matchId: match.id,
    competition: match.competition.name,
    home: match.homeTeam.name,
    away: match.awayTeam.name,
    homeScore: goalsOf(match, 'home'),
    awayScore: goalsOf(match, 'away'),
    status,
    minute: status === 'IN_PLAY' || status === 'PAUSED' ? match.minute : null,
    kickoff: match.utcDate,
  }).data;
}

/** One odd record costs that match alone. A reply with nothing readable in it is a failure, not an empty day. */
function readMatches(body: unknown): LiveMatch[] {
  const records = replySchema.safeParse(body).data?.matches;
  const readable = records?.flatMap((record) => matchSchema.safeParse(record).data ?? []) ?? [];
  if (records === undefined || (records.length > 0 && readable.length === 0)) {
    throw new ProviderError('The reply holds no list of matches.');
  }
  return readable.flatMap((match) => toLiveMatch(match) ?? []);
}

function askedWaitMs({ status, headers }: Response): number {
  const left = headers.get('x-requests-available-minute') ?? headers.get('x-requestsavailable');
  if (status !== 429 && left !== '0') return 0;
  const seconds = Number(headers.get('x-requestcounter-reset'));
  return seconds > 0 ? Math.min(seconds * 1000, HOUR_MS) : 60_000;
}

export function footballData(url: string, token: string): ScoresProvider {
  return async (now, signal) => {
    const date = (hours: number) => new Date(now + hours * HOUR_MS).toISOString().slice(0, 10);
    // One request covers today in every time zone. `dateTo` stops at the start of its date.
    const response = await fetch(`${url}/v4/matches?dateFrom=${date(-25)}&dateTo=${date(25 + 24)}`, {
      headers: { 'x-auth-token': token },
      redirect: 'error',
      signal,
    });
    const waitMs = askedWaitMs(response);
    if (response.ok) return { matches: readMatches(await response.json()), waitMs };
    await response.body?.cancel();
    const hint = response.status === 400 || response.status === 403 ? ' Check FOOTBALL_DATA_TOKEN.' : '';
    throw new ProviderError(`The provider answered HTTP ${response.status}.${hint}`, waitMs);
  };
}

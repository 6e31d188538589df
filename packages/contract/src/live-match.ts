import { z } from 'zod';

const name = z.string().min(1).max(200);
const count = z.int().min(0).nullable();

export const liveMatchSchema = z.object({
  matchId: z.int(),
  competition: name,
  home: name,
  away: name,
  /** Null before kick-off. */
  homeScore: count,
  awayScore: count,
  status: z.enum(['SCHEDULED', 'IN_PLAY', 'PAUSED', 'FINISHED']),
  /** Null unless the match is under way and the provider's plan gives it. */
  minute: count,
  kickoff: z.iso.datetime(),
});

export type LiveMatch = z.infer<typeof liveMatchSchema>;

export const scoresSourceSchema = z.enum(['football-data.org', 'sample']);

export type ScoresSource = z.infer<typeof scoresSourceSchema>;

/** The reply to `GET /scores/today` is a bare array, so what is known about it travels in headers. */
export const SCORES_HEADERS = {
  source: 'x-scores-source',
  /** Whole seconds since the provider gave these scores. */
  age: 'x-scores-age',
  /** "true" when the provider is failing and these are the last good scores. */
  delayed: 'x-scores-delayed',
} as const;

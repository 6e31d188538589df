import { type LiveMatch, SCORES_HEADERS } from '@greenbook/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { parseInput, Refusal } from '../http/refusal.ts';
import type { ScoresFeed } from './scores-feed.ts';

const UNKNOWN_ZONE = 'Name a time zone, such as Europe/London.';
const LONGEST_MATCH_MS = 4 * 3_600_000;

const querySchema = z.object({ tz: z.string(UNKNOWN_ZONE).max(64, UNKNOWN_ZONE).default('UTC') });

function calendarIn(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new Refusal(400, { code: 'INVALID_INPUT', field: 'tz', message: UNKNOWN_ZONE });
  }
}

/** A match that is still being played stays after midnight. */
export function matchesOfDay(matches: LiveMatch[], timeZone: string, now: number): LiveMatch[] {
  const calendar = calendarIn(timeZone);
  const today = calendar.format(now);
  return matches.filter(({ kickoff, status }) => {
    const start = Date.parse(kickoff);
    const underWay = (status === 'IN_PLAY' || status === 'PAUSED') && now - start < LONGEST_MATCH_MS;
    return underWay || calendar.format(start) === today;
  });
}

export function scoresRoute(app: FastifyInstance, feed: ScoresFeed): void {
  app.get('/scores/today', async ({ query }, reply) => {
    const { tz } = parseInput(querySchema, query);
    const scores = await feed.latest();
    reply.header(SCORES_HEADERS.source, feed.source);
    if (scores === null) {
      throw new Refusal(503, { code: 'SCORES_UNAVAILABLE', message: 'The scores provider has not answered yet.' });
    }
    const now = Date.now();
    const today = matchesOfDay(scores.matches, tz, now);
    reply.header(SCORES_HEADERS.age, Math.max(0, Math.floor((now - scores.fetchedAt) / 1000)));
    reply.header(SCORES_HEADERS.delayed, String(scores.delayed));
    return today;
  });
}

import { gzipSync } from 'node:zlib';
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

interface DayBody {
  plain: Buffer;
  gzipped: Buffer;
}

/** Everyone in a time zone gets the same bytes until the scores or the minute change. */
function rememberDays(): (matches: LiveMatch[], timeZone: string, now: number) => DayBody {
  let held = { matches: [] as LiveMatch[], minute: 0, bodies: new Map<string, DayBody>() };
  return (matches, timeZone, now) => {
    const minute = Math.floor(now / 60_000);
    if (held.matches !== matches || held.minute !== minute) held = { matches, minute, bodies: new Map() };
    const zone = timeZone.toLowerCase();
    let body = held.bodies.get(zone);
    if (body === undefined) {
      const plain = Buffer.from(JSON.stringify(matchesOfDay(matches, timeZone, now)));
      body = { plain, gzipped: gzipSync(plain) };
      held.bodies.set(zone, body);
    }
    return body;
  };
}

export function scoresRoute(app: FastifyInstance, feed: ScoresFeed, clock = Date.now): void {
  const dayBody = rememberDays();
  app.get('/scores/today', async ({ query, headers }, reply) => {
    const { tz } = parseInput(querySchema, query);
    const scores = await feed.latest();
    reply.header(SCORES_HEADERS.source, feed.source);
    if (scores === null) {
      throw new Refusal(503, { code: 'SCORES_UNAVAILABLE', message: 'The scores provider has not answered yet.' });
    }
    const now = clock();
    const { plain, gzipped } = dayBody(scores.matches, tz, now);
    reply.header(SCORES_HEADERS.age, Math.max(0, Math.floor((now - scores.fetchedAt) / 1000)));
    reply.header(SCORES_HEADERS.delayed, String(scores.delayed));
    reply.type('application/json; charset=utf-8');
    const takesGzip = /\bgzip\b(?!;)/.test(headers['accept-encoding'] ?? '');
    return takesGzip ? reply.header('content-encoding', 'gzip').send(gzipped) : reply.send(plain);
  });
}

import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/tables.ts';
import { Refusal } from './refusal.ts';

const SWEEP_EVERY_MS = 60_000;

interface Count {
  current: number;
  ttl: number;
}

/** Counts in the database, so that every copy of the backend spends from the same allowance. */
function createCounter(db: Database): (key: string, windowMs: number) => Promise<Count> {
  let sweptAt = 0;
  return async (key, windowMs) => {
    const now = Date.now();
    if (now - sweptAt > SWEEP_EVERY_MS) {
      sweptAt = now;
      await db.deleteFrom('rate_limit').where('resets_at', '<=', now).execute();
    }
    const { rows } = await sql<{ hits: number; resets_at: number }>`
      insert into rate_limit as held values (${key}, 1, ${now + windowMs})
      on conflict (key) do update set
        hits = excluded.hits + case when held.resets_at > ${now} then held.hits else 0 end,
        resets_at = case when held.resets_at > ${now} then held.resets_at else excluded.resets_at end
      returning hits, resets_at`.execute(db);
    const { hits, resets_at } = rows[0] as (typeof rows)[0];
    return { current: hits, ttl: resets_at - now };
  };
}

export function tooManyRequests(waitMs: number): Refusal {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal(429, { code: 'TOO_MANY_REQUESTS', message: `Too many tries. Wait ${wait}, then try again.` });
}

/** Every route gets the allowance by caller's address, unless its own `config.rateLimit` names another. */
export async function limitRates(app: FastifyInstance, db: Database, perMinute: number): Promise<void> {
  const count = createCounter(db);
  class Store implements FastifyRateLimitStore {
    incr(key: string, done: (error: Error | null, result?: Count) => void, windowMs: number): void {
      count(key, windowMs).then((result) => done(null, result), done);
    }

    child(): this {
      return this;
    }
  }
  await app.register(rateLimit, {
    store: Store,
    max: perMinute,
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
  });
}

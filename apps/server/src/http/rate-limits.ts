import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../database/tables.ts';
import { type Count, createCounter } from './hit-counter.ts';
import { Refusal } from './refusal.ts';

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

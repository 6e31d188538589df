import { setTimeout as sleep } from 'node:timers/promises';
import type { LiveMatch } from '@greenbook/contract';
import { backOffMs } from '@greenbook/engine/ports';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/tables.ts';
import { ProviderError, type ScoresProvider } from './football-data.ts';
import type { Scores, ScoresFeed } from './scores-feed.ts';

/** Three requests a minute from all copies together; the provider's free plan allows ten. */
const REFRESH_MS = 20_000;
const MAX_BACK_OFF_MS = 5 * 60_000;
const FETCH_TIMEOUT_MS = 10_000;
const WATCH_OTHER_COPY_MS = 100;

interface Options {
  db: Database;
  provider: ScoresProvider;
  log: FastifyBaseLogger;
  now?: () => number;
  /** How long a caller waits for fresh scores before it gets the last good ones. */
  patienceMs?: number;
}

/** The provider's scores, fetched only when someone asks and by one copy at a time, through a row in the database. */
export function cachedFeed({ db, provider, log, now = Date.now, patienceMs = 2000 }: Options): ScoresFeed {
  const closing = new AbortController();
  let scores: Scores | null = null;
  let goodUntil = 0;
  let refreshing: { done: Promise<void>; patience: Promise<unknown> } | undefined;

  async function load() {
    const row = await db.selectFrom('scores_cache').selectAll().executeTakeFirstOrThrow();
    if (row.matches !== null) {
      const matches = scores?.fetchedAt === row.fetched_at ? scores.matches : (JSON.parse(row.matches) as LiveMatch[]);
      scores = { matches, fetchedAt: row.fetched_at, delayed: now() - row.fetched_at > REFRESH_MS || row.failures > 0 };
    }
    return row;
  }

  async function claimTurn(): Promise<boolean> {
    const { numUpdatedRows } = await db
      .updateTable('scores_cache')
      .set({ next_fetch_at: now() + REFRESH_MS, fetching_until: now() + FETCH_TIMEOUT_MS })
      .where('next_fetch_at', '<=', now())
      .executeTakeFirst();
    return numUpdatedRows > 0;
  }

  async function askProvider(failuresSoFar: number) {
    try {
      const signal = AbortSignal.any([closing.signal, AbortSignal.timeout(FETCH_TIMEOUT_MS)]);
      const { matches, waitMs } = await provider(now(), signal);
      const next_fetch_at = now() + Math.max(REFRESH_MS, waitMs);
      return { matches: JSON.stringify(matches), fetched_at: now(), failures: 0, next_fetch_at };
    } catch (err) {
      log.warn({ err }, 'the scores provider failed');
      const failures = failuresSoFar + 1;
      const askedMs = err instanceof ProviderError ? err.waitMs : 0;
      const waitMs = Math.max(backOffMs(failures, MAX_BACK_OFF_MS, REFRESH_MS), askedMs);
      return { failures, next_fetch_at: now() + waitMs };
    }
  }

  async function refresh(): Promise<void> {
    let row = await load();
    if (row.next_fetch_at <= now()) {
      if (await claimTurn()) {
        const outcome = await askProvider(row.failures);
        await db
          .updateTable('scores_cache')
          .set({ ...outcome, fetching_until: 0 })
          .execute();
      }
      row = await load();
    }
    while (row.fetching_until > now() && !closing.signal.aborted) {
      await sleep(WATCH_OTHER_COPY_MS);
      row = await load();
    }
    goodUntil = row.next_fetch_at;
  }

  function startRefresh() {
    const done = refresh()
      .catch((err: unknown) => log.error({ err }, 'the scores cache failed'))
      .finally(() => {
        refreshing = undefined;
      });
    return { done, patience: Promise.race([done, sleep(patienceMs, undefined, { ref: false })]) };
  }

  return {
    source: 'football-data.org',
    async latest() {
      if (now() < goodUntil) return scores;
      refreshing ??= startRefresh();
      await refreshing.patience;
      return now() < goodUntil ? scores : scores && { ...scores, delayed: true };
    },
    async close() {
      closing.abort();
      await refreshing?.done;
    },
  };
}

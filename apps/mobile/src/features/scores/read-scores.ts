import {
  type LiveMatch,
  liveMatchSchema,
  SCORES_HEADERS,
  type ScoresSource,
  scoresSourceSchema,
} from '@greenbook/contract';
import { backOffMs } from '@greenbook/engine';
import { z } from 'zod';
import { backendErrorOf, type CallBackend } from '../../state/backend.ts';

const POLL_MS = 60_000;
const MAX_BACK_OFF_MS = 10 * 60_000;

export interface Scores {
  matches: LiveMatch[];
  source: ScoresSource | 'generated';
  /** When the source gave them, by this device's clock. */
  asOf: number;
}

export interface ScoresState {
  /** The last good scores. */
  scores?: Scores;
  delayed: boolean;
}

export interface ScoresReading extends ScoresState {
  failures: number;
  /** When to ask again. */
  dueAt: number;
  /** The server has told us to stay away until then. */
  refusedUntil: number;
}

const matchesSchema = z.array(liveMatchSchema);

/** Never rejects. A failure keeps the scores that came before, and puts the next try further off. */
export async function readScores(call: CallBackend, now: () => number, before?: ScoresReading): Promise<ScoresReading> {
  if (before && now() < before.refusedUntil) return { ...before };
  try {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const { body, headers } = await call(`/scores/today?tz=${encodeURIComponent(timeZone)}`);
    const scores = {
      matches: matchesSchema.parse(body),
      source: scoresSourceSchema.parse(headers.get(SCORES_HEADERS.source)),
      asOf: now() - Number(headers.get(SCORES_HEADERS.age)) * 1000,
    };
    const delayed = headers.get(SCORES_HEADERS.delayed) === 'true';
    return { scores, delayed, failures: 0, dueAt: now() + POLL_MS, refusedUntil: 0 };
  } catch (error) {
    const failures = (before?.failures ?? 0) + 1;
    const refusedUntil = now() + Math.min(backendErrorOf(error).waitMs, MAX_BACK_OFF_MS);
    const dueAt = Math.max(refusedUntil, now() + backOffMs(failures, MAX_BACK_OFF_MS, 2 * POLL_MS));
    return { scores: before?.scores, delayed: true, failures, dueAt, refusedUntil };
  }
}

import type { ActionResult, Mishap, Refusal } from './api/results.ts';
import { explain } from './explain.ts';
import { ExchangeError } from './ports/index.ts';

export const DONE: ActionResult = { status: 'done' };

export function refusal(code: string, message = explain(code)): Refusal {
  return { status: 'refused', code, message };
}

export function failure(code: string): Mishap {
  return { status: 'failed', code, message: explain(code) };
}

/** A venue's answer to a change, as the trader hears it. */
export function resultOf(outcome: { status: 'accepted' } | { status: string; code: string }): ActionResult {
  if (!('code' in outcome)) return DONE;
  if (outcome.status !== 'unknown') return failure(outcome.code);
  return { status: 'unknown', code: outcome.code, message: explain('OUTCOME_UNKNOWN') };
}

export function codeOf(error: unknown): string {
  return error instanceof ExchangeError ? error.code : 'UNEXPECTED_ERROR';
}

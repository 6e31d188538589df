import { ExchangeError } from '@greenbook/engine/ports';
import { codeOf } from '../rpc/http.ts';

/** The result of one check. All but `quote` is fit to share: it holds no token, key, name or balance. */
export interface Finding {
  id: string;
  title: string;
  /** `skipped` where there was nothing to try it on. */
  verdict: 'pass' | 'fail' | 'skipped';
  /** What was seen, and for a failure what to do about it. */
  message: string;
  /** The exchange's codes and ids, which its support asks for. */
  references?: string[];
  /** The exchange's own words, for the screen alone. */
  quote?: string;
}

export type Result = Omit<Finding, 'id' | 'title'>;

/** Gives the sentence for an exchange's code. */
export type Explain = (code: string) => string;

export const pass = (message: string): Result => ({ verdict: 'pass', message });
export const fail = (message: string): Result => ({ verdict: 'fail', message });
export const skipped = (message: string): Result => ({ verdict: 'skipped', message });

export function referenceOf(method: string, error: unknown): string {
  const requestId = error instanceof ExchangeError && error.requestId;
  return `${method}: ${codeOf(error)}${requestId ? `, request ${requestId}` : ''}`;
}

export function failedRead(method: string, error: unknown, explain: Explain): Result {
  const code = codeOf(error);
  const detail = error instanceof ExchangeError ? error.detail : undefined;
  const references = [referenceOf(method, error)];
  if (code !== 'BAD_REPLY') return { ...fail(explain(code)), references, quote: detail };
  const what = detail ? `the field ${detail} in the reply to ${method}` : `the reply to ${method}`;
  return {
    ...fail(`Greenbook could not read ${what}. Share this report with its makers before you trade.`),
    references,
  };
}

const MARKS = { pass: 'PASS', fail: 'FAIL', skipped: 'SKIP' };

export function findingsAsText(findings: readonly Finding[]): string {
  return findings
    .flatMap(({ verdict, title, message, references = [] }) => [
      `${MARKS[verdict]} ${title}: ${message}`,
      ...references.map((reference) => `     ${reference}`),
    ])
    .join('\n');
}

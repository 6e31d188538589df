import type { z } from 'zod';
import type { Path } from './conditions.ts';
import { STRATEGY_LIMITS } from './limits.ts';
import { type Strategy, strategySchema } from './strategy.ts';

export interface Problem {
  path: Path;
  cause: string;
}

export type Checked = { ok: true; strategy: Strategy } | { ok: false; problems: [Problem, ...Problem[]] };

/** The strategy, its rules, a rule, its conditions and one of them; two more for each group; and room to be told so. */
export const MAX_NESTING = 5 + 2 * (STRATEGY_LIMITS.depth + 2);

export const TOO_DEEP = `It is nested too deeply. Groups go ${STRATEGY_LIMITS.depth} deep at most.`;
export const TOO_LONG = `It is over the limit of ${STRATEGY_LIMITS.characters} characters.`;

/** "rules[0].if[1].value" */
export function fieldName(path: Path): string {
  return path.map((key, index) => (typeof key === 'number' ? `[${key}]` : index === 0 ? key : `.${key}`)).join('');
}

const oneOf = (values: readonly unknown[]): string => `Use one of: ${values.join(', ')}.`;

const KINDS: Record<string, string> = {
  array: 'a list in [ ]',
  object: 'fields in { }',
  boolean: 'true or false',
  string: 'text in quotes',
};

function plainWords(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code === 'invalid_value') return oneOf(issue.values);
  if (issue.code === 'invalid_union' && Array.isArray(issue.options)) return oneOf(issue.options);
  return issue.code === 'invalid_type' ? `Use ${KINDS[issue.expected] ?? 'a number'}.` : undefined;
}

function problemsOf(issue: z.core.$ZodIssue): Problem[] {
  const path = issue.path as Path;
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ path: [...path, key], cause: 'There is no such field here.' }));
  }
  const missing = issue.code !== 'custom' && issue.input === undefined && path.length > 0;
  return [{ path, cause: missing ? 'It is missing.' : issue.message }];
}

function isTooDeep(value: unknown, room: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return room === 0 || Object.values(value).some((inner) => isTooDeep(inner, room - 1));
}

/** Fills in the defaults, or says what is wrong. Every strategy passes here, from a file, the editor or a command. */
export function checkStrategy(value: unknown): Checked {
  if (isTooDeep(value, MAX_NESTING)) return { ok: false, problems: [{ path: [], cause: TOO_DEEP }] };
  const parsed = strategySchema.safeParse(value, { error: plainWords, reportInput: true });
  if (parsed.success) {
    const fits = writeStrategy(parsed.data).length <= STRATEGY_LIMITS.characters;
    return fits ? { ok: true, strategy: parsed.data } : { ok: false, problems: [{ path: [], cause: TOO_LONG }] };
  }
  const { issues } = parsed.error;
  // A later version's other fields are not mistakes. Nor is a field missing when it has only been misspelt.
  const misspelt = issues.filter(({ code }) => code === 'unrecognized_keys');
  const first = [...issues.filter(({ path }) => path[0] === 'version'), ...misspelt];
  const problems = [...new Set([...first, ...issues])].flatMap(problemsOf);
  return { ok: false, problems: problems as [Problem, ...Problem[]] };
}

export function writeStrategy(strategy: Strategy): string {
  return `${JSON.stringify(strategy, null, 2)}\n`;
}

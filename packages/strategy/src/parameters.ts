import { checkStrategy, fieldName } from './format/check.ts';
import type { Path } from './format/conditions.ts';
import { valueAt, withValue } from './format/edit.ts';
import type { Strategy } from './format/strategy.ts';
import type { AmountFormat } from './sentences/parts.ts';
import { ruleLines } from './sentences/rules.ts';

/** A number of a strategy's rules, which a back-test can vary. */
export interface Parameter {
  /** Its field: "rules[0].when.seconds". */
  name: string;
  label: string;
  path: Path;
  value: number;
}

export function parametersOf(strategy: Strategy, format: AmountFormat): Parameter[] {
  return strategy.rules.flatMap((rule, index) =>
    ruleLines(strategy, index, format)
      .flatMap(({ sentence }) => sentence)
      .flatMap((part) => (typeof part !== 'string' && part.edit.type === 'number' ? [part.edit] : []))
      .map(({ path, label }) => ({
        name: fieldName(path),
        label: `${rule.name}: ${label}`,
        path,
        value: valueAt(strategy, path) as number,
      })),
  );
}

/** Throws a RangeError with the cause, if the strategy cannot have that value. */
export function withParameter(strategy: Strategy, path: Path, value: number): Strategy {
  const checked = checkStrategy(withValue(strategy, path, value));
  if (checked.ok) return checked.strategy;
  throw new RangeError(`${fieldName(path)} cannot be ${value}. ${checked.problems[0].cause}`);
}

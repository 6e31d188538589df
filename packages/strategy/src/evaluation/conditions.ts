import type { RunnerBook } from '@greenbook/domain';
import type { Condition, Measured } from '../format/conditions.ts';
import { isHolding } from './holding.ts';
import { measure } from './measures.ts';
import type { Situation } from './situation.ts';

function compare(actual: number, { is, value }: Measured): boolean {
  switch (is) {
    case 'atLeast':
      return actual >= value;
    case 'atMost':
      return actual <= value;
    case 'above':
      return actual > value;
    case 'below':
      return actual < value;
    case 'exactly':
      return actual === value;
  }
}

/** Whether any of them is `wanted`. If none is, one that is not known leaves the answer unknown. */
function anyIs(wanted: boolean, of: Condition[], at: Situation, runner: RunnerBook, rule: number): boolean | undefined {
  let answer: false | undefined = false;
  for (const condition of of) {
    const result = holds(condition, at, runner, rule);
    if (result === wanted) return true;
    if (result === undefined) answer = undefined;
  }
  return answer;
}

const negate = (value: boolean | undefined): boolean | undefined => (value === undefined ? undefined : !value);

/** Undefined where it is not known, as with no price. That stays so under `not`, so a gap in the data never fires a rule. */
export function holds(condition: Condition, at: Situation, runner: RunnerBook, rule: number): boolean | undefined {
  switch (condition.type) {
    case 'all':
      return negate(anyIs(false, condition.of, at, runner, rule));
    case 'any':
      return anyIs(true, condition.of, at, runner, rule);
    case 'not':
      return negate(anyIs(true, condition.of, at, runner, rule));
    case 'inPlay':
      return at.book.inPlay;
    case 'holding':
      return isHolding(at, runner);
    case 'fired':
      return at.fired.some(
        (fired) => fired.rule === condition.rule && (condition.on === 'market' || fired.runners.includes(runner.key)),
      );
    default: {
      const actual = measure(condition, at, runner, rule);
      return actual === undefined ? undefined : compare(actual, condition);
    }
  }
}

import { type Path, type Strategy, withParameter } from '@greenbook/strategy';

const MAX_SWEEP_VALUES = 20;

/** The strategy with each value in turn. Throws a RangeError with the cause. */
export function sweptStrategies(strategy: Strategy, path: Path, values: number[]): Strategy[] {
  if (values.length < 2 || values.length > MAX_SWEEP_VALUES || new Set(values).size < values.length) {
    throw new RangeError(`A sweep takes from 2 to ${MAX_SWEEP_VALUES} different values.`);
  }
  return values.map((value) => withParameter(strategy, path, value));
}

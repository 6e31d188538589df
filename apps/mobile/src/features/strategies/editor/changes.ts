import {
  everyCondition,
  type Path,
  type RuleAction,
  type Strategy,
  type StrategyRule,
  valueAt,
  withValue,
} from '@greenbook/strategy';

export type Change = (path: Path, value: unknown) => void;

/** Rules that wait for a renamed one go on waiting for it. */
function followRename(strategy: Strategy, from: string, to: string): Strategy {
  return strategy.rules
    .flatMap((rule, index) => everyCondition(rule.if, ['rules', index, 'if']))
    .filter(({ condition }) => condition.type === 'fired' && condition.rule === from)
    .reduce((next, { path }) => withValue(next, [...path, 'rule'], to), strategy);
}

/** The strategy with one field changed, and with what must change along with it. Undefined removes an entry. */
export function changed(strategy: Strategy, path: Path, value: unknown): Strategy {
  const next = withValue(strategy, path, value);
  const parent = path.slice(0, -1);
  const [, , inRule, ...rest] = path;
  if (inRule === 'name') return followRename(next, valueAt(strategy, path) as string, value as string);
  if (inRule === 'do' && rest.length === 1 && (value as RuleAction | undefined)?.type === 'dutch') {
    return withValue(next, [...path.slice(0, 2), 'per'], 'market');
  }
  if (path.at(-1) === 'from' && valueAt(strategy, path) === valueAt(strategy, [...parent, 'to'])) {
    return withValue(next, [...parent, 'to'], value);
  }
  if (path.at(-1) === 'stopTicks' && value === 0) return withValue(next, [...parent, 'trailing'], false);
  const emptiedGroup = parent.at(-1) === 'of' && (valueAt(next, parent) as unknown[]).length === 0;
  return emptiedGroup ? changed(strategy, parent.slice(0, -1), undefined) : next;
}

export function newRule({ rules }: Strategy): StrategyRule {
  let number = rules.length + 1;
  while (rules.some(({ name }) => name === `Rule ${number}`)) number++;
  return {
    name: `Rule ${number}`,
    when: { type: 'beforeOff', seconds: 10 },
    runners: { type: 'held' },
    if: [],
    do: [{ type: 'close' }],
    times: 1,
    per: 'runner',
    waitSeconds: 5,
  };
}

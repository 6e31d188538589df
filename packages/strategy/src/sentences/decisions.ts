import { type Market, type RunnerBook, type RunnerId, sameRunner } from '@greenbook/domain';
import type { Firing, Wait } from '../evaluation/evaluate.ts';
import { measure } from '../evaluation/measures.ts';
import type { Situation } from '../evaluation/situation.ts';
import type { Step, StepLeg } from '../evaluation/steps.ts';
import type { Condition } from '../format/conditions.ts';
import type { Strategy, StrategyRule } from '../format/strategy.ts';
import { conditionText, measureText } from './conditions.ts';
import type { AmountFormat } from './parts.ts';

const WAITS = {
  openMarket: 'Waiting for the market to open.',
  runner: 'Waiting for a runner that fits.',
  pause: 'Waiting before it fires again.',
  nothing: 'It has fired as often as it may.',
  noPrice: 'Waiting for a price to bet at.',
  noBalance: 'Waiting for the balance.',
  noStartingPrice: 'The starting price cannot be taken here.',
  cannotDutch: 'A dutch needs two runners that fit, in a market with one winner.',
  bookTooHigh: 'Waiting for the book of its runners to fall under 100%.',
};

function nameOf(market: Market, runner: RunnerId): string {
  return market.runners.find((each) => sameRunner(each, runner))?.name ?? `Runner ${runner.selectionId}`;
}

function withReading(condition: Condition, at: Situation, runner: RunnerBook, rule: number, format: AmountFormat) {
  const text = conditionText(condition, format);
  if (!('value' in condition)) return text;
  const reading = measure(condition, at, runner, rule);
  return `${text} (${reading === undefined ? 'not known' : measureText(condition, reading, format)})`;
}

function stepText(step: Step, market: Market, format: AmountFormat): string {
  const legText = ({ side, price, size, bspLiability, ...runner }: StepLeg): string => {
    const terms = bspLiability
      ? `at the starting price, risking ${format.money(bspLiability)}`
      : `for ${format.money(size)} at ${format.price(price)}`;
    return `${side.toLowerCase()} ${nameOf(market, runner)} ${terms}`;
  };
  switch (step.type) {
    case 'bet':
    case 'dutch':
      return step.legs.map(legText).join(', ');
    case 'cancel':
    case 'close':
      return `${step.type} ${step.runners.map((runner) => nameOf(market, runner)).join(', ')}`;
    case 'alert':
      return `alert "${step.message}"`;
  }
}

/** "lay Red Rum for £2.00 at 3.5, as the spread is exactly 1 tick (1 tick)." */
export function firingText(
  strategy: Strategy,
  rule: number,
  firing: Firing,
  at: Situation,
  format: AmountFormat,
): string {
  const steps = firing.steps.map((step) => stepText(step, at.market, format)).join(', then ');
  const conditions = (strategy.rules[rule] as StrategyRule).if;
  const reasons = conditions.map((each) => withReading(each, at, firing.runners[0] as RunnerBook, rule, format));
  return `${steps}, as ${reasons.join(' and ') || 'its time has come'}.`;
}

export function waitText(strategy: Strategy, rule: number, wait: Wait, at: Situation, format: AmountFormat): string {
  if (wait.for === 'condition') {
    const { condition, runner } = wait;
    return `${nameOf(at.market, runner)}: waiting until ${withReading(condition, at, runner, rule, format)}.`;
  }
  if (wait.for !== 'window') return WAITS[wait.for];
  const { when } = strategy.rules[rule] as StrategyRule;
  if (when.type !== 'beforeOff') return 'Waiting for the market to go in play.';
  return at.book.inPlay
    ? 'Its time is over: the market is in play.'
    : `Waiting until ${when.seconds} s before the off.`;
}

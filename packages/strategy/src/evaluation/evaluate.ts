import type { RunnerBook } from '@greenbook/domain';
import type { Condition } from '../format/conditions.ts';
import type { Strategy, StrategyRule } from '../format/strategy.ts';
import { holds } from './conditions.ts';
import { chosenRunners } from './runners.ts';
import type { Fired, Situation } from './situation.ts';
import { type Obstacle, type Step, stepFor } from './steps.ts';
import { isInWindow } from './timing.ts';

export interface Firing {
  runners: RunnerBook[];
  steps: Step[];
}

/** Why a rule does not fire. A `condition` is the one that stops the runner which came nearest. */
export type Wait =
  | { for: 'openMarket' | 'window' | 'runner' | 'pause' | 'nothing' | Obstacle }
  | { for: 'condition'; condition: Condition; runner: RunnerBook };

/** What one rule does now. It has firings or a wait, and never both. */
export type Decision = { firings: Firing[]; wait?: undefined } | { firings?: undefined; wait: Wait };

const CLOSED: Decision = { wait: { for: 'openMarket' } };
const OUT_OF_WINDOW: Decision = { wait: { for: 'window' } };

/** Why the rule may not fire again: for the market, or with a runner, for that runner. */
function repeatWait(rule: StrategyRule, at: Situation, runner?: RunnerBook): 'nothing' | 'pause' | undefined {
  let count = 0;
  let last: Fired | undefined;
  for (const fired of at.fired) {
    if (fired.rule !== rule.name || (runner && !fired.runners.includes(runner.key))) continue;
    count++;
    last = fired;
  }
  if (count >= rule.times) return 'nothing';
  return last && at.now < last.at + rule.waitSeconds * 1000 ? 'pause' : undefined;
}

function decide(rule: StrategyRule, index: number, at: Situation): Decision {
  if (at.book.status !== 'OPEN') return CLOSED;
  const forMarket = rule.per === 'market' ? repeatWait(rule, at) : undefined;
  if (forMarket) return { wait: { for: forMarket } };
  if (!isInWindow(rule, at)) return OUT_OF_WINDOW;

  const passing: RunnerBook[] = [];
  let wait: Wait = { for: 'runner' };
  let mostMet = -1;
  for (const runner of chosenRunners(rule.runners, at)) {
    const forRunner = rule.per === 'runner' ? repeatWait(rule, at, runner) : undefined;
    if (forRunner) {
      if (wait.for === 'runner' || wait.for === 'nothing') wait = { for: forRunner };
      continue;
    }
    let met = 0;
    while (met < rule.if.length && holds(rule.if[met] as Condition, at, runner, index)) met++;
    if (met === rule.if.length) passing.push(runner);
    else if (met > mostMet) {
      mostMet = met;
      wait = { for: 'condition', condition: rule.if[met] as Condition, runner };
    }
  }
  if (passing.length === 0) return { wait };

  const firings: Firing[] = [];
  for (const runners of rule.per === 'market' ? [passing] : passing.map((runner) => [runner])) {
    const steps = rule.do.map((action) => stepFor(action, at, runners));
    const obstacle = steps.find((step) => typeof step === 'string');
    if (obstacle) wait = { for: obstacle };
    else firings.push({ runners, steps: steps as Step[] });
  }
  return firings.length > 0 ? { firings } : { wait };
}

/** What each rule does in one market now, in the rules' order. Pure: back-tests, previews and live trading all ask it. */
export function evaluate(strategy: Strategy, situation: Situation): Decision[] {
  return strategy.rules.map((rule, index) => decide(rule, index, situation));
}

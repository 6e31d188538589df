import { sameRunner } from '@greenbook/domain';
import { type Firing, firingText, type Situation, type Step, type StrategyRule } from '@greenbook/strategy';
import type { Refusal } from '../api/results.ts';
import type { FiringTag } from '../api/strategies.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { TimedCancels } from './cancels.ts';
import type { Dealings } from './dealings.ts';
import type { BetStep, StrategyEntries } from './entries.ts';
import type { RunRecord } from './records.ts';
import type { Runs } from './runs.ts';

interface FiringsParts {
  context: Context;
  directory: Directory;
  conditions: Conditions;
  runs: Runs;
  dealings: Dealings;
  entries: StrategyEntries;
  cancels: TimedCancels;
  /** Puts a market's new bets in the state, where the gate reads them. */
  republish(marketId: string): void;
}

const isBetStep = (step: Step): step is BetStep => step.type === 'bet' || step.type === 'dutch';

/** Carries out a firing: all of it or none. It is stored in the same write as its bets, so a restart never repeats it. */
export class Firings {
  private readonly parts: FiringsParts;

  constructor(parts: FiringsParts) {
    this.parts = parts;
  }

  /** A refused firing has not happened, and may be tried again. */
  fire(run: RunRecord, ruleIndex: number, firing: Firing, at: Situation): Refusal | undefined {
    const { context, conditions, runs, dealings, entries } = this.parts;
    const { marketId } = at.market;
    // A strategy has its own condition for the time since a suspension.
    const reason = conditions.whyNotAutomatic(marketId, (bet) => bet.firing?.strategyId === run.id);
    if (reason && reason !== 'JUST_REOPENED') return refusal(reason);
    const bets = firing.steps.filter(isBetStep);
    const refused = bets.length > 0 ? entries.refusal(run, at, bets) : undefined;
    if (refused) return refused;

    const rule = (run.strategy.rules[ruleIndex] as StrategyRule).name;
    const tag: FiringTag = { id: context.ports.newId(), strategyId: run.id, strategy: run.strategy.name, rule };
    runs.log(run.id, `${rule}: ${firingText(run.strategy, ruleIndex, firing, at, context.ports.format)}`, marketId);
    const fired = [...at.fired, { rule, runners: firing.runners.map(({ key }) => key), at: at.now }];
    dealings.change(run.id, marketId, { fired, at: at.now });
    for (const step of firing.steps) this.take(step, marketId, tag);
    if (bets.length > 0) {
      entries.send(at, bets, tag);
      dealings.follow(marketId);
      this.parts.republish(marketId);
    }
    context.queue.changed(marketId);
    return undefined;
  }

  private take(step: Step, marketId: string, firing: FiringTag): void {
    const { context, directory, dealings, cancels } = this.parts;
    const { strategyId, strategy } = firing;
    if (step.type === 'cancel') cancels.expire(strategyId, marketId, step.runners);
    else if (step.type === 'alert') {
      const message = `${strategy}: ${step.message} (${directory.marketName(marketId)})`;
      context.alerts.raise({ kind: 'strategyAlert', marketId, message });
    } else if (step.type === 'close') {
      const closes = dealings.get(strategyId, marketId)?.closes ?? [];
      const added = step.runners.filter((runner) => !closes.some((close) => sameRunner(close, runner)));
      dealings.change(strategyId, marketId, { closes: [...closes, ...added.map((runner) => ({ ...runner, firing }))] });
    }
  }
}

import { checkStrategy, fieldName, hasLimits } from '@greenbook/strategy';
import type { Refusal } from '../api/results.ts';
import type { StrategyBets, StrategyRun } from '../api/strategies.ts';
import type { BetRecord } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import { explain } from '../explain.ts';
import type { Saved } from '../journal/records.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { TimedCancels } from './cancels.ts';
import type { Dealings } from './dealings.ts';
import type { StrategyResults } from './results.ts';
import type { Runs } from './runs.ts';
import type { StrategyWatches } from './watches.ts';

const MOST_RUNNING = 50;
const MOST_KEPT = 70;

interface StrategiesParts {
  context: Context;
  blotter: Blotter;
  runs: Runs;
  dealings: Dealings;
  cancels: TimedCancels;
  results: StrategyResults;
  watches: StrategyWatches;
}

/** Starts and stops strategies, gives them their turn in each market, and says how they stand. */
export class Strategies {
  private readonly parts: StrategiesParts;
  private readonly outdated = new Set<string>();
  private current: Record<string, StrategyRun> = {};
  private active = 0;

  constructor(parts: StrategiesParts) {
    this.parts = parts;
    parts.runs.changed.on((strategyId) => {
      this.outdated.add(strategyId);
      parts.context.queue.changed();
    });
    parts.blotter.betChanged.on((bet, before) => this.logFailure(bet, before));
  }

  restore(saved: Saved): void {
    const { runs, dealings, watches } = this.parts;
    dealings.restore(saved.dealings);
    runs.restore(saved.strategy, saved.strategyLog);
    for (const { id, status } of runs.all()) if (status !== 'stopped') watches.begin(id);
  }

  start(strategyId: string, sent: unknown): Refusal | undefined {
    const { context, runs, watches } = this.parts;
    const checked = checkStrategy(sent);
    if (!checked.ok) {
      const [{ path, cause }] = checked.problems;
      return refusal(
        'INVALID_STRATEGY',
        `The strategy cannot run. ${[fieldName(path), cause].filter(Boolean).join(': ')}`,
      );
    }
    if (context.ports.distrustDelayedPrices && !hasLimits(checked.strategy)) return refusal('STRATEGY_NEEDS_LIMITS');
    const running = runs.all().filter(({ status }) => status === 'running');
    if (running.some(({ id }) => id === strategyId)) return refusal('STRATEGY_RUNNING');
    if (running.length >= MOST_RUNNING) return refusal('TOO_MANY_STRATEGIES');
    const oldest = runs.all().find(({ status }) => status === 'stopped');
    if (oldest && !runs.get(strategyId) && runs.all().length >= MOST_KEPT) this.forget(oldest.id);
    runs.start(strategyId, checked.strategy);
    watches.begin(strategyId);
    return undefined;
  }

  /** Its unmatched entries are cancelled. What has matched stays, with its offsets and stops. */
  stop(strategyId: string): void {
    const { runs, dealings, cancels, watches } = this.parts;
    runs.stop(strategyId, 'Stopped.');
    watches.end(strategyId);
    for (const { marketId } of dealings.of(strategyId)) cancels.expire(strategyId, marketId);
  }

  forget(strategyId: string): void {
    this.stop(strategyId);
    this.parts.runs.forget(strategyId);
  }

  marketIds(): string[] {
    return [...this.parts.watches.marketIds(), ...this.parts.dealings.marketIds()];
  }

  priced(marketId: string): void {
    this.parts.watches.step(marketId, true);
  }

  changed(marketId: string): void {
    const { dealings, results, watches } = this.parts;
    dealings.follow(marketId);
    results.step(marketId);
    watches.step(marketId, false);
  }

  /** `active` is how many need the engine to keep running. */
  state(): { runs: Record<string, StrategyRun>; bets: StrategyBets; active: number } {
    if (this.outdated.size > 0) {
      this.current = { ...this.current };
      for (const strategyId of this.outdated) {
        const run = this.view(strategyId);
        if (run) this.current[strategyId] = run;
        else delete this.current[strategyId];
      }
      this.outdated.clear();
      this.active = Object.values(this.current).filter(
        (run) => run.status === 'running' || run.markets.length > 0,
      ).length;
    }
    return { runs: this.current, bets: this.parts.dealings.settledBets, active: this.active };
  }

  private view(strategyId: string): StrategyRun | undefined {
    const { runs, dealings, watches } = this.parts;
    const run = runs.get(strategyId);
    if (!run) return undefined;
    const watching = watches.of(strategyId);
    return {
      ...run,
      problem: run.problem ?? watching.problem,
      atRisk: dealings.atRisk(strategyId),
      markets: watching.watches.map(({ view }) => view),
      log: runs.logOf(strategyId),
    };
  }

  private logFailure({ firing, state, errorCode, marketId }: BetRecord, before: BetRecord | undefined): void {
    if (!firing || errorCode === undefined || state === 'UNKNOWN' || state === before?.state) return;
    if (state !== 'FAILED' && state !== 'LAPSED') return;
    this.parts.runs.log(firing.strategyId, `${firing.rule}: its bet was not placed. ${explain(errorCode)}`, marketId);
  }
}

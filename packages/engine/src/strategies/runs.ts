import type { Money } from '@greenbook/domain';
import type { Strategy } from '@greenbook/strategy';
import { sortBy } from 'remeda';
import type { Directory } from '../markets/directory.ts';
import { Signal } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import type { LogRecord, RunRecord } from './records.ts';

const MOST_LOGGED = 100;

/** What is left of the budget once the settled markets are counted. */
export function budgetLeft({ strategy, profit }: RunRecord): Money {
  return Math.round((strategy.limits.lossBudget ?? Infinity) * 100) + profit;
}

/** The strategies that have been started, each with its result so far and its log. */
export class Runs {
  /** Something that is published of a strategy has changed. */
  readonly changed = new Signal<[strategyId: string]>();
  private readonly context: Context;
  private readonly directory: Directory;
  private readonly records = new Map<string, RunRecord>();
  /** Newest first. Each list is replaced on a change. */
  private readonly logs = new Map<string, LogRecord[]>();

  constructor({ context, directory }: { context: Context; directory: Directory }) {
    this.context = context;
    this.directory = directory;
  }

  restore(runs: RunRecord[], log: LogRecord[]): void {
    for (const run of runs) {
      this.records.set(run.id, run);
      const own = log.filter(({ strategyId }) => strategyId === run.id);
      this.logs.set(run.id, sortBy(own, [({ number }) => number, 'desc']));
      this.changed.emit(run.id);
    }
  }

  get(id: string): RunRecord | undefined {
    return this.records.get(id);
  }

  all(): RunRecord[] {
    return [...this.records.values()];
  }

  logOf(id: string): LogRecord[] {
    return this.logs.get(id) ?? [];
  }

  start(id: string, strategy: Strategy): void {
    this.save({ id, strategy, startedAt: this.context.timeOfDay(), status: 'running', problem: undefined, profit: 0 });
    this.log(id, 'Started.');
  }

  stop(id: string, message: string): void {
    const run = this.get(id);
    if (!run || run.status === 'stopped') return;
    this.save({ ...run, status: 'stopped', problem: undefined });
    this.log(id, message);
  }

  halt(id: string, why: string): void {
    const run = this.get(id);
    if (run?.status !== 'running') return;
    const problem = `Halted: ${why}`;
    this.save({ ...run, status: 'halted', problem });
    this.log(id, problem);
    this.context.alerts.raise({ kind: 'strategyHalted', message: `${run.strategy.name} has halted: ${why}` });
  }

  /** Counts a settled market. */
  addResult(id: string, marketId: string, profit: Money): void {
    const before = this.get(id);
    if (!before) return;
    const { money } = this.context.ports.format;
    const run = { ...before, profit: before.profit + profit };
    this.save(run);
    this.log(
      id,
      `Settled: ${profit < 0 ? `lost ${money(-profit)}` : `made ${money(profit)} after commission`}.`,
      marketId,
    );
    if (budgetLeft(run) <= 0) this.halt(id, `it has lost ${money(-run.profit)}, which is all of its loss budget.`);
  }

  forget(id: string): void {
    const { store } = this.context;
    for (const entry of this.logOf(id)) store.put('strategyLog', entry.id, null);
    store.put('strategy', id, null);
    this.records.delete(id);
    this.logs.delete(id);
    this.changed.emit(id);
  }

  log(strategyId: string, message: string, marketId?: string): void {
    if (!this.records.has(strategyId)) return;
    const { context, directory } = this;
    const before = this.logOf(strategyId);
    const entry: LogRecord = {
      ...{
        id: context.ports.newId(),
        strategyId,
        number: (before[0]?.number ?? 0) + 1,
        at: context.timeOfDay(),
        message,
      },
      market: marketId && directory.marketName(marketId),
    };
    for (const { id } of before.slice(MOST_LOGGED - 1)) context.store.put('strategyLog', id, null);
    context.store.put('strategyLog', entry.id, entry);
    this.logs.set(strategyId, [entry, ...before.slice(0, MOST_LOGGED - 1)]);
    this.changed.emit(strategyId);
  }

  private save(run: RunRecord): void {
    this.records.set(run.id, run);
    this.context.store.put('strategy', run.id, run);
    this.changed.emit(run.id);
  }
}

import { isOnLadder, type Price, type RunnerKey } from '@greenbook/domain';
import { sortedIndexWith, unique } from 'remeda';
import { type Condition, everyCondition } from '../format/conditions.ts';
import type { PriceKind } from '../format/fields.ts';
import type { Strategy, StrategyRule } from '../format/strategy.ts';
import { type Past, type PriceView, priceOf } from './situation.ts';
import { isInWindow, lookBackMs } from './timing.ts';

/** One kind of price, kept for each runner. */
interface Kept<Value> {
  kind: PriceKind;
  runners: Map<RunnerKey, Value>;
}

interface Change {
  at: number;
  price: Price | undefined;
}

function keep<Value>(rules: StrategyRule[], types: Condition['type'][]): Kept<Value>[] {
  const kinds = everyCondition(rules.flatMap((rule) => rule.if)).flatMap(({ condition }) =>
    types.includes(condition.type) && 'price' in condition ? [condition.price] : [],
  );
  return unique(kinds).map((kind) => ({ kind, runners: new Map() }));
}

function find<Value>(kept: Kept<Value>[] | undefined, runner: RunnerKey, kind: PriceKind): Value | undefined {
  return kept?.find((each) => each.kind === kind)?.runners.get(runner);
}

/** Remembers as much of one market as one strategy asks about. Like a book, it changes in place. */
export class MarketPast implements Past {
  inPlaySince: number | undefined = undefined;
  openSince: number | undefined = undefined;
  private readonly rules: StrategyRule[];
  private readonly lookBackMs: number;
  private readonly beforeOff: Kept<Price | undefined>[];
  private readonly changes: Kept<Change[]>[];
  private readonly ranges: Kept<{ high: Price; low: Price }>[][];
  private seenBeforeOff = false;
  private activeRunners = 0;

  constructor(strategy: Strategy) {
    this.rules = strategy.rules;
    this.lookBackMs = lookBackMs(strategy);
    this.beforeOff = keep(strategy.rules, ['priceAtOff', 'moveSinceOff']);
    this.changes = keep(strategy.rules, ['move']);
    this.ranges = strategy.rules.map((rule) => keep([rule], ['belowHigh', 'aboveLow']));
  }

  /** Call it with every change of the book. */
  observe(view: PriceView): void {
    const { book, now } = view;
    if (!book.inPlay) this.seenBeforeOff = true;
    else if (this.seenBeforeOff) this.inPlaySince ??= now;
    if (book.status !== 'OPEN') return void (this.openSince = undefined);
    this.openSince ??= now;
    if (!book.inPlay) {
      for (const { kind, runners } of this.beforeOff) {
        for (const runner of book.runners) runners.set(runner.key, priceOf(view, runner, kind));
      }
    }
    if (this.changes.length > 0) this.noteChanges(view);
    for (let index = 0; index < this.rules.length; index++) this.noteRanges(index, view);
  }

  /** The prices have stopped coming. What happens before they return, the off included, is not known. */
  interrupt(): void {
    this.openSince = undefined;
    for (const { runners } of this.changes) runners.clear();
    if (this.inPlaySince !== undefined) return;
    this.seenBeforeOff = false;
    for (const { runners } of this.beforeOff) runners.clear();
  }

  atOff(runner: RunnerKey, kind: PriceKind): Price | undefined {
    return this.inPlaySince === undefined ? undefined : find(this.beforeOff, runner, kind);
  }

  priceAt(runner: RunnerKey, kind: PriceKind, time: number): Price | undefined {
    const changes = find(this.changes, runner, kind) ?? [];
    return changes[countUntil(changes, time) - 1]?.price;
  }

  range(rule: number, runner: RunnerKey, kind: PriceKind): { high: Price; low: Price } | undefined {
    return find(this.ranges[rule], runner, kind);
  }

  private noteChanges(view: PriceView): void {
    const active = view.book.runners.filter((runner) => runner.status === 'ACTIVE');
    // A non-runner shortens every other price, which is no move.
    if (active.length < this.activeRunners) for (const { runners } of this.changes) runners.clear();
    this.activeRunners = active.length;
    for (const { kind, runners } of this.changes) {
      for (const runner of active) {
        const price = priceOf(view, runner, kind);
        const changes = runners.get(runner.key) ?? [];
        if (changes.at(-1)?.price === price) continue;
        changes.splice(0, countUntil(changes, view.now - this.lookBackMs) - 1);
        changes.push({ at: view.now, price });
        runners.set(runner.key, changes);
      }
    }
  }

  private noteRanges(rule: number, view: PriceView): void {
    for (const { kind, runners } of this.ranges[rule] ?? []) {
      if (!isInWindow(this.rules[rule] as StrategyRule, view)) {
        if (runners.size > 0) runners.clear();
        continue;
      }
      for (const runner of view.book.runners) {
        const price = priceOf(view, runner, kind);
        if (price === undefined || !isOnLadder(view.market.ladder, price)) continue;
        const range = runners.get(runner.key);
        if (!range) runners.set(runner.key, { high: price, low: price });
        else if (price > range.high) range.high = price;
        else if (price < range.low) range.low = price;
      }
    }
  }
}

function countUntil(changes: Change[], time: number): number {
  return sortedIndexWith(changes, ({ at }) => at <= time);
}

import { findRunner, priceIsLine } from '@greenbook/domain';
import type { RuleRequest } from '../api/commands.ts';
import type { Refusal } from '../api/results.ts';
import type { RuleRecord } from '../journal/records.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import { dueAt, isValidRule } from './rule.ts';

const MOST_PER_MARKET = 50;
const NONE: RuleRecord[] = [];

interface RulesParts {
  context: Context;
  directory: Directory;
  conditions: Conditions;
}

/** The stored automatic cash-outs and price alerts. */
export class Rules {
  private readonly parts: RulesParts;
  /** Each list is replaced on a change. */
  private readonly byMarket = new Map<string, RuleRecord[]>();

  constructor(parts: RulesParts) {
    this.parts = parts;
  }

  restore(rules: RuleRecord[]): void {
    for (const rule of rules) this.byMarket.set(rule.marketId, [...this.inMarket(rule.marketId), rule]);
  }

  marketIds(): string[] {
    return [...this.byMarket.keys()];
  }

  inMarket(marketId: string): RuleRecord[] {
    return this.byMarket.get(marketId) ?? NONE;
  }

  add(request: RuleRequest): Refusal | undefined {
    const refused = this.refusal(request);
    if (refused) return refused;
    const { marketId, type } = request;
    // A market has one cash-out rule of each kind.
    for (const old of this.inMarket(marketId)) if (old.type === type && type !== 'priceAlert') this.drop(old);
    this.parts.directory.keep(marketId);
    this.put({ ...request, id: this.parts.context.ports.newId() });
    return undefined;
  }

  dropWhere(isDone: (rule: RuleRecord) => boolean): void {
    for (const rule of [...this.byMarket.values()].flat().filter(isDone)) this.drop(rule);
  }

  put(rule: RuleRecord): void {
    const rules = this.inMarket(rule.marketId);
    const place = rules.findIndex(({ id }) => id === rule.id);
    this.write(rule, rule, place < 0 ? [...rules, rule] : rules.map((each, i) => (i === place ? rule : each)));
  }

  drop(rule: RuleRecord): void {
    this.write(
      rule,
      null,
      this.inMarket(rule.marketId).filter(({ id }) => id !== rule.id),
    );
  }

  private write({ id, marketId }: RuleRecord, record: RuleRecord | null, rules: RuleRecord[]): void {
    const { store, queue } = this.parts.context;
    if (rules.length > 0) this.byMarket.set(marketId, rules);
    else this.byMarket.delete(marketId);
    store.put('rule', id, record);
    queue.changed(marketId);
  }

  private refusal(request: RuleRequest): Refusal | undefined {
    const { context, conditions } = this.parts;
    const tradable = conditions.tradable(request.marketId, 'close');
    if ('status' in tradable) return tradable;
    if (conditions.isDistrusted(request.marketId)) return refusal('DELAYED_PRICES');
    if (!isValidRule(request)) return refusal('INVALID_AMOUNT');
    if (this.inMarket(request.marketId).length >= MOST_PER_MARKET) return refusal('TOO_MANY_RULES');
    if (request.type === 'priceAlert')
      return findRunner(tradable.book, request.runner) ? undefined : refusal('INVALID_RUNNER');
    if (request.type !== 'cashOutBeforeOff')
      return priceIsLine(tradable.market.kind) ? refusal('NO_FLAT_RESULT') : undefined;
    return tradable.book.inPlay || dueAt(request, tradable) <= context.timeOfDay() ? refusal('TOO_LATE') : undefined;
  }
}

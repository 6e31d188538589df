import { type CashOutPlan, findRunner } from '@greenbook/domain';
import { once } from 'remeda';
import type { ActionResult, Refusal, RuleRequest } from '../api/intents.ts';
import type { Rule } from '../api/state.ts';
import type { Core } from '../core.ts';
import { type ExitParts, hasWaitedTooLong } from '../exits/exit-parts.ts';
import type { Tradable } from '../markets/conditions.ts';
import { DONE, failure, refusal } from '../outcomes.ts';
import type { CashOuts } from './cash-outs.ts';
import { kindestBook } from './kindest-book.ts';
import { describeRule, dueAt, hasReachedAmount, hasReachedPrice, isValidRule, type RuleOf } from './rule-triggers.ts';

const RETRY_MS = 1000;
/** The share of a quote that wide spreads and missing offers may account for. */
const MOST_IN_DOUBT = 0.1;
const MOST_PER_MARKET = 50;
const NONE: StoredRule[] = [];

export type StoredRule = Rule & {
  /** Cash-outs run since it fired. */
  tries: number;
  /** Its firing has been announced. */
  told: boolean;
  missedAt?: number;
};

/** Automatic cash-outs and price alerts. A rule that has done its job is removed; one that could not is `missed`. */
export class Rules {
  private readonly core: Core;
  private readonly parts: ExitParts;
  private readonly cashOuts: CashOuts;
  /** Each list is replaced on a change. */
  private readonly byMarket = new Map<string, StoredRule[]>();
  /** Rules whose cash-out has not reported back. */
  private readonly firing = new Set<string>();
  private readonly notBefore = new Map<string, number>();
  private readonly waitingSince = new Map<string, number>();

  constructor(core: Core, parts: ExitParts, cashOuts: CashOuts) {
    this.core = core;
    this.parts = parts;
    this.cashOuts = cashOuts;
  }

  /** A rule that was firing when the app died fires again only if it still holds. */
  restore(rules: StoredRule[]): void {
    for (const rule of rules) this.put(rule.status === 'firing' ? { ...rule, status: 'armed' } : rule);
  }

  marketIds(): string[] {
    return [...this.byMarket.keys()];
  }

  inMarket(marketId: string): StoredRule[] {
    return this.byMarket.get(marketId) ?? NONE;
  }

  async add(request: RuleRequest): Promise<ActionResult> {
    const { core } = this;
    const refused = this.refusal(request);
    if (refused) return refused;
    const rule: StoredRule = { ...request, id: core.parts.newId(), status: 'armed', tries: 0, told: false };
    // A market has one cash-out rule of each kind.
    const replaced = this.inMarket(rule.marketId).filter(({ type }) => type === rule.type && type !== 'priceAlert');
    for (const old of replaced) this.drop(old);
    core.directory.keep(rule.marketId);
    this.put(rule);
    return (await core.store.commit()) ? DONE : failure('NOT_SAVED');
  }

  async remove(ruleId: string): Promise<ActionResult> {
    const rule = [...this.byMarket.values()].flat().find(({ id }) => id === ruleId);
    if (rule) this.drop(rule);
    return (await this.core.store.commit()) ? DONE : failure('NOT_SAVED');
  }

  dropMissed(before: number): void {
    for (const rule of [...this.byMarket.values()].flat()) if ((rule.missedAt ?? Infinity) <= before) this.drop(rule);
  }

  /** True if the market has anything to watch. */
  step(marketId: string): boolean {
    const { core } = this;
    const rules = this.byMarket.get(marketId)?.filter(({ status }) => status !== 'missed');
    if (!rules?.length) return false;
    const market = core.directory.get(marketId);
    const book = core.parts.feed.book(marketId);
    const closed = book?.status === 'CLOSED' || core.ledger.settledAt.has(marketId);
    const tradable = market && book && { market, book };
    const quote = once(() => this.cashOuts.quote(tradable as Tradable, { marketId }));
    for (const rule of rules) {
      if (rule.type !== 'priceAlert' && (this.cashOuts.isRunning(marketId) || this.firing.has(rule.id))) continue;
      if (rule.type === 'cashOutBeforeOff' && (closed || book?.inPlay))
        this.miss(rule, 'was missed: the market went off before it could close the position.');
      else if (closed) this.drop(rule);
      else if (tradable && this.holds(rule, tradable, quote)) void this.fire(rule);
    }
    return true;
  }

  private refusal(request: RuleRequest): Refusal | undefined {
    const { core } = this;
    const tradable = this.parts.conditions.tradable(request.marketId);
    if ('status' in tradable) return tradable;
    if (this.parts.conditions.isDistrusted(request.marketId)) return refusal('DELAYED_PRICES');
    if (!isValidRule(request)) return refusal('INVALID_AMOUNT');
    if (this.inMarket(request.marketId).length >= MOST_PER_MARKET) return refusal('TOO_MANY_RULES');
    if (request.type === 'priceAlert')
      return findRunner(tradable.book, request.runner) ? undefined : refusal('INVALID_RUNNER');
    if (request.type !== 'cashOutBeforeOff')
      return tradable.market.kind === 'LINE' ? refusal('NO_FLAT_RESULT') : undefined;
    return tradable.book.inPlay || dueAt(request, tradable) <= core.now() ? refusal('TOO_LATE') : undefined;
  }

  private holds(rule: StoredRule, tradable: Tradable, quote: () => CashOutPlan): boolean {
    const { conditions, wake } = this.parts;
    const { book } = tradable;
    if (rule.type === 'priceAlert') return conditions.isWatchful(rule.marketId) && hasReachedPrice(rule, tradable);
    const notBefore = Math.max(
      this.notBefore.get(rule.id) ?? 0,
      rule.type === 'cashOutBeforeOff' ? dueAt(rule, tradable) : 0,
    );
    if (this.core.now() < notBefore) wake(rule.marketId, notBefore);
    if (this.core.now() < notBefore || !conditions.isCalm(book)) return false;
    // The outcome of its last try, or of any other bet, must be known before it tries again.
    if (this.core.ledger.inMarket(rule.marketId).some(({ state }) => state === 'UNKNOWN')) return false;
    if (rule.type === 'cashOutBeforeOff') return true;
    // A loss limit that has fired sees the job through, whereas a profit must still be there to take.
    const committed = rule.status === 'firing' && rule.type === 'cashOutAtLoss';
    const reached = committed || hasReachedAmount(rule, quote());
    if (reached && !this.isFair(rule, tradable, committed ? { ...quote(), open: [] } : quote())) {
      this.wait(rule);
      return false;
    }
    this.waitingSince.delete(rule.id);
    if (!reached && rule.status === 'waiting') this.put({ ...rule, status: 'armed' });
    return reached;
  }

  /** A runner with no proper market, such as a score that can no longer happen, holds a rule up only if it matters. */
  private isFair(
    rule: RuleOf<'cashOutAtProfit' | 'cashOutAtLoss'>,
    { market, book }: Tradable,
    quote: CashOutPlan,
  ): boolean {
    const kindest = kindestBook(book, quote, (runner) => this.parts.conditions.hasSaneSpread(market, runner));
    if (!kindest) return true;
    const atBest = this.cashOuts.quote({ market, book: kindest }, { marketId: rule.marketId }).profit;
    return atBest - quote.profit <= Math.abs(quote.profit) * MOST_IN_DOUBT;
  }

  private wait(rule: StoredRule): void {
    const { core } = this;
    if (rule.status === 'waiting') return;
    const since = this.waitingSince.get(rule.id) ?? core.now();
    this.waitingSince.set(rule.id, since);
    if (!hasWaitedTooLong(core, this.parts, rule.marketId, since)) return;
    this.put({ ...rule, status: 'waiting' });
    const news = 'is waiting: the spread is too wide, or too little is on offer. The position is still open.';
    core.alerts.raise('ruleWaiting', rule.marketId, `${describeRule(core, rule)} ${news}`);
  }

  private async fire(rule: StoredRule): Promise<void> {
    const { core } = this;
    const { marketId } = rule;
    const description = describeRule(core, rule);
    if (rule.type === 'priceAlert') {
      this.drop(rule);
      return core.alerts.raise('priceAlert', marketId, `${description}.`);
    }
    if (!rule.told) core.alerts.raise('ruleFired', marketId, `${description} has fired.`);
    const firing: StoredRule = { ...rule, status: 'firing', tries: rule.tries + 1, told: true };
    this.put(firing);
    this.firing.add(rule.id);
    const { outcome, message } = await this.cashOuts.cashOut({ marketId });
    this.firing.delete(rule.id);
    if (!this.inMarket(marketId).includes(firing)) return;
    const book = core.parts.feed.book(marketId);
    const market = core.directory.get(marketId);
    const left = market && book ? this.cashOuts.quote({ market, book }, { marketId }) : undefined;
    const onlyScraps = left?.status === 'none' && left.open.every(({ reason }) => reason === 'tooSmall');
    if (outcome === 'closed') this.drop(firing);
    else if (onlyScraps || firing.tries > core.policy.stopMaxRepricings)
      this.miss(firing, `did not finish. ${message}`);
    else {
      this.notBefore.set(rule.id, core.now() + RETRY_MS);
      this.put(rule.type === 'cashOutAtProfit' ? { ...firing, status: 'armed' } : firing);
    }
  }

  private miss(rule: StoredRule, news: string): void {
    const { core } = this;
    this.put({ ...rule, status: 'missed', missedAt: core.now() });
    core.alerts.raise('ruleMissed', rule.marketId, `${describeRule(core, rule)} ${news}`);
  }

  private put(rule: StoredRule): void {
    const rules = this.inMarket(rule.marketId);
    const known = rules.some(({ id }) => id === rule.id);
    this.byMarket.set(
      rule.marketId,
      known ? rules.map((each) => (each.id === rule.id ? rule : each)) : [...rules, rule],
    );
    this.core.store.put('rule', rule.id, rule);
    this.core.changed.emit(rule.marketId);
  }

  private drop({ id, marketId }: StoredRule): void {
    const rules = this.inMarket(marketId).filter((rule) => rule.id !== id);
    if (rules.length > 0) this.byMarket.set(marketId, rules);
    else this.byMarket.delete(marketId);
    this.notBefore.delete(id);
    this.waitingSince.delete(id);
    this.core.store.put('rule', id, null);
    this.core.changed.emit(marketId);
  }
}

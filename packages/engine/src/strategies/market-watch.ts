import type { Market, MarketBook } from '@greenbook/domain';
import {
  type Decision,
  evaluate,
  MarketPast,
  nextCheckFor,
  placesBets,
  type Situation,
  type StrategyRule,
  waitText,
} from '@greenbook/strategy';
import { isDeepEqual } from 'remeda';
import type { Refusal } from '../api/results.ts';
import type { Reason } from '../api/state.ts';
import type { StrategyMarket } from '../api/strategies.ts';
import { isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import { describeReason, isBlind, marketReason, phaseReason } from '../markets/reason.ts';
import type { Context } from '../runtime/context.ts';
import type { Dealings } from './dealings.ts';
import type { Firings } from './firings.ts';
import type { RunRecord } from './records.ts';
import type { Runs } from './runs.ts';

/** What is waited for carries figures that change with every price, so it is put into words only this often. */
const DESCRIBE_EVERY_MS = 3000;
const RETRY_MS = 1000;
const NONE: never[] = [];

export interface WatchParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  runs: Runs;
  dealings: Dealings;
  firings: Firings;
  funds: { funds: { available: number } | undefined };
}

/** One strategy in one market. */
export class MarketWatch {
  readonly strategyId: string;
  /** Replaced on each change. */
  view: StrategyMarket;
  private readonly parts: WatchParts;
  private readonly marketId: string;
  private readonly past: MarketPast;
  private readonly nextCheck: ReturnType<typeof nextCheckFor>;
  /** By rule and runners, the last firing that was refused. */
  private readonly refused = new Map<string, Refusal & { until: number }>();
  private wakeAt = Infinity;
  private describedAt = -Infinity;
  private describedStatus: MarketBook['status'] | undefined;

  constructor(parts: WatchParts, run: RunRecord, marketId: string) {
    this.parts = parts;
    this.strategyId = run.id;
    this.marketId = marketId;
    this.past = new MarketPast(run.strategy);
    this.nextCheck = nextCheckFor(run.strategy);
    this.view = { marketId, title: parts.directory.marketName(marketId), waiting: [] };
  }

  /** `onPrice` is the price path, where it does the least that it can. */
  step(run: RunRecord, onPrice: boolean): void {
    const { context, blotter, conditions } = this.parts;
    const prices = conditions.prices(this.marketId);
    const { market, book, freshness, now } = prices;
    // The market's one timer may have gone off for something else, and must then be set again.
    if (!onPrice) this.wakeAt = Infinity;
    const reason: Reason | undefined =
      phaseReason(context.phase, 'bet') ??
      (context.ports.distrustDelayedPrices && freshness?.delayed ? 'DELAYED_PRICES' : undefined) ??
      marketReason(prices, blotter.settled.has(this.marketId));
    if (!market || !book || !freshness || isBlind(reason)) {
      this.past.interrupt();
      this.describedAt = -Infinity;
      return this.show([`Waiting: ${describeReason(reason ?? 'NO_PRICES')}.`]);
    }
    const at = this.situation(run, market, book);
    this.past.observe(at);
    const decisions = evaluate(run.strategy, at);
    // A firing changes what the other rules see, so they wait for the step that it brings on.
    if (decisions.some(({ firings }) => firings) && this.fireFirst(run, decisions, at)) return;
    this.wake(Math.min(freshness.staleAt, now + this.nextCheck(at) - at.now));
    if (onPrice && now < this.describedAt + DESCRIBE_EVERY_MS && book.status === this.describedStatus) return;
    this.describedAt = now;
    this.describedStatus = book.status;
    this.show(decisions.map((decision, index) => this.describe(run, index, decision, at)));
  }

  private situation(run: RunRecord, market: Market, book: MarketBook): Situation {
    const { context, blotter, dealings, funds } = this.parts;
    const unmatched = blotter.unmatched(this.marketId);
    return {
      market,
      book,
      now: context.timeOfDay(),
      offers: run.strategy.offers,
      resting: unmatched.length === 0 ? unmatched : unmatched.filter(isResting),
      past: this.past,
      bets: dealings.bets(run.id, this.marketId),
      fired: dealings.get(run.id, this.marketId)?.fired ?? NONE,
      stakeRules: context.ports.account.stakeRules,
      balance: funds.funds?.available,
    };
  }

  /** Why this rule may not bet here again. */
  private haltOf(run: RunRecord, rule: StrategyRule): string | undefined {
    const { runs, dealings } = this.parts;
    if (!placesBets(rule)) return undefined;
    if (runs.get(run.id)?.status !== 'running') return 'The strategy has halted.';
    return dealings.get(run.id, this.marketId)?.atLimit ? 'Halted at its limit for this market.' : undefined;
  }

  private fireFirst(run: RunRecord, decisions: Decision[], at: Situation): boolean {
    const { context, runs, firings } = this.parts;
    for (const [index, rule] of run.strategy.rules.entries()) {
      for (const firing of decisions[index]?.firings ?? []) {
        if (this.haltOf(run, rule)) break;
        const key = `${index} ${firing.runners.map((runner) => runner.key).join()}`;
        const before = this.refused.get(key);
        if (before && context.now() < before.until) {
          this.wake(before.until);
          continue;
        }
        const refused = firings.fire(run, index, firing, at);
        this.refused.delete(key);
        if (!refused) return true;
        this.refused.set(key, { ...refused, until: context.now() + RETRY_MS });
        this.wake(context.now() + RETRY_MS);
        this.describedAt = -Infinity;
        const isNews = refused.code !== before?.code && refused.code !== 'STRATEGY_HALTED';
        if (isNews) runs.log(run.id, `${rule.name} did not fire. ${refused.message}`, this.marketId);
      }
    }
    return false;
  }

  private describe(run: RunRecord, index: number, { firings, wait }: Decision, at: Situation): string {
    const rule = run.strategy.rules[index] as StrategyRule;
    const key = `${index} ${firings?.[0]?.runners.map((runner) => runner.key).join()}`;
    const text =
      this.haltOf(run, rule) ??
      (wait
        ? waitText(run.strategy, index, wait, at, this.parts.context.ports.format)
        : this.refused.get(key)?.message);
    return `${rule.name}. ${text}`;
  }

  private wake(at: number): void {
    if (at >= this.wakeAt) return;
    this.wakeAt = at;
    this.parts.context.wake(this.marketId, at);
  }

  private show(waiting: string[]): void {
    const title = this.parts.directory.marketName(this.marketId);
    if (title === this.view.title && isDeepEqual(waiting, this.view.waiting)) return;
    this.view = { marketId: this.marketId, title, waiting };
    this.parts.runs.changed.emit(this.strategyId);
  }
}

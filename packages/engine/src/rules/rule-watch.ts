import { priceIsLine } from '@greenbook/domain';
import { omit } from 'remeda';
import type { Refusal } from '../api/results.ts';
import type { Reason, Rule } from '../api/state.ts';
import { type BetRecord, isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Closer, Moment, Sized } from '../closing/closer.ts';
import { hasMoreThanRemainder } from '../closing/plan-close.ts';
import { describeOpen, type Receipts } from '../closing/receipts.ts';
import { withFilled } from '../exits/net.ts';
import { openSides } from '../exits/protection.ts';
import type { RuleRecord } from '../journal/records.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import { fairTerms } from '../markets/fair-price.ts';
import { isBlind } from '../markets/reason.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Guard, Triggers } from '../triggers/triggers.ts';
import { FairMarket } from './fair-market.ts';
import { describeRule, dueAt, hasReachedPrice } from './rule.ts';
import type { Rules } from './rules.ts';

/** A rule never runs out of tries: what it cannot take it offers, and moves that offer as the market does. */
export const RULE_PATIENCE = { tries: 1, restMs: 0, firstPauseMs: 1000, longestPauseMs: 15_000 };

type CashOutRule = Exclude<RuleRecord, { type: 'priceAlert' }>;

interface RuleWatchParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  closer: Closer;
  receipts: Receipts;
  rules: Rules;
  triggers: Triggers;
}

/** A market's rules after a step. */
export interface RulesView {
  rules: Rule[];
  /** One that could act now will close the market before it loses too much, or before the off. */
  guards: boolean;
  triggerIds: string[];
  reason: Reason | undefined;
}

type Look = Pick<Guard, 'isOpen' | 'isDue' | 'reason' | 'resting'>;

/** Watches each rule. One that has done its job is removed. */
export class RuleWatch {
  private readonly parts: RuleWatchParts;

  constructor(parts: RuleWatchParts) {
    this.parts = parts;
  }

  step(marketId: string): RulesView {
    const { rules, triggers } = this.parts;
    const view: RulesView = { rules: [], guards: false, triggerIds: [], reason: undefined };
    for (const rule of rules.inMarket(marketId)) {
      if (rule.missedAt !== undefined) view.rules.push({ ...omit(rule, ['missedAt']), status: 'missed' });
      else if (this.endIfOver(rule)) continue;
      else if (rule.type === 'priceAlert') view.rules.push({ ...rule, status: 'armed' });
      else {
        const { status, reason } = triggers.step(this.guard(rule));
        view.rules.push({ ...rule, status });
        view.triggerIds.push(rule.id);
        view.guards ||= !reason && rule.type !== 'cashOutAtProfit';
        view.reason ??= reason;
      }
    }
    return view;
  }

  /** True if the rule has just ended. */
  private endIfOver(rule: RuleRecord): boolean {
    const { context, blotter, conditions, closer, rules } = this.parts;
    const { marketId } = rule;
    const { book } = conditions.prices(marketId);
    const closed = book?.status === 'CLOSED' || blotter.settled.has(marketId);
    const message = (news: string): string => `${describeRule(this.parts, rule)}${news}.`;
    if (rule.type === 'priceAlert' && !closed) {
      if (!book || isBlind(conditions.whyNotWatching(marketId)) || !hasReachedPrice(rule, book)) return false;
      context.alerts.raise({ kind: 'priceAlert', marketId, message: message('') });
    } else if (rule.type === 'cashOutBeforeOff' && (closed || book?.inPlay)) {
      if (closer.closing(marketId).length > 0) return false;
      if (this.hasOpenSide(marketId)) {
        const news = ' was missed: the market went off before it could close the position';
        context.alerts.raise({ kind: 'ruleMissed', marketId, message: message(news) });
        rules.put({ ...rule, missedAt: context.now() });
        return true;
      }
    } else if (!closed) return false;
    rules.drop(rule);
    return true;
  }

  private hasOpenSide(marketId: string): boolean {
    const { context, blotter, directory } = this.parts;
    const rules = context.ports.account.stakeRules;
    return openSides({ shape: directory.shape(marketId), rules, matched: blotter.projected(marketId) }).length > 0;
  }

  private guard(rule: CashOutRule): Guard {
    const { conditions, closer, receipts, rules, triggers } = this.parts;
    const { id, marketId } = rule;
    const { market, book } = conditions.prices(marketId);
    const look = this.look(rule, market && book && closer.moment({ market, book }));
    // The time has come, and there is nothing to do.
    if (look.isDue && !look.isOpen && triggers.get(marketId, id).status !== 'closing') rules.drop(rule);
    return {
      ...{ id, marketId, ...look },
      type: 'rule',
      name: describeRule(this.parts, rule),
      standsAside: closer.closing(marketId).length > 0,
      patience: RULE_PATIENCE,
      close: async (onSending) => {
        const ending = await closer.close({
          marketId,
          by: 'rule',
          size: (moment) => this.size(rule, moment),
          onSending,
        });
        if (ending.status === 'sent' && ending.bets.length > 0) receipts.keep({ marketId, ending });
        return ending;
      },
      onFinished: () => rules.drop(rule),
    };
  }

  private look(rule: CashOutRule, moment: Moment | undefined): Look {
    const { context, blotter, conditions, triggers } = this.parts;
    const { id, marketId } = rule;
    const reason = conditions.whyNotAutomatic(marketId, () => true);
    const unmatched = blotter.unmatched(marketId);
    const timeIsUp = rule.type === 'cashOutBeforeOff' && !!moment && this.isTime(rule, moment);
    const hasBetsToCancel = rule.type === 'cashOutBeforeOff' && unmatched.length > 0;
    if (!moment || isBlind(reason)) {
      const isOpen = this.hasOpenSide(marketId) || unmatched.length > 0;
      return { reason, isOpen, isDue: false, resting: undefined };
    }
    const { status, tries } = triggers.get(marketId, id);
    const fair = new FairMarket(moment, fairTerms(context));
    const value = fair.value();
    const hasFired = status === 'closing' || status === 'stillOpen';
    const waiting = hasFired ? unmatched.filter((bet) => bet.purpose === 'cashOut' && isResting(bet)) : [];
    const resting = waiting.length === 0 ? undefined : this.isFair(rule, fair, waiting) ? 'fair' : 'unfair';
    const isOpen = hasMoreThanRemainder(value) || hasBetsToCancel;
    if (rule.type === 'cashOutBeforeOff') return { reason, isOpen, resting, isDue: timeIsUp };
    if (!isOpen) return { reason, isOpen, resting, isDue: false };
    if (rule.type === 'cashOutAtProfit') {
      const taken = fair.taking();
      return { reason, isOpen, resting, isDue: taken.legs.length > 0 && taken.profit >= rule.profit };
    }
    // A loss limit that has fired sees the job through, whereas a profit must still be there to take.
    if (value.profit <= -rule.loss || tries > 0 || status === 'stillOpen')
      return { reason, isOpen, resting, isDue: true };
    const cannotTell = fair.isThin && fair.atAnyPrice().profit <= -rule.loss;
    return { reason: reason ?? (cannotTell ? 'THIN_MARKET' : undefined), isOpen, resting, isDue: cannotTell };
  }

  private isTime(rule: Extract<CashOutRule, { type: 'cashOutBeforeOff' }>, moment: Moment): boolean {
    const { context } = this.parts;
    const leftMs = dueAt(rule, moment) - context.timeOfDay();
    if (leftMs > 0) context.wake(rule.marketId, context.now() + leftMs);
    return leftMs <= 0;
  }

  /** Whether its waiting bets are where it would place them now, and would close it all. A profit's does not chase. */
  private isFair(rule: CashOutRule, fair: FairMarket, waiting: BetRecord[]): boolean {
    const { blotter } = this.parts;
    if (rule.type === 'cashOutAtProfit') return true;
    const inPlace = waiting.every((bet) => (fair.limit(bet, bet.side, true)?.price ?? bet.price) === bet.price);
    const asSized = waiting.map((bet) => ({ ...bet, price: bet.sizedAt ?? bet.price }));
    return inPlace && !hasMoreThanRemainder(fair.value(withFilled(blotter.matched(rule.marketId), asSized)));
  }

  private size(rule: CashOutRule, moment: Moment): Sized | Refusal {
    const { context, directory, rules } = this.parts;
    const { marketId } = rule;
    const { reason, isDue } = this.look(rule, moment);
    const stands = rules.inMarket(marketId).includes(rule) && !(rule.type === 'cashOutBeforeOff' && moment.book.inPlay);
    if (reason || !isDue || !stands) return refusal(reason ?? 'NOT_DUE');
    const fair = new FairMarket(moment, fairTerms(context));
    const plan = rule.type === 'cashOutAtProfit' ? fair.taking() : fair.offering();
    const clearing = { lineage: { purpose: 'cashOut' }, isInTheWay: () => true } as const;
    const isAllOnOffer = plan.open.length === 0;
    // It may have fired only to cancel.
    if (!hasMoreThanRemainder(fair.value()) || (isAllOnOffer && !hasMoreThanRemainder(plan)))
      return { ...clearing, plan: { ...plan, legs: [] } };
    if (!hasMoreThanRemainder(plan)) return refusal('NO_OFFERS', describeOpen(directory, marketId, plan.open));
    if (priceIsLine(moment.market.kind) && plan.raisesWorstCase) return refusal('RAISES_WORST_CASE');
    return { ...clearing, plan };
  }
}

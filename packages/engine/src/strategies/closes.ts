import {
  type CashOutPlan,
  netPosition,
  planCashOut,
  priceIsLine,
  runnerKey,
  runnerPosition,
  sameRunner,
} from '@greenbook/domain';
import type { Refusal } from '../api/results.ts';
import type { Reason } from '../api/state.ts';
import { type BetRecord, isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Closer, Moment, Sized } from '../closing/closer.ts';
import { hasMoreThanRemainder, type LimitFor, pricingOf } from '../closing/plan-close.ts';
import { describeOpen } from '../closing/receipts.ts';
import type { Brackets } from '../exits/brackets.ts';
import { netsOf } from '../exits/net.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import { fairTerms } from '../markets/fair-price.ts';
import { isBlind } from '../markets/reason.ts';
import { refusal } from '../results.ts';
import { FairMarket } from '../rules/fair-market.ts';
import { RULE_PATIENCE } from '../rules/rule-watch.ts';
import type { Context } from '../runtime/context.ts';
import type { Guard, Triggers } from '../triggers/triggers.ts';
import type { Dealings } from './dealings.ts';
import type { CloseTask } from './records.ts';

interface ClosesParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  closer: Closer;
  brackets: Brackets;
  triggers: Triggers;
  dealings: Dealings;
}

export interface ClosesView {
  triggerIds: string[];
  reason: Reason | undefined;
}

const NO_CLOSES: ClosesView = { triggerIds: [], reason: undefined };

const idOf = (task: CloseTask): string => `${task.firing.id} ${runnerKey(task)}`;

/** Closes what a strategy holds on a runner, and leaves the trader's own position. Like a rule, it keeps on until it has. */
export class StrategyCloses {
  private readonly parts: ClosesParts;

  constructor(parts: ClosesParts) {
    this.parts = parts;
  }

  step(marketId: string): ClosesView {
    const { blotter, dealings, triggers } = this.parts;
    const tasks = dealings.inMarket(marketId).flatMap(({ closes }) => closes);
    if (tasks.length === 0 || blotter.settled.has(marketId)) return NO_CLOSES;
    const reasons = tasks.map((task) => triggers.step(this.guard(marketId, task)).reason);
    return { triggerIds: tasks.map(idOf), reason: reasons.find(Boolean) };
  }

  private guard(marketId: string, task: CloseTask): Guard {
    const { blotter, directory, conditions, closer, triggers } = this.parts;
    const id = idOf(task);
    const isOwn = (bet: BetRecord): boolean => isOwnOn(task, bet);
    const reason = conditions.whyNotAutomatic(marketId, isOwn);
    const { market, book } = conditions.prices(marketId);
    const moment = market && book && !isBlind(reason) ? closer.moment({ market, book }) : undefined;
    const unmatched = blotter.unmatched(marketId).filter(isOwn);
    const waiting = unmatched.filter((bet) => bet.firing?.id === task.firing.id && isResting(bet));
    const isOpen = !moment || unmatched.length > 0 || this.isHeld(moment, task);
    const isFair = moment && waiting.length === unmatched.length && waiting.every((bet) => this.isAtLimit(moment, bet));
    if (!isOpen && triggers.get(marketId, id).status !== 'closing') this.drop(marketId, task);
    return {
      ...{ id, marketId, reason, isOpen, type: 'rule', isDue: true, patience: RULE_PATIENCE },
      name: `${task.firing.strategy}'s close of ${directory.runnerName(marketId, task)} (${directory.marketName(marketId)})`,
      resting: waiting.length === 0 ? undefined : isFair ? 'fair' : 'unfair',
      standsAside: closer.closing(marketId, task).length > 0,
      close: (onSending) =>
        closer.close({
          marketId,
          runner: task,
          by: 'rule',
          size: (now) => this.size(now, task),
          onSending: (bets) => {
            this.dropBrackets(marketId, task);
            onSending(bets);
          },
        }),
      onFinished: () => this.drop(marketId, task),
    };
  }

  /** Never more than the account holds, so a position that was closed by hand is not reversed. */
  private plan(moment: Moment, task: CloseTask, limitFor: LimitFor): CashOutPlan {
    const { blotter, directory, dealings } = this.parts;
    const { marketId, kind } = moment.market;
    const orders = dealings
      .bets(task.firing.strategyId, marketId)
      .flatMap((bet) => (bet.sizeMatched > 0 && sameRunner(bet, task) ? [{ ...bet, sizeRemaining: 0 }] : []));
    const net = netPosition(runnerPosition(kind, orders, task));
    const held = netsOf(directory.shape(marketId), blotter.matched(marketId))(
      runnerKey(task),
      net > 0 ? 'BACK' : 'LAY',
    );
    const percent = net === 0 ? 0 : Math.min(100, (100 * held.swing) / Math.abs(net));
    const pricing = pricingOf(moment, { resting: moment.resting, limitFor });
    return planCashOut({ ...pricing, runner: task, ...(percent > 0 ? { orders, percent } : { orders: [] }) });
  }

  private fair(moment: Moment): FairMarket {
    return new FairMarket(moment, fairTerms(this.parts.context));
  }

  /** With no fair price it cannot be planned, and is still held. */
  private isHeld(moment: Moment, task: CloseTask): boolean {
    const plan = this.plan(moment, task, (runner, side) => this.fair(moment).limit(runner, side, true));
    return hasMoreThanRemainder(plan) || plan.open.length > 0;
  }

  private isAtLimit(moment: Moment, bet: BetRecord): boolean {
    return (this.fair(moment).limit(bet, bet.side, true)?.price ?? bet.price) === bet.price;
  }

  private size(moment: Moment, task: CloseTask): Sized | Refusal {
    const { directory, conditions } = this.parts;
    const { marketId, kind } = moment.market;
    const isInTheWay = (bet: BetRecord): boolean => isOwnOn(task, bet);
    const reason = conditions.whyNotAutomatic(marketId, isInTheWay);
    if (reason) return refusal(reason);
    const within = (rests: boolean): CashOutPlan =>
      this.plan(moment, task, (runner, side) => this.fair(moment).limit(runner, side, rests));
    const taken = within(false);
    const plan = taken.open.length === 0 ? taken : within(true);
    if (plan.status === 'none') return refusal('NO_OFFERS', describeOpen(directory, marketId, plan.open));
    if (priceIsLine(kind) && plan.raisesWorstCase) return refusal('RAISES_WORST_CASE');
    const lineage = { purpose: 'cashOut', firing: task.firing } as const;
    return { plan: hasMoreThanRemainder(plan) ? plan : { ...plan, legs: [] }, lineage, isInTheWay };
  }

  /** The close takes their place. Left on, they would go on to close whatever the trader holds on the runner. */
  private dropBrackets(marketId: string, task: CloseTask): void {
    const { blotter, brackets } = this.parts;
    brackets.dropWhere(marketId, ({ id }) => blotter.withOrderRef(id).some((entry) => isOwnOn(task, entry)));
  }

  private drop(marketId: string, task: CloseTask): void {
    const { context, dealings } = this.parts;
    const { strategyId } = task.firing;
    const closes = dealings.get(strategyId, marketId)?.closes ?? [];
    if (!closes.includes(task)) return;
    dealings.change(strategyId, marketId, { closes: closes.filter((each) => each !== task) });
    context.queue.changed(marketId);
  }
}

function isOwnOn(task: CloseTask, bet: BetRecord): boolean {
  return bet.firing?.strategyId === task.firing.strategyId && sameRunner(bet, task);
}

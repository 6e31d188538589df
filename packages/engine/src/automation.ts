import { isDeepEqual } from 'remeda';
import type { Reason, Rule, Stop } from './api/state.ts';
import type { BetRecord } from './bets/bet.ts';
import type { Blotter } from './bets/blotter.ts';
import { describeBet } from './bets/news.ts';
import type { Reconciler } from './bets/reconciler.ts';
import type { Closer } from './closing/closer.ts';
import { outgrownClosers } from './closing/outgrown.ts';
import type { Brackets } from './exits/brackets.ts';
import type { Holding } from './exits/holdings.ts';
import type { Offsets } from './exits/offsets.ts';
import type { Stops } from './exits/stops.ts';
import type { Conditions } from './markets/conditions.ts';
import type { Directory } from './markets/directory.ts';
import type { Cancelling } from './orders/cancelling.ts';
import { backOffMs } from './ports/index.ts';
import type { RuleWatch } from './rules/rule-watch.ts';
import type { Context } from './runtime/context.ts';
import type { TimedCancels } from './strategies/cancels.ts';
import type { StrategyCloses } from './strategies/closes.ts';
import type { Triggers } from './triggers/triggers.ts';

interface AutomationParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  reconciler: Reconciler;
  cancelling: Cancelling;
  closer: Closer;
  brackets: Brackets;
  offsets: Offsets;
  stops: Stops;
  ruleWatch: RuleWatch;
  strategyCloses: StrategyCloses;
  timedCancels: TimedCancels;
  triggers: Triggers;
}

/** What is armed in a market, as of its last step. */
export interface Armed {
  stops: Stop[];
  rules: Rule[];
  reason: Reason | undefined;
  /** How many offsets, stops and rules need the engine to keep running. */
  count: number;
  guardedByRule: boolean;
  /** The holdings whose stop could close them now. */
  guarded: Holding[];
}

export const NOTHING_ARMED: Armed = {
  stops: [],
  rules: [],
  reason: undefined,
  count: 0,
  guardedByRule: false,
  guarded: [],
};

/** Gives a market's offsets, stops and rules their turn. */
export class Automation {
  private readonly parts: AutomationParts;
  private readonly armed = new Map<string, Armed>();
  /** Markets in which exits that would reverse the position could not be cancelled. */
  private readonly withdrawals = new Map<string, { failures: number; notBefore: number }>();

  constructor(parts: AutomationParts) {
    this.parts = parts;
  }

  armedIn(marketId: string): Armed {
    return this.armed.get(marketId) ?? NOTHING_ARMED;
  }

  /** True if what is armed now stands differently. */
  step(marketId: string): boolean {
    const { blotter, directory, closer, brackets, offsets, stops, ruleWatch, triggers } = this.parts;
    const market = directory.get(marketId);
    const stopsView = market && stops.step(market, brackets.holdings(marketId));
    const rulesView = ruleWatch.step(marketId);
    const closesView = this.parts.strategyCloses.step(marketId);
    const forStrategies = closesView.triggerIds.length + this.parts.timedCancels.step(marketId);
    triggers.keepOnly(marketId, new Set([stopsView, rulesView, closesView].flatMap((view) => view?.triggerIds ?? [])));

    const isFree = ({ bracket }: Holding): boolean => closer.closing(marketId, bracket).length === 0;
    const holdings = brackets.holdings(marketId);
    const free = holdings.filter(isFree);
    if (blotter.unmatched(marketId).length > 0) this.withdrawOutgrown(marketId, free);
    for (const holding of free)
      if (market && !stopsView?.firing.has(holding.bracket.id)) offsets.place(holding, market);
    if (holdings.some(({ closedElsewhere }) => closedElsewhere > 0)) void brackets.release(marketId);

    const owed = holdings.filter((holding) => market && offsets.isOwed(holding, market)).length;
    const before = this.armedIn(marketId);
    const next: Armed = {
      stops: kept(before.stops, stopsView?.stops ?? []),
      rules: kept(before.rules, rulesView.rules),
      reason: stopsView?.reason ?? rulesView.reason ?? closesView.reason,
      count:
        owed +
        forStrategies +
        (stopsView?.stops.length ?? 0) +
        rulesView.rules.filter(({ status }) => status !== 'missed').length,
      guardedByRule: rulesView.guards && !stopsView?.isStuck,
      guarded: stopsView?.guarded ?? [],
    };
    if (next.count + next.rules.length > 0) this.armed.set(marketId, next);
    else this.armed.delete(marketId);
    const isSame = (field: keyof Armed): boolean => next[field] === before[field];
    return (
      !(['stops', 'rules', 'reason', 'count', 'guardedByRule'] as const).every(isSame) ||
      next.guarded.length !== before.guarded.length
    );
  }

  /** An exit that would now reverse the position goes, whoever placed it. */
  private withdrawOutgrown(marketId: string, holdings: Holding[]): void {
    const { context, blotter, directory, closer, offsets, reconciler } = this.parts;
    const unmatched = blotter.unmatched(marketId);
    const closers = outgrownClosers(directory.kind(marketId), blotter.matched(marketId), unmatched, (closeId) =>
      blotter.ofClose(closeId),
    ).filter((bet) => reconciler.isSure(marketId) && closer.closing(marketId, bet).length === 0);
    const bets = [...new Set([...closers, ...holdings.flatMap((holding) => offsets.outgrown(holding))])];
    if (bets.length === 0 || !context.connected) return;
    const { notBefore = 0 } = this.withdrawals.get(marketId) ?? {};
    if (context.now() < notBefore) context.wake(marketId, notBefore);
    else void this.withdraw(marketId, bets, closers);
  }

  private async withdraw(marketId: string, bets: BetRecord[], closers: BetRecord[]): Promise<void> {
    const { context, blotter, cancelling } = this.parts;
    const failures = (this.withdrawals.get(marketId)?.failures ?? 0) + 1;
    this.withdrawals.set(marketId, { failures, notBefore: Infinity });
    if (await cancelling.withdraw(bets)) this.withdrawals.delete(marketId);
    else this.withdrawals.set(marketId, { failures, notBefore: context.now() + backOffMs(failures + 1) });
    for (const bet of closers.filter(({ id }) => blotter.get(id)?.state === 'CANCELLED')) {
      const what = describeBet(this.parts, bet, bet.sizeRemaining, bet.price);
      const message = `Your position changed, so this closing bet would have gone past level and was cancelled: ${what}.`;
      context.alerts.raise({ kind: 'exitLapsed', marketId, message, title: 'Exit cancelled' });
    }
    context.queue.changed(marketId);
  }
}

function kept<T>(before: T[], next: T[]): T[] {
  return isDeepEqual(before, next) ? before : next;
}

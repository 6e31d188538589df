import { type Market, minimumStake, type RunnerId } from '@greenbook/domain';
import type { Stop } from '../api/state.ts';
import type { Core } from '../core.ts';
import type { ExitParts } from './exit-parts.ts';
import type { Holding } from './holdings.ts';
import { Offsets } from './offsets.ts';
import { Stops } from './stops.ts';

export interface ExitsView {
  stops: Stop[];
  /** The holdings whose stop could close them now. */
  guarded: Holding[];
  /** How many offsets and stops need the app to keep running. */
  armed: number;
}

type IsSuspended = (marketId: string, runner: RunnerId) => boolean;

/** Runs every plan's stop and offset, except while a cash-out has its runner. */
export class Exits {
  readonly stops: Stops;
  private readonly offsets: Offsets;
  private readonly core: Core;
  private readonly parts: ExitParts;
  private readonly isSuspended: IsSuspended;
  private readonly releasing = new Set<string>();

  constructor(core: Core, parts: ExitParts, isSuspended: IsSuspended) {
    this.core = core;
    this.parts = parts;
    this.isSuspended = isSuspended;
    this.stops = new Stops(core, parts);
    this.offsets = new Offsets(core, parts);
  }

  /** True if the market has anything to watch. */
  step(marketId: string): boolean {
    const holdings = this.parts.plans.holdings(marketId);
    if (holdings.length === 0) return false;
    const market = this.core.directory.get(marketId) as Market;
    for (const holding of holdings) {
      if (this.isSuspended(marketId, holding.plan)) continue;
      this.stops.step(holding, market);
      this.offsets.step(holding, market, this.stops.runOf(holding, market)?.hasFired === true);
      // A bet went out or was marked, so the rest must be worked out again. That change brings the next step.
      if (this.parts.plans.holdings(marketId) !== holdings) return true;
    }
    if (holdings.some(({ closedElsewhere }) => closedElsewhere > 0)) void this.release(marketId);
    return true;
  }

  /** Called as a recovery ends. */
  resume(): void {
    const { plans } = this.parts;
    for (const plan of plans.all()) this.offsets.retryFailed(plan);
    for (const marketId of new Set(plans.all().map((plan) => plan.marketId))) {
      const market = this.core.directory.get(marketId) as Market;
      for (const holding of plans.holdings(marketId)) this.stops.runOf(holding, market)?.resume();
    }
  }

  view(marketId: string): ExitsView {
    const view: ExitsView = { stops: [], guarded: [], armed: 0 };
    const market = this.core.directory.get(marketId) as Market;
    for (const holding of this.parts.plans.holdings(marketId)) {
      if (this.offsets.isOwed(holding, market)) view.armed++;
      const run = this.stops.runOf(holding, market);
      if (!run || (holding.open === 0 && !holding.filling)) continue;
      const { id, selectionId, handicap, side } = holding.plan;
      const { trigger } = run;
      const status = this.isSuspended(marketId, holding.plan) ? 'suspended' : run.status;
      view.stops.push({ id, selectionId, handicap, side, trigger, trailing: run.stop.trailing, status });
      view.armed++;
      const stake = market.kind === 'LINE' ? holding.open : Math.max(holding.open, (holding.swing * 100) / trigger);
      const closable = Math.round(stake) >= minimumStake(this.core.parts.account.stakeRules, market.kind, trigger);
      if (closable && status !== 'pending' && status !== 'stillOpen' && !run.isHeldUp) view.guarded.push(holding);
    }
    return view;
  }

  /**
   * A plan gives up for good what was closed by other means, or it would wake for the trader's next, unrelated bet.
   * Reports come in any order, so only a read is taken as proof.
   */
  private async release(marketId: string): Promise<void> {
    const { core, releasing } = this;
    const { plans, reconciler } = this.parts;
    if (releasing.has(marketId) || core.phase !== 'ready' || !core.parts.feed.book(marketId)) return;
    releasing.add(marketId);
    const suspected = new Map(plans.holdings(marketId).map(({ plan, closedElsewhere }) => [plan, closedElsewhere]));
    const proven = !(await reconciler.read([marketId])) && reconciler.isSure(marketId);
    if (proven) {
      for (const { plan, closedElsewhere } of plans.holdings(marketId)) {
        const released = Math.min(closedElsewhere, suspected.get(plan) ?? 0);
        if (released === 0) continue;
        plan.released += released;
        plans.save(plan, true);
      }
    }
    core.timers.after(`release:${marketId}`, proven ? 0 : 2000, () => {
      releasing.delete(marketId);
      core.changed.emit(marketId);
    });
  }
}

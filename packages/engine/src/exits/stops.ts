import {
  bestPrice,
  findRunner,
  type Market,
  type MarketBook,
  opposite,
  type Price,
  type RunnerBook,
  snap,
  ticksBetween,
} from '@greenbook/domain';
import type { ActionResult } from '../api/intents.ts';
import type { Core } from '../core.ts';
import type { Tradable } from '../markets/conditions.ts';
import { DONE, failure, refusal } from '../outcomes.ts';
import type { ExitParts } from './exit-parts.ts';
import type { Holding } from './holdings.ts';
import { againstEntry, type ExitPlan, type StopMachine, ticksAgainst } from './plan.ts';
import { StopCloser } from './stop-closer.ts';
import { restingOn, stopOrder } from './stop-order.ts';
import { StopRun } from './stop-run.ts';

const TOO_THIN = 'the market is too thin to close in';

/** The price at which a plan's position could be closed now. */
function closingPrice(book: MarketBook | undefined, plan: ExitPlan): Price | undefined {
  const runner = book && findRunner(book, plan);
  return runner && bestPrice(runner, opposite(plan.side));
}

/** Whether `price` has reached `trigger`, moving against the entry. */
function hasReached({ side }: ExitPlan, price: Price, trigger: Price): boolean {
  return (price - trigger) * againstEntry(side) >= 0;
}

/** Watches each stop's trigger. */
export class Stops {
  private readonly core: Core;
  private readonly parts: ExitParts;
  private readonly closer: StopCloser;
  private readonly runs = new WeakMap<StopMachine, StopRun>();

  constructor(core: Core, parts: ExitParts) {
    this.core = core;
    this.parts = parts;
    this.closer = new StopCloser(core, parts);
  }

  runOf(holding: Holding, market: Market): StopRun | undefined {
    const { stop } = holding.plan;
    if (!stop) return undefined;
    let run = this.runs.get(stop);
    if (!run) {
      run = new StopRun(this.core, this.parts, market, holding, stop);
      this.runs.set(stop, run);
    }
    run.holding = holding;
    return run;
  }

  step(holding: Holding, market: Market): void {
    const run = this.runOf(holding, market);
    if (!run) return;
    const { conditions } = this.parts;
    const book = this.core.parts.feed.book(market.marketId);
    if (holding.open === 0) {
      if (conditions.isWatchful(market.marketId)) run.away = false;
      return run.rest();
    }
    const runner = book && findRunner(book, holding.plan);
    const isFit = book && runner && conditions.isCalm(book) && conditions.hasSaneSpread(market, runner);
    const fit = isFit ? { market, book } : undefined;
    if (run.stop.phase === 'closing') this.closer.step(run, fit);
    else if (fit) this.watch(run, fit);
    else this.waitIfNeeded(run, market, book);
  }

  async move(stopId: string, trigger: Price): Promise<ActionResult> {
    const run = this.find(stopId);
    const market = run && this.core.directory.get(run.holding.plan.marketId);
    if (!run || !market) return refusal('NO_SUCH_STOP');
    if (run.stop.phase === 'closing') return refusal('CLOSE_UNDER_WAY');
    if (!Number.isFinite(trigger)) return refusal('INVALID_ODDS');
    const { plan, open, entry } = run.holding;
    const snapped = snap(market.ladder, Math.round(trigger), plan.side);
    const from =
      (open > 0 ? closingPrice(this.core.parts.feed.book(plan.marketId), plan) : undefined) ?? Math.round(entry.price);
    // A slip of the thumb across the market would close the position at once.
    if (hasReached(plan, from, snapped)) return refusal('STOP_ALREADY_PASSED');
    const ticks = run.stop.trailing ? Math.abs(ticksBetween(market.ladder, from, snapped)) : run.stop.ticks;
    run.change({ trigger: snapped, ticks });
    return this.saved();
  }

  async remove(stopId: string): Promise<ActionResult> {
    const plan = this.find(stopId)?.holding.plan;
    if (!plan) return refusal('NO_SUCH_STOP');
    plan.stop = undefined;
    this.parts.plans.save(plan, true);
    return this.saved();
  }

  private async saved(): Promise<ActionResult> {
    return (await this.core.store.commit()) ? DONE : failure('NOT_SAVED');
  }

  private find(stopId: string): StopRun | undefined {
    const { plans } = this.parts;
    const marketId = plans.get(stopId)?.marketId ?? '';
    const holding = plans.holdings(marketId).find(({ plan }) => plan.id === stopId);
    const market = this.core.directory.get(marketId);
    return holding && market && this.runOf(holding, market);
  }

  private watch(run: StopRun, fit: Tradable): void {
    const { plan } = run.holding;
    const price = closingPrice(fit.book, plan) as Price;
    if (!hasReached(plan, price, run.trigger)) {
      run.away = false;
      run.rest();
      if (!run.stop.trailing) return;
      const trigger = ticksAgainst(fit.market.ladder, { side: plan.side, price }, run.stop.ticks);
      // At the ladder's end there may be no room for the distance.
      if (trigger !== price && !hasReached(plan, trigger, run.trigger)) run.change({ trigger });
    } else if (this.core.now() < run.notBefore) {
      this.parts.wake(plan.marketId, run.notBefore);
    } else {
      this.fireIfAble(run, fit);
    }
  }

  /** An offset is better than nothing, so it is not cancelled for a stop that could not then close. */
  private fireIfAble(run: StopRun, fit: Tradable): void {
    const { plan } = run.holding;
    const runner = findRunner(fit.book, plan) as RunnerBook;
    if (!this.parts.conditions.hasSaneSpread(fit.market, runner, restingOn(this.core, plan))) return run.wait(TOO_THIN);
    const order = stopOrder(this.core, fit, run.holding);
    if ('obstacle' in order) run.giveUp(order.obstacle, 0);
    else run.fire();
  }

  /** On unfit prices a stop waits if its trigger holds, or if it cannot see whether it does. */
  private waitIfNeeded(run: StopRun, { marketId }: Market, book: MarketBook | undefined): void {
    const { plan } = run.holding;
    const price = closingPrice(book, plan);
    if (!book || !this.parts.conditions.isWatchful(marketId)) return run.wait('it has no live prices');
    const open = book.status === 'OPEN';
    if (price === undefined ? open : hasReached(plan, price, run.trigger)) {
      return run.wait(open ? TOO_THIN : 'the market is suspended');
    }
    run.away = false;
    run.hasFired = false;
    run.stopWaiting();
  }
}

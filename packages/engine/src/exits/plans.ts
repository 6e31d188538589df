import { type Price, type Stake, sameRunner } from '@greenbook/domain';
import { sortBy } from 'remeda';
import type { Exits } from '../api/intents.ts';
import type { BetRecord } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import { type Holding, holdingsOf } from './holdings.ts';
import { type ExitPlan, ticksAgainst } from './plan.ts';

/** A smaller change in an average price is the exchange's rounding, not a non-runner. */
const LEAST_REDUCTION = 0.99;

interface Worked {
  bets: BetRecord[];
  bookVersion: number | undefined;
  holdings: Holding[];
}

/** The stored exit plans, and what each has to guard. A plan lives as long as its entry, since a void can reopen it. */
export class Plans {
  private readonly core: Core;
  private readonly byId = new Map<string, ExitPlan>();
  /** Oldest first. */
  private readonly byMarket = new Map<string, ExitPlan[]>();
  private readonly worked = new Map<string, Worked>();

  constructor(core: Core) {
    this.core = core;
    core.ledger.betChanged.on((bet, before) => {
      if (before && this.byMarket.has(bet.marketId)) this.follow(bet, before);
    });
    core.ledger.marketSettled.on((marketId) => this.dropWhere(marketId, () => true));
  }

  restore(plans: ExitPlan[]): void {
    for (const plan of sortBy(plans, ({ openedAt }) => openedAt)) this.index(plan);
  }

  get(id: string): ExitPlan | undefined {
    return this.byId.get(id);
  }

  all(): ExitPlan[] {
    return [...this.byId.values()];
  }

  /** The policy is copied, so that a later change of setting does not alter what the slip showed. */
  open(marketId: string, entry: Stake & { id: string }, { offsetTicks, stopTicks, trailing }: Exits): void {
    if (offsetTicks === 0 && stopTicks === 0) return;
    const { offsetDirection: direction, offsetStake: stake } = this.core.policy;
    const { id, selectionId, handicap, side } = entry;
    const plan: ExitPlan = {
      ...{ id, marketId, selectionId, handicap, side },
      openedAt: this.core.now(),
      offset: offsetTicks > 0 ? { ticks: offsetTicks, direction, stake } : undefined,
      offsetFailures: 0,
      stop: stopTicks > 0 ? { ticks: stopTicks, trailing, phase: 'armed', orders: 0, told: [] } : undefined,
      released: 0,
    };
    this.index(plan);
    this.save(plan, true);
  }

  /** Call it after changing a plan. `resized` says that what the plans guard may have changed too. */
  save(plan: ExitPlan, resized = false): void {
    if (!this.byId.has(plan.id)) return;
    if (resized) this.worked.delete(plan.marketId);
    this.core.store.put('plan', plan.id, plan);
    this.core.changed.emit(plan.marketId);
  }

  dropWhere(marketId: string, isDone: (plan: ExitPlan) => boolean): void {
    const plans = this.byMarket.get(marketId) ?? [];
    for (const { id } of plans.filter(isDone)) {
      this.byId.delete(id);
      this.core.store.put('plan', id, null);
    }
    const kept = plans.filter(({ id }) => this.byId.has(id));
    if (kept.length > 0) this.byMarket.set(marketId, kept);
    else this.byMarket.delete(marketId);
    this.worked.delete(marketId);
  }

  /** The plans that have, or may yet have, something to do. Worked out again only when bets or runners change. */
  holdings(marketId: string): Holding[] {
    const { ledger, directory, parts } = this.core;
    const plans = this.byMarket.get(marketId);
    if (!plans || !directory.get(marketId)) return [];
    const bets = ledger.inMarket(marketId);
    const bookVersion = parts.feed.book(marketId)?.version;
    let worked = this.worked.get(marketId);
    if (worked?.bets !== bets || worked.bookVersion !== bookVersion) {
      const holdings = holdingsOf(plans, bets, directory.shape(marketId), parts.account.stakeRules);
      worked = { bets, bookVersion, holdings };
      this.worked.set(marketId, worked);
    }
    return worked.holdings;
  }

  private index(plan: ExitPlan): void {
    this.byId.set(plan.id, plan);
    this.byMarket.set(plan.marketId, [...(this.byMarket.get(plan.marketId) ?? []), plan]);
  }

  private follow(bet: BetRecord, before: BetRecord): void {
    const plans = this.byMarket.get(bet.marketId) ?? [];
    if (bet.sizeVoided > before.sizeVoided) {
      // Whatever closed a position may be what was voided. If not, the plan is released again.
      for (const plan of plans.filter(({ released }) => released > 0)) {
        plan.released = 0;
        this.save(plan, true);
      }
    }
    const reduction = bet.averagePriceMatched / before.averagePriceMatched;
    if (bet.sizeMatched === before.sizeMatched && reduction < LEAST_REDUCTION) this.reduceTrigger(bet, reduction);
  }

  /** A non-runner cuts the entry's price and the market's alike, so a trigger that was set must fall with them. */
  private reduceTrigger(entry: BetRecord, reduction: number): void {
    const { ledger, directory } = this.core;
    const plan = this.get(entry.orderRef ?? '');
    const ladder = directory.get(entry.marketId)?.ladder;
    if (plan?.stop?.trigger === undefined || !ladder || !sameRunner(plan, entry)) return;
    // A moved entry is several bets, all cut by one non-runner.
    if (ledger.withOrderRef(plan.id).find((bet) => bet.sizeMatched > 0)?.id !== entry.id) return;
    const reduced: Price = Math.round(plan.stop.trigger * reduction);
    plan.stop.trigger = ticksAgainst(ladder, { side: plan.side, price: reduced }, 0);
    this.save(plan);
  }
}

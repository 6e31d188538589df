import { type BetRecord, holdsMoney } from './bets/bet.ts';
import { KEEP_FINISHED_MS } from './bets/settlement.ts';
import type { CashOuts } from './closing/cash-outs.ts';
import type { Rules } from './closing/rules.ts';
import type { Core } from './core.ts';
import type { Plans } from './exits/plans.ts';
import type { Conditions } from './markets/conditions.ts';
import type { WatchList } from './markets/watch-list.ts';

const SWEEP_MS = 5 * 60_000;

export interface HousekeepingParts {
  plans: Plans;
  rules: Rules;
  cashOuts: CashOuts;
  conditions: Conditions;
  watchList: WatchList;
}

/** Forgets what has been finished for a while, so that memory and the journal stay flat over a long day. */
export class Housekeeping {
  private readonly core: Core;
  private readonly parts: HousekeepingParts;
  private changedAt = 0;

  constructor(core: Core, parts: HousekeepingParts) {
    this.core = core;
    this.parts = parts;
  }

  changed(): void {
    this.changedAt = this.core.now();
    this.sweepSoon();
  }

  private sweepSoon(): void {
    this.core.timers.after('sweep', SWEEP_MS, () => this.sweep());
  }

  private sweep(): void {
    const { ledger, directory } = this.core;
    const { rules, conditions, watchList } = this.parts;
    const before = this.core.now() - KEEP_FINISHED_MS;
    for (const marketId of ledger.marketIds()) this.sweepMarket(marketId, before);
    rules.dropMissed(before);
    const isUsed = (marketId: string) =>
      watchList.has(marketId) || ledger.inMarket(marketId).length + rules.inMarket(marketId).length > 0;
    directory.prune(isUsed, before);
    conditions.prune(isUsed);
    if (this.changedAt > before) this.sweepSoon();
  }

  private sweepMarket(marketId: string, before: number): void {
    const { ledger, store } = this.core;
    const { plans, cashOuts } = this.parts;
    const isPast = (bet: BetRecord) => !holdsMoney(bet) && (bet.endedAt ?? bet.sentAt) <= before;
    const expired = (ledger.settledAt.get(marketId) ?? Infinity) <= before;
    const bets = ledger.inMarket(marketId);
    const inUse = new Set(bets.filter((bet) => !isPast(bet)).flatMap((bet) => [bet.orderRef, bet.parentId]));
    plans.dropWhere(marketId, ({ id }) => expired || !inUse.has(id));
    // A plan reads its finished offsets too, to know which ones not to place again.
    const isRead = (bet: BetRecord) =>
      bet.purpose === 'offset' && bet.state !== 'FAILED' && plans.get(bet.parentId ?? '');
    for (const bet of bets) if (expired || (isPast(bet) && !isRead(bet))) ledger.remove(bet);
    if (ledger.inMarket(marketId).length > 0) return;
    cashOuts.forget(marketId);
    if (ledger.settledAt.delete(marketId)) store.put('settled', marketId, null);
  }
}

import { type BetRecord, holdsMoney, KEEP_FINISHED_MS } from './bets/bet.ts';
import type { Blotter } from './bets/blotter.ts';
import type { Reconciler } from './bets/reconciler.ts';
import type { Dutches } from './closing/dutches.ts';
import type { Receipts } from './closing/receipts.ts';
import type { Brackets } from './exits/brackets.ts';
import type { Conditions } from './markets/conditions.ts';
import type { Directory } from './markets/directory.ts';
import type { OwnOffers } from './markets/own-offers.ts';
import type { WatchList } from './markets/watch-list.ts';
import type { Rules } from './rules/rules.ts';
import type { Context } from './runtime/context.ts';

const SWEEP_MS = 5 * 60_000;

interface HousekeepingParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  reconciler: Reconciler;
  brackets: Brackets;
  rules: Rules;
  dutches: Dutches;
  receipts: Receipts;
  ownOffers: OwnOffers;
  conditions: Conditions;
  watchList: WatchList;
}

/** Forgets what has been finished for a while, so that memory and the journal stay flat over a long day. */
export class Housekeeping {
  private readonly parts: HousekeepingParts;
  private changedAt = 0;

  constructor(parts: HousekeepingParts) {
    this.parts = parts;
  }

  changed(): void {
    this.changedAt = this.parts.context.now();
    this.sweepSoon();
  }

  private sweepSoon(): void {
    this.parts.context.timers.after('sweep', SWEEP_MS, () => this.sweep());
  }

  private sweep(): void {
    const { context, blotter, directory, rules, dutches, conditions, watchList } = this.parts;
    const before = context.now() - KEEP_FINISHED_MS;
    for (const marketId of blotter.marketIds()) this.sweepMarket(marketId, before);
    rules.dropWhere(({ missedAt = Infinity }) => missedAt <= before);
    dutches.dropWhere(({ orderRefs }) => orderRefs.every((orderRef) => blotter.withOrderRef(orderRef).length === 0));
    const isUsed = (marketId: string): boolean =>
      watchList.has(marketId) || blotter.hasBets(marketId) || rules.inMarket(marketId).length > 0;
    directory.prune(isUsed, before);
    conditions.prune(isUsed);
    if (this.changedAt > before) this.sweepSoon();
  }

  private sweepMarket(marketId: string, before: number): void {
    const { blotter, brackets, receipts, reconciler, ownOffers } = this.parts;
    const isPast = (bet: BetRecord): boolean => !holdsMoney(bet) && (bet.endedAt ?? bet.sentAt) <= before;
    const expired = (blotter.settled.get(marketId)?.at ?? Infinity) <= before;
    const bets = blotter.inMarket(marketId);
    const inUse = new Set(
      bets.filter((bet) => !isPast(bet)).flatMap((bet) => [bet.id, bet.orderRef, ...Object.keys(bet.covers ?? {})]),
    );
    brackets.dropWhere(marketId, ({ id, held }) => expired || !inUse.has(held?.bet ?? id));
    // A bracket reads its finished offsets too, to know which ones not to place again.
    const isRead = (bet: BetRecord): boolean =>
      bet.purpose === 'offset' && bet.state !== 'FAILED' && !!brackets.get(bet.parentId ?? '');
    for (const bet of bets) if (expired || (isPast(bet) && !isRead(bet))) blotter.remove(bet);
    if (blotter.hasBets(marketId)) return;
    for (const part of [receipts, reconciler, ownOffers]) part.forget(marketId);
    blotter.unsettle(marketId);
  }
}

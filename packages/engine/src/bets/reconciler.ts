import { unique } from 'remeda';
import { backOffMs, type VenueEvent } from '../ports/index.ts';
import { codeOf } from '../results.ts';
import { batched } from '../runtime/batched.ts';
import type { Context } from '../runtime/context.ts';
import { isAwaitingSp, isResting } from './bet.ts';
import type { Blotter } from './blotter.ts';
import { Comparison } from './comparison.ts';
import { hasUnclaimedExit } from './moves.ts';

const ALL = 'all';
const MOST_MARKETS_BY_NAME = 50;

/** A read's fault as a code, or nothing once the blotter is as new as the call. */
type Fault = string | undefined;

/** Keeps the blotter equal to the exchange: takes its reports, and reads the orders whenever those may not be enough. */
export class Reconciler {
  private readonly context: Context;
  private readonly blotter: Blotter;
  private readonly comparison: Comparison;
  private readonly readWanted = batched(() => this.readInTurn());
  private wanted = new Set<string>();
  private urgent: { marketIds: Set<string>; fault: Promise<Fault> } | undefined;
  private failures = 0;
  /** Numbers each doubt and each read. The next three give the latest of each, by market or for ALL. */
  private count = 0;
  private readonly doubted = new Map([[ALL, 0]]);
  private readonly succeeded = new Map<string, number>();
  private readonly failed = new Map<string, number>();
  private lastGapAt = -Infinity;

  constructor(context: Context, blotter: Blotter) {
    this.context = context;
    this.blotter = blotter;
    this.comparison = new Comparison(context, blotter, (marketId, delayMs) => this.readSoon(marketId, delayMs));
  }

  take(event: VenueEvent): void {
    // Recovery reads everything once the journal is in.
    if (!this.context.store.loaded) return;
    if (event.type === 'orders') {
      for (const order of event.orders) {
        const bet = this.comparison.report(order, 0);
        // A report can outlive its market, and no later one would end the bet.
        const inDoubt = bet.persistence !== order.persistence || this.blotter.settled.has(bet.marketId);
        if ((isResting(bet) && inDoubt) || (isAwaitingSp(bet) && this.blotter.settled.has(bet.marketId)))
          this.readSoon(bet.marketId, 0);
      }
      this.comparison.claimLostMoves(unique(event.orders.map(({ marketId }) => marketId)));
    } else if (event.type === 'marketClosed') {
      this.closed(event.marketId);
    } else if (event.type === 'resync') {
      this.doubt();
      void this.read();
    }
  }

  closed(marketId: string): void {
    if (this.blotter.settle(marketId)) this.readSoon(marketId, 0);
  }

  reopened(marketId: string): void {
    this.blotter.unsettle(marketId);
    this.doubt(marketId);
    this.readSoon(marketId, 0);
  }

  /** Reports may have been missed, in one market or in any. Nothing is closed there until it has been read. */
  doubt(marketId = ALL): void {
    this.doubted.set(marketId, ++this.count);
    if (marketId === ALL) this.lastGapAt = this.context.now();
  }

  /** A read asks nothing about a bet that awaits its reply, so a reply that was out during a gap or a close may be stale. */
  checkReply(marketId: string, sentAt: number): void {
    if (this.lastGapAt >= sentAt || this.blotter.settled.has(marketId)) this.readSoon(marketId, 0);
  }

  /** False while the blotter is known to be behind in this market. */
  isSure(marketId: string): boolean {
    return this.latest(this.succeeded, marketId) > this.latest(this.doubted, marketId) && !this.isPuzzled(marketId);
  }

  /** Whether a close can be sized from the blotter as it stands, with no read. */
  isCurrent(marketId: string): boolean {
    return this.context.ports.venue.isReporting() && this.isSure(marketId);
  }

  /** A close here would need a read, and the last one failed or settled nothing. */
  isUnreadable(marketId: string): boolean {
    const hasFailed = this.latest(this.failed, marketId) > this.latest(this.succeeded, marketId);
    return (hasFailed && !this.isCurrent(marketId)) || this.isPuzzled(marketId);
  }

  /** Reads one market, or the account, after any read that is out. A read that fails is tried again. */
  read(marketId = ALL): Promise<Fault> {
    this.wanted.add(marketId);
    return this.readWanted();
  }

  /** For a close: it waits for no other read, and shares a call only with those asked for in the same turn. */
  readNow(marketId: string): Promise<Fault> {
    const marketIds = this.urgent?.marketIds ?? new Set<string>();
    this.urgent ??= {
      marketIds,
      fault: Promise.resolve().then(() => {
        this.urgent = undefined;
        return this.readOnce(marketIds, true);
      }),
    };
    marketIds.add(marketId);
    return this.urgent.fault;
  }

  readSoon(marketId: string, delayMs: number): void {
    this.context.timers.after(`read:${marketId}`, delayMs, () => void this.read(marketId));
  }

  forget(marketId: string): void {
    for (const counts of [this.doubted, this.succeeded, this.failed]) counts.delete(marketId);
  }

  private isPuzzled(marketId: string): boolean {
    return this.comparison.missingSince.has(marketId) || hasUnclaimedExit(this.blotter, marketId);
  }

  private latest(counts: Map<string, number>, marketId: string): number {
    return Math.max(counts.get(marketId) ?? 0, counts.get(ALL) ?? 0);
  }

  private readInTurn(): Promise<Fault> {
    const { wanted } = this;
    this.wanted = new Set();
    return wanted.size === 0 ? Promise.resolve(undefined) : this.readOnce(wanted, false);
  }

  private async readOnce(wanted: Set<string>, urgent: boolean): Promise<Fault> {
    const { context, blotter } = this;
    if (!context.connected) return 'OFFLINE';
    if (!context.store.loaded) return 'RECOVERING';
    const marketIds = wanted.has(ALL) || wanted.size > MOST_MARKETS_BY_NAME ? undefined : [...wanted];
    const count = ++this.count;
    const fault = await this.comparison.compare(marketIds, urgent).then(() => undefined, codeOf);
    const counts = fault ? this.failed : this.succeeded;
    for (const marketId of marketIds ?? [ALL]) counts.set(marketId, Math.max(count, counts.get(marketId) ?? 0));
    for (const marketId of marketIds ?? blotter.marketIds()) context.queue.changed(marketId);
    this.failures = fault ? this.failures + 1 : 0;
    if (fault) {
      for (const marketId of wanted) this.wanted.add(marketId);
      context.timers.after('read', backOffMs(this.failures), () => void this.readWanted());
      context.callFailed.emit(fault);
    }
    return fault;
  }
}

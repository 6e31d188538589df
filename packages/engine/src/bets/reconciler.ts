import type { Order } from '@greenbook/domain';
import { unique } from 'remeda';
import { batched } from '../batched.ts';
import type { Core } from '../core.ts';
import { codeOf } from '../outcomes.ts';
import type { VenueEvent } from '../ports/index.ts';
import { backOffMs } from '../timers.ts';
import { type BetRecord, ended, failedBet, holdsMoney, isCloser, isResting } from './bet.ts';
import { isRepriced } from './merge.ts';
import { claimLostMove, hasUnclaimedExit } from './moves.ts';
import { KEEP_FINISHED_MS, settleMarket } from './settlement.ts';

/** A bet that timed out can surface at the exchange for this long, plus the bet delay. */
const SURFACING_MS = 15_000;
const LOOK_AGAIN_MS = 2000;
/** By then the exchange's list of ended bets has caught up. */
const CHECK_GUESSES_MS = 60_000;
const MOST_MARKETS_BY_NAME = 50;

interface Reading {
  startedAt: number;
  /** The ledger's revision at the start. */
  askedAt: number;
  /** The bets that this read must account for. */
  expected: BetRecord[];
}

/** Keeps the ledger equal to the exchange: takes its reports, and reads the orders whenever those may not be enough. */
export class Reconciler {
  private readonly core: Core;
  private readonly readWanted = batched(() => this.readOnce());
  private wanted: Set<string> | 'all' = new Set();
  private failures = 0;
  /** Gaps in the reports that have been announced, and how many of them a read has since filled. */
  private gaps = 0;
  private gapsFilled = 0;
  private lastGapAt = -Infinity;
  /** Markets in which a matched bet is missing from the exchange's lists, and since when. */
  private readonly missingSince = new Map<string, number>();

  constructor(core: Core) {
    this.core = core;
  }

  take(event: VenueEvent): void {
    // Recovery reads everything once the journal is in.
    if (!this.core.store.loaded) return;
    if (event.type === 'orders') {
      for (const order of event.orders) {
        const bet = this.report(order, 0);
        // A report can outlive its market, and no later one would end the bet.
        const inDoubt = bet.persistence !== order.persistence || this.core.ledger.settledAt.has(bet.marketId);
        if (isResting(bet) && inDoubt) this.readSoon(bet.marketId, 0);
      }
      this.claimLostMoves(unique(event.orders.map(({ marketId }) => marketId)));
    } else if (event.type === 'marketClosed') {
      this.closed(event.marketId);
    } else if (event.type === 'resync') {
      this.gaps++;
      this.lastGapAt = this.core.now();
      void this.read('all');
    }
  }

  closed(marketId: string): void {
    if (settleMarket(this.core, marketId)) this.readSoon(marketId, 0);
  }

  /** A read asks nothing about a bet that awaits its reply, so a reply that was out during a gap or a close may be stale. */
  checkReply(marketId: string, sentAt: number): void {
    if (this.lastGapAt >= sentAt || this.core.ledger.settledAt.has(marketId)) this.readSoon(marketId, 0);
  }

  /** False while the ledger is known to be behind in this market. */
  isSure(marketId: string): boolean {
    return (
      this.gaps === this.gapsFilled &&
      !this.missingSince.has(marketId) &&
      !hasUnclaimedExit(this.core.ledger.inMarket(marketId))
    );
  }

  /** Resolves with the fault's code, or with nothing once the ledger is as new as this call. A failed read retries. */
  read(marketIds: readonly string[] | 'all'): Promise<string | undefined> {
    this.want(marketIds);
    return this.readWanted();
  }

  readSoon(marketId: string, delayMs: number): void {
    this.core.timers.after(`read:${marketId}`, delayMs, () => void this.read([marketId]));
  }

  private want(marketIds: Iterable<string> | 'all'): void {
    if (this.wanted === 'all') return;
    const wanted = marketIds === 'all' ? undefined : new Set([...this.wanted, ...marketIds]);
    this.wanted = wanted && wanted.size <= MOST_MARKETS_BY_NAME ? wanted : 'all';
  }

  private async readOnce(): Promise<string | undefined> {
    const { core, wanted, gaps } = this;
    if (!core.connected) return 'OFFLINE';
    if (!core.store.loaded) return 'RECOVERING';
    if (wanted !== 'all' && wanted.size === 0) return undefined;
    this.wanted = new Set();
    try {
      await this.compare(wanted === 'all' ? undefined : [...wanted]);
      this.failures = 0;
      if (wanted === 'all' && this.gapsFilled < gaps) {
        this.gapsFilled = gaps;
        for (const marketId of core.ledger.marketIds()) core.changed.emit(marketId);
      }
      return undefined;
    } catch (error) {
      this.want(wanted);
      core.timers.after('read', backOffMs(++this.failures), () => void this.readWanted());
      core.faulted.emit(codeOf(error));
      return codeOf(error);
    }
  }

  private async compare(marketIds: string[] | undefined): Promise<void> {
    const { ledger, parts } = this.core;
    const scope = marketIds ?? ledger.marketIds();
    const reading: Reading = {
      startedAt: this.core.now(),
      askedAt: ledger.revision,
      expected: scope
        .flatMap((marketId) => ledger.inMarket(marketId))
        .filter((bet) => bet.state !== 'PENDING' && !bet.final && (holdsMoney(bet) || (bet.presumed && !marketIds))),
    };
    const listed = await parts.venue.listOrders(marketIds ? { marketIds } : {});
    const found = new Set(listed.map((order) => ledger.find(order)?.id));
    const absent = reading.expected.filter(({ id }) => !found.has(id));
    // Taken in together where possible, so that no exit acts on half the news.
    const endings = await this.lookUp(absent, reading).finally(() => this.takeAll(listed, reading));
    this.takeAll(endings.orders, reading);
    for (const marketId of endings.closed) settleMarket(this.core, marketId);
    this.account(scope, absent, new Set(endings.orders.map((order) => ledger.find(order)?.id)), reading);
    this.claimLostMoves(scope);
  }

  /** Takes in an order, and reads again after `checkMs` if its prices differ from ours. */
  private report(order: Order, checkMs: number, askedAt?: number): BetRecord {
    const known = this.core.ledger.find(order);
    if (known && isRepriced(known, order)) this.readSoon(order.marketId, checkMs);
    return this.core.ledger.report(order, askedAt);
  }

  private claimLostMoves(marketIds: string[]): void {
    const { ledger } = this.core;
    for (const marketId of marketIds) for (const bet of ledger.inMarket(marketId)) claimLostMove(ledger, bet);
  }

  private takeAll(orders: Order[], { askedAt, startedAt }: Reading): void {
    for (const order of orders) {
      const forgotten = !holdsMoney(order) && order.placedAt < startedAt - KEEP_FINISHED_MS;
      if (!forgotten || this.core.ledger.find(order)) this.report(order, LOOK_AGAIN_MS, askedAt);
    }
  }

  private async lookUp(absent: BetRecord[], reading: Reading): Promise<{ orders: Order[]; closed: string[] }> {
    const { venue, catalogue } = this.core.parts;
    const betIds = absent.flatMap(({ betId }) => betId ?? []);
    const orderRefs = absent.filter((bet) => isOverdue(bet, reading)).flatMap(({ orderRef }) => orderRef ?? []);
    const endings = await Promise.all([
      betIds.length > 0 ? venue.listEndedOrders({ betIds }) : [],
      orderRefs.length > 0 ? venue.listEndedOrders({ orderRefs }) : [],
    ]);
    const orders = endings.flat().filter((order) => isWholeStory(order, this.core.ledger.find(order)));
    // A matched bet leaves the list when its market is settled, or when it is voided.
    const suspects = unique(
      [...absent, ...orders].filter((bet) => bet.sizeMatched > 0).map((bet) => bet.marketId),
    ).filter((marketId) => !this.core.ledger.settledAt.has(marketId));
    const open = suspects.length > 0 ? await catalogue.getMarkets(suspects) : [];
    return { orders, closed: suspects.filter((marketId) => !open.some((market) => market.marketId === marketId)) };
  }

  /** Decides what became of the bets that the list of current orders lacked. */
  private account(scope: string[], absent: BetRecord[], explained: Set<string | undefined>, reading: Reading): void {
    const { ledger } = this.core;
    const missing = new Set<string>();
    for (const asked of absent) {
      const bet = ledger.get(asked.id);
      if (!bet) continue;
      const settled = ledger.settledAt.has(bet.marketId);
      if (explained.has(bet.id)) {
        if (settled) ledger.put({ ...bet, final: true });
      } else if (bet.state === 'UNKNOWN') {
        if (claimLostMove(ledger, bet)) continue;
        if (isOverdue(bet, reading)) ledger.put(failedBet(bet, 'NOT_RECEIVED'));
        else this.readSoon(bet.marketId, LOOK_AGAIN_MS);
      } else if (asked.betId === undefined) {
        // Its report came while the read was out.
      } else if (bet.sizeMatched > 0 && !settled) {
        if (reading.startedAt - (this.missingSince.get(bet.marketId) ?? Infinity) < SURFACING_MS)
          missing.add(bet.marketId);
        else
          this.presume({
            ...bet,
            sizeMatched: 0,
            averagePriceMatched: 0,
            sizeVoided: bet.sizeVoided + bet.sizeMatched,
          });
      } else if (isResting(bet)) {
        // The list can lag behind a new bet.
        if (bet.cancelledBy || settled || reading.startedAt - bet.sentAt > SURFACING_MS) this.presume(bet);
        else this.readSoon(bet.marketId, LOOK_AGAIN_MS);
      }
    }
    for (const marketId of scope) {
      if (missing.has(marketId)) {
        this.missingSince.set(marketId, this.missingSince.get(marketId) ?? reading.startedAt);
        this.readSoon(marketId, LOOK_AGAIN_MS);
      } else if (this.missingSince.delete(marketId)) this.core.changed.emit(marketId);
    }
  }

  private presume(bet: BetRecord): void {
    this.core.ledger.put({
      ...ended(bet, bet.cancelledBy ? 'sizeCancelled' : 'sizeLapsed'),
      changing: undefined,
      presumed: true,
    });
    this.core.timers.after('guesses', CHECK_GUESSES_MS, () => void this.read('all'));
  }
}

/** Only a look-up that began after the bet could last surface can say that it never will. */
function isOverdue(bet: BetRecord, { startedAt }: Reading): boolean {
  const { state, purpose, sentAt, unknownAt = sentAt, delayMs } = bet;
  // The engine replaces a failed exit unasked, so it allows for a request that arrived as late as it could have.
  const isExit = purpose === 'stop' || purpose === 'offset' || isCloser(bet);
  const arrivedBy = isExit ? Math.max(sentAt, unknownAt) : sentAt;
  return state === 'UNKNOWN' && startedAt > arrivedBy + delayMs + SURFACING_MS;
}

/** The exchange lists a bet's settled, cancelled and lapsed parts apart, and not all at once. */
function isWholeStory(ending: Order, bet: BetRecord | undefined): boolean {
  // A lay that takes the starting price keeps its liability, and so changes its size.
  return bet?.betId === undefined || ending.size >= bet.size || bet.persistence === 'MARKET_ON_CLOSE';
}

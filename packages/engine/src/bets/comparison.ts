import type { Order } from '@greenbook/domain';
import { partition, unique } from 'remeda';
import { ORDER_TIMEOUT_MS } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import {
  type BetRecord,
  ended,
  failedBet,
  holdsMoney,
  isAwaitingSp,
  isResting,
  KEEP_FINISHED_MS,
  LONGEST_HOLD_MS,
} from './bet.ts';
import type { Blotter } from './blotter.ts';
import { isRepriced } from './merge.ts';
import { claimLostMove } from './moves.ts';

/** A bet that timed out can surface at the exchange for this long, plus the bet delay. */
const SURFACING_MS = 15_000;
const LOOK_AGAIN_MS = 2000;
/** By then the exchange's list of ended bets has caught up. */
const CHECK_GUESSES_MS = 60_000;

type ReadSoon = (marketId: string, delayMs: number) => void;

interface Reading {
  startedAt: number;
  /** The exchange's time at the start. */
  timeOfDay: number;
  /** The blotter's revision at the start. */
  askedAt: number;
  /** The bets that this read must account for. */
  expected: BetRecord[];
}

/** Holds the blotter against the exchange's lists, and decides what became of each bet that they lack. */
export class Comparison {
  /** Markets in which a matched bet is missing from the exchange's lists, and since when. */
  readonly missingSince = new Map<string, number>();
  private readonly context: Context;
  private readonly blotter: Blotter;
  private readonly readSoon: ReadSoon;

  /** `readSoon` takes a market's id, or "all". */
  constructor(context: Context, blotter: Blotter, readSoon: ReadSoon) {
    this.context = context;
    this.blotter = blotter;
    this.readSoon = readSoon;
  }

  /** With no markets given, the whole account. Rejects with an ExchangeError. */
  async compare(marketIds: string[] | undefined, urgent: boolean): Promise<void> {
    const { blotter } = this;
    const scope = marketIds ?? blotter.marketIds();
    const reading: Reading = {
      startedAt: this.context.now(),
      timeOfDay: -Infinity,
      askedAt: blotter.revision,
      expected: scope
        .flatMap((marketId) => blotter.inMarket(marketId))
        .filter((bet) => bet.state !== 'PENDING' && !bet.final && (holdsMoney(bet) || (bet.presumed && !marketIds))),
    };
    const listed = await this.context.ports.venue.listOrders({
      ...(marketIds && { marketIds }),
      ...(urgent && { urgent }),
    });
    // Only a reply tells the exchange's time for certain.
    reading.timeOfDay = this.context.timeOfDay() - (this.context.now() - reading.startedAt);
    const found = new Set(listed.map((order) => blotter.find(order)?.id));
    const absent = reading.expected.filter(({ id }) => !found.has(id));
    // Taken in together where possible, so that no exit acts on half the news.
    const endings = await this.lookUp(absent, reading, urgent).finally(() => this.takeAll(listed, reading));
    this.takeAll(endings.orders, reading);
    for (const marketId of endings.closed) blotter.settle(marketId);
    const [judged, deferred] = partition(absent, ({ marketId }) => endings.answered || this.isTrading(marketId));
    for (const { marketId } of deferred) this.readSoon(marketId, LOOK_AGAIN_MS);
    this.account(scope, judged, new Set(endings.orders.map((order) => blotter.find(order)?.id)), reading);
    this.claimLostMoves(scope);
  }

  /** Takes in an order, and reads again after `checkMs` if its prices differ from ours. */
  report(order: Order, checkMs: number, askedAt?: number): BetRecord {
    const known = this.blotter.find(order);
    if (known && isRepriced(known, order)) this.readSoon(order.marketId, checkMs);
    return this.blotter.report(order, askedAt);
  }

  claimLostMoves(marketIds: string[]): void {
    const { blotter } = this;
    for (const marketId of marketIds) for (const bet of blotter.unansweredMoves(marketId)) claimLostMove(blotter, bet);
  }

  private takeAll(orders: Order[], { askedAt, timeOfDay }: Reading): void {
    for (const order of orders) {
      const forgotten = !holdsMoney(order) && order.placedAt < timeOfDay - KEEP_FINISHED_MS;
      if (!forgotten || this.blotter.find(order)) this.report(order, LOOK_AGAIN_MS, askedAt);
    }
  }

  private async lookUp(
    absent: BetRecord[],
    reading: Reading,
    urgent: boolean,
  ): Promise<{ orders: Order[]; closed: string[]; answered: boolean }> {
    const { venue, catalogue } = this.context.ports;
    const betIds = absent.flatMap(({ betId }) => betId ?? []);
    const orderRefs = absent.filter((bet) => isOverdue(bet, reading)).flatMap(({ orderRef }) => orderRef ?? []);
    const endings = await Promise.all([
      betIds.length > 0 ? venue.listEndedOrders({ betIds, urgent }) : [],
      orderRefs.length > 0 ? venue.listEndedOrders({ orderRefs, urgent }) : [],
    ]).catch(() => undefined);
    const orders = (endings ?? []).flat().filter((order) => isWholeStory(order, this.blotter.find(order)));
    // A matched bet leaves the list when its market is settled, or when it is voided.
    const suspects = unique(
      [...absent, ...orders].filter((bet) => bet.sizeMatched > 0).map((bet) => bet.marketId),
    ).filter((marketId) => !this.blotter.settled.has(marketId));
    const open = suspects.length > 0 ? await catalogue.getMarkets(suspects) : [];
    const closed = suspects.filter((marketId) => !open.some((market) => market.marketId === marketId));
    return { orders, closed, answered: endings !== undefined };
  }

  /** Until a market closes, a bet that is not among its current orders holds no money, whatever the ended ones would say. */
  private isTrading(marketId: string): boolean {
    const status = this.context.ports.feed.book(marketId)?.status;
    return status !== undefined && status !== 'CLOSED' && !this.blotter.settled.has(marketId);
  }

  /** Decides what became of the bets that the list of current orders lacked. */
  private account(scope: string[], absent: BetRecord[], explained: Set<string | undefined>, reading: Reading): void {
    const { blotter } = this;
    const missing = new Set<string>();
    for (const asked of absent) {
      const bet = blotter.get(asked.id);
      if (!bet) continue;
      const settled = blotter.settled.has(bet.marketId);
      if (explained.has(bet.id)) {
        if (settled) blotter.put({ ...bet, final: true });
      } else if (bet.state === 'UNKNOWN') {
        if (claimLostMove(blotter, bet)) continue;
        if (isOverdue(bet, reading)) blotter.put(failedBet(bet, 'NOT_RECEIVED'));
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
      } else if (isResting(bet) || isAwaitingSp(bet)) {
        // The list can lag behind a new bet.
        if (bet.cancelledBy || settled || reading.startedAt - bet.sentAt > SURFACING_MS) this.presume(bet);
        else this.readSoon(bet.marketId, LOOK_AGAIN_MS);
      }
    }
    for (const marketId of scope) {
      if (missing.has(marketId)) {
        this.missingSince.set(marketId, this.missingSince.get(marketId) ?? reading.startedAt);
        this.readSoon(marketId, LOOK_AGAIN_MS);
      } else if (this.missingSince.delete(marketId)) this.context.queue.changed(marketId);
    }
  }

  private presume(bet: BetRecord): void {
    this.blotter.put({
      ...ended(bet, bet.cancelledBy ? 'sizeCancelled' : 'sizeLapsed'),
      changing: undefined,
      presumed: true,
    });
    this.readSoon('all', CHECK_GUESSES_MS);
  }
}

/** Only a look-up that began after the bet could last surface can say that it never will. */
function isOverdue({ state, placedAt, sentAt, unknownAt = sentAt, delayMs }: BetRecord, reading: Reading): boolean {
  // After a restart only the exchange's time can tell how long ago the call must have ended.
  const endedBy = placedAt + LONGEST_HOLD_MS + ORDER_TIMEOUT_MS + delayMs;
  const waitedMs = Math.max(reading.startedAt - unknownAt, reading.timeOfDay - endedBy);
  return state === 'UNKNOWN' && waitedMs > delayMs + SURFACING_MS;
}

/** The exchange lists a bet's settled, cancelled and lapsed parts apart, and not all at once. */
function isWholeStory(ending: Order, bet: BetRecord | undefined): boolean {
  // A lay that takes the starting price keeps its liability, and so changes its size.
  return bet?.betId === undefined || ending.size >= bet.size || bet.persistence === 'MARKET_ON_CLOSE';
}

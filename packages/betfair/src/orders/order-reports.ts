import type { Order } from '@greenbook/domain';
import type { OrderQuery, Unsubscribe, VenueEvent } from '@greenbook/engine/ports';
import { backOffMs, Signal, Timer } from '@greenbook/engine/ports';
import { isShallowEqual, unique } from 'remeda';
import type { ChangeMessage } from '../decoder/messages.ts';
import { OrderCache } from '../decoder/order-cache.ts';
import type { BetfairLink } from '../link.ts';
import type { Reader, Subscription, SubscriptionRequest } from '../stream/subscription.ts';
import { listCurrentOrders } from './current-orders.ts';
import { learnKinds, listHeaders, unknownKinds, withLine } from './line-markets.ts';

const REQUEST: SubscriptionRequest = { op: 'orderSubscription', heartbeatMs: 2000 };
/** With nothing unmatched, a poll can only find a bet placed elsewhere, a void or a settlement. */
const IDLE_POLL_MS = 2000;
const LONGEST_BACK_OFF_MS = 4000;
/** Polls miss a bet that is placed elsewhere and settled between two of them. */
const ACCOUNT_DUE_MS = 60_000;

/** A close goes by the reports alone only while they are no later than this, and no heartbeat is overdue by as much. */
const PROMPT_MS = 1000;

/** Reports each change to the account's orders: from the stream while it is current, and by polling otherwise. */
export class OrderReports implements Reader {
  private readonly link: BetfairLink;
  private readonly events = new Signal<[VenueEvent]>();
  private readonly subscription: Subscription;
  private readonly timer: Timer;
  private cache = new OrderCache();
  /** Each order as last reported, against which a poll finds what changed and what has gone. */
  private readonly known = new Map<string, Order>();
  /** Reports that wait, in order, while a market's kind is looked up. */
  private backlog: Promise<void> | undefined;
  /** How many gaps in the reports have been told, and how many of them a read of the whole account has made good. */
  private readonly gaps = { told: 0, mended: 0 };
  private polling = false;
  private polledAt = -Infinity;
  private accountDueAt: number | undefined;
  private failures = 0;

  constructor(link: BetfairLink) {
    this.link = link;
    this.subscription = link.stream.add('ocm', this);
    this.timer = new Timer(link.parts.clock);
    link.stirred.on(() => {
      this.failures = 0;
      this.schedule();
    });
  }

  /** Whether the listeners have heard of every change up to a moment ago. */
  get wholeAndFresh(): boolean {
    const { heardAt, lagMs, heartbeatMs, midMessage } = this.subscription;
    const whole = !midMessage && this.backlog === undefined && this.gaps.mended === this.gaps.told;
    const fresh = lagMs <= PROMPT_MS && this.link.parts.clock.now() - heardAt <= heartbeatMs + PROMPT_MS;
    return this.streaming && this.events.listened && whole && fresh;
  }

  private get streaming(): boolean {
    const { live, late, delayed } = this.subscription;
    // A delayed key's stream holds reports back for minutes, though its bets are real.
    return live && !late && !delayed;
  }

  subscribe(listener: (event: VenueEvent) => void): Unsubscribe {
    const stop = this.events.on(listener);
    // Gives the stream a moment to answer before the first poll.
    if (this.link.stream.promising) this.polledAt = this.link.parts.clock.now();
    this.follow();
    return () => {
      stop();
      this.follow();
    };
  }

  async list(query: OrderQuery): Promise<Order[]> {
    const { told } = this.gaps;
    const orders = await listCurrentOrders(this.link, query);
    if (!query.marketIds && !query.orderRefs) this.gaps.mended = Math.max(this.gaps.mended, told);
    this.remember(orders);
    return orders;
  }

  /** Notes orders that were learnt from a reply, so that a poll notices if they vanish. */
  remember(orders: Order[]): void {
    for (const order of orders) if (!this.known.has(order.betId)) this.known.set(order.betId, order);
    this.schedule();
  }

  clear(): void {
    this.cache = new OrderCache();
  }

  apply(message: ChangeMessage, live: boolean): void {
    // Catching up ends in a resync anyway, so its images need no comparing with every known order.
    const { orders, closedMarketIds, missedReports } = this.cache.apply(message, live ? this.known : undefined);
    // The gap is told first, so that no exit acts on half the news.
    if (missedReports && live) this.report({ type: 'resync' });
    if (orders.length > 0) this.report({ type: 'orders', orders });
    for (const marketId of closedMarketIds) this.report({ type: 'marketClosed', marketId });
    this.schedule();
  }

  /** Resuming can bring images too, which say nothing of a bet that began and ended during the break. */
  caughtUp(): void {
    this.schedule();
    this.report({ type: 'resync' });
  }

  lost(): void {
    this.schedule();
  }

  private follow(): void {
    this.subscription.request = this.events.listened ? REQUEST : undefined;
    this.link.stream.sync();
    this.schedule();
  }

  private report(event: VenueEvent): void {
    const unknown = event.type === 'orders' ? unknownKinds(this.link, event.orders) : [];
    if (unknown.length === 0 && this.backlog === undefined) return this.emit(event);
    const backlog = Promise.resolve(this.backlog)
      .then(() => learnKinds(this.link, unknown))
      .then(
        () => event,
        (): VenueEvent => ({ type: 'resync' }),
      )
      .then((ready) => {
        if (this.backlog === backlog) this.backlog = undefined;
        this.emit(ready);
      });
    this.backlog = backlog;
  }

  private emit(event: VenueEvent): void {
    if (this.link.closed) return;
    if (event.type === 'orders') {
      const orders = event.orders.map((order) => withLine(this.link, order));
      for (const order of orders) this.known.set(order.betId, order);
      return this.events.emit({ type: 'orders', orders });
    }
    if (event.type === 'resync') this.gaps.told++;
    if (event.type === 'marketClosed') {
      this.cache.markets.delete(event.marketId);
      for (const order of this.known.values()) if (order.marketId === event.marketId) this.known.delete(order.betId);
    }
    this.events.emit(event);
  }

  private schedule(): void {
    if (this.streaming || this.polling || this.link.closed || !this.events.listened) return this.timer.clear();
    const unmatched = [...this.known.values()].some((order) => order.sizeRemaining > 0 || order.bspLiability);
    const gapMs = Math.max(
      this.link.refreshMs,
      unmatched ? 0 : IDLE_POLL_MS,
      backOffMs(this.failures, LONGEST_BACK_OFF_MS),
    );
    this.timer.set(this.polledAt + gapMs - this.link.parts.clock.now(), () => void this.poll());
  }

  private async poll(): Promise<void> {
    this.polling = true;
    this.polledAt = this.link.parts.clock.now();
    const changes = await this.readChanges().catch(() => undefined);
    this.failures = changes ? 0 : this.failures + 1;
    this.polling = false;
    for (const event of changes ?? []) this.report(event);
    this.accountDueAt ??= this.polledAt + ACCOUNT_DUE_MS;
    if (this.polledAt >= this.accountDueAt) {
      this.accountDueAt = undefined;
      this.report({ type: 'accountDue' });
    }
    this.schedule();
  }

  private async readChanges(): Promise<VenueEvent[]> {
    // An order placed while the list is being read may be missing from it, and has not gone.
    const before = new Map(this.known);
    const listed = await listCurrentOrders(this.link, {});
    const listedIds = new Set(listed.map(({ betId }) => betId));
    const listedMarkets = new Set(listed.map(({ marketId }) => marketId));
    const gone = [...before.values()].filter(({ betId }) => !listedIds.has(betId));
    const emptied = unique(gone.map(({ marketId }) => marketId)).filter((marketId) => !listedMarkets.has(marketId));
    const closed = (await listHeaders(this.link, emptied)).filter(({ status }) => status === 'CLOSED');
    for (const { betId } of gone) this.known.delete(betId);

    const orders = listed.filter((order) => !isShallowEqual(order, this.known.get(order.betId)));
    const events: VenueEvent[] = orders.length > 0 ? [{ type: 'orders', orders }] : [];
    if (gone.some((order) => order.sizeRemaining > 0 || order.sizeMatched > 0 || order.bspLiability))
      events.push({ type: 'resync' });
    return [...events, ...closed.map(({ marketId }): VenueEvent => ({ type: 'marketClosed', marketId }))];
  }
}

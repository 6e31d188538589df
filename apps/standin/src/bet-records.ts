import type { Money, Order } from '@greenbook/domain';
import type { ClearedOrder, Clock, PaperExchange } from '@greenbook/simulator';
import type { Settings } from './settings.ts';

export interface CustomerRefs {
  orderRef: string | undefined;
  strategyRef: string | undefined;
  /** Only for a starting-price bet. */
  atTheOff?: { orderType: 'MARKET_ON_CLOSE' | 'LIMIT_ON_CLOSE'; liability: Money };
}

/** When each of a bet's sizes last grew. */
interface Dates {
  matchedAt?: number;
  cancelledAt?: number;
  lapsedAt?: number;
  voidedAt?: number;
}

/** An order with what the wire says of it besides. `shownRef` is `orderRef`, unless a move has lost it. */
export type Bet = Order & CustomerRefs & Dates & { shownRef?: string | undefined };
export type ClearedBet = ClearedOrder & Bet;

const DATED_SIZES = [
  ['sizeMatched', 'matchedAt'],
  ['sizeCancelled', 'cancelledAt'],
  ['sizeLapsed', 'lapsedAt'],
  ['sizeVoided', 'voidedAt'],
] as const;

/** The paper exchange's orders, with the customer's references and the dates that it does not keep. */
export class BetRecords {
  private readonly paper: PaperExchange;
  private readonly clock: Clock;
  private readonly settings: Settings;
  /** The bet that each reference was first placed as. */
  private readonly firstBetIds = new Map<string | undefined, string>();
  private readonly refs = new Map<string, CustomerRefs>();
  private readonly seen = new Map<string, Bet | ClearedBet>();

  constructor(paper: PaperExchange, clock: Clock, settings: Settings) {
    this.paper = paper;
    this.clock = clock;
    this.settings = settings;
    paper.venue.subscribe((event) => {
      if (event.type === 'orders') for (const order of event.orders) this.describe(order);
    });
  }

  /** Gives the reference to place the order under. It leads back to both of the customer's, even after a move. */
  register(refs: CustomerRefs): string {
    const ownRef = String(this.refs.size);
    this.refs.set(ownRef, refs);
    return ownRef;
  }

  /** Every bet of an unsettled market, oldest first. */
  current(marketIds?: ReadonlySet<string>): Bet[] {
    return this.paper
      .orders()
      .filter(({ marketId }) => marketIds?.has(marketId) ?? true)
      .map((order) => this.describe(order));
  }

  cleared(marketId?: string): ClearedBet[] {
    return this.paper.clearedOrders(marketId).map((order) => {
      // A cleared bet never changes, and every page of a history asks for them all.
      const last = this.seen.get(order.betId);
      return last && 'settledAt' in last ? last : this.describe(order);
    });
  }

  /** The bet as last reported. */
  find(betId: string): Bet | undefined {
    return this.seen.get(betId);
  }

  describe<T extends Order>(order: T): T & Bet {
    const last = this.seen.get(order.betId);
    const bet: T & Bet = { ...order, strategyRef: undefined, ...this.refs.get(order.orderRef ?? '') };
    if (!this.firstBetIds.has(order.orderRef)) this.firstBetIds.set(order.orderRef, order.betId);
    const isMoved = this.firstBetIds.get(order.orderRef) !== order.betId;
    bet.shownRef = isMoved && this.settings.movedRefs === 'lost' ? undefined : bet.orderRef;
    const dates: Dates = bet;
    for (const [size, date] of DATED_SIZES) {
      dates[date] = order[size] > (last?.[size] ?? 0) ? this.clock.now() : last?.[date];
    }
    this.seen.set(order.betId, bet);
    return bet;
  }
}

/** A starting-price bet that waits has no size at all, and has not ended. */
export function hasEnded(bet: Order): boolean {
  return bet.size > 0 && bet.sizeRemaining + bet.sizeMatched === 0;
}

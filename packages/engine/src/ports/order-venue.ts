import type { Money, Order, Persistence, Price, SettledBet, SettledMarket, Stake } from '@greenbook/domain';
import type { Unsubscribe } from './clock.ts';

/** An order call ends after this, plus the bet delay: the exchange's own 5 s, and the rest for a poor signal. */
export const ORDER_TIMEOUT_MS = 10_000;

export interface PlaceInstruction extends Stake {
  /** Unique, and 32 characters at most. */
  orderRef: string;
  persistence: Persistence;
  /** Match at once, at least `minFill` (by default all of it), and cancel the rest. */
  fillOrKill?: { minFill?: Money };
  /** Makes it a starting-price bet, of this stake for a back or liability for a lay. `size` is then 0, and `price` its limit or 0. */
  bspLiability?: Money;
}

export interface PlaceRequest {
  marketId: string;
  /** The version that the trader saw. */
  marketVersion: number;
  instructions: PlaceInstruction[];
}

/** `code` is the exchange's. A bet that lapsed on arrival has a `betId` all the same. */
export interface Rejected {
  status: 'rejected';
  code: string;
  betId?: string;
}

/** A timeout, a lost connection or an unreadable reply: it may have happened. */
export interface Unknown {
  status: 'unknown';
  code: string;
}

export type PlaceOutcome = { status: 'accepted'; order: Order } | Rejected | Unknown;

export type CancelOutcome = { status: 'accepted'; sizeCancelled: Money } | Rejected | Unknown;

/** The cancel comes first, and stands even if the placing fails. */
export type ReplaceOutcome =
  | { status: 'accepted'; sizeCancelled: Money; order: Order }
  | { status: 'cancelledNotPlaced'; sizeCancelled: Money; code: string }
  | Rejected
  | Unknown;

export type Outcome = { status: 'accepted' } | Rejected | Unknown;

export interface OrderQuery {
  marketIds?: string[];
  orderRefs?: string[];
  /** A close is waiting for it, so it goes ahead of other reads. */
  urgent?: boolean;
}

export type EndedOrderQuery = ({ betIds: string[] } | { orderRefs: string[] }) & Pick<OrderQuery, 'urgent'>;

export type VenueEvent =
  /** Whole orders, possibly late or repeated. */
  | { type: 'orders'; orders: Order[] }
  /** Reports may have been missed, as after a fresh stream image: read the orders again. */
  | { type: 'resync' }
  /** The market was settled, and its orders have left the list. */
  | { type: 'marketClosed'; marketId: string }
  /** Money may have moved with no report, as when a bet is placed elsewhere and settled between two polls. */
  | { type: 'accountDue' };

export interface Funds {
  available: Money;
  /** Positive: what the account stands to lose. */
  exposure: Money;
  /** The most that the exchange lets the account stand to lose. It refuses a bet past it as INSUFFICIENT_FUNDS. */
  exposureLimit?: Money;
}

/**
 * Where bets go: the exchange, or the paper venue. An order call never rejects and is never retried; it gives one
 * outcome for each instruction, in order, and splits a list that is too long for one call. A read rejects with an
 * ExchangeError.
 */
export interface OrderVenue {
  place(request: PlaceRequest): Promise<PlaceOutcome[]>;
  /** An empty list cancels nothing and sends nothing. */
  cancel(marketId: string, betIds: string[]): Promise<CancelOutcome[]>;
  /** Cancels this much of a bet. The rest keeps its place in the queue. */
  reduce(marketId: string, betId: string, sizeReduction: Money): Promise<CancelOutcome>;
  /** Every unmatched bet of one market, or of the whole account. */
  cancelAll(scope: { marketId: string } | 'account'): Promise<Outcome>;
  replace(
    marketId: string,
    marketVersion: number,
    moves: { betId: string; newPrice: Price }[],
  ): Promise<ReplaceOutcome[]>;
  setPersistence(marketId: string, betIds: string[], persistence: Persistence): Promise<Outcome[]>;

  /** Orders of unsettled markets, every page. A wholly cancelled or lapsed one may be missing. */
  listOrders(query: OrderQuery): Promise<Order[]>;
  /** How bets that have left `listOrders` ended. One that the venue cannot yet account for is left out. */
  listEndedOrders(query: EndedOrderQuery): Promise<Order[]>;
  funds(): Promise<Funds>;
  listSettledMarkets(range: { from: number; to: number }): Promise<SettledMarket[]>;
  listSettledBets(marketId: string): Promise<SettledBet[]>;

  /** Whether every change is being reported as it happens, so that a close need not read the orders first. */
  isReporting(): boolean;
  /** Order reports, from the stream or from polling. */
  subscribe(listener: (event: VenueEvent) => void): Unsubscribe;
}

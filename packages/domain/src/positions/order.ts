import type { MarketKind, RunnerId } from '../markets/market.ts';
import type { Money, Price, Side } from '../money/units.ts';

/** What happens to the unmatched part at the off: it lapses, is kept in play, or takes the starting price. */
export type Persistence = 'LAPSE' | 'PERSIST' | 'MARKET_ON_CLOSE';

/** A stake at a price on one runner: a leg of a plan, a fill, or a bet about to be sent. */
export interface Stake extends RunnerId {
  side: Side;
  price: Price;
  /** The backer's stake, on both sides. */
  size: Money;
}

/** An order as the venue reports it. Its five sizes are running totals that add up to `size`. */
export interface Order extends Stake {
  betId: string;
  marketId: string;
  /** Our `customerOrderRef`. A moved order keeps it, so one reference can cover several bet ids. */
  orderRef: string | undefined;
  persistence: Persistence;
  placedAt: number;
  sizeMatched: Money;
  sizeRemaining: Money;
  sizeCancelled: Money;
  sizeLapsed: Money;
  sizeVoided: Money;
  /** In hundredths but not rounded: a mean of fills lies between ticks. The line itself on a line market; 0 if unmatched. */
  averagePriceMatched: number;
  /**
   * Only while a starting-price bet waits for the off: a back's stake, or what a lay may lose. Every size is then 0,
   * `price` is its limit or 0, and it cannot be cancelled.
   */
  bspLiability?: Money;
}

/** One market's result for the account. */
export interface SettledMarket {
  marketId: string;
  marketName: string;
  eventName: string;
  sportId: string;
  sportName: string;
  /** Absent from the practice results of 0.1.0. */
  startTime?: number;
  settledAt: number;
  betCount: number;
  /** Before commission. */
  profit: Money;
  commission: Money;
}

export interface SettledBet extends Stake {
  betId: string;
  marketId: string;
  runnerName: string;
  /** Given for a bet on a line, whose price is the line, and for an each-way bet, whose stake is bet twice. */
  kind?: MarketKind;
  atStartingPrice?: boolean;
  placedAt: number;
  /** Before commission, which is charged by market. */
  profit: Money;
}

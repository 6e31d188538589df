import type { Market, RunnerId } from '../markets/market.ts';
import type { ShapeMarket } from '../markets/market-shape.ts';
import type { StakeRules } from '../money/currency.ts';
import type { Money, Price, Side } from '../money/units.ts';
import type { Stake } from '../positions/order.ts';
import type { Position } from '../positions/position.ts';
import type { PositionOrder } from '../positions/runner-position.ts';
import type { MarketBook } from '../prices/book.ts';

export interface PriceLimit {
  price: Price;
  /** What is not on offer within the limit is sized to wait there. */
  rests?: boolean;
}

export interface CashOutInput {
  market: ShapeMarket & Pick<Market, 'ladder' | 'commissionPercent' | 'discountAllowed'>;
  book: MarketBook;
  /** Every order in the market. Unmatched parts are taken to be cancelled first, and starting prices to be as projected. */
  orders: readonly PositionOrder[];
  rules: StakeRules;
  /** The trader's orders whose unmatched money shows in the book. All of `orders` by default. */
  resting?: readonly PositionOrder[];
  /** Close this runner alone. */
  runner?: RunnerId;
  /** 100 by default. */
  percent?: number;
  /** How far each leg's limit lies beyond the last price that the quote reaches. A line market's legs have none. */
  slippageTicks?: number;
  /** The worst price that a leg may take. With none for a runner's side, it gets no leg. */
  limitFor?: (runner: RunnerId, side: Side) => PriceLimit | undefined;
  /** The account's discount on commission. */
  discountPercent?: number;
}

/** One pass over a cash-out. `twoBets` lets a remainder be closed with two. */
export type Pricing = CashOutInput & { twoBets?: boolean };

/** Ready to send: `price` is the limit, and the whole `size` matches on the book as it stands. */
export interface CashOutLeg extends Stake {
  averagePrice: number;
  /** The last price that the leg reaches. */
  deepestPrice: Price;
  /**
   * The second of two bets that close a remainder. Send it in a later call, once the first has ended: a back and a lay
   * that both take the market overlap, and the exchange refuses such a call.
   */
  follows?: boolean;
}

/** `noGain`: while another runner stays open, closing this one would lower the worst case. */
export type OpenReason = 'noMoney' | 'tooSmall' | 'noGain';

export interface OpenPart extends RunnerId {
  reason: OpenReason;
  /** How much the result still turns on this runner. */
  swing: Money;
}

export interface CashOutPlan {
  /** `flat` has nothing to close. `full` closes all that was asked, `partial` some of it, and `none` cannot close any. */
  status: 'flat' | 'full' | 'partial' | 'none';
  /** `level` brings every runner to one runner's profit, where that pays more than closing each by itself. */
  method: 'perRunner' | 'level';
  legs: CashOutLeg[];
  open: OpenPart[];
  /** What no valid bets can better, for `tooSmall`. It counts as closed, and is not in `open`. */
  remainders: OpenPart[];
  /** Of what was asked, rounded down. */
  closedPercent: number;
  before: Position;
  after: Position;
  /** The quote: the worst outcome once the legs have matched, if no bet is voided. `after.worst` allows for that too. */
  profit: Money;
  profitAfterCommission: Money;
  /** True of a line market closed at a worse line, where both bets can lose. */
  raisesWorstCase: boolean;
}

/** The legs for some of a position, with how much of it they were meant to close. */
export interface Closing {
  legs: CashOutLeg[];
  open: OpenPart[];
  swing: Money;
}

export type Chosen = Closing & Pick<CashOutPlan, 'method'>;

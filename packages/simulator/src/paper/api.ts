import type { Line, Market, Money, Order, RunnerId } from '@greenbook/domain';
import type { Account, Clock, Journal, OrderVenue, PriceFeed, Unsubscribe } from '@greenbook/engine/ports';

/** How long each call takes to arrive. Placing and replacing then wait out the bet delay. */
export interface Latency {
  placeMs: number;
  cancelMs: number;
  replaceMs: number;
}

export const TYPICAL_LATENCY: Latency = { placeMs: 120, cancelMs: 170, replaceMs: 280 };

/** Calls then need no timer, except for a bet delay. */
export const NO_LATENCY: Latency = { placeMs: 0, cancelMs: 0, replaceMs: 0 };

/** The `marketVersion` of an order that names none, and so never lapses for its version. */
export const ANY_VERSION = Number.MAX_SAFE_INTEGER;

export interface PaperParts {
  /** Nothing else may call its `watch`. */
  source: PriceFeed;
  market(marketId: string): Promise<Market | undefined>;
  /** A closed line market's runs, where the source knows them. */
  lineResult?: ((marketId: string) => Line | undefined) | undefined;
  /** Those that tied for a closed market's last place, where the source knows. */
  tiedRunners?: ((marketId: string) => RunnerId[] | undefined) | undefined;
  /** Dates a result that came while the app was shut. Without it, the date is an estimate. */
  closesAt?: ((marketId: string) => number | undefined) | undefined;
  clock: Clock;
  /** Every key written starts with `paper/`. */
  journal: Journal;
  account: Account;
  startingBalance: Money;
  /** TYPICAL_LATENCY by default. */
  latency?: Latency | undefined;
}

/** An order with its result, once its market has been settled. */
export interface ClearedOrder extends Order {
  runnerName: string;
  settledAt: number;
  /** Before commission. */
  profit: Money;
  atStartingPrice: boolean | undefined;
  /** Each way, its runner was placed and did not win. */
  placedOnly: boolean | undefined;
}

/** More runners were placed than there are places, and the book does not say which of them tied. */
export interface DeadHeat {
  candidates: RunnerId[];
  leastTied: number;
}

export interface PaperExchange {
  /** An empty `orderRef` stands for none. */
  venue: OrderVenue;
  /**
   * The source's books less the money already taken, plus the trader's own unmatched bets. A book with neither is the
   * source's own object. Compare revisions with `!==`: an altered book's is the source's plus a fraction.
   */
  feed: PriceFeed;
  /** Settled money, with nothing taken off for exposure. */
  balance(): Money;
  /** Forgets every bet and result, and restores the starting balance. Bet ids are never used again. */
  reset(): Promise<void>;
  /** Closed markets whose book does not say enough: a line's runs, or who tied for the last place. */
  awaitingResult(): Market[];
  /** `runs` is in hundredths, like a line. */
  settleLine(marketId: string, runs: Line): Promise<void>;
  /** For a market that awaits its result. */
  deadHeat(marketId: string): DeadHeat | undefined;
  settleDeadHeat(marketId: string, tied: RunnerId[]): Promise<void>;
  /** Returns every stake of a market that will have no result. */
  voidMarket(marketId: string): Promise<void>;
  /** The saved records that were damaged and set aside as it opened, in the trader's words. */
  damaged: readonly string[];
  /** True while the journal refuses writes. They are tried again with the next change. */
  unsaved(): boolean;
  /** Called when `balance`, `awaitingResult` or `unsaved` may have changed. */
  subscribe(listener: () => void): Unsubscribe;
  /** A call still under way answers "unknown". */
  stop(): void;

  /** Every order of an unsettled market, cancelled and lapsed ones too, oldest first. */
  orders(): Order[];
  /** Every order of a settled market, matched or not. */
  clearedOrders(marketId?: string): ClearedOrder[];
  /** Matches a resting bet at its own price, by default in full. False if it has nothing unmatched. */
  fillBet(betId: string, size?: Money): boolean;
  /** Voids what a bet has matched. False if that is nothing. */
  voidBet(betId: string): boolean;
  setBalance(balance: Money): void;
}

import type { Market, Money, Price } from '@greenbook/domain';
import type { Account, Catalogue, Clock, Journal, OrderVenue, PriceFeed, Unsubscribe } from '../ports/index.ts';
import type { Action, Command } from './commands.ts';
import type { Policy } from './policy.ts';
import type { ResultOf } from './results.ts';
import type { Alert, EngineState } from './state.ts';

/** For the amounts and prices in messages. */
export interface MessageFormat {
  money(amount: Money): string;
  price(price: Price): string;
  time(at: number): string;
}

export interface EngineParts {
  account: Account;
  catalogue: Catalogue;
  feed: PriceFeed;
  venue: OrderVenue;
  journal: Journal;
  clock: Clock;
  /** A random id of letters and digits, 32 at most. */
  newId(): string;
  /** The start of the trader's day that holds this time. */
  startOfDay(time: number): number;
  format: MessageFormat;
  policy: Policy;
  /** Whether a delayed price is a reason to hold back: true where the money is real. */
  distrustDelayedPrices: boolean;
}

/** Commands go in and state comes out, both as plain data, so a screen cannot tell where the engine runs. */
export interface Engine {
  /** It never rejects. In the same process, what the command did is in the state when the call returns. */
  send<A extends Action>(command: Command<A>): Promise<ResultOf<A>>;
  state(): EngineState;
  subscribe(listener: () => void): Unsubscribe;
  /** Each alert once, also across restarts. */
  onAlert(listener: (alert: Alert) => void): Unsubscribe;
  /** The engine alone calls the feed's `watch`: armed markets first, then `open` ones, positions, and `background` ones. */
  watch(marketId: string, interest: 'open' | 'background'): Unsubscribe;
  /** A catalogue entry, fetched once and kept in the state. Undefined for a closed or unknown market; rejects with an ExchangeError. */
  loadMarket(marketId: string): Promise<Market | undefined>;
}

/** An engine, as the process that runs it holds it. */
export interface LocalEngine extends Engine {
  /**
   * Reads the journal and the orders, and only then allows new risk. Call it at start-up, on each return to the foreground
   * and after a fresh sign-in. It resolves when one attempt ends, and never rejects; a failed one retries by itself.
   */
  recover(): Promise<void>;
  /** Coming back online recovers. */
  setOnline(online: boolean): void;
  setPolicy(policy: Policy): void;
  /** An alert is stored before `onAlert` tells it, so it can trail the state. Resolves once all so far have been told. */
  alertsTold(): Promise<void>;
  stop(): void;
}

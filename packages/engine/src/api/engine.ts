import type { Market, Money, Persistence, Price } from '@greenbook/domain';
import type { Account, Catalogue, Clock, Journal, OrderVenue, PriceFeed, Unsubscribe } from '../ports/index.ts';
import type {
  ActionResult,
  BetIntent,
  CancelScope,
  CashOutRequest,
  Placement,
  RuleRequest,
  Verdict,
} from './intents.ts';
import type { Policy } from './policy.ts';
import type { Alert, CashOutReceipt, EngineState } from './state.ts';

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
  /** For the amounts and prices in messages. */
  format: { money(amount: Money): string; price(price: Price): string; time(at: number): string };
  policy: Policy;
  /** Whether a delayed price is a reason to hold back: true where the money is real. */
  distrustDelayedPrices: boolean;
}

/** The one order path. Every bet, cancel and exit goes through it. */
export interface Engine {
  state(): EngineState;
  subscribe(listener: () => void): Unsubscribe;
  /** Each alert once, also across restarts. */
  onAlert(listener: (alert: Alert) => void): Unsubscribe;
  /** An alert is stored before `onAlert` tells it, so it can trail the state. Resolves once all so far have been told. */
  alertsTold(): Promise<void>;

  /**
   * Reads the journal and the venue, and only then allows placing. Call it at start-up, on each return to the foreground
   * and after a fresh sign-in. It resolves when one attempt ends, and never rejects; a failed one retries by itself.
   */
  recover(): Promise<void>;
  /** Coming back online recovers. */
  setOnline(online: boolean): void;
  setPolicy(policy: Policy): void;
  stop(): void;

  /** The engine alone calls the feed's `watch`: armed markets first, then `open` ones, positions, and `background` ones. */
  watch(marketId: string, interest: 'open' | 'background'): Unsubscribe;
  /** A catalogue entry, fetched once and kept in the state. Undefined for a closed or unknown market; rejects with an ExchangeError. */
  loadMarket(marketId: string): Promise<Market | undefined>;

  /** What `place` would say, with no effect. */
  check(intent: BetIntent): Verdict;
  place(intent: BetIntent): Placement;
  cancel(scope: CancelScope): Promise<ActionResult>;
  move(id: string, newPrice: Price): Promise<ActionResult>;
  setPersistence(id: string, persistence: Persistence): Promise<ActionResult>;

  cashOut(request: CashOutRequest): Promise<CashOutReceipt>;
  /** Sent in order, each priced just before it goes. One failure stops nothing. */
  cashOutAll(requests: CashOutRequest[]): Promise<CashOutReceipt[]>;

  moveStop(stopId: string, trigger: Price): Promise<ActionResult>;
  removeStop(stopId: string): Promise<ActionResult>;
  addRule(rule: RuleRequest): Promise<ActionResult>;
  removeRule(ruleId: string): Promise<ActionResult>;
  /** Tightening applies at once, and loosening after 24 hours. */
  setLossLimit(limit: Money | undefined): Promise<ActionResult>;
}

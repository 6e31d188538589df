import type { Market, Money, Order, PositionOrder, Price, Proviso, RunnerId, Side, Stake } from '@greenbook/domain';
import type { Funds } from '../ports/index.ts';
import type { RuleRequest } from './commands.ts';
import type { Policy } from './policy.ts';
import type { FiringTag, StrategyBets, StrategyRun } from './strategies.ts';

/** AWAITING_SP is a starting-price bet before the off. */
export type BetState =
  'PENDING' | 'UNKNOWN' | 'EXECUTABLE' | 'AWAITING_SP' | 'EXECUTION_COMPLETE' | 'CANCELLED' | 'LAPSED' | 'FAILED';

export type BetPurpose = 'entry' | 'dutch' | 'hedge' | 'offset' | 'stop' | 'cashOut' | 'external';

export interface Bet extends Omit<Order, 'betId'> {
  /** Ours, and fixed from the tap on. */
  id: string;
  /** The exchange's, once it is known. */
  betId: string | undefined;
  state: BetState;
  purpose: BetPurpose;
  /** The entry that an offset closes; for a stop's bet, the first of the entries that it closes. */
  parentId: string | undefined;
  /** For a strategy's bet. */
  firing?: FiringTag | undefined;
  /** The exchange's code, for a FAILED or UNKNOWN bet. */
  errorCode: string | undefined;
  /** In play, when a PENDING bet's delay ends, by the exchange's time. */
  delayEndsAt: number | undefined;
  /** For the new bet of a move: the bet that it replaces. */
  movedFrom?: string;
  /** A change that has been sent and not yet answered. */
  changing: 'cancel' | 'move' | 'persistence' | undefined;
}

/** Where a stop or a rule stands. `waiting` is due, and cannot act. `stillOpen` has tried, and will try again. */
export type TriggerStatus = 'armed' | 'waiting' | 'closing' | 'stillOpen';

export interface Stop extends RunnerId {
  id: string;
  /** The entry's side. */
  side: Side;
  trigger: Price;
  trailing: boolean;
  /** `pending` has nothing matched to guard yet. `suspended` stands aside while another close has its runner. */
  status: TriggerStatus | 'pending' | 'suspended';
}

/** `missed` was to close before the off, and the market went off with the position open. */
export type Rule = RuleRequest & {
  id: string;
  status: TriggerStatus | 'missed';
  /** It comes from the policy's `greenRacesSeconds`. */
  standing?: boolean;
};

/** `flat` has no position that could still move. `cannotLose` has one, with no loss in any outcome. */
export type Protection = 'guarded' | 'exitResting' | 'unguarded' | 'cannotLose' | 'flat';

/** Why a market cannot be traded just now, or its stops and rules cannot act. `explain` has a sentence for each. */
export type Reason =
  | 'STOPPED'
  | 'OFFLINE'
  | 'RECOVERING'
  | 'UNSUPPORTED_MARKET'
  | 'MARKET_CLOSED'
  | 'NO_PRICES'
  | 'STALE_PRICES'
  | 'MARKET_SUSPENDED'
  | 'MARKET_NOT_OPEN_FOR_BETTING'
  // The rest hold up only stops and rules.
  | 'DELAYED_PRICES'
  | 'JUST_REOPENED'
  | 'STORAGE_FAILING'
  | 'ORDERS_UNREAD'
  | 'BET_UNKNOWN'
  | 'THIN_MARKET'
  | 'CLOSE_UNFILLED'
  | 'MARKET_FAULT';

/** How the trader's or a rule's last close stands. Profits are the worst outcome, before commission. */
export interface Receipt {
  /** The same for as long as it follows one close. */
  id: string;
  marketId: string;
  at: number;
  /** `waiting` has a closing bet unmatched or unanswered, and will change. */
  outcome: 'closed' | 'partlyClosed' | 'waiting' | 'notClosed';
  /** What the trader saw. A rule's close has none. */
  quoted: Money | undefined;
  achieved: Money;
  /** A result that those two figures leave out. */
  proviso?: Proviso | undefined;
  /** What happened, and what stays open. */
  message: string;
}

/** Several bets that were placed as one. */
export interface Dutch {
  id: string;
  marketId: string;
  /** As they were first sent. */
  legs: Stake[];
  /** The order references of its bets: the legs, and those sent since to complete them. A moved bet keeps its own. */
  orderRefs: string[];
  /** The runners that were out already, so that a later non-runner can be told from them. */
  removed: string[];
}

/** A market in which the account has bets or rules. */
export interface MarketTrading {
  marketId: string;
  /** Oldest first, finished ones included. */
  bets: Bet[];
  /** Those of `bets` with something unmatched, unanswered ones included. */
  unmatched: Bet[];
  /** Those of `bets` that are AWAITING_SP. */
  awaitingSp: Bet[];
  /**
   * What cannot be taken back: the matched bets added up by runner and side, then `awaitingSp`. For sums, it stands in
   * for `bets` however many they are.
   */
  matched: PositionOrder[];
  stops: Stop[];
  rules: Rule[];
  /** Oldest first. */
  dutches: Dutch[];
  protection: Protection;
  /** Why the stops and rules that are armed here cannot act now. */
  reason: Reason | undefined;
  /** The lowest profit that the matched and the unmatched bets could bring, before commission. */
  worstCase: Money;
  /** The market has closed. Its bets stay for a while to be looked at, and are no longer a position. */
  settled: boolean;
  /** A close that the trader asked for, or a rule's, is under way. */
  closing: boolean;
  /** It goes once the position that it speaks of changes. */
  receipt: Receipt | undefined;
}

export interface LossLimit {
  limit: Money | undefined;
  /** A loosening, and when it takes effect. */
  next: { limit: Money | undefined; at: number } | undefined;
  /** Today's settled result after commission. */
  profitToday: Money;
  /** What today's unsettled markets lose however they end, as a positive amount. It counts towards the limit. */
  lockedLoss: Money;
  /** False until today's results have been read. While a limit is set, new risk waits for that. */
  known: boolean;
  reached: boolean;
}

export interface Alert {
  id: string;
  at: number;
  kind:
    | 'matched'
    | 'voided'
    | 'betFailed'
    | 'betSurfaced'
    | 'betFound'
    | 'cancelAgain'
    | 'startingPrice'
    | 'exitLapsed'
    | 'exitFailed'
    | 'stopFired'
    | 'stopWaiting'
    | 'stopUnfilled'
    | 'ruleFired'
    | 'ruleWaiting'
    | 'ruleUnfilled'
    | 'ruleMissed'
    | 'priceAlert'
    | 'incident'
    | 'reopened'
    | 'off'
    | 'nonRunner'
    | 'strategyAlert'
    | 'strategyHalted'
    | 'settled'
    | 'lossLimit'
    | 'storage'
    | 'marketFault';
  marketId: string | undefined;
  /** Holds no amount, so it is fit for a lock screen. */
  title: string;
  /** For inside the app. It is rewritten as things move on, so show the state's copy. */
  message: string;
  urgent: boolean;
  /** What it warned of has ended, so it should leave the screen. */
  over?: boolean;
}

/** Immutable. A part that has not changed keeps its identity. */
export interface EngineState {
  /** New risk is refused unless `ready`. A close needs only its own market's prices and orders. */
  phase: 'recovering' | 'ready' | 'offline' | 'stopped';
  /** Why recovery is not ending, as the exchange's code. */
  recoveryFault: string | undefined;
  funds: Funds | undefined;
  /** Nothing has happened since `funds` was read that could have changed it. */
  fundsCurrent: boolean;
  /** The settings that bind. */
  policy: Policy;
  /** Whether a delayed price is a reason to hold back: true where the money is real. */
  distrustsDelayedPrices: boolean;
  /** Only cancels and closes are sent. */
  halted: boolean;
  /** What Betfair counts towards its 5,000 an hour, from this engine. */
  transactionsThisHour: number;
  /** Catalogue entries of the markets that are watched or traded. */
  markets: Record<string, Market>;
  trading: Record<string, MarketTrading>;
  strategies: Record<string, StrategyRun>;
  strategyBets: StrategyBets;
  /** How many offsets, stops, rules and strategies need the app to keep running. */
  armed: number;
  /** An order call has been out for over 3 s. */
  slow: boolean;
  lossLimit: LossLimit;
  /** Newest first, and bounded. */
  alerts: Alert[];
}

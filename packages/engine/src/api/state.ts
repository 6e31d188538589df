import type { Market, Money, Order, Price, RunnerId, Side } from '@greenbook/domain';
import type { Funds } from '../ports/index.ts';
import type { RuleRequest } from './intents.ts';

export type BetState = 'PENDING' | 'UNKNOWN' | 'EXECUTABLE' | 'EXECUTION_COMPLETE' | 'CANCELLED' | 'LAPSED' | 'FAILED';

export type BetPurpose = 'entry' | 'dutch' | 'hedge' | 'offset' | 'stop' | 'cashOut' | 'external';

export interface Bet extends Omit<Order, 'betId'> {
  /** Ours, and fixed from the tap on. */
  id: string;
  /** The exchange's, once it is known. */
  betId: string | undefined;
  state: BetState;
  purpose: BetPurpose;
  /** The entry that an offset or a stop closes. */
  parentId: string | undefined;
  /** The exchange's code, for a FAILED or UNKNOWN bet. */
  errorCode: string | undefined;
  /** In play, when a PENDING bet's delay ends. */
  delayEndsAt: number | undefined;
  /** A change that has been sent and not yet answered. */
  changing: 'cancel' | 'move' | 'persistence' | undefined;
}

export interface Stop extends RunnerId {
  id: string;
  /** The entry's side. */
  side: Side;
  trigger: Price;
  trailing: boolean;
  /** `pending` has nothing matched to guard yet. `waiting` is triggered, but the prices are not fit to close on. */
  status: 'pending' | 'armed' | 'waiting' | 'closing' | 'stillOpen' | 'suspended';
}

/** `waiting` is past its amount, and has been held up by unfit prices for so long that the trader was told. */
export type Rule = RuleRequest & { id: string; status: 'armed' | 'waiting' | 'firing' | 'missed' };

/** `flat` has no position that could still move. */
export type Protection = 'guarded' | 'exitResting' | 'unguarded' | 'flat';

/** Profits are the worst outcome, before commission. */
export interface CashOutReceipt {
  marketId: string;
  at: number;
  outcome: 'closed' | 'partlyClosed' | 'notClosed';
  quoted: Money | undefined;
  achieved: Money;
  /** What happened, and what stays open. */
  message: string;
}

/** A market in which the account has bets or rules. */
export interface MarketTrading {
  marketId: string;
  /** Oldest first, finished ones included. */
  bets: Bet[];
  stops: Stop[];
  rules: Rule[];
  protection: Protection;
  /** The lowest profit that the matched and the unmatched bets could bring, before commission. */
  worstCase: Money;
  /** The market has closed. Its bets stay for a while to be looked at, and are no longer a position. */
  settled: boolean;
  cashingOut: boolean;
  receipt: CashOutReceipt | undefined;
}

export interface LossLimit {
  limit: Money | undefined;
  /** A loosening, and when it takes effect. */
  next: { limit: Money | undefined; at: number } | undefined;
  /** Today's settled result after commission. */
  profitToday: Money;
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
    | 'exitLapsed'
    | 'exitFailed'
    | 'stopFired'
    | 'stopWaiting'
    | 'stopUnfilled'
    | 'ruleFired'
    | 'ruleWaiting'
    | 'ruleMissed'
    | 'priceAlert'
    | 'settled'
    | 'lossLimit'
    | 'storage';
  marketId: string | undefined;
  /** Holds no amount, so it is fit for a lock screen. */
  title: string;
  /** For inside the app. */
  message: string;
  urgent: boolean;
}

/** Immutable. A part that has not changed keeps its identity. */
export interface EngineState {
  /** Placing is refused unless `ready`. */
  phase: 'recovering' | 'ready' | 'offline' | 'stopped';
  /** Why recovery is not ending, as the exchange's code. */
  recoveryFault: string | undefined;
  funds: Funds | undefined;
  /** Catalogue entries of the markets that are watched or traded. */
  markets: Record<string, Market>;
  trading: Record<string, MarketTrading>;
  /** How many offsets, stops and rules need the app to keep running. */
  armed: number;
  /** An order call has been out for over 3 s. */
  slow: boolean;
  lossLimit: LossLimit;
  /** Newest first, and bounded. */
  alerts: Alert[];
}

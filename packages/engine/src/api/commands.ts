import type { Money, Persistence, Price, RunnerId, Side, Sizing, Stake } from '@greenbook/domain';
import type { Strategy } from '@greenbook/strategy';

/** The offset and the stop that go with a bet. */
export interface ExitTicks {
  /** 0 for none. */
  offsetTicks: number;
  stopTicks: number;
  trailing: boolean;
  /** The offset's stake levels the profit, whatever the policy says. */
  greened?: boolean;
}

export interface Leg extends RunnerId {
  side: Side;
  /** The engine snaps it to the ladder. */
  price: Price;
  sizing: Sizing;
  /**
   * Makes it a starting-price bet, which cannot be cancelled: at `any` price, or with `price` as its `limit`. The sizing
   * then gives what is at risk, a back's stake or a lay's liability.
   */
  atStartingPrice?: 'any' | 'limit';
}

/** One tap's worth of bets, sent as one request. */
export interface BetIntent {
  marketId: string;
  /** The version on screen at touch-down. */
  marketVersion: number;
  /** `oneClick` comes from a tap on the ladder, with no slip to confirm it. */
  origin: 'slip' | 'oneClick' | 'dutch';
  legs: Leg[];
  exits?: ExitTicks;
  persistence?: Persistence;
  fillOrKill?: boolean;
}

/** A close as it stood on screen at touch-down. `shownTerms` makes it from the plan. */
export interface ShownTerms {
  marketVersion: number;
  /** The market's worst result afterwards: the figure that the trader saw. */
  profit: Money;
  /** That figure, less its slippage. Nothing is sent that would end below it. */
  leastProfit: Money;
  /** Each closing bet's limit. */
  legs: Stake[];
}

/** What to close. With no runner, the whole market. */
export type CloseGoal =
  /** At the prices on offer. `percent` is 100 by default. */
  | { type: 'cashOut'; runner?: RunnerId; percent?: number }
  /** At this price or better, where it waits if it must. A `oneClick` hedge far through the market asks for the slip. */
  | { type: 'hedge'; runner: RunnerId; price: Price; origin: 'slip' | 'oneClick'; persistence?: Persistence }
  /** Tops up each leg of a dutch to the payout that it was meant to have. */
  | { type: 'completeDutch'; dutchId: string };

export interface CloseIntent {
  marketId: string;
  goal: CloseGoal;
  shown: ShownTerms;
}

export type CancelScope =
  | { ids: string[] }
  | { marketId: string; runner?: RunnerId; side?: Side }
  /** Every unmatched bet of the account, whichever app placed it. */
  | 'account';

export type RuleRequest = { marketId: string } & (
  | { type: 'cashOutAtProfit'; profit: Money }
  | { type: 'cashOutAtLoss'; loss: Money }
  | { type: 'cashOutBeforeOff'; seconds: number }
  | { type: 'priceAlert'; runner: RunnerId; direction: 'atOrAbove' | 'atOrBelow'; price: Price }
);

/** Everything that can be asked of the engine, as plain data. `bet` is a bet's `id` in the state. */
export type Action =
  | ({ type: 'place' } & BetIntent)
  | ({ type: 'close' } & CloseIntent)
  | { type: 'cancel'; scope: CancelScope }
  /** Cancels `size` of a bet. The rest keeps its place in the queue. */
  | { type: 'reduce'; bet: string; size: Money }
  /** A closing bet is sized afresh for its new price. A `oneClick` move is held to the one-click limits. */
  | { type: 'move'; bet: string; price: Price; marketVersion: number; origin: 'slip' | 'oneClick' }
  | { type: 'setPersistence'; bet: string; persistence: Persistence }
  /** Puts a stop on a runner's whole open position, however it was opened. */
  | { type: 'setStop'; marketId: string; runner: RunnerId; trigger: Price; trailing: boolean }
  | { type: 'moveStop'; stopId: string; trigger: Price }
  | { type: 'removeStop'; stopId: string }
  | { type: 'addRule'; rule: RuleRequest }
  | { type: 'removeRule'; ruleId: string }
  /** Its bets stay as they are. */
  | { type: 'forgetDutch'; dutchId: string }
  /** The id is the sender's. Its loss budget counts from now. With real money it needs both its limits. */
  | { type: 'startStrategy'; strategyId: string; strategy: Strategy }
  /** Cancels its unmatched entries. What has matched stays, with its offsets and stops. */
  | { type: 'stopStrategy'; strategyId: string }
  /** Stops it, and drops its log. */
  | { type: 'forgetStrategy'; strategyId: string }
  /** Tightening applies at once, and loosening after 24 hours. Null for none. */
  | { type: 'setLossLimit'; limit: Money | null }
  /** While halted, only cancels and closes are sent. */
  | { type: 'setHalted'; halted: boolean };

export interface Command<A extends Action = Action> {
  /** The sender's. A repeated id gets the first result, also after a restart. */
  id: string;
  /** By the exchange's time. A command that arrives later is refused. */
  expiresAt: number;
  action: A;
}

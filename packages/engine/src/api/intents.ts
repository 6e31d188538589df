import type { Money, Persistence, Price, RunnerId, Side, Sizing } from '@greenbook/domain';

export interface Exits {
  /** 0 for none. */
  offsetTicks: number;
  stopTicks: number;
  trailing: boolean;
}

export interface Leg extends RunnerId {
  side: Side;
  /** The engine snaps it to the ladder. */
  price: Price;
  sizing: Sizing;
}

/** One tap's worth of bets, sent as one request. */
export interface BetIntent {
  marketId: string;
  /** The version on screen at touch-down. */
  marketVersion: number;
  /** `oneClick` and `hedge` come from a tap on the ladder, with no slip to confirm them. */
  origin: 'slip' | 'oneClick' | 'hedge' | 'dutch';
  legs: Leg[];
  exits?: Exits;
  persistence?: Persistence;
  fillOrKill?: boolean;
}

/** Why nothing was sent. `message` is a sentence for the trader. */
export interface Refusal {
  status: 'refused';
  code: string;
  message: string;
}

/** `confirm` asks for the slip, and says why. `bounce` is a second tap on one cell, to be dropped in silence. */
export type Verdict = { status: 'allowed' } | Refusal | { status: 'confirm'; message: string } | { status: 'bounce' };

export type Placement =
  /** The bets are in the state as PENDING already. `answered` resolves when each has left that state. */
  { status: 'sent'; ids: string[]; answered: Promise<void> } | Exclude<Verdict, { status: 'allowed' }>;

/** How a cancel, a move or another change ended. */
export type ActionResult =
  { status: 'done' } | Refusal | { status: 'failed' | 'unknown'; code: string; message: string };

export type CancelScope =
  | { ids: string[] }
  | { marketId: string; runner?: RunnerId; side?: Side }
  /** Every unmatched bet of the account, whichever app placed it. */
  | 'account';

export interface CashOutRequest {
  marketId: string;
  /** Close this runner alone. */
  runner?: RunnerId;
  /** The percentage to close, 100 by default. */
  percent?: number;
  /** The trader has accepted a line market's close that raises the worst case. */
  acceptWorse?: boolean;
}

export type RuleRequest = { marketId: string } & (
  | { type: 'cashOutAtProfit'; profit: Money }
  | { type: 'cashOutAtLoss'; loss: Money }
  | { type: 'cashOutBeforeOff'; seconds: number }
  | { type: 'priceAlert'; runner: RunnerId; direction: 'atOrAbove' | 'atOrBelow'; price: Price }
);

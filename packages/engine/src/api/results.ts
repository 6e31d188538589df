import type { Action } from './commands.ts';
import type { Receipt } from './state.ts';

/** Why nothing was sent. `message` is a sentence for the trader. */
export interface Refusal {
  status: 'refused';
  code: string;
  message: string;
}

/** Nothing was sent, and the trader should see this in a slip first. */
export interface Confirm {
  status: 'confirm';
  message: string;
}

export type Verdict = { status: 'allowed' } | Refusal | Confirm;

/** Any command can end in one of these. `unknown` may or may not have happened. */
export type Mishap = Refusal | { status: 'failed' | 'unknown'; code: string; message: string };

export type ActionResult = { status: 'done' } | Mishap;

/** `sent` bets are in the state as PENDING. `bounce` is a second tap on one cell, to be dropped in silence. */
export type PlaceResult = { status: 'sent'; ids: string[] } | { status: 'bounce' } | Confirm | Mishap;

/** `ended` comes once the exchange has answered. The state's receipt goes on following a bet that waits. */
export type CloseResult = { status: 'ended'; receipt: Receipt } | Confirm | Mishap;

export type ResultOf<A extends Action> = A extends { type: 'place' }
  ? PlaceResult
  : A extends { type: 'close' }
    ? CloseResult
    : A extends { type: 'move' }
      ? ActionResult | Confirm
      : ActionResult;

export type Result = ResultOf<Action>;

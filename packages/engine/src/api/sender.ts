import type { Action } from './commands.ts';
import type { Engine } from './engine.ts';
import type { ResultOf } from './results.ts';

/** A tap that has not reached the engine by then no longer means what the trader saw. */
export const COMMAND_LIFE_MS = 2000;

export type Send = <A extends Action>(action: A) => Promise<ResultOf<A>>;

/** Sends each action as a command of its own, with a new id and an expiry. */
export function commandSender(engine: Pick<Engine, 'send'>, newId: () => string, timeOfDay: () => number): Send {
  return (action) => engine.send({ id: newId(), expiresAt: timeOfDay() + COMMAND_LIFE_MS, action });
}

import type { Side } from '@greenbook/domain';
import type { Action, ResultOf } from '@greenbook/engine';
import { COMMAND_LIFE_MS } from '@greenbook/engine';
import type { App } from './app.ts';
import type { Moment } from './audit/market-history.ts';
import { deliver } from './commands.ts';
import type { MovingMarket } from './moving-market.ts';
import type { World } from './world.ts';

export interface Scene {
  world: World;
  app: App;
  market: MovingMarket;
}

/** Things that can happen, each with how many of a run's lots it holds. */
export type Happenings = Record<string, readonly [lots: number, run: (scene: Scene) => unknown]>;

export const SIDES = ['BACK', 'LAY'] as const satisfies Side[];

/** Sends the action as a new command. */
export function send<A extends Action>(
  { world, app }: Scene,
  action: A,
  { expiresAt = app.desk.feed.timeOfDay() + COMMAND_LIFE_MS, touched }: { expiresAt?: number; touched?: Moment } = {},
): Promise<ResultOf<A>> {
  const command = { id: world.newId(), expiresAt, action };
  const sent = { command, touched, deliveries: 0, results: [], launch: world.launches };
  world.witness.commands.push(sent);
  return deliver<A>(world, app.desk, sent);
}

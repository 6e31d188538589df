import type { Desk } from '@greenbook/desk';
import type { Action, Result, ResultOf } from '@greenbook/engine';
import { COMMAND_LIFE_MS } from '@greenbook/engine';
import type { App } from './app.ts';
import type { Moment } from './audit/market-history.ts';
import { deliver } from './commands.ts';
import type { Device } from './host/device.ts';
import type { MovingMarket } from './moving-market.ts';
import type { SentCommand } from './witness.ts';
import type { World } from './world.ts';

export interface Scene {
  world: World;
  app: App;
  market: MovingMarket;
  /** Through a host, the one that the trader holds. */
  device?: Device | undefined;
}

/** Things that can happen, each with how many of a run's lots it holds. */
export type Happenings = Record<string, readonly [lots: number, run: (scene: Scene) => unknown]>;

/** The state and prices that the trader sees. */
export function screenOf({ app, device }: Scene): Pick<Desk, 'engine' | 'feed'> {
  return (device ?? app).desk;
}

export function transmit({ world, app, device }: Scene, sent: SentCommand): Promise<Result> {
  return device ? device.send(sent) : deliver(world, app.desk, sent);
}

/** Sends the action as a new command. */
export function send<A extends Action>(
  scene: Scene,
  action: A,
  {
    expiresAt = screenOf(scene).feed.timeOfDay() + COMMAND_LIFE_MS,
    touched,
  }: { expiresAt?: number; touched?: Moment } = {},
): Promise<ResultOf<A>> {
  const { world } = scene;
  const command = { id: world.newId(), expiresAt, action };
  const sent = { command, touched, deliveries: 0, results: [], launch: world.launches };
  world.witness.commands.push(sent);
  return transmit(scene, sent) as Promise<ResultOf<A>>;
}

import type { Side } from '@greenbook/domain';
import type { Action, Command, ResultOf } from '@greenbook/engine';
import { COMMAND_LIFE_MS } from '@greenbook/engine';
import type { App } from './app.ts';
import type { MovingMarket } from './moving-market.ts';
import type { SentCommand } from './witness.ts';
import type { World } from './world.ts';

export interface Scene {
  world: World;
  app: App;
  market: MovingMarket;
}

/** Things that can happen, each with how many of a run's lots it holds. */
export type Happenings = Record<string, readonly [lots: number, run: (scene: Scene) => unknown]>;

export const SIDES = ['BACK', 'LAY'] as const satisfies Side[];

/** Hands the engine a command, new or repeated, and notes what it was asked and what it said. */
export async function deliver<A extends Action>(
  { world, app }: Scene,
  sent: SentCommand & { command: Command<A> },
): Promise<ResultOf<A>> {
  const { witness } = world;
  const { id, action } = sent.command as Command;
  const at = world.clock.now();
  world.note(() => `  command ${id} ${JSON.stringify(action)}`);
  if (action.type === 'close') witness.closes.add(action);
  const result = await app.desk.engine.send<A>(sent.command);
  world.note(() => `  result ${id} ${JSON.stringify(result)}`);
  sent.results.push(result);
  if (action.type === 'close') witness.closes.delete(action);
  if (action.type === 'place' && result.status === 'sent') {
    const { marketId, exits, legs } = action;
    result.ids.forEach((ref, index) => {
      const leg = legs[index];
      if (leg && !witness.taps.has(ref)) witness.taps.set(ref, { ...leg, id: ref, at, marketId, exits });
    });
  }
  return result;
}

export function send<A extends Action>(
  scene: Scene,
  action: A,
  expiresAt = scene.app.desk.feed.timeOfDay() + COMMAND_LIFE_MS,
): Promise<ResultOf<A>> {
  const { world } = scene;
  const sent = { command: { id: world.newId(), expiresAt, action }, results: [], launch: world.launches };
  world.witness.commands.push(sent);
  return deliver<A>(scene, sent);
}

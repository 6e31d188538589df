import { type CloseGoal, planClose, shownTerms } from '@greenbook/engine';
import { duringTouch } from './events.ts';
import { checkShown } from './promises/trader-closes.ts';
import { type Scene, screenOf, send } from './scene.ts';

/** Reads the figure off the screen at touch-down, and sends it on release. The market may move in between. */
async function close(scene: Scene, goal: CloseGoal, { isTouched = true, presses = 1 } = {}): Promise<void> {
  const { world, app } = scene;
  const { engine, feed } = screenOf(scene);
  const { account } = app.desk;
  const { marketId } = scene.market;
  const { markets, trading, policy } = engine.state();
  const [market, book] = [markets[marketId], feed.book(marketId)];
  if (!market || !book || book.status === 'CLOSED') return;
  const plan = planClose({ market, book, account, policy, trading: trading[marketId] }, goal);
  const intent = { marketId, goal, shown: shownTerms(plan, book.version) };
  checkShown(world, intent, book, trading[marketId]?.bets ?? []);
  // A device's book may be older than the market.
  const touched = scene.device ? undefined : scene.market.history.latest();
  if (isTouched && world.dice.chance(50)) {
    duringTouch(scene);
    await new Promise<void>((resolve) => (scene.device ?? app).clock.after(world.dice.int(0, 400), resolve));
  }
  for (let press = 0; press < presses; press++) void send(scene, { type: 'close', ...intent }, { touched });
}

export function cashOut(scene: Scene): Promise<void> {
  const { world, market } = scene;
  const runner = world.dice.chance(25) ? market.script.runner(market.someRunner()) : undefined;
  const goal = { type: 'cashOut', runner, percent: world.dice.pick([100, 100, 50]) } as const;
  return close(scene, goal, { presses: world.dice.int(1, 2) });
}

export function cashOutAll(scene: Scene): Promise<unknown> {
  const { markets } = scene.world;
  return Promise.all(markets.map((market) => close({ ...scene, market }, { type: 'cashOut' }, { isTouched: false })));
}

export function hedge(scene: Scene): Promise<void> {
  const { world, market } = scene;
  const index = market.someRunner();
  const price = market.priceFor(index, 'BACK', world.dice.int(-4, 5));
  const origin = world.dice.pick(['slip', 'oneClick']);
  return close(scene, { type: 'hedge', runner: market.script.runner(index), price, origin });
}

export function completeDutch(scene: Scene): unknown {
  const dutch = screenOf(scene).engine.state().trading[scene.market.marketId]?.dutches.at(-1);
  return dutch && close(scene, { type: 'completeDutch', dutchId: dutch.id });
}

import { closingBet, runnerPosition, type Stake } from '@greenbook/domain';
import { ACCOUNT, type App } from './app.ts';
import type { MovingMarket } from './moving-market.ts';
import { type Happenings, SIDES } from './trader.ts';
import type { World } from './world.ts';

export interface Scene {
  world: World;
  app: App;
  market: MovingMarket;
}

function someBet(
  { world, market }: Scene,
  size: 'sizeMatched' | 'sizeRemaining',
): ReturnType<World['witness']['betsIn']>[number] | undefined {
  return world.dice.pick(world.witness.betsIn(market.marketId).filter((bet) => bet[size] > 0));
}

/** The exchange may refuse it, which changes nothing. */
function placeElsewhere({ world, market }: Scene, stake: Stake): void {
  world.exchange.placeElsewhere({ ...stake, marketId: market.marketId }).catch(() => undefined);
}

function closeElsewhere(scene: Scene): void {
  const { world, market } = scene;
  const index = market.someRunner();
  const runner = market.script.runner(index);
  const { kind } = market.script.market;
  const held = runnerPosition(kind, world.witness.betsIn(market.marketId), runner);
  const price = market.priceFor(index, held.ifWins > held.ifLoses ? 'LAY' : 'BACK', 0);
  const closing = closingBet(kind, held, price, ACCOUNT.stakeRules);
  if (closing) placeElsewhere(scene, { ...runner, side: closing.side, price, size: closing.size });
}

function changeElsewhere(scene: Scene): unknown {
  const { world, market } = scene;
  const bet = someBet(scene, 'sizeRemaining');
  if (!bet) return;
  world.witness.meddled.add(market.marketId);
  return world.dice.chance(50)
    ? world.exchange.paper.venue.cancel(market.marketId, [bet.betId])
    : world.exchange.paper.reduceBet(bet.betId, 100);
}

/** Does something now, and undoes it a little later. */
function forAWhile({ clock, dice }: World, begin: () => void, end: () => void): void {
  begin();
  clock.after(dice.int(200, 12_000), end);
}

export const MARKET_EVENTS: Happenings<Scene> = {
  priceMove: [16, ({ market }) => market.script.book.status === 'OPEN' && market.move()],
  fill: [
    6,
    (scene) => {
      const bet = scene.market.script.book.status === 'OPEN' && someBet(scene, 'sizeRemaining');
      return (
        bet &&
        scene.world.exchange.paper.fillBet(
          bet.betId,
          scene.world.dice.pick([bet.sizeRemaining, Math.ceil(bet.sizeRemaining / 2), 40]),
        )
      );
    },
  ],
  suspend: [
    2,
    ({ world, market }) =>
      forAWhile(
        world,
        () => market.script.suspend(world.dice.pick([undefined, 'Goal'])),
        () => market.isClosed || market.script.reopen(),
      ),
  ],
  turnInPlay: [
    1,
    ({ world, market }) => market.script.book.inPlay || market.script.turnInPlay(world.dice.pick([1, 5])),
  ],
  void: [1, (scene) => scene.world.exchange.paper.voidBet(someBet(scene, 'sizeMatched')?.betId ?? '')],
  nonRunner: [
    1,
    ({ world, market }) =>
      market.activeRunners().length > 2 && market.script.removeRunner(world.dice.pick(market.activeRunners()) ?? 0, 12),
  ],
  settle: [
    1,
    ({ market }) =>
      market.script.close(market.script.market.kind === 'LINE' ? { line: 23_400 } : [market.someRunner()]),
  ],
  betElsewhere: [
    2,
    (scene) => {
      const { world, market } = scene;
      const [runner, side] = [market.someRunner(), world.dice.pick(SIDES)];
      placeElsewhere(scene, {
        ...market.script.runner(runner),
        side,
        price: market.priceFor(runner, side, world.dice.int(0, 2)),
        size: 500,
      });
    },
  ],
  closeElsewhere: [2, closeElsewhere],
  changeElsewhere: [1, changeElsewhere],
};

export const PHONE_EVENTS: Happenings<Scene> = {
  streamBreaks: [1, ({ world }) => world.exchange.stream.break()],
  streamStalls: [1, ({ world }) => world.exchange.stream.stall()],
  streamForgets: [1, ({ world: { exchange } }) => [exchange.stream.forgetClocks(), exchange.stream.break()]],
  streamSnapshots: [
    2,
    ({ world }) => world.exchange.stream.setSnapshots(world.dice.pick(['market', 'runner', undefined])),
  ],
  streamRefuses: [
    1,
    ({ world }) =>
      forAWhile(
        world,
        () => world.exchange.stream.refuse(),
        () => world.exchange.stream.allow(),
      ),
  ],
  sessionExpires: [1, ({ world }) => world.exchange.expireSessions()],
  foreground: [1, ({ app }) => app.foreground()],
  kill: [1, ({ app }) => app.kill('by the system')],
};

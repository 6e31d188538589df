import { type Order, SIDES, type Stake } from '@greenbook/domain';
import { matchedOf, oddsOf, swingOf } from './audit/auditor.ts';
import { endAnyhow } from './market-kinds.ts';
import { SIDE_OPERATIONS } from './network.ts';
import { type Happenings, type Scene } from './scene.ts';
import { DAY_MS, type World } from './world.ts';

/** How much another device takes off a bet. */
export const REDUCTION = 100;

function someBet({ world, market }: Scene, size: 'sizeMatched' | 'sizeRemaining'): Order | undefined {
  return world.dice.pick(market.history.latest().bets.filter((bet) => bet[size] > 0));
}

/** The exchange may refuse it, which changes nothing. */
function placeElsewhere({ world, market }: Scene, stake: Stake): void {
  world.exchange.placeElsewhere({ ...stake, marketId: market.marketId }).catch(() => undefined);
}

/** The bet that a trader would work out to close a runner at the market's price. It may be too small to place. */
export function closingStake({ market }: Scene): Stake {
  const index = market.someRunner();
  const runner = market.script.runner(index);
  const now = market.history.latest();
  const swing = swingOf(now, matchedOf(now.bets), runner.selectionId);
  const side = swing > 0 ? 'LAY' : 'BACK';
  const price = market.priceFor(index, side, 0);
  return { ...runner, side, price, size: Math.floor(Math.abs(swing) / oddsOf(now, price)) };
}

function betElsewhere(scene: Scene): void {
  const { world, market } = scene;
  const [runner, side] = [market.someRunner(), world.dice.pick(SIDES)];
  const price = market.priceFor(runner, side, world.dice.int(0, 2));
  placeElsewhere(scene, { ...market.script.runner(runner), side, price, size: 500 });
}

function changeElsewhere(scene: Scene): unknown {
  const { world, market } = scene;
  const bet = someBet(scene, 'sizeRemaining');
  if (!bet) return;
  world.witness.meddled.add(market.marketId);
  return world.dice.chance(50)
    ? world.exchange.paper.venue.cancel(market.marketId, [bet.betId])
    : world.exchange.paper.venue.reduce(bet.marketId, bet.betId, REDUCTION);
}

function fill(scene: Scene): void {
  const { world, market } = scene;
  const bet = market.script.book.status === 'OPEN' && someBet(scene, 'sizeRemaining');
  if (!bet) return;
  world.exchange.paper.fillBet(bet.betId, world.dice.pick([bet.sizeRemaining, Math.ceil(bet.sizeRemaining / 2), 40]));
}

/** Does something now, and undoes it a little later. Returns how much later. */
function forAWhile({ clock, dice }: World, begin: () => void, end: () => void): number {
  const ms = dice.int(200, 12_000);
  begin();
  clock.after(ms, end);
  return ms;
}

/** What can happen while a finger is down. */
export function duringTouch(scene: Scene): void {
  const { world, market } = scene;
  if (market.script.book.status !== 'OPEN') return;
  const what = world.dice.pick(['move', 'move', 'fill', 'goal']);
  world.note(() => `== ${what} during the touch`);
  if (what === 'fill') return fill(scene);
  if (what === 'goal') {
    market.script.goal();
    market.script.reopen();
  }
  market.move();
}

export const MARKET_EVENTS: Happenings = {
  priceMove: [13, ({ market }) => market.move()],
  priceTurns: [5, ({ market }) => market.moveAgainstPosition()],
  fill: [6, fill],
  suspend: [
    2,
    ({ world, market }) =>
      forAWhile(
        world,
        () => market.script.suspend(world.dice.pick([undefined, 'Goal'])),
        () => market.isClosed || market.script.reopen(),
      ),
  ],
  turnInPlay: [1, ({ world, market }) => market.script.book.inPlay || market.goInPlay(world.dice.pick([1, 5]))],
  void: [1, (scene) => scene.world.exchange.paper.voidBet(someBet(scene, 'sizeMatched')?.betId ?? '')],
  nonRunner: [
    1,
    ({ world, market }) =>
      market.activeRunners().length > 2 && market.script.removeRunner(world.dice.pick(market.activeRunners()) ?? 0, 12),
  ],
  settle: [1, ({ world, market }) => endAnyhow(market.script, world.dice, market.activeRunners())],
  betElsewhere: [2, betElsewhere],
  closeElsewhere: [2, (scene) => placeElsewhere(scene, closingStake(scene))],
  changeElsewhere: [1, changeElsewhere],
};

/** Faults that are no reason for a close to come late, or to go wrong. */
export const PHONE_EVENTS: Happenings = {
  clockSteps: [
    1,
    ({ world: { conditions, dice } }) => {
      conditions.clockErrorMs += dice.pick([60_000, -600_000, DAY_MS, -DAY_MS]);
    },
  ],
  diskFills: [
    1,
    ({ world }) =>
      forAWhile(
        world,
        () => Object.assign(world.conditions, { diskFull: true }),
        () => Object.assign(world.conditions, { diskFull: false }),
      ),
  ],
  // It stays down until the exits have been checked.
  sideCallDown: [1, ({ world }) => world.conditions.down.add(world.dice.pick(SIDE_OPERATIONS))],
  foreground: [1, ({ app }) => app.foreground()],
};

function streamFault(lots: number, strike: (world: World) => unknown): Happenings[string] {
  return [
    lots,
    ({ world }) => {
      world.delays.note('stream');
      strike(world);
    },
  ];
}

function callDown({ world }: Scene): void {
  const { down } = world.conditions;
  const operation = world.dice.pick(['listCurrentOrders', 'listMarketBook', 'cancelOrders', 'placeOrders']);
  const ms = forAWhile(
    world,
    () => down.add(operation),
    () => down.delete(operation),
  );
  world.delays.note('calls', ms);
}

export const LINK_EVENTS: Happenings = {
  streamBreaks: streamFault(1, ({ exchange }) => exchange.stream.break()),
  streamStalls: streamFault(1, ({ exchange }) => exchange.stream.stall()),
  streamLags: streamFault(1, ({ conditions, clock }) => Object.assign(conditions, { laggingSince: clock.now() })),
  streamForgets: streamFault(1, ({ exchange }) => [exchange.stream.forgetClocks(), exchange.stream.break()]),
  streamSnapshots: streamFault(2, ({ exchange, dice }) =>
    exchange.stream.setSnapshots(dice.pick(['market', 'runner', undefined])),
  ),
  streamRefuses: streamFault(1, (world) =>
    forAWhile(
      world,
      () => world.exchange.stream.refuse(),
      () => world.exchange.stream.allow(),
    ),
  ),
  callDown: [1, callDown],
  sessionExpires: [1, ({ world }) => [world.delays.note('calls'), world.exchange.expireSessions()]],
  kill: [1, ({ app }) => app.kill('by the system')],
};

import type { Side } from '@greenbook/domain';
import type { Bet, BetIntent, Leg, MarketTrading, RuleRequest } from '@greenbook/engine';
import { cashOut, cashOutAll, completeDutch, hedge } from './closing-trader.ts';
import { closingStake } from './events.ts';
import { checkLimits, checkMoveLimits } from './promises/limits.ts';
import { deliver, type Happenings, type Scene, SIDES, send } from './scene.ts';

/** Longer ago than the engine's reckoning of the exchange's time can be out. */
const LONG_EXPIRED_MS = 20_000;

function tradingIn({ app, market }: Scene): MarketTrading | undefined {
  return app.desk.engine.state().trading[market.marketId];
}

function someLeg({ world: { dice }, market }: Scene, runner: number, side: Side): Leg {
  const price = market.priceFor(runner, side, dice.pick([0, 0, 0, 0, -1, -3, 1, 2]));
  const amount = dice.pick([100, 250, 1000, 1000, 1337]);
  return { ...market.script.runner(runner), side, price, sizing: { mode: 'fixed', amount } };
}

type Terms = Omit<BetIntent, 'marketId' | 'marketVersion'>;

function placing({ market }: Scene, terms: Terms): { type: 'place' } & BetIntent {
  return { type: 'place', marketId: market.marketId, marketVersion: market.script.book.version, ...terms };
}

async function tap(scene: Scene, terms: Terms): Promise<void> {
  const { world, app } = scene;
  const action = placing(scene, terms);
  const check = checkLimits(world, app.desk, action);
  const sending = send(scene, action);
  const bouncing = world.dice.chance(15) ? send(scene, action) : undefined;
  const result = await sending;
  check(result);
  if (result.status !== 'sent' || !bouncing) return;
  const { status } = await bouncing;
  world.witness.expect('one-bet-a-tap', status === 'bounce', () => `A bounce was ${status}.`);
}

function bet(scene: Scene): Promise<void> {
  const { dice } = scene.world;
  return tap(scene, {
    origin: dice.pick(['slip', 'slip', 'oneClick']),
    legs: [someLeg(scene, scene.market.someRunner(), dice.pick(['BACK', 'BACK', 'LAY']))],
    exits: { offsetTicks: dice.pick([0, 1, 2, 6]), stopTicks: dice.pick([0, 2, 3, 8]), trailing: dice.chance(30) },
    persistence: dice.pick(['LAPSE', 'LAPSE', 'PERSIST']),
    fillOrKill: dice.chance(8),
  });
}

/** An ordinary bet that happens to close a position. */
function closeByHand(scene: Scene): Promise<void> {
  const { size: amount, ...leg } = closingStake(scene);
  return tap(scene, { origin: 'slip', legs: [{ ...leg, sizing: { mode: 'fixed', amount } }] });
}

function dutch(scene: Scene): Promise<void> {
  const side = scene.world.dice.pick(['BACK', 'BACK', 'LAY']);
  return tap(scene, { origin: 'dutch', legs: scene.market.activeRunners().map((each) => someLeg(scene, each, side)) });
}

async function expiredBet(scene: Scene): Promise<void> {
  const { clock, witness } = scene.world;
  const action = placing(scene, { origin: 'slip', legs: [someLeg(scene, scene.market.someRunner(), 'BACK')] });
  const { status } = await send(scene, action, clock.now() - LONG_EXPIRED_MS);
  witness.expect('commands', status === 'refused', () => `An expired command was ${status}.`);
}

/** As a link does when it has heard no answer. */
function repeatCommand(scene: Scene): unknown {
  const { dice, witness } = scene.world;
  const sent = dice.pick(witness.commands.filter(({ command }) => /place|close/.test(command.action.type)).slice(-2));
  return sent && deliver(scene, sent);
}

/** One of the unmatched or unanswered bets on screen. */
function someUnmatched(scene: Scene): Bet | undefined {
  const chosen = scene.world.dice.pick(tradingIn(scene)?.unmatched ?? []);
  if (chosen?.parentId) scene.world.witness.meddled.add(chosen.marketId);
  return chosen;
}

async function move(scene: Scene): Promise<void> {
  const { world, market, app } = scene;
  const chosen = someUnmatched(scene);
  if (!chosen) return;
  const { runners, version: marketVersion } = market.script.book;
  const runner = runners.findIndex(({ selectionId }) => selectionId === chosen.selectionId);
  const price = market.priceFor(runner, chosen.side, world.dice.pick([-30, -8, 0, 0, 1, 2, 4]));
  const check = checkMoveLimits(world, app.desk, chosen, price);
  const moving = { marketId: market.marketId, price };
  world.witness.moves.add(moving);
  check(await send(scene, { type: 'move', bet: chosen.id, price, marketVersion, origin: 'slip' }));
  world.witness.moves.delete(moving);
}

async function addRule(scene: Scene): Promise<void> {
  const { world, market } = scene;
  const { dice, witness } = world;
  const { marketId } = market;
  const price = market.priceFor(0, 'BACK', 2);
  const rule = dice.pick<[RuleRequest, ...RuleRequest[]]>([
    { marketId, type: 'cashOutAtProfit', profit: dice.pick([10, 100]) },
    { marketId, type: 'cashOutAtLoss', loss: dice.pick([30, 150, 400]) },
    { marketId, type: 'cashOutBeforeOff', seconds: dice.int(15, 50) },
    { marketId, type: 'priceAlert', runner: market.script.runner(0), direction: 'atOrAbove', price },
  ]);
  const ruleIds = () => tradingIn(scene)?.rules.map(({ id }) => id) ?? [];
  const before = ruleIds();
  const seenAt = world.clock.now();
  const adding = send(scene, { type: 'addRule', rule });
  const after = ruleIds();
  for (const id of before) if (!after.includes(id)) witness.removed.add(id);
  const added = after.find((id) => !before.includes(id));
  if ((await adding).status === 'done' && added) witness.rules.set(added, { ...rule, seenAt });
}

function setStop(scene: Scene): unknown {
  const { world, market } = scene;
  const { selectionId, handicap, side } = closingStake(scene);
  const runner = { selectionId, handicap };
  const index = market.script.book.runners.findIndex((each) => each.selectionId === selectionId);
  const trigger = market.priceFor(index, side, -world.dice.int(1, 6));
  const { marketId } = market;
  world.witness.wholeStops.push({ marketId, ...runner });
  return send(scene, { type: 'setStop', marketId, runner, trigger, trailing: world.dice.chance(30) });
}

function changeStop(scene: Scene): unknown {
  const { dice, witness } = scene.world;
  const stop = dice.pick(tradingIn(scene)?.stops ?? []);
  if (!stop) return;
  if (dice.chance(70)) {
    witness.movedStops.add(stop.id);
    return send(scene, { type: 'moveStop', stopId: stop.id, trigger: stop.trigger + dice.int(-20, 20) });
  }
  witness.removed.add(stop.id);
  return send(scene, { type: 'removeStop', stopId: stop.id });
}

function cancelAll(scene: Scene): unknown {
  const { world, market } = scene;
  for (const { marketId } of world.markets) world.witness.meddled.add(marketId);
  const { marketId } = market;
  const scope = world.dice.pick(['account', { marketId }, { marketId, side: world.dice.pick(SIDES) }] as const);
  return send(scene, { type: 'cancel', scope });
}

function keepInPlay(scene: Scene): unknown {
  const persistence = scene.world.dice.pick(['LAPSE', 'PERSIST']);
  return send(scene, { type: 'setPersistence', bet: someUnmatched(scene)?.id ?? '', persistence });
}

export const TRADES: Happenings = {
  bet: [14, bet],
  hedge: [3, hedge],
  cashOut: [3, cashOut],
  cashOutAll: [1, cashOutAll],
  closeByHand: [2, closeByHand],
  addRule: [4, addRule],
  dutch: [2, dutch],
  completeDutch: [2, completeDutch],
  cancel: [2, (scene) => send(scene, { type: 'cancel', scope: { ids: [someUnmatched(scene)?.id ?? ''] } })],
  move: [4, move],
  keepInPlay: [1, keepInPlay],
  cancelAll: [1, cancelAll],
  setStop: [2, setStop],
  changeStop: [1, changeStop],
  setLossLimit: [1, (scene) => send(scene, { type: 'setLossLimit', limit: scene.world.dice.pick([20, 500]) })],
  halt: [1, (scene) => send(scene, { type: 'setHalted', halted: !scene.app.desk.engine.state().halted })],
  repeatCommand: [3, repeatCommand],
  expiredBet: [1, expiredBet],
};

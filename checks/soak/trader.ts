import { SIDES, type Side } from '@greenbook/domain';
import type { Bet, BetIntent, Leg, MarketTrading, RuleRequest } from '@greenbook/engine';
import { cashOut, cashOutAll, completeDutch, hedge } from './closing-trader.ts';
import { closingStake, REDUCTION } from './events.ts';
import { type Happenings, type Scene, screenOf, send, transmit } from './scene.ts';

/** Longer ago than the engine's reckoning of the exchange's time can be out. */
const LONG_EXPIRED_MS = 20_000;

function tradingIn(scene: Scene): MarketTrading | undefined {
  return screenOf(scene).engine.state().trading[scene.market.marketId];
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
  const { world } = scene;
  const action = placing(scene, terms);
  const sending = send(scene, action);
  const bouncing = world.dice.chance(15) ? send(scene, action) : undefined;
  // A link can part two taps by more than a bounce.
  if ((await sending).status !== 'sent' || !bouncing || scene.device) return;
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
  const { status } = await send(scene, action, { expiresAt: clock.now() - LONG_EXPIRED_MS });
  witness.expect(
    'commands',
    status === 'refused' || (status === 'unknown' && !!scene.device),
    () => `An expired command was ${status}.`,
  );
}

/** As a link does when it has heard no answer. */
function repeatCommand(scene: Scene): unknown {
  const { dice, witness } = scene.world;
  const sent = dice.pick(witness.commands.filter(({ command }) => /place|close/.test(command.action.type)).slice(-2));
  return sent && transmit(scene, Object.assign(sent, { repeated: true }));
}

/** One of the unmatched or unanswered bets on screen. */
function someUnmatched(scene: Scene): Bet | undefined {
  return scene.world.dice.pick(tradingIn(scene)?.unmatched ?? []);
}

function indexOf({ market }: Scene, { selectionId }: { selectionId: number }): number {
  return market.script.book.runners.findIndex((runner) => runner.selectionId === selectionId);
}

function move(scene: Scene): unknown {
  const { world, market } = scene;
  const closing = tradingIn(scene)?.unmatched.findLast(({ purpose }) => purpose === 'hedge' || purpose === 'cashOut');
  const chosen = closing && world.dice.chance(70) ? closing : someUnmatched(scene);
  if (!chosen) return;
  const price = market.priceFor(indexOf(scene, chosen), chosen.side, world.dice.pick([-30, -8, 0, 0, 1, 2, 4]));
  return send(scene, {
    type: 'move',
    bet: chosen.id,
    price,
    marketVersion: market.script.book.version,
    origin: 'slip',
  });
}

/** A hedge that has missed is soon dragged after the market. */
async function hedgeAndChase(scene: Scene): Promise<void> {
  const { app, world } = scene;
  await hedge(scene);
  if (world.dice.chance(50)) app.clock.after(world.dice.int(200, 1500), () => move(scene));
}

function addRule(scene: Scene): unknown {
  const { world, market } = scene;
  const { dice } = world;
  const { marketId } = market;
  const price = market.priceFor(0, 'BACK', 2);
  const rule = dice.pick<[RuleRequest, ...RuleRequest[]]>([
    { marketId, type: 'cashOutAtProfit', profit: dice.pick([10, 100]) },
    { marketId, type: 'cashOutAtLoss', loss: dice.pick([30, 150, 400]) },
    { marketId, type: 'cashOutBeforeOff', seconds: dice.int(15, 50) },
    { marketId, type: 'priceAlert', runner: market.script.runner(0), direction: 'atOrAbove', price },
  ]);
  return send(scene, { type: 'addRule', rule });
}

function setStop(scene: Scene): unknown {
  const { world, market } = scene;
  const { selectionId, handicap, side } = closingStake(scene);
  const runner = { selectionId, handicap };
  const trigger = market.priceFor(indexOf(scene, runner), side, -world.dice.int(1, 6));
  return send(scene, { type: 'setStop', marketId: market.marketId, runner, trigger, trailing: world.dice.chance(30) });
}

function changeStop(scene: Scene): unknown {
  const { dice } = scene.world;
  const stop = dice.pick(tradingIn(scene)?.stops ?? []);
  if (!stop) return;
  return dice.chance(70)
    ? send(scene, { type: 'moveStop', stopId: stop.id, trigger: stop.trigger + dice.int(-20, 20) })
    : send(scene, { type: 'removeStop', stopId: stop.id });
}

function cancelAll(scene: Scene): unknown {
  const { dice } = scene.world;
  const { marketId } = scene.market;
  const scope = dice.pick(['account', { marketId }, { marketId, side: dice.pick(SIDES) }]);
  return send(scene, { type: 'cancel', scope });
}

function keepInPlay(scene: Scene): unknown {
  const persistence = scene.world.dice.pick(['LAPSE', 'PERSIST']);
  return send(scene, { type: 'setPersistence', bet: someUnmatched(scene)?.id ?? '', persistence });
}

function cancelPart(scene: Scene): unknown {
  return send(scene, { type: 'reduce', bet: someUnmatched(scene)?.id ?? '', size: REDUCTION });
}

export const TRADES: Happenings = {
  bet: [14, bet],
  hedge: [5, hedgeAndChase],
  cashOut: [5, cashOut],
  cashOutAll: [1, cashOutAll],
  closeByHand: [2, closeByHand],
  addRule: [6, addRule],
  dutch: [2, dutch],
  completeDutch: [2, completeDutch],
  cancel: [2, (scene) => send(scene, { type: 'cancel', scope: { ids: [someUnmatched(scene)?.id ?? ''] } })],
  cancelPart: [1, cancelPart],
  move: [4, move],
  keepInPlay: [1, keepInPlay],
  cancelAll: [1, cancelAll],
  setStop: [2, setStop],
  changeStop: [1, changeStop],
  setLossLimit: [1, (scene) => send(scene, { type: 'setLossLimit', limit: scene.world.dice.pick([20, 500]) })],
  halt: [1, (scene) => send(scene, { type: 'setHalted', halted: !screenOf(scene).engine.state().halted })],
  repeatCommand: [3, repeatCommand],
  expiredBet: [1, expiredBet],
};

import { type Strategy, strategySchema } from '@greenbook/strategy';
import type { Dice } from './dice.ts';
import { type Happenings, type Scene, send } from './scene.ts';
import { TRADES } from './trader.ts';
import type { World } from './world.ts';

/** In one run of this many, a strategy trades in the trader's place. */
export const STRATEGY_EVERY = 5;

function someEntry(dice: Dice, name: string): object {
  const type = dice.pick(['back', 'lay']);
  const bet = {
    type,
    stake: dice.pick([2, 5, 10]),
    at: dice.pick([type, type, 'back', 'lay']),
    offsetTicks: dice.pick([0, 0, 1, 3]),
    stopTicks: dice.pick([0, 0, 3]),
    cancelAfterSeconds: dice.pick([0, 1, 5]),
    atTheOff: dice.pick(['lapse', 'keep']),
  };
  const repeat = { name, when: { type: 'anyTime' }, times: dice.pick([1, 1, 2, 4]), waitSeconds: dice.pick([1, 5]) };
  if (dice.chance(15)) {
    const dutch = { type: 'dutch', mode: dice.pick(['totalStake', 'layStake']), amount: 10 };
    return { ...repeat, runners: { type: 'rank', from: 1, to: 2 }, per: 'market', do: [dutch] };
  }
  const moved = { type: dice.pick(['belowHigh', 'aboveLow']), price: 'lastTraded', is: 'atLeast', value: 1 };
  const runners = dice.pick([{ type: 'each' }, { type: 'card', position: 1 }]);
  return { ...repeat, runners, if: dice.chance(60) ? [moved] : [], do: [bet] };
}

function someStrategy(dice: Dice): Strategy {
  const close = {
    name: 'Out',
    when: { type: 'anyTime' },
    runners: { type: 'held' },
    if: [{ type: 'move', price: 'lastTraded', seconds: 2, is: dice.pick(['above', 'below']), value: 0 }],
    do: [{ type: 'cancel' }, { type: 'close' }],
    times: 3,
  };
  return strategySchema.parse({
    version: 1,
    name: 'Soak',
    rules: [
      someEntry(dice, 'A'),
      ...(dice.chance(50) ? [someEntry(dice, 'B')] : []),
      ...(dice.chance(60) ? [close] : []),
    ],
    limits: { perMarket: dice.pick([12, 30, 100]), lossBudget: dice.pick([15, 40, 200]) },
  });
}

/** The trader starts one strategy, again whenever it is not running, and now and then gets in its way. */
export function strategyTrades({ dice, witness }: World): Happenings {
  const strategy = (witness.strategy = someStrategy(dice));
  const strategyId = 'soak';
  const start = (scene: Scene): unknown => send(scene, { type: 'startStrategy', strategyId, strategy });
  return {
    startStrategy: [
      6,
      (scene) => scene.app.desk.engine.state().strategies[strategyId]?.status === 'halted' || start(scene),
    ],
    stopStrategy: [1, (scene) => send(scene, { type: 'stopStrategy', strategyId })],
    ...Object.fromEntries(Object.entries(TRADES).filter(([name]) => ['cancel', 'cancelAll', 'halt'].includes(name))),
  };
}

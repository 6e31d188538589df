import { closingBet, runnerPosition, type Side } from '@greenbook/domain';
import type { Bet, BetIntent, Engine, Leg, RuleRequest } from '@greenbook/engine';
import { ACCOUNT } from './app.ts';
import type { MovingMarket } from './moving-market.ts';
import type { World } from './world.ts';

export interface Turn {
  world: World;
  engine: Engine;
  market: MovingMarket;
}

/** Something that can happen, and how many of a run's lots it holds. */
export type Happenings<Args> = Record<string, readonly [lots: number, run: (args: Args) => unknown]>;

export const SIDES = ['BACK', 'LAY'] as const satisfies Side[];

function someLeg({ world: { dice }, market }: Turn, runner: number, side: Side): Leg {
  const price = market.priceFor(runner, side, dice.pick([0, 0, 0, -1, 1, 2]));
  return {
    ...market.script.runner(runner),
    side,
    price,
    sizing: { mode: 'fixed', amount: dice.pick([100, 250, 1000, 1000, 1337]) },
  };
}

function tap({ world, engine, market }: Turn, terms: Pick<BetIntent, 'origin' | 'legs'> & Partial<BetIntent>): void {
  const { witness, dice } = world;
  const { marketId } = market;
  const intent = { marketId, marketVersion: market.script.book.version, ...terms };
  const { lossLimit, trading } = engine.state();
  const placement = engine.place(intent);
  world.note(() => `  ${JSON.stringify(intent)} ${JSON.stringify(placement)}`);
  if (placement.status !== 'sent') return;
  placement.ids.forEach((id, leg) =>
    witness.taps.set(id, { ...(terms.legs[leg] as Leg), id, marketId, exits: terms.exits }),
  );
  const hasPosition =
    (trading[marketId]?.worstCase ?? 0) !== 0 || trading[marketId]?.bets.some((bet) => bet.sizeMatched > 0);
  witness.expect(!lossLimit.reached || hasPosition === true, () => 'A position was opened past the daily loss limit.');
  if (dice.chance(15))
    witness.expect(engine.place(intent).status === 'bounce', () => 'A bounce was taken for a second tap.');
}

function bet(turn: Turn): void {
  const { dice } = turn.world;
  tap(turn, {
    origin: dice.pick(['slip', 'slip', 'oneClick']),
    legs: [someLeg(turn, turn.market.someRunner(), dice.pick(['BACK', 'BACK', 'LAY']))],
    exits: { offsetTicks: dice.pick([0, 1, 2, 6]), stopTicks: dice.pick([0, 2, 3, 8]), trailing: dice.chance(30) },
    persistence: dice.pick(['LAPSE', 'LAPSE', 'PERSIST']),
    fillOrKill: dice.chance(8),
  });
}

function betsIn({ engine, market }: Turn): Bet[] {
  return engine.state().trading[market.marketId]?.bets ?? [];
}

function hedge(turn: Turn): void {
  const { market, world } = turn;
  const index = market.someRunner();
  const runner = market.script.runner(index);
  const { kind } = market.script.market;
  const price = market.priceFor(index, 'BACK', world.dice.int(-2, 3));
  const closing = closingBet(kind, runnerPosition(kind, betsIn(turn), runner), price, ACCOUNT.stakeRules);
  if (closing)
    tap(turn, {
      origin: 'hedge',
      legs: [{ ...runner, side: closing.side, price, sizing: { mode: 'fixed', amount: closing.size } }],
    });
}

/** One of the unmatched or unanswered bets on screen. */
function someUnmatched(turn: Turn): Bet | undefined {
  const chosen = turn.world.dice.pick(betsIn(turn).filter(({ sizeRemaining }) => sizeRemaining > 0));
  if (chosen?.parentId) turn.world.witness.meddled.add(chosen.marketId);
  return chosen;
}

function cashOut({ world: { dice }, engine, market }: Turn): void {
  const runner = dice.chance(25) ? market.script.runner(market.someRunner()) : undefined;
  const request = { marketId: market.marketId, runner, percent: dice.pick([100, 100, 50]), acceptWorse: true };
  for (let presses = dice.int(1, 2); presses > 0; presses--) void engine.cashOut(request);
}

async function addRule({ world, engine, market }: Turn): Promise<void> {
  const { dice, witness } = world;
  const { marketId } = market;
  const request = dice.pick<RuleRequest>([
    { marketId, type: 'cashOutAtProfit', profit: dice.pick([10, 100]) },
    { marketId, type: 'cashOutAtLoss', loss: dice.pick([30, 150]) },
    { marketId, type: 'cashOutBeforeOff', seconds: dice.int(5, 45) },
    {
      marketId,
      type: 'priceAlert',
      runner: market.script.runner(0),
      direction: 'atOrAbove',
      price: market.priceFor(0, 'BACK', 2),
    },
  ]);
  const rulesNow = () => engine.state().trading[marketId]?.rules ?? [];
  const before = rulesNow();
  const result = engine.addRule(request);
  const added = rulesNow().find((rule) => !before.includes(rule));
  for (const { id } of before.filter((rule) => !rulesNow().includes(rule))) witness.removed.add(id);
  if ((await result).status === 'done' && added) witness.rules.set(added.id, request);
}

export const TRADES: Happenings<Turn> = {
  bet: [14, bet],
  hedge: [2, hedge],
  cashOut: [3, cashOut],
  addRule: [3, addRule],
  dutch: [
    1,
    (turn) =>
      tap(turn, { origin: 'dutch', legs: turn.market.activeRunners().map((runner) => someLeg(turn, runner, 'BACK')) }),
  ],
  cancel: [2, (turn) => turn.engine.cancel({ ids: [someUnmatched(turn)?.id ?? ''] })],
  move: [
    4,
    (turn) => {
      const chosen = someUnmatched(turn);
      const runner = turn.market.script.book.runners.findIndex(
        ({ selectionId }) => selectionId === chosen?.selectionId,
      );
      return (
        chosen && turn.engine.move(chosen.id, turn.market.priceFor(runner, chosen.side, turn.world.dice.int(0, 4)))
      );
    },
  ],
  keepInPlay: [
    1,
    (turn) => turn.engine.setPersistence(someUnmatched(turn)?.id ?? '', turn.world.dice.pick(['LAPSE', 'PERSIST'])),
  ],
  cancelAll: [
    1,
    ({ world, engine, market }) => {
      for (const { marketId } of world.markets) world.witness.meddled.add(marketId);
      return engine.cancel(world.dice.chance(50) ? 'account' : { marketId: market.marketId });
    },
  ],
  cashOutAll: [1, ({ world, engine }) => engine.cashOutAll(world.markets.map(({ marketId }) => ({ marketId })))],
  changeStop: [
    1,
    ({ world: { dice, witness }, engine, market }) => {
      const stop = dice.pick(engine.state().trading[market.marketId]?.stops ?? []);
      if (!stop) return;
      if (dice.chance(70)) return engine.moveStop(stop.id, stop.trigger + dice.int(-20, 20));
      witness.removed.add(stop.id);
      return engine.removeStop(stop.id);
    },
  ],
  setLossLimit: [1, ({ engine }) => engine.setLossLimit(500)],
};

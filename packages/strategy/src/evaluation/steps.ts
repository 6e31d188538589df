import {
  addTicks,
  canDutch,
  dutchSide,
  dutchStakes,
  fromDecimal,
  type Money,
  type Order,
  type Persistence,
  type Price,
  type RunnerBook,
  type RunnerId,
  type Side,
  type Stake,
  snap,
  stakeFor,
} from '@greenbook/domain';
import type { BetAction, RuleAction } from '../format/strategy.ts';
import { priceOf, type Situation } from './situation.ts';

/** A bet at the starting price has no price or size, and a `bspLiability` in their place. */
export type StepLeg = Stake & Pick<Order, 'bspLiability'>;

/** An action with its runners, prices and stakes worked out. */
export type Step =
  | {
      type: 'bet';
      legs: StepLeg[];
      exits?: { offsetTicks: number; stopTicks: number; trailing: boolean } | undefined;
      persistence: Persistence;
      cancelAfterMs?: number | undefined;
    }
  | { type: 'dutch'; legs: StepLeg[] }
  | { type: 'cancel' | 'close'; runners: RunnerId[] }
  | { type: 'alert'; message: string };

/** Why an action cannot be worked out. */
export type Obstacle = 'noPrice' | 'noBalance' | 'noStartingPrice' | 'cannotDutch' | 'bookTooHigh';

const PERSISTENCE = { lapse: 'LAPSE', keep: 'PERSIST', takeStartingPrice: 'MARKET_ON_CLOSE' } as const;

const idOf = ({ selectionId, handicap }: RunnerId): RunnerId => ({ selectionId, handicap });

function betStep(action: BetAction, at: Situation, runners: RunnerBook[]): Step | Obstacle {
  const { kind, ladder, bspMarket } = at.market;
  const side = action.type === 'back' ? 'BACK' : 'LAY';
  if (action.staking === 'percentBalance' && at.balance === undefined) return 'noBalance';
  const sizeAt = (sized: Side, price: Price): Money =>
    stakeFor(
      { mode: action.staking, amount: fromDecimal(action.stake) },
      { kind, side: sized, price },
      at.balance ?? 0,
    );

  if (action.at === 'startingPrice') {
    if (!bspMarket || at.book.inPlay) return 'noStartingPrice';
    // What a back stakes is what it risks, at any price.
    const terms = { side, price: 0, size: 0, bspLiability: sizeAt('BACK', 200) } as const;
    return {
      type: 'bet',
      legs: runners.map((runner) => ({ ...idOf(runner), ...terms })),
      persistence: 'MARKET_ON_CLOSE',
    };
  }
  const legs: Stake[] = [];
  for (const runner of runners) {
    const from = priceOf(at, runner, action.at);
    if (from === undefined) return 'noPrice';
    const price = addTicks(ladder, snap(ladder, from, side), action.ticks);
    legs.push({ ...idOf(runner), side, price, size: sizeAt(side, price) });
  }
  const { offsetTicks, stopTicks, trailing, cancelAfterSeconds } = action;
  return {
    type: 'bet',
    legs,
    exits: offsetTicks + stopTicks > 0 ? { offsetTicks, stopTicks, trailing } : undefined,
    persistence: PERSISTENCE[action.atTheOff],
    cancelAfterMs: cancelAfterSeconds * 1000 || undefined,
  };
}

function dutchStep(action: RuleAction & { type: 'dutch' }, at: Situation, runners: RunnerBook[]): Step | Obstacle {
  if (!canDutch(at) || runners.length < 2) return 'cannotDutch';
  const side = dutchSide(action.mode);
  const prices = runners.map((runner) => priceOf(at, runner, side === 'BACK' ? 'back' : 'lay'));
  if (!prices.every((price) => price !== undefined)) return 'noPrice';
  const sizes = dutchStakes(action.mode, fromDecimal(action.amount), prices);
  if (!sizes) return 'bookTooHigh';
  const legs = runners.map((runner, i) => ({ ...idOf(runner), side, price: prices[i], size: sizes[i] }) as Stake);
  return { type: 'dutch', legs };
}

export function stepFor(action: RuleAction, at: Situation, runners: RunnerBook[]): Step | Obstacle {
  switch (action.type) {
    case 'back':
    case 'lay':
      return betStep(action, at, runners);
    case 'dutch':
      return dutchStep(action, at, runners);
    case 'cancel':
    case 'close':
      return { type: action.type, runners: runners.map(idOf) };
    case 'alert':
      return action;
  }
}

// The range of results in a market that its runners' finishing places settle.
import { sum, sumBy } from 'remeda';
import type { RunnerKey } from '../markets/market.ts';
import type { MarketShape } from '../markets/market-shape.ts';
import type { Money } from '../money/units.ts';
import type { HeldRunner } from './runner-position.ts';

export type FieldShape = MarketShape & { type: 'oneWinner' | 'severalWinners' | 'eachWay' };

export function isField(shape: MarketShape): shape is FieldShape {
  return shape.type === 'oneWinner' || shape.type === 'severalWinners' || shape.type === 'eachWay';
}

/** A runner whose result is known has only that one. */
export function withDecided(held: HeldRunner[], decided: ReadonlyMap<RunnerKey, 'WON' | 'LOST'>): HeldRunner[] {
  if (decided.size === 0) return held;
  return held.map((runner) => {
    const known = decided.get(runner.key);
    const result = known === 'WON' ? runner.ifWins : runner.ifLoses;
    if (known === undefined) return runner;
    return { ...runner, ifWins: result, ifLoses: result, ...(runner.ifPlaced !== undefined && { ifPlaced: result }) };
  });
}

/** The lowest total of `count` of these, or of at most that many. */
function lowestTotal(ascending: Money[], count: number, exact: boolean): Money {
  return sum(ascending.slice(0, count).filter((swing) => exact || swing < 0));
}

function lowestEachWay(open: HeldRunner[], places: number, exact: boolean): Money {
  const placeSwing = ({ ifPlaced, ifLoses }: HeldRunner): Money => (ifPlaced ?? ifLoses) - ifLoses;
  const sorted = [...open].sort((a, b) => placeSwing(a) - placeSwing(b));
  const swings = sorted.map(placeSwing);
  const behind = lowestTotal(swings, places - 1, exact);
  const withOneMore = lowestTotal(swings, places, exact);
  let lowest = exact && open.length > 0 ? Infinity : behind;
  sorted.forEach((winner, index) => {
    // A winner that would have been among the placed gives its place to the next.
    const own = exact ? placeSwing(winner) : Math.min(0, placeSwing(winner));
    lowest = Math.min(lowest, winner.ifWins - winner.ifLoses + (index < places - 1 ? withOneMore - own : behind));
  });
  return lowest;
}

/** The lowest result while every runner stands. `held` is every runner of the market, from `withDecided`. */
export function lowestInField(shape: FieldShape, held: HeldRunner[]): Money {
  const allLose = sumBy(held, (runner) => runner.ifLoses);
  const open = shape.decided.size === 0 ? held : held.filter(({ key }) => !shape.decided.has(key));
  if (shape.type === 'eachWay') return allLose + lowestEachWay(open, shape.places, shape.exact);
  const swings = open.map(({ ifWins, ifLoses }) => ifWins - ifLoses).sort((a, b) => a - b);
  if (shape.type === 'oneWinner') return allLose + lowestTotal(swings, 1, shape.complete);
  const through = held.filter(({ key }) => shape.decided.get(key) === 'WON').length;
  return allLose + lowestTotal(swings, Math.max(0, shape.winners - through), shape.exact);
}

/** The lowest result where any of the runners still open may be voided, all of them included. */
export function lowestWithVoidRunners(shape: FieldShape, held: HeldRunner[]): Money {
  const isOpen = ({ key }: HeldRunner): boolean => !shape.decided.has(key);
  const voidable = held.map((runner) =>
    isOpen(runner) ? { ...runner, ifLoses: Math.min(0, runner.ifLoses) } : runner,
  );
  const allVoid = sumBy(held, (runner) => (isOpen(runner) ? 0 : runner.ifLoses));
  return Math.min(allVoid, lowestInField(shape.type === 'oneWinner' ? shape : { ...shape, exact: false }, voidable));
}

/** Every result with its sign turned, so that the lowest is the highest. */
export function negated(held: HeldRunner[]): HeldRunner[] {
  return held.map((runner) => ({
    ...runner,
    ifWins: -runner.ifWins,
    ifLoses: -runner.ifLoses,
    ifPlaced: runner.ifPlaced && -runner.ifPlaced,
  }));
}

import { sumBy } from 'remeda';
import { runnerKey } from '../markets/market.ts';
import {
  type KeyedRunner,
  type MarketShape,
  resultAt,
  runnerResults,
  type Scale,
  turningPoint,
} from '../markets/market-shape.ts';
import { stakeProfit } from '../markets/payoff.ts';
import type { VoidRule } from '../markets/void-rules.ts';
import type { Money } from '../money/units.ts';
import { type FieldShape, isField, lowestInField, lowestWithVoidRunners, negated, withDecided } from './field.ts';
import { byRunner, type HeldRunner, matchedValue, type PositionOrder, type Valuation } from './runner-position.ts';
import { awaitsStartingPrice, startingPriceBounds } from './starting-price.ts';

/** Whole scores from `from` to `to`, both included. An open end is undefined. */
export interface Band {
  from: number | undefined;
  to: number | undefined;
  profit: Money;
}

export interface ProfitRange {
  worst: Money;
  best: Money;
}

/** Profit by outcome while no bet is voided. */
type ByOutcome =
  | {
      type: 'oneWinner';
      /** The whole market's profit if that runner wins. */
      runners: (KeyedRunner & { profit: Money })[];
      /** What it makes if a runner with no bets wins. */
      allLose: Money;
      /** The same, but only while runners may still be added. */
      anyOther: Money | undefined;
    }
  /** Each-way markets too. */
  | { type: 'severalWinners'; runners: HeldRunner[] }
  | { type: Scale['type']; bands: Band[] }
  /** Its ranges are only bounds. */
  | { type: 'unsupported' };

/** Before commission. `worst` and `best` cover every way in which the market can end, void results included. */
export type Position = ByOutcome &
  ProfitRange & {
    /** The range if no bet is voided and each starting price is as projected. Closes are quoted on it. */
    ifStands: ProfitRange;
    voids: VoidRule | undefined;
    /** A starting-price bet has no price yet, so all but `worst` and `best` are estimates. */
    awaitsStartingPrice: boolean;
  };

/** Every runner of the market, then any with bets that the book has yet to list. */
function everyRunner(shape: FieldShape, orders: readonly PositionOrder[], value: Valuation): HeldRunner[] {
  const held = byRunner(orders, value, runnerResults(shape));
  const listed = shape.runners.map(({ selectionId, handicap, key }) => {
    const runner = held.get(key) ?? { selectionId, handicap, key, ifWins: 0, ifLoses: 0 };
    held.delete(key);
    return runner;
  });
  return held.size === 0 ? listed : [...listed, ...held.values()];
}

function range(profits: Money[]): ProfitRange {
  return profits.length === 0 ? { worst: 0, best: 0 } : { worst: Math.min(...profits), best: Math.max(...profits) };
}

function oneWinner(
  held: HeldRunner[],
  { complete, decided }: MarketShape & { type: 'oneWinner' },
): ByOutcome & ProfitRange {
  const allLose = sumBy(held, (runner) => runner.ifLoses);
  const runners = held.map(({ selectionId, handicap, key, ifWins, ifLoses }) => ({
    selectionId,
    handicap,
    key,
    profit: allLose + ifWins - ifLoses,
  }));
  const profits = runners.filter((runner) => !decided.has(runner.key)).map((runner) => runner.profit);
  if (!complete) profits.push(allLose);
  return { type: 'oneWinner', runners, allLose, anyOther: complete ? undefined : allLose, ...range(profits) };
}

/** The scores at which some bet's result differs from the score before. */
function bandStarts(scale: Scale, orders: readonly PositionOrder[]): number[] {
  const starts = new Set<number>();
  for (const order of orders) {
    for (const price of [order.price, order.averagePriceMatched || order.price]) {
      const nearest = Math.round(turningPoint(scale, order, price));
      starts.add(nearest).add(nearest + 1);
    }
  }
  return [...starts].filter((start) => scale.type !== 'total' || start > 0).sort((a, b) => a - b);
}

function banded(scale: Scale, orders: readonly PositionOrder[], value: Valuation): ByOutcome & ProfitRange {
  const profitAt = (score: number): Money =>
    sumBy(orders, (order) => value(order, (price) => resultAt(scale, order, price, score)));
  const starts = bandStarts(scale, orders);
  let last: Band = { from: undefined, to: undefined, profit: profitAt((starts[0] ?? 1) - 1) };
  const bands = [last];
  for (const from of starts) {
    const profit = profitAt(from);
    if (profit === last.profit) continue;
    last.to = from - 1;
    last = { from, to: undefined, profit };
    bands.push(last);
  }
  return { type: scale.type, bands, ...range(bands.map((band) => band.profit)) };
}

/** The outcomes in which no bet is voided. */
function standing(shape: MarketShape, orders: readonly PositionOrder[], value: Valuation): ByOutcome & ProfitRange {
  switch (shape.type) {
    case 'oneWinner':
      return oneWinner(everyRunner(shape, orders, value), shape);
    case 'severalWinners':
    case 'eachWay': {
      const runners = withDecided(everyRunner(shape, orders, value), shape.decided);
      const best = 0 - lowestInField(shape, negated(runners));
      return { type: 'severalWinners', runners, worst: lowestInField(shape, runners), best };
    }
    case 'unsupported': {
      // It may be each way on unknown terms: two bets, of which the place half never pays more than the win half.
      const ends = orders.map((order) => range([value(order, () => 'WON'), value(order, () => 'LOST')]));
      return {
        type: 'unsupported',
        worst: 2 * sumBy(ends, (end) => end.worst),
        best: 2 * sumBy(ends, (end) => end.best),
      };
    }
    default:
      return banded(shape, orders, value);
  }
}

/** Over every outcome, void ones included. */
function lowest(shape: MarketShape, orders: readonly PositionOrder[], value: Valuation): Money {
  if (shape.voids === 'absent' && isField(shape))
    return lowestWithVoidRunners(shape, withDecided(everyRunner(shape, orders, value), shape.decided));
  const { worst } = standing(shape, orders, value);
  return shape.voids ? Math.min(0, worst) : worst;
}

function withoutNonRunners({ removed }: MarketShape, orders: readonly PositionOrder[]): readonly PositionOrder[] {
  return removed.size === 0 ? orders : orders.filter((order) => !removed.has(runnerKey(order)));
}

/** The matched bets, with each waiting starting-price bet at its least (0) or its most (1). */
function boundedValue({ kind }: MarketShape, end: 0 | 1): Valuation {
  const matched = matchedValue(kind);
  return (order, resultFor) =>
    order.bspLiability ? startingPriceBounds(order, resultFor(order.price))[end] : matched(order, resultFor);
}

/** What the matched bets make in each outcome. Bets on non-runners are left out. */
export function positionOf(shape: MarketShape, all: readonly PositionOrder[]): Position {
  const orders = withoutNonRunners(shape, all);
  const stands = standing(shape, orders, matchedValue(shape.kind));
  const { worst, best } = stands;
  const waits = orders.some(awaitsStartingPrice);
  const position = { ...stands, ifStands: { worst, best }, voids: shape.voids, awaitsStartingPrice: waits };
  if (!shape.voids && !waits) return position;
  const most = boundedValue(shape, 1);
  position.worst = lowest(shape, orders, boundedValue(shape, 0));
  position.best = 0 - lowest(shape, orders, (order, resultFor) => 0 - most(order, resultFor));
  return position;
}

/** The lowest profit from the matched bets and, in each outcome, those unmatched bets that would make it worse. */
export function worstCase(shape: MarketShape, orders: readonly PositionOrder[]): Money {
  const least = boundedValue(shape, 0);
  return lowest(shape, withoutNonRunners(shape, orders), (order, resultFor) => {
    const ifTaken = stakeProfit(shape.kind, order.side, order.sizeRemaining, order.price, resultFor(order.price));
    return least(order, resultFor) + Math.min(0, ifTaken);
  });
}

/** The money that the market ties up: its worst case as a positive amount, or zero. */
export function exposure(shape: MarketShape, orders: readonly PositionOrder[]): Money {
  return Math.max(0, -worstCase(shape, orders));
}

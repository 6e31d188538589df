import { takeLast } from 'remeda';
import { type MarketKind, type RunnerId, type RunnerKey, runnerKey, sameRunner } from '../markets/market.ts';
import { type KeyedRunner, type MarketShape, resultAt, type Scale, turningPoint } from '../markets/market-shape.ts';
import type { Money } from '../money/units.ts';
import type { Order, Stake } from './order.ts';
import { type BetResult, type PlainResult, settledProfit, stakeProfit } from './settlement.ts';

/** What the maths reads of an order. A pending bet has its whole size remaining. */
export type PositionOrder = Pick<
  Order,
  'selectionId' | 'handicap' | 'side' | 'price' | 'sizeMatched' | 'sizeRemaining' | 'averagePriceMatched'
> & {
  /** For several matched bets taken together: what they make, each rounded by itself. */
  profits?: Record<PlainResult, Money>;
};

/** What the bets on one runner make by themselves. On a line market, `ifWins` is under every line and `ifLoses` over. */
export interface RunnerPosition {
  ifWins: Money;
  ifLoses: Money;
}

/** Whole scores from `from` to `to`, both included. An open end is undefined. */
export interface Band {
  from: number | undefined;
  to: number | undefined;
  profit: Money;
}

/** Profit by outcome, before commission. */
export type Position = { worst: Money; best: Money } & (
  | {
      type: 'oneWinner';
      /** The whole market's profit if that runner wins. */
      runners: (KeyedRunner & { profit: Money })[];
      /** Only while runners may still be added. */
      anyOther: Money | undefined;
    }
  | { type: 'severalWinners'; runners: (KeyedRunner & RunnerPosition)[] }
  | { type: Scale['type']; bands: Band[] }
  /** Its `worst` and `best` are only bounds. */
  | { type: 'unsupported' }
);

/** What an order adds to an outcome, given how a bet at a price would end there. */
type Valuation = (order: PositionOrder, resultFor: (price: number) => BetResult) => Money;

const won = (): BetResult => 'WON';
const lost = (): BetResult => 'LOST';

function byRunner(orders: readonly PositionOrder[], value: Valuation): Map<RunnerKey, KeyedRunner & RunnerPosition> {
  const held = new Map<RunnerKey, KeyedRunner & RunnerPosition>();
  for (const order of orders) {
    const key = runnerKey(order);
    const runner = held.get(key) ?? {
      selectionId: order.selectionId,
      handicap: order.handicap,
      key,
      ifWins: 0,
      ifLoses: 0,
    };
    runner.ifWins += value(order, won);
    runner.ifLoses += value(order, lost);
    held.set(key, runner);
  }
  return held;
}

/** Every runner of the market, then any with bets that the book has yet to list. */
function everyRunner(
  shape: MarketShape,
  orders: readonly PositionOrder[],
  value: Valuation,
): (KeyedRunner & RunnerPosition)[] {
  const held = byRunner(orders, value);
  const listed = shape.runners.map(({ selectionId, handicap, key }) => {
    const runner = held.get(key) ?? { selectionId, handicap, key, ifWins: 0, ifLoses: 0 };
    held.delete(key);
    return runner;
  });
  return held.size === 0 ? listed : [...listed, ...held.values()];
}

function total(amounts: number[]): Money {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

function range(profits: Money[]): { worst: Money; best: Money } {
  return profits.length === 0 ? { worst: 0, best: 0 } : { worst: Math.min(...profits), best: Math.max(...profits) };
}

function oneWinner(
  held: (KeyedRunner & RunnerPosition)[],
  { complete, decided }: MarketShape & { type: 'oneWinner' },
): Position {
  const allLose = total(held.map((runner) => runner.ifLoses));
  const runners = held.map(({ selectionId, handicap, key, ifWins, ifLoses }) => ({
    selectionId,
    handicap,
    key,
    profit: allLose + ifWins - ifLoses,
  }));
  const profits = runners.filter((runner) => !decided.has(runner.key)).map((runner) => runner.profit);
  if (!complete) profits.push(allLose);
  return { type: 'oneWinner', runners, anyOther: complete ? undefined : allLose, ...range(profits) };
}

function severalWinners(
  held: (KeyedRunner & RunnerPosition)[],
  { winners, exact, decided }: MarketShape & { type: 'severalWinners' },
): Position {
  const isThrough = ({ key }: KeyedRunner): boolean => decided.get(key) === 'WON';
  const runners = held.map((runner) => {
    const result = isThrough(runner) ? runner.ifWins : runner.ifLoses;
    return decided.has(runner.key) ? { ...runner, ifWins: result, ifLoses: result } : runner;
  });
  const places = Math.max(0, winners - held.filter(isThrough).length);
  const allLose = total(runners.map((runner) => runner.ifLoses));
  const undecided = runners.filter(({ key }) => !decided.has(key));
  const swings = undecided.map(netPosition).sort((a, b) => a - b);
  const worst = swings.slice(0, places).filter((swing) => exact || swing < 0);
  const best = takeLast(swings, places).filter((swing) => exact || swing > 0);
  return { type: 'severalWinners', runners, worst: allLose + total(worst), best: allLose + total(best) };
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

function banded(scale: Scale, orders: readonly PositionOrder[], value: Valuation): Position {
  const profitAt = (score: number): Money =>
    total(orders.map((order) => value(order, (price) => resultAt(scale, order, price, score))));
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

function valued(shape: MarketShape, all: readonly PositionOrder[], value: Valuation): Position {
  const orders = shape.removed.size === 0 ? all : all.filter((order) => !shape.removed.has(runnerKey(order)));
  switch (shape.type) {
    case 'oneWinner':
      return oneWinner(everyRunner(shape, orders, value), shape);
    case 'severalWinners':
      return severalWinners(everyRunner(shape, orders, value), shape);
    case 'unsupported': {
      // An each-way bet is two bets, and its place half never pays more than its win half.
      const ends = orders.map((order) => range([value(order, won), value(order, lost)]));
      return {
        type: 'unsupported',
        worst: 2 * total(ends.map((end) => end.worst)),
        best: 2 * total(ends.map((end) => end.best)),
      };
    }
    default:
      return banded(shape, orders, value);
  }
}

function matchedValue(kind: MarketKind): Valuation {
  return (order, resultFor) => {
    const result = resultFor(order.averagePriceMatched);
    return order.profits && typeof result === 'string' ? order.profits[result] : settledProfit(kind, order, result);
  };
}

/** What the matched bets make in each outcome. Bets on non-runners are left out. */
export function positionOf(shape: MarketShape, orders: readonly PositionOrder[]): Position {
  return valued(shape, orders, matchedValue(shape.kind));
}

/** The lowest profit from the matched bets and, in each outcome, those unmatched bets that would make it worse. */
export function worstCase(shape: MarketShape, orders: readonly PositionOrder[]): Money {
  const matched = matchedValue(shape.kind);
  return valued(shape, orders, (order, resultFor) => {
    const ifTaken = stakeProfit(shape.kind, order.side, order.sizeRemaining, order.price, resultFor(order.price));
    return matched(order, resultFor) + Math.min(0, ifTaken);
  }).worst;
}

/** The money that the market ties up: its worst case as a positive amount, or zero. */
export function exposure(shape: MarketShape, orders: readonly PositionOrder[]): Money {
  return Math.max(0, -worstCase(shape, orders));
}

/** The matched bets of each runner that has orders. */
export function runnerPositions(
  kind: MarketKind,
  orders: readonly PositionOrder[],
): Map<RunnerKey, KeyedRunner & RunnerPosition> {
  return byRunner(orders, matchedValue(kind));
}

export function runnerPosition(kind: MarketKind, orders: readonly PositionOrder[], runner: RunnerId): RunnerPosition {
  const own = orders.filter((order) => sameRunner(order, runner));
  const { ifWins = 0, ifLoses = 0 } = runnerPositions(kind, own).get(runnerKey(runner)) ?? {};
  return { ifWins, ifLoses };
}

/** Stakes times odds, backs less lays. Above zero a lay closes it, and below zero a back. */
export function netPosition({ ifWins, ifLoses }: RunnerPosition): Money {
  return ifWins - ifLoses;
}

/** Of runners of which exactly one wins, the net position that they all have. It is no position at all. */
export function commonNet(nets: Money[]): Money {
  return nets.length > 1 ? Math.max(0, Math.min(...nets)) + Math.min(0, Math.max(...nets)) : 0;
}

/** How much of a runner's net position the other side of its handicap or goal line has closed. */
export function closedByOtherSide(
  shape: MarketShape,
  held: ReadonlyMap<RunnerKey, KeyedRunner & RunnerPosition>,
  key: RunnerKey,
): Money {
  const runner = held.get(key);
  if (!runner || (shape.type !== 'margin' && shape.type !== 'total')) return 0;
  const line = turningPoint(shape, runner, 0);
  return commonNet([...held.values()].filter((each) => turningPoint(shape, each, 0) === line).map(netPosition));
}

/** A stake as if it had matched in full, to see a position before the tap. */
export function asMatched(
  { selectionId, handicap, side, price, size }: Stake,
  averagePrice: number = price,
): PositionOrder {
  return { selectionId, handicap, side, price, sizeMatched: size, sizeRemaining: 0, averagePriceMatched: averagePrice };
}

/** A stake as if it had just been sent, to see what it would add to the worst case. */
export function asUnmatched({ selectionId, handicap, side, price, size }: Stake): PositionOrder {
  return { selectionId, handicap, side, price, sizeMatched: 0, sizeRemaining: size, averagePriceMatched: 0 };
}

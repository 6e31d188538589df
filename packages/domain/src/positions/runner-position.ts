import { type MarketKind, type RunnerId, type RunnerKey, runnerKey, sameRunner } from '../markets/market.ts';
import { type KeyedRunner, type MarketShape, turningPoint } from '../markets/market-shape.ts';
import { type BetResult, isEachWay, type PlainResult } from '../markets/payoff.ts';
import type { Money } from '../money/units.ts';
import type { Order, Stake } from './order.ts';
import { settledProfit } from './settlement.ts';

/** What the maths reads of an order. A pending bet has its whole size remaining. */
export type PositionOrder = Pick<
  Order,
  | 'selectionId'
  | 'handicap'
  | 'side'
  | 'price'
  | 'sizeMatched'
  | 'sizeRemaining'
  | 'averagePriceMatched'
  | 'bspLiability'
> & {
  /** For several matched bets taken together: what they make, each rounded by itself. */
  profits?: Partial<Record<PlainResult, Money>>;
};

/** What the bets on one runner make by themselves. On a line market, `ifWins` is under every line and `ifLoses` over. */
export interface RunnerPosition {
  ifWins: Money;
  ifLoses: Money;
  /** Only each way. */
  ifPlaced?: Money;
}

export type HeldRunner = KeyedRunner & RunnerPosition;

/** What an order adds to an outcome, given how a bet at a price would end there. */
export type Valuation = (order: PositionOrder, resultFor: (price: number) => BetResult) => Money;

export function matchedValue(kind: MarketKind): Valuation {
  return (order, resultFor) => {
    const result = resultFor(order.averagePriceMatched);
    return (typeof result === 'string' ? order.profits?.[result] : undefined) ?? settledProfit(kind, order, result);
  };
}

/** Each runner's orders added up, in each of the ways that it can end. */
export function byRunner(
  orders: readonly PositionOrder[],
  value: Valuation,
  [wonResult, lostResult, placedResult]: readonly [PlainResult, PlainResult, PlainResult?],
): Map<RunnerKey, HeldRunner> {
  const held = new Map<RunnerKey, HeldRunner>();
  const won = (): BetResult => wonResult;
  const lost = (): BetResult => lostResult;
  for (const order of orders) {
    const { selectionId, handicap } = order;
    const key = runnerKey(order);
    const runner: HeldRunner = held.get(key) ?? { selectionId, handicap, key, ifWins: 0, ifLoses: 0 };
    runner.ifWins += value(order, won);
    runner.ifLoses += value(order, lost);
    if (placedResult) runner.ifPlaced = (runner.ifPlaced ?? 0) + value(order, () => placedResult);
    held.set(key, runner);
  }
  return held;
}

/** The matched bets of each runner that has orders. */
export function runnerPositions(kind: MarketKind, orders: readonly PositionOrder[]): Map<RunnerKey, HeldRunner> {
  return byRunner(orders, matchedValue(kind), ['WON', 'LOST', isEachWay(kind) ? 'PLACED' : undefined]);
}

export function runnerPosition(kind: MarketKind, orders: readonly PositionOrder[], runner: RunnerId): RunnerPosition {
  const own = orders.filter((order) => sameRunner(order, runner));
  const { ifWins = 0, ifLoses = 0, ifPlaced } = runnerPositions(kind, own).get(runnerKey(runner)) ?? {};
  return ifPlaced === undefined ? { ifWins, ifLoses } : { ifWins, ifLoses, ifPlaced };
}

export function lowestResult({ ifWins, ifLoses, ifPlaced = Infinity }: RunnerPosition): Money {
  return Math.min(ifWins, ifLoses, ifPlaced);
}

/** One each-way bet's win and loss never lie more than this many times as far apart as its place and the worse of them. */
const MOST_SWING_PER_PLACE_SWING = 7;

/**
 * Stakes times odds, backs less lays. Above zero a lay closes it, and below zero a back. Each way it falls to zero as a
 * place becomes the worst result, since levelling the other two would then cost more there.
 */
export function netPosition({ ifWins, ifLoses, ifPlaced }: RunnerPosition): Money {
  const swing = ifWins - ifLoses;
  if (ifPlaced === undefined) return swing;
  const most = MOST_SWING_PER_PLACE_SWING * Math.max(0, ifPlaced - Math.min(ifWins, ifLoses));
  return Math.min(most, Math.max(0 - most, swing));
}

/** Of runners of which exactly one wins, the net position that they all have. It is no position at all. */
export function commonNet(nets: Money[]): Money {
  return nets.length > 1 ? Math.max(0, Math.min(...nets)) + Math.min(0, Math.max(...nets)) : 0;
}

/** How much of a runner's net position the other side of its handicap or goal line has closed. */
export function closedByOtherSide(shape: MarketShape, held: ReadonlyMap<RunnerKey, HeldRunner>, key: RunnerKey): Money {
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
export function asUnmatched(stake: Stake & Pick<Order, 'bspLiability'>): PositionOrder {
  const { selectionId, handicap, side, price, size, bspLiability } = stake;
  const order = { selectionId, handicap, side, price, sizeMatched: 0, sizeRemaining: size, averagePriceMatched: 0 };
  return bspLiability ? { ...order, bspLiability } : order;
}

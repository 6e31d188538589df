import {
  asMatched,
  closedByOtherSide,
  commonNet,
  type MarketShape,
  type Money,
  netPosition,
  type PositionOrder,
  type RunnerKey,
  runnerPositions,
  type Side,
  stakesPerBet,
} from '@greenbook/domain';
import { againstEntry } from './bracket.ts';

/** A position on one side of one runner, never below zero. */
export interface Net {
  /** Stakes times odds: how much the result turns on the runner. */
  swing: Money;
  stake: Money;
}

export type NetOf = (key: RunnerKey, side: Side) => Net;

/** The matched bets as they would stand if these unmatched ones matched in full. */
export function withFilled(matched: readonly PositionOrder[], unmatched: readonly PositionOrder[]): PositionOrder[] {
  return [...matched, ...unmatched.map((bet) => asMatched({ ...bet, size: bet.sizeRemaining }))];
}

/**
 * The net position by runner. Where exactly one runner wins, backing all the others closes a back as well as a lay
 * does, so whatever every runner has in common is no position. The same goes for the two sides of a handicap line.
 */
export function netsOf(shape: MarketShape, orders: readonly PositionOrder[]): NetOf {
  const held = runnerPositions(shape.kind, orders);
  const swingOf = (key: RunnerKey) => netPosition(held.get(key) ?? { ifWins: 0, ifLoses: 0 });
  const exhaustive = shape.type === 'oneWinner' && shape.complete && shape.voids !== 'absent';
  const swings = exhaustive
    ? shape.runners.filter(({ key }) => !shape.decided.has(key)).map(({ key }) => swingOf(key))
    : [];
  const commonToAll = commonNet(swings);
  return (key, side) => {
    if (shape.removed.has(key) || shape.decided.has(key)) return { swing: 0, stake: 0 };
    const common = commonToAll + closedByOtherSide(shape, held, key);
    const sign = againstEntry(side);
    const swing = Math.max(0, sign * (swingOf(key) - common));
    return {
      swing,
      stake: common === 0 ? Math.max(0, (-sign * (held.get(key)?.ifLoses ?? 0)) / stakesPerBet(shape.kind)) : 0,
    };
  };
}

export function leastOf(readings: NetOf[]): NetOf {
  return (key, side) => readings.map((netOf) => netOf(key, side)).reduce((a, b) => (b.swing < a.swing ? b : a));
}

import {
  type MarketShape,
  minimumStake,
  type PositionOrder,
  positionOf,
  runnerKey,
  SIDES,
  type Side,
  type StakeRules,
  swingPerStake,
} from '@greenbook/domain';
import { groupBy, sumBy } from 'remeda';
import type { Protection } from '../api/state.ts';
import { type BetRecord, isResting } from '../bets/bet.ts';
import { type Holding, ROUNDING } from './holdings.ts';
import { netsOf, withFilled } from './net.ts';

export interface Guarding {
  shape: MarketShape;
  rules: StakeRules;
  matched: PositionOrder[];
  unmatched: BetRecord[];
  /** Holdings with a stop that is able to fire now. */
  guarded: Holding[];
  /** A rule that is able to fire now will close the whole market before it loses too much, or before the off. */
  guardedByRule: boolean;
}

/** One side of one runner that is open by at least what one valid bet could close. */
interface OpenSide {
  key: string;
  side: Side;
  swing: number;
  least: number;
}

/** A push, or a score between two lines, can still change the result of a position that has no open side. */
export function openSides({ shape, rules, matched }: Pick<Guarding, 'shape' | 'rules' | 'matched'>): OpenSide[] {
  const netOf = netsOf(shape, matched);
  return Object.entries(groupBy(matched, runnerKey)).flatMap(([key, orders]) => {
    const price = Math.min(...orders.map((order) => order.averagePriceMatched || order.price || 200));
    const least = (minimumStake(rules, shape.kind, price) - ROUNDING) * swingPerStake(shape.kind, price);
    return SIDES.map((side) => ({ key, side, least, swing: netOf(key, side).swing })).filter(
      ({ swing }) => swing >= least,
    );
  });
}

/** The weakest protection that any runner of the market has. */
export function protectionOf(guarding: Guarding): Protection {
  const { shape, matched, unmatched, guarded, guardedByRule } = guarding;
  const { worst, ifStands, voids, awaitsStartingPrice } = positionOf(shape, matched);
  const open = openSides(guarding);
  if (awaitsStartingPrice && open.length === 0) return worst >= 0 ? 'cannotLose' : 'exitResting';
  // Runners that can be voided one by one do not cover each other.
  const isOneBook = voids !== 'absent';
  const highest = Math.max(2, ...matched.map((bet) => swingPerStake(shape.kind, bet.averagePriceMatched)));
  if (isOneBook && ifStands.best - ifStands.worst <= ROUNDING * highest) return 'flat';
  if (worst >= 0) return open.length > 0 || (isOneBook && shape.type === 'oneWinner') ? 'cannotLose' : 'flat';
  if (open.length === 0) return 'flat';
  if (guardedByRule) return 'guarded';

  const now = netsOf(shape, matched);
  const isExit = (bet: BetRecord): boolean => now(runnerKey(bet), bet.side).swing === 0 || bet.purpose === 'cashOut';
  const exits = unmatched.filter((bet) => isResting(bet) && isExit(bet));
  const afterExits = exits.length === 0 ? now : netsOf(shape, withFilled(matched, exits));
  const found = open.map(({ key, side, swing, least }): Protection => {
    const stopped = sumBy(guarded, (holding) =>
      holding.key === key && holding.bracket.side === side ? holding.swing : 0,
    );
    if (stopped > 0 && swing - stopped < least) return 'guarded';
    const left = afterExits(key, side);
    // An equal-stake exit leaves a swing, but only a free bet.
    const isCovered = left.swing - stopped < least || (left.stake === 0 && now(key, side).stake > 0);
    return left.swing < swing && isCovered ? 'exitResting' : 'unguarded';
  });
  return (['unguarded', 'exitResting'] as const).find((weak) => found.includes(weak)) ?? 'guarded';
}

import {
  type MarketShape,
  type Money,
  minimumStake,
  positionOf,
  runnerKey,
  type Side,
  type StakeRules,
} from '@greenbook/domain';
import { sumBy, uniqueBy } from 'remeda';
import type { Protection } from '../api/state.ts';
import { type BetRecord, isResting } from '../bets/bet.ts';
import { type Holding, ROUNDING } from './holdings.ts';
import { netsOf, withFilled } from './net.ts';

export interface Guarding {
  shape: MarketShape;
  rules: StakeRules;
  bets: BetRecord[];
  /** Holdings with a stop that is able to fire now. */
  guarded: Holding[];
  /** A rule that is able to fire now will close the whole market before it loses too much, or before the off. */
  guardedByRule: boolean;
}

const SIDES: Side[] = ['BACK', 'LAY'];

/** The weakest protection that any runner of the market has. */
export function protectionOf({ shape, rules, bets, guarded, guardedByRule }: Guarding): Protection {
  const matched = bets.filter((bet) => bet.sizeMatched > 0);
  const { worst, best } = positionOf(shape, matched);
  const highest = Math.max(200, ...matched.map((bet) => (shape.kind === 'LINE' ? 0 : bet.averagePriceMatched)));
  const rounding = (ROUNDING * highest) / 100;
  const keys = uniqueBy(matched, runnerKey).map(runnerKey);
  const now = netsOf(shape, matched);
  // A push, or a score between two lines, can still change the result of a position that is closed.
  const closed = keys.every((key) => SIDES.every((side) => now(key, side).swing <= rounding));
  if (closed || best - worst <= rounding) return 'flat';
  if (guardedByRule) return 'guarded';

  // Less than one valid bet could close is beyond any exit, and does not count against the others.
  const least: Money =
    shape.kind === 'LINE' ? 2 * rules.minStake : (minimumStake(rules, shape.kind, highest) * highest) / 100;
  const isExit = (bet: BetRecord) => now(runnerKey(bet), bet.side).swing === 0 || bet.purpose === 'cashOut';
  const afterExits = netsOf(
    shape,
    withFilled(bets, (bet) => isResting(bet) && isExit(bet)),
  );
  const found = new Set<Protection>();
  for (const key of keys) {
    for (const side of SIDES) {
      const { swing } = now(key, side);
      if (swing === 0) continue;
      const stopped = sumBy(
        guarded.filter(({ plan }) => runnerKey(plan) === key && plan.side === side),
        (holding) => holding.swing,
      );
      const left = afterExits(key, side);
      if (stopped > 0 && swing - stopped < least) found.add('guarded');
      // An equal-stake exit leaves a swing, but only a free bet.
      else if (left.swing < swing && (left.swing - stopped < least || (left.stake === 0 && now(key, side).stake > 0)))
        found.add('exitResting');
      else if (swing >= least) return 'unguarded';
    }
  }
  return found.has('exitResting') ? 'exitResting' : found.has('guarded') ? 'guarded' : 'unguarded';
}

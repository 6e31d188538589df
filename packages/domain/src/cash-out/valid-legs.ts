import { minimumStake } from '../money/currency.ts';
import { fillStake } from '../prices/depth.ts';
import { legFor, type Reach } from './offers.ts';
import type { CashOutInput, CashOutLeg } from './types.ts';

/** The longest run of stakes that the profit ratio refuses is 34, at 1.01. */
const SEARCH = 40;

/** The largest valid leg of at most this stake. */
export function legBelow(input: CashOutInput, reach: Reach, stake: number): CashOutLeg | undefined {
  const { step } = input.rules.sides[reach.side];
  const from = Math.floor(stake / step) * step;
  const { deepest } = fillStake(reach.offers, from);
  if (deepest === undefined) return undefined;
  const minimum = minimumStake(input.rules, input.market.kind, deepest, reach.side);
  for (let size = from; size >= Math.max(from - SEARCH * step, Math.min(from, minimum)); size -= step) {
    const leg = legFor(input, reach, size);
    if (leg !== undefined) return leg;
  }
  return undefined;
}

/** The smallest valid leg of at least this stake. */
export function legAbove(input: CashOutInput, reach: Reach, stake: number): CashOutLeg | undefined {
  const { step } = input.rules.sides[reach.side];
  for (let size = Math.ceil(stake / step) * step, tries = 0; tries < SEARCH; tries++) {
    const leg = legFor(input, reach, size);
    if (leg !== undefined) return leg;
    const { size: matched, deepest } = fillStake(reach.offers, size);
    if (deepest === undefined || matched < size) break;
    size = Math.max(size + step, minimumStake(input.rules, input.market.kind, deepest, reach.side));
  }
  return undefined;
}

export function legsAround(input: CashOutInput, reach: Reach, stake: number): CashOutLeg[] {
  return [legBelow(input, reach, stake), legAbove(input, reach, stake)].filter((leg) => leg !== undefined);
}

/** The leg for this stake rounded to the account's step, if that is valid. */
export function nearestLeg(input: CashOutInput, reach: Reach, stake: number): CashOutLeg | undefined {
  const { step } = input.rules.sides[reach.side];
  return legFor(input, reach, Math.round(stake / step) * step);
}

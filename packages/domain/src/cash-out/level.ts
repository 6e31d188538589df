import { type RunnerId, sameRunner } from '../markets/market.ts';
import { minimumStake } from '../money/currency.ts';
import type { Money } from '../money/units.ts';
import { stakeProfit } from '../positions/settlement.ts';
import { fillStake, stakeForPayout } from '../prices/depth.ts';
import { legFor, type Reach, reachOf } from './offers.ts';
import type { CashOutInput, CashOutLeg, Closing, OpenPart } from './types.ts';

/** How far a runner's profit lies above the level (so it is laid) or below it (so it is backed). */
export interface Gap {
  runner: RunnerId;
  gap: Money;
}

export interface Levelling extends Closing {
  /** The worst outcome afterwards, measured from the level. */
  gain: Money;
}

/** One way to deal with a gap: what is left of it, and what the leg makes when another runner wins. */
interface Option {
  leg: CashOutLeg | undefined;
  gap: Money;
  ifLoses: Money;
}

interface Terms {
  /** No other leg goes with these. */
  alone: boolean;
  /** Some outcome stands at the level itself, with no gap. */
  anchored?: boolean;
}

interface Need extends Gap {
  reach: Reach;
  stake: number;
  short: boolean;
}

/** What a stake rounded to the penny can leave behind, in pennies of stake. It is not an open position. */
export const ROUNDING = 1.5;
/** The longest run of stakes that the profit ratio refuses is 34, at 1.01. */
const SEARCH = 40;

function highestMatched({ orders }: CashOutInput, runner: RunnerId): number {
  return orders.reduce(
    (most, order) => (sameRunner(order, runner) ? Math.max(most, order.averagePriceMatched) : most),
    200,
  );
}

function withinRounding(input: CashOutInput, { runner, reach }: Need, gap: Money, leg?: CashOutLeg): boolean {
  return (
    Math.abs(gap) * 100 <= ROUNDING * (leg?.deepestPrice ?? reach.offers.prices[0] ?? highestMatched(input, runner))
  );
}

function validBelow(input: CashOutInput, { reach, stake }: Need): CashOutLeg | undefined {
  const from = Math.floor(stake);
  const { deepest } = fillStake(reach.offers, from);
  if (deepest === undefined) return undefined;
  const least = Math.max(from - SEARCH, Math.min(from, minimumStake(input.rules, input.market.kind, deepest)));
  for (let size = from; size >= least; size--) {
    const leg = legFor(input, reach, size);
    if (leg !== undefined) return leg;
  }
  return undefined;
}

function validAbove(input: CashOutInput, { reach, stake }: Need): CashOutLeg | undefined {
  for (let size = Math.ceil(stake), tries = 0; tries < SEARCH; tries++) {
    const leg = legFor(input, reach, size);
    if (leg !== undefined) return leg;
    const { size: matched, deepest } = fillStake(reach.offers, size);
    if (deepest === undefined || matched < size) break;
    size = Math.max(size + 1, minimumStake(input.rules, input.market.kind, deepest));
  }
  return undefined;
}

/** No bet, and the nearest valid stake on each side of the exact one: from the lowest profit on this runner to the highest. */
function optionsFor(input: CashOutInput, need: Need): Option[] {
  const options: Option[] = [{ leg: undefined, gap: need.gap, ifLoses: 0 }];
  for (const leg of [validBelow(input, need), validAbove(input, need)]) {
    if (leg === undefined) continue;
    const ifWins = stakeProfit('ODDS', leg.side, leg.size, leg.averagePrice, 'WON');
    const ifLoses = leg.side === 'LAY' ? leg.size : -leg.size;
    options.push({ leg, gap: need.gap + ifWins - ifLoses, ifLoses });
  }
  return need.gap > 0 ? options.reverse() : options;
}

/**
 * The worst outcome is the lowest gap plus what every leg makes by losing, and raising a runner's gap always costs
 * the others. So only the lowest runner is ever worth raising, and the best choice lies along that path.
 */
function bestOptions(options: Option[][], anchored: boolean): { chosen: Option[]; gain: Money } {
  const current = options.map((each) => each.shift() as Option);
  let shared = current.reduce((sum, option) => sum + option.ifLoses, 0);
  let best = { chosen: current, gain: -Infinity };
  for (;;) {
    let lowest = -1;
    let floor = anchored ? 0 : Infinity;
    for (let i = 0; i < current.length; i++) {
      const { gap } = current[i] as Option;
      if (gap >= floor) continue;
      lowest = i;
      floor = gap;
    }
    if (shared + floor > best.gain) best = { chosen: current.slice(), gain: shared + floor };
    const next = options[lowest]?.shift();
    if (next === undefined) return best;
    shared += next.ifLoses - (current[lowest] as Option).ifLoses;
    current[lowest] = next;
  }
}

function openPart(input: CashOutInput, need: Need, { gap, leg }: Option): OpenPart[] {
  if (withinRounding(input, need, gap, leg)) return [];
  const valid = legFor(input, need.reach, Math.round(need.stake)) !== undefined;
  const reason = need.short ? 'noMoney' : valid ? 'noGain' : 'tooSmall';
  return [{ selectionId: need.runner.selectionId, handicap: need.runner.handicap, reason, swing: Math.abs(gap) }];
}

/** Brings each runner to the level, through the depth. */
export function levelOut(input: CashOutInput, gaps: Gap[], { alone, anchored = true }: Terms): Levelling {
  const needs = gaps.map(({ runner, gap }): Need => {
    const reach = reachOf(input, runner, gap > 0 ? 'LAY' : 'BACK', alone);
    return { runner, gap, reach, ...stakeForPayout(reach.offers, Math.abs(gap)) };
  });
  const { chosen, gain } = bestOptions(
    needs.map((need) => optionsFor(input, need)),
    anchored,
  );
  const legs = chosen.flatMap((option) => option.leg ?? []);
  const open = needs.flatMap((need, i) => openPart(input, need, chosen[i] as Option));
  return { legs, open, gain, swing: gaps.reduce((sum, { gap }) => sum + Math.abs(gap), 0) };
}

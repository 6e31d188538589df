import { firstBy } from 'remeda';
import { type RunnerId, sameRunner } from '../markets/market.ts';
import { stakeProfit } from '../markets/payoff.ts';
import { minimumStake } from '../money/currency.ts';
import type { Money } from '../money/units.ts';
import { stakeForPayout } from '../prices/depth.ts';
import { type Reach, reachOf } from './offers.ts';
import { twoBetCloses } from './remainder.ts';
import type { CashOutLeg, Closing, OpenPart, Pricing } from './types.ts';
import { legsAround } from './valid-legs.ts';

/** How far a runner's profit lies above the level (so it is laid) or below it (so it is backed). */
export interface Gap {
  runner: RunnerId;
  gap: Money;
}

export interface Levelling extends Closing {
  /** The worst outcome afterwards, measured from the level. */
  gain: Money;
}

/** One way to deal with a gap: what is left of it, and what the legs make when another runner wins. */
interface Option {
  legs: CashOutLeg[];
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

function highestMatched({ orders }: Pricing, runner: RunnerId): number {
  return orders.reduce(
    (most, order) => (sameRunner(order, runner) ? Math.max(most, order.averagePriceMatched) : most),
    200,
  );
}

function optionOf(gap: Money, legs: CashOutLeg[]): Option {
  const option = { legs, gap, ifLoses: 0 };
  for (const { side, size, averagePrice } of legs) {
    const ifLoses = side === 'LAY' ? size : -size;
    option.gap += stakeProfit('ODDS', side, size, averagePrice, 'WON') - ifLoses;
    option.ifLoses += ifLoses;
  }
  return option;
}

function worstOf({ gap, ifLoses }: Option): Money {
  return ifLoses + Math.min(0, gap);
}

/**
 * No bet, the nearest valid stake on each side of the exact one, and two bets where the exact one is under the minimum
 * and they beat the rest: from the lowest profit on this runner to the highest.
 */
function optionsFor(input: Pricing, { gap, reach, stake }: Need, alone: boolean): Option[] {
  const around = legsAround(input, reach, stake);
  const options = [optionOf(gap, []), ...around.map((leg) => optionOf(gap, [leg]))];
  if (gap > 0) options.reverse();
  if (!input.twoBets || stake <= ROUNDING || around.some((leg) => leg.size <= stake + ROUNDING)) return options;
  const pairs = twoBetCloses(input, reach, Math.abs(gap), alone).map((legs) => optionOf(gap, legs));
  const pair = firstBy(pairs, [worstOf, 'desc']);
  if (pair === undefined || options.some((option) => worstOf(option) >= worstOf(pair))) return options;
  const others = options.filter((option) => option.gap > pair.gap || option.ifLoses > pair.ifLoses);
  return [...others, pair].sort((a, b) => a.gap - b.gap);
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

function openPart(input: Pricing, { runner, reach, short }: Need, { gap, legs }: Option): OpenPart[] {
  const offered = legs.at(-1)?.deepestPrice ?? reach.offers.prices[0];
  const swing = Math.abs(gap);
  if (swing * 100 <= ROUNDING * (offered ?? highestMatched(input, runner))) return [];
  const price = offered ?? reach.limit;
  const side = gap > 0 ? 'LAY' : 'BACK';
  const tooSmall = price !== undefined && swing * 100 < price * minimumStake(input.rules, 'ODDS', price, side);
  const reason = tooSmall ? 'tooSmall' : short ? 'noMoney' : 'noGain';
  return [{ selectionId: runner.selectionId, handicap: runner.handicap, reason, swing }];
}

/** Brings each runner to the level, through the depth. */
export function levelOut(input: Pricing, gaps: Gap[], { alone, anchored = true }: Terms): Levelling {
  const needs = gaps.map(({ runner, gap }): Need => {
    const reach = reachOf(input, runner, gap > 0 ? 'LAY' : 'BACK', alone);
    return { runner, gap, reach, ...stakeForPayout(reach.offers, Math.abs(gap)) };
  });
  const { chosen, gain } = bestOptions(
    needs.map((need) => optionsFor(input, need, alone)),
    anchored,
  );
  const legs = chosen.flatMap((option) => option.legs);
  const open = needs.flatMap((need, i) => openPart(input, need, chosen[i] as Option));
  return { legs, open, gain, swing: gaps.reduce((sum, { gap }) => sum + Math.abs(gap), 0) };
}

import { unique } from 'remeda';
import { runnerKey } from '../markets/market.ts';
import type { MarketShape } from '../markets/market-shape.ts';
import type { Money } from '../money/units.ts';
import type { Levels } from '../prices/book.ts';
import { stakeForPayout } from '../prices/depth.ts';
import { type Gap, levelOut, ROUNDING } from './level.ts';
import { reachOf } from './offers.ts';
import type { CashOutInput, Chosen } from './types.ts';

/** A runner's profit, with its offers on each side once they have been asked for. */
interface Standing extends Gap {
  BACK?: Levels;
  LAY?: Levels;
}

/** What a level pays before any stake is rounded. It is cheap, and spares a long field the full working of every level. */
function estimate(input: CashOutInput, field: Standing[], level: Money, maxLegs: number): number {
  const others = field.filter(({ gap }) => gap !== level);
  let profit = level;
  let legs = 0;
  for (const standing of others) {
    const side = standing.gap > level ? 'LAY' : 'BACK';
    const offers =
      others.length === 1
        ? reachOf(input, standing.runner, side, true).offers
        : (standing[side] ??= reachOf(input, standing.runner, side, false).offers);
    const { stake } = stakeForPayout(offers, Math.abs(standing.gap - level));
    if (stake > ROUNDING && ++legs > maxLegs) return -Infinity;
    profit += side === 'LAY' ? stake : -stake;
  }
  return profit;
}

/**
 * Tries each runner's profit as the level, the most promising first. Closing each runner by itself is the level of a
 * runner with no bets, and it keeps a tie unless it leaves more open.
 */
export function bestLevel(input: CashOutInput, shape: MarketShape & { type: 'oneWinner' }, nets: Gap[]): Chosen {
  const held = new Set(nets.map((net) => runnerKey(net.runner)));
  const unbacked = shape.runners.filter(({ key }) => !held.has(key) && !shape.decided.has(key));
  const field: Standing[] = [...nets.map((net) => ({ ...net })), ...unbacked.map((runner) => ({ runner, gap: 0 }))];
  const anchored = unbacked.length > 0 || nets.length === 0 || !shape.complete;
  let best = levelOut(input, nets, { alone: nets.length === 1, anchored });
  let method: Chosen['method'] = 'perRunner';

  const candidates = (shape.complete ? unique(nets.map((net) => net.gap)) : [])
    .map((level) => ({ level, promise: estimate(input, field, level, nets.length) }))
    .filter(({ promise }) => promise > -Infinity)
    .sort((a, b) => b.promise - a.promise);
  for (const { level, promise } of candidates) {
    // A level that is already met needs no bets, and so can beat its estimate by the rounding on each runner.
    if (promise + (best.open.length > 0 ? ROUNDING * field.length : 0) < best.gain) break;
    const gaps = field.filter(({ gap }) => gap !== level).map(({ runner, gap }) => ({ runner, gap: gap - level }));
    const tried = levelOut(input, gaps, { alone: gaps.length === 1 });
    const gain = tried.gain + level;
    const better = gain > best.gain || (gain === best.gain && tried.open.length < best.open.length);
    if (!better || tried.legs.length > nets.length) continue;
    best = { ...tried, gain };
    method = 'level';
  }
  return { method, legs: best.legs, open: best.open, swing: best.swing };
}

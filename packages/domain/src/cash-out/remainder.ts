import { type Money, opposite } from '../money/units.ts';
import { stakeForPayout } from '../prices/depth.ts';
import { type Reach, reachOf } from './offers.ts';
import type { CashOutInput, CashOutLeg } from './types.ts';
import { legAbove, legsAround } from './valid-legs.ts';

function payoutOf({ size, averagePrice }: CashOutLeg): number {
  return (size * averagePrice) / 100;
}

/**
 * Ways to close a swing too small for one bet: a minimum bet the wrong way, then a larger one that closes both. Should
 * the second miss, what is left is then large enough to close by itself.
 */
export function twoBetCloses(input: CashOutInput, closing: Reach, swing: Money, alone: boolean): CashOutLeg[][] {
  const widening = reachOf(input, closing.runner, opposite(closing.side), alone);
  const least = legAbove(input, widening, 1);
  if (least === undefined) return [];
  const { stake } = stakeForPayout(closing.offers, swing + payoutOf(least));
  return legsAround(input, closing, stake).flatMap((second) => {
    // Where the closing side has the higher minimum or goes in steps, the first bet is the one to fit.
    const fitted = legsAround(input, widening, stakeForPayout(widening.offers, payoutOf(second) - swing).stake);
    return [least, ...fitted].map((first) => [first, { ...second, follows: true }]);
  });
}

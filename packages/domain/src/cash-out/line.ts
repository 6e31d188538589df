import type { Money } from '../money/units.ts';
import type { Gap } from './level.ts';
import { reachOf } from './offers.ts';
import type { CashOutInput, CashOutLeg, Closing } from './types.ts';

/**
 * An equal opposite stake. The exchange does not say at which line a bet matched, so each line is its own order, with
 * no slippage; money too little to be an order joins the next line's.
 */
export function closeLine(input: CashOutInput, { runner, gap }: Gap): Closing {
  const { selectionId, handicap } = runner;
  const { side, offers } = reachOf(input, runner, gap > 0 ? 'LAY' : 'BACK', false);
  const { least: minStake, step } = input.rules.sides[side];
  const legs: CashOutLeg[] = [];
  let left = Math.round(Math.abs(gap) / 2);
  let available = 0;
  offers.prices.forEach((price, i) => {
    available += offers.sizes[i] as Money;
    // A remainder under the minimum could not be placed, so this order leaves enough for the next, if there is one.
    const spare = i + 1 < offers.prices.length && left >= minStake ? minStake : 0;
    const size = Math.floor((available >= left ? left : Math.min(available, left - spare)) / step) * step;
    if (size < minStake) return;
    legs.push({ selectionId, handicap, side, price, size, averagePrice: price, deepestPrice: price });
    left -= size;
    available -= size;
  });
  const reason = left < minStake ? 'tooSmall' : 'noMoney';
  return { legs, open: left === 0 ? [] : [{ selectionId, handicap, reason, swing: 2 * left }], swing: Math.abs(gap) };
}

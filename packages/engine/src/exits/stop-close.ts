import { addTicks, type CashOutPlan, opposite, type Price, sameRunner, swingPerStake } from '@greenbook/domain';
import { sumBy } from 'remeda';
import { type BetRecord, isCloser, isResting } from '../bets/bet.ts';
import type { Moment, Sized } from '../closing/closer.ts';
import { overshoots, payoutOf, planShare, pricingOf, type Share } from '../closing/plan-close.ts';
import { againstEntry } from './bracket.ts';
import type { Holding } from './holdings.ts';

/** Some of one runner's stops, all on one side. */
export type StopHoldings = [Holding, ...Holding[]];

function shareOf(holdings: StopHoldings): Share {
  const { selectionId, handicap, side } = holdings[0].bracket;
  const [stake, swing] = [sumBy(holdings, ({ open }) => open), sumBy(holdings, (holding) => holding.swing)];
  return { selectionId, handicap, side, stake, swing };
}

/** One order for all these stops, within `slippageTicks` of the fair price. With `rests`, as if there were no end of money. */
export function planStops(
  moment: Moment,
  holdings: StopHoldings,
  fair: Price,
  slippageTicks: number,
  rests = false,
): CashOutPlan {
  const share = shareOf(holdings);
  const price = addTicks(moment.market.ladder, fair, slippageTicks * againstEntry(share.side));
  const planFor = (swing: number): CashOutPlan =>
    planShare({ ...pricingOf(moment, moment), slippageTicks }, { ...share, swing }, { price, rests });
  const nearest = planFor(share.swing);
  if (!overshoots(moment, nearest, share)) return nearest;
  const { step } = moment.account.stakeRules.sides[opposite(share.side)];
  const below = planFor(Math.max(0, share.swing - Math.ceil(step * swingPerStake(moment.market.kind, fair))));
  return overshoots(moment, below, share) ? { ...below, legs: [] } : below;
}

/** Whether some valid bet at this price would better these stops' position. What none can counts as closed. */
export function canClose(moment: Moment, holdings: StopHoldings, price: Price): boolean {
  const { side, swing } = shareOf(holdings);
  const { least, step } = moment.account.stakeRules.sides[opposite(side)];
  // A plan is dear on the price path, and a stake over the minimum always has one.
  const isOverMinimum = swing / swingPerStake(moment.market.kind, price) >= least + step;
  return isOverMinimum || planStops(moment, holdings, price, 0, true).legs.length > 0;
}

/**
 * The bets that could close these stops' position, or add to it, while they do. `netSwing` is the runner's whole position:
 * the trader's own exits stay only if what the stops leave of it has room for them.
 */
export function rivalsOf(
  holdings: StopHoldings,
  unmatched: BetRecord[],
  netSwing: number,
  odds: (bet: BetRecord) => number,
): (bet: BetRecord) => boolean {
  const share = shareOf(holdings);
  const ids = new Set(holdings.map(({ bracket }) => bracket.id));
  const isOwnExit = (bet: BetRecord): boolean =>
    bet.side === opposite(share.side) && sameRunner(bet, share) && bet.purpose !== 'offset';
  const ownExits = sumBy(unmatched.filter(isOwnExit), (bet) => bet.sizeRemaining * odds(bet));
  const hasRoom = ownExits <= netSwing - share.swing;
  return (bet) => {
    if (!sameRunner(bet, share)) return bet.purpose === 'cashOut';
    if (isCloser(bet) || bet.purpose === 'stop' || ids.has(bet.parentId ?? '')) return true;
    return ids.has(bet.orderRef ?? '') ? isResting(bet) : isOwnExit(bet) && !hasRoom;
  };
}

/** Each stop is closed by the same share, so that a part fill leaves each guarding the rest. */
export function stopLineage(moment: Moment, holdings: StopHoldings, plan: CashOutPlan): Sized['lineage'] {
  const stake = sumBy(plan.legs, (leg) => leg.size);
  const closed = plan.status === 'full' ? 1 : Math.min(1, payoutOf(moment, plan.legs) / shareOf(holdings).swing);
  const covers = Object.fromEntries(holdings.map(({ bracket, open }) => [bracket.id, (open * closed) / stake]));
  return { purpose: 'stop', covers };
}

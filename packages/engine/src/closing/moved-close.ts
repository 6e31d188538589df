import {
  type CashOutInput,
  type CashOutPlan,
  isEachWay,
  type MarketKind,
  opposite,
  type PositionOrder,
  type Price,
  planCashOut,
  swingPerStake,
} from '@greenbook/domain';
import type { BetRecord } from '../bets/bet.ts';
import { swingOn } from './outgrown.ts';
import { payoutOf, planShare, type Share } from './plan-close.ts';

/** A closing bet, and its market's matched bets, at one time. */
interface Standing {
  bet: BetRecord;
  matched: PositionOrder[];
}

/** What a closing bet that is being moved has left to close, after whatever has matched since the move began. */
export function shareLeft(kind: MarketKind, atFirst: Standing, now: Standing): Share {
  const { bet } = atFirst;
  const { sizeMatched, averagePriceMatched } = now.bet;
  // What the trader had cancelled of it stays cancelled, and what was voided may have another exit by now.
  const meant = now.bet.size - bet.sizeCancelled - now.bet.sizeVoided;
  const meantSwing = meant * swingPerStake(kind, bet.sizedAt ?? bet.price);
  const own =
    meant === sizeMatched ? 0 : Math.max(0, meantSwing - sizeMatched * swingPerStake(kind, averagePriceMatched));

  const heldWithout = (standing: Standing): number =>
    (swingOn(kind, standing.matched, bet) - swingOn(kind, [standing.bet], bet)) * (bet.side === 'LAY' ? 1 : -1);
  // An offset or a stop has only its own entries to close, so the rest of the runner's position may shrink first.
  const spare = bet.covers ? Math.max(0, heldWithout(atFirst) - meantSwing) : 0;
  const closedOtherwise = Math.max(0, heldWithout(atFirst) - heldWithout(now) - spare);
  // A hedge that was raised to the minimum stake stands for more than there is.
  const most = bet.purpose === 'hedge' ? heldWithout(now) - (meantSwing - own) : Infinity;
  const swing = Math.max(0, Math.min(most, own - closedOtherwise));
  const stake = swing === 0 ? 0 : ((meant - sizeMatched) * swing) / own;
  return { ...bet, side: opposite(bet.side), stake, swing: Math.round(swing) };
}

/** The bet that closes this share at another price, and waits there for what is not on offer. */
export function planMove(asked: CashOutInput, share: Share, price: Price): CashOutPlan {
  const pricing = { ...asked, slippageTicks: Infinity };
  const limit = { price, rests: true };
  const plan = planShare(pricing, share, limit);
  if (!isEachWay(pricing.market.kind)) return plan;
  // The best each-way stake also turns on the place result, which a share does not carry.
  const whole = planCashOut({
    ...pricing,
    runner: share,
    limitFor: (_, side) => (side === share.side ? undefined : limit),
  });
  return whole.legs.length > 0 && payoutOf(pricing, whole.legs) < payoutOf(pricing, plan.legs) ? whole : plan;
}

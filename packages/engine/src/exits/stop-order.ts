import { asMatched, type CashOutLeg, planCashOut, sameRunner } from '@greenbook/domain';
import { sumBy } from 'remeda';
import { type BetRecord, isResting } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import type { Tradable } from '../markets/conditions.ts';
import { type Holding, ROUNDING } from './holdings.ts';
import type { ExitPlan } from './plan.ts';

export type StopOrder = { legs: CashOutLeg[]; coverRatio: number } | { obstacle: 'tooSmall' | 'noMoney' };

/** The trader's own money on the runner, which is no market to close in. */
export function restingOn({ ledger }: Core, plan: ExitPlan): BetRecord[] {
  return ledger.inMarket(plan.marketId).filter((bet) => isResting(bet) && sameRunner(bet, plan));
}

/** The bets that level one plan's share of a runner, priced through the depth within the stop's slippage. */
export function stopOrder(core: Core, { market, book }: Tradable, holding: Holding): StopOrder {
  const { plan, open, swing, entry } = holding;
  const isLine = market.kind === 'LINE';
  const size = Math.round(open);
  const share = asMatched(
    { ...plan, price: Math.round(entry.price), size },
    isLine ? entry.price : (swing * 100) / size,
  );
  const slippageTicks = core.policy.stopSlippageTicks;
  const {
    legs,
    status,
    open: left,
  } = planCashOut({
    ...{ market, book, runner: plan, slippageTicks, maxTicksFromBest: slippageTicks },
    orders: [share],
    resting: restingOn(core, plan),
    rules: core.parts.account.stakeRules,
  });
  if (legs.length === 0) return { obstacle: left[0]?.reason === 'noMoney' ? 'noMoney' : 'tooSmall' };
  const stake = sumBy(legs, (leg) => leg.size);
  const closes = isLine ? 2 * stake : sumBy(legs, (leg) => (leg.size * leg.averagePrice) / 100);
  // Raised to the minimum, a stake can be the better bet, but a stop may not close more than there is.
  if (stake > size && closes * (1 - ROUNDING / stake) > swing) return { obstacle: 'tooSmall' };
  return { legs, coverRatio: (open * (status === 'full' ? 1 : Math.min(1, closes / swing))) / stake };
}

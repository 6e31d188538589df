import {
  afterCommission,
  asMatched,
  type CashOutInput,
  type CashOutLeg,
  type CashOutPlan,
  commissionRate,
  completeDutch,
  isEachWay,
  LEAST_WIN_FACTOR,
  type Market,
  type MarketBook,
  type Money,
  marketShape,
  netPosition,
  opposite,
  type PositionOrder,
  type PriceLimit,
  planCashOut,
  positionOf,
  priceOfSwing,
  type RunnerId,
  runnerPosition,
  type Side,
  sameRunner,
  swingPerStake,
  withProjected,
} from '@greenbook/domain';
import { pick, sumBy } from 'remeda';
import type { CloseGoal, ShownTerms } from '../api/commands.ts';
import type { Policy } from '../api/policy.ts';
import type { Bet, Dutch, MarketTrading } from '../api/state.ts';
import { isResting } from '../bets/bet.ts';
import { ROUNDING } from '../exits/holdings.ts';
import type { Account } from '../ports/index.ts';

export type LimitFor = NonNullable<CashOutInput['limitFor']>;

export interface ClosePlan extends CashOutPlan {
  /** The share of the position that the legs close. A minimum stake can make it more than was asked. */
  sharePercent: number;
}

export interface CloseInput {
  market: Market;
  book: MarketBook;
  account: Account;
  policy: Pick<Policy, 'cashOutSlippageTicks'>;
  trading: Pick<MarketTrading, 'matched' | 'unmatched' | 'bets' | 'dutches'> | undefined;
}

/** What the engine knows better than a screen, and the terms that it is held to. */
export interface Held {
  /** The trader's own money in the book. */
  resting?: PositionOrder[];
  limitFor?: LimitFor;
}

/** What every close is priced on. A bet that the exchange has yet to accept is not in its book. */
export function pricingOf({ market, book, account, policy, trading }: CloseInput, held: Held = {}): CashOutInput {
  return {
    ...{ market, book, limitFor: held.limitFor },
    orders: withProjected(trading?.matched ?? [], book),
    resting: held.resting ?? trading?.unmatched.filter(isResting) ?? [],
    rules: account.stakeRules,
    discountPercent: account.discountPercent,
    slippageTicks: policy.cashOutSlippageTicks,
  };
}

function netOn({ market, orders }: Pick<CashOutInput, 'market' | 'orders'>, runner: RunnerId): Money {
  return netPosition(runnerPosition(market.kind, orders, runner));
}

/** What some legs pay out, which is how much of a position they close. */
export function payoutOf({ market }: Pick<CashOutInput, 'market'>, legs: readonly CashOutLeg[]): number {
  return sumBy(legs, (leg) => leg.size * swingPerStake(market.kind, leg.averagePrice));
}

/** Two bets for a remainder are sent only if the trader has seen them. Otherwise it counts as closed. */
export function hasMoreThanRemainder({ legs }: CashOutPlan): boolean {
  return legs.length > 0 && !legs.some(({ follows }) => follows);
}

/** Part of one runner's position: a stake on a side, and the `swing` between its two results. */
export interface Share extends RunnerId {
  side: Side;
  stake: number;
  swing: Money;
}

/** Whether the plan closes more than the share, as a stake raised to a valid one can. */
export function overshoots(input: Pick<CashOutInput, 'market'>, { legs }: CashOutPlan, share: Share): boolean {
  const stake = sumBy(legs, (leg) => leg.size);
  return stake > Math.round(share.stake) && payoutOf(input, legs) * (1 - ROUNDING / stake) > share.swing;
}

/** Closes that part alone, with bets on one side only. */
export function planShare(pricing: CashOutInput, share: Share, limit: PriceLimit): CashOutPlan {
  const size = Math.max(1, Math.round(share.stake));
  const price = priceOfSwing(pricing.market.kind, size, share.swing);
  return planCashOut({
    ...pricing,
    runner: share,
    orders: [asMatched({ ...share, price: Math.round(price), size }, price)],
    limitFor: (_, side) => (side === opposite(share.side) ? limit : undefined),
  });
}

export function dutchBets<B extends Bet>({ orderRefs }: Dutch, bets: readonly B[]): B[] {
  return bets.filter(({ orderRef = '' }) => orderRefs.includes(orderRef));
}

/** A non-runner cuts the legs that have matched, so the rest are topped up to the smaller payout. */
function reductionSince({ removed }: Dutch, book: MarketBook): number {
  return book.runners.reduce((share, { key, status, adjustmentFactor = 0 }) => {
    const cuts = status.startsWith('REMOVED') && !removed.includes(key) && adjustmentFactor >= LEAST_WIN_FACTOR;
    return cuts ? share * (1 - adjustmentFactor / 100) : share;
  }, 1);
}

function planCompletion(pricing: CashOutInput, dutch: Dutch | undefined, bets: readonly Bet[]): CashOutPlan {
  const { market, book, orders, discountPercent } = pricing;
  const meant = dutch?.legs.map((leg) => ({ ...leg, price: leg.price * reductionSince(dutch, book) })) ?? [];
  const { legs, short } = completeDutch(pricing, meant, dutch ? dutchBets(dutch, bets) : []);
  const shape = marketShape(market, book);
  const before = positionOf(shape, orders);
  const after = positionOf(shape, [...orders, ...legs.map((leg) => asMatched(leg, leg.averagePrice))]);
  const status = legs.length > 0 ? (short.length > 0 ? 'partial' : 'full') : short.length > 0 ? 'none' : 'flat';
  return {
    ...{ status, legs, before, after },
    method: 'perRunner',
    open: short.map((part) => ({ ...part, swing: 0 })),
    remainders: [],
    closedPercent: short.length > 0 ? 0 : 100,
    profit: after.ifStands.worst,
    profitAfterCommission: afterCommission(after.ifStands.worst, commissionRate(market, discountPercent)),
    raisesWorstCase: after.worst < before.worst,
  };
}

function planGoal(pricing: CashOutInput, goal: CloseGoal, trading: CloseInput['trading']): CashOutPlan {
  switch (goal.type) {
    case 'cashOut':
      return planCashOut({ ...pricing, runner: goal.runner, percent: goal.percent });
    case 'hedge': {
      const closing = netOn(pricing, goal.runner) > 0 ? 'LAY' : 'BACK';
      const limitFor: LimitFor = (runner, side) =>
        side === closing && (!pricing.limitFor || pricing.limitFor(runner, side))
          ? { price: goal.price, rests: true }
          : undefined;
      return planCashOut({ ...pricing, runner: goal.runner, limitFor });
    }
    case 'completeDutch':
      return planCompletion(
        pricing,
        trading?.dutches.find(({ id }) => id === goal.dutchId),
        trading?.bets ?? [],
      );
  }
}

function shareClosed(
  pricing: CashOutInput,
  goal: CloseGoal,
  { legs, before: { ifStands: before }, after: { ifStands: after }, closedPercent, open, remainders }: CashOutPlan,
): number {
  if (legs.length === 0) return 0;
  if (goal.type !== 'cashOut' || (goal.percent ?? 100) === 100) return closedPercent;
  // A full each-way close leaves a swing, so the swing closed is no measure of the share.
  if (isEachWay(pricing.market.kind) && open.length + remainders.length === 0) return goal.percent ?? 100;
  const only = legs.every((leg) => sameRunner(leg, legs[0] as CashOutLeg)) ? legs[0] : undefined;
  const runner = goal.runner ?? (pricing.orders.every((order) => only && sameRunner(order, only)) ? only : undefined);
  if (!runner) return Math.round(100 - (100 * (after.best - after.worst)) / (before.best - before.worst || 1));
  const closed = sumBy(legs, (leg) => payoutOf(pricing, [leg]) * (leg.side === 'LAY' ? 1 : -1));
  return Math.round((100 * closed) / netOn(pricing, runner));
}

/** The bets that a close would send on the book as it stands. The figure on screen and the orders both come from here. */
export function planClose(input: CloseInput, goal: CloseGoal, held?: Held): ClosePlan {
  const pricing = pricingOf(input, held);
  const plan = planGoal(pricing, goal, input.trading);
  return { ...plan, sharePercent: shareClosed(pricing, goal, plan) };
}

/** The terms to send with a close. Take them at touch-down. */
export function shownTerms({ legs, profit }: Pick<ClosePlan, 'legs' | 'profit'>, marketVersion: number): ShownTerms {
  // Each leg as if its prices all slipped as far as its limit allows the last one, and a penny for its rounding.
  const slippage = sumBy(legs, (leg) => Math.ceil((leg.size * Math.abs(leg.price - leg.deepestPrice)) / 100) + 1);
  const limits = legs.map(pick(['selectionId', 'handicap', 'side', 'price', 'size']));
  return { marketVersion, profit, leastProfit: profit - slippage, legs: limits };
}

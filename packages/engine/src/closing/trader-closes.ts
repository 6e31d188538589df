import {
  type CashOutPlan,
  isOnLadder,
  marketShape,
  type Price,
  priceAt,
  priceIsLine,
  type RunnerId,
  sameRunner,
} from '@greenbook/domain';
import { isDeepEqual, mapValues, sumBy } from 'remeda';
import type { CloseGoal, CloseIntent } from '../api/commands.ts';
import type { ActionResult, CloseResult, Confirm, Refusal } from '../api/results.ts';
import { type BetRecord, isCloser, lineageOf } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import { describeProfit, describeProviso } from '../explain.ts';
import { limitRefusal } from '../gate/limits.ts';
import { confirm, oneClickConfirm, type Trader } from '../gate/one-click.ts';
import { orderOptions } from '../gate/options.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import type { Tradable } from '../markets/reason.ts';
import { DONE, refusal, resultOf } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Closer, Moment, Sized } from './closer.ts';
import type { Dutches } from './dutches.ts';
import { planMove, shareLeft } from './moved-close.ts';
import {
  type ClosePlan,
  dutchBets,
  hasMoreThanRemainder,
  type LimitFor,
  overshoots,
  planClose,
  pricingOf,
  shownTerms,
} from './plan-close.ts';
import { describeOpen, type Receipts } from './receipts.ts';

const PURPOSES = { cashOut: 'cashOut', hedge: 'hedge', completeDutch: 'dutch' } as const;

interface TraderClosesParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  closer: Closer;
  receipts: Receipts;
  dutches: Dutches;
  trader(): Trader;
}

const runnerOf = (goal: CloseGoal): RunnerId | undefined => ('runner' in goal ? goal.runner : undefined);

/** The closes that the trader asks for. Each is held to the terms that were on screen. */
export class TraderCloses {
  private readonly parts: TraderClosesParts;
  private readonly running = new Set<CloseIntent & { result: Promise<CloseResult> }>();

  constructor(parts: TraderClosesParts) {
    this.parts = parts;
  }

  close(intent: CloseIntent): CloseResult | Promise<CloseResult> {
    const { marketId, goal } = intent;
    const same = [...this.running].find((each) => each.marketId === marketId && isDeepEqual(each.goal, goal));
    if (same) return same.result;
    if (this.parts.closer.closing(marketId, runnerOf(goal)).length > 0) return refusal('CLOSE_UNDER_WAY');
    const hold = this.goalRefusal(intent) ?? this.slipNeeded(intent);
    if (hold) return hold;
    const run = { ...intent, result: this.run(intent).finally(() => this.running.delete(run)) };
    this.running.add(run);
    return run.result;
  }

  /** A bet that levels a position does so at one price only, so at another it is a new close of what it had left to do. */
  async move(bet: BetRecord, price: Price, marketVersion: number): Promise<ActionResult> {
    const { blotter, closer, receipts } = this.parts;
    const { marketId, persistence } = bet;
    const atFirst = { bet, matched: blotter.matched(marketId) };
    const earlier = receipts.attemptWith(bet);
    const ending = await closer.close({
      ...{ marketId, marketVersion, persistence },
      runner: bet,
      by: 'trader',
      size: (moment): Sized | Refusal => {
        const now = { bet: blotter.get(bet.id) ?? bet, matched: blotter.matched(marketId) };
        const share = shareLeft(moment.market.kind, atFirst, now);
        const { stake } = share;
        const plan = planMove(pricingOf(moment, moment), share, price);
        const newStake = sumBy(plan.legs, (leg) => leg.size);
        if (newStake === 0) return refusal(stake === 0 ? 'BET_TAKEN_OR_LAPSED' : 'TOO_SMALL_TO_MOVE');
        // An offset or a stop never closes more than its entries, as a stake raised to the minimum would.
        if (bet.covers && overshoots(moment, plan, share)) return refusal('TOO_SMALL_TO_MOVE');
        const covers = bet.covers && mapValues(bet.covers, (ratio) => (ratio * stake) / newStake);
        return {
          plan,
          lineage: { ...lineageOf(bet), covers, repricings: undefined },
          isInTheWay: ({ id }) => id === bet.id,
        };
      },
    });
    const open = earlier?.ending.status === 'sent' ? earlier.ending.plan.open : undefined;
    if (isCloser(bet) && (ending.cleared || ending.status === 'sent'))
      receipts.keep({ marketId, ending, percent: earlier?.percent, open });
    if (ending.status === 'refused')
      return ending.cleared
        ? refusal(ending.code, `The bet was cancelled, not re-placed. ${ending.message}`)
        : refusal(ending.code);
    const placed = blotter.get(ending.bets[0]?.id ?? '');
    if (placed?.errorCode === undefined) return DONE;
    const result = resultOf({ status: placed.state === 'UNKNOWN' ? 'unknown' : 'rejected', code: placed.errorCode });
    return result.status === 'failed'
      ? { ...result, message: `The bet was cancelled, not re-placed. ${result.message}` }
      : result;
  }

  private goalRefusal({ marketId, goal }: CloseIntent): Refusal | undefined {
    const { directory, dutches } = this.parts;
    if (goal.type === 'completeDutch')
      return dutches.inMarket(marketId).some(({ id }) => id === goal.dutchId) ? undefined : refusal('NO_SUCH_DUTCH');
    if (goal.type === 'hedge') {
      const ladder = directory.get(marketId)?.ladder;
      return !ladder || isOnLadder(ladder, goal.price) ? undefined : refusal('INVALID_ODDS');
    }
    const { percent = 100 } = goal;
    return percent > 0 && percent <= 100 ? undefined : refusal('INVALID_PERCENT');
  }

  private slipNeeded({ marketId, goal }: CloseIntent): Confirm | undefined {
    const { conditions, closer } = this.parts;
    if (goal.type !== 'hedge' || goal.origin !== 'oneClick') return undefined;
    const prices = conditions.tradable(marketId, 'close');
    if ('status' in prices) return undefined;
    const moment = closer.moment(prices);
    const { legs, raisesWorstCase } = planClose(moment, goal, moment);
    const asked =
      legs[0] && oneClickConfirm(this.parts.trader(), prices, { ...legs[0], price: goal.price }, () => false);
    return !asked && priceIsLine(prices.market.kind) && raisesWorstCase
      ? confirm('Closing at this line raises your worst case: between the two lines, both bets lose.')
      : asked;
  }

  private async run(intent: CloseIntent): Promise<CloseResult> {
    const { closer, receipts, dutches, conditions } = this.parts;
    const { marketId, goal, shown } = intent;
    const { market, book } = conditions.prices(marketId);
    const wanted = goal.type === 'hedge' ? goal.persistence : undefined;
    const ending = await closer.close<ClosePlan>({
      marketId,
      runner: runnerOf(goal),
      by: 'trader',
      marketVersion: shown.marketVersion,
      persistence: market && orderOptions(market, book).persistences.find((each) => each === wanted),
      size: (moment) => this.size(intent, moment),
      onSending(bets) {
        if (goal.type === 'completeDutch')
          dutches.addBets(
            marketId,
            goal.dutchId,
            bets.map(({ id }) => id),
          );
      },
    });
    const isPart = goal.type === 'cashOut' && (goal.percent ?? 100) < 100 && ending.status === 'sent';
    const attempt = { marketId, ending, quoted: shown.profit, percent: isPart ? ending.plan.sharePercent : undefined };
    const receipt =
      goal.type === 'completeDutch' ? receipts.write({ ...attempt, verb: 'completed' }) : receipts.keep(attempt);
    return { status: 'ended', receipt };
  }

  private size(intent: CloseIntent, moment: Moment): Sized<ClosePlan> | Refusal {
    const { marketId, goal, shown } = intent;
    const changed = moment.book.version !== shown.marketVersion;
    const plan = planWithin(intent, moment);
    const fallsShort = shownTerms(plan, shown.marketVersion).leastProfit < shown.leastProfit || plan.status === 'none';
    if ((changed && plan.status !== 'flat') || fallsShort) return this.offer(intent, moment, plan, changed);
    const lineage = { purpose: PURPOSES[goal.type] };
    const runner = runnerOf(goal);
    if (goal.type !== 'completeDutch') {
      return { plan, lineage, isInTheWay: (bet) => !runner || sameRunner(runner, bet) };
    }
    const dutch = moment.trading?.dutches.find(({ id }) => id === goal.dutchId);
    const replaces = (dutch ? dutchBets(dutch, this.parts.blotter.unmatched(marketId)) : []).filter((bet) =>
      plan.legs.some((leg) => sameRunner(leg, bet)),
    );
    const { state, format } = this.parts.trader();
    const proposal = { marketId, shape: marketShape(moment.market, moment.book), stakes: plan.legs, replaces };
    return limitRefusal(state, proposal, format) ?? { plan, lineage, isInTheWay: (bet) => replaces.includes(bet) };
  }

  /** The shown terms cannot be had, so the trader is told what can. */
  private offer({ marketId, goal }: CloseIntent, moment: Moment, held: CashOutPlan, changed: boolean): Refusal {
    const { context, directory } = this.parts;
    const fresh = planClose(moment, goal, moment);
    if (fresh.legs.length === 0 && fresh.open.length > 0)
      return refusal('NO_OFFERS', describeOpen(directory, marketId, fresh.open));
    const moved =
      held.open.length > 0 ? 'The price has moved past your slippage limit' : 'Your position or the price has changed';
    const figure =
      describeProfit(fresh.profit, context.ports.format) + describeProviso(fresh.after, context.ports.format);
    return refusal(
      'TERMS_CHANGED',
      `${changed ? 'The market has changed' : moved} since you saw it. The figure had become ${figure}.`,
    );
  }
}

function planWithin(intent: CloseIntent, moment: Moment): ClosePlan {
  const plan = planClose(moment, intent.goal, { ...moment, limitFor: limitsOf(intent, moment) });
  const isAsShown = plan.legs.every((leg, index) => {
    const shown = intent.shown.legs[index];
    return shown?.side === leg.side && sameRunner(shown, leg);
  });
  if (!isAsShown && !hasMoreThanRemainder(plan)) return { ...plan, status: 'flat', legs: [] };
  if (plan.status !== 'none') return plan;
  // An exit that matched under the finger can leave a remainder that faces the other way.
  const fresh = planClose(moment, intent.goal, moment);
  return fresh.open.length === 0 && !hasMoreThanRemainder(fresh) ? { ...plan, status: 'flat', open: [] } : plan;
}

/** No leg goes past the limit that was shown, or turns round. A cash-out may add a runner, and the least profit holds that. */
function limitsOf({ shown, goal }: CloseIntent, { market }: Tradable): LimitFor {
  return (runner, side) => {
    const legs = shown.legs.filter((leg) => sameRunner(leg, runner));
    if (legs.length > 0 || goal.type !== 'cashOut') return legs.findLast((leg) => leg.side === side);
    return { price: priceAt(market.ladder, side === 'LAY' ? Infinity : 0) };
  };
}

import {
  type CashOutLeg,
  type CashOutPlan,
  type Persistence,
  priceIsLine,
  type RunnerId,
  sameRunner,
  takes,
} from '@greenbook/domain';
import { partition } from 'remeda';
import type { Refusal } from '../api/results.ts';
import {
  type BetRecord,
  isInDoubt,
  isResting,
  isStakeFault,
  type Lineage,
  type NewBet,
  sameTerms,
} from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { OwnMoney, OwnOffers } from '../markets/own-offers.ts';
import type { Tradable } from '../markets/reason.ts';
import type { Cancelling } from '../orders/cancelling.ts';
import type { Sender } from '../orders/sender.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Dutches } from './dutches.ts';
import { isOutgrown, swingOn } from './outgrown.ts';
import type { CloseInput } from './plan-close.ts';
import { type Turn, Turns } from './turns.ts';

/** New bets can arrive while the old are being cancelled, but not for ever. */
const MOST_CLEARINGS = 3;

/** The market and the position at the moment of sizing. */
export type Moment = CloseInput & OwnMoney;

export type ClosingBet = NewBet & CashOutLeg;

/** A close, sized for one moment. */
export interface Sized<Plan = CashOutPlan> {
  plan: Plan;
  lineage: Lineage;
  /** The unmatched bets that must go first. Any that a leg would match goes as well. */
  isInTheWay(bet: BetRecord): boolean;
}

/** All that differs between a cash-out, a hedge, a stop, a rule and the completing of a dutch. */
export interface CloseTerms<Plan extends CashOutPlan> {
  marketId: string;
  /** With none, the whole market. */
  runner?: RunnerId | undefined;
  by: 'trader' | 'stop' | 'rule';
  /** The version that the trader saw. An automatic close uses the book's own. */
  marketVersion?: number;
  persistence?: Persistence | undefined;
  /** Asked before anything is cancelled, and again after each wait. */
  size(moment: Moment): Sized<Plan> | Refusal;
  /** In the same turn, and the same write, as the bets. */
  onSending?(bets: ClosingBet[], plan: Plan): void;
}

/** With no `bets`, there was nothing to close. */
export type CloseEnding<Plan = CashOutPlan> = (
  | { status: 'sent'; id: string; plan: Plan; bets: ClosingBet[] }
  | Refusal
) & {
  /** Unmatched bets were cancelled for it. */
  cleared: boolean;
};

interface CloserParts {
  context: Context;
  blotter: Blotter;
  reconciler: Reconciler;
  conditions: Conditions;
  ownOffers: OwnOffers;
  sender: Sender;
  cancelling: Cancelling;
  dutches: Dutches;
}

interface Run extends Pick<CloseTerms<CashOutPlan>, 'runner' | 'by'> {
  cleared: boolean;
  turn?: Turn | undefined;
}

/** A bet that is still on its way counts, since it may reach the book first. */
function wouldMatch(legs: readonly CashOutLeg[], bet: BetRecord): boolean {
  return legs.some((leg) => leg.side !== bet.side && sameRunner(leg, bet) && takes(leg.side, leg.price, bet.price));
}

/** The one way to close: size it, clear our own bets out of its way, be sure of the position, size it again, and send. */
export class Closer {
  private readonly parts: CloserParts;
  private readonly runs = new Map<string, Run[]>();
  private readonly turns: Turns;

  constructor(parts: CloserParts) {
    this.parts = parts;
    this.turns = new Turns(parts.context.ports.clock);
  }

  /** Who is closing this runner now. With no runner given, any of the market. */
  closing(marketId: string, runner?: RunnerId): Run['by'][] {
    const runs = this.runs.get(marketId) ?? [];
    return runs.filter((run) => !runner || !run.runner || sameRunner(runner, run.runner)).map(({ by }) => by);
  }

  moment({ market, book }: Tradable): Moment {
    const { context, blotter, dutches, ownOffers } = this.parts;
    const { marketId } = market;
    const trading = {
      matched: blotter.matched(marketId),
      unmatched: blotter.unmatched(marketId),
      dutches: dutches.inMarket(marketId),
      get bets() {
        return blotter.inMarket(marketId);
      },
    };
    return {
      market,
      book,
      trading,
      account: context.ports.account,
      policy: context.policy,
      ...ownOffers.in(book),
    };
  }

  /** Resolves once the exchange has answered. Where nothing is in the way, the bets are PENDING when the call returns. */
  async close<Plan extends CashOutPlan>(terms: CloseTerms<Plan>): Promise<CloseEnding<Plan>> {
    const { marketId, runner, by } = terms;
    const { queue } = this.parts.context;
    if (this.closing(marketId, runner).length > 0) return { ...refusal('CLOSE_UNDER_WAY'), cleared: false };
    const run: Run = { runner, by, cleared: false };
    this.runs.set(marketId, [...(this.runs.get(marketId) ?? []), run]);
    queue.changed(marketId);
    try {
      return { ...(await this.run(terms, run)), cleared: run.cleared };
    } finally {
      run.turn?.end();
      const others = (this.runs.get(marketId) ?? []).filter((each) => each !== run);
      if (others.length > 0) this.runs.set(marketId, others);
      else this.runs.delete(marketId);
      queue.changed(marketId);
    }
  }

  private async run<Plan extends CashOutPlan>(
    terms: CloseTerms<Plan>,
    run: Run,
  ): Promise<{ status: 'sent'; id: string; plan: Plan; bets: ClosingBet[] } | Refusal> {
    const { reconciler, conditions } = this.parts;
    const { marketId } = terms;
    for (let clearings = 0; ; ) {
      const tradable = conditions.tradable(marketId, 'close');
      if ('status' in tradable) return tradable;
      const moment = this.moment(tradable);
      const sized = terms.size(moment);
      if ('status' in sized) return sized;
      if (run.by !== 'trader' && this.wasRefused(marketId, sized.plan.legs)) return refusal('STAKE_REFUSED');
      const inTheWay = this.inTheWay(marketId, sized);
      const isKnown = clearings > 0 ? reconciler.isSure(marketId) : reconciler.isCurrent(marketId);
      if (inTheWay.length > 0 || !isKnown) {
        if (++clearings > MOST_CLEARINGS) return refusal(isKnown ? 'CANCEL_FAILED' : 'ORDERS_UNREAD');
        run.turn?.end();
        run.turn = undefined;
        const fault = await this.clear(marketId, inTheWay, run);
        if (fault) return refusal(fault);
        continue;
      }
      const turn = run.by === 'trader' && !run.turn ? (run.turn = this.turns.take()) : undefined;
      if (!turn?.begins) return this.send(terms, sized, moment, run);
      await turn.begins;
    }
  }

  private inTheWay(marketId: string, { plan, isInTheWay }: Sized): BetRecord[] {
    return this.parts.blotter.unmatched(marketId).filter((bet) => isInTheWay(bet) || wouldMatch(plan.legs, bet));
  }

  private wasRefused(marketId: string, legs: readonly CashOutLeg[]): boolean {
    const refused = this.parts.blotter.inMarket(marketId).filter(({ errorCode }) => isStakeFault(errorCode));
    return refused.some((bet) => legs.some((leg) => leg.size === bet.size && sameTerms({ ...leg, marketId }, bet)));
  }

  /** Resolves with the reason why the close cannot go on, if there is one. */
  private async clear(marketId: string, bets: BetRecord[], run: Run): Promise<string | undefined> {
    const { context, blotter, reconciler, sender, cancelling } = this.parts;
    const latest = (): BetRecord[] => bets.flatMap(({ id }) => blotter.get(id) ?? []);
    if (bets.some(isInDoubt)) {
      await sender.answered(bets);
      if (latest().some(isInDoubt)) await reconciler.readNow(marketId);
      if (latest().some(isInDoubt)) return 'BET_UNKNOWN';
    }
    // An offset is better than nothing, so it stays unless the bet that replaces it can be stored.
    if (latest().some(isResting) && run.by !== 'trader') {
      context.store.hurry();
      if (!(await context.store.commit())) return 'STORAGE_FAILING';
    }
    const resting = latest().filter(isResting);
    run.cleared ||= resting.length > 0;
    const [fault] = await Promise.all([
      reconciler.isCurrent(marketId) ? undefined : reconciler.readNow(marketId),
      cancelling.withdraw(resting),
    ]);
    return fault;
  }

  private async send<Plan extends CashOutPlan>(
    terms: CloseTerms<Plan>,
    sized: Sized<Plan>,
    { market, book, trading }: Moment,
    run: Run,
  ): Promise<{ status: 'sent'; id: string; plan: Plan; bets: ClosingBet[] }> {
    const { context, blotter, sender } = this.parts;
    const { plan, lineage } = sized;
    const { marketId, marketVersion = book.version, persistence = 'LAPSE' } = terms;
    const id = context.ports.newId();
    const bets = plan.legs.map((leg): ClosingBet => {
      const close = { id, net: swingOn(market.kind, trading?.matched ?? [], leg) };
      // A line's stake does not depend on the line.
      const sizedAt = priceIsLine(market.kind) || lineage.purpose === 'dutch' ? undefined : leg.averagePrice;
      return { ...leg, ...lineage, id: context.ports.newId(), persistence, close, sizedAt };
    });
    if (bets.length > 0) terms.onSending?.(bets, plan);
    // The trader is there to see what becomes of a close, so a full disk does not keep them in a position.
    const sending = { marketId, marketVersion, mayGoUnsaved: run.by === 'trader' && lineage.purpose !== 'dutch' };
    const [following, first] = partition(bets, ({ follows }) => follows === true);
    const sendAll = async (group: ClosingBet[]): Promise<void> => {
      if (group.length === 0) return;
      const last = (): string | undefined => {
        const own = bets.flatMap((bet) => blotter.get(bet.id) ?? []);
        const isStale = group.some((bet) => isOutgrown(market.kind, blotter.matched(marketId), bet, own));
        return isStale ? 'POSITION_CHANGED' : undefined;
      };
      const { dispatched, answered } = sender.send(group, { ...sending, last });
      void dispatched.then(run.turn?.end);
      await answered;
    };
    // The first of two bets for a remainder goes the wrong way, so it must not wait in the market without the second.
    await sendAll(
      first.map((bet) => (following.some((next) => sameRunner(bet, next)) ? { ...bet, fillOrKill: true } : bet)),
    );
    const matched = first.filter((bet) => blotter.get(bet.id)?.sizeMatched === bet.size);
    const owed = following.filter((next) => matched.some((bet) => sameRunner(bet, next)));
    // Bets may have joined the runner since the first left.
    const rivals = (): BetRecord[] =>
      this.inTheWay(marketId, sized).filter((bet) => owed.some((next) => sameRunner(bet, next)));
    if (rivals().length > 0) await this.clear(marketId, rivals(), run);
    if (rivals().length === 0) await sendAll(owed);
    return { status: 'sent', id, plan, bets };
  }
}

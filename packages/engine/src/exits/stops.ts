import { expectedStartingPrice, findRunner, type Market, opposite, type Price, swingPerStake } from '@greenbook/domain';
import { groupBy, hasAtLeast } from 'remeda';
import type { Refusal } from '../api/results.ts';
import type { Reason, Stop } from '../api/state.ts';
import { type BetRecord, isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Closer, Moment, Sized } from '../closing/closer.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import { type FairPrice, fairPrice, fairTerms } from '../markets/fair-price.ts';
import { isBlind } from '../markets/reason.ts';
import type { Cancelling } from '../orders/cancelling.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Guard, Triggers } from '../triggers/triggers.ts';
import { type Bracket, hasReached, type StopTerms, stopTriggerId, ticksAgainst, triggerOf } from './bracket.ts';
import type { Brackets } from './brackets.ts';
import type { Holding } from './holdings.ts';
import { netsOf } from './net.ts';
import { canClose, planStops, rivalsOf, type StopHoldings, stopLineage } from './stop-close.ts';

const PATIENCE = { restMs: 1000, firstPauseMs: 10_000, longestPauseMs: 60_000 };

interface StopsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  cancelling: Cancelling;
  closer: Closer;
  brackets: Brackets;
  triggers: Triggers;
}

/** A market's stops after a step. */
export interface StopsView {
  stops: Stop[];
  /** The holdings whose stop could close them now. */
  guarded: Holding[];
  /** The brackets whose offset stays down, since their stop is closing them. */
  firing: Set<string>;
  /** A stop's close is overdue, and no rule can act until it ends. */
  isStuck: boolean;
  triggerIds: string[];
  reason: Reason | undefined;
}

/** One runner's stops, on the book as it stands. */
interface Look {
  reason: Reason | undefined;
  fair: FairPrice | undefined;
  /** Those to close now. */
  due: Holding[];
}

const groupOf = ({ bracket, key }: Holding): string => stopTriggerId(bracket.marketId, key, bracket.side);
const triggerFor = ({ ladder }: Market, { entry, bracket }: Holding): Price =>
  triggerOf(ladder, entry, bracket.stop as StopTerms);

/** Watches each stop's trigger. The stops of one runner share one trigger's transitions, and close in one call. */
export class Stops {
  private readonly parts: StopsParts;
  /** By group, the brackets that its closing orders have been sent for since it fired. */
  private readonly fired = new Map<string, Set<string>>();
  /** Markets whose stops have not seen a fit price since the engine last recovered. */
  private away = new Set<string>();

  constructor(parts: StopsParts) {
    this.parts = parts;
  }

  /** Called as a recovery begins. */
  wasAway(): void {
    this.away = new Set(this.parts.brackets.all().map(({ marketId }) => marketId));
  }

  step(market: Market, holdings: Holding[]): StopsView {
    const view: StopsView = {
      stops: [],
      guarded: [],
      firing: new Set(),
      isStuck: false,
      triggerIds: [],
      reason: undefined,
    };
    const stopped = holdings.filter(({ bracket, open, filling }) => bracket.stop && (open > 0 || filling));
    for (const holding of stopped.filter(({ open }) => open === 0))
      view.stops.push(stopOf(market, this.withExpectedEntry(holding), 'pending'));
    const groups = groupBy(
      stopped.filter(({ open }) => open > 0),
      groupOf,
    );
    const { book } = this.parts.conditions.prices(market.marketId);
    const moment = book && stopped.length > 0 ? this.parts.closer.moment({ market, book }) : undefined;
    for (const [id, group] of Object.entries(groups)) this.stepGroup(market, moment, id, group, view);
    if (!view.reason && view.firing.size === 0) this.away.delete(market.marketId);
    return view;
  }

  /** A starting-price bet's stop is shown from the price that it is expected to get. */
  private withExpectedEntry(holding: Holding): Holding {
    const { bracket, entries } = holding;
    const { book } = this.parts.conditions.prices(bracket.marketId);
    const runner = book && entries.some((bet) => bet.bspLiability) ? findRunner(book, bracket) : undefined;
    const price = runner && expectedStartingPrice(runner, bracket.side);
    return price ? { ...holding, entry: { side: bracket.side, price } } : holding;
  }

  private stepGroup(
    market: Market,
    moment: Moment | undefined,
    id: string,
    group: StopHoldings,
    view: StopsView,
  ): void {
    const { closer, triggers } = this.parts;
    const { marketId } = market;
    const look = this.look(market, moment, id, group);
    if (moment && look.fair && !look.reason) this.trail(moment, group);
    const standsAside = closer.closing(marketId, group[0].bracket).some((by) => by !== 'stop');
    const { status, reason } = triggers.step(this.guard(id, group, look, standsAside));
    const due = new Set(look.due);
    for (const holding of group) {
      const isFiring = due.has(holding) || this.fired.get(id)?.has(holding.bracket.id) === true;
      view.stops.push(stopOf(market, holding, standsAside ? 'suspended' : isFiring ? status : 'armed'));
      if (isFiring && (status === 'closing' || status === 'stillOpen')) view.firing.add(holding.bracket.id);
    }
    if (!reason && moment && canClose(moment, group, triggerFor(market, group[0]))) view.guarded.push(...group);
    view.isStuck ||= status === 'closing' && reason !== undefined;
    view.triggerIds.push(id);
    view.reason ??= reason;
  }

  private look(market: Market, moment: Moment | undefined, id: string, group: StopHoldings): Look {
    const { context, conditions, triggers } = this.parts;
    const { marketId } = market;
    const { bracket } = group[0];
    const runner = moment && findRunner(moment.book, bracket);
    const fair = runner && fairPrice(market, runner, opposite(bracket.side), moment.inBook, fairTerms(context));
    const isInTheWay = (bet: BetRecord): boolean => this.rivals(market, group)(bet);
    const isFirm =
      fair?.firm && !!moment && (moment.doubtful.length === 0 || this.fairLessDoubtful(moment, bracket)?.firm);
    const reason = conditions.whyNotAutomatic(marketId, isInTheWay) ?? (isFirm ? undefined : 'THIN_MARKET');
    const committed = triggers.get(marketId, id).tries > 0 ? this.fired.get(id) : undefined;
    // With nothing on offer it cannot tell, which is worth a warning unless the market is suspended.
    const holds = (holding: Holding): boolean =>
      fair?.offered === undefined
        ? reason === 'THIN_MARKET'
        : hasReached(bracket.side, fair.offered, triggerFor(market, holding));
    const due = group.filter((holding) => committed?.has(holding.bracket.id) || (!isBlind(reason) && holds(holding)));
    // A price that has run too far for the least stake leaves more than a remainder, and the trader must hear of it.
    const isRemainder =
      moment &&
      fair &&
      hasAtLeast(due, 1) &&
      !canClose(moment, due, fair.price) &&
      (this.fired.has(id) || !canClose(moment, due, triggerFor(market, due[0])));
    return { reason, fair, due: isRemainder ? [] : due };
  }

  /** Money that may be our own must neither narrow the spread nor pull a trail along. */
  private fairLessDoubtful({ market, book, inBook, doubtful }: Moment, bracket: Bracket): FairPrice | undefined {
    const runner = findRunner(book, bracket);
    const own = [...inBook, ...doubtful];
    return runner && fairPrice(market, runner, opposite(bracket.side), own, fairTerms(this.parts.context));
  }

  private trail(moment: Moment, group: StopHoldings): void {
    const { brackets } = this.parts;
    const { market } = moment;
    const trailing = group.filter(({ bracket }) => bracket.stop?.trailing);
    const { side } = group[0].bracket;
    const fair = trailing.length > 0 && this.fairLessDoubtful(moment, group[0].bracket);
    if (!fair || !fair.firm) return;
    for (const holding of trailing) {
      const stop = holding.bracket.stop as StopTerms;
      const trigger = ticksAgainst(market.ladder, { side, price: fair.price }, stop.ticks);
      // At the ladder's end there may be no room for the distance.
      if (trigger === fair.price || hasReached(side, trigger, triggerFor(market, holding))) continue;
      stop.trigger = trigger;
      brackets.save(holding.bracket);
    }
  }

  private guard(id: string, group: StopHoldings, { reason, due }: Look, standsAside: boolean): Guard {
    const { context, directory, closer, cancelling, triggers } = this.parts;
    const { bracket } = group[0];
    const { marketId } = bracket;
    if (triggers.get(marketId, id).status === 'armed') this.fired.delete(id);
    const fired = this.fired.get(id);
    const isCommitted = triggers.get(marketId, id).tries > 0;
    const resting = (): BetRecord[] =>
      this.parts.blotter
        .unmatched(marketId)
        .filter(
          (bet) =>
            bet.purpose === 'stop' &&
            isResting(bet) &&
            bet.side !== bracket.side &&
            bet.selectionId === bracket.selectionId,
        );
    return {
      ...{ id, marketId, reason, standsAside },
      type: 'stop',
      name: `The stop on ${directory.runnerName(marketId, bracket)} (${directory.marketName(marketId)})`,
      late: this.away.has(marketId),
      isOpen: !fired || (isCommitted ? due : group).some((holding) => fired.has(holding.bracket.id)),
      isDue: due.length > 0,
      resting: undefined,
      patience: { ...PATIENCE, tries: context.policy.stopMaxRepricings + 1 },
      close: (onSending) =>
        closer.close({
          marketId,
          runner: bracket,
          by: 'stop',
          size: (moment) => this.size(moment, id),
          onSending: (bets) => {
            this.fired.set(id, new Set([...(this.fired.get(id) ?? []), ...Object.keys(bets[0]?.covers ?? {})]));
            onSending(bets);
            this.away.delete(marketId);
          },
        }),
      onUnfilled: () => void cancelling.withdraw(resting()),
      onFinished: () => this.fired.delete(id),
    };
  }

  /** Judged afresh, since a cancel or a read can change both the position and the trigger. */
  private size(moment: Moment, id: string): Sized | Refusal {
    const { market } = moment;
    const { context, brackets } = this.parts;
    const group = brackets
      .holdings(market.marketId)
      .filter((each) => each.bracket.stop && each.open > 0 && groupOf(each) === id);
    if (!hasAtLeast(group, 1)) return refusal('NOT_DUE');
    const { reason, fair, due } = this.look(market, moment, id, group);
    if (reason || !fair || !hasAtLeast(due, 1)) return refusal(reason ?? 'NOT_DUE');
    const plan = planStops(moment, due, fair.price, context.policy.stopSlippageTicks);
    if (plan.legs.length === 0)
      return refusal(
        'NO_OFFERS',
        canClose(moment, due, fair.price) ? undefined : 'At this price the least stake would close too much.',
      );
    return { plan, lineage: stopLineage(moment, due, plan), isInTheWay: this.rivals(market, due) };
  }

  private rivals({ marketId, kind }: Market, holdings: StopHoldings): (bet: BetRecord) => boolean {
    const { blotter, directory } = this.parts;
    const { key, bracket } = holdings[0];
    const { swing } = netsOf(directory.shape(marketId), blotter.projected(marketId))(key, bracket.side);
    return rivalsOf(holdings, blotter.unmatched(marketId), swing, (bet) => swingPerStake(kind, bet.price));
  }
}

function stopOf(market: Market, holding: Holding, status: Stop['status']): Stop {
  const { id, selectionId, handicap, side, stop } = holding.bracket;
  return { id, selectionId, handicap, side, trigger: triggerFor(market, holding), trailing: !!stop?.trailing, status };
}

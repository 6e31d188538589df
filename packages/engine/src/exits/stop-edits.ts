import {
  findRunner,
  opposite,
  type Price,
  type RunnerId,
  runnerKey,
  SIDES,
  type Side,
  sameRunner,
  snap,
  swingPerStake,
  ticksBetween,
} from '@greenbook/domain';
import { sumBy } from 'remeda';
import type { Refusal } from '../api/results.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Closer } from '../closing/closer.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Directory } from '../markets/directory.ts';
import { fairPrice, fairTerms } from '../markets/fair-price.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Triggers } from '../triggers/triggers.ts';
import { hasReached, type StopTerms, stopTriggerId } from './bracket.ts';
import type { Brackets } from './brackets.ts';
import { netsOf } from './net.ts';

interface StopEditsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  closer: Closer;
  brackets: Brackets;
  triggers: Triggers;
}

interface Place extends RunnerId {
  marketId: string;
  side: Side;
}

/** The trader's changes to stops. Each gives the reason why it was not made, if there is one. */
export class StopEdits {
  private readonly parts: StopEditsParts;

  constructor(parts: StopEditsParts) {
    this.parts = parts;
  }

  /** Brackets that hold part of the position get the stop, and a new one holds the rest. */
  set(marketId: string, runner: RunnerId, trigger: Price, trailing: boolean): Refusal | undefined {
    const { context, blotter, directory, conditions, brackets } = this.parts;
    if (conditions.isDistrusted(marketId)) return refusal('DELAYED_PRICES');
    const market = directory.get(marketId);
    if (!market || market.kind === 'UNSUPPORTED') return refusal(market ? 'UNSUPPORTED_MARKET' : 'NO_PRICES');
    const netOf = netsOf(directory.shape(marketId), blotter.matched(marketId));
    const { minStake } = context.ports.account.stakeRules;
    const side = SIDES.find((each) => netOf(runnerKey(runner), each).swing >= minStake);
    const bet = blotter.inMarket(marketId).findLast((each) => each.sizeMatched > 0 && sameRunner(each, runner));
    if (!side || !bet || blotter.settled.has(marketId)) return refusal('NO_POSITION');
    const place = { marketId, selectionId: runner.selectionId, handicap: runner.handicap, side };
    const stop = this.termsAt(place, trigger, trailing, undefined);
    if ('status' in stop) return stop;

    const holdings = brackets.holdings(marketId).filter(({ bracket, open }) => open > 0 && sameRunner(bracket, runner));
    for (const { bracket } of holdings) brackets.save(Object.assign(bracket, { stop: { ...stop } }));
    const rest = netOf(runnerKey(runner), side).swing - sumBy(holdings, ({ swing }) => swing);
    if (rest < minStake) return undefined;
    const price = bet.averagePriceMatched;
    const held = { stake: rest / swingPerStake(market.kind, price), price, bet: bet.id };
    brackets.add({ ...place, id: context.ports.newId(), offset: undefined, stop, held });
    return undefined;
  }

  move(stopId: string, trigger: Price): Refusal | undefined {
    const { brackets } = this.parts;
    const holding = brackets
      .holdings(brackets.get(stopId)?.marketId ?? '')
      .find(({ bracket }) => bracket.id === stopId);
    if (!holding?.bracket.stop) return refusal('NO_SUCH_STOP');
    const { bracket, open, entry } = holding;
    const stop = this.termsAt(
      bracket,
      trigger,
      holding.bracket.stop.trailing,
      open > 0 ? undefined : Math.round(entry.price),
    );
    if ('status' in stop) return stop;
    brackets.save(Object.assign(bracket, { stop }));
    return undefined;
  }

  remove(stopId: string): Refusal | undefined {
    const bracket = this.parts.brackets.get(stopId);
    if (!bracket?.stop) return refusal('NO_SUCH_STOP');
    this.parts.brackets.save(Object.assign(bracket, { stop: undefined }));
    return undefined;
  }

  /** A trail keeps the distance from `from`: an entry's price until it matches, and after that the market's. */
  private termsAt(place: Place, asked: Price, trailing: boolean, from: Price | undefined): StopTerms | Refusal {
    const { context, conditions, closer, triggers } = this.parts;
    const { marketId, side } = place;
    const { market, book } = conditions.prices(marketId);
    // A stop that has sent an order sees its tries through, whatever its trigger is by then.
    const hasFired = triggers.get(marketId, stopTriggerId(marketId, runnerKey(place), side)).tries > 0;
    if (hasFired || closer.closing(marketId, place).includes('stop')) return refusal('CLOSE_UNDER_WAY');
    if (!Number.isFinite(asked)) return refusal('INVALID_ODDS');
    const runner = book && findRunner(book, place);
    if (!market || !runner) return refusal('NO_PRICES');
    const trigger = snap(market.ladder, Math.round(asked), side);
    const { resting } = closer.moment({ market, book });
    const price = from ?? fairPrice(market, runner, opposite(side), resting, fairTerms(context))?.price;
    if (price === undefined) return trailing ? refusal('THIN_MARKET') : { trigger, trailing, ticks: 0 };
    // A slip of the thumb across the market would close the position at once.
    if (hasReached(side, price, trigger)) return refusal('STOP_ALREADY_PASSED');
    return { trigger, trailing, ticks: Math.abs(ticksBetween(market.ladder, price, trigger)) };
  }
}

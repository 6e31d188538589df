import {
  bookPercent,
  isOnLadder,
  type Levels,
  type Price,
  type RunnerBook,
  ticksBetween,
  toDecimal,
} from '@greenbook/domain';
import type { Measured } from '../format/conditions.ts';
import { positionOn, profitIfClosed, unmatchedOn } from './holding.ts';
import { offersTo, priceOf, type Situation, scheduledOff } from './situation.ts';

function decimal(hundredths: number | undefined): number | undefined {
  return hundredths === undefined ? undefined : toDecimal(hundredths);
}

function secondsSince(time: number | undefined, { now }: Situation): number | undefined {
  return time === undefined ? undefined : Math.floor((now - time) / 1000);
}

/** After a non-runner the last traded price lies between ticks, and no count of ticks is true of it. */
function ticks({ market: { ladder } }: Situation, from: Price | undefined, to: Price | undefined): number | undefined {
  if (from === undefined || to === undefined || !isOnLadder(ladder, from) || !isOnLadder(ladder, to)) return undefined;
  return ticksBetween(ladder, from, to);
}

function moneyAt({ sizes }: Levels, depth: number): number {
  let total = 0;
  for (let level = 0; level < depth && level < sizes.length; level++) total += sizes[level] as number;
  return total;
}

const active = ({ book }: Situation): RunnerBook[] => book.runners.filter(({ status }) => status === 'ACTIVE');

/** The number that a condition compares, in the unit of its `value`. Undefined where it is not known. */
export function measure(condition: Measured, at: Situation, runner: RunnerBook, rule: number): number | undefined {
  switch (condition.type) {
    case 'secondsToOff':
      return Math.ceil((scheduledOff(at) - at.now) / 1000);
    case 'secondsInPlay':
      return secondsSince(at.past.inPlaySince, at);
    case 'secondsSinceSuspension':
      return secondsSince(at.past.openSince, at);
    case 'price':
      return decimal(priceOf(at, runner, condition.price));
    case 'priceAtOff':
      return decimal(at.past.atOff(runner.key, condition.price));
    case 'spread':
      return ticks(at, priceOf(at, runner, 'back'), priceOf(at, runner, 'lay'));
    case 'move': {
      const before = at.past.priceAt(runner.key, condition.price, at.now - condition.seconds * 1000);
      return ticks(at, before, priceOf(at, runner, condition.price));
    }
    case 'moveSinceOff':
      return ticks(at, at.past.atOff(runner.key, condition.price), priceOf(at, runner, condition.price));
    case 'belowHigh':
      return ticks(at, priceOf(at, runner, condition.price), at.past.range(rule, runner.key, condition.price)?.high);
    case 'aboveLow':
      return ticks(at, at.past.range(rule, runner.key, condition.price)?.low, priceOf(at, runner, condition.price));
    case 'runnerVolume':
      return toDecimal(runner.totalMatched);
    case 'marketVolume':
      return toDecimal(at.book.totalMatched);
    case 'weightOfMoney': {
      const toBack = moneyAt(offersTo(at, runner, 'BACK'), condition.depth);
      const both = toBack + moneyAt(offersTo(at, runner, 'LAY'), condition.depth);
      return both === 0 ? undefined : (100 * toBack) / both;
    }
    case 'bookPercent': {
      const prices = active(at).map((each) => priceOf(at, each, condition.price));
      return prices.every((price) => price !== undefined) ? bookPercent(prices) : undefined;
    }
    case 'runners':
      return active(at).length;
    case 'profitIfWins':
      return toDecimal(positionOn(at, runner).ifWins);
    case 'profitIfLoses':
      return toDecimal(positionOn(at, runner).ifLoses);
    case 'profitIfClosed':
      return decimal(profitIfClosed(at, runner));
    case 'unmatchedBets':
      return unmatchedOn(at, runner);
  }
}

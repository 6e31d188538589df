import { everyCondition } from '../format/conditions.ts';
import type { Strategy, StrategyRule } from '../format/strategy.ts';
import { type PriceView, scheduledOff } from './situation.ts';

/** A match can start early, and its prices at the off must have been seen. */
const WITHOUT_WINDOW_SECONDS = 3600;
/** Time to find the market and get its prices, also when its start is brought forward. */
const MARGIN_SECONDS = 300;

const CHANGE_WITH_TIME = ['secondsToOff', 'secondsInPlay', 'secondsSinceSuspension', 'move'];

export function isInWindow({ when }: StrategyRule, view: PriceView): boolean {
  if (when.type === 'anyTime') return true;
  if (when.type === 'inPlay') return view.book.inPlay;
  return !view.book.inPlay && view.now >= scheduledOff(view) - when.seconds * 1000;
}

/** The longest period over which a move is measured, in milliseconds. */
export function lookBackMs({ rules }: Strategy): number {
  const conditions = everyCondition(rules.flatMap((rule) => rule.if));
  return 1000 * Math.max(0, ...conditions.map(({ condition }) => (condition.type === 'move' ? condition.seconds : 0)));
}

/** How long before its scheduled off a market is first watched, in milliseconds. */
export function watchLeadMs(strategy: Strategy): number {
  if (strategy.markets.ids.length > 0) return Infinity;
  const windows = strategy.rules.map(({ when }) => (when.type === 'beforeOff' ? when.seconds : WITHOUT_WINDOW_SECONDS));
  return (Math.max(...windows) + MARGIN_SECONDS) * 1000 + lookBackMs(strategy);
}

export function actsInPlay({ rules }: Strategy): boolean {
  return rules.some(({ when }) => when.type !== 'beforeOff');
}

/** Gives when time alone could next make a rule fire in a market whose prices stand still. Infinity for never. */
export function nextCheckFor({ rules }: Strategy): (view: PriceView) => number {
  const timed = rules.map(
    (rule) =>
      rule.times > 1 || everyCondition(rule.if).some(({ condition }) => CHANGE_WITH_TIME.includes(condition.type)),
  );
  return (view) => {
    let next = Infinity;
    for (let index = 0; index < rules.length; index++) {
      const rule = rules[index] as StrategyRule;
      if (isInWindow(rule, view)) {
        if (timed[index]) next = Math.min(next, (Math.floor(view.now / 1000) + 1) * 1000);
      } else if (rule.when.type === 'beforeOff' && !view.book.inPlay) {
        next = Math.min(next, scheduledOff(view) - rule.when.seconds * 1000);
      }
    }
    return next;
  };
}

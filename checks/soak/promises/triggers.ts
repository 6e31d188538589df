// When a stop or a rule is due beyond doubt, by the exchange's truth.
import type { Rule, Stop } from '@greenbook/engine';
import { sumBy } from 'remeda';
import { matchedOf, oddsOf, placeDivisorOf, resultsOf, roundingOf, swingOf, worstOf } from '../audit/auditor.ts';
import { awaitsOff, type Moment } from '../audit/market-history.ts';
import { CLOSABLE, firmPrice, levellingBets, otherSide, ticksWorse } from '../audit/prices.ts';
import type { World } from '../world.ts';

export function hasPassedTrigger({ policy }: World, now: Moment, { selectionId, side, trigger }: Stop): boolean {
  const price = firmPrice(now, now.prices.get(selectionId), otherSide(side), policy.stopMaxSpreadTicks);
  return now.isOpen && price !== undefined && ticksWorse(now, otherSide(side), price, trigger) >= 0;
}

/** The stake that it would take to bring a runner's swing to `level`, at about the market's price. */
export function openStakeOn(now: Moment, selectionId: number, level = 0): number {
  const price = now.prices.get(selectionId)?.lastTraded ?? Infinity;
  const [ifWins, ifPlaced, ifLoses] = resultsOf(now, matchedOf(now.bets), selectionId);
  const levelling = (ifWins - ifLoses - level) / oddsOf(now, price);
  const placeDivisor = placeDivisorOf(now);
  if (!placeDivisor) return levelling;
  // Each way, a close stops where a place would become the worst result.
  const untilPlaced =
    Math.max(0, ifPlaced - Math.min(ifWins, ifLoses)) /
    (ifWins > ifLoses ? 1 + (price / 100 - 1) / placeDivisor : price / 100);
  return Math.sign(levelling) * Math.min(Math.abs(levelling), untilPlaced);
}

/** No bet on one runner closes any of another. */
function isEachAlone({ isLine, placeDivisor, voids }: Moment): boolean {
  return isLine || placeDivisor !== undefined || voids === 'runners';
}

/** The swing that every runner has, which is no position at all. */
export function commonSwingOf(now: Moment): number {
  const swings = isEachAlone(now) ? [0] : now.selectionIds.map((id) => swingOf(now, matchedOf(now.bets), id));
  return Math.max(0, Math.min(...swings)) + Math.min(0, Math.max(...swings));
}

/** The swings that the market could be levelled to. */
function levelsOf(now: Moment): number[] {
  return isEachAlone(now)
    ? [0]
    : [...new Set([0, ...now.selectionIds.map((id) => swingOf(now, matchedOf(now.bets), id))])];
}

/** A close that filled at a better price than it was sized for leaves a little, which it need not chase. */
export function isLevel({ witness }: World, now: Moment): boolean {
  if (awaitsOff(now)) return true;
  const closed = sumBy(now.bets, (bet) => (witness.placingOf(bet)?.purpose === 'cashOut' ? bet.sizeMatched : 0));
  return levelsOf(now).some((level) =>
    now.selectionIds.every((id) => Math.abs(openStakeOn(now, id, level)) < CLOSABLE + closed / 4),
  );
}

export function isRuleDue(world: World, now: Moment, rule: Rule): boolean {
  if (rule.type === 'priceAlert') return (now.prices.get(rule.runner.selectionId)?.lastTraded ?? 0) >= rule.price;
  if (!now.isOpen || isLevel(world, now)) return false;
  const matched = matchedOf(now.bets);
  const valueAt = (level: number) => {
    const bets = levellingBets(now, matched, level, world.policy.stopMaxSpreadTicks);
    return bets && worstOf(now, [...matched, ...bets]);
  };
  if (rule.type === 'cashOutBeforeOff') {
    // Closed at a worse line, both bets could lose.
    const isSafe = !now.isLine || (valueAt(0) ?? -Infinity) >= worstOf(now, matched);
    return isSafe && world.clock.now() >= world.market(rule.marketId).script.market.startTime - rule.seconds * 1000;
  }
  const doubt = 5 * roundingOf(matched);
  if (rule.type === 'cashOutAtProfit') return (valueAt(0) ?? -Infinity) > rule.profit + doubt;
  return levelsOf(now).every((level) => (valueAt(level) ?? Infinity) < -rule.loss - doubt);
}

// Once the faults have ended: every entry has the exits that it asked for, and the market's label is true.
import { type Order, SIDES } from '@greenbook/domain';
import type { Alert, EngineState, MarketTrading } from '@greenbook/engine';
import { sumBy } from 'remeda';
import { matchedOf, oddsOf, roundingOf, swingOf, unmatchedOf, worstCaseOf } from '../audit/auditor.ts';
import { awaitsOff, type Moment } from '../audit/market-history.ts';
import { CLOSABLE } from '../audit/prices.ts';
import type { MovingMarket } from '../moving-market.ts';
import type { Tap } from '../witness.ts';
import type { World } from '../world.ts';
import { hasWholeStop, leastCover } from './exits.ts';
import { hasPassedTrigger, isLevel, isRuleDue } from './triggers.ts';

const PENNIES_OF_ROUNDING = 2;

interface Case {
  world: World;
  market: MovingMarket;
  now: Moment;
  trading: MarketTrading;
  told(...kinds: Alert['kind'][]): boolean;
}

function netStakeOf(bets: readonly Order[], selectionId: number): number {
  return sumBy(bets, (bet) => (bet.selectionId === selectionId ? bet.sizeMatched * (bet.side === 'BACK' ? 1 : -1) : 0));
}

/** Whether only this entry's own exits can have closed any of it. */
function isUndisturbed({ world, now, market }: Case, tap: Tap): boolean {
  const { witness } = world;
  const traded = now.bets.filter((bet) => bet.sizeMatched + bet.sizeVoided + bet.sizeRemaining > 0);
  const isOwnExit = (bet: Order) => {
    const { purpose, parentId = '' } = witness.placingOf(bet) ?? {};
    // A stop's bet names only the first of the entries that it closes.
    return purpose === 'stop' ? parentId === tap.id : witness.taps.get(parentId)?.side === tap.side;
  };
  const opposed = traded.some(
    (bet) => bet.selectionId === tap.selectionId && (bet.sizeVoided > 0 || (bet.side !== tap.side && !isOwnExit(bet))),
  );
  const { selectionIds } = now;
  const everyRunnerHeld = !now.isLine && selectionIds.every((id) => traded.some((bet) => bet.selectionId === id));
  // A strategy's close takes the place of its entries' exits, whether or not it then matches.
  const isBeingClosed = [...witness.placings.values()].some(
    (bet) =>
      bet.purpose === 'cashOut' &&
      bet.rule &&
      bet.marketId === tap.marketId &&
      bet.selectionId === tap.selectionId &&
      bet.at >= tap.at,
  );
  return (
    !opposed &&
    !isBeingClosed &&
    !awaitsOff(now) &&
    !everyRunnerHeld &&
    !traded.some((bet) => witness.placingOf(bet)?.purpose === 'cashOut') &&
    selectionIds.length === market.script.book.runners.length
  );
}

/** Every matched entry with a rule is protected, or the trader has been told that it is not. */
function checkEntry(each: Case, tap: Tap): string[] {
  const { now, trading, world, market } = each;
  const { witness } = world;
  const own = now.bets.filter((bet) => bet.orderRef === tap.id || witness.placingOf(bet)?.parentId === tap.id);
  const entries = own.filter((bet) => bet.side === tap.side);
  const sign = tap.side === 'BACK' ? 1 : -1;
  const swingIn = (bets: readonly Order[]) => sign * swingOf(now, matchedOf(bets), tap.selectionId);
  const odds = swingIn(entries) / sumBy(entries, (bet) => bet.sizeMatched);
  const openIn = (bets: readonly Order[]) => Math.min(sign * netStakeOf(bets, tap.selectionId), swingIn(bets) / odds);
  // A stop that filled at a better price than it was sized for leaves a little, which it does not chase.
  const open =
    Math.min(openIn(own), openIn(now.bets)) - 0.25 * sumBy(own, (bet) => (bet.side === tap.side ? 0 : bet.sizeMatched));
  if (!(open >= CLOSABLE) || !isUndisturbed(each, tap)) return [];

  const faults: string[] = [];
  const stop = trading.stops.find(({ id }) => id === tap.id);
  if (tap.exits?.stopTicks && !witness.removed.has(tap.id) && !hasWholeStop(world, tap)) {
    if (!stop || stop.status === 'pending') faults.push(`Entry ${tap.id} is open, and its stop is gone.`);
    else if (hasPassedTrigger(world, now, stop) && !(stop.status === 'stillOpen' && each.told('stopUnfilled')))
      faults.push(`The stop of ${tap.id} is ${stop.status}, though its trigger has passed.`);
  }
  const excused =
    witness.meddled.has(market.marketId) ||
    (world.policy.offsetDirection === 'higherLay' && entries.some((bet) => bet.sizeRemaining > 0)) ||
    each.told('exitLapsed', 'exitFailed') ||
    (stop?.status ?? 'armed') !== 'armed' ||
    !now.isOpen;
  const resting = sumBy(own, (bet) => (bet.side === tap.side ? 0 : bet.sizeRemaining));
  if (tap.exits?.offsetTicks && !excused && open - resting * 1.25 >= CLOSABLE)
    faults.push(`Entry ${tap.id} is open, and has no offset.`);
  return faults;
}

/** No exit is left resting that would reverse a position. */
function checkRestingExits({ world, now }: Case): string[] {
  const { witness, policy } = world;
  const { bets } = now;
  const isEqual = policy.offsetStake === 'equal';
  return now.selectionIds.flatMap((selectionId) =>
    SIDES.flatMap((side) => {
      const exits = bets.flatMap((bet) => {
        const placing = witness.placingOf(bet);
        const rests = bet.selectionId === selectionId && bet.side === side && bet.sizeRemaining > 0;
        return rests && placing?.parentId ? [{ bet, placing }] : [];
      });
      const sign = side === 'LAY' ? 1 : -1;
      const stake = sumBy(exits, ({ bet }) => bet.sizeRemaining);
      if (stake <= PENNIES_OF_ROUNDING) return [];
      const entryStake = sumBy(
        exits,
        ({ bet, placing }) => bet.sizeRemaining * (isEqual ? 1 : leastCover(world, placing)),
      );
      // An exit keeps its stake when the trader moves it, and an equal stake is sized at its entry's price.
      const swing = sumBy(exits, ({ bet, placing }) => {
        const entries = bets.filter(({ orderRef, sizeMatched }) => orderRef === placing.parentId && sizeMatched > 0);
        const sizedAt = isEqual ? entries.map((entry) => entry.averagePriceMatched) : [];
        return bet.sizeRemaining * oddsOf(now, Math.min(bet.price, placing.price, ...sizedAt));
      });
      const net = sign * swingOf(now, matchedOf(bets), selectionId);
      const fits = net > 0 && (swing <= net * 1.25 || entryStake <= sign * netStakeOf(bets, selectionId) + 3);
      return fits ? [] : [`Exits for ${stake} rest on ${selectionId}, whose net position is ${Math.round(net)}.`];
    }),
  );
}

function checkLabel({ world, trading, now }: Case): string[] {
  const matched = matchedOf(now.bets);
  const swings = now.selectionIds.map((id) => swingOf(now, matched, id));
  const worst = worstCaseOf(now, matched, unmatchedOf(now.bets.filter((bet) => bet.bspLiability)));
  const justified = {
    flat: Math.max(...swings) - Math.min(...swings, ...(now.isLine ? [0] : [])) < 100 || isLevel(world, now),
    cannotLose: worst >= -roundingOf(matched),
    guarded:
      trading.stops.some(({ status }) => status !== 'pending' && status !== 'stillOpen') ||
      trading.rules.some(({ status }) => status !== 'missed'),
    exitResting: unmatchedOf(now.bets).length > 0,
    unguarded: worst < roundingOf(matched),
  };
  return justified[trading.protection] ? [] : [`Market ${trading.marketId} claims to be ${trading.protection}.`];
}

/** A rule that is due has fired, or the trader has been told why not, and no price alert has gone without a word. */
function checkRules({ world, trading, now, told }: Case): string[] {
  const { witness } = world;
  const overdue = trading.rules.filter((rule) => {
    if (rule.status === 'missed') return !told('ruleMissed');
    const cannotClose =
      rule.type === 'cashOutBeforeOff' && rule.status !== 'armed' && told('ruleWaiting', 'ruleUnfilled');
    return !cannotClose && isRuleDue(world, now, rule);
  });
  const lost = [...witness.rules].filter(([id, { marketId, type }]) => {
    const stands = witness.removed.has(id) || trading.rules.some((rule) => rule.id === id);
    return marketId === trading.marketId && type === 'priceAlert' && !stands && !told('priceAlert');
  });
  return [
    ...overdue.map(({ id, type, status }) => `Rule ${id} (${type}) is due, and is only ${status}.`),
    ...lost.map(([id]) => `Rule ${id} is gone, and never fired.`),
  ];
}

export function checkProtection(world: World, state: EngineState): string[] {
  const { witness } = world;
  const alerts = [...witness.alerts.values(), ...state.alerts];
  return world.markets.flatMap((market) => {
    const { marketId } = market;
    const trading = state.trading[marketId];
    if (market.isClosed)
      return trading?.stops.length || trading?.rules.some(({ status }) => status !== 'missed')
        ? [`Market ${marketId} is closed, and still armed.`]
        : [];
    if (!trading) return [];
    const told: Case['told'] = (...kinds) =>
      alerts.some((alert) => alert.marketId === marketId && kinds.includes(alert.kind));
    const each = { world, market, now: market.history.latest(), trading, told };
    const entries = [...witness.taps.values()].filter((tap) => tap.marketId === marketId && tap.exits);
    return [
      ...entries.flatMap((tap) => checkEntry(each, tap)),
      ...checkRestingExits(each),
      ...checkLabel(each),
      ...checkRules(each),
    ];
  });
}

// Promises that hold all through a run, which are looked at twice a second.
import type { EngineState, MarketTrading, Stop } from '@greenbook/engine';
import { sumBy } from 'remeda';
import { holdsAtSome } from '../audit/beliefs.ts';
import { awaitsOff, type Moment } from '../audit/market-history.ts';
import { CLOSABLE, MINIMUM_STAKE, otherSide, priceReaching, ticksWorse } from '../audit/prices.ts';
import { isExit } from '../witness.ts';
import type { World } from '../world.ts';
import { hasWholeStop } from './exits.ts';
import { commonSwingOf, hasPassedTrigger, isLevel, isRuleDue, openStakeOn } from './triggers.ts';

const LOOK_EVERY_MS = 500;

/** How long a market may read Guarded with an exit due, before its closing bet leaves. A bet delay comes on top. */
const GUARDED_WITHIN_MS = { soundLink: 1500, poorStream: 8000, failingCalls: 30_000 };

function allowedMs({ delays }: World, { reason }: MarketTrading): number {
  // A call that failed is still being looked into, after calls have come right.
  if (reason === 'BET_UNKNOWN') return GUARDED_WITHIN_MS.failingCalls;
  if (delays.none) return GUARDED_WITHIN_MS.soundLink;
  return delays.lately('calls') ? GUARDED_WITHIN_MS.failingCalls : GUARDED_WITHIN_MS.poorStream;
}

function isStopDue(world: World, marketId: string, now: Moment, stop: Stop): boolean {
  const { witness } = world;
  const isOpenWith = ({ bets }: Moment) => {
    const held = { ...now, bets };
    return (stop.side === 'BACK' ? 1 : -1) * openStakeOn(held, stop.selectionId, commonSwingOf(held)) >= CLOSABLE;
  };
  if (!hasPassedTrigger(world, now, stop) || !isOpenWith(now)) return false;
  const { history } = world.market(marketId);
  const tap = witness.taps.get(stop.id);
  if (!tap) {
    // A stop on a whole position guards what has been held ever since, and none of the later entries.
    const set = witness.wholeStops.findLast(
      (each) => each.marketId === marketId && each.selectionId === stop.selectionId && !each.refused,
    );
    return history.since(set?.at ?? -Infinity).every(isOpenWith);
  }
  const left = sumBy(now.bets, (bet) => {
    if (bet.orderRef === stop.id) return bet.sizeMatched;
    return bet.selectionId === stop.selectionId && bet.side !== stop.side ? -1.25 * bet.sizeMatched : 0;
  });
  // A stop gives up for good what a bet on every other runner has once closed.
  const closedByOtherRunners = history
    .since(tap.at)
    .map((then) => openStakeOn(then, stop.selectionId) - openStakeOn(then, stop.selectionId, commonSwingOf(then)));
  return left - 1.25 * Math.max(...closedByOtherRunners.map(Math.abs)) >= CLOSABLE;
}

/** A trailing stop follows other people's money, never ours or a few pence. */
function checkTrail(world: World, marketId: string, stop: Stop): void {
  const { witness } = world;
  const tap = witness.taps.get(stop.id);
  if (!tap?.exits?.trailing || witness.movedStops.has(stop.id) || hasWholeStop(world, tap) || !world.delays.none)
    return;
  const moments = world.market(marketId).history.since(tap.at);
  const now = moments.at(-1) as Moment;
  if (stop.status !== 'armed' || now.selectionIds.length !== moments[0]?.selectionIds.length) return;
  const side = otherSide(stop.side);
  const anchors = moments.flatMap(({ prices, bets }) => [
    priceReaching(prices.get(stop.selectionId)?.[side] ?? [], MINIMUM_STAKE),
    ...bets.flatMap((bet) => (bet.orderRef === stop.id ? [bet.price, bet.averagePriceMatched] : [])),
  ]);
  // An average price lies between ticks.
  const least = tap.exits.stopTicks - 1;
  witness.expect(
    'true-trigger',
    anchors.some((price) => price && ticksWorse(now, side, stop.trigger, price) > least),
    () => `Stop ${stop.id} trailed to ${stop.trigger}, where other people's money never led it.`,
  );
}

/** A rule to cash out stands until the position is closed. Only the off can make one miss. */
function checkRulesStand(world: World, { trading }: EngineState): void {
  const { witness, clock, delays } = world;
  for (const [id, rule] of witness.rules) {
    const { history, isClosed } = world.market(rule.marketId);
    const status = trading[rule.marketId]?.rules.find((each) => each.id === id)?.status;
    if (status !== undefined && status !== 'missed') {
      rule.seenAt = Math.min(clock.now(), delays.horizon());
      continue;
    }
    if (rule.type === 'priceAlert') continue;
    witness.rules.delete(id);
    const hasGoneOff = rule.type === 'cashOutBeforeOff' && history.latest().inPlay;
    if (isClosed || hasGoneOff || witness.removed.has(id)) continue;
    witness.expect(
      'rules-persist',
      status === undefined && holdsAtSome(history.since(rule.seenAt), (moment) => isLevel(world, moment)),
      () => `Rule ${id} (${rule.type}) is ${status ?? 'gone'}, and the position is open.`,
    );
  }
}

/** Looks at the engine's state for as long as the run lasts. `look` gives none while the app is dead. */
export function keepWatch(world: World, look: () => EngineState | undefined): void {
  const { clock, witness } = world;
  let dueSince = new Map<string, number>();

  function dueIn({ marketId, protection, stops, rules, reason }: MarketTrading): string[] {
    const now = world.market(marketId).history.latest();
    if (protection !== 'guarded' || awaitsOff(now)) return [];
    // A closing bet that waits in the market has left.
    if (now.bets.some((bet) => bet.sizeRemaining > 0 && /stop|cashOut/.test(witness.placingOf(bet)?.purpose ?? '')))
      return [];
    // One that has said that it is still open is not what guards the market, if another could be.
    // Nor is a rule, which any unknown bet holds up, where the stops are clear of that bet.
    const areHeldUp = reason === 'BET_UNKNOWN' && stops.some(({ status }) => status === 'armed');
    const guards = [...stops, ...rules.filter(({ type }) => type !== 'priceAlert' && !areHeldUp)];
    const hasArmed = guards.some(({ status }) => status === 'armed');
    return guards
      .filter(({ status }) => status !== 'pending' && status !== 'missed' && !(status === 'stillOpen' && hasArmed))
      .filter((guard) => ('type' in guard ? isRuleDue(world, now, guard) : isStopDue(world, marketId, now, guard)))
      .map(({ id }) => id);
  }

  function checkGuarded(trading: MarketTrading, earlier: Map<string, number>): void {
    const { marketId } = trading;
    for (const id of dueIn(trading)) {
      const since = earlier.get(id) ?? clock.now();
      dueSince.set(id, since);
      const closes = [...witness.placings.values()].filter((bet) => bet.marketId === marketId && isExit(bet));
      const waitedMs = clock.now() - Math.max(since, closes.findLast(({ purpose }) => purpose !== 'offset')?.at ?? 0);
      const mostMs = allowedMs(world, trading) + world.market(marketId).script.book.betDelaySeconds * 1000;
      witness.expect(
        'guarded',
        waitedMs <= mostMs,
        () => `Market ${marketId} read Guarded for over ${mostMs} ms while ${id} was due, and no closing bet left.`,
      );
    }
  }

  function tick(): void {
    const state = look();
    const earlier = dueSince;
    dueSince = new Map();
    for (const trading of Object.values(state?.trading ?? {})) {
      checkGuarded(trading, earlier);
      for (const stop of trading.stops) checkTrail(world, trading.marketId, stop);
    }
    if (state?.phase === 'ready') checkRulesStand(world, state);
    clock.after(LOOK_EVERY_MS, tick);
  }
  tick();
}

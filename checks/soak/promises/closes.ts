// Promises about a closing bet as it leaves. Each must hold at some moment that the engine could still take for the present.
import type { Order } from '@greenbook/domain';
import type { CloseIntent, EngineState, PlaceRequest, Stop } from '@greenbook/engine';
import { matchedOf, oddsOf, resultsOf, roundingOf, swingOf, type Wager, worstOf } from '../audit/auditor.ts';
import { holdsAtSome } from '../audit/beliefs.ts';
import { awaitsOff, type Moment } from '../audit/market-history.ts';
import { fillsOf, MINIMUM_STAKE, otherSide, priceReaching, ticksWorse } from '../audit/prices.ts';
import { isExit, type Placing } from '../witness.ts';
import type { World } from '../world.ts';

function describe(legs: readonly Wager[]): string {
  return legs.map(({ side, size, price, selectionId }) => `${side} ${size}@${price} on ${selectionId}`).join(', ');
}

/** A minimum stake, or the first above it whose winnings round fairly. */
function isLeast({ size }: Wager): boolean {
  return size <= MINIMUM_STAKE + 5;
}

/** How far past level a stake may go: by its rounding or, raised to the minimum, as far as still betters the worst result. */
function overshootOf(moment: Moment, leg: Wager, legs: readonly Wager[]): number {
  const odds = oddsOf(moment, leg.price);
  // Each way, a share of a position has its best stake a little apart from the whole's.
  if (!isLeast(leg)) return (2 + (moment.placeDivisor ? leg.size / 100 : 0)) * odds;
  const bettersMarket = legs.length > 1 && endingOf(moment, legs) >= endingOf(moment, []);
  const stakes = moment.placeDivisor ? 2 : 1;
  return 2 * odds + leg.size * (bettersMarket ? odds : leg.side === 'BACK' ? odds - stakes : stakes);
}

/** A lay may be sized at any price from the best on offer up to its limit, and is smallest in effect at the best. */
function atLeastEffect(moment: Moment, leg: Wager): Wager {
  const best = moment.prices.get(leg.selectionId)?.LAY[0]?.[0] ?? Infinity;
  return leg.side === 'LAY' ? { ...leg, price: Math.min(leg.price, best) } : leg;
}

/** Each way no stake levels all three results, so a close may go on for as long as the runner's worst one improves. */
function isWorthItsStake(moment: Moment, leg: Wager): boolean {
  const worstWith = (size: number) =>
    Math.min(...resultsOf(moment, [...matchedOf(moment.bets), { ...leg, size }], leg.selectionId));
  // The last two pennies may be rounding.
  return worstWith(leg.size - 2) >= worstWith(leg.size - 5);
}

/**
 * Whether the legs take a runner past level by more than the nearest valid stake could. A whole market may be levelled
 * to any runner's swing, or with a bet on every runner to any at all, and a single runner only to none.
 */
function reverses(moment: Moment, legs: readonly Wager[], isWholeMarket: boolean): boolean {
  const matched = matchedOf(moment.bets);
  const least = legs.map((leg) => atLeastEffect(moment, leg));
  const isExcused = (leg: Wager) => !!moment.placeDivisor && isWorthItsStake(moment, atLeastEffect(moment, leg));
  const levels = [0, ...(isWholeMarket ? moment.selectionIds.map((id) => swingOf(moment, matched, id)) : [])];
  const isEveryRunner =
    isWholeMarket && !moment.isLine && moment.selectionIds.every((id) => legs.some((leg) => leg.selectionId === id));
  let [lowest, highest] = isEveryRunner ? [-Infinity, Infinity] : [Math.min(...levels), Math.max(...levels)];
  for (const leg of legs.filter((each) => !isExcused(each))) {
    const { selectionId } = leg;
    const change = swingOf(moment, least, selectionId);
    const after = swingOf(moment, matched, selectionId) + change;
    const allowance = overshootOf(moment, leg, legs) + roundingOf(matched);
    if (change < 0) highest = Math.min(highest, after + allowance);
    if (change > 0) lowest = Math.max(lowest, after - allowance);
  }
  return lowest > highest;
}

function endingOf(moment: Moment, legs: readonly Wager[]): number {
  const fills = legs.flatMap((leg) => fillsOf(moment, moment.prices.get(leg.selectionId), leg));
  return Math.round(worstOf(moment, [...matchedOf(moment.bets), ...fills]));
}

function isOfPair({ shown }: CloseIntent, { selectionId }: Wager): boolean {
  return new Set(shown.legs.filter((leg) => leg.selectionId === selectionId).map(({ side }) => side)).size === 2;
}

/** Two valid bets can close what is too small for one. The first is a minimum stake the wrong way, and is judged with the second. */
function isFirstOfPair({ shown }: CloseIntent, leg: Wager): boolean {
  const [first, second] = shown.legs.filter(({ selectionId }) => selectionId === leg.selectionId);
  return leg.side === first?.side && second?.side === otherSide(leg.side) && isLeast(leg);
}

/** The second of two bets is sized with the first, before it is known that the first will get a better price. */
function asSized(moment: Moment): Moment {
  const first = moment.bets.findLast((bet) => isLeast(bet) && bet.sizeMatched === bet.size);
  const bets = moment.bets.map((bet) => (bet === first ? { ...bet, averagePriceMatched: bet.price } : bet));
  return { ...moment, bets };
}

function keepsTerms(moment: Moment, legs: readonly Wager[], close: CloseIntent): boolean {
  const { shown, goal } = close;
  const isPastLimit = ({ selectionId, side, price }: Wager) => {
    const own = shown.legs.filter((leg) => leg.selectionId === selectionId && leg.side === side);
    const limits = goal.type === 'hedge' ? [goal] : own;
    return limits.length > 0 && limits.every((limit) => ticksWorse(moment, side, price, limit.price) > 0);
  };
  if (legs.some(isPastLimit)) return false;
  // The first of two bets goes the wrong way. Once it has matched, the second is owed whatever else has happened.
  return (
    awaitsOff(moment) ||
    legs.some((leg) => isOfPair(close, leg)) ||
    endingOf(moment, legs) >= shown.leastProfit - roundingOf(moment.bets)
  );
}

/** Across a gap no offer is fair, and the most that could be is a sane spread from the other side, or the last trade. */
function isNearFair({ policy }: World, moment: Moment, leg: Wager, slippageTicks: number): boolean {
  const prices = moment.prices.get(leg.selectionId);
  if (!prices) return false;
  const beyond = (price: number | undefined) => (price ? ticksWorse(moment, leg.side, leg.price, price) : undefined);
  const pastOffer = beyond(priceReaching(prices[leg.side], MINIMUM_STAKE)) ?? -Infinity;
  const pastOtherSide = beyond(priceReaching(prices[otherSide(leg.side)], MINIMUM_STAKE)) ?? Infinity;
  const pastFair = Math.min(pastOtherSide - policy.stopMaxSpreadTicks, beyond(prices.lastTraded) ?? Infinity);
  return Math.max(pastOffer, pastFair) <= slippageTicks;
}

/** The trader moved a closing bet to this price. A back under the minimum stake asks for more, to reach the least payout. */
export function isMove({ witness }: World, { marketId, side, price, size }: Wager & { marketId: string }): boolean {
  const mayAskMore = side === 'BACK' && size < MINIMUM_STAKE;
  return [...witness.moves].some(
    (move) => move.marketId === marketId && (mayAskMore ? price >= move.price : price === move.price),
  );
}

/** Of our own bets, those that the close had to cancel first: they could match it, or match after it and reverse it. */
function isInTheWay(world: World, moment: Moment, leg: Placing, bet: Order): boolean {
  if (bet.sizeRemaining === 0 || bet.selectionId !== leg.selectionId) return false;
  // A strategy's close clears its own bets, and leaves the trader's unless they would match it.
  const clearsAll = leg.rule === undefined || world.witness.placingOf(bet)?.rule !== undefined;
  if (leg.purpose !== 'stop' && !isMove(world, leg) && clearsAll) return true;
  const wouldMatch = bet.side !== leg.side && ticksWorse(moment, leg.side, leg.price, bet.price) >= 0;
  return wouldMatch || (leg.parentId !== undefined && world.witness.placingOf(bet)?.parentId === leg.parentId);
}

function checkWayIsClear(world: World, moments: Moment[], leg: Placing): void {
  const { witness } = world;
  const now = moments.at(-1) as Moment;
  // The engine knows of every bet that it sent, but may not have heard of one placed elsewhere.
  const isKnown = (bet: Order) => witness.placingOf(bet) || moments[0]?.bets.some(({ betId }) => betId === bet.betId);
  const rival = now.bets.find((bet) => isInTheWay(world, now, leg, bet) && isKnown(bet));
  witness.expect(
    'clear-way',
    !rival,
    () => `The ${leg.purpose} ${leg.orderRef} was sent while bet ${rival?.betId} (${rival?.orderRef}) was unmatched.`,
  );
}

/** Other people's money has reached the trigger of a stop on this runner. */
function checkTrigger(world: World, leg: Placing, stops: readonly Stop[]): void {
  const { history } = world.market(leg.marketId);
  const hasPassed = ({ id, selectionId, side, trigger }: Stop) =>
    selectionId === leg.selectionId &&
    side !== leg.side &&
    history.since(world.witness.taps.get(id)?.at ?? -Infinity).some((moment) => {
      const price = priceReaching(moment.prices.get(selectionId)?.[leg.side] ?? [], MINIMUM_STAKE);
      return price !== undefined && ticksWorse(moment, leg.side, price, trigger) >= 0;
    });
  // A non-runner moves every trigger, even that of a stop which is seeing its tries through.
  const hasLostRunner = history.latest().selectionIds.length < (history.since(-Infinity)[0]?.selectionIds.length ?? 0);
  const hasFired = [...world.witness.placings.values()].some(
    ({ purpose, parentId }) => purpose === 'stop' && parentId === leg.parentId,
  );
  const isMoved = (hasLostRunner && hasFired) || stops.some(({ id }) => world.witness.movedStops.has(id));
  world.witness.expect(
    'true-trigger',
    isMoved || stops.some(hasPassed) || !world.delays.none,
    () =>
      `Stop ${leg.orderRef} was sent, and other people's money never reached its trigger (${stops.map(({ trigger }) => trigger).join(', ')}).`,
  );
}

/** The trader's close keeps the terms that were shown, and an automatic one keeps near a fair price. */
function checkPrice(world: World, moments: Moment[], request: PlaceRequest, legs: Placing[], state: EngineState): void {
  const { witness, policy } = world;
  const { marketId, marketVersion } = request;
  const isStop = legs[0]?.purpose === 'stop';
  const asked = isStop ? [] : [...witness.closes].filter((close) => close.marketId === marketId);
  const keeps = (close: CloseIntent) =>
    close.shown.marketVersion === marketVersion && holdsAtSome(moments, (moment) => keepsTerms(moment, legs, close));
  if (legs.some((leg) => isMove(world, leg)) || asked.some(keeps)) return;

  const isAutomatic =
    isStop || legs[0]?.rule !== undefined || state.trading[marketId]?.rules.some(({ type }) => type !== 'priceAlert');
  const slippage = isStop ? policy.stopSlippageTicks : policy.cashOutSlippageTicks;
  if (isAutomatic && legs.every((leg) => moments.some((moment) => isNearFair(world, moment, leg, slippage)))) return;

  const now = moments.at(-1) as Moment;
  const ending = endingOf(now, legs);
  const { shown } = asked[0] ?? {};
  witness.expect(shown ? 'shown-terms' : 'fair-price', false, () =>
    shown
      ? `${describe(legs)} can end at ${ending} in version ${marketVersion}, and the trader saw at least ${shown.leastProfit} in version ${shown.marketVersion}.`
      : `The ${legs[0]?.purpose} ${describe(legs)} pays more than its slippage beyond a fair price.`,
  );
}

function checkNotReversed(world: World, moments: Moment[], legs: readonly Wager[], purpose: string): void {
  world.witness.expect(
    'no-reversal',
    moments.some(awaitsOff) || holdsAtSome(moments, (moment) => !reverses(moment, legs, purpose === 'cashOut')),
    () => `The ${purpose} ${describe(legs)} reverses the position.`,
  );
}

export function checkClose(world: World, request: PlaceRequest, placings: Placing[], state: EngineState): void {
  const legs = placings.filter((placing) => isExit(placing) && placing.purpose !== 'offset');
  const [first] = legs;
  if (!first) return;
  const moments = world.market(request.marketId).history.since(world.delays.horizon());
  const asked = [...world.witness.closes].filter(({ marketId }) => marketId === request.marketId);
  const alone = legs.filter((leg) => !asked.some((close) => isFirstOfPair(close, leg)));
  const isSecond = alone.some((leg) => asked.some((close) => isOfPair(close, leg)));
  checkNotReversed(world, isSecond ? [...moments, ...moments.map(asSized)] : moments, alone, first.purpose);
  checkPrice(world, moments, request, legs, state);
  for (const leg of legs) checkWayIsClear(world, moments, leg);
  if (first.purpose === 'stop') checkTrigger(world, first, state.trading[request.marketId]?.stops ?? []);
}

/** The exchange's own move keeps a bet's stake, which is right for a close only if its new price needs no less. */
export function checkMovedClose(world: World, bet: Order, price: number): void {
  const moments = world.market(bet.marketId).history.since(world.delays.horizon());
  const purpose = world.witness.placingOf(bet)?.purpose as string;
  checkNotReversed(world, moments, [{ ...bet, price, size: bet.sizeRemaining }], purpose);
}

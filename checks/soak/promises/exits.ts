// Offsets and stops close only what was asked of them.
import type { Order } from '@greenbook/domain';
import { sumBy } from 'remeda';
import type { Moment } from '../audit/market-history.ts';
import type { Placing, Tap } from '../witness.ts';
import type { World } from '../world.ts';

/** More than an entry's fills and a stop's every retry come to. */
const MOST_EXITS = 45;

/** An entry's highest average price, which is the one before any non-runner. */
function entryPriceOf(moments: Moment[], entryIds: string[]): number {
  const entries = moments.flatMap(({ bets }) => bets.filter(({ orderRef }) => entryIds.includes(orderRef ?? '')));
  return Math.max(0, ...entries.map((bet) => bet.averagePriceMatched));
}

/**
 * The least of its entries' stake that each unit of an exit can be said to close. A levelling stake is sized at a price
 * that we cannot see, so this takes the one most favourable to the engine.
 */
export function leastCover({ market }: World, exit: Placing, entryIds = [exit.parentId ?? '']): number {
  const moments = market(exit.marketId).history.since(-Infinity);
  if (moments[0]?.isLine) return 1;
  const slippage = exit.purpose === 'stop' && exit.side === 'LAY' ? 0.8 : 1;
  // One that the trader moved through the market is sized at what is on offer.
  const offered = moments.flatMap(
    ({ at, prices }) => (at <= exit.at && prices.get(exit.selectionId)?.LAY[0]?.[0]) || [],
  );
  const price = exit.isTradersClose && exit.side === 'LAY' ? Math.min(exit.price, ...offered) : exit.price;
  return Math.min(1, (price * slippage) / entryPriceOf(moments, entryIds));
}

/** An offset closes its own entry. A stop's bet may close every entry with a stop on its runner. */
function entriesOf({ witness }: World, exit: Placing): Tap[] {
  return [...witness.taps.values()].filter((tap) =>
    exit.purpose === 'offset'
      ? tap.id === exit.parentId && tap.exits?.offsetTicks
      : tap.marketId === exit.marketId &&
        tap.selectionId === exit.selectionId &&
        tap.side !== exit.side &&
        tap.exits?.stopTicks,
  );
}

export function hasWholeStop({ witness }: World, on: { marketId: string; selectionId: number }): boolean {
  return witness.wholeStops.some((stop) => stop.marketId === on.marketId && stop.selectionId === on.selectionId);
}

export function checkWithinEntry(world: World, exit: Placing): void {
  const { witness, policy } = world;
  const { orderRef, purpose, parentId, size } = exit;
  if (purpose !== 'offset' && (purpose !== 'stop' || hasWholeStop(world, exit))) return;
  const expect = (holds: boolean, fault: () => string) => witness.expect('exits-within-entry', holds, fault);
  const earlier = [...witness.placings.values()].filter((placing) => placing.parentId === parentId).length;
  expect(earlier !== MOST_EXITS, () => `Entry ${parentId} has had ${earlier} exits: the engine is churning.`);
  const entryIds = entriesOf(world, exit).map(({ id }) => id);
  expect(entryIds.includes(parentId ?? ''), () => `Nobody asked for ${purpose} ${orderRef}.`);

  const { bets } = world.market(exit.marketId).history.latest();
  // A void may not have reached the engine yet.
  const entered = sumBy(bets, (bet) => (entryIds.includes(bet.orderRef ?? '') ? bet.sizeMatched + bet.sizeVoided : 0));
  // Equal offsets add up by stake. A stop also levels the profit that they left on the runner.
  const byStake = purpose === 'offset' && policy.offsetStake === 'equal';
  const coverOf = (each: Placing) => (byStake && each.purpose === 'offset' ? 1 : leastCover(world, each, entryIds));
  const closedBy = (bet: Order) => {
    const placing = witness.placingOf(bet);
    if (witness.isForgotten(bet, world.launches)) return 0;
    // How a stop's bet was shared among its entries cannot be seen from outside.
    if (!placing || (purpose === 'offset' && placing.purpose === 'stop')) return 0;
    return entryIds.includes(placing.parentId ?? '') ? (bet.sizeMatched + bet.sizeRemaining) * coverOf(placing) : 0;
  };
  const closing = sumBy(bets, closedBy) + size * coverOf(exit);
  expect(
    closing <= entered * 1.01 + 3,
    () =>
      `With ${purpose} ${orderRef}, exits close ${Math.round(closing)} of entry ${parentId}, which matched ${entered}.`,
  );
}

// A strategy enters no more often than its rules allow, and cannot lose more than its limits.
import type { Order } from '@greenbook/domain';
import type { EngineState } from '@greenbook/engine';
import type { Strategy, StrategyRule } from '@greenbook/strategy';
import { sumBy } from 'remeda';
import { matchedOf, roundingOf, unmatchedOf, type Wager, worstCaseOf } from '../audit/auditor.ts';
import type { MovingMarket } from '../moving-market.ts';
import { isExit, type Placing } from '../witness.ts';
import type { World } from '../world.ts';

function ownOrders({ witness }: World, orders: readonly Order[]): Order[] {
  return orders.filter((order) => witness.placingOf(order)?.rule !== undefined);
}

/** What the exchange paid for the strategy's bets in a closed market, before commission. */
function resultIn(world: World, { marketId, history }: MovingMarket): number {
  const everSeen = history.since(-Infinity).flatMap(({ bets }) => bets);
  const own = new Set(ownOrders(world, everSeen).map(({ betId }) => betId));
  return sumBy(world.exchange.paper.clearedOrders(marketId), ({ betId, profit }) => (own.has(betId) ? profit : 0));
}

/** The worst that the strategy's bets at the exchange can come to, with these added. Resting exits are no risk. */
function worstIn(world: World, market: MovingMarket, added: Wager[]): number {
  if (market.isClosed) return resultIn(world, market);
  const now = market.history.latest();
  const own = ownOrders(world, now.bets);
  const entries = own.filter((order) => !isExit(world.witness.placingOf(order)));
  const running = added.filter(({ selectionId }) => now.selectionIds.includes(selectionId));
  return worstCaseOf(now, matchedOf(own), [...unmatchedOf(entries), ...running]) + roundingOf(own);
}

/** Each fresh start brings a fresh budget, and one whose answer was lost may have been taken. */
function startsOf({ witness }: World): number {
  const starts = witness.commands.filter(({ command }) => command.action.type === 'startStrategy');
  return starts.filter(({ results }) => results[0]?.status !== 'refused').length;
}

function checkLimits(world: World, { limits }: Strategy, added: Placing[]): void {
  // A void can leave an exit standing without its entry, which no limit can foresee.
  const isVoided = (order: Order): boolean =>
    order.sizeVoided > 0 && world.market(order.marketId).history.latest().selectionIds.includes(order.selectionId);
  const voids = world.markets.flatMap(({ history }) =>
    history.since(-Infinity).flatMap(({ bets }) => ownOrders(world, bets).filter(isVoided)),
  );
  const exits = [...world.witness.placings.values()].filter(isExit);
  if (voids.some((order) => exits.some(({ marketId }) => marketId === order.marketId))) return;
  const worsts = world.markets.map((market) =>
    worstIn(
      world,
      market,
      added.filter(({ marketId }) => marketId === market.marketId),
    ),
  );
  const [inOne, inAll] = [-Math.min(...worsts), -sumBy(worsts, (worst) => worst)];
  const holds = inOne <= 100 * (limits.perMarket ?? 0) && inAll <= 100 * (limits.lossBudget ?? 0) * startsOf(world);
  const fault = (): string =>
    `The strategy can lose ${inOne} in a market and ${inAll} in all, past ${JSON.stringify(limits)}.`;
  world.witness.expect('strategy-limits', holds, fault);
}

/** Counts a strategy's entries as they leave. From here on each is held to the promises of a tapped bet. */
export function checkStrategyEntries(world: World, placings: Placing[]): void {
  const { witness } = world;
  const { strategy } = witness;
  const entries = placings.filter((placing) => placing.rule !== undefined && !isExit(placing));
  if (!strategy || entries.length === 0) return;
  for (const entry of entries) {
    const { orderRef: id, marketId, selectionId } = entry;
    const rule = strategy.rules.find(({ name }) => name === entry.rule) as StrategyRule;
    const earlier = [...witness.placings.values()].filter(
      (each) =>
        each.rule === rule.name && each.marketId === marketId && each.selectionId === selectionId && !isExit(each),
    );
    const fault = (): string =>
      `Rule ${rule.name} entered ${earlier.length + 1} times on ${selectionId} in ${marketId}.`;
    witness.expect('strategy-entries', earlier.length < rule.times, fault);
    const [action] = rule.do;
    witness.taps.set(id, { ...entry, id, exits: action && 'stopTicks' in action ? action : undefined });
  }
  checkLimits(world, strategy, entries);
}

/** Once the faults have ended: the limits still hold, and the strategy's own count of its result is the exchange's. */
export function checkStrategy(world: World, state: EngineState): string[] {
  const { strategy } = world.witness;
  const [run] = Object.values(state.strategies);
  if (!strategy || !run) return [];
  checkLimits(world, strategy, []);
  const closed = world.markets.filter(({ isClosed }) => isClosed);
  if (closed.length === world.markets.length && run.atRisk > 0)
    return [`The strategy still has ${run.atRisk} at risk.`];
  const paid = sumBy(closed, (market) => {
    const profit = resultIn(world, market);
    return profit - Math.max(0, (profit * market.script.market.commissionPercent) / 100);
  });
  const isOff = startsOf(world) === 1 && Math.abs(paid - run.profit) > closed.length;
  return isOff ? [`The strategy has made ${paid}, but counts ${run.profit}.`] : [];
}

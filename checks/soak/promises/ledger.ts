// Once the faults have ended: our bets and money equal the exchange's to the penny.
import type { Order } from '@greenbook/domain';
import type { Bet, EngineState } from '@greenbook/engine';
import { sumBy } from 'remeda';
import { bestOf, matchedOf, roundingOf, unmatchedOf, worstCaseOf } from '../audit/auditor.ts';
import { REDUCTION } from '../events.ts';
import { DAY_MS, storedRecords, type World } from '../world.ts';

function termsOf({
  side,
  price,
  sizeMatched,
  sizeRemaining,
  sizeVoided,
  averagePriceMatched,
  persistence,
  bspLiability = 0,
}: Order | Bet): string {
  const winnings = Math.round((sizeMatched * averagePriceMatched) / 100);
  // A non-runner can cut the price of a bet as it is cancelled, after which the exchange may never list it.
  const at = sizeMatched + sizeRemaining + bspLiability > 0 ? ` at ${price}` : '';
  return `${side}${at}, matched ${sizeMatched} to return ${winnings}, unmatched ${sizeRemaining} ${sizeRemaining > 0 ? persistence : ''}, void ${sizeVoided}, at SP ${bspLiability}`;
}

function compareBets({ witness, market }: World, marketId: string, ours: Bet[], worstCase: number): string[] {
  const now = market(marketId).history.latest();
  const theirs = now.bets;
  const faults: string[] = [];
  const audited = worstCaseOf(now, matchedOf(theirs), unmatchedOf(theirs));
  if (Math.abs(audited - worstCase) > roundingOf(theirs))
    faults.push(`The worst case in ${marketId} is ${Math.round(audited)}, but we have ${worstCase}.`);
  for (const order of theirs) {
    const copies = ours.filter(({ betId }) => betId === order.betId);
    const [bet] = copies;
    if (copies.length > 1) faults.push(`Bet ${order.betId} is listed ${copies.length} times.`);
    else if (bet && termsOf(bet) !== termsOf(order))
      faults.push(`Bet ${order.betId} is ${termsOf(order)}, but we have ${termsOf(bet)}.`);
    else if (!bet && (order.sizeMatched + order.sizeRemaining > 0 || order.bspLiability))
      faults.push(`Bet ${order.betId} is lost: ${termsOf(order)}.`);
    if (witness.replaced.has(order.orderRef ?? '') && order.sizeLapsed < order.size)
      faults.push(`Exit ${order.orderRef} was replaced, and then surfaced.`);
  }
  for (const bet of ours) {
    const real = theirs.some(({ betId }) => betId === bet.betId);
    if (!real && bet.state !== 'FAILED')
      faults.push(`Bet ${bet.id} is ${bet.state}, and the exchange does not have it.`);
    if (bet.changing) faults.push(`Bet ${bet.id} is stuck in a ${bet.changing}.`);
  }
  return faults;
}

/** What the open markets lose however they end, less any doubt from rounding or from bets still unmatched. */
function lockedLossOf({ markets }: World): number {
  const open = markets.filter(({ isClosed }) => !isClosed).map(({ history }) => history.latest());
  return sumBy(open, (now) =>
    unmatchedOf(now.bets).length > 0 ? 0 : Math.max(0, -bestOf(now, matchedOf(now.bets)) - roundingOf(now.bets)),
  );
}

async function compareMoney(world: World, state: EngineState): Promise<string[]> {
  const { exchange, clock } = world;
  const faults: string[] = [];
  const funds = await exchange.paper.venue.funds();
  if (funds.available !== state.funds?.available || funds.exposure !== state.funds.exposure) {
    faults.push(`The funds are ${JSON.stringify(funds)}, but we have ${JSON.stringify(state.funds)}.`);
  }
  const exposure = sumBy(Object.values(state.trading), ({ worstCase }) => Math.max(0, -worstCase));
  // A line may have been matched better than was asked, which the exchange says only at settlement.
  const onLines = world.markets.some(({ history }) => history.latest().isLine);
  if (onLines ? exposure < funds.exposure : exposure !== funds.exposure)
    faults.push(`The exposure is ${funds.exposure}, but our worst cases add up to ${exposure}.`);
  const results = await exchange.paper.venue.listSettledMarkets({ from: clock.now() - DAY_MS, to: clock.now() + 1 });
  const profit = sumBy(results, (result) => result.profit - result.commission);
  const { profitToday, limit, reached } = state.lossLimit;
  if (profit !== profitToday) faults.push(`Today's profit is ${profit}, but we have ${profitToday}.`);
  if (profit - lockedLossOf(world) <= -(limit ?? Infinity) && !reached)
    faults.push('The daily loss limit was passed unnoticed.');
  return faults;
}

/** Each bet that matched in full is announced once at most. A failed write can lose the record of an alert, so then it may repeat. */
function countAlerts({ witness, exchange }: World): string[] {
  const orders = [...exchange.paper.orders(), ...exchange.paper.clearedOrders()];
  const filled = orders.filter(({ marketId, size, sizeMatched, sizeVoided, sizeCancelled }) => {
    // The rest of a bet that was reduced elsewhere can match in full.
    const reduced = witness.meddled.has(marketId) && sizeCancelled % REDUCTION === 0 ? sizeCancelled : 0;
    return sizeMatched + sizeVoided > 0 && sizeMatched + sizeVoided + reduced >= size;
  }).length;
  const told = [...witness.alerts.values()].filter(({ title }) => title === 'Bet matched').length;
  return told > filled && !witness.storageFailed ? [`${filled} bets matched, and ${told} alerts said so.`] : [];
}

export async function checkLedger(world: World, state: EngineState): Promise<string[]> {
  if (state.phase !== 'ready') return [`The engine is stuck ${state.phase} (${state.recoveryFault}).`];
  const faults = world.markets.flatMap(({ marketId, isClosed }) => {
    const { bets = [], settled = false, closing = false, worstCase = 0 } = state.trading[marketId] ?? {};
    if (closing) return [`Market ${marketId} is stuck closing.`];
    if (!isClosed)
      return settled
        ? [`Market ${marketId} is open, but we have it as settled.`]
        : compareBets(world, marketId, bets, worstCase);
    const held = bets.some((bet) => bet.sizeRemaining > 0 || (bet.sizeMatched > 0 && !settled));
    return held ? [`Market ${marketId} is settled, but we still hold bets in it.`] : [];
  });
  const stored = storedRecords(world).join();
  if (world.exchange.tokens().some((token) => stored.includes(token)))
    faults.push('The session token is in the journal.');
  return [...faults, ...(await compareMoney(world, state)), ...countAlerts(world)];
}

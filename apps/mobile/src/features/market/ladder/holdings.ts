import { type Market, type Money, type Price, type RunnerId, type Side, sameRunner, snap } from '@greenbook/domain';
import type { Bet, Stop } from '@greenbook/engine';
import { isWorking } from '../use-market-state.ts';
import type { HedgeAt } from './hedges.ts';
import type { NetStake } from './net-stake.ts';

/** The trader's unmatched bets at one price, oldest first. */
export interface OwnOrders {
  side: Side;
  bets: [Bet, ...Bet[]];
  size: Money;
  /** The part that the exchange has accepted, and so shows in the book. */
  resting: Money;
}

/** All that the trader has on one runner, by price. */
export interface Holdings {
  orders: Map<Price, OwnOrders>;
  matched: Map<Price, { side: Side; size: Money }>;
  stops: Map<Price, Stop[]>;
  net: NetStake | undefined;
  hedgeAt: HedgeAt;
}

function ordersByPrice(bets: Bet[]): Holdings['orders'] {
  const orders: Holdings['orders'] = new Map();
  for (const bet of bets.filter(isWorking)) {
    const others = orders.get(bet.price);
    orders.set(bet.price, {
      side: bet.side,
      bets: others ? [...others.bets, bet] : [bet],
      size: (others?.size ?? 0) + bet.sizeRemaining,
      resting: (others?.resting ?? 0) + (bet.state === 'EXECUTABLE' ? bet.sizeRemaining : 0),
    });
  }
  return orders;
}

/** Backs less lays at each price. */
function matchedByPrice(market: Market, bets: Bet[]): Holdings['matched'] {
  const net = new Map<Price, Money>();
  for (const { side, sizeMatched, averagePriceMatched } of bets) {
    if (sizeMatched === 0) continue;
    const price = snap(market.ladder, Math.round(averagePriceMatched), side);
    net.set(price, (net.get(price) ?? 0) + (side === 'BACK' ? sizeMatched : -sizeMatched));
  }
  const held = [...net].filter(([, size]) => size !== 0);
  return new Map(held.map(([price, size]) => [price, { side: size > 0 ? 'BACK' : 'LAY', size: Math.abs(size) }]));
}

export function holdingsOf(
  market: Market,
  runner: RunnerId,
  allBets: Bet[],
  allStops: Stop[],
  hedgeAt: HedgeAt,
  net: NetStake | undefined,
): Holdings {
  const bets = allBets.filter((bet) => sameRunner(bet, runner));
  const stops: Holdings['stops'] = new Map();
  for (const stop of allStops) {
    if (sameRunner(stop, runner)) stops.set(stop.trigger, [...(stops.get(stop.trigger) ?? []), stop]);
  }
  return {
    orders: ordersByPrice(bets),
    matched: matchedByPrice(market, bets),
    stops,
    net,
    hedgeAt,
  };
}

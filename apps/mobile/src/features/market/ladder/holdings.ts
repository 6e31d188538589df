import {
  asMatched,
  type ClosingBet,
  closingBet,
  type Market,
  type Money,
  marketShape,
  type Price,
  positionOf,
  type RunnerId,
  runnerPosition,
  type Side,
  type StakeRules,
  sameRunner,
  snap,
} from '@greenbook/domain';
import type { Bet, Stop } from '@greenbook/engine';
import { isWorking } from '../use-market-state.ts';

/** The trader's unmatched bets at one price, oldest first. */
export interface OwnOrders {
  side: Side;
  bets: [Bet, ...Bet[]];
  size: Money;
  /** The part that the exchange has accepted, and so shows in the book. */
  resting: Money;
}

export interface Hedge extends Pick<ClosingBet, 'side' | 'size'> {
  /** What the runner's bets then make at worst, before commission. */
  profit: Money;
}

/** All that the trader has on one runner, by price. */
export interface Holdings {
  orders: Map<Price, OwnOrders>;
  matched: Map<Price, { side: Side; size: Money }>;
  stops: Map<Price, Stop[]>;
  /** Undefined where there is nothing to close, or no valid stake would help. */
  hedgeAt(price: Price): Hedge | undefined;
}

function hedgeAt(market: Market, runner: RunnerId, bets: Bet[], price: Price, rules: StakeRules): Hedge | undefined {
  const closing = closingBet(market.kind, runnerPosition(market.kind, bets, runner), price, rules);
  if (closing === undefined || closing.size === 0 || market.kind === 'UNSUPPORTED') return undefined;
  const { side, size } = closing;
  // A line's close locks no one figure, so its worst band of runs stands for it.
  const profit =
    closing.profit ?? positionOf(marketShape(market), [...bets, asMatched({ ...runner, side, price, size })]).worst;
  return { side, size, profit };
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

const MAX_HEDGES_KEPT = 200;

export function holdingsOf(
  market: Market,
  runner: RunnerId,
  allBets: Bet[],
  allStops: Stop[],
  rules: StakeRules,
): Holdings {
  const bets = allBets.filter((bet) => sameRunner(bet, runner));
  const stops: Holdings['stops'] = new Map();
  for (const stop of allStops) {
    if (sameRunner(stop, runner)) stops.set(stop.trigger, [...(stops.get(stop.trigger) ?? []), stop]);
  }
  const hedges = new Map<Price, Hedge | undefined>();
  return {
    orders: ordersByPrice(bets),
    matched: matchedByPrice(market, bets),
    stops,
    hedgeAt(price) {
      if (hedges.size > MAX_HEDGES_KEPT) hedges.clear();
      if (!hedges.has(price)) hedges.set(price, hedgeAt(market, runner, bets, price, rules));
      return hedges.get(price);
    },
  };
}

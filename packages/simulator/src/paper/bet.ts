import { type MarketKind, type Money, type Order, type Price, priceIsLine } from '@greenbook/domain';
import type { PlaceInstruction } from '@greenbook/engine/ports';

export interface Fill {
  price: Price;
  size: Money;
  /** A runner that is taken out after the off reduces only what had matched by then. */
  inPlay?: boolean;
}

/** An order, with what only the exchange knows of it. */
export interface Bet {
  order: Order;
  /** One for each price. */
  fills: Fill[];
  /** The traded volume that must pass before it matches: twice the money ahead, since volume counts both sides. */
  volumeAhead: number;
  atStartingPrice?: boolean;
}

export type Ending = 'sizeCancelled' | 'sizeLapsed';

export function newBet(instruction: PlaceInstruction, betId: string, marketId: string, placedAt: number): Bet {
  const { selectionId, handicap, side, price, size, bspLiability } = instruction;
  const order: Order = {
    betId,
    marketId,
    selectionId,
    handicap,
    side,
    price,
    size,
    orderRef: instruction.orderRef || undefined,
    persistence: instruction.fillOrKill ? 'LAPSE' : instruction.persistence,
    placedAt,
    sizeMatched: 0,
    sizeRemaining: size,
    sizeCancelled: 0,
    sizeLapsed: 0,
    sizeVoided: 0,
    averagePriceMatched: 0,
  };
  const bet = { order, fills: [], volumeAhead: 0 };
  return bspLiability ? { ...bet, order: { ...order, bspLiability }, atStartingPrice: true } : bet;
}

export function addFill(bet: Bet, kind: MarketKind, added: Fill): void {
  const { order, fills } = bet;
  const fill = fills.find((each) => each.price === added.price && !each.inPlay === !added.inPlay);
  if (fill) fill.size += added.size;
  else fills.push(added);
  order.sizeRemaining -= added.size;
  order.sizeMatched += added.size;
  // An average of two lines would mean nothing, so the order shows the worst. Each fill settles at its own.
  if (!priceIsLine(kind)) return average(bet);
  const lines = fills.map(({ price }) => price);
  order.averagePriceMatched = order.side === 'BACK' ? Math.min(...lines) : Math.max(...lines);
}

export function endRemainder({ order }: Bet, ending: Ending, size = order.sizeRemaining): void {
  order.sizeRemaining -= size;
  order[ending] += size;
}

export function voidFills(bet: Bet): void {
  bet.order.sizeVoided += bet.order.sizeMatched;
  bet.order.sizeMatched = 0;
  bet.order.averagePriceMatched = 0;
  bet.fills = [];
}

/** False if no price changed. */
export function reduceFills(bet: Bet, reduce: (price: Price) => Price): boolean {
  const reduced = bet.fills.filter(({ price, inPlay }) => !inPlay && reduce(price) !== price);
  for (const fill of reduced) fill.price = reduce(fill.price);
  if (reduced.length > 0) average(bet);
  return reduced.length > 0;
}

function average({ order, fills }: Bet): void {
  let payout = 0;
  for (const { price, size } of fills) payout += price * size;
  order.averagePriceMatched = order.sizeMatched > 0 ? payout / order.sizeMatched : 0;
}

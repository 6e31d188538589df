import type { MarketKind, Money, Order, Price } from '@greenbook/domain';
import type { PlaceInstruction } from '@greenbook/engine/ports';

export interface Fill {
  price: Price;
  size: Money;
}

/** An order, with what only the exchange knows of it. */
export interface Bet {
  order: Order;
  /** One for each price. */
  fills: Fill[];
  /** The traded volume that must pass before it matches: twice the money ahead, since volume counts both sides. */
  volumeAhead: number;
}

export type Ending = 'sizeCancelled' | 'sizeLapsed';

export function newBet(instruction: PlaceInstruction, betId: string, marketId: string, placedAt: number): Bet {
  const { selectionId, handicap, side, price, size } = instruction;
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
  return { order, fills: [], volumeAhead: 0 };
}

/** A line bet is always struck at its own line: an average of two lines would mean nothing. */
export function addFill(bet: Bet, kind: MarketKind, offered: Price, size: Money): void {
  const price = kind === 'LINE' ? bet.order.price : offered;
  const fill = bet.fills.find((each) => each.price === price);
  if (fill) fill.size += size;
  else bet.fills.push({ price, size });
  bet.order.sizeRemaining -= size;
  bet.order.sizeMatched += size;
  average(bet);
}

export function endRemainder({ order }: Bet, ending: Ending, size = order.sizeRemaining): void {
  order.sizeRemaining -= size;
  order[ending] += size;
}

export function voidFills(bet: Bet): void {
  bet.order.sizeVoided += bet.order.sizeMatched;
  bet.order.sizeMatched = 0;
  bet.fills = [];
  average(bet);
}

export function repriceFills(bet: Bet, reprice: (price: Price) => Price): void {
  for (const fill of bet.fills) fill.price = reprice(fill.price);
  average(bet);
}

function average({ order, fills }: Bet): void {
  let payout = 0;
  for (const { price, size } of fills) payout += price * size;
  order.averagePriceMatched = order.sizeMatched > 0 ? payout / order.sizeMatched : 0;
}

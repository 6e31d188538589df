import {
  findRunner,
  type MarketBook,
  type Money,
  opposite,
  type PositionOrder,
  realOffers,
  runnerKey,
} from '@greenbook/domain';

function levelOf(order: PositionOrder): string {
  return `${runnerKey(order)} ${order.side} ${order.price}`;
}

function sizeAtLevel(book: MarketBook, order: PositionOrder): Money {
  const runner = findRunner(book, order);
  const offers = runner && realOffers(runner, opposite(order.side));
  return offers?.sizes[offers.prices.indexOf(order.price)] ?? 0;
}

/**
 * A book can go on showing bets that were just cancelled. Given the book before the cancel, this tells how much of
 * them a later one may hold: whatever their levels have not yet fallen by.
 */
export function stillShown(before: MarketBook, cancelled: PositionOrder[]): (book: MarketBook) => PositionOrder[] {
  const sizesBefore = cancelled.map((order) => [levelOf(order), sizeAtLevel(before, order)] as const);
  return (book) => {
    const sizes = new Map(sizesBefore);
    return cancelled.map((order) => {
      const size = sizes.get(levelOf(order)) as Money;
      const gone = Math.min(order.sizeRemaining, Math.max(0, size - sizeAtLevel(book, order)));
      sizes.set(levelOf(order), size - gone);
      return { ...order, sizeRemaining: order.sizeRemaining - gone };
    });
  };
}

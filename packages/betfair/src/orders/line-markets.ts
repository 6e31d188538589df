import type { Order } from '@greenbook/domain';
import { chunk, unique } from 'remeda';
import { getMarkets } from '../catalogue/catalogue.ts';
import type { BetfairLink } from '../link.ts';
import { listMarketBook } from '../prices/market-book.ts';

/** A book without prices weighs 2 of a request's 200 points. */
const HEADERS_A_CALL = 100;

/** The markets' status and runners, closed ones too. */
export async function listHeaders(link: BetfairLink, marketIds: string[]): ReturnType<typeof listMarketBook> {
  const replies = await Promise.all(
    chunk(marketIds, HEADERS_A_CALL).map((some) => listMarketBook(link, 'lookUp', some)),
  );
  return replies.flat();
}

/** Finds out which of these are line markets, where that is not yet known. */
export async function learnKinds(link: BetfairLink, marketIds: string[]): Promise<void> {
  const unknown = (): string[] => unique(marketIds).filter((marketId) => !link.lineMarkets.has(marketId));
  await getMarkets(link, unknown());
  // The catalogue omits a closed market. Its book has no betting type, but only a line market has one runner.
  const closed = unknown();
  const headers = await listHeaders(link, closed);
  for (const marketId of closed) {
    link.lineMarkets.set(marketId, headers.find((header) => header.marketId === marketId)?.runners.length === 1);
  }
}

/** Only an average that differs from the price asked can be a line market's meaningless one. */
function inDoubt(order: Order): boolean {
  return order.sizeMatched > 0 && order.averagePriceMatched !== order.price;
}

/** The markets that must be looked up before these orders can be reported. */
export function unknownKinds(link: BetfairLink, orders: Order[]): string[] {
  return orders
    .filter((order) => inDoubt(order) && !link.lineMarkets.has(order.marketId))
    .map(({ marketId }) => marketId);
}

/** On a line market the exchange's average is the odds, or nothing: report the line that was asked for. */
export function withLine(link: BetfairLink, order: Order): Order {
  return inDoubt(order) && link.lineMarkets.get(order.marketId)
    ? { ...order, averagePriceMatched: order.price }
    : order;
}

export async function withLines(link: BetfairLink, orders: Order[]): Promise<Order[]> {
  await learnKinds(link, unknownKinds(link, orders));
  return orders.map((order) => withLine(link, order));
}

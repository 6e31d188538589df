import type { Order } from '@greenbook/domain';
import type { OrderQuery } from '@greenbook/engine/ports';
import { chunk, unique } from 'remeda';
import { z } from 'zod';
import { amount, optionalPrice, toOrders } from '../decoder/orders.ts';
import type { BetfairLink } from '../link.ts';
import type { Lane } from '../rpc/budget.ts';
import { handicap, instant, listOf, persistence, side } from '../rpc/fields.ts';
import { withLines } from './line-markets.ts';
import { readAllPages } from './paging.ts';

export const IDS_A_CALL = 250;

const currentOrder = z.object({
  betId: z.string(),
  marketId: z.string(),
  selectionId: z.number(),
  handicap,
  side,
  priceSize: z.object({ price: optionalPrice }).optional(),
  orderType: z.string().optional(),
  bspLiability: amount,
  persistenceType: persistence,
  placedDate: instant,
  customerOrderRef: z.string().optional(),
  averagePriceMatched: optionalPrice,
  sizeMatched: amount,
  sizeRemaining: amount,
  sizeCancelled: amount,
  sizeLapsed: amount,
  sizeVoided: amount,
});

/** `moreAvailable` is required, so that a reply of another shape is never read as "no orders". */
const result = z
  .object({ currentOrders: listOf(currentOrder), moreAvailable: z.boolean() })
  .transform(({ currentOrders, moreAvailable }) => ({ rows: currentOrders, moreAvailable }));

function toOrder(row: z.output<typeof currentOrder>): Order[] {
  const { priceSize, orderType, persistenceType, placedDate, customerOrderRef, averagePriceMatched, ...same } = row;
  return toOrders({
    ...same,
    price: priceSize?.price,
    limitOnClose: orderType === 'LIMIT_ON_CLOSE',
    averagePrice: averagePriceMatched,
    persistence: persistenceType,
    placedAt: placedDate,
    orderRef: customerOrderRef,
  });
}

export function laneOf({ urgent }: Pick<OrderQuery, 'urgent'>): Lane {
  return urgent ? 'urgent' : 'orders';
}

/** No list means no filter. An empty list matches nothing, so makes no call. */
function inParts(ids: string[] | undefined): (string[] | undefined)[] {
  return ids === undefined ? [undefined] : chunk(unique(ids), IDS_A_CALL);
}

export async function listCurrentOrders(link: BetfairLink, query: OrderQuery): Promise<Order[]> {
  const filters = inParts(query.marketIds).flatMap((marketIds) =>
    inParts(query.orderRefs).map((customerOrderRefs) => ({ marketIds, customerOrderRefs })),
  );
  const lists = await Promise.all(
    filters.map((filter) =>
      readAllPages(
        (fromRecord) =>
          link.read(laneOf(query), { method: 'listCurrentOrders', params: { ...filter, fromRecord }, result }),
        (row) => row.betId,
      ),
    ),
  );
  return withLines(link, lists.flat().flatMap(toOrder));
}

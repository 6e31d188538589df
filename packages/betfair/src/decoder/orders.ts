import { fromDecimal, type Order } from '@greenbook/domain';
import { z } from 'zod';

/** A decimal amount as minor units. The exchange leaves out a field that is empty. */
export const amount = z
  .number()
  .nonnegative()
  .nullish()
  .transform((value) => fromDecimal(value ?? 0));

/** A starting price can be "NaN" or "Infinity" until it is known, and then counts as absent. */
export const optionalPrice = z
  .union([z.number(), z.enum(['NaN', 'Infinity', '-Infinity'])])
  .nullish()
  .transform((value) => (typeof value === 'number' ? value : undefined));

/** An order as any call or the stream reports it, with its prices still decimals. */
export interface ReportedOrder extends Omit<Order, 'size' | 'price' | 'averagePriceMatched' | 'orderRef'> {
  price: number | undefined;
  averagePrice: number | undefined;
  orderRef: string | null | undefined;
  /** Whether `price` is a starting-price bet's limit. */
  limitOnClose?: boolean;
}

/** A starting-price bet before the off has no size, only its liability. A report with neither gives nothing. */
export function toOrders({
  price,
  averagePrice,
  orderRef,
  bspLiability,
  limitOnClose,
  ...order
}: ReportedOrder): Order[] {
  const size = order.sizeMatched + order.sizeRemaining + order.sizeCancelled + order.sizeLapsed + order.sizeVoided;
  if (size === 0) {
    const limit = limitOnClose ? fromDecimal(price ?? 0) : 0;
    return bspLiability
      ? [{ ...order, size, price: limit, orderRef: orderRef || undefined, averagePriceMatched: 0, bspLiability }]
      : [];
  }
  const average = averagePrice || price || 0;
  return [
    {
      ...order,
      size,
      price: fromDecimal(price || average),
      orderRef: orderRef || undefined,
      // Keeps the mean's fraction of a tick, and drops the float noise of scaling it.
      averagePriceMatched: order.sizeMatched > 0 ? exactAverage(average, order.sizeMatched) : 0,
    },
  ];
}

/** In hundredths. Fills add up to a whole size times price, and float noise there would move a half penny. */
function exactAverage(average: number, sizeMatched: number): number {
  const total = average * 100 * sizeMatched;
  return Math.abs(total - Math.round(total)) < 1e-3 ? Math.round(total) / sizeMatched : average * 100;
}

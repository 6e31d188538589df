import type { PlaceInstruction } from '@greenbook/simulator';
import type { Call } from './operation.ts';
import { hundredths } from './order-report.ts';

export interface OnCloseOrder {
  liability: number;
  /** Only a LIMIT_ON_CLOSE order has one. */
  price?: number;
}

/** Faults of form. The paper exchange judges the market, the minimum and the funds. */
export function startingPriceFault(order: OnCloseOrder | undefined): string | undefined {
  if (!order) return 'INVALID_ORDER_TYPE';
  if (order.price !== undefined && !(hundredths(order.price) > 0)) return 'INVALID_ODDS';
  return hundredths(order.liability) > 0 ? undefined : 'INVALID_BET_SIZE';
}

export function startingPriceTerms(
  order: OnCloseOrder,
  refs: { orderRef: string | undefined; strategyRef: string | undefined },
  { betRecords }: Call,
): Omit<PlaceInstruction, 'selectionId' | 'handicap' | 'side'> {
  const liability = hundredths(order.liability);
  const orderType = order.price === undefined ? 'MARKET_ON_CLOSE' : 'LIMIT_ON_CLOSE';
  return {
    price: order.price === undefined ? 0 : hundredths(order.price),
    size: 0,
    bspLiability: liability,
    persistence: 'MARKET_ON_CLOSE',
    orderRef: betRecords.register({ ...refs, atTheOff: { orderType, liability } }),
  };
}

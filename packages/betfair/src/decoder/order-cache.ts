import type { Order } from '@greenbook/domain';
import { z } from 'zod';
import { type ChangeMessage, MalformedMessage } from './messages.ts';
import { amount, optionalPrice, toOrders } from './orders.ts';
import { Segments } from './segments.ts';

const PERSISTENCE = { L: 'LAPSE', P: 'PERSIST', MOC: 'MARKET_ON_CLOSE' } as const;

const streamOrder = z.object({
  id: z.string().min(1),
  p: optionalPrice,
  side: z.enum(['B', 'L']),
  pt: z.enum(['L', 'P', 'MOC']).nullish(),
  pd: z.number(),
  avp: optionalPrice,
  sm: amount,
  sr: amount,
  sl: amount,
  sc: amount,
  sv: amount,
  rfo: z.string().nullish(),
});

const runnerChange = z.object({
  id: z.number(),
  hc: z.number().nullish(),
  fullImage: z.boolean().nullish(),
  uo: z.array(streamOrder).nullish(),
});

const marketChanges = z.array(
  z.object({
    id: z.string().min(1),
    closed: z.boolean().nullish(),
    fullImage: z.boolean().nullish(),
    orc: z.array(runnerChange).nullish(),
  }),
);

function ordersOf(marketId: string, { id, hc, uo }: z.output<typeof runnerChange>): Order[] {
  return (uo ?? []).flatMap((order) =>
    toOrders({
      betId: order.id,
      marketId,
      selectionId: id,
      handicap: hc ?? 0,
      side: order.side === 'B' ? 'BACK' : 'LAY',
      price: order.p,
      averagePrice: order.avp,
      orderRef: order.rfo,
      persistence: PERSISTENCE[order.pt ?? 'L'],
      placedAt: order.pd,
      sizeMatched: order.sm,
      sizeRemaining: order.sr,
      sizeCancelled: order.sc,
      sizeLapsed: order.sl,
      sizeVoided: order.sv,
    }),
  );
}

export interface OrderChanges {
  orders: Order[];
  closedMarketIds: string[];
  /** An image holds only unmatched orders, so one that ended unseen is simply gone: read the orders again. */
  missedReports: boolean;
}

/** Applies parsed `ocm` messages. Their sizes are in the account's currency already. */
export class OrderCache {
  /** Each market's orders by bet id. */
  readonly markets = new Map<string, Map<string, Order>>();
  private readonly imageParts = new Segments();

  /** Throws MalformedMessage, having changed nothing. */
  apply(message: ChangeMessage): OrderChanges {
    const parsed = marketChanges.safeParse(message.oc ?? []);
    if (!parsed.success) throw new MalformedMessage('order');
    if (message.ct === 'SUB_IMAGE' && this.imageParts.starts(message)) this.markets.clear();
    const changes: OrderChanges = { orders: [], closedMarketIds: [], missedReports: false };
    for (const { id, closed, fullImage, orc } of parsed.data) {
      const held = this.markets.get(id) ?? new Map<string, Order>();
      this.markets.set(id, held);
      const replaced = (order: Order): boolean =>
        fullImage === true ||
        (orc ?? []).some(
          (each) => each.fullImage && each.id === order.selectionId && (each.hc ?? 0) === order.handicap,
        );
      const dropped = fullImage || orc?.some((each) => each.fullImage) ? [...held.values()].filter(replaced) : [];
      for (const order of dropped) held.delete(order.betId);
      for (const order of (orc ?? []).flatMap((runner) => ordersOf(id, runner))) {
        held.set(order.betId, order);
        changes.orders.push(order);
      }
      if (dropped.some((order) => order.sizeRemaining > 0 && !held.has(order.betId))) changes.missedReports = true;
      if (closed) changes.closedMarketIds.push(id);
    }
    return changes;
  }
}

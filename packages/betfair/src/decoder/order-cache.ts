import type { Order } from '@greenbook/domain';
import { sumBy } from 'remeda';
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
  ot: z.string().nullish(),
  bsp: amount,
  pd: z.number(),
  avp: optionalPrice,
  sm: amount,
  sr: amount,
  sl: amount,
  sc: amount,
  sv: amount,
  rfo: z.string().nullish(),
});

/** A ladder of matched sizes by price, as its total. */
const matchedTotal = z
  .array(z.tuple([optionalPrice, amount]))
  .nullish()
  .transform((ladder) => sumBy(ladder ?? [], ([, size]) => size));

const runnerChange = z.object({
  id: z.number(),
  hc: z.number().nullish(),
  fullImage: z.boolean().nullish(),
  uo: z.array(streamOrder).nullish(),
  mb: matchedTotal,
  ml: matchedTotal,
});
type RunnerChange = z.output<typeof runnerChange>;

const marketChanges = z.array(
  z.object({
    id: z.string().min(1),
    closed: z.boolean().nullish(),
    fullImage: z.boolean().nullish(),
    orc: z.array(runnerChange).nullish(),
  }),
);

function ordersOf(marketId: string, { id, hc, uo }: RunnerChange): Order[] {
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
      bspLiability: order.bsp,
      limitOnClose: order.ot === 'LOC',
    }),
  );
}

function hasUnlistedMatches({ uo, mb, ml }: RunnerChange): boolean {
  return mb + ml > sumBy(uo ?? [], ({ sm }) => sm);
}

export interface OrderChanges {
  orders: Order[];
  closedMarketIds: string[];
  /** An image holds only unmatched orders, so it hides a fill, a cancel or a void: read the orders again. */
  missedReports: boolean;
}

/** Applies parsed `ocm` messages. Their sizes are in the account's currency already. */
export class OrderCache {
  /** Each market's orders by bet id. */
  readonly markets = new Map<string, Map<string, Order>>();
  private readonly imageParts = new Segments();

  /** `known` holds the orders learnt in other ways, which an image may also lack. Throws MalformedMessage, having changed nothing. */
  apply(message: ChangeMessage, known?: ReadonlyMap<string, Order>): OrderChanges {
    const parsed = marketChanges.safeParse(message.oc ?? []);
    if (!parsed.success) throw new MalformedMessage('order');
    if (message.ct === 'SUB_IMAGE' && this.imageParts.starts(message)) this.markets.clear();
    const changes: OrderChanges = { orders: [], closedMarketIds: [], missedReports: false };
    for (const { id, closed, fullImage, orc } of parsed.data) {
      const held = this.markets.get(id) ?? new Map<string, Order>();
      this.markets.set(id, held);
      const orders = (orc ?? []).flatMap((runner) => ordersOf(id, runner));
      const images = (orc ?? []).filter((runner) => fullImage || runner.fullImage);
      if (fullImage || images.length > 0) {
        const isCovered = (order: Order): boolean =>
          order.marketId === id &&
          (fullImage || images.some((each) => each.id === order.selectionId && (each.hc ?? 0) === order.handicap));
        const listed = new Set(orders.map(({ betId }) => betId));
        const dropped = [...new Map([...(known ?? []), ...held]).values()].filter(
          (order) => isCovered(order) && !listed.has(order.betId),
        );
        // The first bet on a runner comes as an image too, and is the only kind that tells everything.
        const isFirstBet =
          orders.some((order) => isCovered(order) && !held.has(order.betId)) &&
          dropped.every((order) => order.sizeRemaining + order.sizeMatched === 0) &&
          !images.some(hasUnlistedMatches);
        if (!isFirstBet) changes.missedReports = true;
        for (const { betId } of dropped) held.delete(betId);
      }
      for (const order of orders) {
        held.set(order.betId, order);
        changes.orders.push(order);
      }
      if (closed) changes.closedMarketIds.push(id);
    }
    return changes;
  }
}

import type { Order, SettledBet } from '@greenbook/domain';
import type { OrderVenue } from '@greenbook/engine/ports';
import type { ClearedOrder } from './api.ts';
import type { Floor } from './floor.ts';
import type { OrderCalls } from './order-calls.ts';

export function currentOrders(floor: Floor, marketIds?: string[]): Order[] {
  const desks = marketIds ? [...new Set(marketIds)].map((id) => floor.desks.get(id)) : [...floor.desks.values()];
  const orders = desks.flatMap((desk) => [...(desk?.bets.values() ?? [])].map(({ order }) => ({ ...order })));
  return orders.sort((a, b) => Number(a.betId) - Number(b.betId));
}

function toSettledBet(order: ClearedOrder): SettledBet {
  const { betId, marketId, selectionId, handicap, side, runnerName, placedAt, profit } = order;
  const price = Math.round(order.averagePriceMatched);
  return { betId, marketId, selectionId, handicap, side, price, size: order.sizeMatched, runnerName, placedAt, profit };
}

function endedOrders(floor: Floor, field: 'betId' | 'orderRef', values: string[]): Order[] {
  const wanted = new Set(values);
  const current = currentOrders(floor).filter((order) => wanted.has(order[field] ?? ''));
  for (const order of current) wanted.delete(order[field] ?? '');
  return [...current.filter((order) => order.sizeRemaining === 0), ...floor.ledger.findCleared(field, wanted)];
}

export function paperVenue(floor: Floor, calls: OrderCalls): OrderVenue {
  return {
    place: (request) => calls.place(request),
    cancel: (marketId, betIds) => calls.cancel(marketId, betIds),
    cancelAll: (scope) => calls.cancelAll(scope),
    replace: (marketId, marketVersion, moves) => calls.replace(marketId, marketVersion, moves),
    setPersistence: (marketId, betIds, persistence) => calls.setPersistence(marketId, betIds, persistence),
    listOrders({ marketIds, orderRefs }) {
      const refs = new Set(orderRefs);
      const orders = currentOrders(floor, marketIds);
      return Promise.resolve(orderRefs ? orders.filter(({ orderRef = '' }) => refs.has(orderRef)) : orders);
    },
    listEndedOrders: (query) =>
      Promise.resolve(
        'betIds' in query ? endedOrders(floor, 'betId', query.betIds) : endedOrders(floor, 'orderRef', query.orderRefs),
      ),
    funds() {
      const exposure = floor.exposure();
      return Promise.resolve({ available: floor.ledger.balance - exposure, exposure });
    },
    listSettledMarkets: ({ from, to }) => Promise.resolve(floor.ledger.settledMarkets(from, to)),
    listSettledBets(marketId) {
      const matched = floor.ledger.clearedOrders(marketId).filter((order) => order.sizeMatched > 0);
      const onLine = floor.ledger.kindOf(marketId) === 'LINE';
      return Promise.resolve(matched.map((order) => ({ ...toSettledBet(order), ...(onLine && { kind: 'LINE' }) })));
    },
    isReporting: () => true,
    subscribe: (listener) => floor.reported.on(listener),
  };
}

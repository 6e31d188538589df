import { isEachWay, type Order, priceIsLine, type SettledBet } from '@greenbook/domain';
import type { OrderVenue } from '@greenbook/engine/ports';
import type { ClearedOrder } from './api.ts';
import type { ExchangeState } from './exchange-state.ts';
import type { OrderCalls } from './order-calls.ts';

export function currentOrders(state: ExchangeState, marketIds?: string[]): Order[] {
  const markets = marketIds ? [...new Set(marketIds)].map((id) => state.markets.get(id)) : [...state.markets.values()];
  const orders = markets.flatMap((paperMarket) =>
    [...(paperMarket?.bets.values() ?? [])].map(({ order }) => ({ ...order })),
  );
  return orders.sort((a, b) => Number(a.betId) - Number(b.betId));
}

function toSettledBet(order: ClearedOrder): SettledBet {
  const { betId, marketId, selectionId, handicap, side, runnerName, placedAt, profit, atStartingPrice } = order;
  const price = Math.round(order.averagePriceMatched);
  return {
    betId,
    marketId,
    selectionId,
    handicap,
    side,
    price,
    size: order.sizeMatched,
    runnerName,
    placedAt,
    profit,
    ...(atStartingPrice && { atStartingPrice }),
  };
}

function endedOrders(state: ExchangeState, field: 'betId' | 'orderRef', values: string[]): Order[] {
  const wanted = new Set(values);
  const current = currentOrders(state).filter((order) => wanted.has(order[field] ?? ''));
  for (const order of current) wanted.delete(order[field] ?? '');
  return [
    ...current.filter((order) => order.sizeRemaining === 0 && !order.bspLiability),
    ...state.statement.findCleared(field, wanted),
  ];
}

export function paperVenue(state: ExchangeState, calls: OrderCalls): OrderVenue {
  return {
    place: (request) => calls.place(request),
    cancel: (marketId, betIds) => calls.cancel(marketId, betIds),
    reduce: (marketId, betId, sizeReduction) => calls.reduce(marketId, betId, sizeReduction),
    cancelAll: (scope) => calls.cancelAll(scope),
    replace: (marketId, marketVersion, moves) => calls.replace(marketId, marketVersion, moves),
    setPersistence: (marketId, betIds, persistence) => calls.setPersistence(marketId, betIds, persistence),
    listOrders({ marketIds, orderRefs }) {
      const refs = new Set(orderRefs);
      const orders = currentOrders(state, marketIds);
      return Promise.resolve(orderRefs ? orders.filter(({ orderRef = '' }) => refs.has(orderRef)) : orders);
    },
    listEndedOrders: (query) =>
      Promise.resolve(
        'betIds' in query ? endedOrders(state, 'betId', query.betIds) : endedOrders(state, 'orderRef', query.orderRefs),
      ),
    funds() {
      const exposure = state.exposure();
      return Promise.resolve({ available: state.statement.balance - exposure, exposure });
    },
    listSettledMarkets: ({ from, to }) => Promise.resolve(state.statement.settledMarkets(from, to)),
    listSettledBets(marketId) {
      const matched = state.statement.clearedOrders(marketId).filter((order) => order.sizeMatched > 0);
      const kind = state.statement.kindOf(marketId) ?? 'ODDS';
      const named = priceIsLine(kind) || isEachWay(kind);
      return Promise.resolve(matched.map((order) => ({ ...toSettledBet(order), ...(named && { kind }) })));
    },
    isReporting: () => true,
    subscribe: (listener) => state.reported.on(listener),
  };
}

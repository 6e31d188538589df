import type { OrderVenue } from '@greenbook/engine/ports';
import { accountFunds } from '../account.ts';
import type { BetfairLink } from '../link.ts';
import { listEndedOrders, listSettledBets, listSettledMarkets } from './cleared-orders.ts';
import { orderCalls } from './order-calls.ts';
import { OrderReports } from './order-reports.ts';

/** Real bets. Until this is called, a link can make no order call and holds no order subscription. */
export function createOrderVenue(link: BetfairLink): OrderVenue {
  const reports = new OrderReports(link);
  return {
    ...orderCalls(link, (order) => reports.remember([order])),
    listOrders: (query) => reports.list(query),
    listEndedOrders: (query) => listEndedOrders(link, query),
    funds: () => link.read('lookUp', accountFunds),
    listSettledMarkets: (range) => listSettledMarkets(link, range),
    listSettledBets: (marketId) => listSettledBets(link, marketId),
    isReporting: () => reports.wholeAndFresh,
    subscribe: (listener) => reports.subscribe(listener),
  };
}

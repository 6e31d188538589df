import type { Market, MarketBook, Persistence } from '@greenbook/domain';

export interface OrderOptions {
  persistences: Persistence[];
}

/** The order options that a market allows now. */
export function orderOptions(market: Market, book: Pick<MarketBook, 'inPlay'> | undefined): OrderOptions {
  const persistences: Persistence[] = ['LAPSE'];
  if (market.persistenceEnabled && market.turnsInPlay) persistences.push('PERSIST');
  if (market.bspMarket && market.kind !== 'LINE' && !book?.inPlay) persistences.push('MARKET_ON_CLOSE');
  return { persistences };
}

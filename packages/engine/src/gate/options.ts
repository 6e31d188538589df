import type { Market, MarketBook, Persistence } from '@greenbook/domain';

export interface OrderOptions {
  persistences: Persistence[];
  /** Whether it takes starting-price bets. */
  startingPrice: boolean;
}

/** The order options that a market allows now. */
export function orderOptions(market: Market, book: Pick<MarketBook, 'inPlay'> | undefined): OrderOptions {
  const persistences: Persistence[] = ['LAPSE'];
  if (market.persistenceEnabled && market.turnsInPlay) persistences.push('PERSIST');
  const startingPrice = market.bspMarket && market.kind === 'ODDS' && !book?.inPlay;
  if (startingPrice) persistences.push('MARKET_ON_CLOSE');
  return { persistences, startingPrice };
}

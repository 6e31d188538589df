import type { MarketKind } from '../markets/market.ts';
import { isEachWay } from '../markets/payoff.ts';
import type { Price } from '../money/units.ts';
import type { MarketBook } from './book.ts';

/** A smaller `adjustmentFactor` changes no price in a win market. */
export const LEAST_WIN_FACTOR = 2.5;
const LEAST_FACTOR_TO_CANCEL_PLACE_LAYS = 4;
const LOWEST_ODDS = 101;

export function paysPlaces(kind: MarketKind, { numberOfWinners }: Pick<MarketBook, 'numberOfWinners'>): boolean {
  return numberOfWinners > 1 && !isEachWay(kind);
}

/** A non-runner's factor, a percentage, comes off the price in a win market, and however small off the winnings in a place market. */
export function reducedPrice(price: Price, factor: number, isPlaceMarket: boolean): Price {
  if (!isPlaceMarket && factor < LEAST_WIN_FACTOR) return price;
  const untouched = isPlaceMarket ? 100 : 0;
  return Math.max(LOWEST_ODDS, Math.round(untouched + (price - untouched) * (1 - factor / 100)));
}

export function cancelsLays(factor: number, isPlaceMarket: boolean): boolean {
  return factor >= (isPlaceMarket ? LEAST_FACTOR_TO_CANCEL_PLACE_LAYS : LEAST_WIN_FACTOR);
}

import { LEAST_WIN_FACTOR, type Price } from '@greenbook/domain';

const LEAST_FACTOR_TO_CANCEL_PLACE_LAYS = 4;
const LOWEST_ODDS = 101;

/** A non-runner's factor, a percentage, comes off the price in a win market, and however small off the winnings in a place market. */
export function reducedPrice(price: Price, factor: number, isPlaceMarket: boolean): Price {
  if (!isPlaceMarket && factor < LEAST_WIN_FACTOR) return price;
  const untouched = isPlaceMarket ? 100 : 0;
  return Math.max(LOWEST_ODDS, Math.round(untouched + (price - untouched) * (1 - factor / 100)));
}

export function cancelsLays(factor: number, isPlaceMarket: boolean): boolean {
  return factor >= (isPlaceMarket ? LEAST_FACTOR_TO_CANCEL_PLACE_LAYS : LEAST_WIN_FACTOR);
}

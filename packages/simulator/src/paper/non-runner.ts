import type { Price } from '@greenbook/domain';

const LEAST_FACTOR = 2.5;
const LEAST_FACTOR_TO_CANCEL_PLACE_LAYS = 4;
const LOWEST_ODDS = 101;

/** A non-runner's factor, a percentage, comes off the price in a win market and off the winnings in a place market. */
export function reducedPrice(price: Price, factor: number, numberOfWinners: number): Price {
  if (factor < LEAST_FACTOR) return price;
  const untouched = numberOfWinners > 1 ? 100 : 0;
  return Math.max(LOWEST_ODDS, Math.round(untouched + (price - untouched) * (1 - factor / 100)));
}

export function cancelsLays(factor: number, numberOfWinners: number): boolean {
  return factor >= (numberOfWinners > 1 ? LEAST_FACTOR_TO_CANCEL_PLACE_LAYS : LEAST_FACTOR);
}

import {
  displayedOffers,
  type Levels,
  type Money,
  type Price,
  type RunnerBook,
  realOffers,
  type Side,
  takes,
} from '@greenbook/domain';

/** What is displayed for a bet on this side, without a copy where nothing is cross-matched. */
export function shownOffers(runner: RunnerBook, side: Side): Levels {
  const virtual = side === 'BACK' ? runner.virtualToBack : runner.virtualToLay;
  return virtual.prices.length > 0 ? displayedOffers(runner, side) : realOffers(runner, side);
}

/** Where a price stands, or would stand, among the offers to a bet on this side. */
export function levelIndex({ prices }: Levels, side: Side, price: Price): number {
  let low = 0;
  let high = prices.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (takes(side, prices[middle] as Price, price)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function sizeAt(offers: Levels, side: Side, price: Price): Money {
  const index = levelIndex(offers, side, price);
  return offers.prices[index] === price ? (offers.sizes[index] as Money) : 0;
}

export function copyLevels({ prices, sizes }: Levels): Levels {
  return { prices: prices.slice(), sizes: sizes.slice() };
}

/** The volume added at each price between two readings of a runner's traded ladder. */
export function risesInVolume(before: Levels, now: Levels): Levels {
  const rises: Levels = { prices: [], sizes: [] };
  for (let i = 0, j = 0; i < now.prices.length; i++) {
    const price = now.prices[i] as Price;
    while (j < before.prices.length && (before.prices[j] as Price) < price) j++;
    const rise = (now.sizes[i] as Money) - (before.prices[j] === price ? (before.sizes[j] as Money) : 0);
    if (rise <= 0) continue;
    rises.prices.push(price);
    rises.sizes.push(rise);
  }
  return rises;
}

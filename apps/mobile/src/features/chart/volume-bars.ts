import type { Levels, Money, Price } from '@greenbook/domain';

export interface VolumeBar {
  low: Price;
  high: Price;
  volume: Money;
}

/** A bar for each traded price, or for each few neighbouring ones where there are more than `most`. */
export function volumeBars({ prices, sizes }: Levels, most: number): VolumeBar[] {
  const each = Math.ceil(prices.length / most);
  const bars: VolumeBar[] = [];
  for (let from = 0; from < prices.length; from += each) {
    const to = Math.min(prices.length, from + each);
    const volume = sizes.slice(from, to).reduce((sum, size) => sum + size);
    bars.push({ low: prices[from] as Price, high: prices[to - 1] as Price, volume });
  }
  return bars;
}

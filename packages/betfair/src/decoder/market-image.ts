import { type Levels, toDecimal } from '@greenbook/domain';
import type { CachedMarket } from './cached-market.ts';
import type { LevelLadder } from './ladders.ts';
import type { LevelPriceSize, MarketChange, PriceSize } from './messages.ts';

function byPrice({ prices, sizes }: Levels): PriceSize[] {
  return prices.map((price, index) => [toDecimal(price), toDecimal(sizes[index] as number)]);
}

function byLevel(ladder: LevelLadder): LevelPriceSize[] {
  return byPrice(ladder).map(([price, size], index) => [ladder.levels[index] as number, price, size]);
}

/** The one change that rebuilds a market as it stands. */
export function imageOf({ book, definition, statesVolume }: CachedMarket): MarketChange {
  return {
    id: book.marketId,
    img: true,
    marketDefinition: definition,
    tv: statesVolume ? toDecimal(book.totalMatched) : undefined,
    rc: book.runners.map((runner) => ({
      id: runner.selectionId,
      hc: runner.handicap,
      atb: byPrice(runner.availableToBack),
      atl: byPrice(runner.availableToLay),
      trd: byPrice(runner.traded),
      batb: byLevel(runner.bestToBack),
      batl: byLevel(runner.bestToLay),
      bdatb: byLevel(runner.virtualToBack),
      bdatl: byLevel(runner.virtualToLay),
      ltp: toDecimal(runner.lastTraded ?? 0),
      tv: toDecimal(runner.totalMatched),
      spn: runner.projectedPrice && toDecimal(runner.projectedPrice),
    })),
  };
}

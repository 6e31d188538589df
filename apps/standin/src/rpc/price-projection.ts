import {
  displayedOffers,
  type Levels,
  type Money,
  type RunnerBook,
  realOffers,
  type Side,
  toDecimal,
} from '@greenbook/domain';
import { z } from 'zod';
import { flag, integer, optionalDecimal } from '../wire.ts';

const DEFAULT_DEPTH = 3;
const MAX_DEPTH = 10;

export const priceProjection = z
  .object({
    priceData: z
      .array(z.enum(['SP_AVAILABLE', 'SP_TRADED', 'EX_BEST_OFFERS', 'EX_ALL_OFFERS', 'EX_TRADED']))
      .default([]),
    exBestOffersOverrides: z
      .object({
        bestPricesDepth: integer.default(DEFAULT_DEPTH).transform((depth) => Math.max(1, Math.min(MAX_DEPTH, depth))),
        rollupModel: z.enum(['STAKE', 'PAYOUT', 'MANAGED_LIABILITY', 'NONE']).default('STAKE'),
        rollupLimit: integer.optional(),
      })
      .prefault({}),
    virtualise: flag,
  })
  .prefault({});

export type PriceProjection = z.output<typeof priceProjection>;

export interface PriceView {
  projection: PriceProjection;
  delayed: boolean;
  minStake: Money;
  /** The account's money as a decimal in the currency asked for. */
  amount(money: Money): number;
}

export function weightOf({ priceData, exBestOffersOverrides }: PriceProjection): number {
  const has = (data: (typeof priceData)[number]) => priceData.includes(data);
  const traded = has('EX_TRADED');
  const startingPrices = (has('SP_AVAILABLE') ? 3 : 0) + (has('SP_TRADED') ? 7 : 0);
  if (has('EX_ALL_OFFERS')) return startingPrices + (traded ? 32 : 17);
  if (has('EX_BEST_OFFERS')) {
    return startingPrices + ((traded ? 20 : 5) * exBestOffersOverrides.bestPricesDepth) / DEFAULT_DEPTH;
  }
  return startingPrices + (traded ? 17 : 0) || 2;
}

/** An amount under the limit is carried into the next price. */
function bestLevels({ prices, sizes }: Levels, { projection, delayed, minStake }: PriceView): Levels {
  const { bestPricesDepth, rollupModel, rollupLimit } = projection.exBestOffersOverrides;
  const depth = delayed ? Math.min(DEFAULT_DEPTH, bestPricesDepth) : bestPricesDepth;
  const limit = rollupLimit === undefined ? minStake : rollupLimit * 100;
  const best: Levels = { prices: [], sizes: [] };
  let carried = 0;
  for (const [index, price] of prices.entries()) {
    carried += sizes[index] as Money;
    if (rollupModel !== 'NONE' && (rollupModel === 'PAYOUT' ? (carried * price) / 100 : carried) < limit) continue;
    best.prices.push(price);
    if (best.sizes.push(carried) === depth) break;
    carried = 0;
  }
  return best;
}

function priceSizes({ prices, sizes }: Levels, view: PriceView): object[] {
  return prices.map((price, index) => ({ price: toDecimal(price), size: view.amount(sizes[index] as Money) }));
}

function offersOf(runner: RunnerBook, side: Side, view: PriceView): object[] {
  const { priceData, virtualise } = view.projection;
  const all = priceData.includes('EX_ALL_OFFERS');
  if (!all && !priceData.includes('EX_BEST_OFFERS')) return [];
  const levels = virtualise ? displayedOffers(runner, side) : realOffers(runner, side);
  return priceSizes(all && !view.delayed ? levels : bestLevels(levels, view), view);
}

export function pricesOf(runner: RunnerBook, view: PriceView): { ex?: object; sp?: object } {
  const { priceData } = view.projection;
  const ex = priceData.some((data) => data.startsWith('EX_'))
    ? {
        availableToBack: offersOf(runner, 'BACK', view),
        availableToLay: offersOf(runner, 'LAY', view),
        tradedVolume: priceData.includes('EX_TRADED') && !view.delayed ? priceSizes(runner.traded, view) : [],
      }
    : undefined;
  const sp = priceData.some((data) => data.startsWith('SP_'))
    ? {
        backStakeTaken: [],
        layLiabilityTaken: [],
        nearPrice: priceData.includes('SP_AVAILABLE') ? optionalDecimal(runner.projectedPrice) : undefined,
        actualSP: optionalDecimal(runner.startingPrice),
      }
    : undefined;
  return { ex, sp };
}

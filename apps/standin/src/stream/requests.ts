import { z } from 'zod';
import { flag, ids, integer } from '../wire.ts';

const FIELDS = [
  'EX_BEST_OFFERS_DISP',
  'EX_BEST_OFFERS',
  'EX_ALL_OFFERS',
  'EX_TRADED',
  'EX_TRADED_VOL',
  'EX_LTP',
  'EX_MARKET_DEF',
  'SP_TRADED',
  'SP_PROJECTED',
] as const;

const subscription = z.object({
  segmentationEnabled: flag,
  heartbeatMs: integer.optional(),
  conflateMs: integer.optional(),
  initialClk: z.string().optional(),
  clk: z.string().optional(),
});

const marketSubscription = subscription.extend({
  op: z.literal('marketSubscription'),
  marketFilter: z
    .object({
      marketIds: ids,
      eventTypeIds: ids,
      eventIds: ids,
      marketTypes: ids,
      countryCodes: ids,
      bettingTypes: ids,
      venues: ids,
      raceTypes: ids,
      bspMarket: flag,
      turnInPlayEnabled: flag,
    })
    .prefault({}),
  marketDataFilter: z
    .object({
      fields: z.array(z.enum(FIELDS)).default([...FIELDS]),
      ladderLevels: integer.pipe(z.number().min(1).max(10)).default(3),
    })
    .prefault({}),
});

const orderSubscription = subscription.extend({
  op: z.literal('orderSubscription'),
  orderFilter: z
    .object({ includeOverallPosition: flag, customerStrategyRefs: ids, partitionMatchedByStrategyRef: flag })
    .prefault({}),
});

export const streamRequest = z.discriminatedUnion('op', [
  z.object({ op: z.literal('authentication'), appKey: z.string().optional(), session: z.string().optional() }),
  z.object({ op: z.literal('heartbeat') }),
  marketSubscription,
  orderSubscription,
]);

export type StreamRequest = z.output<typeof streamRequest>;
export type MarketSubscription = z.output<typeof marketSubscription>;
export type OrderSubscription = z.output<typeof orderSubscription>;

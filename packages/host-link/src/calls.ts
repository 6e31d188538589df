import { syncedSettingsSchema } from '@greenbook/contract';
import type { Market, NotedBet, RunnerKey, SettledMarket } from '@greenbook/domain';
import type { Choice, MarketPage, MarketQuery, Policy } from '@greenbook/engine';
import { z } from 'zod';
import { marketId } from './action-schema.ts';
import type { SameShape } from './same-shape.ts';

const words = z.array(z.string().max(60)).max(1000).optional();
const moment = z.number();

const query = z.strictObject({
  sportIds: words,
  countries: words,
  marketTypes: words,
  eventIds: words,
  inPlayOnly: z.boolean().optional(),
  startsFrom: moment.optional(),
  startsBy: moment.optional(),
  minMatched: z.number().optional(),
  text: z.string().max(500).optional(),
});
true satisfies SameShape<z.output<typeof query>, MarketQuery>;

/** Null for no cap. */
const cap = z.int().positive().nullable();

/** The engine's policy, within the bounds that the app's own settings have. */
export const policyChanges = z
  .strictObject({
    ...syncedSettingsSchema.pick({
      offsetDirection: true,
      offsetStake: true,
      oneClickMaxRiskMultiple: true,
      oneClickMaxTicksThrough: true,
      stopMaxSpreadTicks: true,
      stopPauseAfterSuspensionMs: true,
      stopAlertAfterWaitingMs: true,
      stopSlippageTicks: true,
      stopMaxRepricings: true,
      cashOutSlippageTicks: true,
      maxTransactionsPerHour: true,
      greenRacesSeconds: true,
    }).shape,
    marketCap: cap,
    accountCap: cap,
  })
  .partial();
export type PolicyChanges = z.output<typeof policyChanges>;
true satisfies SameShape<keyof PolicyChanges, keyof Policy>;

const none = z.strictObject({});
const ofMarket = z.strictObject({ marketId });
const ofQuery = z.strictObject({ query });

/** What any device may ask, with each call's parameters. */
const READS = {
  loadMarket: ofMarket,
  listMarkets: ofQuery.extend({ sort: z.enum(['startTime', 'volume']), all: z.boolean().optional() }),
  countMarkets: ofQuery,
  getMarkets: z.strictObject({ marketIds: z.array(z.string().max(32)).max(1000) }),
  listSports: ofQuery,
  listCountries: ofQuery,
  listMarketTypes: ofQuery,
  listSettledMarkets: z.strictObject({ from: moment, to: moment }),
  listSettledBets: ofMarket,
  priceHistory: ofMarket.extend({ runner: z.string().max(60) }),
};

/** What a read-only device may not. */
export const WRITES = {
  setPolicy: policyChanges,
  settleLine: ofMarket.extend({ runs: z.int() }),
  settleDeadHeat: ofMarket.extend({ tied: z.array(z.object({ selectionId: z.int(), handicap: z.number() })).max(500) }),
  voidMarket: ofMarket,
  resetPractice: none,
};

export const CALLS = { ...READS, ...WRITES };

export type Method = keyof typeof CALLS;
export type ParamsOf<M extends Method> = z.output<(typeof CALLS)[M]>;

/** An unbroken part of the host's record of a market. */
export interface RecordedStretch {
  from: number;
  to: number;
  /** Pairs: whole seconds after `from`, and the last traded price from then on. */
  prices: Record<RunnerKey, number[]>;
}

interface Replies {
  loadMarket: Market | undefined;
  listMarkets: MarketPage;
  countMarkets: number;
  getMarkets: Market[];
  listSports: Choice[];
  listCountries: Choice[];
  listMarketTypes: Choice[];
  listSettledMarkets: SettledMarket[];
  listSettledBets: NotedBet[];
  priceHistory: RecordedStretch[];
}

export type ReplyOf<M extends Method> = M extends keyof Replies ? Replies[M] : void;

export type CallHandlers = { [M in Method]: (params: ParamsOf<M>) => Promise<ReplyOf<M>> };

import { fromDecimal, stakeRules } from '@greenbook/domain';
import type { Account, Funds } from '@greenbook/engine/ports';
import { z } from 'zod';
import type { Jurisdiction } from './api.ts';
import { listOf } from './rpc/fields.ts';
import type { Call } from './rpc/json-rpc.ts';

const details = z.object({
  currencyCode: z.string().min(1),
  discountRate: z.number().default(0),
  countryCode: z.string().optional(),
});

export const accountDetails: Call<z.output<typeof details>> = {
  api: 'account',
  method: 'getAccountDetails',
  params: {},
  result: details,
};

export const accountFunds: Call<Funds> = {
  api: 'account',
  method: 'getAccountFunds',
  params: {},
  result: z
    .object({
      availableToBetBalance: z.number(),
      exposure: z.number().default(0),
      exposureLimit: z.number().optional(),
    })
    .transform((funds) => ({
      available: fromDecimal(funds.availableToBetBalance),
      exposure: fromDecimal(Math.abs(funds.exposure)),
      ...(funds.exposureLimit ? { exposureLimit: fromDecimal(Math.abs(funds.exposureLimit)) } : {}),
    })),
};

/** An account that uses a vendor's key may have none of its own. */
export const keyOwner: Call<string | undefined> = {
  api: 'account',
  method: 'getDeveloperAppKeys',
  params: {},
  result: listOf(z.object({ appVersions: listOf(z.object({ owner: z.string().min(1) })) })).transform(
    (apps) => apps.flatMap(({ appVersions }) => appVersions)[0]?.owner,
  ),
};

export const currencyRates: Call<{ currencyCode: string; rate: number }[]> = {
  api: 'account',
  method: 'listCurrencyRates',
  params: { fromCurrency: 'GBP' },
  result: z.array(z.object({ currencyCode: z.string(), rate: z.number() })),
};

const NATIONAL_RULES: Partial<Record<Jurisdiction, string>> = { italy: 'IT', spain: 'ES', sweden: 'SE' };
/** Countries whose accounts have rules of their own though they can sign in as international. */
const RULES_BY_RESIDENCE = ['DK', 'SE'];

export function toAccount(reply: z.output<typeof details>, jurisdiction: Jurisdiction): Account {
  const country = NATIONAL_RULES[jurisdiction] ?? RULES_BY_RESIDENCE.find((code) => code === reply.countryCode);
  return { stakeRules: stakeRules(reply.currencyCode, country), discountPercent: reply.discountRate };
}

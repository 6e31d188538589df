import { fromDecimal, stakeRules } from '@greenbook/domain';
import type { Account, Funds } from '@greenbook/engine/ports';
import { z } from 'zod';
import type { Jurisdiction } from './api.ts';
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
  result: z.object({ availableToBetBalance: z.number(), exposure: z.number().default(0) }).transform((funds) => ({
    available: fromDecimal(funds.availableToBetBalance),
    exposure: fromDecimal(Math.abs(funds.exposure)),
  })),
};

export const currencyRates: Call<{ currencyCode: string; rate: number }[]> = {
  api: 'account',
  method: 'listCurrencyRates',
  params: { fromCurrency: 'GBP' },
  result: z.array(z.object({ currencyCode: z.string(), rate: z.number() })),
};

/** Accounts that cannot go under the minimum stake by way of the payout. Denmark's sign in as international. */
const WITHOUT_PAYOUT_ROUTE = ['italy', 'spain', 'sweden', 'DK', 'SE'];

export function toAccount(reply: z.output<typeof details>, jurisdiction: Jurisdiction): Account {
  const payoutRoute = !WITHOUT_PAYOUT_ROUTE.some((place) => place === jurisdiction || place === reply.countryCode);
  return { stakeRules: stakeRules(reply.currencyCode, payoutRoute), discountPercent: reply.discountRate };
}

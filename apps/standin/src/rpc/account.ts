import { toDecimal } from '@greenbook/domain';
import { clamp } from 'remeda';
import { z } from 'zod';
import { integer } from '../wire.ts';
import { ApiError, operation } from './operation.ts';

export const accountOperations = {
  getAccountFunds: operation(z.object({ wallet: z.enum(['UK']).optional() }), async (_, { paper, settings }) => {
    const { available, exposure } = await paper.venue.funds();
    return {
      availableToBetBalance: toDecimal(available),
      exposure: toDecimal(-exposure),
      retainedCommission: 0,
      exposureLimit: -1_000_000,
      discountRate: settings.discountPercent,
      pointsBalance: 0,
      wallet: 'UK',
    };
  }),

  getAccountDetails: operation(z.object({}), (_, { settings }) => ({
    currencyCode: settings.currency,
    firstName: 'Demo',
    lastName: 'Account',
    localeCode: 'en',
    region: 'GBR',
    timezone: 'Europe/London',
    discountRate: settings.discountPercent,
    pointsBalance: 0,
    countryCode: settings.countryCode,
  })),

  getDeveloperAppKeys: operation(z.object({}), (_, { settings: { username, appKeys = ['any'], delayedAppKeys } }) => [
    {
      appName: 'Greenbook',
      appId: 1,
      appVersions: [...appKeys, ...delayedAppKeys].map((applicationKey, index) => ({
        owner: username,
        versionId: index + 1,
        version: `${index + 1}.0`,
        applicationKey,
        delayData: delayedAppKeys.includes(applicationKey),
        subscriptionRequired: false,
        ownerManaged: false,
        active: true,
      })),
    },
  ]),

  listCurrencyRates: operation(z.object({ fromCurrency: z.string().default('GBP') }), (params, { settings }) => {
    if (params.fromCurrency !== 'GBP') throw new ApiError('INVALID_INPUT_DATA', 'Rates are from GBP only');
    return settings.currency === 'GBP' ? [] : [{ currencyCode: settings.currency, rate: settings.rate }];
  }),
};

export const heartbeat = operation(z.object({ preferredTimeoutSeconds: integer }), (params, { history }) => {
  const wanted = params.preferredTimeoutSeconds;
  if (wanted < 0) throw new ApiError('INVALID_INPUT_DATA', 'The timeout is negative');
  const actualTimeoutSeconds = wanted === 0 ? 0 : clamp(wanted, { min: 10, max: 300 });
  return { actualTimeoutSeconds, actionPerformed: history.heartbeat(actualTimeoutSeconds) };
});

import type { Market } from '@greenbook/domain';
import { accountFunds, currencyRates, keyOwner } from '../account.ts';
import { listDescribed } from '../catalogue/catalogue.ts';
import { listChoices } from '../catalogue/choices.ts';
import { firstPage } from '../catalogue/pages.ts';
import type { BetfairLink } from '../link.ts';
import { listSettledBets, listSettledMarkets } from '../orders/cleared-orders.ts';
import { listCurrentOrders } from '../orders/current-orders.ts';
import { CROSS_MATCHED, DELAYED_DEPTH, FULL_DEPTH, STARTING_PRICES } from '../prices/book-poller.ts';
import { listMarketBook } from '../prices/market-book.ts';

const MONTH_MS = 30 * 86_400_000;

/** What the reads find out, for those after them and for the other checks. */
export interface Sample {
  market?: Market;
  delayed?: boolean;
}

export type Read = [method: string, run: () => Promise<unknown>];

/** Each read that the app makes, by the code that makes it. Each must end before the next is taken. */
export function* everyRead(link: BetfairLink, sample: Sample): Generator<Read> {
  for (const call of [accountFunds, keyOwner, currencyRates])
    yield [call.method, () => link.read<unknown>('lookUp', call)];
  yield ['listCurrentOrders', () => listCurrentOrders(link, {})];
  yield [
    'listClearedOrders',
    async () => {
      const [settled] = await listSettledMarkets(link, { from: link.time.now() - MONTH_MS, to: link.time.now() });
      if (settled) await listSettledBets(link, settled.marketId);
    },
  ];
  yield ['listEventTypes', () => listChoices(link, 'listEventTypes', {})];
  yield [
    'listMarketCatalogue',
    async () => ([sample.market] = await listDescribed(link, { marketBettingTypes: ['ODDS'] }, 1, 'MAXIMUM_TRADED')),
  ];

  const { market } = sample;
  if (market === undefined) return;
  const filter = { eventIds: [market.event.id] };
  for (const method of ['listEvents', 'listCountries', 'listMarketTypes'] as const)
    yield [method, () => listChoices(link, method, filter)];
  yield ['listMarketCatalogue', () => firstPage(link, filter, { sort: 'FIRST_TO_START', minMatched: 0 })];
  const book = (priceProjection: object): ReturnType<typeof listMarketBook> =>
    listMarketBook(link, 'prices', [market.marketId], { priceProjection });
  yield ['listMarketBook', async () => (sample.delayed = (await book(CROSS_MATCHED))[0]?.isMarketDataDelayed)];
  yield ['listMarketBook', () => book(sample.delayed ? DELAYED_DEPTH : FULL_DEPTH)];
  yield ['listMarketBook', () => book(STARTING_PRICES)];
}

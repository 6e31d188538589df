import assert from 'node:assert/strict';
import { test } from 'node:test';
import { START, setUp } from './setup.ts';

test('each field of a filter narrows the catalogue', async () => {
  const { markets, call, refusal, bet } = await setUp();
  markets.add({ name: 'Live', event: 'Northgate v Eastvale', inPlay: true, competition: 'League' });
  markets.add({ name: 'Line', kind: 'LINE', event: { name: 'Test', countryCode: 'AU' }, startTime: START + 9e6 });
  await bet('BACK', 4, 2);
  const names = async (filter, sort?) =>
    (await call('listMarketCatalogue', { filter, sort, maxResults: 10 })).map(({ marketName }) => marketName).join();
  const [{ competition }] = await call('listCompetitions', { filter: {} });
  const cases = [
    [{ inPlayOnly: true }, 'Live'],
    [{ inPlayOnly: false }, 'Match Odds,Line'],
    [{ eventTypeIds: ['4'] }, 'Line'],
    [{ marketCountries: ['AU'] }, 'Line'],
    [{ marketBettingTypes: ['LINE'] }, 'Line'],
    [{ marketTypeCodes: ['MATCH_ODDS'] }, 'Match Odds,Live'],
    [{ competitionIds: [competition.id] }, 'Live'],
    [{ marketStartTime: { from: '2030-03-02T12:00:00Z', to: '2030-03-02T13:00:00.000Z' } }, 'Match Odds'],
    [{ withOrders: ['EXECUTABLE'] }, 'Match Odds'],
    [{ textQuery: 'north' }, ''],
    [{ textQuery: 'north* e*va*e' }, 'Live'],
  ];
  for (const [filter, expected] of cases) assert.equal(await names(filter), expected, JSON.stringify(filter));
  assert.equal(await names({}, 'LAST_TO_START'), 'Line,Match Odds,Live');
  for (const filter of [{ textQuery: '*gate' }, { marketCountries: ['GBR'] }, { marketIds: ['x'] }]) {
    assert.equal(await refusal('listEvents', { filter }), 'INVALID_INPUT_DATA');
  }
  assert.deepEqual(await call('listEventTypes', { filter: {} }), [
    { eventType: { id: '1', name: 'Soccer' }, marketCount: 2 },
    { eventType: { id: '4', name: 'Cricket' }, marketCount: 1 },
  ]);
});

test('a line market describes its range', async () => {
  const { call } = await setUp({}, { kind: 'LINE' });
  const [market] = await call('listMarketCatalogue', {
    filter: {},
    maxResults: 1,
    marketProjection: ['MARKET_DESCRIPTION'],
  });
  assert.partialDeepStrictEqual(market.description, {
    bettingType: 'LINE',
    priceLadderDescription: { type: 'LINE_RANGE' },
    lineRangeInfo: { minUnitValue: 0.5, maxUnitValue: 999.5, interval: 1 },
  });
});

test('a request may weigh 200 points and no more', async () => {
  const { refusal } = await setUp();
  const marketIds = (count) => Array.from({ length: count }, (_, index) => `1.${index}`);
  const most = [
    [100, []],
    [66, ['SP_AVAILABLE']],
    [40, ['EX_BEST_OFFERS']],
    [12, ['EX_BEST_OFFERS'], 10],
    [11, ['EX_ALL_OFFERS']],
    [10, ['EX_BEST_OFFERS', 'EX_TRADED']],
    [6, ['EX_ALL_OFFERS', 'EX_TRADED']],
  ];
  for (const [count, priceData, bestPricesDepth] of most) {
    const priceProjection = { priceData, exBestOffersOverrides: { bestPricesDepth } };
    assert.equal(await refusal('listMarketBook', { marketIds: marketIds(count), priceProjection }), undefined);
    assert.equal(
      await refusal('listMarketBook', { marketIds: marketIds(count + 1), priceProjection }),
      'TOO_MUCH_DATA',
    );
  }
  const catalogue = (maxResults) => ({ filter: {}, maxResults, marketProjection: ['MARKET_DESCRIPTION'] });
  assert.equal(await refusal('listMarketCatalogue', catalogue(200)), undefined);
  assert.equal(await refusal('listMarketCatalogue', catalogue(201)), 'TOO_MUCH_DATA');
  assert.equal(await refusal('listMarketProfitAndLoss', { marketIds: marketIds(51) }), 'TOO_MUCH_DATA');
  assert.equal(await refusal('listCurrentOrders', { marketIds: marketIds(251) }), 'REQUEST_SIZE_EXCEEDS_LIMIT');
});

const DEEP = [310, 305, 300, 298, 296].map((price, index) => [price, index === 0 ? 40 : 1000]);

async function setUpBook(settings?) {
  const world = await setUp(settings, { offers: [{ back: DEEP, virtualBack: [[315, 700]] }] });
  const book = async (priceProjection) =>
    (await world.call('listMarketBook', { marketIds: [world.marketId], priceProjection }))[0];
  const offers = async (projection, side = 'availableToBack') =>
    (await book(projection)).runners[0].ex[side].map(({ price, size }) => `${size}@${price}`).join(' ');
  return { ...world, book, offers };
}

test('best offers are rolled up, virtual only on request, and show the own unmatched bets', async () => {
  const { offers, bet } = await setUpBook();
  const priceData = ['EX_BEST_OFFERS'];
  assert.equal(await offers({ priceData }), '10.4@3.05 10@3 10@2.98');
  assert.equal(await offers({ priceData, exBestOffersOverrides: { rollupModel: 'NONE' } }), '0.4@3.1 10@3.05 10@3');
  assert.equal(await offers({ priceData, virtualise: true }), '7@3.15 10.4@3.05 10@3');
  assert.equal(await offers({ priceData: ['EX_ALL_OFFERS'] }), '0.4@3.1 10@3.05 10@3 10@2.98 10@2.96');
  await bet('BACK', 4, 2);
  assert.equal(await offers({ priceData }, 'availableToLay'), '2@4');
});

test('a delayed key gets old snapshots, three levels and no volume', async () => {
  const { book, offers, market, clock } = await setUpBook({ delayedAppKeys: ['live-key'] });
  const projection = { priceData: ['EX_ALL_OFFERS', 'EX_TRADED'] };
  assert.equal((await book(projection)).isMarketDataDelayed, true);
  market.trade(0, 300, 2000, { back: [[200, 500]] });
  assert.equal(await offers(projection), '10.4@3.05 10@3 10@2.98');
  await clock.advance(1000);
  assert.equal(await offers(projection), '5@2');
  assert.equal(await offers(projection, 'tradedVolume'), '');
});

test('a closed market is returned only among closed ones, and never in the catalogue', async () => {
  const { call, market, markets, marketId } = await setUp();
  const open = markets.add();
  market.close([1]);
  const mixed = await call('listMarketBook', { marketIds: [marketId, open.marketId] });
  assert.deepEqual(
    mixed.map((book) => book.marketId),
    [open.marketId],
  );
  const [closed] = await call('listMarketBook', { marketIds: [marketId] });
  assert.deepEqual(
    closed.runners.map(({ status }) => status),
    ['LOSER', 'WINNER', 'LOSER'],
  );
  assert.deepEqual(await call('listMarketCatalogue', { filter: { marketIds: [marketId] }, maxResults: 1 }), []);
});

test('a polled market stops being watched once the polls stop', async () => {
  const { call, marketId, markets, clock } = await setUp();
  await call('listMarketBook', { marketIds: [marketId] });
  assert.ok(markets.feed.book(marketId));
  await clock.advance(60_000);
  assert.equal(markets.feed.book(marketId), undefined);
});

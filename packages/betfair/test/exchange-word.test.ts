import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrderVenue, explainStreamFault, openLink, signIn } from '../src/index.ts';
import { PRICED, rig, START } from './rig.ts';

const DAY_MS = 86_400_000;

test('an urgent read goes past hung reads, urgent ones too, and prices are still polled', async (t) => {
  const { markets, trade, watch, standIn, clock, catalogue, link } = await rig(t, { stream: false });
  const [stopped, other] = [markets.add(PRICED), markets.add(PRICED)];
  const { venue, place } = await trade();
  await place(stopped, {});
  standIn.inject({ on: ['listCurrentOrders', 'listMarketCatalogue'], hold: true, times: 4 });
  const ignore = (read) => void read.catch(() => undefined);
  for (let i = 0; i < 9; i++) ignore(venue.listOrders({ marketIds: [other.marketId] }));
  for (let i = 0; i < 2; i++) ignore(catalogue.getMarkets([other.marketId]));
  await clock.advance(0);
  let read;
  void venue.listOrders({ marketIds: [stopped.marketId], urgent: true }).then((orders) => (read = orders));
  const { feed } = await watch(stopped);
  assert.equal(read?.length, 1);
  assert.ok(feed.book(stopped.marketId));

  standIn.clearFaults();
  await clock.advance(0);
  standIn.inject({ on: 'listCurrentOrders', hold: true, times: 2 });
  for (let i = 0; i < 2; i++) ignore(venue.listOrders({ marketIds: [other.marketId], urgent: true }));
  read = undefined;
  void venue.listOrders({ marketIds: [stopped.marketId], urgent: true }).then((orders) => (read = orders));
  await clock.advance(1000);
  assert.equal(read?.length, 1);
  link.close();
});

test("forty urgent reads keep within the exchange's limit", async (t) => {
  const { markets, trade, standIn, clock } = await rig(t);
  const { venue } = await trade();
  standIn.inject({ on: 'listCurrentOrders', delayMs: 100, times: 99 });
  const reads = [false, false, ...Array(40).fill(true)].map((urgent) =>
    venue.listOrders({ marketIds: [markets.add().marketId], urgent }),
  );
  await clock.advance(2500);
  assert.equal((await Promise.all(reads)).length, 42);
});

test('an outright that settles in stages gives each day its own bets, and its commission once', async (t) => {
  const { transport, standIn } = await rig(t);
  const bets = [
    [START - 2 * DAY_MS, 100],
    [START - DAY_MS, -30],
    [START + 1000, -15],
    [START + 2000, -5],
  ].map(([at, profit], i) => ({ betId: `${i}`, at, profit }));
  const shared = { marketId: '1.5', selectionId: 1, side: 'BACK', placedDate: '2030-01-01T00:00:00Z' };
  const dated = ({ at, ...row }) => ({ ...shared, ...row, settledDate: new Date(at).toISOString() });
  // As on the exchange, a range picks the markets, and each is then added up whole.
  function cleared({ groupBy, settledDateRange: { from = '2000', to = '2100' } = {} }) {
    const within = bets.filter(({ at }) => at >= Date.parse(from) && at <= Date.parse(to));
    const whole = { at: START + 2000, profit: 50, commission: 2.5, betCount: 4 };
    return (groupBy ? within.slice(0, 1).map(() => whole) : within).map(dated);
  }
  const fetch = async (url, init) =>
    url.includes('betting')
      ? Response.json({ result: { clearedOrders: cleared(JSON.parse(init.body).params), moreAvailable: false } })
      : standIn.fetch(url, init);
  const link = openLink({ ...transport, fetch, token: standIn.issueToken(), refreshMs: 1000 });
  t.after(() => link.close());
  const resultOf = async (from, to) =>
    (await createOrderVenue(link).listSettledMarkets({ from, to })).map((each) => [
      each.profit,
      each.commission,
      each.betCount,
    ]);
  assert.deepEqual(await resultOf(START, START + DAY_MS), [[-2000, 250, 2]]);
  assert.deepEqual(await resultOf(START - DAY_MS, START), [[-3000, 0, 1]]);
  assert.deepEqual(await resultOf(START - 2 * DAY_MS, START), [[7000, 0, 2]]);
  assert.deepEqual(await resultOf(0, START + DAY_MS), [[5000, 250, 4]]);
});

test('the owner is the username; a refusal to say is no fault, but a lost reply is', async (t) => {
  const { link, standIn } = await rig(t, { username: 'ann' });
  assert.equal(await link.readOwner(), 'ann');
  standIn.inject({ on: 'getDeveloperAppKeys', error: 'UNEXPECTED_ERROR' });
  assert.equal(await link.readOwner(), undefined);
  standIn.inject({ on: 'getDeveloperAppKeys', drop: true });
  await assert.rejects(link.readOwner(), { code: 'NETWORK' });
});

test('a refused stream says why and gives its connection id, through every retry, until it works', async (t) => {
  const { markets, watch, clock, standIn, link } = await rig(t);
  standIn.stream.refuse('NOT_AUTHORIZED');
  await watch(markets.add(PRICED));
  const states = new Set();
  link.onStreamStatus(() => states.add(link.streamStatus().state));
  await clock.advance(20_000);
  const { fault, connectionId } = link.streamStatus();
  assert.deepEqual([states, fault], [new Set(['polling']), { code: 'NOT_AUTHORIZED', detail: 'not authorized' }]);
  assert.match(connectionId, /^standin-\d+$/);
  assert.match(explainStreamFault(fault), /Ask Betfair/);
  standIn.stream.allow();
  await clock.advance(20_000);
  assert.deepEqual([link.streamStatus().state, link.streamStatus().fault], ['streaming', undefined]);
});

test("a refusal keeps the exchange's details and request id, without the token", async (t) => {
  const { link, standIn } = await rig(t);
  const APINGException = {
    errorCode: 'ACCESS_DENIED',
    errorDetails: `no ${standIn.tokens()[0]}`,
    requestUUID: 'ie1-7',
  };
  standIn.inject({ body: JSON.stringify({ error: { data: { exceptionname: 'APINGException', APINGException } } }) });
  await assert.rejects(link.readAccount(), { code: 'ACCESS_DENIED', detail: 'no ***', requestId: 'ie1-7' });
});

test('every call that gives names asks for them in English', async (t) => {
  const { catalogue, markets, trade, standIn } = await rig(t);
  const { marketId } = markets.add();
  await Promise.all([
    catalogue.getMarkets([marketId]),
    catalogue.listSports({}),
    (await trade()).venue.listSettledBets(marketId),
  ]);
  const locales = standIn
    .requests('listMarketCatalogue', 'listEventTypes', 'listClearedOrders')
    .map(({ params }) => params.locale);
  assert.deepEqual(locales, ['en', 'en', 'en']);
});

test('a wrong two-step code asks for another', async (t) => {
  const { transport } = await rig(t, { twoStepCode: '123456' });
  const result = await signIn(transport, { username: 'demo', password: 'demo', code: '654321' });
  assert.deepEqual([result.status, result.code], ['codeNeeded', 'STRONG_CODE_FAIL']);
  assert.match(result.message, /code is wrong/);
});

test("markets carry the account's own commission rate, asked for once, and never wait long for it", async (t) => {
  const { catalogue, markets, standIn, clock, count } = await rig(t, { commissionPercent: 2 });
  const rateOf = async ({ marketId }) => (await catalogue.getMarkets([marketId]))[0].commissionPercent;
  const line = markets.add({ event: 'A v B', kind: 'LINE' });
  markets.add({ event: 'A v B' });
  assert.deepEqual([await rateOf(line), await rateOf(markets.add()), count('listMarketProfitAndLoss')], [2, 2, 1]);
  standIn.inject({ on: 'listMarketProfitAndLoss', hold: true });
  const [rate] = await Promise.all([rateOf(markets.add({ commissionPercent: 8 })), clock.advance(1000)]);
  assert.equal(rate, 8);
});

test('a cleared bet may have no persistence, and on a line its price is the line matched', async (t) => {
  const { markets, trade, standIn } = await rig(t);
  const { marketId } = markets.add({ kind: 'LINE' });
  const { venue } = await trade();
  const bet = {
    betId: '1',
    marketId,
    selectionId: 1,
    side: 'BACK',
    persistenceType: '',
    placedDate: '2030-05-01T11:00:00Z',
  };
  const clearedOrders = [{ ...bet, priceRequested: 160.5, priceMatched: 162.5, sizeSettled: 10, profit: 10 }];
  standIn.inject({
    on: 'listClearedOrders',
    body: JSON.stringify({ result: { clearedOrders, moreAvailable: false } }),
  });
  const [{ price, kind }] = await venue.listSettledBets(marketId);
  assert.deepEqual([price, kind], [16_250, 'LINE']);
  assert.equal((await venue.funds()).exposureLimit, 100_000_000);
});

test('a bet waits out the longest delay where the delay can change', async (t) => {
  const { markets, watch, trade, standIn, clock } = await rig(t);
  const market = markets.add(PRICED);
  await watch(market);
  const marketDefinition = { status: 'OPEN', betDelay: 1, betDelayModels: ['PASSIVE', 'DYNAMIC'] };
  standIn.stream.sendLine(JSON.stringify({ op: 'mcm', mc: [{ id: market.marketId, marketDefinition }] }));
  const { place } = await trade();
  standIn.inject({ on: 'placeOrders', delayMs: 14_000 });
  const [[outcome]] = await Promise.all([place(market, {}), clock.advance(15_000)]);
  assert.equal(outcome.status, 'accepted');
});

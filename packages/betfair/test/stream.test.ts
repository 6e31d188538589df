import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_LINE_LENGTH } from '../src/stream/lines.ts';
import { PRICED, rig } from './rig.ts';

const backs = (feed, { marketId }) => feed.book(marketId)?.runners[0].availableToBack;
const source = (feed, { marketId }) => feed.freshness(marketId)?.source;
const isFresh = (feed, { marketId }, clock) => feed.freshness(marketId).staleAt > clock.now();

test('books come from the stream, a quiet market stays fresh, and practice makes no order call', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t);
  const market = markets.add(PRICED);
  const { feed, heard } = await watch(market);
  assert.deepEqual(backs(feed, market), { prices: [300, 298], sizes: [10_000, 2000] });
  heard.length = 0;
  await clock.advance(60_000);
  assert.ok(isFresh(feed, market, clock));
  assert.deepEqual(heard, []);

  const untouched = feed.book(market.marketId).runners[1].revision;
  market.trade(0, 300, 20_000, { back: [[298, 2000]] });
  await clock.advance(100);
  assert.deepEqual(backs(feed, market), { prices: [298], sizes: [2000] });
  assert.equal(feed.book(market.marketId).runners[1].revision, untouched);
  assert.deepEqual(heard, [market.marketId]);
  const operations = new Set(standIn.requests().map(({ operation }) => operation));
  assert.deepEqual(operations, new Set(['keepAlive', 'getAccountDetails', 'authentication', 'marketSubscription']));
});

test('one connection carries prices and orders', async (t) => {
  const { markets, watch, trade, standIn, clock, count } = await rig(t);
  await watch(markets.add());
  await trade();
  await clock.advance(60_000);
  assert.equal(standIn.stream.connectionCount, 1);
  assert.deepEqual([count('authentication'), count('orderSubscription'), count('listCurrentOrders')], [1, 1, 0]);
});

test('streamed sizes are in pounds, so an Australian account sees them converted', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t, { currency: 'AUD', rate: 2 });
  const market = markets.add();
  const { feed } = await watch(market);
  await clock.advance(100);
  standIn.stream.sendLine(
    JSON.stringify({ op: 'mcm', mc: [{ id: market.marketId, rc: [{ id: 101, atb: [[3, 100]] }] }] }),
  );
  await clock.advance(0);
  assert.deepEqual(backs(feed, market), { prices: [300], sizes: [20_000] });
});

test('with no currency rate the prices are polled, never shown in pounds', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t, { currency: 'AUD', rate: 2 });
  standIn.inject({ on: 'listCurrencyRates', drop: true });
  const market = markets.add(PRICED);
  const { feed } = await watch(market);
  await clock.advance(1000);
  assert.deepEqual([source(feed, market), backs(feed, market).sizes[0]], ['poll', 10_000]);
  await clock.advance(10_000);
  assert.deepEqual([source(feed, market), backs(feed, market).sizes[0]], ['stream', 10_000]);
});

test('changing the watched set neither blanks nor stales the books that stay', async (t) => {
  const { markets, watch, clock, count } = await rig(t, { segmentSize: 1 });
  const [kept, left, ...others] = Array.from({ length: 6 }, () => markets.add(PRICED));
  const { feed } = await watch(kept, left);
  const before = feed.book(kept.marketId).runners[0].revision;
  feed.subscribe(() => assert.ok(feed.book(kept.marketId) && isFresh(feed, kept, clock)));
  for (const other of others) feed.watch([kept.marketId, other.marketId]);
  kept.setPrices(0, 200, 202);
  await clock.advance(100);
  assert.deepEqual(backs(feed, kept).prices, [200]);
  assert.ok(feed.book(kept.marketId).runners[0].revision > before);
  assert.deepEqual([feed.book(left.marketId), source(feed, others[3])], [undefined, 'stream']);
  assert.deepEqual([count('marketSubscription'), count('listMarketBook')], [3, 0]);
  feed.watch([others[3].marketId, kept.marketId]);
  await clock.advance(100);
  assert.equal(count('marketSubscription'), 3);
});

test('watching nothing never subscribes to everything, and lets the connection go', async (t) => {
  const { markets, watch, clock, standIn, count } = await rig(t);
  const { feed } = await watch(markets.add());
  feed.watch([]);
  await clock.advance(60_000);
  assert.deepEqual([standIn.stream.connectionCount, count('marketSubscription')], [0, 1]);
});

test('a broken stream hands over to polling, then resumes by its clocks and takes back', async (t) => {
  const { markets, watch, clock, standIn, count, link } = await rig(t);
  const market = markets.add(PRICED);
  const { feed } = await watch(market);
  standIn.stream.refuse();
  market.setPrices(0, 250, 252);
  await clock.advance(100);
  assert.deepEqual([source(feed, market), backs(feed, market).prices], ['poll', [250]]);
  await clock.advance(20_000);
  const polled = feed.book(market.marketId).runners[1].revision;

  standIn.stream.allow();
  link.wake();
  await clock.advance(100);
  assert.deepEqual([source(feed, market), backs(feed, market).prices], ['stream', [250]]);
  assert.ok(feed.book(market.marketId).runners[1].revision > polled);
  const { params } = standIn.requests('marketSubscription').at(-1);
  assert.ok(params.initialClk && params.clk);
  const polls = count('listMarketBook');
  await clock.advance(10_000);
  assert.equal(count('listMarketBook'), polls);
});

test('a refused clock brings a whole image', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t);
  const market = markets.add(PRICED);
  const { feed } = await watch(market);
  standIn.stream.break();
  standIn.stream.forgetClocks();
  market.setPrices(0, 250, 252);
  await clock.advance(5000);
  assert.deepEqual([source(feed, market), backs(feed, market).prices], ['stream', [250]]);
  assert.equal(standIn.requests('marketSubscription').at(-1).params.clk, undefined);
});

test('a silent stream is replaced before its prices turn stale', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t);
  const market = markets.add(PRICED);
  const { feed } = await watch(market);
  standIn.stream.stall();
  market.setPrices(0, 250, 252);
  for (let step = 0; step < 30; step++) {
    await clock.advance(250);
    assert.ok(isFresh(feed, market, clock));
  }
  assert.deepEqual([source(feed, market), backs(feed, market).prices], ['stream', [250]]);
});

test('status 503 makes prices stale at once, and keeps the connection', async (t) => {
  const { markets, watch, clock, standIn, count } = await rig(t);
  const market = markets.add(PRICED);
  const { feed, heard } = await watch(market);
  for (const late of [true, false]) {
    heard.length = 0;
    standIn.stream.setLate(late);
    await clock.advance(0);
    assert.deepEqual([isFresh(feed, market, clock), heard], [!late, [market.marketId]]);
    await clock.advance(10_000);
    assert.equal(isFresh(feed, market, clock), !late);
  }
  assert.equal(count('authentication'), 1);
});

const change = (marketId, ...rc) => JSON.stringify({ op: 'mcm', mc: [{ id: marketId, rc }] });
for (const [name, line] of Object.entries({
  'a line cut short': (id) => change(id, { id: 101, atb: [[9, 9]] }).slice(0, -9),
  'a line that is not an object': () => 'null',
  'a good change before a bad one': (id) => change(id, { id: 101, atb: [[9, 9]] }, { id: 102, atl: [[2, 'x']] }),
  'a malformed order': (id) => JSON.stringify({ op: 'ocm', oc: [{ id, orc: [{ id: 101, uo: [{ id: 7 }] }] }] }),
  'an endless line': () => `"${'x'.repeat(MAX_LINE_LENGTH)}"`,
})) {
  test(`${name} shows no wrong book, and brings a new image`, async (t) => {
    const { markets, watch, trade, clock, standIn } = await rig(t);
    const market = markets.add(PRICED);
    const { feed } = await watch(market);
    await trade();
    const shown = [];
    feed.subscribe(() => shown.push(backs(feed, market)?.prices.join()));
    standIn.stream.sendLine(line(market.marketId));
    await clock.advance(1000);
    assert.deepEqual([...new Set(shown)], [undefined, '300,298']);
    assert.equal(source(feed, market), 'stream');
    assert.equal(standIn.requests('marketSubscription').at(-1).params.clk, undefined);
  });
}

test('blank lines, new kinds of message and changes for an old subscription are ignored', async (t) => {
  const { markets, watch, clock, standIn, count } = await rig(t);
  const market = markets.add(PRICED);
  const { feed } = await watch(market);
  const old = { ...JSON.parse(change(market.marketId, { id: 101, atb: [[9, 9]] })), id: 999 };
  for (const line of ['', '{"op":"news"}', JSON.stringify(old)]) standIn.stream.sendLine(line);
  await clock.advance(1000);
  assert.deepEqual([backs(feed, market).prices, count('authentication')], [[300, 298], 1]);
});

test('the stream takes the first 200 markets, or fewer if refused, and the rest are polled', async (t) => {
  for (const [streamMarketLimit, streamed] of [
    [200, 200],
    [60, 50],
  ]) {
    const { markets, watch, clock } = await rig(t, { streamMarketLimit });
    const all = Array.from({ length: 210 }, () => markets.add());
    const { feed } = await watch(...all);
    await clock.advance(1000);
    for (let turn = 0; turn < 100 && !all.every((market) => source(feed, market)); turn++) await clock.advance(0);
    const expected = all.map((_, index) => (index < streamed ? 'stream' : 'poll'));
    assert.deepEqual(
      all.map((market) => source(feed, market)),
      expected,
    );
  }
});

test('a refused key is tried less and less often while polling carries on', async (t) => {
  const { markets, watch, clock, standIn, count } = await rig(t, { refreshMs: 5000 });
  standIn.stream.refuse('NOT_AUTHORIZED');
  const market = markets.add(PRICED);
  const { feed } = await watch(market);
  await clock.advance(300_000);
  assert.ok(isFresh(feed, market, clock));
  assert.ok(count('authentication') <= 12);
});

test("a delayed key's prices say so, and they and its orders are polled, since its stream moves once in three minutes", async (t) => {
  for (const stream of [true, false]) {
    const { markets, watch, trade, clock, standIn } = await rig(t, { stream, delayedAppKeys: ['key'] });
    const market = markets.add(PRICED);
    const { feed } = await watch(market);
    const { place, latest } = await trade();
    const [{ order }] = await place(market, {});
    standIn.paper.fillBet(order.betId);
    market.setPrices(0, 350, 360);
    await clock.advance(2000);
    assert.partialDeepStrictEqual(feed.freshness(market.marketId), { delayed: true, source: 'poll' });
    assert.equal(backs(feed, market).prices[0], 350);
    assert.equal(latest(order.betId).sizeMatched, 1000);
  }
});

test('a delayed key lets its stream go, and takes it back once the exchange stops delaying', async (t) => {
  const { markets, watch, clock, standIn, count } = await rig(t, { delayedAppKeys: ['key'] });
  const market = markets.add(PRICED);
  const { feed } = await watch(market);
  await clock.advance(60_000);
  assert.deepEqual([standIn.stream.connectionCount, count('marketSubscription')], [0, 1]);
  standIn.settings.delayedAppKeys = [];
  await clock.advance(2000);
  assert.partialDeepStrictEqual(feed.freshness(market.marketId), { delayed: false, source: 'stream' });
});

test('virtual levels are streamed only while a watched market is cross-matched', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t);
  const market = markets.add(PRICED);
  const setCrossMatching = (crossMatching) => market.update((book) => Object.assign(book, { crossMatching }));
  setCrossMatching(false);
  const { feed } = await watch(market);
  await clock.advance(10_000);
  const asked = () => standIn.requests('marketSubscription').map(({ params }) => params.marketDataFilter.fields);
  assert.deepEqual(
    asked().map((fields) => fields.includes('EX_BEST_OFFERS_DISP')),
    [true, false],
  );
  assert.deepEqual(feed.book(market.marketId).runners[0].virtualToBack.prices, []);

  setCrossMatching(true);
  market.setOffers(0, { virtualBack: [[302, 700]] });
  await clock.advance(0);
  assert.equal(asked().length, 3);
  assert.equal(feed.book(market.marketId).runners[0].virtualToBack.prices[0], 302);
});

test('while the image for a newly opened market is slow to come, the markets already held are polled, never stale', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t);
  const [held, opened] = [markets.add(PRICED), markets.add(PRICED)];
  const { feed } = await watch(held);
  await clock.advance(1900);
  standIn.stream.stall();
  feed.watch([held.marketId, opened.marketId]);
  held.setPrices(0, 250, 252);
  for (let passed = 250; passed <= 9000; passed += 250) {
    await clock.advance(250);
    assert.ok(isFresh(feed, held, clock), `stale after ${passed} ms`);
  }
  assert.deepEqual([source(feed, held), backs(feed, held).prices], ['poll', [250]]);
  await clock.advance(5000);
  assert.deepEqual([source(feed, held), source(feed, opened)], ['stream', 'stream']);
});

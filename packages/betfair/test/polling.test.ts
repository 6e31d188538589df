import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayedOffers } from '@greenbook/domain';
import { PRICED, rig } from './rig.ts';

const POLLING = { stream: false };

test('polling and the stream show the same book, with real and cross-matched offers apart', async (t) => {
  const shown = [];
  for (const stream of [true, false]) {
    const { markets, watch } = await rig(t, { stream });
    const deep = Array.from({ length: 30 }, (_, i) => [190 - i, 500 + i]);
    const market = markets.add({
      offers: [
        {
          back: deep,
          lay: [[200, 700]],
          virtualBack: [
            [195, 900],
            [190, 800],
          ],
        },
      ],
    });
    market.trade(0, 192, 4000);
    const { feed } = await watch(market);
    const [runner] = feed.book(market.marketId).runners;
    const { availableToBack, availableToLay, traded, lastTraded, totalMatched } = runner;
    shown.push({
      availableToBack,
      availableToLay,
      traded,
      lastTraded,
      totalMatched,
      seen: displayedOffers(runner, 'BACK'),
    });
  }
  assert.deepEqual(shown[0], shown[1]);
  assert.deepEqual(
    [shown[1].availableToBack.prices[0], shown[1].seen.prices[0], shown[1].seen.prices.length],
    [190, 195, 31],
  );
});

test('a poll announces only a change, and revises only the runner that moved', async (t) => {
  const { markets, watch, clock } = await rig(t, { ...POLLING, refreshMs: 5000 });
  const market = markets.add(PRICED);
  const { feed, heard } = await watch(market);
  const revisions = () => feed.book(market.marketId).runners.map(({ revision }) => revision);
  const before = revisions();
  for (let second = 0; second < 12; second++) {
    await clock.advance(1000);
    assert.ok(feed.freshness(market.marketId).staleAt > clock.now());
  }
  assert.equal(heard.length, 1);
  market.setPrices(1, 400, 410);
  await clock.advance(5000);
  assert.deepEqual(
    revisions().map((revision, i) => revision > before[i]),
    [false, true, false],
  );
  assert.equal(heard.length, 2);
});

test('the fastest refresh keeps within five calls a second and the weight limit', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t, { ...POLLING, refreshMs: 200 });
  const all = Array.from({ length: 20 }, () => markets.add());
  await watch(...all);
  await clock.advance(3999);
  const calls = standIn.requests('listMarketBook');
  assert.deepEqual(
    calls.filter(({ error }) => error),
    [],
  );
  for (const { marketId } of all) {
    const count = calls.filter(({ params }) => params.marketIds.includes(marketId)).length;
    assert.ok(count >= 16 && count <= 20, `${count} calls in 4 s`);
  }
});

test('a closed market beside an open one is asked for again, and shows its result', async (t) => {
  const { markets, watch, clock } = await rig(t, POLLING);
  const [open, closed] = [markets.add(), markets.add()];
  const { feed } = await watch(open, closed, { marketId: 'not-an-id' });
  closed.close([1]);
  await clock.advance(1000);
  const { status, runners } = feed.book(closed.marketId);
  assert.deepEqual([status, runners[1].status, feed.book(open.marketId).status], ['CLOSED', 'WINNER', 'OPEN']);
});

test('bad replies leave the last good book to turn stale, and a good one revives it', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t, POLLING);
  const market = markets.add(PRICED);
  const { feed, heard } = await watch(market);
  const book = feed.book(market.marketId);
  const runners = [{ selectionId: 101, status: 'ACTIVE', ex: { availableToBack: [{ price: 'x', size: 1 }] } }];
  const wrong = JSON.stringify({ result: [{ marketId: market.marketId, status: 'OPEN', runners }] });
  for (const fault of [
    { body: wrong },
    { body: '{"result":' },
    { status: 502 },
    { error: 'SERVICE_BUSY' },
    { hold: true },
  ]) {
    const injected = standIn.inject({ on: 'listMarketBook', times: Infinity, ...fault });
    await clock.advance(6000);
    assert.ok(injected.hits > 0 && feed.freshness(market.marketId).staleAt <= clock.now());
    assert.equal(feed.book(market.marketId), book);
    heard.length = 0;
    injected.release();
    await clock.advance(6000);
    assert.ok(feed.freshness(market.marketId).staleAt > clock.now());
    assert.deepEqual(heard, [market.marketId]);
  }
});

test('starting prices are polled once, and arrive with the book that turns in play', async (t) => {
  const { markets, watch, clock, standIn } = await rig(t, { stream: false });
  const market = markets.add({ ...PRICED, bspMarket: true });
  const { feed } = await watch(market);
  const seen = [];
  feed.subscribe((marketId) => seen.push([feed.book(marketId).inPlay, feed.book(marketId).runners[0].startingPrice]));
  market.book.runners[0].startingPrice = 312;
  market.turnInPlay();
  await clock.advance(10_000);
  assert.deepEqual(seen, [[true, 312]]);
  const asked = standIn.requests('listMarketBook').map(({ params }) => params.priceProjection.priceData);
  assert.equal(asked.filter((data) => data.includes('SP_TRADED')).length, 1);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRICED, rig } from './rig.ts';

for (const deviceAheadMs of [-45_000, 45_000, 86_400_000, -86_400_000]) {
  for (const stream of [true, false]) {
    test(`a device ${deviceAheadMs} ms out has the exchange's time with its first price (stream: ${stream})`, async (t) => {
      const { markets, watch, clock, link } = await rig(t, { deviceAheadMs, stream });
      const market = markets.add(PRICED);
      const { feed } = await watch();
      const errors = [];
      feed.subscribe(() => errors.push(feed.timeOfDay() - clock.now()));
      feed.watch([market.marketId]);
      for (let step = 0; step < 20; step++) {
        market.setPrices(0, 200 + 2 * step, 300);
        await clock.advance(1130);
      }
      assert.ok(errors.length >= 20 && errors.every((error) => Math.abs(error) < 1000), errors.join());
      assert.ok(feed.freshness(market.marketId).staleAt > link.parts.clock.now());
      assert.equal(feed.freshness(market.marketId).source, stream ? 'stream' : 'poll');
    });
  }
}

test('a slow reply does not move a clock that is right', async (t) => {
  const { watch, clock, standIn, link } = await rig(t, { stream: false });
  const { feed } = await watch();
  standIn.inject({ on: 'getAccountDetails', at: 'reply', delayMs: 9300 });
  await Promise.all([link.readAccount(), clock.advance(10_000)]);
  assert.equal(feed.timeOfDay(), clock.now());
});

for (const changeEveryMs of [100, 1500, 60_000]) {
  test(`a stream that falls behind never shows a price over 5 s old as fresh (a change every ${changeEveryMs} ms)`, async (t) => {
    const { markets, watch, clock, standIn, count, link } = await rig(t);
    const market = markets.add(PRICED);
    const { feed } = await watch(market);
    const offeredAt = new Map();
    const seen = new Set();
    for (let ms = 0; ms < 20_000; ms += 100) {
      if (count('authentication') === 1) standIn.stream.lag(ms * 0.75);
      if (ms % changeEveryMs === 0) {
        market.setOffers(0, { back: [[300, 1000 + ms]] });
        offeredAt.set(1000 + ms, clock.now());
      }
      await clock.advance(100);
      const { staleAt, source } = feed.freshness(market.marketId);
      const replacedAt = offeredAt.get(feed.book(market.marketId).runners[0].availableToBack.sizes[0] + changeEveryMs);
      if (staleAt > clock.now() && replacedAt) assert.ok(clock.now() - replacedAt <= 5000);
      seen.add(source).add(link.streamStatus().fault?.code);
    }
    assert.deepEqual(seen, new Set(['stream', undefined, 'poll', 'BEHIND']));
    assert.deepEqual([count('authentication'), link.streamStatus().state], [2, 'streaming']);
  });
}

test('reports count as whole only once the account has been read after each gap', async (t) => {
  const { trade, clock, standIn, markets } = await rig(t);
  const { venue } = await trade();
  assert.equal(venue.isReporting(), false);
  await venue.listOrders({ marketIds: [markets.add().marketId] });
  assert.equal(venue.isReporting(), false);
  await venue.listOrders({});
  await clock.advance(60_000);
  assert.equal(venue.isReporting(), true);

  const held = standIn.inject({ on: 'listCurrentOrders', at: 'reply', hold: true });
  const readBeforeTheGap = venue.listOrders({});
  await clock.advance(0);
  standIn.stream.break();
  await clock.advance(2000);
  held.release();
  await readBeforeTheGap;
  assert.equal(venue.isReporting(), false);
  await venue.listOrders({});
  assert.equal(venue.isReporting(), true);
});

for (const [fault, strike] of Object.entries({
  silent: (stream) => stream.stall(),
  lagging: (stream) => stream.lag(1500),
  'marked late': (stream) => stream.setLate(true),
})) {
  test(`reports are not trusted while the order stream is ${fault}`, async (t) => {
    const { trade, clock, standIn } = await rig(t);
    const { venue } = await trade();
    await venue.listOrders({});
    strike(standIn.stream);
    await clock.advance(3600);
    assert.equal(venue.isReporting(), false);
  });
}

test('a fill that is stuck in a lagging order stream is found by polling', async (t) => {
  const { trade, clock, standIn, markets } = await rig(t);
  const { place, latest } = await trade();
  const [{ order }] = await place(markets.add(PRICED), {});
  for (let lagMs = 500; lagMs <= 3500; lagMs += 500) {
    standIn.stream.lag(lagMs);
    await clock.advance(2000);
  }
  standIn.stream.lag(15_000);
  standIn.paper.fillBet(order.betId);
  await clock.advance(5000);
  assert.equal(latest(order.betId).sizeMatched, 1000);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stakeFault } from '@greenbook/domain';
import { listProfitAndLoss } from '../src/index.ts';
import { PRICED, rig } from './rig.ts';

const many = (length, bet = {}) => Array.from({ length }, () => bet);
const unmatched = (standIn) => standIn.bets().filter(({ sizeRemaining }) => sizeRemaining > 0);

test('a bet matches at the best prices, rests, moves, changes persistence and is cancelled', async (t) => {
  const { markets, trade, link, standIn } = await rig(t);
  const market = markets.add(PRICED);
  const { marketId } = market;
  const { venue, place } = await trade();
  const [{ order }] = await place(market, { price: 298, size: 15_000 });
  assert.deepEqual(
    [order.sizeMatched, order.sizeRemaining, Math.round(order.averagePriceMatched)],
    [12_000, 3000, 300],
  );
  assert.deepEqual(standIn.requests('placeOrders')[0].params.marketVersion, { version: 1 });
  assert.partialDeepStrictEqual(await venue.funds(), { available: 100_000_000 - 15_000, exposure: 15_000 });
  assert.equal((await listProfitAndLoss(link, [marketId]))[0].profitAndLosses[1].ifWin, -12_000);

  const [moved] = await venue.replace(marketId, 1, [{ betId: order.betId, newPrice: 500 }]);
  assert.deepEqual([moved.sizeCancelled, moved.order.price, moved.order.sizeRemaining], [3000, 500, 3000]);
  const { betId } = moved.order;
  assert.deepEqual(await venue.setPersistence(marketId, [betId], 'PERSIST'), [{ status: 'accepted' }]);
  assert.deepEqual(await venue.cancel(marketId, [order.betId, betId]), [
    { status: 'rejected', code: 'BET_TAKEN_OR_LAPSED' },
    { status: 'accepted', sizeCancelled: 3000 },
  ]);
});

test('cancelling one bet, or one with no id yet, never sends an empty market id or instruction list', async (t) => {
  const { markets, trade, standIn } = await rig(t);
  const [first, second] = [markets.add(), markets.add()];
  const { venue, place } = await trade();
  const [{ order }] = await place(first, {}, {});
  await place(second, {});
  await venue.cancel(first.marketId, [order.betId]);

  assert.deepEqual(await venue.cancel(first.marketId, []), []);
  for (const blank of ['', undefined]) {
    assert.deepEqual(await venue.cancel(first.marketId, [blank]), [{ status: 'rejected', code: 'INVALID_BET_ID' }]);
    assert.deepEqual(await venue.cancel(blank, ['1']), [{ status: 'rejected', code: 'INVALID_MARKET_ID' }]);
    assert.equal((await venue.cancelAll({ marketId: blank })).status, 'rejected');
  }
  assert.equal(standIn.requests('cancelOrders').length, 1);
  assert.equal(unmatched(standIn).length, 2);
  assert.deepEqual(await venue.cancelAll({ marketId: first.marketId }), { status: 'accepted' });
  assert.deepEqual(
    unmatched(standIn).map(({ marketId }) => marketId),
    [second.marketId],
  );
});

test('one selection at two handicaps is two runners, and the bet names its handicap', async (t) => {
  for (const stream of [true, false]) {
    const { markets, watch, trade, catalogue, standIn } = await rig(t, { stream });
    const market = markets.add({ kind: 'HANDICAP', offers: [{ back: [[210, 5000]] }, {}, { back: [[300, 5000]] }] });
    const { feed } = await watch(market);
    const rows = feed.book(market.marketId).runners.filter(({ selectionId }) => selectionId === 101);
    assert.deepEqual(
      rows.map((row) => [row.handicap, row.availableToBack.prices[0]]),
      [
        [-0.5, 210],
        [-1, 300],
      ],
    );
    assert.equal((await catalogue.getMarkets([market.marketId]))[0].runners.length, 4);
    const [{ order }] = await (await trade()).place(market, { handicap: -1, price: 200 });
    assert.equal(standIn.requests('placeOrders')[0].params.instructions[0].handicap, -1);
    assert.deepEqual([order.handicap, order.averagePriceMatched], [-1, 300]);
  }
});

test('a dollar account may stake 1, and its orders are not converted', async (t) => {
  const { markets, trade, account, clock } = await rig(t, { currency: 'USD', rate: 1.25 });
  const { place, latest } = await trade();
  assert.equal(stakeFault(account.stakeRules, 'ODDS', 100, 400), undefined);
  const [{ order }] = await place(markets.add(), { size: 100 });
  await clock.advance(100);
  assert.equal(latest(order.betId).sizeRemaining, 100);
});

test('a refusal names its true cause, at whichever level it is given', async (t) => {
  const { markets, trade } = await rig(t, { balance: 5000 });
  // Only in play does a goal outdate the version.
  const market = markets.add({ ...PRICED, inPlay: true });
  const { place, venue } = await trade();
  const codes = async (...bets) => (await place(market, ...bets)).map(({ status, code }) => `${status} ${code}`);
  assert.deepEqual(await codes({}, { price: 401 }), ['rejected ERROR_IN_ORDER', 'rejected INVALID_ODDS']);
  assert.deepEqual(await codes({ size: 9000 }), ['rejected INSUFFICIENT_FUNDS']);
  const [{ order }] = await place(market, { side: 'LAY', price: 200, size: 4000 });
  assert.deepEqual(await venue.replace(market.marketId, 1, [{ betId: order.betId, newPrice: 290 }]), [
    { status: 'cancelledNotPlaced', sizeCancelled: 4000, code: 'INSUFFICIENT_FUNDS' },
  ]);
  market.goal();
  assert.deepEqual(await codes({}), ['rejected MARKET_SUSPENDED']);
  market.reopen();
  const [lapsed] = await place({ ...market, runner: (i) => market.runner(i), book: { version: 1 } }, {});
  assert.deepEqual([lapsed.status, lapsed.code, typeof lapsed.betId], ['rejected', 'BET_TAKEN_OR_LAPSED', 'string']);
});

test('a bet that may have been placed is unknown, is never resent, and is found by its reference', async (t) => {
  const { markets, trade, standIn, clock, count } = await rig(t);
  const market = markets.add();
  const { place, venue } = await trade();
  const faults = [
    [{ drop: true }, 'NETWORK'],
    [{ hold: true }, 'TIMEOUT'],
    [{ status: 504 }, 'HTTP_504'],
    [{ body: '{"result":{"status":"SUCCESS"}}' }, 'BAD_REPLY'],
    [{ body: '{"result":{"sta' }, 'BAD_REPLY'],
    [{ error: 'TIMEOUT_ERROR' }, 'TIMEOUT_ERROR'],
    [{ error: 'UNEXPECTED_ERROR' }, 'UNEXPECTED_ERROR'],
    [{ report: 'TIMEOUT' }, 'TIMEOUT'],
    [{ report: 'DUPLICATE_TRANSACTION' }, 'DUPLICATE_TRANSACTION'],
  ];
  for (const [index, [fault, code]] of faults.entries()) {
    standIn.inject({ on: 'placeOrders', at: 'reply', ...fault });
    const outcomes = place(market, { orderRef: `doubt${index}` });
    await clock.advance(30_000);
    assert.deepEqual(await outcomes, [{ status: 'unknown', code }]);
    assert.equal((await venue.listOrders({ orderRefs: [`doubt${index}`] })).length, 1);
  }
  assert.equal(count('placeOrders'), faults.length);
  standIn.inject({ on: 'placeOrders', error: 'TOO_MANY_REQUESTS' });
  assert.deepEqual(await place(market, {}), [{ status: 'rejected', code: 'TOO_MANY_REQUESTS' }]);
});

test('an order call waits out the longest bet delay', async (t) => {
  const { markets, trade, watch, clock } = await rig(t);
  const market = markets.add({ ...PRICED, inPlay: true, betDelaySeconds: 12 });
  await watch(market);
  const outcomes = (await trade()).place(market, { price: 300 });
  await clock.advance(12_000);
  assert.equal((await outcomes)[0].order.sizeMatched, 1000);
});

test('a fill-or-kill bet leaves nothing resting', async (t) => {
  const { markets, trade } = await rig(t);
  const market = markets.add({ offers: [{ back: [[250, 9969]] }] });
  const { place } = await trade();
  for (const [fillOrKill, matched] of [
    [{}, 0],
    [{ minFill: 100 }, 9969],
  ]) {
    const [{ order }] = await place(market, { price: 250, size: 100_000, fillOrKill });
    assert.deepEqual([order.sizeMatched, order.sizeRemaining, order.sizeCancelled], [matched, 0, 100_000 - matched]);
  }
});

test('a bet never waits behind reads, and order reads keep to two in flight', async (t) => {
  const { markets, trade, watch, standIn, clock, catalogue } = await rig(t, { stream: false });
  const reads = standIn.inject({ on: ['listMarketBook', 'listMarketCatalogue'], hold: true, times: Infinity });
  const orderReads = standIn.inject({ on: ['listCurrentOrders', 'listClearedOrders'], hold: true, times: Infinity });
  const { venue, place } = await trade();
  const waiting = [venue.listEndedOrders({ betIds: ['1'] }), catalogue.listMarkets({}, { sort: 'volume' })];
  const all = Array.from({ length: 20 }, () => markets.add());
  await watch(...all);
  assert.deepEqual([orderReads.hits, reads.hits], [2, 2]);
  assert.equal((await place(all[0], {}))[0].status, 'accepted');
  standIn.clearFaults();
  await clock.advance(0);
  await Promise.all(waiting);
});

test('an Italian account sends backs and lays apart, fifty at a time, and gets its outcomes in order', async (t) => {
  const { markets, trade, count } = await rig(t, { countryCode: 'IT', jurisdiction: 'italy', currency: 'EUR' });
  const bets = [{ side: 'LAY', price: 200 }, ...many(51, { side: 'BACK' }), { side: 'LAY', price: 150 }];
  const outcomes = await (await trade()).place(markets.add(), ...bets);
  assert.deepEqual(
    outcomes.map(({ order }) => [order.side, order.price]),
    bets.map(({ side, price = 400 }) => [side, price]),
  );
  assert.equal(count('placeOrders'), 3);
});

test('1,500 bets over 100 markets are placed, listed and cancelled within the limits', async (t) => {
  const { markets, trade, standIn, clock } = await rig(t);
  const all = Array.from({ length: 100 }, () => markets.add());
  const { venue, place } = await trade();
  const placing = Promise.all(all.map((market, index) => place(market, ...many(index === 0 ? 213 : 13))));
  await clock.advance(2000);
  const orders = (await placing).flat().map(({ order }) => order);
  assert.equal(new Set((await venue.listOrders({})).map(({ betId }) => betId)).size, 1500);
  assert.equal(
    (await venue.listOrders({ orderRefs: orders.slice(0, 600).map(({ orderRef }) => orderRef) })).length,
    600,
  );
  assert.deepEqual(await venue.listOrders({ marketIds: [] }), []);

  await clock.advance(2000);
  const cancels = await venue.cancel(
    all[0].marketId,
    orders.slice(0, 213).map(({ betId }) => betId),
  );
  assert.deepEqual(cancels, many(213, { status: 'accepted', sizeCancelled: 1000 }));
  assert.deepEqual(await venue.cancelAll('account'), { status: 'accepted' });
  assert.deepEqual([unmatched(standIn), standIn.requests().filter(({ error }) => error)], [[], []]);
});

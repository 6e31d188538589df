import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_POLICY } from '../src/index.ts';
import { DAY_MS, openRig } from './rig.ts';

const oneClick = { origin: 'oneClick' };

test('placing is refused when the market or the engine is unfit, and nothing is sent later', async () => {
  const cases = {
    OFFLINE: (rig) => rig.engine.setOnline(false),
    RECOVERING: (rig) => void rig.engine.recover(),
    STOPPED: (rig) => rig.engine.stop(),
    MARKET_SUSPENDED: (_, market) => market.suspend(),
    MARKET_CLOSED: (_, market) => market.close([0]),
    STALE_PRICES: (rig, market) => market.setFreshness({ staleAt: rig.clock.now() }),
    RUNNER_REMOVED: (_, market) => market.removeRunner(0),
  };
  for (const [code, spoil] of Object.entries(cases)) {
    const rig = await openRig();
    const market = await rig.open();
    spoil(rig, market);
    assert.equal((await rig.place(rig.intent(market, 'BACK', 300, 1000))).code, code);
    rig.engine.setOnline(true);
    await rig.settle(60_000);
    assert.deepEqual(rig.sent('place'), []);
  }
});

test('a bet that cannot be valid gets a sentence', async () => {
  const rig = await openRig({ balance: 5000 });
  const market = await rig.open();
  const code = (...terms) => rig.check(rig.intent(...terms)).code;
  assert.equal(code(await rig.open({ kind: 'UNSUPPORTED' }), 'BACK', 300, 1000), 'NO_PLACE_TERMS');
  assert.equal(code(market, 'BACK', 300, 99), 'INVALID_BET_SIZE');
  assert.equal(code(market, 'BACK', 10_000, 10), undefined);
  assert.equal(code(market, 'BACK', 101, 149), 'INVALID_PROFIT_RATIO');
  assert.equal(code(market, 'LAY', 700, 1000), 'INSUFFICIENT_FUNDS');
  assert.equal(code(market, 'BACK', Number.NaN, 1000), 'INVALID_ODDS');
  assert.equal(code(market, 'BACK', 300, 1000, { stop: 51 }), 'INVALID_TICKS');
  for (const size of [Number.NaN, -100, 100.5, Infinity, 1e15])
    assert.equal(code(market, 'BACK', 300, size), 'INVALID_AMOUNT');
});

test('a second tap on one cell within 300 ms is a bounce, even with another cell between', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const tap = async (price) => (await rig.place(rig.intent(market, 'BACK', price, 1000, oneClick))).status;
  assert.deepEqual([await tap(320), await tap(325), await tap(320)], ['sent', 'sent', 'bounce']);
  await rig.settle(299);
  assert.equal(await tap(320), 'bounce');
  await rig.settle(1);
  assert.equal(await tap(320), 'sent');
});

test('one-click opens the slip over 100 minimum stakes or 10 ticks through, unless the bet lowers the worst case', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const status = (...terms) => rig.check(rig.intent(market, ...terms, oneClick)).status;
  assert.deepEqual(
    [status('BACK', 300, 10_000), status('BACK', 300, 10_001), status('LAY', 305, 5000)],
    ['allowed', 'confirm', 'confirm'],
  );
  assert.deepEqual(
    [status('BACK', 280, 1000), status('BACK', 278, 1000), status('LAY', 360, 1000)],
    ['allowed', 'confirm', 'confirm'],
  );
  await rig.bet(market, 'BACK', 300, 20_000);
  assert.equal(status('LAY', 305, 19_000), 'allowed');
});

test('on delayed prices a real bet goes through the slip, and no stop or rule is armed', async () => {
  const rig = await openRig();
  const market = await rig.open();
  market.setFreshness({ delayed: true });
  const check = (options) => rig.check(rig.intent(market, 'BACK', 300, 1000, options));
  assert.deepEqual(
    [check(oneClick).status, check({}).status, check({ stop: 3 }).code],
    ['confirm', 'allowed', 'DELAYED_PRICES'],
  );
  assert.equal(
    (await rig.addRule({ marketId: market.marketId, type: 'cashOutAtLoss', loss: 100 })).code,
    'DELAYED_PRICES',
  );

  await rig.start({ distrustDelayedPrices: false });
  rig.engine.watch(market.marketId, 'open');
  await rig.settle();
  assert.equal(check({ ...oneClick, stop: 3 }).status, 'allowed');
});

test('an order option goes only where the market allows it', async () => {
  const rig = await openRig();
  const plain = await rig.open({ turnsInPlay: false });
  const race = await rig.open({ bspMarket: true });
  assert.equal(
    rig.check(rig.intent(plain, 'BACK', 400, 1000, { persistence: 'PERSIST' })).code,
    'INVALID_PERSISTENCE_TYPE',
  );
  assert.equal(
    rig.find(await rig.bet(plain, 'BACK', 400, 1000, { ...oneClick, persistence: 'PERSIST' })).persistence,
    'LAPSE',
  );
  assert.equal(
    rig.find(await rig.bet(race, 'BACK', 400, 1000, { persistence: 'MARKET_ON_CLOSE' })).persistence,
    'MARKET_ON_CLOSE',
  );
  assert.equal(rig.find(await rig.bet(race, 'BACK', 400, 1000, { fillOrKill: true })).state, 'CANCELLED');
});

test('a cap never blocks the exit', async () => {
  const rig = await openRig({ policy: { marketCap: 200 } });
  const market = await rig.open({ offers: [{ back: [[500, 1000]] }] });
  await rig.bet(market, 'BACK', 500, 200);
  assert.equal(rig.check(rig.intent(market, 'BACK', 500, 200)).code, 'MARKET_CAP');
  assert.equal(rig.check(rig.intent(market, 'LAY', 150, 200)).status, 'allowed');
  rig.engine.setPolicy({ ...DEFAULT_POLICY, marketCap: 100 });
  assert.equal(rig.check(rig.intent(market, 'LAY', 150, 200)).status, 'allowed');
});

test('a move cannot carry a bet past the cap', async () => {
  const rig = await openRig({ policy: { marketCap: 1000 } });
  const id = await rig.bet(await rig.open(), 'LAY', 200, 1000);
  assert.equal((await rig.move(id, 250)).code, 'MARKET_CAP');
  assert.equal((await rig.move(id, 150)).status, 'done');
});

test('past the daily loss limit only the worst case can be lowered, until tomorrow and across a restart', async () => {
  const rig = await openRig();
  const [lost, open] = [await rig.open(), await rig.open()];
  await rig.send({ type: 'setLossLimit', limit: 1000 });
  await rig.bet(lost, 'BACK', 300, 1000);
  await rig.bet(open, 'BACK', 300, 1000);
  const resting = await rig.bet(open, 'BACK', 500, 1000);
  lost.close([1]);
  await rig.settle(1000);
  await rig.start();
  assert.deepEqual(rig.engine.state().lossLimit, {
    limit: 1000,
    next: undefined,
    profitToday: -1000,
    lockedLoss: 0,
    known: true,
    reached: true,
  });
  assert.equal(rig.told('lossLimit').length, 1);
  const code = (...terms) => rig.check(rig.intent(open, ...terms)).code;
  assert.deepEqual(
    [code('BACK', 300, 100), code('LAY', 305, 900), code('LAY', 305, 9000)],
    ['DAILY_LOSS_LIMIT', undefined, 'DAILY_LOSS_LIMIT'],
  );
  assert.equal((await rig.cancel({ ids: [resting] })).status, 'done');
  await rig.settle(DAY_MS / 2);
  assert.equal(code('BACK', 300, 100), undefined);
});

test('a tighter loss limit applies at once, and a looser one after 24 hours', async () => {
  const rig = await openRig();
  const limit = () => rig.engine.state().lossLimit.limit;
  await rig.send({ type: 'setLossLimit', limit: 5000 });
  await rig.send({ type: 'setLossLimit', limit: 9000 });
  await rig.send({ type: 'setLossLimit', limit: 2000 });
  assert.deepEqual([limit(), rig.engine.state().lossLimit.next], [2000, undefined]);
  await rig.send({ type: 'setLossLimit', limit: null });
  await rig.settle(DAY_MS - 1);
  await rig.start();
  assert.equal(limit(), 2000);
  await rig.settle(1);
  assert.equal(limit(), undefined);
  assert.equal((await rig.send({ type: 'setLossLimit', limit: -5 })).code, 'INVALID_AMOUNT');
});

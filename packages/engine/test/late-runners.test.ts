import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openRig } from './rig.ts';

const names = (rig, { marketId }) => rig.engine.state().markets[marketId].runners.map(({ name }) => name);

test('a runner that joins a market is listed, and still is after a restart with no catalogue', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 300, 1000);
  market.addRunner('Late Entry');
  await rig.settle();
  assert.equal(names(rig, market)[3], 'Late Entry');
  await rig.start({ catalogue: { getMarkets: () => Promise.reject(new Error('down')) } });
  assert.equal(names(rig, market)[3], 'Late Entry');
});

test('a catalogue that trails the book is asked again a few times, and then left alone', async () => {
  const rig = await openRig();
  const market = await rig.open();
  let entry = market.market;
  const getMarkets = test.mock.fn(async () => [entry]);
  await rig.start({ catalogue: { getMarkets } });
  rig.engine.watch(market.marketId, 'open');
  await rig.settle();

  market.addRunner('Late Entry');
  await rig.settle(1000);
  entry = market.market;
  await rig.settle(2000);
  assert.equal(names(rig, market)[3], 'Late Entry');

  getMarkets.mock.resetCalls();
  market.addRunner('Never Listed');
  await rig.settle(3_600_000);
  assert.equal(getMarkets.mock.callCount(), 4);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openRig } from './rig.ts';

async function backedAtThree() {
  const rig = await openRig();
  const market = await rig.open({ offers: [] });
  await rig.fill(await rig.bet(market, 'BACK', 300, 1000));
  const lay = (price, size) => rig.bet(market, 'LAY', price, size, { offset: 2, stop: 5 });
  return { rig, market, lay, stops: () => rig.trading(market).stops.length };
}

test('a bet that closes all or part of a position gets no offset and no stop', async () => {
  for (const [price, size] of [
    [290, 500],
    [290, 1000],
    [320, 1000],
  ]) {
    const { rig, market, lay, stops } = await backedAtThree();
    const id = await lay(price, size);
    assert.equal(stops(), 0);
    await rig.fill(id);
    assert.deepEqual([rig.shown(market, 'offset'), stops()], [[], 0]);
  }
});

test('a bet that turns the position over keeps its exits, and so does one behind a close that already waits', async () => {
  const turned = await backedAtThree();
  await turned.lay(300, 2000);
  assert.equal(turned.stops(), 1);

  const behind = await backedAtThree();
  await behind.lay(290, 1000);
  await behind.lay(280, 1000);
  assert.equal(behind.stops(), 1);
});

test('a greened offset levels the profit although the policy is for equal stakes', async () => {
  const rig = await openRig();
  const market = await rig.open({ offers: [] });
  const { ids } = await rig.send({
    type: 'place',
    marketId: market.marketId,
    marketVersion: market.book.version,
    origin: 'slip',
    legs: [{ ...market.runner(0), side: 'BACK', price: 300, sizing: { mode: 'fixed', amount: 1000 } }],
    exits: { offsetTicks: 2, stopTicks: 0, trailing: false, greened: true },
  });
  await rig.settle();
  await rig.fill(ids[0]);
  assert.deepEqual(rig.shown(market, 'offset'), ['LAY 1014@296 EXECUTABLE']);
});

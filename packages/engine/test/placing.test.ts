import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openRig } from './rig.ts';

test('a tap shows its bet at once, and one journal write later it is on the wire', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const steps = [];
  const write = rig.journal.write.bind(rig.journal);
  rig.journal.write = (writes) => (steps.push('write'), write(writes));
  rig.wire.place = (send) => (steps.push('place'), send());
  rig.engine.subscribe(() => steps.push('publish'));
  rig.calls.length = 0;

  const { ids, answered } = rig.engine.place(rig.intent(market, 'BACK', 320, 1000, { offset: 2, stop: 3 }));
  assert.deepEqual(rig.shown(market), ['BACK 1000@320 PENDING']);
  assert.deepEqual(steps, ['write', 'publish']);
  await answered;
  assert.deepEqual(steps.filter((step) => step !== 'publish').slice(0, 2), ['write', 'place']);
  assert.equal(rig.calls[0][0], 'place');
  assert.equal(rig.find(ids[0]).state, 'EXECUTABLE');
});

test('a bet rests, matches, moves the funds, and another is cancelled', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const first = await rig.bet(market, 'BACK', 320, 1000);
  const second = await rig.bet(market, 'LAY', 200, 500);
  await rig.fill(first);
  assert.deepEqual(await rig.engine.cancel({ ids: [second] }), { status: 'done' });
  await rig.settle(1000);
  assert.deepEqual(rig.shown(market), ['BACK 1000@320 EXECUTION_COMPLETE', 'LAY 500@200 CANCELLED']);
  assert.deepEqual(rig.engine.state().funds, { available: 99_000, exposure: 1000 });
  assert.equal(rig.trading(market).worstCase, -1000);
  assert.equal(rig.trading(market).protection, 'unguarded');
});

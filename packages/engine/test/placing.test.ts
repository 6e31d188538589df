import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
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

  const placed = rig.place(rig.intent(market, 'BACK', 320, 1000, { offset: 2, stop: 3 }));
  assert.deepEqual(rig.shown(market), ['BACK 1000@320 PENDING']);
  assert.deepEqual(steps, ['publish']);
  const { ids } = await rig.outcome(placed);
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
  assert.deepEqual(await rig.cancel({ ids: [second] }), { status: 'done' });
  await rig.settle(1000);
  assert.deepEqual(rig.shown(market), ['BACK 1000@320 EXECUTION_COMPLETE', 'LAY 500@200 CANCELLED']);
  assert.deepEqual(rig.engine.state().funds, { available: 99_000, exposure: 1000 });
  assert.equal(rig.trading(market).worstCase, -1000);
  assert.equal(rig.trading(market).protection, 'unguarded');
});
test('a price is snapped, a tie to the trader, and a stake is sized by its mode', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const place = (side, price, sizing) =>
    rig.place({ ...rig.intent(market, side, price, 0), legs: [{ ...market.runner(1), side, price, sizing }] });
  place('BACK', 903, { mode: 'percentBalance', amount: 250 });
  place('LAY', 203, { mode: 'liabilityFixed', amount: 1020 });
  place('BACK', 910, { mode: 'fixed', amount: 100 });
  assert.deepEqual(rig.shown(market), ['BACK 2500@900 PENDING', 'LAY 1000@202 PENDING', 'BACK 100@920 PENDING']);
});

test('a refused bet is FAILED with nothing remaining, no exposure, and its reason', async () => {
  const rig = await openRig();
  const market = await rig.open();
  rig.wire.place = () => [{ status: 'rejected', code: 'PERMISSION_DENIED' }];
  const bet = rig.find(await rig.bet(market, 'BACK', 300, 1000, { offset: 2, stop: 3 }));
  assert.deepEqual([bet.state, bet.sizeRemaining, bet.errorCode], ['FAILED', 0, 'PERMISSION_DENIED']);
  assert.deepEqual([rig.trading(market).worstCase, rig.trading(market).stops, rig.engine.state().armed], [0, [], 0]);
  assert.match(rig.told('betFailed')[0].message, /app key or your location/);
});

test('a bet made before a goal carries the version that was seen, and lapses', async () => {
  const rig = await openRig();
  const market = await rig.open({ inPlay: true });
  const seen = market.book.version;
  market.goal();
  market.reopen();
  const bet = rig.find(await rig.bet(market, 'BACK', 300, 1000, { marketVersion: seen }));
  assert.deepEqual([bet.state, bet.errorCode, bet.sizeMatched], ['LAPSED', 'BET_TAKEN_OR_LAPSED', 0]);
});

test('in play a bet counts its delay down, and only a call that is 3 s later than that is slow', async () => {
  const rig = await openRig();
  const market = await rig.open({ inPlay: true, betDelaySeconds: 5 });
  rig.wire.muted = true;
  rig.wire.place = rig.replyAfter(4000);
  const sentAt = rig.clock.now();
  const id = await rig.bet(market, 'BACK', 300, 1000);
  assert.equal(rig.find(id).delayEndsAt, sentAt + 5000);
  const slowness = [];
  for (const ms of [7500, 500, 1000]) slowness.push(await rig.settle(ms).then(() => rig.engine.state().slow));
  assert.deepEqual(slowness, [false, true, false]);
});

test('a line is sent as it is, and its liability is its stake', async () => {
  const rig = await openRig();
  const market = await rig.open({ kind: 'LINE', offers: [] });
  await rig.bet(market, 'LAY', 23_350, 1000);
  assert.equal(rig.trading(market).worstCase, -1000);
  await rig.bet(market, 'LAY', 50, 1000);
  await rig.bet(market, 'LAY', 23_300, 1000);
  assert.deepEqual(
    rig.sent('place').map(([, request]) => request.instructions[0].price),
    [23_350, 50, 23_250],
  );
});

test('a dutch is one request, and a leg under the minimum stops all of it by name', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const dutch = (...stakes) => ({
    ...rig.intent(market, 'BACK', 300, 0),
    origin: 'dutch',
    legs: stakes.map((amount, i) => ({
      ...market.runner(i),
      side: 'BACK',
      price: 400,
      sizing: { mode: 'fixed', amount },
    })),
  });
  assert.match((await rig.place(dutch(1000, 50))).message, /^Away: Below minimum stake/);
  await rig.outcome(rig.place(dutch(1000, 500)));
  assert.deepEqual(
    rig.sent('place').map(([, request]) => request.instructions.length),
    [2],
  );
});

test('ten thousand references, many in one millisecond and across restarts, are distinct and short enough', async () => {
  const rig = await openRig();
  const refs = [];
  rig.wire.place = (_, { instructions }) =>
    instructions.map(({ orderRef }) => (refs.push(orderRef), { status: 'rejected', code: 'EVENT_BLOCKED' }));
  for (let life = 0; life < 5; life++) {
    rig.journal.records.clear();
    await rig.start({ newId: () => randomUUID().replaceAll('-', '') });
    for (let tap = 0; tap < 10; tap++) {
      const intent = rig.intent(await rig.open(), 'BACK', 400, 100);
      await rig.outcome(rig.place({ ...intent, legs: Array(200).fill(intent.legs[0]) }));
    }
  }
  assert.equal(new Set(refs).size, 10_000);
  assert.ok(refs.every((ref) => ref.length <= 32));
});

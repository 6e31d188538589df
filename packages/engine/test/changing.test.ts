import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openRig } from './rig.ts';

test('cancelling one bet leaves the others, and a bet with no id yet sends nothing', async () => {
  const rig = await openRig();
  const [one, other] = [await rig.open(), await rig.open({ inPlay: true, betDelaySeconds: 5 })];
  const first = await rig.bet(one, 'BACK', 400, 1000);
  await rig.bet(one, 'BACK', 500, 1000);
  const pending = await rig.bet(other, 'BACK', 400, 1000);
  const results = await Promise.all([rig.cancel({ ids: [first] }), rig.cancel({ ids: [first] })]);
  assert.deepEqual(results, [{ status: 'done' }, { status: 'done' }]);
  assert.equal((await rig.cancel({ ids: [pending] })).code, 'BET_PENDING');
  assert.equal((await rig.cancel({ ids: [] })).status, 'refused');
  await rig.settle(5000);
  assert.deepEqual(
    [rig.sent('cancel'), rig.sent('cancelAll')],
    [[['cancel', one.marketId, [rig.find(first).betId]]], []],
  );
  assert.equal(rig.exchange.orders().filter((order) => order.sizeRemaining > 0).length, 2);
});

test('cancelling works on stale prices, in a suspension, while recovering and with a full disk; offline it is refused', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const id = await rig.bet(market, 'BACK', 400, 1000);
  rig.engine.setOnline(false);
  assert.equal((await rig.cancel('account')).code, 'OFFLINE');
  market.suspend();
  market.setFreshness({ staleAt: 0 });
  rig.journal.write = () => Promise.reject(new Error('full'));
  rig.wire.listOrders = () => new Promise(() => {});
  rig.engine.setOnline(true);
  await rig.settle(5000);
  assert.deepEqual([rig.engine.state().phase, rig.find(id).state], ['recovering', 'EXECUTABLE']);
  assert.equal((await rig.cancel({ ids: [id] })).status, 'done');
  assert.equal(rig.find(id).state, 'CANCELLED');
});

test('one side of one runner can be cancelled', async () => {
  const rig = await openRig();
  const market = await rig.open();
  for (const [side, price, runner] of [
    ['BACK', 400, 0],
    ['LAY', 200, 0],
    ['BACK', 400, 1],
  ])
    await rig.bet(market, side, price, 1000, { runner });
  await rig.cancel({ marketId: market.marketId, runner: market.runner(0), side: 'BACK' });
  assert.deepEqual(
    rig.bets(market).map(({ state }) => state),
    ['CANCELLED', 'EXECUTABLE', 'EXECUTABLE'],
  );
});

test('cancel all shows each bet CANCELLED even where the exchange just forgets it, and owns up to one on its way', async () => {
  const rig = await openRig();
  const [market, inPlay] = [await rig.open(), await rig.open({ inPlay: true, betDelaySeconds: 5 })];
  await rig.bet(market, 'BACK', 400, 1000);
  await rig.betElsewhere(market, 'LAY', 200, 500);
  await rig.bet(inPlay, 'BACK', 400, 1000);
  Object.assign(rig.wire, { muted: true, listOrders: () => [], listEndedOrders: () => [] });
  assert.equal((await rig.cancel('account')).code, 'SOME_BETS_PENDING');
  assert.deepEqual(rig.shown(market), ['BACK 1000@400 CANCELLED', 'LAY 500@200 CANCELLED']);
});

test('a cancel all that did not go through is not done, though the bet that it leaves was unheard of', async () => {
  for (const [status, shown] of [
    ['rejected', 'failed'],
    ['unknown', 'unknown'],
  ]) {
    const rig = await openRig();
    Object.assign(rig.wire, { muted: true, cancelAll: () => ({ status, code: 'SERVICE_BUSY' }) });
    await rig.betElsewhere(await rig.open(), 'BACK', 400, 1000);
    assert.equal((await rig.cancel('account')).status, shown);
  }
});

test('a cancel that meets a fill not yet heard of learns the fill', async () => {
  const rig = await openRig();
  const id = await rig.bet(await rig.open(), 'BACK', 400, 1000);
  rig.wire.muted = true;
  await rig.fill(id, 400);
  await rig.cancel({ ids: [id] });
  const { sizeMatched, sizeCancelled, averagePriceMatched } = rig.find(id);
  assert.deepEqual([sizeMatched, sizeCancelled, averagePriceMatched], [400, 600, 400]);
});

test('a moved bet that matches at once has a new id, is not unmatched, and carries its offset and stop', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const id = await rig.bet(market, 'BACK', 320, 1000, { offset: 2, stop: 3 });
  assert.deepEqual(await rig.move(id, 300), { status: 'done' });
  await rig.settle();
  assert.deepEqual(rig.shown(market), [
    'BACK 1000@320 CANCELLED',
    'BACK 1000@300 EXECUTION_COMPLETE',
    'LAY 1000@296 EXECUTABLE',
  ]);
  const [old, moved] = rig.bets(market);
  assert.deepEqual([moved.orderRef, moved.betId === old.betId], [old.orderRef, false]);
  assert.deepEqual(
    rig.trading(market).stops.map(({ trigger, status }) => [trigger, status]),
    [[315, 'armed']],
  );
});

test('a move that meets a suspension is cancelled, not re-placed, and the position is flagged', async () => {
  const rig = await openRig();
  const market = await rig.open({ inPlay: true, betDelaySeconds: 1 });
  await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
  await rig.settle(2000);
  assert.equal(rig.trading(market).protection, 'exitResting');
  const moving = rig.move(rig.bets(market, 'offset')[0].id, 290);
  await rig.settle(500);
  market.suspend();
  assert.match((await rig.outcome(moving, 1000)).message, /cancelled, not re-placed/);
  market.reopen();
  await rig.settle(30_000);
  assert.ok(rig.bets(market).every((bet) => bet.sizeRemaining === 0));
  assert.equal(rig.trading(market).protection, 'unguarded');
  assert.equal(rig.told('exitFailed').length + rig.told('exitLapsed').length, 1);
});

test('a move whose reply is lost is found, also for a bet that has no reference', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 400, 1000);
  await rig.betElsewhere(market, 'LAY', 200, 500);
  Object.assign(rig.wire, { muted: true, replace: rig.loseReply });
  for (const { id, price } of rig.bets(market)) assert.equal((await rig.move(id, price + 20)).status, 'done');
  await rig.settle(30_000);
  assert.deepEqual(rig.shown(market).sort(), [
    'BACK 1000@400 CANCELLED',
    'BACK 1000@420 EXECUTABLE',
    'LAY 500@200 CANCELLED',
    'LAY 500@220 EXECUTABLE',
  ]);
  assert.equal(rig.sent('replace').length, 2);
});

/** An entry with exits, on an exchange that hides the reference of a bet moved to 3.05. Reports go only by `tell`. */
async function entryThatLosesItsRef() {
  const rig = await openRig();
  const market = await rig.open();
  const id = await rig.bet(market, 'BACK', 320, 1000, { offset: 2, stop: 3 });
  const listOrders = () =>
    rig.exchange.orders().map((order) => ({ ...order, ...(order.price === 305 && { orderRef: undefined }) }));
  Object.assign(rig.wire, { muted: true, listOrders });
  return { rig, market, id, tell: () => rig.report(...listOrders()) };
}

test('a moved bet that loses its reference keeps its exits, whether its reply is slow or lost or it surfaces late', async () => {
  for (const reply of ['slow', 'lost', 'late']) {
    const { rig, market, id, tell } = await entryThatLosesItsRef();
    const late = (send) => (rig.clock.after(20_000, () => send().then(tell)), [{ status: 'unknown', code: 'TIMEOUT' }]);
    rig.wire.replace = { slow: rig.replyAfter(1000), lost: rig.loseReply, late }[reply];
    void rig.move(id, 305);
    await rig.settle();
    if (reply === 'slow') {
      tell();
      await rig.settle();
      assert.equal((await rig.outcome(rig.move(rig.bets(market, 'external')[0].id, 310), 1000)).code, 'BET_PENDING');
    }
    await rig.settle(20_000);
    await rig.fill(rig.bets(market).at(-1).id);
    tell();
    await rig.settle();
    assert.deepEqual(
      rig.shown(market),
      ['BACK 1000@320 CANCELLED', 'BACK 1000@305 EXECUTION_COMPLETE', 'LAY 1000@298 EXECUTABLE'],
      reply,
    );
    assert.equal(rig.trading(market).stops[0].status, 'armed');
  }
});

test('a moved bet that matches before it is known to be ours is announced once', async () => {
  const { rig, market, id, tell } = await entryThatLosesItsRef();
  rig.wire.replace = rig.replyAfter(1000);
  void rig.move(id, 305);
  await rig.settle().then(tell);
  await rig.settle();
  await rig.fill(rig.bets(market, 'external')[0].id).then(tell);
  await rig.settle(1000);
  assert.deepEqual([rig.told('matched').length, rig.bets(market, 'offset').length], [1, 1]);
});

test('a moved bet that matches before its reply, with no reference, leaves its stop where it was put', async () => {
  const { rig, market, id, tell } = await entryThatLosesItsRef();
  await rig.send({ type: 'moveStop', stopId: id, trigger: 350 });
  await rig.prices(market, 305, 310);
  rig.wire.replace = rig.replyAfter(1000);
  void rig.move(id, 305);
  await rig.settle();
  tell();
  await rig.settle(1000);
  await rig.start();
  assert.deepEqual([rig.trading(market).stops.map(({ trigger }) => trigger), rig.told('storage')], [[350], []]);
});

test("a moved offset's fill counts once, though it came with no reference, so the stop guards the rest", async () => {
  const { rig, market, id, tell } = await entryThatLosesItsRef();
  await rig.prices(market, 300, 320);
  await rig.fill(id).then(tell);
  await rig.settle();
  rig.wire.replace = rig.replyAfter(5000);
  void rig.move(rig.bets(market, 'offset')[0].id, 305);
  await rig.settle();
  rig.exchange.fillBet(rig.exchange.orders().at(-1).betId, 500);
  tell();
  await rig.settle(10_000);
  await rig.prices(market, 400, 410);
  const [ifWins, ifLoses] = rig.result(market);
  assert.ok(Math.abs(ifWins - ifLoses) < 5, `${ifWins} or ${ifLoses}`);
});

test('a bet from elsewhere with the terms of a move that has yet to arrive is not taken for it', async () => {
  const { rig, market, id } = await entryThatLosesItsRef();
  rig.wire.replace = (send) => (rig.clock.after(10_000, send), [{ status: 'unknown', code: 'TIMEOUT' }]);
  await rig.move(id, 305);
  const betId = await rig.betElsewhere(market, 'BACK', 305, 1000);
  await rig.settle(20_000);
  assert.deepEqual(
    rig.bets(market, 'external').map((bet) => bet.betId),
    [betId],
  );
});

test('keeping a bet in play survives a late report of how it was', async () => {
  const rig = await openRig();
  const id = await rig.bet(await rig.open(), 'BACK', 400, 1000);
  const [before] = rig.exchange.orders().map((order) => ({ ...order }));
  assert.equal((await rig.send({ type: 'setPersistence', bet: id, persistence: 'PERSIST' })).status, 'done');
  rig.report(before);
  await rig.settle();
  assert.equal(rig.find(id).persistence, 'PERSIST');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openRig } from './rig.ts';

/** A back of 10 at 3.0 that has matched, with 2.5 now on offer to lay. */
async function inProfit(exits = {}, script = {}) {
  const rig = await openRig();
  const market = await rig.open(script);
  await rig.bet(market, 'BACK', 300, 1000, exits);
  await rig.settle(5000);
  await rig.prices(market, 248, 250);
  return { rig, market, cashOut: (request) => rig.cashOut(market, request) };
}

test('a cash-out cancels first, levels the market, and gives a receipt; two presses are one', async () => {
  const { rig, market, cashOut } = await inProfit();
  await rig.bet(market, 'BACK', 500, 1000);
  const presses = [cashOut(), cashOut()];
  assert.equal(rig.trading(market).closing, true);
  const [receipt, second] = await Promise.all(presses);
  assert.deepEqual([receipt.outcome, receipt.quoted, receipt.achieved, second], ['closed', 200, 200, receipt]);
  assert.deepEqual(rig.shown(market).slice(1), ['BACK 1000@500 CANCELLED', 'LAY 1200@254 EXECUTION_COMPLETE']);
  assert.deepEqual(
    [rig.result(market), rig.trading(market).receipt, rig.trading(market).protection],
    [[200, 200], receipt, 'flat'],
  );
  assert.deepEqual([(await cashOut()).outcome, rig.bets(market, 'cashOut').length], ['closed', 1]);
});

test('pressed again after its lay went unmatched, it cancels that lay and places one more', async () => {
  const { rig, market, cashOut } = await inProfit();
  rig.wire.place = (send) => (market.setPrices(0, 258, 260), delete rig.wire.place, send());
  assert.equal((await cashOut()).outcome, 'waiting');
  assert.equal(rig.trading(market).protection, 'exitResting');
  assert.equal((await cashOut()).outcome, 'closed');
  assert.deepEqual(
    [rig.shown(market, 'cashOut'), rig.result(market)],
    [
      ['LAY 1200@254 CANCELLED', 'LAY 1154@264 EXECUTION_COMPLETE'],
      [154, 154],
    ],
  );
});

test('a closing bet that matches at another price than was quoted says how uneven it leaves the result', async () => {
  for (const [price, achieved, gap] of [
    [254, 152, '0.48'],
    [240, 200, '1.20'],
  ]) {
    const { rig, market, cashOut } = await inProfit();
    rig.wire.place = (send) => (market.setPrices(0, price - 2, price), send());
    const receipt = await cashOut();
    assert.deepEqual(
      [receipt.quoted, receipt.achieved, receipt.message],
      [200, achieved, `Closed. The price moved as it matched, so the results differ by up to ${gap}.`],
    );
  }
});

test('a receipt follows its bet as that matches later', async () => {
  const { rig, market, cashOut } = await inProfit();
  rig.wire.place = (send) => (market.setPrices(0, 258, 260), send());
  await cashOut();
  const outcomes = [];
  for (const size of [200, 1000])
    outcomes.push(
      await rig.fill(rig.bets(market, 'cashOut')[0].id, size).then(() => rig.trading(market).receipt.outcome),
    );
  assert.deepEqual(outcomes, ['waiting', 'closed']);
});

test('a price that passes the slippage limit during the cancel is not taken, and the exits come back', async () => {
  const { rig, market, cashOut } = await inProfit({ offset: 40, stop: 3 });
  rig.wire.cancel = async (send) => {
    await Promise.resolve();
    assert.equal(rig.trading(market).stops[0].status, 'suspended');
    market.setPrices(0, 254, 256);
    return send();
  };
  assert.match((await cashOut()).message, /^Not closed.*slippage/);
  await rig.settle();
  assert.deepEqual(
    [rig.shown(market).slice(1), rig.trading(market).protection],
    [['LAY 1000@220 CANCELLED', 'LAY 1000@220 EXECUTABLE'], 'guarded'],
  );
});

test('what a partial cash-out leaves open keeps its offset and its stop', async () => {
  const { rig, market, cashOut } = await inProfit({ offset: 40, stop: 3 });
  assert.equal((await cashOut({ percent: 50 })).message, 'Closed 50% of the position.');
  await rig.settle();
  assert.deepEqual(rig.shown(market).slice(1), [
    'LAY 1000@220 CANCELLED',
    'LAY 600@254 EXECUTION_COMPLETE',
    'LAY 500@220 EXECUTABLE',
  ]);
  await rig.prices(market, 370, 375);
  assert.deepEqual(rig.result(market), [0, 0]);
});

test('closing one runner leaves the others, and their bets, alone', async () => {
  const { rig, market, cashOut } = await inProfit();
  market.setPrices(1, 400, 410);
  await rig.bet(market, 'BACK', 400, 1000, { runner: 1, offset: 2 });
  await cashOut({ runner: market.runner(0) });
  assert.deepEqual([rig.result(market), rig.shown(market, 'offset')], [[200, 200], ['LAY 1000@390 EXECUTABLE']]);
});

test('a market levelled through another runner is flat, and its stop does not reverse it', async () => {
  const rig = await openRig();
  const market = await rig.open({
    runners: 2,
    offers: [{ back: [[200, 5000]], lay: [[202, 5000]] }, { back: [[200, 5000]] }],
  });
  await rig.bet(market, 'BACK', 200, 1000, { stop: 3 });
  await rig.bet(market, 'BACK', 200, 1000, { runner: 1 });
  await rig.prices(market, 250, 252);
  assert.deepEqual([rig.bets(market, 'stop'), rig.trading(market).protection], [[], 'flat']);
});

test('a remainder too small to close is called so, with no retry and no stray bet', async () => {
  const rig = await openRig();
  // The hedge is a back of 0.13 at 1.06, and the minimum stake would do worse than none.
  const market = await rig.open({ offers: [{ back: [[105, 5000]], lay: [[106, 5000]] }] });
  await rig.bet(market, 'LAY', 106, 1013);
  await rig.prices(market, 106, 107);
  await rig.bet(market, 'BACK', 106, 1000);
  assert.match((await rig.cashOut(market)).message, /too small to close/);
  assert.equal(rig.sent('place').length, 2);

  const refused = await inProfit();
  refused.rig.wire.place = () => [{ status: 'rejected', code: 'INVALID_PROFIT_RATIO' }];
  assert.match((await refused.cashOut()).message, /too small to close/);
  await refused.rig.settle(60_000);
  assert.deepEqual(refused.rig.shown(refused.market, 'cashOut'), ['LAY 1200@254 FAILED']);
});

test('a voided hedge reopens the position, with an alert, its offset and its stop', async () => {
  const { rig, market, cashOut } = await inProfit({ offset: 40, stop: 3 });
  await cashOut();
  await rig.settle(60_000);
  await rig.start();
  assert.deepEqual(rig.trading(market).stops, []);
  rig.exchange.voidBet(rig.bets(market, 'cashOut')[0].betId);
  await rig.settle();
  assert.deepEqual(
    [rig.result(market), rig.trading(market).worstCase, rig.told('voided').length],
    [[2000, -1000], -1000, 1],
  );
  assert.deepEqual(
    [rig.shown(market, 'offset').at(-1), rig.trading(market).protection],
    ['LAY 1000@220 EXECUTABLE', 'guarded'],
  );
});

test('nothing is closed while the outcome of an earlier try is unknown', async () => {
  const { rig, market, cashOut } = await inProfit();
  rig.wire.place = (send) => (rig.clock.after(9000, send), [{ status: 'unknown', code: 'TIMEOUT' }]);
  assert.match((await cashOut()).message, /will not be sent again/);
  assert.match((await cashOut()).message, /not known yet/);
  await rig.settle(10_000);
  assert.deepEqual(rig.result(market), [200, 200]);
});

test('cash out all does not wait out a bet delay, and a suspended market stops nothing', async () => {
  const { rig, market: delayed } = await inProfit({}, { inPlay: true, betDelaySeconds: 5 });
  const [suspended, plain] = [await rig.open(), await rig.open()];
  for (const market of [suspended, plain]) await rig.bet(market, 'BACK', 300, 1000);
  suspended.suspend();
  rig.calls.length = 0;
  const all = Promise.all([delayed, suspended, plain].map((market) => rig.cashOut(market)));
  await rig.settle();
  assert.deepEqual(
    rig.sent('place').map(([, { marketId }]) => marketId),
    [delayed.marketId, plain.marketId],
  );
  assert.deepEqual(
    (await rig.outcome(all, 5000)).map(({ outcome }) => outcome),
    ['closed', 'notClosed', 'closed'],
  );
});

test('cash out all reads the orders for all its markets together, and a stuck market holds up no other', async () => {
  const { rig, market: stuck } = await inProfit({ offset: 30 });
  const others = [];
  for (let count = 0; count < 20; count++) others.push(await rig.open());
  for (const market of others) await rig.bet(market, 'BACK', 300, 1000);
  rig.calls.length = 0;
  rig.wire.polled = true;
  rig.wire.cancel = (send) => new Promise((resolve) => rig.clock.after(9000, () => resolve(send())));
  void Promise.all([stuck, ...others].map((market) => rig.cashOut(market)));
  await rig.settle();
  assert.deepEqual(
    [rig.sent('listOrders').filter(([, { urgent }]) => urgent).length, rig.sent('place').length],
    [1, 20],
  );
  await rig.settle(9000);
  assert.deepEqual(
    rig.sent('place').map(([, { marketId }]) => marketId),
    [...others, stuck].map(({ marketId }) => marketId),
  );
});

test('cash out all lets timers and prices through between its markets once it has kept the thread for long', async () => {
  const rig = await openRig();
  const markets = [];
  for (let count = 0; count < 10; count++) markets.push(await rig.open());
  for (const market of markets) await rig.bet(market, 'BACK', 300, 1000);
  let busyMs = 0;
  await rig.start({ clock: { now: () => rig.clock.now() + busyMs, after: (ms, run) => rig.clock.after(ms, run) } });
  rig.wire.place = (send) => {
    busyMs += 20;
    return send();
  };
  rig.calls.length = 0;
  let sentBeforeTimer;
  rig.clock.after(0, () => (sentBeforeTimer = rig.sent('place').length));
  await rig.outcome(Promise.all(markets.map((market) => rig.cashOut(market))));
  assert.deepEqual([sentBeforeTimer, rig.sent('place').length], [3, 10]);
});

test('cash out all on a slow device sends one market at a time, so that none is held too long', async () => {
  const rig = await openRig();
  const markets = [];
  for (let count = 0; count < 30; count++) markets.push(await rig.open());
  for (const market of markets) await rig.bet(market, 'BACK', 300, 1000);
  const write = rig.journal.write.bind(rig.journal);
  rig.journal.write = (writes) =>
    rig.replyAfter(100 * writes.filter(([key]) => key.startsWith('bet:')).length)(() => write(writes));
  const receipts = await rig.outcome(Promise.all(markets.map((market) => rig.cashOut(market))), 30_000);
  assert.deepEqual(new Set(receipts.map(({ message }) => message)), new Set(['Closed.']));
});

test('a line is closed at a worse line only if it is the one that the trader saw', async () => {
  const rig = await openRig();
  const market = await rig.open({ kind: 'LINE', offers: [{ back: [[23_350, 5000]], lay: [[23_650, 5000]] }] });
  await rig.bet(market, 'BACK', 23_350, 1000);
  const touched = rig.touch(market);
  await rig.prices(market, 23_650, 23_750);
  assert.equal((await touched.lift()).outcome, 'notClosed');
  const { outcome, achieved } = await rig.cashOut(market);
  assert.deepEqual([outcome, achieved, rig.trading(market).protection], ['closed', -2000, 'flat']);
});

test('a handicap that is level through its other side is reopened by neither its stop nor a cash-out', async () => {
  const rig = await openRig();
  const market = await rig.open({ kind: 'HANDICAP' });
  await rig.prices(market, 210, 212);
  await rig.bet(market, 'BACK', 210, 10_000, { stop: 10 });
  market.setPrices(1, 210, 212);
  await rig.prices(market, 189, 191);
  await rig.bet(market, 'BACK', 210, 10_000, { runner: 1 });
  market.setPrices(1, 165, 170);
  await rig.prices(market, 250, 252);
  const receipt = await rig.outcome(rig.cashOut(market), 5000);
  assert.deepEqual([receipt.outcome, receipt.achieved, rig.bets(market).length], ['closed', 1000, 2]);
});

test('a cash-out takes the money that others offer at the price of a bet that it has cancelled', async () => {
  const rig = await openRig();
  const market = await rig.open();
  market.setOffers(0, { back: [[300, 100_000]], lay: [[305, 5000]] });
  await rig.bet(market, 'BACK', 300, 2000);
  for (const size of [2000, 3000]) {
    await rig.settle(1000);
    await rig.bet(market, 'BACK', 305, size);
  }
  const receipt = await rig.outcome(rig.cashOut(market), 2000);
  assert.deepEqual([receipt.outcome, receipt.quoted, receipt.achieved], ['closed', -33, -33]);
});

test('the pennies that a cash-out rounds off are not an open position once the offers have gone', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.prices(market, 1200, 1250);
  await rig.bet(market, 'BACK', 1200, 1000);
  await rig.prices(market, 1100, 1150);
  const cashOut = () => rig.outcome(rig.cashOut(market), 2000);
  await cashOut();
  market.setOffers(0, { back: [], lay: [] });
  assert.equal((await cashOut()).message, 'There was nothing left to close.');
});

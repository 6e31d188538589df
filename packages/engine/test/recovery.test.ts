import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ExchangeError } from '../src/index.ts';
import { openRig } from './rig.ts';

const timedOut = () => [{ status: 'unknown', code: 'TIMEOUT' }];

test('an order that appears before its reply, or with none, is one bet and is never re-sent', async () => {
  for (const reply of ['held', 'lost']) {
    const rig = await openRig();
    const market = await rig.open();
    rig.wire.place = reply === 'held' ? rig.replyAfter(5000) : rig.loseReply;
    rig.wire.muted = reply === 'lost';
    await rig.bet(market, 'BACK', 300, 1000);
    assert.deepEqual(rig.shown(market), ['BACK 1000@300 EXECUTION_COMPLETE']);
    await rig.settle(60_000);
    assert.deepEqual([rig.bets(market).length, rig.sent('place').length, rig.told('matched').length], [1, 1, 1]);
  }
});

test('a timed-out bet is UNKNOWN until a look-up, over 15 s plus the bet delay later, succeeds and lacks it', async () => {
  const rig = await openRig();
  const market = await rig.open({ inPlay: true, betDelaySeconds: 5 });
  rig.wire.place = timedOut;
  const id = await rig.bet(market, 'BACK', 300, 1000);
  await rig.settle(19_000);
  assert.deepEqual([rig.find(id).state, rig.trading(market).worstCase], ['UNKNOWN', -1000]);
  rig.wire.listOrders = () => Promise.reject(new ExchangeError('NETWORK'));
  await rig.settle(60_000);
  assert.equal(rig.find(id).state, 'UNKNOWN');
  delete rig.wire.listOrders;
  await rig.settle(15_000);
  assert.deepEqual([rig.find(id).state, rig.trading(market).worstCase, rig.sent('place').length], ['FAILED', 0, 1]);
});

test('a bet that surfaces after it was given up is announced, and is still ours, with its offset', async () => {
  const rig = await openRig();
  const market = await rig.open();
  rig.wire.place = (send) => (rig.clock.after(40_000, send), delete rig.wire.place, timedOut());
  await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
  await rig.settle(40_000);
  assert.deepEqual(rig.shown(market), ['BACK 1000@300 EXECUTION_COMPLETE', 'LAY 1000@296 EXECUTABLE']);
  assert.deepEqual(
    rig.alerts.filter(({ urgent }) => urgent).map(({ title }) => title),
    ['Bet not placed', 'Bet placed after all'],
  );
});

test('an exit is not replaced until 15 s after its call timed out, or would have but for a kill', async () => {
  for (const purpose of ['stop', 'offset', 'cashOut', 'hedge']) {
    for (const ending of ['surfaces', 'surfaces after a kill', 'is lost']) {
      const rig = await openRig();
      const market = await rig.open();
      const id = await rig.bet(market, 'BACK', 305, 1000, {
        stop: purpose === 'stop' || purpose === 'hedge' ? 3 : 0,
        offset: purpose === 'offset' ? 4 : 0,
      });
      if (purpose === 'cashOut') await rig.addRule({ type: 'cashOutAtLoss', marketId: market.marketId, loss: 100 });
      rig.wire.place = (send) => {
        delete rig.wire.place;
        if (ending !== 'is lost') rig.clock.after(23_000, send);
        return rig.replyAfter(9000)(async () => timedOut());
      };
      await rig.fill(id);
      if (purpose === 'hedge') await rig.outcome(void rig.touchHedge(market, 345).lift(), 300);
      await rig.prices(market, 340, 345);
      await rig.settle(1000);
      if (ending === 'surfaces after a kill') await rig.start();
      await rig.settle(28_000);
      assert.equal(
        rig.exchange.orders().filter((order) => order.sizeCancelled === 0).length,
        2,
        `${purpose} ${ending}`,
      );
    }
  }
});

test('killed on either side of a send, the app finds out and does not send again', async () => {
  for (const [reached, state] of [
    [true, 'EXECUTION_COMPLETE'],
    [false, 'FAILED'],
  ]) {
    const rig = await openRig();
    const market = await rig.open();
    rig.wire.place = (send) => (rig.kill(), reached && send());
    const id = await rig.bet(market, 'BACK', 300, 1000);
    await rig.start();
    await rig.settle(30_000);
    assert.deepEqual([rig.find(id).state, rig.sent('place').length], [state, 1]);
  }
});

test('a bet that cannot be stored, or not at once, is not sent', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const write = rig.journal.write.bind(rig.journal);
  rig.journal.write = () => Promise.reject(new Error('full'));
  const refused = await rig.bet(market, 'BACK', 300, 1000);
  await rig.settle(20_000);
  rig.journal.write = (writes) => rig.replyAfter(2500)(() => write(writes));
  const held = await rig.bet(market, 'BACK', 300, 1000);
  await rig.settle(20_000);
  assert.deepEqual([rig.find(refused).errorCode, rig.find(held).errorCode], ['JOURNAL_WRITE_FAILED', 'NOT_SENT']);
  assert.deepEqual([rig.sent('place'), rig.told('storage').length], [[], 1]);
  assert.match(rig.journal.records.get(`bet:${refused}`), /FAILED/);
});

test('a fill missed while offline is found, and its offset is placed once', async () => {
  const rig = await openRig();
  const market = await rig.open({ offers: [] });
  const id = await rig.bet(market, 'BACK', 300, 1000, { offset: 2 });
  rig.engine.setOnline(false);
  rig.wire.muted = true;
  await rig.fill(id);
  rig.engine.setOnline(true);
  await rig.settle();
  await rig.start();
  await rig.engine.recover();
  assert.deepEqual(rig.shown(market), ['BACK 1000@300 EXECUTION_COMPLETE', 'LAY 1000@296 EXECUTABLE']);
  assert.equal(rig.told('matched').length, 1);
});

test('a failed recovery says why, refuses bets, and retries by itself', async () => {
  const rig = await openRig();
  const market = await rig.open();
  rig.wire.listOrders = () => Promise.reject(new ExchangeError('SERVICE_BUSY'));
  await rig.engine.recover();
  await rig.settle(5000);
  assert.equal(rig.engine.state().recoveryFault, 'SERVICE_BUSY');
  assert.equal(rig.check(rig.intent(market, 'BACK', 300, 1000)).code, 'RECOVERING');
  delete rig.wire.listOrders;
  await rig.settle(15_000);
  assert.deepEqual([rig.engine.state().phase, rig.engine.state().recoveryFault], ['ready', undefined]);
});

test('bets from elsewhere are adopted without old news, and a non-runner cuts their price', async () => {
  const rig = await openRig();
  const market = await rig.open();
  market.leave();
  rig.kill();
  await rig.betElsewhere(market, 'BACK', 300, 1000);
  await rig.start();
  assert.deepEqual([rig.shown(market, 'external'), rig.alerts], [['BACK 1000@300 EXECUTION_COMPLETE'], []]);
  assert.deepEqual([rig.watched, rig.engine.state().markets[market.marketId].name], [[market.marketId], 'Match Odds']);
  market.removeRunner(1, 10);
  await rig.settle();
  assert.equal(rig.bets(market)[0].averagePriceMatched, 270);
});

test("a reinstated runner's prices are read back, and a late report of the cut does not last", async () => {
  const rig = await openRig();
  const id = await rig.bet(await rig.open(), 'LAY', 200, 1000);
  await rig.fill(id, 400);
  const whole = { ...rig.exchange.orders()[0] };
  for (const cut of [{ averagePriceMatched: 180 }, { price: 180 }].map((prices) => ({ ...whole, ...prices }))) {
    rig.wire.listOrders = () => [cut];
    rig.report(cut);
    await rig.settle(5000);
    delete rig.wire.listOrders;
    for (const report of [whole, cut]) {
      rig.report(report);
      await rig.settle(5000);
      assert.deepEqual([rig.find(id).price, rig.find(id).averagePriceMatched], [200, 200]);
    }
  }
});

test('a market that settled while the app was away is no longer a position, and keeps its name', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 300, 1000, { offset: 2, stop: 3 });
  rig.kill();
  market.close([0]);
  await rig.start();
  const { settled, worstCase, protection, stops } = rig.trading(market);
  assert.deepEqual([settled, worstCase, protection, stops, rig.watched], [true, 0, 'flat', [], []]);
  assert.deepEqual(rig.shown(market), ['BACK 1000@300 EXECUTION_COMPLETE', 'LAY 1000@296 LAPSED']);
  assert.deepEqual(
    rig.alerts.map(({ kind }) => kind),
    ['matched', 'settled'],
  );
  assert.match(rig.alerts[1].message, /Home v Away/);
});

test('a damaged record is reported and skipped, and a newer journal is left alone', async () => {
  const rig = await openRig();
  const market = await rig.open();
  const id = await rig.bet(market, 'BACK', 300, 1000);
  rig.journal.records.set(`bet:${id}`, '{"id":');
  await rig.start();
  assert.deepEqual([rig.shown(market), rig.told('storage').length], [['BACK 1000@300 EXECUTION_COMPLETE'], 1]);

  rig.journal.records.set('version', '3');
  const before = new Map(rig.journal.records);
  await rig.start();
  assert.equal(rig.engine.state().recoveryFault, 'JOURNAL_TOO_NEW');
  assert.equal((await rig.cancel('account')).status, 'done');
  assert.deepEqual(rig.journal.records, before);
});

test('a bet that was placed elsewhere and settled unheard still reaches the balance and the loss limit', async () => {
  for (const type of ['accountDue', 'resync', 'marketClosed']) {
    const rig = await openRig();
    const market = await rig.open();
    await rig.send({ type: 'setLossLimit', limit: 500 });
    await rig.settle(120_000);
    rig.wire.muted = true;
    await rig.betElsewhere(market, 'BACK', 300, 1000);
    market.close([1]);
    await rig.settle();
    rig.signal({ type, marketId: market.marketId });
    await rig.settle(1000);
    const { funds, lossLimit } = rig.engine.state();
    assert.deepEqual([funds.available, lossLimit.reached], [99_000, true], type);
  }
});

test('a report that arrives after its market has settled leaves no unmatched bet behind', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 300, 1000);
  rig.wire.muted = true;
  await rig.betElsewhere(market, 'BACK', 400, 500);
  const late = rig.exchange.orders().at(-1);
  market.close([0]);
  await rig.settle(5000);
  rig.report(late);
  await rig.settle();
  assert.deepEqual(rig.shown(market, 'external'), ['BACK 500@400 LAPSED']);
});

test('a reply that was overtaken by a close, or by a gap in the reports, leaves no unmatched bet behind', async () => {
  for (const type of ['marketClosed', 'resync']) {
    const rig = await openRig();
    const market = await rig.open();
    const [listOrders, listEndedOrders] = [() => [], () => [...rig.exchange.orders(), ...rig.exchange.clearedOrders()]];
    Object.assign(rig.wire, { muted: true, place: rig.replyAfter(5000), listOrders, listEndedOrders });
    await rig.bet(market, 'BACK', 400, 1000);
    if (type === 'resync') market.turnInPlay();
    else market.close([0]);
    rig.signal({ type, marketId: market.marketId });
    await rig.settle(5000);
    assert.deepEqual(rig.shown(market), ['BACK 1000@400 LAPSED'], type);
  }
});

test('a bet from elsewhere that is first reported after its market has closed is not left open', async () => {
  const rig = await openRig();
  const market = await rig.open();
  rig.wire.muted = true;
  await rig.betElsewhere(market, 'BACK', 300, 500);
  const order = { ...rig.exchange.orders()[0] };
  market.close([0]);
  await rig.settle();
  rig.report(order);
  await rig.settle();
  assert.equal(rig.trading(market).settled, true);
});

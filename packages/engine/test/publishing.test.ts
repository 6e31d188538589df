import assert from 'node:assert/strict';
import { test } from 'node:test';
import { explain } from '../src/index.ts';
import { openRig } from './rig.ts';

const MINUTE_MS = 60_000;

test('a price that changes nothing publishes nothing, writes nothing and calls nothing', async () => {
  const rig = await openRig();
  const market = await rig.open();
  await rig.bet(market, 'BACK', 300, 1000, { offset: 20, stop: 10 });
  await rig.addRule({ marketId: market.marketId, type: 'cashOutAtLoss', loss: 500 });
  // By then the commands have been forgotten, and the hour's count of transactions has started again.
  await rig.settle(61 * MINUTE_MS);
  const before = rig.engine.state();
  rig.calls.length = 0;
  const write = test.mock.method(rig.journal, 'write');
  const listener = test.mock.fn();
  rig.engine.subscribe(listener);
  for (let tick = 0; tick < 100; tick++) await rig.prices(market, 300 + (tick % 3) * 5, 320);
  await rig.settle(60 * MINUTE_MS);
  assert.equal(rig.engine.state(), before);
  assert.deepEqual([listener.mock.callCount(), write.mock.callCount(), rig.calls], [0, 0, []]);
});

test('with 1,500 bets over 100 markets a fill changes one market and one bet, and cancel all leaves none', async () => {
  const rig = await openRig({ balance: 1_000_000 });
  for (let count = 0; count < 100; count++) {
    const intent = rig.intent(await rig.open(), 'BACK', 400, 100);
    await rig.outcome(rig.place({ ...intent, legs: Array(15).fill(intent.legs[0]) }));
  }
  const all = () => Object.values(rig.engine.state().trading);
  const before = new Set([...all(), ...all().flatMap(({ bets }) => bets)]);
  await rig.fill(all()[50].bets[7].id);
  assert.equal([...all(), ...all().flatMap(({ bets }) => bets)].filter((part) => !before.has(part)).length, 2);
  assert.deepEqual(await rig.cancel('account'), { status: 'done' });
  assert.equal(
    all()
      .flatMap(({ bets }) => bets)
      .filter(({ state }) => state === 'CANCELLED').length,
    1499,
  );
});

test('over a day of races the state and the journal stay flat, and finished bets show for half an hour', async () => {
  const rig = await openRig();
  const sizes = [];
  for (let race = 0; race < 96; race++) {
    const market = await rig.open();
    await rig.bet(market, 'BACK', 300, 100, { offset: 2, stop: 3 });
    await rig.cancel({ ids: [await rig.bet(market, 'BACK', 500, 100)] });
    market.close([race % 3]);
    market.leave();
    await rig.settle(5 * MINUTE_MS);
    const { trading, markets } = rig.engine.state();
    sizes.push([Object.keys(trading).length, Object.keys(markets).length, rig.journal.records.size]);
  }
  for (const [traded, listed, records] of sizes.slice(10))
    assert.ok(traded >= 5 && traded <= 7 && listed <= 8 && records <= 140, `${[traded, listed, records]}`);
  await rig.settle(60 * MINUTE_MS);
  assert.deepEqual([rig.engine.state().trading, rig.engine.state().markets], [{}, {}]);
  assert.deepEqual(
    [...rig.journal.records.keys()].filter((key) => !key.startsWith('alert:')),
    ['version', 'gate:gate'],
  );
});

test('the feed is told of armed markets first, then open ones, positions and the rest', async () => {
  const rig = await openRig();
  const [listed, held, open, armed] = [await rig.open(), await rig.open(), await rig.open(), await rig.open()];
  await rig.bet(held, 'BACK', 300, 1000);
  await rig.bet(armed, 'BACK', 300, 1000, { stop: 3 });
  const unlist = rig.engine.watch(listed.marketId, 'background');
  for (const market of [listed, held, armed]) market.leave();
  await rig.settle();
  assert.deepEqual(
    rig.watched,
    [armed, open, held, listed].map(({ marketId }) => marketId),
  );
  unlist();
  unlist();
  await rig.settle();
  assert.equal(rig.watched.length, 3);
});

test('every code gets a sentence that says what to do, an unheard-of one too', () => {
  const fallback = explain('NEW_CODE');
  for (const code of [
    'INSUFFICIENT_FUNDS',
    'TIMEOUT',
    'HTTP_503',
    'HTTP_417',
    'DSC-0018',
    'INVALID_SESSION_INFORMATION',
    'NO_CHASING',
  ]) {
    assert.notEqual(explain(code), fallback);
    assert.match(explain(code), /^[A-Z][^_]+\. [A-Z][^_]+\.$/);
  }
  assert.equal(explain('constructor'), fallback);
});

test('an alert says which race of the meeting it is about', async () => {
  const rig = await openRig();
  const race = await rig.open({
    sportId: '7',
    event: 'Alder Park',
    name: '1m Hcap',
    startTime: Date.UTC(2030, 0, 1, 14, 35),
  });
  await rig.bet(race, 'BACK', 300, 1000);
  race.close([0]);
  await rig.settle(5000);
  const { title, message } = rig.alerts.at(-1);
  assert.deepEqual(
    [title, message],
    ['Market closed', 'Closed: 14:35 Alder Park, 1m Hcap. Its result goes to History.'],
  );
});

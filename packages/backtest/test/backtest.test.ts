import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { backtestFile } from '../src/index.ts';
import { RecordingClock } from '../src/run/recording-clock.ts';
import { DAY, fileOf, generatedRace, shortRace, template } from './recordings.ts';

const run = (text, strategies = [template('lay-favourite')], piece = Infinity) =>
  backtestFile(fileOf(text, 'file', piece), { strategies, keepBets: true });
const betsOf = async (text) => (await run(text)).markets[0].trades[0].bets;

test('time is not cut: a rule fires on its timer in a silence of two hours, and commission is taken', async () => {
  const { markets, messages, unread } = await run(shortRace('1.1'));
  const [{ profit, commission, bets }] = markets[0].trades;
  assert.deepEqual([messages, unread, profit, commission, bets[0].sentAt], [2, [], 200, 10, DAY - 60_000]);
});

test('a bet meets the book as it stands when it arrives', async () => {
  const gone = (seconds) => shortRace('1.1', { changes: [[seconds, { atl: [[3.05, 0]] }]] });
  assert.equal((await betsOf(gone(-59.9)))[0].sizeMatched, 0);
  assert.equal((await betsOf(gone(-59.8)))[0].sizeMatched, 200);
});

test('the engine hears of a fill only after its way back', async () => {
  const strategy = structuredClone(template('lay-favourite'));
  strategy.rules[0].do[0].offsetTicks = 2;
  const [entry, offset] = (await run(shortRace('1.1'), [strategy])).markets[0].trades[0].bets;
  assert.equal(offset.sentAt - entry.sentAt, 180);
});

test('the result is the same however the file is packed or read, and beside other strategies', async (t) => {
  const race = await generatedRace();
  const [scalp, steamer] = [template('scalp'), template('back-steamer')];
  const alone = await run(race, [scalp]);
  assert.ok(alone.markets[0].trades[0].bets.some(({ purpose }) => purpose === 'offset'));
  assert.deepEqual(await run(gzipSync(race), [scalp], 999), alone);
  assert.deepEqual((await run(race, [steamer, scalp])).markets[0].trades[1], alone.markets[0].trades[0]);

  // Waiting on the platform after every message is slow, but leaves no promise unfinished.
  t.mock.method(RecordingClock.prototype, 'settle', () => setImmediate());
  const { skipTo } = RecordingClock.prototype;
  t.mock.method(RecordingClock.prototype, 'skipTo', function (time) {
    skipTo.call(this, time);
    this.busy = true;
  });
  assert.deepEqual(await run(race, [scalp]), alone);
});

test('a bad market costs only itself, and a damaged file keeps what came before', async () => {
  const bad = shortRace('1.2', { changes: [[-30, { atb: [['x', 1]] }]] });
  const { markets, unread } = await run(
    [shortRace('1.1'), bad, shortRace('1.3'), 'rubbish', shortRace('1.4')].join('\n'),
  );
  assert.deepEqual(
    markets.map(({ marketId, settled }) => [marketId, settled]),
    [
      ['1.1', true],
      ['1.3', true],
    ],
  );
  assert.match(unread[0], /^file, market 1.2 at 2026-06-01T11:59:30.000Z: .*malformed price/);
  assert.match(unread[1], /^file, line 8: this is not a whole JSON message/);
  assert.deepEqual((await run('')).unread, ['file: it holds no market messages.']);
});

test('a market with no result, with no offers or outside the filter says so', async () => {
  const unfinished = shortRace('1.1', { changes: [[-30, { ltp: 3 }]] })
    .split('\n')
    .slice(0, -1);
  const { markets } = await run([shortRace('1.2', { offers: false }), ...unfinished].join('\n'));
  assert.deepEqual(
    markets.map(({ settled, hasOffers }) => [settled, hasOffers]),
    [
      [true, false],
      [false, true],
    ],
  );
  assert.equal((await run(shortRace('1.1'), [template('lay-the-draw')])).filteredOut, 1);
});

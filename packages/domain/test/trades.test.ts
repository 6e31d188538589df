import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { recordOf, tradesOf } from '../src/index.ts';

/** Bets a second apart, on a runner that lost. */
const settled = (...bets) =>
  bets.map(([side, size, price, more], i) => ({
    ...{ betId: String(i), selectionId: 1, handicap: 0, side, size, price, placedAt: i * 1000 },
    profit: side === 'BACK' ? -size : size,
    ...more,
  }));
const brief = (bets, startTime) =>
  tradesOf(bets, startTime).map(({ opening, size, ticks, heldMs, ending, profit }) =>
    [opening.side, size, ticks, heldMs, ending, profit].map(String).join(' '),
  );

test('an equal stake and a greened one each close a trade, on either side', () => {
  const bets = settled(
    ['BACK', 1000, 300],
    ['LAY', 1000, 296, { exit: 'offset', matchedAt: 1500 }],
    ['LAY', 1000, 300],
    ['BACK', 750, 400, { exit: 'cashOut' }],
    ['BACK', 5000, 300],
    ['LAY', 4225, 355, { exit: 'stop' }],
    ['BACK', 200, 1000],
  );
  assert.deepEqual(brief(bets), [
    'BACK 1000 2 1500 offset 0',
    'LAY 1000 20 1000 cashOut 250',
    'BACK 5000 -11 1000 stop -775',
    'BACK 200 undefined undefined result -200',
  ]);
  assert.deepEqual(recordOf(tradesOf(bets)), {
    trades: 4,
    strikeRate: 33,
    averageWin: 250,
    averageLoss: -487,
    profit: -725,
  });
});

test('a position built and closed in parts is one trade, and one only part closed runs to the result', () => {
  const parts = settled(['BACK', 1000, 310], ['BACK', 1000, 290], ['LAY', 1000, 250], ['LAY', 1400, 250]);
  assert.deepEqual(brief(parts), ['BACK 2000 25 3000 bet 400']);
  assert.deepEqual(brief(parts.slice(0, 3)), ['BACK 2000 25 undefined result -1000']);
});

test('a bet that reverses the position ends one trade and opens the next', () => {
  assert.deepEqual(brief(settled(['BACK', 1000, 300], ['LAY', 3000, 298])), [
    'BACK 1000 1 1000 bet 0',
    'LAY 2000 undefined undefined result 2000',
  ]);
});

test('greening a scalp later, or closing through another runner, opens no trade', () => {
  const greened = settled(['BACK', 1000, 300], ['LAY', 1000, 200], ['LAY', 500, 200, { exit: 'cashOut' }]);
  assert.deepEqual(brief(greened), ['BACK 1000 50 1000 bet 500']);
  const through = settled(['BACK', 1000, 200], ['BACK', 800, 250, { exit: 'cashOut', selectionId: 2, profit: 1200 }]);
  assert.deepEqual(brief(through), ['BACK 1000 undefined 1000 cashOut 200']);
});

test('an each-way close with the best worst result ends the trade, whichever way the price went', () => {
  const kind = 'EACH_WAY_5';
  const closed = (size, price) => brief(settled(['BACK', 1000, 1100, { kind }], ['LAY', size, price, { kind }]));
  assert.deepEqual(
    [...closed(1154, 900), ...closed(538, 2100)],
    ['BACK 1000 7 1000 bet 154', 'BACK 1000 -19 1000 bet -462'],
  );
});

test('a line counts runs, and an under gains as the line falls', () => {
  const line = { kind: 'LINE' };
  assert.deepEqual(brief(settled(['BACK', 1000, 23_350, line], ['LAY', 1000, 23_050, line])), [
    'BACK 1000 3 1000 bet 0',
  ]);
});

test('what was noted says whether a trade was in play, and failing that the start time', () => {
  const bets = settled(
    ['BACK', 100, 300],
    ['BACK', 100, 300, { selectionId: 2 }],
    ['BACK', 100, 300, { selectionId: 3, inPlay: false }],
  );
  assert.deepEqual(
    tradesOf(bets, 500).map(({ inPlay }) => inPlay),
    [false, true, false],
  );
});

test('the trades of a market add up to its bets, to the penny', () => {
  const bet = fc.tuple(
    fc.constantFrom('BACK', 'LAY'),
    fc.integer({ min: 1, max: 20_000 }),
    fc.constantFrom(101, 150, 300, 305, 1000, 100_000),
    fc.record({
      selectionId: fc.integer({ min: 1, max: 3 }),
      profit: fc.integer({ min: -50_000, max: 50_000 }),
      exit: fc.constantFrom(undefined, undefined, 'stop', 'cashOut'),
    }),
  );
  const sum = (all) => all.reduce((total, { profit }) => total + profit, 0);
  fc.assert(
    fc.property(fc.array(bet, { maxLength: 30 }), (all) => {
      const bets = settled(...all);
      const trades = tradesOf(bets);
      assert.equal(sum(trades), sum(bets));
      assert.ok(trades.every(({ size, heldMs = 0 }) => size > 0 && heldMs >= 0));
    }),
    { seed: 1, numRuns: 500 },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  addTicks,
  bestPrice,
  CLASSIC,
  displayedOffers,
  FINEST,
  isOnLadder,
  liability,
  marketKind,
  minimumStake,
  priceAt,
  snap,
  stakeFault,
  stakeFor,
  stakeRules,
  tickCount,
  ticksBetween,
  weightOfMoney,
  winnings,
} from '../src/index.ts';
import { GBP, LINE, levels, marketOf } from './fixtures.ts';

test('the ladders have the exchange’s prices', () => {
  assert.deepEqual([CLASSIC, FINEST, LINE.ladder].map(tickCount), [350, 99_900, 1000]);
  const edges = [200, 300, 400, 600, 1000, 2000, 3000, 5000, 10_000];
  assert.deepEqual(
    edges.map((price) => addTicks(CLASSIC, price, 1)),
    [202, 305, 410, 620, 1050, 2100, 3200, 5500, 11_000],
  );
  assert.deepEqual(
    edges.map((price) => addTicks(CLASSIC, price, -1)),
    [199, 298, 395, 590, 980, 1950, 2900, 4800, 9500],
  );
  assert.deepEqual([addTicks(CLASSIC, 102, -5), addTicks(CLASSIC, 99_000, 5)], [101, 100_000]);
  assert.equal(ticksBetween(CLASSIC, 296, 310), 4);
});

test('a tie snaps to the trader’s side', () => {
  assert.deepEqual([snap(CLASSIC, 203, 'BACK'), snap(CLASSIC, 203, 'LAY')], [204, 202]);
  assert.deepEqual([snap(CLASSIC, 0, 'BACK'), snap(CLASSIC, 500_000, 'LAY')], [101, 100_000]);
});

test('any price snaps to a nearest tick', async () => {
  const ticks = Array.from({ length: 350 }, (_, tick) => priceAt(CLASSIC, tick));
  const nearest = (price, side) => {
    const snapped = snap(CLASSIC, price, side);
    assert.ok(ticks.includes(snapped));
    assert.equal(Math.abs(snapped - price), Math.min(...ticks.map((tick) => Math.abs(tick - price))));
  };
  await fc.assert(fc.property(fc.oneof(fc.nat(1500), fc.nat(120_000)), fc.constantFrom('BACK', 'LAY'), nearest), {
    seed: 1,
    numRuns: 500,
  });
});

test('a line is not checked as odds, and its liability is its stake', () => {
  assert.equal(snap(LINE.ladder, 23_350, 'LAY'), 23_350);
  assert.deepEqual(
    [50, 23_300].map((line) => isOnLadder(LINE.ladder, line)),
    [true, false],
  );
  const over = { kind: 'LINE', side: 'LAY', price: 23_350 };
  assert.deepEqual([liability(over, 1000), winnings(over, 1000)], [1000, 1000]);
  assert.equal(stakeFault(GBP, 'LINE', 50, 23_350), 'INVALID_BET_SIZE');
});

test('a stake under the minimum is valid if it pays enough', () => {
  assert.equal(stakeFault(GBP, 'ODDS', 10, 10_000), undefined);
  assert.equal(stakeFault(GBP, 'ODDS', 9, 10_000), 'INVALID_BET_SIZE');
  assert.equal(minimumStake(stakeRules('EUR', 'ES'), 'ODDS', 10_000), 100);
  assert.equal(minimumStake(stakeRules('SEK'), 'ODDS', 200), 1500);
  assert.equal(stakeFault(stakeRules('USD'), 'ODDS', 100, 200), undefined);
  for (const size of [NaN, Infinity, 100.5]) assert.equal(stakeFault(GBP, 'ODDS', size, 200), 'INVALID_BET_SIZE');
});

test('a stake whose winnings round unfairly is refused', () => {
  assert.deepEqual(
    [125, 149, 160].map((size) => stakeFault(GBP, 'ODDS', size, 101)),
    [undefined, 'INVALID_PROFIT_RATIO', undefined],
  );
});

test('a liability or a percentage is what is at risk, on either side', () => {
  const at20 = (side) => ({ kind: 'ODDS', side, price: 2000 });
  assert.equal(stakeFor({ mode: 'fixed', amount: 1000 }, at20('LAY'), 0), 1000);
  assert.equal(stakeFor({ mode: 'liabilityFixed', amount: 1000 }, at20('LAY'), 0), 52);
  assert.equal(stakeFor({ mode: 'percentBalance', amount: 250 }, at20('BACK'), 99_999), 2499);
  assert.equal(stakeFor({ mode: 'percentBalance', amount: 250 }, at20('LAY'), 99_999), 131);
  assert.equal(stakeFor({ mode: 'percentBalance', amount: 250 }, at20('BACK'), -500), 0);
});

test('cross-matched levels replace the real offers that they cover', () => {
  const [runner] = marketOf([
    {
      back: [
        [2.98, 5],
        [2.9, 7],
      ],
      virtualBack: [
        [3, 20],
        [2.98, 15],
      ],
      lay: [[3.05, 14]],
    },
  ]).book.runners;
  assert.deepEqual(
    displayedOffers(runner, 'BACK'),
    levels([
      [3, 20],
      [2.98, 15],
      [2.9, 7],
    ]),
  );
  assert.deepEqual(displayedOffers(runner, 'BACK', 1), levels([[3, 20]]));
  assert.deepEqual([bestPrice(runner, 'BACK'), bestPrice(runner, 'LAY')], [300, 305]);
  assert.equal(weightOfMoney(runner), 0.75);
  assert.equal(weightOfMoney(marketOf([{}]).book.runners[0]), undefined);
});

test('each-way and unknown markets have no maths', () => {
  assert.deepEqual([marketKind('ODDS', 'EACH_WAY'), marketKind('RANGE', 'WIN')], ['UNSUPPORTED', 'UNSUPPORTED']);
});

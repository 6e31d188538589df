import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { sum } from 'remeda';
import { bookPercent, CLASSIC, canDutch, completeDutch, dutchStakes, planDutch, priceAt } from '../src/index.ts';
import { back, id, LINE, marketOf, profits, resting, stake, told } from './fixtures.ts';

const both = (price, size = 100) => ({ back: [[price, size]], lay: [[price, size]] });
const input = (...runners) => ({ ...marketOf(runners), orders: [] });
const dutch = (mode, amount, runners = [both(2), both(4), both(4)]) =>
  planDutch(input(...runners), [id(1), id(2)], mode, amount);
const results = ({ legs, anyOther }) => [legs.map((leg) => leg.size), legs.map((leg) => leg.profit), anyOther];

test('30 over 2.0 and 4.0 stakes 20 and 10, and wins 10 on either', () => {
  const plan = dutch('totalStake', 3000);
  assert.deepEqual(results(plan), [[2000, 1000], [1000, 1000], -3000]);
  assert.deepEqual([plan.bookPercent, plan.totalStake, plan.problem], [75, 3000, undefined]);
  assert.deepEqual(results(dutch('targetProfit', 1000)), results(plan));
});

test('the three ways to make a book', () => {
  assert.deepEqual(results(dutch('splitLiability', 3000)), [[2000, 333], [-1667, 1001], 2333]);
  assert.deepEqual(results(dutch('layStake', 3000)), [[2000, 1000], [-1000, -1000], 3000]);
  assert.deepEqual(results(dutch('worstLoss', 1000)), [[2000, 1000], [-1000, -1000], 3000]);
});

test('a dutch of the whole field has no other runner', () => {
  assert.equal(dutch('totalStake', 3000, [both(2), both(4), { status: 'REMOVED' }]).anyOther, undefined);
});

test('each leg says how much matches now, at the best price or the trader’s own', () => {
  const { legs } = planDutch(input(both(2, 5), both(4), {}), [id(1), { ...id(2), ownPrice: 500 }], 'totalStake', 2800);
  assert.deepEqual(
    legs.map((leg) => [leg.price, leg.size, leg.matchesNow]),
    [
      [200, 2000, 500],
      [500, 800, 0],
    ],
  );
});

test('what cannot be sent is named', () => {
  assert.deepEqual(dutch('totalStake', 3000, [both(2), {}]).problem, { type: 'noPrice', runner: id(2) });
  for (const mode of ['targetProfit', 'worstLoss'])
    assert.equal(dutch(mode, 1000, [both(2), both(2)]).problem.type, 'bookTooHigh');
  const { type, runner, size, minimum } = dutch('totalStake', 240).problem;
  assert.deepEqual([type, runner.selectionId, size, minimum], ['underMinimum', 2, 80, 100]);
  assert.deepEqual(
    [marketOf([{}], LINE), marketOf([{}, {}, {}], {}, { numberOfWinners: 2 }), marketOf([{}, {}])].map(canDutch),
    [false, false, true],
  );
});

const prices = fc.array(
  fc.integer({ min: 0, max: 349 }).map((tick) => priceAt(CLASSIC, tick)),
  { minLength: 1, maxLength: 12 },
);
const amount = fc.integer({ min: 1, max: 5_000_000 });
const payouts = (stakes, odds) => stakes.map((size, i) => Math.round((size * odds[i]) / 100));
const check = (holds) => fc.assert(fc.property(prices, amount, holds), { seed: 5, numRuns: 1000 });

test('stakes add up to the total, and each is within a few pennies of its exact share', async () => {
  await check((odds, total) => {
    const chance = sum(odds.map((price) => 1 / price));
    for (const mode of ['totalStake', 'layStake']) {
      const stakes = dutchStakes(mode, total, odds);
      assert.equal(sum(stakes), total);
      for (const [i, size] of stakes.entries()) assert.ok(Math.abs(size - total / odds[i] / chance) <= odds.length);
    }
  });
});

test('a target profit is always reached, and a liability or a worst loss is never passed', async () => {
  await check((odds, money) => {
    const split = dutchStakes('splitLiability', money, odds);
    assert.ok(sum(payouts(split, odds)) - sum(split) <= money);
    if (bookPercent(odds) >= 100) return;
    const backs = dutchStakes('targetProfit', money, odds);
    assert.ok(Math.min(...payouts(backs, odds)) - sum(backs) >= money);
    const lays = dutchStakes('worstLoss', money, odds);
    assert.ok(Math.max(...payouts(lays, odds)) - sum(lays) <= money);
  });
});

test('a part-matched dutch is completed to level results at today’s prices', () => {
  const meant = [stake('BACK', 1, 20, 2), stake('BACK', 2, 10, 4)];
  const placed = [back(1, 20, 2), back(2, 4, 4), resting('BACK', 2, 6, 4)];
  const complete = (second) => completeDutch({ ...input(both(2), second, {}), orders: placed }, meant, placed);
  const { legs, after, short } = complete(both(3));
  assert.deepEqual([told(legs), profits(after), short], [['BACK 2: 8 @ 3'], [800, 800, -3200], []]);
  assert.deepEqual(complete({}).short, [{ ...id(2), reason: 'noMoney' }]);
});

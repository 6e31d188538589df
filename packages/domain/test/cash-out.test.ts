import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closingBet, planCashOut, stakeRules, validStakesAround } from '../src/index.ts';
import { back, bands, HANDICAP, id, LINE, lay, marketOf, profits, resting, told } from './fixtures.ts';

const plan = (runners, orders, more = {}, fields = {}, bookFields = {}) =>
  planCashOut({ ...marketOf(runners, fields, bookFields), orders, ...more });
const layAt = (...offers) => [{ lay: offers }, {}, {}];
const backed = [back(1, 10, 3)];

test('a back of 10 at 3.0 closes at 2.5 for 2.00 on every runner', () => {
  const { legs, after, profit, profitAfterCommission, status, method } = plan(layAt([2.5, 100]), backed);
  assert.deepEqual(told(legs), ['LAY 1: 12 @ 2.5']);
  assert.deepEqual(
    [profits(after), profit, profitAfterCommission, status, method],
    [[200, 200, 200], 200, 190, 'full', 'perRunner'],
  );
});

test('a lay closes at the back price', () => {
  assert.deepEqual(told(plan([{ back: [[4, 50]], lay: [[4.5, 50]] }, {}, {}], [lay(1, 10, 3)]).legs), [
    'BACK 1: 7.5 @ 4',
  ]);
});

test('the quote goes through the depth, and the limit lies the slippage beyond it', () => {
  const { legs, profit } = plan(layAt([2.5, 4], [4, 100]), backed, { slippageTicks: 2 });
  assert.deepEqual([told(legs), profit], [['LAY 1: 9 @ 4.2'], -100]);
});

test('an earlier unmatched cash-out is neither counted nor taken', () => {
  const runners = [{ back: [[2.5, 12]], lay: [[2.6, 100]] }, {}, {}];
  const again = plan(runners, [...backed, resting('LAY', 1, 12, 2.5)]);
  assert.deepEqual([told(again.legs), again.profit], [['LAY 1: 11.54 @ 2.6'], 154]);
  const behindOwnBack = plan(layAt([2.5, 20], [2.6, 100]), [...backed, resting('BACK', 1, 20, 2.5)]);
  assert.deepEqual(told(behindOwnBack.legs), ['LAY 1: 11.54 @ 2.6']);
});

test('a thin book says how much closes and what stays at risk', () => {
  const { legs, status, closedPercent, open, after } = plan(layAt([2.5, 6]), backed);
  assert.deepEqual(
    [told(legs), status, closedPercent, after.worst, after.best],
    [['LAY 1: 6 @ 2.5'], 'partial', 50, -400, 1100],
  );
  assert.deepEqual(open, [{ ...id(1), reason: 'noMoney', swing: 1500 }]);
  assert.equal(plan(layAt(), backed).status, 'none');
});

test('a leg takes nothing past its limit, and a runner with no limit gets no leg', () => {
  const onlyLay = (price) => (runner, side) => (runner.selectionId === 1 && side === 'LAY' ? { price } : undefined);
  const runners = layAt([2.5, 6], [2.62, 100]);
  assert.deepEqual(told(plan(runners, backed, { slippageTicks: 5, limitFor: onlyLay(254) }).legs), ['LAY 1: 6 @ 2.54']);
  const moved = [{ lay: [[5, 100]] }, { back: [[1.2, 100]] }];
  assert.equal(plan(moved, backed, { slippageTicks: 5, limitFor: onlyLay(254) }).status, 'none');
});

test('a remainder that no valid bet betters counts as closed', () => {
  const small = plan([{ back: [[1.06, 500]] }, {}, {}], [back(1, 10, 1.06), lay(1, 10.13, 1.06)]);
  assert.deepEqual([small.legs, small.status, small.open, small.remainders[0].swing], [[], 'flat', [], 14]);
  const nearly = plan(layAt([2, 100]), [back(1, 1, 1.8)]);
  assert.deepEqual([told(nearly.legs), nearly.profit, nearly.status], [['LAY 1: 1 @ 2'], -20, 'full']);
});

const tight = [{ back: [[3, 500]], lay: [[3.05, 500]] }, {}, {}];
const scalped = [back(1, 10, 3.1), lay(1, 10, 3)];

test('a remainder closes with a minimum bet and then a larger one, and is then left alone', () => {
  const { legs, status, before, after } = plan(tight, scalped);
  assert.deepEqual(
    [told(legs), legs.map((leg) => leg.follows)],
    [
      ['BACK 1: 1 @ 3', 'LAY 1: 1.31 @ 3.05'],
      [undefined, true],
    ],
  );
  assert.deepEqual([status, before.worst, before.best, after.worst, after.best], ['full', 0, 100, 31, 31]);
  assert.equal(plan(tight, [...scalped, back(1, 1, 3), lay(1, 1.31, 3.05)]).status, 'flat');
  assert.deepEqual(told(plan(tight, [lay(1, 10, 3.1), back(1, 10, 3)]).legs), ['LAY 1: 1 @ 3.05', 'BACK 1: 1.35 @ 3']);
});

test('two bets are not used across a spread that eats the gain, nor where only one side is allowed', () => {
  const wide = plan([{ back: [[2, 500]], lay: [[4, 500]] }, {}, {}], scalped);
  const laysOnly = plan(tight, scalped, { limitFor: (_, side) => (side === 'LAY' ? { price: 310 } : undefined) });
  for (const { legs, status } of [wide, laysOnly]) assert.deepEqual([legs, status], [[], 'flat']);
});

test('an Italian account closes with backs in steps of 0.50 from 2.00, and lays from 0.50', () => {
  const rules = stakeRules('EUR', 'IT');
  const stepped = plan(tight, [lay(1, 49.51, 3.3)], { rules });
  assert.deepEqual([told(stepped.legs), stepped.status], [['BACK 1: 54.5 @ 3'], 'full']);
  assert.deepEqual(told(plan(tight, [back(1, 10, 3.2), lay(1, 10, 3)], { rules }).legs), ['LAY 1: 0.66 @ 3.05']);
  assert.deepEqual(told(plan(tight, [lay(1, 10, 3.1), back(1, 10, 3)], { rules }).legs), [
    'LAY 1: 1.64 @ 3.05',
    'BACK 1: 2 @ 3',
  ]);
  assert.deepEqual(validStakesAround(5446, 'ODDS', 300, rules, 'BACK'), [5400, 5450]);
  assert.deepEqual(validStakesAround(120, 'ODDS', 300, rules, 'BACK'), [0, 200]);
  assert.equal(closingBet('ODDS', { ifWins: -11_387, ifLoses: 4951 }, 300, rules).size, 5450);
});

test('slippage is given up where it would put a stake under the minimum payout', () => {
  const { legs } = plan([{ back: [[20, 100]] }, {}, {}], [lay(1, 1, 10)], { slippageTicks: 2 });
  assert.deepEqual(told(legs), ['BACK 1: 0.5 @ 20']);
});

test('the other runner is used where it pays more, but not in an incomplete market', () => {
  const runners = [{ lay: [[3, 100]] }, { back: [[2, 100]] }];
  const best = plan(runners, backed);
  assert.deepEqual([told(best.legs), best.profit, best.method], [['BACK 2: 15 @ 2'], 500, 'level']);
  assert.deepEqual(told(plan(runners, backed, {}, {}, { complete: false }).legs), ['LAY 1: 10 @ 3']);
  assert.deepEqual(told(plan([{ lay: [[2, 100]] }, runners[1]], backed).legs), ['LAY 1: 15 @ 2'], 'a tie');
});

test('a position levelled across runners has nothing more to close', () => {
  const runners = [
    { back: [[2.9, 100]], lay: [[3, 100]] },
    { back: [[1.5, 100]], lay: [[1.52, 100]] },
  ];
  const { status, legs, profit } = plan(runners, [...backed, back(2, 15, 2)]);
  assert.deepEqual([status, legs, profit], ['flat', [], 500]);
});

test('a percentage closes that share of every runner, and one runner leaves the others', () => {
  const runners = [{ lay: [[2.5, 100]] }, { back: [[5, 100]] }, {}, {}];
  const orders = [...backed, lay(2, 10, 4)];
  const half = plan(runners, orders, { percent: 50 });
  assert.deepEqual([told(half.legs), half.status], [['LAY 1: 6 @ 2.5', 'BACK 2: 4 @ 5'], 'full']);
  assert.deepEqual(told(plan(runners, orders, { runner: id(2) }).legs), ['BACK 2: 8 @ 5']);
});

test('cross-matched money counts for one leg, and for several only where there are no real offers', () => {
  const first = { lay: [[3, 100]], virtualLay: [[2.5, 100]] };
  assert.deepEqual(told(plan([first, {}, {}], backed).legs), ['LAY 1: 12 @ 2.5']);
  const several = plan([first, { virtualLay: [[4, 100]] }, {}, {}], [...backed, back(2, 10, 4)]);
  assert.deepEqual(told(several.legs), ['LAY 1: 10 @ 3', 'LAY 2: 10 @ 4']);
});

test('non-runners and knocked-out runners need no closing', () => {
  const runners = [{ lay: [[2.5, 100]] }, {}, {}, { status: 'REMOVED' }, { status: 'LOSER' }];
  const { status, profit } = plan(runners, [...backed, back(4, 50, 9), back(5, 1, 9)]);
  assert.deepEqual([status, profit], ['full', 100]);
  const decided = [...backed, lay(5, 1, 9), back(6, 1, 9)];
  const places = plan([...runners, { status: 'WINNER' }], decided, {}, {}, { numberOfWinners: 2 });
  assert.deepEqual([places.status, places.profit], ['full', 1100]);
});

test('place and handicap markets close runner by runner', () => {
  const runners = [{ lay: [[2.5, 100]] }, { back: [[9, 100]] }, {}];
  const place = plan(runners, [...backed, lay(2, 9, 3)], {}, {}, { numberOfWinners: 2 });
  assert.deepEqual(
    [told(place.legs), place.after.worst, place.after.best],
    [['LAY 1: 12 @ 2.5', 'BACK 2: 3 @ 9'], 800, 800],
  );
  const lines = [
    { id: 1, handicap: -1, lay: [[2.5, 100]] },
    { id: 2, handicap: 1, back: [[9, 100]] },
  ];
  const handicap = plan(lines, [back(1, 10, 3, -1)], {}, HANDICAP);
  assert.deepEqual(bands(handicap.after), [
    [undefined, 0, 200],
    [1, 1, 0],
    [2, undefined, 200],
  ]);
  assert.equal(handicap.profit, 0, 'a push returns both stakes');
});

test('a line closes with an equal opposite stake, and says when that raises the worst case', () => {
  const close = (...offers) => plan([{ back: offers }], [lay(1, 10, 233.5)], { slippageTicks: 2 }, LINE);
  const better = close([240.5, 50]);
  assert.deepEqual([told(better.legs), better.profit, better.raisesWorstCase], [['BACK 1: 10 @ 240.5'], 0, false]);
  const worse = close([230.5, 50]);
  assert.deepEqual([worse.profit, worse.raisesWorstCase], [-2000, true]);
  assert.deepEqual(told(close([240.5, 9.5], [239.5, 50]).legs), ['BACK 1: 9 @ 240.5', 'BACK 1: 1 @ 239.5']);
  assert.deepEqual(close([240.5, 4]).open, [{ ...id(1), reason: 'noMoney', swing: 1200 }]);
});

test('a position in a market of unknown terms is never traded', () => {
  const { status, legs } = plan(layAt([2.5, 100]), backed, {}, { kind: 'UNSUPPORTED' });
  assert.deepEqual([status, legs], ['none', []]);
});

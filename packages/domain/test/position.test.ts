import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  afterCommission,
  closingBet,
  commission,
  commissionRate,
  exposure,
  marketShape,
  positionOf,
  runnerPosition,
  settledProfit,
  worstCase,
} from '../src/index.ts';
import { back, bands, GBP, HANDICAP, id, LINE, lay, marketOf, profits, resting } from './fixtures.ts';

const three = [{}, {}, {}];

test('each runner shows the whole market’s profit if it wins', () => {
  const position = positionOf(marketOf(three).shape, [back(1, 10, 3), lay(2, 5, 4)]);
  assert.deepEqual(profits(position), [2500, -2500, -500]);
  assert.deepEqual([position.worst, position.best, position.anyOther], [-2500, 2500, undefined]);
});

test('a runner yet to be added can win an incomplete market', () => {
  const position = positionOf(marketOf([{}, {}], {}, { complete: false }).shape, [back(1, 10, 3), back(2, 10, 3)]);
  assert.deepEqual([...profits(position), position.anyOther, position.worst], [1000, 1000, -2000, -2000]);
});

test('a non-runner’s bets do not count, and a knocked-out runner’s are lost', () => {
  const orders = [back(1, 10, 3), back(2, 10, 4), lay(3, 5, 10)];
  assert.deepEqual(profits(positionOf(marketOf([{}, {}, { status: 'REMOVED' }]).shape, orders)), [1000, 2000]);
  assert.equal(positionOf(marketOf([{}, {}, { status: 'LOSER' }]).shape, orders).worst, 1500);
});

test('a voided hedge opens the position again', () => {
  const voided = { ...lay(1, 12, 2.5), sizeMatched: 0, averagePriceMatched: 0 };
  assert.deepEqual(profits(positionOf(marketOf([{}, {}]).shape, [back(1, 10, 3), voided])), [2000, -1000]);
});

test('unmatched bets count only in the outcomes that they make worse', () => {
  const { shape } = marketOf(three);
  assert.equal(worstCase(shape, [back(1, 10, 3), resting('LAY', 1, 12, 2.5)]), -1000);
  assert.equal(worstCase(shape, [resting('LAY', 1, 10, 5), resting('LAY', 2, 10, 3), resting('BACK', 3, 2, 9)]), -4200);
  assert.equal(exposure(shape, [back(1, 10, 3), lay(1, 12, 2.5)]), 0);
});

test('in a place market several laid runners can all be placed', () => {
  const orders = [lay(1, 10, 2), lay(2, 10, 3), lay(3, 10, 4)];
  const { market, shape } = marketOf([{}, {}, {}, {}], { marketType: 'PLACE' }, { numberOfWinners: 2 });
  const position = positionOf(shape, orders);
  assert.deepEqual(
    [position.worst, position.best, position.runners[1].ifWins, position.runners[1].ifLoses],
    [-4000, 1000, -2000, 1000],
  );
  assert.equal(positionOf(marketShape(market), orders).worst, -6000, 'with no book, all of them');
});

test('in an incomplete place market fewer of the listed runners can be placed, but never more', () => {
  const { shape } = marketOf([{}, {}, {}], { marketType: 'PLACE' }, { numberOfWinners: 2, complete: false });
  const ends = (bet) => {
    const { worst, best } = positionOf(shape, [bet(1, 10, 2), bet(2, 10, 3), bet(3, 10, 4)]);
    return [worst, best];
  };
  assert.deepEqual(ends(lay), [-4000, 3000]);
  assert.deepEqual(ends(back), [-3000, 4000]);
});

test('with several winners, a runner that is already through or out has one result, and takes or frees a place', () => {
  const orders = [back(1, 10, 3), lay(2, 10, 5), back(3, 10, 2), back(4, 10, 4)];
  const field = [{ status: 'WINNER' }, { status: 'LOSER' }, {}, {}];
  const { shape } = marketOf(field, {}, { numberOfWinners: 2 });
  const { worst, best, runners } = positionOf(shape, orders);
  assert.deepEqual([worst, best, worstCase(shape, orders)], [3000, 5000, 3000]);
  assert.deepEqual([runners[0].ifLoses, runners[1].ifWins], [2000, 1000]);
  const full = marketOf([{ status: 'WINNER' }, { status: 'WINNER' }, {}, {}], {}, { numberOfWinners: 2 });
  assert.equal(positionOf(full.shape, orders).best, -4000);
});

test('handicaps pay by winning margin, with pushes and quarter lines', () => {
  const { shape } = marketOf(
    [
      { id: 1, handicap: -1 },
      { id: 2, handicap: 1 },
    ],
    HANDICAP,
  );
  const by = (...orders) => bands(positionOf(shape, orders));
  assert.deepEqual(by(back(1, 10, 3, -1)), [
    [undefined, 0, -1000],
    [1, 1, 0],
    [2, undefined, 2000],
  ]);
  assert.deepEqual(by(back(1, 10, 3, -0.75)), [
    [undefined, 0, -1000],
    [1, 1, 1000],
    [2, undefined, 2000],
  ]);
  assert.deepEqual(by(back(1, 10, 3, -0.25)), [
    [undefined, -1, -1000],
    [0, 0, -500],
    [1, undefined, 2000],
  ]);
  assert.deepEqual(by(lay(2, 10, 3, 0.25)), [
    [undefined, -1, -2000],
    [0, 0, -1000],
    [1, undefined, 1000],
  ]);
  assert.deepEqual(by(back(1, 10, 2, -0.5), back(2, 10, 2, 1.5)), [
    [undefined, 0, 0],
    [1, 1, 2000],
    [2, undefined, 0],
  ]);
});

test('goal lines pay by total', () => {
  const runners = [
    { id: 8, handicap: 2.25, name: 'Over' },
    { id: 9, handicap: 2.25, name: 'Under' },
  ];
  const position = positionOf(marketOf(runners, { ...HANDICAP, marketType: 'ALT_TOTAL_GOALS' }).shape, [
    back(9, 10, 1.9, 2.25),
  ]);
  assert.equal(position.type, 'total');
  assert.deepEqual(bands(position), [
    [undefined, 1, 900],
    [2, 2, 450],
    [3, undefined, -1000],
  ]);
});

test('two lines leave a band where both bets win or both lose', () => {
  const by = (...orders) => bands(positionOf(marketOf([{}], LINE).shape, orders));
  assert.deepEqual(by(lay(1, 10, 230.5), back(1, 10, 240.5)), [
    [undefined, 230, 0],
    [231, 240, 2000],
    [241, undefined, 0],
  ]);
  assert.deepEqual(by(lay(1, 10, 240.5), back(1, 10, 230.5))[1], [231, 240, -2000]);
  assert.deepEqual(by(back(1, 10, 150)), [
    [undefined, 149, 1000],
    [150, 150, 0],
    [151, undefined, -1000],
  ]);
});

test('an each-way back risks twice its stake', () => {
  assert.equal(worstCase(marketOf(three, { kind: 'UNSUPPORTED' }).shape, [back(1, 10, 5)]), -2000);
});

test('a bet is rounded once, the same for its backer and its layer', () => {
  assert.deepEqual(
    [back, lay].map((bet) => settledProfit('ODDS', bet(1, 1.01, 1.5), 'WON')),
    [51, -51],
  );
  const averaged = { side: 'BACK', sizeMatched: 3, averagePriceMatched: 350 / 3 };
  assert.equal(settledProfit('ODDS', averaged, 'WON'), 1);
  assert.equal(settledProfit('ODDS', back(1, 300, 4), { deadHeatShare: 1 / 3 }), 10_000);
  assert.equal(settledProfit('ODDS', lay(1, 10, 4), 'VOID'), 0);
});

test('commission is charged on winnings alone, less the discount where it is allowed', () => {
  assert.deepEqual([commission(210, 5), commission(-210, 5), afterCommission(200, 6.5)], [11, 0, 187]);
  assert.deepEqual(
    [true, false].map((discountAllowed) => commissionRate({ commissionPercent: 5, discountAllowed }, 20)),
    [4, 5],
  );
});

test('the closing bet at a price locks the best worst result', () => {
  const close = (order, price, rules) => {
    const { side, size, profit } = closingBet('ODDS', runnerPosition('ODDS', [order], id(1)), price, rules);
    return [side, size, profit];
  };
  assert.deepEqual(close(back(1, 10, 3), 250), ['LAY', 1200, 200]);
  assert.deepEqual(close(lay(1, 10, 3), 400), ['BACK', 750, 250]);
  assert.deepEqual(close(back(1, 50, 3), 355), ['LAY', 4225, -775]);
  assert.deepEqual(close(back(1, 1, 1.8), 200, GBP), ['LAY', 100, -20]);
  assert.deepEqual(close(back(1, 1, 1.8), 900, GBP), ['LAY', 0, -100]);
  assert.equal(closingBet('ODDS', { ifWins: 200, ifLoses: 200 }, 250), undefined);
  const line = closingBet('LINE', runnerPosition('LINE', [lay(1, 10, 233.5)], id(1)), 24_050);
  assert.deepEqual([line.side, line.size, line.profit], ['BACK', 1000, undefined]);
});

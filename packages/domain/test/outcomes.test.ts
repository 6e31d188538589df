import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  asMatched,
  asUnmatched,
  closingBet,
  liability,
  marketKind,
  netPosition,
  planCashOut,
  positionOf,
  provisoOf,
  runnerPosition,
  SPORT,
  stakeFor,
  tooSmallToTakeSp,
  voidRule,
  worstCase,
} from '../src/index.ts';
import { back, GBP, id, lay, marketOf, stake, told } from './fixtures.ts';

const EACH_WAY = { kind: 'EACH_WAY_5', marketType: 'EACH_WAY' };
const field = (first) => [first, {}, {}, {}, {}];

test('a Draw no Bet cash-out is quoted at its figure, and pays nothing on a draw', () => {
  const market = marketOf([{ lay: [[1.5, 500]] }, {}], { marketType: 'DRAW_NO_BET' });
  const { profit, after } = planCashOut({ ...market, orders: [back(1, 100, 2)] });
  assert.deepEqual([profit, after.worst, after.voids], [3333, 0, 'draw']);
});

test('each market type has its void result, and one that is not known is never taken to have none', () => {
  const rule = (marketType, sportId = SPORT.soccer, count = 2) =>
    voidRule({ marketType, sportId, runners: Array(count) });
  assert.deepEqual(
    [
      rule('MATCH_ODDS', SPORT.cricket),
      rule('MATCH_ODDS', SPORT.cricket, 3),
      rule('MATCH_ODDS', '6423'),
      rule('MATCH_ODDS', '1477'),
    ],
    ['tie', 'tie', 'tie', 'unknown'],
  );
  assert.deepEqual(
    [
      rule('MATCH_BET', SPORT.horseRacing),
      rule('GAME_BY_GAME_01_07', SPORT.tennis),
      rule('TO_SCORE'),
      rule('SPECIAL'),
      rule(''),
    ],
    ['noFinisher', 'notPlayed', 'absent', 'unknown', 'unknown'],
  );
  for (const type of [
    'MATCH_ODDS',
    'OVER_UNDER_105_CORNR',
    'CORRECT_SCORE2',
    'TO_SCORE_BOTH_HALVES',
    'TEAM_A_1',
    'PLACE',
  ])
    assert.equal(rule(type), undefined, type);
});

test('laying four players who can be voided risks the whole liability of one', () => {
  const { shape } = marketOf([{}, {}, {}, {}], { marketType: 'FIRST_GOAL_SCORER' }, { runnersVoidable: true });
  const orders = [1, 2, 3, 4].map((player) => lay(player, 10, 3));
  assert.deepEqual([worstCase(shape, orders), positionOf(shape, orders).ifStands.worst], [-2000, 1000]);
});

test('runners that can be voided are each closed by themselves, though they cover each other while all stand', () => {
  const offers = { back: [[2, 100]], lay: [[2.02, 100]] };
  const market = marketOf([offers, offers], {}, { runnersVoidable: true });
  const { legs, after } = planCashOut({ ...market, orders: [back(1, 10, 2.2), back(2, 10, 2.2)] });
  assert.deepEqual([told(legs), after.worst], [['LAY 1: 10.89 @ 2.02', 'LAY 2: 10.89 @ 2.02'], 0]);
});

test('a hidden runner cannot win', () => {
  assert.equal(worstCase(marketOf([{}, {}, { status: 'HIDDEN' }]).shape, [lay(3, 10, 50)]), 1000);
});

test('an each-way back of 10 at 11.0 on fifths makes 120, 10 or -20, and costs twice its stake', () => {
  assert.deepEqual(runnerPosition('EACH_WAY_5', [back(1, 10, 11)], id(1)), {
    ifWins: 12_000,
    ifPlaced: 1000,
    ifLoses: -2000,
  });
  const terms = (side) => ({ kind: 'EACH_WAY_5', side, price: 1100 });
  assert.deepEqual([liability(terms('BACK'), 1000), liability(terms('LAY'), 1000)], [2000, 12_000]);
  const sizing = { mode: 'liabilityFixed', amount: 6000 };
  assert.deepEqual([stakeFor(sizing, terms('BACK'), 0), stakeFor(sizing, terms('LAY'), 0)], [3000, 500]);
  assert.deepEqual(
    [4, undefined, 0].map((divisor) => marketKind('ODDS', 'EACH_WAY', divisor)),
    ['EACH_WAY_4', 'UNSUPPORTED', 'UNSUPPORTED'],
  );
});

test('an each-way close takes the best worst result, and then has nothing left to close', () => {
  const market = marketOf(field({ back: [[8.8, 500]], lay: [[9, 500]] }), EACH_WAY, { numberOfWinners: 3 });
  const held = [back(1, 10, 11)];
  const { legs, status, after } = planCashOut({ ...market, orders: held });
  const { ifWins, ifPlaced, ifLoses } = after.runners[0];
  assert.deepEqual([told(legs), status, ifWins, ifPlaced, ifLoses], [['LAY 1: 11.54 @ 9'], 'full', 922, 308, 308]);
  assert.equal(closingBet('EACH_WAY_5', runnerPosition('EACH_WAY_5', held, id(1)), 900, GBP).size, 1154);
  const closed = [...held, asMatched(legs[0])];
  assert.equal(planCashOut({ ...market, orders: closed }).status, 'flat');
  assert.equal(netPosition(runnerPosition('EACH_WAY_5', closed, id(1))), 0);
  const thin = marketOf(field({ lay: [[9, 5]] }), EACH_WAY, { numberOfWinners: 3 });
  assert.deepEqual(
    planCashOut({ ...thin, orders: held }).open.map((part) => part.reason),
    ['noMoney'],
  );
});

test('a waiting starting-price lay is counted, so the back that it hedges is not closed twice', () => {
  const market = marketOf([{ back: [[2.96, 500]], lay: [[2.98, 500]] }, {}, {}]);
  market.book.runners[0].projectedPrice = 300;
  const waiting = asUnmatched({ ...stake('LAY', 1, 0, 0), bspLiability: 10_000 });
  const held = back(1, 50, 3);
  const { legs, profit, after } = planCashOut({ ...market, orders: [held, waiting] });
  assert.deepEqual([legs, profit, provisoOf(after)], [[], 0, { profit: -5000, when: 'at the worst SP' }]);
  assert.equal(worstCase(market.shape, [waiting]), -10_000);
  market.book.runners[0].startingPrice = 300;
  assert.equal(planCashOut({ ...market, orders: [held, waiting] }).after.worst, 0);
});

test('a Take SP lay needs the minimum liability', () => {
  const small = [stake('LAY', 1, 4.99, 3), stake('LAY', 1, 5, 3), stake('BACK', 1, 1, 3)].map((bet) =>
    tooSmallToTakeSp(GBP, bet),
  );
  assert.deepEqual(small, [true, false, false]);
});

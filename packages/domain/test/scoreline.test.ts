import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scorelineGrid, settledByScore } from '../src/index.ts';
import { back, HANDICAP, lay, marketOf } from './fixtures.ts';

const held = (marketType, names, ...orders) => ({
  ...marketOf(
    names.map((name) => ({ name })),
    { marketType },
  ),
  orders,
});
const grid = (...positions) => scorelineGrid(positions, 2).map((row) => row.map((cell) => cell.profit / 100));
const TEAMS = ['Home FC', 'Away United', 'The Draw'];
const GOALS = ['Under 2.5 Goals', 'Over 2.5 Goals'];

test('match odds, goals and both teams to score add up by final score', () => {
  const positions = [
    held('MATCH_ODDS', TEAMS, back(2, 10, 3)),
    held('OVER_UNDER_25', GOALS, lay(1, 5, 2)),
    held('BOTH_TEAMS_TO_SCORE', ['Yes', 'No'], back(1, 1, 2)),
  ];
  assert.deepEqual(grid(...positions), [
    [-16, 14, 14],
    [-16, -14, 26],
    [-16, -4, -4],
  ]);
});

test('"any other" covers only the scores that are not quoted', () => {
  const names = ['0 - 0', '1 - 0', '0 - 1', '1 - 1', 'Any Other Home Win', 'Any Other Away Win', 'Any Other Draw'];
  assert.deepEqual(grid(held('CORRECT_SCORE', names, back(2, 1, 8), back(5, 1, 4))), [
    [-2, -2, -2],
    [6, -2, -2],
    [2, 2, -2],
  ]);
});

test('a draw voids draw no bet, and a handicap can push', () => {
  assert.deepEqual(grid(held('DRAW_NO_BET', TEAMS.slice(0, 2), back(1, 1, 3)))[1], [2, 0, -1]);
  const handicap = { ...marketOf([{ handicap: -1 }, { handicap: 1 }], HANDICAP), orders: [back(1, 1, 3, -1)] };
  assert.deepEqual(grid(handicap)[2], [2, 0, -1]);
});

test('commission is taken market by market', () => {
  const [[nilNil]] = scorelineGrid(
    [held('MATCH_ODDS', TEAMS, back(3, 10, 3)), held('OVER_UNDER_25', GOALS, back(2, 20, 2))],
    0,
  );
  assert.deepEqual([nilNil.profit, nilNil.profitAfterCommission], [0, -100]);
});

test('half time, corners, unfamiliar runners and other sports are left out', () => {
  const others = [
    held('HALF_TIME', TEAMS),
    held('OVER_UNDER_105_CORNR', GOALS),
    held('CORRECT_SCORE', ['0 - 0', 'Runner 2']),
  ];
  assert.deepEqual(
    others.map(({ market }) => settledByScore(market)),
    [false, false, false],
  );
  assert.equal(settledByScore({ ...held('MATCH_ODDS', TEAMS).market, sportId: '2' }), false);
  assert.deepEqual(grid(held('HALF_TIME', TEAMS, back(1, 10, 3)))[1], [0, 0, 0]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { marketTypeName, sportName, withHandicap } from '../src/index.ts';

test("the exchange's codes read as a trader would say them", () => {
  const names = {
    MATCH_ODDS: 'Match odds',
    OVER_UNDER_05: 'Over/under 0.5',
    OVER_UNDER_105_CORNR: 'Over/under 10.5 corners',
    OVER_UNDER_45_CARDS: 'Over/under 4.5 cards',
    FIRST_HALF_GOALS_15: 'First half goals 1.5',
    MATCH_ODDS_AND_OU_25: 'Match odds and over/under 2.5',
    MATCH_ODDS_AND_BTTS: 'Match odds and both teams to score',
    CORRECT_SCORE2: 'Correct score 2',
    TEAM_A_1: 'Team A +1',
    SHOWN_A_CARD: 'Shown a card',
    TOP_15_FINISH: 'Top 15 finish',
  };
  for (const [code, name] of Object.entries(names)) assert.equal(marketTypeName(code), name);
  assert.deepEqual(['7', '3503', '99'].map(sportName), ['Horse Racing', 'Darts', 'Sport 99']);
});

test('a handicap carries its sign, and a total does not', () => {
  const named = [
    ['Leeds', 0.5],
    ['Leeds', -0.75],
    ['Over', 2.25],
    ['Leeds +1', 1],
  ].map((each) => withHandicap(...each));
  assert.deepEqual(named, ['Leeds +0.5', 'Leeds -0.75', 'Over 2.25', 'Leeds +1']);
});

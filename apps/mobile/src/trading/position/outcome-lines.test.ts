import { asMatched, marketShape, positionOf } from '@greenbook/domain';
import { outcomeLines } from './outcome-lines.ts';

const runners = ['Ash', 'Birch', 'Cedar', 'Damson'].map((name, i) => ({ name, selectionId: i + 1, handicap: 0 }));
const market = { kind: 'ODDS', bettingType: 'ODDS', marketType: 'WIN', runners };
const bet = (runner, side, size, price) => asMatched({ ...runners[runner], side, size, price });
const lines = (...bets) =>
  outcomeLines(market, positionOf(marketShape(market), bets)).map(({ label, profits }) => `${label} ${profits}`);

test('only the runners with no bets are any other runner', () => {
  expect(lines(bet(0, 'BACK', 2000, 200), bet(1, 'BACK', 1000, 400))).toEqual([
    'Ash 1000',
    'Birch 1000',
    'Any other runner -3000',
  ]);
  expect(lines(bet(0, 'BACK', 1000, 300), bet(0, 'LAY', 1200, 250))).toEqual(['Any runner 200']);
});

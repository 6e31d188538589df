import { FINEST, stakeRules } from '@greenbook/domain';
import { bet, levels, matched, openLadder, RUNNER } from '../../../../test/open-ladder.ts';
import { netStakeOf } from './net-stake.ts';
import { QueueEstimates } from './queue.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('rows', () => {
  test('call a stop fired only once it is closing', () => {
    const wordFor = (status) =>
      openLadder({ stops: [{ ...RUNNER, id: 'stop', side: 'BACK', trigger: 315, status }] }).rows()[0].stop;
    expect(['armed', 'waiting', 'closing', 'stillOpen'].map(wordFor)).toEqual(['STOP', 'WAITS', 'FIRED', 'OPEN!']);
  });

  test('show the offers, the last trade, the volume and the profit from closing at each price', () => {
    const offers = { lastTraded: 300, traded: levels([298, 50_000], [300, 100_000]) };
    const { rows } = openLadder({ offers, bets: [matched('BACK', 300, 1000), bet('LAY', 296, 1000)] });
    expect(rows().map(({ hedge, traded, back, price, lay, own }) => [hedge, traded, back, price, lay, own])).toEqual([
      // Beyond the best price, the bet takes the 3.05 that is on offer.
      ['-0.17', '', '', '3.15', '1', ''],
      ['-0.17', '', '', '3.10', '70', ''],
      ['-0.17', '', '', '3.05', '50', ''],
      ['0.00', '1000', '100', '3.00', '', '10'],
      ['+0.06', '500', '200', '2.98', '', ''],
      ['+0.13', '', '', '2.96', '', '10'],
    ]);
    expect(rows().map(({ volume }) => volume)).toEqual([0, 0, 0, 1, 0.5, 0]);
    expect(rows().findIndex(({ lastTraded }) => lastTraded)).toBe(3);
  });

  test('say under a hedge what it makes if the stakes are returned', () => {
    const hedgeIn = (marketType) => {
      const { hedge, hedgeNote } = openLadder({ marketType, bets: [matched('BACK', 300, 1000)] }).rows()[5];
      return [hedge, hedgeNote];
    };
    expect(hedgeIn('DRAW_NO_BET')).toEqual(['+0.13', 'or 0.00']);
    expect(hedgeIn('WIN')).toEqual(['+0.13', '']);
  });

  test('show cross-matched money in place of the real offers, never added to them', () => {
    const { rows } = openLadder({ offers: { virtualToBack: levels([300, 15_000]) } });
    expect(rows().map(({ back }) => back)).toEqual(['', '', '', '150', '200', '']);
  });

  test('show the money ahead of a bet, falling as it trades, until the bet is at the front', () => {
    const { rows, change } = openLadder({ showQueue: true, bets: [bet('BACK', 305, 1000)] });
    const note = () => rows().find(({ price }) => price === '3.05').ownNote;
    expect(note()).toBe('Q 40');
    change({ availableToLay: levels([305, 3500]), traded: levels([305, 3000]) });
    expect(note()).toBe('Q 25');
    change({ availableToLay: levels([305, 1000]), traded: levels([305, 8000]) });
    expect(note()).toBe('front');
  });

  test('count a bet delay down', () => {
    const { rows } = openLadder({
      bets: [bet('BACK', 315, 200, { state: 'PENDING', delayEndsAt: Date.now() + 5000 })],
    });
    expect(rows()[0].ownNote).toBe('in 5s');
    jest.advanceTimersByTime(2400);
    expect(rows()[0].ownNote).toBe('in 3s');
  });

  test('are only those in view on a ladder of 99,900 steps, and stop at its ends', () => {
    const { canvas, rows, frame } = openLadder({ ladder: FINEST });
    const after = (steps) => {
      canvas.scrollBy(steps);
      frame();
      return rows().map(({ price }) => price);
    };
    expect(after(200_000)).toEqual(['1000', '999.99', '999.98', '999.97', '999.96', '999.95']);
    expect(after(-200_000)).toEqual(['1.06', '1.05', '1.04', '1.03', '1.02', '1.01']);
  });
});

test("the trader's own stake keeps its pennies", () => {
  expect(openLadder({ bets: [bet('BACK', 315, 1050)] }).rows()[0].own).toBe('10.50');
});

test('money that has just traded shows for five seconds', () => {
  const { rows, change, second, frame } = openLadder({ offers: { traded: levels([300, 100_000]) } });
  change({ traded: levels([300, 112_000], [305, 3000]) });
  const shown = () =>
    rows()
      .map(({ justTraded }) => justTraded)
      .join();
  expect(shown()).toBe(',,+30,+120,,');
  for (let seconds = 1; seconds <= 5; seconds++) {
    expect(shown()).not.toBe(',,,,,');
    second();
    frame();
  }
  expect(shown()).toBe(',,,,,');
});

test('the money ahead falls with half the traded volume and with withdrawals, and later money joins behind', () => {
  const queues = new QueueEstimates();
  const order = bet('BACK', 305, 2000);
  const ahead = (waiting, traded) =>
    queues.ahead(order, 2000, { availableToLay: levels([305, waiting]), traded: levels([305, traded]) });
  expect([ahead(12_000, 500), ahead(62_000, 500), ahead(58_000, 8500), ahead(5000, 8500), ahead(1000, 30_000)]).toEqual(
    [10_000, 10_000, 6000, 3000, 0],
  );
});

test.each([
  [
    'two backs',
    [
      ['BACK', 300, 1000],
      ['BACK', 400, 3000],
    ],
    { side: 'BACK', size: 4000, price: 375 },
  ],
  [
    'a part closed',
    [
      ['BACK', 300, 1000],
      ['LAY', 250, 400],
    ],
    { side: 'BACK', size: 600, price: 300 },
  ],
  [
    'a scratch',
    [
      ['BACK', 300, 1000],
      ['LAY', 280, 1000],
    ],
    undefined,
  ],
  [
    'a green-up',
    [
      ['BACK', 300, 1000],
      ['LAY', 296, 1014],
    ],
    undefined,
  ],
  [
    'a loss taken',
    [
      ['BACK', 300, 1000],
      ['LAY', 320, 938],
    ],
    undefined,
  ],
  [
    'an offset, then a cash-out',
    [
      ['BACK', 274, 2500],
      ['LAY', 268, 2500, 'offset'],
      ['BACK', 264, 100, 'cashOut'],
      ['LAY', 268, 154, 'cashOut'],
    ],
    undefined,
  ],
  [
    'a trade after a green-up',
    [
      ['BACK', 300, 1000],
      ['LAY', 296, 1014],
      ['LAY', 280, 500],
    ],
    { side: 'LAY', size: 500, price: 280 },
  ],
  [
    'a reversal',
    [
      ['BACK', 300, 1000],
      ['LAY', 310, 2500],
    ],
    { side: 'LAY', size: 1500, price: 310 },
  ],
  [
    'a stop that matched past the equal stake, but short of level',
    [
      ['LAY', 300, 1000],
      ['BACK', 150, 1200, 'stop'],
    ],
    { side: 'LAY', size: 400, price: 300 },
  ],
  [
    'the rest of that stop',
    [
      ['LAY', 300, 1000],
      ['BACK', 150, 1200, 'stop'],
      ['BACK', 140, 857, 'stop'],
    ],
    undefined,
  ],
  [
    'a profit taken between the equal stake and level',
    [
      ['BACK', 300, 1000],
      ['LAY', 200, 1200],
    ],
    undefined,
  ],
  [
    'an offset and a stop that both matched',
    [
      ['BACK', 300, 1000],
      ['LAY', 250, 1200, 'offset'],
      ['LAY', 500, 600, 'stop'],
    ],
    { side: 'LAY', size: 600, price: 500 },
  ],
  [
    // A win and a loss are then both -6.39.
    'an each-way loss taken',
    [
      ['BACK', 1000, 1000],
      ['LAY', 1500, 681, 'cashOut'],
    ],
    undefined,
    'EACH_WAY_5',
  ],
  [
    // A win and a loss are then both -17.65.
    'an each-way lay closed at a loss',
    [
      ['LAY', 1000, 1000],
      ['BACK', 500, 1882, 'cashOut'],
    ],
    undefined,
    'EACH_WAY_5',
  ],
  [
    'an each-way lay closed in part',
    [
      ['LAY', 1000, 1000],
      ['BACK', 500, 1412],
    ],
    { side: 'LAY', size: 250, price: 1000 },
    'EACH_WAY_5',
  ],
])('the net stake after %s', (...[, bets, net, kind = 'ODDS']) => {
  expect(
    netStakeOf(
      bets.map((each) => matched(...each)),
      { kind, rules: stakeRules('GBP') },
    ),
  ).toEqual(net);
});

import { readFileSync } from 'node:fs';
import { CLASSIC, emptyMarketBook, emptyRunnerBook, FINEST, stakeRules } from '@greenbook/domain';
import { DEFAULT_POLICY } from '@greenbook/engine';
import { Skia } from '@shopify/react-native-skia';
import { createFormat } from '../../../state/format.ts';
import { themes } from '../../../ui/theme.ts';
import { Region } from '../../../ui/touch-region.tsx';
import { Brush } from '../painting/brush.ts';
import { Centring } from './centring.ts';
import { HEAD_HEIGHT, layColumns } from './columns.ts';
import { hedgesOf } from './hedges.ts';
import { holdingsOf } from './holdings.ts';
import { LadderCanvas } from './ladder-canvas.ts';
import { netStakeOf } from './net-stake.ts';
import { paintLadder } from './painter.ts';
import { QueueEstimates } from './queue.ts';
import { stripColumns } from './strip-layout.ts';

const RUNNER = { selectionId: 101, handicap: 0 };
const ROW = 44;
const levels = (...pairs) => ({ prices: pairs.map(([price]) => price), sizes: pairs.map(([, size]) => size) });

const bet = (side, price, size, more = {}) => ({
  ...RUNNER,
  id: `${side}${price}`,
  state: 'EXECUTABLE',
  sizeMatched: 0,
  averagePriceMatched: 0,
  sizeRemaining: size,
  side,
  price,
  size,
  ...more,
});
const matched = (side, price, size, purpose = 'entry') =>
  bet(side, price, size, {
    purpose,
    state: 'EXECUTION_COMPLETE',
    sizeRemaining: 0,
    sizeMatched: size,
    averagePriceMatched: price,
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Six rows, from 3.15 down to 2.96, on a book at 3.00 / 3.05. */
function openLadder({ ladder = CLASSIC, bets = [], stops = [], offers = {}, showQueue = false } = {}) {
  const market = { marketId: '1.1', kind: 'ODDS', ladder, runners: [RUNNER], commissionPercent: 5 };
  const runner = Object.assign(emptyRunnerBook(RUNNER), {
    availableToBack: levels([300, 10_000], [298, 20_000], [150, 500]),
    availableToLay: levels([305, 5000], [310, 7000], [315, 100]),
    ...offers,
  });
  const book = { ...emptyMarketBook('1.1'), version: 7, runners: [runner] };
  let listener;
  const frames = {
    subscribe(_, heard) {
      listener = heard;
      return () => {
        listener = undefined;
      };
    },
  };
  const desk = {
    feed: { book: () => book, timeOfDay: Date.now },
    account: { stakeRules: stakeRules('GBP'), discountPercent: 0 },
    format: createFormat('en-GB', 'GBP'),
    frames,
  };
  let sampled;
  const history = {
    lastMinute: () => [],
    subscribe(heard) {
      sampled = heard;
      return () => {};
    },
  };
  const canvas = new LadderCanvas({ desk, market, history, region: new Region(), onRest() {} });
  const unmatched = bets.filter(({ sizeRemaining }) => sizeRemaining > 0);
  const trading = { bets, unmatched, matched: bets.filter(({ sizeMatched }) => sizeMatched > 0), dutches: [] };
  const hedgeAt = hedgesOf(desk, { market, runner: RUNNER, policy: DEFAULT_POLICY, trading });
  const actions = { tap: jest.fn(), hold: jest.fn(), drop: jest.fn(), swipe: jest.fn(), press: jest.fn() };
  const paint = jest.fn();
  const columns = layColumns(390, ['traded', 'hedge'], false);
  const look = {
    width: 390,
    height: HEAD_HEIGHT + 6 * ROW,
    rowHeight: ROW,
    columns,
    colors: themes.dark.colors,
    grey: false,
  };
  const scene = { runner: RUNNER, look, rowCount: 6, showQueue, canBet: true, paint };
  canvas.setActions(actions);
  canvas.setScene({ ...scene, holdings: holdingsOf(market, RUNNER, bets, stops, hedgeAt) });
  const stop = canvas.start();
  const frame = () => jest.advanceTimersByTime(17);
  frame();
  return {
    ...{ canvas, touch: canvas.touch, actions, paint, look, book, stop, frame },
    second: () => sampled(),
    rows: () => paint.mock.lastCall[0].rows,
    at: (name, row) => ({ x: columns.find((column) => column.name === name).x + 5, y: (row + 0.5) * ROW }),
    change(parts) {
      Object.assign(runner, parts).revision++;
      listener?.();
    },
  };
}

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

describe('painting', () => {
  test('happens only when something in view changes, and never while hidden', () => {
    const { change, paint, stop, frame } = openLadder();
    frame();
    expect(paint).toHaveBeenCalledTimes(1);
    change({ availableToBack: levels([300, 10_001], [298, 20_000], [150, 500], [101, 900_000]) });
    jest.advanceTimersByTime(60_000);
    expect(paint).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
    change({ availableToBack: levels([300, 30_000]) });
    expect(paint).toHaveBeenCalledTimes(2);
    stop();
    change({ availableToBack: levels([300, 40_000]) });
    frame();
    expect(paint).toHaveBeenCalledTimes(2);
  });

  test('is once a frame when a scroll and a price land together', () => {
    const { canvas, change, paint, frame } = openLadder();
    canvas.scrollBy(1);
    change({ availableToBack: levels([300, 30_000]) });
    frame();
    expect(paint).toHaveBeenCalledTimes(2);
  });

  test('frees every picture and shaped word, and holds a bounded number of them', () => {
    const { paint, look } = openLadder();
    const file = readFileSync(
      require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
    );
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(file)));
    const shape = jest.spyOn(Skia.TextBlob, 'MakeFromText');
    const pictures = [];
    const alive = () =>
      [...pictures, ...shape.mock.results.map(({ value }) => value)].filter(({ ref }) => !ref.isDeleted());
    const brush = new Brush({ regular: typeface, strong: typeface });
    const [frame] = paint.mock.lastCall;
    for (let i = 0; i < 500; i++) {
      const rows = frame.rows.map((row, at) => ({ ...row, back: String(6 * i + at) }));
      brush.record(
        () => paintLadder(brush, { ...frame, rows }, look),
        (picture) => pictures.push(picture),
      );
    }
    expect(shape.mock.calls.length).toBeGreaterThan(3000);
    expect(alive().length).toBeLessThan(1600);
    brush.dispose();
    expect(alive()).toHaveLength(0);
  });
});

describe('a touch', () => {
  const move = (touch, from, dx, dy, velocity) => {
    const to = { x: from.x + dx, y: from.y + dy };
    touch.down(from);
    touch.move(to, Date.now());
    touch.release(to, velocity, Date.now());
    touch.end();
  };
  const tap = (touch, point) => {
    touch.down(point);
    touch.end();
    touch.tap();
  };

  test('bets once, at the price and version that it landed on, whatever the market does', () => {
    const { touch, at, change, book, actions, rows, frame } = openLadder();
    touch.down(at('back', 1));
    book.version = 8;
    change({ availableToBack: levels([150, 100]), availableToLay: levels([151, 100]) });
    frame();
    touch.tap();
    touch.end();
    touch.tap();
    expect(actions.tap.mock.calls).toEqual([[expect.objectContaining({ column: 'back', price: 310, version: 7 })]]);
    expect(rows()[1].price).toBe('3.10');
  });

  test('that stops a fling does not bet, and the next one bets at the row that shows', () => {
    const { touch, at, actions, rows, frame } = openLadder();
    move(touch, at('back', 1), 0, 100, 2000);
    jest.advanceTimersByTime(200);
    tap(touch, at('back', 2));
    frame();
    expect(actions.tap).not.toHaveBeenCalled();
    tap(touch, at('back', 2));
    expect(actions.tap.mock.lastCall[0].price).toBe(Math.round(Number(rows()[2].price) * 100));
    expect(rows()[2].price).not.toBe('3.05');
  });

  test('does not bet after it has scrolled or swiped, or if the rows are recentred under it', () => {
    const { canvas, touch, at, actions } = openLadder();
    for (const [dx, dy] of [
      [0, 12],
      [-80, 5],
    ]) {
      move(touch, at('lay', 2), dx, dy, 0);
      touch.tap();
    }
    touch.down(at('lay', 2));
    canvas.recentre();
    touch.tap();
    expect(actions.tap).not.toHaveBeenCalled();
    expect(actions.swipe.mock.calls).toEqual([[1]]);
  });

  test('drags an order along an arc, but a flick that starts on one, or leaves the ladder, moves nothing', () => {
    const { touch, at, actions } = openLadder({ bets: [bet('BACK', 315, 200)] });
    move(touch, at('mine', 0), 0, 3 * ROW, 1500);
    move(touch, at('mine', 0), 0, 9 * ROW, 0);
    expect(actions.drop).not.toHaveBeenCalled();
    move(touch, at('mine', 0), -70, ROW, 50);
    expect(actions.drop.mock.calls).toEqual([[expect.objectContaining({ price: 315 }), 310]]);
  });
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
  [3, { width: 320, mostRows: 2, beside: false }, 3],
  [6, { width: 320, mostRows: 2, beside: false }, 6],
  [12, { width: 390, mostRows: 3, beside: false }, 6],
  [14, { width: 320, mostRows: 2, beside: false }, 7],
  [24, { width: 390, mostRows: 3, beside: false }, 8],
  [25, { width: 390, mostRows: 3, beside: false }, undefined],
  [3, { width: 272, mostRows: 4, beside: true }, 1],
  [20, { width: 272, mostRows: 4, beside: true }, 5],
])('%i runners in %j are all in view at %s to a row, or else scroll', (count, room, columns) => {
  expect(stripColumns(count, room)).toBe(columns);
});

test.each([236, 320, 390, 1024])('every cell that can be tapped is a thumb wide on a ladder of %i points', (width) => {
  for (const chosen of [[], ['traded'], ['hedge'], ['traded', 'hedge']]) {
    const columns = layColumns(width, chosen, true);
    expect(columns.filter((column) => !['traded', 'trail'].includes(column.name) && column.width < 44)).toEqual([]);
    expect(columns.at(-1).x + columns.at(-1).width).toBe(width);
  }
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

test('a held price is no tap, and a price that the finger leaves is not held', () => {
  const { touch, at, actions } = openLadder();
  touch.down(at('price', 1));
  jest.advanceTimersByTime(500);
  touch.tap();
  touch.end();
  touch.down(at('price', 2));
  touch.move(at('price', 4), Date.now());
  jest.advanceTimersByTime(500);
  expect(actions.hold.mock.calls.map(([{ price }]) => price)).toEqual([310]);
  expect(actions.tap).not.toHaveBeenCalled();
});

test('in play an edge takes the best for the trader of the prices just shown, and no bet can be dropped on it', () => {
  const { canvas, book, change, at, touch, actions } = openLadder({ bets: [bet('BACK', 310, 1000)] });
  book.inPlay = true;
  const offer = (back, lay) => change({ availableToBack: levels([back, 1000]), availableToLay: levels([lay, 1000]) });
  const aimed = () => ['back', 'lay'].map((column) => canvas.aimAt(at(column, 5)).price);
  offer(200, 210);
  offer(180, 220);
  expect(aimed()).toEqual([200, 210]);
  jest.advanceTimersByTime(400);
  expect(aimed()).toEqual([180, 220]);

  touch.down(at('mine', 1));
  touch.move(at('mine', 5), Date.now());
  touch.release(at('mine', 5), 0, Date.now());
  expect(actions.drop).not.toHaveBeenCalled();
});

test('the rows follow the market only when no finger has been near for two seconds', () => {
  const isDue = (sight) =>
    new Centring().isDue({ now: 10_000, status: 'OPEN', rowsFromEdge: -3, following: true, touchedAt: 8000, ...sight });
  expect(
    [{}, { touchedAt: 8001 }, { touchedAt: Infinity }, { following: false }, { rowsFromEdge: 2 }].map(isDue),
  ).toEqual([true, false, false, false, false]);
});

test('a reopening recentres when its offers come and while they settle, but never under a finger or after a new touch', () => {
  const secondsDue = (lands, lifts) => {
    const centring = new Centring();
    return [undefined, undefined, 2, -9, 2, 2, -9].flatMap((rowsFromEdge, second) => {
      const now = 1000 * second;
      const [landedAt, touchedAt] = now < lands ? [-Infinity, -Infinity] : [lands, now < lifts ? Infinity : lifts];
      const status = second === 0 ? 'SUSPENDED' : 'OPEN';
      return centring.isDue({ now, status, rowsFromEdge, landedAt, touchedAt, following: false }) ? second : [];
    });
  };
  expect(secondsDue(500, 600)).toEqual([2, 3]);
  expect(secondsDue(500, 3500)).toEqual([4, 6]);
  expect(secondsDue(1500, 1600)).toEqual([]);
  expect(secondsDue(2500, 2600)).toEqual([2]);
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
])('the net stake after %s', (_, bets, net) => {
  expect(
    netStakeOf(
      bets.map((each) => matched(...each)),
      false,
    ),
  ).toEqual(net);
});

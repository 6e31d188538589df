import { bet, levels, openLadder, ROW } from '../../../../test/open-ladder.ts';
import { Centring } from './centring.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

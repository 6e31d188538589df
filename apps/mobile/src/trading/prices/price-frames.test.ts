import { emptyMarketBook } from '@greenbook/domain';
import { Signal } from '@greenbook/engine';
import { systemClock } from '../../platform/clock.ts';
import { PriceFrames } from './price-frames.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const nextFrame = () => jest.advanceTimersByTime(17);

function follow(...paces) {
  const [changed, published] = [new Signal(), new Signal()];
  const book = { ...emptyMarketBook('1.1'), status: 'OPEN' };
  const freshness = { staleAt: systemClock.now() + 5000, delayed: false };
  const feed = { book: () => book, freshness: () => ({ ...freshness }), subscribe: (heard) => changed.on(heard) };
  const frames = new PriceFrames({ feed, engine: { subscribe: (heard) => published.on(heard) } }, systemClock);
  const heard = [];
  for (const pace of paces) frames.subscribe('1.1', pace, () => heard.push(pace) > 0);
  nextFrame();
  heard.length = 0;
  function move(andThen) {
    changed.emit('1.1');
    andThen?.();
    jest.runAllTicks();
  }
  return { frames, book, freshness, published, move, take: () => heard.splice(0) };
}

test('a price is painted at once, and any more before the next frame are painted together in it', () => {
  const { move, take } = follow('paint', 'frame');
  move();
  expect(take()).toEqual(['paint']);
  move();
  move();
  expect(take()).toEqual([]);
  nextFrame();
  expect(take()).toEqual(['paint', 'frame']);
  move();
  expect(take()).toEqual(['paint']);
});

test('a price that the engine acts on is not painted until the frame, so that the bet leaves first', () => {
  const { move, take, published } = follow('paint');
  move(() => published.emit());
  expect(take()).toEqual([]);
  nextFrame();
  expect(take()).toEqual(['paint']);
});

test('in a busy market all glances come together, a few times a second, and the last price is not lost', () => {
  const { move, take } = follow('glance', 'glance');
  const counts = Array.from({ length: 60 }, () => {
    move();
    nextFrame();
    return take().length;
  });
  expect(counts.filter(Boolean)).toEqual([2, 2, 2]);
  jest.advanceTimersByTime(1000);
  expect(take()).toHaveLength(2);
});

test('another figure joins a glance that is due, and otherwise waits for none', () => {
  const { frames, move } = follow('glance');
  const other = jest.fn();
  frames.withGlance(other);
  move();
  frames.withGlance(other);
  expect(other).toHaveBeenCalledTimes(1);
  nextFrame();
  expect(other).toHaveBeenCalledTimes(2);
});

test.each([
  ['a suspension', ({ book }) => Object.assign(book, { status: 'SUSPENDED' })],
  ['a non-runner', ({ book }) => book.version++],
  ['the off', ({ book }) => Object.assign(book, { inPlay: true })],
  ['a delayed key', ({ freshness }) => Object.assign(freshness, { delayed: true })],
  ['late data', ({ freshness }) => Object.assign(freshness, { staleAt: 0 })],
])('%s reaches everyone in the next frame, however busy the market', (_, change) => {
  const market = follow('paint', 'glance');
  market.move();
  nextFrame();
  market.take();
  change(market);
  market.move();
  expect(market.take()).toEqual([]);
  nextFrame();
  expect(market.take()).toEqual(['paint', 'glance']);
});

test('everyone hears when prices turn stale in silence, and when they return', () => {
  const { freshness, move, take } = follow('frame', 'glance');
  freshness.staleAt += 3000;
  jest.advanceTimersByTime(7900);
  expect(take()).toEqual([]);
  jest.advanceTimersByTime(200);
  expect(take()).toEqual(['frame', 'glance']);
  freshness.staleAt += 5000;
  move();
  nextFrame();
  expect(take()).toEqual(['frame', 'glance']);
});

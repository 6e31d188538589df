import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { levels, openLadder } from '../../../../test/open-ladder.ts';
import { Brush } from '../painting/brush.ts';
import { makePens } from '../painting/pens.ts';
import { layColumns } from './columns.ts';
import { paintLadder } from './painter.ts';
import { stripColumns } from './strip-layout.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

  test('of a price does not wait for the frame that the trail has asked for', () => {
    const { change, second, rows } = openLadder();
    second();
    change({ availableToBack: levels([300, 30_000]) });
    expect(rows().find(({ price }) => price === '3.00').back).toBe('300');
  });

  test('makes anew only the rows that changed', () => {
    const { change, rows } = openLadder();
    const before = rows();
    change({ availableToBack: levels([300, 10_000], [298, 30_000]) });
    expect(rows().flatMap((row, at) => (row === before[at] ? [] : row.price))).toEqual(['2.98']);
  });

  test('frees every picture, and keeps a bounded number of shaped words for the next screen', () => {
    const { paint, look } = openLadder();
    const file = readFileSync(
      require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
    );
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(file)));
    const shape = jest.spyOn(Skia.TextBlob, 'MakeFromText');
    const pictures = [];
    const alive = (objects) => objects.filter(({ ref }) => !ref.isDeleted());
    const pens = makePens(typeface, typeface);
    const [frame] = paint.mock.lastCall;
    function record(brush, from) {
      const rows = frame.rows.map((row, at) => ({ ...row, back: String(from + at) }));
      brush.record(
        () => paintLadder(brush, { ...frame, rows }, look),
        (picture) => pictures.push(picture),
      );
    }
    const brush = new Brush(pens);
    for (let i = 0; i < 500; i++) record(brush, 6 * i);
    expect(shape.mock.calls.length).toBeGreaterThan(3000);
    expect(alive(shape.mock.results.map(({ value }) => value)).length).toBeLessThan(1600);
    brush.dispose();
    expect(alive(pictures)).toHaveLength(0);

    shape.mockClear();
    record(new Brush(pens), 6 * 499);
    expect(shape).not.toHaveBeenCalled();
  });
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

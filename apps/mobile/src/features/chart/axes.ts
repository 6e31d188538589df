import { addTicks, CLASSIC, type Ladder, type Price, snap } from '@greenbook/domain';
import { clamp, times, unique } from 'remeda';
import type { Span } from './series.ts';

export interface PriceAxis {
  /** From 0 at the bottom to 1 at the top. */
  heightOf(price: Price): number;
  marks: Price[];
}

const MARGIN_TICKS = 2;
const MARKS = { min: 2, max: 8 };

/** Odds go on a logarithmic scale, as on a ladder, so that 2 to 4 is as tall as 10 to 20. Runs go on a plain one. */
export function priceAxis(ladder: Ladder, low: Price, high: Price, roomForMarks: number): PriceAxis {
  const runs = ladder.type === 'LINE_RANGE';
  const steps = runs ? ladder : CLASSIC;
  const [scale, unscale] = runs ? [Number, Number] : [Math.log, Math.exp];
  const lowest = scale(Math.min(low, addTicks(steps, low, -MARGIN_TICKS)));
  const highest = scale(Math.max(high, addTicks(steps, high, MARGIN_TICKS)));
  const margin = (highest - lowest) * 0.05 || 1;
  const bottom = lowest - margin;
  const extent = highest + margin - bottom;
  const heightOf = (price: Price): number => (scale(price) - bottom) / extent;
  const count = clamp(roomForMarks, MARKS);
  const marks = times(count, (index) =>
    snap(steps, Math.round(unscale(bottom + ((index + 0.3) / count) * extent)), 'BACK'),
  );
  return { heightOf, marks: unique(marks).filter((price) => heightOf(price) > 0 && heightOf(price) < 1) };
}

const MINUTE_MS = 60_000;
export const DAY_MS = 1440 * MINUTE_MS;
const STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720].map((minutes) => minutes * MINUTE_MS);

/** Round local times within the window, `most` of them or fewer. */
export function timeMarks({ from, to }: Span, most: number): number[] {
  const least = (to - from) / most;
  const step = STEPS_MS.find((each) => each >= least) ?? Math.ceil(least / DAY_MS) * DAY_MS;
  const offset = new Date(to).getTimezoneOffset() * MINUTE_MS;
  const marks: number[] = [];
  for (let time = Math.floor((from - offset) / step + 1) * step + offset; time <= to; time += step) marks.push(time);
  return marks;
}

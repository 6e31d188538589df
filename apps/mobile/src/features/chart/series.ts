import type { Price, RunnerKey } from '@greenbook/domain';
import type { Stretch } from '../../trading/price-history/stretch.ts';

export interface Span {
  from: number;
  to: number;
}

/** What one thin slice of the chart shows. */
export interface Column {
  /** The price standing at its end. */
  price: Price;
  low: Price;
  high: Price;
}

export type ChartRange = '2m' | '10m' | '1h' | '6h' | 'all';

const MINUTES = { '2m': 2, '10m': 10, '1h': 60, '6h': 360 };
const MINUTE_MS = 60_000;
/** A record that is this far behind the present is still running. */
const RUNNING_WITHIN_MS = 10_000;

/** "All" leaves a little room before the record, so that its start can be marked. */
export function windowOf(range: ChartRange, recordStart: number, end: number): Span {
  const length = range === 'all' ? Math.max(2 * MINUTE_MS, (end - recordStart) * 1.03) : MINUTES[range] * MINUTE_MS;
  return { from: end - length, to: end };
}

/** The times within the window, after the record starts, that it does not cover. */
export function gapsIn(stretches: readonly Stretch[], window: Span): Span[] {
  const gaps: Span[] = [];
  let covered = stretches[0]?.from ?? window.to;
  for (const { from, to } of stretches) {
    if (from > covered && from > window.from) gaps.push({ from: Math.max(covered, window.from), to: from });
    covered = Math.max(covered, to);
  }
  if (window.to - covered > RUNNING_WITHIN_MS) gaps.push({ from: Math.max(covered, window.from), to: window.to });
  return gaps;
}

/** Squeezes a runner's record into columns, keeping each one's extremes. A column with no record is undefined. */
export function columnsOf(
  stretches: readonly Stretch[],
  runner: RunnerKey,
  window: Span,
  count: number,
): (Column | undefined)[] {
  const columns = new Array<Column | undefined>(count).fill(undefined);
  const perMs = count / (window.to - window.from);
  for (const { from, to, prices } of stretches) {
    const points = prices[runner];
    if (!points || to < window.from || from > window.to) continue;
    const origin = (from - window.from) * perMs;
    const end = window.to - to <= RUNNING_WITHIN_MS ? count : (to - window.from) * perMs;
    for (let at = 0; at < points.length; at += 2) {
      const price = points[at + 1] as Price;
      const next = points[at + 2];
      let index = Math.floor(origin + (points[at] as number) * 1000 * perMs);
      let last = Math.floor(next === undefined ? end : origin + next * 1000 * perMs);
      if (last >= count) last = count - 1;
      if (index >= count) index = count - 1;
      for (index = index < 0 ? 0 : index; index <= last; index++) {
        const column = (columns[index] ??= { price, low: price, high: price });
        column.price = price;
        if (price < column.low) column.low = price;
        else if (price > column.high) column.high = price;
      }
    }
  }
  return columns;
}

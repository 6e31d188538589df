import type { RunnerKey } from '@greenbook/domain';
import type { RecordedStretch } from '@greenbook/host-link';
import { sortBy } from 'remeda';
import type { Stretch } from './stretch.ts';

/** The part between two times, opening with the price then standing. */
function cut({ from: start, prices }: RecordedStretch, runner: RunnerKey, from: number, to: number): Stretch {
  const points = prices[runner] ?? [];
  const kept: number[] = [];
  for (let at = 0; at < points.length; at += 2) {
    const time = start + (points[at] as number) * 1000;
    if (time > to) break;
    if (time <= from) kept.length = 0;
    kept.push(Math.max(0, Math.floor((time - from) / 1000)), points[at + 1] as number);
  }
  return { from, to, prices: { [runner]: kept }, matchedAt: {} };
}

/** This device's record, oldest first, with the host's wherever it has none of its own. */
export function fillGaps(own: Stretch[], recorded: RecordedStretch[], runner: RunnerKey): Stretch[] {
  const filled = [...own];
  for (const stretch of recorded) {
    let from = stretch.from;
    for (const held of own) {
      if (held.to < from || held.from > stretch.to) continue;
      if (held.from > from) filled.push(cut(stretch, runner, from, held.from));
      from = held.to;
    }
    if (from < stretch.to) filled.push(cut(stretch, runner, from, stretch.to));
  }
  return sortBy(filled, ({ from }) => from);
}

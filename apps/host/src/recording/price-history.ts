import type { StreamMessage } from '@greenbook/betfair/decoder';
import { fromDecimal, type RunnerKey, runnerKey } from '@greenbook/domain';
import type { RecordedStretch } from '@greenbook/host-link';
import { FLUSH_MS } from './recorder.ts';

/** A recording has a line at each flush at least, so a longer silence is a gap. */
const LONGEST_BREAK_MS = 3 * FLUSH_MS;
/** Older prices are left out, so that a reply stays small. */
const MOST_POINTS = 50_000;

function timeOf(line: string): number {
  return Number(/"pt":(\d+)/.exec(line)?.[1]);
}

/** A runner's last traded prices, second by second, from a market's recording. */
export async function priceHistory(lines: AsyncIterable<string>, runner: RunnerKey): Promise<RecordedStretch[]> {
  const stretches: { from: number; to: number; points: number[] }[] = [];
  let price: number | undefined;
  for await (const line of lines) {
    // The last line may still be being written.
    const message = line.includes('"ltp"') ? parse(line) : undefined;
    const pt = timeOf(line);
    if (Number.isNaN(pt) || !line.endsWith('}')) continue;
    const change = message?.mc?.[0]?.rc?.find(
      ({ id, hc }) => runnerKey({ selectionId: id, handicap: hc ?? 0 }) === runner,
    );
    if (change?.ltp) price = fromDecimal(change.ltp);
    let stretch = stretches.at(-1);
    if (!stretch || pt - stretch.to > LONGEST_BREAK_MS) stretches.push((stretch = { from: pt, to: pt, points: [] }));
    stretch.to = Math.max(stretch.to, pt);
    const { points } = stretch;
    if (price === undefined || price === points.at(-1)) continue;
    const second = Math.floor((stretch.to - stretch.from) / 1000);
    if (points.at(-2) === second) points[points.length - 1] = price;
    else points.push(second, price);
  }
  let room = 2 * MOST_POINTS;
  const kept: RecordedStretch[] = [];
  for (const { from, to, points } of stretches.reverse()) {
    if (room <= 0) break;
    const latest = points.slice(-room);
    const skipped = latest.length < points.length ? (latest[0] as number) : 0;
    const prices = latest.map((value, index) => (index % 2 === 0 ? value - skipped : value));
    kept.unshift({ from: from + skipped * 1000, to, prices: { [runner]: prices } });
    room -= Math.max(2, latest.length);
  }
  return kept;
}

function parse(line: string): StreamMessage | undefined {
  try {
    return JSON.parse(line) as StreamMessage;
  } catch {
    return undefined;
  }
}

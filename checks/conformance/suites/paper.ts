import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { ChangeMessage, MarketDefinition } from '@greenbook/betfair/decoder';
import { fromDecimal, type Order } from '@greenbook/domain';
import { type PaperOrder, type Played, playOrders } from '../paper-replay.ts';
import type { Suite } from '../suite.ts';

/** An order, and what flumine made of it. */
interface Expected extends PaperOrder {
  recording: string;
  matchedOnArrival: number;
  sizeMatched: number;
  profit: number;
  fills: [pt: number, price: number, size: number][];
}

interface Defined extends MarketDefinition {
  marketId: string;
  pt: number;
}

function readDefinitions(file: string): Defined[] {
  const lines = gunzipSync(readFileSync(file)).toString().split('\n');
  return lines
    .filter((line) => line.includes('"marketDefinition"'))
    .map((line) => JSON.parse(line.trim()) as ChangeMessage)
    .flatMap(({ pt = 0, mc = [] }) =>
      mc.flatMap(({ id, marketDefinition }) => (marketDefinition ? { ...marketDefinition, marketId: id, pt } : [])),
    );
}

/** When the market stopped for the non-runner that repriced a kept lay, which flumine leaves at its old price. */
function repricedAt(want: Expected, order: Order, definitions: Defined[]): number {
  const removals = ({ runners = [] }: Defined) => runners.filter(({ status }) => status === 'REMOVED').length;
  let before: Defined | undefined;
  let suspendedAt: number | undefined;
  for (const now of definitions.filter(({ marketId }) => marketId === want.marketId)) {
    if (before && now.pt > order.placedAt && removals(now) > removals(before)) return suspendedAt ?? now.pt;
    suspendedAt = now.status === 'SUSPENDED' ? (suspendedAt ?? now.pt) : undefined;
    before = now;
  }
  return Infinity;
}

function compare(want: Expected, played: Played, definitions: Defined[]): void {
  const { matchedOnArrival, order, endedByNonRunner, numberOfWinners, profit } = played;
  assert.equal(matchedOnArrival, fromDecimal(want.matchedOnArrival), 'matched on arrival');
  const size = fromDecimal(want.size);
  const matched = order?.sizeMatched ?? 0;
  assert.ok(matched <= size, `matched ${matched} of ${size}`);
  if (!endedByNonRunner) {
    const until = order && order.price !== fromDecimal(want.price) ? repricedAt(want, order, definitions) : Infinity;
    const later = want.fills.reduce((sum, [pt, , filled]) => sum + (pt >= until ? fromDecimal(filled) : 0), 0);
    const least = fromDecimal(want.sizeMatched) - later - want.fills.filter(([pt]) => pt < until).length;
    assert.ok(matched >= least, `matched ${matched} in the end, where flumine's figure requires ${least}`);
  }
  if (matchedOnArrival !== size || numberOfWinners !== 1) return;
  // A recording that stops before the result has no profit, and flumine then gives 0.
  const gap = Math.abs((profit ?? 0) - fromDecimal(want.profit));
  assert.ok(gap <= 0.005 * size + 1, `made ${profit}, where flumine made ${fromDecimal(want.profit)}`);
}

/** Sends each order to a paper exchange of its own while its recording plays, and compares it with flumine's. */
export const suite: Suite = function* (dir) {
  const file = join(dir, 'cases', 'paper-orders.json');
  if (!existsSync(file)) return;
  const { orders } = JSON.parse(readFileSync(file, 'utf8')) as { orders: Expected[] };
  for (const recording of new Set(orders.map((order) => order.recording))) {
    const ofRecording = orders.filter((order) => order.recording === recording);
    const path = join(dir, 'recordings', recording);
    let playing: Promise<Played[]> | undefined;
    let definitions: Defined[] | undefined;
    for (const [index, want] of ofRecording.entries()) {
      yield {
        name: `${recording}: ${want.side} ${want.size} at ${want.price} after line ${want.line}`,
        async run() {
          playing ??= playOrders(path, ofRecording);
          const played = (await playing)[index] as Played;
          definitions ??= readDefinitions(path);
          compare(want, played, definitions);
        },
      };
    }
  }
};

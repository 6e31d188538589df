import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fromDecimal } from '@greenbook/domain';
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

function compare(want: Expected, played: Played): void {
  const { matchedOnArrival, order, endedByNonRunner, nonRunnerAt, numberOfWinners, profit, overfill } = played;
  assert.equal(matchedOnArrival, fromDecimal(want.matchedOnArrival), 'matched on arrival');
  const size = fromDecimal(want.size);
  const matched = order?.sizeMatched ?? 0;
  assert.ok(matched <= size, `matched ${matched} of ${size}`);
  assert.equal(overfill, undefined, `matched more than had traded or been offered: ${JSON.stringify(overfill)}`);
  if (!endedByNonRunner) {
    // A non-runner reprices a kept lay, which flumine leaves at its old price.
    const until = order && order.price !== fromDecimal(want.price) ? nonRunnerAt : Infinity;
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
    let playing: Promise<Played[]> | undefined;
    for (const [index, want] of ofRecording.entries()) {
      yield {
        name: `${recording}: ${want.side} ${want.size} at ${want.price} after line ${want.line}`,
        async run() {
          playing ??= playOrders(join(dir, 'recordings', recording), ofRecording);
          compare(want, (await playing)[index] as Played);
        },
      };
    }
  }
};

import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { openPaperExchange } from '@greenbook/simulator';
import { playOrders } from '../paper-replay.ts';

const dir = mkdtempSync(join(tmpdir(), 'greenbook-'));
after(() => rmSync(dir, { recursive: true }));

const marketDefinition = { status: 'OPEN', version: 1, runners: [1, 2].map((id) => ({ id, status: 'ACTIVE' })) };
const changes = [
  { marketDefinition, rc: [{ id: 1, atb: [[2, 50]], atl: [[2.2, 50]], trd: [[2.1, 900]] }] },
  { rc: [{ id: 1, trd: [[2, 400]] }] },
  { rc: [{ id: 1, trd: [[2.1, 906]] }] },
  { rc: [{ id: 1, atb: [[2.1, 4]] }] },
  { rc: [{ id: 1, trd: [[2.2, 100]] }] },
];
const file = join(dir, 'market.gz');
const line = (change, second) => JSON.stringify({ op: 'mcm', pt: 1000 * (second + 1), mc: [{ id: '1.1', ...change }] });
writeFileSync(file, gzipSync(changes.map(line).join('\n')));
const ORDER = { line: 1, marketId: '1.1', selectionId: 1, side: 'BACK', price: 2.1, size: 10, persistence: 'LAPSE' };

/** An exchange that gives a resting bet this much more at each change of the book. */
const generous = (size) => async (parts) => {
  const exchange = await openPaperExchange(parts);
  parts.source.subscribe(() => exchange.orders().map(({ betId }) => exchange.fillBet(betId, size)));
  return exchange;
};

test('the paper exchange fills no more than had traded at, or been offered to, the price', async () => {
  const [{ order, overfill }] = await playOrders(file, [ORDER]);
  assert.deepEqual([order.sizeMatched, overfill], [1000, undefined]);
});

test('an exchange that fills a resting bet early is caught, though it would have filled in the end', async () => {
  for (const size of [1, 1000]) {
    const [{ overfill }] = await playOrders(file, [ORDER], generous(size));
    assert.deepEqual(overfill, { at: 2000, matched: size, most: 0 });
  }
});

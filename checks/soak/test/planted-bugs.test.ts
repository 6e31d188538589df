import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';
import { PLANTED_BUGS } from '../planted-bugs.ts';

const SIGNS = {
  'resend-after-timeout': /was sent twice/,
  'send-before-storing': /was sent before it was stored/,
  'trust-late-reports': /alerts said so|but we have/,
  'stop-leaves-offset': /exits close \d+ of entry/,
  'restart-forgets-stops': /its stop is gone/,
};

for (const bug of Object.keys(PLANTED_BUGS)) {
  test(`the soak catches the planted bug ${bug}`, async (t) => {
    const worker = new Worker(new URL('../worker.ts', import.meta.url), { workerData: bug });
    t.after(() => worker.terminate());
    let faults = [];
    for (let seed = 1; seed <= 500 && faults.length === 0; seed++) {
      worker.postMessage(seed);
      [{ faults }] = await once(worker, 'message');
    }
    assert.match(faults.join('\n'), SIGNS[bug]);
  });
}

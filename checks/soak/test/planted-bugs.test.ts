import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';
import { PLANTED_BUGS } from '../planted-bugs.ts';
import { STRATEGY_EVERY } from '../strategy-trader.ts';

const MOST_SEEDS = 1000;

for (const [bug, { breaks, inHost }] of Object.entries(PLANTED_BUGS)) {
  test(`the planted bug ${bug} breaks the promise ${breaks}`, { timeout: 300_000 }, async (t) => {
    const worker = new Worker(new URL('../worker.ts', import.meta.url), {
      workerData: bug,
      argv: inHost ? ['--host'] : [],
    });
    t.after(() => worker.terminate());
    const step = breaks.startsWith('strategy') ? STRATEGY_EVERY : 1;
    for (let seed = step; seed <= MOST_SEEDS; seed += step) {
      worker.postMessage(seed);
      const [{ faults }] = await once(worker, 'message');
      if (faults.some(({ promise }) => promise === breaks)) return t.diagnostic(`Seed ${seed} caught it.`);
    }
    assert.fail(`${MOST_SEEDS} seeds did not catch it.`);
  });
}

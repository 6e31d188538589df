import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { after, describe, test } from 'node:test';
import { Worker } from 'node:worker_threads';
import { PLANTED_BUGS } from '../planted-bugs.ts';
import { STRATEGY_EVERY } from '../strategy-trader.ts';

const MOST_SEEDS = 1000;
/** The seed that last caught each bug, which is tried first. */
const SEEDS = new URL('caught-by.json', import.meta.url);
const caughtBy = JSON.parse(readFileSync(SEEDS, 'utf8'));

if (process.env.SAVE_SEEDS) after(() => writeFileSync(SEEDS, `${JSON.stringify(caughtBy, null, 2)}\n`));

function* seedsFor(bug, breaks) {
  if (bug in caughtBy) yield caughtBy[bug];
  const step = breaks.startsWith('strategy') ? STRATEGY_EVERY : 1;
  for (let seed = step; seed <= MOST_SEEDS; seed += step) yield seed;
}

describe('the planted bug', { concurrency: 2 }, () => {
  for (const [bug, { breaks, inHost }] of Object.entries(PLANTED_BUGS)) {
    test(`${bug} breaks the promise ${breaks}`, { timeout: 600_000 }, async (t) => {
      const worker = new Worker(new URL('../worker.ts', import.meta.url), {
        workerData: bug,
        argv: inHost ? ['--host'] : [],
      });
      t.after(() => worker.terminate());
      for (const seed of seedsFor(bug, breaks)) {
        worker.postMessage(seed);
        const [{ faults }] = await once(worker, 'message');
        if (!faults.some(({ promise }) => promise === breaks)) continue;
        caughtBy[bug] = seed;
        return t.diagnostic(`Seed ${seed} caught it.`);
      }
      assert.fail(`${MOST_SEEDS} seeds did not catch it.`);
    });
  }
});

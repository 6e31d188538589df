import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import type { SeedOutcome } from './worker.ts';

const USAGE = 'Usage: npm run soak -- [--seed S] [--runs N] [--workers N] [--trace]';
const BATCH = 20;
const LARGEST = 2 ** 31 - 1;

function refuse(message: string): never {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

function readOptions(): { seed: number; runs: number; workers: number; trace: boolean } {
  const text = (value: number) => ({ type: 'string', default: String(value) }) as const;
  const options = {
    seed: text(1),
    runs: text(3000),
    workers: text(availableParallelism()),
    trace: { type: 'boolean', default: false },
  } as const;
  try {
    const { values } = parseArgs({ options });
    const whole = (name: 'seed' | 'runs' | 'workers', least: number) => {
      const value = /^\d+$/.test(values[name]) ? Number(values[name]) : -1;
      return value >= least && value <= LARGEST
        ? value
        : refuse(`--${name} takes a whole number from ${least} to ${LARGEST}.`);
    };
    return { seed: whole('seed', 0), runs: whole('runs', 1), workers: whole('workers', 1), trace: values.trace };
  } catch (error) {
    return refuse((error as Error).message);
  }
}

const { seed, runs, workers, trace } = readOptions();
const seenIn = new Map<string, number>();
let passed = 0;
let failed = 0;
let handedOut = 0;

function count(outcome: SeedOutcome): void {
  for (const name of outcome.seen) seenIn.set(name, (seenIn.get(name) ?? 0) + 1);
  if (outcome.faults.length === 0) {
    passed++;
    return;
  }
  failed++;
  console.log(`FAIL seed ${outcome.seed}: ${outcome.faults.join('\n  ')}`);
}

async function keepBusy(): Promise<void> {
  const worker = new Worker(new URL('./worker.ts', import.meta.url));
  while (handedOut < runs) {
    const seeds = Array.from({ length: Math.min(BATCH, runs - handedOut) }, () => seed + handedOut++);
    worker.postMessage(seeds);
    const [outcomes] = (await once(worker, 'message')) as [SeedOutcome[]];
    outcomes.forEach(count);
  }
  await worker.terminate();
}

if (trace) {
  const { runOnce } = await import('./run.ts');
  count({ seed, ...(await runOnce(seed, console.log)) });
} else {
  await Promise.all(Array.from({ length: Math.min(workers, Math.ceil(runs / BATCH)) }, keepBusy));
}

console.log(
  `Runs with each bet or alert: ${[...seenIn]
    .sort()
    .map(([name, times]) => `${name} ${times}`)
    .join(', ')}`,
);
if (failed > 0 && !trace) console.log('To follow one run step by step: npm run soak -- --seed S --trace');
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;

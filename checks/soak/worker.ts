import { parentPort, workerData } from 'node:worker_threads';
import { type PlantedBug, plant } from './planted-bugs.ts';
import type { Outcome } from './run.ts';
import type { Fault } from './witness.ts';

if (workerData) plant(workerData as PlantedBug);
const { runOnce } = await import('./run.ts');

let escaped: Fault[] = [];

function describe(error: unknown): Fault {
  return { promise: 'no-crash', message: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}

async function run(seed: number): Promise<void> {
  escaped = [];
  const { faults, seen } = await runOnce(seed, process.argv.includes('--host')).catch((error: unknown) => ({
    faults: [describe(error)],
    seen: [],
  }));
  parentPort?.postMessage({ faults: [...escaped, ...faults], seen } satisfies Outcome);
}

process.on('unhandledRejection', (error) => escaped.push(describe(error)));
parentPort?.on('message', (seed: number) => void run(seed));

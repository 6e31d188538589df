import { parentPort, workerData } from 'node:worker_threads';
import { type PlantedBug, plant } from './planted-bugs.ts';
import type { Outcome } from './run.ts';

if (workerData) plant(workerData as PlantedBug);
const { runOnce } = await import('./run.ts');

let escaped: string[] = [];

function describe(error: unknown): string {
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}

async function run(seed: number): Promise<void> {
  escaped = [];
  const { faults, seen } = await runOnce(seed).catch((error: unknown) => ({ faults: [describe(error)], seen: [] }));
  parentPort?.postMessage({ faults: [...escaped, ...faults], seen } satisfies Outcome);
}

process.on('unhandledRejection', (error) => escaped.push(describe(error)));
parentPort?.on('message', (seed: number) => void run(seed));

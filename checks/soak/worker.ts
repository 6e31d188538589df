import { parentPort } from 'node:worker_threads';
import { type Outcome, runOnce } from './run.ts';

export type SeedOutcome = Outcome & { seed: number };

let escaped: string[] = [];
process.on('unhandledRejection', (error) => escaped.push(describe(error)));

function describe(error: unknown): string {
  return error instanceof Error ? (error.stack ?? error.message) : String(error);
}

async function runAll(seeds: number[]): Promise<void> {
  const outcomes: SeedOutcome[] = [];
  for (const seed of seeds) {
    escaped = [];
    const { faults, seen } = await runOnce(seed).catch((error: unknown) => ({ faults: [describe(error)], seen: [] }));
    outcomes.push({ seed, seen, faults: [...escaped, ...faults] });
  }
  parentPort?.postMessage(outcomes);
}

parentPort?.on('message', (seeds: number[]) => void runAll(seeds));

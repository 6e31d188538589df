import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';
import { PLANTED_BUGS, type PlantedBug, plant } from './planted-bugs.ts';
import type { Outcome } from './run.ts';

const USAGE = 'Usage: npm run soak -- [--seed S] [--runs N] [--jobs N] [--host] [--trace] [--plant BUG]';
/** Only a loop reaches it, even on a machine that is busy with other work. */
const LONGEST_RUN_MS = 180_000;
const LARGEST = 2 ** 31 - 1;

function refuse(message: string): never {
  console.error(`${message}\n${USAGE}`);
  process.exit(2);
}

function readOptions(): {
  seed: number;
  runs: number;
  jobs: number;
  host: boolean;
  trace: boolean;
  bug: PlantedBug | undefined;
} {
  const text = (value: number) => ({ type: 'string', default: String(value) }) as const;
  const options = {
    seed: text(1),
    runs: text(3000),
    jobs: text(availableParallelism()),
    host: { type: 'boolean', default: false },
    trace: { type: 'boolean', default: false },
    plant: { type: 'string' },
  } as const;
  try {
    const { values } = parseArgs({ options });
    const whole = (name: 'seed' | 'runs' | 'jobs', least: number) => {
      const value = /^\d+$/.test(values[name]) ? Number(values[name]) : -1;
      return value >= least && value <= LARGEST
        ? value
        : refuse(`--${name} takes a whole number from ${least} to ${LARGEST}.`);
    };
    const bugs = Object.keys(PLANTED_BUGS) as PlantedBug[];
    const bug = bugs.find((name) => name === values.plant);
    if (values.plant !== undefined && !bug) refuse(`--plant takes one of ${bugs.join(', ')}.`);
    return {
      bug,
      seed: whole('seed', 0),
      runs: whole('runs', 1),
      jobs: whole('jobs', 1),
      host: values.host,
      trace: values.trace,
    };
  } catch (error) {
    return refuse((error as Error).message);
  }
}

const { seed, runs, jobs, host, trace, bug } = readOptions();
const seenIn = new Map<string, number>();
const brokenIn = new Map<string, number>();
let passed = 0;
let failed = 0;
let handedOut = 0;

function tally(runsWith: Map<string, number>, names: string[]): void {
  for (const name of new Set(names)) runsWith.set(name, (runsWith.get(name) ?? 0) + 1);
}

function list(runsWith: Map<string, number>): string {
  return [...runsWith]
    .sort()
    .map(([name, times]) => `${name} ${times}`)
    .join(', ');
}

function count(runSeed: number, outcome: Outcome): void {
  tally(seenIn, outcome.seen);
  tally(
    brokenIn,
    outcome.faults.map(({ promise }) => promise),
  );
  if (outcome.faults.length === 0) {
    passed++;
    return;
  }
  failed++;
  console.log(
    `FAIL seed ${runSeed}: ${outcome.faults.map(({ promise, message }) => `[${promise}] ${message}`).join('\n  ')}`,
  );
}

/** One seed at a time, so that a run which never ends can be named, and its worker replaced. */
async function keepBusy(): Promise<void> {
  const start = () =>
    new Worker(new URL('./worker.ts', import.meta.url), { workerData: bug, argv: host ? ['--host'] : [] });
  let worker = start();
  while (handedOut < runs) {
    const next = seed + handedOut++;
    worker.postMessage(next);
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), LONGEST_RUN_MS);
    try {
      const [outcome] = (await once(worker, 'message', { signal: patience.signal })) as [Outcome];
      count(next, outcome);
    } catch (error) {
      const message = patience.signal.aborted ? 'The run never ended.' : String(error);
      count(next, { faults: [{ promise: 'no-crash', message }], seen: [] });
      await worker.terminate();
      worker = start();
    }
    clearTimeout(timer);
  }
  await worker.terminate();
}

if (trace) {
  if (bug) plant(bug);
  const { runOnce } = await import('./run.ts');
  count(seed, await runOnce(seed, host, console.log));
} else {
  await Promise.all(Array.from({ length: Math.min(jobs, runs) }, keepBusy));
}

console.log(`Runs with each bet or alert: ${list(seenIn)}`);
if (failed > 0) console.log(`Runs that broke each promise: ${list(brokenIn)}`);
if (failed > 0 && !trace)
  console.log(`To follow one run step by step: npm run soak -- --seed S${host ? ' --host' : ''} --trace`);
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;

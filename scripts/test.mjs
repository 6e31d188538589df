// `npm test [-- STEP...]`: runs every step, or the named ones, and fails if any of them does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const root = join(import.meta.dirname, '..');

// TypeScript 7 checks four times as fast. dependency-cruiser still needs version 6.
const TSC = 'node node_modules/typescript-native/bin/tsc';
const PROJECTS = ['.', 'apps/mobile', 'checks/acceptance/detox', 'checks/bench/app'];

// Longest first, so that the cores finish together.
const STEPS = {
  components: 'jest --config apps/mobile/jest.config.js',
  web: 'node checks/acceptance/playwright/prepare.ts',
  unit: 'node --test --test-reporter=spec "packages/*/test/**/*.test.ts" "apps/{server,standin,host,cli}/test/**/*.test.ts" "checks/*/test/**/*.test.ts"',
  lint: 'oxlint',
  types: PROJECTS.map((project) => `${TSC} -p ${project}`).join(' && '),
  layers: 'depcruise packages apps checks',
  format: 'biome check .',
  browser: 'playwright test --config checks/acceptance/playwright/config.ts',
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const unknown = chosen.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

const results = [];

/** Unless it is `shown` as it runs, a step keeps its output until it ends. */
async function run(name, shown) {
  console.log(`\n== ${name}${shown ? '' : ': started'}`);
  const started = performance.now();
  const step = spawn(STEPS[name], {
    cwd: root,
    shell: true,
    stdio: shown ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  for (const stream of [step.stdout, step.stderr]) stream?.on('data', (chunk) => output.push(chunk));
  const [status] = await once(step, 'close');
  if (!shown) console.log(`\n== ${name}\n${Buffer.concat(output)}`);
  results.push({ name, passed: status === 0, seconds: Math.round((performance.now() - started) / 1000) });
}

const waiting = chosen.filter((name) => name !== 'browser');
const lanes = Math.min(waiting.length, availableParallelism(), 4);
const running = new Set();
for (let lane = 0; lane < lanes; lane++) {
  const work = (async () => {
    while (waiting.length > 0) await run(waiting.shift(), chosen.length === 1);
  })().then(() => running.delete(work));
  running.add(work);
}
if (chosen.includes('browser')) {
  // The scenarios make real gestures, so they share the machine with one step at most, and only on four cores.
  const mayStay = () => (lanes === 4 && results.some(({ name }) => name === 'web') ? 1 : 0);
  while (running.size > mayStay()) await Promise.race(running);
  await run('browser', true);
}
await Promise.all(running);

console.log();
for (const { name, passed, seconds } of results) console.log(`${passed ? 'ok  ' : 'FAIL'} ${name} (${seconds} s)`);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;

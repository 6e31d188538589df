// `npm test [-- STEP...]`: runs every step, or the named ones, and fails if any of them does.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const STEPS = {
  format: 'biome check .',
  types: 'tsc -p . && tsc -p apps/mobile && tsc -p checks/acceptance/detox && tsc -p checks/bench/app',
  lint: 'eslint . --max-warnings 0',
  layers: 'depcruise packages apps checks',
  unit: 'node --test --test-reporter=spec "packages/*/test/**/*.test.ts" "apps/{server,standin,cli}/test/**/*.test.ts" "checks/*/test/**/*.test.ts"',
  components: 'jest --config apps/mobile/jest.config.js',
  browser: 'playwright test --config checks/acceptance/playwright/config.ts',
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const unknown = chosen.find((name) => !Object.hasOwn(STEPS, name));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}

const results = chosen.map((name) => {
  console.log(`\n== ${name}`);
  const started = performance.now();
  const { status } = spawnSync(STEPS[name], { cwd: join(import.meta.dirname, '..'), shell: true, stdio: 'inherit' });
  return { name, passed: status === 0, seconds: Math.round((performance.now() - started) / 1000) };
});

console.log();
for (const { name, passed, seconds } of results) console.log(`${passed ? 'ok  ' : 'FAIL'} ${name} (${seconds} s)`);
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;

import { existsSync, readdirSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import type { Suite } from './suite.ts';

const suitesDir = join(import.meta.dirname, 'suites');
const names = readdirSync(suitesDir).map((file) => basename(file, '.ts'));
const [dir, only] = process.argv.slice(2);

function refuse(message: string): never {
  console.error(`${message}\nUsage: npm run conformance -- DIR [${names.join(' | ')}]`);
  process.exit(2);
}

if (dir === undefined) refuse('Name the folder that holds the cases.');
if (!existsSync(dir)) refuse(`There is no folder ${dir}.`);
if (only !== undefined && !names.includes(only)) refuse(`There is no suite ${only}.`);

let passed = 0;
let failed = 0;

function fail(name: string, error: unknown): void {
  failed++;
  console.log(`FAIL ${name}\n  ${error instanceof Error ? error.message.slice(0, 2000) : String(error)}`);
}

for (const name of only === undefined ? names : [only]) {
  const before = { passed, failed };
  try {
    const { suite } = (await import(`./suites/${name}.ts`)) as { suite: Suite };
    for await (const each of suite(resolve(dir))) {
      try {
        await each.run();
        passed++;
      } catch (error) {
        fail(`${name}: ${each.name}`, error);
      }
    }
  } catch (error) {
    fail(`${name}: reading its cases`, error);
  }
  console.log(`${name}: ${passed - before.passed} of ${passed + failed - before.passed - before.failed} cases hold`);
}

console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 || passed === 0 ? 1 : 0;

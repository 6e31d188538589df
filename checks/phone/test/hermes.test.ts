import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { ESLint, Linter } from 'eslint';
import { pickBy } from 'remeda';

const LACKED = [
  'map.getOrInsert(1, 2)',
  'map.getOrInsertComputed(1, make)',
  'Uint8Array.fromBase64(text)',
  'bytes.toBase64()',
  'buffer.transfer()',
  'buffer.resize(8)',
  'new ArrayBuffer(8, { maxByteLength: 16 })',
  'thing[Symbol.dispose]()',
  '{ using thing = open(); }',
  '/[a--b]/v',
  'new RegExp(text, "gv")',
  'list.toSorted()',
];

for (const file of ['packages/betfair/src/link.ts', 'apps/mobile/src/app/boot.ts']) {
  test(`what Hermes lacks is refused in ${file}`, async () => {
    const config = await new ESLint({ cwd: join(import.meta.dirname, '../../..') }).calculateConfigForFile(file);
    const rules = pickBy(config.rules, (_, name) => name.startsWith('no-restricted-'));
    const isRefused = (code) => new Linter().verify(code, { rules }).some(({ ruleId }) => ruleId in rules);
    assert.deepEqual([...LACKED, '/[a-b]/u.test(atob(text))'].filter(isRefused), LACKED);
  });
}

import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

const ROOT = join(import.meta.dirname, '../../..');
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
  'Buffer.from(text)',
  'process.env[name]',
  'const { EXPO_PUBLIC_URL } = process.env',
];
const LINES = [...LACKED, '/[a-b]/u.test(atob(text))', 'process.env.EXPO_PUBLIC_URL'];

for (const folder of ['packages/betfair/src', 'apps/mobile/src']) {
  test(`what a phone lacks is refused in ${folder}`, (t) => {
    const cwd = mkdtempSync(join(tmpdir(), 'greenbook-lint-'));
    t.after(() => rmSync(cwd, { recursive: true }));
    copyFileSync(join(ROOT, 'oxlint.config.ts'), join(cwd, 'oxlint.config.ts'));
    symlinkSync(join(ROOT, 'node_modules'), join(cwd, 'node_modules'));
    mkdirSync(join(cwd, folder), { recursive: true });
    writeFileSync(join(cwd, folder, 'sample.ts'), LINES.join(';\n'));

    const oxlint = join(ROOT, 'node_modules/oxlint/bin/oxlint');
    const { stdout } = spawnSync(process.execPath, [oxlint, '--format=json', folder], { cwd, encoding: 'utf8' });
    const refused = JSON.parse(stdout)
      .diagnostics.filter(({ code }) => code.includes('no-restricted-'))
      .map(({ labels }) => labels[0].span.line);
    assert.deepEqual(
      LINES.filter((_, index) => refused.includes(index + 1)),
      LACKED,
    );
  });
}

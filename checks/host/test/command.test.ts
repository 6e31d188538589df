import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { CHECKOUT } from '@greenbook/cli';
import { until } from './rig.ts';

test("the demo pairs the manual's script, lists and revokes it, and each bad start gets one line", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'greenbook-command-'));
  t.after(() => rm(folder, { recursive: true }));
  const write = (name, text) => writeFile(join(folder, name), text);
  // The command, with this folder in place of a web build.
  const command = JSON.stringify(join(CHECKOUT, 'apps/cli/src/command.ts'));
  await write(
    'main.mjs',
    `await (await import(${command})).runCommand({ dataDir: 'data', webBuild: async () => process.cwd() });`,
  );
  await write(
    'script.mjs',
    /```js\n(.*?)```/s.exec(await readFile(join(CHECKOUT, 'docs/maintainers/host-link.md'), 'utf8'))[1],
  );
  await write('filter.json', '\uFEFF{"sport": ["7"]}\r\n');
  // Below the ports that the system hands out, since a demo needs several in a row.
  const PORT = String(20_000 + 4 * (process.pid % 2500));
  const options = { cwd: folder, env: { PORT, NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE } };
  const node = (...args) =>
    new Promise((resolve) =>
      execFile(process.execPath, args, options, (error, out, err) => resolve(`${error?.code ?? 0} ${out}${err}`)),
    );
  const host = (...args) => node('main.mjs', 'host', ...args);

  const demo = spawn(process.execPath, ['main.mjs', 'host', '--demo'], options);
  t.after(() => demo.kill('SIGKILL'));
  let printed = '';
  for (const output of [demo.stdout, demo.stderr]) output.on('data', (text) => (printed += text));
  const refusals = await Promise.all([host(), host('--host', '0.0.0.0', '--demo'), host('--record', 'filter.json')]);
  assert.match(refusals[0], /^1 The host is not signed in.*\n$/);
  assert.match(refusals[1], /^1 .*only with TLS.*\n$/);
  assert.match(refusals[2], /^1 filter.json is not a filter.*"sport".*\n$/);

  await until(() => printed.includes('To pair'));
  const [, address, code] = /Address +(\S+)\n +Code +(\S+)/.exec(printed);
  assert.equal((await fetch(`${address}/health`)).status, 200);
  assert.equal(await node('script.mjs', address, code), '0 done\n');
  const [listed, pairing] = await Promise.all([host('devices', '--demo'), host('--demo', 'pair', '--read-only')]);
  assert.match(listed, /^0 +1 .*can bet +My script\n$/);
  assert.ok(pairing.includes(`watch only, within 10 minutes. Open or scan ${address}/#pair=`), pairing);
  assert.match(await host('revoke', '1', '--demo'), /^0 Device 1 is revoked/);
  demo.kill('SIGTERM');
  assert.deepEqual(await once(demo, 'exit'), [0, null]);
});

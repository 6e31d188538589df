import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startWebServer } from '../src/index.ts';

function greenbook(settings, ...args) {
  const env = { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...settings };
  return new Promise((resolve) => {
    const main = join(import.meta.dirname, '../src/main.ts');
    execFile(process.execPath, [main, ...args], { env }, (error, _stdout, stderr) => resolve([error?.code, stderr]));
  });
}

test('a port that is in use, or is no port, gets one line', async (t) => {
  const taken = createServer().listen(0, '127.0.0.1');
  t.after(() => taken.close());
  await once(taken, 'listening');
  const { port } = taken.address();
  const [inUse, invalid] = await Promise.all([greenbook({ PORT: String(port) }), greenbook({ PORT: '80a' })]);
  assert.deepEqual(inUse, [1, `Port ${port} is in use. Set PORT to choose another.\n`]);
  assert.match(invalid.join(), /^1,.*A port is a whole number from 1 to 65532\.\n$/);
});

test('an option before `server` is used or refused, never ignored', async (t) => {
  const taken = [1, 2].map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(taken.map((server) => once(server.unref(), 'listening')));
  const [PORT, asked] = taken.map((server) => String(server.address().port));
  const env = { PORT, DATA_DIR: await mkdtemp(join(tmpdir(), 'greenbook-')) };
  t.after(() => rm(env.DATA_DIR, { recursive: true }));
  assert.match((await greenbook(env, '--port', asked, 'server')).join(), new RegExp(`^1,Port ${asked} is in use`));
  assert.match((await greenbook(env, '--replay=day.json', 'server')).join(), /^1,.*--replay/);
});

test('the web build is served compressed, and only hashed files are cached', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'greenbook-web-'));
  const script = `index-${'a'.repeat(32)}.js`;
  await writeFile(join(folder, 'index.html'), 'page');
  await writeFile(join(folder, script), 'script');
  await writeFile(join(folder, `${script}.gz`), gzipSync('script'));
  const config = { exchange: 'e', stream: 's', backend: 'b' };
  const web = await startWebServer({ port: 0, folder, config });
  t.after(() => Promise.all([web.close(), rm(folder, { recursive: true })]));

  assert.deepEqual(await (await fetch(`${web.url}/config.json`)).json(), config);
  const page = await fetch(web.url);
  assert.equal(await page.text(), 'page');
  assert.partialDeepStrictEqual(Object.fromEntries(page.headers), {
    'cache-control': 'no-cache',
    'x-content-type-options': 'nosniff',
  });
  const { headers } = await fetch(`${web.url}/${script}`);
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.match(headers.get('cache-control'), /immutable/);
});

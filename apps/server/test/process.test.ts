import assert from 'node:assert/strict';
import { fork, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { EMPTY_SYNC_DOCUMENT as EMPTY, saveFilter } from '@greenbook/contract';
import { readConfig } from '../src/config.ts';
import { openEmbedded } from '../src/database/open-database.ts';
import { createScratchDatabase, spawnBackend } from '../src/testing/index.ts';
import { aFilter, POSTGRES, signedUp } from './backend.ts';
import { startMailServer } from './mail-server.ts';

async function start(t, env, through) {
  const backend = await spawnBackend(env, through);
  t.after(() => backend.stop('SIGKILL'));
  return backend;
}

/** Kills the backend with uploads in flight, and gives the ids of the filters that it had acknowledged. */
async function killWhileWriting(backend, user) {
  const acknowledged = [];
  const writer = async () => {
    for (;;) {
      const filter = aFilter();
      await user.sync(saveFilter(EMPTY, filter, 1));
      if (acknowledged.push(filter.id) === 20) await backend.stop('SIGKILL');
    }
  };
  await Promise.allSettled([writer(), writer(), writer()]);
  assert.ok(acknowledged.length >= 20);
  return acknowledged;
}

/** The signal comes between a request's head and its body, while another connection sits open and silent. */
async function stopDuringRequest(backend, { token }) {
  const silent = connect(new URL(backend.url).port, '127.0.0.1').on('error', () => undefined);
  await once(silent, 'connect');
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const upload = request(`${backend.url}/sync`, { method: 'POST', headers });
  await once(upload, 'continue');
  const stopped = backend.stop('SIGTERM');
  while ((await fetch(`${backend.url}/health`)).ok);
  const [reply] = await once(upload.end(JSON.stringify(EMPTY)), 'response');
  return { status: reply.resume().statusCode, exitCode: await stopped };
}

test('on PGlite, acknowledged writes and sessions survive a kill, and a clean stop finishes the request and mail in hand', async (t) => {
  const smtp = await startMailServer(t, { secure: true });
  const folder = mkdtempSync(join(tmpdir(), 'greenbook-'));
  writeFileSync(join(folder, 'mail.pem'), smtp.cert);
  const env = {
    DATA_DIR: join(folder, 'a folder whose path is far too long for a socket'.repeat(3)),
    NODE_EXTRA_CA_CERTS: join(folder, 'mail.pem'),
    SMTP_URL: smtp.url,
    PUBLIC_URL: 'https://a.example/',
  };
  const first = await start(t, env);
  await assert.rejects(openEmbedded(env.DATA_DIR), /is using the data folder/);
  const user = await signedUp(first.url);
  const acknowledged = await killWhileWriting(first, user);

  const second = await start(t, env);
  t.after(() => rmSync(folder, { recursive: true }));
  const { filters } = await user.sync(EMPTY, second.url);
  assert.deepEqual(
    acknowledged.filter((id) => !(id in filters)),
    [],
  );

  await user.send('/account/forgot-password', { email: user.email }, { to: second.url });
  assert.deepEqual(await stopDuringRequest(second, user), { status: 200, exitCode: 0 });
  assert.match(smtp.mails[0].body, new RegExp(`To: ${user.email}.*https://a.example/reset-password#\\w+`, 's'));
});

test('on PGlite, a kill while the database is first being made does not stop the next start', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'greenbook-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const first = fork(join(import.meta.dirname, 'killed-first-start.ts'), [folder]);
  assert.deepEqual(await once(first, 'exit'), [null, 'SIGKILL']);

  const second = await openEmbedded(folder);
  assert.deepEqual(await second.db.introspection.getTables(), []);
  await second.close();
});

const UNSHARE = ['unshare', '--map-root-user'];
const NO_NAMESPACES =
  spawnSync('unshare', ['--map-root-user', '--mount', '--pid', '--fork', 'true']).status !== 0 &&
  "needs Linux's unshare";

test('of backends that each have process id 1, only the first gets a folder; and with no mail server it prints no link', {
  skip: NO_NAMESPACES,
}, async (t) => {
  const env = {
    PATH: process.env.PATH,
    DATA_DIR: mkdtempSync(join(tmpdir(), 'greenbook-')),
    PUBLIC_URL: 'https://a.example',
  };
  const inContainer = [...UNSHARE, '--pid', '--kill-child'];
  const first = await start(t, env, inContainer);
  t.after(() => rmSync(env.DATA_DIR, { recursive: true, maxRetries: 5 }));
  await assert.rejects(start(t, env, inContainer), /Another backend is using the data folder/);

  const user = await signedUp(first.url);
  const { status, body } = await user.send('/account/forgot-password', { email: user.email });
  assert.deepEqual([status, body.code], [503, 'MAIL_NOT_SET_UP']);
  assert.doesNotMatch(first.output(), /reset-password#/);
});

test('on a full disk the backend says so, loses nothing, carries on when there is room, and can be stopped', {
  skip: NO_NAMESPACES,
  timeout: 120_000,
}, async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'greenbook-'));
  const onSmallDisk = [
    ...UNSHARE,
    '--mount',
    'sh',
    '-c',
    'mount -t tmpfs -o size=100m disk "$DATA_DIR" && exec "$@"',
    'sh',
  ];
  const backend = await start(t, { PATH: process.env.PATH, DATA_DIR: folder, LOG_LEVEL: 'warn' }, onSmallDisk);
  t.after(() => rmSync(folder, { recursive: true }));
  const filler = `/proc/${backend.pid}/root${folder}/filler`;
  const fill = () => assert.throws(() => writeFileSync(filler, Buffer.alloc(100e6)), { code: 'ENOSPC' });
  const user = await signedUp(backend.url);

  // The table is left room to grow, so it is the log that runs out, which is a panic.
  const large = (id) =>
    aFilter({ id, countries: Array.from({ length: 300 }, () => randomBytes(45).toString('base64')) });
  const ids = Array.from({ length: 40 }, () => randomUUID());
  const upload = (at) => ids.reduce((document, id) => saveFilter(document, large(id), at), EMPTY);
  let acknowledged = await user.sync(upload(1));
  fill();
  truncateSync(filler, statSync(filler).size - 15 * 2 ** 20);
  for (let at = 2; !backend.output().includes('xlogtemp'); at++) {
    assert.ok(at < 100, 'The log never ran out.');
    const { status, body } = await user.send('/sync', upload(at));
    if (status === 200) acknowledged = body;
    else assert.equal(body.code, 'SERVER_ERROR');
  }
  assert.equal((await user.send('/health')).status, 503);
  assert.match(backend.output(), /No space left on device/);

  rmSync(filler);
  assert.deepEqual(await user.sync(EMPTY), acknowledged);
  fill();
  assert.equal(await backend.stop('SIGTERM'), 0);
});

test('on PostgreSQL, what a killed copy acknowledged is on the other', {
  skip: !POSTGRES && 'set TEST_DATABASE_URL',
}, async (t) => {
  const database = await createScratchDatabase(POSTGRES);
  t.after(() => database.drop());
  const [first, second] = await Promise.all([1, 2].map(() => start(t, { DATABASE_URL: database.url })));
  const user = await signedUp(first.url);
  const acknowledged = await killWhileWriting(first, user);
  const { filters } = await user.sync(saveFilter(EMPTY, aFilter(), 1), second.url);
  assert.deepEqual(
    acknowledged.filter((id) => !(id in filters)),
    [],
  );
  assert.equal(await second.stop('SIGTERM'), 0);
});

test('a wrong setting is named without its value, and an empty one is unset', () => {
  assert.throws(
    () => readConfig({ DATABASE_URL: 'mysql://me:hunter2@db', AUTH_SECRET: 'hunter2', REQUESTS_PER_MINUTE: 'many' }),
    ({ message }) => /DATABASE_URL.*AUTH_SECRET.*REQUESTS_PER_MINUTE/.test(message) && !message.includes('hunter2'),
  );
  assert.equal(readConfig({ FOOTBALL_DATA_TOKEN: ' ' }).FOOTBALL_DATA_TOKEN, undefined);
  assert.equal(readConfig({ FOOTBALL_DATA_TOKEN: 'abc\r\n' }).FOOTBALL_DATA_TOKEN, 'abc');
});

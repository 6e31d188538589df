import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { EMPTY_SYNC_DOCUMENT as EMPTY, saveFilter } from '@greenbook/contract';
import { SMTPServer } from 'smtp-server';
import { readConfig } from '../src/config.ts';
import { openEmbedded } from '../src/database/open-database.ts';
import { createScratchDatabase, spawnBackend } from '../src/testing/index.ts';
import { aFilter, POSTGRES, signedUp } from './backend.ts';

async function start(t, env) {
  const backend = await spawnBackend(env);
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

async function startMailServer(t) {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, _session, done) => text(stream).then((mail) => done(void mails.push(mail))),
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => server.close());
  return { mails, url: `smtp://127.0.0.1:${listener.address().port}` };
}

test('on PGlite, acknowledged writes and sessions survive a kill, and a clean stop finishes the request and mail in hand', async (t) => {
  const smtp = await startMailServer(t);
  const env = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'greenbook-')),
    SMTP_URL: smtp.url,
    PUBLIC_URL: 'https://a.example/',
  };
  const first = await start(t, env);
  assert.throws(() => openEmbedded(env.DATA_DIR), /is using the data folder/);
  const user = await signedUp(first.url);
  const acknowledged = await killWhileWriting(first, user);

  const second = await start(t, env);
  t.after(() => rmSync(env.DATA_DIR, { recursive: true }));
  const { filters } = await user.sync(EMPTY, second.url);
  assert.deepEqual(
    acknowledged.filter((id) => !(id in filters)),
    [],
  );

  await user.send('/account/forgot-password', { email: user.email }, { to: second.url });
  assert.deepEqual(await stopDuringRequest(second, user), { status: 200, exitCode: 0 });
  assert.match(smtp.mails[0], new RegExp(`To: ${user.email}.*https://a.example/reset-password#\\w+`, 's'));
});

test('on PGlite, a kill while the database is first being made does not stop the next start', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'greenbook-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const first = fork(join(import.meta.dirname, 'killed-first-start.ts'), [folder]);
  assert.deepEqual(await once(first, 'exit'), [null, 'SIGKILL']);

  const second = openEmbedded(folder);
  assert.deepEqual(await second.db.introspection.getTables(), []);
  await second.close();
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

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { globSync, readFileSync, statSync } from 'node:fs';
import { get } from 'node:http';
import { get as getOverTls } from 'node:https';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { devicesIn, openDatabase } from '@greenbook/host';
import { generate } from 'selfsigned';
import { fakeNtfy } from '../programs.ts';
import { rig, until, WITH_STOP } from './rig.ts';

const command = (action, id = 'tap') => ({ type: 'command', id, expiresAt: Date.now() + 30_000, action });
const hello = (key) => ({ type: 'hello', version: 1, key });
const statusOf = async (request) => (await once(request, 'response'))[0].resume().statusCode;

test('an unpaired device, a wrong, reused or misplaced code and a revoked device can neither read nor bet', async (t) => {
  const { exchange, host, pair, device, connect, socket, back } = await rig(t);
  await host.start();
  const paired = await device();
  const code = host.newCode();
  const attempts = [
    command(back()),
    { type: 'call', id: 1, method: 'listSports', params: { query: {} } },
    hello(''),
    hello(code),
  ];
  for (const first of attempts) {
    const { say, heard, closed } = await socket();
    for (const frame of [first, command(back())]) say(frame);
    await closed;
    assert.deepEqual(
      heard.map(({ type, code }) => [type, code]),
      [['closing', 'NOT_PAIRED']],
    );
  }

  assert.equal((await pair('AAAA-AAAA-AAAA')).code, 'BAD_CODE');
  const both = await Promise.all([pair(` ${code.toLowerCase().replaceAll('-', ' ')} `), pair(code)]);
  assert.deepEqual(both.map((outcome) => outcome.code ?? 'paired').sort(), ['BAD_CODE', 'paired']);

  const idle = connect(paired.key);
  await until(() => idle.status === 'connected');
  assert.ok(host.devices.revoke(1));
  assert.notEqual((await paired.send(back())).status, 'sent');
  await until(() => paired.link.status === 'refused' && idle.status === 'refused');
  const again = connect(paired.key);
  await until(() => again.status === 'refused');
  assert.equal(again.host, undefined);
  assert.deepEqual(exchange.requests('placeOrders'), []);
});

test('a code runs out after ten minutes', async (t) => {
  const { host, pair } = await rig(t);
  await host.start();
  const madeAgo = (minutes) => devicesIn(openDatabase(host.folder), () => Date.now() - minutes * 60_000);
  assert.ok((await pair(madeAgo(9).newCode({ readOnly: false }))).key);
  assert.equal((await pair(madeAgo(10.1).newCode({ readOnly: false }))).code, 'BAD_CODE');
});

test('a foreign page gets no socket even with a key, and a foreign name gets no answer', async (t) => {
  const { host, socket } = await rig(t);
  await host.start({ publicUrl: 'https://trade.example', allowedOrigins: ['https://mine.example'] });
  const foreign = [
    'https://evil.example',
    'null',
    'http://127.0.0.1:1',
    'http://trade.example',
    'https://trade.example.evil.example',
  ];
  for (const origin of foreign) await assert.rejects(socket({ origin }), /403/, origin);
  // A name that a stranger has pointed at this machine.
  await assert.rejects(socket({ host: 'evil.example', origin: 'http://evil.example' }), /403/);
  assert.equal(await statusOf(get(`${host.url}/health`, { headers: { host: 'evil.example' } })), 403);

  assert.equal(await statusOf(get(`${host.url}/health`)), 200);
  await socket({ origin: host.url });
  await socket({ origin: 'https://mine.example' });
  await socket({ host: 'trade.example', origin: 'https://trade.example:443' });
});

test('any address but loopback needs TLS, which Node serves', async (t) => {
  const { host } = await rig(t);
  await assert.rejects(host.start({ host: '0.0.0.0' }), /only with TLS/);
  const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
  const { cert, private: key } = await generate(undefined, { keyType: 'ec', algorithm: 'sha256', extensions });
  const { url } = await host.start({ tls: { cert, key } });
  assert.equal(await statusOf(getOverTls(`${url}/health`, { ca: cert })), 200);
});

test('a read-only device sees everything and changes nothing', async (t) => {
  const { exchange, market, host, device, back } = await rig(t);
  await host.start();
  const [trader, watcher] = [await device(), await device(true)];
  await trader.send(back({}, 400));
  await until(() => watcher.engine.state().trading[market.marketId]?.unmatched[0]?.state === 'EXECUTABLE');
  for (const action of [back(), { type: 'cancel', scope: 'account' }, { type: 'setHalted', halted: true }]) {
    assert.equal((await watcher.send(action)).code, 'READ_ONLY');
  }
  await assert.rejects(watcher.link.call('setPolicy', { marketCap: 1 }), { code: 'READ_ONLY' });
  assert.equal(await watcher.catalogue.countMarkets({}), 1);
  assert.deepEqual(
    exchange.bets().map(({ sizeRemaining }) => sizeRemaining),
    [1000],
  );
});

test('bad, large and fast input is refused with its cause, and the host trades on', async (t) => {
  const { exchange, host, device, socket, back } = await rig(t);
  await host.start();
  const trader = await device();
  const greeted = async () => {
    const opened = await socket();
    opened.say(hello(trader.key));
    return opened;
  };

  const script = await greeted();
  script.say(command(back({ exit: WITH_STOP.exits })));
  await until(() => script.heard.some(({ type }) => type === 'result'));
  const misspelt = script.heard.find(({ type }) => type === 'result').result;
  assert.partialDeepStrictEqual(misspelt, { status: 'refused', code: 'BAD_COMMAND' });
  assert.match(misspelt.message, /exit/);
  await assert.rejects(trader.link.call('constructor', {}), { code: 'BAD_CALL' });
  await assert.rejects(trader.link.call('priceHistory', { marketId: '../sign-in', runner: '' }), /marketId/);
  await assert.rejects(trader.link.call('setPolicy', { stopSlippageTicks: 999 }), /stopSlippageTicks/);

  for (const text of ['{', 'null', '['.repeat(50_000) + ']'.repeat(50_000)]) {
    const { ws, heard, closed } = await greeted();
    ws.send(text);
    await closed;
    assert.equal(heard.at(-1).code, 'BAD_FRAME');
  }
  const large = await socket();
  large.ws.send(' '.repeat(200_000));
  await large.closed;
  assert.deepEqual(large.heard, []);
  const fast = await greeted();
  for (let sent = 0; sent < 20_000; sent++) fast.say({ type: 'ack' });
  await fast.closed;
  assert.equal(fast.heard.at(-1).code, 'TOO_FAST');
  await assert.rejects(async () => {
    for (let opened = 0; opened < 130; opened++) (await socket()).ws.terminate();
  }, /429/);

  assert.deepEqual(exchange.bets(), []);
  assert.equal((await trader.send(back())).status, 'sent');
});

test("the token is in no frame, log, alert or recording, no key or password is stored, and the files are the owner's", async (t) => {
  const { exchange, market, host, frames, device, back } = await rig(t);
  const ntfy = await fakeNtfy();
  t.after(ntfy.close);
  exchange.settings.password = 'marker-password';
  await host.signIn({ password: 'marker-password' });
  await host.start({ ntfy: { url: ntfy.topicUrl } });
  const trader = await device();
  await trader.send(back(WITH_STOP));
  await until(() => trader.engine.state().trading[market.marketId]?.protection === 'guarded');
  exchange.inject({ on: 'listEventTypes', error: 'SERVICE_BUSY', times: Infinity });
  await assert.rejects(trader.catalogue.listSports({}), { code: 'SERVICE_BUSY' });
  market.setPrices(0, 350, 355);
  await until(async () => (await ntfy.messages()).some(({ title }) => title.includes('Stop fired')));
  const tokens = exchange.tokens();
  exchange.expireSessions();
  await until(() => trader.link.host.exchange === 'signedOut');
  await host.stop();

  const files = globSync(join(host.folder, '**/*.*'));
  const contentOf = (file) => (file.endsWith('.gz') ? gunzipSync(readFileSync(file)) : readFileSync(file));
  const holders = (secret) => files.filter((file) => contentOf(file).includes(secret)).map((file) => basename(file));
  assert.ok(files.some((file) => file.endsWith(`${market.marketId}.jsonl`)));
  assert.deepEqual(tokens.flatMap(holders), ['sign-in.json']);
  assert.deepEqual([trader.key, 'marker-password'].flatMap(holders), []);
  const told = Buffer.concat([...frames, Buffer.from(JSON.stringify([host.log, await ntfy.messages()]))]);
  for (const secret of [...tokens, 'marker-password', 'host-key-1']) assert.ok(!told.includes(secret));
  for (const path of [host.folder, ...files]) assert.equal(statSync(path).mode & 0o077, 0, path);
});

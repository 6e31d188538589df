import assert from 'node:assert/strict';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';
import { after, test } from 'node:test';
import { connect } from 'node:tls';
import { createScriptedMarkets } from '@greenbook/simulator';
import WebSocket from 'ws';
import { startStandIn } from '../src/index.ts';

const exchange = await startStandIn({ source: createScriptedMarkets });
after(() => exchange.close());
for (let count = 0; count < 50; count++) exchange.source.add();

const session = exchange.issueToken();
const SUBSCRIBE = [
  { op: 'authentication', id: 1, appKey: 'key', session },
  { op: 'marketSubscription', id: 2 },
].map((request) => `${JSON.stringify(request)}\r\n`);
const CATALOGUE = { method: 'SportsAPING/v1.0/listMarketCatalogue', params: { filter: {}, maxResults: 50 } };

function post(body, headers = {}) {
  return fetch(`${exchange.url}/exchange/betting/json-rpc/v1`, {
    method: 'POST',
    body,
    headers: { 'X-Application': 'key', 'X-Authentication': session, ...headers },
  });
}

async function readImage(events) {
  for await (const [line] of events) {
    const message = JSON.parse(line);
    if (message.ct === 'SUB_IMAGE') return message.mc;
  }
}

test('replies are gzipped, and only a loopback page may read them', async () => {
  const reply = await post(JSON.stringify(CATALOGUE), { Origin: 'http://127.0.0.1:8400' });
  assert.equal(reply.headers.get('content-encoding'), 'gzip');
  assert.equal(reply.headers.get('access-control-allow-origin'), 'http://127.0.0.1:8400');
  assert.equal((await reply.json()).result.length, 50);
  const foreign = await post('{}', { Origin: 'https://127.0.0.1.example' });
  assert.equal(foreign.headers.get('access-control-allow-origin'), null);
  const [error] = await once(new WebSocket(exchange.streamUrl, { origin: 'https://site.example' }), 'error');
  assert.match(error.message, /401/);
});

test('a body past the limit is refused, and a dropped reply fails', async () => {
  assert.equal((await post('x'.repeat(1024 * 1024 + 1))).status, 413);
  exchange.inject({ drop: true });
  await assert.rejects(
    post(JSON.stringify(CATALOGUE)).then((reply) => reply.json()),
    TypeError,
  );
});

test('the stream is served over verified TLS and over a WebSocket', async () => {
  const socket = connect({ host: '127.0.0.1', port: exchange.streamPort, ca: exchange.certificate });
  for (const line of SUBSCRIBE) socket.write(line);
  const overTls = await readImage(on(createInterface(socket), 'line'));
  const webSocket = new WebSocket(exchange.streamUrl).on('open', () =>
    SUBSCRIBE.forEach((line) => webSocket.send(line)),
  );
  assert.deepEqual(await readImage(on(webSocket, 'message')), overTls);
  assert.equal(overTls.length, 50);
  exchange.stream.break();
  await Promise.all([once(socket, 'close'), once(webSocket, 'close')]);
});

test('moving the clock runs the timers that fall due, in order', async () => {
  const { clock } = exchange;
  const ran = [];
  clock.after(7_200_000, () => ran.push('too late'));
  clock.after(120_000, () => ran.push('second'));
  clock.after(60_000, () => clock.after(30_000, () => ran.push('first')));
  await clock.advance(3_600_000);
  assert.deepEqual(ran, ['first', 'second']);
});

test('a port in use is reported', async () => {
  const taken = startStandIn({ source: createScriptedMarkets, streamPort: exchange.streamPort });
  await assert.rejects(taken, { code: 'EADDRINUSE' });
});

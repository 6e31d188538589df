// The app's own link and socket adapter, over the socket library's own JavaScript, to a TLS server on loopback.
import { once } from 'node:events';
import { createServer as createPlainServer } from 'node:net';
import { createServer } from 'node:tls';
import { createPriceFeed, STREAM_HOST } from '@greenbook/betfair';
import { createScriptedMarkets } from '@greenbook/simulator';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { generate } from 'selfsigned';
import { createStandIn } from '../../standin/src/stand-in.ts';
import { linkTo } from '../src/app/exchange.ts';
import { systemClock } from '../src/platform/clock.ts';
import { streamSocket } from '../src/platform/socket';
import { namesHost, SET_UP_MS } from '../src/platform/socket-tls.ts';
import { network, optionsSeen, TcpSockets } from './fake-tcp-sockets.js';

const PATIENT = { timeout: 30_000 };
const cleanUps = [];
const authorities = {};

const certify = (name, options) =>
  generate([{ name: 'commonName', value: name }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: name }] }],
    ...options,
  });

beforeAll(async () => {
  NativeModules.TcpSockets = TcpSockets;
  for (const keyType of ['rsa', 'ec']) {
    const root = await certify(`Authority ${keyType}`, {
      keyType,
      extensions: [{ name: 'basicConstraints', cA: true }],
    });
    authorities[keyType] = { key: root.private, cert: root.cert };
    network.authorities.push(root.cert);
  }
});

afterEach(() => {
  jest.useRealTimers();
  for (const cleanUp of cleanUps.splice(0)) cleanUp();
});

async function listen(server) {
  const seen = { connections: 0, closed: 0 };
  server.on('connection', (socket) => {
    seen.connections++;
    socket.on('close', () => seen.closed++).on('error', () => undefined);
    cleanUps.push(() => socket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanUps.push(() => server.close());
  network.port = server.address().port;
  return seen;
}

/** Watches a market while the stream's address is answered under this certificate. */
async function watchThrough({ cert, private: key }) {
  const markets = createScriptedMarkets(systemClock);
  const { marketId } = markets.add({ offers: [{ back: [[300, 10_000]] }] });
  const exchange = await createStandIn({ clock: systemClock, source: markets });
  const received = [];
  const seen = await listen(
    createServer({ cert, key }, (socket) => {
      const connection = exchange.stream.accept({ send: (text) => socket.write(text), close: () => socket.end() });
      socket.on('error', () => undefined).setEncoding('utf8');
      socket.on('data', (text) => received.push(text) && connection.receive(text));
    }),
  );
  globalThis.fetch = exchange.fetch;
  const token = exchange.issueToken();
  const link = linkTo({}, { jurisdiction: 'international', appKey: 'key', token }, 200, () => undefined);
  cleanUps.unshift(() => link.close(), exchange.stop);
  const feed = createPriceFeed(link, await link.readAccount());
  feed.watch([marketId]);
  const pricesFrom = (source) => waitFor(() => expect(feed.freshness(marketId)?.source).toBe(source), PATIENT);
  return { link, received, seen, token, pricesFrom };
}

async function expectNothingSent(certificate, cause) {
  const { link, received, seen, pricesFrom } = await watchThrough(certificate);
  await waitFor(() => expect(seen.closed).toBeGreaterThan(0), PATIENT);
  await pricesFrom('poll');
  expect(received).toEqual([]);
  await waitFor(() => expect(link.streamStatus().fault?.code).toBe(cause), PATIENT);
}

test("the exchange's own certificate gets the token, and the app never loosens the checks", async () => {
  const { received, token, pricesFrom } = await watchThrough(await certify(STREAM_HOST, { ca: authorities.rsa }));
  await pricesFrom('stream');
  expect(received.join('')).toContain(token);
  expect(optionsSeen).not.toEqual([]);
  for (const options of optionsSeen)
    expect(options).toEqual({ host: STREAM_HOST, port: 443, connectTimeout: SET_UP_MS });
});

test('a trusted certificate for another host never receives the token, and the app polls', async () => {
  const cause = Platform.OS === 'android' ? 'CERTIFICATE_WRONG_HOST' : 'UNREACHABLE';
  await expectNothingSent(await certify(`${STREAM_HOST}.example.test`, { ca: authorities.rsa }), cause);
});

test('the right name from an unknown authority never receives the token', async () => {
  await expectNothingSent(await certify(STREAM_HOST, { keyType: 'ec' }), 'UNREACHABLE');
});

test('where Android cannot read the certificate the app polls, and iOS streams', async () => {
  const certificate = await certify(STREAM_HOST, { ca: authorities.ec, keyType: 'ec' });
  if (Platform.OS === 'android') await expectNothingSent(certificate, 'CERTIFICATE_UNREADABLE');
  else await (await watchThrough(certificate)).pricesFrom('stream');
});

test('a handshake that stalls is given up, and its socket is closed', async () => {
  const server = createPlainServer((socket) => socket.resume());
  await listen(server);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const opening = streamSocket(STREAM_HOST)({ onData() {}, onClose() {} });
  const [socket] = await once(server, 'connection');
  jest.advanceTimersByTime(SET_UP_MS);
  await expect(opening).rejects.toThrow('did not answer');
  await new Promise((closed) => socket.on('close', closed));
});

test('text arrives whole however it is cut, never through the slow decoder, and nothing is written after the end', async () => {
  const { cert, private: key } = await certify(STREAM_HOST, { ca: authorities.rsa });
  const server = createServer({ cert, key });
  await listen(server);
  const heard = { text: '', closes: 0, chunks: 0 };
  const accepted = once(server, 'secureConnection');
  const socket = await streamSocket(STREAM_HOST)({
    onData: (text) => Object.assign(heard, { text: heard.text + text, chunks: heard.chunks + 1 }),
    onClose: () => heard.closes++,
  });
  const [peer] = await accepted;
  const sent = '{"venue":"Gävle € 🏇"}\r\n';
  const decodings = jest.spyOn(Buffer, 'from');
  cleanUps.push(() => decodings.mockRestore());
  for (const [index, byte] of new TextEncoder().encode(sent).entries()) {
    peer.write(Uint8Array.of(byte));
    await waitFor(() => expect(heard.chunks).toBe(index + 1), { ...PATIENT, interval: 1 });
  }
  expect(heard.text).toBe(sent);
  expect(decodings.mock.calls.filter(([, encoding]) => encoding === 'base64')).toEqual([]);

  const ending = new Promise((resolve) => cleanUps.push(DeviceEventEmitter.addListener('end', resolve).remove));
  peer.end();
  await ending;
  socket.write('late');
  expect(heard.closes).toBe(1);
});

test('a wildcard names one whole first label, and nothing else', () => {
  const names = (commonName) => namesHost(commonName, 'stream-api.betfair.com');
  expect(['STREAM-API.betfair.com', '*.betfair.com'].filter(names)).toHaveLength(2);
  const others = [
    '',
    '*',
    '*.com',
    '*.*.com',
    'stream*.betfair.com',
    'betfair.com',
    'api.betfair.com',
    '*.betfair.com.test',
  ];
  expect(others.filter(names)).toEqual([]);
});

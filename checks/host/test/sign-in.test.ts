import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { askToSignIn } from '@greenbook/cli';
import { exchangeAt, loadSignIn, signInHost, signOutHost } from '@greenbook/host';
import { generate } from 'selfsigned';
import { DEMO_SIGN_IN, startOn } from '../test-host.ts';
import { rig, until } from './rig.ts';

const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }];
const certificateFor = (value) =>
  generate([{ name: 'commonName', value }], { keyType: 'ec', algorithm: 'sha256', extensions });

/** The stand-in behind TLS, with a certificate login that knows one client certificate. */
async function withCertificateLogin(t, exchange, folder) {
  const [own, client] = await Promise.all([certificateFor('exchange'), certificateFor('trader')]);
  const certificate = { cert: join(folder, 'client.crt'), key: join(folder, 'client.key') };
  await Promise.all([writeFile(certificate.cert, client.cert), writeFile(certificate.key, client.private)]);
  const options = { cert: own.cert, key: own.private, requestCert: true, rejectUnauthorized: false };
  const server = createServer(options, async (request, reply) => {
    const isLogin = request.url === '/api/certlogin';
    const known = request.socket.getPeerCertificate().fingerprint === new X509Certificate(client.cert).fingerprint;
    if (isLogin && !known) return reply.end('{"loginStatus":"CERT_AUTH_REQUIRED"}');
    const [path, header] = [isLogin ? '/api/login' : request.url, (name) => request.headers[name]];
    const { body } = await exchange.handle({ method: 'POST', path, header, body: await text(request) });
    const { token, status, error } = isLogin && JSON.parse(body);
    reply.end(isLogin ? JSON.stringify({ sessionToken: token || undefined, loginStatus: error || status }) : body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const url = `https://127.0.0.1:${server.address().port}`;
  return {
    certificate,
    address: { url, streamPort: exchange.streamPort, certificate: `${own.cert}\n${exchange.certificate}` },
  };
}

test('with a certificate and a remembered password the host signs in again by itself, and stops at a wrong password', async (t) => {
  const { exchange, host } = await rig(t);
  const { folder } = host;
  const { certificate, address } = await withCertificateLogin(t, exchange, folder);
  const betfair = exchangeAt(exchange.clock, address);
  await signInHost(betfair, folder, { ...DEMO_SIGN_IN, certificate });
  assert.equal((await loadSignIn(folder)).password, undefined);
  await signInHost(betfair, folder, { ...DEMO_SIGN_IN, certificate, rememberPassword: true });
  const running = await startOn(address, exchange.clock, (line) => host.log.push(line), { folder, port: 0 });
  host.running = running;
  const state = () => running.hosted.served.state();
  await until(() => state().engine.phase === 'ready');

  exchange.expireSessions();
  await until(() => host.log.some((line) => line.includes('back on Betfair')) && state().engine.phase === 'ready');
  assert.deepEqual(exchange.tokens(), [(await loadSignIn(folder)).token]);

  exchange.settings.password = 'changed';
  const logins = exchange.requests('login').length;
  await exchange.clock.advance(10_000);
  exchange.expireSessions();
  await until(() => host.log.some((line) => line.includes('INVALID_USERNAME_OR_PASSWORD')));
  for (let minute = 0; minute < 10; minute++) await exchange.clock.advance(60_000);
  assert.equal(exchange.requests('login').length, logins + 1);
  assert.equal(state().exchange, 'signedOut');

  assert.ok(await signOutHost(betfair, folder));
  assert.equal(await loadSignIn(folder), undefined);
});

test('the terminal asks for the two-step code, and neither shows nor stores the password', async (t) => {
  const { exchange, host } = await rig(t);
  Object.assign(exchange.settings, { password: 'p&ss word', twoStepCode: '123456' });
  const [input, output] = [new PassThrough(), new PassThrough()];
  let shown = '';
  output.on('data', (chunk) => (shown += chunk));
  // Each prompt ends the stream that it wrote to.
  output.end = () => output;
  const signingIn = askToSignIn(exchangeAt(exchange.clock, exchange), host.folder, {}, { input, output });
  const answers = { username: '', Password: 'p&ss word', 'App key': 'new-key', 'Where is': '', 'Two-step': '123 456' };
  for (const [question, answer] of Object.entries(answers)) {
    await until(() => shown.includes(question));
    input.write(`${answer}\r`);
  }
  await signingIn;
  assert.partialDeepStrictEqual(await loadSignIn(host.folder), { username: 'demo', appKey: 'new-key' });
  assert.ok(!(shown + (await readFile(join(host.folder, 'sign-in.json')))).includes('p&ss'));
});

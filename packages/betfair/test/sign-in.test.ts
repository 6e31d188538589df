import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { endpointsAt, endpointsFor, signIn } from '../src/index.ts';
import { rig } from './rig.ts';

const DEMO = { username: 'demo', password: 'demo' };

test('a password full of form syntax arrives exactly, and appears in no log or result', async (t) => {
  const password = 'a&b+c=d%e £';
  const { transport, standIn } = await rig(t, { password });
  const result = await signIn(transport, { username: ' demo ', password });
  assert.equal(result.status, 'signedIn');
  assert.ok(standIn.tokens().includes(result.token));
  const refusal = await signIn(transport, { username: 'demo', password: `${password} ` });
  assert.equal(refusal.code, 'INVALID_USERNAME_OR_PASSWORD');
  assert.doesNotMatch(JSON.stringify([standIn.requests(), result, refusal]), /a&b|a%26b/);
});

test('a two-step account is asked for its code, which may be typed with a space', async (t) => {
  const { transport } = await rig(t, { twoStepCode: '123456' });
  assert.equal((await signIn(transport, DEMO)).status, 'codeNeeded');
  assert.match((await signIn(transport, { ...DEMO, code: '000000' })).message, /two-step code/);
  assert.equal((await signIn(transport, { ...DEMO, code: '123 456' })).status, 'signedIn');
});

test('a wrong app key is refused at sign-in, though login accepts it, and leaves no session', async (t) => {
  const { transport, standIn } = await rig(t, { appKeys: ['key'] });
  const sessions = standIn.tokens().length;
  for (const appKey of ['other', '', 'two\nlines', 'clé']) {
    const result = await signIn({ ...transport, appKey }, DEMO);
    assert.equal(result.status, 'refused');
    assert.match(result.message, /app key/);
  }
  assert.equal(standIn.tokens().length, sessions);
  assert.equal((await signIn({ ...transport, appKey: ' key\n' }, DEMO)).status, 'signedIn');
});

test('each refusal reads as a sentence beside its code, and limited access is a refusal', async (t) => {
  const { transport, standIn } = await rig(t);
  for (const [status, error, words] of [
    ['LIMITED_ACCESS', 'KYC_SUSPEND', /cannot bet/],
    ['FAIL', 'SELF_EXCLUDED', /self-excluded/],
    ['FAIL', 'NOT_AUTHORIZED_FOR_DOMAIN_IT', /jurisdiction/],
    ['LOGIN_RESTRICTED', 'CHANGE_PASSWORD_REQUIRED', /new password/],
    ['FAIL', 'SOMETHING_NEW', /website/],
  ]) {
    standIn.settings.loginRefusal = { status, error };
    const result = await signIn(transport, DEMO);
    assert.deepEqual([result.status, result.code], ['refused', error]);
    assert.match(result.message, words);
  }
});

test('a sign-in that gets no usable answer says why', async (t) => {
  const { transport, standIn, clock } = await rig(t);
  for (const [fault, code] of [
    [{ drop: true }, 'NETWORK'],
    [{ status: 503 }, 'HTTP_503'],
    [{ body: '<html>Hotel Wi-Fi</html>' }, 'BAD_REPLY'],
    [{ body: '{"status":"SUCCESS","token":""}' }, 'BAD_REPLY'],
    [{ hold: true }, 'TIMEOUT'],
  ]) {
    standIn.inject({ on: 'login', ...fault });
    const result = signIn(transport, DEMO);
    await clock.advance(15_000);
    assert.equal((await result).code, code);
  }
});

test('a redirect is not followed, so it carries no password or token elsewhere', async (t) => {
  const { transport } = await rig(t);
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { location: '/elsewhere' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const endpoints = endpointsAt(`http://127.0.0.1:${server.address().port}`);
  assert.equal((await signIn({ ...transport, fetch, endpoints }, DEMO)).code, 'NETWORK');
  assert.deepEqual(paths, ['/api/login']);
});

test('each jurisdiction signs in at its own host', () => {
  assert.equal(endpointsFor('italy').identity, 'https://identitysso.betfair.it/api/');
  assert.equal(endpointsFor('italy').betting, 'https://api.betfair.com/exchange/betting/json-rpc/v1');
  assert.equal(endpointsFor('australia').identity, 'https://identitysso.betfair.com.au/api/');
  assert.equal(endpointsFor('newZealand').account, 'https://api.betfair.com.au/exchange/account/json-rpc/v1');
});

test('keepAlive holds a 20-minute session for hours, through a failure', async (t) => {
  const { link, clock, standIn, seen } = await rig(t, { countryCode: 'IT', jurisdiction: 'italy' });
  standIn.inject({ on: 'keepAlive', drop: true, times: 3 });
  await clock.advance(3 * 3_600_000);
  assert.equal((await link.readAccount()).stakeRules.minPayout, undefined);
  assert.equal(seen.expiries, 0);
});

test('an expired session is announced once, goes quiet, and carries on with a new token', async (t) => {
  const { link, clock, standIn, seen, markets, watch, trade, count } = await rig(t);
  const market = markets.add();
  const { feed } = await watch(market);
  const { place } = await trade();
  standIn.expireSessions();
  await clock.advance(0);
  const sent = count();
  await clock.advance(60_000);
  assert.deepEqual(await place(market, {}), [{ status: 'rejected', code: 'INVALID_SESSION_INFORMATION' }]);
  assert.deepEqual([seen.expiries, count()], [1, sent]);

  link.setToken(standIn.issueToken());
  await clock.advance(100);
  assert.equal(feed.freshness(market.marketId).source, 'stream');
  assert.ok(feed.freshness(market.marketId).staleAt > clock.now());
  assert.equal((await place(market, {}))[0].status, 'accepted');
});

test('signing out ends the session and all traffic', async (t) => {
  const { link, clock, standIn, markets, watch, trade, count, seen } = await rig(t, { currency: 'AUD', rate: 2 });
  await watch(markets.add());
  await trade();
  await link.signOut();
  const sent = count();
  await clock.advance(2 * 3_600_000);
  assert.deepEqual([standIn.tokens(), standIn.stream.connectionCount, count(), seen.expiries], [[], 0, sent, 0]);
});

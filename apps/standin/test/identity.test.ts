import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codes, limit, setUp } from './setup.ts';

const FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };

async function setUpLogin(settings?) {
  const world = await setUp(settings);
  const login = async (password, username = 'demo') =>
    (await world.post('/api/login', new URLSearchParams({ username, password }), FORM)).json();
  const identity = async (name, token) => (await world.post(`/api/${name}`, '', { 'X-Authentication': token })).json();
  return { ...world, login, identity };
}

test('a password with reserved characters is decoded exactly, and neither it nor the token is logged', async () => {
  const password = 'a&b+c=d%e £';
  const { login, post, exchange, connect, token } = await setUpLogin({ password });
  const reply = await login(password);
  assert.deepEqual(reply, { token: reply.token, product: 'live-key', status: 'SUCCESS', error: '' });
  const unencoded = await post('/api/login', `username=demo&password=${password}`, FORM);
  assert.equal((await unencoded.json()).error, 'INVALID_USERNAME_OR_PASSWORD');
  await connect();
  const log = JSON.stringify(exchange.requests());
  assert.match(log, /authentication/);
  for (const secret of [password, 'a%26b', reply.token, token]) assert.ok(!log.includes(secret));
});

test('a two-step account asks for its code, which follows the password', async () => {
  const { login } = await setUpLogin({ twoStepCode: '123456' });
  assert.partialDeepStrictEqual(await login('demo'), {
    status: 'LOGIN_RESTRICTED',
    error: 'STRONG_AUTH_CODE_REQUIRED',
  });
  assert.partialDeepStrictEqual(await login('demo000000'), { status: 'FAIL', token: '' });
  assert.equal((await login('demo123456', 'other')).status, 'FAIL');
  assert.equal((await login('demo123456')).status, 'SUCCESS');
});

test('the reply is HTML unless JSON is asked for', async () => {
  const { post } = await setUp();
  const reply = await post('/api/login', 'username=demo&password=demo', { ...FORM, Accept: '*/*' });
  assert.equal(reply.headers.get('content-type'), 'text/html');
});

test('only keepAlive extends a session, and logout ends it', async () => {
  const { clock, identity, refusal, token, login } = await setUpLogin({ countryCode: 'IT' });
  const kept = (await login('demo')).token;
  await clock.advance(19 * 60_000);
  assert.equal(await refusal('listEventTypes', { filter: {} }), undefined);
  assert.equal((await identity('keepAlive', kept)).status, 'SUCCESS');
  await clock.advance(60_000);
  assert.equal(await refusal('listEventTypes', { filter: {} }), 'INVALID_SESSION_INFORMATION');
  assert.equal((await identity('keepAlive', token)).error, 'NO_SESSION');
  assert.equal((await identity('logout', kept)).status, 'SUCCESS');
  assert.equal((await identity('keepAlive', kept)).error, 'NO_SESSION');
});

test('over 100 logins in a minute block logins for 20 minutes', async () => {
  const { login, clock } = await setUpLogin();
  for (let count = 0; count < 101; count++) assert.equal((await login('demo')).status, 'SUCCESS');
  assert.equal((await login('demo')).error, 'TEMPORARY_BAN_TOO_MANY_REQUESTS');
  await clock.advance(20 * 60_000);
  assert.equal((await login('demo')).status, 'SUCCESS');
});

test('a session with limited access cannot bet', async () => {
  const { login, call, marketId } = await setUpLogin({
    loginRefusal: { status: 'LIMITED_ACCESS', error: 'KYC_SUSPEND' },
  });
  const headers = { 'X-Authentication': (await login('demo')).token };
  const report = await call('placeOrders', { marketId, instructions: [limit('BACK', 3, 2)] }, { headers });
  assert.deepEqual(codes(report), ['FAILURE', 'INVALID_ACCOUNT_STATE', 'ERROR_IN_ORDER']);
});

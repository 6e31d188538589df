import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_SYNC_DOCUMENT as EMPTY, liveMatchSchema, MAX_SYNC_BYTES } from '@greenbook/contract';
import { caller, signedUp } from './backend.ts';

export const LIMITS = { REQUESTS_PER_MINUTE: '40', WEB_ORIGINS: 'https://app.example.com/, https://two.example.com' };

export function limitCases(backend) {
  test('with no token the scores are the sample, and say so', async () => {
    const { body, headers } = await caller(backend.a).send('/scores/today?tz=Europe/London');
    assert.equal(headers.get('x-scores-source'), 'sample');
    assert.ok(body.map((match) => liveMatchSchema.parse(match)).some(({ status }) => status === 'IN_PLAY'));
  });

  test('a body that is broken, too deep or too large is refused with its cause', async () => {
    const user = await signedUp(backend.a);
    const deep = '['.repeat(200_000) + ']'.repeat(200_000);
    for (const body of ['{"version":', 'null', deep, JSON.stringify({ ...EMPTY, version: 2 })]) {
      assert.equal((await user.send('/sync', body)).body.code, 'INVALID_INPUT');
    }
    assert.equal((await user.send('/sync', { ...EMPTY, pad: 'x'.repeat(MAX_SYNC_BYTES) })).body.code, 'TOO_LARGE');
    assert.equal((await user.send('/account/sign-in', { email: 'x'.repeat(5000) })).body.code, 'TOO_LARGE');
    const flood = Object.fromEntries(Array.from({ length: 501 }, (_, key) => [key, {}]));
    assert.equal((await user.send('/sync', { ...EMPTY, filters: flood })).body.message, 'Keep at most 500.');
    assert.equal((await user.send('/nowhere')).body.code, 'NOT_FOUND');
  });

  test('all copies spend one allowance for an address, and other addresses keep theirs', async () => {
    const hasty = caller(backend.a);
    const replies = await Promise.all(
      Array.from({ length: 60 }, (_, index) =>
        hasty.send('/scores/today', undefined, { to: index % 2 ? backend.a : backend.b }),
      ),
    );
    const refused = replies.filter(({ status }) => status === 429);
    assert.equal(refused.length, 20);
    assert.equal(refused[0].body.code, 'TOO_MANY_REQUESTS');
    assert.ok(Number(refused[0].headers.get('retry-after')) > 0);
    assert.equal((await caller(backend.a).send('/scores/today')).status, 200);
  });

  test('a caller has one allowance, whatever port its proxy writes after the address', async () => {
    for (const written of [
      (port) => `10.9.9.9:${port}`,
      (port) => `[2001:db8::1]:${port}`,
      (port) => `10.9.9.8:${port}, 127.0.0.1:${port}`,
      (port) => `_hidden${port}`,
    ]) {
      const replies = await Promise.all(
        Array.from({ length: 41 }, (_, port) =>
          caller(backend.a).send('/scores/today', undefined, { headers: { 'x-forwarded-for': written(5000 + port) } }),
        ),
      );
      assert.equal(replies.filter(({ status }) => status === 429).length, 1, written(5000));
    }
  });

  test('a password reset lifts the lock that wrong guesses put on signing in', async () => {
    const user = await signedUp(backend.a);
    const signIn = async (password) => (await user.send('/account/sign-in', { email: user.email, password })).status;
    await Promise.all(Array.from({ length: 10 }, () => signIn('not the one')));
    assert.equal(await signIn('not the one'), 429);
    await user.send('/account/forgot-password', { email: user.email });
    const [, token] = backend.mails.findLast(({ to }) => to === user.email).text.match(/#(\S+)/);
    const reset = (sent) => user.send('/account/reset-password', { token: sent, password: 'a fresh password' });
    for (const broken of [`${token}\0`, '\ud83d', '']) assert.equal((await reset(broken)).body.code, 'LINK_EXPIRED');
    await reset(token);
    assert.equal(await signIn('a fresh password'), 200);
  });

  test('one inbox gets ten reset mails at most, from however many addresses they are asked', async () => {
    const { email } = await signedUp(backend.a);
    const statuses = [];
    for (let tries = 0; tries < 11; tries++) {
      const typed = tries % 2 ? email.toUpperCase() : email;
      statuses.push(
        (await caller(tries % 2 ? backend.a : backend.b).send('/account/forgot-password', { email: typed })).status,
      );
    }
    assert.deepEqual(statuses, [...Array(10).fill(204), 429]);
    assert.equal(backend.mails.filter(({ to }) => to === email).length, 10);
  });

  test('only loopback and the listed origins may read replies in a browser', async () => {
    const allowed = async (origin) =>
      (await caller(backend.a).send('/health', undefined, { headers: { origin } })).headers.get(
        'access-control-allow-origin',
      );
    for (const origin of ['http://127.0.0.1:8400', 'https://app.example.com'])
      assert.equal(await allowed(origin), origin);
    for (const origin of ['https://other.example.com', 'http://localhost.example.com'])
      assert.equal(await allowed(origin), null);
  });

  if (!backend.postgres) return;

  test('health fails while the database is away, and the same copies recover when it is back', async () => {
    const user = await signedUp(backend.a);
    await backend.database.disconnect({ refuse: true });
    assert.equal((await user.send('/health')).status, 503);
    assert.equal((await user.send('/sync', EMPTY)).body.code, 'SERVER_ERROR');
    await backend.database.disconnect({ refuse: false });
    assert.deepEqual((await user.send('/health')).body, { status: 'ok' });
    assert.deepEqual(await user.sync(EMPTY, backend.b), EMPTY);
  });
}

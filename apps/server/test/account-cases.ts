import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_SYNC_DOCUMENT as EMPTY, editSettings, saveFilter } from '@greenbook/contract';
import pg from 'pg';
import { aFilter, caller, PASSWORD, signedUp } from './backend.ts';

export function accountCases(backend) {
  test('an account made on one copy signs in on the other, however the address is typed', async () => {
    const { email } = await signedUp(backend.a);
    const phone = caller(backend.b);
    const typed = ` ${email.toUpperCase()} `;
    const { body, headers } = await phone.send('/account/sign-in', { email: typed, password: PASSWORD });
    assert.equal(body.email, email);
    assert.equal(headers.get('set-cookie'), null);
    phone.token = body.token;
    assert.deepEqual(await phone.sync(EMPTY, backend.a), EMPTY);

    const again = await phone.send('/account/sign-up', { email: typed, password: PASSWORD });
    assert.deepEqual([again.status, again.body.field], [409, 'email']);
  });

  test('a double tap on sign-up makes one account and refuses the other clearly', async () => {
    const user = caller(backend.a);
    const body = { email: user.email, password: PASSWORD };
    const replies = await Promise.all([backend.a, backend.b].map((to) => user.send('/account/sign-up', body, { to })));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const user = await signedUp(backend.a);
    const wrong = await user.send('/account/sign-in', { email: user.email, password: 'not the one' });
    const unknown = await user.send('/account/sign-in', { email: 'nobody@example.com', password: 'not the one' });
    assert.equal(wrong.status, 403);
    assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body]);
  });

  test('a bad address or password is refused with a message for its field', async () => {
    const user = caller(backend.a);
    for (const [field, value] of [
      ['email', 'name@'],
      ['password', '1234567'],
      ['password', 'x'.repeat(129)],
      ['password', 5],
    ]) {
      const { status, body } = await user.send('/account/sign-up', {
        email: user.email,
        password: PASSWORD,
        [field]: value,
      });
      assert.deepEqual([status, body.field], [400, field]);
    }
  });

  test('signing out ends the session on every copy', async () => {
    const user = await signedUp(backend.a);
    await user.sync(EMPTY, backend.b);
    assert.equal((await user.send('/account/sign-out', {})).status, 204);
    assert.equal((await user.send('/sync', EMPTY, { to: backend.b })).body.code, 'SIGNED_OUT');
  });

  test('a reset link works once, signs every device out, and no secret reaches the log', async () => {
    const user = await signedUp(backend.a);
    const headers = { 'x-forwarded-host': 'elsewhere.example' };
    assert.equal((await user.send('/account/forgot-password', { email: user.email }, { headers })).status, 204);
    const [link] = backend.mails.find(({ to }) => to === user.email).text.match(/http\S+/);
    const [page, token] = link.split('#');
    assert.equal(page, `${backend.a}/reset-password`);
    assert.match((await user.send('/reset-password')).body, /Choose a new password/);

    const reset = () =>
      user.send('/account/reset-password', { token, password: 'a fresh password' }, { to: backend.b });
    assert.equal((await reset()).status, 204);
    assert.equal((await reset()).body.code, 'LINK_EXPIRED');
    assert.equal((await user.send('/sync', EMPTY)).status, 401);
    assert.equal((await user.send('/account/sign-in', { email: user.email, password: PASSWORD })).status, 403);
    assert.equal(
      (await user.send('/account/sign-in', { email: user.email, password: 'a fresh password' })).status,
      200,
    );

    const log = backend.logs.join('');
    assert.ok(backend.logs.some((line) => JSON.parse(line).req?.url === '/account/reset-password'));
    for (const secret of [PASSWORD, 'a fresh password', token, user.token, user.email])
      assert.ok(!log.includes(secret));
  });

  test("a reset ends the user's other links, and nobody else's", async () => {
    const [user, other] = await Promise.all([signedUp(backend.a), signedUp(backend.a)]);
    const tokens = [];
    for (const { email } of [user, user, other]) {
      await user.send('/account/forgot-password', { email });
      tokens.push(backend.mails.findLast(({ to }) => to === email).text.match(/#(\S+)/)[1]);
    }
    const [older, newer, others] = tokens;
    const reset = (token) => user.send('/account/reset-password', { token, password: 'a fresh password' });
    assert.equal((await reset(newer)).status, 204);
    assert.equal((await reset(older)).body.code, 'LINK_EXPIRED');
    assert.equal((await reset(others)).status, 204);
  });

  test('a reset for an unknown address looks the same and sends nothing', async () => {
    const user = caller(backend.a);
    assert.equal((await user.send('/account/forgot-password', { email: user.email })).status, 204);
    assert.ok(!backend.mails.some(({ to }) => to === user.email));
  });

  test('deleting an account needs its password, and leaves nothing for the next holder of the address', async () => {
    const user = await signedUp(backend.a);
    await user.sync(saveFilter(EMPTY, aFilter(), 1));
    assert.equal((await user.send('/account/delete', { password: '' })).status, 400);
    assert.equal((await user.send('/account/delete', { password: 'not the one' })).body.field, 'password');
    assert.equal((await user.send('/account/delete', { password: PASSWORD })).status, 204);
    assert.equal((await user.send('/sync', EMPTY, { to: backend.b })).status, 401);

    user.token = (await user.send('/account/sign-up', { email: user.email, password: PASSWORD })).body.token;
    assert.deepEqual(await user.sync(EMPTY), EMPTY);
  });

  if (!backend.postgres) return;

  test("a deleted account's address, settings and filters are in no table", async (t) => {
    const client = new pg.Client(backend.database.url);
    await client.connect();
    t.after(() => client.end());
    const user = await signedUp(backend.a);
    await user.sync(editSettings(saveFilter(EMPTY, aFilter({ name: 'Soon gone' }), 1), { marketCaps: { ZZZ: 1 } }, 1));
    const traces = async () => {
      const { rows } = await client.query("select schema_to_xml('public', false, false, '')::text as everything");
      return [user.email, 'Soon gone', 'ZZZ"'].map((trace) => rows[0].everything.includes(trace));
    };
    assert.deepEqual(await traces(), [true, true, true]);
    await user.send('/account/delete', { password: PASSWORD });
    assert.deepEqual(await traces(), [false, false, false]);
  });
}

import { acceptUpload, EMPTY_SYNC_DOCUMENT as EMPTY, editSettings } from '@greenbook/contract';
import { ManualClock, MemoryJournal } from '@greenbook/engine/testing';
import { BackendError } from '../../state/backend.ts';
import { Watched } from '../../state/watched.ts';
import { SyncAccount } from './sync-account.ts';

const SECOND = 1000;

/** A phone, and a backend whose token for each user is their address. */
async function setUp() {
  const clock = new ManualClock(0, () => new Promise((resolve) => setImmediate(resolve)));
  const copy = new Watched(EMPTY);
  const records = new MemoryJournal();
  const server = { documents: {}, syncedAt: [], fault: undefined, held: undefined };
  let token = null;
  const keychain = { read: async () => token, write: async (value) => void (token = value) };

  async function call(path, { body, token: user }) {
    if (path === '/account/delete') await server.onDelete?.();
    if (path !== '/sync') return { body: { token: body.email, email: body.email } };
    server.syncedAt.push(clock.now() / SECOND);
    if (server.fault) throw new BackendError({ code: server.fault, message: 'It failed.' });
    const reply = acceptUpload(server.documents[user] ?? EMPTY, body, clock.now());
    server.documents[user] = reply;
    await server.held;
    return { body: reply };
  }

  const phone = {
    clock,
    server,
    records,
    keychain,
    told: [],
    edit: (changes) => copy.set(editSettings(copy.get(), changes, clock.now())),
    refreshMs: () => copy.get().settings.refreshMs?.value,
    async signIn(email, way = 'sign-in', keep = false) {
      await phone.account.enter(way, { email, password: '' });
      await phone.account.choose(keep);
      await clock.advance(0);
    },
    async launch() {
      phone.account?.setConditions(false, false);
      phone.account = new SyncAccount({
        call,
        clock,
        records,
        copy: { get: copy.get, replace: (document) => copy.set(document), subscribe: copy.subscribe },
        token: keychain,
        tell: (message) => phone.told.push(message),
        warn: (message) => phone.told.push(message),
      });
      phone.account.setConditions(true, true);
      await phone.account.restore();
      await clock.advance(0);
    },
  };
  await phone.launch();
  await phone.signIn('ann');
  return phone;
}

test('a burst of edits goes as one request, and in the background nothing is sent but what is unsent', async () => {
  const { clock, server, edit, account } = await setUp();
  for (const refreshMs of [300, 400, 500]) edit({ refreshMs });
  await clock.advance(10 * SECOND);
  edit({ refreshMs: 600 });
  account.setConditions(true, false);
  await clock.advance(3600 * SECOND);
  expect(server.syncedAt).toEqual([0, 0.8, 10]);
  expect(server.documents.ann.settings.refreshMs.value).toBe(600);
});

test('a failed sync says so, backs off, and delivers the edit when the server is back', async () => {
  const { clock, server, edit, account } = await setUp();
  server.fault = 'UNREACHABLE';
  edit({ refreshMs: 300 });
  await clock.advance(20 * SECOND);
  expect(account.state.get().sync).toMatchObject({ unsent: true, fault: 'It failed.' });
  server.fault = undefined;
  await clock.advance(20 * SECOND);
  expect(server.syncedAt).toEqual([0, 0.8, 5.8, 15.8, 35.8]);
  expect(account.state.get().sync).toMatchObject({ unsent: false, fault: undefined });
});

test('an edit made offline goes after a restart, with no new sign-in', async () => {
  const phone = await setUp();
  phone.account.setConditions(false, true);
  phone.edit({ refreshMs: 300 });
  await phone.launch();
  expect(phone.server.documents.ann.settings.refreshMs.value).toBe(300);
});

test('the trader is told when another device changes a setting, and not of their own edits', async () => {
  const { clock, server, edit, told, refreshMs } = await setUp();
  edit({ refreshMs: 300 });
  await clock.advance(SECOND);
  expect(told).toEqual([]);
  server.documents.ann = editSettings(server.documents.ann, { refreshMs: 900 }, clock.now());
  await clock.advance(300 * SECOND);
  expect([refreshMs(), told.length]).toEqual([900, 1]);
});

test("one user's late reply and unsent edits never reach the next user, and wait for their owner", async () => {
  const { clock, server, edit, account, signIn, refreshMs } = await setUp();
  let release;
  server.held = new Promise((resolve) => (release = resolve));
  edit({ refreshMs: 300 });
  await clock.advance(SECOND);
  edit({ refreshMs: 400 });
  await account.signOut();
  await signIn('bob');
  release();
  await clock.advance(10 * SECOND);
  expect([refreshMs(), server.documents.bob]).toEqual([undefined, EMPTY]);

  await account.signOut();
  await signIn('ann');
  expect(server.documents.ann.settings.refreshMs.value).toBe(400);
});

test.each([
  ['sign-in', 'ann', 400],
  ['sign-in', 'cat', undefined],
  ['sign-up', 'robert', 900],
])("a deleted account's settings pass only to a new account: %s as %s", async (way, email, refreshMs) => {
  const { server, edit, account, signIn } = await setUp();
  edit({ refreshMs: 400 });
  await account.signOut();
  await signIn('bob');
  edit({ refreshMs: 900 });
  await account.remove('');
  await signIn(email, way);
  expect(server.documents[email].settings.refreshMs?.value).toBe(refreshMs);
});

test('a sign-out that the keychain refuses says so', async () => {
  const { account, keychain, told } = await setUp();
  keychain.write = () => Promise.reject(new Error());
  await account.signOut();
  expect(told).toEqual([expect.stringContaining('could not be erased')]);
});

test("a crash while users change leaves neither with the other's copy", async () => {
  const phone = await setUp();
  phone.edit({ refreshMs: 300 });
  await phone.account.signOut();
  const write = phone.records.write.bind(phone.records);
  phone.records.write = (writes) =>
    writes.some(([, value]) => value === 'bob') ? Promise.reject(new Error()) : write(writes);
  await phone.signIn('bob');
  expect(phone.told).toEqual([expect.stringContaining('not signed in')]);
  phone.edit({ trailingStop: true });
  await phone.launch();
  await phone.signIn('ann');
  expect(Object.keys(phone.server.documents.ann.settings)).toEqual(['refreshMs']);
});

test('a session that the server ended asks for a sign-in, keeps the edits and stops asking', async () => {
  const { clock, server, edit, account, refreshMs, told } = await setUp();
  server.fault = 'SIGNED_OUT';
  edit({ refreshMs: 300 });
  await clock.advance(3600 * SECOND);
  expect(account.state.get()).toEqual({ phase: 'signedOut', email: 'ann', ended: true });
  expect([refreshMs(), server.syncedAt.length]).toEqual([300, 2]);
  expect(told).toEqual([expect.stringContaining('signed out of sync')]);
});

test.each([
  ['a mistyped address', ({ account }) => account.signOut()],
  ['an account deleted on another device', ({ server, account }) => ((server.fault = 'SIGNED_OUT'), account.syncNow())],
])('after %s, a new account takes nothing from the device without a question', async (_, leave) => {
  const phone = await setUp();
  const { account, server, clock, refreshMs } = phone;
  phone.edit({ refreshMs: 300, marketCaps: { GBP: 5000 } });
  await leave(phone);
  server.fault = undefined;
  await account.enter('sign-up', { email: 'anne', password: '' });
  await clock.advance(60 * SECOND);
  expect(account.state.get()).toEqual({ phase: 'choosing', email: 'anne', owner: 'ann', isNew: true });
  expect([refreshMs(), server.documents.anne]).toEqual([300, undefined]);
  await account.signOut();
  expect(refreshMs()).toBe(300);

  await phone.signIn('anne', 'sign-in', true);
  expect([refreshMs(), server.documents.anne.marketCaps.GBP.value]).toEqual([300, 5000]);
});

test.each([
  ['SIGNED_OUT', 'signedOut', [expect.stringContaining('is deleted')]],
  [undefined, 'signedIn', []],
])(
  'a deletion whose reply is lost never reads as synced until the server says which: %s',
  async (then, phase, said) => {
    const { account, server, clock, told } = await setUp();
    server.fault = 'UNREACHABLE';
    server.onDelete = () => Promise.reject(new BackendError({ code: 'UNREACHABLE', message: 'No reply.' }));
    await expect(account.remove('')).rejects.toThrow('No reply.');
    expect(account.state.get().sync.fault).toBeDefined();
    server.fault = then;
    await clock.advance(60 * SECOND);
    expect([account.state.get().phase, told]).toEqual([phase, said]);
  },
);

test('a damaged copy that was set aside is named, and does not stop its owner signing in', async () => {
  const { account, edit, records, signIn, told, refreshMs, clock } = await setUp();
  edit({ refreshMs: 300 });
  await clock.advance(SECOND);
  await account.signOut();
  await signIn('bob');
  await records.write([['v1/parked/ann', '{"version":1,"sett']]);
  await account.signOut();
  await signIn('ann');
  expect([refreshMs(), told[0]]).toEqual([300, expect.stringContaining('damaged')]);
});

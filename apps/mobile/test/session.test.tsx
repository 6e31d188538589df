import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { databases } from 'expo-sqlite';
import { accountId } from '../src/platform/ids.ts';
import { toastShown } from '../src/state/toasts.ts';
import { signIn, startPhone, tap, tapPrice, type, windowOverlays } from './phone.tsx';

async function signedIn() {
  const phone = await startPhone();
  phone.market = phone.markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
  await phone.launch();
  await signIn();
  return phone;
}

test('a reinstall, which the keychain outlives, asks for a sign-in', async () => {
  const phone = await signedIn();
  await phone.kill();
  databases.clear();
  await phone.launch();
  expect(phone.app.session.desk?.mode).toBeUndefined();
  expect(screen.getByTestId('sign-in')).toBeVisible();
});

test('a sign-out holds, and says what is left, when the keychain will not delete', async () => {
  const phone = await signedIn();
  jest.spyOn(keychain, 'delete').mockImplementationOnce(() => {
    throw new Error('The keychain is locked.');
  });
  await act(() => phone.app.session.signOut());
  expect(screen.getByTestId('toast')).toHaveTextContent(/could not be erased/);
  expect(phone.exchange.tokens()).toEqual([]);
  await phone.kill();
  await phone.launch();
  expect(phone.app.session.desk?.mode).toBeUndefined();
});

test('an urgent toast from practice does not follow the trader to real money', async () => {
  const { app } = await signedIn();
  await act(() => app.session.setPracticeMode(true));
  await act(async () => app.store.dispatch(toastShown({ tone: 'bad', message: 'Still open.', urgent: true })));
  await act(() => app.session.setPracticeMode(false));
  expect(app.store.getState().toasts.waiting).toEqual([]);
});

test('the renewed sign-in leaves the password picker clear, and the slip is as it was afterwards', async () => {
  const phone = await signedIn();
  await tap(`market-row-${phone.market.marketId}`);
  await tapPrice('grid-101-back-0');
  await type('slip-stake', '7');
  phone.exchange.expireSessions();
  await screen.findByTestId('session-expired');
  expect(windowOverlays()).toBe(0);
  expect(screen.getByTestId('sign-in-username')).toHaveDisplayValue('demo');
  await type('sign-in-password', 'demo');
  await tap('sign-in-submit');
  await waitFor(() => expect(screen.queryByTestId('sign-in')).not.toBeOnTheScreen());
  expect(screen.getByTestId('slip-stake')).toHaveDisplayValue('7');
});

test('a cancel that an expired session refuses is said over the sign-in, and until it is dismissed', async () => {
  const phone = await signedIn();
  await tap(`market-row-${phone.market.marketId}`);
  await tapPrice('grid-101-lay-0');
  await type('slip-price', '2');
  await tap('slip-confirm');
  await waitFor(() => expect(phone.app.store.getState().trading.funds.exposure).toBe(200));
  phone.exchange.expireSessions();
  await tap('cancel-all');
  await screen.findByTestId('session-expired');
  await waitFor(() => expect(screen.getAllByTestId('toast').at(-1)).toHaveTextContent(/Not cancelled.*session/));
  expect(phone.app.store.getState().toasts.waiting).toMatchObject([{ urgent: true }]);
});

test("practice's daily loss limit is offered on going live with none", async () => {
  const { app } = await signedIn();
  const limit = () => app.store.getState().trading.lossLimit.limit;
  await act(() => app.session.setPracticeMode(true));
  await waitFor(() => expect(app.store.getState().trading.phase).toBe('ready'));
  await act(() => app.session.desk.send({ type: 'setLossLimit', limit: 2000 }));
  await waitFor(() => expect(app.store.getState().device.practiceLossLimit).toBe(2000));
  await act(() => app.session.setPracticeMode(false));
  await screen.findByText(/Set it at £20\.00 here too/);
  expect(limit()).toBeUndefined();
  await fireEvent.press(screen.getByText('Set the limit'));
  await waitFor(() => expect([app.session.desk.mode, limit()]).toEqual(['live', 2000]));
});

test('deleting the sync account leaves the password picker clear', async () => {
  process.env.EXPO_PUBLIC_BACKEND_URL = 'https://backend.test';
  await signedIn().finally(() => delete process.env.EXPO_PUBLIC_BACKEND_URL);
  const exchange = globalThis.fetch;
  const reply = { ok: true, headers: new Headers(), json: async () => ({ token: 't', email: 'ann@example.com' }) };
  globalThis.fetch = async (url, init) => (url.endsWith('/account/sign-in') ? reply : exchange(url, init));
  for (const id of ['open-settings', 'open-account']) await tap(id);
  await type('account-email', 'ann@example.com');
  await type('account-password', 'password1');
  for (const id of ['account-submit', 'account-delete']) await tap(id);
  await screen.findByTestId('delete-password');
  expect(windowOverlays()).toBe(0);
});

test("the username and the e-mail address are one account, which keeps the old release's records of both", async () => {
  const phone = await startPhone();
  await phone.launch();
  const { session, storage } = phone.app;
  const journalOf = async (name) => storage.store(`journal:live:${await accountId('international', name)}`);
  const signInAs = (username) =>
    act(() => session.signIn({ username, password: 'demo', appKey: 'phone-key', jurisdiction: 'international' }));
  const engineState = () => session.desk.engine.state();
  const { marketId } = phone.markets.add();
  const rule = {
    id: 'r',
    marketId,
    type: 'priceAlert',
    runner: { selectionId: 101, handicap: 0 },
    direction: 'atOrAbove',
    price: 900,
    status: 'armed',
  };
  const asOldRelease = async (name, limit, ...records) =>
    (await journalOf(name)).write([
      ['version', '1'],
      ['limit:daily', JSON.stringify({ id: 'daily', limit })],
      ...records,
    ]);
  await asOldRelease('demo', 5000);
  await asOldRelease('demo@example.com', 2000, ['rule:r', JSON.stringify(rule)]);

  await signInAs('demo');
  await waitFor(() => expect(engineState().lossLimit.limit).toBe(5000));
  await signInAs('demo@example.com');
  await waitFor(() => expect(engineState().lossLimit.limit).toBe(2000));
  await waitFor(() => expect(engineState().trading[marketId]?.rules).toMatchObject([{ price: 900 }]));
  expect((await (await journalOf('demo@example.com')).load()).size).toBe(0);

  const { id } = session.desk;
  await signInAs('demo');
  phone.exchange.inject({ on: 'getDeveloperAppKeys', error: 'UNEXPECTED_ERROR' });
  await signInAs('demo@example.com');
  expect(session.desk.id).toBe(id);
});

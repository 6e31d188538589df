import { act, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { databases } from 'expo-sqlite';
import { toastShown } from '../src/state/toasts.ts';
import { signIn, startPhone, tap, type, windowOverlays } from './phone.tsx';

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
  await tap('grid-101-back-0');
  await type('slip-stake', '7');
  phone.exchange.expireSessions();
  await screen.findByTestId('session-expired');
  expect(windowOverlays()).toBe(0);
  await type('sign-in-username', 'demo');
  await type('sign-in-password', 'demo');
  await tap('sign-in-submit');
  await waitFor(() => expect(screen.queryByTestId('sign-in')).not.toBeOnTheScreen());
  expect(screen.getByTestId('slip-stake')).toHaveDisplayValue('7');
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

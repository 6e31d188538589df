import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules, TurboModuleRegistry } from 'react-native';
import { back, signIn, startPhone, tap } from './phone.tsx';

test('with no socket or notification module, the app polls, trades and alerts in-app', async () => {
  expect(NativeModules.TcpSockets).toBeUndefined();
  expect(TurboModuleRegistry.get('NotifeeApiModule')).toBeNull();
  const phone = await startPhone();
  const market = phone.markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
  await phone.launch();
  await signIn();

  await back(market, '10');
  await waitFor(() => expect(screen.getByTestId('profit-101')).toHaveTextContent(/\+£20\.00/));
  expect(await screen.findByTestId('toast')).toHaveTextContent(/matched/i);
  expect(phone.exchange.requests('listMarketBook').length).toBeGreaterThan(0);
  expect(phone.exchange.stream.connectionCount).toBe(0);
  expect(new Set(phone.traffic.map(({ url }) => new URL(url).origin))).toEqual(
    new Set(['https://identitysso.betfair.com', 'https://api.betfair.com']),
  );

  // The session is in the keychain, so a relaunch needs no password.
  await phone.kill();
  await phone.launch();
  await waitFor(() => expect(screen.getByTestId('exposure')).toHaveTextContent('£10.00'));
  await tap('open-settings');
  await tap('sign-out');
  await screen.findByTestId('sign-in-submit');
  await waitFor(() => expect(phone.exchange.tokens()).toEqual([]));
});

import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { played } from 'expo-audio';
import { isAwake } from 'expo-keep-awake';
import { keychain } from 'expo-secure-store';
import { disk, dump } from 'expo-sqlite';
import { Linking, Platform, TurboModuleRegistry } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { shareFile } from '../src/platform/share-file';
import { deviceChanged } from '../src/state/device.ts';
import { settingsEdited } from '../src/state/synced.ts';
import { back, signIn, startPhone, tap } from './phone.tsx';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('../src/platform/share-file', () => ({ shareFile: jest.fn(async () => {}) }));
// A screen that can be made to crash.
jest.mock('../src/features/recent/recent-screen.tsx', () => ({
  RecentScreen() {
    throw new Error('A planted crash');
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  const findModule = TurboModuleRegistry.get;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'NotifeeApiModule' ? {} : findModule(name)));
});
afterEach(() => jest.restoreAllMocks());

const shown = () => notifee.displayNotification.mock.calls.map(([notice]) => notice);

/** Backs 10 at 3.0 with a stop 3 ticks away. */
async function armed(settings) {
  const phone = await startPhone(settings);
  const market = phone.markets.add({ offers: [{ back: [[300, 10_000]], lay: [[305, 10_000]] }] });
  await phone.launch();
  await signIn(settings?.password);
  await back(market, '10', 3);
  await waitFor(() => expect(screen.getByTestId('market-protection')).toHaveTextContent(/Guarded/));
  return { ...phone, market, store: phone.app.store };
}

test('an armed stop keeps the app running where it can, says so where it cannot, and is summed up on return', async () => {
  const { exchange, market, setAppState, kill } = await armed();
  expect(isAwake()).toBe(true);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  expect(notifee.createTriggerNotification.mock.lastCall[0].title).toBe('Your stops are not running');
  const android = Platform.OS === 'android';
  expect(shown().some((notice) => notice.android.asForegroundService)).toBe(android);

  await setAppState('background');
  await act(async () => market.setPrices(0, 320, 325));
  await waitFor(() => expect(exchange.bets().map(({ side }) => side)).toEqual(['BACK', 'LAY']));
  await waitFor(() => expect(isAwake()).toBe(false));
  await waitFor(() => expect(notifee.stopForegroundService).toHaveBeenCalledTimes(android ? 1 : 0));

  const titles = shown().map(({ title }) => title);
  expect(titles.includes('Your stops are not running')).toBe(!android);
  expect(titles.filter((title) => /stop.*fired/i.test(title))).toHaveLength(1);
  expect(JSON.stringify(shown().map(({ title, body }) => [title, body]))).not.toMatch(/£|\d\.\d\d/);

  await setAppState('active');
  await waitFor(() => expect(screen.getByTestId('toast')).toHaveTextContent(/While you were away: 1 stop fired/));
  expect(NetInfo.refresh).toHaveBeenCalled();

  // Stopping a service that is not running can crash the app.
  await kill();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(android ? 1 : 0);
});

test('the summary counts what happened even if the return is quicker than the disk', async () => {
  const { market, store, setAppState } = await armed();
  const freeing = Promise.withResolvers();
  disk.free = freeing.promise;
  try {
    await setAppState('background');
    await act(async () => market.close([0]));
    await waitFor(() => expect(store.getState().trading.alerts[0].kind).toBe('settled'));
    await setAppState('active');
    await waitFor(() => expect(store.getState().trading.phase).toBe('ready'));
  } finally {
    await act(async () => freeing.resolve());
  }
  expect(screen.getByTestId('toast')).toHaveTextContent(/While you were away: 1 market closed/);
});

test('a warning leaves the screen and the tray once it is over, and a notification opens its market', async () => {
  const { market, store, setAppState } = await armed();
  const waiting = () => store.getState().toasts.waiting.map(({ message }) => message);
  await act(async () => store.dispatch(settingsEdited({ stopAlertAfterWaitingMs: 1000 })));
  await tap('back');
  await setAppState('background');
  await act(async () => market.setPrices(0, 200, 1000));
  await waitFor(() => expect(waiting()).toEqual([expect.stringMatching(/Stop is waiting/)]));
  const notice = shown().find(({ title }) => title === 'Stop is waiting');

  await act(async () => market.setPrices(0, 300, 305));
  await waitFor(() => expect(waiting()).toEqual([]));
  expect(notifee.cancelNotification).toHaveBeenCalledWith(notice.id);

  const [hear] = notifee.onForegroundEvent.mock.lastCall;
  await act(async () => hear({ type: EventType.PRESS, detail: { notification: notice } }));
  await screen.findByTestId('market-protection');
});

test('a matched bet and a goal each make a sound, until sounds are switched off', async () => {
  played.length = 0;
  const { market, store } = await armed();
  await waitFor(() => expect(played).toHaveLength(1));
  await act(async () => market.goal());
  await waitFor(() => expect(played).toHaveLength(2));
  await act(async () => store.dispatch(deviceChanged({ sounds: false })));
  await act(async () => market.removeRunner(2));
  await waitFor(() => expect(screen.getByTestId('toast')).toHaveTextContent(/Non-runner/));
  expect(played).toHaveLength(2);
});

test('refused notifications and a refused service are both told to the trader', async () => {
  let authorizationStatus = 0;
  notifee.getNotificationSettings.mockImplementation(async () => ({ authorizationStatus }));
  notifee.displayNotification.mockImplementation(async ({ android }) => {
    if (android.asForegroundService) throw new Error('Not allowed');
  });
  const { setAppState } = await armed();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Notifications are off/);
  await tap('back');
  await tap('open-alerts');
  await fireEvent.press(await screen.findByText('Turn on'));
  expect(Linking.openSettings).toHaveBeenCalled();

  authorizationStatus = 1;
  await setAppState('background');
  await waitFor(() => expect(shown().map(({ title }) => title)).toContain('Your stops are not running'));
  notifee.displayNotification.mockImplementation(async () => {});
  await setAppState('active');
  await waitFor(() => expect(screen.queryByTestId('notifications-off')).toBeNull());
});

test('a screen that crashes shows a way out, and the stop still fires', async () => {
  const { exchange, market } = await armed();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await tap('back');
  await tap('tab-recent');
  await screen.findByTestId('crashed');

  await act(async () => market.setPrices(0, 320, 325));
  await waitFor(() => expect(exchange.bets().map(({ side }) => side)).toEqual(['BACK', 'LAY']));
  await tap('tab-markets');
  await screen.findByTestId(`market-row-${market.marketId}`);
});

test('the password and the token reach no state, journal, log or backend', async () => {
  process.env.EXPO_PUBLIC_BACKEND_URL = 'https://backend.test';
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  const password = 'marker-password-7f3a';
  const { exchange, traffic, store } = await armed({ password });
  await tap('back');
  await tap('tab-scores');
  const toBackend = () => traffic.filter(({ url }) => url.startsWith('https://backend.test'));
  await waitFor(() => expect(toBackend()).not.toEqual([]));
  delete process.env.EXPO_PUBLIC_BACKEND_URL;

  for (const id of ['open-settings', 'open-set-up', 'set-up-share']) await tap(id);
  const [, , report] = shareFile.mock.lastCall;
  expect(report).toMatch(/PASS Sign-in.*PASS Reads.*PASS Notifications/s);
  expect(report.includes('FAIL Battery')).toBe(Platform.OS === 'android');
  expect(report).not.toMatch(/phone-key|demo|£|990\.00/i);

  const [token] = exchange.tokens();
  expect(dump()).toContain(exchange.bets()[0].betId);
  const places = {
    state: JSON.stringify(store.getState()),
    storage: dump(),
    logs: JSON.stringify(logs.map(({ mock }) => mock.calls)),
    report,
    notifications: JSON.stringify(shown()),
    elsewhere: JSON.stringify(traffic.filter(({ url }) => !new URL(url).hostname.endsWith('.betfair.com'))),
  };
  expect(
    Object.keys(places).filter((place) => [password, token].some((secret) => places[place].includes(secret))),
  ).toEqual([]);
  expect([...keychain.values()].join()).toContain(token);
  expect([...keychain.values()].join()).not.toContain(password);
});

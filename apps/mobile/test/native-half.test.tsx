// The libraries' own JavaScript, over models of what their native halves do.
import { ManualClock } from '@greenbook/engine/testing';
import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry, View } from 'react-native';
// A phone runs these sources, where Jest would take the build.
import { GestureHandlerRootView, State } from 'react-native-gesture-handler/src';
import Swipeable from 'react-native-gesture-handler/src/components/ReanimatedSwipeable';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import notifee from 'react-native-notify-kit';
import { deadMansWarning, WARN_AFTER_MS } from '../src/features/protection/dead-man.ts';
import { onNetworkChange, watchedFetch } from '../src/platform/network';
import { openNotifier } from '../src/platform/notifier';
import { devicePower } from '../src/platform/power.ts';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('../src/platform/power.ts', () => ({ devicePower: { keepProcessorAwake: jest.fn() } }));
// Each of the row's markers measures as the left edge, which makes its action as wide as the row.
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  __esModule: true,
  measure: () => ({ pageX: 0 }),
}));
jest.mock('react-native-gesture-handler/src/v3/hooks/gestures', () => {
  const gestures = jest.requireActual('react-native-gesture-handler/src/v3/hooks/gestures');
  const pan = gestures.usePanGesture;
  return { ...gestures, usePanGesture: (config) => pan({ ...config, testID: 'swipe' }) };
});

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

function notifier() {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  return openNotifier();
}

test("Android's processor stays awake exactly while the service runs", async () => {
  const { service } = notifier();
  expect(service !== undefined).toBe(Platform.OS === 'android');
  if (!service) return;
  notifee.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
  await expect(service.start('Watching')).rejects.toThrow();
  await service.start('Watching');
  await service.stop();
  expect(devicePower.keepProcessorAwake.mock.calls).toEqual([[true], [false]]);
});

test('only an urgent notice breaks through a Focus mode', async () => {
  for (const urgent of [true, false]) await notifier().show({ id: 'a', title: 'A', urgent });
  expect(notifee.displayNotification.mock.calls.map(([{ ios }]) => ios.interruptionLevel)).toEqual([
    'timeSensitive',
    'active',
  ]);
});

test("the dead man's warning fires once the app is frozen, and never while it runs or with nothing armed", async () => {
  const settle = () => new Promise((resolve) => setImmediate(resolve));
  const [system, app] = [new ManualClock(Date.now(), settle), new ManualClock(0, settle)];
  jest.spyOn(Date, 'now').mockImplementation(() => system.now());
  const tray = new Set();
  let unschedule;
  notifee.createTriggerNotification.mockImplementation(async ({ id }, { timestamp }) => {
    unschedule?.();
    unschedule = system.after(timestamp - system.now(), () => tray.add(id));
  });
  notifee.cancelDisplayedNotification.mockImplementation(async (id) => tray.delete(id));
  notifee.cancelNotification.mockImplementation(async (id) => void (unschedule?.(), tray.delete(id)));
  async function runFor(seconds) {
    for (let second = 0; second < seconds; second++) {
      await app.advance(1000);
      await system.advance(1000);
      if (second >= 10) expect(tray.size).toBe(0);
    }
  }
  const start = () => deadMansWarning(notifier(), app, { id: 'gone', title: 'Gone', urgent: true });

  const setArmed = start();
  setArmed(true);
  await runFor(120);
  await system.advance(WARN_AFTER_MS);
  expect([...tray]).toEqual(['gone']);
  await runFor(60);
  setArmed(true);
  setArmed(false);
  await runFor(60);

  // One left by a run that was killed.
  await notifier().schedule({ id: 'gone', title: 'Gone', urgent: true }, WARN_AFTER_MS);
  start();
  await runFor(60);
});

test('a request that gets through ends "offline", though the system repeats it', async () => {
  const heard = [];
  const stop = onNetworkChange((online) => heard.push(online));
  const [systemSays] = NetInfo.addEventListener.mock.calls.at(-1);
  globalThis.fetch = jest.fn(async () => ({}));
  const sentBefore = watchedFetch('https://exchange.test');
  systemSays({ isConnected: false });
  await sentBefore;
  expect(heard).toEqual([false]);
  await watchedFetch('https://exchange.test');
  systemSays({ isConnected: false });
  expect(heard).toEqual([false, true]);
  globalThis.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await expect(watchedFetch('https://exchange.test')).rejects.toThrow();
  expect(heard).toEqual([false, true, false]);
  stop();
});

test.each([
  ['taken over by the system, as by Back', State.CANCELLED, 0],
  ['released', State.END, 1],
])("a row's swipe that is %s", async (_, state, openings) => {
  const onOpen = jest.fn();
  const view = await render(
    <GestureHandlerRootView>
      <Swipeable rightThreshold={72} renderRightActions={() => <View />} onSwipeableWillOpen={onOpen}>
        <View />
      </Swipeable>
    </GestureHandlerRootView>,
  );
  const [row] = view.container.queryAll(({ props }) => props.onLayout !== undefined);
  await act(async () => row.props.onLayout({ nativeEvent: { layout: { width: 390 } } }));
  const far = { translationX: -200, velocityX: -900 };
  const steps = [{ state: State.BEGAN }, { state: State.ACTIVE }, { state: State.ACTIVE, ...far }, { state, ...far }];
  await act(async () => {
    fireGestureHandler(getByGestureTestId('swipe'), steps);
    await new Promise((resolve) => setTimeout(resolve));
  });
  expect(onOpen).toHaveBeenCalledTimes(openings);
});

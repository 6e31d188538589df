import { act, fireEvent, screen } from '@testing-library/react-native';
import { touchClock } from '../src/platform/touches.ts';
import { selectToast, toastDismissed, toastShown } from '../src/state/toasts.ts';
import { touchRule } from '../src/ui/touch-region.tsx';
import { SETTLE_MS } from '../src/ui/touch-rule.ts';
import { signIn, startPhone } from './phone.tsx';

test('a touch on the header is lost to a toast that leaves under it only if that toast could be tapped', async () => {
  const phone = await startPhone();
  await phone.launch();
  await signIn();
  const { store } = phone.app;
  async function opensSettings(tone) {
    await act(async () => store.dispatch(toastShown({ tone, message: 'Some news.' })));
    await act(() => new Promise((resolve) => setTimeout(resolve, SETTLE_MS + 50)));
    touchRule.down({ x: 0, y: 0, at: touchClock() });
    await act(async () => store.dispatch(toastDismissed(selectToast(store.getState()).id)));
    await fireEvent.press(screen.getByTestId('open-settings'), { nativeEvent: { changedTouches: [] } });
    return screen.queryByTestId('one-click') !== null;
  }
  expect([await opensSettings('neutral'), await opensSettings('good')]).toEqual([false, true]);
});

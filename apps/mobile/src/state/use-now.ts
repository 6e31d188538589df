import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppSelector } from './store.ts';

/** The time, rounded down to a step, rendering once a step while on screen. Use it in the smallest component. */
export function useNow(stepMs: number, now: () => number = Date.now): number {
  const navigation = useNavigation();
  const foreground = useAppSelector(({ session }) => session.foreground);
  // Focus is followed outside React, or every row of a list would render as the trader left it.
  const subscribe = useCallback(
    (changed: () => void) => {
      let timer: ReturnType<typeof setInterval> | undefined;
      const follow = (): void => {
        clearInterval(timer);
        if (!foreground || !navigation.isFocused()) return;
        timer = setInterval(changed, Math.min(stepMs, 5000));
        changed();
      };
      const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
      follow();
      return () => {
        clearInterval(timer);
        for (const stop of stops) stop();
      };
    },
    [navigation, foreground, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(now() / stepMs) * stepMs);
}

import { useCallback, useSyncExternalStore } from 'react';
import { useOnScreen } from './use-on-screen.ts';

/** The time, rounded down to a step, rendering once a step while on screen. Use it in the smallest component. */
export function useNow(stepMs: number): number {
  const onScreen = useOnScreen();
  const subscribe = useCallback(
    (changed: () => void) => {
      const timer = onScreen ? setInterval(changed, Math.min(stepMs, 5000)) : undefined;
      return () => clearInterval(timer);
    },
    [onScreen, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs) * stepMs);
}

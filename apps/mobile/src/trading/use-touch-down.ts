import { useRef } from 'react';
import { systemClock } from '../platform/clock.ts';

/** A press is reported just after its release. Later than this, it is a key's or a screen reader's. */
const PRESS_AFTER_RELEASE_MS = 500;

export interface PressHandlers {
  /** A browser would otherwise report the touch 50 ms late, in which time the figure can change. */
  delayPressIn: 0;
  onPressIn(): void;
  onPressOut(): void;
  onPress(): void;
}

/** A control's handlers that act on what it showed as the finger landed, whatever has changed by the release. */
export function useTouchDown<T>(shown: T, act: (shown: T) => void): PressHandlers {
  const touch = useRef<{ shown: T; endsAt: number }>(undefined);
  return {
    delayPressIn: 0,
    onPressIn() {
      touch.current = { shown, endsAt: Infinity };
    },
    onPressOut() {
      if (touch.current) touch.current.endsAt = systemClock.now() + PRESS_AFTER_RELEASE_MS;
    },
    onPress() {
      const touched = touch.current;
      touch.current = undefined;
      act(touched && systemClock.now() < touched.endsAt ? touched.shown : shown);
    },
  };
}

import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { TouchListener, TouchPoint } from './touches-type.ts';

export function touchClock(): number {
  return performance.now();
}

// A phone stamps its touches by a clock that JavaScript cannot read, so they are timed as they arrive.
function pointOf({ nativeEvent }: GestureResponderEvent): TouchPoint {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, at: touchClock() };
}

/** Props for a view that hears of every touch inside it, and takes none. */
export function listenToTouches(listener: TouchListener): ViewProps {
  const up = (event: GestureResponderEvent): void => listener.up?.(pointOf(event));
  return { onTouchStart: (event) => listener.down(pointOf(event)), onTouchEnd: up, onTouchCancel: up };
}

/** False for a press by a screen reader or a key. */
export function isByFinger(event: GestureResponderEvent | undefined): boolean {
  return event?.nativeEvent?.changedTouches !== undefined;
}

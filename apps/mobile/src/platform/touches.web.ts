import type { GestureResponderEvent, PointerEvent, ViewProps } from 'react-native';
import type { TouchListener, TouchPoint } from './touches-type.ts';

/** The clock that stamps events. A touch that waited for a busy page still has the time at which it landed. */
export function touchClock(): number {
  return new Event('now').timeStamp;
}

function pointOf({ nativeEvent, timeStamp }: PointerEvent): TouchPoint {
  return { x: nativeEvent.clientX, y: nativeEvent.clientY, at: timeStamp };
}

export function listenToTouches(listener: TouchListener): ViewProps {
  const up = (event: PointerEvent): void => listener.up?.(pointOf(event));
  return { onPointerDown: (event) => listener.down(pointOf(event)), onPointerUp: up, onPointerCancel: up };
}

/** A mouse counts as a finger. A screen reader's or a key's click has no pointer. */
export function isByFinger(event: GestureResponderEvent | undefined): boolean {
  const { type, pointerType, detail } = (event?.nativeEvent ?? {}) as Partial<globalThis.PointerEvent>;
  return type === 'touchstart' || Boolean(pointerType) || Boolean(detail);
}

import { useMemo } from 'react';
import {
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { LadderTouch } from './touch.ts';

/** How far a finger may stray and still tap. */
const SLOP = 10;
/** A trader may rest a thumb on a price, and lift it at the right moment. */
const LONGEST_TAP_MS = 60_000;

function panOf(touch: LadderTouch): PanGestureConfig {
  return {
    testID: 'ladder-pan',
    disableReanimated: true,
    minDistance: SLOP,
    maxPointers: 1,
    onBegin(event) {
      touch.down(event);
      if (event.numberOfPointers > 1) touch.spoil();
    },
    onActivate: (event) => touch.move(event, Date.now()),
    onUpdate: (event) => touch.move(event, Date.now()),
    onDeactivate(event) {
      if (!event.canceled) touch.release(event, event.velocityY, Date.now());
    },
    onFinalize: () => touch.end(),
  };
}

function tapOf(touch: LadderTouch): TapGestureConfig {
  return {
    testID: 'ladder-tap',
    disableReanimated: true,
    maxDistance: SLOP,
    maxDuration: LONGEST_TAP_MS,

    onActivate: () => touch.tap(),
  };
}

/** The callbacks run on the JavaScript thread, where the book and the engine are. */
export function useLadderGesture(touch: LadderTouch): ComposedGesture {
  const pan = usePanGesture(useMemo(() => panOf(touch), [touch]));
  const tap = useTapGesture(useMemo(() => tapOf(touch), [touch]));
  return useCompetingGestures(pan, tap);
}

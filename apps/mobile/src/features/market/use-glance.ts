import type { MarketBook } from '@greenbook/domain';
import { useCallback, useRef } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../../trading/desk.ts';

const GLANCE_MS = 400;

/**
 * As `useBook`, for a figure that is glanced at and never bet on. A change after a lull shows at once; in a busy market
 * it shows a few times a second, which is as fast as it can be read, and leaves the frames to the ladder.
 */
export function useGlance<T>(
  marketId: string,
  read: (book: MarketBook | undefined) => T,
  equal?: (a: T, b: T) => boolean,
): T {
  const { feed, frames } = useDesk();
  const onScreen = useOnScreen();
  const glances = useRef(0);
  const subscribe = useCallback(
    (changed: () => void) => {
      if (!onScreen) return () => undefined;
      let pause: ReturnType<typeof setTimeout> | undefined;
      let moved = false;
      const glance = (): void => {
        pause = undefined;
        if (!moved) return;
        moved = false;
        pause = setTimeout(glance, GLANCE_MS);
        glances.current++;
        changed();
      };
      const unsubscribe = frames.subscribe(marketId, () => {
        moved = true;
        if (pause === undefined) glance();
      });
      return () => {
        unsubscribe();
        clearTimeout(pause);
      };
    },
    [frames, marketId, onScreen],
  );
  return useSyncExternalStoreWithSelector(
    subscribe,
    () => glances.current,
    undefined,
    () => read(feed.book(marketId)),
    equal,
  );
}

import type { MarketBook } from '@greenbook/domain';
import { useCallback } from 'react';
import { isDeepEqual } from 'remeda';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../desk.ts';

/**
 * A value read from a live book, at most once a frame and only while on screen. It renders only when the value changes.
 * The book is mutable, so `read` must copy what it returns. The market must be watched.
 */
export function useBook<T>(
  marketId: string,
  read: (book: MarketBook | undefined, stale: boolean) => T,
  equal: (a: T, b: T) => boolean = isDeepEqual,
): T {
  const { feed, frames } = useDesk();
  const onScreen = useOnScreen();
  const subscribe = useCallback(
    (changed: () => void) => (onScreen ? frames.subscribe(marketId, changed) : () => undefined),
    [frames, marketId, onScreen],
  );
  return useSyncExternalStoreWithSelector(
    subscribe,
    () => frames.frame,
    undefined,
    () => read(feed.book(marketId), frames.isStale(marketId)),
    equal,
  );
}

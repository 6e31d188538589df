import type { MarketBook } from '@greenbook/domain';
import { useCallback } from 'react';
import { isDeepEqual } from 'remeda';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../desk.ts';
import type { Pace } from './price-frames.ts';

type Read<T> = (book: MarketBook | undefined, stale: boolean) => T;
type Equal<T> = (a: T, b: T) => boolean;

function useBookAt<T>(pace: Pace, marketId: string, read: Read<T>, equal: Equal<T> = isDeepEqual): T {
  const { feed, frames } = useDesk();
  const onScreen = useOnScreen();
  const subscribe = useCallback(
    (changed: () => void) => (onScreen ? frames.subscribe(marketId, pace, changed) : () => undefined),
    [frames, marketId, pace, onScreen],
  );
  return useSyncExternalStoreWithSelector(
    subscribe,
    () => frames.frame,
    undefined,
    () => read(feed.book(marketId), frames.isStale(marketId)),
    equal,
  );
}

/**
 * A value read from a live book, at most once a frame and only while on screen. It renders only when the value changes.
 * The book is mutable, so `read` must copy what it returns. The market must be watched.
 */
export function useBook<T>(marketId: string, read: Read<T>, equal?: Equal<T>): T {
  return useBookAt('frame', marketId, read, equal);
}

/**
 * As `useBook`, for the market's state, or for a figure that is glanced at and never bet on. A change of status, version
 * or freshness shows at the next frame. Busy prices show a few times a second, which is as fast as they can be read.
 */
export function useGlance<T>(marketId: string, read: Read<T>, equal?: Equal<T>): T {
  return useBookAt('glance', marketId, read, equal);
}

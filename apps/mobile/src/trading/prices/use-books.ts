import { useCallback } from 'react';
import { isDeepEqual } from 'remeda';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../desk.ts';
import type { Pace } from './price-frames.ts';

/** A value read from several live books, as `useBook` or `useGlance` reads one, however many of them moved. */
export function useBooks<T>(marketIds: readonly string[], read: () => T, pace: Pace): T {
  const { frames } = useDesk();
  const watched = useOnScreen() ? marketIds.join(' ') : '';
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops =
        watched === '' ? [] : watched.split(' ').map((marketId) => frames.subscribe(marketId, pace, changed));
      return () => stops.forEach((stop) => stop());
    },
    [frames, watched, pace],
  );
  return useSyncExternalStoreWithSelector(subscribe, () => frames.frame, undefined, read, isDeepEqual);
}

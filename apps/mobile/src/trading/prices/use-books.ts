import { useCallback } from 'react';
import { isDeepEqual } from 'remeda';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../desk.ts';

/** A value read from several live books, as `useBook` reads one. `read` runs at most once a frame, whichever of them moved. */
export function useBooks<T>(marketIds: readonly string[], read: () => T): T {
  const { frames } = useDesk();
  const watched = useOnScreen() ? marketIds.join(' ') : '';
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops =
        watched === '' ? [] : watched.split(' ').map((marketId) => frames.subscribe(marketId, 'frame', changed));
      return () => stops.forEach((stop) => stop());
    },
    [frames, watched],
  );
  return useSyncExternalStoreWithSelector(subscribe, () => frames.frame, undefined, read, isDeepEqual);
}

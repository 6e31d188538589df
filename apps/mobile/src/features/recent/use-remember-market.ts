import type { Market } from '@greenbook/domain';
import { useEffect } from 'react';
import { useDesk } from '../../state/desk.ts';
import { marketOpened } from '../../state/recent.ts';
import { useAppDispatch } from '../../state/store.ts';

export function useRememberMarket({ marketId, name: marketName, event: { name: eventName } }: Market): void {
  const { prices } = useDesk();
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(marketOpened({ prices, market: { marketId, eventName, marketName, openedAt: Date.now() } }));
  }, [dispatch, prices, marketId, eventName, marketName]);
}

import { eventTitle, type Market } from '@greenbook/domain';
import { useEffect } from 'react';
import { marketOpened } from '../../state/recent.ts';
import { useAppDispatch } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';

export function useRememberMarket(market: Market): void {
  const { prices, format } = useDesk();
  const { marketId, name: marketName } = market;
  const eventName = eventTitle(market, format);
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(marketOpened({ prices, market: { marketId, eventName, marketName, openedAt: Date.now() } }));
  }, [dispatch, prices, marketId, eventName, marketName]);
}

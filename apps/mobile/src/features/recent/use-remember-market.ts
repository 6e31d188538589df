import { eventTitle, type Market } from '@greenbook/domain';
import { useEffect, useEffectEvent } from 'react';
import { marketOpened } from '../../state/recent.ts';
import { useAppDispatch } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';

export function useRememberMarket(market: Market): void {
  const { prices, format } = useDesk();
  const { marketId, name: marketName } = market;
  const eventName = eventTitle(market, format);
  const dispatch = useAppDispatch();
  const remember = useEffectEvent(() => {
    // A copy, since the store freezes what it is given.
    const kept = JSON.parse(JSON.stringify(market)) as Market;
    dispatch(marketOpened({ prices, market: { marketId, eventName, marketName, openedAt: Date.now(), market: kept } }));
  });
  useEffect(() => remember(), [prices, marketId, eventName, marketName]);
}

import { useEffect, useState } from 'react';
import { type Desk, useDesk } from '../desk.ts';

/** Whether the exchange is delaying this key's prices. It says so only with a market's prices. */
export function usePricesDelayed(): boolean {
  const { feed } = useDesk();
  const [delayedFeed, setDelayedFeed] = useState<Desk['feed']>();
  useEffect(() => {
    let known: boolean | undefined;
    return feed.subscribe((marketId) => {
      const delayed = feed.freshness(marketId)?.delayed;
      if (delayed === undefined || delayed === known) return;
      known = delayed;
      setDelayedFeed(delayed ? feed : undefined);
    });
  }, [feed]);
  return delayedFeed === feed;
}

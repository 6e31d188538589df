import type { Market } from '@greenbook/domain';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { useOpenMarket } from './use-market.ts';

interface Props {
  marketId: string;
  children(market: Market): ReactElement;
}

/** Opens a market, and stands in for its screen until there is one to show. */
export function MarketGate({ marketId, children }: Props): ReactElement {
  const load = useOpenMarket(marketId);
  if (load.status === 'ready') return children(load.market);
  return (
    <Screen title="Market">
      {load.status === 'loading' && <Loading label="Loading the market" />}
      {load.status === 'gone' && (
        <Empty glyph={CircleOff} title="This market has closed" detail="Any bets that you had in it are in History." />
      )}
      {load.status === 'failed' && <Failed title="The market did not load" fault={load.fault} onRetry={load.retry} />}
    </Screen>
  );
}

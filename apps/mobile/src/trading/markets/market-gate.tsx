import type { Market } from '@greenbook/domain';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { useNavigator } from '../../state/routes.ts';
import { useAppSelector } from '../../state/store.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { useDesk } from '../desk.ts';
import { useOpenMarket } from './use-market.ts';

interface Props {
  marketId: string;
  /** A closed market passes too, as Recent remembers it. */
  evenIfGone?: boolean;
  children(market: Market, gone: boolean): ReactElement;
}

/** Opens a market, and stands in for its screen until there is one to show. */
export function MarketGate({ marketId, evenIfGone, children }: Props): ReactElement {
  const load = useOpenMarket(marketId);
  const { prices } = useDesk();
  const navigator = useNavigator();
  const gone = load.status === 'gone';
  const remembered = useAppSelector(({ recent }) =>
    gone ? recent[prices].find((each) => each.marketId === marketId)?.market : undefined,
  );
  if (load.status === 'ready') return children(load.market, false);
  if (evenIfGone && remembered) return children(remembered, true);
  return (
    <Screen title="Market">
      {load.status === 'loading' && <Loading label="Loading the market" />}
      {gone && (
        <Empty glyph={CircleOff} title="This market has closed" detail="Any bets that you had in it are in History.">
          {remembered && (
            <Button
              label="Open its chart"
              testID="closed-chart"
              onPress={() => navigator.navigate('Chart', { marketId })}
            />
          )}
        </Empty>
      )}
      {load.status === 'failed' && <Failed title="The market did not load" fault={load.fault} onRetry={load.retry} />}
    </Screen>
  );
}

import History from 'lucide-react-native/icons/history';
import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { recentReplaced } from '../../state/recent.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppDispatch, useAppSelector } from '../../state/store.ts';
import { toastShown } from '../../state/toasts.ts';
import { useNow } from '../../state/use-now.ts';
import { useDesk } from '../../trading/desk.ts';
import { useMarketLink } from '../../trading/markets/use-market-link.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Empty } from '../../ui/states.tsx';

const RecentRow = memo(function RecentRow(props: { marketId: string; title: string; detail: string }): ReactElement {
  const { marketId, ...words } = props;
  return <Row {...words} testID={`recent-row-${marketId}`} {...useMarketLink(marketId)} />;
});

export function RecentScreen(): ReactElement {
  const { prices, format } = useDesk();
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const markets = useAppSelector(({ recent }) => recent[prices]);
  const now = useNow(60_000);

  function clear(): void {
    dispatch(recentReplaced({ prices, markets: [] }));
    dispatch(
      toastShown({ tone: 'neutral', message: 'Recent markets cleared.', undo: recentReplaced({ prices, markets }) }),
    );
  }

  return (
    <Screen
      tab
      title="Recent"
      actions={markets.length > 0 && <Button label="Clear" tone="quiet" testID="clear-recent" onPress={clear} />}
    >
      {markets.length === 0 ? (
        <Empty glyph={History} title="No recent markets" detail="The last 20 markets that you open are kept here.">
          <Button label="Find a market" onPress={() => navigator.navigate('Tabs', { screen: 'Markets' })} />
        </Empty>
      ) : (
        <ScrollView testID="recent-list">
          {markets.map(({ marketId, eventName, marketName, openedAt }) => (
            <RecentRow
              key={marketId}
              marketId={marketId}
              title={eventName}
              detail={`${marketName} · opened ${format.when(openedAt, now)}`}
            />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

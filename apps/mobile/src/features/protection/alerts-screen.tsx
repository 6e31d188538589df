import type { Alert } from '@greenbook/engine';
import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useDesk } from '../../state/desk.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppSelector } from '../../state/store.ts';
import { useNow } from '../../state/use-now.ts';
import { Row } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Empty } from '../../ui/states.tsx';
import { Tag } from '../../ui/tag.tsx';
import { ALERT_KINDS } from './alert-kinds.ts';

const NO_ANCHOR = { disabled: true };

function AlertRow({ alert: { at, kind, marketId, title, message }, now }: { alert: Alert; now: number }): ReactElement {
  const { format } = useDesk();
  const navigator = useNavigator();
  const open =
    marketId === undefined || kind === 'settled' ? undefined : () => navigator.navigate('Market', { marketId });
  return (
    <Row title={title} detail={message} testID={`alert-${kind}`} onPress={open}>
      <Tag tone={ALERT_KINDS[kind].tone} label={format.when(at, now)} />
    </Row>
  );
}

export function AlertsScreen(): ReactElement {
  const alerts = useAppSelector(({ trading }) => trading.alerts);
  const now = useNow(60_000);
  return (
    <Screen title="Alerts">
      {alerts.length === 0 ? (
        <Empty
          glyph={Bell}
          title="No alerts yet"
          detail="Matched bets, stops, lapsed exits and price alerts are listed here."
        />
      ) : (
        <FlashList
          data={alerts}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={NO_ANCHOR}
          renderItem={({ item }) => <AlertRow alert={item} now={now} />}
        />
      )}
    </Screen>
  );
}

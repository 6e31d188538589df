import type { Alert } from '@greenbook/engine';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useNavigator } from '../../state/routes.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { useTimeOfDay } from '../../trading/use-time-of-day.ts';
import { Button } from '../../ui/button.tsx';
import { List } from '../../ui/list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useRowStyles } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty } from '../../ui/states.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { ALERT_KINDS } from './alert-kinds.ts';
import { NOTIFICATIONS_OFF } from './notification-permission.ts';

const NO_ANCHOR = { disabled: true };

function AlertRow({ alert, now }: { alert: Alert; now: number }): ReactElement {
  const { at, kind, marketId, title, message, over } = alert;
  const { format } = useDesk();
  const navigator = useNavigator();
  const open =
    marketId === undefined || kind === 'settled' ? undefined : () => navigator.navigate('Market', { marketId });
  const styles = useRowStyles();
  const Line = open ? Tap : Stack;
  return (
    <Line testID={`alert-${kind}`} style={[styles.row, styles.block]} {...(open && { onPress: open })}>
      <Stack row gap="s" justify="space-between" wrap>
        <Tag tone={over ? 'neutral' : ALERT_KINDS[kind].tone} label={over ? `Over: ${title}` : title} />
        <Text size="small" color="muted">
          {format.when(at, now)}
        </Text>
      </Stack>
      <Text>{message}</Text>
    </Line>
  );
}

export function AlertsScreen(): ReactElement {
  const alerts = useAppSelector(({ trading }) => trading.alerts);
  const notificationsOff = useAppSelector(({ session }) => session.notificationsOff);
  const now = useTimeOfDay(60_000);
  return (
    <Screen title="Alerts">
      {notificationsOff && (
        <Notice tone="warning" message={NOTIFICATIONS_OFF} testID="notifications-off">
          <Button label="Turn on" onPress={() => void Linking.openSettings()} />
        </Notice>
      )}
      {alerts.length === 0 ? (
        <Empty
          glyph={Bell}
          title="No alerts yet"
          detail="Matched bets, stops, lapsed exits and price alerts are listed here."
        />
      ) : (
        <List
          data={alerts}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={NO_ANCHOR}
          renderItem={({ item }) => <AlertRow alert={item} now={now} />}
        />
      )}
    </Screen>
  );
}

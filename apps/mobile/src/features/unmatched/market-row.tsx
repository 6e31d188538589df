import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tick } from '../../platform/haptics';
import { counted } from '../../state/format.ts';
import { useNavigator } from '../../state/routes.ts';
import { useAppSelector } from '../../state/store.ts';
import { StartTime } from '../../trading/markets/start-time.tsx';
import { useBook } from '../../trading/prices/use-book.ts';
import { useSend } from '../../trading/use-send.ts';
import { Stack } from '../../ui/stack.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, space } from '../../ui/theme.ts';

const useStyles = makeStyles((colors) => ({
  row: {
    paddingLeft: space.l,
    paddingTop: space.xs,
    backgroundColor: colors.ground,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  name: { flex: 1, justifyContent: 'center' },
  cancel: { justifyContent: 'center', paddingHorizontal: space.l },
}));

/** Heads a market's bets, opens the market, and cancels them together. */
export const MarketRow = memo(function MarketRow({
  marketId,
  count,
}: {
  marketId: string;
  count: number;
}): ReactElement {
  const styles = useStyles();
  const navigator = useNavigator();
  const send = useSend();
  const market = useAppSelector(({ trading }) => trading.markets[marketId]);
  const status = useBook(marketId, (book) =>
    book?.status === 'SUSPENDED' ? 'Suspended' : book?.inPlay ? 'In play' : undefined,
  );
  const title = market?.event.name ?? `Market ${marketId}`;
  const cancel = (): void => {
    tick();
    void send({ type: 'cancel', scope: { marketId } });
  };
  return (
    <Stack row style={styles.row} testID={`unmatched-market-${marketId}`}>
      <Tap style={styles.name} onPress={() => navigator.navigate('Market', { marketId })}>
        <Text size="small" strong numberOfLines={1}>
          {title}
        </Text>
        {market && (
          <Text size="micro" color={status === 'Suspended' ? 'warning' : 'muted'} numberOfLines={1}>
            {market.name} · {status ?? <StartTime at={market.startTime} />}
          </Text>
        )}
      </Tap>
      {count > 0 && (
        <Tap
          aria-label={`Cancel ${counted(count, 'bet')} in ${title}`}
          testID={`unmatched-cancel-market-${marketId}`}
          style={styles.cancel}
          onPress={cancel}
        >
          <Text size="small" strong color="loss">
            Cancel {count}
          </Text>
        </Tap>
      )}
    </Stack>
  );
});

import type { Bet, BetPurpose } from '@greenbook/engine';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { tick } from '../../platform/haptics';
import { sideName } from '../../state/format.ts';
import { useAppSelector } from '../../state/store.ts';
import { useDesk } from '../../trading/desk.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { PriceKey } from '../../trading/prices/price-key.tsx';
import { useSend } from '../../trading/use-send.ts';
import { IconButton } from '../../ui/button.tsx';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, space } from '../../ui/theme.ts';
import { useMeant } from '../../ui/touch-region.tsx';
import { BetAge } from './bet-age.tsx';
import { AT_THE_OFF, BetEditor } from './bet-editor.tsx';

const PURPOSES: Record<BetPurpose, string | undefined> = {
  entry: undefined,
  dutch: 'Dutch',
  hedge: 'Hedge',
  offset: 'Offset',
  stop: 'Stop',
  cashOut: 'Cash-out',
  external: 'Placed elsewhere',
};
const CHANGES = { cancel: 'Cancelling', move: 'Moving', persistence: 'Changing' };

const useStyles = makeStyles((colors) => ({
  frame: { backgroundColor: colors.surface, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  // High enough for two lines of notes, so that a growing age moves no row.
  row: {
    minHeight: 56,
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
  },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.danger },
}));

function CancelBehind(): ReactElement {
  return (
    <View aria-hidden style={useStyles().behind}>
      <Text strong color="onDanger">
        Cancel
      </Text>
    </View>
  );
}

const renderCancel = (): ReactElement => <CancelBehind />;

function doubtOf({ state, changing }: Bet): string | undefined {
  if (changing !== undefined) return CHANGES[changing];
  return state === 'PENDING' ? 'Pending' : state === 'UNKNOWN' ? 'Unknown' : undefined;
}

interface Props {
  bet: Bet;
  editing: boolean;
  onEdit(id: string | undefined): void;
}

export const OpenRow = memo(function OpenRow({ bet, editing, onEdit }: Props): ReactElement {
  const styles = useStyles();
  const { format } = useDesk();
  const send = useSend();
  const market = useAppSelector(({ trading }) => trading.markets[bet.marketId]);
  const meant = useMeant();
  const swipeable = useRef<SwipeableMethods>(null);
  // The list reuses this row for other bets, so a swipe cancels the one that it began on.
  const swiped = useRef(bet.id);
  const side = sideName(bet.side, market?.kind);
  const price = format.price(bet.price, market?.kind);
  const name = runnerName(market, bet);
  const spoken = `${side} ${price} on ${name}, ${format.money(bet.bspLiability ?? bet.sizeRemaining)}`;
  const doubt = doubtOf(bet);
  const matched = bet.sizeMatched > 0 ? `${format.money(bet.sizeMatched)} matched` : undefined;
  const notes = [
    matched,
    bet.firing?.strategy,
    PURPOSES[bet.purpose],
    bet.persistence !== 'LAPSE' && AT_THE_OFF[bet.persistence],
  ].flatMap((note) => (note ? ` · ${note}` : []));

  const cancel = (id: string): void => {
    tick();
    void send({ type: 'cancel', scope: { ids: [id] } });
  };

  return (
    <View style={styles.frame} testID={`unmatched-bet-${bet.id}`}>
      <Swipeable
        ref={swipeable}
        rightThreshold={72}
        overshootRight={false}
        renderRightActions={renderCancel}
        onSwipeableOpenStartDrag={() => {
          swiped.current = bet.id;
        }}
        onSwipeableWillOpen={() => {
          swipeable.current?.reset();
          if (meant()) cancel(swiped.current);
        }}
      >
        <Stack row gap="s" style={styles.row}>
          <Stack grow>
            <Text numberOfLines={1}>{name}</Text>
            <Text size="micro" color="muted" numberOfLines={2}>
              {doubt !== undefined && <Text size="micro" strong color="warning">{`${doubt} · `}</Text>}
              <BetAge bet={bet} />
              {notes}
            </Text>
          </Stack>
          <Text strong maxFontSizeMultiplier={MOST_IN_CONTROL}>
            {format.money(bet.bspLiability ?? bet.sizeRemaining)}
          </Text>
          <PriceKey
            aria-label={`Change ${spoken}`}
            testID={`unmatched-edit-${bet.id}`}
            disabled={bet.state !== 'EXECUTABLE' || market === undefined}
            side={bet.side}
            caption={side}
            price={price}
            editing={editing}
            onPress={() => onEdit(editing ? undefined : bet.id)}
          />
          <IconButton
            label={`Cancel ${spoken}`}
            glyph={X}
            color="muted"
            testID={`unmatched-cancel-${bet.id}`}
            onPress={() => cancel(bet.id)}
          />
        </Stack>
      </Swipeable>
      {bet.state === 'UNKNOWN' && (
        <Text size="small" color="warning" style={styles.row}>
          No answer came, so this bet may be live. It is being looked up and will not be sent again.
        </Text>
      )}
      {editing && market && <BetEditor key={bet.id} bet={bet} market={market} onDone={() => onEdit(undefined)} />}
    </View>
  );
});

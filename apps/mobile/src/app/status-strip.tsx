import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type HostPairing, type HostTrouble, selectHostTrouble } from '../state/host.ts';
import { useServices } from '../state/services.ts';
import { useAppSelector } from '../state/store.ts';
import { useDesk } from '../trading/desk.ts';
import { usePricesDelayed } from '../trading/prices/use-prices-delayed.ts';
import { STRIP_HEIGHT } from '../ui/sheet.tsx';
import { Stack } from '../ui/stack.tsx';
import { Tag } from '../ui/tag.tsx';
import { Text, type TextProps } from '../ui/text.tsx';
import { type ColorName, space, useTheme } from '../ui/theme.ts';

const SOURCE_NAMES = { generated: 'Simulated', replay: 'Replay', exchange: undefined };

const HOST_TROUBLES: Record<HostTrouble, string> = {
  hostUnreachable: 'Host out of reach. See Settings, My host.',
  exchangeUnreachable: 'Your host has lost Betfair.',
  signedOut: 'Your host is signed out of Betfair.',
};

function hostNote({ desk, device, standIn }: HostPairing): string | undefined {
  if (desk !== 'host') return desk && 'Closing only';
  return device?.readOnly ? 'Watch only' : standIn ? 'Demo host' : 'Host';
}

/** Each state's fill and ink. */
const LOOKS = {
  offline: ['danger', 'onDanger'],
  practice: ['practice', 'onPractice'],
  delayed: ['warningSoft', 'warning'],
  live: ['raised', 'text'],
} as const satisfies Record<string, readonly [ColorName, ColorName]>;

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, paddingHorizontal: space.m },
  // A figure with no room wraps out of sight, since one that is cut short would be wrong.
  funds: { flexShrink: 1, height: STRIP_HEIGHT, overflow: 'hidden' },
  figure: { height: STRIP_HEIGHT },
  shrinks: { flexShrink: 1 },
  spinning: { minWidth: 20 },
  fixed: { flexShrink: 0 },
});

function Word(props: TextProps): ReactElement {
  return <Text size="micro" numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.fixed} {...props} />;
}

function Sum({
  name,
  brief = name.slice(0, 3),
  amount,
  ink,
}: {
  name: string;
  brief?: string;
  amount: string;
  ink: ColorName;
}): ReactElement {
  return (
    <Stack row style={styles.figure}>
      <Word color={ink} aria-label={`${name} ${amount}`}>
        {brief}{' '}
        <Word strong color={ink} testID={name.toLowerCase()}>
          {amount}
        </Word>
      </Word>
    </Stack>
  );
}

/** The mode, the connection and the money, on every screen. Its height never changes, so no row moves under a finger. */
export function StatusStrip(): ReactElement {
  const { mode, prices, format } = useDesk();
  const { standIn } = useServices().addresses;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const offline = useAppSelector(({ trading }) => trading.phase === 'offline');
  const recovering = useAppSelector(({ trading }) => trading.phase === 'recovering');
  const unreachable = useAppSelector(({ trading }) => trading.recoveryFault !== undefined);
  const slow = useAppSelector(({ trading }) => trading.slow);
  const funds = useAppSelector(({ trading }) => trading.funds);
  const today = useAppSelector(({ trading: { lossLimit } }) =>
    lossLimit.known || lossLimit.profitToday !== 0 ? lossLimit.profitToday : undefined,
  );
  const halted = useAppSelector(({ trading }) => trading.halted);
  const delayed = usePricesDelayed();
  const hostTrouble = useAppSelector(selectHostTrouble);
  const viaHost = useAppSelector(({ host }) => hostNote(host));
  const down = hostTrouble !== undefined || offline || (recovering && unreachable);
  // Simulated markets need no signal, so betting on them carries on.
  const carryingOn = useAppSelector(({ session }) => !session.online) && prices !== 'exchange';
  const [fill, ink] = LOOKS[down || carryingOn ? 'offline' : delayed && mode === 'live' ? 'delayed' : mode];
  const polled = useAppSelector(({ session }) => session.whyPolled !== undefined) && !delayed;
  const source = SOURCE_NAMES[prices] ?? viaHost ?? (standIn && 'Stand-in');
  const note = recovering ? 'Checking your bets' : polled ? `Polled${source ? ` · ${source}` : ''}` : source;

  return (
    <View style={{ paddingTop: top, backgroundColor: colors.ground }}>
      <Stack row gap="s" role="banner" testID="status-strip" style={[styles.strip, { backgroundColor: colors[fill] }]}>
        <Word strong color={ink} testID={mode === 'practice' ? 'practice-banner' : 'live-banner'}>
          {mode === 'practice' ? 'PRACTICE' : 'LIVE'}
        </Word>
        {halted && <Tag label="HALTED" tone="bad" testID="halted-banner" />}
        {down ? (
          <Word strong role="alert" color={ink} style={styles.shrinks} testID="offline-bar">
            {hostTrouble
              ? HOST_TROUBLES[hostTrouble]
              : offline
                ? 'Offline. Betting is off until the signal returns.'
                : 'Cannot check your bets. Trying again.'}
          </Word>
        ) : (
          <>
            {delayed && (
              <Word strong color={ink} testID="delayed-banner">
                DELAYED
              </Word>
            )}
            <Stack row grow gap="xs" style={slow && styles.spinning}>
              {slow && (
                <ActivityIndicator aria-label="Waiting for the exchange" color={colors[ink]} testID="slow-spinner" />
              )}
              {carryingOn && (
                <Word strong role="alert" color={ink} style={styles.shrinks} testID="offline-bar">
                  Offline · {SOURCE_NAMES[prices]}
                </Word>
              )}
              {!carryingOn && note !== undefined && (
                <Word color={ink} style={styles.shrinks} testID={recovering ? 'recovering' : 'price-source'}>
                  {note}
                </Word>
              )}
            </Stack>
            {funds && (
              <Stack row wrap gap="s" justify="flex-end" style={styles.funds}>
                <Sum name="Exposure" ink={ink} amount={format.money(funds.exposure)} />
                <Sum name="Balance" ink={ink} amount={format.money(funds.available)} />
                {today !== undefined && <Sum name="Today" brief="Day" ink={ink} amount={format.profit(today)} />}
              </Stack>
            )}
          </>
        )}
      </Stack>
    </View>
  );
}

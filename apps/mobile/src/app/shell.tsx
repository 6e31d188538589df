import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { BackHandler, KeyboardAvoidingView, StyleSheet, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncLoop } from '../features/account/sync-loop.tsx';
import { PriceRecorder } from '../features/chart/price-recorder.tsx';
import { FirstPicture } from '../features/market/painting/first-picture.tsx';
import { LineResultPrompt } from '../features/practice/line-result-prompt.tsx';
import { ReplayBar } from '../features/replay/replay-bar.tsx';
import { HostLimitsPrompt } from '../features/settings/host-limits-prompt.tsx';
import { PracticeLimitPrompt } from '../features/settings/practice-limit-prompt.tsx';
import { SignInScreen } from '../features/sign-in/sign-in-screen.tsx';
import { Cover, CoveredContext } from '../platform/overlay.tsx';
import { tellSystemOfTheme } from '../platform/system-theme';
import { useAppSelector } from '../state/store.ts';
import { DeskContext } from '../trading/desk.ts';
import { SheetHostContext } from '../ui/sheet.tsx';
import { Stack } from '../ui/stack.tsx';
import { ThemeContext, themes } from '../ui/theme.ts';
import { useRoom } from '../ui/use-room.ts';
import { Navigation } from './navigation.tsx';
import { Recoverable, Unnoticed } from './recoverable.tsx';
import type { SessionController } from './session-controller.ts';
import { StatusStrip } from './status-strip.tsx';
import { ToastTimer } from './toast-timer.tsx';
import { SheetToasts, ToastSlot } from './toast-view.tsx';
import { WayIn } from './way-in.tsx';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function Shell({ session }: { session: SessionController }): ReactElement {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[useAppSelector(({ device }) => (device.theme === 'system' ? system : device.theme))];
  const desk = useAppSelector((state) => (state.session.deskId === undefined ? undefined : session.desk));
  const expired = useAppSelector((state) => state.session.expired);
  const { top, left, right } = useSafeAreaInsets();
  const { low } = useRoom();
  useEffect(() => tellSystemOfTheme(theme.name, theme.colors.ground), [theme]);
  const sheetHost = useMemo(
    () => ({ underStrip: desk !== undefined && !expired, Toasts: SheetToasts }),
    [desk, expired],
  );
  return (
    <ThemeContext value={theme}>
      <SheetHostContext value={sheetHost}>
        <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
        <Unnoticed>
          <SyncLoop />
        </Unnoticed>
        <Unnoticed>
          <FirstPicture />
        </Unnoticed>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { backgroundColor: theme.colors.ground, paddingLeft: left, paddingRight: right }]}
        >
          {desk ? (
            <DeskContext value={desk}>
              <CoveredContext value={expired}>
                <Stack row={low} align={low ? 'flex-end' : undefined}>
                  <Stack grow={low}>
                    <StatusStrip />
                  </Stack>
                  <Unnoticed key={desk.id}>{desk.replay && <ReplayBar />}</Unnoticed>
                </Stack>
                <Unnoticed key={`practice-${desk.id}`}>{desk.paper && <LineResultPrompt />}</Unnoticed>
                <Recoverable>
                  <Navigation />
                </Recoverable>
                <Unnoticed key={desk.id}>
                  <PriceRecorder />
                  <HostLimitsPrompt />
                  <PracticeLimitPrompt />
                </Unnoticed>
              </CoveredContext>
            </DeskContext>
          ) : (
            <>
              <WayIn />
              <ToastSlot wide top={top} />
            </>
          )}
          <ToastTimer />
        </KeyboardAvoidingView>
        {expired && (
          <Cover label="Sign in" onClose={() => BackHandler.exitApp()}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <SignInScreen />
              <ToastSlot wide top={top} />
            </KeyboardAvoidingView>
          </Cover>
        )}
      </SheetHostContext>
    </ThemeContext>
  );
}

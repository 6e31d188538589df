import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SyncLoop } from '../features/account/sync-loop.tsx';
import { PriceRecorder } from '../features/chart/price-recorder.tsx';
import { LineResultPrompt } from '../features/practice/line-result-prompt.tsx';
import { ReplayBar } from '../features/replay/replay-bar.tsx';
import { SignInScreen } from '../features/sign-in/sign-in-screen.tsx';
import { DeskContext } from '../state/desk.ts';
import { useAppSelector } from '../state/store.ts';
import { ThemeContext, themes } from '../ui/theme.ts';
import { Navigation } from './navigation.tsx';
import { Recoverable, Unnoticed } from './recoverable.tsx';
import type { SessionController } from './session-controller.ts';
import { StatusStrip } from './status-strip.tsx';
import { Toasts } from './toasts.tsx';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function Shell({ session }: { session: SessionController }): ReactElement {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[useAppSelector(({ device }) => (device.theme === 'system' ? system : device.theme))];
  const desk = useAppSelector((state) => (state.session.deskId === undefined ? undefined : session.desk));
  const expired = useAppSelector((state) => state.session.expired);
  const { left, right } = useSafeAreaInsets();
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      <Unnoticed>
        <SyncLoop />
      </Unnoticed>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: theme.colors.ground, paddingLeft: left, paddingRight: right }]}
      >
        {desk ? (
          <DeskContext value={desk}>
            <StatusStrip />
            <Recoverable>
              {desk.replay && <ReplayBar />}
              <Navigation />
              {desk.paper && <LineResultPrompt key={`line-${desk.id}`} />}
            </Recoverable>
            <Unnoticed key={desk.id}>
              <PriceRecorder />
            </Unnoticed>
          </DeskContext>
        ) : (
          <SignInScreen />
        )}
        <Toasts />
      </KeyboardAvoidingView>
      {expired && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Sign in"
          supportedOrientations={['portrait', 'landscape']}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SignInScreen />
          </KeyboardAvoidingView>
        </Modal>
      )}
    </ThemeContext>
  );
}

import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { useLeaveGuard } from '../../trading/leave-guard.tsx';
import { Button } from '../../ui/button.tsx';
import { Logo } from '../../ui/logo.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { makeStyles, space } from '../../ui/theme.ts';
import { SignInForm } from './sign-in-form.tsx';

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.m,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: space.l,
  },
}));

function Circumstances(): ReactElement | null {
  const { addresses } = useServices();
  const { expired, online, fault } = useAppSelector(({ session }) => session);
  const armed = useAppSelector(({ trading }) => trading.armed > 0);
  if (fault) return <Notice tone="bad" {...fault} />;
  if (!online) return <Notice tone="bad" message="You are offline. Signing in needs a signal; practice does not." />;
  if (expired) {
    const stops = armed ? ' Your stops cannot fire until you do.' : '';
    return (
      <Notice
        tone="warning"
        testID="session-expired"
        message={`Your session has expired. Sign in to carry on where you were.${stops}`}
      />
    );
  }
  if (!addresses.standIn) return null;
  return <Notice message="This is a stand-in exchange, with no real money. Sign in as demo, password demo." />;
}

export function SignInScreen(): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { session } = useServices();
  const expired = useAppSelector((state) => state.session.expired);
  const { guard, question } = useLeaveGuard();
  return (
    <ScrollView
      testID="sign-in"
      style={styles.screen}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingTop: top + space.l, paddingBottom: bottom + space.l }]}
    >
      <Stack row gap="m">
        <Logo size={44} />
        <Stack grow>
          <Text role="heading" size="large" strong>
            Greenbook
          </Text>
          <Text size="small" color="muted">
            Trading on the Betfair Exchange
          </Text>
        </Stack>
      </Stack>
      <Circumstances />
      <SignInForm />
      {expired ? (
        <Button label="Sign out" testID="expired-sign-out" onPress={() => guard('Sign out', () => session.signOut())} />
      ) : (
        <Stack gap="xs">
          <Button label="Practice only" testID="practice-only" onPress={() => void session.startPracticeOnly()} />
          <Text size="small" color="muted" align="center">
            Simulated markets, with no account needed.
          </Text>
        </Stack>
      )}
      {question}
    </ScrollView>
  );
}

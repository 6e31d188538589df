import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../state/services.ts';
import { useAppSelector } from '../../state/store.ts';
import { useLeaveGuard } from '../../trading/leave-guard.tsx';
import { Button } from '../../ui/button.tsx';
import { FrontPage } from '../../ui/front-page.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { DeskFault } from './desk-fault.tsx';
import { SignInForm } from './sign-in-form.tsx';

const styles = StyleSheet.create({ wayIn: { flexGrow: 1, paddingHorizontal: space.s } });

function Circumstances(): ReactElement | null {
  const { addresses } = useServices();
  const { expired, online, fault } = useAppSelector(({ session }) => session);
  const armed = useAppSelector(({ trading }) => trading.armed > 0);
  if (fault) return <DeskFault fault={fault} />;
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

export function SignInScreen({ onConnectToHost }: { onConnectToHost?(): void }): ReactElement {
  const { session } = useServices();
  const expired = useAppSelector((state) => state.session.expired);
  const { guard, question } = useLeaveGuard();
  return (
    <FrontPage testID="sign-in">
      <Circumstances />
      <SignInForm />
      {expired ? (
        <Button label="Sign out" testID="expired-sign-out" onPress={() => guard('Sign out', () => session.signOut())} />
      ) : (
        <Stack gap="xs">
          <Stack row wrap gap="s">
            <Button
              style={styles.wayIn}
              label="Practice only"
              testID="practice-only"
              onPress={() => void session.startPracticeOnly()}
            />
            <Button
              style={styles.wayIn}
              label="Connect to my host"
              testID="connect-to-host"
              onPress={onConnectToHost}
            />
          </Stack>
          <Text size="small" color="muted" align="center">
            Practice has simulated markets, and needs no account.
          </Text>
        </Stack>
      )}
      {question}
    </FrontPage>
  );
}

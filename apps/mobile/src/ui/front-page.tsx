import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from './logo.tsx';
import { Stack } from './stack.tsx';
import { Text } from './text.tsx';
import { makeStyles, space } from './theme.ts';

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

/** A screen that comes before trading: one column under the app's name. */
export function FrontPage({ children, testID }: { children: ReactNode; testID: string }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      testID={testID}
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
      {children}
    </ScrollView>
  );
}

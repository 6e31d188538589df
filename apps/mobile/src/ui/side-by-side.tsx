import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from './stack.tsx';

const styles = StyleSheet.create({ part: { flexGrow: 1, flexShrink: 1, flexBasis: 256 } });

/** Stacked on an upright phone. In one row on a wider screen, so that a footer leaves room on a phone turned sideways. */
export function SideBySide({ align, children }: { align?: 'flex-end'; children: ReactNode }): ReactElement {
  return (
    <Stack row wrap gap="s" align={align}>
      {Children.map(children, (child) => child && <View style={styles.part}>{child}</View>)}
    </Stack>
  );
}

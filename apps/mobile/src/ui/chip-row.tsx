import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space, TARGET } from './theme.ts';

const styles = StyleSheet.create({
  row: { flexGrow: 0, minHeight: TARGET },
  chips: { gap: space.s, paddingHorizontal: space.s },
});

/** Chips in one row that scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

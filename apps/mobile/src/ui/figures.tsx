import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MOST_IN_CONTROL } from './fonts.ts';
import { Stack } from './stack.tsx';
import { Text } from './text.tsx';

const styles = StyleSheet.create({ whole: { flexGrow: 1 } });

interface Props {
  caption: string;
  /** Takes the width that it needs, so its row must wrap. */
  whole?: boolean;
  children: ReactNode;
}

/** A figure under its caption. Several share a row equally. */
export function Figure({ caption, whole, children }: Props): ReactElement {
  return (
    <Stack grow={!whole} style={whole && styles.whole}>
      <Text size="micro" color="muted" numberOfLines={1} maxFontSizeMultiplier={MOST_IN_CONTROL}>
        {caption}
      </Text>
      {children}
    </Stack>
  );
}

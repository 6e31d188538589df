import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme.ts';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share, height }: { label: string; share: number; height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={{ height, backgroundColor: colors.line }}
    >
      <View style={{ height, width: `${share * 100}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

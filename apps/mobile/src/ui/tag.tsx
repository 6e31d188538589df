import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOST_IN_CONTROL } from './fonts.ts';
import { Text } from './text.tsx';
import { type ColorName, radius, space, useFills } from './theme.ts';

/** Each tone's fill and ink. */
export const SOFT_TONES = {
  neutral: ['raised', 'muted'],
  good: ['accentSoft', 'accent'],
  warning: ['warningSoft', 'warning'],
  bad: ['lossSoft', 'loss'],
  BACK: ['backSoft', 'backText'],
  LAY: ['laySoft', 'layText'],
} as const satisfies Record<string, readonly [ColorName, ColorName]>;

export type SoftTone = keyof typeof SOFT_TONES;

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.xs + 2, paddingVertical: 2, borderRadius: radius.control },
});

export function Tag({
  label,
  tone = 'neutral',
  testID,
}: {
  label: string;
  tone?: SoftTone;
  testID?: string;
}): ReactElement {
  const [fill, ink] = SOFT_TONES[tone];
  return (
    <View testID={testID} style={[styles.tag, useFills()[fill]]}>
      <Text size="micro" strong color={ink} numberOfLines={1} maxFontSizeMultiplier={MOST_IN_CONTROL}>
        {label}
      </Text>
    </View>
  );
}

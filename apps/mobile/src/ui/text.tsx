import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { enlarged, fontFamily, MOST_ENLARGED, typeScale } from './fonts.ts';
import { type ColorName, useInks } from './theme.ts';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeScale;
  strong?: boolean;
  color?: ColorName;
  align?: 'center' | 'right';
}

const styles = StyleSheet.create({
  ...typeScale,
  regular: { fontFamily: fontFamily.regular },
  strong: { fontFamily: fontFamily.strong },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const Text = memo(function Text({
  size = 'body',
  strong,
  color = 'text',
  align,
  style,
  maxFontSizeMultiplier,
  ...rest
}: TextProps): ReactElement {
  const inks = useInks();
  const most = maxFontSizeMultiplier ?? MOST_ENLARGED[size];
  return (
    <NativeText
      maxFontSizeMultiplier={most}
      style={[
        styles[size],
        enlarged(size, most),
        strong ? styles.strong : styles.regular,
        align && styles[align],
        inks[color],
        style,
      ]}
      {...rest}
    />
  );
});

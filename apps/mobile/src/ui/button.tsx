import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MOST_IN_CONTROL } from './fonts.ts';
import { type Glyph, Icon } from './icon.tsx';
import { Tap, type TapProps } from './tap.tsx';
import { Text } from './text.tsx';
import { type ColorName, radius, space, useFills, useTheme } from './theme.ts';

/** Each tone's fill and ink. */
const TONES = {
  primary: ['accent', 'onAccent'],
  secondary: ['raised', 'text'],
  quiet: [undefined, 'accent'],
  caution: ['lossSoft', 'loss'],
  danger: ['danger', 'onDanger'],
  BACK: ['back', 'onSide'],
  LAY: ['lay', 'onSide'],
} as const satisfies Record<string, readonly [ColorName | undefined, ColorName]>;

export type ButtonTone = keyof typeof TONES;

interface ButtonProps extends TapProps {
  label: string;
  tone?: ButtonTone;
  glyph?: Glyph;
  /** Shows a spinner, and takes no more taps. */
  busy?: boolean;
  grow?: boolean;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
});

export function Button({
  label,
  tone = 'secondary',
  glyph,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const fills = useFills();
  const [fill, ink] = TONES[tone];
  return (
    <Tap
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, fill && fills[fill], grow && styles.grow, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} color={ink} size={18} />
      )}
      <Text strong color={ink} align="center" maxFontSizeMultiplier={MOST_IN_CONTROL} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  label: string;
  glyph: Glyph;
  color?: ColorName;
}

export function IconButton({ label, glyph, color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Tap aria-label={label} style={[styles.icon, style]} {...rest}>
      <Icon glyph={glyph} color={color} />
    </Tap>
  );
}

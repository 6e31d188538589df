import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TARGET } from './theme.ts';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** Anything that can be tapped: a thumb's size, with a role, and showing that it is pressed. */
export function Tap({ style, role = 'button', ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

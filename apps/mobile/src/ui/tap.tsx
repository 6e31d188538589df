import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isByFinger } from '../platform/touches';
import { TARGET } from './theme.ts';
import { useMeant } from './touch-region.tsx';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Quick taps all count, as on a stepper's arrow. Otherwise a double tap is one tap. */
  repeats?: boolean;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** Anything that can be tapped: a thumb's size, with a role, showing that it is pressed, and under the touch rule. */
export function Tap({ style, role = 'button', repeats, onPress, onLongPress, ...rest }: TapProps): ReactElement {
  // React reuses a control for another in its place, and only the test id tells them apart.
  const meant = useMeant(`${repeats ? '' : rest.testID} ${Boolean(rest.disabled)}`);
  const ifMeant = (act: TapProps['onPress']): TapProps['onPress'] =>
    act &&
    ((event: GestureResponderEvent) => {
      if (!isByFinger(event) || meant({ repeats })) act(event);
    });
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      onPress={ifMeant(onPress)}
      onLongPress={ifMeant(onLongPress)}
      {...rest}
    />
  );
}

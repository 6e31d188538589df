import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Keyboard, type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { enlarged, fontFamily, MOST_ENLARGED, typeScale } from './fonts.ts';
import { Stack } from './stack.tsx';
import { Text } from './text.tsx';
import { makeStyles, radius, space, TARGET, useTheme } from './theme.ts';
import { useStrayTap } from './touch-region.tsx';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Shown under the field, with the test id `<testID>-error`. */
  error?: string;
  /** Inside the box, on either side of the text. */
  before?: ReactNode;
  after?: ReactNode;
  /** Centres and thickens the text, for a figure between two arrows. */
  figure?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A price must fit between two arrows in half of a small screen. */
const MOST_IN_FIGURE = 1.1;

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.m,
    color: colors.text,
    fontFamily: fontFamily.regular,
    fontSize: (enlarged('title', MOST_ENLARGED.title) ?? typeScale.title).fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  figure: {
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: fontFamily.strong,
    fontSize: (enlarged('title', MOST_IN_FIGURE) ?? typeScale.title).fontSize,
  },
}));

export function Field({
  label,
  hideLabel,
  hint,
  error,
  before,
  after,
  figure,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isStrayTap = useStrayTap();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && (
        <Text size="small" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        {before}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={figure ? MOST_IN_FIGURE : MOST_ENLARGED.title}
          maxLength={200}
          placeholderTextColor={theme.colors.muted}
          style={[styles.input, figure && styles.figure]}
          onFocus={(event) => {
            if (isStrayTap()) return Keyboard.dismiss();
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {after}
      </View>
      {error !== undefined && (
        <Text role="alert" size="small" color="loss" testID={input.testID && `${input.testID}-error`}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text size="small" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

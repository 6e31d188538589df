import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { MOST_IN_CONTROL } from './fonts.ts';
import { Tap } from './tap.tsx';
import { Text } from './text.tsx';
import { makeStyles, radius, space } from './theme.ts';

export interface Option<T> {
  value: T;
  label: string;
  /** Colours the chosen option as that side. */
  side?: 'BACK' | 'LAY';
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
  /** Each option gets `<testID>-<value>`. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.raised },
  option: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  BACK: { backgroundColor: colors.back },
  LAY: { backgroundColor: colors.lay },
}));

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
  style,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const chosenInk = option.side ? 'onSide' : 'accent';
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            testID={testID && `${testID}-${option.value}`}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles[option.side ?? 'chosen']]}
          >
            <Text
              size="small"
              strong
              align="center"
              maxFontSizeMultiplier={MOST_IN_CONTROL}
              color={chosen ? chosenInk : 'muted'}
            >
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { systemClock } from '../../platform/clock.ts';
import { formatDuration } from '../../state/format.ts';
import { useNow } from '../../state/use-now.ts';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Text } from '../../ui/text.tsx';

interface Props {
  asOf: number;
  delayed: boolean;
  size?: 'small' | 'micro';
  style?: StyleProp<TextStyle>;
}

/** The age comes first, since a narrow bar may cut the rest. */
export function ScoreAge({ asOf, delayed, size = 'small', style }: Props): ReactElement {
  const age = formatDuration(useNow(1000, () => systemClock.now()) - asOf);
  return (
    <Text
      size={size}
      color={delayed ? 'warning' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MOST_IN_CONTROL}
      style={[{ flexShrink: 1 }, style]}
      testID="score-age"
    >
      {delayed ? `${age} old, delayed` : `${age} ago`}
    </Text>
  );
}

import type { ReactElement } from 'react';
import { formatDuration } from '../../state/format.ts';
import { useNow } from '../../state/use-now.ts';
import { Text } from '../../ui/text.tsx';

export function ScoreAge({ asOf, delayed }: { asOf: number; delayed: boolean }): ReactElement {
  const age = formatDuration(useNow(1000) - asOf);
  return (
    <Text size="small" color={delayed ? 'warning' : 'muted'} numberOfLines={1} testID="score-age">
      {delayed ? `Delayed, ${age} old` : `${age} ago`}
    </Text>
  );
}

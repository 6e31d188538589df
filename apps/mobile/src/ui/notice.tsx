import type { ReactElement, ReactNode } from 'react';
import { Stack } from './stack.tsx';
import { SOFT_TONES, type SoftTone } from './tag.tsx';
import { Text } from './text.tsx';
import { radius, useTheme } from './theme.ts';

interface Props {
  message: string;
  /** The exchange's code, shown beside its sentence. */
  code?: string;
  tone?: SoftTone;
  /** An action, at the end. */
  children?: ReactNode;
  testID?: string;
}

/** A sentence that stays in place on a screen. */
export function Notice({ message, code, tone = 'neutral', children, testID }: Props): ReactElement {
  const [fill, ink] = SOFT_TONES[tone];
  return (
    <Stack
      row
      gap="s"
      pad="m"
      role={tone === 'bad' ? 'alert' : undefined}
      testID={testID}
      style={{ backgroundColor: useTheme().colors[fill], borderRadius: radius.control }}
    >
      <Stack grow>
        <Text size="small" color={tone === 'neutral' ? 'text' : ink}>
          {message}
        </Text>
        {code !== undefined && (
          <Text size="micro" color="muted">
            {code}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

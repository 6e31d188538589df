import type { ReactElement, ReactNode } from 'react';
import { MOST_IN_CONTROL } from './fonts.ts';
import { Stack } from './stack.tsx';
import { Text } from './text.tsx';

/** A figure under its caption. Several share a row equally. */
export function Figure({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <Stack grow>
      <Text size="micro" color="muted" numberOfLines={1} maxFontSizeMultiplier={MOST_IN_CONTROL}>
        {caption}
      </Text>
      {children}
    </Stack>
  );
}

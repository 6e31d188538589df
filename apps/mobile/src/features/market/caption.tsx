import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../ui/text.tsx';

export const SIDE_INK = { BACK: 'backText', LAY: 'layText' } as const;

/** One line in a bar of fixed height. Large text grows it only so far, since a bar that grew would move the prices. */
export function Caption(props: TextProps): ReactElement {
  return <Text size="micro" numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;
}

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { type ColorName, useTheme } from './theme.ts';

/** Import each glyph by its own path, `lucide-react-native/icons/x`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({ glyph: Shape, color = 'text', size = 20 }: Props): ReactElement {
  return <Shape aria-hidden color={useTheme().colors[color]} size={size} />;
});

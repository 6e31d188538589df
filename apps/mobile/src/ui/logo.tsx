import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from './theme.ts';

/** Three rungs of a ladder: lay above, back below, and the green between. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect x={20} y={5} width={24} height={10} rx={2} fill={colors.lay} />
      <Rect x={4} y={19} width={40} height={10} rx={2} fill={colors.accent} />
      <Rect x={4} y={33} width={24} height={10} rx={2} fill={colors.back} />
    </Svg>
  );
}

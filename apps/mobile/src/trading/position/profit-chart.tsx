import { type Money, runningProfit } from '@greenbook/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import type { Format } from '../../state/format.ts';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';

interface Props {
  profits: Money[];
  format: Pick<Format, 'profit'>;
  testID: string;
}

const HEIGHT = 96;
const INSET = 2;
const SLICES = 150;

const styles = StyleSheet.create({ plot: { height: HEIGHT } });

/** The running profit, one step for each market, oldest first: green above zero and red below. */
export function ProfitChart({ profits, format, testID }: Props): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const points = useMemo(() => runningProfit(profits, SLICES), [profits]);
  const high = Math.max(...points.map(({ net }) => net));
  const low = Math.min(...points.map(({ net }) => net));
  const y = (net: number): number => INSET + (high === low ? 0.5 : (high - net) / (high - low)) * (HEIGHT - 2 * INSET);
  const line = `M${points.map(({ markets, net }) => `${(markets / profits.length) * width},${y(net)}`).join('L')}`;
  const zero = y(0);
  const halves = [
    { id: 'in-profit', color: colors.profit, top: 0, height: zero + 1 },
    { id: 'in-loss', color: colors.loss, top: zero + 1, height: HEIGHT - zero },
  ];
  const [highest, lowest] = [format.profit(high), format.profit(low)];

  return (
    <Stack
      accessible
      gap="xs"
      role="img"
      aria-label={`Running profit. High ${highest}, low ${lowest}.`}
      testID={testID}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          <Defs>
            {halves.map(({ id, top, height }) => (
              <ClipPath key={id} id={id}>
                <Rect x={0} y={top} width={width} height={height} />
              </ClipPath>
            ))}
          </Defs>
          <Line x1={0} x2={width} y1={zero} y2={zero} stroke={colors.outline} strokeDasharray="2 4" />
          {halves.map(({ id, color }) => (
            <G key={id} clipPath={`url(#${id})`}>
              <Path d={`${line}V${zero}Z`} fill={color} fillOpacity={0.14} />
              <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
            </G>
          ))}
        </Svg>
      </View>
      <Stack row wrap justify="space-between">
        <Text size="micro" color="muted">
          Running profit
        </Text>
        <Text size="micro" color="muted">
          High {highest} · Low {lowest}
        </Text>
      </Stack>
    </Stack>
  );
}

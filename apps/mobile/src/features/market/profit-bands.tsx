import type { Market, Position } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDesk } from '../../trading/desk.ts';
import { outcomeLines } from '../../trading/position/outcome-lines.ts';
import { profitColor } from '../../trading/position/profit.tsx';
import { makeStyles, space, useTheme } from '../../ui/theme.ts';
import { Caption } from './caption.tsx';

interface Props {
  market: Market;
  /** Undefined keeps the chart's room, empty. */
  position: Position | undefined;
  /** Says which bet the position counts in, if it is not only the matched ones. */
  supposing?: string;
}

const HALF = 14;

const useStyles = makeStyles((colors) => ({
  chart: {
    height: 66,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  title: { paddingHorizontal: space.s, paddingTop: 2 },
  bands: { flexGrow: 1, paddingHorizontal: space.s },
  band: { flexGrow: 1, flexBasis: 'auto', minWidth: 64, alignItems: 'center', paddingHorizontal: space.xs },
  plot: { height: 2 * HALF + 1, alignSelf: 'stretch', marginHorizontal: -space.xs, marginTop: 2 },
  axis: { position: 'absolute', left: 0, right: 0, top: HALF, height: 1, backgroundColor: colors.outline },
  bar: { position: 'absolute', left: 1, right: 1 },
  figure: { position: 'absolute', left: 0, right: 0 },
  empty: { flex: 1, justifyContent: 'center', paddingHorizontal: space.s },
}));

const SCALES: Partial<Record<Position['type'], string>> = { margin: 'winning margin', total: 'total' };

/** Profit by runs, margin or total: a step for each band of scores, up for a win and down for a loss. */
export function ProfitBands({ market, position, supposing }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { format } = useDesk();
  const lines = position ? outcomeLines(market, position) : [];
  const largest = Math.max(1, ...lines.map(({ profits: [profit = 0] }) => Math.abs(profit)));
  const scale = (position && SCALES[position.type]) ?? 'runs';
  return (
    <View style={styles.chart} testID="profit-bands">
      <Caption color="muted" maxFontSizeMultiplier={1} style={styles.title}>
        {supposing === undefined ? `Profit by ${scale}, before commission` : `Profit by ${scale} with ${supposing}`}
      </Caption>
      {lines.length === 0 ? (
        <View style={styles.empty}>
          <Caption color="muted" numberOfLines={2}>
            Nothing has matched yet. Hold a line to see that bet here; slide your finger away to abandon it.
          </Caption>
        </View>
      ) : (
        <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.bands}>
          {lines.map(({ label, profits: [profit = 0] }) => {
            const height = Math.ceil((HALF * Math.abs(profit)) / largest);
            const backgroundColor = colors[profitColor(profit)];
            return (
              <View key={label} accessible style={styles.band} testID="profit-band">
                <View style={styles.plot}>
                  <View style={[styles.bar, { top: profit > 0 ? HALF - height : HALF + 1, height, backgroundColor }]} />
                  <View style={styles.axis} />
                  <Caption
                    strong
                    align="center"
                    maxFontSizeMultiplier={1}
                    color={profitColor(profit)}
                    style={[styles.figure, { top: profit > 0 ? HALF + 1 : 0 }]}
                  >
                    {format.profit(profit)}
                  </Caption>
                </View>
                <Caption maxFontSizeMultiplier={1}>{label}</Caption>
              </View>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

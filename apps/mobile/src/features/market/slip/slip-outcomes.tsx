import type { Market, Stake } from '@greenbook/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDesk } from '../../../trading/desk.ts';
import { outcomeLines } from '../../../trading/position/outcome-lines.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { Stack } from '../../../ui/stack.tsx';
import { space } from '../../../ui/theme.ts';
import { usePositionWith } from '../bands-with-bet.tsx';
import { Caption } from '../caption.tsx';

const styles = StyleSheet.create({
  // Only a position of many lines needs more, and then scrolls.
  list: { flexGrow: 0, flexShrink: 1, maxHeight: 126 },
  lines: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m },
  line: { flexGrow: 1, flexBasis: 120 },
  label: { flex: 1 },
});

/** The market's profit by score or by runs once this bet has matched, before commission. */
export function SlipOutcomes({ market, stake }: { market: Market; stake: Stake }): ReactElement {
  const { format } = useDesk();
  const lines = outcomeLines(market, usePositionWith(market, stake));
  return (
    <ScrollView
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={lines.length > 4 && styles.lines}
      testID="slip-bands"
    >
      {lines.map(({ label, profits: [profit = 0] }) => (
        <Stack key={label} accessible row gap="xs" style={lines.length > 4 && styles.line} testID="slip-band">
          <Caption color="muted" numberOfLines={2} style={styles.label}>
            {label}
          </Caption>
          <Caption strong color={profitColor(profit)}>
            {format.profit(profit)}
          </Caption>
        </Stack>
      ))}
    </ScrollView>
  );
}

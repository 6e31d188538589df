import { type TradeRecord as Figures, type Money, recordOf } from '@greenbook/domain';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { partition } from 'remeda';
import { counted } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { Button } from '../../ui/button.tsx';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Notice } from '../../ui/notice.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text, type TextProps } from '../../ui/text.tsx';
import type { useTrades } from './use-trades.ts';

const styles = StyleSheet.create({ label: { flex: 1 }, figure: { width: 92 } });

function Line({ label, cells, ...text }: { label: string; cells: string[] } & TextProps): ReactElement {
  const fit = { size: 'small', maxFontSizeMultiplier: MOST_IN_CONTROL } as const;
  return (
    <Stack row>
      <Text {...fit} color="muted" style={styles.label}>
        {label}
      </Text>
      {['before', 'inPlay'].map((column, i) => (
        <Text
          key={column}
          {...fit}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.figure}
          {...text}
        >
          {cells[i]}
        </Text>
      ))}
    </Stack>
  );
}

/** How the trades that have been read went, before the off and in play. */
export function TradeRecord({ of, ...found }: ReturnType<typeof useTrades> & { of: number }): ReactElement {
  const { trades, read, reading, fault, readMore } = found;
  const { format } = useDesk();
  const records = useMemo(() => partition(trades, ({ inPlay }) => !inPlay).map(recordOf), [trades]);
  const profit = (amount: Money | undefined): string => (amount === undefined ? '–' : format.profit(amount));
  const lines: [string, (record: Figures) => string][] = [
    ['Trades', (record) => format.count(record.trades)],
    ['Strike rate', ({ strikeRate }) => (strikeRate === undefined ? '–' : `${strikeRate}%`)],
    ['Average win', ({ averageWin }) => profit(averageWin)],
    ['Average loss', ({ averageLoss }) => profit(averageLoss)],
    ['Profit', (record) => profit(record.profit)],
  ];
  const source = read < of ? `The latest ${format.count(read)} of ${counted(of, 'market')}, before` : 'Before';
  return (
    <Stack gap="xs" testID="trade-record">
      <Line label="" color="muted" cells={['Before the off', 'In play']} />
      {lines.map(([label, cell]) => (
        <Line key={label} strong label={label} cells={records.map(cell)} />
      ))}
      <Text size="micro" color="muted" testID="trade-record-source">
        {reading ? `Reading the bets: ${counted(read, 'market')} so far` : `${source} commission`}
      </Text>
      {fault && <Notice tone="warning" message={fault.message} code={fault.code} />}
      {!reading && read < of && (
        <Button
          tone="quiet"
          label={fault ? 'Try again' : 'Read more markets'}
          testID="trades-more"
          onPress={readMore}
        />
      )}
    </Stack>
  );
}

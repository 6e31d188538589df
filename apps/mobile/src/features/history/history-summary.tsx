import type { SettledMarket } from '@greenbook/domain';
import { type ReactElement, useMemo } from 'react';
import type { Format } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { Profit } from '../../trading/position/profit.tsx';
import { ProfitChart } from '../../trading/position/profit-chart.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { netOf, type Totals, totalsOf } from './results.ts';

export function betCount(bets: number, format: Format): string {
  return `${format.count(bets)} ${bets === 1 ? 'bet' : 'bets'}`;
}

export function countsOf({ markets, bets }: Totals, format: Format): string {
  return `${format.count(markets)} ${markets === 1 ? 'market' : 'markets'} · ${betCount(bets, format)}`;
}

export function HistorySummary({ results }: { results: SettledMarket[] }): ReactElement {
  const { format } = useDesk();
  const totals = useMemo(() => totalsOf(results), [results]);
  const profits = useMemo(() => results.map(netOf).reverse(), [results]);
  return (
    <Stack gap="m">
      <Stack>
        <Stack row wrap align="baseline" justify="space-between">
          <Text strong>After commission</Text>
          <Profit amount={totals.net} size="large" testID="history-net" />
        </Stack>
        <Stack row wrap justify="space-between">
          <Text size="small" color="muted" testID="history-counts">
            {countsOf(totals, format)}
          </Text>
          <Text size="small" color="muted" testID="history-commission">
            Commission {format.money(totals.commission)}
          </Text>
        </Stack>
      </Stack>
      <ProfitChart profits={profits} format={format} testID="history-chart" />
    </Stack>
  );
}

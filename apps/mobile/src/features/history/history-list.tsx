import type { SettledMarket } from '@greenbook/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useDesk } from '../../trading/desk.ts';
import { useTimeOfDay } from '../../trading/use-time-of-day.ts';
import { Block } from '../../ui/rows.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { betCount, countsOf, HistorySummary } from './history-summary.tsx';
import { MarketBetsSheet } from './market-bets-sheet.tsx';
import { ResultRow } from './result-row.tsx';
import { byDay, bySport, type Group, netOf, resultTitle } from './results.ts';
import { TradeRecord } from './trade-record.tsx';
import { TradeRow } from './trade-row.tsx';
import type { Narrowing } from './use-history.ts';
import { type MarketTrade, useTrades } from './use-trades.ts';

const MINUTE_MS = 60_000;

export type Breakdown = 'day' | 'sport' | 'market' | 'trade';

const BREAKDOWNS = [
  { value: 'day', label: 'Days' },
  { value: 'sport', label: 'Sports' },
  { value: 'market', label: 'Markets' },
  { value: 'trade', label: 'Trades' },
] as const;

type HistoryRow = Group | SettledMarket | MarketTrade;

interface Props {
  results: SettledMarket[];
  breakdown: Breakdown;
  onBreakdown(breakdown: Breakdown): void;
  onNarrow(narrowing: Narrowing): void;
  onRefresh(): void;
}

export function HistoryList({ results, breakdown, onBreakdown, onNarrow, onRefresh }: Props): ReactElement {
  const { format } = useDesk();
  const now = useTimeOfDay(MINUTE_MS);
  const [opened, setOpened] = useState<SettledMarket>();
  const found = useTrades(breakdown === 'trade' ? results : undefined);
  const { trades } = found;
  const rows = useMemo<HistoryRow[]>(() => {
    if (breakdown === 'trade') return trades;
    return breakdown === 'market' ? results : breakdown === 'day' ? byDay(results) : bySport(results);
  }, [breakdown, results, trades]);

  function marketRow(result: SettledMarket): ReactElement {
    return (
      <ResultRow
        title={resultTitle(result, format)}
        detail={`${result.marketName} · ${betCount(result.betCount, format)} · settled ${format.when(result.settledAt, now)}`}
        net={netOf(result)}
        testID={`history-market-${result.marketId}`}
        onPress={() => setOpened(result)}
      />
    );
  }

  function groupRow(group: Group): ReactElement {
    const {
      id,
      results: [newest],
    } = group;
    const name = breakdown === 'day' ? format.date(Number(id)) : (newest?.sportName ?? id);
    return (
      <ResultRow
        title={name}
        detail={countsOf(group, format)}
        net={group.net}
        testID={`history-${breakdown}-${id}`}
        onPress={() => onNarrow(breakdown === 'day' ? { day: Number(id) } : { sport: { id, name } })}
      />
    );
  }

  return (
    <>
      <FlashList
        data={rows}
        extraData={now}
        keyExtractor={(row) => ('key' in row ? row.key : 'id' in row ? row.id : row.marketId)}
        getItemType={(row) => ('key' in row ? 'trade' : 'result')}
        renderItem={({ item }) => {
          if ('key' in item) return <TradeRow trade={item} onPress={() => setOpened(item.result)} />;
          return 'id' in item ? groupRow(item) : marketRow(item);
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={false}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <Block>
            <HistorySummary results={results} />
            <Segmented
              label="Results by"
              options={BREAKDOWNS}
              value={breakdown}
              onChange={onBreakdown}
              testID="history-by"
            />
            {breakdown === 'trade' && <TradeRecord {...found} of={results.length} />}
          </Block>
        }
      />
      {opened && <MarketBetsSheet result={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

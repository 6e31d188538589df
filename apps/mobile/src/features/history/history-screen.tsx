import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useDesk } from '../../trading/desk.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { type Option, Segmented } from '../../ui/segmented.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { ExportSheet } from './export-sheet.tsx';
import { type Breakdown, HistoryList } from './history-list.tsx';
import { type Narrowing, type Period, useHistory } from './use-history.ts';

const SHORT_PERIODS: Option<Period>[] = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

/** The exchange keeps 90 days. */
const PERIODS = {
  live: [...SHORT_PERIODS, { value: 90, label: '90 days' }],
  practice: [...SHORT_PERIODS, { value: 'all', label: 'All' }],
} satisfies Record<string, Option<Period>[]>;

function NarrowedTo({
  narrowing,
  onChange,
}: {
  narrowing: Narrowing;
  onChange(narrowing: Narrowing): void;
}): ReactElement | null {
  const { format } = useDesk();
  const { day, sport } = narrowing;
  if (day === undefined && !sport) return null;
  return (
    <Stack row wrap gap="s">
      {day !== undefined && (
        <Chip
          glyph={X}
          label={format.date(day)}
          aria-label={`${format.date(day)} only. Show every day`}
          testID="history-every-day"
          onPress={() => onChange({ sport })}
        />
      )}
      {sport && (
        <Chip
          glyph={X}
          label={sport.name}
          aria-label={`${sport.name} only. Show every sport`}
          testID="history-every-sport"
          onPress={() => onChange({ day })}
        />
      )}
    </Stack>
  );
}

export function HistoryScreen(): ReactElement {
  const { mode } = useDesk();
  const [period, setPeriod] = useState<Period>(7);
  const [breakdown, setBreakdown] = useState<Breakdown>('market');
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const [exporting, setExporting] = useState(false);
  const { results, fault, readAgain } = useHistory(period, narrowing);

  function choosePeriod(next: Period): void {
    setPeriod(next);
    setNarrowing({ sport: narrowing.sport });
  }

  function narrow(to: Narrowing): void {
    setNarrowing({ ...narrowing, ...to });
    setBreakdown('market');
  }

  function body(): ReactElement {
    if (!results) {
      return fault ? (
        <Failed title="History could not be read" fault={fault} onRetry={readAgain} />
      ) : (
        <Loading label="Reading your results" />
      );
    }
    if (results.length === 0) {
      return (
        <Empty
          glyph={ChartLine}
          title="Nothing settled in this period"
          detail="A market appears here once its result is in and your matched bets are settled."
        />
      );
    }
    return (
      <HistoryList
        results={results}
        breakdown={breakdown}
        onBreakdown={setBreakdown}
        onNarrow={narrow}
        onRefresh={readAgain}
      />
    );
  }

  return (
    <Screen
      title={mode === 'practice' ? 'Practice history' : 'History'}
      testID="history"
      actions={
        <IconButton
          label="Export as CSV"
          glyph={Share}
          disabled={!results?.length}
          testID="history-export"
          onPress={() => setExporting(true)}
        />
      }
      footer={
        <>
          {results && fault && (
            <Notice
              tone="warning"
              message={`These results may be out of date. ${fault.message}`}
              code={fault.code}
              testID="history-stale"
            >
              <Button label="Try again" onPress={readAgain} />
            </Notice>
          )}
          <NarrowedTo narrowing={narrowing} onChange={setNarrowing} />
          <Segmented
            label="Period"
            options={PERIODS[mode]}
            value={period}
            onChange={choosePeriod}
            testID="history-period"
          />
        </>
      }
    >
      {body()}
      {exporting && results && <ExportSheet results={results} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

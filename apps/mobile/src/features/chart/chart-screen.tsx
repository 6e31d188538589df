import { eventTitle, type Market, type RunnerId, type RunnerKey, runnerKey } from '@greenbook/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../state/use-now.ts';
import { useOnScreen } from '../../state/use-on-screen.ts';
import { useDesk } from '../../trading/desk.ts';
import { myRunner, runnerViewed } from '../../trading/markets/my-runner.ts';
import { runnerName } from '../../trading/markets/runner-name.ts';
import { useRunnerOrder } from '../../trading/markets/use-runner-order.ts';
import { PinButton } from '../../trading/pins/pin-button.tsx';
import type { RunnerHistory } from '../../trading/price-history/price-history.ts';
import { usePriceHistory } from '../../trading/price-history/use-price-history.ts';
import { useBook } from '../../trading/prices/use-book.ts';
import { Chip } from '../../ui/chip.tsx';
import { ChipRow } from '../../ui/chip-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Empty, Loading } from '../../ui/states.tsx';
import { makeStyles, space, useTheme } from '../../ui/theme.ts';
import { useLandscape } from '../../ui/use-landscape.ts';
import { PriceChart } from './price-chart.tsx';
import type { ChartRange } from './series.ts';
import { VolumeChart } from './volume-chart.tsx';

const RANGES = [
  { value: '2m', label: '2 min' },
  { value: '10m', label: '10 min' },
  { value: '1h', label: '1 h' },
  { value: '6h', label: '6 h' },
  { value: 'all', label: 'All' },
] as const;

const useStyles = makeStyles((colors) => ({
  runners: { marginHorizontal: -space.s },
  volume: { flex: 0.55, borderColor: colors.line },
  below: { borderTopWidth: StyleSheet.hairlineWidth },
  beside: { borderLeftWidth: StyleSheet.hairlineWidth },
}));

function useRunnerHistory(marketId: string, runner: RunnerKey): RunnerHistory | undefined {
  const history = usePriceHistory();
  const onScreen = useOnScreen();
  const [latest, setLatest] = useState<{ runner: RunnerKey; history: RunnerHistory }>();
  useEffect(
    () => (onScreen ? history.follow(marketId, runner, (each) => setLatest({ runner, history: each })) : undefined),
    [history, marketId, runner, onScreen],
  );
  return latest?.runner === runner ? latest.history : undefined;
}

function History({
  market,
  runner,
  range,
  gone,
}: {
  market: Market;
  runner: RunnerKey;
  range: ChartRange;
  gone: boolean;
}): ReactElement {
  const history = useRunnerHistory(market.marketId, runner);
  const closed = useBook(market.marketId, (book) => gone || book?.status === 'CLOSED');
  // A running record moves the chart on by itself. This keeps it moving through a gap.
  const now = useNow(5000);
  if (!history) return <Loading label="Reading the price record" />;
  const recordEnd = history.stretches.at(-1)?.to ?? now;
  return (
    <>
      {history.faulty && (
        <Notice tone="warning" message="This device's storage failed, so part of the record may be missing." />
      )}
      {history.stretches.some(({ prices }) => prices[runner]?.length) ? (
        <PriceChart
          market={market}
          runner={runner}
          history={history}
          range={range}
          end={closed ? recordEnd : Math.max(now, recordEnd)}
        />
      ) : (
        <Empty
          glyph={ChartLine}
          title="No trades recorded"
          detail={
            closed
              ? 'This market has closed.'
              : 'The line starts with the first trade. Pin the market to keep recording.'
          }
        />
      )}
    </>
  );
}

interface Props {
  market: Market;
  runner: RunnerId | undefined;
  /** The exchange no longer lists the market, so only the record is left. */
  gone: boolean;
}

export function ChartScreen({ market, runner, gone }: Props): ReactElement {
  const desk = useDesk();
  const { feed, format } = desk;
  const { runners } = useRunnerOrder(market, feed.book(market.marketId));
  const { colors } = useTheme();
  const styles = useStyles();
  const landscape = useLandscape();
  const [chosen, setChosen] = useState(() => {
    const first = runner ?? myRunner(desk, market);
    return first ? runnerKey(first) : '';
  });
  const [range, setRange] = useState<ChartRange>('all');
  const controls = (
    <Stack gap="xs">
      <Stack style={styles.runners}>
        <ChipRow>
          {runners.map((each) => {
            const key = runnerKey(each);
            return (
              <Chip
                key={key}
                label={runnerName(market, each)}
                selected={key === chosen}
                testID={`chart-runner-${key}`}
                onPress={() => {
                  setChosen(key);
                  runnerViewed(desk, market.marketId, each);
                }}
              />
            );
          })}
        </ChipRow>
      </Stack>
      <Segmented label="Time range" options={RANGES} value={range} onChange={setRange} testID="chart-range" />
    </Stack>
  );
  return (
    <Screen
      title={eventTitle(market, format)}
      subtitle={market.name}
      testID="chart"
      actions={!gone && <PinButton testID="chart-pin" marketId={market.marketId} />}
      footer={!landscape && controls}
    >
      <Stack grow row={landscape} align="stretch" style={{ backgroundColor: colors.surface }}>
        <Stack grow>
          <History market={market} runner={chosen} range={range} gone={gone} />
        </Stack>
        <Stack style={[styles.volume, landscape ? styles.beside : styles.below]}>
          <VolumeChart market={market} runner={chosen} gone={gone} />
          {landscape && <Stack pad="s">{controls}</Stack>}
        </Stack>
      </Stack>
    </Screen>
  );
}

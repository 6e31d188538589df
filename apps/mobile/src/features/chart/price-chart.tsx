import { type Market, type Price, type RunnerKey, runnerKey } from '@greenbook/domain';
import type { Bet } from '@greenbook/engine';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { firstBy } from 'remeda';
import { counted, sideName } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { useBets } from '../../trading/markets/use-market.ts';
import type { RunnerHistory } from '../../trading/price-history/price-history.ts';
import type { Stretch } from '../../trading/price-history/stretch.ts';
import { MOST_IN_CONTROL } from '../../ui/fonts.ts';
import { Stack } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { space, TARGET } from '../../ui/theme.ts';
import { priceAxis } from './axes.ts';
import { COLUMN_WIDTH, PriceLine } from './price-line.tsx';
import { Coverage, Cursor, type Fill, Fills, Grid, Point, PRICE_AXIS_WIDTH, TIME_AXIS_HEIGHT } from './price-marks.tsx';
import { ScrubArea, UNMEASURED } from './scrub-area.tsx';
import { type ChartRange, columnsOf, gapsIn, type Span, windowOf } from './series.ts';

/** A finger this near a bet, in points, reads it out. */
const FILL_REACH = 14;

const PRICE_LABEL_PITCH = 40;
const LONGEST_STEPPED_MS = 3 * 3_600_000;

const styles = StyleSheet.create({
  // Fixed, so that the plot holds still when a bet's details take a second line.
  readout: { height: TARGET, paddingHorizontal: space.l },
  plot: { flex: 1, marginLeft: space.l, marginRight: PRICE_AXIS_WIDTH, marginBottom: TIME_AXIS_HEIGHT + space.xs },
});

/** A bet that matched while nothing was recording is shown at the time that it was placed. */
function fillsOf(bets: Bet[], runner: RunnerKey, stretches: Stretch[]): Fill[] {
  return bets
    .filter((bet) => bet.sizeMatched > 0 && runnerKey(bet) === runner)
    .map(({ id, side, placedAt, sizeMatched, averagePriceMatched }) => ({
      id,
      side,
      at: stretches.findLast(({ matchedAt }) => id in matchedAt)?.matchedAt[id] ?? placedAt,
      price: Math.round(averagePriceMatched),
      size: sizeMatched,
    }));
}

const within = ({ from, to }: Span, time: number): boolean => time >= from && time <= to;

interface Props {
  market: Market;
  runner: RunnerKey;
  history: RunnerHistory;
  range: ChartRange;
  /** The present, or the record's end once the market has closed. */
  end: number;
}

export function PriceChart({ market, runner, history, range, end }: Props): ReactElement {
  const { format } = useDesk();
  const bets = useBets(market.marketId);
  const [scrub, setScrub] = useState<number>();
  const [size, setSize] = useState(UNMEASURED);
  const { width, height } = size;
  const count = Math.floor(width / COLUMN_WIDTH) + 1;
  const start = history.stretches[0]?.from ?? end;

  const { window, columns, fills, gaps, low, high, axis } = useMemo(() => {
    const { stretches } = history;
    const allFills = fillsOf(bets, runner, stretches);
    const window = windowOf(range, Math.min(start, ...allFills.map((fill) => fill.at)), end);
    const columns = columnsOf(stretches, runner, window, count);
    const recorded = columns.filter((column) => column !== undefined);
    const fills = allFills
      .map((fill) => ({ ...fill, at: Math.min(end, fill.at) }))
      .filter((fill) => within(window, fill.at));
    const low = Math.min(...recorded.map((column) => column.low));
    const high = Math.max(...recorded.map((column) => column.high));
    const shown = [...(recorded.length > 0 ? [low, high] : []), ...fills.map((fill) => fill.price)];
    const axis =
      shown.length > 0
        ? priceAxis(market.ladder, Math.min(...shown), Math.max(...shown), Math.floor(height / PRICE_LABEL_PITCH))
        : undefined;
    return { window, columns, fills, gaps: gapsIn(stretches, window), low, high, axis };
  }, [history, bets, runner, range, start, end, count, height, market.ladder]);

  const priceText = (price: Price): string => format.price(price, market.kind);
  const summary = low > high ? 'No trades recorded in this range' : `Low ${priceText(low)} · High ${priceText(high)}`;
  const shownColumn = scrub === undefined ? columns.findLastIndex(Boolean) : Math.round(scrub * (count - 1));
  const price = columns[shownColumn]?.price;

  const plot = axis && { ...size, window, axis };

  function detail(): string {
    if (scrub === undefined) return summary;
    const time = window.from + scrub * (window.to - window.from);
    const distance = (fill: Fill): number => (Math.abs(fill.at - time) * width) / (window.to - window.from);
    const fill = firstBy(fills, distance);
    const when = format.when(time, end);
    if (!fill || distance(fill) > FILL_REACH) return price === undefined ? `${when} · No record` : when;
    return `${format.when(fill.at, end)} · Your ${sideName(fill.side, market.kind)}: ${format.money(fill.size)} at ${priceText(fill.price)}`;
  }

  return (
    <Stack grow>
      <Stack row gap="m" style={styles.readout}>
        <Text size="large" strong testID="chart-price">
          {price === undefined ? '–' : priceText(price)}
        </Text>
        <Stack grow>
          <Text
            size="small"
            color="muted"
            align="right"
            numberOfLines={2}
            maxFontSizeMultiplier={MOST_IN_CONTROL}
            testID="chart-detail"
          >
            {detail()}
          </Text>
        </Stack>
      </Stack>
      <ScrubArea
        label={`Last traded price. ${summary}. ${counted(fills.length, 'matched bet')}, ${counted(gaps.length, 'gap')}.`}
        testID="chart-plot"
        style={styles.plot}
        onScrub={setScrub}
        size={size}
        onSize={setSize}
      >
        {plot && (
          <>
            <Grid plot={plot} priceText={priceText} />
            <PriceLine
              {...size}
              columns={columns}
              axis={plot.axis}
              smoothed={window.to - window.from > LONGEST_STEPPED_MS}
            />
            <Coverage plot={plot} start={start} gaps={gaps} />
            <Fills plot={plot} fills={fills} />
            {scrub !== undefined && <Cursor x={scrub * width} />}
            {price !== undefined && <Point plot={plot} x={shownColumn * COLUMN_WIDTH} price={price} />}
          </>
        )}
      </ScrubArea>
    </Stack>
  );
}

import type { MarketSummary } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../state/format.ts';
import { useDesk } from '../../trading/desk.ts';
import { useMarketLink } from '../../trading/markets/use-market-link.ts';
import { useTimeOfDay } from '../../trading/use-time-of-day.ts';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';

const MINUTE = 60_000;

const styles = StyleSheet.create({ details: { columnGap: space.s } });

function Countdown({ startTime }: { startTime: number }): ReactElement {
  const leftMs = startTime - useTimeOfDay(1000);
  const seconds = String(Math.floor(leftMs / 1000) % 60).padStart(2, '0');
  return (
    <Tag
      tone="warning"
      label={leftMs > 0 ? `in ${Math.floor(leftMs / MINUTE)}:${seconds}` : 'Due'}
      testID="countdown"
    />
  );
}

function StartTag({ market: { startTime, inPlay }, now }: { market: MarketSummary; now: number }): ReactElement | null {
  const leftMs = startTime - now;
  if (inPlay) return <Tag tone="good" label="IN PLAY" testID="in-play" />;
  if (leftMs < -30 * MINUTE || leftMs >= 60 * MINUTE) return null;
  return leftMs < 10 * MINUTE ? <Countdown startTime={startTime} /> : <Tag label={`in ${formatDuration(leftMs)}`} />;
}

/** Under its event's heading, a row leads with the market's name. */
export const MarketRow = memo(function MarketRow({
  market,
  grouped,
}: {
  market: MarketSummary;
  grouped: boolean;
}): ReactElement {
  const { format } = useDesk();
  const now = useTimeOfDay(MINUTE);
  const { marketId, event, name } = market;
  return (
    <Tap testID={`market-row-${marketId}`} style={useRowStyles().row} {...useMarketLink(marketId)}>
      <Stack grow gap="xs">
        <Stack row gap="s" align="baseline">
          <Stack grow>
            <Text strong numberOfLines={2}>
              {grouped ? name : event.name}
            </Text>
          </Stack>
          <Text size="small">{format.when(market.startTime, now)}</Text>
        </Stack>
        <Stack row wrap justify="space-between" style={styles.details}>
          <Text size="small" color="muted" numberOfLines={1}>
            {grouped ? (market.competition ?? market.sportName) : name}
          </Text>
          <Stack row gap="s">
            <StartTag market={market} now={now} />
            <Text size="small" color="muted" aria-label={`${format.volume(market.totalMatched)} matched`}>
              {format.volume(market.totalMatched)}
            </Text>
          </Stack>
        </Stack>
      </Stack>
    </Tap>
  );
});

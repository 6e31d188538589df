import type { MarketSummary } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { useDesk } from '../../state/desk.ts';
import { formatDuration } from '../../state/format.ts';
import { useNavigator } from '../../state/routes.ts';
import { useNow } from '../../state/use-now.ts';
import { useRowStyles } from '../../ui/rows.tsx';
import { Stack } from '../../ui/stack.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Tap } from '../../ui/tap.tsx';
import { Text } from '../../ui/text.tsx';

const MINUTE = 60_000;

function Countdown({ startTime }: { startTime: number }): ReactElement {
  const leftMs = startTime - useNow(1000);
  const seconds = String(Math.floor(leftMs / 1000) % 60).padStart(2, '0');
  return (
    <Tag
      tone="warning"
      label={leftMs > 0 ? `in ${Math.floor(leftMs / MINUTE)}:${seconds}` : 'Due'}
      testID="countdown"
    />
  );
}

function Start({ market: { startTime, inPlay } }: { market: MarketSummary }): ReactElement {
  const { format } = useDesk();
  const now = useNow(MINUTE);
  const leftMs = startTime - now;
  const soon = leftMs < 10 * MINUTE && leftMs > -30 * MINUTE;
  return (
    <Stack row gap="s">
      {inPlay && <Tag tone="good" label="IN PLAY" testID="in-play" />}
      {!inPlay && soon && <Countdown startTime={startTime} />}
      {!inPlay && !soon && leftMs > 0 && leftMs < 60 * MINUTE && <Tag label={`in ${formatDuration(leftMs)}`} />}
      <Text size="small">{format.when(startTime, now)}</Text>
    </Stack>
  );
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
  const navigator = useNavigator();
  const { marketId, event, name } = market;
  return (
    <Tap
      testID={`market-row-${marketId}`}
      style={useRowStyles().row}
      onPress={() => navigator.navigate('Market', { marketId })}
    >
      <Stack grow gap="xs">
        <Stack row gap="s">
          <Stack grow>
            <Text strong numberOfLines={1}>
              {grouped ? name : event.name}
            </Text>
          </Stack>
          <Text size="small" color="muted" aria-label={`${format.volume(market.totalMatched)} matched`}>
            {format.volume(market.totalMatched)}
          </Text>
        </Stack>
        <Stack row gap="s">
          <Stack grow>
            <Text size="small" color="muted" numberOfLines={1}>
              {grouped ? (market.competition ?? market.sportName) : name}
            </Text>
          </Stack>
          <Start market={market} />
        </Stack>
      </Stack>
    </Tap>
  );
});

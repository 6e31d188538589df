import type { Market } from '@greenbook/domain';
import { type Bet, describeReason } from '@greenbook/engine';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { capitalize } from 'remeda';
import { systemClock } from '../../../platform/clock.ts';
import { counted, formatDuration } from '../../../state/format.ts';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useUnmatched } from '../../../trading/markets/use-market.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { ProtectionTag } from '../../../trading/position/protection-tag.tsx';
import { useBook } from '../../../trading/prices/use-book.ts';
import { useTimeOfDay } from '../../../trading/use-time-of-day.ts';
import { Stack } from '../../../ui/stack.tsx';
import { type ColorName, space, useTheme } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';
import { useMarketState } from '../use-market-state.ts';

const HEIGHT = 24;

const styles = StyleSheet.create({
  line: { height: HEIGHT, paddingHorizontal: space.s },
  // What has no room wraps out of sight, last first, since a figure that is cut short would be wrong.
  news: { height: HEIGHT, overflow: 'hidden' },
  state: { height: HEIGHT, maxWidth: '100%', paddingRight: space.xs },
  whole: { flexShrink: 0 },
});

/** The width that the state, the bet delay and a score with its age need together. */
const ROOMY = 190;
const SECOND = 1000;
const MINUTE = 60_000;

/** Words that depend on the time say how often they change. */
interface Saying {
  words: string | ((now: number) => string);
  everyMs?: number;
  /** For where the words would crowd out the score. */
  brief?: string;
  ink: ColorName;
  fill?: ColorName;
}

const warning = (words: Saying['words']): Saying => ({ words, ink: 'warning', fill: 'warningSoft' });

function beforeTheOff(left: number): string {
  if (left <= 0) return 'Due to start';
  const seconds = Math.floor(left / SECOND) % 60;
  return `Starts in ${formatDuration(left)}${left >= MINUTE && left < 10 * MINUTE ? ` ${seconds}s` : ''}`;
}

function delayEnd(bets: Bet[]): number {
  return Math.max(0, ...bets.map((bet) => (bet.state === 'PENDING' && bet.delayEndsAt) || 0));
}

/** The one thing that the trader most needs to know about the market now. */
function useSaying(market: Market): Saying {
  const { marketId } = market;
  const { feed, replay } = useDesk();
  const { status, inPlay, stale, delayed } = useMarketState(market);
  const offline = useAppSelector(({ trading }) => trading.phase === 'offline');
  const bets = useUnmatched(marketId);
  const unguarded = useAppSelector(({ trading }) => {
    const held = trading.trading[marketId];
    return held?.protection === 'unguarded' ? held.reason : undefined;
  });
  const { reason, delay, offAt } = useBook(marketId, (book) => ({
    reason: book?.suspendReason,
    delay: book?.betDelaySeconds ?? 0,
    offAt: book?.startTime ?? market.startTime,
  }));
  const minute = useTimeOfDay(MINUTE);

  const unknown = bets.filter((bet) => bet.state === 'UNKNOWN').length;
  if (unknown > 0) return warning(`${counted(unknown, 'bet')} unknown. Checking, not re-sending.`);
  if (status === 'CLOSED') return { words: 'Closed', ink: 'text', fill: 'raised' };
  if (status === undefined) return { words: offline ? 'No prices' : 'Waiting for prices', ink: 'muted' };
  if (status !== 'OPEN' && !offline)
    return warning(status === 'INACTIVE' ? 'Not open yet' : `Suspended${reason ? `: ${reason}` : ''}`);
  if (delayed && !offline) return warning('Delayed prices');
  if (stale || offline) {
    const age = (now: number): number => now - (feed.freshness(marketId)?.confirmedAt ?? now);
    return warning(() => `Prices ${formatDuration(age(systemClock.now()))} old`);
  }
  if (market.kind === 'UNSUPPORTED')
    return warning(
      `View only: ${market.marketType === 'EACH_WAY' ? 'its place terms are missing' : 'this kind of market cannot be traded'}`,
    );
  const endsAt = delayEnd(bets);
  if (endsAt > 0) {
    return {
      words: (now) => `Bet delay ${Math.max(0, Math.min(delay, Math.ceil((endsAt - now) / SECOND)))}s`,
      everyMs: 250,
      ink: 'warning',
    };
  }
  if (unguarded) return warning(capitalize(describeReason(unguarded)));
  if (inPlay) return { words: delay > 0 ? `In play · ${delay}s delay` : 'In play', brief: 'In play', ink: 'accent' };
  const soon = offAt - minute < 12 * MINUTE && offAt > minute;
  // A replay keeps its own time, which can stand still.
  const countdown = (now: number): string => beforeTheOff(replay?.position(marketId).msToOff ?? offAt - now);
  return { words: soon ? countdown : countdown(minute), ink: 'muted' };
}

function Ticking({ words, everyMs }: { words(now: number): string; everyMs: number }): string {
  return words(useTimeOfDay(everyMs));
}

function Protection({ marketId }: { marketId: string }): ReactElement | null {
  const { format } = useDesk();
  const held = useAppSelector(({ trading }) => trading.trading[marketId]);
  if (!held || held.settled || (held.protection === 'flat' && held.worstCase === 0)) return null;
  return (
    <>
      <ProtectionTag brief protection={held.protection} testID="market-protection" />
      <Caption
        color="muted"
        style={styles.whole}
        aria-label={`Worst case ${format.profit(held.worstCase)}, before commission`}
      >
        Worst{' '}
        <Caption strong color={profitColor(held.worstCase)} testID="market-worst">
          {format.profit(held.worstCase)}
        </Caption>
      </Caption>
    </>
  );
}

interface Props {
  market: Market;
  /** It may draw nothing. */
  score: ReactElement | null;
}

/** The market's state, the score and the position's protection. It changes colour and never size, so no price moves. */
export const StatusLine = memo(function StatusLine({ market, score }: Props): ReactElement {
  const { colors } = useTheme();
  const { words: inFull, brief, everyMs = SECOND, ink, fill } = useSaying(market);
  const [crowded, setCrowded] = useState(false);
  const words = (crowded && score && brief) || inFull;
  return (
    <Stack row gap="s" style={[styles.line, { backgroundColor: colors[fill ?? 'ground'] }]}>
      <Stack
        row
        grow
        wrap
        gap="xs"
        style={styles.news}
        testID="market-news"
        onLayout={({ nativeEvent }) => setCrowded(nativeEvent.layout.width < ROOMY)}
      >
        <Stack justify="center" style={styles.state}>
          <Caption strong color={ink} testID="market-state" aria-live={typeof words === 'string' ? 'polite' : 'off'}>
            {typeof words === 'string' ? words : <Ticking words={words} everyMs={everyMs} />}
          </Caption>
        </Stack>
        {score}
      </Stack>
      <Protection marketId={market.marketId} />
    </Stack>
  );
});

import type { Market } from '@greenbook/domain';
import type { Bet } from '@greenbook/engine';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDesk } from '../../../state/desk.ts';
import { counted, formatDuration } from '../../../state/format.ts';
import { useAppSelector } from '../../../state/store.ts';
import { useBook } from '../../../state/use-book.ts';
import { useBets } from '../../../state/use-market.ts';
import { useNow } from '../../../state/use-now.ts';
import { profitColor } from '../../../ui/profit.tsx';
import { ProtectionTag } from '../../../ui/protection-tag.tsx';
import { type ColorName, space, useTheme } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';
import { useMarketState } from '../use-market-state.ts';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, height: 24, paddingHorizontal: space.s },
  state: { flex: 1 },
  shrinks: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  score: { flex: 1, marginHorizontal: -space.s, overflow: 'hidden' },
  kept: { minWidth: 96 },
  noScore: { width: 0, marginLeft: -space.s, overflow: 'hidden' },
});

const NARROW = 360;
const SECOND = 1000;
const MINUTE = 60_000;

/** Words that depend on the time say how often they change. */
interface Saying {
  words: string | ((now: number) => string);
  everyMs?: number;
  ink: ColorName;
  fill?: ColorName;
}

const warning = (words: Saying['words']): Saying => ({ words, ink: 'warning', fill: 'warningSoft' });

function beforeTheOff(offAt: number, now: number): string {
  const left = offAt - now;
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
  const { feed } = useDesk();
  const { status, inPlay, stale, delayed } = useMarketState(market);
  const offline = useAppSelector(({ trading }) => trading.phase === 'offline');
  const bets = useBets(marketId);
  const { reason, delay, offAt } = useBook(marketId, (book) => ({
    reason: book?.suspendReason,
    delay: book?.betDelaySeconds ?? 0,
    offAt: book?.startTime ?? market.startTime,
  }));
  const minute = useNow(MINUTE);

  const unknown = bets.filter((bet) => bet.state === 'UNKNOWN').length;
  if (unknown > 0) return warning(`${counted(unknown, 'bet')} unknown. Checking, not re-sending.`);
  if (status === 'CLOSED') return { words: 'Closed', ink: 'text', fill: 'raised' };
  if (status === undefined) return { words: offline ? 'No prices' : 'Waiting for prices', ink: 'muted' };
  if (status !== 'OPEN' && !offline)
    return warning(status === 'INACTIVE' ? 'Not open yet' : `Suspended${reason ? `: ${reason}` : ''}`);
  if (delayed && !offline) return warning('Delayed prices');
  if (stale || offline) {
    return warning((now) => `Prices ${formatDuration(now - (feed.freshness(marketId)?.confirmedAt ?? now))} old`);
  }
  if (market.kind === 'UNSUPPORTED') return warning('View only: this kind of market cannot be traded');
  const endsAt = delayEnd(bets);
  if (endsAt > 0) {
    return {
      words: (now) => `Bet delay ${Math.max(0, Math.min(delay, Math.ceil((endsAt - now) / SECOND)))}s`,
      everyMs: 250,
      ink: 'warning',
    };
  }
  if (inPlay) return { words: delay > 0 ? `In play · ${delay}s delay` : 'In play', ink: 'accent' };
  const soon = offAt - minute < 12 * MINUTE && offAt > minute;
  return { words: soon ? (now) => beforeTheOff(offAt, now) : beforeTheOff(offAt, minute), ink: 'muted' };
}

function Ticking({ words, everyMs }: { words(now: number): string; everyMs: number }): string {
  return words(useNow(everyMs));
}

function Protection({ marketId }: { marketId: string }): ReactElement | null {
  const { format } = useDesk();
  const held = useAppSelector(({ trading }) => trading.trading[marketId]);
  if (!held || held.settled || (held.protection === 'flat' && held.worstCase === 0)) return null;
  return (
    <>
      <ProtectionTag protection={held.protection} testID="market-protection" />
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
  const { words, everyMs = SECOND, ink, fill } = useSaying(market);
  const [scored, setScored] = useState(false);
  const [narrow, setNarrow] = useState(false);
  const counting = ink === 'muted';
  // A narrow line has room for one of them, and before the start the countdown says more than the score.
  const showScore = scored && fill === undefined && !(narrow && counting);
  return (
    <View
      style={[styles.line, { backgroundColor: colors[fill ?? 'ground'] }]}
      onLayout={({ nativeEvent }) => setNarrow(nativeEvent.layout.width < NARROW)}
    >
      <Caption
        strong
        color={ink}
        style={showScore ? (counting ? styles.whole : styles.shrinks) : styles.state}
        testID="market-state"
        aria-live={typeof words === 'string' ? 'polite' : 'off'}
      >
        {typeof words === 'string' ? words : <Ticking words={words} everyMs={everyMs} />}
      </Caption>
      <View aria-hidden={!showScore} style={showScore ? [styles.score, !counting && styles.kept] : styles.noScore}>
        <View onLayout={({ nativeEvent }) => setScored(nativeEvent.layout.height > 0)}>{score}</View>
      </View>
      <Protection marketId={market.marketId} />
    </View>
  );
});

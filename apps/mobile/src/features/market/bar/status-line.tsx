import { isRace, type Market } from '@greenbook/domain';
import { type Bet, describeReason } from '@greenbook/engine';
import { memo, type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { capitalize } from 'remeda';
import { systemClock } from '../../../platform/clock.ts';
import { counted, formatDuration, minutesAndSeconds } from '../../../state/format.ts';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { useUnmatched } from '../../../trading/markets/use-market.ts';
import { profitColor } from '../../../trading/position/profit.tsx';
import { ProtectionTag } from '../../../trading/position/protection-tag.tsx';
import { usePriceHistory } from '../../../trading/price-history/use-price-history.ts';
import { useGlance } from '../../../trading/prices/use-book.ts';
import { useTimeOfDay } from '../../../trading/use-time-of-day.ts';
import { Stack } from '../../../ui/stack.tsx';
import { Tap } from '../../../ui/tap.tsx';
import { type ColorName, space, useTheme } from '../../../ui/theme.ts';
import { Caption } from '../caption.tsx';
import { useMarketState } from '../use-market-state.ts';
import { countdown, isCounting, type Stage, stageOf, useOffBuzz } from './market-clock.ts';

const HEIGHT = 24;

const styles = StyleSheet.create({
  line: { height: HEIGHT, paddingHorizontal: space.s },
  // What has no room wraps out of sight, last first, since a figure that is cut short would be wrong.
  news: { height: HEIGHT, overflow: 'hidden' },
  state: { height: HEIGHT, maxWidth: '100%', paddingRight: space.xs },
  protection: { minHeight: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: space.s },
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

const CLOCK_LOOKS: Record<Stage, Pick<Saying, 'ink' | 'fill'>> = {
  far: { ink: 'muted' },
  near: { ink: 'warning', fill: 'warningSoft' },
  imminent: { ink: 'loss', fill: 'lossSoft' },
  due: { ink: 'loss', fill: 'lossSoft' },
};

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
  const { reason, delay, offAt } = useGlance(marketId, (book) => ({
    reason: book?.suspendReason,
    delay: book?.betDelaySeconds ?? 0,
    offAt: book?.startTime ?? market.startTime,
  }));
  const history = usePriceHistory();
  const inPlayAt = useSyncExternalStore(history.subscribe, () => history.inPlayAt(marketId));
  // A replay keeps its own time, which can stand still.
  const toOff = (now: number): number => replay?.position(marketId).msToOff ?? offAt - now;
  const minute = useTimeOfDay(MINUTE);
  const msToOff = toOff(useTimeOfDay(!inPlay && (replay || isCounting(toOff(minute))) ? SECOND : MINUTE));
  const stage = inPlay || status === 'CLOSED' ? 'far' : stageOf(msToOff);
  const open = useAppSelector(({ trading }) => (trading.trading[marketId]?.protection ?? 'flat') !== 'flat');
  useOffBuzz(stage, open);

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
  if (!inPlay) return { words: () => countdown(msToOff), ...CLOCK_LOOKS[stage] };
  const delayWords = delay > 0 ? ` · ${delay}s delay` : '';
  // A replay runs at its own speed, and a match has a clock of its own.
  const since = isRace(market) && !replay ? inPlayAt : undefined;
  const running = (): string => `In play ${minutesAndSeconds(systemClock.now() - (since ?? 0))}${delayWords}`;
  return { words: since === undefined ? `In play${delayWords}` : running, brief: 'In play', ink: 'accent' };
}

function Ticking({ words, everyMs }: { words(now: number): string; everyMs: number }): string {
  return words(useTimeOfDay(everyMs));
}

function Protection({ marketId, onUnguarded }: { marketId: string; onUnguarded(): void }): ReactElement | null {
  const { format } = useDesk();
  const held = useAppSelector(({ trading }) => trading.trading[marketId]);
  if (!held || held.settled || (held.protection === 'flat' && held.worstCase === 0)) return null;
  const words = (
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
  if (held.protection !== 'unguarded' && held.protection !== 'exitResting') return words;
  return (
    <Tap
      accessibilityHint="Puts a stop on the position"
      testID="set-stop-unguarded"
      style={styles.protection}
      onPress={onUnguarded}
    >
      {words}
    </Tap>
  );
}

interface Props {
  market: Market;
  /** It may draw nothing. */
  score: ReactElement | null;
  onUnguarded(): void;
}

/** The market's state, the score and the position's protection. It changes colour and never size, so no price moves. */
export const StatusLine = memo(function StatusLine({ market, score, onUnguarded }: Props): ReactElement {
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
      <Protection marketId={market.marketId} onUnguarded={onUnguarded} />
    </Stack>
  );
});

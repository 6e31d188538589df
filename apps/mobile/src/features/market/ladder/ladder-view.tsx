import { findRunner, type Market, type MarketBook, type Price, type RunnerId, sameRunner } from '@greenbook/domain';
import { memo, type ReactElement, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tick } from '../../../platform/haptics';
import { useDormant } from '../../../state/dormant.tsx';
import { useAppSelector } from '../../../state/store.ts';
import { useDesk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import { space } from '../../../ui/theme.ts';
import { TouchRegion } from '../../../ui/touch-region.tsx';
import { Caption } from '../caption.tsx';
import type { Ticket } from '../ticket.ts';
import { LadderKeys } from './ladder-keys.tsx';
import { LadderPane } from './ladder-pane.tsx';
import { RunnerStrip } from './runner-strip.tsx';
import { RunsChart } from './runs-chart.tsx';
import type { Aim } from './touch.ts';
import { SIDE_WIDTH, useLadderLayout } from './use-ladder-layout.ts';
import { type NetShare, useLadderStake, useNetStake } from './use-ladder-stake.ts';

interface Props {
  market: Market;
  /** The runner on the first ladder. */
  index: number;
  /** The screen's own bars, for when it is too low for them to stay above. */
  bars: ReactElement | null;
  onIndex(index: number): void;
  onTicket(ticket: Ticket): void;
  onDetails(runner: RunnerId): void;
  onHold(runner: RunnerId, price: Price): void;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flex: 1, flexDirection: 'row', gap: space.xs },
  mirrored: { flexDirection: 'row-reverse' },
  side: { width: SIDE_WIDTH },
  name: { paddingHorizontal: space.s, paddingTop: 2 },
});

/** The nearest runner that way which still trades and is not on the other ladder. */
function neighbour(
  market: Market,
  book: MarketBook | undefined,
  from: number,
  direction: 1 | -1,
  taken?: number,
): number | undefined {
  for (let at = from + direction; at >= 0 && at < market.runners.length; at += direction) {
    const runner = market.runners[at] as RunnerId;
    if (at !== taken && (!book || book.status === 'CLOSED' || findRunner(book, runner)?.status === 'ACTIVE')) return at;
  }
  return undefined;
}

export const LadderView = memo(function LadderView(props: Props): ReactElement {
  const { market, index, bars, onIndex, onTicket, onDetails, onHold } = props;
  const { feed } = useDesk();
  const { sideways, roomForTwo, strip, tacticsRoom } = useLadderLayout();
  const leftHanded = useAppSelector(({ device }) => device.leftHanded);
  const runners = useMemo(
    () => market.runners.map(({ selectionId, handicap }) => ({ selectionId, handicap })),
    [market],
  );
  const [pressed, setPressed] = useState<Aim>();
  const [second, setSecond] = useState(() => {
    const book = feed.book(market.marketId);
    return neighbour(market, book, index, 1) ?? neighbour(market, book, index, -1);
  });

  const shown = useMemo(
    () => (roomForTwo && second !== undefined ? [index, second] : [index]),
    [roomForTwo, index, second],
  );

  const latest = useRef({ index, second, two: false });
  useLayoutEffect(() => {
    latest.current = { index, second, two: shown.length > 1 };
  });
  /** A runner that is on the other ladder changes places. */
  const choose = useCallback(
    (at: number, onSecond: boolean) => {
      const now = latest.current;
      if (onSecond && now.two) {
        if (at === now.index) onIndex(now.second ?? at);
        setSecond(at);
      } else if (at === now.index) onDetails(runners[at] as RunnerId);
      else {
        if (at === now.second) setSecond(now.index);
        onIndex(at);
      }
    },
    [onIndex, onDetails, runners],
  );
  const swipe = useCallback(
    (pane: number, direction: 1 | -1) => {
      const now = latest.current;
      const [from = 0, other] = pane === 0 ? [now.index, now.two ? now.second : undefined] : [now.second, now.index];
      const to = neighbour(market, feed.book(market.marketId), from, direction, other);
      if (to === undefined) return;
      choose(to, pane === 1);
      tick();
    },
    [market, feed, choose],
  );

  const first = runners[index] as RunnerId;
  const net = useNetStake(market, first);
  const [netChoice, setNetChoice] = useState<{ runner: RunnerId; share: NetShare }>();
  const dormant = useDormant();
  // Net and Half belong to one position and one visit to the ladder, and end with either.
  if (netChoice && (dormant || !net || !sameRunner(netChoice.runner, first))) setNetChoice(undefined);
  const share = netChoice?.share;
  const onShare = useCallback(
    (next: NetShare | undefined) => setNetChoice(next && { runner: first, share: next }),
    [first],
  );
  const [sizing, preset] = [useLadderStake(market, net, share), useLadderStake(market, undefined, undefined)];
  const keys = <LadderKeys {...{ market, net, share, onShare }} room={tacticsRoom} />;

  const isLine = market.kind === 'LINE';
  const controls = (
    <>
      {bars}
      {isLine && <RunsChart market={market} sizing={sizing} pressed={pressed} />}
      {runners.length > 1 && <RunnerStrip market={market} shown={shown} room={strip} onChoose={choose} />}
    </>
  );
  const panes = (
    // Net follows the position, so the stake can change with no tap.
    <TouchRegion showing={share ? sizing.amount : ''}>
      <View style={styles.across}>
        {shown.map((at, pane) => (
          <View key={pane === 0 ? 'first' : 'second'} style={styles.fill}>
            {shown.length > 1 && (
              <Caption size="small" strong align="center" style={styles.name} testID={`ladder-name-${pane}`}>
                {runnerName(market, runners[at] as RunnerId)}
              </Caption>
            )}
            <LadderPane
              {...{ market, pane, onTicket, onDetails, onHold }}
              sizing={pane === 0 ? sizing : preset}
              runner={runners[at] as RunnerId}
              onSwipe={swipe}
              onPress={isLine ? setPressed : undefined}
            />
          </View>
        ))}
      </View>
    </TouchRegion>
  );
  return sideways ? (
    <View key="sideways" style={[styles.across, leftHanded && styles.mirrored]}>
      <View style={styles.side}>
        <View style={styles.fill}>{controls}</View>
        {keys}
      </View>
      {panes}
    </View>
  ) : (
    <View key="upright" style={styles.fill}>
      {controls}
      {panes}
      {keys}
    </View>
  );
});

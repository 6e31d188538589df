import {
  displayedOffers,
  findRunner,
  type Market,
  type Price,
  type RunnerId,
  SIDES,
  type Sizing,
} from '@greenbook/domain';
import { memo, type ReactElement, useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { tick } from '../../../platform/haptics';
import { PictureView } from '../../../platform/picture-view';
import type { PictureHandle } from '../../../platform/picture-view-type.ts';
import { deviceChanged } from '../../../state/device.ts';
import { useDormant } from '../../../state/dormant.tsx';
import { sideName } from '../../../state/format.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { useOnScreen } from '../../../state/use-on-screen.ts';
import { type Desk, useDesk } from '../../../trading/desk.ts';
import { useBets, useMarketTrading } from '../../../trading/markets/use-market.ts';
import { usePriceHistory } from '../../../trading/price-history/use-price-history.ts';
import { useGlance } from '../../../trading/prices/use-book.ts';
import { useTheme } from '../../../ui/theme.ts';
import { useRegion } from '../../../ui/touch-region.tsx';
import { usePainter } from '../painting/use-painter.ts';
import type { Ticket } from '../ticket.ts';
import { useMarketState, useStops } from '../use-market-state.ts';
import { ColumnHeads } from './column-heads.tsx';
import { type ColumnName, HEAD_HEIGHT, layColumns, rowsIn } from './columns.ts';
import { hedgesOf } from './hedges.ts';
import { holdingsOf } from './holdings.ts';
import { LadderCanvas, type RestingView } from './ladder-canvas.ts';
import { type Frame, type Look, paintLadder } from './painter.ts';
import { sizeAt } from './queue.ts';
import { Rail } from './rail.tsx';
import type { Aim } from './touch.ts';
import { TouchTargets } from './touch-targets.tsx';
import { useLadderGesture } from './use-ladder-gesture.ts';
import { useLadderOrders } from './use-ladder-orders.ts';
import { useNetStake } from './use-ladder-stake.ts';
import { useSize } from './use-size.ts';

interface Props {
  market: Market;
  runner: RunnerId;
  sizing: Sizing;
  /** Which of the ladders side by side this is. */
  pane: number;
  onSwipe(pane: number, direction: 1 | -1): void;
  onPress?(aim: Aim | undefined): void;
  onTicket(ticket: Ticket): void;
  onDetails(runner: RunnerId): void;
  onHold(runner: RunnerId, price: Price): void;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

/** A browser follows a touch with a click, which would land on the slip that the touch has just opened. */
function noClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

function readOut({ feed, format }: Desk, market: Market, { runner, price }: Aim): void {
  const book = feed.book(market.marketId);
  const live = book && findRunner(book, runner);
  if (!live) return;
  const offers = SIDES.map(
    (side) => `${sideName(side, market.kind)} ${format.money(sizeAt(displayedOffers(live, side), price))}`,
  );
  AccessibilityInfo.announceForAccessibility(
    `${offers.join(', ')}, traded ${format.money(sizeAt(live.traded, price))}`,
  );
}

/** One runner's ladder. It renders for the trader's own bets, never for a price. */
export const LadderPane = memo(function LadderPane(props: Props): ReactElement {
  const { market, runner, sizing, pane, onSwipe, onPress, onTicket, onDetails, onHold } = props;
  const { marketId } = market;
  const desk = useDesk();
  const { colors } = useTheme();
  const onScreen = useOnScreen();
  const state = useMarketState(market);
  const running = useGlance(marketId, (book) => book !== undefined && findRunner(book, runner)?.status === 'ACTIVE');
  const [canBet, grey] = [state.canBet && running, state.grey || !running];
  const chosen = useAppSelector(({ device }) => device.ladderColumns);
  const leftHanded = useAppSelector(({ device }) => device.leftHanded);
  const compact = useAppSelector(({ device }) => device.compactLadder);
  const following = useAppSelector(({ device }) => device.ladderFollows);
  const dispatch = useAppDispatch();
  const history = usePriceHistory();
  const [bets, stops] = [useBets(marketId), useStops(marketId)];
  const trading = useMarketTrading(marketId);
  const policy = useAppSelector((app) => app.trading.policy);
  const orders = useLadderOrders(market, sizing, onTicket);

  const [{ width, height }, sized] = useSize();
  const [resting, onRest] = useState<RestingView>();
  const region = useRegion();
  const [canvas] = useState(() => new LadderCanvas({ desk, market, history, region, onRest }));
  const view = useRef<PictureHandle>(null);
  const paintWith = usePainter(view);
  const paint = useMemo(
    () => paintWith && ((frame: Frame, look: Look) => paintWith((brush) => paintLadder(brush, frame, look))),
    [paintWith],
  );
  const gesture = useLadderGesture(canvas.touch);

  const rowCount = rowsIn(height - HEAD_HEIGHT, compact);
  const rowHeight = (height - HEAD_HEIGHT) / rowCount;
  const columns = useMemo(() => layColumns(width, chosen, leftHanded), [width, chosen, leftHanded]);
  const look = useMemo(
    () => ({ width, height, rowHeight, columns, colors, grey }),
    [width, height, rowHeight, columns, colors, grey],
  );
  const net = useNetStake(market, runner);
  const holdings = useMemo(
    () => holdingsOf(market, runner, bets, stops, hedgesOf(desk, { market, runner, policy, trading }), net),
    [market, runner, bets, stops, desk, policy, trading, net],
  );

  useLayoutEffect(() => {
    canvas.setActions({
      tap(aim) {
        if (aim.edge === 'beside') {
          if (aim.column === 'mine') dispatch(deviceChanged({ ladderFollows: true }));
          canvas.recentre();
        } else if (aim.column === 'mine') orders.cancel(aim);
        else if (aim.column === 'price' && aim.stops) onDetails(aim.runner);
        else if (aim.column === 'price') readOut(desk, market, aim);
        else if (aim.column === 'hedge') orders.hedge(aim);
        else if (aim.canBet && (aim.column === 'back' || aim.column === 'lay'))
          orders.bet(aim, aim.column === 'back' ? 'BACK' : 'LAY');
      },
      hold(aim) {
        tick();
        onHold(aim.runner, aim.price);
      },
      drop: orders.move,
      swipe: (direction) => onSwipe(pane, direction),
      press: (aim) => onPress?.(aim),
    });
  });
  useLayoutEffect(() => {
    if (!paint || look.height <= HEAD_HEIGHT) return;
    canvas.setScene({
      runner,
      holdings,
      look,
      rowCount,
      showQueue: chosen.includes('queue'),
      following,
      compact,
      canBet,
      paint,
    });
  }, [canvas, runner, holdings, look, rowCount, chosen, following, compact, canBet, paint]);
  const dormant = useDormant();
  // Coming from the grid, it opens at the market.
  useLayoutEffect(() => (dormant ? undefined : canvas.recentre()), [canvas, dormant]);
  useEffect(() => (onScreen ? canvas.start() : undefined), [canvas, onScreen]);

  const activate = useCallback(
    (how: 'tap' | 'hold', column: ColumnName, price: Price) => {
      const aim = canvas.aim(column, price);
      if (aim) canvas.actions()[how](aim);
    },
    [canvas],
  );
  // Only a browser has a wheel.
  const wheel = { onWheel: ({ deltaY }: { deltaY: number }) => canvas.scrollBy(-Math.sign(deltaY)) };

  return (
    <View style={styles.fill} testID={`ladder-pane-${pane}`}>
      <View style={styles.fill} testID="ladder-frame" {...sized} {...wheel}>
        <PictureView ref={view} />
        <ColumnHeads columns={columns} market={market} />
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={styles.fill}
            testID="ladder"
            onTouchStart={({ nativeEvent }) => nativeEvent.touches.length > 1 && canvas.touch.spoil()}
            onTouchEnd={noClick}
          >
            {resting && (
              <TouchTargets
                {...{ market, holdings, columns, rowCount, rowHeight, canBet }}
                view={resting}
                onActivate={activate}
              />
            )}
          </View>
        </GestureDetector>
      </View>
      <Rail {...{ market, runner, sizing, holdings, canvas, rowCount, leftHanded, width }} top={resting?.top} />
    </View>
  );
});

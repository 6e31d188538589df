import type { Market, Runner } from '@greenbook/domain';
import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { isByFinger, listenToTouches } from '../../../platform/touches';
import { Tap } from '../../../ui/tap.tsx';
import { paintedControl } from '../painting/painted-control.ts';
import { runnerTag, type Ticket } from '../ticket.ts';
import { cellName, type GridCanvas } from './grid-canvas.ts';
import { CELLS } from './grid-layout.ts';
import { useGridStyles } from './grid-styles.ts';

interface Props {
  market: Market;
  runner: Runner;
  canvas: GridCanvas;
  row: number;
  canBet: boolean;
  style: StyleProp<ViewStyle>;
  onTicket(ticket: Ticket): void;
}

/**
 * The controls over a runner's painted prices. They open the slip at what was painted as the finger landed. They share one
 * `Tap`, since a `Tap` each would be much of the cost of opening a market.
 */
export function PriceCells({ market, runner, canvas, row, canBet, style, onTicket }: Props): ReactElement {
  const styles = useGridStyles();
  const [touched, setTouched] = useState<{ cell: number; ticket: Ticket | undefined }>();
  const open = (ticket: Ticket | undefined): void => {
    if (canBet && ticket) onTicket(ticket);
  };
  const controls = (pressed: boolean): ReactElement[] =>
    CELLS.map(({ side, level }, cell) => (
      <View
        key={`${side}${level}`}
        ref={(view) => canvas.setView(row, cell, view)}
        {...paintedControl(() => open(canvas.ticketAt(row, cell)))}
        {...listenToTouches({ down: () => setTouched({ cell, ticket: canvas.ticketAt(row, cell) }) })}
        aria-label={cellName(market, runner, cell)}
        aria-disabled={!canBet}
        testID={`grid-${runnerTag(runner)}-${side.toLowerCase()}-${level}`}
        style={pressed && cell === touched?.cell ? styles.pressed : styles.grows}
      />
    ));
  return (
    <Tap
      role="none"
      accessible={false}
      tabIndex={-1}
      disabled={!canBet}
      style={style}
      // A browser otherwise reports a touch 50 ms after it lands.
      {...{ delayPressIn: 0 }}
      onPress={(event) => isByFinger(event) && open(touched?.ticket)}
    >
      {({ pressed }) => controls(pressed)}
    </Tap>
  );
}

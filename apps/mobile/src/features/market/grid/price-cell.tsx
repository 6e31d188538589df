import { type ReactElement, useCallback, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';
import { isByFinger } from '../../../platform/touches';
import { Tap } from '../../../ui/tap.tsx';
import type { Ticket } from '../ticket.ts';
import type { GridCanvas } from './grid-canvas.ts';
import { useGridStyles } from './grid-styles.ts';

interface Props {
  canvas: GridCanvas;
  row: number;
  cell: number;
  /** Its side and runner. The canvas adds the price. */
  name: string;
  testID: string;
  canBet: boolean;
  onTicket(ticket: Ticket): void;
}

/** The control over a painted price. It opens the slip at what was painted as the finger landed. */
export function PriceCell({ canvas, row, cell, name, testID, canBet, onTicket }: Props): ReactElement {
  const styles = useGridStyles();
  const touched = useRef<Ticket>(undefined);
  const ref = useCallback((view: ViewInstance | null) => canvas.setView(row, cell, view), [canvas, row, cell]);
  return (
    <Tap
      ref={ref}
      aria-label={name}
      testID={testID}
      disabled={!canBet}
      style={styles.grows}
      // A browser otherwise reports a touch 50 ms after it lands.
      {...{ delayPressIn: 0 }}
      onPressIn={() => {
        touched.current = canvas.ticketAt(row, cell);
      }}
      onPress={(event) => {
        const ticket = (isByFinger(event) && touched.current) || canvas.ticketAt(row, cell);
        if (ticket) onTicket(ticket);
      }}
    >
      {({ pressed }) => pressed && <View style={styles.pressed} />}
    </Tap>
  );
}

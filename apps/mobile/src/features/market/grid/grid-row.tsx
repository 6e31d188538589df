import type { RunnerStatus } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '../../../ui/tag.tsx';
import { statusWord } from '../runner-status.ts';
import { runnerTag, type Ticket } from '../ticket.ts';
import { cellName, type GridCanvas } from './grid-canvas.ts';
import { CELLS } from './grid-layout.ts';
import { useGridStyles } from './grid-styles.ts';
import { PriceCell } from './price-cell.tsx';
import { RunnerCell, type RunnerCellProps } from './runner-cell.tsx';

interface Props extends Omit<RunnerCellProps, 'out'> {
  canvas: GridCanvas;
  /** Its place on that canvas. */
  row: number;
  status: RunnerStatus | undefined;
  canBet: boolean;
  onTicket(ticket: Ticket): void;
}

/** All of a runner's row but its prices, which are painted underneath. */
export const GridRow = memo(function GridRow({ canvas, row, status, canBet, onTicket, ...named }: Props): ReactElement {
  const { market, runner, layout } = named;
  const styles = useGridStyles();
  const { x, y, width, height } = layout.cells;
  const tag = runnerTag(runner);
  const word = status && statusWord(status);
  const won = status === 'WINNER' || status === 'PLACED';
  return (
    <View style={{ height: layout.rowHeight }} testID={`grid-row-${tag}`}>
      <RunnerCell {...named} out={word !== undefined && !won} />
      <View style={[styles.cells, { left: x, top: y, width: CELLS.length * width, height }]}>
        {word === undefined ? (
          CELLS.map(({ side, level }, cell) => (
            <PriceCell
              key={`${side}${level}`}
              {...{ canvas, row, cell, canBet, onTicket }}
              name={cellName(market, runner, cell)}
              testID={`grid-${tag}-${side.toLowerCase()}-${level}`}
            />
          ))
        ) : (
          <View style={styles.result}>
            <Tag label={market.kind === 'LINE' ? 'Settled' : word} tone={won ? 'good' : 'neutral'} />
          </View>
        )}
      </View>
    </View>
  );
});

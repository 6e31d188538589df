import type { RunnerStatus } from '@greenbook/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tag } from '../../../ui/tag.tsx';
import { statusWord } from '../runner-status.ts';
import { runnerTag, type Ticket } from '../ticket.ts';
import type { GridCanvas } from './grid-canvas.ts';
import { CELLS } from './grid-layout.ts';
import { useGridStyles } from './grid-styles.ts';
import { PriceCells } from './price-cells.tsx';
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
  const place = [styles.cells, { left: x, top: y, width: CELLS.length * width, height }];
  const word = status && statusWord(status);
  const won = status === 'WINNER' || status === 'PLACED';
  return (
    <View style={{ height: layout.rowHeight }} testID={`grid-row-${runnerTag(runner)}`}>
      <RunnerCell {...named} out={word !== undefined && !won} />
      {word === undefined ? (
        <PriceCells {...{ market, runner, canvas, row, canBet, onTicket }} style={place} />
      ) : (
        <View style={[place, styles.result]}>
          <Tag label={market.kind === 'LINE' ? 'Settled' : word} tone={won ? 'good' : 'neutral'} />
        </View>
      )}
    </View>
  );
});

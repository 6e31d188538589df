import type { Price } from '@greenbook/domain';
import type { Colors } from '../../../ui/theme.ts';
import type { Brush } from '../painting/brush.ts';
import { CELLS, type GridLayout } from './grid-layout.ts';

export interface Cell {
  price: Price | undefined;
  odds: string;
  size: string;
}

/** One runner's cells as they are drawn. A runner that has stopped trading has none. */
export interface PriceRow {
  cells: Cell[];
  /** Only while it has nothing on offer, as in a recording with no depth. */
  lastTraded: string;
}

export interface GridLook extends GridLayout {
  colors: Colors;
  grey: boolean;
}

function paintRow(brush: Brush, { cells, lastTraded }: PriceRow, top: number, look: GridLook): void {
  const { colors, grey } = look;
  const { x, y, width, height } = look.cells;
  const middle = top + y + height / 2;
  const isBest = (index: number): boolean => !grey && CELLS[index]?.level === 0 && cells[index]?.price !== undefined;
  brush.box(0, top + look.rowHeight - 1, look.width, 1, colors.line);
  cells.forEach((_, index) => {
    const [strong, soft] =
      CELLS[index]?.side === 'BACK' ? [colors.back, colors.backSoft] : [colors.lay, colors.laySoft];
    const fill = grey ? colors.raised : isBest(index) ? strong : soft;
    brush.box(x + index * width + 1, top + y + 1, width - 2, height - 2, fill);
  });
  cells.forEach(({ odds, size }, index) => {
    const centre = x + (index + 0.5) * width;
    const best = isBest(index);
    brush.text(odds, centre, middle - 7, width - 6, 'figure', best ? colors.onSide : grey ? colors.muted : colors.text);
    brush.text(size, centre, middle + 10, width - 6, 'size', best ? colors.onSide : colors.muted);
  });
  if (lastTraded === '') return;
  brush.text('Last', x + 2.5 * width, middle, width - 6, 'plain', colors.muted);
  brush.text(lastTraded, x + 3.5 * width, middle, width - 6, 'plain', colors.muted);
}

export function paintGrid(brush: Brush, rows: readonly PriceRow[], look: GridLook): void {
  brush.box(0, 0, look.width, rows.length * look.rowHeight, look.colors.surface);
  rows.forEach((row, index) =>
    brush.part(index, [row, look], () => paintRow(brush, row, index * look.rowHeight, look)),
  );
}

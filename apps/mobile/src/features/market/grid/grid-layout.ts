import type { Side } from '@greenbook/domain';
import { TARGET } from '../../../ui/theme.ts';

const NAME_WIDTH = 112;
const WIDEST_CELL = 72;
const EDGE = 2;
export const NAME_ABOVE_HEIGHT = 22;

/** From the left: the best prices meet in the middle. */
export const CELLS: readonly { side: Side; level: number }[] = [
  { side: 'BACK', level: 2 },
  { side: 'BACK', level: 1 },
  { side: 'BACK', level: 0 },
  { side: 'LAY', level: 0 },
  { side: 'LAY', level: 1 },
  { side: 'LAY', level: 2 },
];

/** Where a row's six cells lie, for the picture and for the controls over it. */
export interface GridLayout {
  width: number;
  rowHeight: number;
  /** Six cells leave no room for a name beside them. */
  nameAbove: boolean;
  cells: { x: number; y: number; width: number; height: number };
}

export function gridLayout(width: number): GridLayout {
  const beside = Math.min(WIDEST_CELL, Math.floor((width - NAME_WIDTH) / CELLS.length));
  const nameAbove = beside < TARGET;
  const cellWidth = nameAbove ? Math.floor((width - 2 * EDGE) / CELLS.length) : beside;
  const [y, height] = nameAbove ? [EDGE + NAME_ABOVE_HEIGHT, 46] : [EDGE, 52];
  const x = width - EDGE - CELLS.length * cellWidth;
  return { width, nameAbove, rowHeight: y + height + EDGE + 1, cells: { x, y, width: cellWidth, height } };
}

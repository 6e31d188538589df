import type { Colors } from '../../../ui/theme.ts';
import type { Brush } from '../painting/brush.ts';
import { type Column, type ColumnName, HEAD_HEIGHT } from './columns.ts';
import type { LadderRow } from './rows.ts';

export interface Look {
  width: number;
  height: number;
  rowHeight: number;
  columns: Column[];
  colors: Colors;
  grey: boolean;
}

/** All that changes from one picture to the next. */
export interface Frame {
  rows: LadderRow[];
  /** How far the first row is scrolled up under the heads. */
  shift: number;
  /** The percentage of the money near the best prices that can be backed. */
  weight: number | undefined;
  highlight: { column: ColumnName; row: number; carrying: boolean } | undefined;
}

const INSET = 3;
const BAR = 3;

function columnFill({ name }: Column, { colors, grey }: Look): string {
  if (name === 'back') return grey ? colors.raised : colors.backSoft;
  if (name === 'lay') return grey ? colors.raised : colors.laySoft;
  return colors.surface;
}

/** An own order's fill and ink. */
function ownColors({ ownLook, ownSide }: LadderRow, colors: Colors): [string, string] {
  const back = ownSide === 'BACK';
  if (ownLook === 'unknown') return [colors.warningSoft, colors.warning];
  if (ownLook === 'resting') return [back ? colors.back : colors.lay, colors.onSide];
  const ink = back ? colors.backText : colors.layText;
  return [ownLook === 'matched' ? colors.surface : back ? colors.backSoft : colors.laySoft, ink];
}

function isBest(row: LadderRow, name: ColumnName, look: Look): boolean {
  return !look.grey && row.best === (name === 'back' ? 'BACK' : 'LAY');
}

function fillCell(brush: Brush, row: LadderRow, { name, x, width }: Column, y: number, look: Look): void {
  const { colors, rowHeight } = look;
  const inset = (color: string, share = 1): void =>
    brush.box(x + INSET, y + INSET, (width - 2 * INSET) * share, rowHeight - 2 * INSET - 1, color);
  if (name === 'back' || name === 'lay') {
    if (isBest(row, name, look)) brush.box(x, y, width - 1, rowHeight, colors[name]);
  } else if (name === 'price') {
    if (row.lastTraded) brush.box(x, y, width - 1, rowHeight, look.grey ? colors.muted : colors.text);
    if (row.stop !== '') inset(colors.warningSoft);
  } else if (name === 'traded') {
    if (row.volume > 0) inset(colors.line, row.volume);
  } else if (name === 'mine' && row.ownLook !== undefined) inset(ownColors(row, colors)[0]);
}

function priceInk(row: LadderRow, { colors, grey }: Look): string {
  if (row.stop !== '') return colors.warning;
  if (row.lastTraded) return colors.surface;
  return grey ? colors.muted : colors.text;
}

function letterCell(brush: Brush, row: LadderRow, { name, x, width }: Column, y: number, look: Look): void {
  const { colors, grey } = look;
  const centre = x + width / 2;
  const middle = y + look.rowHeight / 2;
  const room = width - 2 * INSET - 2;
  if (name === 'back' || name === 'lay') {
    const ink = isBest(row, name, look) ? colors.onSide : grey ? colors.muted : colors.text;
    brush.text(row[name], centre, middle, room, 'figure', ink);
  } else if (name === 'traded') {
    brush.text(row.traded, centre, middle, room, 'plain', colors.muted);
  } else if (name === 'hedge') {
    const ink = grey || row.hedgeSign === 0 ? colors.muted : row.hedgeSign > 0 ? colors.profit : colors.loss;
    brush.text(row.hedge, centre, middle, room, 'plain', ink);
  } else if (name === 'price' || row.ownLook !== undefined) {
    const figure = name === 'price' ? row.price : row.own;
    const note = name === 'price' ? row.stop : row.ownNote;
    const ink = name === 'price' ? priceInk(row, look) : ownColors(row, colors)[1];
    brush.text(figure, centre, note === '' ? middle : middle - 7, room, 'figure', ink);
    brush.text(note, centre, middle + 9, room, 'note', ink);
  }
}

function outline(brush: Brush, x: number, y: number, width: number, height: number, color: string): void {
  brush.box(x, y, width, 2, color);
  brush.box(x, y + height - 2, width, 2, color);
  brush.box(x, y, 2, height, color);
  brush.box(x + width - 2, y, 2, height, color);
}

/** The heads' ground, and the weight of money between Back and Lay. Their names are ordinary text, laid on top. */
function paintHeads(brush: Brush, weight: number | undefined, { width, columns, colors, grey }: Look): void {
  brush.box(0, 0, width, HEAD_HEIGHT, colors.ground);
  const [first, price, last] = columns.filter(({ name }) => name === 'back' || name === 'price' || name === 'lay');
  if (!first || !price || !last) return;
  if (weight !== undefined && !grey) {
    const span = last.x + last.width - 1 - first.x;
    const share = Math.round((span * (first.name === 'back' ? weight : 100 - weight)) / 100);
    const [near, far] = first.name === 'back' ? [colors.backText, colors.layText] : [colors.layText, colors.backText];
    brush.box(first.x, HEAD_HEIGHT - BAR - 1, share, BAR, near);
    brush.box(first.x + share, HEAD_HEIGHT - BAR - 1, span - share, BAR, far);
  }
  const words = weight === undefined ? '' : `WOM ${weight}%`;
  brush.text(words, price.x + price.width / 2, (HEAD_HEIGHT - BAR) / 2, price.width + 12, 'note', colors.muted);
}

/** All boxes go before any words, so that the GPU can draw each kind in one batch. */
export function paintLadder(brush: Brush, { rows, shift, weight, highlight }: Frame, look: Look): void {
  const { width, height, rowHeight, columns, colors } = look;
  const rowY = (index: number): number => Math.round(HEAD_HEIGHT + index * rowHeight - shift);
  brush.box(0, 0, width, height, colors.ground);
  for (const column of columns) brush.box(column.x, 0, column.width - 1, rowY(rows.length), columnFill(column, look));
  rows.forEach((row, index) => {
    for (const column of columns) fillCell(brush, row, column, rowY(index), look);
    brush.box(0, rowY(index + 1) - 1, width, 1, colors.ground);
  });
  rows.forEach((row, index) => {
    for (const column of columns) letterCell(brush, row, column, rowY(index), look);
  });
  if (highlight) {
    const cell = highlight.carrying ? { x: 0, width } : columns.find(({ name }) => name === highlight.column);
    if (cell) outline(brush, cell.x, rowY(highlight.row), cell.width - 1, rowHeight - 1, colors.accent);
  }
  paintHeads(brush, weight, look);
}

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
  trail: Trail;
  edges: EdgeRow[];
}

/** The last minute's prices, oldest first: each from a share of the way across, at a row that may be out of view. */
export type Trail = readonly { from: number; row: number }[];

/** An outermost row that shows the best prices beyond it. */
export interface EdgeRow {
  row: number;
  back: string;
  lay: string;
  /** Offers to follow the market. */
  offer: string;
}

const INSET = 3;
const BAR = 3;
/** A row lower than this has no room for a full-sized figure over a note. */
const TWO_LINES = 38;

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
  const margin = rowHeight < TWO_LINES ? 0 : INSET;
  const inset = (color: string, share = 1): void =>
    brush.box(x + INSET, y + margin, (width - 2 * INSET) * share, rowHeight - 2 * margin - 1, color);
  if (name === 'back' || name === 'lay') {
    if (isBest(row, name, look)) brush.box(x, y, width - 1, rowHeight, colors[name]);
  } else if (name === 'price') {
    if (row.lastTraded) brush.box(x, y, width - 1, rowHeight, look.grey ? colors.muted : colors.text);
    if (row.stop !== '') inset(colors.warningSoft);
    if (row.average)
      brush.box(x + 2, y + 2, 3, rowHeight - 5, row.average === 'BACK' ? colors.backText : colors.layText);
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
    if (row.justTraded === '') brush.text(row.traded, centre, middle, room, 'plain', colors.muted);
    else brush.text(row.justTraded, centre, middle, room, 'note', colors.text);
  } else if (name === 'hedge') {
    const ink = grey || row.hedgeSign === 0 ? colors.muted : row.hedgeSign > 0 ? colors.profit : colors.loss;
    if (row.hedgeNote === '') return brush.text(row.hedge, centre, middle, room, 'plain', ink);
    brush.text(row.hedge, centre, middle - 6, room, 'note', ink);
    brush.text(row.hedgeNote, centre, middle + 6, room, 'size', colors.muted);
  } else if (name === 'price' || (name === 'mine' && row.ownLook !== undefined)) {
    const figure = name === 'price' ? row.price : row.own;
    const note = name === 'price' ? row.stop : row.ownNote;
    const ink = name === 'price' ? priceInk(row, look) : ownColors(row, colors)[1];
    const low = look.rowHeight < TWO_LINES;
    if (note === '') brush.text(figure, centre, middle, room, 'figure', ink);
    else brush.text(figure, centre, middle - (low ? 6 : 7), room, low ? 'note' : 'figure', ink);
    brush.text(note, centre, middle + (low ? 5 : 9), room, low ? 'size' : 'note', ink);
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

function paintTrail(brush: Brush, trail: Trail, column: Column, yOf: (row: number) => number, color: string): void {
  const xOf = (share: number): number => Math.round(column.x + INSET + share * (column.width - 2 * INSET - 3));
  trail.forEach(({ from, row }, index) => {
    const next = trail[index + 1];
    const [x, y, end] = [xOf(from), yOf(row), xOf(next?.from ?? 1)];
    brush.box(x, y, end - x + 1, 1, color);
    if (next) brush.box(end, Math.min(y, yOf(next.row)), 1, Math.abs(yOf(next.row) - y), color);
    else brush.box(end - 2, y - 2, 5, 5, color);
  });
}

function paintEdge(brush: Brush, edge: EdgeRow, y: number, { width, rowHeight, columns, colors, grey }: Look): void {
  const middle = y + rowHeight / 2;
  brush.box(0, y, width, rowHeight - 1, colors.accentSoft);
  for (const { name, x, width: across } of columns) {
    const [centre, room] = [x + across / 2, across - 2 * INSET];
    if (name === 'price') brush.text(edge.row === 0 ? '↑ Best' : '↓ Best', centre, middle, room, 'note', colors.accent);
    if (name === 'mine') brush.text(edge.offer, centre, middle, room, 'note', colors.accent);
    if ((name !== 'back' && name !== 'lay') || edge[name] === '') continue;
    brush.box(x, y, across - 1, rowHeight - 1, grey ? colors.raised : colors[name]);
    brush.text(`at ${edge[name]}`, centre, middle, room, 'figure', grey ? colors.muted : colors.onSide);
  }
}

function paintGround(brush: Brush, bottom: number, look: Look): void {
  brush.box(0, 0, look.width, look.height, look.colors.ground);
  for (const column of look.columns) brush.box(column.x, 0, column.width - 1, bottom, columnFill(column, look));
}

/** The boxes go before the words, so that the GPU can draw each kind in one batch. */
function paintRow(brush: Brush, row: LadderRow, top: number, bottom: number, look: Look): void {
  for (const column of look.columns) fillCell(brush, row, column, top, look);
  brush.box(0, bottom - 1, look.width, 1, look.colors.ground);
  for (const column of look.columns) letterCell(brush, row, column, top, look);
}

export function paintLadder(brush: Brush, { rows, shift, weight, highlight, trail, edges }: Frame, look: Look): void {
  const { width, rowHeight, columns, colors } = look;
  const rowY = (index: number): number => Math.round(HEAD_HEIGHT + index * rowHeight - shift);
  brush.part('ground', [rows.length, shift, look], () => paintGround(brush, rowY(rows.length), look));
  rows.forEach((row, index) =>
    brush.part(index, [row, shift, look], () => paintRow(brush, row, rowY(index), rowY(index + 1), look)),
  );
  const trailColumn = columns.find(({ name }) => name === 'trail');
  const trailY = (row: number): number => rowY(Math.max(-1, Math.min(rows.length + 1, row + 0.5)));
  if (trailColumn) brush.part('trail', [trail], () => paintTrail(brush, trail, trailColumn, trailY, colors.muted));
  for (const edge of edges) paintEdge(brush, edge, rowY(edge.row), look);
  if (highlight) {
    const cell = highlight.carrying ? { x: 0, width } : columns.find(({ name }) => name === highlight.column);
    if (cell) outline(brush, cell.x, rowY(highlight.row), cell.width - 1, rowHeight - 1, colors.accent);
  }
  paintHeads(brush, weight, look);
}

import {
  bestPrice,
  displayedOffers,
  findRunner,
  type Market,
  opposite,
  type Price,
  priceAt,
  type Runner,
  type RunnerBook,
} from '@greenbook/domain';
import type { ViewInstance } from 'react-native';
import { relabel } from '../../../platform/relabel';
import { sideName } from '../../../state/format.ts';
import type { Desk } from '../../../trading/desk.ts';
import { runnerName } from '../../../trading/markets/runner-name.ts';
import type { Paint } from '../painting/use-painter.ts';
import type { Ticket } from '../ticket.ts';
import { CELLS } from './grid-layout.ts';
import { type Cell, type GridLook, type PriceRow, paintGrid } from './grid-painter.ts';

const EMPTY: Cell = { price: undefined, odds: '', size: '' };

interface Slot {
  runner: Runner;
  row: PriceRow | undefined;
  book: RunnerBook | undefined;
  revision: number | undefined;
}

/** Keeps the picture of some runners' prices in step with the book, and their cells' labels too, with no React render. */
export class GridCanvas {
  private readonly desk: Pick<Desk, 'feed' | 'frames' | 'format'>;
  private readonly market: Market;
  private readonly slots: Slot[];
  private readonly views = new Map<number, ViewInstance>();
  private version = 0;

  constructor(desk: GridCanvas['desk'], market: Market, runners: readonly Runner[]) {
    this.desk = desk;
    this.market = market;
    this.slots = runners.map((runner) => ({ runner, row: undefined, book: undefined, revision: undefined }));
  }

  /** Paints now, and follows the prices until the function that it returns is called. */
  start(paint: Paint, look: GridLook): () => void {
    const draw = (): boolean => {
      if (!this.read()) return false;
      const rows = this.slots.map(({ row }) => row as PriceRow);
      paint((brush) => paintGrid(brush, rows, look));
      return true;
    };
    for (const slot of this.slots) slot.row = undefined;
    draw();
    return this.desk.frames.subscribe(this.market.marketId, 'paint', draw);
  }

  /** The control that lies over a cell, or null once it has gone. */
  setView(row: number, cell: number, view: ViewInstance | null): void {
    if (!view) return void this.views.delete(row * CELLS.length + cell);
    this.views.set(row * CELLS.length + cell, view);
    this.label(row, cell);
  }

  /** What a cell shows now. An empty one still opens the slip, to make an offer from the nearest price that there is. */
  ticketAt(row: number, cell: number): Ticket | undefined {
    const [slot, side] = [this.slots[row], CELLS[cell]?.side];
    if (!slot?.book || !side) return undefined;
    const { book, runner } = slot;
    const nearest = bestPrice(book, side) ?? bestPrice(book, opposite(side)) ?? book.lastTraded;
    const price =
      slot.row?.cells[cell]?.price ?? nearest ?? priceAt(this.market.ladder, side === 'BACK' ? Infinity : 0);
    return {
      runner: { selectionId: runner.selectionId, handicap: runner.handicap },
      side,
      price,
      version: this.version,
    };
  }

  /** Gives whether anything that can be seen has changed. */
  private read(): boolean {
    const book = this.desk.feed.book(this.market.marketId);
    this.version = book?.version ?? 0;
    let changed = false;
    this.slots.forEach((slot, index) => {
      const live = book && findRunner(book, slot.runner);
      if (slot.row && live === slot.book && live?.revision === slot.revision) return;
      const before = slot.row;
      const row = this.rowOf(live, before);
      [slot.book, slot.revision] = [live, live?.revision];
      const sameNote = before?.lastTraded === row.lastTraded && before.cells.length === row.cells.length;
      if (sameNote && row.cells.every((cell, at) => cell === before.cells[at])) return;
      slot.row = row;
      changed = true;
      row.cells.forEach((cell, at) => (sameNote && cell === before.cells[at]) || this.label(index, at));
    });
    return changed;
  }

  /** A cell that looks the same keeps its object. */
  private rowOf(live: RunnerBook | undefined, before: PriceRow | undefined): PriceRow {
    if (live && live.status !== 'ACTIVE') return { cells: [], lastTraded: '' };
    const { format } = this.desk;
    const odds = (price: Price): string => format.price(price, this.market.kind);
    const offers = live && { BACK: displayedOffers(live, 'BACK', 3), LAY: displayedOffers(live, 'LAY', 3) };
    const cells = CELLS.map(({ side, level }, at): Cell => {
      const price = offers?.[side].prices[level];
      if (price === undefined) return EMPTY;
      const size = format.size(offers?.[side].sizes[level] ?? 0);
      const old = before?.cells[at];
      return old?.price === price && old.size === size ? old : { price, odds: odds(price), size };
    });
    const last = cells.every((cell) => cell === EMPTY) ? live?.lastTraded : undefined;
    return { cells, lastTraded: last === undefined ? '' : odds(last) };
  }

  private label(row: number, at: number): void {
    const [view, slot] = [this.views.get(row * CELLS.length + at), this.slots[row]];
    const cell = slot?.row?.cells[at];
    if (!view || !slot?.row || !cell) return;
    const { lastTraded } = slot.row;
    relabel(view, () => {
      const nothing = lastTraded === '' ? 'nothing on offer' : `nothing on offer, last traded at ${lastTraded}`;
      const offer = cell === EMPTY ? nothing : `at ${cell.odds}, ${cell.size} on offer`;
      return `${cellName(this.market, slot.runner, at)}, ${offer}`;
    });
  }
}

export function cellName(market: Market, runner: Runner, cell: number): string {
  return `${sideName(CELLS[cell]?.side ?? 'BACK', market.kind)} ${runnerName(market, runner)}`;
}

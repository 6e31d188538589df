import { type Market, type Money, type Price, type RunnerBook, tickOf, weightOfMoney } from '@greenbook/domain';
import { isDeepEqual, isShallowEqual } from 'remeda';
import type { Desk } from '../../../trading/desk.ts';
import { TRAIL_SECONDS, type TrailPoint } from '../../../trading/price-history/market-record.ts';
import type { ColumnName } from './columns.ts';
import type { Edges } from './edges.ts';
import type { Holdings } from './holdings.ts';
import type { EdgeRow, Frame, Look, Trail } from './painter.ts';
import { queuesOf } from './queue.ts';
import { RecentTrades } from './recent-trades.ts';
import { type LadderRow, ladderRows, type RowsInput } from './rows.ts';
import type { LadderTouch } from './touch.ts';
import { ladderWords } from './words.ts';

export interface FrameInput {
  runner: RunnerBook;
  /** False while the book is only a blank in place of one. */
  priced: boolean;
  holdings: Holdings;
  look: Look;
  /** The tick of the top row, which lies between ticks while scrolling. */
  scrolledTo: number;
  rowCount: number;
  showQueue: boolean;
  following: boolean;
  edges: Edges['shown'];
  lit: LadderTouch['highlight'];
}

export function sameFrame(a: Frame, b: Frame): boolean {
  return (
    a.rows === b.rows &&
    a.weight === b.weight &&
    a.shift === b.shift &&
    a.trail === b.trail &&
    (a.highlight === b.highlight || isShallowEqual(a.highlight, b.highlight)) &&
    (a.edges === b.edges || isDeepEqual(a.edges, b.edges))
  );
}

function sameRow(a: LadderRow, b: LadderRow): boolean {
  for (const field in a) if (a[field as keyof LadderRow] !== b[field as keyof LadderRow]) return false;
  return true;
}

/** A row that looks the same keeps its object, and so its part of the picture. If all do, so does the list. */
function keepUnchanged(before: LadderRow[], rows: LadderRow[]): LadderRow[] {
  let changed = rows.length !== before.length;
  for (let index = 0; index < rows.length; index++) {
    const old = before[index];
    if (old && sameRow(old, rows[index] as LadderRow)) rows[index] = old;
    else changed = true;
  }
  return changed ? rows : before;
}

const NO_EDGES: EdgeRow[] = [];

/** Turns a book and a view of it into all that one picture shows. */
export class Framer {
  private readonly desk: Desk;
  private readonly market: Market;
  private readonly words: RowsInput['words'];
  private readonly recent = new RecentTrades();
  private lastMinute: TrailPoint[] = [];
  private rows: LadderRow[] = [];
  private trail: { top: number; shift: number; look: Look; points: Trail } | undefined;

  constructor(desk: Desk, market: Market) {
    this.desk = desk;
    this.market = market;
    this.words = ladderWords(desk.format, market.kind);
  }

  /** Once a second. With no runner, what has just traded is forgotten. */
  sample(runner: RunnerBook | undefined, lastMinute: TrailPoint[]): void {
    this.recent.sample(runner?.traded);
    if (isDeepEqual(lastMinute, this.lastMinute)) return;
    this.lastMinute = lastMinute;
    this.trail = undefined;
  }

  frameOf(input: FrameInput): Frame {
    const { runner, holdings, look, scrolledTo, rowCount, lit } = input;
    const { ladder } = this.market;
    const top = Math.ceil(scrolledTo);
    const shift = Math.round((top - scrolledTo) * look.rowHeight);
    const shows = (column: ColumnName): boolean => look.columns.some(({ name }) => name === column);
    // Followed even while hidden, since an estimate is only as good as its first sight of the queue.
    const ahead = new Map<Price, Money>();
    for (const [price, { bets, resting }] of input.priced ? holdings.orders : []) {
      const estimate = queuesOf(this.desk).ahead(bets[0], resting, runner);
      if (input.showQueue) ahead.set(price, estimate);
    }
    const fresh = ladderRows({
      ladder,
      runner,
      holdings,
      ahead,
      recent: this.recent,
      words: this.words,
      viewport: { top, count: rowCount + Math.sign(shift) },
      show: { traded: shows('traded'), hedge: shows('hedge') },
      clock: this.desk.feed,
    });
    const rows = (this.rows = keepUnchanged(this.rows, fresh));
    const weight = weightOfMoney(runner);
    // An edge's price lies beyond the row that shows it.
    const litRow = (price: Price): number => Math.max(0, Math.min(rows.length - 1, top - tickOf(ladder, price)));
    return {
      rows,
      shift,
      weight: weight === undefined ? undefined : Math.round(weight * 100),
      highlight: lit && { column: lit.column, row: litRow(lit.price), carrying: lit.carrying },
      trail: this.trailAt(top, shift, look),
      edges: this.edgeRows(input),
    };
  }

  /** The same object for as long as it would be drawn the same. */
  private trailAt(top: number, shift: number, look: Look): Trail {
    const { trail } = this;
    if (trail?.top === top && trail.shift === shift && trail.look === look) return trail.points;
    const points = this.lastMinute.map(({ secondsAgo, price }) => ({
      from: 1 - secondsAgo / TRAIL_SECONDS,
      row: top - tickOf(this.market.ladder, price),
    }));
    this.trail = { top, shift, look, points };
    return points;
  }

  private edgeRows({ edges, rowCount, following }: FrameInput): EdgeRow[] {
    if (!edges.top && !edges.bottom) return NO_EDGES;
    const words = (price: Price | undefined): string => (price === undefined ? '' : this.words.price(price));
    return (['top', 'bottom'] as const).flatMap((edge) => {
      const prices = edges[edge];
      const row = edge === 'top' ? 0 : rowCount - 1;
      return prices ? { row, back: words(prices.BACK), lay: words(prices.LAY), offer: following ? '' : 'Follow' } : [];
    });
  }
}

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
import { ladderRows, type RowsInput } from './rows.ts';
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
    a.shift === b.shift &&
    a.weight === b.weight &&
    a.trail === b.trail &&
    isShallowEqual(a.highlight, b.highlight) &&
    isDeepEqual(a.edges, b.edges) &&
    a.rows.length === b.rows.length &&
    a.rows.every((row, index) => isShallowEqual(row, b.rows[index]))
  );
}

/** Turns a book and a view of it into all that one picture shows. */
export class Framer {
  private readonly desk: Desk;
  private readonly market: Market;
  private readonly words: RowsInput['words'];
  private readonly recent = new RecentTrades();
  private lastMinute: TrailPoint[] = [];
  private trail: { of: unknown[]; points: Trail } | undefined;

  constructor(desk: Desk, market: Market) {
    this.desk = desk;
    this.market = market;
    this.words = ladderWords(desk.format, market.kind);
  }

  /** Once a second. With no runner, what has just traded is forgotten. */
  sample(runner: RunnerBook | undefined, lastMinute: TrailPoint[]): void {
    this.recent.sample(runner?.traded);
    if (!isDeepEqual(lastMinute, this.lastMinute)) this.lastMinute = lastMinute;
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
    const rows = ladderRows({
      ...{ ladder, runner, holdings, ahead, recent: this.recent, words: this.words },
      viewport: { top, count: rowCount + Math.sign(shift) },
      show: { traded: shows('traded'), hedge: shows('hedge') },
      now: this.desk.feed.timeOfDay(),
    });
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
    const of = [this.lastMinute, top, shift, look];
    if (this.trail && isShallowEqual(this.trail.of, of)) return this.trail.points;
    const points = this.lastMinute.map(({ secondsAgo, price }) => ({
      from: 1 - secondsAgo / TRAIL_SECONDS,
      row: top - tickOf(this.market.ladder, price),
    }));
    this.trail = { of, points };
    return points;
  }

  private edgeRows({ edges, rowCount, following }: FrameInput): EdgeRow[] {
    const words = (price: Price | undefined): string => (price === undefined ? '' : this.words.price(price));
    return (['top', 'bottom'] as const).flatMap((edge) => {
      const prices = edges[edge];
      const row = edge === 'top' ? 0 : rowCount - 1;
      return prices ? { row, back: words(prices.BACK), lay: words(prices.LAY), offer: following ? '' : 'Follow' } : [];
    });
  }
}

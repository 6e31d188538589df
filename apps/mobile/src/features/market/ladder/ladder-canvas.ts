import {
  emptyRunnerBook,
  findRunner,
  type Market,
  type Money,
  type Price,
  priceAt,
  type RunnerBook,
  type RunnerId,
  sameRunner,
  tickCount,
  tickOf,
  weightOfMoney,
} from '@greenbook/domain';
import { isShallowEqual } from 'remeda';
import { touchClock } from '../../../platform/touches';
import type { Desk } from '../../../trading/desk.ts';
import { type Region, touchRule } from '../../../ui/touch-region.tsx';
import type { ColumnName } from './columns.ts';
import type { Holdings } from './holdings.ts';
import type { Frame, Look } from './painter.ts';
import { queuesOf } from './queue.ts';
import { ladderRows, type RowsInput } from './rows.ts';
import { LadderScroll, marketTick } from './scroll.ts';
import { type Aim, type LadderActions, LadderTouch, type Point, type TouchSurface } from './touch.ts';
import { ladderWords } from './words.ts';

/** What React decides. Prices are not among it. */
export interface Scene {
  runner: RunnerId;
  holdings: Holdings;
  look: Look;
  rowCount: number;
  showQueue: boolean;
  canBet: boolean;
  paint(frame: Frame, look: Look): void;
}

const COUNTDOWN_MS = 250;

function sameFrame(a: Frame, b: Frame): boolean {
  return (
    a.shift === b.shift &&
    a.weight === b.weight &&
    isShallowEqual(a.highlight, b.highlight) &&
    a.rows.length === b.rows.length &&
    a.rows.every((row, index) => isShallowEqual(row, b.rows[index]))
  );
}

/** Keeps one ladder's picture in step with the book, at most once a frame and only when something in view changes. */
export class LadderCanvas implements TouchSurface {
  readonly scroll: LadderScroll;
  readonly touch = new LadderTouch(this);
  private readonly desk: Desk;
  private readonly market: Market;
  private readonly region: Region;
  /** When the trader's orders at each price appeared there. */
  private ordersSince = new Map<Price, number>();
  private readonly words: RowsInput['words'];
  private readonly onRest: (top: number) => void;
  private scene: Scene | undefined;
  private handlers!: LadderActions;
  private painted: { frame: Frame; look: Look } | undefined;
  private seen = { runner: undefined as RunnerBook | undefined, revision: 0, version: 0 };
  private centred = false;
  private running = false;
  private nextFrame: number | undefined;
  private countdown: ReturnType<typeof setTimeout> | undefined;
  private restedAt: number | undefined;

  constructor(desk: Desk, market: Market, region: Region, onRest: (top: number) => void) {
    this.region = region;
    this.desk = desk;
    this.market = market;
    this.onRest = onRest;
    this.scroll = new LadderScroll(market.ladder);
    this.words = ladderWords(desk.format, market.kind);
  }

  /** Follows the prices until the function that it returns is called. */
  start(): () => void {
    this.running = true;
    this.moved();
    const unsubscribe = this.desk.frames.subscribe(this.market.marketId, () => this.pricesMoved());
    return () => {
      unsubscribe();
      this.running = false;
      if (this.nextFrame !== undefined) cancelAnimationFrame(this.nextFrame);
      this.nextFrame = undefined;
      clearTimeout(this.countdown);
    };
  }

  setActions(actions: LadderActions): void {
    this.handlers = actions;
  }

  setScene(scene: Scene): void {
    const before = this.scene;
    this.scene = scene;
    if (before?.rowCount !== scene.rowCount) this.scroll.resize(scene.rowCount);
    if (before?.look.columns !== scene.look.columns || before.look.rowHeight !== scene.look.rowHeight)
      this.rowsChanged();
    if (before?.canBet === false && scene.canBet) this.region.changed();
    const since = (price: Price): [Price, number] => [price, this.ordersSince.get(price) ?? touchClock()];
    this.ordersSince = new Map([...scene.holdings.orders.keys()].map(since));
    // A new width is a turn of the device. A new height alone is the keyboard, which must leave the rows as they were.
    if (before?.look.width !== scene.look.width || !sameRunner(before.runner, scene.runner)) this.recentre();
    if (before?.paint !== scene.paint) this.painted = undefined;
    // The render that brought it may be within a frame already, and a new bet must show in that one.
    if (this.running) this.draw();
  }

  recentre(): void {
    const runner = this.runnerBook();
    this.centred = runner !== undefined;
    if (!runner || !this.scene) return;
    const { ladder } = this.market;
    const unpriced = ladder.type === 'LINE_RANGE' ? tickCount(ladder) / 2 : tickOf(ladder, 200);
    this.scroll.centreOn(marketTick(ladder, runner, this.scene.rowCount) ?? unpriced);
    this.rowsChanged();
    this.moved();
  }

  scrollBy(rows: number): void {
    this.rowsChanged();
    this.scroll.moveTo(Math.round(this.scroll.top + rows));
    this.moved();
  }

  actions(): LadderActions {
    return this.handlers;
  }

  rowHeight(): number {
    return this.scene?.look.rowHeight ?? 1;
  }

  aimAt({ x, y }: Point): Aim | undefined {
    if (!this.scene) return undefined;
    const row = Math.floor(y / this.rowHeight());
    const tick = Math.round(this.scroll.top) - row;
    const column = this.scene.look.columns.find((each) => x >= each.x && x < each.x + each.width);
    if (!column || row < 0 || row >= this.scene.rowCount || tick < 0) return undefined;
    return this.aim(column.name, priceAt(this.market.ladder, tick));
  }

  aim(column: ColumnName, price: Price): Aim | undefined {
    if (!this.scene || !this.centred) return undefined;
    const { runner, holdings, canBet } = this.scene;
    const { orders, stops } = holdings;
    const hedge = column === 'hedge' ? holdings.hedgeAt(price) : undefined;
    const { version } = this.seen;
    return { runner, column, price, version, canBet, orders: orders.get(price), stops: stops.get(price), hedge };
  }

  isMeant({ column, price }: Aim): boolean {
    const ordersAt = column === 'mine' ? this.ordersSince.get(price) : undefined;
    const changedAt = Math.max(this.region.changedAt, ordersAt ?? -Infinity);
    return touchRule.give({ id: this, cell: `${column} ${price}`, changedAt });
  }

  moved(): void {
    if (!this.running) return;
    this.nextFrame ??= requestAnimationFrame(() => {
      this.nextFrame = undefined;
      this.draw();
    });
  }

  /** Other prices now lie where a finger was aiming. */
  private rowsChanged(): void {
    this.touch.spoil();
    this.region.changed();
  }

  private runnerBook(): RunnerBook | undefined {
    const book = this.desk.feed.book(this.market.marketId);
    return book && this.scene && findRunner(book, this.scene.runner);
  }

  private pricesMoved(): void {
    // A frame of our own is on its way, and will read the book.
    if (this.nextFrame !== undefined) return;
    const runner = this.runnerBook();
    const version = this.desk.feed.book(this.market.marketId)?.version;
    const { seen } = this;
    if (runner !== seen.runner || runner?.revision !== seen.revision || version !== seen.version) this.draw();
  }

  private draw(): void {
    const { scene, scroll } = this;
    if (!scene) return;
    const runner = this.runnerBook();
    const version = this.desk.feed.book(this.market.marketId)?.version ?? 0;
    this.seen = { runner, revision: runner?.revision ?? 0, version };
    if (!this.centred) this.recentre();
    const now = Date.now();
    scroll.advance(now);

    const frame = this.frameOf(scene, runner ?? emptyRunnerBook(scene.runner), this.desk.feed.timeOfDay());
    if (this.painted?.look !== scene.look || !sameFrame(this.painted.frame, frame)) {
      this.painted = { frame, look: scene.look };
      scene.paint(frame, scene.look);
    }

    clearTimeout(this.countdown);
    if (frame.rows.some((row) => row.ownLook === 'pending'))
      this.countdown = setTimeout(() => this.moved(), COUNTDOWN_MS);
    if (scroll.flinging) this.moved();
    else if (this.centred && !this.touch.holding && scroll.top !== this.restedAt) {
      this.restedAt = scroll.top;
      this.onRest(scroll.top);
    }
  }

  private frameOf({ holdings, look, rowCount, showQueue }: Scene, runner: RunnerBook, now: number): Frame {
    const { ladder } = this.market;
    const top = Math.ceil(this.scroll.top);
    const shift = Math.round((top - this.scroll.top) * look.rowHeight);
    const shows = (column: ColumnName): boolean => look.columns.some(({ name }) => name === column);
    // Followed even while hidden, since an estimate is only as good as its first sight of the queue.
    const ahead = new Map<Price, Money>();
    for (const [price, { bets, resting }] of this.seen.runner ? holdings.orders : []) {
      const estimate = queuesOf(this.desk).ahead(bets[0], resting, runner);
      if (showQueue) ahead.set(price, estimate);
    }
    const rows = ladderRows({
      ladder,
      runner,
      holdings,
      viewport: { top, count: this.centred ? rowCount + Math.sign(shift) : 0 },
      show: { traded: shows('traded'), hedge: shows('hedge') },
      ahead,
      now,
      words: this.words,
    });
    const weight = weightOfMoney(runner);
    const lit = this.touch.highlight;
    return {
      rows,
      shift,
      weight: weight === undefined ? undefined : Math.round(weight * 100),
      highlight: lit && { column: lit.column, row: top - tickOf(ladder, lit.price), carrying: lit.carrying },
    };
  }
}

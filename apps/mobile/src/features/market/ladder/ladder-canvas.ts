import {
  bestPrice,
  emptyRunnerBook,
  findRunner,
  type Market,
  type MarketBook,
  type Price,
  priceAt,
  type RunnerBook,
  type RunnerId,
  runnerKey,
  sameRunner,
  tickCount,
  tickOf,
} from '@greenbook/domain';
import { isShallowEqual } from 'remeda';
import { touchClock } from '../../../platform/touches';
import type { Desk } from '../../../trading/desk.ts';
import type { PriceHistory } from '../../../trading/price-history/price-history.ts';
import { type Region, touchRule } from '../../../ui/touch-region.tsx';
import { Centring } from './centring.ts';
import type { ColumnName } from './columns.ts';
import { type Edge, Edges } from './edges.ts';
import { type FrameInput, Framer, sameFrame } from './framer.ts';
import type { Frame, Look } from './painter.ts';
import { LadderScroll, marketTick } from './scroll.ts';
import { type Aim, type LadderActions, LadderTouch, type Point, type TouchSurface } from './touch.ts';

/** What React decides. Prices are not among it. */
export interface Scene extends Pick<FrameInput, 'holdings' | 'look' | 'rowCount' | 'showQueue' | 'following'> {
  runner: RunnerId;
  canBet: boolean;
  compact: boolean;
  paint(frame: Frame, look: Look): void;
}

/** Where the rows have come to rest, and whether the outermost ones show the best prices beyond them. */
export interface RestingView {
  top: number;
  topEdge: boolean;
  bottomEdge: boolean;
}

interface Parts {
  desk: Desk;
  market: Market;
  history: Pick<PriceHistory, 'subscribe' | 'lastMinute'>;
  region: Region;
  onRest(view: RestingView): void;
}

const COUNTDOWN_MS = 250;

/** Keeps one ladder's picture in step with the book, and paints only when something in view changes. */
export class LadderCanvas implements TouchSurface {
  readonly scroll: LadderScroll;
  readonly touch = new LadderTouch(this);
  private readonly parts: Parts;
  private readonly framer: Framer;
  private readonly edges = new Edges();
  private readonly centring = new Centring();
  /** When the trader's orders at each price appeared there. */
  private ordersSince = new Map<Price, number>();
  private scene: Scene | undefined;
  private handlers!: LadderActions;
  private painted: { frame: Frame; look: Look } | undefined;
  private seen = { runner: undefined as RunnerBook | undefined, revision: 0, version: 0 };
  private centred = false;
  private running = false;
  private nextFrame: number | undefined;
  private countdown: ReturnType<typeof setTimeout> | undefined;
  private rested: RestingView | undefined;

  constructor(parts: Parts) {
    this.parts = parts;
    this.scroll = new LadderScroll(parts.market.ladder);
    this.framer = new Framer(parts.desk, parts.market);
  }

  /** Follows the prices until the function that it returns is called. */
  start(): () => void {
    const { desk, market, history } = this.parts;
    this.running = true;
    this.sample(true);
    const stops = [
      desk.frames.subscribe(market.marketId, 'paint', () => this.pricesMoved()),
      history.subscribe(() => this.sample()),
    ];
    return () => {
      for (const stop of stops) stop();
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
    const newRunner = !before || !sameRunner(before.runner, scene.runner);
    if (before?.rowCount !== scene.rowCount) this.scroll.setRowCount(scene.rowCount);
    if (before?.look.columns !== scene.look.columns || before.look.rowHeight !== scene.look.rowHeight)
      this.rowsChanged();
    if (before?.canBet === false && scene.canBet) this.parts.region.changed();
    const since = (price: Price): [Price, number] => [price, this.ordersSince.get(price) ?? touchClock()];
    this.ordersSince = new Map([...scene.holdings.orders.keys()].map(since));
    if (newRunner) this.sample(true);
    // A new width is a turn of the device. A new height alone is the keyboard, which must leave the rows as they were.
    if (newRunner || before.look.width !== scene.look.width || before.compact !== scene.compact) this.recentre();
    if (before?.paint !== scene.paint) this.painted = undefined;
    // The render that brought it may be within a frame already, and a new bet must show in that one.
    // One that waits out of sight is drawn once, so that its touch targets are ready too.
    if (this.running || !before) this.draw();
  }

  recentre(): void {
    const runner = this.runnerBook();
    this.centred = runner !== undefined;
    if (!runner || !this.scene) return;
    const { ladder } = this.parts.market;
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
    return this.aim(column.name, priceAt(this.parts.market.ladder, tick));
  }

  /** `price` names the row. */
  aim(column: ColumnName, price: Price): Aim | undefined {
    if (!this.scene || !this.centred) return undefined;
    const { runner, holdings, canBet, rowCount } = this.scene;
    const row = Math.round(this.scroll.top) - tickOf(this.parts.market.ladder, price);
    const edge: Edge | undefined = row === 0 ? 'top' : row === rowCount - 1 ? 'bottom' : undefined;
    const ordersAt = column === 'mine' ? this.ordersSince.get(price) : undefined;
    const changedAt = Math.max(ordersAt ?? -Infinity, edge ? this.edges.changedAt[edge] : -Infinity);
    const cell = { runner, column, price, canBet, changedAt, version: this.seen.version };
    if (edge && this.edges.shown[edge]) {
      const side = column === 'back' ? 'BACK' : column === 'lay' ? 'LAY' : undefined;
      const best = side && this.edges.priceAimedAt(edge, side, touchClock());
      return { ...cell, price: best ?? price, edge: best === undefined ? 'beside' : 'price' };
    }
    const hedge = column === 'hedge' ? holdings.hedgeAt(price) : undefined;
    return { ...cell, orders: holdings.orders.get(price), stops: holdings.stops.get(price), hedge };
  }

  isMeant({ column, price, edge, changedAt = -Infinity }: Aim): boolean {
    const cell = `${column} ${edge ?? price}`;
    return touchRule.give({ id: this, cell, changedAt: Math.max(this.parts.region.changedAt, changedAt) });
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
    this.parts.region.changed();
  }

  private book(): MarketBook | undefined {
    return this.parts.desk.feed.book(this.parts.market.marketId);
  }

  private runnerBook(): RunnerBook | undefined {
    const book = this.book();
    return book && this.scene && findRunner(book, this.scene.runner);
  }

  private sample(afresh = false): void {
    const { market, history } = this.parts;
    const lastMinute = this.scene ? history.lastMinute(market.marketId, runnerKey(this.scene.runner)) : [];
    if (afresh) this.framer.sample(undefined, lastMinute);
    // What traded while the prices were old would otherwise pass for what has just traded.
    this.framer.sample(this.scene?.look.grey ? undefined : this.runnerBook(), lastMinute);
    this.moved();
  }

  /** True if it painted. */
  private pricesMoved(): boolean {
    // Rows that are moving are painted in every frame, which will read the book.
    if (this.nextFrame !== undefined && (this.scroll.flinging || this.touch.holding)) return false;
    const { seen, painted } = this;
    const runner = this.runnerBook();
    if (runner !== seen.runner || runner?.revision !== seen.revision || this.book()?.version !== seen.version)
      this.draw();
    return this.painted !== painted;
  }

  private keepMarketInView({ rowCount, following }: Scene, runner: RunnerBook | undefined, now: number): void {
    const offered = runner && (bestPrice(runner, 'BACK') ?? bestPrice(runner, 'LAY')) !== undefined;
    const tick = offered ? marketTick(this.parts.market.ladder, runner, rowCount) : undefined;
    const { top } = this.scroll;
    const rowsFromEdge = tick === undefined ? undefined : Math.min(top - tick, tick - (top - rowCount + 1));
    const { landedAt, touchedAt } = touchRule;
    const sight = { now, rowsFromEdge, following, landedAt, touchedAt, status: this.book()?.status };
    if (this.centring.isDue(sight) || !this.centred) this.recentre();
  }

  private draw(): void {
    const { scene, scroll, edges } = this;
    if (!scene) return;
    const [book, runner, now] = [this.book(), this.runnerBook(), touchClock()];
    this.seen = { runner, revision: runner?.revision ?? 0, version: book?.version ?? 0 };
    this.keepMarketInView(scene, runner, now);
    scroll.advance(Date.now());
    const { top } = scroll;
    const withEdges = book?.inPlay === true && Number.isInteger(top);
    edges.update(
      this.parts.market.ladder,
      withEdges ? runner : undefined,
      { top, bottom: top - scene.rowCount + 1 },
      now,
    );

    const frame = this.framer.frameOf({
      holdings: scene.holdings,
      look: scene.look,
      showQueue: scene.showQueue,
      following: scene.following,
      runner: runner ?? emptyRunnerBook(scene.runner),
      priced: runner !== undefined,
      scrolledTo: top,
      rowCount: this.centred ? scene.rowCount : 0,
      edges: edges.shown,
      lit: this.touch.highlight,
    });
    if (this.painted?.look !== scene.look || !sameFrame(this.painted.frame, frame)) {
      this.painted = { frame, look: scene.look };
      scene.paint(frame, scene.look);
    }

    if (this.countdown !== undefined) clearTimeout(this.countdown);
    const pending = scene.holdings.orders.size > 0 && frame.rows.some((row) => row.ownLook === 'pending');
    this.countdown = pending ? setTimeout(() => this.moved(), COUNTDOWN_MS) : undefined;
    const view = { top, topEdge: edges.shown.top !== undefined, bottomEdge: edges.shown.bottom !== undefined };
    if (scroll.flinging) this.moved();
    else if (this.centred && !this.touch.holding && !isShallowEqual(view, this.rested)) {
      this.rested = view;
      this.parts.onRest(view);
    }
  }
}

import { bestPrice, type Ladder, type RunnerBook, tickCount, tickOf } from '@greenbook/domain';

const FLING_MS = 900;
/** In rows a second. A slower release just stops. */
const MIN_FLING_SPEED = 6;

/** The tick that the market is trading around. In a spread too wide for the view, it is one where there is money. */
export function marketTick(ladder: Ladder, runner: RunnerBook, rowCount: number): number | undefined {
  const [back, lay, last] = [bestPrice(runner, 'BACK'), bestPrice(runner, 'LAY'), runner.lastTraded].map((price) =>
    price === undefined ? undefined : tickOf(ladder, price),
  );
  if (back === undefined || lay === undefined) return back ?? lay ?? last;
  if (lay - back < rowCount - 1) return (back + lay) / 2;
  return last !== undefined && Math.abs(lay - last) < Math.abs(back - last) ? lay : back;
}

/** Where a ladder is scrolled to. It is a number and not a list, so 99,900 steps cost the same as 350. */
export class LadderScroll {
  /** The tick of the top row. It lies between ticks only while moving. */
  top = 0;
  private rowCount = 1;
  private readonly lastTick: number;
  private fling: { from: number; to: number; startedAt: number } | undefined;

  constructor(ladder: Ladder) {
    this.lastTick = tickCount(ladder) - 1;
  }

  get flinging(): boolean {
    return this.fling !== undefined;
  }

  setRowCount(rowCount: number): void {
    this.rowCount = rowCount;
    this.moveTo(Math.round(this.top));
  }

  moveTo(top: number): void {
    this.fling = undefined;
    this.top = this.within(top);
  }

  centreOn(tick: number): void {
    this.moveTo(Math.round(tick + (this.rowCount - 1) / 2));
  }

  /** Comes to rest on a whole row: at once, or after a glide. */
  release(rowsPerSecond: number, now: number): void {
    const glide = Math.abs(rowsPerSecond) < MIN_FLING_SPEED ? 0 : (rowsPerSecond * FLING_MS) / 3000;
    const to = this.within(Math.round(this.top + glide));
    if (Math.abs(to - this.top) <= 0.5) this.moveTo(to);
    else this.fling = { from: this.top, to, startedAt: now };
  }

  advance(now: number): void {
    if (!this.fling) return;
    const { from, to, startedAt } = this.fling;
    const left = 1 - (now - startedAt) / FLING_MS;
    if (left <= 0) this.moveTo(to);
    else this.top = to + (from - to) * left ** 3;
  }

  private within(top: number): number {
    return Math.min(this.lastTick, Math.max(this.rowCount - 1, top));
  }
}

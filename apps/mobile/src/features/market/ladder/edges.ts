import { bestPrice, type Ladder, type Price, type RunnerBook, SIDES, type Side, tickOf } from '@greenbook/domain';
import { SETTLE_MS } from '../../../ui/touch-rule.ts';

export type Edge = 'top' | 'bottom';

/** The best prices that lie at or beyond an edge. */
export type EdgePrices = Partial<Record<Side, Price>>;

/** In play the market runs out of view, so the outermost row gives way to the best prices beyond it. */
export class Edges {
  shown: Partial<Record<Edge, EdgePrices>> = {};
  /** When each of the outermost rows last turned from one use to the other. */
  readonly changedAt: Record<Edge, number> = { top: -Infinity, bottom: -Infinity };
  private replaced: { side: Side; price: Price; at: number }[] = [];

  /** With no runner, both rows are ordinary ones. */
  update(ladder: Ladder, runner: RunnerBook | undefined, ticks: Record<Edge, number>, now: number): void {
    if (!runner && !this.shown.top && !this.shown.bottom) return;
    const bests = SIDES.flatMap((side) => {
      const price = runner && bestPrice(runner, side);
      return price === undefined ? [] : { side, price, tick: tickOf(ladder, price) };
    });
    this.replaced = this.replaced.filter(({ at }) => now - at < SETTLE_MS);
    for (const edge of ['top', 'bottom'] as const) {
      const beyond = ({ tick }: { tick: number }): number => (edge === 'top' ? tick - ticks.top : ticks.bottom - tick);
      const there = bests.some((best) => beyond(best) > 0) ? bests.filter((best) => beyond(best) >= 0) : undefined;
      const prices: EdgePrices | undefined = there && Object.fromEntries(there.map(({ side, price }) => [side, price]));
      const before = this.shown[edge];
      if (SIDES.some((side) => (before?.[side] === undefined) !== (prices?.[side] === undefined)))
        this.changedAt[edge] = now;
      for (const side of SIDES) {
        const price = before?.[side];
        if (price !== undefined && price !== prices?.[side]) this.replaced.push({ side, price, at: now });
      }
      this.shown[edge] = prices;
    }
  }

  /** Of the prices that a finger landing now may have set out for, the best for the trader. */
  priceAimedAt(edge: Edge, side: Side, now: number): Price | undefined {
    const price = this.shown[edge]?.[side];
    const seen = this.replaced.filter((old) => old.side === side && now - old.at < SETTLE_MS).map((old) => old.price);
    return price === undefined ? undefined : (side === 'BACK' ? Math.max : Math.min)(price, ...seen);
  }
}

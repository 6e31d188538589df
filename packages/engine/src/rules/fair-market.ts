import {
  addTicks,
  type CashOutPlan,
  findRunner,
  type PositionOrder,
  planCashOut,
  priceAt,
  type RunnerId,
  type Side,
  sameRunner,
} from '@greenbook/domain';
import type { Moment } from '../closing/closer.ts';
import { type LimitFor, pricingOf } from '../closing/plan-close.ts';
import { type FairPrice, type FairTerms, fairPrice } from '../markets/fair-price.ts';

/** A whole market, priced from each runner's fair price. */
export class FairMarket {
  private readonly moment: Moment;
  private readonly terms: FairTerms;

  constructor(moment: Moment, terms: FairTerms) {
    this.moment = moment;
    this.terms = terms;
  }

  /** Some runner that is held has no narrow spread to close in. */
  get isThin(): boolean {
    return this.held.some((order) => !this.fair(order, order.side === 'BACK' ? 'LAY' : 'BACK')?.firm);
  }

  /**
   * What the position is worth, however little is on offer. A runner with no fair price counts at its best, so that a
   * loss here is a real one.
   */
  value(orders: readonly PositionOrder[] = this.held): CashOutPlan {
    const best = (side: Side): number => priceAt(this.moment.market.ladder, side === 'LAY' ? 0 : Infinity);
    const limitFor: LimitFor = (runner, side) =>
      this.isHeld(runner) ? { price: this.fair(runner, side)?.price ?? best(side), rests: true } : undefined;
    return planCashOut({ ...this.pricing(limitFor), orders });
  }

  /** Whatever is on offer, at any price. */
  atAnyPrice(): CashOutPlan {
    return planCashOut(this.pricing(undefined));
  }

  /** Takes what is on offer within the slippage of the fair price. */
  taking(): CashOutPlan {
    return planCashOut(this.pricing((runner, side) => this.limit(runner, side, false)));
  }

  /** The same, and what is not on offer there waits at that limit. */
  offering(): CashOutPlan {
    const taken = this.taking();
    if (taken.open.length === 0) return taken;
    return planCashOut(
      this.pricing((runner, side) => (this.isHeld(runner) ? this.limit(runner, side, true) : undefined)),
    );
  }

  limit(runner: RunnerId, side: Side, rests: boolean): ReturnType<LimitFor> {
    const { market, policy } = this.moment;
    const fair = this.fair(runner, side);
    const ticks = policy.cashOutSlippageTicks * (side === 'LAY' ? 1 : -1);
    return fair && { price: addTicks(market.ladder, fair.price, ticks), rests };
  }

  private get held(): PositionOrder[] {
    return this.moment.trading?.matched ?? [];
  }

  private isHeld(runner: RunnerId): boolean {
    return this.held.some((order) => sameRunner(order, runner));
  }

  private fair(id: RunnerId, side: Side): FairPrice | undefined {
    const { market, book, inBook, doubtful } = this.moment;
    const runner = findRunner(book, id);
    const fair = runner && fairPrice(market, runner, side, inBook, this.terms);
    if (!runner || doubtful.length === 0) return fair;
    // Money that may be our own must not narrow the spread.
    const cautious = fairPrice(market, runner, side, [...inBook, ...doubtful], this.terms);
    return cautious?.firm ? fair : cautious;
  }

  private pricing(limitFor: LimitFor | undefined): ReturnType<typeof pricingOf> {
    return pricingOf(this.moment, { resting: this.moment.resting, limitFor });
  }
}

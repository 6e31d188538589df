import {
  asMatched,
  bestPrice,
  findRunner,
  lowestResult,
  type Market,
  type Money,
  type Price,
  type Proviso,
  priceIsLine,
  provisoOf,
  type RunnerId,
  runnerPosition,
  type Side,
  takes,
  withProjected,
} from '@greenbook/domain';
import type { ClosePlan, MarketTrading, Policy } from '@greenbook/engine';
import { quoteClose } from '../../../trading/cash-out/close-quote.ts';
import type { Desk } from '../../../trading/desk.ts';

export interface Hedge {
  side: Side;
  size: Money;
  /** What the runner's bets then make at worst, before commission. */
  profit: Money;
  /** The result that `profit` leaves out. */
  proviso: Proviso | undefined;
  plan: ClosePlan;
}

/**
 * The close at a price, on the runner's book at that revision. With no revision, it gives what was last drawn.
 * Undefined where there is nothing to close, or no valid stake would help.
 */
export type HedgeAt = (price: Price, revision?: number) => Hedge | undefined;

interface Held {
  market: Market;
  runner: RunnerId;
  policy: Policy;
  trading: MarketTrading | undefined;
}

const MAX_HEDGES_KEPT = 200;

function hedgeOf(desk: Pick<Desk, 'feed' | 'account'>, held: Held, price: Price): Hedge | undefined {
  const { market, runner, trading } = held;
  const { plan } = quoteClose(desk, held, { type: 'hedge', runner, price, origin: 'oneClick' });
  const leg = plan?.legs[0];
  if (!plan || !leg) return undefined;
  const before = withProjected(trading?.matched ?? [], desk.feed.book(market.marketId));
  const closed = [...before, ...plan.legs.map((each) => asMatched(each, each.averagePrice))];
  // A line's close locks no one figure, so its worst band of runs stands for it.
  const profit = priceIsLine(market.kind) ? plan.profit : lowestResult(runnerPosition(market.kind, closed, runner));
  const whole = provisoOf(plan.after);
  // The figure is this runner's alone, and a void runner pays nothing whatever the others do.
  const proviso = whole && !plan.after.awaitsStartingPrice ? { ...whole, profit: 0 } : whole;
  return { side: leg.side, size: leg.size, profit, proviso, plan };
}

/** The hedge column of one runner. Only a cell that would match at once is worked out again as prices move. */
export function hedgesOf(desk: Pick<Desk, 'feed' | 'account'>, held: Held): HedgeAt {
  if (!held.trading?.matched.length || held.market.kind === 'UNSUPPORTED') return () => undefined;
  const known = new Map<Price, { hedge: Hedge | undefined; revision: number | undefined; waits: boolean }>();

  function waits(hedge: Hedge | undefined, price: Price): boolean {
    const book = desk.feed.book(held.market.marketId);
    const live = book && findRunner(book, held.runner);
    if (!live || !hedge) return false;
    const best = bestPrice(live, hedge.side);
    return best === undefined || !takes(hedge.side, price, best);
  }

  return (price, revision) => {
    const last = known.get(price);
    if (last && revision === undefined) return last.hedge;
    if (last && (last.revision === revision || (last.waits && waits(last.hedge, price)))) {
      last.revision = revision;
      return last.hedge;
    }
    if (known.size > MAX_HEDGES_KEPT) known.clear();
    const hedge = hedgeOf(desk, held, price);
    known.set(price, { hedge, revision, waits: waits(hedge, price) });
    return hedge;
  };
}

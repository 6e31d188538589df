import { type Levels, type Money, opposite, type Price, type RunnerBook, realOffers } from '@greenbook/domain';
import type { Bet } from '@greenbook/engine';

export function sizeAt({ prices, sizes }: Levels, price: Price): Money {
  return sizes[prices.indexOf(price)] ?? 0;
}

interface Place {
  ahead: Money;
  traded: Money;
}

const MAX_PLACES = 2000;

/**
 * Estimates the money ahead of each unmatched bet, which the exchange does not tell. It starts as all that is at the
 * price, and falls as that trades. Money that is withdrawn is taken to have been behind, so the estimate errs high.
 */
export class QueueEstimates {
  private readonly places = new Map<string, Place>();

  /** `own` is all of the trader's money that shows at the bet's price. */
  ahead(bet: Bet, own: Money, runner: RunnerBook): Money {
    const waiting = sizeAt(realOffers(runner, opposite(bet.side)), bet.price);
    const others = waiting >= own ? waiting - own : waiting;
    const traded = sizeAt(runner.traded, bet.price);
    const key = `${bet.id}@${bet.price}`;
    const before = this.places.get(key);
    // Traded volume counts both sides of a match.
    const ahead = before ? Math.min(before.ahead - Math.max(0, traded - before.traded) / 2, waiting) : others;
    if (!before && this.places.size >= MAX_PLACES) this.places.delete(this.places.keys().next().value as string);
    this.places.set(key, { ahead, traded });
    return Math.max(0, Math.round(Math.min(ahead, others)));
  }
}

const estimates = new WeakMap<object, QueueEstimates>();

/** One for each desk, so that a bet keeps its place when the trader leaves the ladder and returns. */
export function queuesOf(desk: object): QueueEstimates {
  const kept = estimates.get(desk) ?? new QueueEstimates();
  estimates.set(desk, kept);
  return kept;
}

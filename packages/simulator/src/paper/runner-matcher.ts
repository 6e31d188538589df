import {
  emptyLevels,
  type Levels,
  type MarketStatus,
  type Money,
  type Order,
  opposite,
  type Price,
  type RunnerBook,
  type Side,
  takes,
} from '@greenbook/domain';
import type { Bet } from './bet.ts';
import { copyLevels, risesInVolume, shownOffers, sizeAt } from './levels.ts';
import { type Match, SideQueue } from './side-queue.ts';

/** Money that an arriving bet can take: the market's, or one of the trader's own bets. */
interface Offer {
  price: Price;
  size: Money;
  own?: Bet;
}

export interface Arrival {
  /** Fill or kill: with less than this on offer, nothing matches. */
  minFill: Money | undefined;
  /** Whether the bet's price bounds the average of its fills, in place of each one. */
  boundsAverage: boolean;
}

/** Matches the trader's bets on one runner against a book that does not know of them. */
export class RunnerMatcher {
  readonly queues: Record<Side, SideQueue> = { BACK: new SideQueue('BACK'), LAY: new SideQueue('LAY') };
  /** Counts changes to what is laid over the source's book. */
  edits = 0;
  private readonly match: Match;
  /** The traded ladder as last read, while a bet rests. */
  private traded: Levels | undefined;
  private lastRunner: RunnerBook | undefined;
  private lastRevision = 0;

  constructor(match: Match) {
    this.match = match;
  }

  get idle(): boolean {
    return this.queues.BACK.idle && this.queues.LAY.idle;
  }

  /** Takes what a new bet can, best price first. What is left joins the queue, unless it is fill or kill. */
  arrive(bet: Bet, runner: RunnerBook, { minFill, boundsAverage }: Arrival): void {
    const { order } = bet;
    const queue = this.queues[order.side];
    const plan = planFills(order, this.offersTo(order.side, runner), boundsAverage);
    if (plan.reduce((sum, { size }) => sum + size, 0) < (minFill ?? 0)) return;
    for (const { price, size, own } of plan) {
      if (own) this.match(own, price, size);
      else queue.take(price, size, false);
      this.match(bet, price, size);
    }
    if (order.sizeRemaining > 0 && minFill === undefined) this.rest(bet, runner);
  }

  /** Puts a bet at the back of the queue for its price, taking it from any place that it had. */
  rest(bet: Bet, runner: RunnerBook): void {
    const { side, price } = bet.order;
    const rivalsSide = opposite(side);
    const used = this.queues[rivalsSide].taken.get(price)?.size ?? 0;
    bet.volumeAhead = 2 * Math.max(0, sizeAt(shownOffers(runner, rivalsSide), rivalsSide, price) - used);
    this.traded ??= readLadder(runner);
    this.queues[side].join(bet);
  }

  /** Applies a change in the source's book. A suspended market shows no true offers, but may still report trades. */
  update(runner: RunnerBook, status: MarketStatus): void {
    if (this.idle || (runner === this.lastRunner && runner.revision === this.lastRevision)) return;
    const rises = this.readTrades(runner, status);
    if (status !== 'OPEN') {
      for (const queue of [this.queues.BACK, this.queues.LAY]) queue.workThrough(rises, this.match);
      return;
    }
    this.lastRunner = runner;
    this.lastRevision = runner.revision;
    const shown = { BACK: shownOffers(runner, 'BACK'), LAY: shownOffers(runner, 'LAY') };
    for (const queue of [this.queues.BACK, this.queues.LAY]) {
      const rivalsSide = opposite(queue.side);
      queue.release(shown[queue.side], rises);
      queue.workThrough(rises, this.match);
      queue.moveUp(shown[rivalsSide], rivalsSide);
      queue.meet(shown[queue.side], this.match);
    }
  }

  /** The next traded ladder is then a starting point, and holds no trades. */
  forgetVolume(): void {
    this.traded = undefined;
    this.lastRunner = undefined;
  }

  /** Call it after any of the runner's bets has changed. */
  tidy(): void {
    this.queues.BACK.dropFinished();
    this.queues.LAY.dropFinished();
    if (!this.hasResting()) this.traded = undefined;
    this.edits++;
  }

  private hasResting(): boolean {
    return this.queues.BACK.resting.length + this.queues.LAY.resting.length > 0;
  }

  private readTrades(runner: RunnerBook, status: MarketStatus): Levels {
    if (!this.hasResting()) return emptyLevels();
    const before = this.traded;
    // For a non-runner the exchange suspends the market and moves old volume to new prices. None of that is a trade.
    const trading = before && (status === 'OPEN' || (status === 'SUSPENDED' && !hasFallen(before, runner.traded)));
    const rises = trading ? risesInVolume(before, runner.traded) : emptyLevels();
    this.traded = readLadder(runner) ?? before;
    return rises;
  }

  /** Best first. At one price the market's money goes before the trader's own. */
  private *offersTo(side: Side, runner: RunnerBook): Generator<Offer> {
    const shown = shownOffers(runner, side);
    const own = this.queues[opposite(side)].resting;
    for (let i = 0, j = 0; i < shown.prices.length || j < own.length; ) {
      const price = shown.prices[i];
      const bet = own[j];
      if (price !== undefined && (!bet || takes(side, bet.order.price, price))) {
        yield { price, size: this.queues[side].unused(shown, i++) };
      } else if (bet) {
        j++;
        yield { price: bet.order.price, size: bet.order.sizeRemaining, own: bet };
      }
    }
  }
}

/** Undefined where the feed has left the traded ladder out, so that all of it does not look new when it comes. */
function readLadder({ traded, totalMatched }: RunnerBook): Levels | undefined {
  return traded.prices.length === 0 && totalMatched > 0 ? undefined : copyLevels(traded);
}

function hasFallen(before: Levels, now: Levels): boolean {
  return risesInVolume(now, before).prices.length > 0;
}

function planFills(order: Order, offers: Iterable<Offer>, boundsAverage: boolean): Offer[] {
  const plan: Offer[] = [];
  let left = order.sizeRemaining;
  // What better prices have gained so far, which may be spent on worse ones.
  let gain = 0;
  for (const offer of offers) {
    const edge = order.side === 'BACK' ? offer.price - order.price : order.price - offer.price;
    const affordable = edge >= 0 ? left : boundsAverage ? Math.min(left, Math.floor(gain / -edge)) : 0;
    if (affordable === 0) break;
    const size = Math.min(affordable, offer.size);
    if (size > 0) plan.push({ ...offer, size });
    left -= size;
    gain += edge * size;
  }
  return plan;
}

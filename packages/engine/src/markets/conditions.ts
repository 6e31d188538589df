import { type MarketBook, paysPlaces, reducedPrice } from '@greenbook/domain';
import type { Refusal } from '../api/results.ts';
import type { Reason } from '../api/state.ts';
import { type BetRecord, isRepricing, repricing } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import { refusal } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Directory } from './directory.ts';
import { isBlind, marketReason, type Prices, type Purpose, phaseReason, type Tradable } from './reason.ts';

/** How far apart the book and the order reports may tell of one non-runner. */
const REPRICING_MS = 10_000;
const READ_AGAIN_MS = 1000;

/** What has lately happened to a market. */
interface Recent {
  /** When it last reopened, or lost or regained a runner. Infinity while it is suspended. */
  disturbedAt: number;
  version: number | undefined;
  /** The non-runners' reduction factors, added up. */
  factors: number | undefined;
  nonRunnerAt: number;
  repricedAt: number;
}

interface ConditionsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  reconciler: Reconciler;
}

/** Why a market cannot be traded now: by the trader, or in the stricter case, by a stop or a rule. */
export class Conditions {
  private readonly parts: ConditionsParts;
  private readonly recent = new Map<string, Recent>();

  constructor(parts: ConditionsParts) {
    this.parts = parts;
    parts.blotter.betChanged.on((bet, before) => {
      if (!repricing(bet, before)) return;
      const recent = this.recentIn(bet.marketId);
      recent.repricedAt = parts.context.now();
      // The book may not know of the non-runner yet.
      recent.disturbedAt = Math.max(recent.disturbedAt, recent.repricedAt);
    });
  }

  observe(book: MarketBook): void {
    const { context, blotter, directory, reconciler } = this.parts;
    const { marketId, status, version } = book;
    const recent = this.recentIn(marketId);
    if (status === 'SUSPENDED') recent.disturbedAt = Infinity;
    else if (recent.disturbedAt === Infinity) recent.disturbedAt = context.now();
    if (version === recent.version) return;
    const factors = book.runners.reduce(
      (sum, runner) => sum + (runner.status.startsWith('REMOVED') ? (runner.adjustmentFactor ?? 0) : 0),
      0,
    );
    const change = Math.abs(factors - (recent.factors ?? factors));
    Object.assign(recent, { version, factors });
    if (change === 0 || blotter.matched(marketId).length === 0) return;
    recent.disturbedAt = Math.max(recent.disturbedAt, context.now());
    const isPlaceMarket = paysPlaces(directory.kind(marketId), book);
    const isCut = ({ sizeMatched, averagePriceMatched: price }: BetRecord): boolean =>
      sizeMatched > 0 && isRepricing(reducedPrice(price, change, isPlaceMarket) / price);
    if (blotter.inMarket(marketId).some(isCut)) recent.nonRunnerAt = context.now();
    reconciler.doubt(marketId);
    reconciler.readSoon(marketId, 0);
  }

  prune(isUsed: (marketId: string) => boolean): void {
    for (const marketId of this.recent.keys()) if (!isUsed(marketId)) this.recent.delete(marketId);
  }

  prices(marketId: string): Prices {
    const { context, directory } = this.parts;
    const { feed } = context.ports;
    const market = directory.get(marketId);
    return { market, book: feed.book(marketId), freshness: feed.freshness(marketId), now: context.now() };
  }

  tradable(marketId: string, purpose: Purpose): (Prices & Tradable) | Refusal {
    const prices = this.prices(marketId);
    const reason = this.whyNot(marketId, prices, purpose);
    return reason ? refusal(reason) : (prices as Prices & Tradable);
  }

  /** Delayed prices, where the money is real. */
  isDistrusted(marketId: string): boolean {
    const { ports } = this.parts.context;
    return ports.distrustDelayedPrices && ports.feed.freshness(marketId)?.delayed === true;
  }

  /** Why the engine cannot trust, or trade on, this market's prices now. The market is woken when they turn stale. */
  whyNotWatching(marketId: string): Reason | undefined {
    const prices = this.prices(marketId);
    const { now, freshness } = prices;
    if (freshness && now < freshness.staleAt) this.parts.context.wake(marketId, freshness.staleAt);
    const reason = this.whyNot(marketId, prices, 'close');
    return !isBlind(reason) && this.isDistrusted(marketId) ? 'DELAYED_PRICES' : reason;
  }

  /**
   * Why this market's stops and rules cannot act now. It decides the acting, the Guarded label and the alert.
   * `isInTheWay` picks the bets that a close would have to clear.
   */
  whyNotAutomatic(marketId: string, isInTheWay: (bet: BetRecord) => boolean): Reason | undefined {
    const { context, blotter, reconciler } = this.parts;
    const now = context.now();
    const reason = this.whyNotWatching(marketId);
    if (isBlind(reason)) return reason;
    if (context.store.failing) return 'STORAGE_FAILING';
    if (blotter.unmatched(marketId).some((bet) => bet.state === 'UNKNOWN' && isInTheWay(bet))) return 'BET_UNKNOWN';
    const { disturbedAt, nonRunnerAt, repricedAt } = this.recentIn(marketId);
    const awaitsNewPrices = now < nonRunnerAt + REPRICING_MS && repricedAt < nonRunnerAt - REPRICING_MS;
    if (awaitsNewPrices || reconciler.isUnreadable(marketId)) {
      context.timers.after(`reread:${marketId}`, READ_AGAIN_MS, () => void reconciler.readNow(marketId));
      return 'ORDERS_UNREAD';
    }
    // The first prices after a suspension are not a market yet.
    const calmAt = disturbedAt + context.policy.stopPauseAfterSuspensionMs;
    if (reason || now >= calmAt) return reason;
    context.wake(marketId, calmAt);
    return 'JUST_REOPENED';
  }

  private whyNot(marketId: string, prices: Prices, purpose: Purpose): Reason | undefined {
    const { context, blotter } = this.parts;
    return phaseReason(context.phase, purpose) ?? marketReason(prices, blotter.settled.has(marketId));
  }

  private recentIn(marketId: string): Recent {
    let recent = this.recent.get(marketId);
    if (!recent) {
      const never = -Infinity;
      recent = { disturbedAt: never, version: undefined, factors: undefined, nonRunnerAt: never, repricedAt: never };
      this.recent.set(marketId, recent);
    }
    return recent;
  }
}

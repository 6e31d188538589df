import {
  bestPrice,
  displayedOffers,
  type Market,
  type MarketBook,
  othersOffers,
  type PositionOrder,
  type RunnerBook,
  type Side,
  ticksBetween,
} from '@greenbook/domain';
import type { Refusal } from '../api/intents.ts';
import type { Core } from '../core.ts';
import { refusal } from '../outcomes.ts';

export interface Tradable {
  market: Market;
  book: MarketBook;
}

const PHASE_CODES = { recovering: 'RECOVERING', offline: 'OFFLINE', stopped: 'STOPPED' } as const;
const STATUS_CODES = {
  SUSPENDED: 'MARKET_SUSPENDED',
  CLOSED: 'MARKET_CLOSED',
  INACTIVE: 'MARKET_NOT_OPEN_FOR_BETTING',
} as const;

export function phaseRefusal({ phase }: Core): Refusal | undefined {
  return phase === 'ready' ? undefined : refusal(PHASE_CODES[phase]);
}

/** Whether a market is fit for a bet: the trader's own, or the stricter case of one that the engine prices itself. */
export class Conditions {
  private readonly core: Core;
  /** When each lately suspended market reopened; Infinity while it has not. */
  private readonly reopenedAt = new Map<string, number>();

  constructor(core: Core) {
    this.core = core;
  }

  observe(marketId: string, book: MarketBook | undefined): void {
    if (book?.status === 'SUSPENDED') this.reopenedAt.set(marketId, Infinity);
    else if (book?.status === 'CLOSED') this.reopenedAt.delete(marketId);
    else if (book && this.reopenedAt.get(marketId) === Infinity) this.reopenedAt.set(marketId, this.core.now());
  }

  prune(isUsed: (marketId: string) => boolean): void {
    for (const marketId of this.reopenedAt.keys()) if (!isUsed(marketId)) this.reopenedAt.delete(marketId);
  }

  tradable(marketId: string): Tradable | Refusal {
    const { core } = this;
    const unready = phaseRefusal(core);
    if (unready) return unready;
    const market = core.directory.get(marketId);
    const book = core.parts.feed.book(marketId);
    if (market?.kind === 'UNSUPPORTED') return refusal('UNSUPPORTED_MARKET');
    if (core.ledger.settledAt.has(marketId)) return refusal('MARKET_CLOSED');
    if (book && book.status !== 'OPEN') return refusal(STATUS_CODES[book.status]);
    if (!market || !book) return refusal('NO_PRICES');
    return core.now() < this.staleAt(marketId) ? { market, book } : refusal('STALE_PRICES');
  }

  staleAt(marketId: string): number {
    return this.core.parts.feed.freshness(marketId)?.staleAt ?? -Infinity;
  }

  /** Delayed prices, where the money is real. */
  isDistrusted(marketId: string): boolean {
    const { parts } = this.core;
    return parts.distrustDelayedPrices && parts.feed.freshness(marketId)?.delayed === true;
  }

  /** Whether the engine would notice this market move, and could act on it. */
  isWatchful(marketId: string): boolean {
    return this.core.phase === 'ready' && this.core.now() < this.staleAt(marketId) && !this.isDistrusted(marketId);
  }

  /** The first prices after a suspension are not a market yet. */
  calmAt(marketId: string): number {
    return (this.reopenedAt.get(marketId) ?? -Infinity) + this.core.policy.stopPauseAfterSuspensionMs;
  }

  /** Whether the engine may trade on this book by itself. */
  isCalm({ marketId, status }: MarketBook): boolean {
    return status === 'OPEN' && this.isWatchful(marketId) && this.core.now() >= this.calmAt(marketId);
  }

  /** `without` are the trader's own bets on the runner, which narrow nothing. */
  hasSaneSpread(market: Market, runner: RunnerBook, without: readonly PositionOrder[] = []): boolean {
    const best = (side: Side) =>
      without.length === 0
        ? bestPrice(runner, side)
        : othersOffers(displayedOffers(runner, side, without.length + 1), runner, side, without).prices[0];
    const [back, lay] = [best('BACK'), best('LAY')];
    if (back === undefined || lay === undefined) return false;
    return ticksBetween(market.ladder, back, lay) <= this.core.policy.stopMaxSpreadTicks;
  }
}

import type { Market, MarketSummary, Money, RunnerId } from '@greenbook/domain';
import type { PriceFeed } from '@greenbook/engine/ports';

export interface Listing {
  market: Market;
  summary: MarketSummary;
}

export function listing(market: Market, inPlay: boolean, totalMatched: Money): Listing {
  const { marketId, name, event, sportId, sportName, competition, startTime } = market;
  return {
    market,
    summary: { marketId, name, event, sportId, sportName, competition, startTime, inPlay, totalMatched },
  };
}

/** Markets that exist without the exchange: a generated day, a replay, or books set by a test. */
export interface MarketSource {
  /** Every market that is not closed. Cheap: it starts no simulation. */
  list(): Listing[];
  /** Closed markets too, so that bets on them can be named and settled. */
  market(marketId: string): Market | undefined;
  /** A watched market has its book as soon as `watch` returns, also if it closed long ago. */
  feed: PriceFeed;
  /** A closed line market's runs, in hundredths, where the source knows them. */
  lineResult?(marketId: string): number | undefined;
  /** Those that tied for a closed market's last place, where the source knows. */
  tiedRunners?(marketId: string): RunnerId[] | undefined;
  /** When a market closes, where the source knows. */
  closesAt?(marketId: string): number | undefined;
  stop(): void;
}

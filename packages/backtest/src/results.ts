import type { Money, Stake } from '@greenbook/domain';
import type { BetPurpose } from '@greenbook/engine';

export interface BetResult extends Stake {
  /** By the recording's clock. */
  sentAt: number;
  runnerName: string;
  rule: string;
  purpose: BetPurpose;
  sizeMatched: Money;
  averagePriceMatched: number;
  /** Before commission. */
  profit: Money;
}

/** What one strategy did in one market. */
export interface Trade {
  betCount: number;
  matchedCount: number;
  /** Before commission. */
  profit: Money;
  commission: Money;
  /** The position's worst and best outcomes as the market ended. */
  worst: Money;
  best: Money;
  /** Only where they were asked for, since a year of them is large. */
  bets?: BetResult[] | undefined;
}

export interface MarketResult {
  marketId: string;
  eventName: string;
  marketName: string;
  startTime: number;
  messages: number;
  /** False where the recording stops before the result. Such a market's bets count for nothing. */
  settled: boolean;
  /** False for a recording of last traded prices alone, in which nothing can be matched. */
  hasOffers: boolean;
  /** One for each strategy that was run, or null where it sent no bet. */
  trades: (Trade | null)[];
}

/** What one file held. */
export interface FileResult {
  /** Those that the strategy's filter takes. */
  markets: MarketResult[];
  /** How many it leaves out. */
  filteredOut: number;
  messages: number;
  /** A sentence for each file or market that could not be read, naming the place and the cause. */
  unread: string[];
}

export function afterCommission({ profit, commission }: Trade): Money {
  return profit - commission;
}

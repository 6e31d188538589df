import type { Money } from '@greenbook/domain';
import type { Strategy } from '@greenbook/strategy';

/** The firing that caused a bet. An offset or a stop has its entry's. */
export interface FiringTag {
  id: string;
  strategyId: string;
  /** The strategy's name, and the rule's. */
  strategy: string;
  rule: string;
}

export interface StrategyLogEntry {
  id: string;
  at: number;
  /** The market's name. */
  market: string | undefined;
  message: string;
}

export interface StrategyMarket {
  marketId: string;
  title: string;
  /** What each rule is waiting for. */
  waiting: string[];
}

/** A strategy that has been started on this engine. */
export interface StrategyRun {
  id: string;
  /** As it was when started. */
  strategy: Strategy;
  startedAt: number;
  /** `halted` has reached its budget: it bets no more, but still cancels and closes. `stopped` does nothing new. */
  status: 'running' | 'halted' | 'stopped';
  /** Why it has halted, or cannot see all its markets. */
  problem: string | undefined;
  /** Of the markets settled since it started, after commission. */
  profit: Money;
  /** The most that its unsettled bets can lose. */
  atRisk: Money;
  /** Those that it is watching. */
  markets: StrategyMarket[];
  /** Newest first, and bounded. */
  log: StrategyLogEntry[];
}

/** By market, and then by the exchange's id for a settled bet: the name of the strategy that placed it. */
export type StrategyBets = Record<string, Record<string, string>>;

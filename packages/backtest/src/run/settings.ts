import type { Money } from '@greenbook/domain';
import type { Policy } from '@greenbook/engine';
import type { Strategy } from '@greenbook/strategy';

/** Plain data, so that it can be handed to a worker. */
export interface BacktestSettings {
  /** One, or one for each value of a sweep. They share a filter, and each trades as if it were alone. */
  strategies: Strategy[];
  /** By default the engine's. */
  policy?: Policy | undefined;
  /** What each market starts with, in pence. By default 1,000.00. */
  balance?: Money | undefined;
  /** In place of each market's base rate. */
  commissionPercent?: number | undefined;
  keepBets?: boolean | undefined;
}

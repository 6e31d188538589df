import type { RunnerKey } from '@greenbook/domain';

/** A few unbroken minutes of one market's record. The next starts where it ends, unless there was a gap. */
export interface Stretch {
  from: number;
  to: number;
  /** For each runner, pairs of seconds since `from` and a last traded price. It opens with the price then standing. */
  prices: Record<RunnerKey, number[]>;
  /** When each of the trader's bets was last seen to match, by its id. */
  matchedAt: Record<string, number>;
}

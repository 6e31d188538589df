import type { StakeRules } from '@greenbook/domain';

export interface Account {
  /** Its `currency` is the unit of all money. */
  stakeRules: StakeRules;
  /** The percentage taken off the commission rate, where a market allows it. */
  discountPercent: number;
}

import type { DutchMode, DutchPick, RunnerKey } from '@greenbook/domain';

export interface Draft {
  mode: DutchMode;
  amount: string;
  picks: Record<RunnerKey, DutchPick>;
}

export interface ScreenHeader {
  title: string;
  subtitle: string;
  testID: string;
}

export const EMPTY_DRAFT: Draft = { mode: 'totalStake', amount: '', picks: {} };

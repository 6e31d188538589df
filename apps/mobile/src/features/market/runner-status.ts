import type { RunnerStatus } from '@greenbook/domain';

const WORDS: Record<RunnerStatus, string | undefined> = {
  ACTIVE: undefined,
  WINNER: 'Winner',
  PLACED: 'Placed',
  LOSER: 'Lost',
  REMOVED: 'Non-runner',
  REMOVED_VACANT: 'Vacant',
  HIDDEN: 'Not listed',
};

/** Undefined for a runner that still trades. */
export function statusWord(status: RunnerStatus): string | undefined {
  return WORDS[status];
}

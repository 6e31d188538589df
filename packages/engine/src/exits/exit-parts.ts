import type { Reconciler } from '../bets/reconciler.ts';
import type { Core } from '../core.ts';
import type { Conditions } from '../markets/conditions.ts';
import type { Cancelling } from '../orders/cancelling.ts';
import type { Sender } from '../orders/sender.ts';
import type { Plans } from './plans.ts';

/** What offsets, stops, cash-outs and rules act through. */
export interface ExitParts {
  conditions: Conditions;
  reconciler: Reconciler;
  sender: Sender;
  cancelling: Cancelling;
  plans: Plans;
  /** Looks at the market again at this time, whether or not anything has moved. */
  wake(marketId: string, at: number): void;
}

/** The exchange will refuse the same stake again, so it is never retried. */
export function isStakeFault(code: string | undefined): boolean {
  return code === 'INVALID_BET_SIZE' || code === 'INVALID_PROFIT_RATIO';
}

/** Whether the trader should now be told of a wait that began at `since`. If not yet, the market is woken for it. */
export function hasWaitedTooLong(core: Core, parts: ExitParts, marketId: string, since: number): boolean {
  const alertAt = since + core.policy.stopAlertAfterWaitingMs;
  if (core.now() >= alertAt) return true;
  parts.wake(marketId, alertAt);
  return false;
}

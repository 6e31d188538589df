import type { Core } from '../core.ts';

/** How long a finished bet, or a settled market, stays in the state and the journal. */
export const KEEP_FINISHED_MS = 30 * 60_000;

/** Notes that a market with bets has closed. True the first time. */
export function settleMarket(core: Core, marketId: string): boolean {
  const { ledger, store } = core;
  const bets = ledger.inMarket(marketId);
  if (bets.length === 0 || ledger.settledAt.has(marketId)) return false;
  const at = core.now();
  ledger.settledAt.set(marketId, at);
  store.put('settled', marketId, { marketId, at });
  if (bets.some((bet) => bet.sizeMatched > 0)) {
    const message = `The result of ${core.directory.marketName(marketId)} goes to History once it is settled.`;
    core.alerts.raise('settled', marketId, message);
  }
  ledger.marketSettled.emit(marketId);
  core.changed.emit(marketId);
  return true;
}

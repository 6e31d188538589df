import type { MarketBook } from '@greenbook/domain';
import type { Freshness } from '@greenbook/engine/ports';

const STALE_MS = 5000;
const ALLOWANCE_MS = 2000;

/** Five seconds on, or later where the next heartbeat or poll is not due until about then. */
export function staleAfter(confirmedAt: number, intervalMs: number): number {
  return confirmedAt + Math.max(STALE_MS, intervalMs + ALLOWANCE_MS);
}

/** A book with its freshness, which its source changes in place and may share between books. */
export interface Quote {
  book: MarketBook;
  freshness: Freshness;
}

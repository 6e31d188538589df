import type { Stake } from '@greenbook/domain';
import type { Bet } from '@greenbook/engine';

export interface SentDutch {
  /** The legs as they were first sent. */
  meant: Stake[];
  /** Those bets, and any sent since to complete them. */
  ids: string[];
}

export interface ScreenHeader {
  title: string;
  subtitle: string;
  testID: string;
}

/** The legs of one request are stamped together, by the phone and then by the exchange. */
const SAME_REQUEST_MS = 1000;

/** The latest dutch that still has an unmatched leg, so that leaving the screen does not lose the way to complete it. */
export function resumableDutch(bets: readonly Bet[]): SentDutch | undefined {
  const legs = bets.filter((bet) => bet.purpose === 'dutch');
  const open = legs.findLast((bet) => bet.sizeRemaining > 0);
  if (!open) return undefined;
  const together = legs.filter(
    (bet) => bet.side === open.side && Math.abs(bet.placedAt - open.placedAt) < SAME_REQUEST_MS,
  );
  return { meant: together, ids: together.map((bet) => bet.id) };
}

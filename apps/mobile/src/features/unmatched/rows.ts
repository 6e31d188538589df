import type { Bet, EngineState } from '@greenbook/engine';
import { sortBy } from 'remeda';

export type UnmatchedRow = { key: string } & (
  | { type: 'market'; marketId: string; count: number }
  | { type: 'open' | 'finished'; bet: Bet }
  | { type: 'none' | 'finishedHeading' }
);

export interface UnmatchedList {
  rows: UnmatchedRow[];
  openCount: number;
}

function isFinished({ state }: Bet): boolean {
  return state === 'CANCELLED' || state === 'LAPSED' || state === 'FAILED';
}

/** Markets soonest first with their bets oldest first, so that a new bet displaces no other; then the finished ones, newest first. */
export function unmatchedList(trading: EngineState['trading'], markets: EngineState['markets']): UnmatchedList {
  const held = sortBy(
    Object.values(trading),
    ({ marketId }) => markets[marketId]?.startTime ?? Infinity,
    ({ marketId }) => marketId,
  );
  const rows: UnmatchedRow[] = [];
  let openCount = 0;
  for (const { marketId, bets } of held) {
    const open = bets.filter((bet) => bet.sizeRemaining > 0);
    if (open.length > 0) rows.push({ type: 'market', key: marketId, marketId, count: open.length });
    for (const bet of open) rows.push({ type: 'open', key: bet.id, bet });
    openCount += open.length;
  }
  const finished = held.flatMap(({ bets }) => bets.filter(isFinished)).sort((a, b) => b.placedAt - a.placedAt);
  if (finished.length > 0) {
    if (openCount === 0) rows.push({ type: 'none', key: 'none' });
    rows.push({ type: 'finishedHeading', key: 'finished' });
    for (const bet of finished) rows.push({ type: 'finished', key: `finished ${bet.id}`, bet });
  }
  return { rows, openCount };
}

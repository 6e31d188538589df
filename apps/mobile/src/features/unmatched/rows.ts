import { sameRunner } from '@greenbook/domain';
import type { Bet, EngineState } from '@greenbook/engine';
import { sortBy } from 'remeda';

export type UnmatchedRow = { key: string } & (
  | { type: 'market'; marketId: string; count: number }
  | { type: 'open' | 'awaitingSp' | 'finished'; bet: Bet }
  | { type: 'none' | 'finishedHeading' }
);

export interface UnmatchedList {
  rows: UnmatchedRow[];
  openCount: number;
}

/** A move cancels one bet and places another under the same reference, and only the last of those has finished. */
function finishedOf(bets: Bet[]): Bet[] {
  const lastByRef = new Map(bets.map((bet) => [bet.orderRef ?? bet.id, bet]));
  return bets.filter((bet) => {
    if (bet.state === 'CANCELLED') return lastByRef.get(bet.orderRef ?? bet.id) === bet || bet.purpose === 'external';
    return bet.state === 'LAPSED' || bet.state === 'FAILED';
  });
}

/** Markets soonest first with their bets by runner, so that a moved bet stays in its place; then the finished ones, newest first. */
export function unmatchedList(trading: EngineState['trading'], markets: EngineState['markets']): UnmatchedList {
  const held = sortBy(
    Object.values(trading),
    ({ marketId }) => markets[marketId]?.startTime ?? Infinity,
    ({ marketId }) => marketId,
  );
  const rows: UnmatchedRow[] = [];
  let openCount = 0;
  for (const { marketId, unmatched, awaitingSp } of held) {
    const runners = markets[marketId]?.runners ?? [];
    const open = sortBy(
      unmatched,
      (bet) => runners.findIndex((runner) => sameRunner(runner, bet)),
      (bet) => bet.side,
      (bet) => bet.price,
    );
    if (open.length + awaitingSp.length > 0) rows.push({ type: 'market', key: marketId, marketId, count: open.length });
    for (const bet of open) rows.push({ type: 'open', key: bet.id, bet });
    for (const bet of awaitingSp) rows.push({ type: 'awaitingSp', key: bet.id, bet });
    openCount += open.length;
  }
  const finished = held.flatMap(({ bets }) => finishedOf(bets)).sort((a, b) => b.placedAt - a.placedAt);
  if (finished.length > 0) {
    if (rows.length === 0) rows.push({ type: 'none', key: 'none' });
    rows.push({ type: 'finishedHeading', key: 'finished' });
    for (const bet of finished) rows.push({ type: 'finished', key: `finished ${bet.id}`, bet });
  }
  return { rows, openCount };
}

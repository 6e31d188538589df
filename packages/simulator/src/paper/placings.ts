// The results of a market that finishing places settle, dead heats included.
import {
  type BetResult,
  findRunner,
  type MarketBook,
  type RunnerBook,
  type RunnerId,
  type SingleResult,
  sameRunner,
} from '@greenbook/domain';
import type { DeadHeat } from './api.ts';
import { isRemoved } from './last-seen.ts';

type RunnerResult = (runner: RunnerId) => BetResult | undefined;

export interface Placings {
  /** It leaves out the runners that may have tied. */
  result: RunnerResult;
  deadHeat?: DeadHeat & { resultWith(tied: RunnerId[]): RunnerResult | undefined };
}

export function byStatus(runner: RunnerBook | undefined): 'WON' | 'LOST' | 'VOID' | undefined {
  if (runner?.status === 'WINNER' || runner?.status === 'PLACED') return 'WON';
  if (runner?.status === 'LOSER' || runner?.status === 'HIDDEN') return 'LOST';
  return runner && isRemoved(runner) ? 'VOID' : undefined;
}

export function isPlacedOnly(result: BetResult | undefined): boolean {
  return typeof result === 'object' && 'win' in result && result.win === 'LOST' && result.place !== 'VOID';
}

/** Those that tie share the places that the others leave. `places` is 0 where any number can win. */
export function placings(book: MarketBook, places: number, eachWay: boolean): Placings {
  const winners = book.runners.filter(({ status }) => status === 'WINNER');
  const placed = book.runners.filter(({ status }) => status === 'PLACED');
  const hasPlaces = !eachWay || book.runners.filter((runner) => !isRemoved(runner)).length > places;
  const surplus = places > 0 && hasPlaces ? Math.max(0, winners.length + placed.length - places) : 0;
  const candidates = surplus === 0 ? [] : placed.length > 0 ? placed : winners;

  const given =
    (tied: RunnerBook[] | undefined): RunnerResult =>
    (id) => {
      const runner = findRunner(book, id);
      const plain = byStatus(runner);
      if (!runner || plain !== 'WON') return plain === 'LOST' && !hasPlaces ? 'LOST_NO_PLACES' : plain;
      if (!tied && candidates.includes(runner)) return undefined;
      const place: SingleResult = tied?.includes(runner) ? { deadHeatShare: 1 - surplus / tied.length } : 'WON';
      if (!eachWay) return place;
      const win: SingleResult = runner.status === 'PLACED' ? 'LOST' : { deadHeatShare: 1 / winners.length };
      return { win, place: hasPlaces ? place : 'VOID' };
    };

  const leastTied = surplus + 1;
  // Each way's winners are all in first place, so if nobody else is placed they all tied.
  if (candidates.length <= leastTied || (eachWay && placed.length === 0)) return { result: given(candidates) };
  return {
    result: given(undefined),
    deadHeat: {
      candidates: candidates.map(({ selectionId, handicap }) => ({ selectionId, handicap })),
      leastTied,
      resultWith(named) {
        const tied = candidates.filter((runner) => named.some((each) => sameRunner(each, runner)));
        return tied.length < leastTied ? undefined : given(tied);
      },
    },
  };
}

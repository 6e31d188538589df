import type { Runner, RunnerStatus } from '@greenbook/domain';
import { namedRunner } from './names.ts';
import { type Outlook, outcomeChances } from './soccer-match.ts';

const WIDEST = 4;
/** The home side's handicaps, in the exchange's order. */
const HANDICAPS = Array.from({ length: 8 * WIDEST + 1 }, (_, index) => index / 4 - WIDEST);
/** Margins beyond this all settle alike. */
const MARGIN_LIMIT = WIDEST + 1;
/** Only lines near evens draw any money. */
const LONGEST_QUOTE = 500;

export function handicapRunners(home: string, away: string): Runner[] {
  const [homeRunner, awayRunner] = [namedRunner(home), namedRunner(away)];
  return HANDICAPS.flatMap((handicap) => [
    { ...homeRunner, handicap },
    { ...awayRunner, handicap: 0 - handicap },
  ]);
}

/** A quarter line is half a stake on each neighbouring line, and a tie on a whole line returns the stake. */
export function handicapPrices(outlook: Outlook): number[] {
  const margins = outcomeChances(
    outlook,
    2 * MARGIN_LIMIT + 1,
    (home, away) => MARGIN_LIMIT + Math.max(-MARGIN_LIMIT, Math.min(MARGIN_LIMIT, home - away)),
  );
  const below = [0];
  for (const chance of margins) below.push((below[below.length - 1] as number) + chance);
  const total = below[margins.length] as number;
  const prices: number[] = [];
  for (const handicap of HANDICAPS) {
    const low = MARGIN_LIMIT - Math.ceil(handicap * 2) / 2;
    const high = MARGIN_LIMIT - Math.floor(handicap * 2) / 2;
    const loses = (below[Math.ceil(low)] as number) + (below[Math.ceil(high)] as number);
    const wins = 2 * total - (below[Math.floor(low) + 1] as number) - (below[Math.floor(high) + 1] as number);
    const home = 100 * (1 + loses / wins);
    const away = 100 * (1 + wins / loses);
    if (wins > 0 && loses > 0 && home <= LONGEST_QUOTE && away <= LONGEST_QUOTE) prices.push(home, away);
    else prices.push(0, 0);
  }
  return prices;
}

export function handicapResults([home, away]: [number, number]): RunnerStatus[] {
  return HANDICAPS.flatMap((handicap): RunnerStatus[] => {
    const margin = home - away + handicap;
    if (margin === 0) return ['REMOVED', 'REMOVED'];
    return margin > 0 ? ['WINNER', 'LOSER'] : ['LOSER', 'WINNER'];
  });
}

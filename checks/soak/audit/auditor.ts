// Settles bets under every outcome, one bet at a time. It imports nothing, so a fault in the product's sums cannot hide here.

/** Money is in pence, and a price or a line in hundredths. */
export interface Wager {
  selectionId: number;
  side: 'BACK' | 'LAY';
  price: number;
  size: number;
}

export interface ReportedBet extends Wager {
  sizeMatched: number;
  sizeRemaining: number;
  averagePriceMatched: number;
}

/** A market of runs, or one in which exactly one of these runners wins. */
export interface Contest {
  isLine: boolean;
  selectionIds: readonly number[];
}

export function matchedOf(bets: readonly ReportedBet[]): Wager[] {
  return bets
    .filter((bet) => bet.sizeMatched > 0)
    .map(({ selectionId, side, averagePriceMatched, sizeMatched }) => ({
      selectionId,
      side,
      price: averagePriceMatched,
      size: sizeMatched,
    }));
}

export function unmatchedOf(bets: readonly ReportedBet[]): Wager[] {
  return bets
    .filter((bet) => bet.sizeRemaining > 0)
    .map(({ selectionId, side, price, sizeRemaining }) => ({ selectionId, side, price, size: sizeRemaining }));
}

export function oddsOf({ isLine }: Contest, price: number): number {
  return isLine ? 2 : price / 100;
}

/** `result` is the winner's id, or the runs in hundredths. A bet on a non-runner is void. */
function settle(contest: Contest, wager: Wager, result: number): number {
  if (!contest.selectionIds.includes(wager.selectionId)) return 0;
  const backerWins = contest.isLine ? result < wager.price : result === wager.selectionId;
  const backersProfit = backerWins ? wager.size * (oddsOf(contest, wager.price) - 1) : -wager.size;
  return wager.side === 'BACK' ? backersProfit : -backersProfit;
}

function total(contest: Contest, wagers: readonly Wager[], result: number): number {
  return wagers.reduce((sum, wager) => sum + settle(contest, wager, result), 0);
}

function resultsOf(contest: Contest, wagers: readonly Wager[]): readonly number[] {
  return contest.isLine ? [0, ...wagers.map(({ price }) => price + 50)] : contest.selectionIds;
}

export function worstOf(contest: Contest, wagers: readonly Wager[]): number {
  return Math.min(...resultsOf(contest, wagers).map((result) => total(contest, wagers, result)));
}

export function bestOf(contest: Contest, wagers: readonly Wager[]): number {
  return Math.max(...resultsOf(contest, wagers).map((result) => total(contest, wagers, result)));
}

/** The worst result, if just those unmatched bets match that would lose. */
export function worstCaseOf(contest: Contest, matched: readonly Wager[], unmatched: readonly Wager[]): number {
  const losers = (result: number) => unmatched.filter((wager) => settle(contest, wager, result) < 0);
  const results = resultsOf(contest, [...matched, ...unmatched]);
  return Math.min(...results.map((result) => total(contest, [...matched, ...losers(result)], result)));
}

/** How much more a runner's bets make if it wins than if it loses. A closed runner has none. */
export function swingOf(contest: Contest, wagers: readonly Wager[], selectionId: number): number {
  const own = wagers.filter((wager) => wager.selectionId === selectionId);
  return total(contest, own, contest.isLine ? 0 : selectionId) - total(contest, own, Infinity);
}

export function subsetsOf<T>(items: readonly T[]): T[][] {
  return items.reduce<T[][]>((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]]);
}

/** The exchange rounds each bet's winnings to the penny, and the auditor does not. */
export function roundingOf(wagers: readonly unknown[]): number {
  return 2 + wagers.length;
}

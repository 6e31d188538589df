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
  bspLiability?: number;
}

export interface Terms {
  /** Each way, with two places. */
  placeDivisor?: number;
  /** The whole market can be void, or any of its runners. */
  voids?: 'market' | 'runners';
}

/** A market of runs, or one in which exactly one of these runners wins. */
export interface Contest extends Terms {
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

/** A starting-price bet can lose its liability and may win nothing, just like an unmatched bet of that stake at evens. */
export function unmatchedOf(bets: readonly ReportedBet[]): Wager[] {
  return bets.flatMap(({ selectionId, side, price, sizeRemaining, bspLiability }) => {
    if (bspLiability) return { selectionId, side, price: 200, size: bspLiability };
    return sizeRemaining > 0 ? { selectionId, side, price, size: sizeRemaining } : [];
  });
}

/** `first` is the winner's id, or the runs in hundredths. */
interface Ending {
  first: number;
  second?: number;
  voided?: readonly number[];
}

/** The place half is void with no more runners than places. */
export function placeDivisorOf({ placeDivisor, selectionIds }: Contest): number | undefined {
  return selectionIds.length > 2 ? placeDivisor : undefined;
}

/** A bet on a non-runner is void. */
function settle(contest: Contest, wager: Wager, { first, second, voided }: Ending): number {
  const { isLine, selectionIds } = contest;
  const placeDivisor = placeDivisorOf(contest);
  const { selectionId, size, price } = wager;
  if (!selectionIds.includes(selectionId) || voided?.includes(selectionId)) return 0;
  const winnings = isLine ? size : size * (price / 100 - 1);
  const wins = isLine ? first < price : first === selectionId;
  let profit = wins ? winnings : -size;
  if (placeDivisor) profit += wins || second === selectionId ? winnings / placeDivisor : -size;
  return wager.side === 'BACK' ? profit : -profit;
}

function total(contest: Contest, wagers: readonly Wager[], ending: Ending): number {
  return wagers.reduce((sum, wager) => sum + settle(contest, wager, ending), 0);
}

/** Those in which every bet stands. */
function endingsOf({ isLine, selectionIds, placeDivisor }: Contest, wagers: readonly Wager[]): Ending[] {
  if (isLine) return [0, ...wagers.map(({ price }) => price + 50)].map((first) => ({ first }));
  if (!placeDivisor) return selectionIds.map((first) => ({ first }));
  return selectionIds.flatMap((first) =>
    selectionIds.filter((id) => id !== first).map((second) => ({ first, second })),
  );
}

function voidEndingsOf({ selectionIds, voids }: Contest): Ending[] {
  if (!voids) return [];
  const some = selectionIds.flatMap((first) =>
    subsetsOf(selectionIds.filter((id) => id !== first)).map((voided) => ({ first, voided })),
  );
  return [{ first: 0, voided: selectionIds }, ...(voids === 'runners' ? some : [])];
}

/** If every bet stands, which is what a close is quoted on. */
export function worstOf(contest: Contest, wagers: readonly Wager[]): number {
  return Math.min(...endingsOf(contest, wagers).map((ending) => total(contest, wagers, ending)));
}

export function bestOf(contest: Contest, wagers: readonly Wager[]): number {
  return Math.max(...endingsOf(contest, wagers).map((ending) => total(contest, wagers, ending)));
}

/** The worst result, void ones included, if just those unmatched bets match that would lose. */
export function worstCaseOf(contest: Contest, matched: readonly Wager[], unmatched: readonly Wager[]): number {
  const losers = (ending: Ending) => unmatched.filter((wager) => settle(contest, wager, ending) < 0);
  const endings = [...endingsOf(contest, [...matched, ...unmatched]), ...voidEndingsOf(contest)];
  return Math.min(...endings.map((ending) => total(contest, [...matched, ...losers(ending)], ending)));
}

/** What a runner's bets make if it wins, if it is second and if it is nowhere. */
export function resultsOf(contest: Contest, wagers: readonly Wager[], selectionId: number): [number, number, number] {
  const own = wagers.filter((wager) => wager.selectionId === selectionId);
  const when = (ending: Ending) => total(contest, own, ending);
  return [
    when({ first: contest.isLine ? 0 : selectionId }),
    when({ first: Infinity, second: selectionId }),
    when({ first: Infinity }),
  ];
}

/** How much more a runner's bets make if it wins than if it loses. A closed runner has none, except each way. */
export function swingOf(contest: Contest, wagers: readonly Wager[], selectionId: number): number {
  const [ifWins, , ifLoses] = resultsOf(contest, wagers, selectionId);
  return ifWins - ifLoses;
}

/** The swing of one penny staked at this price. */
export function oddsOf(contest: Contest, price: number): number {
  if (contest.isLine) return 2;
  const placeDivisor = placeDivisorOf(contest);
  return placeDivisor ? 2 + (price / 100 - 1) * (1 + 1 / placeDivisor) : price / 100;
}

export function subsetsOf<T>(items: readonly T[]): T[][] {
  return items.reduce<T[][]>((subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])], [[]]);
}

/** The exchange rounds each bet's winnings to the penny, and the auditor does not. */
export function roundingOf(wagers: readonly unknown[]): number {
  return 2 + wagers.length;
}

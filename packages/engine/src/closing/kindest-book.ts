import {
  bestPrice,
  type CashOutPlan,
  emptyLevels,
  type Levels,
  type MarketBook,
  type Money,
  type Price,
  type RunnerBook,
  sameRunner,
} from '@greenbook/domain';

const SHORTEST: Price = 101;
const LONGEST: Price = 100_000;
const PLENTY: Money = 1_000_000_000;

/** The runner with money to close at the far side of its spread, which no real price could beat. */
function atBest(runner: RunnerBook): RunnerBook {
  const at = (price: Price): Levels => ({ prices: [price], sizes: [PLENTY] });
  return {
    ...runner,
    availableToBack: at(bestPrice(runner, 'LAY') ?? LONGEST),
    availableToLay: at(bestPrice(runner, 'BACK') ?? SHORTEST),
    virtualToBack: emptyLevels(),
    virtualToLay: emptyLevels(),
  };
}

/**
 * A quote on a wide spread or a thin book may be far below what the position is worth. This is the book on which it
 * would be worth most, or undefined where the quote is in no such doubt.
 */
export function kindestBook(
  book: MarketBook,
  { legs, open }: Pick<CashOutPlan, 'legs' | 'open'>,
  hasSaneSpread: (runner: RunnerBook) => boolean,
): MarketBook | undefined {
  const inDoubt = (runner: RunnerBook): boolean =>
    open.some((part) => part.reason === 'noMoney' && sameRunner(part, runner)) ||
    (legs.some((leg) => sameRunner(leg, runner)) && !hasSaneSpread(runner));
  if (!book.runners.some(inDoubt)) return undefined;
  return { ...book, runners: book.runners.map((runner) => (inDoubt(runner) ? atBest(runner) : runner)) };
}

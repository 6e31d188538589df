import { bestPrice, findRunner, type Market, type MarketBook, type RunnerBook } from '@greenbook/domain';

const EVENS = 200;

function distanceFromEvens(runner: RunnerBook | undefined): number {
  if (runner?.status !== 'ACTIVE') return Infinity;
  const back = bestPrice(runner, 'BACK');
  const lay = bestPrice(runner, 'LAY');
  // Both sides count, so that a dead line with a token offer at evens does not pass for the main one.
  return back === undefined || lay === undefined ? Infinity : Math.abs(back - EVENS) + Math.abs(lay - EVENS);
}

/** The index of the runner to open at: a handicap market's main line, or else the first that is still running. */
export function openingRunner(market: Market, book: MarketBook): number {
  const books = market.runners.map((runner) => findRunner(book, runner));
  if (market.bettingType !== 'ASIAN_HANDICAP_DOUBLE_LINE') {
    return Math.max(
      0,
      books.findIndex((runner) => runner?.status === 'ACTIVE' || runner?.status === 'WINNER'),
    );
  }
  const distances = books.map(distanceFromEvens);
  const nearest = Math.min(...distances);
  const index = nearest === Infinity ? Math.floor(books.length / 2) : distances.indexOf(nearest);
  // The two sides of a line are listed together.
  return index - (index % 2);
}

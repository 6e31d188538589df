import {
  bestPrice,
  findRunner,
  type Market,
  type MarketBook,
  netPosition,
  type PositionOrder,
  type Runner,
  type RunnerBook,
  type RunnerId,
  runnerKey,
  runnerPositions,
  sameRunner,
} from '@greenbook/domain';
import { firstBy, sortBy } from 'remeda';
import type { Desk } from '../desk.ts';

const EVENS = 200;
const MOST_REMEMBERED = 500;

/** What is left of a position after rounding a green-up is under this share of the payouts that made it. */
const ROUNDING_SHARE = 0.005;

function priceOf(runner: RunnerBook | undefined): number {
  if (runner?.status === 'WINNER') return 0;
  if (runner?.status !== 'ACTIVE') return Infinity;
  const [back, lay] = [bestPrice(runner, 'BACK'), bestPrice(runner, 'LAY')];
  // An outsider often has only a token 1.01 to back, so the lay side speaks first.
  return lay ?? runner.lastTraded ?? back ?? Number.MAX_VALUE;
}

/** Shortest price first. Runners with no price, then those that are out, keep the exchange's order at the end. */
export function runnersByPrice(market: Market, book: MarketBook | undefined): Runner[] {
  return sortBy(market.runners, (runner) => priceOf(book && findRunner(book, runner)));
}

function distanceFromEvens(runner: RunnerBook | undefined): number {
  if (runner?.status !== 'ACTIVE') return Infinity;
  const [back, lay] = [bestPrice(runner, 'BACK'), bestPrice(runner, 'LAY')];
  // Both sides count, so that a dead line with a token offer at evens does not pass for the main one.
  return back === undefined || lay === undefined ? Infinity : Math.abs(back - EVENS) + Math.abs(lay - EVENS);
}

/** In a handicap market, the first side of the main line. */
function favourite(market: Market, book: MarketBook | undefined): Runner | undefined {
  if (market.bettingType !== 'ASIAN_HANDICAP_DOUBLE_LINE') return runnersByPrice(market, book)[0];
  const distances = market.runners.map((runner) => distanceFromEvens(book && findRunner(book, runner)));
  const nearest = Math.min(...distances);
  const index = nearest === Infinity ? Math.floor(distances.length / 2) : distances.indexOf(nearest);
  // The two sides of a line are listed together.
  return market.runners[index - (index % 2)];
}

/** The runner with the largest open position, or else one with a bet waiting. */
export function heldRunner(market: Market, bets: readonly PositionOrder[]): Runner | undefined {
  const positions = runnerPositions(market.kind, bets);
  const payouts = bets.reduce((sum, bet) => sum + (bet.sizeMatched * bet.averagePriceMatched) / 100, 0);
  const openness = (runner: Runner): number => {
    const position = positions.get(runnerKey(runner));
    return position ? Math.abs(netPosition(position)) : 0;
  };
  const largest = firstBy(market.runners, [openness, 'desc']);
  if (largest && openness(largest) > payouts * ROUNDING_SHARE) return largest;
  const waiting = bets.findLast((bet) => bet.sizeRemaining > 0);
  return waiting && market.runners.find((runner) => sameRunner(runner, waiting));
}

const viewed = new WeakMap<Desk, Map<string, RunnerId>>();

export function runnerViewed(desk: Desk, marketId: string, runner: RunnerId): void {
  const markets = viewed.get(desk) ?? new Map<string, RunnerId>();
  viewed.set(desk, markets);
  markets.delete(marketId);
  markets.set(marketId, runner);
  const [oldest] = markets.size > MOST_REMEMBERED ? markets.keys() : [];
  if (oldest !== undefined) markets.delete(oldest);
}

/** The runner to show for a market: the one held, else the one last viewed, else the favourite. */
export function myRunner(desk: Desk, market: Market): Runner | undefined {
  const { marketId } = market;
  const book = desk.feed.book(marketId);
  const last = viewed.get(desk)?.get(marketId);
  const chosen = [
    heldRunner(market, desk.engine.state().trading[marketId]?.bets ?? []),
    last && market.runners.find((runner) => sameRunner(runner, last)),
  ];
  return (
    chosen.find((runner) => runner && (!book || findRunner(book, runner)?.status !== 'REMOVED')) ??
    favourite(market, book)
  );
}

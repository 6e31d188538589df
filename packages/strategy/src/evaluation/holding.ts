import {
  isEachWay,
  type Money,
  minimumStake,
  netPosition,
  priceIsLine,
  type RunnerBook,
  type RunnerPosition,
  runnerPosition,
  sameRunner,
  swingPerStake,
} from '@greenbook/domain';
import { priceOf, type Situation } from './situation.ts';

export function positionOn({ market, bets }: Situation, runner: RunnerBook): RunnerPosition {
  return runnerPosition(market.kind, bets, runner);
}

export function unmatchedOn({ bets }: Situation, runner: RunnerBook): number {
  return bets.filter((bet) => bet.sizeRemaining > 0 && sameRunner(bet, runner)).length;
}

/** The pennies that an offset of equal stake leaves are too few to close, and are no position. */
export function isHolding(situation: Situation, runner: RunnerBook): boolean {
  const matched = situation.bets.findLast((bet) => bet.sizeMatched > 0 && sameRunner(bet, runner));
  if (!matched) return false;
  const { kind } = situation.market;
  const price = matched.averagePriceMatched;
  const closingStake = Math.abs(netPosition(positionOn(situation, runner))) / swingPerStake(kind, price);
  return Math.round(closingStake) >= minimumStake(situation.stakeRules, kind, price);
}

/** What closing at the best price would leave, before commission. A line or an each-way bet has no one such figure. */
export function profitIfClosed(situation: Situation, runner: RunnerBook): Money | undefined {
  const { kind } = situation.market;
  const position = positionOn(situation, runner);
  const net = netPosition(position);
  if (net === 0) return position.ifLoses;
  const price = priceOf(situation, runner, net > 0 ? 'lay' : 'back');
  if (price === undefined || priceIsLine(kind) || isEachWay(kind)) return undefined;
  return position.ifLoses + Math.round((100 * net) / price);
}

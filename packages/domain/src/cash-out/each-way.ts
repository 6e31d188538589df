import { firstBy, sum } from 'remeda';
import type { MarketKind, RunnerId } from '../markets/market.ts';
import { exactProfit, type PlainResult, stakeProfit } from '../markets/payoff.ts';
import { minimumStake } from '../money/currency.ts';
import type { Money, Price, Side } from '../money/units.ts';
import { lowestResult, netPosition, type RunnerPosition } from '../positions/runner-position.ts';
import type { Levels } from '../prices/book.ts';
import { fillStake } from '../prices/depth.ts';
import { PLENTY, reachOf } from './offers.ts';
import type { CashOutInput, CashOutLeg, Closing, OpenPart } from './types.ts';
import { legsAround } from './valid-legs.ts';

/** One runner's bets, and how a further bet on it can end. */
export interface Holding {
  kind: MarketKind;
  held: RunnerPosition;
  results: readonly [won: PlainResult, lost: PlainResult, placed?: PlainResult];
}

const SIDES = ['LAY', 'BACK'] as const;

/** The runner's results with one more bet. */
export function withBet(
  { kind, held, results: [won, lost, placed] }: Holding,
  side: Side,
  size: number,
  price: number,
  profit = stakeProfit,
): RunnerPosition {
  return {
    ifWins: held.ifWins + profit(kind, side, size, price, won),
    ifLoses: held.ifLoses + profit(kind, side, size, price, lost),
    ...(placed && { ifPlaced: (held.ifPlaced ?? 0) + profit(kind, side, size, price, placed) }),
  };
}

/** The stake with the best worst result. That result rises with the stake and then falls, so halving finds it. */
export function bestStake(holding: Holding, side: Side, offers: Levels): Money {
  const worstAt = (size: Money): number => {
    const price = size === 0 ? 0 : fillStake(offers, size).payout / size;
    return lowestResult(withBet(holding, side, size, price, exactProfit));
  };
  const { ifWins, ifLoses, ifPlaced = ifWins } = holding.held;
  let low = 0;
  let high = Math.min(sum(offers.sizes), Math.max(ifWins, ifLoses, ifPlaced) - lowestResult(holding.held));
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (worstAt(middle + 1) > worstAt(middle) + 1e-9) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function plentyAt(price: Price): Levels {
  return { prices: [price], sizes: [PLENTY] };
}

/** What more money at the last price seen would still close. */
function openPart(input: CashOutInput, runner: RunnerId, left: Holding, leg: CashOutLeg | undefined): OpenPart[] {
  const net = netPosition(left.held);
  const side = net > 0 ? 'LAY' : 'BACK';
  const { offers, limit } = reachOf(input, runner, side, false);
  const price =
    leg?.deepestPrice ??
    offers.prices[0] ??
    limit ??
    input.orders.find((order) => order.selectionId === runner.selectionId && order.sizeMatched > 0)?.price;
  const stake = net === 0 || price === undefined ? 0 : bestStake(left, side, plentyAt(price));
  if (stake <= 1 || price === undefined) return [];
  const reason = stake < minimumStake(input.rules, left.kind, price, side) ? 'tooSmall' : 'noMoney';
  return [{ selectionId: runner.selectionId, handicap: runner.handicap, reason, swing: Math.abs(net) }];
}

/** No one stake levels a win, a place and a loss, so this is the bet that leaves the best worst result. */
export function closeEachWay(input: CashOutInput, runner: RunnerId, holding: Holding): Closing {
  const legs = SIDES.flatMap((side) => {
    const reach = reachOf(input, runner, side, false);
    const stake = bestStake(holding, side, reach.offers);
    return stake === 0 ? [] : legsAround(input, reach, stake);
  });
  const after = (leg: CashOutLeg | undefined): RunnerPosition =>
    leg ? withBet(holding, leg.side, leg.size, leg.averagePrice) : holding.held;
  const leg = firstBy([undefined, ...legs], [(each) => lowestResult(after(each)), 'desc']);
  return {
    legs: leg ? [leg] : [],
    open: openPart(input, runner, { ...holding, held: after(leg) }, leg),
    swing: Math.abs(netPosition(holding.held)),
  };
}

import {
  liability,
  type Money,
  type Order,
  type Price,
  type StakeRules,
  stakeAtStartingPrice,
  tooSmallToTakeSp,
} from '@greenbook/domain';
import { addFill, type Bet, endRemainder } from './bet.ts';

function unmatchedLiability({ side, price, sizeRemaining }: Order): Money {
  return liability({ kind: 'ODDS', side, price }, sizeRemaining);
}

function isTooSmall(order: Order, rules: StakeRules): boolean {
  return tooSmallToTakeSp(rules, { ...order, size: order.sizeRemaining });
}

/** An unmatched Take SP bet at the off. A back keeps its stake and a lay its liability, so a lay's stake changes. */
export function takeStartingPrice(bet: Bet, price: Price, rules: StakeRules): void {
  const { order } = bet;
  if (isTooSmall(order, rules)) return endRemainder(bet, 'sizeLapsed');
  const size = stakeAtStartingPrice(order.side, unmatchedLiability(order), 0, price);
  const growth = Math.max(0, size - order.sizeRemaining);
  order.size += growth;
  order.sizeRemaining += growth;
  if (size > 0) addFill(bet, 'ODDS', { price, size });
  endRemainder(bet, 'sizeCancelled');
}

/** A non-runner turns an untouched Take SP lay into a starting-price bet, where it would cancel another. False if it cannot. */
export function convertToStartingPrice(bet: Bet, rules: StakeRules): boolean {
  const { order } = bet;
  if (order.persistence !== 'MARKET_ON_CLOSE' || order.sizeRemaining < order.size || isTooSmall(order, rules))
    return false;
  Object.assign(order, { bspLiability: unmatchedLiability(order), price: 0, size: 0, sizeRemaining: 0 });
  bet.atStartingPrice = true;
  return true;
}

/** Gives a waiting bet its size. With no price, or none within its limit, it lapses. */
export function strike(bet: Bet, price: Price | undefined): void {
  const { order } = bet;
  const { side, bspLiability = 0 } = order;
  const size = price === undefined ? 0 : stakeAtStartingPrice(side, bspLiability, order.price, price);
  delete order.bspLiability;
  order.size = order.sizeRemaining = size || bspLiability;
  if (price === undefined || size === 0) return endRemainder(bet, 'sizeLapsed');
  order.price ||= price;
  addFill(bet, 'ODDS', { price, size });
}

import { fromKeys } from 'remeda';
import { type MarketKind, runnerKey } from '../markets/market.ts';
import { PAYOFFS, priceIsLine } from '../markets/payoff.ts';
import type { PositionOrder } from './runner-position.ts';
import { settledProfit } from './settlement.ts';

/**
 * A market's matched bets, added up by runner and side as they change. The totals give the same position as the bets,
 * to the penny, so that a day's scalping costs no more to value than one bet.
 */
export class MatchedTotals {
  readonly kind: MarketKind;
  private readonly totals = new Map<string, PositionOrder>();

  constructor(kind: MarketKind) {
    this.kind = kind;
  }

  get orders(): PositionOrder[] {
    return [...this.totals.values()];
  }

  /** With a `sign` of -1, takes out a bet that was added. */
  add(bet: PositionOrder, sign: 1 | -1 = 1): void {
    if (bet.sizeMatched === 0) return;
    const { selectionId, handicap, side, averagePriceMatched: price } = bet;
    // Bets on different lines end differently.
    const key = `${runnerKey(bet)} ${side} ${priceIsLine(this.kind) ? price : ''}`;
    const before = this.totals.get(key);
    const sizeMatched = (before?.sizeMatched ?? 0) + sign * bet.sizeMatched;
    if (sizeMatched === 0) return void this.totals.delete(key);
    const average = before?.averagePriceMatched ?? price;
    const averagePriceMatched = average + (sign * bet.sizeMatched * (price - average)) / sizeMatched;
    this.totals.set(key, {
      ...{ selectionId, handicap, side, sizeMatched, averagePriceMatched },
      price: Math.round(averagePriceMatched),
      sizeRemaining: 0,
      profits: fromKeys(
        PAYOFFS[this.kind].results,
        (result) => (before?.profits?.[result] ?? 0) + sign * settledProfit(this.kind, bet, result),
      ),
    });
  }
}

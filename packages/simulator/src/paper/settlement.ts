import {
  type BetResult,
  commission,
  commissionRate,
  findRunner,
  type Line,
  lineResult,
  type Market,
  type MarketBook,
  type MarketKind,
  type MarketShape,
  marketShape,
  type Order,
  type RunnerBook,
  type RunnerId,
  type SettledMarket,
  settledProfit,
  toDecimal,
  turningPoint,
} from '@greenbook/domain';
import type { Account } from '@greenbook/engine/ports';
import type { ClearedOrder } from './api.ts';
import type { Bet } from './bet.ts';
import { isRemoved } from './last-seen.ts';

/** Undefined for a bet that the result does not decide. */
export type Result = (order: Order) => BetResult | undefined;

export const VOID_RESULT: Result = () => 'VOID';

function byStatus(runner: RunnerBook | undefined): BetResult | undefined {
  if (runner?.status === 'WINNER') return 'WON';
  if (runner?.status === 'LOSER') return 'LOST';
  return runner && isRemoved(runner) ? 'VOID' : undefined;
}

export function runsResult(runs: Line): Result {
  return ({ price }) => lineResult(price as Line, toDecimal(runs));
}

/** The exchange can mark both sides of a pushed line as losers. */
function lineStatus(book: MarketBook, shape: MarketShape, id: RunnerId): BetResult | undefined {
  const result = byStatus(findRunner(book, id));
  if (result !== 'LOST' || (shape.type !== 'margin' && shape.type !== 'total')) return result;
  const otherSide = book.runners.find(
    (runner) => runner.selectionId !== id.selectionId && turningPoint(shape, runner, 0) === turningPoint(shape, id, 0),
  );
  return Number.isInteger(id.handicap) && otherSide?.status === 'LOSER' ? 'VOID' : result;
}

/** A quarter line is half a bet on each line beside it, and one of those may be a push. */
function handicapResult(book: MarketBook, shape: MarketShape): Result {
  return ({ selectionId, handicap }) => {
    const at = (step: number) => lineStatus(book, shape, { selectionId, handicap: handicap + step });
    const halves = Number.isInteger(handicap * 2) ? [] : [at(-0.25), at(0.25)];
    if (!halves.includes('VOID')) return at(0);
    return halves.includes('WON') ? 'HALF_WON' : halves.includes('LOST') ? 'HALF_LOST' : at(0);
  };
}

/** In a dead heat the winners share the places. */
function oddsResult(book: MarketBook, places: number): Result {
  const winners = book.runners.filter(({ status }) => status === 'WINNER').length;
  return (order) => {
    const result = byStatus(findRunner(book, order));
    return result === 'WON' && places > 0 && winners > places ? { deadHeatShare: places / winners } : result;
  };
}

/** What a closed book says. A line market's runner wins whatever the score, so it decides nothing. */
export function bookResult(market: Market, book: MarketBook, places: number): Result {
  if (market.kind === 'LINE') return () => undefined;
  return market.kind === 'HANDICAP' ? handicapResult(book, marketShape(market)) : oddsResult(book, places);
}

export interface MarketResult extends SettledMarket {
  kind: MarketKind;
}

export interface Settlement {
  summary: MarketResult;
  orders: ClearedOrder[];
}

export function decides(result: Result, bets: Bet[]): boolean {
  return bets.every(({ order }) => order.sizeMatched === 0 || result(order) !== undefined);
}

export function settle(market: Market, bets: Bet[], result: Result, account: Account, settledAt: number): Settlement {
  const orders = bets.map(({ order }): ClearedOrder => {
    const runner = market.runners.find((each) => each.selectionId === order.selectionId);
    const profit = settledProfit(market.kind, order, result(order) ?? 'VOID');
    return { ...order, runnerName: runner?.name ?? `Runner ${order.selectionId}`, settledAt, profit };
  });
  const profit = orders.reduce((sum, order) => sum + order.profit, 0);
  const summary: MarketResult = {
    marketId: market.marketId,
    marketName: market.name,
    kind: market.kind,
    eventName: market.event.name,
    sportId: market.sportId,
    sportName: market.sportName,
    settledAt,
    betCount: orders.filter((order) => order.sizeMatched > 0).length,
    profit,
    commission: commission(profit, commissionRate(market, account.discountPercent)),
  };
  return { summary, orders };
}

import {
  type BetResult,
  commission,
  commissionRate,
  findRunner,
  isEachWay,
  type Line,
  lineResult,
  type Market,
  type MarketBook,
  type MarketKind,
  type MarketShape,
  marketShape,
  type Price,
  priceIsLine,
  type RunnerId,
  type SettledMarket,
  settledProfit,
  stakeProfit,
  toDecimal,
  turningPoint,
} from '@greenbook/domain';
import type { Account } from '@greenbook/engine/ports';
import { sumBy } from 'remeda';
import type { ClearedOrder, DeadHeat, PaperParts } from './api.ts';
import type { Bet } from './bet.ts';
import { byStatus, isPlacedOnly, placings } from './placings.ts';

/** How a bet matched at a price ends. Undefined for one that the result does not decide. */
export type Result = (runner: RunnerId, price: Price) => BetResult | undefined;

export const VOID_RESULT: Result = () => 'VOID';

export function runsResult(runs: Line): Result {
  return (_runner, price) => lineResult(price as Line, toDecimal(runs));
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

/** What a closed book leaves unsaid. `resultWith` gives nothing for an answer that cannot be so. */
export type AwaitedResult =
  { type: 'runs' } | ({ type: 'deadHeat'; resultWith(tied: RunnerId[]): Result | undefined } & DeadHeat);

/** What a closed book and the source say. A line market's runner wins whatever the score, so it decides nothing. */
export function resultOf(
  market: Market,
  book: MarketBook,
  places: number,
  source: Pick<PaperParts, 'lineResult' | 'tiedRunners'>,
): { result: Result; awaited?: AwaitedResult } {
  if (priceIsLine(market.kind)) {
    const runs = source.lineResult?.(market.marketId);
    return runs === undefined ? { result: () => undefined, awaited: { type: 'runs' } } : { result: runsResult(runs) };
  }
  if (market.kind === 'HANDICAP') return { result: handicapResult(book, marketShape(market)) };
  const { result, deadHeat } = placings(book, places, isEachWay(market.kind));
  const known = deadHeat?.resultWith(source.tiedRunners?.(market.marketId) ?? []);
  return { result: known ?? result, awaited: deadHeat && { type: 'deadHeat', ...deadHeat } };
}

export interface MarketResult extends SettledMarket {
  kind: MarketKind;
}

export interface Settlement {
  summary: MarketResult;
  orders: ClearedOrder[];
}

export function decides(result: Result, bets: Bet[]): boolean {
  return bets.every(({ order }) => order.sizeMatched === 0 || result(order, order.price) !== undefined);
}

function profitOf({ kind }: Market, { order, fills }: Bet, result: Result): number {
  if (!priceIsLine(kind)) return settledProfit(kind, order, result(order, order.price) ?? 'VOID');
  return sumBy(fills, ({ price, size }) => stakeProfit(kind, order.side, size, price, result(order, price) ?? 'VOID'));
}

export function settle(market: Market, bets: Bet[], result: Result, account: Account, settledAt: number): Settlement {
  const orders = bets.map((bet): ClearedOrder => {
    const { order, atStartingPrice } = bet;
    const runner = market.runners.find((each) => each.selectionId === order.selectionId);
    const placedOnly = isPlacedOnly(result(order, order.price)) || undefined;
    return {
      ...order,
      runnerName: runner?.name ?? `Runner ${order.selectionId}`,
      settledAt,
      profit: profitOf(market, bet, result),
      atStartingPrice,
      placedOnly,
    };
  });
  const profit = orders.reduce((sum, order) => sum + order.profit, 0);
  const summary: MarketResult = {
    marketId: market.marketId,
    marketName: market.name,
    kind: market.kind,
    eventName: market.event.name,
    sportId: market.sportId,
    sportName: market.sportName,
    startTime: market.startTime,
    settledAt,
    betCount: orders.filter((order) => order.sizeMatched > 0).length,
    profit,
    commission: commission(profit, commissionRate(market, account.discountPercent)),
  };
  return { summary, orders };
}

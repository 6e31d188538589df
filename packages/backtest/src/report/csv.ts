import { toDecimal } from '@greenbook/domain';
import { type Cell, toCsv } from '@greenbook/text';
import { afterCommission } from '../results.ts';
import type { Report, TradedMarket } from './report.ts';

const MARKET_COLUMNS = ['Start', 'Event', 'Market', 'Market id', 'Settled'];

const isoTime = (at: number): string => new Date(at).toISOString();

function marketCells({ startTime, eventName, marketName, marketId, settled }: TradedMarket<unknown>): Cell[] {
  return [isoTime(startTime), eventName, marketName, marketId, settled ? 'yes' : 'no'];
}

export function marketsCsv({ results }: Report): string {
  return toCsv(
    [...MARKET_COLUMNS, 'Bets', 'Bets matched', 'Profit before commission', 'Commission', 'Profit after commission'],
    results.map((result) => [
      ...marketCells(result),
      result.betCount,
      result.matchedCount,
      ...[result.profit, result.commission, afterCommission(result)].map(toDecimal),
    ]),
  );
}

/** Needs a run with `keepBets`. */
export function betsCsv({ results }: Report): string {
  const columns = [
    'Sent',
    'Rule',
    'Purpose',
    'Runner',
    'Handicap',
    'Side',
    'Price',
    'Stake',
    'Matched',
    'Average price',
  ];
  return toCsv(
    [...MARKET_COLUMNS, ...columns, 'Profit before commission'],
    results.flatMap((result) =>
      (result.bets ?? []).map((bet) => [
        ...marketCells(result),
        ...[isoTime(bet.sentAt), bet.rule, bet.purpose, bet.runnerName, bet.handicap, bet.side],
        ...[bet.price, bet.size, bet.sizeMatched, Math.round(bet.averagePriceMatched), bet.profit].map(toDecimal),
      ]),
    ),
  );
}

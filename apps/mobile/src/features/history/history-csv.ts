import { type SettledBet, type SettledMarket, toDecimal } from '@greenbook/domain';
import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';
import { sideName } from '../../state/format.ts';
import { netOf } from './results.ts';

/** Without it, a spreadsheet misreads accented names. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run as a formula, or read as a date, as it does the score "2 - 1". */
const NOT_READ_AS_TEXT = /^\s*[=+\-@]|^[\t\r]|^\s*\d+\s*[-/:]\s*\d+\s*$/;

const MARKET_COLUMNS = ['Settled', 'Sport', 'Event', 'Market', 'Market id'];

type Cell = string | number;

function toCsv(fields: string[], data: Cell[][]): string {
  return `${BYTE_ORDER_MARK}${unparse({ fields, data }, { escapeFormulae: NOT_READ_AS_TEXT })}\r\n`;
}

function localTime(at: number): string {
  return lightFormat(at, 'yyyy-MM-dd HH:mm:ss');
}

function marketCells({ settledAt, sportName, eventName, marketName, marketId }: SettledMarket): Cell[] {
  return [localTime(settledAt), sportName, eventName, marketName, marketId];
}

export function marketsCsv(results: readonly SettledMarket[], currency: string): string {
  return toCsv(
    [...MARKET_COLUMNS, 'Bets', 'Profit before commission', 'Commission', 'Profit after commission', 'Currency'],
    results.map((result) => [
      ...marketCells(result),
      result.betCount,
      ...[result.profit, result.commission, netOf(result)].map(toDecimal),
      currency,
    ]),
  );
}

export interface MarketBets {
  result: SettledMarket;
  bets: SettledBet[];
}

export function betsCsv(markets: readonly MarketBets[], currency: string): string {
  return toCsv(
    [
      ...MARKET_COLUMNS,
      'Bet id',
      'Placed',
      'Runner',
      'Handicap',
      'Side',
      'Price',
      'Stake',
      'Profit before commission',
      'Currency',
    ],
    markets.flatMap(({ result, bets }) => {
      const market = marketCells(result);
      return bets.map((bet) => [
        ...market,
        bet.betId,
        localTime(bet.placedAt),
        bet.runnerName,
        bet.handicap,
        sideName(bet.side, bet.kind),
        ...[bet.price, bet.size, bet.profit].map(toDecimal),
        currency,
      ]);
    }),
  );
}

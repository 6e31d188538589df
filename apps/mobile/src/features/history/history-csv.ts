import { type SettledBet, type SettledMarket, toDecimal } from '@greenbook/domain';
import { type Cell, toCsv } from '@greenbook/text';
import { lightFormat } from 'date-fns/lightFormat';
import { sideName } from '../../state/format.ts';
import { netOf } from './results.ts';

const MARKET_COLUMNS = ['Settled', 'Sport', 'Event', 'Market', 'Market id'];

function localTime(at: number): string {
  return lightFormat(at, 'yyyy-MM-dd HH:mm:ss');
}

function marketCells({ settledAt, sportName, eventName, marketName, marketId }: SettledMarket): Cell[] {
  return [localTime(settledAt), sportName, eventName, marketName, marketId];
}

/** Last, so that the older columns keep their places. */
function startCell({ startTime }: SettledMarket): Cell {
  return startTime === undefined ? '' : localTime(startTime);
}

export function marketsCsv(results: readonly SettledMarket[], currency: string): string {
  return toCsv(
    [
      ...MARKET_COLUMNS,
      'Bets',
      'Profit before commission',
      'Commission',
      'Profit after commission',
      'Currency',
      'Start',
    ],
    results.map((result) => [
      ...marketCells(result),
      result.betCount,
      ...[result.profit, result.commission, netOf(result)].map(toDecimal),
      currency,
      startCell(result),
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
      'Start',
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
        startCell(result),
      ]);
    }),
  );
}

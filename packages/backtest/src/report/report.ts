import { fromDecimal } from '@greenbook/domain';
import type { Strategy } from '@greenbook/strategy';
import { firstBy, sortBy, sumBy } from 'remeda';
import { afterCommission, type FileResult, type MarketResult, type Trade } from '../results.ts';
import { type Statistics, statisticsOf } from './statistics.ts';

/** A sweep chooses on about this share of the markets. */
const EARLIER_SHARE = 0.7;
const NEAR_ENOUGH = 0.15;
const DAY_MS = 86_400_000;

export interface Sweep {
  parameter: string;
  /** One for each strategy that was run. */
  values: number[];
}

export interface SweepResult {
  parameter: string;
  chosen: number;
  /** The first start among the later markets. */
  laterFrom: number;
  /** Each value on the earlier markets. Only the chosen one is shown the later ones, or they would be chosen on too. */
  earlier: (Statistics & { value: number })[];
}

export interface TradedMarket<Place> extends Omit<MarketResult, 'trades'>, Trade {
  place: Place;
}

export interface Report<Place = unknown> extends Statistics {
  /** After a sweep, with the chosen value. */
  strategy: Strategy;
  /** Those that the filter takes, each once. After a sweep, this and the statistics are of the later markets alone. */
  markets: number;
  filteredOut: number;
  /** How many of `markets` have last traded prices alone. */
  withoutOffers: number;
  messages: number;
  bets: number;
  /** Each market with a bet, in order of its start. */
  results: TradedMarket<Place>[];
  /** The start of the market in which the losses first reached the strategy's budget. */
  budgetSpentAt: number | null;
  unread: string[];
  sweep: SweepResult | null;
}

type Placed<Place> = MarketResult & { place: Place };

export function counts({ settled, matchedCount }: Pick<TradedMarket<unknown>, 'settled' | 'matchedCount'>): boolean {
  return settled && matchedCount > 0;
}

function tradedBy<Place>(markets: Placed<Place>[], strategy: number): TradedMarket<Place>[] {
  return markets.flatMap(({ trades, ...market }) => {
    const trade = trades[strategy];
    return trade ? [{ ...market, ...trade }] : [];
  });
}

function budgetSpentAt({ limits }: Strategy, results: TradedMarket<unknown>[]): number | null {
  if (limits.lossBudget === null) return null;
  let left = fromDecimal(limits.lossBudget);
  return results.find((result) => (left += afterCommission(result)) <= 0)?.startTime ?? null;
}

/** Between two days (UTC) where that is near enough, since one day's markets share their weather and their money. */
function firstLaterStart(markets: MarketResult[]): number | undefined {
  const changes = (unit: number): number[] =>
    markets.flatMap(({ startTime }, index) => {
      const before = markets[index - 1];
      return before && Math.floor(before.startTime / unit) < Math.floor(startTime / unit) ? [index] : [];
    });
  const nearest = (unit: number): number | undefined =>
    firstBy(changes(unit), (index) => Math.abs(index - EARLIER_SHARE * markets.length));
  const byDay = nearest(DAY_MS) ?? Infinity;
  const isNear = Math.abs(byDay / markets.length - EARLIER_SHARE) <= NEAR_ENOUGH;
  return markets[isNear ? byDay : (nearest(1) ?? -1)]?.startTime;
}

/** Gathers files' results in any order, and gives the same report. `Place` says where a market's recording is. */
export class ReportBuilder<Place> {
  messages = 0;
  private filteredOut = 0;
  private readonly unread: string[] = [];
  private readonly markets = new Map<string, Placed<Place>>();

  get marketCount(): number {
    return this.markets.size;
  }

  addUnread(causes: string[]): void {
    for (const cause of causes) this.unread.push(cause);
  }

  add(file: FileResult, place: Place): void {
    this.messages += file.messages;
    this.filteredOut += file.filteredOut;
    this.addUnread(file.unread);
    for (const market of file.markets) {
      // Of two recordings of one market, the fuller counts.
      const copies = [{ ...market, place }, this.markets.get(market.marketId)].filter((copy) => copy !== undefined);
      const fullest = firstBy(
        copies,
        [({ settled }) => settled, 'desc'],
        [({ messages }) => messages, 'desc'],
        (copy) => JSON.stringify(copy),
      );
      this.markets.set(market.marketId, fullest as Placed<Place>);
    }
  }

  /** Throws a RangeError for a sweep with no later market to report on. */
  report(strategies: Strategy[], sweep?: Sweep): Report<Place> {
    let markets = sortBy(
      [...this.markets.values()],
      ({ startTime }) => startTime,
      ({ marketId }) => marketId,
    );
    let swept: SweepResult | null = null;
    if (sweep) {
      const laterFrom = firstLaterStart(markets);
      if (laterFrom === undefined) throw new RangeError('A sweep needs markets with at least two different starts.');
      const before = markets.filter(({ startTime }) => startTime < laterFrom);
      const earlier = sweep.values.map((value, index) => ({
        value,
        ...statisticsOf(tradedBy(before, index).filter(counts)),
      }));
      const chosen = firstBy(earlier, [({ profit }) => profit, 'desc'])?.value as number;
      swept = { parameter: sweep.parameter, chosen, laterFrom, earlier };
      markets = markets.slice(before.length);
    }
    const index = sweep && swept ? sweep.values.indexOf(swept.chosen) : 0;
    const strategy = strategies[index] as Strategy;
    const results = tradedBy(markets, index);
    const counted = results.filter(counts);
    return {
      ...statisticsOf(counted),
      strategy,
      markets: markets.length,
      filteredOut: this.filteredOut,
      withoutOffers: markets.filter(({ hasOffers }) => !hasOffers).length,
      messages: this.messages,
      bets: sumBy(results, ({ betCount }) => betCount),
      results,
      budgetSpentAt: budgetSpentAt(strategy, counted),
      unread: [...this.unread].sort(),
      sweep: swept,
    };
  }
}

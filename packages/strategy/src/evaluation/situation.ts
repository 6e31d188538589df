import {
  displayedOffers,
  type Levels,
  type Market,
  type MarketBook,
  type Money,
  othersOffers,
  type PositionOrder,
  type Price,
  type RunnerBook,
  type RunnerKey,
  realOffers,
  type Side,
  type StakeRules,
} from '@greenbook/domain';
import type { PriceKind } from '../format/fields.ts';
import type { Strategy } from '../format/strategy.ts';

/** One time that a rule acted. */
export interface Fired {
  rule: string;
  runners: RunnerKey[];
  at: number;
}

/** A market's prices, as a strategy reads them. */
export interface PriceView {
  market: Market;
  book: MarketBook;
  /** The exchange's time of day. */
  now: number;
  offers: Strategy['offers'];
  /** The account's unmatched bets, which are left out of the offers. */
  resting: readonly PositionOrder[];
}

/** What was seen of a market before now. Undefined where it was not seen. */
export interface Past {
  inPlaySince: number | undefined;
  /** When the last suspension ended, or else when the market was first seen. */
  openSince: number | undefined;
  atOff(runner: RunnerKey, price: PriceKind): Price | undefined;
  priceAt(runner: RunnerKey, price: PriceKind, time: number): Price | undefined;
  /** Since the rule's window opened. */
  range(rule: number, runner: RunnerKey, price: PriceKind): { high: Price; low: Price } | undefined;
}

/** All that a strategy knows of one market. */
export interface Situation extends PriceView {
  past: Past;
  /** The strategy's own bets here, with their offsets, stops and closes. */
  bets: readonly PositionOrder[];
  fired: readonly Fired[];
  stakeRules: StakeRules;
  /** Available to bet. */
  balance: Money | undefined;
}

/** Other people's offers for a bet on this side, best first. Read them at once: they may be the book's own. */
export function offersTo(view: PriceView, runner: RunnerBook, side: Side): Levels {
  const virtual = side === 'BACK' ? runner.virtualToBack : runner.virtualToLay;
  const real = view.offers === 'real' || virtual.prices.length === 0;
  const offers = real ? realOffers(runner, side) : displayedOffers(runner, side);
  return view.resting.length === 0 ? offers : othersOffers(offers, runner, side, view.resting);
}

export function priceOf(view: PriceView, runner: RunnerBook, kind: PriceKind): Price | undefined {
  return kind === 'lastTraded' ? runner.lastTraded : offersTo(view, runner, kind === 'back' ? 'BACK' : 'LAY').prices[0];
}

export function scheduledOff({ market, book }: Pick<PriceView, 'market' | 'book'>): number {
  return book.startTime ?? market.startTime;
}

import type { Market, MarketSummary, Money } from '@greenbook/domain';

/** A field that is absent or empty does not narrow the search. */
export interface MarketQuery {
  sportIds?: string[];
  countries?: string[];
  marketTypes?: string[];
  eventIds?: string[];
  inPlayOnly?: boolean;
  startsFrom?: number;
  startsBy?: number;
  minMatched?: Money;
  /** Words of the event's name, matched blind to case, accents and punctuation. */
  text?: string;
}

export type MarketSort = 'startTime' | 'volume';

export interface MarketPage {
  markets: MarketSummary[];
  /** True when the exchange's limit cut the list. */
  cut: boolean;
}

/** One value of a filter's field, such as a sport. */
export interface Choice {
  id: string;
  name: string;
  marketCount: number;
}

/** Finds markets. Each call rejects with an ExchangeError. */
export interface Catalogue {
  /** The first page, or with `all` every match, however many calls that takes. */
  listMarkets(query: MarketQuery, options: { sort: MarketSort; all?: boolean }): Promise<MarketPage>;
  countMarkets(query: MarketQuery): Promise<number>;
  /** A closed or unknown market is left out. */
  getMarkets(marketIds: string[]): Promise<Market[]>;
  listSports(query: MarketQuery): Promise<Choice[]>;
  listCountries(query: MarketQuery): Promise<Choice[]>;
  listMarketTypes(query: MarketQuery): Promise<Choice[]>;
}

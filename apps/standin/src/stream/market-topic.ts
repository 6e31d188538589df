import type { Market } from '@greenbook/domain';
import type { Unsubscribe } from '@greenbook/simulator';
import type { Exchange } from '../exchange.ts';
import { agrees, among, countryOf } from '../wire.ts';
import { type MarketState, marketChange, type View } from './market-change.ts';
import type { MarketSubscription } from './requests.ts';
import type { Told, Topic } from './topic.ts';

/** A closed market is sent only to one who names it. */
export function subscribedMarkets(filter: MarketSubscription['marketFilter'], { source }: Exchange): string[] {
  const sport = among(filter.eventTypeIds);
  const event = among(filter.eventIds);
  const marketType = among(filter.marketTypes);
  const country = among(filter.countryCodes);
  const bettingType = among(filter.bettingTypes);
  const venue = among(filter.venues);
  const candidates = filter.marketIds?.length
    ? [...new Set(filter.marketIds)].flatMap((marketId) => source.market(marketId) ?? [])
    : source.list().map(({ market }) => market);
  return candidates
    .filter(
      (market) =>
        sport(market.sportId) &&
        event(market.event.id) &&
        marketType(market.marketType) &&
        country(countryOf(market)) &&
        bettingType(market.bettingType) &&
        venue(market.event.venue) &&
        agrees(filter.bspMarket, market.bspMarket) &&
        agrees(filter.turnInPlayEnabled, market.turnsInPlay) &&
        !filter.raceTypes?.length,
    )
    .map(({ marketId }) => marketId);
}

export class MarketTopic implements Topic {
  readonly told: Told<MarketState>;
  private readonly exchange: Exchange;
  private readonly request: MarketSubscription;
  private readonly view: View;
  private readonly marketIds = new Set<string>();
  /** How many updates each market has had since it was last sent. */
  private readonly pending = new Map<string, number>();
  private unsubscribe: Unsubscribe | undefined;

  constructor(exchange: Exchange, request: MarketSubscription, told: Told<MarketState>) {
    this.exchange = exchange;
    this.request = request;
    this.told = told;
    this.view = { ...request.marketDataFilter, rate: exchange.settings.rate };
  }

  open(onChange: () => void): void {
    // A resumed client must still hear of a market that closed while it was away.
    this.add([...this.told.keys(), ...subscribedMarkets(this.request.marketFilter, this.exchange)]);
    this.unsubscribe = this.exchange.paper.feed.subscribe((marketId) => {
      if (!this.marketIds.has(marketId)) return;
      this.pending.set(marketId, (this.pending.get(marketId) ?? 0) + 1);
      onChange();
    });
  }

  review(): boolean {
    this.add(subscribedMarkets(this.request.marketFilter, this.exchange));
    return this.pending.size > 0;
  }

  changes(): object[] {
    const { paper, source } = this.exchange;
    const pending = [...this.pending];
    this.pending.clear();
    return pending.flatMap(([marketId, updates]) => {
      const book = paper.feed.book(marketId);
      if (!book) return [];
      const [state, change] = marketChange(source.market(marketId) as Market, book, this.told.get(marketId), this.view);
      if (!change) return [];
      this.told.set(marketId, state);
      return updates > 1 ? { ...change, con: true } : change;
    });
  }

  close(): void {
    this.unsubscribe?.();
    this.exchange.books.hold(this, []);
  }

  private add(marketIds: string[]): void {
    const added = marketIds.filter((marketId) => !this.marketIds.has(marketId));
    if (added.length === 0) return;
    this.exchange.books.hold(this, [...this.marketIds, ...added]);
    for (const marketId of added) {
      this.marketIds.add(marketId);
      this.pending.set(marketId, 1);
    }
  }
}

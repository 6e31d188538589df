import { CachedMarket } from './cached-market.ts';
import { type ChangeMessage, MalformedMessage, type MarketChange } from './messages.ts';
import { nextRevision } from './revision.ts';
import { Segments } from './segments.ts';

/** Applies parsed `mcm` messages to books, in place. */
export class MarketCache {
  readonly markets = new Map<string, CachedMarket>();
  private readonly imageParts = new Segments();
  private readonly perPound: number;

  /** The stream's sizes are in pounds. `rate` is what a pound buys of the account's currency. */
  constructor(rate = 1) {
    this.perPound = rate * 100;
  }

  /**
   * Gives the markets that changed; a runner that changed has its book's `revision`. An image makes a new book.
   * Throws MalformedMessage, after which the books cannot be trusted.
   */
  apply(message: ChangeMessage): CachedMarket[] {
    const { mc, ct } = message;
    const inImage = ct === 'SUB_IMAGE';
    if (inImage && this.imageParts.starts(message)) this.markets.clear();
    if (mc == null) return [];
    const revision = nextRevision();
    try {
      if (mc.length === 1) return [this.change(mc[0] as MarketChange, inImage, revision)];
      return [...new Set(mc.map((change) => this.change(change, inImage, revision)))];
    } catch (error) {
      // A null or a number where an object or a list belongs. Catching it here spares a test for each entry.
      throw error instanceof TypeError ? new MalformedMessage('entry') : error;
    }
  }

  private change(change: MarketChange, inImage: boolean, revision: number): CachedMarket {
    const { id } = change;
    let market = this.markets.get(id);
    if (market === undefined || change.img === true) {
      if (typeof id !== 'string') throw new MalformedMessage('market id');
      // An image can hold a market twice.
      if (inImage && market && market.book.version > (change.marketDefinition?.version ?? 0)) return market;
      const { definition } = market ?? {};
      market = new CachedMarket(id, this.perPound);
      if (definition && !change.marketDefinition) market.apply({ id, marketDefinition: definition }, revision);
      this.markets.set(id, market);
    }
    market.apply(change, revision);
    return market;
  }
}

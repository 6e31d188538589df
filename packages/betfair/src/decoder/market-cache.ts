import { CachedMarket } from './cached-market.ts';
import { type ChangeMessage, MalformedMessage, type MarketChange } from './messages.ts';
import { nextRevision } from './revision.ts';
import { Segments } from './segments.ts';

/** Applies parsed `mcm` messages to books, in place. */
export class MarketCache {
  readonly markets = new Map<string, CachedMarket>();
  private readonly imageParts = new Segments();
  private readonly perPound: number;
  /** The market that changed last, as a list of one. Most messages change it again, and nothing else. */
  private last: readonly [CachedMarket] | undefined;

  /** The stream's sizes are in pounds. `rate` is what a pound buys of the account's currency. */
  constructor(rate = 1) {
    this.perPound = rate * 100;
  }

  /**
   * Gives the markets that changed; a runner that changed has its book's `revision`. An image makes a new book.
   * Throws MalformedMessage, after which the books cannot be trusted.
   */
  apply(message: ChangeMessage): readonly CachedMarket[] {
    const { mc, ct } = message;
    const inImage = ct === 'SUB_IMAGE';
    if (inImage && this.imageParts.starts(message)) {
      this.markets.clear();
      this.last = undefined;
    }
    if (mc == null) return [];
    const revision = nextRevision();
    try {
      if (mc.length !== 1) {
        this.last = undefined;
        return [...new Set(mc.map((change) => this.change(change, inImage, revision)))];
      }
      const change = mc[0] as MarketChange;
      const { last } = this;
      if (last === undefined || inImage || change.img === true || change.id !== last[0].book.marketId) {
        return (this.last = [this.change(change, inImage, revision)]);
      }
      last[0].apply(change, revision);
      return last;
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

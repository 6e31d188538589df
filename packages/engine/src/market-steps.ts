import type { Automation } from './automation.ts';
import type { Blotter } from './bets/blotter.ts';
import type { Reconciler } from './bets/reconciler.ts';
import type { Conditions } from './markets/conditions.ts';
import type { Directory } from './markets/directory.ts';
import type { MarketNews } from './markets/market-news.ts';
import type { OwnOffers } from './markets/own-offers.ts';
import type { Cancelling } from './orders/cancelling.ts';
import type { Publisher } from './publisher.ts';
import type { Context } from './runtime/context.ts';
import type { Strategies } from './strategies/strategies.ts';

const RETRY_MS = 1000;
/** No step calls for this many more in one turn, unless it is going round in a circle. */
const MOST_STEPS = 1000;

interface MarketStepsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
  reconciler: Reconciler;
  cancelling: Cancelling;
  ownOffers: OwnOffers;
  automation: Automation;
  strategies: Strategies;
  publisher: Publisher;
  marketNews: MarketNews;
}

/** Steps a market when its prices or its bets change. If a step throws, that market says so and the others go on. */
export class MarketSteps {
  private readonly parts: MarketStepsParts;
  /** The book's version when each traded market was last stepped. A non-runner changes it, and the worst case. */
  private readonly versions = new Map<string, number | undefined>();
  private readonly stepsThisTurn = new Map<string, number>();

  constructor(parts: MarketStepsParts) {
    this.parts = parts;
  }

  /** The price path: a few look-ups, and one step where something is armed. */
  priced(marketId: string): void {
    const { context, blotter, directory, conditions, reconciler, cancelling, ownOffers, automation } = this.parts;
    this.isolated(marketId, () => {
      const book = context.ports.feed.book(marketId);
      if (book) {
        conditions.observe(book);
        directory.compare(book);
        cancelling.observe(book);
        ownOffers.observe(book);
      }
      if (this.versions.has(marketId)) {
        if (book?.status === 'CLOSED') reconciler.closed(marketId);
        // What the exchange says last stands.
        const closedAt = blotter.settled.get(marketId);
        if (closedAt && book?.status === 'OPEN' && book.version !== closedAt.version) reconciler.reopened(marketId);
        if (this.versions.get(marketId) !== book?.version) return context.queue.changed(marketId);
      }
      if (automation.armedIn(marketId).count > 0 && automation.step(marketId)) context.queue.changed(marketId);
      else this.parts.strategies.priced(marketId);
    });
  }

  changed(marketId: string): void {
    const { context, blotter, reconciler, automation, publisher } = this.parts;
    const book = context.ports.feed.book(marketId);
    // The first word of a bet can come after its market's last price.
    if (book?.status === 'CLOSED' && !this.versions.has(marketId)) reconciler.closed(marketId);
    if (blotter.hasBets(marketId)) this.versions.set(marketId, book?.version);
    else this.versions.delete(marketId);
    const steps = (this.stepsThisTurn.get(marketId) ?? 0) + 1;
    this.stepsThisTurn.set(marketId, steps);
    this.isolated(marketId, () => {
      if (steps > MOST_STEPS) throw new Error('The market never came to rest.');
      automation.step(marketId);
      publisher.update(marketId);
      this.parts.marketNews.step(marketId);
      // After the exits, and once the gate can see what they have sent.
      this.parts.strategies.changed(marketId);
      context.alerts.end(`fault ${marketId}`);
    });
  }

  turnEnded(): void {
    this.stepsThisTurn.clear();
  }

  private isolated(marketId: string, step: () => void): void {
    const { context, directory, publisher } = this.parts;
    try {
      step();
    } catch (error) {
      publisher.fault(marketId);
      context.wake(marketId, context.now() + RETRY_MS);
      const name = directory.get(marketId)?.name ?? marketId;
      const message = `The app has a fault in ${name}, so its offsets, stops and rules are not running. Check the position yourself. (${String(error)})`;
      context.alerts.follow(`fault ${marketId}`, { kind: 'marketFault', marketId, message });
    }
  }
}

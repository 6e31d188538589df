import type { Order } from '@greenbook/domain';
import type { Clock } from '@greenbook/engine';
import type { ScriptedMarket } from '@greenbook/simulator';
import type { StandIn } from '@greenbook/standin';
import { termsOf } from '../market-kinds.ts';
import type { Contest } from './auditor.ts';
import { lessOurs, offersOf, type RunnerPrices } from './prices.ts';

/** A market as the exchange had it at one time. */
export interface Moment extends Contest {
  at: number;
  isOpen: boolean;
  inPlay: boolean;
  bets: readonly Order[];
  /** Everyone's money, by selection id. */
  offers: ReadonlyMap<number, RunnerPrices>;
  /** Other people's. */
  prices: ReadonlyMap<number, RunnerPrices>;
}

/** The engine then closes by a projection, which the auditor does not follow. */
export function awaitsOff({ bets }: Pick<Moment, 'bets'>): boolean {
  return bets.some((bet) => bet.bspLiability);
}

/** The exchange's truth over time. The engine hears of it late, so a promise is judged against a stretch of it. */
export class MarketHistory {
  private readonly moments: Moment[] = [];
  private readonly clock: Clock;
  private readonly exchange: StandIn;
  private readonly script: ScriptedMarket;
  private bets: readonly Order[] = [];
  private revision = -1;

  constructor(clock: Clock, exchange: StandIn, script: ScriptedMarket) {
    this.clock = clock;
    this.exchange = exchange;
    this.script = script;
    const { marketId } = script;
    exchange.paper.feed.subscribe((changed) => changed === marketId && this.latest());
    exchange.paper.venue.subscribe((event) => {
      if (event.type === 'orders' && !event.orders.some((order) => order.marketId === marketId)) return;
      const bets = exchange.bets().filter((bet) => bet.marketId === marketId);
      // The book can tell of a bet from another device before its report does, and it then passes for other people's.
      const unheard = bets.slice(this.bets.length).filter((bet) => !bet.orderRef && bet.sizeRemaining > 0);
      if (unheard.length > 0) this.record(unheard);
      // Until a bet is settled, the exchange does not say that it matched at a better line.
      this.bets =
        script.market.kind === 'LINE' ? bets.map((bet) => ({ ...bet, averagePriceMatched: bet.price })) : bets;
      this.record();
    });
  }

  latest(): Moment {
    if (this.revision !== this.script.book.revision) this.record();
    return this.moments.at(-1) as Moment;
  }

  /** The moment that held at this time, and each since. */
  since(time: number): Moment[] {
    this.latest();
    const first = this.moments.findLastIndex(({ at }) => at < time);
    return this.moments.slice(Math.max(0, first));
  }

  private record(unheard: readonly Order[] = []): void {
    const { script, exchange } = this;
    const book = exchange.paper.feed.book(script.marketId) ?? script.book;
    const active = book.runners.filter(({ status }) => status === 'ACTIVE');
    const isHeard = ({ betId }: Order) => !unheard.some((bet) => bet.betId === betId);
    const ours = exchange.paper
      .orders()
      .filter((bet) => bet.marketId === script.marketId && bet.sizeRemaining > 0 && isHeard(bet));
    const offers = new Map(active.map((runner) => [runner.selectionId, offersOf(runner)]));
    this.revision = script.book.revision;
    this.moments.push({
      at: this.clock.now(),
      ...termsOf(script),
      isLine: script.market.kind === 'LINE',
      selectionIds: active.map(({ selectionId }) => selectionId),
      isOpen: book.status === 'OPEN',
      inPlay: book.inPlay,
      bets: this.bets,
      offers,
      prices: new Map([...offers].map(([id, each]) => [id, lessOurs(id, each, ours)])),
    });
  }
}

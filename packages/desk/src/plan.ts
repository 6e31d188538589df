import type { BetfairLink } from '@greenbook/betfair';
import type { Money } from '@greenbook/domain';
import type { Account, EngineParts, Journal, OrderVenue } from '@greenbook/engine';
import type { createReplay, Latency, MarketSource } from '@greenbook/simulator';
import type { PriceSource } from './desk.ts';

export type Recordings = Parameters<typeof createReplay>[0]['recordings'];

/** Where the prices come from and where the bets go. Only `live` bets with real money. */
export type DeskPlan =
  | { kind: 'live' | 'practiceOnExchange'; link: BetfairLink; account: Account; accountId: string }
  | { kind: 'generated' }
  | { kind: 'replay'; recordings: Recordings }
  /** Practice on markets that the caller moves, as a back-test does. */
  | { kind: 'simulated'; source: MarketSource; prices: Exclude<PriceSource, 'exchange'>; account?: Account };

export interface DeskParts extends Pick<EngineParts, 'clock' | 'newId' | 'startOfDay' | 'format' | 'policy'> {
  /** The durable records of that name. Each mode and account has its own names. */
  store(name: string): Journal;
  /** By default 1,000.00, and the exchange's typical latency. */
  practice?: { startingBalance?: Money; latency?: Latency };
  /** Stands between the engine and its venue, to watch or disturb the calls. */
  wrapVenue?(venue: OrderVenue): OrderVenue;
}

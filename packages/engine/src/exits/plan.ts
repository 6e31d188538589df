import {
  addTicks,
  type Ladder,
  type MarketKind,
  type Money,
  type Price,
  type RunnerId,
  type Side,
  snap,
} from '@greenbook/domain';
import type { Policy } from '../api/policy.ts';
import type { Alert } from '../api/state.ts';

export interface OffsetTerms {
  ticks: number;
  direction: Policy['offsetDirection'];
  stake: Policy['offsetStake'];
}

/**
 * armed -> closing when the trigger holds on fit prices; closing -> armed once nothing is open; closing -> stillOpen
 * when its orders are used up; stillOpen -> closing after a pause, or -> armed when the trigger no longer holds.
 */
export interface StopMachine {
  ticks: number;
  trailing: boolean;
  /** Set by trailing or by the trader. Until then the trigger follows the entry's matched price. */
  trigger?: Price | undefined;
  phase: 'armed' | 'closing' | 'stillOpen';
  /** Closing orders sent since it fired. */
  orders: number;
  /** The alerts raised since the trigger began to hold. */
  told: Alert['kind'][];
}

/** The exits of one entry. Its id is the entry's order reference, and its exits' `parentId`. */
export interface ExitPlan extends RunnerId {
  id: string;
  marketId: string;
  side: Side;
  openedAt: number;
  offset: OffsetTerms | undefined;
  /** Offsets that have failed since the last recovery. */
  offsetFailures: number;
  stop: StopMachine | undefined;
  /** The entry's stake that was closed by other means, and so is no longer this plan's to close. */
  released: number;
}

/** An entry's side and its matched price, which may lie between ticks. */
export interface Entry {
  side: Side;
  price: number;
}

/** A back loses as the price rises, and a lay as it falls. */
export function againstEntry(side: Side): 1 | -1 {
  return side === 'BACK' ? 1 : -1;
}

/** The price that lies some ticks against the entry; with negative ticks, in its favour. */
export function ticksAgainst(ladder: Ladder, { side, price }: Entry, ticks: number): Price {
  return addTicks(ladder, snap(ladder, Math.round(price), side), ticks * againstEntry(side));
}

export function offsetPrice(ladder: Ladder, entry: Entry, { ticks, direction }: OffsetTerms): Price {
  return ticksAgainst(ladder, entry, direction === 'profit' ? -ticks : ticks);
}

/** The offset's stake for some of the entry's. A line has no odds to level, so its stake is always equal. */
export function offsetStake(kind: MarketKind, entry: Entry, terms: OffsetTerms, price: Price, covered: number): Money {
  return Math.round(terms.stake === 'greened' && kind !== 'LINE' ? (covered * entry.price) / price : covered);
}

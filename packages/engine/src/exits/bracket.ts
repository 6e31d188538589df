import {
  addTicks,
  closingBet,
  isEachWay,
  type Ladder,
  type MarketKind,
  type Money,
  opposite,
  type Price,
  priceIsLine,
  type RunnerId,
  type Side,
  type StakeRules,
  snap,
  stakeFault,
  stakeProfit,
  validStakesAround,
} from '@greenbook/domain';
import type { Policy } from '../api/policy.ts';

export interface OffsetTerms {
  ticks: number;
  direction: Policy['offsetDirection'];
  stake: Policy['offsetStake'];
  /** The exchange would not keep an offset in play here, so they lapse. */
  lapses?: boolean;
}

export interface StopTerms {
  ticks: number;
  trailing: boolean;
  /**
   * Set by trailing or by the trader; until then it follows the entry's matched price. A non-runner leaves it between
   * ticks, so that the runner's return restores it exactly.
   */
  trigger?: number | undefined;
}

/** An entry's offset and stop. Its id is the entry's order reference. */
export interface Bracket extends RunnerId {
  id: string;
  marketId: string;
  side: Side;
  openedAt: number;
  offset: OffsetTerms | undefined;
  /** Offsets that have failed since the last recovery. */
  offsetFailures: number;
  stop: StopTerms | undefined;
  /** The entry's stake that was closed by other means, and so is no longer this bracket's to close. */
  released: number;
  /** How many times a non-runner, or its return, has changed the entry's price. */
  repricings: number;
  /** For a stop put on an open position, in place of an entry. Its price follows that of `bet`. */
  held?: { stake: number; price: number; bet: string } | undefined;
}

/** An entry's side and its matched price, which may lie between ticks. */
export interface Entry {
  side: Side;
  price: number;
}

/** The stops on one side of a runner share a trigger. */
export function stopTriggerId(marketId: string, key: string, side: Side): string {
  return `stop ${marketId} ${key} ${side}`;
}

/** A back loses as the price rises, and a lay as it falls. */
export function againstEntry(side: Side): 1 | -1 {
  return side === 'BACK' ? 1 : -1;
}

/** The price that lies some ticks against the entry; with negative ticks, in its favour. */
export function ticksAgainst(ladder: Ladder, { side, price }: Entry, ticks: number): Price {
  return addTicks(ladder, snap(ladder, Math.round(price), side), ticks * againstEntry(side));
}

export function triggerOf(ladder: Ladder, entry: Entry, { trigger, ticks }: StopTerms): Price {
  return trigger === undefined ? ticksAgainst(ladder, entry, ticks) : snap(ladder, Math.round(trigger), entry.side);
}

/** Whether `price` has reached `trigger`, moving against the entry. */
export function hasReached(side: Side, price: Price, trigger: Price): boolean {
  return (price - trigger) * againstEntry(side) >= 0;
}

export function offsetPrice(ladder: Ladder, entry: Entry, { ticks, direction }: OffsetTerms): Price {
  return ticksAgainst(ladder, entry, direction === 'profit' ? -ticks : ticks);
}

/** Some of an entry's stake, to be closed at a price. */
export interface ToOffset extends Entry {
  stake: number;
  /** More of the entry may match, so a stake under the minimum can wait to grow. */
  filling: boolean;
}

/** A line has no odds to level, so its offset's stake is always equal. */
export function isGreened(kind: MarketKind, terms: OffsetTerms): boolean {
  return terms.stake === 'greened' && !priceIsLine(kind);
}

/** The nearest stake that the exchange takes, or 0 where no bet is better. `covers` is the entry's stake that it closes. */
export function offsetStake(
  kind: MarketKind,
  rules: StakeRules,
  part: ToOffset,
  terms: OffsetTerms,
  price: Price,
): { size: Money; covers: number } {
  const side = opposite(part.side);
  const profit = (result: 'WON' | 'LOST' | 'PLACED'): Money =>
    stakeProfit(kind, part.side, part.stake, part.price, result);
  const held = {
    ifWins: profit('WON'),
    ifLoses: profit('LOST'),
    ...(isEachWay(kind) && { ifPlaced: profit('PLACED') }),
  };
  const greened = isEachWay(kind) ? (closingBet(kind, held, price)?.size ?? 0) : (part.stake * part.price) / price;
  const exact = Math.round(isGreened(kind, terms) ? greened : part.stake);
  if (!stakeFault(rules, kind, exact, price, side)) return { size: exact, covers: part.stake };
  const [below] = validStakesAround(exact, kind, price, rules, side);
  if (below > 0 || part.filling) return { size: below, covers: (part.stake * below) / (exact || 1) };
  const raised = priceIsLine(kind) ? 0 : (closingBet(kind, held, price, rules)?.size ?? 0);
  // Raised to the minimum it may be the better bet, but it is never larger than its entry.
  return { size: raised <= Math.round(part.stake) ? raised : 0, covers: part.stake };
}

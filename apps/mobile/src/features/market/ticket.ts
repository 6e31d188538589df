import type { Price, RunnerId, Side, Sizing } from '@greenbook/domain';

/** What a tap on a price asks the slip to open with. */
export interface Ticket {
  runner: RunnerId;
  side: Side;
  price: Price;
  /** The market's version at touch-down. */
  version: number;
  /** A hedge, whose stake follows its price. */
  closing?: boolean;
  /** In place of the chosen preset. */
  sizing?: Sizing;
  /** Why a bet that needs no slip has opened one. */
  reason?: string;
}

/** A runner's part of a test id. */
export function runnerTag({ selectionId, handicap }: RunnerId): string {
  return handicap === 0 ? `${selectionId}` : `${selectionId}@${handicap}`;
}

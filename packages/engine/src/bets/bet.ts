import { type Money, type Order, type Persistence, type Stake, sameRunner } from '@greenbook/domain';
import type { Bet, BetPurpose, BetState } from '../api/state.ts';

/** A bet that was held up for longer than this is dropped unsent: its price is no longer the one that was seen. */
export const LONGEST_HOLD_MS = 2000;

/** A bet with what the engine remembers about it. Immutable. */
export interface BetRecord extends Bet {
  /** By our own clock: when it went out, or when we first saw it. */
  sentAt: number;
  /** The market's bet delay when it was sent. */
  delayMs: number;
  /** When its call ended with no answer. The request may have reached the exchange only then. */
  unknownAt?: number;
  /** For the new bet of a move: the bet that it replaces. */
  movedFrom?: string;
  /** When it ceased to hold any money. */
  endedAt?: number;
  /** For an exit: how much of the entry's stake each unit of this bet's stake closes. */
  coverRatio?: number;
  /** Who asked for it to be cancelled. An offset that the engine withdrew is placed again; the trader's cancel stands. */
  cancelledBy?: 'trader' | 'engine';
  /** It left the exchange's lists unexplained, so its sizes are our guess, which any fresh read overrules. */
  presumed?: boolean;
  /** Its market is settled and the exchange has given its last word. */
  final?: boolean;
}

/** What a new bet takes from whatever caused it. */
export interface Lineage {
  purpose: BetPurpose;
  parentId?: string | undefined;
  coverRatio?: number | undefined;
}

export interface Draft extends Stake, Lineage {
  id: string;
  orderRef: string | undefined;
  marketId: string;
  persistence: Persistence;
}

export function pendingBet(draft: Draft, now: number, delayMs: number): BetRecord {
  const {
    id,
    orderRef,
    marketId,
    selectionId,
    handicap,
    side,
    price,
    size,
    persistence,
    purpose,
    parentId,
    coverRatio,
  } = draft;
  return {
    ...{ id, orderRef, marketId, selectionId, handicap, side, price, size, persistence, purpose, parentId, coverRatio },
    betId: undefined,
    state: 'PENDING',
    placedAt: now,
    sentAt: now,
    delayMs,
    delayEndsAt: delayMs > 0 ? now + delayMs : undefined,
    sizeMatched: 0,
    sizeRemaining: size,
    sizeCancelled: 0,
    sizeLapsed: 0,
    sizeVoided: 0,
    averagePriceMatched: 0,
    errorCode: undefined,
    changing: undefined,
  };
}

export function failedBet(bet: BetRecord, errorCode: string): BetRecord {
  return { ...bet, state: 'FAILED', errorCode, sizeRemaining: 0, delayEndsAt: undefined };
}

export function unknownBet(bet: BetRecord, errorCode: string, sentAt: number, unknownAt: number): BetRecord {
  return { ...bet, state: 'UNKNOWN', errorCode, sentAt, unknownAt, delayEndsAt: undefined };
}

type Sizes = Pick<Order, 'sizeMatched' | 'sizeRemaining' | 'sizeCancelled' | 'sizeLapsed' | 'sizeVoided'>;

/** The exchange says only whether anything is left unmatched; how a bet ended follows from its sizes. */
export function stateOf(sizes: Sizes): BetState {
  if (sizes.sizeRemaining > 0) return 'EXECUTABLE';
  if (sizes.sizeLapsed > 0) return 'LAPSED';
  return sizes.sizeCancelled > 0 ? 'CANCELLED' : 'EXECUTION_COMPLETE';
}

/** The bet with its unmatched part gone. */
export function ended<T extends Sizes>(bet: T, how: 'sizeCancelled' | 'sizeLapsed'): T & { state: BetState } {
  const sizes = { ...bet, sizeRemaining: 0, [how]: bet[how] + bet.sizeRemaining };
  return { ...sizes, state: stateOf(sizes) };
}

/** Sent, and the exchange has not said what became of it. */
export function isInDoubt(bet: Bet): boolean {
  return bet.state === 'PENDING' || bet.state === 'UNKNOWN';
}

export function isResting(bet: Bet): boolean {
  return bet.state === 'EXECUTABLE';
}

/** It holds money, or may yet. */
export function holdsMoney(bet: Sizes): boolean {
  return bet.sizeRemaining > 0 || bet.sizeMatched > 0;
}

export function totalMatched(bets: readonly Sizes[]): Money {
  return bets.reduce<Money>((sum, bet) => sum + bet.sizeMatched, 0);
}

/** Sent to close a position, by the trader's own hand or by a rule. */
export function isCloser({ purpose }: Bet): boolean {
  return purpose === 'cashOut' || purpose === 'hedge';
}

type Terms = Pick<Order, 'marketId' | 'selectionId' | 'handicap' | 'side' | 'price'>;

export function sameTerms(a: Terms, b: Terms): boolean {
  return a.marketId === b.marketId && sameRunner(a, b) && a.side === b.side && a.price === b.price;
}

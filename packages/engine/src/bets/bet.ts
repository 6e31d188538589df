import { type Money, type Order, type Persistence, type Stake, sameRunner } from '@greenbook/domain';
import type { Bet, BetPurpose, BetState } from '../api/state.ts';

/** A bet that was held up for longer than this is dropped unsent: its price is no longer the one that was seen. */
export const LONGEST_HOLD_MS = 2000;

/** How long a finished bet, or a settled market, stays in the state and the journal. */
export const KEEP_FINISHED_MS = 30 * 60_000;

/** What a new bet takes from whatever caused it, and hands on if it is moved. */
export interface Lineage extends Pick<Bet, 'firing'> {
  purpose: BetPurpose;
  /** For an offset or a stop's bet: by bracket, how much of the entry's stake each unit of this bet's stake closes. */
  covers?: Record<string, number> | undefined;
  /** For a bet that levels a position: the price that its stake was worked out for. */
  sizedAt?: number | undefined;
  /** For a closing bet: its close, and the runner's net position when that was sized. */
  close?: { id: string; net: Money } | undefined;
  /** For an offset: its bracket's `repricings` when it was placed. */
  repricings?: number | undefined;
  /** For a strategy's entry: when what is unmatched is cancelled, by the exchange's time. */
  cancelAt?: number | undefined;
}

/** A bet with what the engine remembers about it. Immutable. */
export interface BetRecord extends Bet, Lineage {
  /** By our own clock: when it went out, or when we first saw it. */
  sentAt: number;
  /** The market's bet delay when it was sent. */
  delayMs: number;
  /** When its call ended with no answer. The request may have reached the exchange only then. */
  unknownAt?: number;
  /** When it ceased to hold any money. */
  endedAt?: number;
  fillOrKill?: boolean | undefined;
  /** Who asked for it to be cancelled. An offset that the engine withdrew is placed again; the trader's cancel stands. */
  cancelledBy?: 'trader' | 'engine';
  /** It left the exchange's lists unexplained, so its sizes are our guess, which any fresh read overrules. */
  presumed?: boolean;
  /** Its market is settled and the exchange has given its last word. */
  final?: boolean;
}

export interface NewBet extends Stake, Lineage {
  id: string;
  persistence: Persistence;
  fillOrKill?: boolean | undefined;
  bspLiability?: Money | undefined;
}

export interface Time {
  now(): number;
  timeOfDay(): number;
}

export function lineageOf({ purpose, covers, sizedAt, close, repricings, firing, cancelAt }: Lineage): Lineage {
  return { purpose, covers, sizedAt, close, repricings, firing, cancelAt };
}

export function pendingBet(bet: NewBet & Pick<Bet, 'marketId' | 'orderRef'>, time: Time, delayMs: number): BetRecord {
  const { id, orderRef, marketId, selectionId, handicap, side, price, size, persistence, fillOrKill } = bet;
  const placedAt = time.timeOfDay();
  return {
    ...{ id, orderRef, marketId, selectionId, handicap, side, price, size, persistence, fillOrKill },
    ...(bet.bspLiability && { bspLiability: bet.bspLiability }),
    ...lineageOf(bet),
    parentId: Object.keys(bet.covers ?? {})[0],
    betId: undefined,
    state: 'PENDING',
    placedAt,
    sentAt: time.now(),
    delayMs,
    delayEndsAt: delayMs > 0 ? placedAt + delayMs : undefined,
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

/** A starting-price bet that ends with no price shows its liability as its size. */
function withoutStartingPrice<T extends Sizes>(bet: T): T {
  const size = bet.bspLiability;
  return size ? { ...bet, size, sizeRemaining: size, bspLiability: undefined } : bet;
}

export function failedBet(bet: BetRecord, errorCode: string): BetRecord {
  return { ...withoutStartingPrice(bet), state: 'FAILED', errorCode, sizeRemaining: 0, delayEndsAt: undefined };
}

export function unknownBet(bet: BetRecord, errorCode: string, unknownAt: number): BetRecord {
  return { ...bet, state: 'UNKNOWN', errorCode, unknownAt, delayEndsAt: undefined };
}

type Sizes = Pick<
  Order,
  'sizeMatched' | 'sizeRemaining' | 'sizeCancelled' | 'sizeLapsed' | 'sizeVoided' | 'bspLiability'
>;

/** The exchange says only whether anything is left unmatched; how a bet ended follows from its sizes. */
export function stateOf(sizes: Sizes): BetState {
  if (sizes.bspLiability) return 'AWAITING_SP';
  if (sizes.sizeRemaining > 0) return 'EXECUTABLE';
  if (sizes.sizeLapsed > 0) return 'LAPSED';
  return sizes.sizeCancelled > 0 ? 'CANCELLED' : 'EXECUTION_COMPLETE';
}

/** The bet with its unmatched part gone. */
export function ended<T extends Sizes>(bet: T, how: 'sizeCancelled' | 'sizeLapsed'): T & { state: BetState } {
  const open = withoutStartingPrice(bet);
  const sizes = { ...open, sizeRemaining: 0, [how]: open[how] + open.sizeRemaining };
  return { ...sizes, state: stateOf(sizes) };
}

/** The exchange will refuse the same stake again, so it is never retried. */
export function isStakeFault(code: string | undefined): boolean {
  return code === 'INVALID_BET_SIZE' || code === 'INVALID_PROFIT_RATIO';
}

/** Sent, and the exchange has not said what became of it. */
export function isInDoubt(bet: Bet): boolean {
  return bet.state === 'PENDING' || bet.state === 'UNKNOWN';
}

export function isResting(bet: Bet): boolean {
  return bet.state === 'EXECUTABLE';
}

export function isAwaitingSp(bet: Bet): boolean {
  return bet.state === 'AWAITING_SP';
}

/** It holds money, or may yet. */
export function holdsMoney(bet: Sizes): boolean {
  return bet.sizeRemaining > 0 || bet.sizeMatched > 0 || !!bet.bspLiability;
}

export function totalMatched(bets: readonly Sizes[]): Money {
  return bets.reduce<Money>((sum, bet) => sum + bet.sizeMatched, 0);
}

/** Sent to close a position, by the trader's own hand or by a rule. */
export function isCloser({ purpose }: Bet): boolean {
  return purpose === 'cashOut' || purpose === 'hedge';
}

/** A bet that was placed to close, by the engine or at the trader's word. */
export function isExit(bet: Bet): boolean {
  return bet.purpose === 'offset' || bet.purpose === 'stop' || isCloser(bet);
}

/** While a move is out, the old bet and the new cannot both match. This leaves the one that could lose more. */
export function countedOnce<B extends Bet>(unmatched: readonly B[]): B[] {
  const left = new Map(unmatched.map((bet) => [bet.id, bet]));
  for (const moved of unmatched) {
    const old = isInDoubt(moved) && left.get(moved.movedFrom ?? '');
    if (old) left.delete(old.side === 'LAY' && old.price > moved.price ? moved.id : old.id);
  }
  return [...left.values()];
}

type Terms = Pick<Order, 'marketId' | 'selectionId' | 'handicap' | 'side' | 'price'>;

export function sameTerms(a: Terms, b: Terms): boolean {
  return a.marketId === b.marketId && sameRunner(a, b) && a.side === b.side && a.price === b.price;
}

/** A smaller change in an average price is the exchange's rounding. */
const LEAST_REPRICING = 0.01;

export function isRepricing(ratio: number): boolean {
  return Math.abs(ratio - 1) > LEAST_REPRICING;
}

/** What a non-runner, or its return, has just multiplied this bet's matched price by. */
export function repricing(bet: BetRecord, before: BetRecord | undefined): number | undefined {
  if (!before?.sizeMatched || before.sizeMatched !== bet.sizeMatched) return undefined;
  const ratio = bet.averagePriceMatched / before.averagePriceMatched;
  return isRepricing(ratio) ? ratio : undefined;
}

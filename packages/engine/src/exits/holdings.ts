import {
  type MarketKind,
  type Money,
  type RunnerKey,
  runnerKey,
  type StakeRules,
  swingPerStake,
} from '@greenbook/domain';
import { sumBy } from 'remeda';
import { type BetRecord, isInDoubt, totalMatched } from '../bets/bet.ts';
import { againstEntry, type Bracket, type Entry } from './bracket.ts';
import type { NetOf } from './net.ts';

/** Pennies of stake that rounding can leave. */
export const ROUNDING = 2;

/** What a bracket's own bets say. Amounts are in the entry's stake, and need not be whole pennies. */
export interface BracketBets {
  bracket: Bracket;
  key: RunnerKey;
  entries: BetRecord[];
  exits: BetRecord[];
  /** The matched price, or the asking price while nothing has matched. */
  entry: Entry;
  /** More of the entry may match. */
  filling: boolean;
  /** What one unit of the entry's stake adds to the swing. */
  odds: number;
  /** Matched, and neither closed by its exits nor released. */
  unclosed: number;
  /** The swing that matched exits left behind by not levelling exactly, as an equal-stake offset does. */
  leftOver: number;
  /** What its unmatched and unanswered exits will close. */
  covered: number;
  /** An exit is unanswered or being changed, so `covered` is not final. */
  unsettled: boolean;
}

/** What one bracket has to guard, once the runner's net position is shared among its brackets. */
export interface Holding extends BracketBets {
  /** `unclosed`, so far as it is still part of the net position. */
  open: number;
  /** What this bracket has not closed, but the net position lacks. */
  closedElsewhere: number;
  /** `open` as stakes times odds, which is what a stop levels. */
  swing: Money;
  /** `open`, less what unmatched cash-outs and hedges will close. */
  offsetRoom: number;
}

/** How much of this bracket's entry some of an exit's stake closes. */
export function coverOf({ id }: Bracket, exit: BetRecord, size: Money): number {
  return size * (exit.covers?.[id] ?? 0);
}

export function bracketBets(bracket: Bracket, entries: BetRecord[], exits: BetRecord[], kind: MarketKind): BracketBets {
  const matched = bracket.held?.stake ?? totalMatched(entries);
  const asking = (entries.findLast((bet) => bet.sizeRemaining > 0) ?? entries[0])?.price ?? 0;
  const paid = sumBy(entries, (bet) => bet.sizeMatched * bet.averagePriceMatched);
  const price = bracket.held?.price ?? (matched > 0 ? paid / matched : asking);
  const oddsAt = (at: number): number => swingPerStake(kind, at);
  const closed = sumBy(exits, (bet) => coverOf(bracket, bet, bet.sizeMatched));
  // One stop's bet serves several brackets, and levels each exactly.
  const unlevelled = exits.filter(({ purpose }) => purpose !== 'stop');
  return {
    ...{ bracket, entries, exits },
    key: runnerKey(bracket),
    entry: { side: bracket.side, price },
    filling: entries.some((bet) => bet.sizeRemaining > 0 || bet.bspLiability),
    odds: oddsAt(price),
    unclosed: Math.max(0, matched - closed - bracket.released),
    leftOver: sumBy(
      unlevelled,
      (bet) =>
        coverOf(bracket, bet, bet.sizeMatched) * oddsAt(price) - bet.sizeMatched * oddsAt(bet.averagePriceMatched),
    ),
    covered: sumBy(exits, (bet) => coverOf(bracket, bet, bet.sizeRemaining)),
    unsettled: exits.some((bet) => isInDoubt(bet) || bet.changing !== undefined),
  };
}

/** It has, or may yet have, something to do. */
export function isActive({ filling, unclosed, covered }: BracketBets): boolean {
  return filling || covered > 0 || unclosed >= 0.01;
}

/** A runner's net position, now and once its unmatched cash-outs and hedges have matched. */
export interface RunnerNets {
  now: NetOf;
  afterClosers: NetOf;
  /** The `leftOver` of all its brackets, finished ones too, counted as a back's. */
  leftOver: number;
}

/**
 * Shares a runner's net position among its brackets, newest first, so that together they never close more than there is.
 * Finished equal-stake trades leave a free bet that can face the other way. That does not shrink a new entry's exit,
 * so long as the net stake has room for it.
 */
function share(all: BracketBets[], netOf: NetOf, leftOver: number, rules: StakeRules): number[] {
  const rooms = new Map<string, number>();
  const shares = [...all].reverse().map(({ bracket: { side }, key, odds, unclosed }) => {
    if (unclosed === 0) return 0;
    let room = rooms.get(side);
    if (room === undefined) {
      const { swing, stake } = netOf(key, side);
      const generous = Math.min(swing - leftOver * againstEntry(side), stake * odds);
      room = swing < rules.minStake ? swing : Math.max(swing, generous);
    }
    rooms.set(side, Math.max(0, room - unclosed * odds));
    return room / odds >= unclosed - ROUNDING ? unclosed : room / odds;
  });
  return shares.reverse();
}

/** `all` are one runner's active brackets, oldest first. */
export function holdingsOnRunner(all: BracketBets[], nets: RunnerNets, rules: StakeRules): Holding[] {
  const shares = share(all, nets.now, nets.leftOver, rules);
  const offsetRooms = share(all, nets.afterClosers, nets.leftOver, rules);
  const claimed = sumBy(all, ({ odds }, i) => (shares[i] as number) * odds);
  return all.map((bets, i) => {
    const { bracket, key, odds, unclosed, leftOver } = bets;
    const stake = shares[i] as number;
    const own = stake * odds + (stake === unclosed ? leftOver : 0);
    const swing =
      stake > 0 ? Math.round(Math.min(own, (nets.now(key, bracket.side).swing * stake * odds) / claimed)) : 0;
    return {
      ...bets,
      swing,
      // No valid bet could close a swing smaller than the minimum stake.
      open: stake < ROUNDING || swing < rules.minStake ? 0 : stake,
      closedElsewhere: unclosed - stake < 0.01 ? 0 : unclosed - stake,
      offsetRoom: Math.min(stake, offsetRooms[i] as number),
    };
  });
}

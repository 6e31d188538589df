import type { MarketKind, MarketShape, PositionOrder, RunnerKey, StakeRules } from '@greenbook/domain';
import { groupBy, sortBy } from 'remeda';
import { type BetRecord, isCloser } from '../bets/bet.ts';
import { againstEntry, type Bracket } from './bracket.ts';
import { type BracketBets, type Holding, holdingsOnRunner, isActive } from './holdings.ts';
import { leastOf, netsOf, withFilled } from './net.ts';

export interface MarketBetsNow {
  shape: MarketShape;
  matched: PositionOrder[];
  /** The same, with starting-price bets as projected. */
  projected: PositionOrder[];
  unmatched: BetRecord[];
  rules: StakeRules;
}

/** One market's brackets. Only those whose bets have changed are worked out again, so finished ones cost nothing. */
export class MarketBrackets {
  readonly all = new Map<string, Bracket>();
  private readonly betsOf: (bracket: Bracket, kind: MarketKind) => BracketBets;
  private readonly changed = new Set<string>();
  private readonly worked = new Map<string, BracketBets>();
  private readonly active = new Map<string, BracketBets>();
  private readonly leftOver = new Map<RunnerKey, number>();

  constructor(betsOf: (bracket: Bracket, kind: MarketKind) => BracketBets) {
    this.betsOf = betsOf;
  }

  /** It has been added or dropped, or what it guards may have changed. */
  outdate(bracketId: string): void {
    this.changed.add(bracketId);
  }

  /** Oldest first within each runner. */
  holdings({ shape, matched, projected, unmatched, rules }: MarketBetsNow): Holding[] {
    for (const id of this.changed) this.work(id, shape.kind);
    this.changed.clear();
    if (this.active.size === 0) return [];
    // A starting-price bet that will close some of a position leaves less to guard. One that adds to it may yet lapse.
    const readings = projected === matched ? [matched] : [matched, projected];
    const closers = unmatched.filter(isCloser);
    const now = leastOf(readings.map((orders) => netsOf(shape, orders)));
    const afterClosers =
      closers.length === 0 ? now : leastOf(readings.map((orders) => netsOf(shape, withFilled(orders, closers))));
    const oldestFirst = sortBy([...this.active.values()], ({ bracket }) => bracket.openedAt);
    return Object.entries(groupBy(oldestFirst, ({ key }) => key))
      .flatMap(([key, all]) =>
        holdingsOnRunner(all, { now, afterClosers, leftOver: this.leftOver.get(key) ?? 0 }, rules),
      )
      .filter(({ filling, open, covered, closedElsewhere }) => filling || open + covered + closedElsewhere > 0);
  }

  private work(id: string, kind: MarketKind): void {
    const bracket = this.all.get(id);
    const next = bracket && this.betsOf(bracket, kind);
    this.countLeftOver(this.worked.get(id), -1);
    this.countLeftOver(next, 1);
    if (next) this.worked.set(id, next);
    else this.worked.delete(id);
    if (next && isActive(next)) this.active.set(id, next);
    else this.active.delete(id);
  }

  private countLeftOver(bets: BracketBets | undefined, sign: 1 | -1): void {
    if (!bets) return;
    const { key, leftOver, bracket } = bets;
    this.leftOver.set(key, (this.leftOver.get(key) ?? 0) + sign * leftOver * againstEntry(bracket.side));
  }
}

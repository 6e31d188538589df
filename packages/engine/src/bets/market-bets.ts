import { asUnmatched, type MarketKind, MatchedTotals, type PositionOrder } from '@greenbook/domain';
import { type BetRecord, isAwaitingSp } from './bet.ts';

function setIf(index: Map<string, BetRecord>, bet: BetRecord, belongs: boolean): boolean {
  return belongs ? index.set(bet.id, bet).size > 0 : index.delete(bet.id);
}

/** One market's bets, kept so that a change costs the same however many have finished. */
export class MarketBets {
  readonly unansweredMoves = new Map<string, BetRecord>();
  private readonly byId = new Map<string, BetRecord>();
  private readonly awaiting = new Map<string, BetRecord>();
  private readonly open = new Map<string, BetRecord>();
  /** The bets in order, with each one's place. Undefined where they must be sorted again. */
  private sorted: { bets: BetRecord[]; places: Map<string, number> } | undefined;
  private totals: MatchedTotals | undefined;
  private views: { all?: BetRecord[]; unmatched?: BetRecord[]; awaitingSp?: BetRecord[]; matched?: PositionOrder[] } =
    {};

  /** Oldest first, by when we learnt of them and then by the exchange's time. */
  get all(): BetRecord[] {
    if (!this.sorted) {
      const bets = [...this.byId.values()].sort((a, b) => a.sentAt - b.sentAt || a.placedAt - b.placedAt);
      this.sorted = { bets, places: new Map(bets.map(({ id }, place) => [id, place])) };
    }
    this.views.all ??= this.sorted.bets.slice();
    return this.views.all;
  }

  get unmatched(): BetRecord[] {
    this.views.unmatched ??= [...this.open.values()];
    return this.views.unmatched;
  }

  get awaitingSp(): BetRecord[] {
    this.views.awaitingSp ??= [...this.awaiting.values()];
    return this.views.awaitingSp;
  }

  /** The kind can arrive after the bets, with the catalogue entry. */
  matched(kind: MarketKind): PositionOrder[] {
    if (this.totals?.kind !== kind) {
      this.totals = new MatchedTotals(kind);
      for (const bet of this.byId.values()) this.totals.add(bet);
      this.views.matched = undefined;
    }
    this.views.matched ??= [...this.totals.orders, ...this.awaitingSp.map(asUnmatched)];
    return this.views.matched;
  }

  put(bet: BetRecord): void {
    this.replace(this.byId.get(bet.id), bet);
    this.byId.set(bet.id, bet);
    setIf(this.unansweredMoves, bet, bet.movedFrom !== undefined && bet.betId === undefined);
    const awaits = isAwaitingSp(bet);
    if (setIf(this.open, bet, bet.sizeRemaining > 0 || (!!bet.bspLiability && !awaits)))
      this.views.unmatched = undefined;
    if (setIf(this.awaiting, bet, awaits)) this.views.awaitingSp = this.views.matched = undefined;
    if (!this.sorted) return;
    const { bets, places } = this.sorted;
    const place = places.get(bet.id) ?? bets.length;
    places.set(bet.id, place);
    bets[place] = bet;
  }

  /** Gives how many bets are left. */
  remove(id: string): number {
    this.replace(this.byId.get(id), undefined);
    this.byId.delete(id);
    this.unansweredMoves.delete(id);
    if (this.open.delete(id)) this.views.unmatched = undefined;
    if (this.awaiting.delete(id)) this.views.awaitingSp = this.views.matched = undefined;
    this.sorted = undefined;
    return this.byId.size;
  }

  private replace(before: BetRecord | undefined, after: BetRecord | undefined): void {
    this.views.all = undefined;
    const sameSize = (before?.sizeMatched ?? 0) === (after?.sizeMatched ?? 0);
    if (sameSize && (before?.averagePriceMatched ?? 0) === (after?.averagePriceMatched ?? 0)) return;
    if (before) this.totals?.add(before, -1);
    if (after) this.totals?.add(after);
    this.views.matched = undefined;
  }
}

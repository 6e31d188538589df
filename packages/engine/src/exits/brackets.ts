import type { Stake } from '@greenbook/domain';
import { sortBy } from 'remeda';
import type { ExitTicks } from '../api/commands.ts';
import { type BetRecord, repricing } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';
import type { Bracket } from './bracket.ts';
import { bracketBets, type Holding } from './holdings.ts';
import { MarketBrackets } from './market-brackets.ts';

const NONE: Holding[] = [];
const RETRY_MS = 2000;

export type NewBracket = Omit<Bracket, 'openedAt' | 'offsetFailures' | 'released' | 'repricings'>;

interface BracketsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  reconciler: Reconciler;
}

/** The stored brackets, and what each has to guard. One lives as long as its entry, since a void can reopen it. */
export class Brackets {
  private readonly parts: BracketsParts;
  private readonly byId = new Map<string, Bracket>();
  private readonly byMarket = new Map<string, MarketBrackets>();
  private readonly worked = new Map<string, { bookVersion: number | undefined; holdings: Holding[] }>();
  private readonly releasing = new Set<string>();

  constructor(parts: BracketsParts) {
    this.parts = parts;
    parts.blotter.betRemoved.on((bet) => this.outdate(bet));
    parts.blotter.betChanged.on((bet, before) => {
      this.outdate(bet);
      if (before && this.byMarket.has(bet.marketId)) this.follow(bet, before);
    });
  }

  restore(brackets: Bracket[]): void {
    for (const bracket of sortBy(brackets, ({ openedAt }) => openedAt)) this.index(bracket);
  }

  get(id: string): Bracket | undefined {
    return this.byId.get(id);
  }

  all(): Bracket[] {
    return [...this.byId.values()];
  }

  /** The policy is copied, so that a later change of setting does not alter what the slip showed. */
  open(
    marketId: string,
    entry: Stake & { id: string },
    { offsetTicks, stopTicks, trailing, greened }: ExitTicks,
    direction = this.parts.context.policy.offsetDirection,
  ): void {
    if (offsetTicks === 0 && stopTicks === 0) return;
    const { offsetStake } = this.parts.context.policy;
    const stake = greened ? 'greened' : offsetStake;
    const { id, selectionId, handicap, side } = entry;
    this.add({
      ...{ id, marketId, selectionId, handicap, side },
      offset: offsetTicks > 0 ? { ticks: offsetTicks, direction, stake } : undefined,
      stop: stopTicks > 0 ? { ticks: stopTicks, trailing } : undefined,
    });
  }

  add(terms: NewBracket): void {
    const openedAt = this.parts.context.timeOfDay();
    const bracket = { ...terms, openedAt, offsetFailures: 0, released: 0, repricings: 0 };
    this.index(bracket);
    this.save(bracket);
  }

  /** Call it after changing a bracket. `resized` says that what it guards may have changed too. */
  save(bracket: Bracket, resized = false): void {
    const { store, queue } = this.parts.context;
    if (resized) this.measureAgain(bracket.marketId, bracket.id);
    store.put('bracket', bracket.id, bracket);
    queue.changed(bracket.marketId);
  }

  dropWhere(marketId: string, isDone: (bracket: Bracket) => boolean): void {
    const inMarket = this.byMarket.get(marketId);
    for (const { id } of [...(inMarket?.all.values() ?? [])].filter(isDone)) {
      this.byId.delete(id);
      inMarket?.all.delete(id);
      this.measureAgain(marketId, id);
      this.parts.context.store.put('bracket', id, null);
    }
    if (inMarket?.all.size === 0) this.byMarket.delete(marketId);
  }

  /** The brackets that have, or may yet have, something to do. Worked out again only when bets or runners change. */
  holdings(marketId: string): Holding[] {
    const { context, blotter, directory } = this.parts;
    const inMarket = this.byMarket.get(marketId);
    if (!inMarket || !directory.get(marketId) || blotter.settled.has(marketId)) return NONE;
    const book = context.ports.feed.book(marketId);
    // A starting price that is only projected moves with the book.
    const bookVersion = blotter.awaitingSp(marketId).length > 0 ? book?.revision : book?.version;
    let worked = this.worked.get(marketId);
    if (!worked || worked.bookVersion !== bookVersion) {
      const holdings = inMarket.holdings({
        shape: directory.shape(marketId),
        matched: blotter.matched(marketId),
        projected: blotter.projected(marketId),
        unmatched: blotter.unmatched(marketId),
        rules: context.ports.account.stakeRules,
      });
      worked = { bookVersion, holdings };
      this.worked.set(marketId, worked);
    }
    return worked.holdings;
  }

  /**
   * A bracket gives up for good what was closed by other means, or it would wake for the trader's next, unrelated bet.
   * Reports come in any order, so only a read is taken as proof.
   */
  async release(marketId: string): Promise<void> {
    const { context, blotter, reconciler } = this.parts;
    // What a starting-price bet closes is not known until it is struck.
    if (blotter.awaitingSp(marketId).length > 0) return;
    if (this.releasing.has(marketId) || !context.connected || !context.ports.feed.book(marketId)) return;
    this.releasing.add(marketId);
    const suspected = new Map(
      this.holdings(marketId).map(({ bracket, closedElsewhere }) => [bracket, closedElsewhere]),
    );
    const proven = !(await reconciler.read(marketId)) && reconciler.isSure(marketId);
    for (const { bracket, closedElsewhere } of proven ? this.holdings(marketId) : []) {
      const released = Math.min(closedElsewhere, suspected.get(bracket) ?? 0);
      if (released === 0) continue;
      bracket.released += released;
      this.save(bracket, true);
    }
    context.timers.after(`release:${marketId}`, proven ? 0 : RETRY_MS, () => {
      this.releasing.delete(marketId);
      context.queue.changed(marketId);
    });
  }

  private index(bracket: Bracket): void {
    const { blotter } = this.parts;
    const { id, marketId } = bracket;
    const inMarket =
      this.byMarket.get(marketId) ??
      new MarketBrackets((each, kind) =>
        bracketBets(each, blotter.withOrderRef(each.id), blotter.exitsOf(each.id), kind),
      );
    this.byId.set(id, bracket);
    this.byMarket.set(marketId, inMarket);
    inMarket.all.set(id, bracket);
    this.measureAgain(marketId, id);
  }

  private measureAgain(marketId: string, bracketId: string): void {
    this.worked.delete(marketId);
    this.byMarket.get(marketId)?.outdate(bracketId);
  }

  private outdate({ marketId, orderRef = '', covers = {} }: BetRecord): void {
    for (const id of [orderRef, ...Object.keys(covers)]) this.measureAgain(marketId, id);
  }

  private follow(bet: BetRecord, before: BetRecord): void {
    const voided = bet.sizeVoided > before.sizeVoided;
    const ratio = repricing(bet, before);
    if (!voided && !ratio) return;
    // A moved entry is several bets, all cut by one non-runner.
    const isFirst = this.parts.blotter.withOrderRef(bet.orderRef ?? '').find((each) => each.sizeMatched > 0) === bet;
    for (const bracket of this.byMarket.get(bet.marketId)?.all.values() ?? []) {
      if (voided && bracket.released > 0) {
        // Whatever closed a position may be what was voided. If not, the bracket is released again.
        bracket.released = 0;
        this.save(bracket, true);
      }
      if (ratio && (bracket.held ? bracket.held.bet === bet.id : isFirst && bracket.id === bet.orderRef))
        this.reprice(bracket, ratio);
    }
  }

  /** A non-runner cuts the entry's price and the market's alike, so the exits must fall with them. */
  private reprice(bracket: Bracket, ratio: number): void {
    bracket.repricings++;
    if (bracket.held) bracket.held.price *= ratio;
    if (bracket.stop?.trigger !== undefined) bracket.stop.trigger *= ratio;
    this.save(bracket, true);
  }
}

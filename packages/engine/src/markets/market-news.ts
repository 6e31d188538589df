import { isRace, type Market, type MarketBook, type RunnerBook, type RunnerKey } from '@greenbook/domain';
import type { Blotter } from '../bets/blotter.ts';
import { planClose } from '../closing/plan-close.ts';
import { describeProfit, describeProviso } from '../explain.ts';
import type { News } from '../runtime/alerts.ts';
import type { Context } from '../runtime/context.ts';
import type { Conditions } from './conditions.ts';
import type { Directory } from './directory.ts';

/** The reasons for a suspension that are news, with their titles. */
const INCIDENTS = new Map([
  ['Goal', 'Goal'],
  ['Penalty', 'Penalty'],
  ['Red Card', 'Red card'],
]);
/** An event's markets hear of one thing within this long of each other. */
const SAME_NEWS_MS = 10_000;

interface Seen extends Pick<MarketBook, 'status' | 'inPlay' | 'suspendReason' | 'version'> {
  removed: RunnerKey[];
}

interface MarketNewsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  conditions: Conditions;
}

const isRemoved = ({ status }: RunnerBook): boolean => status === 'REMOVED';

/** Tells of a goal, a reopening, the off and a non-runner, in any market that is held. */
export class MarketNews {
  private readonly parts: MarketNewsParts;
  private readonly seen = new Map<string, Seen>();
  private readonly toldAt = new Map<string, number>();

  constructor(parts: MarketNewsParts) {
    this.parts = parts;
  }

  step(marketId: string): void {
    const { context, blotter, directory } = this.parts;
    if (!blotter.hasBets(marketId)) return void this.seen.delete(marketId);
    const market = directory.get(marketId);
    const book = context.ports.feed.book(marketId);
    const before = this.seen.get(marketId);
    if (!market || !book || (before?.version === book.version && before.status === book.status)) return;
    const { status, inPlay, suspendReason, version } = book;
    const removed = book.runners.filter(isRemoved).map(({ key }) => key);
    this.seen.set(marketId, { status, inPlay, suspendReason, version, removed });
    if (before && status !== 'CLOSED' && this.isHeld(marketId)) this.tellChanges(market, book, before);
  }

  private isHeld(marketId: string): boolean {
    const { blotter } = this.parts;
    return !blotter.settled.has(marketId) && blotter.matched(marketId).length + blotter.unmatched(marketId).length > 0;
  }

  private tellChanges(market: Market, book: MarketBook, before: Seen): void {
    const { context, directory } = this.parts;
    const { marketId, event } = market;
    const name = directory.marketName(marketId);
    for (const runner of book.runners.filter((each) => isRemoved(each) && !before.removed.includes(each.key))) {
      const factor = runner.adjustmentFactor ? `, with a reduction factor of ${runner.adjustmentFactor}%` : '';
      const message = `Non-runner: ${directory.runnerName(marketId, runner)}${factor} (${name}).`;
      this.tellOnce(market, runner.key, { kind: 'nonRunner', message });
    }
    const title = book.status === 'SUSPENDED' ? INCIDENTS.get(book.suspendReason ?? '') : undefined;
    if (title && book.suspendReason !== before.suspendReason)
      this.tellOnce(market, title, { kind: 'incident', title, message: `${title}: ${event.name}.` });

    context.timers.clear(`reopened:${marketId}`);
    if (book.inPlay && !before.inPlay) {
      this.tellOnce(market, 'off', { kind: 'off', message: `${isRace(market) ? 'Off' : 'In play'}: ${name}.` });
    } else if (book.status === 'OPEN' && before.status === 'SUSPENDED') {
      // The first prices after a suspension are not a market yet.
      context.timers.after(`reopened:${marketId}`, context.policy.stopPauseAfterSuspensionMs, () =>
        this.tellReopening(marketId),
      );
    }
  }

  private tellReopening(marketId: string): void {
    const { context, blotter, directory, conditions } = this.parts;
    const tradable = conditions.tradable(marketId, 'close');
    if ('status' in tradable || !this.isHeld(marketId)) return;
    const { account, format } = context.ports;
    const trading = {
      matched: blotter.matched(marketId),
      unmatched: blotter.unmatched(marketId),
      bets: [],
      dutches: [],
    };
    const plan = planClose({ ...tradable, account, policy: context.policy, trading }, { type: 'cashOut' });
    // With a level position and nothing waiting, the new prices change nothing.
    if (plan.status === 'flat' && trading.unmatched.length === 0) return;
    const figure =
      plan.status === 'full'
        ? `, cashing out at ${describeProfit(plan.profit, format)}${describeProviso(plan.after, format)}`
        : '';
    const message = `Reopened${figure}: ${directory.marketName(marketId)}.`;
    context.alerts.raise({ kind: 'reopened', marketId, message });
  }

  /** A match's markets all hear of a goal, and a race's of a non-runner. */
  private tellOnce({ marketId, event, startTime }: Market, what: string, news: News): void {
    const { context } = this.parts;
    const now = context.now();
    for (const [key, at] of this.toldAt) if (now - at >= SAME_NEWS_MS) this.toldAt.delete(key);
    const key = `${event.id} ${startTime} ${what}`;
    if (this.toldAt.has(key)) return;
    this.toldAt.set(key, now);
    context.alerts.raise({ ...news, marketId });
  }
}

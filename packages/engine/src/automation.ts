import type { Reconciler } from './bets/reconciler.ts';
import type { Rules } from './closing/rules.ts';
import type { Core } from './core.ts';
import type { Exits } from './exits/exits.ts';
import type { Conditions } from './markets/conditions.ts';

export interface AutomationParts {
  conditions: Conditions;
  reconciler: Reconciler;
  exits: Exits;
  rules: Rules;
}

/** Gives a market's offsets, stops and rules their turn whenever its prices, its bets or the time call for one. */
export class Automation {
  private readonly core: Core;
  private readonly parts: AutomationParts;
  private readonly waiting = new Set<string>();
  /** For each market with something to watch, whether it could last be watched. */
  private readonly watchful = new Map<string, boolean>();
  /** The book's version when each traded market was last looked at. A non-runner changes it, and the worst case. */
  private readonly versions = new Map<string, number | undefined>();

  constructor(core: Core, parts: AutomationParts) {
    this.core = core;
    this.parts = parts;
  }

  changed(marketId: string): void {
    this.waiting.add(marketId);
  }

  /** Steps every changed market until none changes any more. */
  drain(): void {
    for (const marketId of this.waiting) {
      this.waiting.delete(marketId);
      const traded = this.core.ledger.inMarket(marketId).length > 0;
      if (traded) this.versions.set(marketId, this.core.parts.feed.book(marketId)?.version);
      else this.versions.delete(marketId);
      this.step(marketId);
    }
  }

  /** The price path: a few look-ups, and one step where something is armed. */
  priced(marketId: string): void {
    const book = this.core.parts.feed.book(marketId);
    this.parts.conditions.observe(marketId, book);
    if (book) this.core.directory.compare(book);
    if (this.versions.has(marketId)) {
      if (book?.status === 'CLOSED') this.parts.reconciler.closed(marketId);
      if (this.versions.get(marketId) !== book?.version) this.core.changed.emit(marketId);
    }
    if (this.watchful.has(marketId)) this.step(marketId);
  }

  step(marketId: string): void {
    const { core } = this;
    const { conditions, exits, rules } = this.parts;
    if (core.phase === 'stopped') return;
    const hasExits = exits.step(marketId);
    if (!rules.step(marketId) && !hasExits) {
      this.watchful.delete(marketId);
      return;
    }
    const watchful = conditions.isWatchful(marketId);
    if (this.watchful.get(marketId) === !watchful) core.changed.emit(marketId);
    this.watchful.set(marketId, watchful);
    // Prices turn stale, and calm after a suspension, without any message.
    if (watchful) this.wake(marketId, conditions.staleAt(marketId));
    if (core.now() < conditions.calmAt(marketId)) this.wake(marketId, conditions.calmAt(marketId));
  }

  wake(marketId: string, at: number): void {
    if (at < Infinity) this.core.timers.at(`step:${marketId}`, at, () => this.step(marketId));
  }
}

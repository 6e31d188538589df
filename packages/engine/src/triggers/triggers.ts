import { isShallowEqual } from 'remeda';
import type { Reason, TriggerStatus } from '../api/state.ts';
import type { CloseEnding, ClosingBet } from '../closing/closer.ts';
import type { Records } from '../journal/records.ts';
import { isBlind } from '../markets/reason.ts';
import type { Context } from '../runtime/context.ts';
import {
  ARMED,
  eventFor,
  type Patience,
  type Sight,
  type Trigger,
  type TriggerEffect,
  type TriggerEvent,
  transition,
} from './transitions.ts';
import type { Subject, TriggerNews } from './trigger-news.ts';

/** "Guarded" promises that the closing bet leaves within this long of its trigger. */
export const GUARD_MS = 3000;

/** With these a close has found nothing to take, and trying again at once would not help. */
const UNFILLED = ['NO_OFFERS', 'RAISES_WORST_CASE', 'STAKE_REFUSED'];
const NO_PATIENCE: Patience = { tries: 0, restMs: 0, firstPauseMs: 0, longestPauseMs: 0 };

/** A runner's stops, or a rule, as of one step. */
export interface Guard extends Subject, Omit<Sight, 'heldUp'> {
  reason: Reason | undefined;
  /** Another close has its runner or market. */
  standsAside: boolean;
  patience: Patience;
  close(onSending: (bets: ClosingBet[]) => void): Promise<CloseEnding>;
  onUnfilled?(): void;
  onFinished?(): void;
}

/** What is published of a guard. */
export interface Standing {
  status: TriggerStatus;
  /** Why it guards nothing just now. */
  reason: Reason | undefined;
}

interface Run {
  record: Records['trigger'];
  guard?: Guard;
  /** A close is out. `sending` once its bets have left. */
  busy?: 'clearing' | 'sending' | undefined;
  waitingSince?: number | undefined;
  dueSince?: number | undefined;
  /** The references of the bets that it has sent since it fired. */
  orderRefs: string[];
  /** Why its last close sent nothing. */
  refusal?: string | undefined;
}

/** Runs each guard's listed transitions, and carries out their effects. */
export class Triggers {
  private readonly context: Context;
  private readonly news: TriggerNews;
  private readonly byMarket = new Map<string, Map<string, Run>>();

  constructor(context: Context, news: TriggerNews) {
    this.context = context;
    this.news = news;
  }

  restore(records: Records['trigger'][]): void {
    for (const record of records) {
      this.apply(this.runOf(record), 'restarted');
      this.context.queue.changed(record.marketId);
    }
  }

  get(marketId: string, id: string): Trigger {
    return this.byMarket.get(marketId)?.get(id)?.record ?? ARMED;
  }

  step(guard: Guard): Standing {
    const { context } = this;
    const { id, marketId, type, name, reason, isDue } = guard;
    const run = this.byMarket.get(marketId)?.get(id) ?? this.runOf({ ...ARMED, id, marketId, type, name });
    const now = context.now();
    run.guard = guard;
    if (!run.busy) {
      const heldUp = isBlind(reason) ? 'blind' : reason || guard.standsAside ? 'seeing' : undefined;
      const event = eventFor(run.record, { ...guard, heldUp }, now, guard.patience);
      if (event) this.apply(run, event);
      else if (run.waitingSince !== undefined && run.record.status === 'stillOpen') this.act(run, 'endWait');
      if (now < run.record.notBefore) context.wake(marketId, run.record.notBefore);
    }
    const { status } = run.record;
    run.dueSince = (isDue && status === 'waiting') || status === 'closing' ? (run.dueSince ?? now) : undefined;
    const isLate = run.busy !== 'sending' && this.hasPassed(marketId, run.dueSince, GUARD_MS);
    const why = reason ?? (isLate || status === 'stillOpen' ? 'CLOSE_UNFILLED' : undefined);
    if (run.busy !== 'sending' && this.hasPassed(marketId, run.waitingSince, context.policy.stopAlertAfterWaitingMs))
      this.news.waiting(guard, why ?? 'CLOSE_UNFILLED');
    const isHeld = status === 'waiting' || (status === 'closing' && reason && !run.busy);
    return { status: isHeld ? (isDue ? 'waiting' : 'armed') : status, reason: why };
  }

  /** Ends the triggers of a market whose guards have gone: closed, removed or settled. */
  keepOnly(marketId: string, ids: ReadonlySet<string>): void {
    const runs = this.byMarket.get(marketId);
    for (const [id, run] of runs ?? []) {
      if (ids.has(id) || run.busy) continue;
      this.apply(run, 'closed');
      runs?.delete(id);
    }
    if (runs?.size === 0) this.byMarket.delete(marketId);
  }

  private runOf(record: Records['trigger']): Run {
    const run: Run = { record, orderRefs: [] };
    const runs = this.byMarket.get(record.marketId) ?? new Map<string, Run>();
    this.byMarket.set(record.marketId, runs.set(record.id, run));
    return run;
  }

  /** Whether this long has passed since then. If not yet, the market is woken for it. */
  private hasPassed(marketId: string, since: number | undefined, ms: number): boolean {
    if (since === undefined) return false;
    if (this.context.now() >= since + ms) return true;
    this.context.wake(marketId, since + ms);
    return false;
  }

  private apply(run: Run, event: TriggerEvent): void {
    const { store, queue } = this.context;
    const { next, effects } = transition(run.record, event, this.context.now(), run.guard?.patience ?? NO_PATIENCE);
    const record = { ...run.record, ...next };
    // A close needs something to store, to learn whether the journal works.
    if (event === 'due' || !isShallowEqual(record, run.record)) {
      run.record = record;
      store.put('trigger', record.id, record.status === 'armed' ? null : record);
      queue.changed(record.marketId);
    }
    for (const effect of effects) this.act(run, effect);
    if (event === 'unfilled') run.guard?.onUnfilled?.();
  }

  private act(run: Run, effect: TriggerEffect): void {
    const { news, context } = this;
    switch (effect) {
      case 'close':
        return void this.close(run, run.guard as Guard);
      case 'startWait':
        run.waitingSince ??= context.now();
        return;
      case 'endWait':
        run.waitingSince = undefined;
        return news.endWait(run.record);
      case 'warnStillOpen':
        return news.stillOpen(run.record, run.orderRefs, run.refusal);
      case 'standDown':
      case 'finish':
        news.ended(run.record, run.orderRefs.splice(0), effect === 'finish');
        if (effect === 'finish') run.guard?.onFinished?.();
    }
  }

  private async close(run: Run, guard: Guard): Promise<void> {
    run.busy = 'clearing';
    const ending = await guard
      .close((bets) => {
        run.busy = 'sending';
        run.orderRefs.push(...bets.map(({ id }) => id));
        this.news.firing(guard, bets);
      })
      // The market's next step throws in the same way, and says so.
      .catch(() => undefined);
    this.context.queue.take(() => {
      run.busy = undefined;
      run.refusal = ending?.status === 'refused' ? ending.message : undefined;
      if (ending?.status === 'sent') this.apply(run, ending.bets.length > 0 ? 'sent' : 'closed');
      else this.apply(run, !ending || UNFILLED.includes(ending.code) ? 'unfilled' : 'interrupted');
    });
  }
}

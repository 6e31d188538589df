import { type RunnerId, sameRunner } from '@greenbook/domain';
import { type BetRecord, isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Cancelling } from '../orders/cancelling.ts';
import { backOffMs } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import { isEntry } from './risk.ts';

const LONGEST_RETRY_MS = 4000;

interface CancelsParts {
  context: Context;
  blotter: Blotter;
  cancelling: Cancelling;
}

/** Cancels each bet whose time is up. The time is stored with the bet, so it holds for one still on its way, and over a restart. */
export class TimedCancels {
  private readonly parts: CancelsParts;
  private readonly tries = new Map<string, { failures: number; notBefore: number }>();

  constructor(parts: CancelsParts) {
    this.parts = parts;
  }

  /** Ends the time of a strategy's unmatched entries, by default on every runner. Its exits stay. */
  expire(strategyId: string, marketId: string, runners?: RunnerId[]): void {
    const { blotter } = this.parts;
    for (const bet of blotter.unmatched(marketId)) {
      const isChosen = runners?.some((runner) => sameRunner(runner, bet)) ?? true;
      if (isChosen && isEntry(bet) && bet.firing?.strategyId === strategyId) blotter.put({ ...bet, cancelAt: 0 });
    }
  }

  /** Gives how many bets still have a time to come. */
  step(marketId: string): number {
    const { context, blotter } = this.parts;
    const timed = blotter.unmatched(marketId).filter(({ cancelAt }) => cancelAt !== undefined);
    const { notBefore = 0 } = this.tries.get(marketId) ?? {};
    if (timed.length === 0 && notBefore < Infinity) this.tries.delete(marketId);
    const due = timed.filter((bet) => {
      const dueAt = Math.max(notBefore, context.now() + (bet.cancelAt as number) - context.timeOfDay());
      if (dueAt > context.now()) context.wake(marketId, dueAt);
      return dueAt <= context.now() && isResting(bet) && !bet.changing;
    });
    if (due.length > 0 && context.connected) void this.cancel(marketId, due);
    return timed.length;
  }

  private async cancel(marketId: string, bets: BetRecord[]): Promise<void> {
    const { context, cancelling } = this.parts;
    const failures = (this.tries.get(marketId)?.failures ?? 0) + 1;
    this.tries.set(marketId, { failures, notBefore: Infinity });
    if (await cancelling.withdraw(bets)) this.tries.delete(marketId);
    else this.tries.set(marketId, { failures, notBefore: context.now() + backOffMs(failures + 1, LONGEST_RETRY_MS) });
    context.queue.changed(marketId);
  }
}

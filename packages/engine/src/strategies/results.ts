import { afterCommission } from '@greenbook/domain';
import { sumBy } from 'remeda';
import type { BetRecord } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import { backOffMs } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import type { Dealings } from './dealings.ts';
import type { DealingsRecord } from './records.ts';
import type { Runs } from './runs.ts';

const LONGEST_RETRY_MS = 5 * 60_000;
/** A bet that the exchange has still not listed as settled by then was void. */
const GIVE_UP_MS = 24 * 3_600_000;

interface ResultsParts {
  context: Context;
  blotter: Blotter;
  reconciler: Reconciler;
  runs: Runs;
  dealings: Dealings;
}

/** Counts each market's result against its strategies' budgets. Until it has been read, the market's whole risk counts. */
export class StrategyResults {
  private readonly parts: ResultsParts;
  private readonly reads = new Map<string, { tries: number; notBefore: number }>();

  constructor(parts: ResultsParts) {
    this.parts = parts;
  }

  step(marketId: string): void {
    const { context, blotter, dealings } = this.parts;
    const records = dealings.inMarket(marketId);
    if (records.length === 0) return void this.reads.delete(marketId);
    if (!this.hasEnded(marketId, records) || blotter.inMarket(marketId).some(mayYetMatch)) return;
    // A bet that was taken to have lapsed may have matched after all.
    const isGuess = ({ strategyId }: DealingsRecord): boolean =>
      dealings.bets(strategyId, marketId).some(({ presumed }) => presumed);
    for (const record of records) if (isEmpty(record) && !isGuess(record)) this.count(record, undefined);
    if (records.every(isEmpty) || !context.connected) return;
    const { tries = 0, notBefore = 0 } = this.reads.get(marketId) ?? {};
    if (context.now() < notBefore) context.wake(marketId, notBefore);
    else void this.read(marketId, tries + 1);
  }

  /** The blotter keeps a matched bet until well after its market has been settled. */
  private hasEnded(marketId: string, records: DealingsRecord[]): boolean {
    const { context, blotter } = this.parts;
    if (blotter.hasBets(marketId)) return blotter.settled.has(marketId);
    return !records.every(isEmpty) || context.ports.feed.book(marketId)?.status === 'CLOSED';
  }

  private async read(marketId: string, tries: number): Promise<void> {
    const { context, dealings, reconciler } = this.parts;
    this.reads.set(marketId, { tries, notBefore: Infinity });
    const settled = await context.ports.venue.listSettledBets(marketId).catch(() => undefined);
    context.queue.take(() => {
      this.reads.set(marketId, { tries, notBefore: context.now() + backOffMs(tries + 1, LONGEST_RETRY_MS) });
      context.queue.changed(marketId);
      if (!settled || context.phase === 'stopped') return;
      const listed = new Set(settled.map(({ betId }) => betId));
      for (const record of dealings.inMarket(marketId)) {
        const isWhole = Object.keys(record.matched).every((betId) => listed.has(betId));
        if (!isWhole && context.timeOfDay() < record.at + GIVE_UP_MS) {
          // One that was voided just before the close is listed elsewhere, and late.
          reconciler.readSoon(marketId, 0);
          continue;
        }
        const own = new Map(dealings.bets(record.strategyId, marketId).map(({ betId, share }) => [betId, share]));
        const profit = sumBy(settled, (bet) => bet.profit * (record.matched[bet.betId] ?? own.get(bet.betId) ?? 0));
        this.count(record, Math.round(profit));
      }
    });
  }

  private count({ strategyId, marketId, commissionPercent }: DealingsRecord, profit: number | undefined): void {
    const { dealings, runs } = this.parts;
    dealings.change(strategyId, marketId, { settled: true, risk: 0, fired: [], closes: [] });
    if (profit !== undefined) runs.addResult(strategyId, marketId, afterCommission(profit, commissionPercent));
  }
}

function mayYetMatch({ firing, sizeRemaining, bspLiability }: BetRecord): boolean {
  return firing !== undefined && (sizeRemaining > 0 || bspLiability !== undefined);
}

function isEmpty({ matched }: DealingsRecord): boolean {
  return Object.keys(matched).length === 0;
}

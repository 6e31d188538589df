import { type CashOutInput, type CashOutPlan, planCashOut, type RunnerId, sameRunner } from '@greenbook/domain';
import type { CashOutRequest } from '../api/intents.ts';
import type { CashOutReceipt } from '../api/state.ts';
import { type BetRecord, holdsMoney, isInDoubt, isResting } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import type { ExitParts } from '../exits/exit-parts.ts';
import { explain } from '../explain.ts';
import type { Tradable } from '../markets/conditions.ts';
import { type Attempt, describeOpen, receiptFor, receiptOf } from './receipt.ts';
import { stillShown } from './still-shown.ts';

/** New bets can arrive while the old are being cancelled, but not for ever. */
const MOST_CLEARINGS = 3;
/** A market whose exits are already cancelled waits no longer than this for one that is stuck ahead of it. */
const LONGEST_TURN_MS = 1000;

interface Run {
  request: CashOutRequest;
  /** Resolves once its bets have gone to the venue, or it has ended without any. */
  dispatched: Promise<void>;
  receipt: Promise<CashOutReceipt>;
}

/** Cash-outs: quote, cancel, learn the position, price again within the quote's slippage, send, and give a receipt. */
export class CashOuts {
  readonly receipts = new Map<string, CashOutReceipt>();
  private readonly core: Core;
  private readonly parts: ExitParts;
  private readonly runs = new Map<string, Run>();
  private readonly attempts = new Map<string, Attempt>();

  constructor(core: Core, parts: ExitParts) {
    this.core = core;
    this.parts = parts;
    core.ledger.betChanged.on(({ purpose, marketId }) => {
      const attempt = purpose === 'cashOut' && !this.runs.has(marketId) && this.attempts.get(marketId);
      if (attempt) this.receipts.set(marketId, receiptFor(core, attempt));
    });
  }

  /** Without a runner, whether any of the market is being closed. */
  isRunning(marketId: string, runner?: RunnerId): boolean {
    const request = this.runs.get(marketId)?.request;
    return request !== undefined && (!runner || !request.runner || sameRunner(runner, request.runner));
  }

  quote({ market, book }: Tradable, request: CashOutRequest, terms?: Partial<CashOutInput>): CashOutPlan {
    const { ledger, parts, policy } = this.core;
    return planCashOut({
      ...{ market, book, runner: request.runner, percent: request.percent },
      orders: ledger.inMarket(market.marketId).filter(holdsMoney),
      rules: parts.account.stakeRules,
      slippageTicks: policy.cashOutSlippageTicks,
      ...terms,
    });
  }

  cashOut(request: CashOutRequest): Promise<CashOutReceipt> {
    return this.start(request).receipt;
  }

  /** The markets are cleared together, which takes one read of the orders, and then sent in order. */
  cashOutAll(requests: CashOutRequest[]): Promise<CashOutReceipt[]> {
    let earlier: Promise<unknown> = Promise.resolve();
    let sending: Promise<void> | undefined;
    const receipts = requests.map((request) => {
      const ahead = earlier;
      const { receipt, dispatched }: Run = this.start(request, async () => {
        await this.waitFor(ahead, request.marketId);
        // Those that stop waiting still go singly: all at once, a slow phone would hold them until they were dropped.
        const last = sending;
        sending = dispatched;
        await last;
      });
      earlier = Promise.all([earlier, dispatched]);
      return receipt;
    });
    return Promise.all(receipts);
  }

  forget(marketId: string): void {
    this.receipts.delete(marketId);
    this.attempts.delete(marketId);
  }

  private start(request: CashOutRequest, turn?: () => Promise<void>): Run {
    const { marketId, runner, percent = 100 } = request;
    const running = this.runs.get(marketId);
    if (running) {
      const sameScope =
        runner && running.request.runner
          ? sameRunner(runner, running.request.runner)
          : runner === running.request.runner;
      if (sameScope && percent === (running.request.percent ?? 100)) return running;
      return {
        request,
        dispatched: Promise.resolve(),
        receipt: Promise.resolve(this.notClosed(marketId, undefined, explain('CLOSE_UNDER_WAY'))),
      };
    }
    let onDispatched = (): void => {};
    const dispatched = new Promise<void>((resolve) => {
      onDispatched = resolve;
    });
    this.attempts.delete(marketId);
    const receipt = this.run(request, turn, onDispatched)
      .then((ending) => {
        if ('legs' in ending) this.attempts.set(marketId, ending);
        const result = 'legs' in ending ? receiptFor(this.core, ending) : ending;
        if (this.core.ledger.inMarket(marketId).length > 0) this.receipts.set(marketId, result);
        return result;
      })
      .finally(() => {
        this.runs.delete(marketId);
        this.core.changed.emit(marketId);
        onDispatched();
      });
    const run = { request, dispatched, receipt };
    this.runs.set(marketId, run);
    this.core.changed.emit(marketId);
    return run;
  }

  private notClosed(marketId: string, quoted: CashOutReceipt['quoted'], why: string): CashOutReceipt {
    return receiptOf(this.core, { marketId, quoted }, 'notClosed', `Not closed. ${why}`);
  }

  private async run(
    request: CashOutRequest,
    turn: (() => Promise<void>) | undefined,
    onDispatched: () => void,
  ): Promise<Attempt | CashOutReceipt> {
    const { conditions, sender } = this.parts;
    const { marketId, percent = 100 } = request;
    const atPress = conditions.tradable(marketId);
    if ('status' in atPress) return this.notClosed(marketId, undefined, atPress.message);
    if (!(percent > 0 && percent <= 100)) return this.notClosed(marketId, undefined, 'Choose between 1% and 100%.');
    const quote = this.quote(atPress, request);
    const quoted = quote.profit;
    const marketVersion = atPress.book.version;
    const cancelledIn = stillShown(atPress.book, this.unmatched(request));
    // Nothing is cancelled for a cash-out that could not go ahead.
    const obstacle = this.obstacle(quote, request) ?? (await this.clear(request));
    if (obstacle) return this.notClosed(marketId, quoted, obstacle);

    if (turn) await turn();
    const now = conditions.tradable(marketId);
    if ('status' in now) return this.notClosed(marketId, quoted, now.message);
    const resting = [...cancelledIn(now.book), ...this.core.ledger.inMarket(marketId).filter(isResting)];
    const plan = this.quote(now, request, { within: quote.legs, resting });
    const lateObstacle = this.obstacle(plan, request);
    if (lateObstacle) return this.notClosed(marketId, quoted, lateObstacle);
    if (plan.legs.length === 0)
      return receiptOf(this.core, { marketId, quoted }, 'closed', 'There was nothing left to close.');

    const bets = plan.legs.map(
      (leg) => ({ ...leg, id: this.core.parts.newId(), purpose: 'cashOut', persistence: 'LAPSE' }) as const,
    );
    const { dispatched, answered } = sender.send(bets, { book: now.book, marketVersion });
    void dispatched.then(onDispatched);
    await answered;
    return { marketId, quoted, percent, open: plan.open, legs: bets };
  }

  private async waitFor(turn: Promise<unknown>, marketId: string): Promise<void> {
    const { timers } = this.core;
    const name = `turn:${marketId}`;
    await Promise.race([turn, new Promise<void>((resolve) => timers.after(name, LONGEST_TURN_MS, resolve))]);
    timers.clear(name);
  }

  private obstacle(plan: CashOutPlan, { marketId, acceptWorse }: CashOutRequest): string | undefined {
    if (plan.status === 'none') return describeOpen(this.core, marketId, plan.open);
    const isLine = this.core.directory.get(marketId)?.kind === 'LINE';
    return isLine && plan.raisesWorstCase && !acceptWorse
      ? 'Closing at this line would raise the worst case: between the lines, both bets lose.'
      : undefined;
  }

  private unmatched({ marketId, runner }: CashOutRequest): BetRecord[] {
    return this.core.ledger
      .inMarket(marketId)
      .filter((bet) => bet.sizeRemaining > 0 && (!runner || sameRunner(runner, bet)));
  }

  /** Leaves the runners with matched bets only, as the exchange has them. Resolves with a sentence if it cannot. */
  private async clear(request: CashOutRequest): Promise<string | undefined> {
    const { sender, cancelling, reconciler } = this.parts;
    for (let round = 0; round < MOST_CLEARINGS; round++) {
      await sender.answered(this.unmatched(request));
      if (!this.core.connected) return explain('OFFLINE');
      if (this.unmatched(request).some(({ state }) => state === 'UNKNOWN')) await reconciler.read([request.marketId]);
      if (this.unmatched(request).some(({ state }) => state === 'UNKNOWN')) return explain('BET_UNKNOWN');
      const resting = this.unmatched(request).filter(isResting);
      const [fault] = await Promise.all([
        reconciler.read([request.marketId]),
        cancelling.cancelBets(resting, 'engine'),
      ]);
      if (fault) return explain(fault);
      if (!reconciler.isSure(request.marketId)) return explain('RECOVERING');
      if (this.unmatched(request).length === 0) return undefined;
    }
    return explain(this.unmatched(request).some(isInDoubt) ? 'BET_UNKNOWN' : 'CANCEL_FAILED');
  }
}

import { type MarketBook, type Money, sameRunner } from '@greenbook/domain';
import { groupBy } from 'remeda';
import type { CancelScope } from '../api/commands.ts';
import type { ActionResult } from '../api/results.ts';
import type { Bet } from '../api/state.ts';
import { type BetRecord, ended, isAwaitingSp, isInDoubt, isResting } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { GateMemory } from '../gate/gate-memory.ts';
import type { Directory } from '../markets/directory.ts';
import { phaseReason } from '../markets/reason.ts';
import type { CancelOutcome } from '../ports/index.ts';
import { DONE, failure, refusal, resultOf } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Calls } from './calls.ts';

type Canceller = NonNullable<BetRecord['cancelledBy']>;

interface CancellingParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
  reconciler: Reconciler;
  calls: Calls;
  gateMemory: GateMemory;
}

/** Cancels. No price, limit, suspension or storage fault keeps one from being sent. */
export class Cancelling {
  private readonly parts: CancellingParts;
  /** The cancels that are out, by bet, so that asking twice sends one. */
  private readonly out = new Map<string, Promise<ActionResult>>();
  /** By market, the bets whose cancel the exchange refused in a suspension. */
  private readonly refused = new Map<string, string[]>();

  constructor(parts: CancellingParts) {
    this.parts = parts;
  }

  async cancel(scope: CancelScope): Promise<ActionResult> {
    const { context, blotter } = this.parts;
    const reason = phaseReason(context.phase, 'close');
    if (reason) return refusal(reason);
    const bets = this.betsIn(scope);
    const resting = bets.filter(isResting);
    const whole =
      scope === 'account' ? scope : 'marketId' in scope && !scope.runner && !scope.side && { marketId: scope.marketId };
    if (!whole && resting.length === 0)
      return refusal(
        bets.some(isInDoubt) ? 'BET_PENDING' : bets.some(isAwaitingSp) ? 'AWAITING_SP' : 'NOTHING_TO_CANCEL',
      );
    const result = await (whole ? this.cancelWhole(whole, resting) : this.cancelBets(resting, 'trader'));
    if (result.status === 'failed' && result.code === 'MARKET_SUSPENDED') {
      for (const { marketId, id } of resting) this.refused.set(marketId, [...(this.refused.get(marketId) ?? []), id]);
      return failure('CANCEL_REFUSED_IN_SUSPENSION');
    }
    const slippedBy = bets.some((bet) => isInDoubt(bet) && blotter.get(bet.id)?.sizeRemaining);
    return result.status === 'done' && slippedBy ? failure('SOME_BETS_PENDING') : result;
  }

  /** The engine's own cancel. Resolves true if none of the bets is left unmatched, which a report may say before the reply. */
  withdraw(bets: readonly Bet[]): Promise<boolean> {
    const { blotter } = this.parts;
    const isLeft = (id: string): boolean => !!blotter.get(id)?.sizeRemaining;
    const left = new Set(bets.map(({ id }) => id).filter(isLeft));
    return new Promise((resolve, reject) => {
      const end = (): void => {
        stopListening();
        resolve(![...left].some(isLeft));
      };
      const stopListening = blotter.betChanged.on(({ id }) => {
        if (!isLeft(id) && left.delete(id) && left.size === 0) end();
      });
      this.cancelBets(bets, 'engine').then(end, reject);
    });
  }

  /** A refused cancel is not sent again unasked, but is offered again as its market reopens. */
  observe({ marketId, status }: MarketBook): void {
    const ids = this.refused.get(marketId);
    if (!ids || status === 'SUSPENDED') return;
    const { context, blotter, directory } = this.parts;
    this.refused.delete(marketId);
    if (status !== 'OPEN' || !ids.some((id) => blotter.get(id)?.sizeRemaining)) return;
    const message = `${directory.marketName(marketId)} has reopened, and the bets that could not be cancelled are still unmatched. Cancel them again.`;
    context.alerts.raise({ kind: 'cancelAgain', marketId, message });
  }

  /** Resolves once the blotter shows how each bet ended, or has tried to. */
  private async cancelBets(bets: readonly Bet[], by: Canceller): Promise<ActionResult> {
    const joined = bets.flatMap(({ id }) => this.out.get(id) ?? []);
    const byMarket = groupBy(
      bets.filter(({ id }) => !this.out.has(id)),
      ({ marketId }) => marketId,
    );
    const started = Object.entries(byMarket).map(([marketId, inMarket]) => {
      const result = this.cancelInMarket(marketId, inMarket, by).finally(() => {
        for (const { id } of inMarket) this.out.delete(id);
      });
      for (const { id } of inMarket) this.out.set(id, result);
      return result;
    });
    return (await Promise.all([...joined, ...started])).find(({ status }) => status !== 'done') ?? DONE;
  }

  /**
   * Takes the exchange's word that it cancelled this much. False if that is not all that we thought was unmatched, so
   * that only a read can tell what became of the rest.
   */
  confirm(id: string, sizeCancelled: Money): boolean {
    const bet = this.parts.blotter.get(id);
    if (bet && !isResting(bet)) return true;
    if (bet?.sizeRemaining !== sizeCancelled) return false;
    this.parts.blotter.put({ ...ended(bet, 'sizeCancelled'), changing: undefined });
    return true;
  }

  private betsIn(scope: CancelScope): BetRecord[] {
    const { blotter } = this.parts;
    if (scope === 'account') return blotter.marketIds().flatMap((marketId) => blotter.unmatched(marketId));
    if ('ids' in scope) return [...new Set(scope.ids)].flatMap((id) => blotter.get(id) ?? []);
    const { marketId, runner, side } = scope;
    return blotter
      .inMarket(marketId)
      .filter((bet) => (!runner || sameRunner(runner, bet)) && (!side || side === bet.side));
  }

  private mark(bets: readonly Bet[], cancelledBy: Canceller): void {
    for (const { id } of bets) this.parts.blotter.update(id, (bet) => ({ ...bet, changing: 'cancel', cancelledBy }));
  }

  /** True if none of the bets is left unmatched. */
  private unmark(bets: readonly Bet[]): boolean {
    const { blotter } = this.parts;
    for (const { id } of bets)
      blotter.update(id, (bet) => (bet.changing === 'cancel' ? { ...bet, changing: undefined } : bet));
    return bets.every(({ id }) => !blotter.get(id)?.sizeRemaining);
  }

  private async cancelInMarket(marketId: string, bets: Bet[], by: Canceller): Promise<ActionResult> {
    this.mark(bets, by);
    const outcomes = await this.parts.calls.track(
      this.parts.context.ports.venue.cancel(
        marketId,
        bets.map(({ betId }) => betId as string),
      ),
    );
    this.parts.gateMemory.count(outcomes.filter(({ status }) => status === 'rejected').length);
    const unsure = bets.filter(({ id }, index) => {
      const outcome = outcomes[index] as CancelOutcome;
      return outcome.status !== 'accepted' || !this.confirm(id, outcome.sizeCancelled);
    });
    if (unsure.length > 0) await this.parts.reconciler.readNow(marketId);
    const gone = this.unmark(bets);
    // A lost reply no longer matters once the bets are seen to be gone.
    const failed = outcomes.find(({ status }) => status === 'rejected' || (status === 'unknown' && !gone));
    return failed ? resultOf(failed) : DONE;
  }

  /** The exchange's own cancel-all also takes the bets that we have not heard of yet. */
  private async cancelWhole(scope: { marketId: string } | 'account', resting: BetRecord[]): Promise<ActionResult> {
    this.mark(resting, 'trader');
    const outcome = await this.parts.calls.track(this.parts.context.ports.venue.cancelAll(scope));
    const fault = await this.parts.reconciler.read(scope === 'account' ? undefined : scope.marketId);
    this.unmark(resting);
    return fault || this.betsIn(scope).some(isResting) ? resultOf(outcome) : DONE;
  }
}

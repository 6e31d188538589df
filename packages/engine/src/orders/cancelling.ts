import { type Money, sameRunner } from '@greenbook/domain';
import { groupBy } from 'remeda';
import type { ActionResult, CancelScope } from '../api/intents.ts';
import { type BetRecord, ended, isInDoubt, isResting } from '../bets/bet.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { Core } from '../core.ts';
import { phaseRefusal } from '../markets/conditions.ts';
import { DONE, failure, refusal, resultOf } from '../outcomes.ts';
import type { CancelOutcome } from '../ports/index.ts';
import type { Calls } from './calls.ts';

type Canceller = NonNullable<BetRecord['cancelledBy']>;

/** Cancels. No price, limit, suspension or storage fault stands in its way. */
export class Cancelling {
  private readonly core: Core;
  private readonly reconciler: Reconciler;
  private readonly calls: Calls;
  /** The cancels that are out, by bet, so that asking twice sends one. */
  private readonly out = new Map<string, Promise<ActionResult>>();

  constructor(core: Core, reconciler: Reconciler, calls: Calls) {
    this.core = core;
    this.reconciler = reconciler;
    this.calls = calls;
  }

  async cancel(scope: CancelScope): Promise<ActionResult> {
    if (!this.core.connected) return phaseRefusal(this.core) as ActionResult;
    const bets = this.betsIn(scope);
    const resting = bets.filter(isResting);
    const unanswered = bets.some(isInDoubt);
    const whole =
      scope === 'account' ? scope : 'marketId' in scope && !scope.runner && !scope.side && { marketId: scope.marketId };
    if (!whole && resting.length === 0) return unanswered ? refusal('BET_PENDING') : refusal('NOTHING_TO_CANCEL');
    const result = await (whole ? this.cancelWhole(whole, resting) : this.cancelBets(resting, 'trader'));
    const slippedBy = bets.some((bet) => isInDoubt(bet) && this.core.ledger.get(bet.id)?.sizeRemaining);
    return result.status === 'done' && slippedBy ? failure('SOME_BETS_PENDING') : result;
  }

  /** Resolves once the ledger shows how each bet ended, or has tried to. */
  async cancelBets(bets: readonly BetRecord[], by: Canceller): Promise<ActionResult> {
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
    const bet = this.core.ledger.get(id);
    if (bet && !isResting(bet)) return true;
    if (bet?.sizeRemaining !== sizeCancelled) return false;
    this.core.ledger.put({ ...ended(bet, 'sizeCancelled'), changing: undefined });
    return true;
  }

  private betsIn(scope: CancelScope): BetRecord[] {
    const { ledger } = this.core;
    if (scope === 'account') return ledger.marketIds().flatMap((marketId) => ledger.inMarket(marketId));
    if ('ids' in scope) return [...new Set(scope.ids)].flatMap((id) => ledger.get(id) ?? []);
    const { marketId, runner, side } = scope;
    return ledger
      .inMarket(marketId)
      .filter((bet) => (!runner || sameRunner(runner, bet)) && (!side || side === bet.side));
  }

  private mark(bets: readonly BetRecord[], cancelledBy: Canceller): void {
    for (const { id } of bets) this.core.ledger.update(id, (bet) => ({ ...bet, changing: 'cancel', cancelledBy }));
  }

  /** True if none of the bets is left unmatched. */
  private unmark(bets: readonly BetRecord[]): boolean {
    const { ledger } = this.core;
    for (const { id } of bets)
      ledger.update(id, (bet) => (bet.changing === 'cancel' ? { ...bet, changing: undefined } : bet));
    return bets.every(({ id }) => !ledger.get(id)?.sizeRemaining);
  }

  private async cancelInMarket(marketId: string, bets: BetRecord[], by: Canceller): Promise<ActionResult> {
    this.mark(bets, by);
    const outcomes = await this.calls.track(
      this.core.parts.venue.cancel(
        marketId,
        bets.map(({ betId }) => betId as string),
      ),
    );
    const unsure = bets.filter(({ id }, index) => {
      const outcome = outcomes[index] as CancelOutcome;
      return outcome.status !== 'accepted' || !this.confirm(id, outcome.sizeCancelled);
    });
    if (unsure.length > 0) await this.reconciler.read([marketId]);
    const gone = this.unmark(bets);
    // A lost reply no longer matters once the bets are seen to be gone.
    const failed = outcomes.find(({ status }) => status === 'rejected' || (status === 'unknown' && !gone));
    return failed ? resultOf(failed) : DONE;
  }

  /** The exchange's own cancel-all also takes the bets that we have not heard of yet. */
  private async cancelWhole(scope: { marketId: string } | 'account', resting: BetRecord[]): Promise<ActionResult> {
    this.mark(resting, 'trader');
    const outcome = await this.calls.track(this.core.parts.venue.cancelAll(scope));
    const fault = await this.reconciler.read(scope === 'account' ? 'all' : [scope.marketId]);
    this.unmark(resting);
    return fault || this.betsIn(scope).some(isResting) ? resultOf(outcome) : DONE;
  }
}

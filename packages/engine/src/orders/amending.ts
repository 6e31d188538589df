import { type Persistence, type Price, snap } from '@greenbook/domain';
import type { DailyLimit } from '../account/loss-limit.ts';
import type { ActionResult, Refusal } from '../api/intents.ts';
import { type BetRecord, isInDoubt, isResting, pendingBet } from '../bets/bet.ts';
import { resemblesMove } from '../bets/moves.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { Core } from '../core.ts';
import { explain } from '../explain.ts';
import { type Conditions, phaseRefusal, type Tradable } from '../markets/conditions.ts';
import { DONE, failure, refusal, resultOf } from '../outcomes.ts';
import type { Outcome, ReplaceOutcome } from '../ports/index.ts';
import type { Calls } from './calls.ts';
import type { Cancelling } from './cancelling.ts';
import { limitRefusal, riskOf } from './guards.ts';
import { orderOptions } from './options.ts';
import type { Sender } from './sender.ts';

export interface AmendingParts {
  conditions: Conditions;
  reconciler: Reconciler;
  sender: Sender;
  cancelling: Cancelling;
  calls: Calls;
  limit: DailyLimit;
}

/** Changes to an unmatched bet: its price, and what becomes of it at the off. */
export class Amending {
  private readonly core: Core;
  private readonly parts: AmendingParts;

  constructor(core: Core, parts: AmendingParts) {
    this.core = core;
    this.parts = parts;
  }

  /** The exchange cancels the bet and places a new one, so the new one is journaled and followed like any other. */
  async move(id: string, newPrice: Price): Promise<ActionResult> {
    const { core } = this;
    const bet = this.amendable(id);
    if ('status' in bet) return bet;
    // Until it is known whose bet this is, moving it could leave its exits behind.
    if (core.ledger.inMarket(bet.marketId).some((move) => isInDoubt(move) && resemblesMove(bet, move)))
      return refusal('BET_PENDING');
    const tradable = this.parts.conditions.tradable(bet.marketId);
    if ('status' in tradable) return tradable;
    if (!Number.isFinite(newPrice)) return refusal('INVALID_ODDS');
    const price = snap(tradable.market.ladder, Math.round(newPrice), bet.side);
    if (price === bet.price) return DONE;
    const delayMs = tradable.book.betDelaySeconds * 1000;
    const draft = { ...bet, id: core.parts.newId(), price, size: bet.sizeRemaining };
    const moved = { ...pendingBet(draft, core.now(), delayMs), movedFrom: id };
    const overLimit = this.limitRefusal(tradable, bet, moved);
    if (overLimit) return overLimit;

    core.ledger.put({ ...bet, changing: 'move' });
    const result = await this.replace(bet, moved, tradable.book.version);
    this.unmark(id, 'move');
    return result;
  }

  async setPersistence(id: string, persistence: Persistence): Promise<ActionResult> {
    const { ledger, directory, parts } = this.core;
    const bet = phaseRefusal(this.core) ?? this.amendable(id);
    if ('status' in bet) return bet;
    if (bet.persistence === persistence) return DONE;
    const market = directory.get(bet.marketId);
    if (market && !orderOptions(market, parts.feed.book(bet.marketId)).persistences.includes(persistence)) {
      return refusal('INVALID_PERSISTENCE_TYPE');
    }
    ledger.put({ ...bet, changing: 'persistence' });
    const call = parts.venue.setPersistence(bet.marketId, [bet.betId as string], persistence);
    const [outcome] = (await this.parts.calls.track(call)) as [Outcome];
    if (outcome.status === 'accepted') ledger.update(id, (now) => ({ ...now, persistence }));
    else await this.parts.reconciler.read([bet.marketId]);
    this.unmark(id, 'persistence');
    return ledger.get(id)?.persistence === persistence ? DONE : resultOf(outcome);
  }

  private amendable(id: string): BetRecord | Refusal {
    const bet = this.core.ledger.get(id);
    if (bet && (isInDoubt(bet) || bet.changing)) return refusal('BET_PENDING');
    return bet && isResting(bet) ? bet : refusal('BET_TAKEN_OR_LAPSED');
  }

  private unmark(id: string, change: BetRecord['changing']): void {
    this.core.ledger.update(id, (bet) => (bet.changing === change ? { ...bet, changing: undefined } : bet));
  }

  /** A move is judged as its new bet, placed after the old one has gone. */
  private limitRefusal(tradable: Tradable, bet: BetRecord, moved: BetRecord): Refusal | undefined {
    const others = this.core.ledger
      .inMarket(bet.marketId)
      .map((each) => (each === bet ? { ...bet, sizeRemaining: 0 } : each));
    const risk = riskOf(tradable, others, [moved]);
    if (risk.waiting >= riskOf(tradable, others, [{ ...moved, price: bet.price }]).waiting) return undefined;
    return limitRefusal(this.core, risk, { lossLimitReached: this.parts.limit.state.reached, funds: undefined });
  }

  private async replace(bet: BetRecord, moved: BetRecord, marketVersion: number): Promise<ActionResult> {
    const { sender, cancelling, reconciler, calls } = this.parts;
    const fault = await sender.record([moved]);
    if (fault) {
      sender.withdraw(moved.id);
      return failure(fault);
    }
    const sentAt = this.core.now();
    const moves = [{ betId: bet.betId as string, newPrice: moved.price }];
    const call = this.core.parts.venue.replace(bet.marketId, marketVersion, moves);
    const [outcome] = (await calls.track(call, moved.delayMs)) as [ReplaceOutcome];
    const accounted = 'sizeCancelled' in outcome && cancelling.confirm(bet.id, outcome.sizeCancelled);
    if (outcome.status === 'rejected') sender.withdraw(moved.id);
    else
      sender.answer(
        moved.id,
        outcome.status === 'cancelledNotPlaced' ? { status: 'rejected', code: outcome.code } : outcome,
        sentAt,
      );
    if (!accounted) await reconciler.read([bet.marketId]);
    if (outcome.status === 'cancelledNotPlaced') {
      const why =
        outcome.code === 'CANCELLED_NOT_PLACED' ? 'Place it again if you still want it.' : explain(outcome.code);
      return { status: 'failed', code: outcome.code, message: `The bet was cancelled, not re-placed. ${why}` };
    }
    return this.core.ledger.get(moved.id)?.betId === undefined ? resultOf(outcome) : DONE;
  }
}

import {
  hasFairRounding,
  type Money,
  marketShape,
  minimumStake,
  type Persistence,
  priceIsLine,
  snap,
  stakeFault,
} from '@greenbook/domain';
import type { Action } from '../api/commands.ts';
import type { ActionResult, Confirm, Refusal } from '../api/results.ts';
import { type BetRecord, isAwaitingSp, isExit, isInDoubt, isResting, pendingBet } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import { resemblesMove } from '../bets/moves.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { TraderCloses } from '../closing/trader-closes.ts';
import { explain } from '../explain.ts';
import { addsRisk, limitRefusal } from '../gate/limits.ts';
import { oneClickConfirm, type Trader } from '../gate/one-click.ts';
import { orderOptions } from '../gate/options.ts';
import type { Conditions } from '../markets/conditions.ts';
import { type Prices, phaseReason, type Tradable } from '../markets/reason.ts';
import type { Outcome, ReplaceOutcome } from '../ports/index.ts';
import { DONE, failure, refusal, resultOf } from '../results.ts';
import type { Context } from '../runtime/context.ts';
import type { Calls } from './calls.ts';
import type { Cancelling } from './cancelling.ts';
import type { Sender } from './sender.ts';

type Move = Extract<Action, { type: 'move' }>;

interface AmendingParts {
  context: Context;
  blotter: Blotter;
  conditions: Conditions;
  reconciler: Reconciler;
  sender: Sender;
  cancelling: Cancelling;
  calls: Calls;
  traderCloses: TraderCloses;
  trader(): Trader;
}

/** Changes to an unmatched bet: its price, its size, and what becomes of it at the off. */
export class Amending {
  private readonly parts: AmendingParts;

  constructor(parts: AmendingParts) {
    this.parts = parts;
  }

  /** The exchange cancels the bet and places a new one, so the new one is journaled and followed like any other. */
  async move({ bet: id, price: asked, marketVersion, origin }: Move): Promise<ActionResult | Confirm> {
    const { context, blotter, conditions, traderCloses } = this.parts;
    const bet = this.amendable(id);
    if ('status' in bet) return bet;
    // Until it is known whose bet this is, moving it could leave its exits behind.
    if (blotter.unansweredMoves(bet.marketId).some((move) => isInDoubt(move) && resemblesMove(bet, move)))
      return refusal('BET_PENDING');
    const prices = conditions.tradable(bet.marketId, isExit(bet) ? 'close' : 'bet');
    if ('status' in prices) return prices;
    if (!Number.isFinite(asked)) return refusal('INVALID_ODDS');
    const price = snap(prices.market.ladder, Math.round(asked), bet.side);
    if (price === bet.price) return DONE;
    const draft = { ...bet, id: context.ports.newId(), price, size: bet.sizeRemaining, fillOrKill: undefined };
    const moved = { ...pendingBet(draft, context, prices.book.betDelaySeconds * 1000), movedFrom: id };
    const hold = this.hold(prices, bet, moved, origin);
    if (hold) return hold;
    if (bet.sizedAt !== undefined) return traderCloses.move(bet, price, marketVersion);

    blotter.put({ ...bet, changing: 'move' });
    const result = await this.replace(bet, moved, marketVersion);
    this.unmark(id, 'move');
    return result;
  }

  async setPersistence(id: string, persistence: Persistence): Promise<ActionResult> {
    const { context, blotter, conditions, calls, reconciler } = this.parts;
    const reason = phaseReason(context.phase, 'bet');
    const bet = reason ? refusal(reason) : this.amendable(id);
    if ('status' in bet) return bet;
    if (bet.persistence === persistence) return DONE;
    const { market, book } = conditions.prices(bet.marketId);
    if (market && !orderOptions(market, book).persistences.includes(persistence))
      return refusal('INVALID_PERSISTENCE_TYPE');
    blotter.put({ ...bet, changing: 'persistence' });
    const call = context.ports.venue.setPersistence(bet.marketId, [bet.betId as string], persistence);
    const [outcome] = (await calls.track(call)) as [Outcome];
    if (outcome.status === 'accepted') blotter.update(id, (now) => ({ ...now, persistence }));
    else await reconciler.read(bet.marketId);
    this.unmark(id, 'persistence');
    return blotter.get(id)?.persistence === persistence ? DONE : resultOf(outcome);
  }

  /** Like any cancel it passes no limit. What it leaves must be a bet that could be placed. */
  async reduce(id: string, size: Money): Promise<ActionResult> {
    const { context, blotter, conditions, calls, reconciler } = this.parts;
    const { account, format, venue } = context.ports;
    const reason = phaseReason(context.phase, 'close');
    const bet = reason ? refusal(reason) : this.amendable(id);
    if ('status' in bet) return bet;
    if (!Number.isSafeInteger(size) || size <= 0) return refusal('INVALID_AMOUNT');
    const left = bet.sizeRemaining - size;
    if (left <= 0)
      return refusal(
        'INVALID_AMOUNT',
        `Only ${format.money(bet.sizeRemaining)} is unmatched. Cancel less, or the whole bet.`,
      );
    const kind = conditions.prices(bet.marketId).market?.kind ?? 'ODDS';
    const fault = stakeFault(account.stakeRules, kind, left, bet.price);
    const least = format.money(minimumStake(account.stakeRules, kind, bet.price));
    if (fault)
      return refusal(
        fault,
        fault === 'INVALID_BET_SIZE' ? `Leave at least ${least}, or cancel the whole bet.` : undefined,
      );
    blotter.put({ ...bet, changing: 'cancel' });
    const outcome = await calls.track(venue.reduce(bet.marketId, bet.betId as string, size));
    // The reply says how much went, and not what matched meanwhile.
    await reconciler.readNow(bet.marketId);
    this.unmark(id, 'cancel');
    return (blotter.get(id)?.sizeCancelled ?? 0) > bet.sizeCancelled ? DONE : resultOf(outcome);
  }

  private amendable(id: string): BetRecord | Refusal {
    const bet = this.parts.blotter.get(id);
    if (bet && (isInDoubt(bet) || bet.changing)) return refusal('BET_PENDING');
    if (bet && isAwaitingSp(bet)) return refusal('AWAITING_SP');
    return bet && isResting(bet) ? bet : refusal('BET_TAKEN_OR_LAPSED');
  }

  private unmark(id: string, change: BetRecord['changing']): void {
    this.parts.blotter.update(id, (bet) => (bet.changing === change ? { ...bet, changing: undefined } : bet));
  }

  /** A move is judged as its new bet, placed after the old one has gone. */
  private hold(
    prices: Prices & Tradable,
    bet: BetRecord,
    moved: BetRecord,
    origin: Move['origin'],
  ): Refusal | Confirm | undefined {
    const trader = this.parts.trader();
    const { market, book } = prices;
    const proposal = { marketId: bet.marketId, shape: marketShape(market, book), stakes: [moved], replaces: [bet] };
    // A close is sized afresh, or on a line has the same stake whatever the line. A lay moved down only risks less.
    const isSafe =
      bet.sizedAt !== undefined ||
      (priceIsLine(market.kind) ? isExit(bet) : bet.side === 'LAY' && moved.price < bet.price);
    if (bet.sizedAt === undefined && !priceIsLine(market.kind) && !hasFairRounding(moved.size, moved.price))
      return refusal('INVALID_PROFIT_RATIO');
    const refused = isSafe ? undefined : limitRefusal(trader.state, proposal, trader.format);
    if (refused || origin !== 'oneClick') return refused;
    // A back risks its stake wherever it stands, and the trader has seen that already.
    return oneClickConfirm(
      trader,
      prices,
      moved,
      () => !isSafe && bet.side === 'LAY' && addsRisk(trader.state, proposal),
    );
  }

  private async replace(bet: BetRecord, moved: BetRecord, marketVersion: number): Promise<ActionResult> {
    const { sender, cancelling, reconciler, calls } = this.parts;
    const fault = await sender.record([moved]);
    if (fault) {
      sender.withdraw(moved.id);
      return failure(fault);
    }
    const sentAt = this.parts.context.now();
    const moves = [{ betId: bet.betId as string, newPrice: moved.price }];
    const call = this.parts.context.ports.venue.replace(bet.marketId, marketVersion, moves);
    const [outcome] = (await calls.track(call, moved.delayMs)) as [ReplaceOutcome];
    const accounted = 'sizeCancelled' in outcome && cancelling.confirm(bet.id, outcome.sizeCancelled);
    if (outcome.status === 'rejected') sender.withdraw(moved.id);
    else
      sender.answer(
        moved.id,
        outcome.status === 'cancelledNotPlaced' ? { status: 'rejected', code: outcome.code } : outcome,
        sentAt,
      );
    if (!accounted) await reconciler.read(bet.marketId);
    if (outcome.status === 'cancelledNotPlaced') {
      const why =
        outcome.code === 'CANCELLED_NOT_PLACED' ? 'Place it again if you still want it.' : explain(outcome.code);
      return { status: 'failed', code: outcome.code, message: `The bet was cancelled, not re-placed. ${why}` };
    }
    return this.parts.blotter.get(moved.id)?.betId === undefined ? resultOf(outcome) : DONE;
  }
}

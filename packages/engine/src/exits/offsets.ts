import {
  findRunner,
  type Ladder,
  type Market,
  opposite,
  type Price,
  type Stake,
  stakeFault,
  takes,
} from '@greenbook/domain';
import { groupBy, sumBy } from 'remeda';
import { type BetRecord, isResting } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import { explain } from '../explain.ts';
import { orderOptions } from '../orders/options.ts';
import { backOffMs } from '../timers.ts';
import { type ExitParts, isStakeFault } from './exit-parts.ts';
import { coverOf, type Holding, ROUNDING } from './holdings.ts';
import { type ExitPlan, offsetPrice, offsetStake, ticksAgainst } from './plan.ts';

const MOST_FAILURES = 4;

interface Turn {
  /** Nothing is sent or cancelled before this. */
  notBefore: number;
  cancelFailures: number;
}

/** What offsets were to close until they lapsed or the trader cancelled them. That part is not offset again. */
function waived({ exits }: Holding): number {
  const orders = Object.values(
    groupBy(
      exits.filter(({ purpose }) => purpose === 'offset'),
      (bet) => bet.orderRef,
    ),
  );
  return sumBy(orders, (bets) => {
    const original = bets.find((bet) => bet.id === bet.orderRef);
    if (!original || original.state === 'FAILED' || bets.some((bet) => bet.cancelledBy === 'engine')) return 0;
    const accounted = sumBy(bets, (bet) => bet.sizeMatched + bet.sizeVoided + bet.sizeRemaining);
    return coverOf(original, Math.max(0, original.size - accounted));
  });
}

/** An entry that matched at a better price than it asked can leave its rest where the offset would go, and be taken by it. */
function clearOfEntry(ladder: Ladder, { entries }: Holding, price: Price): Price {
  return entries.reduce(
    (clear, bet) =>
      bet.sizeRemaining > 0 && takes(opposite(bet.side), clear, bet.price) ? ticksAgainst(ladder, bet, -1) : clear,
    price,
  );
}

/** Keeps each plan's offsets equal to what is open: never less than a valid stake allows, and never more. */
export class Offsets {
  private readonly core: Core;
  private readonly parts: ExitParts;
  private readonly turns = new WeakMap<ExitPlan, Turn>();
  private readonly waivers = new WeakMap<Holding, number>();

  constructor(core: Core, parts: ExitParts) {
    this.core = core;
    this.parts = parts;
    core.ledger.betChanged.on((bet, before) => {
      if (bet.purpose === 'offset' && bet.id === bet.orderRef && bet.state === 'FAILED' && before?.state !== 'FAILED')
        this.failed(bet);
    });
  }

  /** A recovery may have cured whatever the offsets failed of. */
  retryFailed(plan: ExitPlan): void {
    if (plan.offsetFailures === 0) return;
    plan.offsetFailures = 0;
    this.parts.plans.save(plan);
  }

  /** Whether the app must keep running to place an offset. */
  isOwed(holding: Holding, market: Market): boolean {
    const { offset, offsetFailures } = holding.plan;
    return (
      offset !== undefined &&
      offsetFailures < MOST_FAILURES &&
      (holding.filling || this.next(holding, market) !== undefined)
    );
  }

  step(holding: Holding, market: Market, stopHasFired: boolean): void {
    const { plan, covered, offsetRoom, unsettled } = holding;
    if (!this.core.connected || plan.stop?.phase === 'closing') return;
    const { notBefore } = this.turnOf(plan);
    if (this.core.now() < notBefore) this.parts.wake(plan.marketId, notBefore);
    else if (covered > offsetRoom + ROUNDING) {
      if (!unsettled) void this.withdraw(holding);
    } else if (plan.offsetFailures < MOST_FAILURES && !stopHasFired) this.place(holding, market);
  }

  private turnOf(plan: ExitPlan): Turn {
    const turn = this.turns.get(plan) ?? { notBefore: 0, cancelFailures: 0 };
    this.turns.set(plan, turn);
    return turn;
  }

  private next(holding: Holding, { kind, ladder }: Market): (Stake & { coverRatio: number }) | undefined {
    const { plan, entry, open, offsetRoom, covered } = holding;
    if (!plan.offset || open === 0 || offsetRoom - covered < 1) return undefined;
    if (!this.waivers.has(holding)) this.waivers.set(holding, waived(holding));
    const uncovered = offsetRoom - covered - (this.waivers.get(holding) as number);
    const asked = offsetPrice(ladder, entry, plan.offset);
    const price = plan.offset.direction === 'profit' ? clearOfEntry(ladder, holding, asked) : asked;
    const size = offsetStake(kind, entry, plan.offset, price, uncovered);
    if (stakeFault(this.core.parts.account.stakeRules, kind, size, price)) return undefined;
    const { selectionId, handicap } = plan;
    return { selectionId, handicap, side: opposite(plan.side), price, size, coverRatio: uncovered / size };
  }

  private place(holding: Holding, market: Market): void {
    const { conditions, reconciler, sender } = this.parts;
    const { plan, entries, exits } = holding;
    const offset = this.next(holding, market);
    // An exit that is being moved or cancelled has no final size yet.
    if (!offset || exits.some((bet) => bet.changing) || !reconciler.isSure(plan.marketId)) return;
    // An offset on the losing side of its entry would match the rest of that very entry.
    if (entries.some((bet) => bet.sizeRemaining > 0 && takes(offset.side, offset.price, bet.price))) return;
    const tradable = conditions.tradable(plan.marketId);
    if ('status' in tradable || findRunner(tradable.book, plan)?.status !== 'ACTIVE') return;
    const { book } = tradable;
    const kept =
      entries.at(-1)?.persistence === 'PERSIST' && orderOptions(market, book).persistences.includes('PERSIST');
    const id = this.core.parts.newId();
    const persistence = kept ? 'PERSIST' : 'LAPSE';
    sender.send([{ ...offset, id, purpose: 'offset', parentId: plan.id, persistence }], {
      book,
      marketVersion: book.version,
    });
  }

  /** The position has shrunk under its exits, which would now reverse it. Once they are gone, the right size is placed. */
  private async withdraw({ plan, exits }: Holding): Promise<void> {
    const turn = this.turnOf(plan);
    const resting = exits.filter(isResting);
    turn.notBefore = Infinity;
    await this.parts.cancelling.cancelBets(resting, 'engine');
    const gone = resting.every(({ id }) => !this.core.ledger.get(id)?.sizeRemaining);
    turn.cancelFailures = gone ? 0 : turn.cancelFailures + 1;
    turn.notBefore = gone ? 0 : this.core.now() + backOffMs(turn.cancelFailures);
    this.core.changed.emit(plan.marketId);
  }

  private failed({ parentId = '', errorCode = '' }: BetRecord): void {
    const { alerts, directory } = this.core;
    const plan = this.parts.plans.get(parentId);
    if (!plan || plan.offsetFailures >= MOST_FAILURES) return;
    plan.offsetFailures = isStakeFault(errorCode) ? MOST_FAILURES : plan.offsetFailures + 1;
    const turn = this.turnOf(plan);
    turn.notBefore = Math.max(turn.notBefore, this.core.now() + backOffMs(plan.offsetFailures));
    this.parts.plans.save(plan);
    if (plan.offsetFailures < MOST_FAILURES) return;
    const where = `${directory.runnerName(plan.marketId, plan)} (${directory.marketName(plan.marketId)})`;
    alerts.raise('exitFailed', plan.marketId, `The offset on ${where} could not be placed. ${explain(errorCode)}`);
  }
}

import {
  type BetRecord,
  ended,
  failedBet,
  isInDoubt,
  LONGEST_HOLD_MS,
  type NewBet,
  pendingBet,
  unknownBet,
} from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { GateMemory } from '../gate/gate-memory.ts';
import type { PlaceOutcome } from '../ports/index.ts';
import type { Context } from '../runtime/context.ts';
import type { Calls } from './calls.ts';

interface SenderParts {
  context: Context;
  blotter: Blotter;
  reconciler: Reconciler;
  calls: Calls;
  gateMemory: GateMemory;
}

interface Prerequisites {
  /** What must happen first. It resolves with the reason not to send, if there is one. */
  first?: Promise<string | undefined> | undefined;
  /** Asked last of all, since a write takes time. It gives the reason not to send, if there is one. */
  last?(): string | undefined;
  /** Send them even if they cannot be stored. */
  mayGoUnsaved?: boolean;
}

export interface Sending extends Prerequisites {
  marketId: string;
  marketVersion: number;
}

export interface Sent {
  /** Resolves once the request has gone to the venue, or has been dropped. */
  dispatched: Promise<void>;
  /** Resolves once no bet is PENDING. */
  answered: Promise<void>;
}

/** The only way to the venue's `place`: journal first, send once, and never again. */
export class Sender {
  private readonly parts: SenderParts;
  private readonly waiters = new Map<string, (() => void)[]>();

  constructor(parts: SenderParts) {
    this.parts = parts;
    parts.blotter.betChanged.on((bet, before) => {
      if (before?.state === 'PENDING' && bet.state !== 'PENDING') this.release(bet.id);
    });
  }

  /** Each bet's id becomes its order reference. */
  send(newBets: NewBet[], sending: Sending): Sent {
    const { context, blotter } = this.parts;
    const { marketId } = sending;
    const delayMs = (context.ports.feed.book(marketId)?.betDelaySeconds ?? 0) * 1000;
    const bets = newBets.map((bet) => {
      const firing =
        bet.firing ?? Object.keys(bet.covers ?? {}).flatMap((entry) => blotter.get(entry)?.firing ?? [])[0];
      return pendingBet({ ...bet, marketId, orderRef: bet.id, firing }, context, delayMs);
    });
    const dispatched = this.record(bets, sending).then((fault) => {
      if (fault) for (const { id } of bets) this.answer(id, { status: 'rejected', code: fault });
      else void this.place(bets, sending);
    });
    return { dispatched, answered: this.answered(bets) };
  }

  /** Stores pending bets. Resolves with the reason why they must not be sent, if there is one. */
  async record(bets: BetRecord[], { first, last, mayGoUnsaved }: Prerequisites = {}): Promise<string | undefined> {
    const { context, blotter, gateMemory } = this.parts;
    const startedAt = context.now();
    for (const bet of bets) blotter.put(bet);
    gateMemory.count(bets.length);
    context.store.hurry();
    // The write waits for the rest of this turn's changes, such as the command's own record.
    await Promise.resolve();
    if (!(await context.store.commit()) && !mayGoUnsaved) return 'JOURNAL_WRITE_FAILED';
    const obstacle = (first && (await first)) ?? last?.();
    if (obstacle) return obstacle;
    return context.connected && context.now() - startedAt <= LONGEST_HOLD_MS ? undefined : 'NOT_SENT';
  }

  /** Resolves once none of these bets is PENDING, by its reply or by a report that overtook it. */
  async answered(bets: readonly BetRecord[]): Promise<void> {
    const pending = bets.filter(({ id }) => this.parts.blotter.get(id)?.state === 'PENDING');
    await Promise.all(
      pending.map(
        ({ id }) => new Promise<void>((resolve) => this.waiters.set(id, [...(this.waiters.get(id) ?? []), resolve])),
      ),
    );
  }

  /** Takes the venue's answer for a pending bet. */
  answer(id: string, outcome: PlaceOutcome, sentAt = this.parts.context.now()): void {
    const { context, blotter, reconciler } = this.parts;
    const bet = blotter.get(id);
    if (context.phase === 'stopped' || !bet) return this.release(id);
    if (outcome.status === 'accepted') {
      // If its report came first and was not recognised, the order is in the blotter already.
      const placed = blotter.report({ ...outcome.order, orderRef: bet.orderRef });
      if (placed.orderRef !== bet.orderRef && bet.betId === undefined) blotter.claim(bet, placed);
      else if (placed.id !== id) this.withdraw(id);
      reconciler.checkReply(bet.marketId, sentAt);
    } else if (outcome.status === 'rejected' && outcome.betId !== undefined) {
      const lapsed = blotter.report({ ...ended(bet, 'sizeLapsed'), betId: outcome.betId });
      blotter.put({ ...lapsed, errorCode: outcome.code });
    } else if (isInDoubt(bet)) {
      const { status, code } = outcome;
      blotter.put(status === 'rejected' ? failedBet(bet, code) : unknownBet(bet, code, context.now()));
      context.callFailed.emit(code);
    }
    if (blotter.get(id)?.state === 'UNKNOWN') reconciler.readSoon(bet.marketId, 0);
  }

  /** Forgets a pending bet that the exchange never tried to place. */
  withdraw(id: string): void {
    const bet = this.parts.blotter.get(id);
    if (bet && bet.betId === undefined) this.parts.blotter.remove(bet);
    this.release(id);
  }

  private async place(bets: BetRecord[], { marketId, marketVersion }: Sending): Promise<void> {
    const instructions = bets.map(
      ({ id, selectionId, handicap, side, price, size, persistence, fillOrKill, bspLiability }) => ({
        ...{ orderRef: id, selectionId, handicap, side, price, size, persistence },
        ...(bspLiability && { bspLiability }),
        ...(fillOrKill && { fillOrKill: {} }),
      }),
    );
    const sentAt = this.parts.context.now();
    const call = this.parts.context.ports.venue.place({ marketId, marketVersion, instructions });
    const outcomes = await this.parts.calls.track(call, bets[0]?.delayMs).catch((): PlaceOutcome[] => []);
    bets.forEach(({ id }, index) => {
      this.answer(id, outcomes[index] ?? { status: 'unknown', code: 'BAD_REPLY' }, sentAt);
    });
  }

  private release(id: string): void {
    for (const resolve of this.waiters.get(id) ?? []) resolve();
    this.waiters.delete(id);
  }
}

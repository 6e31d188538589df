import type { MarketBook, Persistence, Stake } from '@greenbook/domain';
import {
  type BetRecord,
  ended,
  failedBet,
  isInDoubt,
  type Lineage,
  LONGEST_HOLD_MS,
  pendingBet,
  unknownBet,
} from '../bets/bet.ts';
import type { Reconciler } from '../bets/reconciler.ts';
import type { Core } from '../core.ts';
import type { PlaceOutcome } from '../ports/index.ts';
import type { Calls } from './calls.ts';

export interface NewBet extends Stake, Lineage {
  /** It becomes the order reference too. */
  id: string;
  persistence: Persistence;
}

export interface Sending {
  book: MarketBook;
  marketVersion: number;
  fillOrKill?: boolean | undefined;
  /** What must happen first. It resolves with the reason not to send, if there is one. */
  first?: Promise<string | undefined> | undefined;
}

export interface Sent {
  /** Resolves once the request has gone to the venue, or has been dropped. */
  dispatched: Promise<void>;
  /** Resolves once no bet is PENDING. */
  answered: Promise<void>;
}

/** The only way to the venue's `place`: journal first, send once, and never again. */
export class Sender {
  private readonly core: Core;
  private readonly reconciler: Reconciler;
  private readonly calls: Calls;
  private readonly waiters = new Map<string, (() => void)[]>();

  constructor(core: Core, reconciler: Reconciler, calls: Calls) {
    this.core = core;
    this.reconciler = reconciler;
    this.calls = calls;
    core.ledger.betChanged.on((bet, before) => {
      if (before?.state === 'PENDING' && bet.state !== 'PENDING') this.release(bet.id);
    });
  }

  send(newBets: NewBet[], sending: Sending): Sent {
    const { marketId, betDelaySeconds } = sending.book;
    const bets = newBets.map((bet) =>
      pendingBet({ ...bet, marketId, orderRef: bet.id }, this.core.now(), betDelaySeconds * 1000),
    );
    const dispatched = this.record(bets, sending.first).then((fault) => {
      if (fault) for (const { id } of bets) this.answer(id, { status: 'rejected', code: fault });
      else void this.place(bets, sending);
    });
    return { dispatched, answered: this.answered(bets) };
  }

  /** Stores pending bets. Resolves with the reason why they must not be sent, if there is one. */
  async record(bets: BetRecord[], first?: Sending['first']): Promise<string | undefined> {
    const { core } = this;
    const startedAt = core.now();
    for (const bet of bets) {
      core.ledger.put(bet);
    }
    core.store.hurry();
    if (!(await core.store.commit())) return 'JOURNAL_WRITE_FAILED';
    const obstacle = first && (await first);
    if (obstacle) return obstacle;
    return core.connected && core.now() - startedAt <= LONGEST_HOLD_MS ? undefined : 'NOT_SENT';
  }

  /** Resolves once none of these bets is PENDING, by its reply or by a report that overtook it. */
  async answered(bets: readonly BetRecord[]): Promise<void> {
    const pending = bets.filter(({ id }) => this.core.ledger.get(id)?.state === 'PENDING');
    await Promise.all(
      pending.map(
        ({ id }) => new Promise<void>((resolve) => this.waiters.set(id, [...(this.waiters.get(id) ?? []), resolve])),
      ),
    );
  }

  /** Takes the venue's answer for a pending bet. */
  answer(id: string, outcome: PlaceOutcome, sentAt = this.core.now()): void {
    const { ledger, faulted, phase } = this.core;
    const bet = ledger.get(id);
    if (phase === 'stopped' || !bet) return this.release(id);
    if (outcome.status === 'accepted') {
      // If its report came first and was not recognised, the order is in the ledger already.
      const placed = ledger.report({ ...outcome.order, orderRef: bet.orderRef });
      if (placed.orderRef !== bet.orderRef && bet.betId === undefined) ledger.claim(bet, placed);
      else if (placed.id !== id) this.withdraw(id);
      this.reconciler.checkReply(bet.marketId, sentAt);
    } else if (outcome.status === 'rejected' && outcome.betId !== undefined) {
      const lapsed = ledger.report({ ...ended(bet, 'sizeLapsed'), betId: outcome.betId });
      ledger.put({ ...lapsed, errorCode: outcome.code });
    } else if (isInDoubt(bet)) {
      const { status, code } = outcome;
      ledger.put(status === 'rejected' ? failedBet(bet, code) : unknownBet(bet, code, sentAt, this.core.now()));
      faulted.emit(code);
    }
    if (ledger.get(id)?.state === 'UNKNOWN') this.reconciler.readSoon(bet.marketId, 0);
  }

  /** Forgets a pending bet that the exchange never tried to place. */
  withdraw(id: string): void {
    const bet = this.core.ledger.get(id);
    if (bet && bet.betId === undefined) this.core.ledger.remove(bet);
    this.release(id);
  }

  private async place(bets: BetRecord[], { book, marketVersion, fillOrKill }: Sending): Promise<void> {
    const instructions = bets.map(({ id, selectionId, handicap, side, price, size, persistence }) => ({
      ...{ orderRef: id, selectionId, handicap, side, price, size, persistence },
      ...(fillOrKill && { fillOrKill: {} }),
    }));
    const sentAt = this.core.now();
    const call = this.core.parts.venue.place({ marketId: book.marketId, marketVersion, instructions });
    const outcomes = await this.calls.track(call, bets[0]?.delayMs).catch((): PlaceOutcome[] => []);
    bets.forEach(({ id }, index) => {
      this.answer(id, outcomes[index] ?? { status: 'unknown', code: 'BAD_REPLY' }, sentAt);
    });
  }

  private release(id: string): void {
    for (const resolve of this.waiters.get(id) ?? []) resolve();
    this.waiters.delete(id);
  }
}

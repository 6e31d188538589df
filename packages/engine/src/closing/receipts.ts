import { type CashOutPlan, type Money, type OpenPart, positionOf, provisoOf } from '@greenbook/domain';
import { sumBy } from 'remeda';
import type { Receipt } from '../api/state.ts';
import { type BetRecord, isInDoubt, isStakeFault, totalMatched } from '../bets/bet.ts';
import type { Blotter } from '../bets/blotter.ts';
import { ROUNDING } from '../exits/holdings.ts';
import { explain } from '../explain.ts';
import type { Directory } from '../markets/directory.ts';
import type { Context } from '../runtime/context.ts';
import type { CloseEnding, ClosingBet } from './closer.ts';

/** What a close set out to do, from which its receipt is written again as its bets match. */
export interface Attempt {
  marketId: string;
  ending: CloseEnding;
  quoted?: Money | undefined;
  /** For a close of part of the position: the share that its bets close. */
  percent?: number | undefined;
  /** Runners that an earlier part of the same close left open. */
  open?: OpenPart[] | undefined;
  /** What is being done, for one that does not close. */
  verb?: 'completed' | undefined;
}

type Sent = Extract<CloseEnding, { status: 'sent' }>;
type Verdict = Pick<Receipt, 'outcome' | 'message'>;

interface ReceiptsParts {
  context: Context;
  blotter: Blotter;
  directory: Directory;
}

const OPEN_REASONS: Record<OpenPart['reason'], string> = {
  noMoney: 'there is not enough money on offer within your slippage limit',
  tooSmall: 'what is left is too small to close',
  noGain: 'closing it alone would make the worst case worse',
};

export function describeOpen(directory: Directory, marketId: string, open: CashOutPlan['open']): string {
  return open
    .map((part) => `${directory.runnerName(marketId, part)} stays open: ${OPEN_REASONS[part.reason]}.`)
    .join(' ');
}

/** Each market's last close, judged by what has matched, never by what was sent. */
export class Receipts {
  private readonly parts: ReceiptsParts;
  private readonly last = new Map<string, { attempt: Attempt; receipt: Receipt }>();

  constructor(parts: ReceiptsParts) {
    this.parts = parts;
    parts.blotter.betChanged.on((bet, before) => {
      const last = this.last.get(bet.marketId);
      if (last?.receipt.outcome === 'waiting') this.keep(last.attempt, last.receipt.id);
      else if (last && bet.sizeMatched !== (before?.sizeMatched ?? 0)) this.forget(bet.marketId);
    });
  }

  of(marketId: string): Receipt | undefined {
    return this.last.get(marketId)?.receipt;
  }

  /** The attempt that sent this bet, while its receipt stands. */
  attemptWith({ marketId, close }: BetRecord): Attempt | undefined {
    const attempt = this.last.get(marketId)?.attempt;
    return attempt?.ending.status === 'sent' && attempt.ending.id === close?.id ? attempt : undefined;
  }

  keep(attempt: Attempt, id?: string): Receipt {
    const { blotter, context } = this.parts;
    const receipt = this.write(attempt, id);
    if (blotter.hasBets(attempt.marketId)) this.last.set(attempt.marketId, { attempt, receipt });
    context.queue.changed(attempt.marketId);
    return receipt;
  }

  write(attempt: Attempt, id = this.parts.context.ports.newId()): Receipt {
    const { context, blotter, directory } = this.parts;
    const { marketId, quoted, ending, verb = 'closed' } = attempt;
    const position = positionOf(directory.shape(marketId), blotter.projected(marketId));
    const achieved = position.ifStands.worst;
    const cleared = ending.cleared ? ' Its unmatched bets had been cancelled by then.' : '';
    const verdict: Verdict =
      ending.status === 'sent'
        ? this.judge(attempt, ending)
        : { outcome: 'notClosed', message: `Not ${verb}. ${ending.message}${cleared}` };
    return { id, marketId, at: context.timeOfDay(), quoted, achieved, proviso: provisoOf(position), ...verdict };
  }

  forget(marketId: string): void {
    this.last.delete(marketId);
  }

  private judge(attempt: Attempt, { bets: legs, plan, cleared }: Sent): Verdict {
    const { blotter, directory } = this.parts;
    const { marketId, verb = 'closed' } = attempt;
    const open = [...(attempt.open ?? []), ...plan.open];
    if (attempt.percent === 0)
      return { outcome: 'notClosed', message: 'Not closed. That share is too small to close.' };
    if (legs.length === 0 && open.length === 0) {
      const left =
        plan.remainders.length > 0 ? 'What is left is too small to close.' : 'There was nothing left to close.';
      return { outcome: 'closed', message: cleared ? `The unmatched bets are cancelled. ${left}` : left };
    }
    const bets = legs.flatMap(({ id }) => blotter.withOrderRef(id));
    const matched = totalMatched(bets);
    const filled = matched >= sumBy(legs, ({ size }) => size);
    if (filled && open.length === 0) return { outcome: 'closed', message: this.describeClosed(attempt, legs) };
    const waiting = bets.some((bet) => bet.sizeRemaining > 0);
    const sentences = [
      matched > 0 ? `Partly ${verb}.` : waiting ? `Not ${verb} yet.` : `Not ${verb}.`,
      filled ? '' : this.describeShortfall(bets),
      describeOpen(directory, marketId, open),
    ];
    const outcome = waiting ? 'waiting' : matched > 0 ? 'partlyClosed' : 'notClosed';
    return { outcome, message: sentences.filter(Boolean).join(' ') };
  }

  private describeShortfall(bets: BetRecord[]): string {
    const { format } = this.parts.context.ports;
    if (bets.some(isInDoubt))
      return 'The exchange has not said whether the closing bet was placed. It is being looked up, and will not be sent again.';
    const waiting = bets.filter((bet) => bet.sizeRemaining > 0);
    const amounts = waiting.map((bet) => `${format.money(bet.sizeRemaining)} at ${format.price(bet.price)}`);
    if (waiting.length > 0) return `Waiting unmatched: ${amounts.join(', ')}.`;
    const code = bets.find(({ errorCode }) => errorCode)?.errorCode;
    if (isStakeFault(code)) return 'What is left is too small to close.';
    return code ? explain(code) : 'The closing bet ended before it matched in full.';
  }

  /** A stake sized for one price does not level the position at another. */
  private describeClosed({ percent, verb }: Attempt, legs: ClosingBet[]): string {
    const { blotter, context } = this.parts;
    if (verb) return 'Completed.';
    if (percent !== undefined) return `Closed ${percent}% of the position.`;
    const uneven = sumBy(legs, ({ id, size, sizedAt }) => {
      if (sizedAt === undefined) return 0;
      const paid = sumBy(blotter.withOrderRef(id), (bet) => bet.sizeMatched * bet.averagePriceMatched);
      const missed = Math.abs(paid - size * sizedAt);
      return missed > ROUNDING * sizedAt ? Math.round(missed / 100) : 0;
    });
    return uneven === 0
      ? 'Closed.'
      : `Closed. The price moved as it matched, so the results differ by up to ${context.ports.format.money(uneven)}.`;
  }
}

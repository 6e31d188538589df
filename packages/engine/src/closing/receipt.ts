import { type CashOutLeg, type CashOutPlan, type Money, type OpenPart, positionOf } from '@greenbook/domain';
import { sumBy } from 'remeda';
import type { CashOutReceipt } from '../api/state.ts';
import { type BetRecord, isInDoubt, totalMatched } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import { ROUNDING } from '../exits/holdings.ts';
import { explain } from '../explain.ts';

/** What a cash-out set out to do, from which its receipt can be written again as its bets match. */
export interface Attempt {
  marketId: string;
  quoted: Money | undefined;
  /** What the trader asked to close, as a percentage. */
  percent: number;
  open: CashOutPlan['open'];
  legs: (CashOutLeg & { id: string })[];
}

const OPEN_REASONS: Record<OpenPart['reason'], string> = {
  noMoney: 'there is not enough money on offer within your slippage limit',
  tooSmall: 'what is left is too small to close',
  noGain: 'closing it alone would make the worst case worse',
};

export function describeOpen({ directory }: Core, marketId: string, open: OpenPart[]): string {
  return open
    .map((part) => `${directory.runnerName(marketId, part)} stays open: ${OPEN_REASONS[part.reason]}.`)
    .join(' ');
}

export function receiptOf(
  core: Core,
  { marketId, quoted }: Pick<Attempt, 'marketId' | 'quoted'>,
  outcome: CashOutReceipt['outcome'],
  message: string,
): CashOutReceipt {
  const achieved = positionOf(core.directory.shape(marketId), core.ledger.inMarket(marketId)).worst;
  return { marketId, at: core.now(), outcome, quoted, achieved, message };
}

function describeShortfall({ parts: { format } }: Core, bets: BetRecord[]): string {
  if (bets.some(isInDoubt))
    return 'The exchange has not said whether the closing bet was placed. It is being looked up, and will not be sent again.';
  const unmatched = sumBy(bets, (bet) => bet.sizeRemaining);
  if (unmatched > 0)
    return `The price moved, and ${format.money(unmatched)} is waiting unmatched. Cash out again to take today's price.`;
  const code = bets.find(({ errorCode }) => errorCode)?.errorCode;
  if (code === 'INVALID_BET_SIZE' || code === 'INVALID_PROFIT_RATIO') return 'What is left is too small to close.';
  return code ? explain(code) : 'The closing bet ended before it matched in full.';
}

/** A stake sized for one price does not level the position at another. */
function describeClosed({ ledger, directory, parts }: Core, { marketId, percent, legs }: Attempt): string {
  if (percent < 100) return `Closed ${percent}% of the position.`;
  const uneven = sumBy(legs, ({ id, size, averagePrice }) => {
    const paid = sumBy(ledger.withOrderRef(id), (bet) => bet.sizeMatched * bet.averagePriceMatched);
    const missed = Math.abs(paid - size * averagePrice);
    return missed > ROUNDING * averagePrice ? Math.round(missed / 100) : 0;
  });
  return uneven === 0 || directory.get(marketId)?.kind === 'LINE'
    ? 'Closed.'
    : `Closed. The price moved as it matched, so the results differ by up to ${parts.format.money(uneven)}.`;
}

/** Judged by what has matched, never by what was sent. */
export function receiptFor(core: Core, attempt: Attempt): CashOutReceipt {
  const { legs, open, marketId } = attempt;
  const bets = legs.flatMap(({ id }) => core.ledger.withOrderRef(id));
  const matched = totalMatched(bets);
  const filled = matched >= sumBy(bets, (bet) => (bet.id === bet.orderRef ? bet.size : 0));
  if (filled && open.length === 0) return receiptOf(core, attempt, 'closed', describeClosed(core, attempt));
  const sentences = [
    matched > 0 ? 'Partly closed.' : 'Not closed.',
    filled ? '' : describeShortfall(core, bets),
    describeOpen(core, marketId, open),
  ];
  return receiptOf(core, attempt, matched > 0 ? 'partlyClosed' : 'notClosed', sentences.filter(Boolean).join(' '));
}

import { type CashOutPlan, type Money, type OpenPart, positionOf } from '@greenbook/domain';
import { sumBy } from 'remeda';
import type { CashOutReceipt } from '../api/state.ts';
import { type BetRecord, isInDoubt, totalMatched } from '../bets/bet.ts';
import type { Core } from '../core.ts';
import { explain } from '../explain.ts';

/** What a cash-out set out to do, from which its receipt can be written again as its bets match. */
export interface Attempt {
  marketId: string;
  quoted: Money | undefined;
  /** What the trader asked to close, as a percentage. */
  percent: number;
  open: CashOutPlan['open'];
  ids: string[];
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

/** Judged by what has matched, never by what was sent. */
export function receiptFor(core: Core, attempt: Attempt): CashOutReceipt {
  const { ids, open, marketId, percent } = attempt;
  const bets = ids.flatMap((id) => core.ledger.withOrderRef(id));
  const matched = totalMatched(bets);
  const filled = matched >= sumBy(bets, (bet) => (bet.id === bet.orderRef ? bet.size : 0));
  if (filled && open.length === 0)
    return receiptOf(core, attempt, 'closed', percent < 100 ? `Closed ${percent}% of the position.` : 'Closed.');
  const sentences = [
    matched > 0 ? 'Partly closed.' : 'Not closed.',
    filled ? '' : describeShortfall(core, bets),
    describeOpen(core, marketId, open),
  ];
  return receiptOf(core, attempt, matched > 0 ? 'partlyClosed' : 'notClosed', sentences.filter(Boolean).join(' '));
}

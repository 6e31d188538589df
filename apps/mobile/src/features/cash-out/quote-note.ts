import { provisoOf } from '@greenbook/domain';
import { describeReason, type MarketTrading } from '@greenbook/engine';
import { counted, type Format } from '../../state/format.ts';
import { type CloseQuote, isClosed } from '../../trading/cash-out/close-quote.ts';
import { withProviso } from '../../trading/position/proviso-words.ts';

/** Always one line, so that no row changes its height as prices move. The sheet has the whole story. */
export function quoteNote(
  { plan, reason, cancels }: CloseQuote,
  held: MarketTrading | undefined,
  format: Format,
): { text: string; warns: boolean } {
  if (held?.protection === 'unguarded' && held.reason)
    return { text: `Unguarded: ${describeReason(held.reason)}`, warns: true };
  if (!plan || (reason !== undefined && !isClosed(plan)))
    return { text: `No quote: ${describeReason(reason ?? 'NO_PRICES')}`, warns: false };
  if (isClosed(plan) && cancels > 0)
    return { text: `Level, but ${counted(cancels, 'unmatched bet')} could still match`, warns: true };
  const { status, remainders, before, after } = plan;
  const range = `${format.profit(after.ifStands.worst)} to ${format.profit(after.ifStands.best)}`;
  if (plan.raisesWorstCase)
    return { text: `Closing raises the worst case to ${format.profit(after.worst)}`, warns: true };
  if (status === 'none') return { text: 'Too little is on offer to close', warns: true };
  if (status === 'partial') return { text: `Thin market: leaves ${range}`, warns: true };
  const proviso = provisoOf(after);
  if (proviso) return { text: withProviso(plan.profit, proviso, format), warns: after.awaitsStartingPrice };
  if (remainders.length > 0) return { text: `To the nearest stake: ${range}`, warns: false };
  // A push, or a total between two lines, pays differently however well the position is closed.
  if ('bands' in before && after.best > after.worst)
    return { text: `${range}, by the final ${before.type === 'margin' ? 'margin' : 'total'}`, warns: false };
  if (
    after.type === 'severalWinners' &&
    after.runners.some(({ ifPlaced }) => ifPlaced !== undefined) &&
    status !== 'flat'
  )
    return { text: `Leaves ${range}, by the finishing place`, warns: false };
  return {
    text: `${status === 'flat' ? 'Locked in' : 'Cash-out'} ${format.profit(plan.profitAfterCommission)} after commission`,
    warns: false,
  };
}

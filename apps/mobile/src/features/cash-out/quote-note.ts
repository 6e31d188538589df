import type { Format } from '../../state/format.ts';
import type { CashOutQuote, Hold } from '../../trading/cash-out/cash-out-quote.ts';

const HOLDS: Record<Hold, string> = {
  Offline: 'No quote until you are back online',
  Reconnecting: 'Checking your bets with the exchange',
  'No prices yet': 'Waiting for prices',
  Suspended: 'No quote until the market reopens',
  Closed: 'Waiting to be settled',
  'Stale prices': 'No quote until prices are fresh',
  'View only': 'Close this kind of market on Betfair',
};

/** Always one line, so that no row changes its height as prices move. The sheet has the whole story. */
export function quoteNote({ plan, hold }: CashOutQuote, format: Format): { text: string; warns: boolean } {
  if (!plan || (hold !== undefined && plan.status !== 'flat'))
    return { text: HOLDS[hold ?? 'No prices yet'], warns: false };
  const { status, open, before, after } = plan;
  const range = `${format.profit(after.worst)} to ${format.profit(after.best)}`;
  if (plan.raisesWorstCase)
    return { text: `Closing raises the worst case to ${format.profit(after.worst)}`, warns: true };
  const tooSmall = open.every((part) => part.reason === 'tooSmall');
  if (status === 'none')
    return { text: tooSmall ? 'What is left is too small to close' : 'Too little is on offer to close', warns: true };
  if (status === 'partial')
    return { text: `${tooSmall ? 'Minimum stake' : 'Thin market'}: leaves ${range}`, warns: true };
  // A push, or a total between two lines, pays differently however well the position is closed.
  if ('bands' in before && after.best > after.worst)
    return { text: `${range}, by the final ${before.type === 'margin' ? 'margin' : 'total'}`, warns: false };
  return {
    text: `${status === 'flat' ? 'Locked in' : 'Cash-out'} ${format.profit(plan.profitAfterCommission)} after commission`,
    warns: false,
  };
}

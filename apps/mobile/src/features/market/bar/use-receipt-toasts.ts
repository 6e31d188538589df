import type { MarketTrading, Receipt } from '@greenbook/engine';
import { useEffect, useRef } from 'react';
import { warn } from '../../../platform/haptics';
import type { Format } from '../../../state/format.ts';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { type Toast, toastRewritten, toastShown, toastWithdrawn } from '../../../state/toasts.ts';
import { useOnScreen } from '../../../state/use-on-screen.ts';
import { useDesk } from '../../../trading/desk.ts';
import { withProviso } from '../../../trading/position/proviso-words.ts';

/** A bet on its way, or a hedge that waits at its price, is on the ladder and is no news. A cash-out that missed is. */
function newsOf(held: MarketTrading | undefined): Receipt | undefined {
  if (held?.receipt?.outcome !== 'waiting') return held?.receipt;
  const missed = held.unmatched.some((bet) => bet.purpose === 'cashOut' && bet.state !== 'PENDING');
  return missed && !held.closing ? held.receipt : undefined;
}

function wordsOf(
  { outcome, quoted, achieved, proviso, message }: Receipt,
  format: Format,
): Pick<Toast, 'tone' | 'message'> {
  if (outcome !== 'closed') return { tone: outcome === 'notClosed' ? 'bad' : 'warning', message };
  const quote = quoted === undefined ? '' : `\nQuoted ${format.profit(quoted)}`;
  return { tone: 'good', message: `Cashed out at ${withProviso(achieved, proviso, format)}${quote}` };
}

/** Tells how each close stands. It is a toast, since a sheet that opened by itself could land under a finger. */
export function useReceiptToasts(marketId: string): void {
  const { format } = useDesk();
  const dispatch = useAppDispatch();
  const onScreen = useOnScreen();
  const receipt = useAppSelector(({ trading }) => newsOf(trading.trading[marketId]));
  const told = useRef(receipt);
  useEffect(() => {
    const before = told.current;
    told.current = receipt;
    if (receipt === before) return;
    const about = `receipt ${marketId}`;
    if (receipt && receipt.id === before?.id && receipt.outcome === before.outcome) {
      dispatch(toastRewritten({ about, ...wordsOf(receipt, format) }));
      return;
    }
    dispatch(toastWithdrawn(about));
    if (!receipt || !onScreen) return;
    if (receipt.outcome !== 'closed') warn();
    dispatch(toastShown({ about, ...wordsOf(receipt, format) }));
  }, [dispatch, format, marketId, onScreen, receipt]);
}

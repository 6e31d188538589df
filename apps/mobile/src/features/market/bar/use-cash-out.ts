import { type CashOutPlan, isShortOfOffers } from '@greenbook/domain';
import { useEffect, useRef } from 'react';
import { warn } from '../../../platform/haptics';
import { useAppDispatch, useAppSelector } from '../../../state/store.ts';
import { toastShown } from '../../../state/toasts.ts';
import { useOnScreen } from '../../../state/use-on-screen.ts';
import { useDesk } from '../../../trading/desk.ts';

/** A plan that adds risk, or that the book cannot fill, is read before it is sent. */
export function needsReading(plan: CashOutPlan): boolean {
  return plan.legs.length === 0 || plan.raisesWorstCase || isShortOfOffers(plan);
}

/** Tells how each cash-out ended. It is a toast, since a sheet that opened by itself could land under a finger. */
export function useReceiptToasts(marketId: string): void {
  const { format } = useDesk();
  const dispatch = useAppDispatch();
  const onScreen = useOnScreen();
  const receipt = useAppSelector(({ trading }) => trading.trading[marketId]?.receipt);
  const told = useRef(receipt);
  useEffect(() => {
    const isNews = receipt !== told.current;
    told.current = receipt;
    if (!receipt || !isNews || !onScreen) return;
    const { outcome, quoted, achieved, message } = receipt;
    if (outcome === 'closed') {
      const figures = `${format.profit(achieved)}${quoted === undefined ? '' : `\nQuoted ${format.profit(quoted)}`}`;
      dispatch(toastShown({ tone: 'good', message: `Cashed out at ${figures}` }));
      return;
    }
    warn();
    dispatch(toastShown({ tone: outcome === 'notClosed' ? 'bad' : 'warning', message }));
  }, [dispatch, format, onScreen, receipt]);
}

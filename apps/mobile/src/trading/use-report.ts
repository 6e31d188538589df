import type { ActionResult } from '@greenbook/engine';
import { useCallback } from 'react';
import { warn } from '../platform/haptics';
import { useAppDispatch } from '../state/store.ts';
import { toastShown } from '../state/toasts.ts';

/** Tells the trader when an action of the engine did not go through: `engine.cancel(scope).then(report)`. */
export function useReport(): (result: ActionResult) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (result) => {
      if (result.status === 'done') return;
      warn();
      // A refusal's code is ours, and would mean nothing to the trader.
      const code = result.status === 'refused' ? undefined : result.code;
      dispatch(toastShown({ tone: result.status === 'unknown' ? 'warning' : 'bad', message: result.message, code }));
    },
    [dispatch],
  );
}

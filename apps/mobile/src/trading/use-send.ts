import type { Action, Mishap, Result, Send } from '@greenbook/engine';
import { useCallback } from 'react';
import { warn } from '../platform/haptics';
import { useAppDispatch } from '../state/store.ts';
import { type Toast, toastShown } from '../state/toasts.ts';
import { useDesk } from './desk.ts';

function toastOf({ type }: Action, { status, code, message }: Mishap): Omit<Toast, 'id'> {
  return {
    tone: status === 'unknown' ? 'warning' : 'bad',
    message: type === 'cancel' && status !== 'unknown' ? `Not cancelled. ${message}` : message,
    // A refusal's code is ours, and would mean nothing to the trader.
    code: status === 'refused' ? undefined : code,
    // A bet that the trader believes gone may still match, so that is said until it is read.
    urgent: type === 'cancel' && code !== 'BET_TAKEN_OR_LAPSED',
  };
}

/** The desk's `send`, which also tells the trader when an action did not go through. */
export function useSend(): Send {
  const { send } = useDesk();
  const dispatch = useAppDispatch();
  return useCallback(
    async (action) => {
      const result = await send(action);
      const told: Result = result;
      if ('code' in told) {
        warn();
        dispatch(toastShown(toastOf(action, told)));
      }
      return result;
    },
    [send, dispatch],
  );
}

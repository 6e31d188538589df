import { createSlice, nanoid, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

export interface Toast {
  id: string;
  message: string;
  /** The exchange's code, shown beside its sentence. */
  code?: string;
  tone: 'neutral' | 'good' | 'warning' | 'bad';
  /** Stays until it is dismissed. */
  urgent?: boolean;
  undo?: UnknownAction;
}

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastShown: {
      prepare: (toast: Omit<Toast, 'id'>) => ({ payload: { ...toast, id: nanoid() } }),
      reducer(toasts, { payload }: PayloadAction<Toast>) {
        // Good news may not push a failure off the screen.
        if (payload.tone === 'good' && toasts.some(({ tone }) => tone === 'bad' || tone === 'warning')) return toasts;
        return [...toasts.filter(({ urgent, message }) => urgent && message !== payload.message), payload];
      },
    },
    toastDismissed: (toasts, { payload }: PayloadAction<string>) => toasts.filter(({ id }) => id !== payload),
  },
});

export const { toastShown, toastDismissed } = toastsSlice.actions;

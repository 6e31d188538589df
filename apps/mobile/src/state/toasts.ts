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
  /** From any other screen, a tap opens this market. */
  marketId?: string;
  /** Names what it speaks of, so that it can follow that. */
  about?: string;
  /** Trouble that comes while a sheet is open shows over that sheet. */
  sheetId?: string;
}

function isTrouble({ tone }: Toast): boolean {
  return tone === 'bad' || tone === 'warning';
}

interface Toasts {
  waiting: Toast[];
  /** The open sheets, lowest first. Each would hide a toast that lay under it. */
  sheets: string[];
}

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: (): Toasts => ({ waiting: [], sheets: [] }),
  reducers: {
    toastShown: {
      prepare: (toast: Omit<Toast, 'id' | 'sheetId'>) => ({ payload: { ...toast, id: nanoid() } }),
      reducer(state, { payload }: PayloadAction<Toast>) {
        // Good news may not push a failure off the screen.
        if (payload.tone === 'good' && state.waiting.some(isTrouble)) return;
        state.waiting = [
          ...state.waiting.filter(({ urgent, message }) => urgent && message !== payload.message),
          { ...payload, sheetId: isTrouble(payload) ? state.sheets.at(-1) : undefined },
        ];
      },
    },
    /** The trader is reading it. */
    toastKept(state, { payload }: PayloadAction<string>) {
      for (const toast of state.waiting) if (toast.id === payload && !toast.undo) toast.urgent = true;
    },
    toastDismissed(state, { payload }: PayloadAction<string>) {
      state.waiting = state.waiting.filter(({ id }) => id !== payload);
    },
    toastRewritten(state, { payload }: PayloadAction<Pick<Toast, 'about' | 'message'>>) {
      for (const toast of state.waiting) if (toast.about === payload.about) toast.message = payload.message;
    },
    /** What it was about has ended. */
    toastWithdrawn(state, { payload }: PayloadAction<string>) {
      state.waiting = state.waiting.filter(({ about }) => about !== payload);
    },
    /** Their desk has closed, and a practice alert must not be read as one about real money. */
    urgentToastsDropped(state) {
      state.waiting = state.waiting.filter(({ urgent }) => !urgent);
    },
    sheetOpened: (state, { payload }: PayloadAction<string>) => void state.sheets.push(payload),
    sheetClosed(state, { payload }: PayloadAction<string>) {
      state.sheets = state.sheets.filter((id) => id !== payload);
      for (const toast of state.waiting) if (toast.sheetId === payload) toast.sheetId = state.sheets.at(-1);
    },
  },
  selectors: {
    /** One at a time. A passing message shows over an urgent one, which is there again afterwards. */
    selectToast: ({ waiting }) => waiting.at(-1),
  },
});

export const {
  toastShown,
  toastKept,
  toastDismissed,
  toastRewritten,
  toastWithdrawn,
  urgentToastsDropped,
  sheetOpened,
  sheetClosed,
} = toastsSlice.actions;
export const { selectToast } = toastsSlice.selectors;

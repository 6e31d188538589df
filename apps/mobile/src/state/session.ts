import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Fault } from './fault.ts';

export interface SessionState {
  /** The open desk. With none, the sign-in screen shows. */
  deskId: string | undefined;
  signedIn: boolean;
  /** The exchange ended the session. Sign-in covers the screens, which stay as they were. */
  expired: boolean;
  online: boolean;
  /** Set while the exchange's stream cannot be had. */
  whyPolled: Fault | undefined;
  foreground: boolean;
  /** Android's foreground service keeps the app running out of sight. */
  keptRunning: boolean;
  /** The trader has refused them. */
  notificationsOff: boolean;
  marketInView: string | undefined;
  /** The market that a tapped alert asks for, until it has been opened. */
  marketAsked: string | undefined;
  /** Why no desk could be opened. */
  fault: Fault | undefined;
}

const initialState: SessionState = {
  deskId: undefined,
  signedIn: false,
  expired: false,
  online: true,
  whyPolled: undefined,
  foreground: true,
  keptRunning: false,
  notificationsOff: false,
  marketInView: undefined,
  marketAsked: undefined,
  fault: undefined,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SessionState>>) => ({ ...state, ...payload }),
  },
});

export const { sessionChanged } = sessionSlice.actions;

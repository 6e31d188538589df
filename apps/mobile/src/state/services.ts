import type { Credentials, Finding, Jurisdiction } from '@greenbook/betfair';
import type { Recordings } from '@greenbook/desk';
import { createContext, use } from 'react';
import type { Addresses } from '../platform/addresses-type.ts';
import type { Storage } from '../platform/storage.ts';
import type { Fault } from './fault.ts';

export interface SignInForm extends Credentials {
  appKey: string;
  jurisdiction: Jurisdiction;
}

export type { Recordings };

export interface PairingForm {
  address: string;
  code: string;
  name: string;
}

/** Each of these may close the desk and open another. Ask through `useLeaveGuard` before one that leaves live trading. */
export interface SessionControl {
  /** Who is signed in, or was until the session expired. */
  readonly username: string | undefined;
  /** Resolves with why it failed, or with nothing. */
  signIn(form: SignInForm): Promise<(Fault & { codeNeeded?: boolean }) | undefined>;
  signOut(): Promise<void>;
  /** Resolves with why it failed, or with nothing. It signs this device out of the exchange. */
  connectToHost(form: PairingForm): Promise<Fault | undefined>;
  disconnectFromHost(): Promise<void>;
  /** Tries the exchange and the phone, with no bet, and leaves the desk open. */
  checkSetUp(onFinding: (finding: Finding) => void): Promise<void>;
  startPracticeOnly(): Promise<void>;
  /** Leaves "Practice only" for the sign-in screen. */
  askToSignIn(): Promise<void>;
  /** Switching it off while signed out leads to the sign-in screen. */
  setPracticeMode(on: boolean): Promise<void>;
  /** The delayed key that practice reads real prices with. With none, it uses the generated day. Resolves with why it was not saved. */
  setPracticeKey(appKey: string): Promise<Fault | undefined>;
  /** Clears the practice bets and history, and restores the balance. */
  resetPractice(): Promise<void>;
  /** Trades these recordings in practice, or with undefined goes back to the desk before. */
  setReplay(recordings: Recordings | undefined): Promise<void>;
}

/** What lasts as long as the app. */
export interface Services {
  addresses: Addresses;
  storage: Storage;
  session: SessionControl;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app has not started.');
  return services;
}

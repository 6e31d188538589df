import type { Account, Clock, Unsubscribe } from '@greenbook/engine/ports';
import type { StreamStatus } from './stream/status.ts';

/** Where an account can be held, in the trader's words. */
export const JURISDICTIONS = {
  international: 'UK and international',
  australia: 'Australia',
  newZealand: 'New Zealand',
  italy: 'Italy',
  spain: 'Spain',
  romania: 'Romania',
  sweden: 'Sweden',
};

export type Jurisdiction = keyof typeof JURISDICTIONS;

export interface Endpoints {
  /** Ends in `/api/`. */
  identity: string;
  certificateLogin: string;
  betting: string;
  account: string;
}

export interface SocketHandlers {
  /** Text as it arrives, in chunks that need not end at a line. */
  onData(text: string): void;
  onClose(): void;
}

export interface StreamSocket {
  write(text: string): void;
  close(): void;
}

/**
 * Resolves only once the peer is verified, since the token is the first thing written. It may reject with an
 * ExchangeError whose code is CERTIFICATE_UNREADABLE or CERTIFICATE_WRONG_HOST.
 */
export type OpenSocket = (handlers: SocketHandlers) => Promise<StreamSocket>;

export interface Transport {
  fetch: typeof fetch;
  clock: Clock;
  jurisdiction: Jurisdiction;
  endpoints: Endpoints;
  appKey: string;
  /** Hears the `Date` header of each reply that is the exchange's, before the reply is handed on. */
  onDate?: (date: number, sentAt: number) => void;
}

export interface Credentials {
  username: string;
  password: string;
  /** The two-step code, once it has been asked for. */
  code?: string;
}

/** `message` is a sentence that says what to do. */
export type SignInResult =
  { status: 'signedIn'; token: string } | { status: 'codeNeeded' | 'refused'; code: string; message: string };

export interface LinkParts extends Transport {
  token: string;
  /** Undefined where there is no socket: the client then polls. */
  openSocket: OpenSocket | undefined;
  refreshMs: number;
  /** A random id of letters and digits, 32 at most. */
  newId(): string;
  /** Called once for each token that the exchange stops accepting. */
  onSessionExpired(): void;
}

/** A signed-in connection: the session, the request budget and the stream. */
export interface Link {
  readAccount(): Promise<Account>;
  /** The account's username, whichever name it signed in with. Undefined if the exchange will not say. */
  readOwner(): Promise<string | undefined>;
  /** The same object until it changes. */
  streamStatus(): StreamStatus;
  onStreamStatus(listener: () => void): Unsubscribe;
  /** Carries on after a fresh sign-in to the same account. */
  setToken(token: string): void;
  setRefreshMs(refreshMs: number): void;
  /** After a return to the foreground or the network: tries the stream and keepAlive now, whatever the back-off. */
  wake(): void;
  /** Ends the session at the exchange, then closes. */
  signOut(): Promise<void>;
  close(): void;
}

import type { Jurisdiction } from '@greenbook/betfair';
import type { Account } from '@greenbook/engine';
import { readSecret, writeSecret } from '../platform/secrets';

const KEY = 'exchange-session.v1';

/** Enough to open the desk with no signal. It holds the token, so it goes only to secure storage. */
export interface SavedSession {
  token: string;
  appKey: string;
  jurisdiction: Jurisdiction;
  accountId: string;
  account: Account;
}

export async function loadSession(): Promise<SavedSession | undefined> {
  const text = await readSecret(KEY);
  return text === null ? undefined : (JSON.parse(text) as SavedSession);
}

export function saveSession(session: SavedSession | undefined): Promise<void> {
  return writeSecret(KEY, session ? JSON.stringify(session) : null);
}

import type { Jurisdiction } from '@greenbook/betfair';
import { stakeRules } from '@greenbook/domain';
import type { Account, Journal } from '@greenbook/engine';
import { readSecret, writeSecret } from '../platform/secrets';

const KEY = 'exchange-session.v1';
const SIGNED_IN = 'v1/account';

/** Enough to open the desk with no signal. It holds the token, so it goes only to secure storage. */
export interface SavedSession {
  token: string;
  appKey: string;
  jurisdiction: Jurisdiction;
  accountId: string;
  /** As it was typed, for the form when the session expires. Release 0.1.0 stored none. */
  username?: string;
  account: Account;
}

/** Release 0.1.0 stored no stake rules for each side. */
function withSideRules(session: SavedSession): SavedSession {
  const saved = session.account.stakeRules;
  const { sides } = stakeRules(saved.currency, session.jurisdiction === 'italy' ? 'IT' : undefined);
  return { ...session, account: { ...session.account, stakeRules: { ...saved, sides: saved.sides ?? sides } } };
}

/** An iPhone's keychain outlives the app's storage, practice mode and all, so a session counts only beside its record. */
export async function loadSession(records: Journal): Promise<SavedSession | undefined> {
  const [text, held] = await Promise.all([readSecret(KEY), records.load()]);
  if (text === null) return undefined;
  const session = JSON.parse(text) as SavedSession;
  return session.accountId === held.get(SIGNED_IN) ? withSideRules(session) : undefined;
}

export async function saveSession(records: Journal, session: SavedSession): Promise<void> {
  await writeSecret(KEY, JSON.stringify(session));
  await records.write([[SIGNED_IN, session.accountId]]);
}

/** Tries both halves, since erasing either keeps the next start signed out. */
export async function forgetSession(records: Journal): Promise<void> {
  await Promise.all([records.write([[SIGNED_IN, null]]), writeSecret(KEY, null)]);
}

import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Jurisdiction } from '@greenbook/betfair';
import type { Account } from '@greenbook/engine';

const FILE = 'sign-in.json';

export interface SavedSignIn {
  version: 1;
  token: string;
  appKey: string;
  jurisdiction: Jurisdiction;
  username: string;
  accountId: string;
  account: Account;
  /** Paths of the PEM files. */
  certificate?: { cert: string; key: string } | undefined;
  /** Only beside a certificate, and only if the trader has asked. */
  password?: string | undefined;
}

export async function loadSignIn(folder: string): Promise<SavedSignIn | undefined> {
  const file = join(folder, FILE);
  const text = await readFile(file, 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  if (text === undefined) return undefined;
  try {
    const saved = JSON.parse(text) as SavedSignIn;
    if (saved.version === 1) return saved;
  } catch {
    // The parser's message would quote the token.
  }
  throw new Error(`${file} cannot be read by this version. Delete it, and sign in again.`);
}

/** For its owner alone, and whole or not at all. */
export async function saveSignIn(folder: string, signIn: SavedSignIn): Promise<void> {
  const draft = join(folder, `${FILE}.${process.pid}`);
  await writeFile(draft, JSON.stringify(signIn), { mode: 0o600, flush: true });
  await rename(draft, join(folder, FILE));
}

export function forgetSignIn(folder: string): Promise<void> {
  return rm(join(folder, FILE), { force: true });
}

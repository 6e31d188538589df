import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import {
  type BetfairLink,
  type Credentials,
  type LinkParts,
  openLink,
  type SignInResult,
  signIn,
  signInWithCertificate,
} from '@greenbook/betfair';
import type { ClientCertificate, Exchange } from './exchange.ts';
import { forgetSignIn, loadSignIn, type SavedSignIn, saveSignIn } from './saved-sign-in.ts';

const POLL_MS = 1000;

export interface SignInRequest extends Credentials, Pick<SavedSignIn, 'appKey' | 'jurisdiction' | 'certificate'> {
  rememberPassword?: boolean | undefined;
}

export function newId(): string {
  return randomUUID().replaceAll('-', '');
}

export function linkTo(
  exchange: Exchange,
  keys: Pick<SavedSignIn, 'appKey' | 'jurisdiction' | 'token'>,
  parts: Partial<LinkParts> = {},
): BetfairLink {
  const defaults = { openSocket: undefined, refreshMs: POLL_MS, newId, onSessionExpired: () => undefined };
  return openLink({ ...exchange.transport(keys), token: keys.token, ...defaults, ...parts });
}

/** Throws if the files cannot be read, or do not belong together. */
export async function readCertificate(paths: { cert: string; key: string }): Promise<ClientCertificate> {
  const [cert, key] = await Promise.all([readFile(paths.cert, 'utf8'), readFile(paths.key, 'utf8')]);
  try {
    createSecureContext({ cert, key });
  } catch {
    throw new Error(`${paths.cert} and ${paths.key} are not a certificate and its key, as PEM with no passphrase.`);
  }
  return { cert, key };
}

/** Signs in, and saves the session in the folder, where a running host finds it. */
export async function signInHost(exchange: Exchange, folder: string, request: SignInRequest): Promise<SignInResult> {
  const { appKey, jurisdiction, certificate, password } = request;
  const result = certificate
    ? await signInWithCertificate(exchange.transport(request, await readCertificate(certificate)), request)
    : await signIn(exchange.transport(request), request);
  if (result.status !== 'signedIn') return result;
  const keys = { appKey, jurisdiction, token: result.token };
  const link = linkTo(exchange, keys);
  const [account, owner] = await Promise.all([link.readAccount(), link.readOwner()]).finally(() => link.close());
  const username = request.username.trim();
  // One account has one journal, whether it signs in by name or by e-mail address.
  const name = `${jurisdiction}\n${(owner ?? username).toLowerCase()}`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await saveSignIn(folder, {
    version: 1,
    ...keys,
    username,
    accountId: createHash('sha256').update(name).digest('hex').slice(0, 24),
    account,
    certificate,
    password: certificate && request.rememberPassword ? password : undefined,
  });
  return result;
}

/** Erases the token and any password, and ends the session at the exchange. False if there was none. */
export async function signOutHost(exchange: Exchange, folder: string): Promise<boolean> {
  const saved = await loadSignIn(folder);
  await forgetSignIn(folder);
  if (saved) await linkTo(exchange, saved).signOut();
  return saved !== undefined;
}

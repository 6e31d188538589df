import { resolve } from 'node:path';
import { JURISDICTIONS, type Jurisdiction } from '@greenbook/betfair';
import { type Exchange, loadSignIn, readCertificate, type SignInRequest, signInHost } from '@greenbook/host';
import { input, password, select } from '@inquirer/prompts';

export interface SignInFlags {
  cert?: string;
  key?: string;
  rememberPassword?: boolean;
  practice?: boolean;
}

async function certificateOf({ cert, key, rememberPassword }: SignInFlags): Promise<SignInRequest['certificate']> {
  if (!cert !== !key) throw new Error('Give --cert and --key together.');
  if (rememberPassword && !cert)
    throw new Error('A password is kept only for certificate login. Give --cert and --key.');
  if (!cert || !key) return undefined;
  await readCertificate({ cert, key });
  return { cert: resolve(cert), key: resolve(key) };
}

/** Asks in the terminal, so that no password is in a command line or a shell's history. Throws if Betfair refuses. */
export async function askToSignIn(
  exchange: Exchange,
  folder: string,
  flags: SignInFlags,
  terminal?: Parameters<typeof input>[1],
): Promise<void> {
  const certificate = await certificateOf(flags);
  const last = await loadSignIn(folder);
  const ask = (message: string, earlier?: string) => input({ message, default: earlier, required: true }, terminal);
  const request: SignInRequest = {
    username: await ask('Betfair username', last?.username),
    password: await password({ message: 'Password', validate: (text) => text !== '' }, terminal),
    appKey: (await ask(flags.practice ? 'Delayed app key' : 'App key', last?.appKey)).trim(),
    jurisdiction: await select(
      {
        message: 'Where is the account?',
        choices: Object.entries(JURISDICTIONS).map(([value, name]) => ({ value: value as Jurisdiction, name })),
        default: last?.jurisdiction,
      },
      terminal,
    ),
    certificate,
    rememberPassword: flags.rememberPassword,
  };
  let result = await signInHost(exchange, folder, request);
  if (result.status === 'codeNeeded' && !certificate) {
    result = await signInHost(exchange, folder, { ...request, code: await ask('Two-step code') });
  }
  if (result.status !== 'signedIn') throw new Error(`${result.message} (${result.code})`);
}

import { z } from 'zod';
import type { Transport } from '../api.ts';
import { checkStatus, post, READ_TIMEOUT_MS, read } from '../rpc/http.ts';

const identityReply = z.object({ status: z.string(), token: z.string().nullish(), error: z.string().nullish() });
export type IdentityReply = z.output<typeof identityReply>;

const certificateReply = z
  .object({ loginStatus: z.string(), sessionToken: z.string().nullish() })
  .transform(({ loginStatus, sessionToken }): IdentityReply => ({ status: loginStatus, token: sessionToken }));

const FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };

// Built by hand: React Native's fetch does not encode a URLSearchParams body on every platform.
const formOf = (username: string, password: string): string =>
  `username=${encodeURIComponent(username)}&password=${encodeURIComponent(password)}`;

/** A refusal also comes as HTTP 200: judge the reply by its `status`. */
async function ask(transport: Transport, path: string, headers: Record<string, string>, body?: string) {
  const url = transport.endpoints.identity + path;
  const reply = await post(transport, { url, headers, body, timeoutMs: READ_TIMEOUT_MS });
  checkStatus(reply);
  return read(identityReply, reply.json);
}

export function login(transport: Transport, username: string, password: string): Promise<IdentityReply> {
  return ask(transport, 'login', FORM, formOf(username, password));
}

export async function certificateLogin(
  transport: Transport,
  username: string,
  password: string,
): Promise<IdentityReply> {
  const url = transport.endpoints.certificateLogin;
  const reply = await post(transport, {
    url,
    headers: FORM,
    body: formOf(username, password),
    timeoutMs: READ_TIMEOUT_MS,
  });
  checkStatus(reply);
  return read(certificateReply, reply.json);
}

export function keepAlive(transport: Transport, token: string): Promise<IdentityReply> {
  return ask(transport, 'keepAlive', { 'X-Authentication': token });
}

/** Never rejects: a session that could not be ended runs out by itself. */
export async function logout(transport: Transport, token: string): Promise<void> {
  await ask(transport, 'logout', { 'X-Authentication': token }).catch(() => undefined);
}

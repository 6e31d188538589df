import { ExchangeError } from '@greenbook/engine/ports';
import type { z } from 'zod';
import type { Transport } from '../api.ts';

export const READ_TIMEOUT_MS = 15_000;
/** For a read that an exit waits for, which is better tried again than waited out. */
export const SHORT_TIMEOUT_MS = 5000;

export interface Post {
  url: string;
  headers: Record<string, string>;
  body?: string;
  timeoutMs: number;
}

export interface Reply {
  status: number;
  /** Undefined if the body is not JSON. */
  json: unknown;
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Rejects with NETWORK or TIMEOUT. The cause is left out, since some platforms quote the request in it. */
export function post(transport: Transport, { url, headers, body, timeoutMs }: Post): Promise<Reply> {
  const { fetch, clock, appKey, onDate } = transport;
  const controller = new AbortController();

  async function exchange(): Promise<Reply> {
    const sentAt = clock.now();
    const response = await fetch(url, {
      method: 'POST',
      headers: { Accept: 'application/json', 'X-Application': appKey.trim(), ...headers },
      body,
      // A redirect would carry the token's header, or the password, to another host.
      redirect: 'error',
      // A cookie would keep the session on disk, outside the keychain.
      credentials: 'omit',
      signal: controller.signal,
    });
    const json = parse(await response.text());
    const date = Date.parse(response.headers.get('date') ?? '');
    // A page from a Wi-Fi portal has some other clock's time.
    if (json !== undefined && date > 0) onDate?.(date, sentAt);
    return { status: response.status, json };
  }

  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.after(timeoutMs, () => {
      reject(new ExchangeError('TIMEOUT'));
      controller.abort();
    });
    void exchange()
      .then(resolve, () => reject(new ExchangeError('NETWORK')))
      .finally(cancelTimeout);
  });
}

export function checkStatus({ status }: Reply): void {
  if (status !== 200) throw new ExchangeError(`HTTP_${status}`);
}

export function read<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new ExchangeError('BAD_REPLY', parsed.error.issues[0]?.path.join('.'));
}

export function codeOf(error: unknown): string {
  return error instanceof ExchangeError ? error.code : 'BAD_REPLY';
}

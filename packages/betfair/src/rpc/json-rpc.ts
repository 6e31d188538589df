import { ExchangeError } from '@greenbook/engine/ports';
import { z } from 'zod';
import type { Transport } from '../api.ts';
import { quotable } from './fields.ts';
import { checkStatus, post, READ_TIMEOUT_MS, read } from './http.ts';

export interface Call<T> {
  api?: 'account';
  method: string;
  params: object;
  result: z.ZodType<T>;
  timeoutMs?: number;
}

const failure = z.object({
  code: z.number().optional(),
  message: z.string().optional(),
  data: z.looseObject({ exceptionname: z.string().optional() }).nullish(),
});
const exception = z.object({
  errorCode: z.string(),
  errorDetails: z.string().nullish(),
  requestUUID: z.string().nullish(),
});

/** Without a locale, names come in the account's own language, and markets are recognised by their English ones. */
const GIVES_NAMES = /^list(EventTypes|Events|MarketTypes|Countries|MarketCatalogue|ClearedOrders)$/;

/** The exception's own code, else the server framework's (DSC-0018), else JSON-RPC's number. */
function toError(error: unknown, secrets: string[]): ExchangeError {
  const { code, message, data } = read(failure, error);
  const named = exception.safeParse(data?.[data.exceptionname ?? '']);
  if (!named.success)
    return new ExchangeError(/^(DSC|A?ANGX)-\d+$/.exec(message ?? '')?.[0] ?? `RPC_${code ?? 'ERROR'}`);
  const { errorCode, errorDetails, requestUUID } = named.data;
  return new ExchangeError(errorCode, quotable(errorDetails, secrets), quotable(requestUUID, secrets));
}

/** Checks the HTTP status and the JSON-RPC error. An order call's report is a third level, left to the caller. */
export async function jsonRpc<T>(transport: Transport, token: string, call: Call<T>): Promise<T> {
  const { api, method, params, result, timeoutMs = READ_TIMEOUT_MS } = call;
  const reply = await post(transport, {
    url: transport.endpoints[api ?? 'betting'],
    headers: { 'Content-Type': 'application/json', 'X-Authentication': token },
    body: JSON.stringify({
      jsonrpc: '2.0',
      method: `${api === 'account' ? 'AccountAPING' : 'SportsAPING'}/v1.0/${method}`,
      params: GIVES_NAMES.test(method) ? { ...params, locale: 'en' } : params,
      id: 1,
    }),
    timeoutMs,
  });
  const envelope = reply.json as { result?: unknown; error?: unknown } | null | undefined;
  if (envelope?.error != null && typeof envelope.error === 'object')
    throw toError(envelope.error, [token, transport.appKey.trim()]);
  checkStatus(reply);
  return read(result, envelope?.result);
}

import { ExchangeError } from '@greenbook/engine/ports';
import { z } from 'zod';
import type { Transport } from '../api.ts';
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
const exception = z.object({ errorCode: z.string() });

/** The exception's own code, else the server framework's (DSC-0018), else JSON-RPC's number. */
function errorCode(error: unknown): string {
  const { code, message, data } = read(failure, error);
  const named = exception.safeParse(data?.[data.exceptionname ?? '']);
  if (named.success) return named.data.errorCode;
  return /^(DSC|A?ANGX)-\d+$/.exec(message ?? '')?.[0] ?? `RPC_${code ?? 'ERROR'}`;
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
      params,
      id: 1,
    }),
    timeoutMs,
  });
  const envelope = reply.json as { result?: unknown; error?: unknown } | null | undefined;
  if (envelope?.error != null && typeof envelope.error === 'object') throw new ExchangeError(errorCode(envelope.error));
  checkStatus(reply);
  return read(result, envelope?.result);
}

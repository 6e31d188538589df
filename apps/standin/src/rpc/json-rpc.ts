import { isPlainObject } from 'remeda';
import type { Exchange } from '../exchange.ts';
import type { Fault } from '../faults.ts';
import type { Received } from '../received.ts';
import type { LoggedRequest, RequestLog } from '../request-log.ts';
import type { Caller } from '../sessions.ts';
import { parseJson } from '../wire.ts';
import { API_BY_PATH, type Api, exceptionOf } from './apis.ts';
import { CallHistory } from './call-history.ts';
import { ApiError, type Operation, ProtocolError } from './operation.ts';

const MAX_BATCH = 100;
const MAX_IN_FLIGHT = 3;
const POOLED = new Set(['listCurrentOrders', 'listMarketProfitAndLoss', 'listClearedOrders']);

interface Envelope {
  id: unknown;
  entry: LoggedRequest;
  run: Operation | ProtocolError;
}

function isPooled({ entry: { operation, params } }: Envelope): boolean {
  return POOLED.has(operation) || (params.orderProjection ?? params.matchProjection) !== undefined;
}

function findOperation(api: Api, method: unknown): Operation | ProtocolError {
  if (typeof method !== 'string') return new ProtocolError(-32600, 'DSC-0008');
  if (!method.startsWith(api.prefix)) return new ProtocolError(-32601, 'DSC-0023');
  return api.operations.get(method.slice(api.prefix.length)) ?? new ProtocolError(-32601, 'DSC-0021');
}

function failure(id: unknown, error: object): object {
  return { jsonrpc: '2.0', error, id: id ?? null };
}

function unreadable(code: number): Received {
  return { operations: ['unreadable'], answer: () => Promise.resolve(failure(null, { code, message: 'DSC-0008' })) };
}

/** Reads JSON-RPC envelopes, checks the caller and the in-flight limit, and writes results and errors. */
export class JsonRpc {
  private readonly exchange: Exchange;
  private readonly log: RequestLog;
  private readonly history: CallHistory;
  private inFlight = 0;
  private exceptions = 0;

  constructor(exchange: Exchange, log: RequestLog) {
    this.exchange = exchange;
    this.log = log;
    this.history = new CallHistory(exchange);
  }

  receive(path: string, caller: Caller, body: string): Received {
    const api = API_BY_PATH[path] as Api;
    let parsed: unknown;
    try {
      parsed = parseJson(body);
    } catch {
      return unreadable(-32700);
    }
    const batch: unknown[] = Array.isArray(parsed) ? Array.from(parsed) : [parsed];
    if (batch.length === 0 || batch.length > MAX_BATCH) return unreadable(-32600);
    const envelopes = batch.map((request) => this.open(api, caller, request));
    // A batch runs one call at a time, so it takes one place.
    const places = envelopes.some(isPooled) ? 1 : 0;
    this.inFlight += places;
    const crowded = this.inFlight > MAX_IN_FLIGHT;
    return {
      operations: envelopes.map(({ entry }) => entry.operation),
      answer: async (fault) => {
        const replies = [];
        for (const envelope of envelopes) replies.push(await this.answer(api, caller, envelope, crowded, fault));
        return Array.isArray(parsed) ? replies : replies[0];
      },
      done: () => (this.inFlight -= places),
    };
  }

  stop(): void {
    this.history.stop();
  }

  private open(api: Api, { appKey }: Caller, request: unknown): Envelope {
    const { id, method, params } = isPlainObject(request) ? request : ({} as Record<string, unknown>);
    const entry = this.log.add({
      at: this.exchange.clock.now(),
      operation: typeof method === 'string' ? method.slice(method.lastIndexOf('/') + 1) : 'unreadable',
      appKey,
      params: isPlainObject(params) ? params : {},
    });
    const run = params === undefined || isPlainObject(params) ? findOperation(api, method) : undefined;
    return { id, entry, run: run ?? new ProtocolError(-32602, 'DSC-0009') };
  }

  private async answer(api: Api, caller: Caller, envelope: Envelope, crowded: boolean, fault?: Fault): Promise<object> {
    const { id, entry, run } = envelope;
    const { sessions } = this.exchange;
    try {
      if (run instanceof ProtocolError) throw run;
      const refusal =
        fault?.error ?? sessions.accessFault(caller) ?? (crowded && isPooled(envelope) && 'TOO_MANY_REQUESTS');
      if (refusal) throw new ApiError(refusal);
      const result = await run(entry.params, {
        ...this.exchange,
        history: this.history,
        delayed: sessions.isDelayed(caller.appKey),
        limited: sessions.isLimited(caller.token),
        forcedReport: fault?.report,
      });
      return { jsonrpc: '2.0', result, id };
    } catch (error) {
      if (error instanceof ProtocolError) {
        entry.error = error.message;
        return failure(id, { code: error.rpcCode, message: error.message });
      }
      if (!(error instanceof ApiError)) throw error;
      entry.error = error.code;
      return failure(id, exceptionOf(api, error, `standin-${++this.exceptions}`));
    }
  }
}

import { type Exchange, sleep } from './exchange.ts';
import type { Fault, Faults } from './faults.ts';
import type { Received } from './received.ts';
import type { RequestLog } from './request-log.ts';
import { JsonRpc } from './rpc/json-rpc.ts';
import type { Caller } from './sessions.ts';

export interface HttpRequest {
  method: string;
  path: string;
  /** By its name in lower case. */
  header(name: string): string | undefined;
  body: string;
}

export interface HttpReply {
  status: number;
  type: 'application/json' | 'text/html';
  body: string;
}

export interface DatedReply extends HttpReply {
  /** The `Date` header. */
  date: string;
}

export const BODY_LIMIT = 1024 * 1024;

const IDENTITY_PATH = /^\/api\/(login|keepAlive|logout)\/?$/;
const RPC_PATH = /^\/exchange\/(betting|account|heartbeat)\/json-rpc\/v1\/?$/;

function page(status: number, text = `HTTP ${status}`): HttpReply {
  return { status, type: 'text/html', body: `<html><body>${text}</body></html>` };
}

function json(value: unknown): HttpReply {
  return { status: 200, type: 'application/json', body: JSON.stringify(value) };
}

function replacesReply({ drop, status, body, error, report }: Fault): boolean {
  return Boolean(drop) || (status ?? body ?? error ?? report) !== undefined;
}

async function faultyReply(received: Received, fault: Fault): Promise<HttpReply | 'dropped'> {
  if (fault.drop) return 'dropped';
  if (fault.body !== undefined) return { status: fault.status ?? 200, type: 'application/json', body: fault.body };
  return fault.status === undefined ? json(await received.answer(fault)) : page(fault.status);
}

/** The exchange's HTTP side, with no transport. */
export class HttpSide {
  private readonly exchange: Exchange;
  private readonly faults: Faults;
  private readonly log: RequestLog;
  private readonly rpc: JsonRpc;

  constructor(exchange: Exchange, faults: Faults, log: RequestLog) {
    this.exchange = exchange;
    this.faults = faults;
    this.log = log;
    this.rpc = new JsonRpc(exchange, log);
  }

  async handle(request: HttpRequest): Promise<DatedReply | 'dropped'> {
    const reply = await this.route(request);
    return reply === 'dropped' ? reply : { ...reply, date: new Date(this.exchange.clock.now()).toUTCString() };
  }

  private async route(request: HttpRequest): Promise<HttpReply | 'dropped'> {
    const identityCall = IDENTITY_PATH.exec(request.path)?.[1];
    const api = RPC_PATH.exec(request.path)?.[1];
    if (!identityCall && !api) return page(404);
    if (request.method !== 'POST') return page(405);
    if (request.header('expect')) return page(417);
    if (request.body.length > BODY_LIMIT) return page(413);
    if (identityCall && !request.header('accept')?.includes('application/json')) {
      return page(200, 'Send Accept: application/json');
    }
    const caller = { appKey: request.header('x-application'), token: request.header('x-authentication') };
    const received = api
      ? this.rpc.receive(api, caller, request.body)
      : this.receiveIdentity(identityCall as string, caller, request);
    try {
      return await this.respond(received);
    } finally {
      received.done?.();
    }
  }

  stop(): void {
    this.rpc.stop();
  }

  private async respond(received: Received): Promise<HttpReply | 'dropped'> {
    const injected = this.faults.take(received.operations);
    if (!injected) return json(await received.answer());
    const { fault } = injected;
    const { clock } = this.exchange;
    const acted = fault.at === 'reply' ? json(await received.answer()) : undefined;
    await injected.wait(clock);
    if (!replacesReply(fault)) return acted ?? json(await received.answer());
    if (!acted && fault.actsAfterMs !== undefined) void sleep(clock, fault.actsAfterMs).then(() => received.answer());
    return faultyReply(received, fault);
  }

  private receiveIdentity(operation: string, caller: Caller, request: HttpRequest): Received {
    const { sessions, clock } = this.exchange;
    const entry = this.log.add({ at: clock.now(), operation, appKey: caller.appKey, params: {} });
    const isForm = request.header('content-type')?.startsWith('application/x-www-form-urlencoded');
    const act = () => {
      if (operation === 'login') return sessions.login(caller.appKey, new URLSearchParams(isForm ? request.body : ''));
      return operation === 'keepAlive' ? sessions.keepAlive(caller) : sessions.logout(caller);
    };
    return {
      operations: [operation],
      answer(fault) {
        const reply = fault?.error ? { token: '', product: caller.appKey, status: 'FAIL', error: fault.error } : act();
        if (reply.error) entry.error = reply.error;
        return Promise.resolve(reply);
      },
    };
  }
}

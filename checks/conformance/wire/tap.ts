import type { OpenSocket } from '@greenbook/betfair';
import type { StandIn } from '@greenbook/standin';
import type { Definitions } from './definitions.ts';
import { ENDPOINTS, operationOf, type RpcRequest } from './rig.ts';

const STREAM_TYPES: Record<string, string> = {
  authentication: 'AuthenticationMessage',
  heartbeat: 'HeartbeatMessage',
  marketSubscription: 'MarketSubscriptionMessage',
  orderSubscription: 'OrderSubscriptionMessage',
  connection: 'ConnectionMessage',
  status: 'StatusMessage',
  mcm: 'MarketChangeMessage',
  ocm: 'OrderChangeMessage',
};

interface RpcReply {
  result?: unknown;
  error?: { data?: Record<string, unknown> & { exceptionname: string } };
}

/** Stands before a stand-in, and holds all that passes against the definitions. */
export class Tap {
  /** For each operation or kind of stream message that passed, its faults. */
  readonly requests = new Map<string, string[]>();
  readonly replies = new Map<string, string[]>();
  private readonly standIn: StandIn;
  private readonly definitions: Definitions;

  constructor(standIn: StandIn, definitions: Definitions) {
    this.standIn = standIn;
    this.definitions = definitions;
  }

  readonly fetch: typeof fetch = async (url, init) => {
    const { definitions } = this;
    const response = await this.standIn.fetch(url, init);
    const reply = (await response.clone().json()) as RpcReply;
    if ((url as string).startsWith(ENDPOINTS.identity)) {
      note(this.replies, operationOf(url as string), definitions.faults('IdentityReply', reply));
      return response;
    }
    const { method, params } = JSON.parse(init?.body as string) as RpcRequest;
    const operation = operationOf(method);
    const resultType = definitions.results.get(method);
    note(
      this.requests,
      operation,
      resultType ? definitions.faults(`${operation} request`, params, true) : [`${method} is not defined`],
    );
    const exception = reply.error?.data;
    if (exception) {
      const name = exception.exceptionname;
      note(this.replies, name, definitions.faults(name, exception[name]));
    } else {
      note(this.replies, operation, definitions.faults(resultType ?? method, reply.result ?? reply.error));
    }
    return response;
  };

  readonly openSocket: OpenSocket = async (handlers) => {
    const socket = await this.standIn.openSocket({
      ...handlers,
      onData: (line) => {
        this.noteLine(this.replies, line);
        handlers.onData(line);
      },
    });
    return {
      ...socket,
      write: (line) => {
        this.noteLine(this.requests, line);
        socket.write(line);
      },
    };
  };

  private noteLine(side: Map<string, string[]>, line: string): void {
    const message = JSON.parse(line) as { op: string };
    note(side, message.op, this.definitions.faults(`stream ${STREAM_TYPES[message.op]}`, message));
  }
}

function note(side: Map<string, string[]>, name: string, faults: string[]): void {
  side.set(name, [...(side.get(name) ?? []), ...faults]);
}

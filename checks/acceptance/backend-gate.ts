import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Mail } from '@greenbook/server';
import { sentMails, sharedBackend } from './shared-backend.ts';

/** A scenario's own address for the backend, which it can cut off or point elsewhere. */
export interface BackendGate {
  url: string;
  setReachable(reachable: boolean): void;
  /** Answers paths that start so with this status, or with none lets them through again. */
  fail(path: string, status?: number): void;
  /** Leads to a backend that the scenario started, in place of the shared one. */
  use(url: string): void;
  /** Each request that the app has sent, whole, as text. */
  requests: string[];
  mailsTo(address: string): Mail[];
  close(): void;
}

/** The shared backend is started first: that blocks this process for seconds, and with it the stand-in's heartbeats. */
export async function openBackendGate(port = 0): Promise<BackendGate> {
  const requests: string[] = [];
  const failures = new Map<string, number | undefined>();
  let target = await sharedBackend();
  let reachable = true;

  async function relay(incoming: IncomingMessage, reply: ServerResponse): Promise<void> {
    const { method, url = '/', headers } = incoming;
    const body = await text(incoming);
    requests.push(`${method} ${url}\n${JSON.stringify(headers)}\n${body}`);
    const status = [...failures].find(([path]) => url.startsWith(path))?.[1];
    if (!reachable) {
      reply.destroy();
    } else if (status && method !== 'OPTIONS') {
      reply.writeHead(status, { 'access-control-allow-origin': '*' }).end();
    } else {
      const outgoing = request(target + url, { method, headers }).end(body);
      const [answer] = (await once(outgoing, 'response')) as [IncomingMessage];
      answer.pipe(reply.writeHead(answer.statusCode as number, answer.headers));
    }
  }

  const server = createServer((incoming, reply) => void relay(incoming, reply).catch(() => reply.destroy()));
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setReachable: (value) => (reachable = value),
    fail: (path, status) => failures.set(path, status),
    use: (url) => (target = url),
    requests,
    mailsTo: (address) => sentMails.filter(({ to }) => to === address),
    close: () => server.close().closeAllConnections(),
  };
}

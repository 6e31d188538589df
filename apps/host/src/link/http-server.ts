import type { AddressInfo } from 'node:net';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import { isLoopback, LINK_PATH, MAX_FRAME_BYTES } from '@greenbook/host-link';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import type { LinkServer } from './link-server.ts';

const CONNECTIONS_A_MINUTE = 60;
const MOST_SOCKETS = 500;
/** Updates wait for a slow device, but the answers to its own calls can pile up. */
const MOST_UNSENT_BYTES = 16 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export interface Listening {
  /** The address to listen on. */
  host: string;
  port: number;
  /** As PEM. */
  tls?: { cert: string; key: string } | undefined;
  /** The origin at which devices reach the host, where that is not loopback. */
  publicUrl?: string | undefined;
  /** Pages, other than the host's own, that may connect. */
  allowedOrigins?: string[] | undefined;
  /** Adds the routes of the web app. */
  web?: ((server: FastifyInstance) => Promise<void>) | undefined;
}

export interface HttpServer {
  /** Where it listens. */
  url: string;
  close(): Promise<void>;
}

/** Throws before anything has been opened. */
export function checkListening({ host, tls, publicUrl }: Listening): void {
  if (isLoopback(host)) return;
  if (!tls) {
    throw new Error(
      `The host listens on ${host} only with TLS. Give --tls-cert and --tls-key, or put it behind Caddy.`,
    );
  }
  if (!publicUrl) throw new Error('Give --url with the address that is on the certificate, such as https://name:8400.');
}

/** A page on another site can point its own name at this machine, or open a socket to it. Neither gets an answer. */
function whyForeign(
  { headers }: FastifyRequest,
  { tls, publicUrl, allowedOrigins = [] }: Listening,
): string | undefined {
  const asked = URL.canParse(`https://${headers.host}`) ? new URL(`https://${headers.host}`) : undefined;
  const isPublic = publicUrl !== undefined && asked?.host === new URL(publicUrl).host;
  if (!asked || !(isPublic || isLoopback(asked.hostname))) return 'This host does not go by that name. See --url.';
  const own = isPublic ? publicUrl : `${tls ? 'https' : 'http'}://${headers.host}`;
  const { origin = own } = headers;
  // A phone's WebSocket may spell out the default port.
  const page = URL.canParse(origin) ? new URL(origin).origin : origin;
  return [own, publicUrl, ...allowedOrigins].includes(page) ? undefined : 'That page may not use this host.';
}

function serve(links: LinkServer, socket: WebSocket): void {
  const events = links.accept({
    send: (frame) => (socket.bufferedAmount > MOST_UNSENT_BYTES ? socket.terminate() : socket.send(frame)),
    close: () => socket.close(),
  });
  socket.on('message', (data: Buffer) => events.onFrame(data.toString()));
  socket.on('close', () => events.onClose());
}

export async function startHttpServer(
  listening: Listening,
  links: LinkServer,
  isHealthy: () => boolean,
): Promise<HttpServer> {
  const { host, port, tls, publicUrl, web } = listening;
  const server = Fastify({
    https: tls ?? null,
    // A proxy on this machine says whose request it is, so that a stranger uses up nobody else's connections.
    trustProxy: publicUrl !== undefined && 'loopback',
    bodyLimit: 1024,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
  }) as unknown as FastifyInstance;
  server.server.maxConnections = MOST_SOCKETS;
  await server.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      this.websocketServer.close(done);
    },
  });
  await server.register(rateLimit, { global: false });
  server.addHook('onRequest', async (request, reply) => {
    // In another site's frame, a tap could be stolen.
    reply.header('content-security-policy', "frame-ancestors 'none'");
    const refusal = whyForeign(request, listening);
    if (refusal) await reply.status(403).send(refusal);
  });
  server.get('/health', (_request, reply) =>
    isHealthy() ? reply.send({ status: 'ok' }) : reply.status(503).send({ status: 'not trading' }),
  );
  const config = { rateLimit: { max: CONNECTIONS_A_MINUTE, timeWindow: 60_000 } };
  server.get(LINK_PATH, { websocket: true, config }, (socket) => serve(links, socket));
  await web?.(server);
  await server.listen({ host, port });
  const name = host.includes(':') ? `[${host}]` : host;
  return {
    url: `${tls ? 'https' : 'http'}://${name}:${(server.server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}

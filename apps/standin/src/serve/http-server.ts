import type { IncomingMessage } from 'node:http';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { type WebSocket, WebSocketServer } from 'ws';
import { BODY_LIMIT } from '../http.ts';
import type { StandIn } from '../stand-in.ts';
import { LINE_LIMIT } from '../stream/connection.ts';
import { BACKLOG_LIMIT, type Listener, LOOPBACK, portOf } from './listener.ts';

export const STREAM_PATH = '/stream';

const LOOPBACK_ORIGIN = /^https?:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/;
const IDLE_MS = 180_000;

function serveStream(standIn: StandIn, socket: WebSocket): void {
  const connection = standIn.stream.accept({
    send: (text) => (socket.bufferedAmount > BACKLOG_LIMIT ? socket.terminate() : socket.send(text)),
    close: () => socket.close(),
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => connection?.close());
  socket.on('message', (data: Buffer) => connection?.receive(data.toString()));
  if (!connection) socket.terminate();
}

/** Identity and JSON-RPC, and the stream over a WebSocket, since a browser cannot open a TLS socket. */
export async function startHttpServer(standIn: StandIn, port: number): Promise<Listener> {
  const server = Fastify({ bodyLimit: BODY_LIMIT, keepAliveTimeout: IDLE_MS, forceCloseConnections: true });
  await server.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['POST'], exposedHeaders: ['Date'], maxAge: 7200 });
  await server.register(compress, { encodings: ['gzip', 'deflate'], globalDecompression: false });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  server.route<{ Body: string | undefined; Params: { '*': string } }>({
    method: ['GET', 'POST'],
    url: '/*',
    async handler({ method, params, headers, body = '' }, reply) {
      const header = (name: string) => headers[name]?.toString();
      const answer = await standIn.handle({ method, path: `/${params['*']}`, header, body });
      if (answer !== 'dropped')
        return reply.status(answer.status).header('date', answer.date).type(answer.type).send(answer.body);
      // A browser silently resends a request whose connection dies before any reply, so this one dies midway.
      reply.hijack().raw.writeHead(200, { 'access-control-allow-origin': '*', 'content-length': 2 });
      reply.raw.write('{', () => reply.raw.destroy());
    },
  });
  const sockets = new WebSocketServer({
    noServer: true,
    path: STREAM_PATH,
    maxPayload: 2 * LINE_LIMIT,
    verifyClient: ({ req }: { req: IncomingMessage }) =>
      LOOPBACK_ORIGIN.test(req.headers.origin ?? `http://${LOOPBACK}`),
  });
  server.server.on('upgrade', (request, socket, head) => {
    sockets.handleUpgrade(request, socket, head, (client) => serveStream(standIn, client));
  });
  await server.listen({ host: LOOPBACK, port });
  return {
    port: portOf(server.server),
    close() {
      for (const client of sockets.clients) client.terminate();
      return server.close();
    },
  };
}

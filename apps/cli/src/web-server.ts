import type { AddressInfo } from 'node:net';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

/** The addresses that the web build reads at start. */
export interface AppConfig {
  exchange: string;
  stream: string;
  backend: string;
  /** The stand-in's events that come from recordings. */
  replayedEventIds?: string[];
}

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

/** Expo puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** A host's own page trades through that host, and nowhere else. */
export async function addWebApp(
  server: FastifyInstance,
  folder: string,
  config: AppConfig | { host: true },
): Promise<void> {
  server.addHook('onSend', (request, reply, _payload, done) => {
    reply.header('x-content-type-options', 'nosniff');
    const lasting = reply.statusCode < 400 && HASHED.test(request.url);
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    done();
  });
  server.get('/config.json', () => config);
  await server.register(fastifyStatic, { root: folder, preCompressed: true, cacheControl: false });
}

export async function startWebServer(options: { port: number; folder: string; config: AppConfig }): Promise<WebServer> {
  const server = Fastify({ forceCloseConnections: true });
  await addWebApp(server, options.folder, options.config);
  await server.listen({ host: '127.0.0.1', port: options.port });
  return { url: `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`, close: () => server.close() };
}

import { once } from 'node:events';
import type { Socket } from 'node:net';
import { createServer } from 'node:tls';
import { generate } from 'selfsigned';
import type { StandIn } from '../stand-in.ts';
import { BACKLOG_LIMIT, type Listener, LOOPBACK, portOf } from './listener.ts';

const DNS_NAME = 2;
const IP_ADDRESS = 7;

/** The stream as Betfair serves it, under a certificate that is made now and signs itself. */
export async function startTlsServer(standIn: StandIn, port: number): Promise<Listener & { certificate: string }> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: DNS_NAME, value: 'localhost' },
          { type: IP_ADDRESS, ip: LOOPBACK },
        ],
      },
    ],
  });
  const server = createServer({ cert, key, noDelay: true }, (socket) => {
    const connection = standIn.stream.accept({
      send: (text) => (socket.writableLength > BACKLOG_LIMIT ? socket.destroy() : socket.write(text)),
      close: () => socket.destroySoon(),
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => connection?.close());
    socket.setEncoding('utf8').on('data', (text: string) => connection?.receive(text));
    if (!connection) socket.destroy();
  });
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    port: portOf(server),
    certificate: cert,
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}

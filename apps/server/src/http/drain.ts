import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const GRACE_MS = 8000;
const CHECK_EVERY_MS = 20;

/**
 * Holds a shutdown until the requests in hand are answered; new ones get 503. Connections can then be cut at once,
 * where waiting for them would take as long as any client cared to keep one open.
 */
export function drainOnClose(app: FastifyInstance): void {
  let inHand = 0;
  app.addHook('onRequest', (_request, reply, done) => {
    inHand++;
    reply.raw.once('close', () => inHand--);
    done();
  });
  app.addHook('preClose', async () => {
    const deadline = Date.now() + GRACE_MS;
    while (inHand > 0 && Date.now() < deadline) await sleep(CHECK_EVERY_MS);
  });
}

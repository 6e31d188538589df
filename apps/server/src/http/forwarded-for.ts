import { isIP } from 'node:net';
import type { FastifyInstance } from 'fastify';

function addressIn(hop: string): string {
  const [, ipv6, ipv4] = /^\[(.*)\](?::\w+)?$|^([\d.]+):\w+$/.exec(hop) ?? [];
  const address = (ipv6 ?? ipv4 ?? hop).replace(/%.*/, '');
  return isIP(address) ? address : 'unknown';
}

/** Some proxies add the caller's port, which would give each of its connections an allowance of its own. */
export function dropForwardedPorts(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hops = headers['x-forwarded-for'];
    if (typeof hops === 'string')
      headers['x-forwarded-for'] = hops
        .split(',')
        .map((hop) => addressIn(hop.trim()))
        .join();
    done();
  });
}

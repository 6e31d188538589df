import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** A client this far behind is cut off, so that it cannot fill the memory. */
export const BACKLOG_LIMIT = 16 * 1024 * 1024;

export interface Listener {
  port: number;
  close(): Promise<void>;
}

export function portOf(server: Server): number {
  return (server.address() as AddressInfo).port;
}

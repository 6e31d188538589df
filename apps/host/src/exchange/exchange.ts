import { connect } from 'node:tls';
import {
  endpointsAt,
  endpointsFor,
  type Jurisdiction,
  type OpenSocket,
  STREAM_HOST,
  type Transport,
} from '@greenbook/betfair';
import type { Clock } from '@greenbook/engine';
import { Agent, fetch as fetchWith } from 'undici';

/** Betfair closes an idle connection after three minutes. Node's own 4 s would give most bets a handshake to wait for. */
const KEEP_OPEN_MS = 170_000;

export interface ClientCertificate {
  cert: string;
  key: string;
}

/** Where the exchange is. */
export interface Exchange {
  standIn: boolean;
  transport(keys: { jurisdiction: Jurisdiction; appKey: string }, certificate?: ClientCertificate): Transport;
  openSocket: OpenSocket | undefined;
}

export interface StandInAddress {
  url: string;
  streamPort: number;
  /** The stream's, as PEM. */
  certificate: string;
}

/** Node checks the chain and the name before `secureConnect`, so the token is written only to a verified peer. */
function tlsStream(options: { host: string; port: number; ca?: string }): OpenSocket {
  return (handlers) =>
    new Promise((resolve, reject) => {
      const socket = connect({ ...options, servername: options.host, rejectUnauthorized: true });
      socket.setNoDelay(true).setEncoding('utf8').on('error', reject);
      socket.once('secureConnect', () => {
        socket.on('data', (text: string) => handlers.onData(text)).on('close', () => handlers.onClose());
        resolve({ write: (text) => void socket.write(text), close: () => void socket.destroy() });
      });
    });
}

function fetchThrough(dispatcher: Agent): typeof fetch {
  return ((url: string, init: object) => fetchWith(url, { ...init, dispatcher })) as unknown as typeof fetch;
}

/** Betfair itself, or a stand-in on this machine. */
export function exchangeAt(clock: Clock, standIn?: StandInAddress): Exchange {
  const ca = standIn?.certificate;
  const shared = new Agent({ keepAliveTimeout: KEEP_OPEN_MS, connect: { ca } });
  return {
    standIn: standIn !== undefined,
    transport: ({ jurisdiction, appKey }, certificate) => ({
      fetch: fetchThrough(certificate ? new Agent({ connect: { ...certificate, ca } }) : shared),
      clock,
      jurisdiction,
      appKey,
      endpoints: standIn ? endpointsAt(standIn.url) : endpointsFor(jurisdiction),
    }),
    openSocket: tlsStream(
      standIn ? { host: 'localhost', port: standIn.streamPort, ca } : { host: STREAM_HOST, port: 443 },
    ),
  };
}

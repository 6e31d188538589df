import type { OpenSocket } from '@greenbook/betfair';
import { ExchangeError } from '@greenbook/engine';

/** No `ca`, ever: on iOS it switches every check of the certificate off. */
export interface TlsOptions {
  host: string;
  port: number;
  connectTimeout: number;
}

/** The part of react-native-tcp-socket's TLSSocket that the stream uses. */
export interface TlsConnection {
  readonly destroyed: boolean;
  setEncoding(encoding: 'base64'): unknown;
  on(event: 'data', listener: (base64: string) => void): unknown;
  on(event: 'secureConnect' | 'error' | 'end' | 'close', listener: () => void): unknown;
  getPeerCertificate(): Promise<{ subject?: { CN?: string } } | null>;
  write(text: string): unknown;
  destroy(): unknown;
}

export interface Peer {
  host: string;
  port: number;
  systemChecksHost: boolean;
}

/**
 * The library's own limit ends with the TCP connection. On Android a handshake that stalls after it holds one of the
 * module's two threads until the socket is destroyed, so this ends before the client tries again.
 */
export const SET_UP_MS = 8000;

/** A wildcard stands for exactly one whole label, the first, and never for all of a top-level domain. */
export function namesHost(commonName: string, host: string): boolean {
  const [first, ...rest] = commonName.toLowerCase().split('.');
  const [hostFirst, ...hostRest] = host.toLowerCase().split('.');
  return rest.join('.') === hostRest.join('.') && (first === hostFirst || (first === '*' && rest.length >= 2));
}

/** Android reveals only the common name, and only of an RSA certificate. For any other it rejects, and the app polls. */
async function checkHost(connection: TlsConnection, { host, systemChecksHost }: Peer): Promise<void> {
  if (systemChecksHost) return;
  const commonName = (await connection.getPeerCertificate().catch(() => null))?.subject?.CN;
  if (commonName === undefined) throw new ExchangeError('CERTIFICATE_UNREADABLE');
  if (!namesHost(commonName, host)) throw new ExchangeError('CERTIFICATE_WRONG_HOST');
}

const BEYOND_ASCII = /[\x80-\xff]/;

/** Turns base64 chunks of UTF-8 into text. `atob` is native, and what it gives for ASCII is the text already. */
function chunkDecoder(): (base64: string) => string {
  const utf8 = new TextDecoder();
  return (base64) => {
    const bytes = atob(base64);
    if (!BEYOND_ASCII.test(bytes)) return bytes;
    // A character can span two chunks.
    return utf8.decode(
      Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)),
      { stream: true },
    );
  };
}

/** Hands out the socket, and its data, only once the peer is shown to be the host. */
export function verifiedSocket(connectTLS: (options: TlsOptions) => TlsConnection, peer: Peer): OpenSocket {
  return (handlers) =>
    new Promise((resolve, reject) => {
      const connection = connectTLS({ host: peer.host, port: peer.port, connectTimeout: SET_UP_MS });
      const decode = chunkDecoder();
      let state: 'checking' | 'open' | 'closed' = 'checking';
      let early = '';
      const deadline = setTimeout(() => onUnverified(new Error(`${peer.host} did not answer.`)), SET_UP_MS);

      function close(): void {
        state = 'closed';
        connection.destroy();
      }

      function write(text: string): void {
        if (state === 'open' && !connection.destroyed) connection.write(text);
      }

      function onVerified(): void {
        if (state === 'closed') return;
        clearTimeout(deadline);
        state = 'open';
        resolve({ write, close });
        if (early !== '') handlers.onData(early);
      }

      function onUnverified(error: Error): void {
        clearTimeout(deadline);
        reject(error);
        close();
      }

      function onEnded(): void {
        const wasOpen = state === 'open';
        state = 'closed';
        clearTimeout(deadline);
        if (wasOpen) handlers.onClose();
        else reject(new Error(`The connection to ${peer.host} failed.`));
      }

      // As it comes from the native half. The library's own decoding is in JavaScript, and sixty times slower.
      connection.setEncoding('base64');
      connection.on('data', (base64) => {
        const text = decode(base64);
        if (state === 'open') handlers.onData(text);
        else if (state === 'checking') early += text;
      });
      connection.on('error', onEnded);
      // Android forgets the socket before it reports the close, and a write in between would crash the app.
      connection.on('end', onEnded);
      connection.on('close', onEnded);
      connection.on('secureConnect', () => void checkHost(connection, peer).then(onVerified, onUnverified));
    });
}

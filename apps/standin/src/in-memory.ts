import type { HttpSide } from './http.ts';
import type { StreamSide } from './stream/stream-side.ts';

/** Has the shape of `fetch`, for text bodies. Only the path of the address counts. */
export function inMemoryFetch(http: HttpSide): typeof fetch {
  return (input, { method = 'GET', headers, body, signal } = {}) =>
    new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      signal?.addEventListener('abort', () => reject(signal.reason as Error), { once: true });
      const sent = new Headers(headers);
      const request = {
        method,
        path: new URL(input instanceof Request ? input.url : input).pathname,
        header: (name: string) => sent.get(name) ?? undefined,
        body: typeof body === 'string' || body instanceof URLSearchParams ? body.toString() : '',
      };
      http.handle(request).then((reply) => {
        if (reply === 'dropped') reject(new TypeError('fetch failed'));
        else
          resolve(
            new Response(reply.body, {
              status: reply.status,
              headers: { 'content-type': reply.type, date: reply.date },
            }),
          );
      }, reject);
    });
}

export type OpenSocket = (handlers: {
  onData(text: string): void;
  onClose(): void;
}) => Promise<{ write(text: string): void; close(): void }>;

/** As on a socket, neither end hears the other within its own call. */
export function inMemorySockets(stream: StreamSide): OpenSocket {
  return (handlers) => {
    let open = true;
    const deliver = (event: () => void) => queueMicrotask(() => open && event());
    const connection = stream.accept({
      send: (text) => deliver(() => handlers.onData(text)),
      close: () => deliver(() => handlers.onClose()),
    });
    if (!connection) return Promise.reject(new Error('The stream refused the connection.'));
    return Promise.resolve({
      write: (text) => queueMicrotask(() => connection.receive(text)),
      close() {
        open = false;
        queueMicrotask(() => connection.close());
      },
    });
  };
}

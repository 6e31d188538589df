import type { OpenSocket } from '@greenbook/betfair';

/** The stand-in sends the stream's lines over a WebSocket, since a browser has no raw socket. */
export function streamSocket(address: string): OpenSocket | undefined {
  return (handlers) =>
    new Promise((resolve, reject) => {
      const socket = new WebSocket(address);
      socket.onclose = () => reject(new Error(`The connection to ${address} failed.`));
      socket.onmessage = (event) => handlers.onData(String(event.data));
      socket.onopen = () => {
        socket.onclose = () => handlers.onClose();
        resolve({ write: (text) => socket.send(text), close: () => socket.close() });
      };
    });
}

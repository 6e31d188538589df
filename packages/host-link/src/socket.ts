import { LINK_PATH } from './frames.ts';

export interface LinkSocket {
  send(text: string): void;
  close(): void;
}

export interface LinkSocketHandlers {
  onOpen(): void;
  onFrame(frame: string | Uint8Array): void;
  /** Also when it fails to open. */
  onClose(): void;
}

/** No handler is called before it returns. */
export type OpenLinkSocket = (handlers: LinkSocketHandlers) => LinkSocket;

/** Over the standard WebSocket, which phones, browsers and Node all have. `address` is as `readHostAddress` gives it. */
export function webSocketTo(address: string, open = (url: string) => new WebSocket(url)): OpenLinkSocket {
  return (handlers) => {
    const socket = open(address.replace(/^http/, 'ws') + LINK_PATH);
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = ({ data }: { data: string | ArrayBuffer }) =>
      handlers.onFrame(typeof data === 'string' ? data : new Uint8Array(data));
    socket.onerror = socket.onclose = () => handlers.onClose();
    return socket;
  };
}

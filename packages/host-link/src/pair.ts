import type { Clock } from '@greenbook/engine';
import type { DeviceFrame, HostFrame, Problem } from './frames.ts';
import type { OpenLinkSocket } from './socket.ts';

const PATIENCE_MS = 10_000;
const UNREACHABLE = {
  code: 'HOST_UNREACHABLE',
  message: 'No host answered at that address. Check it, and that the host is running.',
};

/** Trades a single-use code for this device's own key. It never rejects. */
export function pairWithHost(
  { openSocket, clock }: { openSocket: OpenLinkSocket; clock: Clock },
  request: { code: string; name: string },
): Promise<{ key: string } | Problem> {
  return new Promise((resolve) => {
    function end(outcome: { key: string } | Problem): void {
      resolve(outcome);
      cancelTimeout();
      socket.close();
    }
    const cancelTimeout = clock.after(PATIENCE_MS, () => end(UNREACHABLE));
    const socket = openSocket({
      onOpen: () => socket.send(JSON.stringify({ type: 'pair', ...request } satisfies DeviceFrame)),
      onFrame(text) {
        const frame = JSON.parse(text as string) as HostFrame;
        if (frame.type === 'paired') end({ key: frame.key });
        if (frame.type === 'closing') end({ code: frame.code, message: frame.message });
      },
      onClose: () => end(UNREACHABLE),
    });
  });
}
